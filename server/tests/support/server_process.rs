//! A server in a process of its own, which can be signalled and killed.

use std::path::Path;

use rustix::process::{Pid, Signal, kill_process};
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::{TestApp, wait_until};

const LISTENING_MESSAGE: &str = "listening on http://127.0.0.1:";

/// Killed when this value is dropped.
pub struct ServerProcess {
    pub child: Child,
    pub base_url: String,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// Runs `command` on a free loopback port, and waits until it listens.
    pub async fn start(mut command: Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let log = log_file.reopen().unwrap();
        command.env("PORT", "0").stdout(log.try_clone().unwrap()).stderr(log).kill_on_drop(true);
        let mut server =
            Self { child: command.spawn().unwrap(), base_url: String::new(), log_file };
        let has_logged_port = async || server.find_port().is_some();
        let has_exited = async || server.read_log().contains("Error: ");
        wait_until("the server listens", async || has_logged_port().await || has_exited().await)
            .await;
        let port = server.find_port().unwrap_or_else(|| panic!("{}", server.read_log()));
        server.base_url = format!("http://127.0.0.1:{port}");
        server
    }

    pub fn get_pid(&self) -> u32 {
        self.child.id().unwrap()
    }

    pub fn send_sigterm(&self) {
        kill_process(Pid::from_raw(self.get_pid().cast_signed()).unwrap(), Signal::TERM).unwrap();
    }

    /// Returns the standard output and standard error so far.
    pub fn read_log(&self) -> String {
        String::from_utf8_lossy(&std::fs::read(&self.log_file).unwrap()).into_owned()
    }

    fn find_port(&self) -> Option<u16> {
        let log = self.read_log();
        let (_, rest) = log.split_once(LISTENING_MESSAGE)?;
        rest.split_once(|character: char| !character.is_ascii_digit())?.0.parse().ok()
    }
}

impl TestApp {
    /// Stops the server in this process once its jobs are done. The database stays reachable.
    pub async fn stop_server(&self) {
        self.wait_for_jobs().await;
        self.state.shutdown.cancel();
    }

    /// Starts the production binary on this database and data directory.
    pub async fn start_production_server(&self, smtp_port: u16) -> ServerProcess {
        ServerProcess::start(self.build_production_command(smtp_port)).await
    }

    pub fn build_production_command(&self, smtp_port: u16) -> Command {
        let mut command = self.build_server_command("serve --database-pool-size 6");
        command
            .env("DATA_DIRECTORY", self.data_directory.path())
            .env("HTTP_WORKER_COUNT", "2")
            .env("MODEL_DIRECTORY", Path::new(env!("CARGO_MANIFEST_DIR")).join("../node_modules"))
            .env("SMTP_URL", format!("smtp://127.0.0.1:{smtp_port}"))
            .env("MAIL_FROM", "no-reply@absah.example")
            .env("SUPPORT_EMAIL", "bantuan@absah.example");
        command
    }
}
