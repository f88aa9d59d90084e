use absah_dev::users::TEST_PIN;
use serde_json::json;

use crate::support::documents::as_signer;
use crate::support::{TestApp, TestResponse, TestUser, create_organisation};

async fn delete_account(user: &TestUser) -> TestResponse {
    user.post("/me/delete", json!({"pin": TEST_PIN})).await
}

#[tokio::test]
async fn exports_the_profile_certificate_and_documents() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi Santoso").await;
    budi.create_draft().await;

    let export = budi.get("/me/export").await.expect_ok();

    assert_eq!(export["profile"]["name"], "Budi Santoso");
    assert!(export["certificates"][0]["serial"].is_string());
    assert!(export["workflow"]["documents"][0]["title"].is_string());
}

#[tokio::test]
async fn needs_the_pin_to_delete_the_account() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    budi.post("/me/delete", json!({"pin": "975310"})).await.expect_refusal(422, "wrong_pin");
}

#[tokio::test]
async fn erases_the_personal_data_and_the_key() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi Santoso").await;
    budi.create_draft().await;
    budi.post("/support/messages", json!({"body": "Halo"})).await.expect_ok();

    delete_account(&budi).await.expect_ok();

    for source in [
        "users WHERE users::text ~* 'budi|1990-08-05|3273 '",
        "contacts",
        "sessions",
        "support_messages",
        "files",
        "certificates WHERE encrypted_key IS NOT NULL",
    ] {
        assert_eq!(app.count_rows(source).await, 0, "{source}");
    }
}

#[tokio::test]
async fn keeps_a_signed_document_valid_for_the_other_party() {
    let app = TestApp::start().await;
    let (siti, budi) = (app.create_user("Siti").await, app.create_user("Budi").await);
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    app.sign(&budi, &document).await;

    delete_account(&budi).await.expect_ok();

    let verification = siti.verify_download(&document, "signed-file").await;
    assert_eq!(
        json!([verification["verdict"], verification["signatures"][0]["signerName"]]),
        json!(["valid", "Budi"])
    );
}

#[tokio::test]
async fn lets_the_same_person_register_again() {
    let app = TestApp::start().await;
    let create_budi = || {
        app.create_user_with("Budi", |user| user.national_id = Some("3273010508900001".to_owned()))
    };
    let first = create_budi().await;
    delete_account(&first).await.expect_ok();

    let second = create_budi().await;

    assert_ne!(first.id, second.id);
}

#[tokio::test]
async fn refuses_to_leave_an_organisation_without_an_owner() {
    let app = TestApp::start().await;
    let (siti, budi) = (app.create_user("Siti").await, app.create_user("Budi").await);
    create_organisation(&siti, &[&budi]).await;

    delete_account(&siti).await.expect_refusal(409, "last_owner");
}

#[tokio::test]
async fn limits_exports_to_10_an_hour() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    for _ in 0..10 {
        budi.get("/me/export").await.expect_ok();
    }

    budi.get("/me/export").await.expect_refusal(429, "too_many_requests");
}
