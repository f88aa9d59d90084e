//! Stand-ins for what a development machine lacks.

mod clock;
mod kyc;
mod messages;

use std::sync::Arc;
use std::time::Duration;

use absah_server::config::Config;
use absah_server::pdf_process::PdfProgram;
use absah_server::services::Dependencies;
use absah_server::storage::open_object_store;

pub use clock::FakeClock;
pub use kyc::{FakeKycChecker, FakeOutcome};
pub use messages::{FakeMessageSender, SentMessage};

/// An unoptimized build parses PDFs about 20 times slower than a release.
const PDF_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub kyc_checker: Arc<FakeKycChecker>,
    pub messages: Arc<FakeMessageSender>,
}

impl Fakes {
    pub fn create_dependencies(&self, config: &Config) -> anyhow::Result<Dependencies> {
        Ok(Dependencies {
            clock: self.clock.clone(),
            kyc_checker: self.kyc_checker.clone(),
            mail_sender: self.messages.clone(),
            sms_sender: Some(self.messages.clone()),
            object_store: open_object_store(config)?,
            pdf_program: PdfProgram {
                timeout: PDF_TIMEOUT,
                ..PdfProgram::from_current_executable()?
            },
        })
    }
}
