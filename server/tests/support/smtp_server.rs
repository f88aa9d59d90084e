use std::net::TcpListener;
use std::path::Path;
use std::process::Stdio;
use std::time::Duration;

use serde::Deserialize;
use tokio::io::{AsyncBufReadExt, BufReader, Lines};
use tokio::process::{Child, ChildStdout, Command};

/// The server never answers the `RCPT` command for this address.
pub const STALLING_ADDRESS: &str = "stall@example.com";
const LINE_TIMEOUT: Duration = Duration::from_secs(90);

/// Returns a loopback port on which nothing listens.
pub fn find_free_port() -> u16 {
    TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap().port()
}

#[derive(Deserialize)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    /// The headers and the encoded body.
    pub source: String,
}

impl ReceivedMail {
    /// Returns the `Subject` header with its continuation lines, still encoded.
    pub fn get_subject(&self) -> String {
        let source = self.source.replace("\r\n ", " ");
        source.lines().find_map(|line| line.strip_prefix("Subject: ")).unwrap().to_owned()
    }
}

/// npm's `smtp-server`, stopped when this value is dropped.
pub struct SmtpServer {
    _process: Child,
    lines: Lines<BufReader<ChildStdout>>,
}

impl SmtpServer {
    pub async fn start(port: u16) -> Self {
        Self::spawn(port, &[]).await
    }

    /// Starts a server that requires STARTTLS, and the user `absah` with the password `p@ss word`.
    pub async fn start_with_tls(port: u16, key_path: &Path, certificate_path: &Path) -> Self {
        Self::spawn(port, &[key_path, certificate_path]).await
    }

    async fn spawn(port: u16, tls_paths: &[&Path]) -> Self {
        let mut process = Command::new("node")
            .arg(concat!(env!("CARGO_MANIFEST_DIR"), "/tests/support/smtp_server.mjs"))
            .arg(port.to_string())
            .args(tls_paths)
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let lines = BufReader::new(process.stdout.take().unwrap()).lines();
        let mut server = Self { _process: process, lines };
        assert_eq!(server.read_line().await, "listening");
        server
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        serde_json::from_str(&self.read_line().await).unwrap()
    }

    async fn read_line(&mut self) -> String {
        let line = tokio::time::timeout(LINE_TIMEOUT, self.lines.next_line()).await;
        line.expect("the SMTP server prints a line").unwrap().expect("the SMTP server runs")
    }
}
