use absah_dev::fakes::FakeOutcome;
use absah_server::services::kyc::evaluate_check;
use chrono::TimeDelta;
use serde_json::json;

use super::{create_applicant, enroll, has_message, run_check};
use crate::support::kyc::request_kyc_challenge;
use crate::support::{TestApp, TestUser};

async fn use_all_attempts(app: &TestApp, user: &TestUser) {
    for _ in 0..3 {
        enroll(app, user, FakeOutcome::Rejected).await;
    }
}

#[tokio::test]
async fn new_user_has_no_check_and_three_attempts() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    let state = user.get("/kyc/status").await.expect_ok();

    let expected = json!({
        "kycStatus": "none", "checkStatus": "none", "purpose": null, "reason": null,
        "reasonCode": null, "remainingAttemptCount": 3, "nextAttemptAt": null,
        "canRequestReview": false,
    });
    assert_eq!(state, expected);
}

#[tokio::test]
async fn passed_check_verifies_the_user_and_issues_a_certificate() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    let state = enroll(&app, &user, FakeOutcome::Verified).await;

    assert_eq!(state["kycStatus"], "verified");
    assert_eq!(user.get("/me").await.expect_ok()["certificate"]["state"], "active");
}

#[tokio::test]
async fn user_is_notified_of_an_approval() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    enroll(&app, &user, FakeOutcome::Verified).await;

    assert!(has_message(&app, &user.email, "Your certificate is ready").await);
}

#[tokio::test]
async fn repeated_job_issues_no_second_certificate() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::Verified).await;
    let certificate = user.get("/me").await.expect_ok()["certificate"].clone();
    let check_id = app.query_text("SELECT id::text FROM kyc_checks").await.unwrap();

    evaluate_check(&app.state, check_id.parse().unwrap()).await.unwrap();

    assert_eq!(user.get("/me").await.expect_ok()["certificate"], certificate);
}

#[tokio::test]
async fn rejection_uses_an_attempt_and_issues_no_certificate() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    let state = enroll(&app, &user, FakeOutcome::Rejected).await;

    assert_eq!(state["kycStatus"], "rejected");
    assert_eq!(state["remainingAttemptCount"], 2);
    assert!(user.get("/me").await.expect_ok()["certificate"].is_null());
}

#[tokio::test]
async fn rejection_says_what_to_do_in_the_requested_language() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::Rejected).await;

    let state = user.with_language("id").get("/kyc/status").await.expect_ok();

    assert_eq!(state["reasonCode"], "blink_not_detected");
    assert!(state["reason"].as_str().unwrap().contains("Pejamkan mata"));
}

#[tokio::test]
async fn user_is_notified_of_a_rejection_with_its_reason() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    enroll(&app, &user, FakeOutcome::Rejected).await;

    assert!(has_message(&app, &user.email, "We did not see you blink").await);
}

#[tokio::test]
async fn fourth_attempt_in_a_day_is_refused() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    use_all_attempts(&app, &user).await;

    let response = request_kyc_challenge(&user, "enrollment").await;

    let error = response.expect_refusal(429, "kyc_attempts_exhausted");
    assert_eq!(error["message"], "You have used all 3 attempts. Try again in about 24 hours.");
    assert!(user.get("/kyc/status").await.expect_ok()["nextAttemptAt"].is_string());
}

#[tokio::test]
async fn attempts_return_after_a_day() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    use_all_attempts(&app, &user).await;

    app.advance_clock(TimeDelta::hours(24));

    assert_eq!(enroll(&app, &user, FakeOutcome::Verified).await["kycStatus"], "verified");
}

#[tokio::test]
async fn checker_fault_uses_no_attempt() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    let state = enroll(&app, &user, FakeOutcome::ServerFault).await;

    assert_eq!(state["reasonCode"], "check_failed");
    assert_eq!(state["remainingAttemptCount"], 3);
}

#[tokio::test]
async fn check_whose_job_keeps_failing_times_out_and_uses_no_attempt() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    app.execute_sql("ALTER TABLE enrolled_faces ADD CHECK (false)").await.unwrap();
    assert_eq!(enroll(&app, &user, FakeOutcome::Verified).await["kycStatus"], "pending");

    app.advance_clock(TimeDelta::hours(2));
    app.wait_for_jobs().await;

    let state = user.get("/kyc/status").await.expect_ok();
    assert_eq!(state["reasonCode"], "check_failed");
    assert_eq!(state["remainingAttemptCount"], 3);
}

#[tokio::test]
async fn verified_user_cannot_enroll_again() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi Santoso").await;

    request_kyc_challenge(&user, "enrollment").await.expect_refusal(409, "kyc_purpose_not_allowed");
}

#[tokio::test]
async fn development_route_sets_the_next_outcome() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let body = json!({"contact": user.email, "outcome": "staff_review"});

    app.create_anonymous_client().post("/dev/kyc-outcome", body).await.expect_ok();

    assert_eq!(run_check(&app, &user, "enrollment").await["checkStatus"], "staff_review");
}
