use std::ops::Range;

use aws_lc_rs::digest::Context;

use super::hashed_file::{HashedFile, finish_digest};
use crate::Result;
use crate::reader::{Reader, ReaderCache};

/// What one call appended to a file.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Revision {
    /// The appended bytes: one or more incremental updates.
    pub bytes: Vec<u8>,
    /// The SHA-256 of the whole file, these bytes included.
    pub file_sha256: [u8; 32],
}

/// A file that is being extended. It removes what was appended unless it is committed.
pub struct Transaction<'a> {
    pub file: &'a mut Vec<u8>,
    committed_length: usize,
    /// The hash state after the first `committed_length` bytes.
    committed_context: &'a mut Context,
    hashed_length: usize,
    /// The hash state after the first `hashed_length` bytes.
    context: Context,
    reader_cache: &'a mut ReaderCache,
}

impl<'a> Transaction<'a> {
    pub fn begin(HashedFile { bytes, context, reader_cache }: &'a mut HashedFile) -> Self {
        Self {
            committed_length: bytes.len(),
            hashed_length: bytes.len(),
            file: bytes,
            context: context.clone(),
            committed_context: context,
            reader_cache,
        }
    }

    /// Calls `read` with a reader of the file. Bytes that it has read must not change later.
    pub fn read_file<T, E: From<crate::Error>>(
        &mut self,
        read: impl FnOnce(&Reader) -> std::result::Result<T, E>,
    ) -> std::result::Result<T, E> {
        let reader = Reader::reopen(self.file, std::mem::take(self.reader_cache))?;
        let result = read(&reader);
        *self.reader_cache = reader.into_cache();
        result
    }

    /// Reads the last update back, with the checks that validation applies to its syntax.
    pub fn check_last_update(&mut self) -> Result<()> {
        self.read_file(|reader| reader.check_update(reader.revisions().len() - 1))
    }

    /// Returns the SHA-256 of the file without `gap`. Bytes before `gap` must not change later, and
    /// a later `gap` must not start earlier.
    pub fn compute_digest(&mut self, gap: Range<usize>) -> [u8; 32] {
        self.context.update(&self.file[self.hashed_length..gap.start]);
        self.hashed_length = gap.start;
        let mut context = self.context.clone();
        context.update(&self.file[gap.end..]);
        finish_digest(context)
    }

    /// Keeps the appended bytes, and returns a copy of them.
    pub fn commit(mut self) -> Revision {
        let length = self.file.len();
        let file_sha256 = self.compute_digest(length..length);
        let bytes = self.file[self.committed_length..].to_vec();
        self.committed_length = length;
        self.committed_context.clone_from(&self.context);
        Revision { bytes, file_sha256 }
    }
}

impl Drop for Transaction<'_> {
    fn drop(&mut self) {
        if self.file.len() > self.committed_length {
            self.file.truncate(self.committed_length);
            *self.reader_cache = ReaderCache::default();
        }
    }
}
