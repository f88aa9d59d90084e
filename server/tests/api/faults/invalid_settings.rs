//! The production binary refuses to start on a setting that cannot work, and names it.

use std::time::Duration;

use crate::support::authority::read_output;
use crate::support::{TestApp, find_free_port};

const EXIT_TIMEOUT: Duration = Duration::from_secs(90);

/// Asserts that the server exits with a message that names the setting, and returns the message.
async fn expect_refusal_to_start(name: &str, value: &str) -> String {
    let app = TestApp::start().await;
    app.stop_server().await;
    let mut command = app.build_production_command(find_free_port());
    let output =
        tokio::time::timeout(EXIT_TIMEOUT, command.env("PORT", "0").env(name, value).output());
    let message = read_output(output.await.expect("the server exits").unwrap()).unwrap_err();
    assert!(message.contains(name), "{message}");
    message
}

#[tokio::test]
async fn refuses_a_data_directory_that_it_cannot_write() {
    let directory = tempfile::tempdir().unwrap();
    // Unlike a permission, a file in place of the subdirectory also stops root.
    std::fs::write(directory.path().join("files"), "").unwrap();

    expect_refusal_to_start("DATA_DIRECTORY", directory.path().to_str().unwrap()).await;
}

#[tokio::test]
async fn refuses_a_missing_temporary_directory() {
    expect_refusal_to_start("TMPDIR", "missing").await;
}

#[tokio::test]
async fn refuses_a_web_directory_without_an_export() {
    expect_refusal_to_start("WEB_DIRECTORY", ".").await;
}

#[tokio::test]
async fn refuses_a_public_url_without_a_scheme() {
    expect_refusal_to_start("PUBLIC_URL", "absah.example:443").await;
}

#[tokio::test]
async fn does_not_print_a_mistyped_master_key() {
    let key = "5e".repeat(32);

    let message = expect_refusal_to_start("MASTER_KEY", &format!("{key}x")).await;

    assert!(!message.contains(&key), "{message}");
}

#[tokio::test]
async fn does_not_print_the_password_of_a_mistyped_database_url() {
    let url = "postgres://absah:rahasia@127.0.0.1:port/absah";

    let message = expect_refusal_to_start("DATABASE_URL", url).await;

    assert!(!message.contains("rahasia"), "{message}");
}
