//! `POST /verify`.

use absah_pades::{MAX_VERIFY_SIZE_BYTES, SignatureImage, SignatureRequest};
use absah_pki_testing::TestAuthority;
use absah_server::services::certificates::{
    RevocationReason, load_signer, lock_active_certificate, revoke_user_certificates,
};
use absah_server::services::verification::read_trust_anchors;
use chrono::TimeDelta;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use crate::support::pdf::PagePdf;
use crate::support::pdf_signing::{create_request, send_file, sign_as, sign_request};
use crate::support::{TestApp, TestClient, TestResponse, TestUser};

const SIGNER_NAME: &str = "Budi Santoso";

async fn post_file(client: &TestClient, file: Vec<u8>) -> TestResponse {
    client
        .post_form("/verify", Form::new().part("file", Part::bytes(file).file_name("a.pdf")))
        .await
}

async fn verify_file(app: &TestApp, file: Vec<u8>) -> Value {
    post_file(&app.create_anonymous_client(), file).await.expect_ok()
}

/// Sends a page to `signer_ids`, and has a new user sign as the first with this server's CA.
async fn create_signed_file(app: &TestApp, signer_ids: &[&str]) -> (Vec<u8>, TestUser) {
    let user = app.create_user(SIGNER_NAME).await;
    let mut connection = app.state.database.get().await.unwrap();
    let certificate = lock_active_certificate(&connection, &app.state, user.id).await.unwrap();
    let signer = load_signer(&mut connection, &app.state, &certificate).await.unwrap();
    let image = SignatureImage::from_text(SIGNER_NAME).unwrap();
    let request = SignatureRequest {
        signed_at: app.state.now(),
        ..create_request(signer_ids[0], SIGNER_NAME, &image)
    };
    let mut file = send_file(PagePdf::default().build(), signer_ids);
    sign_request(&mut file, &request, &signer);
    (file, user)
}

fn create_other_providers_file() -> Vec<u8> {
    let mut file = send_file(PagePdf::default().build(), &["first"]);
    sign_as(&mut file, "first", "Siti Rahma");
    file
}

async fn revoke_certificate(app: &TestApp, user: &TestUser) {
    let mut connection = app.state.database.get().await.unwrap();
    revoke_user_certificates(&mut connection, &app.state, user.id, RevocationReason::KeyCompromise)
        .await
        .unwrap();
}

#[tokio::test]
async fn reports_a_valid_signature_without_sign_in() {
    let app = TestApp::start().await;
    let (file, _) = create_signed_file(&app, &["first"]).await;

    let verification = verify_file(&app, file).await;

    assert_eq!(
        (&verification["verdict"], &verification["reason"]),
        (&json!("valid"), &Value::Null)
    );
    let expected = json!({
        "type": "signature",
        "signerName": SIGNER_NAME,
        "isIntact": true,
        "modificationLevel": "none",
        "modifiedFieldNames": [],
        "certificateStatus": "valid",
        "isTrusted": true,
        "hasTimestamp": true,
        "isTimeProven": true,
        "usesWeakAlgorithm": false,
        "hasValidationData": true,
    });
    for (key, value) in expected.as_object().unwrap() {
        assert_eq!(&verification["signatures"][0][key], value, "{key}");
    }
}

#[tokio::test]
async fn counts_the_signers_who_have_not_signed() {
    let app = TestApp::start().await;
    let (file, _) = create_signed_file(&app, &["first", "second", "third"]).await;

    let verification = verify_file(&app, file).await;

    assert_eq!(
        (&verification["verdict"], &verification["emptyFieldCount"]),
        (&json!("incomplete"), &json!(2))
    );
}

#[tokio::test]
async fn reports_a_changed_byte_as_tampered() {
    let app = TestApp::start().await;
    let (mut file, _) = create_signed_file(&app, &["first"]).await;
    file["%PDF-1.".len()] ^= 1;

    let verification = verify_file(&app, file).await;

    assert_eq!(verification["verdict"], "tampered");
    assert_eq!(verification["signatures"][0]["isIntact"], false);
}

#[tokio::test]
async fn reports_a_file_without_signatures_as_unsigned() {
    let app = TestApp::start().await;

    let verification = verify_file(&app, PagePdf::default().build()).await;

    assert_eq!(
        verification,
        json!({"verdict": "unsigned", "emptyFieldCount": 0, "reason": null, "signatures": []})
    );
}

#[tokio::test]
async fn signature_stays_valid_when_its_certificate_is_revoked_later() {
    let app = TestApp::start().await;
    let (file, user) = create_signed_file(&app, &["first"]).await;
    app.advance_clock(TimeDelta::minutes(1));
    revoke_certificate(&app, &user).await;

    assert_eq!(verify_file(&app, file).await["verdict"], "valid");
}

