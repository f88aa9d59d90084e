//! Timestamp requests and their rejections (RFC 3161 §2.4).

use crate::asn1::oid::Oid;
use crate::asn1::{
    DecodeError, Element, Reader, encode_element, encode_named_bits, encode_octet_string,
    encode_sequence, encode_u64, tag,
};
use crate::cms::MessageImprint;
use crate::{DigestAlgorithm, ParseError};

const STATUS_REJECTION: u64 = 2;
/// With the check of the imprint, this bounds the bytes that a client can have signed.
const MAX_NONCE_SIZE: usize = 64;

pub struct TimestampRequest {
    pub encoded_imprint: Vec<u8>,
    /// Empty if there is no nonce.
    pub encoded_nonce: Vec<u8>,
    pub requires_certificates: bool,
}

/// A bit of `PKIFailureInfo`.
#[derive(Debug, Clone, Copy)]
pub enum Rejection {
    BadAlgorithm = 0,
    BadDataFormat = 5,
    UnacceptedPolicy = 15,
    UnacceptedExtension = 16,
}

impl TimestampRequest {
    pub fn for_sha256(digest: &[u8; 32]) -> Self {
        let encoded_imprint =
            encode_sequence(&[&DigestAlgorithm::Sha256.encode(), &encode_octet_string(digest)]);
        Self { encoded_imprint, encoded_nonce: Vec::new(), requires_certificates: true }
    }

    /// Reads a `TimeStampReq` for an authority that offers only `policy`.
    pub fn parse(der: &[u8], policy: Oid) -> Result<Self, Rejection> {
        let mut fields = Reader::new(der).read_sequence()?;
        let version = fields.read(tag::INTEGER)?.to_u64()?;
        let encoded_imprint = check_imprint(fields.read(tag::SEQUENCE)?)?;
        let requested_policy = fields.read_optional(tag::OBJECT_IDENTIFIER)?;
        if requested_policy.is_some_and(|requested| requested.to_oid() != Some(policy)) {
            return Err(Rejection::UnacceptedPolicy);
        }
        let nonce = fields.read_optional(tag::INTEGER)?.map(|nonce| nonce.content);
        let requires_certificates = fields.read_flag()?;
        if fields.read_optional(tag::context(0))?.is_some() {
            return Err(Rejection::UnacceptedExtension);
        }
        if version != 1 || nonce.is_some_and(|nonce| !(1..=MAX_NONCE_SIZE).contains(&nonce.len())) {
            return Err(Rejection::BadDataFormat);
        }
        let encoded_nonce =
            nonce.map_or(Vec::new(), |nonce| encode_element(tag::INTEGER, &[nonce]));
        Ok(Self { encoded_imprint, encoded_nonce, requires_certificates })
    }
}

/// Returns the encoding of `imprint` if it is DER and holds nothing but a SHA-256 or stronger
/// digest. The token repeats it exactly, with or without NULL parameters, as clients compare it.
fn check_imprint(imprint: Element) -> Result<Vec<u8>, Rejection> {
    let MessageImprint { algorithm, digest } = MessageImprint::parse(imprint)?;
    if matches!(algorithm, DigestAlgorithm::Sha1 | DigestAlgorithm::Sha224) {
        return Err(Rejection::BadAlgorithm);
    }
    if digest.len() != algorithm.implementation().output_len() {
        return Err(Rejection::BadDataFormat);
    }
    [algorithm.encode(), algorithm.encode_with_null_parameters()]
        .map(|identifier| encode_sequence(&[&identifier, &encode_octet_string(&digest)]))
        .into_iter()
        .find(|encoding| encoding == imprint.encoding)
        .ok_or(Rejection::BadDataFormat)
}

impl Rejection {
    /// Encodes the `TimeStampResp`.
    pub fn encode_response(self) -> Vec<u8> {
        let failure_info = encode_named_bits(&(0x8000_0000_u32 >> self as u32).to_be_bytes());
        encode_sequence(&[&encode_sequence(&[&encode_u64(STATUS_REJECTION), &failure_info])])
    }
}

impl From<DecodeError> for Rejection {
    fn from(_: DecodeError) -> Self {
        Self::BadDataFormat
    }
}

impl From<ParseError> for Rejection {
    fn from(error: ParseError) -> Self {
        match error {
            ParseError::Malformed(_) => Self::BadDataFormat,
            ParseError::Unsupported(_) => Self::BadAlgorithm,
        }
    }
}
