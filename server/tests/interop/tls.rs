//! TLS to PostgreSQL and to the SMTP server, with certificates by OpenSSL.

use std::path::PathBuf;
use std::process::Stdio;

use absah_server::db::{connect, connect_sqlx};
use serde_json::json;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use url::Url;

use crate::authority_tools::run_tool;
use crate::support::{ServerProcess, SmtpServer, TestApp, TestClient, find_free_port, wait_until};

const EMAIL: &str = "budi@example.com";

struct TlsFiles {
    key_path: PathBuf,
    certificate_path: PathBuf,
}

/// Creates a self-signed certificate for `alternative_name`, such as `IP:127.0.0.1`.
async fn create_tls_files(app: &TestApp, alternative_name: &str) -> TlsFiles {
    let key = "-newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -keyout tls.key";
    let extensions =
        format!("-addext basicConstraints=CA:FALSE -addext subjectAltName={alternative_name}");
    let command_line = format!("openssl req -x509 {key} -subj /CN=Test {extensions} -out tls.pem");
    run_tool(app, &command_line).await.unwrap();
    let directory = app.data_directory.path();
    TlsFiles { key_path: directory.join("tls.key"), certificate_path: directory.join("tls.pem") }
}

/// Returns the proxy's process, and the URL of the test database behind it.
async fn start_postgres_proxy(app: &TestApp, files: &TlsFiles) -> (Child, Url) {
    let mut url = app.database.url.clone();
    let mut process = Command::new("node")
        .arg(concat!(env!("CARGO_MANIFEST_DIR"), "/tests/support/postgres_tls_proxy.mjs"))
        .args([url.host_str().unwrap(), &url.port().unwrap_or(5432).to_string()])
        .args([&files.key_path, &files.certificate_path])
        .stdout(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .unwrap();
    let port = BufReader::new(process.stdout.take().unwrap()).lines().next_line().await.unwrap();
    url.set_host(Some("127.0.0.1")).unwrap();
    url.set_port(Some(port.unwrap().parse().unwrap())).unwrap();
    url.set_query(Some("sslmode=require"));
    (process, url)
}

fn add_root_certificate(url: &mut Url, files: &TlsFiles) {
    url.query_pairs_mut().append_pair("sslrootcert", files.certificate_path.to_str().unwrap());
}

/// Connects with tokio-postgres, which serves Diesel and `LISTEN`, and with sqlx.
async fn connect_both_clients(url: &Url) -> [Result<(), String>; 2] {
    let sqlx_result = connect_sqlx(url).unwrap().acquire().await;
    [
        connect(url).await.map(drop).map_err(|error| format!("{error:#}")),
        sqlx_result.map(drop).map_err(|error| error.to_string()),
    ]
}

#[track_caller]
fn assert_errors_contain(results: [Result<(), String>; 2], expected: &str) {
    let has_expected = |result: &Result<(), String>| {
        result.as_ref().is_err_and(|message| message.contains(expected))
    };
    assert!(results.iter().all(has_expected), "{results:?}");
}

#[tokio::test]
async fn connects_to_postgresql_with_the_ca_of_sslrootcert() {
    let app = TestApp::start().await;
    let files = create_tls_files(&app, "IP:127.0.0.1").await;
    let (_proxy, mut url) = start_postgres_proxy(&app, &files).await;
    add_root_certificate(&mut url, &files);

    assert_eq!(connect_both_clients(&url).await, [Ok(()), Ok(())]);
}

#[tokio::test]
async fn refuses_postgresql_with_an_unknown_ca() {
    let app = TestApp::start().await;
    let files = create_tls_files(&app, "IP:127.0.0.1").await;
    let (_proxy, url) = start_postgres_proxy(&app, &files).await;

    assert_errors_contain(connect_both_clients(&url).await, "UnknownIssuer");
}

#[tokio::test]
async fn refuses_postgresql_with_the_certificate_of_another_host() {
    let app = TestApp::start().await;
    let files = create_tls_files(&app, "DNS:db.example").await;
    let (_proxy, mut url) = start_postgres_proxy(&app, &files).await;
    add_root_certificate(&mut url, &files);

    assert_errors_contain(connect_both_clients(&url).await, "not valid for name");
}

/// Has the production binary, which trusts `files`, send a code through a server that presents them.
async fn request_code_over_starttls(
    app: &TestApp,
    files: &TlsFiles,
) -> (ServerProcess, SmtpServer) {
    let port = find_free_port();
    let smtp = SmtpServer::start_with_tls(port, &files.key_path, &files.certificate_path).await;
    app.stop_server().await;
    let mut command = app.build_production_command(port);
    command.env("SMTP_URL", format!("smtp://absah:p%40ss%20word@127.0.0.1:{port}?tls=required"));
    command.env("SSL_CERT_FILE", &files.certificate_path);
    let server = ServerProcess::start(command).await;
    let client = TestClient::new(&server.base_url);
    client.post("/auth/otp/request", json!({"contact": EMAIL})).await.expect_ok();
    (server, smtp)
}

#[tokio::test]
async fn sends_mail_with_starttls_and_a_password() {
    let app = TestApp::start().await;
    let files = create_tls_files(&app, "IP:127.0.0.1").await;

    let (_server, mut smtp) = request_code_over_starttls(&app, &files).await;

    assert_eq!(smtp.receive_mail().await.recipients, [EMAIL]);
}

#[tokio::test]
async fn refuses_smtp_with_the_certificate_of_another_host() {
    let app = TestApp::start().await;
    let files = create_tls_files(&app, "DNS:mail.example").await;

    let (server, _smtp) = request_code_over_starttls(&app, &files).await;

    wait_until("delivery has failed", async || server.read_log().contains("job failed")).await;
    assert!(server.read_log().contains("not valid for name"), "{}", server.read_log());
}