#[tokio::test]
async fn earlier_revocation_in_the_database_overrides_the_embedded_status() {
    let app = TestApp::start().await;
    let (file, user) = create_signed_file(&app, &["first"]).await;
    app.advance_clock(TimeDelta::minutes(-1));
    revoke_certificate(&app, &user).await;

    let verification =
        post_file(&app.create_anonymous_client().with_language("id"), file).await.expect_ok();

    assert_eq!(verification["verdict"], "invalid");
    assert_eq!(verification["signatures"][0]["certificateStatus"], "revoked");
    assert!(verification["reason"].as_str().unwrap().contains("telah dicabut"));
}

#[tokio::test]
async fn certificate_that_the_database_does_not_know_is_indeterminate() {
    let app = TestApp::start().await;
    let (file, _) = create_signed_file(&app, &["first"]).await;
    let statements = "CREATE TEMPORARY TABLE serials AS SELECT serial FROM certificates;
        DELETE FROM certificates;
        DELETE FROM issued_certificates WHERE serial IN (SELECT serial FROM serials)";
    app.execute_sql(statements).await.unwrap();

    assert_eq!(verify_file(&app, file).await["verdict"], "indeterminate");
}

#[tokio::test]
async fn signature_stays_valid_after_its_certificate_expires() {
    let app = TestApp::start().await;
    let (file, _) = create_signed_file(&app, &["first"]).await;

    app.advance_clock(TimeDelta::days(400));

    assert_eq!(verify_file(&app, file).await["verdict"], "valid");
}

#[tokio::test]
async fn other_providers_signature_is_untrusted() {
    let app = TestApp::start().await;

    let verification = verify_file(&app, create_other_providers_file()).await;

    assert_eq!(verification["verdict"], "untrusted");
    assert_eq!(verification["signatures"][0]["isIntact"], true);
}

#[tokio::test]
async fn untrusted_timestamp_does_not_prove_the_time() {
    let app = TestApp::start().await;

    let signature = &verify_file(&app, create_other_providers_file()).await["signatures"][0];

    assert_eq!(
        (&signature["hasTimestamp"], &signature["isTimeProven"]),
        (&json!(true), &json!(false))
    );
}

#[tokio::test]
async fn anchor_directory_adds_trust() {
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(
        directory.path().join("root.cer"),
        TestAuthority::get_shared().root_certificate().der(),
    )
    .unwrap();
    std::fs::write(directory.path().join("README.txt"), "Not a certificate").unwrap();
    let app = TestApp::start_with(|config, _| {
        config.trust_anchor_directory = Some(directory.path().to_owned())
    })
    .await;

    assert_eq!(verify_file(&app, create_other_providers_file()).await["verdict"], "valid");
}

#[test]
fn invalid_anchor_file_is_named_in_the_error() {
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(directory.path().join("root.pem"), "Not a certificate").unwrap();

    let error = read_trust_anchors(directory.path()).unwrap_err();

    assert!(error.to_string().contains("root.pem"), "{error}");
}

#[tokio::test]
async fn stores_nothing() {
    let app = TestApp::start().await;

    verify_file(&app, create_other_providers_file()).await;

    assert_eq!(app.count_rows("files").await, 0);
    assert_eq!(std::fs::read_dir(app.data_directory.path()).unwrap().count(), 0);
}

#[tokio::test]
async fn refuses_a_file_that_is_not_a_pdf() {
    let app = TestApp::start().await;

    post_file(&app.create_anonymous_client(), b"\xff\xd8\xff\xe0".to_vec())
        .await
        .expect_refusal(422, "not_a_pdf");
}

#[tokio::test]
async fn refuses_a_file_over_the_limit_and_names_it() {
    let app = TestApp::start().await;

    let response =
        post_file(&app.create_anonymous_client(), vec![0; MAX_VERIFY_SIZE_BYTES + 1]).await;

    assert!(
        response.expect_refusal(413, "file_too_large")["message"]
            .as_str()
            .unwrap()
            .contains("40 MB")
    );
}

#[tokio::test]
async fn refuses_an_address_that_is_over_its_hourly_limit() {
    let app = TestApp::start().await;
    verify_file(&app, PagePdf::default().build()).await;
    app.execute_sql("UPDATE rate_limits SET request_count = 600").await.unwrap();

    post_file(&app.create_anonymous_client(), PagePdf::default().build())
        .await
        .expect_refusal(429, "too_many_requests");
}
