//! The rules of identity checks and of resetting a forgotten PIN.

mod attempts;
mod pin_reset;
mod refusal;

use chrono::TimeDelta;

pub use attempts::Attempts;
pub use pin_reset::{LivenessProgress, PinResetProgress, PinResetStep};
pub use refusal::KycRefusal;

use crate::text_enum::define_text_enum;

pub const CHALLENGE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const MAX_FRAME_COUNT_PER_PROMPT: usize = 3;
pub const MAX_IMAGE_SIZE_BYTES: usize = 4 * 1024 * 1024;
/// How long a rejected check keeps its images, so that a person can look again.
pub const IMAGE_RETENTION: TimeDelta = TimeDelta::days(7);
/// A check that has no result after this long has failed through a server fault.
pub const CHECK_TIMEOUT: TimeDelta = TimeDelta::hours(1);
pub const MAX_REVIEW_REASON_LENGTH: usize = 500;

define_text_enum! {
    pub enum KycPurpose {
        Enrollment,
        Renewal,
        PinReset,
    }
}

define_text_enum! {
    pub enum KycPrompt {
        Neutral,
        Blink,
        TurnLeft,
        TurnRight,
    }
}

impl From<KycPrompt> for absah_kyc::Prompt {
    fn from(prompt: KycPrompt) -> Self {
        match prompt {
            KycPrompt::Neutral => Self::Neutral,
            KycPrompt::Blink => Self::Blink,
            KycPrompt::TurnLeft => Self::TurnLeft,
            KycPrompt::TurnRight => Self::TurnRight,
        }
    }
}

impl KycPrompt {
    pub const ALL: [Self; 4] = [Self::Neutral, Self::Blink, Self::TurnLeft, Self::TurnRight];
}

define_text_enum! {
    pub enum CheckStatus {
        Pending,
        StaffReview,
        Verified,
        Rejected,
        /// It ended without a decision on the person.
        Failed,
    }
}

impl CheckStatus {
    pub fn is_open(self) -> bool {
        matches!(self, Self::Pending | Self::StaffReview)
    }
}

define_text_enum! {
    /// Reasons that the server adds to those of [`absah_kyc::Reason`].
    #[derive(strum::EnumIter)]
    pub enum ServerReason {
        CheckFailed,
        ImageUnreadable,
        AlreadyRegistered,
        NoEnrolledFace,
        NoSecondContact,
        PinWasReset,
        ReviewRequested,
        RejectedByStaff,
    }
}

#[cfg(test)]
mod tests {
    use strum::IntoEnumIterator;

    use super::ServerReason;
    use crate::localization::{Locale, Text, has_message};

    #[test]
    fn every_reason_has_a_message_for_the_user() {
        let checker_codes = absah_kyc::Reason::iter().map(|reason| reason.to_string());
        for code in checker_codes.chain(ServerReason::iter().map(|reason| reason.to_string())) {
            assert!(has_message(&format!("kyc-reason-{code}")), "{code} has no message");
        }
    }

    #[test]
    fn every_checker_reason_has_a_message_for_staff() {
        for reason in absah_kyc::Reason::iter() {
            for locale in [Locale::Id, Locale::En] {
                let text = Text::new(format!("kyc-reason-{reason}"));
                assert!(text.localize_attribute(locale, "staff").is_some(), "{reason} in {locale}");
            }
        }
    }
}
