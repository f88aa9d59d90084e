//! Reading the attributes of a `SignerInfo`.

use chrono::{DateTime, Utc};

use crate::asn1::oid::{self, Oid};
use crate::asn1::{DecodeError, Element, Reader, tag};
use crate::revocation::OcspResponse;
use crate::{Certificate, Crl, DigestAlgorithm, ParseError};

/// The signed attributes that verification depends on.
#[derive(Default)]
pub struct SignedAttributes {
    /// What the signature covers: the original bytes under the tag of a SET (RFC 5652 §5.4).
    pub signed_bytes: Vec<u8>,
    pub content_type: Option<Oid>,
    pub message_digest: Vec<u8>,
    pub signing_time: Option<DateTime<Utc>>,
    pub crls: Vec<Crl>,
    pub ocsp_responses: Vec<OcspResponse>,
    certificate_digests: Vec<(DigestAlgorithm, Vec<u8>)>,
}

impl SignedAttributes {
    pub fn parse(element: Element) -> Result<Self, ParseError> {
        let signed_bytes = [&[tag::SET], &element.encoding[1..]].concat();
        let mut attributes = Self { signed_bytes, ..Self::default() };
        let (mut content_types, mut message_digests) = (Vec::new(), Vec::new());
        for attribute in element.children() {
            let (attribute_type, mut values) = parse_attribute(attribute?)?;
            match attribute_type {
                Some(oid::CONTENT_TYPE) => content_types.extend(values),
                Some(oid::MESSAGE_DIGEST) => message_digests.extend(values),
                Some(oid::SIGNING_TIME) => attributes.signing_time = values.read_time().ok(),
                Some(oid::SIGNING_CERTIFICATE) => {
                    attributes.read_certificate_digest(values, DigestAlgorithm::Sha1)?;
                }
                Some(oid::SIGNING_CERTIFICATE_V2) => {
                    attributes.read_certificate_digest(values, DigestAlgorithm::Sha256)?;
                }
                Some(oid::ADOBE_REVOCATION_INFO) => attributes.read_revocation_info(values),
                _ => {}
            }
        }
        // RFC 5652 §11.1 and §11.2. With two, each verifier could pick a different document.
        let ([Ok(content_type)], [Ok(message_digest)]) = (&content_types[..], &message_digests[..])
        else {
            let message = "expected exactly 1 content-type value and 1 message-digest value";
            return Err(ParseError::Malformed(message.into()));
        };
        attributes.content_type = content_type.to_oid();
        attributes.message_digest = message_digest.to_octet_string()?.into_owned();
        Ok(attributes)
    }

    pub fn has_signing_certificate(&self) -> bool {
        !self.certificate_digests.is_empty()
    }

    /// Whether `certificate` is the one that the signer committed to, if they named one.
    pub fn allows_certificate(&self, certificate: &Certificate) -> bool {
        self.certificate_digests.iter().all(|(algorithm, digest)| {
            algorithm.compute_digest(certificate.der()).as_ref() == digest
        })
    }

    /// Reads the first `ESSCertID` or `ESSCertIDv2`, which names the signer (RFC 5035 §3, §5).
    fn read_certificate_digest(
        &mut self,
        mut values: Reader,
        default_algorithm: DigestAlgorithm,
    ) -> Result<(), ParseError> {
        let mut fields = values.read_sequence()?.read_sequence()?.read_sequence()?;
        let algorithm = fields.read_optional(tag::SEQUENCE)?;
        let algorithm = algorithm.map_or(Ok(default_algorithm), DigestAlgorithm::parse)?;
        self.certificate_digests.push((algorithm, fields.read(tag::OCTET_STRING)?.content.into()));
        Ok(())
    }

    /// Reads `RevocationInfoArchival` (ISO 32000-2 §12.8.3.3.2). What is unreadable counts as
    /// absent, since it has no bearing on integrity.
    fn read_revocation_info(&mut self, mut values: Reader) {
        let Ok(mut fields) = values.read_sequence() else { return };
        let mut read_list = |number| {
            fields.read_explicit(number).into_iter().flatten().flat_map(Element::children).flatten()
        };
        self.crls.extend(read_list(0).flat_map(Crl::parse));
        self.ocsp_responses.extend(read_list(1).flat_map(OcspResponse::parse));
    }
}

/// Returns the first signature timestamp token among `unsigned_attributes`.
pub fn find_signature_timestamp(unsigned_attributes: Element<'_>) -> Option<Element<'_>> {
    let mut attributes = unsigned_attributes.children().flatten().flat_map(parse_attribute);
    let (_, mut values) =
        attributes.find(|(attribute_type, _)| *attribute_type == Some(oid::SIGNATURE_TIMESTAMP))?;
    values.read(tag::SEQUENCE).ok()
}

/// Returns the type of an `Attribute` and a reader of its values.
fn parse_attribute(attribute: Element<'_>) -> Result<(Option<Oid>, Reader<'_>), DecodeError> {
    let mut fields = attribute.children();
    Ok((fields.read_oid()?, fields.read(tag::SET)?.children()))
}
