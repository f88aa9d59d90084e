use uuid::Uuid;

use crate::error::define_refusals;

define_refusals! {
    pub enum DocumentRefusal {
        NotFound => NotFound,
        IdentityNotVerified => Forbidden,
        CertificateExpired => Forbidden,
        CertificateRevoked => Forbidden,
        ActionNotAllowed => Forbidden,
        NotYourTurn => Conflict,
        StepBlocked => Conflict,
        DocumentAlreadySent => Conflict,
        DocumentNotSent => Conflict,
        DocumentClosed => Conflict,
        DocumentChanged => Conflict,
        RecipientAlreadyActed => Conflict,
        RemindedRecently { retry_after_seconds: i64 } => TooManyRequests,
        HashMismatch => Invalid,
        TooManyRecipients { limit: usize } => Invalid,
        DuplicateRecipient { contact: String } => Invalid,
        TooManyFields { limit: usize } => Invalid,
        FieldWithoutSigner => Invalid,
        FieldOutsidePage => Invalid,
        FieldTooSmall => Invalid,
        FieldTooLarge { page_number: u32 } => Invalid,
        FieldCoversSignedContent { page_number: u32 } => Invalid,
        SignerRequired => Invalid,
        SignatureFieldRequired { recipient_id: Uuid, contact: String } => Invalid,
        SignatureImageRequired => Invalid,
        DeadlineInPast => Invalid,
        NoteTooShort { limit: usize } => Invalid,
        ReasonRequired => Invalid,
    }
}
