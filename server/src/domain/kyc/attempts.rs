use chrono::{DateTime, TimeDelta, Utc};

use super::KycRefusal;
use crate::clock::count_seconds_until;

const MAX_ATTEMPT_COUNT: usize = 3;
const ATTEMPT_WINDOW: TimeDelta = TimeDelta::hours(24);

/// What is left of a user's attempts, in a window that slides.
#[derive(Debug, PartialEq)]
pub struct Attempts {
    pub remaining_count: usize,
    /// When an attempt becomes available again; `None` while one remains.
    pub next_attempt_at: Option<DateTime<Utc>>,
}

impl Attempts {
    /// `attempt_times` are the earlier attempts, newest first.
    pub fn count(attempt_times: impl Iterator<Item = DateTime<Utc>>, now: DateTime<Utc>) -> Self {
        let expiry_times: Vec<DateTime<Utc>> =
            attempt_times.map(|time| time + ATTEMPT_WINDOW).filter(|&time| time > now).collect();
        Self {
            remaining_count: MAX_ATTEMPT_COUNT.saturating_sub(expiry_times.len()),
            next_attempt_at: expiry_times.get(MAX_ATTEMPT_COUNT - 1).copied(),
        }
    }

    pub fn require_remaining(&self, now: DateTime<Utc>) -> Result<(), KycRefusal> {
        match self.next_attempt_at.and_then(|time| count_seconds_until(time, now)) {
            None => Ok(()),
            Some(retry_after_seconds) => {
                Err(KycRefusal::KycAttemptsExhausted { retry_after_seconds })
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn count_attempts(ages_in_hours: [i64; 3]) -> Attempts {
        Attempts::count(ages_in_hours.into_iter().map(|age| NOW - TimeDelta::hours(age)), NOW)
    }

    #[test]
    fn next_attempt_comes_when_the_oldest_leaves_the_window() {
        let next_attempt_at = Some(NOW + TimeDelta::hours(4));

        assert_eq!(count_attempts([1, 2, 20]), Attempts { remaining_count: 0, next_attempt_at });
    }

    #[test]
    fn attempt_stops_counting_after_24_hours() {
        let expected = Attempts { remaining_count: 1, next_attempt_at: None };

        assert_eq!(count_attempts([1, 2, 24]), expected);
    }
}
