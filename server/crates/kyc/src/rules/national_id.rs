use crate::{
    card::NumberReading,
    report::{Outcome, Reason, Scores},
    thresholds::Thresholds,
};

const NATIONAL_ID_DIGIT_COUNT: usize = 16;

/// Passes when the most confident reading is exactly the registered number. A different number is
/// a mismatch only when it was read reliably; otherwise the user is asked for a better photo.
pub fn judge_national_id(
    readings: &[NumberReading],
    matches_national_id: &dyn Fn(&str) -> bool,
    thresholds: &Thresholds,
    scores: &mut Scores,
) -> Outcome {
    let best =
        readings.iter().max_by(|first, second| first.confidence.total_cmp(&second.confidence));
    let Some(best) = best else { return Outcome::Rejected(Reason::NationalIdUnreadable) };
    scores.insert("national_id_confidence".to_owned(), best.confidence);
    if matches_national_id(&best.digits) {
        return Outcome::Passed;
    }
    let is_reliable = best.digits.len() == NATIONAL_ID_DIGIT_COUNT
        && best.confidence >= thresholds.min_mismatch_confidence
        && readings.iter().all(|reading| reading.digits == best.digits);
    Outcome::Rejected(if is_reliable {
        Reason::NationalIdMismatch
    } else {
        Reason::NationalIdUnreadable
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    const REGISTERED: &str = "3273014508900004";
    const OTHER: &str = "3273014508900005";

    fn judge_readings(readings: [(&str, f32); 3]) -> Outcome {
        let readings = readings
            .map(|(digits, confidence)| NumberReading { digits: digits.to_owned(), confidence });
        let matches_national_id = |digits: &str| digits == REGISTERED;
        let thresholds = Thresholds::default();
        judge_national_id(&readings, &matches_national_id, &thresholds, &mut Scores::new())
    }

    #[test]
    fn most_confident_reading_decides() {
        let outcome = judge_readings([(OTHER, 0.5), (REGISTERED, 0.7), (OTHER, 0.6)]);

        assert_eq!(outcome, Outcome::Passed);
    }

    #[test]
    fn less_confident_match_does_not_pass() {
        let outcome = judge_readings([(OTHER, 0.9), (REGISTERED, 0.7), (OTHER, 0.6)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::NationalIdUnreadable));
    }

    #[test]
    fn agreeing_confident_readings_are_a_mismatch() {
        let outcome = judge_readings([(OTHER, 0.5), (OTHER, 0.8), (OTHER, 0.6)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::NationalIdMismatch));
    }

    #[test]
    fn agreeing_weak_readings_are_unreadable() {
        let outcome = judge_readings([(OTHER, 0.7); 3]);

        assert_eq!(outcome, Outcome::Rejected(Reason::NationalIdUnreadable));
    }

    #[test]
    fn partly_hidden_number_is_unreadable() {
        let outcome = judge_readings([(&REGISTERED[..14], 0.99); 3]);

        assert_eq!(outcome, Outcome::Rejected(Reason::NationalIdUnreadable));
    }
}
