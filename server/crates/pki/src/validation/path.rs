//! Certification path building and validation (RFC 5280 §6).

use chrono::{DateTime, Utc};

use super::ValidationContext;
use super::constraints::allows_subordinates;
use super::policy_constraints::satisfies_policy_constraints;
use crate::Certificate;
use crate::asn1::oid::{self, Oid};
use crate::x509::extensions::key_usage::{DIGITAL_SIGNATURE, NON_REPUDIATION};

const MAX_PATH_LENGTH: usize = 8;
/// Bounds the search among certificates that sign each other, which is exponential.
const MAX_CANDIDATE_COUNT: usize = 64;
/// A certificate whose extended key usages are all among these is not for documents.
const NON_DOCUMENT_PURPOSES: [Oid; 4] =
    [oid::SERVER_AUTH, oid::CODE_SIGNING, oid::TIME_STAMPING, oid::OCSP_SIGNING];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum KeyPurpose {
    DocumentSigning,
    Timestamping,
}

pub struct CertificationPath {
    /// From the end entity to an anchor. An untrusted path has only the end entity and, if it is
    /// known, its issuer.
    pub certificates: Vec<Certificate>,
    pub is_trusted: bool,
}

impl CertificationPath {
    /// Searches for a path from `end_entity` to an anchor. Validity periods do not decide trust;
    /// issuers that are valid at `time` are only preferred.
    pub fn build(
        context: &ValidationContext,
        end_entity: &Certificate,
        purpose: KeyPurpose,
        time: DateTime<Utc>,
    ) -> Self {
        let mut search = PathSearch {
            context,
            time,
            certificates: vec![end_entity.clone()],
            remaining_candidate_count: MAX_CANDIDATE_COUNT,
        };
        if allows_purpose(end_entity, purpose) && search.extend_to_anchor() {
            return Self { certificates: search.certificates, is_trusted: true };
        }
        let mut candidates =
            search.list_issuer_candidates(end_entity).into_iter().take(MAX_CANDIDATE_COUNT);
        let issuer =
            candidates.find(|issuer| context.is_signed_by(end_entity.signed_object(), issuer));
        Self {
            certificates: [end_entity.clone()].into_iter().chain(issuer).collect(),
            is_trusted: false,
        }
    }

    /// Lists each certificate with its issuer, starting at the end entity.
    pub fn list_links(&self) -> impl Iterator<Item = (&Certificate, &Certificate)> {
        self.certificates.iter().zip(&self.certificates[1..])
    }

    /// Returns the period in which the end entity and every CA below the anchor are valid.
    pub fn compute_validity(&self) -> (DateTime<Utc>, DateTime<Utc>) {
        let end_entity = &self.certificates[0];
        self.list_links().fold(
            (end_entity.not_before(), end_entity.not_after()),
            |(start, end), (certificate, _)| {
                (start.max(certificate.not_before()), end.min(certificate.not_after()))
            },
        )
    }

    pub fn uses_weak_algorithm(&self) -> bool {
        self.certificates.iter().any(|certificate| certificate.public_key().is_weak())
            || self.list_links().any(|(certificate, _)| certificate.signed_object().uses_sha1())
    }
}

fn allows_purpose(certificate: &Certificate, purpose: KeyPurpose) -> bool {
    let extensions = certificate.extensions();
    let is_for_documents =
        |usage: &Option<Oid>| usage.is_none_or(|oid| !NON_DOCUMENT_PURPOSES.contains(&oid));
    let has_purpose = match purpose {
        // RFC 3161 §2.3: the key is reserved for timestamps, by a critical extension.
        KeyPurpose::Timestamping => {
            extensions.is_extended_key_usage_critical
                && extensions.extended_key_usages.as_deref() == Some(&[Some(oid::TIME_STAMPING)])
        }
        KeyPurpose::DocumentSigning => extensions
            .extended_key_usages
            .as_ref()
            .is_none_or(|usages| usages.iter().any(is_for_documents)),
    };
    has_purpose && extensions.allows_key_usage(DIGITAL_SIGNATURE | NON_REPUDIATION)
}

/// A depth-first search.
struct PathSearch<'a> {
    context: &'a ValidationContext,
    time: DateTime<Utc>,
    /// The path so far; never empty.
    certificates: Vec<Certificate>,
    remaining_candidate_count: usize,
}

impl PathSearch<'_> {
    /// Appends issuers until the path ends at an anchor. On failure the path is unchanged.
    fn extend_to_anchor(&mut self) -> bool {
        let last = self.certificates[self.certificates.len() - 1].clone();
        if self.context.is_compromised(&last) {
            return false;
        }
        if self.is_anchor(&last) {
            return satisfies_policy_constraints(&self.certificates[..self.certificates.len() - 1]);
        }
        if last.extensions().has_unprocessed_extension || self.certificates.len() == MAX_PATH_LENGTH
        {
            return false;
        }
        for issuer in self.list_issuer_candidates(&last) {
            if self.remaining_candidate_count == 0 {
                return false;
            }
            self.remaining_candidate_count -= 1;
            if allows_subordinates(&issuer, &self.certificates, self.is_anchor(&issuer))
                && self.context.is_signed_by(last.signed_object(), &issuer)
            {
                self.certificates.push(issuer);
                if self.extend_to_anchor() {
                    return true;
                }
                self.certificates.pop();
            }
        }
        false
    }

    fn list_issuer_candidates(&self, certificate: &Certificate) -> Vec<Certificate> {
        let mut candidates = self.context.find_certificates(|candidate| {
            candidate.subject() == certificate.issuer() && !self.certificates.contains(candidate)
        });
        let key_identifier = &certificate.extensions().authority_key_identifier;
        candidates.sort_by_key(|candidate| {
            let has_other_key = candidate.extensions().subject_key_identifier != *key_identifier;
            (has_other_key, !candidate.is_valid_at(self.time))
        });
        candidates
    }

    fn is_anchor(&self, certificate: &Certificate) -> bool {
        self.context.trust_store.anchors.contains(certificate)
    }
}
