//! Writes to apalis's table through Diesel, so that a job commits with the change that causes it.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use ulid::Ulid;
use uuid::Uuid;

use super::Connection;

pub const QUEUE_NAME: &str = "absah";
/// With the backoff of the `delay_failed_job` trigger, the attempts span about 14 hours.
pub const MAX_ATTEMPT_COUNT: i32 = 25;

diesel::table! {
    /// The columns that an insert sets. apalis's own migrations create the table.
    apalis.jobs (id) {
        id -> Text,
        job_type -> Text,
        job -> Bytea,
        max_attempts -> Integer,
        idempotency_key -> Nullable<Text>,
    }
}

/// A job's stored payload. A job can run more than once, so its handler must be idempotent.
#[derive(Debug, Clone, Serialize, Deserialize, strum::IntoStaticStr)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    /// The Base64 of an encrypted `OutgoingMessage`.
    SendMessage {
        encrypted_message: String,
    },
    DeleteFile {
        file_id: Uuid,
    },
    EvaluateKycCheck {
        check_id: Uuid,
    },
    ExpireKycChecks,
    DeleteUnrecordedFiles,
    DeleteExpiredRows,
    RenewAuthorityData,
    ReportAuthorityExpiries,
    ProcessExpiringCertificates,
    NotifyCertificateRevoked {
        certificate_id: Uuid,
    },
    ProcessDueDocuments,
}

impl Job {
    pub fn name(&self) -> &'static str {
        self.into()
    }
}

pub async fn enqueue_job(connection: &Connection, job: &Job) -> QueryResult<()> {
    insert_job(connection, job, None).await
}

/// Enqueues `job` unless one with the same `idempotency_key` is stored.
pub async fn enqueue_unique_job(
    connection: &mut Connection,
    job: &Job,
    idempotency_key: &str,
) -> QueryResult<()> {
    insert_job(connection, job, Some(idempotency_key)).await
}

async fn insert_job(
    mut connection: &Connection,
    job: &Job,
    idempotency_key: Option<&str>,
) -> QueryResult<()> {
    let payload = serde_json::to_vec(job)
        .map_err(|error| diesel::result::Error::SerializationError(error.into()))?;
    diesel::insert_into(jobs::table)
        .values((
            // apalis cannot decode any other kind of id, and then stops fetching.
            jobs::id.eq(Ulid::new().to_string()),
            jobs::job_type.eq(QUEUE_NAME),
            jobs::job.eq(payload),
            jobs::max_attempts.eq(MAX_ATTEMPT_COUNT),
            jobs::idempotency_key.eq(idempotency_key),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await
        .map(drop)
}

/// Deletes jobs that ended over two days ago, and the workers that no job names any more.
pub async fn delete_finished_jobs(connection: &mut Connection) -> QueryResult<()> {
    diesel::sql_query(
        "DELETE FROM apalis.jobs
         WHERE done_at < now() - interval '2 days'
           AND (status IN ('Done', 'Killed') OR attempts >= max_attempts)",
    )
    .execute(connection)
    .await?;
    diesel::sql_query(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '2 days'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(connection)
    .await
    .map(drop)
}
