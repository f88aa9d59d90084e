//! Finds at start the settings that would otherwise fail only once users depend on them.

use anyhow::{Context, ensure};
use bytes::Bytes;
use futures_util::TryStreamExt;

use crate::services::AppState;
use crate::services::authority::open_current_issuer;
use crate::storage::FileStore;

pub async fn run_startup_checks(state: &AppState) -> anyhow::Result<()> {
    open_current_issuer(&mut *state.database.get().await?, &state.authority).await?;
    probe_file_store(&state.files)
        .await
        .context("cannot write, read and delete a file in DATA_DIRECTORY or S3_BUCKET")?;
    tempfile::tempfile().context("cannot create a file in TMPDIR")?;
    if let Some(directory) = &state.config.web_directory {
        let has_index = directory.join("index.html").is_file();
        ensure!(has_index, "WEB_DIRECTORY {} has no index.html", directory.display());
    }
    Ok(())
}

async fn probe_file_store(files: &FileStore) -> anyhow::Result<()> {
    let file = files.write(Bytes::from_static(b"probe")).await?;
    files.stream_concatenated(vec![file.clone()]).await?.segments.try_collect::<Vec<_>>().await?;
    files.delete(file.id).await
}
