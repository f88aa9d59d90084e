//! Certificates and revocation data for a PDF's document security store.

use std::sync::Arc;

use chrono::{DateTime, Utc};

use crate::{CertificateId, Credential, OcspResponder, PkiError, RevocationStatus, SerialNumber};

/// The DER values of the `/Certs`, `/OCSPs` and `/CRLs` arrays.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct ValidationData {
    pub certificates: Vec<Vec<u8>>,
    pub ocsp_responses: Vec<Vec<u8>>,
    pub crls: Vec<Vec<u8>>,
}

impl ValidationData {
    /// Adds the values of `other` that are not already present.
    pub fn merge(&mut self, other: Self) {
        let append_missing = |values: &mut Vec<Vec<u8>>, additions: Vec<Vec<u8>>| {
            for value in additions {
                if !values.contains(&value) {
                    values.push(value);
                }
            }
        };
        append_missing(&mut self.certificates, other.certificates);
        append_missing(&mut self.ocsp_responses, other.ocsp_responses);
        append_missing(&mut self.crls, other.crls);
    }
}

/// A certificate that is not revoked, and that an earlier signature or timestamp relies on.
#[derive(Clone)]
pub struct AttestedCertificate {
    pub serial: SerialNumber,
    /// Belongs to the issuer of the certificate.
    pub validation_data_source: ValidationDataSource,
}

/// Produces the validation data of the certificates of one issuing CA.
#[derive(Clone)]
pub struct ValidationDataSource {
    responder: OcspResponder,
    authority_crls: Arc<[Vec<u8>]>,
}

impl ValidationDataSource {
    /// `authority_crls` are the DER CRLs that cover the issuing CA and the CAs above it.
    pub fn new(responder: OcspResponder, authority_crls: Vec<Vec<u8>>) -> Self {
        Self { responder, authority_crls: authority_crls.into() }
    }

    /// Collects the chain of `credential` with an OCSP response that calls it good at `now`.
    pub(super) fn collect_data(
        &self,
        credential: &Credential,
        now: DateTime<Utc>,
    ) -> Result<ValidationData, PkiError> {
        let mut data = self.collect_status(credential.certificate().serial(), now)?;
        data.certificates
            .splice(..0, credential.chain().iter().map(|certificate| certificate.der().into()));
        Ok(data)
    }

    /// Like `collect_data`, for the certificate with `serial` and without its chain.
    pub(super) fn collect_status(
        &self,
        serial: &SerialNumber,
        now: DateTime<Utc>,
    ) -> Result<ValidationData, PkiError> {
        let id = CertificateId::new(serial, self.responder.issuer());
        let response =
            self.responder.create_response(&[(id, RevocationStatus::Good)], None, now)?;
        Ok(ValidationData {
            certificates: vec![self.responder.certificate().der().into()],
            ocsp_responses: vec![response],
            crls: self.authority_crls.to_vec(),
        })
    }
}
