use crate::error::define_refusals;

define_refusals! {
    pub enum AuthRefusal {
        Unauthenticated => Unauthenticated,
        RegistrationRequired => Forbidden,
        SessionLocked => Forbidden,
        AccountAccessDenied => Forbidden,
        StaffRequired => Forbidden,
        AlreadyRegistered => Conflict,
        ContactInUse => Conflict,
        SessionContactMissing { contact: String } => Invalid,
        SmsUnavailable => Invalid,
        ResendTooSoon { retry_after_seconds: i64 } => TooManyRequests,
        WrongCode { remaining_attempt_count: i32 } => Invalid,
        CodeExpired => Invalid,
        PinNotSet => Conflict,
        PinAlreadySet => Conflict,
        WrongPin { remaining_attempt_count: i32 } => Invalid,
        PinLocked { retry_after_seconds: i64 } => Locked,
        BiometricSecretInvalid => Invalid,
        ChallengeExpired => Invalid,
        TooManyDocuments { max_document_count: usize } => Invalid,
    }
}
