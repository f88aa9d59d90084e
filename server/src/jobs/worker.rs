//! Runs the apalis worker, and restarts it when a database outage ends it.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use apalis::prelude::*;
use apalis_postgres::{Config, PgPool, PostgresStorage};
use futures_util::FutureExt;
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
/// apalis buffers four results for each job of a batch. At shutdown it stores none until every job
/// has ended, and a job whose result does not fit never ends.
const BATCH_SIZE: usize = 256;
/// A worker that shuts down sends no heartbeat, so by then other processes run its jobs again.
const SHUTDOWN_TIMEOUT: Duration = HEARTBEAT_INTERVAL.saturating_mul(MISSED_HEARTBEAT_COUNT as u32);
const RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_CONCURRENT_MESSAGE_COUNT: usize = 8;
const MAX_CONCURRENT_TASK_COUNT: usize = 4;

/// apalis's own concurrency limit would stop the heartbeat while part of a batch waits, and jobs
/// would then run twice.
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
        // Without a concurrency limit, apalis claims the whole backlog and waits for it at shutdown.
        let permit = self.state.shutdown.run_until_cancelled(permits.acquire()).await;
        let _permit = permit.context("the server shut down before the job started")??;
        let name = job.name();
        Ok(run_job(&self.state, job)
            .await
            .inspect_err(|error| tracing::error!(job = name, "job failed: {error}"))?)
    }
}

/// Runs jobs until `state.shutdown` is cancelled, then lets the running ones finish for up to 20
/// seconds.
pub async fn run_worker(state: Arc<AppState>, pool: PgPool) {
    let shutdown = state.shutdown.clone();
    let runner = Arc::new(JobRunner {
        state,
        message_permits: Semaphore::new(MAX_CONCURRENT_MESSAGE_COUNT),
        task_permits: Semaphore::new(MAX_CONCURRENT_TASK_COUNT),
    });
    let run_with_restarts = async {
        while !shutdown.is_cancelled() {
            if let Err(error) = run_worker_once(runner.clone(), &pool, shutdown.clone()).await {
                tracing::warn!("the job worker stopped: {error}");
                tokio::time::sleep(RESTART_DELAY).await;
            }
        }
    };
    tokio::select! {
        () = run_with_restarts => {}
        () = shutdown.cancelled().then(|()| tokio::time::sleep(SHUTDOWN_TIMEOUT)) => {
            tracing::warn!("jobs did not finish within {SHUTDOWN_TIMEOUT:?} of the shutdown");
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
        .batch_size(BATCH_SIZE)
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
