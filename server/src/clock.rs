//! The source of the current time.

use chrono::{DateTime, Utc};

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}

/// Returns the whole seconds from `now` to `deadline`, rounded up, or `None` once it has passed.
pub fn count_seconds_until(deadline: DateTime<Utc>, now: DateTime<Utc>) -> Option<i64> {
    (deadline > now).then(|| ((deadline - now).num_milliseconds() + 999) / 1000)
}
