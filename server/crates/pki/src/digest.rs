//! Digest algorithms.

use aws_lc_rs::digest::{self, Context, Digest};

use crate::ParseError;
use crate::asn1::oid::{self, Oid};
use crate::asn1::{ENCODED_NULL, Element, encode_oid, encode_sequence};
use crate::x509::AlgorithmIdentifier;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum DigestAlgorithm {
    Sha1,
    Sha224,
    Sha256,
    Sha384,
    Sha512,
}

impl DigestAlgorithm {
    const ALL: [Self; 5] = [Self::Sha1, Self::Sha224, Self::Sha256, Self::Sha384, Self::Sha512];

    /// Starts an incremental digest. Cloning the context yields the digest of a prefix.
    pub fn create_context(self) -> Context {
        Context::new(self.implementation())
    }

    pub fn compute_digest(self, message: &[u8]) -> Digest {
        digest::digest(self.implementation(), message)
    }

    /// Reads an `AlgorithmIdentifier`. Some signers put the signature algorithm where the digest
    /// algorithm belongs, so its digest is accepted too.
    pub(crate) fn parse(element: Element) -> Result<Self, ParseError> {
        let identifier = AlgorithmIdentifier::parse(element)?;
        Self::ALL
            .into_iter()
            .find(|algorithm| identifier.oid == Some(algorithm.oid()))
            .or_else(|| identifier.get_implied_digest())
            .ok_or_else(|| ParseError::Unsupported(format!("digest algorithm {identifier}")))
    }

    /// Encodes the `AlgorithmIdentifier`, without parameters (RFC 5754 §2).
    pub(crate) fn encode(self) -> Vec<u8> {
        encode_sequence(&[&encode_oid(self.oid())])
    }

    pub(crate) fn encode_with_null_parameters(self) -> Vec<u8> {
        encode_sequence(&[&encode_oid(self.oid()), ENCODED_NULL])
    }

    pub(crate) fn implementation(self) -> &'static digest::Algorithm {
        match self {
            Self::Sha1 => &digest::SHA1_FOR_LEGACY_USE_ONLY,
            Self::Sha224 => &digest::SHA224,
            Self::Sha256 => &digest::SHA256,
            Self::Sha384 => &digest::SHA384,
            Self::Sha512 => &digest::SHA512,
        }
    }

    fn oid(self) -> Oid {
        match self {
            Self::Sha1 => oid::SHA1,
            Self::Sha224 => oid::SHA224,
            Self::Sha256 => oid::SHA256,
            Self::Sha384 => oid::SHA384,
            Self::Sha512 => oid::SHA512,
        }
    }
}

pub(crate) fn compute_sha256(message: &[u8]) -> [u8; 32] {
    let mut value = [0; 32];
    value.copy_from_slice(DigestAlgorithm::Sha256.compute_digest(message).as_ref());
    value
}
