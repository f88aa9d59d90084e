//! Symmetric keys. The operator's master key wraps versioned data keys that PostgreSQL stores;
//! every other key is derived from a data key, so rotating the master key rewrites only those rows.

use std::collections::BTreeMap;
use std::str::FromStr;

use anyhow::{Context, anyhow};
use aws_lc_rs::aead::{AES_256_GCM, Aad, LessSafeKey, NONCE_LEN, Nonce, UnboundKey};
use aws_lc_rs::hmac;

pub type KeyBytes = [u8; 32];
pub type KeyVersion = i32;
pub const KEY_VERSION_LENGTH: usize = size_of::<KeyVersion>();

const DATA_KEY_CONTEXT: &str = "data key";

#[derive(Clone)]
pub struct MasterKey(KeyBytes);

impl FromStr for MasterKey {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let mut key = KeyBytes::default();
        hex::decode_to_slice(text.trim(), &mut key)
            .map_err(|_| "expected 64 hexadecimal characters")?;
        Ok(Self(key))
    }
}

impl MasterKey {
    pub fn wrap_key(&self, data_key: &KeyBytes) -> Vec<u8> {
        seal(&self.0, DATA_KEY_CONTEXT, data_key)
    }

    pub fn unwrap_key(&self, wrapped_key: &[u8]) -> anyhow::Result<KeyBytes> {
        let key = open(&self.0, DATA_KEY_CONTEXT, wrapped_key)
            .context("MASTER_KEY is not the key that protects this database")?;
        key.try_into().map_err(|_| anyhow!("a stored data key is not 32 bytes long"))
    }
}

pub struct Keyring {
    data_keys: BTreeMap<KeyVersion, KeyBytes>,
    first_version: KeyVersion,
    current_version: KeyVersion,
}

impl Keyring {
    /// Fails if `data_keys` is empty.
    pub fn new(data_keys: BTreeMap<KeyVersion, KeyBytes>) -> anyhow::Result<Self> {
        let first_version = *data_keys.keys().next().context("data_keys is empty")?;
        let current_version = *data_keys.keys().next_back().context("data_keys is empty")?;
        Ok(Self { data_keys, first_version, current_version })
    }

    pub fn current_version(&self) -> KeyVersion {
        self.current_version
    }

    /// Derives the key for `purpose` from the data key of `version`.
    pub fn derive_key(&self, version: KeyVersion, purpose: &str) -> anyhow::Result<KeyBytes> {
        let data_key = self
            .data_keys
            .get(&version)
            .with_context(|| format!("data key version {version} is not loaded"))?;
        Ok(compute_hmac(data_key, purpose.as_bytes()))
    }

    /// Derives the key for `purpose` that stays the same across rotations.
    pub fn derive_stable_key(&self, purpose: &str) -> KeyBytes {
        compute_hmac(&self.data_keys[&self.first_version], purpose.as_bytes())
    }

    /// Returns an HMAC of `value`, for values that are compared but never read back.
    pub fn compute_keyed_hash(&self, purpose: &str, value: &str) -> Vec<u8> {
        compute_hmac(&self.derive_stable_key(purpose), value.as_bytes()).to_vec()
    }

    /// Compares in constant time `value`'s keyed hash with `expected_hash`.
    pub fn matches_keyed_hash(&self, purpose: &str, value: &str, expected_hash: &[u8]) -> bool {
        let hash = self.compute_keyed_hash(purpose, value);
        aws_lc_rs::constant_time::verify_slices_are_equal(&hash, expected_hash).is_ok()
    }

    /// Encrypts a small value. `context` binds it to its use, such as a column and a row id.
    pub fn encrypt(&self, context: &str, plaintext: &[u8]) -> Vec<u8> {
        let key = compute_hmac(&self.data_keys[&self.current_version], context.as_bytes());
        [&self.current_version.to_be_bytes()[..], &seal(&key, context, plaintext)].concat()
    }

    /// Reverses [`Self::encrypt`]. Fails if `context` differs or `ciphertext` was changed.
    pub fn decrypt(&self, context: &str, ciphertext: &[u8]) -> anyhow::Result<Vec<u8>> {
        let (version, sealed) =
            ciphertext.split_first_chunk().context("ciphertext has no key version")?;
        open(&self.derive_key(KeyVersion::from_be_bytes(*version), context)?, context, sealed)
    }
}

pub fn create_cipher(key: &KeyBytes) -> LessSafeKey {
    LessSafeKey::new(UnboundKey::new(&AES_256_GCM, key).expect("an AES-256 key is 32 bytes long"))
}

fn compute_hmac(key: &KeyBytes, message: &[u8]) -> KeyBytes {
    let tag = hmac::sign(&hmac::Key::new(hmac::HMAC_SHA256, key), message);
    tag.as_ref().try_into().expect("an HMAC-SHA-256 tag is 32 bytes long")
}

/// Returns a random nonce followed by the AES-256-GCM ciphertext and tag.
fn seal(key: &KeyBytes, context: &str, plaintext: &[u8]) -> Vec<u8> {
    let nonce: [u8; NONCE_LEN] = rand::random();
    let mut buffer = plaintext.to_vec();
    create_cipher(key)
        .seal_in_place_append_tag(
            Nonce::assume_unique_for_key(nonce),
            Aad::from(context),
            &mut buffer,
        )
        .expect("plaintext is within AES-GCM's length limit");
    [&nonce[..], &buffer].concat()
}

fn open(key: &KeyBytes, context: &str, sealed: &[u8]) -> anyhow::Result<Vec<u8>> {
    let (nonce, ciphertext) = sealed.split_first_chunk().context("ciphertext has no nonce")?;
    let mut buffer = ciphertext.to_vec();
    let plaintext = create_cipher(key)
        .open_in_place(Nonce::assume_unique_for_key(*nonce), Aad::from(context), &mut buffer)
        .map_err(|_| anyhow!("ciphertext for context {context:?} failed authentication"))?;
    Ok(plaintext.to_vec())
}

#[cfg(test)]
pub(crate) mod tests {
    use super::*;

    pub(crate) fn create_keyring(version_count: u8) -> Keyring {
        let keys = (1..=version_count).map(|version| (KeyVersion::from(version), [version; 32]));
        Keyring::new(keys.collect()).unwrap()
    }

    #[test]
    fn decrypts_a_value_from_an_earlier_key_version() {
        let ciphertext = create_keyring(1).encrypt("row 1", b"secret");

        assert_eq!(create_keyring(2).decrypt("row 1", &ciphertext).unwrap(), b"secret");
    }

    #[test]
    fn refuses_to_decrypt_under_another_context() {
        let ciphertext = create_keyring(1).encrypt("row 1", b"secret");

        assert!(create_keyring(1).decrypt("row 2", &ciphertext).is_err());
    }

    #[test]
    fn keeps_keyed_hashes_across_key_versions() {
        let hash = create_keyring(1).compute_keyed_hash("purpose", "value");

        assert!(create_keyring(2).matches_keyed_hash("purpose", "value", &hash));
    }

    #[test]
    fn refuses_a_short_master_key() {
        assert!("0123456789".parse::<MasterKey>().is_err());
    }
}
