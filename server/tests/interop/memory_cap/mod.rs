//! The production binary, with the identity models loaded, refuses input over each limit under a
//! cap on its memory, and stays ready.

mod bombs;
mod documents;
mod identity;

use std::time::Duration;

use rustix::process::{Pid, Resource, Rlimit, prlimit};
use serde_json::Value;

use crate::support::{ServerProcess, TestApp, TestClient, TestResponse, TestUser, find_free_port};

/// `RLIMIT_DATA` counts every private writable mapping, resident or not. Past it, the process aborts.
const MEMORY_CAP_BYTES: u64 = 512 * 1024 * 1024;
/// Generous, for an unoptimized build on a busy machine.
const REFUSAL_TIMEOUT: Duration = Duration::from_secs(20);

struct CappedServer {
    app: TestApp,
    process: ServerProcess,
}

impl CappedServer {
    async fn start() -> Self {
        let app = TestApp::start().await;
        app.stop_server().await;
        let mut command = app.build_production_command(find_free_port());
        // Each of these threads decodes an image, so the default would depend on the machine.
        command.env("RTEN_NUM_THREADS", "2");
        let process = ServerProcess::start(command).await;
        let pid = Pid::from_raw(process.get_pid().cast_signed());
        let limit = Rlimit { current: Some(MEMORY_CAP_BYTES), maximum: Some(MEMORY_CAP_BYTES) };
        prlimit(pid, Resource::Data, limit).unwrap();
        Self { app, process }
    }

    async fn create_user(&self, name: &str, is_verified: bool) -> TestUser {
        let user = self.app.create_user_with(name, |user| user.is_verified = is_verified).await;
        TestUser { client: user.with_base_url(&self.process.base_url), ..user }
    }

    fn create_anonymous_client(&self) -> TestClient {
        TestClient::new(&self.process.base_url)
    }

    /// Asserts that `request` is refused in time and the server stays ready. Returns the details.
    async fn expect_refusal(
        &self,
        request: impl Future<Output = TestResponse>,
        status: u16,
        code: &str,
    ) -> Value {
        let response = tokio::time::timeout(REFUSAL_TIMEOUT, request).await;
        let mut refusal = response.expect("the refusal comes in time").expect_refusal(status, code);
        self.assert_ready().await;
        refusal["details"].take()
    }

    async fn assert_ready(&self) {
        self.create_anonymous_client().get("/ready").await.expect_ok();
    }
}
