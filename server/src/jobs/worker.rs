//! Runs the apalis worker, and restarts it when a database outage ends it.

use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use apalis::prelude::*;
use apalis_postgres::{Config, PgPool, PostgresStorage};
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;
use ulid::Ulid;

use super::handlers::run_job;
use crate::db::job_queue::{Job, MAX_ATTEMPT_COUNT, QUEUE_NAME};
use crate::services::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// A job of a killed process runs again after this many missed heartbeats.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEAT_COUNT: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_CONCURRENT_MESSAGE_COUNT: usize = 8;
const MAX_CONCURRENT_TASK_COUNT: usize = 4;

/// apalis's own concurrency limit would stop the heartbeat, and jobs would then run twice.
/// Messages have their own permits, so that slow jobs never delay an OTP.
struct JobRunner {
    state: Arc<AppState>,
    message_permits: Semaphore,
    task_permits: Semaphore,
}

impl JobRunner {
    async fn run(&self, job: Job) -> anyhow::Result<()> {
        let permits = match job {
            Job::SendMessage { .. } => &self.message_permits,
            _ => &self.task_permits,
        };
        let _permit = permits.acquire().await?;
        let name = job.name();
        Ok(run_job(&self.state, job)
            .await
            .inspect_err(|error| tracing::error!(job = name, "job failed: {error}"))?)
    }
}

/// Runs jobs until `shutdown` is cancelled, then lets the running ones finish.
pub async fn run_worker(state: Arc<AppState>, pool: PgPool, shutdown: CancellationToken) {
    let runner = Arc::new(JobRunner {
        state,
        message_permits: Semaphore::new(MAX_CONCURRENT_MESSAGE_COUNT),
        task_permits: Semaphore::new(MAX_CONCURRENT_TASK_COUNT),
    });
    while !shutdown.is_cancelled() {
        if let Err(error) = run_worker_once(runner.clone(), &pool, shutdown.clone()).await {
            tracing::warn!("the job worker stopped: {error}");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

async fn run_worker_once(
    runner: Arc<JobRunner>,
    pool: &PgPool,
    shutdown: CancellationToken,
) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .batch_size(1)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEAT_COUNT);
    let backend = PostgresStorage::new(pool)
        .with_config(config)
        .with_pubsub()
        .poll_with_interval(POLL_INTERVAL);
    // A reused name would keep the previous worker's unfinished jobs locked forever.
    WorkerBuilder::new(format!("absah-{}", Ulid::new()))
        .backend(backend)
        .data(runner)
        .build(handle_payload)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

/// Decodes the payload here and runs it in its own task, because apalis ends the worker on a
/// payload that it cannot decode, and leaves a job that panics marked as running.
async fn handle_payload(
    payload: serde_json::Value,
    runner: Data<Arc<JobRunner>>,
    attempt: Attempt,
) -> Result<(), BoxDynError> {
    // apalis requeues the job of a killed process whatever its attempt count.
    if attempt.current() > MAX_ATTEMPT_COUNT as usize {
        return Err(AbortError::new(anyhow!("job exceeded {MAX_ATTEMPT_COUNT} attempts")).into());
    }
    let job: Job = serde_json::from_value(payload)?;
    Ok(tokio::spawn(async move { runner.run(job).await }).await??)
}
