use std::fs::File;
use std::path::PathBuf;
use std::time::{Duration, SystemTime};

use absah_server::db::files::{delete_file, insert_file};
use absah_server::services::AppState;
use absah_server::services::cleanup::delete_unrecorded_files;
use absah_server::storage::StoredFile;

use crate::support::{TestApp, TestDatabase};

const CONTENT: &[u8] = b"Perjanjian rahasia";

async fn write_file(app: &TestApp) -> (StoredFile, PathBuf) {
    let file = app.state.files.write(CONTENT.into()).await.unwrap();
    let path = app.data_directory.path().join(app.state.files.build_key(file.id).as_ref());
    (file, path)
}

async fn record_file(app: &TestApp, file: &StoredFile) {
    insert_file(&app.state.database.get().await.unwrap(), file).await.unwrap();
}

fn backdate_file(path: &PathBuf) {
    let month_ago = SystemTime::now() - Duration::from_secs(30 * 24 * 3600);
    File::open(path).unwrap().set_modified(month_ago).unwrap();
}

#[tokio::test]
async fn writes_no_plaintext_to_disk() {
    let app = TestApp::start().await;

    let (file, path) = write_file(&app).await;

    assert!(!std::fs::read(path).unwrap().windows(CONTENT.len()).any(|window| window == CONTENT));
    assert_eq!(app.state.files.read(&file).await.unwrap(), CONTENT);
}

#[tokio::test]
async fn refuses_to_read_a_file_that_was_emptied() {
    let app = TestApp::start().await;
    let (file, path) = write_file(&app).await;

    File::options().write(true).open(path).unwrap().set_len(4).unwrap();

    assert!(app.state.files.read(&file).await.is_err());
}

#[tokio::test]
async fn deletes_the_content_after_its_row() {
    let app = TestApp::start().await;
    let (file, path) = write_file(&app).await;
    record_file(&app, &file).await;

    delete_file(&app.state.database.get().await.unwrap(), file.id).await.unwrap();

    app.wait_for_jobs().await;
    assert!(!path.exists());
}

#[tokio::test]
async fn sweeps_only_old_files_without_a_row() {
    let app = TestApp::start().await;
    let (recorded_file, old_recorded) = write_file(&app).await;
    let (_, old_unrecorded) = write_file(&app).await;
    let (_, new_unrecorded) = write_file(&app).await;
    record_file(&app, &recorded_file).await;
    backdate_file(&old_recorded);
    backdate_file(&old_unrecorded);

    delete_unrecorded_files(&app.state).await.unwrap();

    assert_eq!(
        [old_recorded.exists(), old_unrecorded.exists(), new_unrecorded.exists()],
        [true, false, true]
    );
}

#[tokio::test]
async fn does_not_sweep_the_files_of_another_database() {
    let app = TestApp::start().await;
    let (file, path) = write_file(&app).await;
    record_file(&app, &file).await;
    backdate_file(&path);
    let empty_database = TestDatabase::create_empty().await;
    let mut config = app.state.config.clone();
    config.database.database_url = empty_database.url.clone();
    let other_state = AppState::open(config, app.state.dependencies.clone()).await.unwrap();

    delete_unrecorded_files(&other_state).await.unwrap();

    assert!(path.exists());
}
