use crate::error::define_refusals;

define_refusals! {
    pub enum KycRefusal {
        ConsentRequired => Invalid,
        KycCaptureIncomplete => Invalid,
        KycImageInvalid => Invalid,
        KycImageTooManyPixels { max_megapixels: u64 } => Invalid,
        KycChallengeExpired => Conflict,
        KycCheckInProgress => Conflict,
        KycPurposeNotAllowed => Conflict,
        KycAttemptsExhausted { retry_after_seconds: i64 } => TooManyRequests,
        KycReviewNotAvailable => Conflict,
        CertificateNotRenewable => Conflict,
        CaseAlreadyDecided => Conflict,
        CaseChanged => Conflict,
        NationalIdDiffers => Invalid,
        PinResetStepNotReached => Conflict,
    }
}
