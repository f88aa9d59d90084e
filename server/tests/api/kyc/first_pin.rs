//! A user who has submitted the identity capture, and has set no PIN yet.

use absah_dev::fakes::FakeOutcome;
use serde_json::{Value, json};

use super::{NATIONAL_ID, decide_first_case, run_check};
use crate::support::{TestApp, TestClient, TestResponse};

const PHONE: &str = "+6281234567890";
const PIN: &str = "802461";

/// Returns the session that registered, and the profile.
async fn register_user(app: &TestApp) -> (TestClient, Value) {
    let client = app.sign_in(PHONE).await;
    let form = json!({
        "name": "Budi Santoso", "nationalId": NATIONAL_ID, "dob": "1990-08-05",
        "email": "budi@example.com", "phone": PHONE,
    });
    let me = client.post("/auth/register", form).await.expect_ok();
    (client, me)
}

/// Returns the session that submitted a capture, which ends with `outcome`.
async fn register_and_enroll(app: &TestApp, outcome: FakeOutcome) -> TestClient {
    let (client, me) = register_user(app).await;
    app.fakes.kyc_checker.set_next_outcome(me["id"].as_str().unwrap().parse().unwrap(), outcome);
    run_check(app, &client, "enrollment").await;
    client
}

async fn set_first_pin(client: &TestClient) -> TestResponse {
    client.put("/me/pin", json!({"pin": PIN})).await
}

async fn complete_reset(client: &TestClient) -> TestResponse {
    client.post("/auth/pin-reset/complete", json!({"pin": PIN})).await
}

#[tokio::test]
async fn the_capturing_session_sets_the_pin_after_another_has_signed_in() {
    let app = TestApp::start().await;
    let client = register_and_enroll(&app, FakeOutcome::Verified).await;
    app.sign_in(PHONE).await;

    let me = set_first_pin(&client).await.expect_ok();

    assert_eq!(me["kycStatus"], "verified");
}

#[tokio::test]
async fn a_later_session_is_locked_and_is_told_that_no_pin_exists() {
    let app = TestApp::start().await;
    register_and_enroll(&app, FakeOutcome::Verified).await;

    let session = app.sign_in(PHONE).await.get("/auth/session").await.expect_ok();

    assert_eq!(json!([session["status"], session["hasPin"]]), json!(["locked", false]));
}

#[tokio::test]
async fn a_later_session_cannot_set_the_pin() {
    let app = TestApp::start().await;
    register_and_enroll(&app, FakeOutcome::StaffReview).await;

    let stranger = app.sign_in(PHONE).await;

    set_first_pin(&stranger).await.expect_refusal(403, "session_locked");
}

#[tokio::test]
async fn a_session_from_before_the_capture_cannot_set_the_pin() {
    let app = TestApp::start().await;
    let (client, _) = register_user(&app).await;
    let stranger = app.sign_in(PHONE).await;

    run_check(&app, &client, "enrollment").await;

    set_first_pin(&stranger).await.expect_refusal(403, "session_locked");
}

#[tokio::test]
async fn a_verified_user_continues_on_another_device_only_by_their_face_and_staff() {
    let app = TestApp::start().await;
    register_and_enroll(&app, FakeOutcome::Verified).await;
    let client = app.sign_in(PHONE).await;
    client.post("/auth/pin-reset", json!({})).await.expect_ok();
    run_check(&app, &client, "pin_reset").await;
    complete_reset(&client).await.expect_refusal(409, "pin_reset_step_not_reached");

    decide_first_case(&app.create_staff().await, "approve").await.expect_ok();
    complete_reset(&client).await.expect_ok();

    assert_eq!(client.get("/me").await.expect_ok()["kycStatus"], "verified");
}

#[tokio::test]
async fn a_pending_user_continues_on_another_device_with_a_new_capture() {
    let app = TestApp::start().await;
    register_and_enroll(&app, FakeOutcome::StaffReview).await;
    let client = app.sign_in(PHONE).await;
    client.post("/auth/pin-reset", json!({})).await.expect_ok();
    let body = json!({"code": app.read_otp(PHONE).await});
    client.post("/auth/pin-reset/code", body).await.expect_ok();

    complete_reset(&client).await.expect_ok();

    assert_eq!(client.get("/kyc/status").await.expect_ok()["reasonCode"], "pin_was_reset");
}
