//! Stand-ins for what a development machine lacks.

mod clock;
mod messages;

use std::sync::Arc;

use absah_server::config::Config;
use absah_server::services::Dependencies;
use absah_server::storage::open_object_store;

pub use clock::FakeClock;
pub use messages::{FakeMessageSender, SentMessage};

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub messages: Arc<FakeMessageSender>,
}

impl Fakes {
    pub fn create_dependencies(&self, config: &Config) -> anyhow::Result<Dependencies> {
        Ok(Dependencies {
            clock: self.clock.clone(),
            mail_sender: self.messages.clone(),
            sms_sender: Some(self.messages.clone()),
            object_store: open_object_store(config)?,
        })
    }
}
