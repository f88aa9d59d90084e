//! Fields, signatures, validation data and document timestamps, each appended as an update.
//!
//! Every function extends `file` in place, so a large file is never copied, and leaves it
//! unchanged on failure.

mod extension;
mod field_name;
mod fields;
mod hashed_file;
mod invisible_signature;
mod security_store;
mod sign;
mod signature_value;
mod signer;
mod transaction;

use absah_pki::ValidationData;

pub use self::field_name::FIELD_NAME_PREFIX;
pub use self::fields::{Field, FieldType, SignerFields, create_fields};
pub use self::hashed_file::HashedFile;
pub use self::invisible_signature::{add_document_timestamp, add_seal};
pub use self::sign::{SignatureRequest, sign_fields};
pub use self::signer::Signer;
pub use self::transaction::Revision;
use crate::reader::Reader;
use crate::writer::Update;

#[derive(Debug, thiserror::Error)]
pub enum SigningError {
    #[error(transparent)]
    Pdf(#[from] crate::Error),
    #[error(transparent)]
    Signer(#[from] absah_pki::PkiError),
    #[error("file has no empty field for signer_id {0:?}")]
    NoEmptyField(String),
    #[error("signature of {size} bytes exceeds the {reserved_size} bytes that the signer reserved")]
    SignatureTooLarge { size: usize, reserved_size: usize },
    #[error("the new signature failed its check: {0}")]
    CheckFailed(String),
}

impl From<lopdf::Error> for SigningError {
    fn from(error: lopdf::Error) -> Self {
        Self::Pdf(error.into())
    }
}

/// Checks that the entries which signing reads, and modification analysis ignores, are well formed.
pub(crate) fn check_extendable(reader: &Reader) -> crate::Result<()> {
    reader.latest_revision().get_size()?;
    extension::declare_extension(&mut Update::new(reader)?, reader.latest_view())?;
    security_store::build_store_update(reader, ValidationData::default()).map(drop)
}
