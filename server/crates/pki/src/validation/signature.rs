//! Validating the CMS value of a PDF signature or document timestamp.

use chrono::{DateTime, Utc};

use super::ValidationContext;
use super::path::{CertificationPath, KeyPurpose};
use super::revocation::RevocationChecker;
use crate::cms::{SignedData, TimestampToken};
use crate::{
    Certificate, DigestAlgorithm, Integrity, ParseError, RevocationReason, RevocationStatus,
};

/// How the CMS value refers to the document, as the `/SubFilter` declares.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum SignatureFormat {
    /// `ETSI.CAdES.detached` and `adbe.pkcs7.detached`.
    Detached,
    /// `adbe.pkcs7.sha1`: the signed content is the SHA-1 digest of the document.
    Pkcs7Sha1,
    /// `ETSI.RFC3161`.
    DocumentTimestamp,
}

/// Separate facts about one signature, from which the caller derives a verdict.
#[derive(Debug, Clone)]
pub struct SignatureReport {
    pub integrity: Integrity,
    pub certificate: Certificate,
    /// The signing-time attribute, which the signer chose.
    pub claimed_time: Option<DateTime<Utc>>,
    /// The intact signature timestamp or, for a document timestamp, the token itself.
    pub timestamp: Option<TimestampReport>,
    /// The earliest time at which the signature provably existed.
    pub trusted_time: Option<DateTime<Utc>>,
    /// Whether the signature or its path depends on SHA-1 or on RSA under 2048 bits.
    pub uses_weak_algorithm: bool,
    /// Whether a path to an anchor satisfies all constraints. Validity periods play no part.
    pub is_trusted: bool,
    /// The start of the period in which the whole path is valid.
    pub valid_from: DateTime<Utc>,
    pub valid_until: DateTime<Utc>,
    /// The status of the whole path by embedded data. `Good` holds at `trusted_time`, else now;
    /// `Revoked` can be later than the signature.
    pub revocation: RevocationStatus,
    /// Whether the file holds authentic revocation data for the certificate.
    pub has_validation_data: bool,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct TimestampReport {
    pub time: DateTime<Utc>,
    /// Whether its authority is identified and trusted, was valid at `time`, is not known to be
    /// revoked by then or compromised since, and used no weak algorithm.
    pub is_trusted: bool,
}

pub struct CmsSignature(Value);

enum Value {
    Detached(SignedData, Certificate),
    Pkcs7Sha1(SignedData, Certificate),
    DocumentTimestamp(TimestampToken),
}

impl CmsSignature {
    /// Reads the value of `/Contents`, with its padding.
    pub fn parse(contents: &[u8], format: SignatureFormat) -> Result<Self, ParseError> {
        if format == SignatureFormat::DocumentTimestamp {
            return Ok(Self(Value::DocumentTimestamp(TimestampToken::parse(contents)?)));
        }
        let signed_data = SignedData::parse(contents)?;
        let signer = signed_data.find_signer()?;
        Ok(Self(match format {
            SignatureFormat::Pkcs7Sha1 => Value::Pkcs7Sha1(signed_data, signer),
            _ => Value::Detached(signed_data, signer),
        }))
    }

    /// The algorithm with which the caller digests the byte range for [`Self::verify`].
    pub fn document_digest_algorithm(&self) -> DigestAlgorithm {
        match &self.0 {
            Value::Detached(signed_data, _) => signed_data.digest_algorithm,
            Value::Pkcs7Sha1(..) => DigestAlgorithm::Sha1,
            Value::DocumentTimestamp(token) => token.imprint.algorithm,
        }
    }

    /// Verifies the signature against `document_digest`, without its certificate or its timestamp.
    pub fn verify_integrity(&self, document_digest: &[u8]) -> Integrity {
        match &self.0 {
            Value::Detached(signed_data, signer) => {
                signed_data.verify_digest(signer, document_digest)
            }
            Value::Pkcs7Sha1(signed_data, signer)
                if signed_data.content.as_deref() == Some(document_digest) =>
            {
                signed_data.verify_encapsulated(signer)
            }
            Value::Pkcs7Sha1(..) => Integrity::Broken,
            Value::DocumentTimestamp(token) => token.verify_digest(document_digest),
        }
    }

