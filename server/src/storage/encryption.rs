//! The stored file format: a big-endian key version, then AES-256-GCM chunks with their tags.
//!
//! Each file has its own key, derived from its id. A chunk's nonce is its index and a flag for the
//! last chunk, so reordered, truncated or swapped files fail authentication.

use std::ops::Range;

use anyhow::{Context, anyhow};
use aws_lc_rs::aead::{Aad, LessSafeKey, NONCE_LEN, Nonce};
use uuid::Uuid;

use crate::keyring::{KEY_VERSION_LENGTH, KeyVersion, Keyring, create_cipher};

const CHUNK_LENGTH: usize = 64 * 1024;
const TAG_LENGTH: usize = 16;
const SEALED_CHUNK_LENGTH: usize = CHUNK_LENGTH + TAG_LENGTH;

fn compute_stored_length(plaintext_length: usize) -> usize {
    KEY_VERSION_LENGTH + plaintext_length + plaintext_length.div_ceil(CHUNK_LENGTH) * TAG_LENGTH
}

fn create_file_cipher(
    keyring: &Keyring,
    version: KeyVersion,
    id: Uuid,
) -> anyhow::Result<LessSafeKey> {
    Ok(create_cipher(&keyring.derive_key(version, &format!("file {id}"))?))
}

fn create_nonce(chunk_index: usize, chunk_count: usize) -> Nonce {
    let mut nonce = [0; NONCE_LEN];
    nonce[..8].copy_from_slice(&(chunk_index as u64).to_be_bytes());
    nonce[NONCE_LEN - 1] = u8::from(chunk_index + 1 == chunk_count);
    Nonce::assume_unique_for_key(nonce)
}

pub fn encrypt_file(keyring: &Keyring, id: Uuid, plaintext: &[u8]) -> anyhow::Result<Vec<u8>> {
    let version = keyring.current_version();
    let cipher = create_file_cipher(keyring, version, id)?;
    let chunk_count = plaintext.len().div_ceil(CHUNK_LENGTH);
    let mut output = Vec::with_capacity(compute_stored_length(plaintext.len()));
    output.extend_from_slice(&version.to_be_bytes());
    for (index, chunk) in plaintext.chunks(CHUNK_LENGTH).enumerate() {
        let start = output.len();
        output.extend_from_slice(chunk);
        let nonce = create_nonce(index, chunk_count);
        let tag = cipher.seal_in_place_separate_tag(nonce, Aad::empty(), &mut output[start..])?;
        output.extend_from_slice(tag.as_ref());
    }
    Ok(output)
}

/// Decrypts in place, so that a large file is in memory once.
pub fn decrypt_file(keyring: &Keyring, id: Uuid, buffer: Vec<u8>) -> anyhow::Result<Vec<u8>> {
    FileDecryptor::new(id, buffer.len()).decrypt_next_chunks(keyring, buffer)
}

/// Decrypts consecutive ranges of one stored file.
pub struct FileDecryptor {
    id: Uuid,
    stored_length: usize,
    next_chunk_index: usize,
    /// Present once the key version has been read.
    cipher: Option<LessSafeKey>,
}

impl FileDecryptor {
    fn new(id: Uuid, stored_length: usize) -> Self {
        Self { id, stored_length, next_chunk_index: 0, cipher: None }
    }

    pub fn from_plaintext_length(id: Uuid, plaintext_length: usize) -> Self {
        Self::new(id, compute_stored_length(plaintext_length))
    }

    pub fn is_finished(&self) -> bool {
        self.next_chunk_index == self.count_chunks()
    }

    fn count_chunks(&self) -> usize {
        self.stored_length.saturating_sub(KEY_VERSION_LENGTH).div_ceil(SEALED_CHUNK_LENGTH)
    }

    /// Returns the byte range of up to `max_chunk_count` chunks. The first includes the key version.
    pub fn locate_next_chunks(&self, max_chunk_count: usize) -> Range<u64> {
        let offset = KEY_VERSION_LENGTH + self.next_chunk_index * SEALED_CHUNK_LENGTH;
        let start = if self.cipher.is_some() { offset } else { 0 };
        let end = self.stored_length.min(offset + max_chunk_count * SEALED_CHUNK_LENGTH);
        start as u64..end as u64
    }

    /// Decrypts the bytes of a range from [`Self::locate_next_chunks`], in place.
    pub fn decrypt_next_chunks(
        &mut self,
        keyring: &Keyring,
        mut buffer: Vec<u8>,
    ) -> anyhow::Result<Vec<u8>> {
        let (id, chunk_count) = (self.id, self.count_chunks());
        let (cipher, first_chunk_start) = match &self.cipher {
            Some(cipher) => (cipher, 0),
            None => {
                let version = buffer.first_chunk().copied().map(KeyVersion::from_be_bytes);
                let version = version.with_context(|| format!("file {id} has no key version"))?;
                (
                    &*self.cipher.insert(create_file_cipher(keyring, version, id)?),
                    KEY_VERSION_LENGTH,
                )
            }
        };
        let mut plaintext_length = 0;
        for start in (first_chunk_start..buffer.len()).step_by(SEALED_CHUNK_LENGTH) {
            let index = self.next_chunk_index;
            let end = buffer.len().min(start + SEALED_CHUNK_LENGTH);
            plaintext_length += cipher
                .open_within(
                    create_nonce(index, chunk_count),
                    Aad::empty(),
                    &mut buffer[plaintext_length..end],
                    start - plaintext_length..,
                )
                .map_err(|_| anyhow!("chunk {index} of file {id} failed authentication"))?
                .len();
            self.next_chunk_index += 1;
        }
        buffer.truncate(plaintext_length);
        Ok(buffer)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::keyring::tests::create_keyring;

    const ID: Uuid = Uuid::from_u128(1);

    #[test]
    fn round_trips_at_chunk_boundaries() {
        let keyring = create_keyring(1);
        for length in [0, 1, CHUNK_LENGTH - 1, CHUNK_LENGTH, CHUNK_LENGTH + 1, 3 * CHUNK_LENGTH] {
            let plaintext: Vec<u8> = (0..length).map(|index| (index % 251) as u8).collect();

            let ciphertext = encrypt_file(&keyring, ID, &plaintext).unwrap();

            assert_eq!(decrypt_file(&keyring, ID, ciphertext).unwrap(), plaintext);
        }
    }

    #[test]
    fn refuses_a_file_without_its_last_chunk() {
        let keyring = create_keyring(1);
        let mut ciphertext = encrypt_file(&keyring, ID, &[7; 2 * CHUNK_LENGTH]).unwrap();

        ciphertext.truncate(KEY_VERSION_LENGTH + CHUNK_LENGTH + TAG_LENGTH);

        assert!(decrypt_file(&keyring, ID, ciphertext).is_err());
    }

    #[test]
    fn refuses_the_content_of_another_file() {
        let keyring = create_keyring(1);
        let ciphertext = encrypt_file(&keyring, ID, b"content").unwrap();

        assert!(decrypt_file(&keyring, Uuid::from_u128(2), ciphertext).is_err());
    }
}
