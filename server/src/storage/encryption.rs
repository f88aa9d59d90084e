//! The stored file format: a big-endian key version, then AES-256-GCM chunks with their tags.
//!
//! Each file has its own key, derived from its id. A chunk's nonce is its index and a flag for the
//! last chunk, so reordered, truncated or swapped files fail authentication.

use anyhow::{Context, anyhow};
use aws_lc_rs::aead::{Aad, LessSafeKey, NONCE_LEN, Nonce};
use uuid::Uuid;

use crate::keyring::{KEY_VERSION_LENGTH, KeyVersion, Keyring, create_cipher};

const CHUNK_LENGTH: usize = 64 * 1024;
const TAG_LENGTH: usize = 16;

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
    let mut output =
        Vec::with_capacity(KEY_VERSION_LENGTH + plaintext.len() + chunk_count * TAG_LENGTH);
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
pub fn decrypt_file(keyring: &Keyring, id: Uuid, mut buffer: Vec<u8>) -> anyhow::Result<Vec<u8>> {
    let version = buffer.first_chunk().with_context(|| format!("file {id} has no key version"))?;
    let cipher = create_file_cipher(keyring, KeyVersion::from_be_bytes(*version), id)?;
    let sealed_length = CHUNK_LENGTH + TAG_LENGTH;
    let chunk_count = (buffer.len() - KEY_VERSION_LENGTH).div_ceil(sealed_length);
    let mut plaintext_length = 0;
    for index in 0..chunk_count {
        let start = KEY_VERSION_LENGTH + index * sealed_length;
        let end = buffer.len().min(start + sealed_length);
        let nonce = create_nonce(index, chunk_count);
        plaintext_length += cipher
            .open_within(
                nonce,
                Aad::empty(),
                &mut buffer[plaintext_length..end],
                start - plaintext_length..,
            )
            .map_err(|_| anyhow!("chunk {index} of file {id} failed authentication"))?
            .len();
    }
    buffer.truncate(plaintext_length);
    Ok(buffer)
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
