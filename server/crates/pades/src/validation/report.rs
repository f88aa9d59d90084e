//! The facts that validation establishes. `verdict` draws the conclusions.

use absah_pki::{RevocationStatus, SignatureReport};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Validation {
    /// Oldest first.
    pub signatures: Vec<SignatureValidation>,
    /// Signature fields that Absah created and that nobody has signed.
    pub empty_field_count: usize,
    /// The signed bytes themselves are malformed, so later changes cannot be analyzed.
    pub is_damaged_when_signed: bool,
    /// The first disallowed change, or the damage, in technical English.
    pub diagnostic: Option<String>,
    pub validated_at: DateTime<Utc>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct SignatureValidation {
    pub signature_type: SignatureType,
    pub integrity: Integrity,
    /// The most severe change in any later revision.
    pub modification_level: ModificationLevel,
    /// Fields that later revisions added or changed, other than by signing them. Sorted.
    pub modified_field_names: Vec<String>,
    /// `None` when the CMS structure could not be read.
    pub signer: Option<SignerEvidence>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum SignatureType {
    Signature,
    /// A document timestamp.
    Timestamp,
}

/// Whether the signed bytes are those that were signed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum Integrity {
    Intact,
    Broken,
    /// The format or an algorithm is not supported.
    Unsupported,
}

/// In ascending severity.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub enum ModificationLevel {
    /// Nothing, or only validation data and metadata.
    #[default]
    None,
    /// Signatures, timestamps, empty signature fields, and the values of a signer's own fields.
    Signatures,
    FormValues,
    Annotations,
    Disallowed,
}

/// What is known of a signature's certificate and time.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct SignerEvidence {
    pub name: Option<String>,
    pub issuer_name: Option<String>,
    /// Upper-case hexadecimal.
    pub serial: String,
    pub not_before: DateTime<Utc>,
    pub not_after: DateTime<Utc>,
    /// The period in which every certificate on the path is valid.
    pub path_valid_from: DateTime<Utc>,
    pub path_valid_until: DateTime<Utc>,
    /// The signature's own timestamp if it is trusted, else the time that the signature claims.
    pub signed_at: Option<DateTime<Utc>>,
    /// The earliest time at which a trusted timestamp proves that the signature existed.
    pub trusted_time: Option<DateTime<Utc>>,
    pub has_timestamp: bool,
    pub is_trusted: bool,
    pub uses_weak_algorithm: bool,
    pub has_validation_data: bool,
    /// From the data in the file. The issuing CA may replace it with its own record.
    pub revocation: RevocationStatus,
}

impl SignerEvidence {
    /// `dictionary_time` is the `/M` of the signature dictionary.
    pub(crate) fn new(report: SignatureReport, dictionary_time: Option<DateTime<Utc>>) -> Self {
        let timestamp = report.timestamp.as_ref();
        let timestamp_time = timestamp.map(|timestamp| timestamp.time);
        let signed_at = timestamp_time
            .filter(|_| timestamp.is_some_and(|timestamp| timestamp.is_trusted))
            .or(report.claimed_time)
            .or(dictionary_time)
            .or(timestamp_time);
        Self {
            name: report.certificate.subject_name(),
            issuer_name: report.certificate.issuer_name(),
            serial: report.certificate.serial_hex(),
            not_before: report.certificate.not_before(),
            not_after: report.certificate.not_after(),
            path_valid_from: report.valid_from,
            path_valid_until: report.valid_until,
            signed_at,
            trusted_time: report.trusted_time,
            has_timestamp: timestamp.is_some(),
            is_trusted: report.is_trusted,
            uses_weak_algorithm: report.uses_weak_algorithm,
            has_validation_data: report.has_validation_data,
            revocation: report.revocation,
        }
    }
}
