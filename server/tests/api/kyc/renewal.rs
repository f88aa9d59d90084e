use absah_dev::fakes::FakeOutcome;
use absah_dev::users::TEST_PIN;
use serde_json::{Value, json};

use super::{decide_first_case, run_check};
use crate::support::kyc::request_kyc_challenge;
use crate::support::{TestApp, TestUser};

async fn start_with_revoked_certificate() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user("Budi Santoso").await;
    let body = json!({"pin": TEST_PIN, "reason": "key_compromise"});
    user.post("/certificate/revoke", body).await.expect_ok();
    (app, user)
}

async fn get_certificate_state(user: &TestUser) -> Value {
    user.get("/me").await.expect_ok()["certificate"]["state"].clone()
}

#[tokio::test]
async fn current_certificate_is_not_renewed() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi Santoso").await;

    request_kyc_challenge(&user, "renewal").await.expect_refusal(409, "certificate_not_renewable");
}

#[tokio::test]
async fn challenge_of_a_verified_user_is_a_renewal_without_the_card() {
    let (_app, user) = start_with_revoked_certificate().await;

    let challenge = user.post("/kyc/challenges", json!({"hasConsented": true})).await.expect_ok();

    assert_eq!(challenge["purpose"], "renewal");
    assert_eq!(challenge["isCardRequired"], false);
}

#[tokio::test]
async fn passed_check_issues_a_new_certificate() {
    let (app, user) = start_with_revoked_certificate().await;

    run_check(&app, &user, "renewal").await;

    assert_eq!(get_certificate_state(&user).await, "active");
}

#[tokio::test]
async fn rejected_check_keeps_the_user_verified_and_issues_nothing() {
    let (app, user) = start_with_revoked_certificate().await;
    app.fakes.kyc_checker.set_next_outcome(user.id, FakeOutcome::Rejected);

    let state = run_check(&app, &user, "renewal").await;

    assert_eq!([&state["kycStatus"], &state["checkStatus"]], ["verified", "rejected"]);
    assert_eq!(get_certificate_state(&user).await, "revoked");
}

#[tokio::test]
async fn rejection_without_a_card_asks_for_one_instead_of_offering_review() {
    let (app, user) = start_with_revoked_certificate().await;
    app.fakes.kyc_checker.set_next_outcome(user.id, FakeOutcome::Rejected);

    let state = run_check(&app, &user, "renewal").await;

    assert_eq!(state["canRequestReview"], false);
    assert_eq!(request_kyc_challenge(&user, "renewal").await.expect_ok()["isCardRequired"], true);
}

#[tokio::test]
async fn renewal_without_an_enrolled_face_needs_staff() {
    let (app, user) = start_with_revoked_certificate().await;
    let staff = app.create_staff().await;
    app.execute_sql("DELETE FROM enrolled_faces").await.unwrap();

    let state = run_check(&app, &user, "renewal").await;
    decide_first_case(&staff, "approve").await.expect_ok();

    assert_eq!(state["reasonCode"], "no_enrolled_face");
    assert_eq!(get_certificate_state(&user).await, "active");
}
