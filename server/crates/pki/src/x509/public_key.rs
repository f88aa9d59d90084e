//! Public keys and signature verification.

use std::sync::OnceLock;

use aws_lc_rs::digest::Digest;
use aws_lc_rs::rsa;
use aws_lc_rs::signature::{
    self, ParsedPublicKey, RsaParameters, RsaPssSaltLength, RsaSignaturePadding,
    VerificationAlgorithm,
};

use super::algorithm::{AlgorithmIdentifier, SignatureAlgorithm, SignatureScheme};
use crate::DigestAlgorithm::{self, Sha1, Sha224, Sha256, Sha384, Sha512};
use crate::asn1::oid::{self, Oid};
use crate::asn1::{DecodeError, Element, Reader, tag};
use crate::digest::compute_sha256;

const MIN_STRONG_RSA_BIT_COUNT: usize = 2048;

/// The result of verifying a signature.
#[derive(Debug, Clone, PartialEq, Eq)]
pub enum Integrity {
    Intact,
    Broken,
    /// The named algorithm or key is not implemented, so the signature was not evaluated.
    Unsupported(String),
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum KeyType {
    Rsa { bit_count: usize },
    EllipticCurve { curve: Option<Oid> },
    Other,
}

pub struct PublicKey {
    /// The DER `SubjectPublicKeyInfo`.
    pub encoding: Vec<u8>,
    /// The content of `subjectPublicKey`.
    pub key_bytes: Vec<u8>,
    key_type: KeyType,
    /// Importing an RSA key costs about as much as a verification, and a CA's key verifies several
    /// objects with one algorithm, so the first import is kept.
    imported_key: OnceLock<(SignatureAlgorithm, ParsedPublicKey)>,
}

impl PublicKey {
    pub fn parse(public_key_info: Element) -> Result<Self, DecodeError> {
        let mut fields = public_key_info.children();
        let algorithm = AlgorithmIdentifier::parse(fields.read(tag::SEQUENCE)?)?;
        let key_bytes = fields.read(tag::BIT_STRING)?.to_bit_string()?;
        let key_type = match algorithm.oid {
            Some(oid::RSA_ENCRYPTION | oid::RSASSA_PSS) => {
                let modulus = Reader::new(key_bytes).read_sequence()?.read(tag::INTEGER)?;
                let modulus = modulus.to_magnitude();
                let leading_zero_count = modulus.first().map_or(0, |byte| byte.leading_zeros());
                KeyType::Rsa { bit_count: modulus.len() * 8 - leading_zero_count as usize }
            }
            Some(oid::EC_PUBLIC_KEY) => {
                KeyType::EllipticCurve { curve: algorithm.parameters.and_then(Element::to_oid) }
            }
            _ => KeyType::Other,
        };
        Ok(Self {
            encoding: public_key_info.encoding.into(),
            key_bytes: key_bytes.into(),
            key_type,
            imported_key: OnceLock::new(),
        })
    }

    /// Computes the leftmost 160 bits of the key's SHA-256 hash (RFC 7093 §2, method 1).
    pub fn compute_identifier(&self) -> Vec<u8> {
        compute_sha256(&self.key_bytes)[..20].into()
    }

    pub fn rsa_bit_count(&self) -> Option<usize> {
        match self.key_type {
            KeyType::Rsa { bit_count } => Some(bit_count),
            _ => None,
        }
    }

    pub fn is_weak(&self) -> bool {
        self.rsa_bit_count().is_some_and(|bit_count| bit_count < MIN_STRONG_RSA_BIT_COUNT)
    }

    /// Verifies `signature` over `digest`, which was computed with `algorithm.digest`.
    ///
    /// aws-lc-rs reports an unsupported key and a wrong signature with the same error, so support
    /// is decided first: an unreadable key must not look like tampering.
    pub fn verify_digest(
        &self,
        algorithm: SignatureAlgorithm,
        digest: &Digest,
        signature: &[u8],
    ) -> Integrity {
        let is_valid = match (algorithm.scheme, self.key_type) {
            (SignatureScheme::RsaPkcs1, KeyType::Rsa { bit_count }) => {
                select_pkcs1_verifier(algorithm.digest, bit_count)
                    .and_then(|verifier| self.verify_with(verifier, algorithm, digest, signature))
            }
            (SignatureScheme::RsaPss { salt_length }, KeyType::Rsa { bit_count: 2048..=8192 }) => {
                self.verify_pss(salt_length, digest, signature)
            }
            (SignatureScheme::Ecdsa, KeyType::EllipticCurve { curve: Some(curve) }) => {
                select_ecdsa_verifier(algorithm.digest, curve)
                    .and_then(|verifier| self.verify_with(verifier, algorithm, digest, signature))
            }
            _ => None,
        };
        match is_valid {
            Some(true) => Integrity::Intact,
            Some(false) => Integrity::Broken,
            None => Integrity::Unsupported(format!(
                "{:?} with {:?} and {}",
                algorithm.scheme,
                algorithm.digest,
                self.describe_type()
            )),
        }
    }

