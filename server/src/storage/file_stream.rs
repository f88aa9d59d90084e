//! Reads stored files one segment at a time, so that a slow reader holds little memory.

use std::sync::Arc;

use anyhow::{Context, ensure};
use aws_lc_rs::digest::{self, SHA256};
use bytes::Bytes;
use futures_util::stream::BoxStream;
use futures_util::{StreamExt, TryStreamExt, stream};
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt};
use tokio::task::spawn_blocking;

use super::encryption::FileDecryptor;
use super::{FileStore, StoredFile};
use crate::keyring::Keyring;

/// 512 KiB. Each segment is one ranged read, so no file or S3 response stays open between them.
const CHUNKS_PER_SEGMENT: usize = 8;

/// Content that is loaded as it is consumed. A failure comes before `size_bytes` are complete.
pub struct FileStream {
    pub size_bytes: u64,
    pub segments: BoxStream<'static, anyhow::Result<Bytes>>,
}

impl FileStore {
    /// Returns the plaintexts of `files` in order. Every segment is authenticated, and the last of
    /// each file is withheld unless the file has its recorded length and hash.
    ///
    /// # Errors
    /// The first segment is read at once, so a missing file or an unreachable store fails here.
    pub async fn stream_concatenated(&self, files: Vec<StoredFile>) -> anyhow::Result<FileStream> {
        let size_bytes = files.iter().map(|file| file.size_bytes.cast_unsigned()).sum();
        let readers: Vec<_> = files.into_iter().map(|file| FileReader::new(self, file)).collect();
        let mut segments = stream::iter(readers)
            .flat_map(|reader| stream::try_unfold(reader, FileReader::read_segment))
            .boxed();
        let first_segment = segments.try_next().await?;
        let segments = stream::iter(first_segment.map(Ok)).chain(segments).boxed();
        Ok(FileStream { size_bytes, segments })
    }
}

struct FileReader {
    objects: Arc<dyn ObjectStore>,
    keyring: Arc<Keyring>,
    key: Path,
    file: StoredFile,
    decryptor: FileDecryptor,
    hasher: digest::Context,
}

impl FileReader {
    fn new(store: &FileStore, file: StoredFile) -> Self {
        Self {
            objects: store.objects.clone(),
            keyring: store.keyring.clone(),
            key: store.build_key(file.id),
            decryptor: FileDecryptor::from_plaintext_length(file.id, file.size_bytes as usize),
            hasher: digest::Context::new(&SHA256),
            file,
        }
    }

    async fn read_segment(self) -> anyhow::Result<Option<(Bytes, Self)>> {
        if self.decryptor.is_finished() {
            return Ok(None);
        }
        let (id, range) = (self.file.id, self.decryptor.locate_next_chunks(CHUNKS_PER_SEGMENT));
        let ciphertext = (self.objects.get_range(&self.key, range.clone()).await)
            .with_context(|| format!("cannot read bytes {range:?} of file {id}"))?;
        ensure!(ciphertext.len() as u64 == range.end - range.start, "file {id} is truncated");
        // Not in the CPU pool, whose full queue would break off a download that has started.
        spawn_blocking(move || self.decrypt_segment(ciphertext)).await?.map(Some)
    }

    fn decrypt_segment(mut self, ciphertext: Bytes) -> anyhow::Result<(Bytes, Self)> {
        let plaintext = self.decryptor.decrypt_next_chunks(&self.keyring, ciphertext.into())?;
        self.hasher.update(&plaintext);
        if self.decryptor.is_finished() {
            let is_intact = self.hasher.clone().finish().as_ref() == self.file.sha256;
            ensure!(is_intact, "file {} does not have its recorded hash", self.file.id);
        }
        Ok((plaintext.into(), self))
    }
}
