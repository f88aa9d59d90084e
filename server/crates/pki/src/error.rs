//! Error types.

use crate::asn1::DecodeError;

/// The failure of an operation on keys or certificates.
#[derive(Debug, thiserror::Error)]
pub enum PkiError {
    #[error("malformed ASN.1: {0}")]
    Decode(#[from] DecodeError),
    #[error("malformed PEM: {0}")]
    Pem(String),
    #[error("cryptographic operation failed: {0}")]
    Crypto(&'static str),
    #[error("PKCS#11 call failed: {0}")]
    Pkcs11(#[from] cryptoki::error::Error),
    #[error("certificate violates its profile: {0}")]
    ProfileViolation(String),
    #[error("{0}")]
    InvalidArgument(String),
}

/// Why a signature cannot be evaluated.
#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
pub enum ParseError {
    #[error("malformed signature: {0}")]
    Malformed(String),
    /// Well formed, but it uses the named algorithm or feature, which is not implemented.
    #[error("unsupported {0}")]
    Unsupported(String),
}

impl From<DecodeError> for ParseError {
    fn from(error: DecodeError) -> Self {
        Self::Malformed(error.to_string())
    }
}