    /// Returns `None` if the key cannot be imported.
    fn verify_with(
        &self,
        verifier: &'static dyn VerificationAlgorithm,
        algorithm: SignatureAlgorithm,
        digest: &Digest,
        signature: &[u8],
    ) -> Option<bool> {
        if let Some((imported_algorithm, key)) = self.imported_key.get()
            && *imported_algorithm == algorithm
        {
            return Some(key.verify_digest_sig(digest, signature).is_ok());
        }
        let key = ParsedPublicKey::new(verifier, &self.key_bytes).ok()?;
        let is_valid = key.verify_digest_sig(digest, signature).is_ok();
        self.imported_key.get_or_init(|| (algorithm, key));
        Some(is_valid)
    }

    /// Returns `None` if the key cannot be imported or the digest is SHA-1.
    fn verify_pss(&self, salt_length: u16, digest: &Digest, signature: &[u8]) -> Option<bool> {
        rsa::PublicKey::from_der(&self.key_bytes).ok()?;
        let verifier = RsaParameters::get(
            RsaSignaturePadding::PSS,
            digest.algorithm(),
            rsa::KeySize::Rsa2048,
        )?
        .copy_with_pss_salt_length(RsaPssSaltLength::Custom(salt_length));
        Some(verifier.verify_digest_sig(&self.key_bytes, digest, signature).is_ok())
    }

    fn describe_type(&self) -> String {
        match self.key_type {
            KeyType::Rsa { bit_count } => format!("a {bit_count}-bit RSA key"),
            KeyType::EllipticCurve { curve: Some(curve) } => format!("a key on the curve {curve}"),
            _ => "a key of an unknown type".into(),
        }
    }
}

fn select_pkcs1_verifier(
    digest: DigestAlgorithm,
    bit_count: usize,
) -> Option<&'static dyn VerificationAlgorithm> {
    Some(match (digest, bit_count) {
        (Sha1, 1024..=8192) => &signature::RSA_PKCS1_1024_8192_SHA1_FOR_LEGACY_USE_ONLY,
        (Sha256, 1024..2048) => &signature::RSA_PKCS1_1024_8192_SHA256_FOR_LEGACY_USE_ONLY,
        (Sha512, 1024..2048) => &signature::RSA_PKCS1_1024_8192_SHA512_FOR_LEGACY_USE_ONLY,
        (_, 2048..=8192) => RsaParameters::get(
            RsaSignaturePadding::PKCS1,
            digest.implementation(),
            rsa::KeySize::Rsa2048,
        )?,
        _ => return None,
    })
}

fn select_ecdsa_verifier(
    digest: DigestAlgorithm,
    curve: Oid,
) -> Option<&'static dyn VerificationAlgorithm> {
    Some(match (curve, digest) {
        (oid::CURVE_P256, Sha1) => &signature::ECDSA_P256_SHA1_ASN1,
        (oid::CURVE_P256, Sha256) => &signature::ECDSA_P256_SHA256_ASN1,
        (oid::CURVE_P256, Sha384) => &signature::ECDSA_P256_SHA384_ASN1,
        (oid::CURVE_P256, Sha512) => &signature::ECDSA_P256_SHA512_ASN1,
        (oid::CURVE_P384, Sha256) => &signature::ECDSA_P384_SHA256_ASN1,
        (oid::CURVE_P384, Sha384) => &signature::ECDSA_P384_SHA384_ASN1,
        (oid::CURVE_P384, Sha512) => &signature::ECDSA_P384_SHA512_ASN1,
        (oid::CURVE_P521, Sha1) => &signature::ECDSA_P521_SHA1_ASN1,
        (oid::CURVE_P521, Sha224) => &signature::ECDSA_P521_SHA224_ASN1,
        (oid::CURVE_P521, Sha256) => &signature::ECDSA_P521_SHA256_ASN1,
        (oid::CURVE_P521, Sha384) => &signature::ECDSA_P521_SHA384_ASN1,
        (oid::CURVE_P521, Sha512) => &signature::ECDSA_P521_SHA512_ASN1,
        _ => return None,
    })
}
