//! Maps each job to its service.

use crate::db::job_queue::Job;
use crate::error::AppResult;
use crate::services::{AppState, cleanup, notices};

/// An error makes apalis retry the job with backoff.
pub async fn run_job(state: &AppState, job: Job) -> AppResult<()> {
    match job {
        Job::SendMessage { encrypted_message } => {
            Ok(notices::deliver_message(state, &encrypted_message).await?)
        }
        Job::DeleteFile { file_id } => Ok(state.files.delete(file_id).await?),
        Job::DeleteUnrecordedFiles => cleanup::delete_unrecorded_files(state).await,
        Job::DeleteExpiredRows => cleanup::delete_expired_rows(state).await,
    }
}
