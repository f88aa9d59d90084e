//! Building, checking and signing certificates.

use std::slice;
use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};

use super::{IssuancePolicy, Profile};
use crate::asn1::{
    Element, encode_explicit, encode_octet_string, encode_sequence, encode_sequence_of,
    encode_time, encode_u64, oid, tag,
};
use crate::keys::encode_signature_algorithm;
use crate::validation::satisfies_constraints;
use crate::x509::extensions::{encode_authority_key_extension, encode_extension};
use crate::x509::{PublicKey, SignedObject, encode_signed_object, sign_object};
use crate::{Certificate, Credential, Name, PkiError, SerialNumber, SigningKey};

/// `notBefore` precedes issuance by this much, for verifiers whose clock is behind.
const BACKDATING: TimeDelta = TimeDelta::minutes(5);
const VERSION_3: u64 = 2;

/// A root or an issuing CA.
#[derive(Clone)]
pub struct CertificateAuthority {
    credential: Credential,
    policy: IssuancePolicy,
}

/// A certificate that passed its profile check and awaits its signature. The caller records the
/// serial in between, so that no certificate exists that the CA could not revoke.
pub struct UnsignedCertificate(Certificate);

impl UnsignedCertificate {
    pub fn serial(&self) -> &SerialNumber {
        self.0.serial()
    }

    fn sign(self, key: &dyn SigningKey) -> Result<Certificate, PkiError> {
        Certificate::from_der(&sign_object(key, &self.0.signed_object().content)?)
    }
}

impl CertificateAuthority {
    pub fn new(credential: Credential, policy: IssuancePolicy) -> Self {
        Self { credential, policy }
    }

    /// Creates a root CA with a self-signed certificate.
    pub fn create_root(
        key: Arc<dyn SigningKey>,
        subject: &Name,
        policy: IssuancePolicy,
        now: DateTime<Utc>,
    ) -> Result<Self, PkiError> {
        let unsigned =
            build_certificate(&policy, None, Profile::Root, subject, key.public_key_info(), now)?;
        let certificate = unsigned.sign(key.as_ref())?;
        Ok(Self::new(Credential::new(key, certificate, &[])?, policy))
    }

    pub fn credential(&self) -> &Credential {
        &self.credential
    }

    /// Builds a certificate for the DER `public_key_info`, valid from `now`, and checks it against
    /// `profile` and against the constraints of the CAs above it.
    pub fn prepare_certificate(
        &self,
        profile: Profile,
        subject: &Name,
        public_key_info: &[u8],
        now: DateTime<Utc>,
    ) -> Result<UnsignedCertificate, PkiError> {
        self.credential.check_validity(now)?;
        let issuer = Some(self.credential.certificate());
        let unsigned =
            build_certificate(&self.policy, issuer, profile, subject, public_key_info, now)?;
        if !satisfies_constraints(&[slice::from_ref(&unsigned.0), self.credential.chain()].concat())
        {
            return Err(PkiError::ProfileViolation(format!(
                "{profile:?}: the CAs above it must allow it by their basic, name and policy constraints"
            )));
        }
        Ok(unsigned)
    }

    /// Signs a certificate from [`Self::prepare_certificate`].
    pub fn sign_certificate(&self, unsigned: UnsignedCertificate) -> Result<Certificate, PkiError> {
        let certificate = unsigned.sign(self.credential.key())?;
        self.check_signature(certificate.signed_object())?;
        Ok(certificate)
    }

    /// A faulty RSA-CRT signature reveals the private key, so it must never be published.
    pub(crate) fn check_signature(&self, object: &SignedObject) -> Result<(), PkiError> {
        if !object.is_signed_by(self.credential.certificate()) {
            return Err(PkiError::Crypto("verification of a new signature"));
        }
        Ok(())
    }
}

/// `issuer` is `None` for a self-signed certificate.
fn build_certificate(
    policy: &IssuancePolicy,
    issuer: Option<&Certificate>,
    profile: Profile,
    subject: &Name,
    public_key_info: &[u8],
    now: DateTime<Utc>,
) -> Result<UnsignedCertificate, PkiError> {
    let public_key = PublicKey::parse(Element::parse(public_key_info, tag::SEQUENCE)?)?;
    let key_identifier = public_key.compute_identifier();
    let issuer_key_identifier = issuer.map_or(key_identifier.clone(), Certificate::key_identifier);
    let mut not_after = now + policy.lifetimes.get_lifetime(profile);
    let mut extensions = profile.encode_constraints();
    extensions
        .push(encode_extension(oid::SUBJECT_KEY_IDENTIFIER, &encode_octet_string(&key_identifier)));
    extensions.push(encode_authority_key_extension(&issuer_key_identifier));
    if let Some(issuer) = issuer {
        not_after = not_after.min(issuer.not_after());
        extensions.extend(policy.encode_locations(profile, &issuer_key_identifier));
        extensions.extend(policy.encode_certificate_policies());
    }

    let content = encode_sequence(&[
        &encode_explicit(0, &encode_u64(VERSION_3)),
        &SerialNumber::generate()?.encode(),
        &encode_signature_algorithm(),
        issuer.map_or(subject, Certificate::subject).encoding(),
        &encode_sequence(&[&encode_time(now - BACKDATING), &encode_time(not_after)]),
        subject.encoding(),
        &public_key.encoding,
        &encode_explicit(3, &encode_sequence_of(extensions)),
    ]);
    // The check reads the encoded bytes, as a verifier will, rather than the inputs.
    let certificate = Certificate::from_der(&encode_signed_object(&content, &[], &[]))?;
    profile.check_certificate(&certificate, issuer.unwrap_or(&certificate))?;
    Ok(UnsignedCertificate(certificate))
}
