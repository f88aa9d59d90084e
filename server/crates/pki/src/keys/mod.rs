//! Private keys. Everything that this crate signs uses RSASSA-PKCS1-v1_5 with SHA-256.

mod credential;
mod pkcs11;
mod software;

pub use credential::Credential;
pub use pkcs11::{Pkcs11Key, Pkcs11Token};
pub use software::SoftwareKey;

use crate::PkiError;
use crate::asn1::{ENCODED_NULL, encode_bit_string, encode_oid, encode_sequence, oid};

/// An RSA private key, wherever it is kept.
pub trait SigningKey: Send + Sync {
    /// The DER `SubjectPublicKeyInfo`.
    fn public_key_info(&self) -> &[u8];

    /// Hashes `message` with SHA-256 and signs it with PKCS#1 v1.5 padding.
    fn sign_message(&self, message: &[u8]) -> Result<Vec<u8>, PkiError>;
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum KeySize {
    Rsa2048 = 2048,
    Rsa3072 = 3072,
    Rsa4096 = 4096,
}

/// The key sizes that differ between deployments. Every other key is RSA-2048.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct KeySizes {
    /// The root and the issuing CA.
    pub authority: KeySize,
    pub timestamp_authority: KeySize,
}

impl KeySizes {
    pub const PRODUCTION: Self =
        Self { authority: KeySize::Rsa4096, timestamp_authority: KeySize::Rsa3072 };
}

/// Encodes the `AlgorithmIdentifier` of signatures by a [`SigningKey`].
pub(crate) fn encode_signature_algorithm() -> Vec<u8> {
    encode_sequence(&[&encode_oid(oid::SHA256_WITH_RSA), ENCODED_NULL])
}

/// Wraps a PKCS#1 `RSAPublicKey` in a `SubjectPublicKeyInfo`.
fn encode_public_key_info(rsa_public_key: &[u8]) -> Vec<u8> {
    let algorithm = encode_sequence(&[&encode_oid(oid::RSA_ENCRYPTION), ENCODED_NULL]);
    encode_sequence(&[&algorithm, &encode_bit_string(rsa_public_key)])
}

pub(crate) fn generate_random_bytes<const LENGTH: usize>() -> Result<[u8; LENGTH], PkiError> {
    let mut bytes = [0; LENGTH];
    aws_lc_rs::rand::fill(&mut bytes).map_err(|_| PkiError::Crypto("random number generation"))?;
    Ok(bytes)
}
