//! Conclusions from the facts in a `Validation`.

use absah_pki::RevocationStatus;
use chrono::{DateTime, Utc};

use super::report::{
    Integrity, ModificationLevel, SignatureType, SignatureValidation, SignerEvidence, Validation,
};

/// In order of precedence: a file gets the first verdict that applies.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Verdict {
    Tampered,
    Unsupported(UnsupportedReason),
    Unsigned,
    Invalid(InvalidReason),
    Modified,
    Untrusted,
    Indeterminate(IndeterminateReason),
    Incomplete,
    Valid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum UnsupportedReason {
    DamagedWhenSigned,
    Algorithm,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum InvalidReason {
    CertificateRevoked,
    CertificateExpired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum IndeterminateReason {
    WeakAlgorithm,
    CertificateExpiredSince,
    NoRevocationData,
}

/// A certificate's status at the trusted time of its signature, or else now.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CertificateStatus {
    Valid,
    Expired,
    Revoked,
    Unknown,
}

impl Validation {
    pub fn get_verdict(&self) -> Verdict {
        let has_signer = (self.signatures.iter())
            .any(|signature| signature.signature_type == SignatureType::Signature);
        let file_verdicts = [
            self.is_damaged_when_signed
                .then_some(Verdict::Unsupported(UnsupportedReason::DamagedWhenSigned)),
            (!has_signer).then_some(Verdict::Unsigned),
            (self.empty_field_count > 0).then_some(Verdict::Incomplete),
        ];
        let signature_verdicts =
            self.signatures.iter().map(|signature| signature.get_verdict(self.validated_at));
        signature_verdicts
            .chain(file_verdicts.into_iter().flatten())
            .min()
            .unwrap_or(Verdict::Unsigned)
    }
}

impl SignatureValidation {
    fn get_verdict(&self, now: DateTime<Utc>) -> Verdict {
        if self.integrity == Integrity::Broken
            || self.modification_level == ModificationLevel::Disallowed
        {
            return Verdict::Tampered;
        }
        let (Integrity::Intact, Some(signer)) = (self.integrity, &self.signer) else {
            return Verdict::Unsupported(UnsupportedReason::Algorithm);
        };
        // A timestamp approves nothing: an untrusted one only fails to prove the time.
        if self.signature_type == SignatureType::Timestamp {
            return Verdict::Valid;
        }
        let signer_verdict = signer.get_verdict(now);
        if self.modification_level >= ModificationLevel::FormValues {
            signer_verdict.min(Verdict::Modified)
        } else {
            signer_verdict
        }
    }
}

impl SignerEvidence {
    pub fn get_certificate_status(&self, now: DateTime<Utc>) -> CertificateStatus {
        if self.is_revoked() {
            CertificateStatus::Revoked
        } else if self.is_expired_when_signed()
            || !self.is_valid_at(self.trusted_time.unwrap_or(now))
        {
            CertificateStatus::Expired
        } else if self.is_trusted && self.revocation != RevocationStatus::Unknown {
            CertificateStatus::Valid
        } else {
            CertificateStatus::Unknown
        }
    }

    fn get_verdict(&self, now: DateTime<Utc>) -> Verdict {
        match self.get_certificate_status(now) {
            CertificateStatus::Revoked => Verdict::Invalid(InvalidReason::CertificateRevoked),
            _ if self.is_expired_when_signed() => {
                Verdict::Invalid(InvalidReason::CertificateExpired)
            }
            _ if !self.is_trusted => Verdict::Untrusted,
            _ if self.uses_weak_algorithm => {
                Verdict::Indeterminate(IndeterminateReason::WeakAlgorithm)
            }
            CertificateStatus::Expired => {
                Verdict::Indeterminate(IndeterminateReason::CertificateExpiredSince)
            }
            CertificateStatus::Unknown => {
                Verdict::Indeterminate(IndeterminateReason::NoRevocationData)
            }
            CertificateStatus::Valid => Verdict::Valid,
        }
    }

    /// Only a trusted time can show that the signature preceded the revocation. Times have a
    /// resolution of one second, and a signer may revoke within the second in which they signed.
    fn is_revoked(&self) -> bool {
        matches!(
            self.revocation,
            RevocationStatus::Revoked { revoked_at, .. }
                if self.trusted_time.is_none_or(|time| revoked_at < time)
        )
    }

    fn is_expired_when_signed(&self) -> bool {
        self.signed_at.is_some_and(|time| !self.is_valid_at(time))
    }

    fn is_valid_at(&self, time: DateTime<Utc>) -> bool {
        (self.path_valid_from..=self.path_valid_until).contains(&time)
    }
}
