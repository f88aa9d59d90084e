//! The trust anchors and validation data that all the signatures of one file share.

use std::cell::RefCell;
use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};

use crate::asn1::{DecodeError, Element, tag};
use crate::revocation::OcspResponse;
use crate::x509::SignedObject;
use crate::{Certificate, Crl, ValidationData};

/// A compromised key can backdate what it signs, so no path through one is trusted at any time
/// (RFC 3161 §4).
#[derive(Debug, Clone, Default, Serialize, Deserialize)]
pub struct TrustStore {
    pub anchors: Vec<Certificate>,
    /// CAs whose key is compromised. They are matched by key: an external root chose their serials,
    /// which other issuers may use too.
    pub compromised_authorities: Vec<Certificate>,
    /// The hexadecimal serials, random and so unique, of service certificates whose key is
    /// compromised.
    pub compromised_serials: Vec<String>,
}

/// The fingerprints of a signed object and of the certificate that it was verified against.
type VerificationKey = ([u8; 32], [u8; 32]);

pub struct ValidationContext {
    pub(super) trust_store: TrustStore,
    pub(super) now: DateTime<Utc>,
    pub(super) crls: Vec<Crl>,
    pub(super) ocsp_responses: Vec<OcspResponse>,
    /// The anchors, then each distinct certificate seen in the file so far.
    certificates: RefCell<Vec<Certificate>>,
    verification_results: RefCell<HashMap<VerificationKey, bool>>,
}

impl ValidationContext {
    /// `data` is the file's document security store. Its unreadable values count as absent.
    pub fn new(trust_store: &TrustStore, data: &ValidationData, now: DateTime<Utc>) -> Self {
        let context = Self {
            trust_store: trust_store.clone(),
            now,
            crls: parse_values(&data.crls, Crl::parse),
            ocsp_responses: parse_values(&data.ocsp_responses, OcspResponse::parse),
            certificates: RefCell::new(trust_store.anchors.clone()),
            verification_results: RefCell::default(),
        };
        context.add_certificates(&parse_values(&data.certificates, Certificate::parse));
        context
    }

    pub(super) fn add_certificates(&self, additions: &[Certificate]) {
        let mut certificates = self.certificates.borrow_mut();
        for certificate in additions {
            if !certificates.contains(certificate) {
                certificates.push(certificate.clone());
            }
        }
    }

    /// Returns the known certificates that satisfy `predicate`, anchors first.
    pub(super) fn find_certificates(
        &self,
        predicate: impl Fn(&Certificate) -> bool,
    ) -> Vec<Certificate> {
        self.certificates
            .borrow()
            .iter()
            .filter(|certificate| predicate(certificate))
            .cloned()
            .collect()
    }

    /// Verifies a signature once, however many paths contain it.
    pub(super) fn is_signed_by(&self, object: &SignedObject, signer: &Certificate) -> bool {
        let key = (object.fingerprint, signer.signed_object().fingerprint);
        *self
            .verification_results
            .borrow_mut()
            .entry(key)
            .or_insert_with(|| object.is_signed_by(signer))
    }

    pub(super) fn is_compromised(&self, certificate: &Certificate) -> bool {
        let TrustStore { compromised_authorities, compromised_serials, .. } = &self.trust_store;
        let has_same_key = |other: &Certificate| {
            other.public_key().key_bytes == certificate.public_key().key_bytes
        };
        compromised_authorities.iter().any(has_same_key)
            || !compromised_serials.is_empty()
                && compromised_serials.contains(&certificate.serial_hex())
    }
}

fn parse_values<T>(
    values: &[Vec<u8>],
    parse_value: fn(Element) -> Result<T, DecodeError>,
) -> Vec<T> {
    values.iter().flat_map(|der| Element::parse(der, tag::SEQUENCE).and_then(parse_value)).collect()
}
