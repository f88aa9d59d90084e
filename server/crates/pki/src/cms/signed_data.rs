//! Reading and verifying `SignedData`.

use aws_lc_rs::digest::Digest;
use chrono::{DateTime, Utc};

use super::attributes::{SignedAttributes, find_signature_timestamp};
use crate::asn1::oid::{self, Oid};
use crate::asn1::{DecodeError, Element, Reader, tag};
use crate::revocation::OcspResponse;
use crate::x509::SignatureAlgorithm;
use crate::{Certificate, Crl, DigestAlgorithm, Integrity, Name, ParseError, SerialNumber};

/// A `SignedData` with exactly one signer, as PDF requires (ISO 32000-2 §12.8.3.3.1).
pub struct SignedData {
    pub content_type: Option<Oid>,
    /// The encapsulated content; `None` for a detached signature.
    pub content: Option<Vec<u8>>,
    pub certificates: Vec<Certificate>,
    pub digest_algorithm: DigestAlgorithm,
    pub signature: Vec<u8>,
    /// The encoded token of the signature-time-stamp attribute.
    pub signature_timestamp: Option<Vec<u8>>,
    crls: Vec<Crl>,
    signer_id: SignerId,
    signed_attributes: Option<SignedAttributes>,
    /// An unsupported algorithm is reported by verification, which can still detect a changed digest.
    signature_algorithm: Result<SignatureAlgorithm, ParseError>,
}

enum SignerId {
    IssuerAndSerial(Name, SerialNumber),
    KeyIdentifier(Vec<u8>),
}

impl SignedData {
    /// Reads the `ContentInfo` that `bytes` start with.
    pub fn parse(bytes: &[u8]) -> Result<Self, ParseError> {
        let mut content_info = Reader::new(bytes).read_sequence()?;
        if content_info.read_oid()? != Some(oid::SIGNED_DATA) {
            return Err(ParseError::Malformed("the content type is not SignedData".into()));
        }
        let mut fields = content_info.read(tag::context(0))?.children().read_sequence()?;
        let _version = fields.read(tag::INTEGER)?;
        let _digest_algorithms = fields.read(tag::SET)?;
        let mut encapsulated = fields.read_sequence()?;
        let content_type = encapsulated.read_oid()?;
        let content = encapsulated.read_explicit(0)?.map(Element::to_octet_string).transpose()?;
        let certificates = read_optional_list(&mut fields, 0, Certificate::parse)?;
        let crls = read_optional_list(&mut fields, 1, Crl::parse)?;
        let mut signer_infos = fields.read(tag::SET)?.children();
        let mut signer_info = signer_infos.read_sequence()?;
        if signer_infos.next().is_some() {
            return Err(ParseError::Unsupported("SignedData with several signers".into()));
        }

        let _version = signer_info.read(tag::INTEGER)?;
        let signer_id = SignerId::parse(signer_info.read_any()?)?;
        let digest_algorithm = DigestAlgorithm::parse(signer_info.read(tag::SEQUENCE)?)?;
        let signed_attributes = signer_info.read_optional(tag::context(0))?;
        // RFC 5652 §5.3. Otherwise content of one type could be presented as another.
        if signed_attributes.is_none() && content_type != Some(oid::DATA) {
            return Err(ParseError::Malformed("the content type is not signed".into()));
        }
        let signature_algorithm = signer_info.read(tag::SEQUENCE)?;
        let signature = signer_info.read_any()?.to_octet_string()?.into_owned();
        let token = signer_info.read_optional(tag::context(1))?.and_then(find_signature_timestamp);
        Ok(Self {
            content_type,
            content: content.map(Into::into),
            certificates,
            digest_algorithm,
            signature,
            signature_timestamp: token.map(|token| token.encoding.into()),
            crls,
            signer_id,
            signed_attributes: signed_attributes.map(SignedAttributes::parse).transpose()?,
            signature_algorithm: SignatureAlgorithm::parse(
                signature_algorithm,
                Some(digest_algorithm),
            ),
        })
    }

