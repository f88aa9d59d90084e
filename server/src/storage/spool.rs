//! Bounds the memory of concurrent uploads, and of downloads that the server generates.
//!
//! A body is received into an unnamed temporary file, encrypted under a key that is never stored.
//! It takes its share of the memory budget only once it is complete, so a slow client holds none.

use std::fs::File;
use std::io::{Read, Seek, SeekFrom, Write};
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use aws_lc_rs::aead::{Aad, LessSafeKey, NONCE_LEN, Nonce};
use bytes::Bytes;
use futures_util::{Stream, StreamExt, stream};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tokio::task::spawn_blocking;

use super::FileStream;
use crate::error::{AppError, AppResult, CommonRefusal};
use crate::keyring::create_cipher;

const MEBIBYTE: usize = 1024 * 1024;
/// A body below this length never reaches the disk.
const SEGMENT_LENGTH: usize = MEBIBYTE;
const TAG_LENGTH: usize = 16;
/// Twice this value exceeds the largest form, an identity capture.
const MEMORY_BYTES_PER_CORE: usize = 42 * MEBIBYTE;
const MAX_DISK_BYTES: usize = 4096 * MEBIBYTE;
const MEMORY_WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// The bytes that the spools of one kind of request may hold together.
pub struct SpoolBudget {
    memory: Arc<Semaphore>,
    disk: Arc<Semaphore>,
}

impl Default for SpoolBudget {
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        Self::new(core_count.max(2) * MEMORY_BYTES_PER_CORE, MAX_DISK_BYTES)
    }
}

impl SpoolBudget {
    pub fn new(memory_bytes: usize, disk_bytes: usize) -> Self {
        Self {
            memory: Arc::new(Semaphore::new(memory_bytes)),
            disk: Arc::new(Semaphore::new(disk_bytes)),
        }
    }

    pub fn create_spool(&self) -> Spool<'_> {
        Spool { budget: self, segments: None, tail: Vec::new(), length: 0 }
    }

    /// Moves all full segments of `content` to disk, from where the result reads them one at a
    /// time. Refuses with `server_busy` when the disk budget is used up.
    pub async fn stream_from_disk(&self, content: Vec<u8>) -> AppResult<FileStream> {
        let mut spool = self.create_spool();
        for segment in content.chunks(SEGMENT_LENGTH) {
            spool.append(segment).await?;
        }
        let Spool { segments, tail, length, .. } = spool;
        let segments = stream::iter(segments).flat_map(SegmentFile::into_stream);
        let segments = segments.chain(stream::iter([Ok(tail.into())])).boxed();
        Ok(FileStream { size_bytes: length as u64, segments })
    }
}

/// Bytes that are being received.
pub struct Spool<'a> {
    budget: &'a SpoolBudget,
    segments: Option<SegmentFile>,
    /// The bytes after the last full segment.
    tail: Vec<u8>,
    length: usize,
}

impl Spool<'_> {
    pub fn get_length(&self) -> usize {
        self.length
    }

    /// Refuses with `server_busy` when the disk budget is used up.
    pub async fn append(&mut self, chunk: &[u8]) -> AppResult<()> {
        self.length += chunk.len();
        self.tail.extend_from_slice(chunk);
        while self.tail.len() >= SEGMENT_LENGTH {
            let permit = self.budget.disk.clone().try_acquire_many_owned(SEGMENT_LENGTH as u32);
            let permit = permit.map_err(|_| CommonRefusal::ServerBusy)?;
            let remainder = self.tail.split_off(SEGMENT_LENGTH);
            let (segment, segments) =
                (std::mem::replace(&mut self.tail, remainder), self.segments.take());
            let write = move || {
                segments.map_or_else(SegmentFile::create, Ok)?.append_segment(segment, permit)
            };
            self.segments = Some(spawn_blocking(write).await.map_err(AppError::internal)??);
        }
        Ok(())
    }

    /// Waits for room in the memory budget, and holds it until the result and its slices are
    /// dropped. Refuses with `server_busy` after [`MEMORY_WAIT_TIMEOUT`].
    pub async fn into_bytes(self) -> AppResult<Bytes> {
        let Self { budget, segments, tail, length } = self;
        let Some(segments) = segments else { return Ok(tail.into()) };
        let permit_count = u32::try_from(length).map_err(AppError::internal)?;
        let acquisition = budget.memory.clone().acquire_many_owned(permit_count);
        let permit = tokio::time::timeout(MEMORY_WAIT_TIMEOUT, acquisition)
            .await
            .map_err(|_| CommonRefusal::ServerBusy)?
            .map_err(AppError::internal)?;
        let read = move || -> anyhow::Result<Bytes> {
            let mut content = Vec::with_capacity(length + TAG_LENGTH);
            segments.read_into(&mut content)?;
            content.extend_from_slice(&tail);
            Ok(Bytes::from_owner(BudgetedBuffer { content, _permit: permit }))
        };
        Ok(spawn_blocking(read).await.map_err(AppError::internal)??)
    }
}

struct BudgetedBuffer {
    content: Vec<u8>,
    _permit: OwnedSemaphorePermit,
}

impl AsRef<[u8]> for BudgetedBuffer {
    fn as_ref(&self) -> &[u8] {
        &self.content
    }
}

/// AES-256-GCM segments with their tags. A segment's nonce is its index.
struct SegmentFile {
    file: File,
    cipher: LessSafeKey,
    /// One for each segment.
    disk_permits: Vec<OwnedSemaphorePermit>,
}

