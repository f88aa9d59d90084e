//! Downloads are streamed, and a damaged file never arrives complete.

use std::path::PathBuf;

use absah_server::services::download::{DownloadPermit, MAX_DOWNLOAD_COUNT_PER_USER};
use reqwest::Method;

use crate::support::documents::*;
use crate::support::{TestApp, TestUser, wait_until};

/// Several segments.
const FILE_SIZE_BYTES: usize = 1_500_000;
/// More than the kernel buffers for a client that does not read.
const UNBUFFERED_FILE_SIZE_BYTES: usize = 19_000_000;

async fn create_draft(size_bytes: usize) -> (TestApp, TestUser, TestDocument) {
    let app = TestApp::start().await;
    let siti = app.create_user("Siti").await;
    let draft = siti.upload(DOCUMENT_TITLE, &create_padded_pdf(1, size_bytes)).await.expect_ok();
    (app, siti, TestDocument(draft))
}

/// Returns the path of the only file that `table` refers to.
async fn find_stored_path(app: &TestApp, table: &str) -> PathBuf {
    let id = app.query_text(&format!("SELECT file_id::text FROM {table}")).await.unwrap();
    app.data_directory.path().join(app.state.files.build_key(id.parse().unwrap()).as_ref())
}

async fn edit_stored_file(app: &TestApp, table: &str, edit: impl FnOnce(&mut Vec<u8>)) {
    let path = find_stored_path(app, table).await;
    let mut content = std::fs::read(&path).unwrap();
    edit(&mut content);
    std::fs::write(path, content).unwrap();
}

fn flip_last_bit(content: &mut [u8]) {
    *content.last_mut().unwrap() ^= 1;
}

async fn assert_download_breaks_off(user: &TestUser, document: &TestDocument, suffix: &str) {
    let request = user.build_request(Method::GET, &document.build_path(suffix));
    let result = async { request.send().await?.bytes().await }.await;
    assert!(result.is_err(), "received {:?} bytes", result.map(|body| body.len()));
}

fn acquire_permits(app: &TestApp, user: &TestUser, permit_count: usize) -> Vec<DownloadPermit> {
    (0..permit_count).map(|_| app.state.download_limiter.acquire_permit(user.id).unwrap()).collect()
}

#[tokio::test]
async fn sends_a_file_of_several_segments_with_its_length() {
    let (_app, siti, draft) = create_draft(FILE_SIZE_BYTES).await;

    let response = siti.get(&draft.build_path("/file")).await;

    assert_eq!(compute_sha256(&response.body), draft.0["sha256"]);
    assert_eq!(response.headers["content-length"], response.body.len().to_string());
}

#[tokio::test]
async fn breaks_off_at_a_corrupt_chunk() {
    let (app, siti, draft) = create_draft(FILE_SIZE_BYTES).await;

    edit_stored_file(&app, "workflow_runs", |content| flip_last_bit(content)).await;

    assert_download_breaks_off(&siti, &draft, "/file").await;
}

#[tokio::test]
async fn breaks_off_a_file_that_was_truncated_after_a_whole_chunk() {
    let (app, siti, draft) = create_draft(FILE_SIZE_BYTES).await;
    let (key_version_length, sealed_chunk_length) = (4, 64 * 1024 + 16);

    let length = key_version_length + 20 * sealed_chunk_length;
    edit_stored_file(&app, "workflow_runs", |content| content.truncate(length)).await;

    assert_download_breaks_off(&siti, &draft, "/file").await;
}

#[tokio::test]
async fn breaks_off_a_file_without_its_recorded_hash() {
    let (app, siti, draft) = create_draft(FILE_SIZE_BYTES).await;

    app.execute_sql("UPDATE workflow_runs SET file_sha256 = repeat('0', 64)").await.unwrap();

    assert_download_breaks_off(&siti, &draft, "/file").await;
}

#[tokio::test]
async fn breaks_off_a_signed_file_with_a_corrupt_revision() {
    let (app, siti, draft) = create_draft(FILE_SIZE_BYTES).await;
    let document = siti.send_draft(&draft, "serial", &[as_signer(&siti)]).await;

    edit_stored_file(&app, "revisions", |content| flip_last_bit(content)).await;

    assert_download_breaks_off(&siti, &document, "/signed-file").await;
}

#[tokio::test]
async fn answers_500_for_a_missing_file() {
    let (app, siti, draft) = create_draft(FILE_SIZE_BYTES).await;

    std::fs::remove_file(find_stored_path(&app, "workflow_runs").await).unwrap();

    siti.get(&draft.build_path("/file")).await.expect_refusal(500, "internal_error");
}

#[tokio::test]
async fn refuses_every_kind_of_download_to_a_user_at_the_limit() {
    let (app, siti, draft) = create_draft(0).await;
    let document = siti.send_draft(&draft, "serial", &[as_signer(&siti)]).await;

    let _permits = acquire_permits(&app, &siti, MAX_DOWNLOAD_COUNT_PER_USER);

    for suffix in ["/file", "/signed-file", "/audit-certificate"] {
        siti.get(&document.build_path(suffix)).await.expect_refusal(429, "too_many_downloads");
    }
    siti.get("/me/export").await.expect_refusal(429, "too_many_downloads");
}

#[tokio::test]
async fn a_user_at_the_limit_does_not_block_another() {
    let (app, siti, draft) = create_draft(0).await;
    let budi = app.create_user("Budi").await;

    let _permits = acquire_permits(&app, &budi, MAX_DOWNLOAD_COUNT_PER_USER);

    siti.get(&draft.build_path("/file")).await.expect_ok();
}

#[tokio::test]
async fn counts_an_unread_download_until_its_client_disconnects() {
    let (app, siti, draft) = create_draft(UNBUFFERED_FILE_SIZE_BYTES).await;
    let _permits = acquire_permits(&app, &siti, MAX_DOWNLOAD_COUNT_PER_USER - 1);
    let has_free_permit = async || app.state.download_limiter.acquire_permit(siti.id).is_ok();
    let request = siti.build_request(Method::GET, &draft.build_path("/file"));
    let unread_response = request.send().await.unwrap();
    assert!(!has_free_permit().await);

    drop(unread_response);

    wait_until("the permit is released", has_free_permit).await;
}
