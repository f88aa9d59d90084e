use std::process::Output;

use absah_dev::fakes::FakeOutcome;
use chrono::TimeDelta;
use image::ImageFormat;
use serde_json::json;

use super::{
    create_applicant, decide_first_case, enroll, get_case_path, has_message, submit_decision,
};
use crate::support::kyc::encode_blank_image;
use crate::support::{TestApp, TestUser};

const CORRECTED_NATIONAL_ID: &str = "3273019999990004";

/// Returns the server, a user whose enrollment had `outcome`, and a staff member.
async fn start_with_enrollment(outcome: FakeOutcome) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (user, staff) = (create_applicant(&app).await, app.create_staff().await);
    enroll(&app, &user, outcome).await;
    (app, user, staff)
}

/// Changes the registered number after the checker confirmed the old one, and asks for review.
async fn request_review_with_corrected_number(user: &TestUser) {
    let registration =
        json!({"name": "Budi Santoso", "nationalId": CORRECTED_NATIONAL_ID, "dob": "1990-08-05"});
    user.put("/me/registration", registration).await.expect_ok();
    user.post("/kyc/review-request", json!({})).await.expect_ok();
}

async fn run_staff_command(app: &TestApp, action: &str, contact: &str) -> Output {
    tokio::process::Command::new(env!("CARGO_BIN_EXE_absah-server"))
        .args(["staff", action, contact])
        .env("DATABASE_URL", app.database.url.as_str())
        .output()
        .await
        .unwrap()
}

#[tokio::test]
async fn uncertain_result_stays_pending() {
    let (_app, user, _) = start_with_enrollment(FakeOutcome::StaffReview).await;

    let state = user.get("/kyc/status").await.expect_ok();

    assert_eq!([&state["kycStatus"], &state["checkStatus"]], ["pending", "staff_review"]);
}

