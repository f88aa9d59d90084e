use absah_dev::fakes::FakeOutcome;
use absah_dev::users::TEST_PIN;
use serde_json::json;

use super::{
    NATIONAL_ID, create_applicant, decide_first_case, enroll, get_case_path, has_message,
    submit_decision,
};
use crate::support::documents::as_signer;
use crate::support::{TestApp, TestUser, create_organisation};

const NEW_PIN: &str = "802461";

struct Recovery {
    app: TestApp,
    holder: TestUser,
    applicant: TestUser,
    staff: TestUser,
}

async fn create_holder(app: &TestApp) -> TestUser {
    app.create_user_with("Budi Santoso", |user| {
        user.email = "lost@example.com".to_owned();
        user.national_id = Some(NATIONAL_ID.to_owned());
        user.is_staff = true;
    })
    .await
}

/// An applicant passes the automatic check with the national ID of a verified staff member.
async fn start_recovery() -> Recovery {
    let app = TestApp::start().await;
    let (holder, staff) = (create_holder(&app).await, app.create_staff().await);
    let applicant = create_applicant(&app).await;
    enroll(&app, &applicant, FakeOutcome::Verified).await;
    Recovery { app, holder, applicant, staff }
}

#[tokio::test]
async fn verified_national_id_never_passes_automatically() {
    let Recovery { app: _app, applicant, staff, .. } = start_recovery().await;

    let state = applicant.get("/kyc/status").await.expect_ok();

    assert_eq!([&state["kycStatus"], &state["reasonCode"]], ["pending", "already_registered"]);
    let case = staff.get(&get_case_path(&staff).await).await.expect_ok();
    assert_eq!([&case["type"], &case["existingUserName"]], ["recovery", "Budi Santoso"]);
}

#[tokio::test]
async fn holder_is_warned() {
    let Recovery { app, holder, .. } = start_recovery().await;

    assert!(has_message(&app, &holder.email, "A new registration uses your ID number").await);
}

#[tokio::test]
async fn holder_cannot_review_the_recovery_of_their_account() {
    let Recovery { app: _app, holder, .. } = start_recovery().await;

    assert_eq!(holder.get("/staff/cases").await.expect_ok(), json!([]));
}

#[tokio::test]
async fn approval_opens_the_old_account_to_the_new_contact_and_pin() {
    let Recovery { app, holder, applicant, staff } = start_recovery().await;
    let pins = json!({"currentPin": TEST_PIN, "newPin": NEW_PIN});
    applicant.post("/me/pin/change", pins).await.expect_ok();

    decide_first_case(&staff, "approve").await.expect_ok();

    let client = app.sign_in(&applicant.email).await;
    client.post("/auth/unlock", json!({"pin": NEW_PIN})).await.expect_ok();
    let me = client.get("/me").await.expect_ok();
    assert_eq!(me["id"], json!(holder.id));
    assert_eq!(me["certificate"]["state"], "active");
}

#[tokio::test]
async fn approval_ends_the_old_contacts_and_all_sessions() {
    let Recovery { app, holder, applicant, staff } = start_recovery().await;

    decide_first_case(&staff, "approve").await.expect_ok();

    holder.get("/me").await.expect_refusal(401, "unauthenticated");
    applicant.get("/me").await.expect_refusal(401, "unauthenticated");
    let session = app.sign_in(&holder.email).await.get("/auth/session").await.expect_ok();
    assert_eq!(session["status"], "registration");
}

#[tokio::test]
async fn document_sent_to_the_new_contact_can_be_signed_after_approval() {
    let Recovery { app, applicant, staff, .. } = start_recovery().await;
    let document = staff.send_document("serial", &[as_signer(&applicant)]).await;

    decide_first_case(&staff, "approve").await.expect_ok();

    let recovered = app.create_session(&applicant).await;
    assert_eq!(app.sign(&recovered, &document).await["state"], "completed");
}

#[tokio::test]
async fn organisation_that_the_applicant_joined_follows_them() {
    let Recovery { app, applicant, staff, .. } = start_recovery().await;
    create_organisation(&staff, &[&applicant]).await;

    decide_first_case(&staff, "approve").await.expect_ok();

    let list = app.create_session(&applicant).await.get("/accounts").await.expect_ok();
    assert_eq!(list["accounts"][1]["memberCount"], 2);
}

#[tokio::test]
async fn approval_erases_the_new_registration() {
    let Recovery { app, applicant, staff, .. } = start_recovery().await;

    decide_first_case(&staff, "approve").await.expect_ok();

    let query = format!("SELECT name FROM users WHERE id = '{}'", applicant.id);
    assert_eq!(app.query_text(&query).await.as_deref(), Some(""));
}

#[tokio::test]
async fn approval_does_not_hand_over_the_staff_role() {
    let Recovery { app, applicant, staff, .. } = start_recovery().await;

    decide_first_case(&staff, "approve").await.expect_ok();

    let recovered = app.create_session(&applicant).await;
    recovered.get("/staff/cases").await.expect_refusal(403, "staff_required");
}

#[tokio::test]
async fn rejection_leaves_the_holder_untouched() {
    let Recovery { app: _app, holder, staff, .. } = start_recovery().await;
    let profile = holder.get("/me").await.expect_ok();

    decide_first_case(&staff, "reject").await.expect_ok();

    assert_eq!(holder.get("/me").await.expect_ok(), profile);
}

#[tokio::test]
async fn enrollment_that_became_a_recovery_must_be_looked_at_again() {
    let app = TestApp::start().await;
    let (applicant, staff) = (create_applicant(&app).await, app.create_staff().await);
    enroll(&app, &applicant, FakeOutcome::StaffReview).await;
    let path = get_case_path(&staff).await;
    create_holder(&app).await;

    let response = submit_decision(&staff, &path, "approve").await;

    response.expect_refusal(409, "case_changed");
    assert_eq!(staff.get(&path).await.expect_ok()["type"], "recovery");
}
