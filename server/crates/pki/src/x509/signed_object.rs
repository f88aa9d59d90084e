//! The envelope of certificates, CRLs, OCSP responses and certification requests: content,
//! algorithm, signature.

use super::{Certificate, Integrity, SignatureAlgorithm};
use crate::asn1::{DecodeError, Reader, encode_bit_string, encode_sequence, tag};
use crate::digest::compute_sha256;
use crate::keys::encode_signature_algorithm;
use crate::{DigestAlgorithm, PkiError, SigningKey};

pub struct SignedObject {
    /// The original encoding of the signed content.
    pub content: Vec<u8>,
    /// Identifies the content, algorithm and signature together.
    pub fingerprint: [u8; 32],
    /// `None` if it is not supported, or the content names another.
    algorithm: Option<SignatureAlgorithm>,
    signature: Vec<u8>,
}

impl SignedObject {
    /// Reads the three envelope fields, and leaves `fields` at whatever follows them.
    pub fn read(fields: &mut Reader) -> Result<Self, DecodeError> {
        let content = fields.read(tag::SEQUENCE)?;
        let algorithm = fields.read(tag::SEQUENCE)?;
        let signature = fields.read(tag::BIT_STRING)?;
        let content_digest = compute_sha256(content.encoding);
        let fingerprint_input = [&content_digest, algorithm.encoding, signature.encoding].concat();
        Ok(Self {
            content: content.encoding.into(),
            fingerprint: compute_sha256(&fingerprint_input),
            algorithm: SignatureAlgorithm::parse(algorithm, None).ok(),
            signature: signature.to_bit_string()?.into(),
        })
    }

    /// Makes the signature unverifiable unless the envelope names the same algorithm as the signed
    /// content does (RFC 5280 §4.1.1.2, §5.1.1.2).
    pub fn with_signed_algorithm(self, signed_algorithm: Option<SignatureAlgorithm>) -> Self {
        Self { algorithm: self.algorithm.filter(|_| self.algorithm == signed_algorithm), ..self }
    }

    /// Returns a reader of the fields of the signed content.
    pub fn read_content(&self) -> Result<Reader<'_>, DecodeError> {
        Reader::new(&self.content).read_sequence()
    }

    pub fn is_signed_by(&self, signer: &Certificate) -> bool {
        self.algorithm.is_some_and(|algorithm| {
            let digest = algorithm.digest.compute_digest(&self.content);
            signer.public_key().verify_digest(algorithm, &digest, &self.signature)
                == Integrity::Intact
        })
    }

    pub fn uses_sha1(&self) -> bool {
        self.algorithm.is_some_and(|algorithm| algorithm.digest == DigestAlgorithm::Sha1)
    }
}

/// Encodes the envelope. `trailer` holds any encoded fields that follow the signature.
pub fn encode_signed_object(content: &[u8], signature: &[u8], trailer: &[u8]) -> Vec<u8> {
    encode_sequence(&[
        content,
        &encode_signature_algorithm(),
        &encode_bit_string(signature),
        trailer,
    ])
}

/// Signs the encoded `content` and returns the envelope.
pub fn sign_object(key: &dyn SigningKey, content: &[u8]) -> Result<Vec<u8>, PkiError> {
    Ok(encode_signed_object(content, &key.sign_message(content)?, &[]))
}
