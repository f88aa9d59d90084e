use absah_pki::{DocumentSigner, PkiError, TimestampAuthority, ValidationData};
use chrono::{DateTime, Utc};

/// The holder of a key that produces the `/Contents` of a signature dictionary.
pub trait Signer: Send + Sync {
    /// Returns an upper bound, in bytes, on the result of `sign_digest`.
    fn get_max_signature_size(&self) -> usize;

    /// Returns the DER of a detached CAdES signature with its signature timestamp, or of an
    /// RFC 3161 token, over the SHA-256 `digest`.
    fn sign_digest(&self, digest: &[u8; 32], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError>;

    /// Returns the certificates and revocation data that validate a signature made at `now`.
    fn collect_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError>;
}

impl Signer for DocumentSigner {
    fn get_max_signature_size(&self) -> usize {
        self.max_signature_size()
    }

    fn sign_digest(&self, digest: &[u8; 32], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError> {
        DocumentSigner::sign_digest(self, digest, now)
    }

    fn collect_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError> {
        DocumentSigner::collect_validation_data(self, now)
    }
}

impl Signer for TimestampAuthority {
    fn get_max_signature_size(&self) -> usize {
        self.max_token_size()
    }

    fn sign_digest(&self, digest: &[u8; 32], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError> {
        self.create_token(digest, now)
    }

    fn collect_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError> {
        TimestampAuthority::collect_validation_data(self, now)
    }
}
