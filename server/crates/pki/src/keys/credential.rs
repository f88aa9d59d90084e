//! A private key with its certificate chain.

use std::sync::Arc;

use chrono::{DateTime, Utc};

use super::SigningKey;
use crate::{Certificate, PkiError};

#[derive(Clone)]
pub struct Credential {
    key: Arc<dyn SigningKey>,
    chain: Arc<[Certificate]>,
}

impl Credential {
    /// `issuer_chain` runs from the issuer of `certificate` to the root, and is empty for a root.
    ///
    /// # Errors
    /// `InvalidArgument` if `certificate` is for another key.
    pub fn new(
        key: Arc<dyn SigningKey>,
        certificate: Certificate,
        issuer_chain: &[Certificate],
    ) -> Result<Self, PkiError> {
        if certificate.public_key_info() != key.public_key_info() {
            return Err(PkiError::InvalidArgument(format!(
                "certificate {} does not match the private key",
                certificate.serial_hex()
            )));
        }
        let chain = [certificate].into_iter().chain(issuer_chain.iter().cloned()).collect();
        Ok(Self { key, chain })
    }

    pub fn certificate(&self) -> &Certificate {
        &self.chain[0]
    }

    /// The certificate, then its issuers up to the root.
    pub fn chain(&self) -> &[Certificate] {
        &self.chain
    }

    pub(crate) fn key(&self) -> &dyn SigningKey {
        self.key.as_ref()
    }

    /// Fails unless the certificate is valid at `now`, because no verifier would accept the result.
    pub(crate) fn check_validity(&self, now: DateTime<Utc>) -> Result<(), PkiError> {
        let certificate = self.certificate();
        if certificate.is_valid_at(now) {
            return Ok(());
        }
        Err(PkiError::InvalidArgument(format!(
            "certificate {} is valid from {} to {}, not at {now}",
            certificate.serial_hex(),
            certificate.not_before(),
            certificate.not_after()
        )))
    }
}