#[tokio::test]
async fn staff_are_notified_of_a_new_case() {
    let (app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;

    assert!(has_message(&app, &staff.email, "waiting in the review queue").await);
}

#[tokio::test]
async fn case_shows_the_registration_scores_and_images() {
    let (_app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;

    let case = staff.get(&get_case_path(&staff).await).await.expect_ok();

    assert_eq!([&case["type"], &case["userName"]], ["enrollment", "Budi Santoso"]);
    assert_eq!(case["nationalId"], "3273 •••• •••• 0004");
    assert_eq!(case["scores"][0]["value"], 0.5);
    assert_eq!(case["images"][0], json!({"index": 0, "label": "ID card"}));
}

#[tokio::test]
async fn image_is_served_as_uploaded_and_never_cached() {
    let (_app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;

    let response = staff.get(&format!("{}/images/0", get_case_path(&staff).await)).await;

    assert_eq!(response.body, encode_blank_image(ImageFormat::Jpeg, 8, 8));
    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn every_case_route_needs_the_staff_role() {
    let (app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;
    let path = get_case_path(&staff).await;
    let other_user = app.create_user("Dewi Lestari").await;

    for path in ["/staff/cases", &path, &format!("{path}/images/0")] {
        other_user.get(path).await.expect_refusal(403, "staff_required");
    }
    submit_decision(&other_user, &path, "approve").await.expect_refusal(403, "staff_required");
}

#[tokio::test]
async fn staff_can_neither_see_nor_decide_their_own_case() {
    let (app, user, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;
    let path = get_case_path(&staff).await;

    run_staff_command(&app, "grant", &user.email).await;

    assert_eq!(user.get("/staff/cases").await.expect_ok(), json!([]));
    user.get(&path).await.expect_refusal(404, "not_found");
    submit_decision(&user, &path, "approve").await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn approval_issues_the_certificate() {
    let (_app, user, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;

    decide_first_case(&staff, "approve").await.expect_ok();

    let me = user.get("/me").await.expect_ok();
    assert_eq!([&me["kycStatus"], &me["certificate"]["state"]], ["verified", "active"]);
}

#[tokio::test]
async fn decision_is_recorded_beside_the_automatic_result() {
    let (app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;

    decide_first_case(&staff, "approve").await.expect_ok();

    let query = "SELECT concat_ws('; ', reviewer_id, review_reason, reason_code) FROM kyc_checks";
    let expected = format!("{}; Compared with the card; card_portrait_uncertain", staff.id);
    assert_eq!(app.query_text(query).await, Some(expected));
}

#[tokio::test]
async fn user_sees_the_reason_for_a_rejection() {
    let (_app, user, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;

    decide_first_case(&staff, "reject").await.expect_ok();

    let state = user.get("/kyc/status").await.expect_ok();
    assert_eq!(state["reason"], "Our team could not confirm your identity: Compared with the card");
}

#[tokio::test]
async fn decision_needs_a_reason() {
    let (_app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;
    let path = format!("{}/decision", get_case_path(&staff).await);

    let response = staff.post(&path, json!({"decision": "approve", "reason": "   "})).await;

    assert_eq!((response.status, &response.json()["details"]["field"]), (422, &json!("reason")));
}

#[tokio::test]
async fn case_is_decided_only_once() {
    let (_app, _, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;
    let path = get_case_path(&staff).await;
    submit_decision(&staff, &path, "reject").await.expect_ok();

    submit_decision(&staff, &path, "approve").await.expect_refusal(409, "case_already_decided");
}

#[tokio::test]
async fn rejected_user_can_ask_for_review_without_using_an_attempt() {
    let (_app, user, staff) = start_with_enrollment(FakeOutcome::Rejected).await;

    let state = user.post("/kyc/review-request", json!({})).await.expect_ok();

    assert_eq!([&state["kycStatus"], &state["reasonCode"]], ["pending", "review_requested"]);
    assert_eq!(state["remainingAttemptCount"], 2);
    let case = staff.get(&get_case_path(&staff).await).await.expect_ok();
    assert!(case["reason"].as_str().unwrap().ends_with("No blink was detected."));
}

#[tokio::test]
async fn staff_rejection_cannot_be_reviewed_again() {
    let (_app, user, staff) = start_with_enrollment(FakeOutcome::StaffReview).await;
    decide_first_case(&staff, "reject").await.expect_ok();

    let response = user.post("/kyc/review-request", json!({})).await;

    response.expect_refusal(409, "kyc_review_not_available");
}

#[tokio::test]
async fn review_is_not_offered_once_the_images_are_deleted() {
    let (app, user, _) = start_with_enrollment(FakeOutcome::Rejected).await;

    app.advance_clock(TimeDelta::days(7));
    app.wait_for_jobs().await;

    assert_eq!(user.get("/kyc/status").await.expect_ok()["canRequestReview"], false);
}

#[tokio::test]
async fn unconfirmed_number_must_be_typed_to_approve() {
    let (_app, user, staff) = start_with_enrollment(FakeOutcome::Rejected).await;
    request_review_with_corrected_number(&user).await;
    let path = get_case_path(&staff).await;

    let response = submit_decision(&staff, &path, "approve").await;

    response.expect_refusal(422, "invalid_national_id");
    assert_eq!(staff.get(&path).await.expect_ok()["isNationalIdRequired"], true);
}

#[tokio::test]
async fn typed_number_must_equal_the_registered_one() {
    let (_app, user, staff) = start_with_enrollment(FakeOutcome::Rejected).await;
    request_review_with_corrected_number(&user).await;
    let path = format!("{}/decision", get_case_path(&staff).await);
    let approve_with = async |national_id: &str| {
        let body = json!({"decision": "approve", "reason": "Legible", "nationalId": national_id});
        staff.post(&path, body).await
    };

    approve_with("3273 0145 0890 0004").await.expect_refusal(422, "national_id_differs");
    approve_with("3273 0199 9999 0004").await.expect_ok();
}

#[tokio::test]
async fn operator_command_revokes_the_role_at_once() {
    let app = TestApp::start().await;
    let staff = app.create_staff().await;

    let output = run_staff_command(&app, "revoke", " Sari@Example.COM ").await;

    assert!(output.status.success());
    staff.get("/staff/cases").await.expect_refusal(403, "staff_required");
}

#[tokio::test]
async fn operator_command_names_an_unknown_contact() {
    let app = TestApp::start().await;

    let output = run_staff_command(&app, "grant", "nobody@example.com").await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("nobody@example.com"));
}