impl SegmentFile {
    fn create() -> anyhow::Result<Self> {
        let file = tempfile::tempfile().context("cannot create a file in TMPDIR")?;
        let cipher = create_cipher(&rand::random());
        Ok(Self { file, cipher, disk_permits: Vec::new() })
    }

    fn append_segment(
        mut self,
        mut segment: Vec<u8>,
        disk_permit: OwnedSemaphorePermit,
    ) -> anyhow::Result<Self> {
        let nonce = create_nonce(self.disk_permits.len());
        self.cipher.seal_in_place_append_tag(nonce, Aad::empty(), &mut segment)?;
        self.file.write_all(&segment).context("cannot write to a file in TMPDIR")?;
        self.disk_permits.push(disk_permit);
        Ok(self)
    }

    fn read_into(mut self, content: &mut Vec<u8>) -> anyhow::Result<()> {
        (0..self.disk_permits.len()).try_for_each(|index| self.read_segment_into(index, content))
    }

    fn into_stream(self) -> impl Stream<Item = anyhow::Result<Bytes>> {
        stream::try_unfold((self, 0), |(mut segments, index)| async move {
            if index == segments.disk_permits.len() {
                return Ok(None);
            }
            let read = move || {
                let mut segment = Vec::new();
                segments.read_segment_into(index, &mut segment)?;
                Ok(Some((segment.into(), (segments, index + 1))))
            };
            spawn_blocking(read).await?
        })
    }

    fn read_segment_into(&mut self, index: usize, content: &mut Vec<u8>) -> anyhow::Result<()> {
        let (start, sealed_length) = (content.len(), SEGMENT_LENGTH + TAG_LENGTH);
        content.resize(start + sealed_length, 0);
        self.file.seek(SeekFrom::Start((index * sealed_length) as u64))?;
        self.file.read_exact(&mut content[start..])?;
        self.cipher
            .open_in_place(create_nonce(index), Aad::empty(), &mut content[start..])
            .map_err(|_| anyhow!("spooled segment {index} failed authentication"))?;
        content.truncate(start + SEGMENT_LENGTH);
        Ok(())
    }
}

fn create_nonce(segment_index: usize) -> Nonce {
    let mut nonce = [0; NONCE_LEN];
    nonce[..8].copy_from_slice(&(segment_index as u64).to_be_bytes());
    Nonce::assume_unique_for_key(nonce)
}

#[cfg(test)]
mod tests {
    use futures_util::TryStreamExt;

    use super::*;

    async fn fill_spool<'a>(budget: &'a SpoolBudget, content: &[u8]) -> Spool<'a> {
        let mut spool = budget.create_spool();
        for chunk in content.chunks(300_000) {
            spool.append(chunk).await.unwrap();
        }
        spool
    }

    #[tokio::test]
    async fn round_trips_at_segment_boundaries() {
        let budget = SpoolBudget::default();
        for length in [0, SEGMENT_LENGTH - 1, SEGMENT_LENGTH, 2 * SEGMENT_LENGTH + 1] {
            let content: Vec<u8> = (0..length).map(|index| (index % 251) as u8).collect();

            let bytes = fill_spool(&budget, &content).await.into_bytes().await.unwrap();

            assert!(bytes == content, "length {length}");
        }
    }

    #[tokio::test]
    async fn streams_content_one_segment_at_a_time() {
        let content: Vec<u8> =
            (0..2 * SEGMENT_LENGTH + 1).map(|index| (index % 251) as u8).collect();

        let stream = SpoolBudget::default().stream_from_disk(content.clone()).await.unwrap();

        let segments: Vec<Bytes> = stream.segments.try_collect().await.unwrap();
        assert!(segments.iter().eq(content.chunks(SEGMENT_LENGTH)));
    }

    #[tokio::test]
    async fn writes_no_plaintext_to_disk() {
        let budget = SpoolBudget::default();
        let spool = fill_spool(&budget, &vec![7; SEGMENT_LENGTH]).await;

        let (mut file, mut prefix) = (spool.segments.unwrap().file, [0; 64]);
        file.rewind().unwrap();
        file.read_exact(&mut prefix).unwrap();

        assert_ne!(prefix, [7; 64]);
    }

    #[tokio::test]
    async fn incomplete_body_holds_no_memory_budget() {
        let budget = SpoolBudget::new(SEGMENT_LENGTH, MAX_DISK_BYTES);

        let _spool = fill_spool(&budget, &vec![7; SEGMENT_LENGTH]).await;

        assert_eq!(budget.memory.available_permits(), SEGMENT_LENGTH);
    }

    #[tokio::test]
    async fn holds_the_memory_budget_until_the_last_slice_is_dropped() {
        let budget = SpoolBudget::new(SEGMENT_LENGTH, MAX_DISK_BYTES);
        let spool = fill_spool(&budget, &vec![7; SEGMENT_LENGTH]).await;

        let slice = spool.into_bytes().await.unwrap().slice(..1);

        assert_eq!(budget.memory.available_permits(), 0);
        drop(slice);
        assert_eq!(budget.memory.available_permits(), SEGMENT_LENGTH);
    }

    #[tokio::test]
    async fn refuses_a_body_when_the_disk_budget_is_used_up() {
        let budget = SpoolBudget::new(SEGMENT_LENGTH, SEGMENT_LENGTH);
        let _first_spool = fill_spool(&budget, &vec![7; SEGMENT_LENGTH]).await;

        let result = budget.create_spool().append(&vec![7; SEGMENT_LENGTH]).await;

        assert_eq!(result.unwrap_err().code(), Some("server_busy"));
    }
}
