//! Signing OCSP responses (RFC 6960 §4.2).

use chrono::{DateTime, TimeDelta, Utc};

use super::{CertificateId, RevocationStatus};
use crate::asn1::{
    encode_element, encode_enumerated, encode_explicit, encode_generalized_time,
    encode_octet_string, encode_oid, encode_sequence, encode_sequence_of, oid, tag,
};
use crate::x509::encode_signed_object;
use crate::x509::extensions::encode_extension;
use crate::{Certificate, Credential, DigestAlgorithm, PkiError};

/// The time from `thisUpdate` to `nextUpdate`.
const RESPONSE_VALIDITY: TimeDelta = TimeDelta::hours(12);
pub(super) const STATUS_SUCCESSFUL: u8 = 0;

/// An unsuccessful `OCSPResponseStatus`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum OcspFailure {
    MalformedRequest = 1,
    /// The request names an issuer that this responder does not answer for (RFC 5019 §2.2.3).
    Unauthorized = 6,
}

impl OcspFailure {
    /// Encodes the unsigned `OCSPResponse`.
    pub fn to_der(self) -> Vec<u8> {
        encode_sequence(&[&encode_enumerated(self as u8)])
    }
}

/// A responder to which an issuing CA delegated its status answers.
#[derive(Clone)]
pub struct OcspResponder {
    credential: Credential,
    issuer: Certificate,
}

impl OcspResponder {
    /// # Errors
    /// `InvalidArgument` if the chain of `credential` has no issuer.
    pub fn new(credential: Credential) -> Result<Self, PkiError> {
        let issuer = credential.chain().get(1).cloned().ok_or_else(|| {
            PkiError::InvalidArgument("the chain of an OCSP responder must include its CA".into())
        })?;
        Ok(Self { credential, issuer })
    }

    pub fn certificate(&self) -> &Certificate {
        self.credential.certificate()
    }

    /// The CA whose certificates this responder answers for.
    pub fn issuer(&self) -> &Certificate {
        &self.issuer
    }

    /// Signs a successful `OCSPResponse` that gives each certificate its status as of `now`.
    pub fn create_response(
        &self,
        statuses: &[(CertificateId, RevocationStatus)],
        nonce: Option<&[u8]>,
        now: DateTime<Utc>,
    ) -> Result<Vec<u8>, PkiError> {
        self.credential.check_validity(now)?;
        let certificate = self.certificate();
        let key_digest = DigestAlgorithm::Sha1.compute_digest(&certificate.public_key().key_bytes);
        let responses =
            statuses.iter().map(|(id, status)| self.encode_single_response(id, *status, now));
        let extensions = nonce.map(|nonce| encode_sole_extension(oid::OCSP_NONCE, nonce));
        let content = encode_sequence(&[
            &encode_explicit(2, &encode_octet_string(key_digest.as_ref())),
            &encode_generalized_time(now),
            &encode_sequence_of(responses),
            &extensions.unwrap_or_default(),
        ]);

        let signature = self.credential.key().sign_message(&content)?;
        let certificates = encode_explicit(0, &encode_sequence(&[certificate.der()]));
        let basic_response = encode_signed_object(&content, &signature, &certificates);
        let response_bytes =
            encode_sequence(&[&encode_oid(oid::OCSP_BASIC), &encode_octet_string(&basic_response)]);
        Ok(encode_sequence(&[
            &encode_enumerated(STATUS_SUCCESSFUL),
            &encode_explicit(0, &response_bytes),
        ]))
    }

    fn encode_single_response(
        &self,
        id: &CertificateId,
        status: RevocationStatus,
        now: DateTime<Utc>,
    ) -> Vec<u8> {
        let status = match status {
            RevocationStatus::Good => encode_element(tag::context_primitive(0), &[]),
            RevocationStatus::Revoked { revoked_at, reason } => {
                let reason = reason.encode().map(|reason| encode_explicit(0, &reason));
                let revoked_at = encode_generalized_time(revoked_at);
                encode_element(tag::context(1), &[&revoked_at, &reason.unwrap_or_default()])
            }
            RevocationStatus::Unknown => encode_element(tag::context_primitive(2), &[]),
        };
        // Statuses are kept after expiry, for as long as the CA has existed (RFC 6960 §4.4.4).
        let archive_cutoff = encode_generalized_time(self.issuer.not_before());
        encode_sequence(&[
            id.encoding(),
            &status,
            &encode_generalized_time(now),
            &encode_explicit(0, &encode_generalized_time(now + RESPONSE_VALIDITY)),
            &encode_sole_extension(oid::OCSP_ARCHIVE_CUTOFF, &archive_cutoff),
        ])
    }
}

/// Encodes `[1] EXPLICIT Extensions` with one extension.
fn encode_sole_extension(oid: oid::Oid, value: &[u8]) -> Vec<u8> {
    encode_explicit(1, &encode_sequence(&[&encode_extension(oid, value)]))
}
