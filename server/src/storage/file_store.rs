//! Writes and reads whole files, checked by length and hash.

use std::sync::Arc;

use absah_pades::HashedFile;
use anyhow::{Context, ensure};
use aws_lc_rs::digest::{SHA256, digest};
use bytes::Bytes;
use chrono::{DateTime, Utc};
use futures_util::{Stream, StreamExt, TryStreamExt, future, stream, try_join};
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
        Ok(self.read_concatenated(file, &[]).await?.into_bytes())
    }

    /// Like [`Self::read`], for `first_file` followed by `appended_files`. The result keeps the
    /// hash state of the check, so that signing does not hash a large `first_file` again.
    pub async fn read_concatenated(
        &self,
        first_file: &StoredFile,
        appended_files: &[StoredFile],
    ) -> AppResult<HashedFile> {
        let read_appended = stream::iter(appended_files.to_vec())
            .map(async |file| anyhow::Ok((self.read_ciphertext(file.id).await?, file)))
            .buffered(MAX_CONCURRENT_READ_COUNT)
            .try_collect::<Vec<_>>();
        let (first_ciphertext, appended) =
            try_join!(self.read_ciphertext(first_file.id), read_appended)?;
        let (keyring, first_file) = (self.keyring.clone(), first_file.clone());
        let decrypt = move || {
            let mut content = decrypt_and_check(&keyring, &first_file, first_ciphertext)?;
            for (ciphertext, file) in appended {
                content.append(decrypt_and_check(&keyring, &file, ciphertext)?.as_bytes());
            }
            anyhow::Ok(content)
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

fn decrypt_and_check(
    keyring: &Keyring,
    file: &StoredFile,
    ciphertext: Bytes,
) -> anyhow::Result<HashedFile> {
    let content = HashedFile::new(decrypt_file(keyring, file.id, ciphertext.into())?);
    let is_intact =
        content.as_bytes().len() as i64 == file.size_bytes && file.sha256 == content.get_sha256();
    ensure!(is_intact, "file {} does not have its recorded length and hash", file.id);
    Ok(content)
}