    /// Finds the signer's certificate among those that the `SignedData` holds.
    pub fn find_signer(&self) -> Result<Certificate, ParseError> {
        let signer = self.certificates.iter().find(|certificate| self.signer_id.names(certificate));
        signer.cloned().ok_or_else(|| {
            ParseError::Unsupported("signature without a readable signer certificate".into())
        })
    }

    pub fn signing_time(&self) -> Option<DateTime<Utc>> {
        self.signed_attributes.as_ref()?.signing_time
    }

    pub fn list_crls(&self) -> impl Iterator<Item = &Crl> {
        self.crls
            .iter()
            .chain(self.signed_attributes.iter().flat_map(|attributes| &attributes.crls))
    }

    pub fn list_ocsp_responses(&self) -> impl Iterator<Item = &OcspResponse> {
        self.signed_attributes.iter().flat_map(|attributes| &attributes.ocsp_responses)
    }

    pub fn uses_sha1(&self) -> bool {
        let signature_digest = self.signature_algorithm.as_ref().map(|algorithm| algorithm.digest);
        self.digest_algorithm == DigestAlgorithm::Sha1
            || signature_digest == Ok(DigestAlgorithm::Sha1)
    }

    /// Verifies the signature of `signer` over the encapsulated content.
    pub fn verify_encapsulated(&self, signer: &Certificate) -> Integrity {
        match &self.content {
            Some(content) => {
                self.verify_digest(signer, self.digest_algorithm.compute_digest(content).as_ref())
            }
            None => Integrity::Broken,
        }
    }

    /// Verifies the signature of `signer` over the content whose digest, by `digest_algorithm`, is
    /// `content_digest`.
    pub fn verify_digest(&self, signer: &Certificate, content_digest: &[u8]) -> Integrity {
        if let Some(attributes) = &self.signed_attributes
            && (attributes.message_digest != content_digest
                || attributes.content_type != self.content_type
                || !attributes.allows_certificate(signer))
        {
            return Integrity::Broken;
        }
        let algorithm = match &self.signature_algorithm {
            Ok(algorithm) => *algorithm,
            Err(ParseError::Unsupported(feature)) => {
                return Integrity::Unsupported(feature.clone());
            }
            Err(ParseError::Malformed(_)) => return Integrity::Broken,
        };
        let signed_digest = match &self.signed_attributes {
            Some(attributes) => Ok(algorithm.digest.compute_digest(&attributes.signed_bytes)),
            None => Digest::import_less_safe(content_digest, algorithm.digest.implementation()),
        };
        signed_digest.map_or(Integrity::Broken, |digest| {
            signer.public_key().verify_digest(algorithm, &digest, &self.signature)
        })
    }

    /// Whether the signature covers the digest of the signer's certificate.
    pub fn has_signing_certificate(&self) -> bool {
        self.signed_attributes.as_ref().is_some_and(SignedAttributes::has_signing_certificate)
    }
}

impl SignerId {
    fn parse(element: Element) -> Result<Self, DecodeError> {
        if element.tag == tag::context_primitive(0) {
            return Ok(Self::KeyIdentifier(element.content.into()));
        }
        let mut fields = element.children();
        let issuer = Name::parse(fields.read(tag::SEQUENCE)?)?;
        Ok(Self::IssuerAndSerial(issuer, SerialNumber::from_element(fields.read(tag::INTEGER)?)))
    }

    fn names(&self, certificate: &Certificate) -> bool {
        match self {
            Self::IssuerAndSerial(issuer, serial) => {
                certificate.serial() == serial && certificate.issuer() == issuer
            }
            Self::KeyIdentifier(identifier) => certificate.key_identifier() == *identifier,
        }
    }
}

/// Reads an optional `[number] IMPLICIT SET OF`. Items that `parse_item` rejects, such as attribute
/// certificates, are skipped.
fn read_optional_list<T>(
    fields: &mut Reader,
    number: u8,
    parse_item: fn(Element) -> Result<T, DecodeError>,
) -> Result<Vec<T>, DecodeError> {
    let items = fields.read_optional(tag::context(number))?.into_iter().flat_map(Element::children);
    Ok(items.flatten().flat_map(parse_item).collect())
}
