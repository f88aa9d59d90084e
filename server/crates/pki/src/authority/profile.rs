//! Certificate profiles.

use crate::asn1::oid::{self, Oid};
use crate::asn1::{
    ENCODED_NULL, ENCODED_TRUE, encode_named_bits, encode_oid, encode_sequence, encode_u64,
};
use crate::x509::extensions::key_usage::{
    CERTIFICATE_SIGNING, CRL_SIGNING, DIGITAL_SIGNATURE, NON_REPUDIATION,
};
use crate::x509::extensions::{encode_critical_extension, encode_extension};
use crate::{Certificate, PkiError};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Profile {
    Root,
    IssuingCa,
    TimestampAuthority,
    OcspResponder,
    /// The platform's own signature, on audit certificates.
    Seal,
    Signer,
}

impl Profile {
    /// Checks that `certificate` can serve in this profile under `issuer`. It runs on every
    /// certificate before it is signed, and on an issuing certificate that another root signed.
    ///
    /// # Errors
    /// `ProfileViolation` with the first rule that fails.
    pub fn check_certificate(
        self,
        certificate: &Certificate,
        issuer: &Certificate,
    ) -> Result<(), PkiError> {
        let (extensions, issuer_extensions) = (certificate.extensions(), issuer.extensions());
        let key_usage = self.key_usage();
        let public_key = certificate.public_key();
        let is_subordinate_ca = self == Self::IssuingCa;
        let rules = [
            (
                public_key.rsa_bit_count().is_some() && !public_key.is_weak(),
                "the key must be RSA-2048 or larger",
            ),
            (
                certificate.subject().find_attribute(oid::COMMON_NAME).is_some(),
                "the subject must have a commonName",
            ),
            (
                certificate.issuer() == issuer.subject(),
                "the issuer name must be the issuer's subject",
            ),
            (
                certificate.is_self_issued() == (self == Self::Root),
                "only a root may have its issuer's name",
            ),
            (certificate.not_before() < certificate.not_after(), "notBefore must precede notAfter"),
            (
                certificate.not_after() <= issuer.not_after(),
                "notAfter must not exceed the issuer's",
            ),
            (issuer_extensions.is_ca, "the issuer must be a CA"),
            (
                !is_subordinate_ca || issuer_extensions.max_path_length != Some(0),
                "the issuer's pathLenConstraint must allow a subordinate CA",
            ),
            (extensions.is_ca == self.is_ca(), "basicConstraints must match the profile"),
            (
                extensions.key_usage.is_some_and(|bits| bits & key_usage == key_usage),
                "keyUsage must have the profile's bits",
            ),
            (
                self.extended_key_usage()
                    .is_none_or(|purpose| extensions.has_extended_key_usage(purpose)),
                "extKeyUsage must have the profile's purpose",
            ),
            (
                extensions.has_no_check == (self == Self::OcspResponder),
                "only an OCSP responder has ocsp-nocheck",
            ),
            (extensions.subject_key_identifier.is_some(), "subjectKeyIdentifier must be present"),
            (
                self == Self::Root || !extensions.crl_distribution_points.is_empty(),
                "cRLDistributionPoints must be present",
            ),
            (
                !extensions.has_unprocessed_extension,
                "no extension may be repeated, malformed, or critical and unknown",
            ),
        ];
        match rules.into_iter().find(|(is_satisfied, _)| !is_satisfied) {
            Some((_, rule)) => Err(PkiError::ProfileViolation(format!("{self:?}: {rule}"))),
            None => Ok(()),
        }
    }

    /// Encodes the extensions that constrain the use of the key.
    pub(super) fn encode_constraints(self) -> Vec<Vec<u8>> {
        let basic_constraints = match self {
            Self::Root => encode_sequence(&[ENCODED_TRUE]),
            Self::IssuingCa => encode_sequence(&[ENCODED_TRUE, &encode_u64(0)]),
            _ => encode_sequence(&[]),
        };
        let mut extensions = vec![
            encode_critical_extension(oid::BASIC_CONSTRAINTS, &basic_constraints),
            encode_critical_extension(oid::KEY_USAGE, &encode_named_bits(&[self.key_usage()])),
        ];
        // Critical, as RFC 3161 §2.3 requires of a timestamp authority.
        extensions.extend(self.extended_key_usage().map(|purpose| {
            let purposes = encode_sequence(&[&encode_oid(purpose)]);
            encode_critical_extension(oid::EXTENDED_KEY_USAGE, &purposes)
        }));
        if self == Self::OcspResponder {
            extensions.push(encode_extension(oid::OCSP_NO_CHECK, ENCODED_NULL));
        }
        extensions
    }

    fn is_ca(self) -> bool {
        matches!(self, Self::Root | Self::IssuingCa)
    }

    fn key_usage(self) -> u8 {
        match self {
            Self::Root | Self::IssuingCa => CERTIFICATE_SIGNING | CRL_SIGNING,
            Self::OcspResponder => DIGITAL_SIGNATURE,
            Self::TimestampAuthority | Self::Seal | Self::Signer => {
                DIGITAL_SIGNATURE | NON_REPUDIATION
            }
        }
    }

    fn extended_key_usage(self) -> Option<Oid> {
        match self {
            Self::TimestampAuthority => Some(oid::TIME_STAMPING),
            Self::OcspResponder => Some(oid::OCSP_SIGNING),
            _ => None,
        }
    }
}
