//! What all routes share: error bodies, headers, and the web export beside the API.

use reqwest::Method;
use serde_json::json;
use tempfile::TempDir;

use crate::support::{TestApp, TestResponse};

async fn start_with_web_export() -> (TestApp, TempDir) {
    let directory = tempfile::tempdir().unwrap();
    let web_directory = directory.path().join("web");
    std::fs::create_dir(&web_directory).unwrap();
    std::fs::write(web_directory.join("index.html"), "<title>Absah</title>").unwrap();
    std::fs::write(directory.path().join("private.txt"), "private").unwrap();
    (TestApp::start_with(|config, _| config.web_directory = Some(web_directory)).await, directory)
}

#[tokio::test]
async fn words_an_error_in_the_preferred_supported_language() {
    let app = TestApp::start().await;
    let client = app.create_anonymous_client().with_language("fr;q=0.9, id-ID;q=0.8, en;q=0.5");

    let response = client.post("/auth/otp/request", json!({"contact": "021 5550123"})).await;

    assert_eq!(
        response.json()["message"],
        "Telepon rumah tidak dapat menerima kode. Gunakan nomor ponsel."
    );
}

#[tokio::test]
async fn answers_a_malformed_body_in_the_error_format() {
    let app = TestApp::start().await;

    let request =
        app.create_anonymous_client().build_request(Method::POST, "/auth/otp/request").body("{");

    TestResponse::receive(request).await.expect_refusal(422, "invalid_request");
}

#[tokio::test]
async fn hides_the_cause_of_an_internal_fault() {
    let app = TestApp::start().await;
    app.execute_sql("DROP TABLE otps").await.unwrap();

    let response = app
        .create_anonymous_client()
        .post("/auth/otp/request", json!({"contact": "budi@example.com"}))
        .await;

    response.expect_refusal(500, "internal_error");
    assert!(!response.text().contains("otps"));
}

#[tokio::test]
async fn names_the_request_in_a_header() {
    let app = TestApp::start().await;

    let response = app.create_anonymous_client().get("/ready").await;

    assert_eq!((response.status, response.headers["x-request-id"].len()), (204, 36));
}

#[tokio::test]
async fn claims_no_accreditation_by_default() {
    let app = TestApp::start().await;

    assert_eq!(
        app.create_anonymous_client().get("/service-info").await.expect_ok()["accreditations"],
        json!([])
    );
}

#[tokio::test]
async fn serves_the_web_export_for_an_app_link_with_a_content_security_policy() {
    let (app, _directory) = start_with_web_export().await;

    let response = app.create_anonymous_client().get("/app/invitations/abc").await;

    assert_eq!(response.text(), "<title>Absah</title>");
    assert!(
        response.headers["content-security-policy"]
            .to_str()
            .unwrap()
            .starts_with("default-src 'self'")
    );
}

#[tokio::test]
async fn keeps_an_unknown_api_path_a_404_beside_the_web_export() {
    let (app, _directory) = start_with_web_export().await;

    app.create_anonymous_client().get("/documentz").await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn serves_no_file_outside_the_web_export() {
    let (app, _directory) = start_with_web_export().await;

    app.create_anonymous_client()
        .get("/%2e%2e%2fprivate.txt")
        .await
        .expect_refusal(404, "not_found");
}
