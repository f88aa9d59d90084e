use std::ops::Range;

use aws_lc_rs::digest::{Context, SHA256};

/// What one call appended to a file.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Revision {
    /// The appended bytes: one or more incremental updates.
    pub bytes: Vec<u8>,
    /// The SHA-256 of the whole file, these bytes included.
    pub file_sha256: [u8; 32],
}

/// A file that is being extended. It hashes the earlier bytes once, however many digests are
/// taken, and removes what was appended unless it is committed.
pub struct Transaction<'a> {
    pub file: &'a mut Vec<u8>,
    committed_length: usize,
    /// The hash state after the first `hashed_length` bytes.
    context: Context,
    hashed_length: usize,
}

impl<'a> Transaction<'a> {
    pub fn begin(file: &'a mut Vec<u8>) -> Self {
        Self {
            committed_length: file.len(),
            file,
            context: Context::new(&SHA256),
            hashed_length: 0,
        }
    }

    /// Returns the SHA-256 of the file without `gap`. Bytes before `gap` must not change later, and
    /// a later `gap` must not start earlier.
    pub fn compute_digest(&mut self, gap: Range<usize>) -> [u8; 32] {
        self.context.update(&self.file[self.hashed_length..gap.start]);
        self.hashed_length = gap.start;
        let mut context = self.context.clone();
        context.update(&self.file[gap.end..]);
        context.finish().as_ref().try_into().expect("a SHA-256 digest has 32 bytes")
    }

    /// Keeps the appended bytes, and returns a copy of them.
    pub fn commit(mut self) -> Vec<u8> {
        let bytes = self.file[self.committed_length..].to_vec();
        self.committed_length = self.file.len();
        bytes
    }

    /// Like `commit`, with the digest of the resulting file.
    pub fn commit_with_digest(mut self) -> Revision {
        let file_sha256 = self.compute_digest(self.file.len()..self.file.len());
        Revision { bytes: self.commit(), file_sha256 }
    }
}

impl Drop for Transaction<'_> {
    fn drop(&mut self) {
        self.file.truncate(self.committed_length);
    }
}
