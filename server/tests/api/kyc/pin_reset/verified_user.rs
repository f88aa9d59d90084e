use absah_dev::fakes::FakeOutcome;
use absah_dev::users::TEST_PIN;
use chrono::TimeDelta;
use serde_json::json;

use super::{NEW_PIN, PHONE, Reset, submit_new_pin};
use crate::kyc::{decide_first_case, has_message};
use crate::support::TestApp;
use crate::support::kyc::request_kyc_challenge;

#[tokio::test]
async fn verified_user_gets_no_code_before_the_liveness_check() {
    let reset = Reset::start_verified(Some(PHONE)).await;

    let progress = reset.client.get("/auth/pin-reset").await.expect_ok();

    assert_eq!(progress, json!({"step": "liveness", "reason": null, "delivery": null}));
    assert!(reset.app.list_messages(PHONE).await.is_empty());
}

#[tokio::test]
async fn liveness_check_needs_a_started_reset() {
    let app = TestApp::start().await;
    let client = app.sign_in(&app.create_user("Budi Santoso").await.email).await;

    request_kyc_challenge(&client, "pin_reset")
        .await
        .expect_refusal(409, "kyc_purpose_not_allowed");
}

#[tokio::test]
async fn liveness_alone_resets_nothing() {
    let reset = Reset::start_verified(Some(PHONE)).await;

    reset.run_liveness_check().await;

    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn code_goes_to_the_other_contact_which_is_shown_masked() {
    let reset = Reset::start_verified(Some(PHONE)).await;

    let progress = reset.run_liveness_check().await;

    assert_eq!([&progress["step"], &progress["delivery"]["channel"]], ["code", "sms"]);
    assert_ne!(progress["delivery"]["contact"], PHONE);
    assert!(has_message(&reset.app, PHONE, "reset your Absah PIN").await);
}

#[tokio::test]
async fn code_can_be_resent_after_a_minute() {
    let reset = Reset::start_verified(Some(PHONE)).await;
    reset.run_liveness_check().await;
    reset.app.advance_clock(TimeDelta::seconds(60));

    reset.client.post("/auth/pin-reset", json!({})).await.expect_ok();

    assert_eq!(reset.app.list_messages(PHONE).await.len(), 2);
}

#[tokio::test]
async fn wrong_code_does_not_advance_the_reset() {
    let reset = Reset::start_verified(Some(PHONE)).await;
    reset.run_liveness_check().await;
    let wrong_code = if reset.app.read_otp(PHONE).await == "000000" { "000001" } else { "000000" };

    let response = reset.client.post("/auth/pin-reset/code", json!({"code": wrong_code})).await;

    response.expect_refusal(422, "wrong_code");
    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn rejected_liveness_check_gives_its_reason_and_no_code() {
    let reset = Reset::start_verified(Some(PHONE)).await;
    reset.app.fakes.kyc_checker.set_next_outcome(reset.user.id, FakeOutcome::Rejected);

    let progress = reset.run_liveness_check().await;

    assert_eq!(progress["step"], "liveness");
    assert!(progress["reason"].as_str().unwrap().contains("blink"));
    assert!(reset.app.list_messages(PHONE).await.is_empty());
}

#[tokio::test]
async fn completion_replaces_the_pin_and_unlocks_the_session() {
    let reset = Reset::start_confirmed().await;

    reset.complete().await.expect_ok();

    reset.client.get("/me").await.expect_ok();
    reset
        .client
        .post("/auth/unlock", json!({"pin": TEST_PIN}))
        .await
        .expect_refusal(422, "wrong_pin");
    reset.client.post("/auth/unlock", json!({"pin": NEW_PIN})).await.expect_ok();
}

#[tokio::test]
async fn completion_ends_a_lockout() {
    let reset = Reset::start_confirmed().await;
    for _ in 0..5 {
        reset.user.post("/auth/unlock", json!({"pin": "975310"})).await;
    }

    reset.complete().await.expect_ok();

    reset.client.post("/auth/unlock", json!({"pin": NEW_PIN})).await.expect_ok();
}

#[tokio::test]
async fn completion_ends_the_other_sessions() {
    let reset = Reset::start_confirmed().await;

    reset.complete().await.expect_ok();

    reset.user.get("/me").await.expect_refusal(401, "unauthenticated");
}

#[tokio::test]
async fn completion_is_announced_to_every_contact() {
    let reset = Reset::start_confirmed().await;

    reset.complete().await.expect_ok();

    assert!(has_message(&reset.app, &reset.user.email, "other devices were signed out").await);
    assert!(has_message(&reset.app, PHONE, "your PIN was reset").await);
}

#[tokio::test]
async fn completion_deletes_the_images() {
    let reset = Reset::start_confirmed().await;

    reset.complete().await.expect_ok();

    assert_eq!(reset.app.count_rows("kyc_images").await, 0);
}

#[tokio::test]
async fn reset_works_once() {
    let reset = Reset::start_confirmed().await;

    reset.complete().await.expect_ok();

    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn trivial_pin_is_refused_without_ending_the_reset() {
    let reset = Reset::start_confirmed().await;

    submit_new_pin(&reset.client, "123456").await.expect_refusal(422, "trivial_pin");

    reset.complete().await.expect_ok();
}

#[tokio::test]
async fn another_session_cannot_complete_the_reset() {
    let reset = Reset::start_confirmed().await;

    let response = submit_new_pin(&reset.user, NEW_PIN).await;

    response.expect_refusal(409, "pin_reset_step_not_reached");
}

#[tokio::test]
async fn confirmed_reset_expires() {
    let reset = Reset::start_confirmed().await;

    reset.app.advance_clock(TimeDelta::minutes(30));

    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn user_with_one_contact_waits_for_staff() {
    let reset = Reset::start_verified(None).await;

    let progress = reset.run_liveness_check().await;

    assert_eq!(progress["step"], "staff_review");
    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn staff_approval_replaces_the_code() {
    let reset = Reset::start_verified(None).await;
    reset.run_liveness_check().await;

    decide_first_case(&reset.app.create_staff().await, "approve").await.expect_ok();

    reset.complete().await.expect_ok();
}

#[tokio::test]
async fn staff_rejection_resets_nothing() {
    let reset = Reset::start_verified(None).await;
    reset.run_liveness_check().await;

    decide_first_case(&reset.app.create_staff().await, "reject").await.expect_ok();

    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn user_who_cannot_receive_the_code_can_ask_staff() {
    let reset = Reset::start_verified(Some(PHONE)).await;
    reset.run_liveness_check().await;

    reset.client.post("/kyc/review-request", json!({})).await.expect_ok();

    assert_eq!(reset.client.get("/auth/pin-reset").await.expect_ok()["step"], "staff_review");
}
