//! Keys held in process memory.

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rand::SystemRandom;
use aws_lc_rs::rsa;
use aws_lc_rs::signature::{KeyPair, RSA_PKCS1_SHA256};
use pkcs8::pkcs5::pbes2;
use pkcs8::{EncryptedPrivateKeyInfoRef, PrivateKeyInfoRef};
use zeroize::Zeroizing;

use super::{KeySize, SigningKey, encode_public_key_info, generate_random_bytes};
use crate::PkiError;
use crate::pem::{decode_pem_blocks, encode_pem};

const ENCRYPTED_KEY_LABEL: &str = "ENCRYPTED PRIVATE KEY";
const PBKDF2_ITERATION_COUNT: u32 = 600_000;

pub struct SoftwareKey {
    key_pair: rsa::KeyPair,
    public_key_info: Vec<u8>,
}

impl SoftwareKey {
    /// Generates a key, which takes from 0.1 s (RSA-2048) to seconds (RSA-4096) of CPU time.
    pub fn generate(size: KeySize) -> Result<Self, PkiError> {
        let size = match size {
            KeySize::Rsa2048 => rsa::KeySize::Rsa2048,
            KeySize::Rsa3072 => rsa::KeySize::Rsa3072,
            KeySize::Rsa4096 => rsa::KeySize::Rsa4096,
        };
        rsa::KeyPair::generate(size).map(Self::new).map_err(|_| PkiError::Crypto("key generation"))
    }

    pub fn from_pkcs8(der: &[u8]) -> Result<Self, PkiError> {
        rsa::KeyPair::from_pkcs8(der).map(Self::new).map_err(|_| PkiError::Crypto("PKCS#8 import"))
    }

    /// Exports the unencrypted key. The caller encrypts it before storing it.
    pub fn to_pkcs8(&self) -> Result<Zeroizing<Vec<u8>>, PkiError> {
        let der = self.key_pair.as_der().map_err(|_| PkiError::Crypto("PKCS#8 export"))?;
        Ok(Zeroizing::new(der.as_ref().to_vec()))
    }

    /// Imports the first `ENCRYPTED PRIVATE KEY` block of `pem`.
    pub fn from_encrypted_pem(pem: &str, passphrase: &str) -> Result<Self, PkiError> {
        let blocks = decode_pem_blocks(ENCRYPTED_KEY_LABEL, pem)?;
        let der = blocks
            .first()
            .ok_or_else(|| PkiError::Pem(format!("no {ENCRYPTED_KEY_LABEL} block")))?;
        let document = EncryptedPrivateKeyInfoRef::try_from(der.as_slice())
            .and_then(|encrypted_key| encrypted_key.decrypt(passphrase))
            .map_err(|_| PkiError::InvalidArgument("passphrase does not decrypt the key".into()))?;
        Self::from_pkcs8(document.as_bytes())
    }

    /// Exports the key under PBKDF2-SHA-256 and AES-256-CBC, which OpenSSL also reads.
    pub fn to_encrypted_pem(&self, passphrase: &str) -> Result<String, PkiError> {
        let parameters = pbes2::Parameters::generate_pbkdf2_sha256_aes256cbc(
            PBKDF2_ITERATION_COUNT,
            &generate_random_bytes::<16>()?,
            generate_random_bytes()?,
        )
        .map_err(|_| PkiError::Crypto("PBES2 parameter generation"))?;
        let document = PrivateKeyInfoRef::try_from(self.to_pkcs8()?.as_slice())
            .and_then(|key| key.encrypt_with_params(parameters, passphrase))
            .map_err(|_| PkiError::Crypto("PKCS#8 encryption"))?;
        Ok(encode_pem(ENCRYPTED_KEY_LABEL, document.as_bytes()))
    }

    fn new(key_pair: rsa::KeyPair) -> Self {
        let public_key_info = encode_public_key_info(key_pair.public_key().as_ref());
        Self { key_pair, public_key_info }
    }
}

impl SigningKey for SoftwareKey {
    fn public_key_info(&self) -> &[u8] {
        &self.public_key_info
    }

    fn sign_message(&self, message: &[u8]) -> Result<Vec<u8>, PkiError> {
        let mut signature = vec![0; self.key_pair.public_modulus_len()];
        self.key_pair
            .sign(&RSA_PKCS1_SHA256, &SystemRandom::new(), message, &mut signature)
            .map_err(|_| PkiError::Crypto("RSA signing"))?;
        Ok(signature)
    }
}
