//! The development entry point: the production server, with stand-ins handed in.

use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use absah_dev::authority::create_authority_if_missing;
use absah_dev::config::{DevelopmentSettings, create_config};
use absah_dev::database::create_database_if_missing;
use absah_dev::fakes::{FakeKycChecker, Fakes};
use absah_dev::routes::create_dev_routes;
use absah_dev::seed::{compute_seeding_duration, seed_database};
use absah_kyc::Thresholds;
use absah_pki::KeySizes;
use absah_server::logging::init_text_logging;
use absah_server::pdf_process::{CHILD_SUBCOMMAND, run_child};
use absah_server::server::{bind_listener, run_server, shut_down_on_signal};
use absah_server::services::AppState;
use absah_server::services::kyc::ModelKycChecker;
use clap::{Parser, Subcommand};

const FAKE_KYC_DELAY: Duration = Duration::from_millis(1500);

/// Absah's development server. It also reads the production server's settings.
#[derive(Parser)]
#[command(name = "absah-dev")]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
    #[command(flatten)]
    settings: DevelopmentSettings,
    /// Create no test logins or sample documents
    #[arg(long)]
    no_seed: bool,
    /// Run the real identity check in place of the stand-in
    #[arg(long)]
    real_kyc: bool,
    /// Directory of the models for --real-kyc
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../../node_modules"))]
    model_directory: PathBuf,
    /// JSON object of the thresholds to change for --real-kyc
    #[arg(long, env, default_value = "{}")]
    kyc_thresholds: Thresholds,
}

#[derive(Subcommand)]
enum Command {
    #[command(name = CHILD_SUBCOMMAND, hide = true)]
    ProcessPdf,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    match arguments.command {
        Some(Command::ProcessPdf) => run_child(),
        None => tokio::runtime::Runtime::new()?.block_on(serve(arguments)),
    }
}

async fn serve(arguments: Arguments) -> anyhow::Result<()> {
    init_text_logging();
    let config = create_config(&arguments.settings)?;
    let listener = bind_listener(&config)?;
    create_database_if_missing(&config.database.database_url).await?;

    let kyc_checker = Arc::new(FakeKycChecker::with_delay(FAKE_KYC_DELAY));
    let fakes = Fakes { kyc_checker, ..Fakes::default() };
    let mut dependencies = fakes.create_dependencies(&config)?;
    if arguments.real_kyc {
        let checker = ModelKycChecker::load(&arguments.model_directory, arguments.kyc_thresholds)?;
        dependencies.kyc_checker = Arc::new(checker);
    }
    let state = AppState::open(config, dependencies).await?;
    // The CA must predate the signatures of the sample documents.
    fakes.clock.advance(-compute_seeding_duration());
    create_authority_if_missing(&state, KeySizes::PRODUCTION).await?;
    fakes.clock.advance(compute_seeding_duration());
    if !arguments.no_seed {
        seed_database(&state, &fakes).await?;
    }
    shut_down_on_signal(&state)?;
    run_server(state, listener, create_dev_routes(fakes)).await
}
