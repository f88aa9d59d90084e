use absah_dev::fakes::FakeOutcome;
use serde_json::json;

use super::{NEW_PIN, PHONE, Reset};
use crate::kyc::{create_applicant, enroll, has_message};
use crate::support::documents::{DOCUMENT_TITLE, TestDocument, as_signer, pluck};
use crate::support::{TestApp, TestClient, TestUser, create_organisation};

async fn create_user_with_phone(app: &TestApp) -> TestUser {
    app.create_user_with("Budi Santoso", |user| {
        user.is_verified = false;
        user.phone = Some(PHONE.to_owned());
    })
    .await
}

async fn verify_phone(app: &TestApp, client: &TestClient) {
    client.post("/me/contacts", json!({"contact": PHONE, "pin": NEW_PIN})).await.expect_ok();
    let body = json!({"contact": PHONE, "code": app.read_otp(PHONE).await});
    client.post("/me/contacts/verify", body).await.expect_ok();
}

/// Sends a document to the user's phone number, and then resets their PIN by e-mail.
async fn reset_after_sending_to_phone() -> (Reset, TestDocument) {
    let app = TestApp::start().await;
    let (user, sender) = (create_user_with_phone(&app).await, app.create_user("Siti").await);
    let document = sender.send_document("serial", &[(PHONE.to_owned(), "signer")]).await;
    (Reset::complete_by_code(app, user).await, document)
}

#[tokio::test]
async fn unverified_user_resets_with_a_code() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let reset = Reset::start(app, user).await;

    let progress = reset.confirm_code_from(&reset.user.email).await.expect_ok();

    assert_eq!(progress["step"], "new_pin");
    reset.complete().await.expect_ok();
}

#[tokio::test]
async fn reset_by_code_withdraws_an_open_enrollment() {
    let app = TestApp::start().await;
    let (user, staff) = (create_applicant(&app).await, app.create_staff().await);
    enroll(&app, &user, FakeOutcome::StaffReview).await;

    let reset = Reset::complete_by_code(app, user).await;

    assert_eq!(staff.get("/staff/cases").await.expect_ok(), json!([]));
    assert_eq!(reset.client.get("/kyc/status").await.expect_ok()["reasonCode"], "pin_was_reset");
}

#[tokio::test]
async fn withdrawn_enrollment_keeps_its_attempt_used() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::StaffReview).await;

    let reset = Reset::complete_by_code(app, user).await;

    assert_eq!(reset.client.get("/kyc/status").await.expect_ok()["remainingAttemptCount"], 2);
}

#[tokio::test]
async fn reset_by_code_alone_removes_the_staff_role() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    app.execute_sql("UPDATE users SET is_staff = true").await.unwrap();

    let reset = Reset::complete_by_code(app, user).await;

    reset.client.get("/staff/cases").await.expect_refusal(403, "staff_required");
}

#[tokio::test]
async fn code_confirmed_before_verification_is_no_longer_enough() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let reset = Reset::start(app, user).await;
    reset.confirm_code_from(&reset.user.email).await.expect_ok();

    enroll(&reset.app, &reset.user, FakeOutcome::Verified).await;

    reset.assert_cannot_complete().await;
}

#[tokio::test]
async fn reset_by_code_removes_the_other_contact_and_tells_it() {
    let app = TestApp::start().await;
    let user = create_user_with_phone(&app).await;

    let reset = Reset::complete_by_code(app, user).await;

    let me = reset.client.get("/me").await.expect_ok();
    assert_eq!(pluck(&me["contacts"], "contact"), json!([reset.user.email]));
    assert!(has_message(&reset.app, PHONE, "this number was removed").await);
}

#[tokio::test]
async fn reset_by_code_withholds_the_documents_of_the_other_contact() {
    let (reset, document) = reset_after_sending_to_phone().await;

    assert_eq!(reset.client.list_documents("").await["items"], json!([]));
    reset.client.get(&document.build_path("")).await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn verifying_the_other_contact_again_restores_its_documents() {
    let (Reset { app, client, .. }, document) = reset_after_sending_to_phone().await;

    verify_phone(&app, &client).await;

    assert_eq!(client.get_document(&document).await["title"], DOCUMENT_TITLE);
}

#[tokio::test]
async fn verifying_again_restores_no_document_of_a_former_organisation() {
    let app = TestApp::start().await;
    let (user, owner) = (create_user_with_phone(&app).await, app.create_user("Siti").await);
    let account_id = create_organisation(&owner, &[&user]).await;
    let sender = owner.with_account(&account_id);
    let document = sender.send_document("serial", &[(PHONE.to_owned(), "signer")]).await;
    owner.delete(&format!("/accounts/{account_id}/members/{}", user.id)).await.expect_ok();
    let Reset { app, client, .. } = Reset::complete_by_code(app, user).await;

    verify_phone(&app, &client).await;

    client.get(&document.build_path("")).await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn reset_by_code_erases_the_recorded_ip_addresses() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    user.create_draft().await;

    let reset = Reset::complete_by_code(app, user).await;

    let export = reset.client.get("/me/export").await.expect_ok().to_string();
    assert!(export.contains(DOCUMENT_TITLE) && !export.contains("127.0.0.1"), "{export}");
}

#[tokio::test]
async fn reset_by_code_keeps_the_documents_of_its_own_contact() {
    let app = TestApp::start().await;
    let (user, sender) = (create_user_with_phone(&app).await, app.create_user("Siti").await);
    let document = sender.send_document("serial", &[as_signer(&user)]).await;

    let reset = Reset::complete_by_code(app, user).await;

    assert_eq!(reset.client.get_document(&document).await["title"], DOCUMENT_TITLE);
}

#[tokio::test]
async fn reset_by_code_leaves_an_organisation_that_has_another_owner() {
    let app = TestApp::start().await;
    let (user, owner) = (create_applicant(&app).await, app.create_user("Siti").await);
    let account_id = create_organisation(&owner, &[&user]).await;

    let reset = Reset::complete_by_code(app, user).await;

    let response = reset.client.with_account(&account_id).get("/me").await;
    response.expect_refusal(403, "account_access_denied");
}

#[tokio::test]
async fn reset_by_code_leaves_no_organisation_without_an_owner() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let account_id = create_organisation(&user, &[]).await;

    let reset = Reset::complete_by_code(app, user).await;

    reset.client.with_account(&account_id).get("/me").await.expect_ok();
}
