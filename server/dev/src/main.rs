//! The development entry point: the production server, with stand-ins handed in.

use absah_dev::authority::create_authority_if_missing;
use absah_dev::config::{DevelopmentSettings, create_config};
use absah_dev::database::create_database_if_missing;
use absah_dev::fakes::Fakes;
use absah_dev::routes::create_dev_routes;
use absah_dev::seed::seed_database;
use absah_pki::KeySizes;
use absah_server::logging::init_text_logging;
use absah_server::pdf_process::{CHILD_SUBCOMMAND, run_child};
use absah_server::server::{bind_listener, run_server, shut_down_on_signal};
use absah_server::services::AppState;
use clap::{Parser, Subcommand};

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

    let fakes = Fakes::default();
    let dependencies = fakes.create_dependencies(&config)?;
    let state = AppState::open(config, dependencies).await?;
    create_authority_if_missing(&state, KeySizes::PRODUCTION).await?;
    if !arguments.no_seed {
        seed_database(&state).await?;
    }
    shut_down_on_signal(&state)?;
    run_server(state, listener, create_dev_routes(fakes)).await
}
