use lopdf::{Document, LoadOptions};
use serde::{Deserialize, Serialize};

use crate::{Error, FileLimits, Limit, MAX_DECOMPRESSED_BYTES};

/// Why a file is not accepted for upload or for validation.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, thiserror::Error)]
pub enum Refusal {
    #[error("file is not a PDF")]
    NotPdf,
    #[error("file exceeds {max_size_bytes} bytes")]
    FileTooLarge { max_size_bytes: usize },
    #[error("file exceeds {max_page_count} pages")]
    TooManyPages { max_page_count: usize },
    #[error("file exceeds {max_signature_count} signatures")]
    TooManySignatures { max_signature_count: usize },
    #[error("file exceeds a limit on nesting, object count, decompression, time or memory")]
    TooComplex,
    #[error("file is encrypted with a user password")]
    PasswordProtected,
    /// Viewers open such a file without a prompt, so its owner may not know that it is encrypted.
    #[error("file is encrypted with an owner password only")]
    Restricted,
    #[error("file is malformed and cannot be repaired")]
    Damaged,
    #[error("file has a certification signature")]
    Certified,
    #[error("a signature in the file locks all fields or restricts changes")]
    Locked,
    #[error("file changed after it was signed")]
    Tampered,
}

impl Refusal {
    /// Classifies the `error` that reading `bytes` caused. `limits` are the caller's.
    pub(crate) fn from_error(error: &Error, bytes: &[u8], limits: FileLimits) -> Self {
        let FileLimits { max_page_count, max_signature_count } = limits;
        match error {
            Error::NotPdf => Self::NotPdf,
            Error::Encrypted if opens_without_password(bytes) => Self::Restricted,
            Error::Encrypted => Self::PasswordProtected,
            Error::LimitExceeded(Limit::PageCount) => Self::TooManyPages { max_page_count },
            Error::LimitExceeded(Limit::SignatureCount) => {
                Self::TooManySignatures { max_signature_count }
            }
            Error::LimitExceeded(_) => Self::TooComplex,
            Error::Malformed(_) | Error::InvalidInput(_) => Self::Damaged,
        }
    }
}

/// lopdf tries the empty user password while it loads.
fn opens_without_password(bytes: &[u8]) -> bool {
    let options = LoadOptions::with_max_decompressed_size(MAX_DECOMPRESSED_BYTES);
    Document::load_mem_with_options(bytes, options).is_ok_and(|document| document.was_encrypted())
}
