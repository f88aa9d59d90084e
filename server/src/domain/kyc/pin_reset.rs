use chrono::{DateTime, TimeDelta, Utc};

use super::CheckStatus;
use crate::text_enum::define_text_enum;

/// How long a user has for the remaining steps, after the reset starts or its check ends.
const STEP_TIMEOUT: TimeDelta = TimeDelta::minutes(30);
/// Staff decide at a time that the user cannot foresee.
const STAFF_DECISION_TIMEOUT: TimeDelta = TimeDelta::hours(24);

define_text_enum! {
    pub enum PinResetStep {
        NotStarted,
        Liveness,
        Checking,
        Code,
        StaffReview,
        NewPin,
    }
}

/// The state of a reset's newest liveness check.
#[derive(Clone, Copy)]
pub struct LivenessProgress {
    pub status: CheckStatus,
    pub status_changed_at: DateTime<Utc>,
    pub is_decided_by_staff: bool,
}

#[derive(Clone, Copy)]
pub struct PinResetProgress {
    pub started_at: DateTime<Utc>,
    pub is_user_verified: bool,
    pub liveness: Option<LivenessProgress>,
    pub is_code_confirmed: bool,
}

impl PinResetProgress {
    /// An unverified user needs a code. A verified user needs a liveness check, and then either a
    /// code or staff approval. An expired reset must start again.
    pub fn compute_step(&self, now: DateTime<Utc>) -> PinResetStep {
        let (step, deadline) = match self.liveness {
            None if self.is_user_verified => {
                (PinResetStep::Liveness, self.started_at + STEP_TIMEOUT)
            }
            None => (self.get_code_step(), self.started_at + STEP_TIMEOUT),
            Some(liveness) => {
                let step = match liveness.status {
                    CheckStatus::Pending => return PinResetStep::Checking,
                    CheckStatus::StaffReview => return PinResetStep::StaffReview,
                    CheckStatus::Rejected | CheckStatus::Failed => PinResetStep::Liveness,
                    CheckStatus::Verified if liveness.is_decided_by_staff => PinResetStep::NewPin,
                    CheckStatus::Verified => self.get_code_step(),
                };
                let timeout = if liveness.is_decided_by_staff {
                    STAFF_DECISION_TIMEOUT
                } else {
                    STEP_TIMEOUT
                };
                (step, liveness.status_changed_at + timeout)
            }
        };
        if now < deadline { step } else { PinResetStep::NotStarted }
    }

    fn get_code_step(&self) -> PinResetStep {
        if self.is_code_confirmed { PinResetStep::NewPin } else { PinResetStep::Code }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const START: DateTime<Utc> = DateTime::UNIX_EPOCH;
    const PASSED: LivenessProgress = LivenessProgress {
        status: CheckStatus::Verified,
        status_changed_at: START,
        is_decided_by_staff: false,
    };
    const APPROVED: LivenessProgress = LivenessProgress { is_decided_by_staff: true, ..PASSED };

    fn build_progress(
        liveness: Option<LivenessProgress>,
        is_code_confirmed: bool,
    ) -> PinResetProgress {
        PinResetProgress { started_at: START, is_user_verified: true, liveness, is_code_confirmed }
    }

    #[test]
    fn code_alone_is_not_enough_for_a_verified_user() {
        assert_eq!(build_progress(None, true).compute_step(START), PinResetStep::Liveness);
    }

    #[test]
    fn liveness_alone_is_not_enough() {
        assert_eq!(build_progress(Some(PASSED), false).compute_step(START), PinResetStep::Code);
    }

    #[test]
    fn confirmed_reset_expires() {
        let step = build_progress(Some(PASSED), true).compute_step(START + STEP_TIMEOUT);

        assert_eq!(step, PinResetStep::NotStarted);
    }

    #[test]
    fn staff_approval_outlasts_the_step_timeout() {
        let step = build_progress(Some(APPROVED), false).compute_step(START + STEP_TIMEOUT);

        assert_eq!(step, PinResetStep::NewPin);
    }

    #[test]
    fn staff_review_does_not_expire() {
        let liveness = LivenessProgress { status: CheckStatus::StaffReview, ..PASSED };

        let step = build_progress(Some(liveness), false).compute_step(START + TimeDelta::days(5));

        assert_eq!(step, PinResetStep::StaffReview);
    }
}
