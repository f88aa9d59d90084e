//! What an operator configures about the certificates that a CA issues.

use std::collections::BTreeSet;

use chrono::Months;

use super::Profile;
use crate::asn1::oid::{self, Oid};
use crate::asn1::{encode_explicit, encode_oid, encode_sequence, encode_sequence_of};
use crate::x509::extensions::{encode_extension, encode_uri_name};

#[derive(Debug, Clone)]
pub struct IssuancePolicy {
    /// The URL, without a trailing slash, under which `ocsp`, `certificates/<key id>.cer` and
    /// `crls/<key id>.crl` are served. The key id is the issuer's, in lower-case hexadecimal.
    pub repository_url: String,
    /// A set, because a certificate may name a policy only once (RFC 5280 §4.2.1.4).
    pub certificate_policies: BTreeSet<Oid>,
    pub lifetimes: Lifetimes,
}

impl IssuancePolicy {
    /// Encodes the extensions that say where the issuer's certificate and revocation data are.
    pub(super) fn encode_locations(&self, profile: Profile, issuer_key_id: &[u8]) -> Vec<Vec<u8>> {
        let (repository_url, key_id) = (&self.repository_url, hex::encode(issuer_key_id));
        let encode_access =
            |method, uri: String| encode_sequence(&[&encode_oid(method), &encode_uri_name(&uri)]);
        let mut accesses = Vec::new();
        // The root is offline and has no responder; a responder is not asked about itself.
        if !matches!(profile, Profile::IssuingCa | Profile::OcspResponder) {
            accesses.push(encode_access(oid::ACCESS_OCSP, format!("{repository_url}/ocsp")));
        }
        let issuer_url = format!("{repository_url}/certificates/{key_id}.cer");
        accesses.push(encode_access(oid::ACCESS_CA_ISSUERS, issuer_url));

        let crl_name = encode_uri_name(&format!("{repository_url}/crls/{key_id}.crl"));
        let crl_point = encode_sequence(&[&encode_explicit(0, &encode_explicit(0, &crl_name))]);
        vec![
            encode_extension(oid::AUTHORITY_INFO_ACCESS, &encode_sequence_of(accesses)),
            encode_extension(oid::CRL_DISTRIBUTION_POINTS, &encode_sequence(&[&crl_point])),
        ]
    }

    pub(super) fn encode_certificate_policies(&self) -> Option<Vec<u8>> {
        let policies =
            self.certificate_policies.iter().map(|&policy| encode_sequence(&[&encode_oid(policy)]));
        (!self.certificate_policies.is_empty())
            .then(|| encode_extension(oid::CERTIFICATE_POLICIES, &encode_sequence_of(policies)))
    }
}

/// The longest validity of each profile. A certificate never outlives its issuer.
#[derive(Debug, Clone, Copy)]
pub struct Lifetimes {
    pub root: Months,
    pub issuing_ca: Months,
    pub timestamp_authority: Months,
    pub ocsp_responder: Months,
    pub seal: Months,
    pub signer: Months,
}

impl Lifetimes {
    pub(super) fn get_lifetime(&self, profile: Profile) -> Months {
        match profile {
            Profile::Root => self.root,
            Profile::IssuingCa => self.issuing_ca,
            Profile::TimestampAuthority => self.timestamp_authority,
            Profile::OcspResponder => self.ocsp_responder,
            Profile::Seal => self.seal,
            Profile::Signer => self.signer,
        }
    }
}

impl Default for Lifetimes {
    fn default() -> Self {
        Self {
            root: Months::new(20 * 12),
            issuing_ca: Months::new(10 * 12),
            timestamp_authority: Months::new(10 * 12),
            ocsp_responder: Months::new(3 * 12),
            seal: Months::new(3 * 12),
            signer: Months::new(12),
        }
    }
}
