//! Parsed certificates.

use std::fmt;
use std::sync::Arc;

use chrono::{DateTime, SubsecRound, Utc};
use serde::{Deserialize, Deserializer, Serialize, Serializer, de};

use super::extensions::CertificateExtensions;
use super::{Name, PublicKey, SerialNumber, SignatureAlgorithm, SignedObject};
use crate::PkiError;
use crate::asn1::{DecodeError, Element, tag};
use crate::pem::{decode_pem_or_der, encode_pem};

const PEM_LABEL: &str = "CERTIFICATE";

/// An X.509 certificate with its original bytes. Clones share one allocation.
#[derive(Clone)]
pub struct Certificate(Arc<Fields>);

struct Fields {
    der: Vec<u8>,
    signed_object: SignedObject,
    is_version_1: bool,
    serial: SerialNumber,
    issuer: Name,
    not_before: DateTime<Utc>,
    not_after: DateTime<Utc>,
    subject: Name,
    public_key: PublicKey,
    extensions: CertificateExtensions,
}

impl Certificate {
    pub fn from_der(der: &[u8]) -> Result<Self, PkiError> {
        Ok(Self::parse(Element::parse(der, tag::SEQUENCE)?)?)
    }

    /// Reads every `CERTIFICATE` block of `pem`.
    pub fn from_pem_bundle(pem: &str) -> Result<Vec<Self>, PkiError> {
        Self::from_file_contents(pem.as_bytes())
    }

    /// Reads a file that holds one DER certificate or any number of PEM ones.
    pub fn from_file_contents(bytes: &[u8]) -> Result<Vec<Self>, PkiError> {
        decode_pem_or_der(PEM_LABEL, bytes)?.iter().map(|der| Self::from_der(der)).collect()
    }

    pub(crate) fn parse(element: Element) -> Result<Self, DecodeError> {
        let signed_object = SignedObject::read(&mut element.children())?;
        let mut fields = signed_object.read_content()?;
        let is_version_1 = fields.read_explicit(0)?.map_or(Ok(0), Element::to_u64)? == 0;
        let serial = SerialNumber::from_element(fields.read(tag::INTEGER)?);
        let algorithm = SignatureAlgorithm::parse(fields.read(tag::SEQUENCE)?, None).ok();
        let issuer = Name::parse(fields.read(tag::SEQUENCE)?)?;
        let mut validity = fields.read_sequence()?;
        let (not_before, not_after) = (validity.read_time()?, validity.read_time()?);
        let subject = Name::parse(fields.read(tag::SEQUENCE)?)?;
        let public_key = PublicKey::parse(fields.read(tag::SEQUENCE)?)?;
        let _issuer_unique_id = fields.read_optional(tag::context_primitive(1))?;
        let _subject_unique_id = fields.read_optional(tag::context_primitive(2))?;
        let extensions = CertificateExtensions::parse(fields.read_explicit(3)?)?;
        Ok(Self(Arc::new(Fields {
            der: element.encoding.into(),
            signed_object: signed_object.with_signed_algorithm(algorithm),
            is_version_1,
            serial,
            issuer,
            not_before,
            not_after,
            subject,
            public_key,
            extensions,
        })))
    }

    pub fn der(&self) -> &[u8] {
        &self.0.der
    }

    pub fn to_pem(&self) -> String {
        encode_pem(PEM_LABEL, self.der())
    }

    pub fn serial(&self) -> &SerialNumber {
        &self.0.serial
    }

    /// The serial in upper-case hexadecimal.
    pub fn serial_hex(&self) -> String {
        self.0.serial.to_string()
    }

    /// The subject's name for display, whole even where `commonName` is shortened.
    pub fn subject_name(&self) -> Option<String> {
        self.0.subject.get_display_name().map(Into::into)
    }

    /// The issuer's name for display.
    pub fn issuer_name(&self) -> Option<String> {
        self.0.issuer.get_display_name().map(Into::into)
    }

    pub fn not_before(&self) -> DateTime<Utc> {
        self.0.not_before
    }

    pub fn not_after(&self) -> DateTime<Utc> {
        self.0.not_after
    }

    /// Whether `time` is in the validity period, which includes its last second.
    pub fn is_valid_at(&self, time: DateTime<Utc>) -> bool {
        (self.0.not_before..=self.0.not_after).contains(&time.trunc_subsecs(0))
    }

    /// The DER `SubjectPublicKeyInfo`.
    pub fn public_key_info(&self) -> &[u8] {
        &self.0.public_key.encoding
    }

    /// The subject key identifier, or one computed from the key if the extension is absent.
    pub fn key_identifier(&self) -> Vec<u8> {
        let identifier = self.0.extensions.subject_key_identifier.clone();
        identifier.unwrap_or_else(|| self.0.public_key.compute_identifier())
    }

    /// Whether `issuer` has this certificate's issuer name and its key verifies the signature.
    pub fn is_issued_by(&self, issuer: &Self) -> bool {
        self.issuer() == issuer.subject() && self.0.signed_object.is_signed_by(issuer)
    }

    pub(crate) fn is_version_1(&self) -> bool {
        self.0.is_version_1
    }

    pub(crate) fn is_self_issued(&self) -> bool {
        self.issuer() == self.subject()
    }

    pub(crate) fn issuer(&self) -> &Name {
        &self.0.issuer
    }

    pub(crate) fn subject(&self) -> &Name {
        &self.0.subject
    }

    pub(crate) fn public_key(&self) -> &PublicKey {
        &self.0.public_key
    }

    pub(crate) fn extensions(&self) -> &CertificateExtensions {
        &self.0.extensions
    }

    pub(crate) fn signed_object(&self) -> &SignedObject {
        &self.0.signed_object
    }
}

impl PartialEq for Certificate {
    fn eq(&self, other: &Self) -> bool {
        self.0.signed_object.fingerprint == other.0.signed_object.fingerprint
    }
}

impl Eq for Certificate {}

impl fmt::Debug for Certificate {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "Certificate({:?}, {})", self.subject_name(), self.serial())
    }
}

/// Serialized as the hexadecimal DER.
impl Serialize for Certificate {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&hex::encode(self.der()))
    }
}

impl<'de> Deserialize<'de> for Certificate {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let der = hex::decode(String::deserialize(deserializer)?).map_err(de::Error::custom)?;
        Self::from_der(&der).map_err(de::Error::custom)
    }
}
