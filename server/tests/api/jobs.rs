//! The behavior that this server adds to apalis.

use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use absah_server::db::job_queue::{Job, enqueue_job};
use absah_server::db::run_migrations;
use absah_server::error::{AppError, CommonRefusal};
use absah_server::jobs::enqueue_due_jobs;
use absah_server::localization::{Locale, Text};
use absah_server::messaging::{Mail, MailSender, Notice};
use absah_server::services::notices::notify_contact;
use chrono::{TimeDelta, Timelike};
use diesel_async::AsyncConnection;
use serde_json::json;
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::support::{
    STALLING_ADDRESS, SmtpServer, TestApp, TestClient, TestDatabase, find_free_port, wait_until,
};

const EMAIL: &str = "budi@example.com";
const MESSAGE_JOBS: &str = "apalis.jobs WHERE encode(job, 'escape') LIKE '%send_message%'";

/// Runs `behavior` with the index of each attempt to send.
struct ScriptedMailSender {
    attempt_count: AtomicUsize,
    behavior: fn(usize) -> anyhow::Result<()>,
}

#[async_trait::async_trait]
impl MailSender for ScriptedMailSender {
    async fn send_mail(&self, _: &Mail) -> anyhow::Result<()> {
        (self.behavior)(self.attempt_count.fetch_add(1, Ordering::SeqCst))
    }
}

/// Starts each mail, and finishes it once `gate` is closed.
struct BlockedMailSender {
    attempt_count: AtomicUsize,
    gate: Semaphore,
}

#[async_trait::async_trait]
impl MailSender for BlockedMailSender {
    async fn send_mail(&self, _: &Mail) -> anyhow::Result<()> {
        self.attempt_count.fetch_add(1, Ordering::SeqCst);
        self.gate.acquire().await.unwrap_err();
        Ok(())
    }
}

async fn start_with_mail_sender(behavior: fn(usize) -> anyhow::Result<()>) -> TestApp {
    let sender = Arc::new(ScriptedMailSender { attempt_count: AtomicUsize::new(0), behavior });
    TestApp::start_with(|_, dependencies| dependencies.mail_sender = sender).await
}

async fn request_code(app: &TestApp) {
    app.create_anonymous_client()
        .post("/auth/otp/request", json!({"contact": EMAIL}))
        .await
        .expect_ok();
}

async fn wait_for_message_job(app: &TestApp, condition: &str) {
    wait_until(condition, async || {
        app.count_rows(&format!("{MESSAGE_JOBS} AND {condition}")).await == 1
    })
    .await;
}

/// Inserts a message job as a worker that died an hour ago left it.
async fn insert_orphaned_job(app: &TestApp, attempt_count: i32) {
    request_code(app).await;
    wait_for_message_job(app, "status = 'Done'").await;
    app.execute_sql(&format!(
        "INSERT INTO apalis.workers (id, worker_type, storage_name, last_seen)
         VALUES ('killed', 'absah', 'PgStorage', now() - interval '1 hour');
         UPDATE apalis.jobs SET status = 'Running', lock_by = 'killed', attempts = {attempt_count}
         WHERE id = (SELECT id FROM {MESSAGE_JOBS})"
    ))
    .await
    .unwrap();
}

#[tokio::test]
async fn drops_the_job_of_a_transaction_that_rolls_back() {
    let app = TestApp::start().await;
    let mut connection = app.state.database.get().await.unwrap();

    let result = connection
        .transaction::<(), AppError, _>(async |connection| {
            enqueue_job(connection, &Job::DeleteFile { file_id: Uuid::nil() }).await?;
            Err(CommonRefusal::NotFound.into())
        })
        .await;

    assert!(result.is_err());
    assert_eq!(
        app.count_rows("apalis.jobs WHERE encode(job, 'escape') LIKE '%delete_file%'").await,
        0
    );
}

#[tokio::test]
async fn delays_the_retry_of_a_failed_job() {
    let app = start_with_mail_sender(|_| anyhow::bail!("SMTP is down")).await;

    request_code(&app).await;

    wait_for_message_job(&app, "status = 'Failed' AND run_at >= done_at + interval '2 seconds'")
        .await;
}

#[tokio::test]
async fn retries_a_job_that_panicked() {
    let app =
        start_with_mail_sender(|index| if index == 0 { panic!("first attempt") } else { Ok(()) })
            .await;

    request_code(&app).await;

    wait_for_message_job(&app, "status = 'Done' AND attempts = 2").await;
}

