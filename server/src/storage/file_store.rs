//! Writes and reads whole files, checked by length and hash.

use std::sync::Arc;

use anyhow::{Context, ensure};
use aws_lc_rs::digest::{SHA256, digest};
use bytes::Bytes;
use chrono::{DateTime, Utc};
use futures_util::{Stream, StreamExt, TryStreamExt, future, stream};
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt, PutMode};
use uuid::Uuid;

use super::encryption::{decrypt_file, encrypt_file};
use crate::config::Config;
use crate::cpu_pool::CpuPool;
use crate::error::AppResult;
use crate::keyring::Keyring;

const MAX_CONCURRENT_READ_COUNT: usize = 8;

/// Opens the bucket or the directory that `config` names, creating the directory if needed.
pub fn open_object_store(config: &Config) -> anyhow::Result<Arc<dyn ObjectStore>> {
    if let Some(bucket) = &config.s3_bucket {
        return Ok(Arc::new(AmazonS3Builder::from_env().with_bucket_name(bucket).build()?));
    }
    let directory = config.data_directory.as_ref().context("DATA_DIRECTORY is not set")?;
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create DATA_DIRECTORY {}", directory.display()))?;
    Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
}

/// The identity of a written file. Length and hash describe the plaintext.
#[derive(Debug, Clone, PartialEq, Eq, diesel::Queryable)]
pub struct StoredFile {
    pub id: Uuid,
    pub size_bytes: i64,
    pub sha256: Vec<u8>,
}

impl StoredFile {
    fn describe(id: Uuid, content: &[u8]) -> Self {
        let sha256 = digest(&SHA256, content).as_ref().to_vec();
        Self { id, size_bytes: content.len() as i64, sha256 }
    }
}

pub struct FileStore {
    pub(super) objects: Arc<dyn ObjectStore>,
    /// Differs between databases, so that one never takes another's files for unrecorded ones.
    key_prefix: String,
    pub(super) keyring: Arc<Keyring>,
    cpu_pool: CpuPool,
}

impl FileStore {
    pub fn new(objects: Arc<dyn ObjectStore>, keyring: Arc<Keyring>, cpu_pool: CpuPool) -> Self {
        let database_tag = hex::encode(&keyring.derive_stable_key("file key prefix")[..8]);
        Self { objects, key_prefix: format!("files/{database_tag}"), keyring, cpu_pool }
    }

    /// Encrypts `content` and syncs it to disk under a new random id.
    pub async fn write(&self, content: Bytes) -> AppResult<StoredFile> {
        let id = Uuid::new_v4();
        let keyring = self.keyring.clone();
        let encrypt =
            move || (StoredFile::describe(id, &content), encrypt_file(&keyring, id, &content));
        let (file, ciphertext) = self.cpu_pool.run(encrypt).await?;
        self.objects
            .put_opts(&self.build_key(id), ciphertext?.into(), PutMode::Create.into())
            .await
            .with_context(|| format!("cannot write file {id}"))?;
        Ok(file)
    }

    /// Returns the plaintext. Fails if it does not have the length and hash of `file`.
    pub async fn read(&self, file: &StoredFile) -> AppResult<Vec<u8>> {
        self.read_concatenated(vec![file.clone()]).await
    }

    /// Like [`Self::read`], for the plaintexts of `files` in order. It takes one turn in the CPU
    /// queue, however many files there are.
    pub async fn read_concatenated(&self, files: Vec<StoredFile>) -> AppResult<Vec<u8>> {
        let ciphertexts: Vec<Bytes> = stream::iter(files.clone())
            .map(|file| self.read_ciphertext(file.id))
            .buffered(MAX_CONCURRENT_READ_COUNT)
            .try_collect()
            .await?;
        let keyring = self.keyring.clone();
        let decrypt = move || {
            let mut contents = files.iter().zip(ciphertexts).map(|(file, ciphertext)| {
                let content = decrypt_file(&keyring, file.id, ciphertext.into())?;
                let is_intact = StoredFile::describe(file.id, &content) == *file;
                ensure!(is_intact, "file {} does not have its recorded length and hash", file.id);
                Ok(content)
            });
            // The first file is the large one, so it is extended and not copied.
            let mut concatenation = contents.next().transpose()?.unwrap_or_default();
            for content in contents {
                concatenation.extend(content?);
            }
            anyhow::Ok(concatenation)
        };
        Ok(self.cpu_pool.run(decrypt).await??)
    }

    async fn read_ciphertext(&self, id: Uuid) -> anyhow::Result<Bytes> {
        async { self.objects.get(&self.build_key(id)).await?.bytes().await }
            .await
            .with_context(|| format!("cannot read file {id}"))
    }

    /// Deletes the file. A missing file is not an error.
    pub async fn delete(&self, id: Uuid) -> anyhow::Result<()> {
        match self.objects.delete(&self.build_key(id)).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => Ok(()),
            Err(error) => Err(error).with_context(|| format!("cannot delete file {id}")),
        }
    }

    pub fn list_ids_written_before(
        &self,
        cutoff: DateTime<Utc>,
    ) -> impl Stream<Item = object_store::Result<Uuid>> + Unpin + use<> {
        self.objects.list(Some(&Path::from(self.key_prefix.as_str()))).try_filter_map(
            move |object| {
                let id = object.location.filename().and_then(|name| name.parse().ok());
                future::ok(id.filter(|_| object.last_modified < cutoff))
            },
        )
    }

    /// Returns the object's key. The first byte of the id spreads files over 256 directories.
    pub fn build_key(&self, id: Uuid) -> Path {
        Path::from(format!("{}/{:02x}/{id}", self.key_prefix, id.as_bytes()[0]))
    }
}
