//! Periodic jobs. Every process enqueues them; the time slot is the idempotency key, so one runs.

use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;

use crate::db::job_queue::{Job, enqueue_unique_job};
use crate::error::AppResult;
use crate::services::AppState;

const TICK_INTERVAL: Duration = Duration::from_secs(10);

const PERIODIC_JOBS: &[(Job, TimeDelta)] = &[
    (Job::RenewAuthorityData, TimeDelta::hours(1)),
    (Job::ReportAuthorityExpiries, TimeDelta::days(1)),
    (Job::ProcessExpiringCertificates, TimeDelta::hours(1)),
    (Job::ExpireKycChecks, TimeDelta::minutes(10)),
    (Job::DeleteExpiredRows, TimeDelta::hours(1)),
    (Job::DeleteUnrecordedFiles, TimeDelta::days(1)),
    (Job::ProcessDueDocuments, TimeDelta::minutes(1)),
];

/// Enqueues each periodic job that has not been enqueued in its current time slot.
pub async fn enqueue_due_jobs(state: &AppState) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    for (job, interval) in PERIODIC_JOBS {
        let slot_index = state.now().timestamp() / interval.num_seconds();
        enqueue_unique_job(connection, job, &format!("{} {slot_index}", job.name())).await?;
    }
    Ok(())
}

/// Runs until the task is aborted.
pub async fn run_scheduler(state: Arc<AppState>) {
    loop {
        if let Err(error) = enqueue_due_jobs(&state).await {
            tracing::warn!("cannot enqueue periodic jobs: {error}");
        }
        tokio::time::sleep(TICK_INTERVAL).await;
    }
}
