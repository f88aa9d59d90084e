use aws_lc_rs::digest::{Context, SHA256};

use crate::reader::ReaderCache;

/// The bytes of a PDF with their running SHA-256, so that each byte is hashed once, and each
/// object parsed once, however many updates follow.
pub struct HashedFile {
    pub(super) bytes: Vec<u8>,
    /// The hash state after all of `bytes`, except while a `Transaction` extends them.
    pub(super) context: Context,
    pub(super) reader_cache: ReaderCache,
}

impl HashedFile {
    pub fn new(bytes: Vec<u8>) -> Self {
        let mut context = Context::new(&SHA256);
        context.update(&bytes);
        Self { bytes, context, reader_cache: ReaderCache::default() }
    }

    /// Appends the `bytes` of an earlier `Revision`.
    pub fn append(&mut self, bytes: &[u8]) {
        self.context.update(bytes);
        self.bytes.extend_from_slice(bytes);
    }

    pub fn get_sha256(&self) -> [u8; 32] {
        finish_digest(self.context.clone())
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.bytes
    }

    pub fn into_bytes(self) -> Vec<u8> {
        self.bytes
    }
}

pub(super) fn finish_digest(context: Context) -> [u8; 32] {
    context.finish().as_ref().try_into().expect("a SHA-256 digest has 32 bytes")
}

#[cfg(test)]
mod tests {
    use aws_lc_rs::digest::digest;

    use super::*;

    #[test]
    fn digest_covers_appended_bytes() {
        let mut file = HashedFile::new(b"base".to_vec());

        file.append(b" and revision");

        assert_eq!(file.as_bytes(), b"base and revision");
        assert_eq!(file.get_sha256(), digest(&SHA256, b"base and revision").as_ref());
    }
}
