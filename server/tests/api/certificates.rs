//! A user's certificate, from issuance to revocation or expiry.

use absah_dev::users::TEST_PIN;
use absah_server::services::certificates::{issue_certificate, lock_active_certificate};
use chrono::TimeDelta;
use diesel_async::{AsyncConnection, SimpleAsyncConnection};
use serde_json::json;

use crate::support::authority::{assert_valid, revoke_own_certificate, sign_digest};
use crate::support::{TestApp, TestUser, wait_until};

async fn get_signing_refusal(app: &TestApp, user: &TestUser) -> String {
    sign_digest(&app.state, user).await.err().unwrap().code().unwrap().to_owned()
}

async fn renew_certificate(app: &TestApp, user: &TestUser) {
    let connection = &mut *app.state.database.get().await.unwrap();
    let renew =
        async |connection: &mut _| issue_certificate(connection, &app.state, user.id, "Budi").await;
    connection.transaction(renew).await.unwrap();
}

async fn count_messages(app: &TestApp, user: &TestUser, text: &str) -> usize {
    app.list_messages(&user.email)
        .await
        .iter()
        .filter(|message| message.body.contains(text))
        .count()
}

#[tokio::test]
async fn signs_with_a_certificate_in_the_name_of_the_user() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi Santoso, S.T., M.M.").await;

    let signature = sign_digest(&app.state, &user).await.unwrap();

    assert_valid(&app.state, &signature).await;
    assert_eq!(
        app.get_certificate(&user).await.subject_name().unwrap(),
        "Budi Santoso, S.T., M.M."
    );
}

#[tokio::test]
async fn keeps_the_national_id_and_the_user_id_out_of_the_certificate() {
    let app = TestApp::start().await;
    let national_id = "3273014508900004";

    let user =
        app.create_user_with("Budi", |user| user.national_id = Some(national_id.into())).await;

    let text = String::from_utf8_lossy(app.get_certificate(&user).await.der()).to_lowercase();
    assert!(!text.contains(national_id) && !text.contains(&user.id.to_string()[..8]));
}

#[tokio::test]
async fn refuses_a_key_that_was_copied_from_another_certificate() {
    let app = TestApp::start().await;
    let (budi, siti) = (app.create_user("Budi").await, app.create_user("Siti").await);
    let copy_key = format!(
        "UPDATE certificates SET (der, encrypted_key) = (SELECT der, encrypted_key FROM certificates WHERE user_id = '{}')",
        siti.id
    );
    app.execute_sql(&copy_key).await.unwrap();

    let error = sign_digest(&app.state, &budi).await.err().unwrap();

    assert!(error.to_string().contains("failed authentication"), "{error}");
}

#[tokio::test]
async fn refuses_to_sign_for_an_unverified_user() {
    let app = TestApp::start().await;

    let user = app.create_user_with("Budi", |user| user.is_verified = false).await;

    assert_eq!(get_signing_refusal(&app, &user).await, "identity_not_verified");
}

#[tokio::test]
async fn refuses_to_sign_after_a_year() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;

    app.advance_clock(TimeDelta::days(367));

    assert_eq!(get_signing_refusal(&app, &user).await, "certificate_expired");
}

#[tokio::test]
async fn refuses_to_sign_after_revocation() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;

    let certificate = revoke_own_certificate(&user).await.expect_ok();

    assert_eq!(
        (&certificate["state"], &certificate["isRenewable"]),
        (&json!("revoked"), &json!(true))
    );
    assert_eq!(get_signing_refusal(&app, &user).await, "certificate_revoked");
}

#[tokio::test]
async fn revocation_deletes_the_key() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;

    revoke_own_certificate(&user).await.expect_ok();

    assert_eq!(app.count_rows("certificates WHERE encrypted_key IS NULL").await, 1);
}

#[tokio::test]
async fn revocation_needs_the_right_pin() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;

    let response =
        user.post("/certificate/revoke", json!({"pin": "135792", "reason": "unspecified"})).await;

    response.expect_refusal(422, "wrong_pin");
    assert!(sign_digest(&app.state, &user).await.is_ok());
}

#[tokio::test]
async fn revocation_without_a_certificate_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user_with("Budi", |user| user.is_verified = false).await;

    revoke_own_certificate(&user).await.expect_refusal(403, "identity_not_verified");
}

#[tokio::test]
async fn repeated_revocation_changes_nothing_and_notifies_once() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let first = revoke_own_certificate(&user).await.expect_ok();

    let second =
        user.post("/certificate/revoke", json!({"pin": TEST_PIN, "reason": "superseded"})).await;

    assert_eq!(second.expect_ok(), first);
    assert_eq!(count_messages(&app, &user, "can no longer sign").await, 1);
}

#[tokio::test]
async fn revocation_waits_for_a_signature_in_progress() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let mut connection = absah_server::db::connect(&app.database.url).await.unwrap();
    connection.batch_execute("BEGIN").await.unwrap();
    lock_active_certificate(&connection, &app.state, user.id).await.unwrap();
    let finish_signature = async {
        let blocked =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until("the revocation is blocked", async || app.count_rows(blocked).await > 0).await;
        let signed_at = app.state.now();
        connection.batch_execute("COMMIT").await.unwrap();
        signed_at
    };

    let (response, signed_at) = tokio::join!(revoke_own_certificate(&user), finish_signature);

    let revoked_at: chrono::DateTime<chrono::Utc> =
        serde_json::from_value(response.expect_ok()["revokedAt"].take()).unwrap();
    assert!(revoked_at > signed_at);
}

#[tokio::test]
async fn concurrent_revocations_all_reach_the_crl() {
    let app = TestApp::start().await;
    let users = [
        app.create_user("Budi").await,
        app.create_user("Siti").await,
        app.create_user("Dewi").await,
    ];

    futures_util::future::join_all(users.iter().map(revoke_own_certificate)).await;

    let crl = app.fetch_crl(&app.get_issuer_certificate().await).await;
    assert_eq!(crl.decode_entries().unwrap().len(), 3);
}

#[tokio::test]
async fn renewal_revokes_the_active_certificate() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let old_certificate = app.get_certificate(&user).await;

    renew_certificate(&app, &user).await;

    assert!(app.is_on_crl(&old_certificate, &app.get_issuer_certificate().await).await);
    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
}

#[tokio::test]
async fn reminds_once_at_30_days_and_once_at_7_days_before_expiry() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let expires_at = app.get_certificate(&user).await.not_after();

    let mut reminder_counts = Vec::new();
    for day_count in [31, 29, 20, 6, 1] {
        app.advance_clock(expires_at - TimeDelta::days(day_count) - app.state.now());
        reminder_counts.push(count_messages(&app, &user, "Renew it under Profile").await);
    }

    assert_eq!(reminder_counts, [0, 1, 1, 2, 2]);
}

#[tokio::test]
async fn sends_no_reminder_for_a_revoked_certificate() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    revoke_own_certificate(&user).await.expect_ok();

    app.advance_clock(TimeDelta::days(360));

    assert_eq!(count_messages(&app, &user, "Renew it under Profile").await, 0);
}

#[tokio::test]
async fn deletes_the_key_of_an_expired_certificate() {
    let app = TestApp::start().await;
    app.create_user("Budi").await;

    app.advance_clock(TimeDelta::days(367));
    app.wait_for_jobs().await;

    assert_eq!(app.count_rows("certificates WHERE encrypted_key IS NULL").await, 1);
}
