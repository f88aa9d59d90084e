use crate::Limit;

pub type Result<T> = std::result::Result<T, Error>;

/// A failure to read or update a PDF.
#[derive(Clone, Debug, thiserror::Error)]
pub enum Error {
    #[error("no %PDF- header in the first 1024 bytes")]
    NotPdf,
    #[error("malformed PDF: {0}")]
    Malformed(String),
    #[error("PDF exceeds the {0:?} limit")]
    LimitExceeded(Limit),
    #[error("PDF trailer has an /Encrypt entry")]
    Encrypted,
    /// An argument other than the PDF itself is invalid.
    #[error("invalid input: {0}")]
    InvalidInput(String),
}

impl Error {
    pub fn malformed(message: impl Into<String>) -> Self {
        Self::Malformed(message.into())
    }
}

impl From<lopdf::Error> for Error {
    fn from(error: lopdf::Error) -> Self {
        match error {
            lopdf::Error::Decompress(lopdf::DecompressError::MemoryLimitExceeded { .. }) => {
                Self::LimitExceeded(Limit::DecompressedBytes)
            }
            other => Self::Malformed(other.to_string()),
        }
    }
}