#[tokio::test]
async fn keeps_working_after_a_payload_of_an_unknown_type() {
    let app = TestApp::start().await;
    let insert = r#"INSERT INTO apalis.jobs (id, job_type, job) VALUES ('01ARZ3NDEKTSV4RRFFQ69G5FAV', 'absah', '{"type":"unknown"}')"#;
    app.execute_sql(insert).await.unwrap();

    request_code(&app).await;

    wait_for_message_job(&app, "status = 'Done'").await;
}

#[tokio::test]
async fn reruns_the_job_of_a_killed_worker() {
    let app = TestApp::start().await;

    insert_orphaned_job(&app, 1).await;

    assert_eq!(app.list_messages(EMAIL).await.len(), 2);
}

#[tokio::test]
async fn abandons_a_job_that_has_killed_too_many_workers() {
    let app = TestApp::start().await;

    insert_orphaned_job(&app, 25).await;

    assert_eq!(app.list_messages(EMAIL).await.len(), 1);
}

#[tokio::test]
async fn keeps_working_after_every_database_connection_is_cut() {
    let app = TestApp::start().await;
    app.wait_for_jobs().await;

    app.database.terminate_connections().await;

    wait_until("a request succeeds", async || {
        app.create_anonymous_client()
            .post("/auth/otp/request", json!({"contact": EMAIL}))
            .await
            .status
            == 200
    })
    .await;
    wait_until("the mail is sent", async || {
        !app.fakes.messages.list_messages(Some(EMAIL)).is_empty()
    })
    .await;
}

#[tokio::test]
async fn finishes_only_the_started_jobs_at_shutdown() {
    let sender =
        Arc::new(BlockedMailSender { attempt_count: AtomicUsize::new(0), gate: Semaphore::new(0) });
    let app =
        TestApp::start_with(|_, dependencies| dependencies.mail_sender = sender.clone()).await;
    let count_jobs =
        async |condition| app.count_rows(&format!("{MESSAGE_JOBS} AND {condition}")).await;
    let notice = Notice::new(Text::new("notice-pin-changed"));
    for _ in 0..12 {
        let connection = &mut *app.state.database.get().await.unwrap();
        notify_contact(connection, &app.state, EMAIL, Locale::En, &notice).await.unwrap();
    }
    wait_until("every job is claimed", async || count_jobs("status = 'Running'").await == 12).await;
    wait_until("8 mails have started", async || sender.attempt_count.load(Ordering::SeqCst) == 8)
        .await;

    app.state.shutdown.cancel();
    sender.gate.close();

    wait_until("no job runs", async || count_jobs("status = 'Running'").await == 0).await;
    assert_eq!(count_jobs("status = 'Done'").await, 8);
    assert_eq!(count_jobs("status IN ('Pending', 'Failed')").await, 4);
}

#[tokio::test]
async fn exits_after_sigterm_although_a_job_is_stalled() {
    let (app, port) = (TestApp::start().await, find_free_port());
    let _smtp = SmtpServer::start(port).await;
    app.stop_server().await;
    let mut server = app.start_production_server(port).await;
    let client = TestClient::new(&server.base_url);
    client.post("/auth/otp/request", json!({"contact": STALLING_ADDRESS})).await.expect_ok();
    wait_for_message_job(&app, "status = 'Running'").await;

    server.send_sigterm();

    assert!(server.child.wait().await.unwrap().success());
    assert!(server.read_log().contains("jobs did not finish"), "{}", server.read_log());
}

#[tokio::test]
async fn enqueues_a_periodic_job_once_per_time_slot() {
    let app = TestApp::start().await;
    let hourly_jobs = "apalis.jobs WHERE encode(job, 'escape') LIKE '%delete_expired_rows%'";
    app.advance_clock(TimeDelta::minutes(60 - i64::from(app.state.now().minute())));
    app.wait_for_jobs().await;
    let job_count = app.count_rows(hourly_jobs).await;

    app.advance_clock(TimeDelta::minutes(30));
    enqueue_due_jobs(&app.state).await.unwrap();

    assert!(job_count > 0);
    assert_eq!(app.count_rows(hourly_jobs).await, job_count);
}

#[tokio::test]
async fn migrates_when_two_processes_start_together() {
    let database = TestDatabase::create_empty().await;

    let (first, second) =
        tokio::join!(run_migrations(&database.url), run_migrations(&database.url));

    assert!(first.is_ok() && second.is_ok(), "{first:?} {second:?}");
}
