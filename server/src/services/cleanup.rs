//! Periodic deletion of what can no longer be used.

use std::collections::HashSet;

use anyhow::Context;
use chrono::TimeDelta;
use futures_util::TryStreamExt;

use super::AppState;
use super::auth::SESSION_IDLE_TIMEOUT;
use crate::db::{files, job_queue, otps, rate_limits, sessions, signing_challenges};
use crate::error::AppResult;

/// A file is written before its row commits, so a recent file without a row may be in use.
const FILE_GRACE_PERIOD: TimeDelta = TimeDelta::days(7);
const OTP_RETENTION: TimeDelta = TimeDelta::days(1);
const FILE_BATCH_SIZE: usize = 1000;

pub async fn delete_expired_rows(state: &AppState) -> AppResult<()> {
    let now = state.now();
    let connection = &mut *state.database.get().await?;
    otps::delete_otps_sent_before(connection, now - OTP_RETENTION).await?;
    signing_challenges::delete_challenges_created_before(connection, now - OTP_RETENTION).await?;
    sessions::delete_sessions_idle_since(connection, now - SESSION_IDLE_TIMEOUT).await?;
    rate_limits::delete_expired_counters(connection, now).await?;
    Ok(job_queue::delete_finished_jobs(connection).await?)
}

/// Deletes stored files that no row names, such as those of a transaction that rolled back.
pub async fn delete_unrecorded_files(state: &AppState) -> AppResult<()> {
    // The store stamps files with real time, so the injected clock does not apply.
    let cutoff = chrono::Utc::now() - FILE_GRACE_PERIOD;
    let mut batches = state.files.list_ids_written_before(cutoff).try_chunks(FILE_BATCH_SIZE);
    while let Some(ids) = batches.try_next().await.context("cannot list stored files")? {
        let recorded_ids =
            files::filter_recorded_ids(&mut *state.database.get().await?, &ids).await?;
        let recorded_ids = HashSet::<_>::from_iter(recorded_ids);
        for id in ids.into_iter().filter(|id| !recorded_ids.contains(id)) {
            state.files.delete(id).await?;
        }
    }
    Ok(())
}
