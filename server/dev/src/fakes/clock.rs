use std::sync::atomic::{AtomicI64, Ordering};

use absah_server::clock::Clock;
use chrono::{DateTime, TimeDelta, Utc};

/// System time with an offset.
#[derive(Default)]
pub struct FakeClock {
    offset_seconds: AtomicI64,
}

impl FakeClock {
    pub fn advance(&self, duration: TimeDelta) {
        self.offset_seconds.fetch_add(duration.num_seconds(), Ordering::SeqCst);
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now() + TimeDelta::seconds(self.offset_seconds.load(Ordering::SeqCst))
    }
}
