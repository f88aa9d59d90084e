//! Reading and verifying timestamp tokens (RFC 3161 §2.4.2).

use chrono::{DateTime, Utc};

use super::SignedData;
use crate::asn1::{Element, Reader, oid, tag};
use crate::{Certificate, DigestAlgorithm, Integrity, ParseError};

pub struct MessageImprint {
    pub algorithm: DigestAlgorithm,
    pub digest: Vec<u8>,
}

impl MessageImprint {
    pub fn parse(element: Element) -> Result<Self, ParseError> {
        let mut fields = element.children();
        let algorithm = DigestAlgorithm::parse(fields.read(tag::SEQUENCE)?)?;
        Ok(Self { algorithm, digest: fields.read(tag::OCTET_STRING)?.content.into() })
    }
}

pub struct TimestampToken {
    pub signed_data: SignedData,
    pub signer: Certificate,
    pub imprint: MessageImprint,
    pub time: DateTime<Utc>,
}

impl TimestampToken {
    pub fn parse(bytes: &[u8]) -> Result<Self, ParseError> {
        let signed_data = SignedData::parse(bytes)?;
        let is_token = signed_data.content_type == Some(oid::TST_INFO);
        let Some(info) = signed_data.content.as_ref().filter(|_| is_token) else {
            return Err(ParseError::Malformed("the signed content is not a TSTInfo".into()));
        };
        let mut fields = Reader::new(info).read_sequence()?;
        let _version = fields.read(tag::INTEGER)?;
        let _policy = fields.read(tag::OBJECT_IDENTIFIER)?;
        let imprint = MessageImprint::parse(fields.read(tag::SEQUENCE)?)?;
        let _serial = fields.read(tag::INTEGER)?;
        let time = fields.read_time()?;
        Ok(Self { signer: signed_data.find_signer()?, signed_data, imprint, time })
    }

    /// Verifies that the token is intact and is for the data whose digest, by the imprint's
    /// algorithm, is `digest`.
    pub fn verify_digest(&self, digest: &[u8]) -> Integrity {
        if self.imprint.digest != digest {
            return Integrity::Broken;
        }
        self.signed_data.verify_encapsulated(&self.signer)
    }

    pub fn uses_sha1(&self) -> bool {
        self.imprint.algorithm == DigestAlgorithm::Sha1 || self.signed_data.uses_sha1()
    }
}
