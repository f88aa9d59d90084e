//! A backup made with `pg_dump` and `cp`, restored on an empty database and directory.

use serde_json::json;
use tokio::process::Command;

use crate::support::authority::read_output;
use crate::support::documents::*;
use crate::support::{TestApp, TestDatabase};

async fn run_command(command: &mut Command) {
    read_output(command.output().await.unwrap()).unwrap();
}

/// The database is dumped first: a file exists before its row, so the copy then has every file.
async fn restore_from_backup(app: &TestApp) -> TestApp {
    let (database, directory) = (TestDatabase::create_empty().await, tempfile::tempdir().unwrap());
    let dump = tempfile::NamedTempFile::new().unwrap();
    let dump_options = ["--format=custom", "--dbname", app.database.url.as_str(), "--file"];
    run_command(Command::new("pg_dump").args(dump_options).arg(dump.path())).await;
    let files = app.data_directory.path().join("files");
    run_command(Command::new("cp").arg("-R").arg(files).arg(directory.path())).await;
    let restore_options = ["--exit-on-error", "--no-owner", "--dbname", database.url.as_str()];
    run_command(Command::new("pg_restore").args(restore_options).arg(dump.path())).await;
    TestApp::start_on(database, directory, |_, _| {}).await
}

#[tokio::test]
async fn restored_backup_completes_and_verifies_a_half_signed_document() {
    let original = TestApp::start().await;
    let (siti, budi) = tokio::join!(original.create_user("Siti"), original.create_user("Budi"));
    let document = siti.send_document("serial", &[as_signer(&siti), as_signer(&budi)]).await;
    original.sign(&siti, &document).await;
    original.wait_for_jobs().await;

    let app = restore_from_backup(&original).await;
    drop(original);
    let budi = app.create_session(&budi).await;
    app.sign(&budi, &document).await;

    let verification = budi.verify_download(&document, "signed-file").await;
    assert_eq!(verification["verdict"], "valid");
    let expected_types = json!(["signature", "signature", "timestamp"]);
    assert_eq!(pluck(&verification["signatures"], "type"), expected_types);
    read_output(app.build_server_command("verify-audit").output().await.unwrap()).unwrap();
}
