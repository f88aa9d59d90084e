use absah_dev::users::TEST_PIN;
use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, TestClient, TestResponse};

const WRONG_PIN: &str = "975310";
const PHONE: &str = "+6281234567890";
const NEW_PIN: &str = "135792";

async fn submit_pin(client: &TestClient, pin: &str) -> TestResponse {
    client.post("/auth/unlock", json!({"pin": pin})).await
}

async fn submit_wrong_pins(client: &TestClient, count: usize) -> Vec<TestResponse> {
    join_all((0..count).map(|_| submit_pin(client, WRONG_PIN))).await
}

async fn change_pin(client: &TestClient, new_pin: &str) -> TestResponse {
    client.post("/me/pin/change", json!({"currentPin": TEST_PIN, "newPin": new_pin})).await
}

#[tokio::test]
async fn refuses_the_right_pin_after_five_wrong_ones() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    submit_wrong_pins(&budi, 5).await;

    submit_pin(&budi, TEST_PIN).await.expect_refusal(423, "pin_locked");
}

#[tokio::test]
async fn checks_only_five_of_fifty_concurrent_wrong_pins() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    let responses = submit_wrong_pins(&budi, 50).await;

    let count_code =
        |code: &str| responses.iter().filter(|response| response.json()["code"] == code).count();
    assert_eq!((count_code("wrong_pin"), count_code("pin_locked")), (4, 46));
}

#[tokio::test]
async fn ends_the_lockout_after_30_minutes() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    submit_wrong_pins(&budi, 5).await;

    app.advance_clock(TimeDelta::minutes(30));

    submit_pin(&budi, TEST_PIN).await.expect_ok();
}

/// Starts a lockout, and waits until it ends after `duration`.
async fn complete_lockout(app: &TestApp, client: &TestClient, duration: TimeDelta) {
    submit_wrong_pins(client, 5).await;
    app.advance_clock(duration);
}

#[tokio::test]
async fn locks_for_2_hours_the_second_time() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    complete_lockout(&app, &budi, TimeDelta::minutes(30)).await;

    submit_wrong_pins(&budi, 5).await;

    let refusal = submit_pin(&budi, TEST_PIN).await.expect_refusal(423, "pin_locked");
    assert_eq!(refusal["message"], "Too many wrong PINs. Try again in about 2 hours.");
    assert!(
        app.list_messages(&budi.email).await[0].body.starts_with("Signing is locked for 2 hours")
    );
}

#[tokio::test]
async fn locks_for_30_minutes_again_after_the_right_pin() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    complete_lockout(&app, &budi, TimeDelta::minutes(30)).await;
    submit_pin(&budi, TEST_PIN).await.expect_ok();

    submit_wrong_pins(&budi, 5).await;

    let refusal = submit_pin(&budi, TEST_PIN).await.expect_refusal(423, "pin_locked");
    assert_eq!(refusal["message"], "Too many wrong PINs. Try again in 30 min.");
}

#[tokio::test]
async fn neither_the_owners_pin_nor_a_new_session_shortens_a_strangers_next_lockout() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    complete_lockout(&app, &app.sign_in(&budi.email).await, TimeDelta::minutes(30)).await;
    submit_pin(&budi, TEST_PIN).await.expect_ok();
    let stranger = app.sign_in(&budi.email).await;

    complete_lockout(&app, &stranger, TimeDelta::minutes(30)).await;

    let session = stranger.get("/auth/session").await.expect_ok();
    assert!(session["pinLockedForSeconds"].as_i64().unwrap() > 3600, "{session}");
}

#[tokio::test]
async fn does_not_let_a_recycled_number_lock_out_a_sign_in_by_email() {
    let app = TestApp::start().await;
    let budi = app.create_user_with("Budi", |user| user.phone = Some(PHONE.to_owned())).await;

    submit_wrong_pins(&app.sign_in(PHONE).await, 5).await;

    submit_pin(&app.sign_in(&budi.email).await, TEST_PIN).await.expect_ok();
}

#[tokio::test]
async fn resets_the_count_after_the_right_pin() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    submit_wrong_pins(&budi, 4).await;

    submit_pin(&budi, TEST_PIN).await.expect_ok();

    let refusal = submit_pin(&budi, WRONG_PIN).await.expect_refusal(422, "wrong_pin");
    assert_eq!(refusal["details"]["remainingAttemptCount"], 4);
}

#[tokio::test]
async fn tells_the_user_about_a_lockout() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    submit_wrong_pins(&budi, 5).await;

    assert!(
        app.list_messages(&budi.email).await[0]
            .body
            .starts_with("Signing is locked for 30 minutes")
    );
}

#[tokio::test]
async fn keeps_the_lockout_in_a_new_session() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    submit_wrong_pins(&budi, 5).await;

    let reinstalled = app.sign_in(&budi.email).await;

    submit_pin(&reinstalled, TEST_PIN).await.expect_refusal(423, "pin_locked");
}

#[tokio::test]
async fn does_not_let_a_locked_session_lock_the_owner_out() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let stranger = app.sign_in(&budi.email).await;

    submit_wrong_pins(&stranger, 5).await;

    submit_pin(&stranger, TEST_PIN).await.expect_refusal(423, "pin_locked");
    submit_pin(&budi, TEST_PIN).await.expect_ok();
}

#[tokio::test]
async fn accepts_only_the_new_pin_after_a_change() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    change_pin(&budi, NEW_PIN).await.expect_ok();

    submit_pin(&budi, TEST_PIN).await.expect_refusal(422, "wrong_pin");
    submit_pin(&budi, NEW_PIN).await.expect_ok();
}

#[tokio::test]
async fn refuses_a_trivial_new_pin() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    change_pin(&budi, "123456").await.expect_refusal(422, "trivial_pin");
}

#[tokio::test]
async fn refuses_to_overwrite_a_pin_without_the_current_one() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    budi.put("/me/pin", json!({"pin": NEW_PIN})).await.expect_refusal(409, "pin_already_set");
}

#[tokio::test]
async fn needs_the_pin_to_enroll_biometrics() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    budi.put("/me/biometrics", json!({"pin": WRONG_PIN})).await.expect_refusal(422, "wrong_pin");
}

#[tokio::test]
async fn turns_biometrics_off_when_the_pin_changes() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    budi.put("/me/biometrics", json!({"pin": TEST_PIN})).await.expect_ok();

    let me = change_pin(&budi, NEW_PIN).await.expect_ok();

    assert_eq!(me["biometricEnabled"], false);
}

#[tokio::test]
async fn turns_biometrics_off_at_a_lockout() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    budi.put("/me/biometrics", json!({"pin": TEST_PIN})).await.expect_ok();

    submit_wrong_pins(&budi, 5).await;

    assert_eq!(budi.get("/me").await.expect_ok()["biometricEnabled"], false);
}

#[tokio::test]
async fn limits_pin_changes_to_5_an_hour() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    for _ in 0..5 {
        change_pin(&budi, TEST_PIN).await.expect_ok();
    }

    let response = change_pin(&budi, NEW_PIN).await;

    response.expect_refusal(429, "too_many_requests");
}
