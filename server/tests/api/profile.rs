use absah_dev::users::TEST_PIN;
use serde_json::json;

use crate::support::{TestApp, TestResponse, TestUser};

const WORK_EMAIL: &str = "budi@kantor.example";

async fn add_contact(app: &TestApp, user: &TestUser, contact: &str) -> TestResponse {
    user.post("/me/contacts", json!({"contact": contact, "pin": TEST_PIN})).await.expect_ok();
    let code = app.read_otp(contact).await;
    user.post("/me/contacts/verify", json!({"contact": contact, "code": code})).await
}

async fn remove_contact(user: &TestUser, contact: &str) -> TestResponse {
    user.post("/me/contacts/remove", json!({"contact": contact, "pin": TEST_PIN})).await
}

#[tokio::test]
async fn signs_in_with_an_added_contact() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    add_contact(&app, &budi, WORK_EMAIL).await.expect_ok();

    assert_eq!(
        app.sign_in(WORK_EMAIL).await.get("/auth/session").await.expect_ok()["status"],
        "locked"
    );
}

#[tokio::test]
async fn refuses_an_eleventh_contact_whose_code_was_sent_earlier() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    budi.post("/me/contacts", json!({"contact": WORK_EMAIL, "pin": TEST_PIN})).await.expect_ok();
    let code = app.read_otp(WORK_EMAIL).await;
    for number in 2..=10 {
        add_contact(&app, &budi, &format!("budi{number}@example.com")).await.expect_ok();
    }

    let response =
        budi.post("/me/contacts/verify", json!({"contact": WORK_EMAIL, "code": code})).await;

    response.expect_refusal(409, "too_many_contacts");
}

#[tokio::test]
async fn reveals_that_a_contact_is_taken_only_after_its_code() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let dewi = app.create_user("Dewi").await;

    add_contact(&app, &budi, &dewi.email).await.expect_refusal(409, "contact_in_use");
}

#[tokio::test]
async fn does_not_sign_in_with_the_code_for_adding_a_contact() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    budi.post("/me/contacts", json!({"contact": WORK_EMAIL, "pin": TEST_PIN})).await.expect_ok();
    let code = app.read_otp(WORK_EMAIL).await;

    let response = app
        .create_anonymous_client()
        .post("/auth/otp/verify", json!({"contact": WORK_EMAIL, "code": code}))
        .await;

    response.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn refuses_to_remove_the_last_verified_contact() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    remove_contact(&budi, &budi.email).await.expect_refusal(409, "last_contact");
}

#[tokio::test]
async fn moves_the_session_off_a_removed_contact() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    add_contact(&app, &budi, WORK_EMAIL).await.expect_ok();

    remove_contact(&budi, &budi.email).await.expect_ok();

    assert_eq!(budi.get("/auth/session").await.expect_ok()["contact"], WORK_EMAIL);
}

#[tokio::test]
async fn signs_out_other_devices_of_a_removed_contact() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let other_device = app.create_session(&budi).await;
    add_contact(&app, &budi, WORK_EMAIL).await.expect_ok();

    remove_contact(&budi, &budi.email).await.expect_ok();

    other_device.get("/me").await.expect_refusal(401, "unauthenticated");
}

async fn get_own_session_path(user: &TestUser) -> String {
    let sessions = user.get("/me/sessions").await.expect_ok();
    let current = sessions.as_array().unwrap().iter().find(|session| session["isCurrent"] == true);
    format!("/me/sessions/{}", current.unwrap()["id"].as_str().unwrap())
}

#[tokio::test]
async fn signs_another_device_out() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let other_device = app.create_session(&budi).await;

    budi.delete(&get_own_session_path(&other_device).await).await.expect_ok();

    other_device.get("/me").await.expect_refusal(401, "unauthenticated");
}

#[tokio::test]
async fn does_not_sign_out_the_device_of_another_user() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let dewi = app.create_user("Dewi").await;

    budi.delete(&get_own_session_path(&dewi).await).await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn saves_a_drawn_signature_as_stroked_paths() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    let me = budi
        .put("/me/signature", json!({"type": "drawn", "strokes": [[[0, 40], [60, 0], [120, 40]]]}))
        .await
        .expect_ok();

    assert!(me["signatureImage"]["strokeWidth"].is_number());
}

#[tokio::test]
async fn refuses_a_blank_typed_signature() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    budi.put("/me/signature", json!({"type": "typed", "text": "  "}))
        .await
        .expect_refusal(422, "signature_empty");
}

#[tokio::test]
async fn notifies_in_the_chosen_language() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    budi.patch("/me", json!({"locale": "id"})).await.expect_ok();

    budi.post("/me/pin/change", json!({"currentPin": TEST_PIN, "newPin": "135792"}))
        .await
        .expect_ok();

    assert!(app.list_messages(&budi.email).await[0].body.starts_with("PIN Anda telah diubah"));
}
