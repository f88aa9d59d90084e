//! The signing PIN and its lockout.

use chrono::{DateTime, TimeDelta, Utc};

use super::input::{InputRefusal, extract_digits};
use crate::clock::count_seconds_until;

const ATTEMPT_COUNT_PER_LOCKOUT: i32 = 5;
/// The first lockouts since the last correct PIN.
const FIRST_LOCKOUT_DURATIONS: [TimeDelta; 3] =
    [TimeDelta::minutes(30), TimeDelta::hours(2), TimeDelta::hours(8)];
/// Every later one.
const MAX_LOCKOUT_DURATION: TimeDelta = TimeDelta::hours(24);
const PIN_LENGTH: usize = 6;

pub fn normalize_pin(input: &str) -> Result<String, InputRefusal> {
    extract_digits(input, PIN_LENGTH).ok_or(InputRefusal::InvalidPin)
}

/// Like [`normalize_pin`], but also refuses a run (123456), a repeat (121212, 123123) and 112233.
pub fn normalize_new_pin(input: &str) -> Result<String, InputRefusal> {
    let pin = normalize_pin(input)?;
    let is_run = "0123456789012345".contains(&pin) || "9876543210987654".contains(&pin);
    let is_repeat = pin == pin[..2].repeat(3) || pin == pin[..3].repeat(2);
    let is_doubled = pin.as_bytes().chunks(2).all(|pair| pair[0] == pair[1]);
    if is_run || is_repeat || is_doubled { Err(InputRefusal::TrivialPin) } else { Ok(pin) }
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct PinAttempts {
    /// The wrong PINs since the last correct one, across lockouts.
    pub failed_count: i32,
    pub locked_until: Option<DateTime<Utc>>,
}

impl PinAttempts {
    /// Returns the remaining seconds of the lockout, or `None` if a PIN may be tried.
    pub fn count_locked_seconds(self, now: DateTime<Utc>) -> Option<i64> {
        count_seconds_until(self.locked_until?, now)
    }

    /// Returns how many wrong PINs start the next lockout.
    pub fn count_remaining_attempts(self) -> i32 {
        ATTEMPT_COUNT_PER_LOCKOUT - self.failed_count % ATTEMPT_COUNT_PER_LOCKOUT
    }

    /// Counts one wrong PIN. The last remaining attempt starts a lockout.
    pub fn add_failure(self, now: DateTime<Utc>) -> Self {
        let lockout_index = (self.failed_count / ATTEMPT_COUNT_PER_LOCKOUT) as usize;
        let duration = FIRST_LOCKOUT_DURATIONS.get(lockout_index).unwrap_or(&MAX_LOCKOUT_DURATION);
        Self {
            failed_count: self.failed_count + 1,
            locked_until: (self.count_remaining_attempts() == 1).then(|| now + *duration),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn refuses_trivial_pins() {
        for pin in ["000000", "123456", "654321", "567890", "121212", "123123", "112233"] {
            assert_eq!(normalize_new_pin(pin), Err(InputRefusal::TrivialPin), "{pin}");
        }
    }

    #[test]
    fn accepts_an_ordinary_pin() {
        assert_eq!(normalize_new_pin("246813").as_deref(), Ok("246813"));
    }

    #[test]
    fn locks_for_30_minutes_at_the_fifth_failure() {
        let now = DateTime::UNIX_EPOCH;
        let after_four = PinAttempts { failed_count: 3, locked_until: None }.add_failure(now);

        assert_eq!(after_four.count_locked_seconds(now), None);
        assert_eq!(after_four.add_failure(now).count_locked_seconds(now), Some(1800));
    }

    #[test]
    fn consecutive_lockouts_grow_to_24_hours() {
        let now = DateTime::UNIX_EPOCH;

        let hours = [9, 14, 19, 499].map(|failed_count| {
            let attempts = PinAttempts { failed_count, locked_until: None }.add_failure(now);
            (attempts.locked_until.unwrap() - now).num_hours()
        });

        assert_eq!(hours, [2, 8, 24, 24]);
    }
}
