use std::net::TcpListener;
use std::num::NonZeroUsize;
use std::sync::Arc;
use std::time::{Duration, Instant};

use absah_dev::config::{DevelopmentSettings, create_config};
use absah_dev::fakes::{Fakes, SentMessage};
use absah_dev::routes::create_dev_routes;
use absah_dev::users::{NewTestUser, create_test_session, create_test_user};
use absah_server::config::Config;
use absah_server::jobs::enqueue_due_jobs;
use absah_server::server::run_server;
use absah_server::services::{AppState, Dependencies};
use chrono::TimeDelta;
use diesel::dsl::sql;
use diesel::sql_types::{BigInt, Nullable, Text};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use serde_json::json;
use tempfile::TempDir;

use super::{TestClient, TestDatabase, TestUser};

const WAIT_TIMEOUT: Duration = Duration::from_secs(90);
const POLL_INTERVAL: Duration = Duration::from_millis(20);
/// Small enough that parallel tests fit PostgreSQL's default of 100 connections.
const POOL_SIZE: NonZeroUsize = NonZeroUsize::new(6).unwrap();

/// Polls `condition` until it holds, and fails the test after a timeout.
pub async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let start = Instant::now();
    while !condition().await {
        assert!(start.elapsed() < WAIT_TIMEOUT, "timed out waiting until {description}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

pub struct TestApp {
    pub state: Arc<AppState>,
    pub fakes: Fakes,
    pub base_url: String,
    pub database: TestDatabase,
    pub data_directory: TempDir,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// Starts a server after `customize` has changed its settings or replaced a stand-in.
    pub async fn start_with(customize: impl FnOnce(&mut Config, &mut Dependencies)) -> Self {
        Self::start_on(TestDatabase::create().await, tempfile::tempdir().unwrap(), customize).await
    }

    /// Like [`Self::start_with`], on existing data.
    pub async fn start_on(
        database: TestDatabase,
        data_directory: TempDir,
        customize: impl FnOnce(&mut Config, &mut Dependencies),
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut config = create_config(&DevelopmentSettings {
            database_url: database.url.clone(),
            port: 0,
            public_url: Some(base_url.parse().unwrap()),
            data_directory: data_directory.path().to_owned(),
        })
        .unwrap();
        config.database_pool_size = POOL_SIZE;
        // Each worker builds the route table, which is most of the cost of starting.
        config.http_worker_count = Some(NonZeroUsize::MIN);
        let fakes = Fakes::default();
        let mut dependencies = fakes.create_dependencies(&config).unwrap();
        dependencies.pdf_program.path = env!("CARGO_BIN_EXE_absah-server").into();
        customize(&mut config, &mut dependencies);

        let state = AppState::open(config, dependencies).await.unwrap();
        tokio::spawn(run_server(state.clone(), listener, create_dev_routes(fakes.clone())));
        Self { state, fakes, base_url, database, data_directory }
    }

    /// Returns a client without a token.
    pub fn create_anonymous_client(&self) -> TestClient {
        TestClient::new(&self.base_url)
    }

    pub async fn create_staff(&self) -> TestUser {
        self.create_user_with("Sari Dewi", |user| user.is_staff = true).await
    }

    pub fn write_file(&self, name: &str, contents: impl AsRef<[u8]>) {
        std::fs::write(self.data_directory.path().join(name), contents).unwrap();
    }

    pub fn read_file(&self, name: &str) -> Vec<u8> {
        std::fs::read(self.data_directory.path().join(name)).unwrap()
    }

    /// Creates a verified user whose e-mail address is the first word of `name` at example.com.
    pub async fn create_user(&self, name: &str) -> TestUser {
        self.create_user_with(name, |_| {}).await
    }

    pub async fn create_user_with(
        &self,
        name: &str,
        customize: impl FnOnce(&mut NewTestUser),
    ) -> TestUser {
        let email = format!("{}@example.com", name.split(' ').next().unwrap().to_lowercase());
        let mut user = NewTestUser { name: name.to_owned(), email, ..NewTestUser::default() };
        customize(&mut user);
        let session = create_test_user(&self.state, &user).await.unwrap();
        TestUser::new(&self.base_url, &user.email, &session)
    }

    /// Starts another unlocked session, as is needed after the clock passes the idle timeout.
    pub async fn create_session(&self, user: &TestUser) -> TestUser {
        let session = create_test_session(&self.state, &user.email).await.unwrap();
        TestUser::new(&self.base_url, &user.email, &session)
    }

    /// Signs in by OTP. The session is locked if `contact` belongs to a user with a PIN.
    pub async fn sign_in(&self, contact: &str) -> TestClient {
        let client = self.create_anonymous_client();
        client.post("/auth/otp/request", json!({"contact": contact})).await.expect_ok();
        let code = self.read_otp(contact).await;
        let sign_in = client
            .post("/auth/otp/verify", json!({"contact": contact, "code": code}))
            .await
            .expect_ok();
        client.with_token(sign_in["token"].as_str().unwrap())
    }

    pub fn advance_clock(&self, duration: TimeDelta) {
        self.fakes.clock.advance(duration);
    }

    /// Enqueues the periodic jobs that are due, and waits until every job has succeeded or failed.
    pub async fn wait_for_jobs(&self) {
        enqueue_due_jobs(&self.state).await.unwrap();
        wait_until("no job is pending", async || {
            self.count_rows("apalis.jobs WHERE status IN ('Pending', 'Queued', 'Running')").await
                == 0
        })
        .await;
    }

    /// Waits for the jobs, and returns the messages to `contact`, newest first.
    pub async fn list_messages(&self, contact: &str) -> Vec<SentMessage> {
        self.wait_for_jobs().await;
        self.fakes.messages.list_messages(Some(contact))
    }

    /// Returns the newest code that was sent to `contact`.
    pub async fn read_otp(&self, contact: &str) -> String {
        let messages = self.list_messages(contact).await;
        messages.into_iter().find_map(|message| message.otp).expect("a code was sent")
    }

    /// Counts the rows of `source`: a table with an optional `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = sql::<BigInt>(&format!("(SELECT count(*) FROM {source})"));
        diesel::select(query)
            .get_result(&mut *self.state.database.get().await.unwrap())
            .await
            .unwrap()
    }

    /// Runs a query that selects one text value.
    pub async fn query_text(&self, query: &str) -> Option<String> {
        let query = sql::<Nullable<Text>>(&format!("({query})"));
        diesel::select(query)
            .get_result(&mut *self.state.database.get().await.unwrap())
            .await
            .unwrap()
    }

    pub async fn execute_sql(&self, statements: &str) -> diesel::QueryResult<()> {
        self.state.database.get().await.unwrap().batch_execute(statements).await
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
