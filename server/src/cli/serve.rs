//! Builds the production dependencies and runs the server.

use std::sync::Arc;

use clap::Args;

use super::startup_checks::run_startup_checks;
use crate::clock::SystemClock;
use crate::config::{Config, KycConfig, MessagingConfig};
use crate::logging::init_json_logging;
use crate::messaging::{GatewaySmsSender, SmsSender, SmtpMailSender};
use crate::pdf_process::PdfProgram;
use crate::server::{bind_listener, run_server, shut_down_on_signal};
use crate::services::kyc::ModelKycChecker;
use crate::services::{AppState, Dependencies};
use crate::storage::open_object_store;

#[derive(Args)]
pub struct ServeArguments {
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    messaging: MessagingConfig,
    #[command(flatten)]
    kyc: KycConfig,
}

pub async fn serve(arguments: ServeArguments) -> anyhow::Result<()> {
    init_json_logging();
    let ServeArguments { config, kyc, messaging } = arguments;
    let sms_sender: Option<Arc<dyn SmsSender>> = match messaging.sms_gateway_url {
        Some(url) => Some(Arc::new(GatewaySmsSender::new(url, messaging.sms_gateway_token)?)),
        None => None,
    };
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        kyc_checker: Arc::new(ModelKycChecker::load(&kyc.model_directory, kyc.kyc_thresholds)?),
        mail_sender: Arc::new(SmtpMailSender::new(&messaging.smtp_url, messaging.mail_from)?),
        sms_sender,
        object_store: open_object_store(&config)?,
        pdf_program: PdfProgram::from_current_executable()?,
    };
    let listener = bind_listener(&config)?;
    let state = AppState::open(config, dependencies).await?;
    run_startup_checks(&state).await?;
    shut_down_on_signal(&state)?;
    run_server(state, listener, Arc::new(|_| {})).await
}