    /// Verifies the signature against `document_digest` and validates its certificate.
    /// `existence_time` is that of the earliest trusted document timestamp that covers it.
    pub fn verify(
        &self,
        document_digest: &[u8],
        context: &ValidationContext,
        existence_time: Option<DateTime<Utc>>,
    ) -> SignatureReport {
        let (signed_data, signer) = match &self.0 {
            Value::DocumentTimestamp(token) => {
                return validate_token(token, document_digest, context);
            }
            Value::Detached(signed_data, signer) | Value::Pkcs7Sha1(signed_data, signer) => {
                (signed_data, signer)
            }
        };
        let integrity = self.verify_integrity(document_digest);
        context.add_certificates(&signed_data.certificates);
        let timestamp = validate_signature_timestamp(signed_data, context);
        let trusted_time = get_trusted_time(timestamp).into_iter().chain(existence_time).min();
        let time = trusted_time.unwrap_or(context.now);
        let report = validate_signer(
            signed_data,
            signer,
            KeyPurpose::DocumentSigning,
            integrity,
            time,
            context,
        );
        let uses_weak_algorithm = report.uses_weak_algorithm
            || signed_data.uses_sha1()
            || self.document_digest_algorithm() == DigestAlgorithm::Sha1;
        SignatureReport { timestamp, trusted_time, uses_weak_algorithm, ..report }
    }
}

/// Validates the path of `signer` at `time`. The report has no timestamp.
fn validate_signer(
    signed_data: &SignedData,
    signer: &Certificate,
    purpose: KeyPurpose,
    integrity: Integrity,
    time: DateTime<Utc>,
    context: &ValidationContext,
) -> SignatureReport {
    let path = CertificationPath::build(context, signer, purpose, time);
    let (valid_from, valid_until) = path.compute_validity();
    let revocation_checker = RevocationChecker { context, signed_data };
    SignatureReport {
        integrity,
        certificate: signer.clone(),
        claimed_time: signed_data.signing_time(),
        timestamp: None,
        trusted_time: None,
        uses_weak_algorithm: path.uses_weak_algorithm(),
        is_trusted: path.is_trusted,
        valid_from,
        valid_until,
        revocation: revocation_checker.check_path(&path, time),
        has_validation_data: revocation_checker.has_statement(&path),
    }
}

fn validate_signature_timestamp(
    signed_data: &SignedData,
    context: &ValidationContext,
) -> Option<TimestampReport> {
    let token = TimestampToken::parse(signed_data.signature_timestamp.as_ref()?).ok()?;
    let digest = token.imprint.algorithm.compute_digest(&signed_data.signature);
    validate_token(&token, digest.as_ref(), context).timestamp
}

fn validate_token(
    token: &TimestampToken,
    digest: &[u8],
    context: &ValidationContext,
) -> SignatureReport {
    let TimestampToken { signed_data, signer, time, .. } = token;
    context.add_certificates(&signed_data.certificates);
    let integrity = token.verify_digest(digest);
    let report =
        validate_signer(signed_data, signer, KeyPurpose::Timestamping, integrity, *time, context);

    let uses_weak_algorithm = report.uses_weak_algorithm || token.uses_sha1();
    // RFC 3161 §4: earlier tokens survive a revocation only if its reason rules out compromise.
    let is_revoked = matches!(report.revocation, RevocationStatus::Revoked { revoked_at, reason }
        if revoked_at <= *time || matches!(reason, RevocationReason::KeyCompromise | RevocationReason::Unspecified));
    // RFC 5816 §2.2.1: only the signing-certificate attribute identifies the authority.
    let is_trusted = report.is_trusted
        && signed_data.has_signing_certificate()
        && (report.valid_from..=report.valid_until).contains(time)
        && !is_revoked
        && !uses_weak_algorithm;
    let timestamp = (report.integrity == Integrity::Intact)
        .then_some(TimestampReport { time: *time, is_trusted });
    SignatureReport {
        timestamp,
        trusted_time: get_trusted_time(timestamp),
        uses_weak_algorithm,
        ..report
    }
}

fn get_trusted_time(timestamp: Option<TimestampReport>) -> Option<DateTime<Utc>> {
    timestamp.filter(|timestamp| timestamp.is_trusted).map(|timestamp| timestamp.time)
}
