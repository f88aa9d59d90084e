//! CAdES signatures with a signature timestamp.

use chrono::{DateTime, Utc};

use super::{TimestampAuthority, ValidationData, ValidationDataSource};
use crate::cms::{Content, SignedDataBuilder, estimate_signed_data_size};
use crate::digest::compute_sha256;
use crate::{Certificate, Credential, PkiError};

/// A person's or the platform's key, ready to sign documents.
#[derive(Clone)]
pub struct DocumentSigner {
    credential: Credential,
    validation_data_source: ValidationDataSource,
    timestamp_authority: TimestampAuthority,
}

impl DocumentSigner {
    /// The caller guarantees that `credential` is not revoked while the signer is in use, because
    /// its validation data says so. `validation_data_source` belongs to the issuer of `credential`.
    pub fn new(
        credential: Credential,
        validation_data_source: ValidationDataSource,
        timestamp_authority: TimestampAuthority,
    ) -> Self {
        Self { credential, validation_data_source, timestamp_authority }
    }

    pub fn certificate(&self) -> &Certificate {
        self.credential.certificate()
    }

    /// An upper bound on the bytes that [`Self::sign_digest`] returns.
    pub fn max_signature_size(&self) -> usize {
        estimate_signed_data_size(&self.credential) + self.timestamp_authority.max_token_size()
    }

    /// Creates a detached CAdES signature over the SHA-256 `digest`, timestamped at `now`.
    ///
    /// # Errors
    /// `InvalidArgument` if the signer's or the timestamp certificate is not valid at `now`.
    pub fn sign_digest(&self, digest: &[u8; 32], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError> {
        self.credential.check_validity(now)?;
        let builder = SignedDataBuilder::sign(&self.credential, Content::Detached(digest))?;
        let token =
            self.timestamp_authority.create_token(&compute_sha256(builder.signature()), now)?;
        Ok(builder.with_signature_timestamp(&token).encode())
    }

    /// Collects what validates a signature and its timestamp, with OCSP responses dated `now`.
    pub fn collect_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError> {
        let mut data = self.validation_data_source.collect_data(&self.credential, now)?;
        data.merge(self.timestamp_authority.collect_validation_data(now)?);
        Ok(data)
    }
}
