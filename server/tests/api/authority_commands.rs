//! The operator's commands, while a server runs on the same database.

use absah_pki::RevocationStatus;
use absah_pki_testing::TestAuthority;
use absah_server::services::AppState;
use absah_server::services::certificates::find_revocation_statuses;
use chrono::TimeDelta;

use crate::support::TestApp;
use crate::support::authority::{
    CA_SETTINGS, assert_error_contains, assert_valid, read_output, revoke_own_certificate,
    sign_digest, verify_signature,
};

async fn get_timestamp_serial(state: &AppState) -> String {
    let connection = &mut *state.database.get().await.unwrap();
    let hierarchy = state.authority.load_hierarchy(connection).await.unwrap();
    hierarchy.timestamp_authority.certificate().serial_hex()
}

#[tokio::test]
async fn create_makes_a_working_ca_and_a_root_key_that_signs_crls() {
    let app = TestApp::start_without_authority().await;

    app.run_ca_command(&format!("create {CA_SETTINGS} --root-key root.pem")).await.unwrap();
    app.run_ca_command("issue-root-crl --root-key root.pem --crl-validity-days 30").await.unwrap();

    let crl = app.fetch_crl(&app.fetch_root_certificate().await).await;
    assert_eq!(crl.next_update(), Some(crl.this_update() + TimeDelta::days(30)));
    assert_valid(
        &app.state,
        &sign_digest(&app.state, &app.create_user("Budi").await).await.unwrap(),
    )
    .await;
}

#[tokio::test]
async fn create_refuses_a_second_ca() {
    let app = TestApp::start().await;

    let result = app.run_ca_command(&format!("create {CA_SETTINGS} --root-key root.pem")).await;

    assert_error_contains(result, "already has a certification authority");
}

#[tokio::test]
async fn create_stores_nothing_when_the_root_key_file_exists() {
    let app = TestApp::start_without_authority().await;
    app.write_file("root.pem", "an earlier key");

    let result = app.run_ca_command(&format!("create {CA_SETTINGS} --root-key root.pem")).await;

    assert_error_contains(result, "cannot create root.pem");
    assert_eq!(
        (app.count_rows("issuers").await, app.read_file("root.pem")),
        (0, b"an earlier key".to_vec())
    );
}

#[tokio::test]
async fn create_names_an_invalid_policy() {
    let app = TestApp::start_without_authority().await;

    let result = app
        .run_ca_command(&format!(
            "create {CA_SETTINGS} --certificate-policy one.two --root-key root.pem"
        ))
        .await;

    assert_error_contains(result, "policy `one.two`");
}

#[tokio::test]
async fn status_lists_the_issuer_both_crls_and_the_services() {
    let app = TestApp::start().await;

    let status = app.run_ca_command("status").await.unwrap();

    assert_eq!(status.lines().filter(|line| line.contains(" expires at ")).count(), 6, "{status}");
}

#[tokio::test]
async fn running_server_uses_rotated_services_and_accepts_earlier_signatures() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let old_signature = sign_digest(&app.state, &user).await.unwrap();
    let old_serial = get_timestamp_serial(&app.state).await;

    app.run_ca_command("rotate-services").await.unwrap();

    assert_ne!(get_timestamp_serial(&app.state).await, old_serial);
    assert_valid(&app.state, &old_signature).await;
    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
}

#[tokio::test]
async fn commands_refuse_the_crl_of_another_ca() {
    let app = TestApp::start().await;
    let now = app.state.now();
    app.write_file(
        "other.crl",
        TestAuthority::get_shared()
            .root()
            .create_crl(1, &[], now, now + TimeDelta::days(1))
            .unwrap()
            .der(),
    );

    assert_error_contains(
        app.run_ca_command("import-crl other.crl").await,
        "not a complete CRL of a CA above",
    );
    assert_error_contains(
        app.run_ca_command("reapply-crl other.crl").await,
        "not signed by an issuing CA",
    );
}

#[tokio::test]
async fn revoke_lists_the_certificate_and_tells_its_holder() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let certificate = app.get_certificate(&user).await;

    let serial = certificate.serial_hex().to_lowercase();
    app.run_ca_command(&format!("revoke {serial} --reason affiliation_changed")).await.unwrap();

    assert!(app.is_on_crl(&certificate, &app.get_issuer_certificate().await).await);
    assert!(app.list_messages(&user.email).await[0].body.contains(&certificate.serial_hex()));
}

#[tokio::test]
async fn revoke_names_an_unknown_serial() {
    let app = TestApp::start().await;

    assert_error_contains(
        app.run_ca_command("revoke 4a01 --reason superseded").await,
        "the serial 4A01",
    );
}

#[tokio::test]
async fn compromised_timestamp_certificate_is_replaced_and_its_times_are_no_longer_trusted() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let old_signature = sign_digest(&app.state, &user).await.unwrap();

    let serial = get_timestamp_serial(&app.state).await;
    app.run_ca_command(&format!("revoke {serial} --reason key_compromise")).await.unwrap();

    assert_eq!(verify_signature(&app.state, &old_signature).await.trusted_time, None);
    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
}

#[tokio::test]
async fn reapply_crl_restores_revocations_that_a_backup_lacks() {
    let app = TestApp::start().await;
    let tables = ["crls", "issued_certificates", "certificates"];
    let budi = app.create_user("Budi").await;
    app.execute_sql(
        &tables.map(|table| format!("CREATE TABLE saved_{table} AS TABLE {table};")).concat(),
    )
    .await
    .unwrap();
    let users = [budi, app.create_user("Siti").await];
    let mut serials = Vec::new();
    for user in &users {
        serials.push(
            revoke_own_certificate(user).await.expect_ok()["serial"].as_str().unwrap().to_owned(),
        );
    }
    app.wait_for_jobs().await;
    let issuer = app.get_issuer_certificate().await;
    let published_crl = app.fetch_crl(&issuer).await;
    app.write_file("published.crl", published_crl.der());
    app.execute_sql(
        "DELETE FROM certificates; DELETE FROM issued_certificates WHERE profile = 'signer'; DELETE FROM crls;
         INSERT INTO crls TABLE saved_crls;
         INSERT INTO issued_certificates TABLE saved_issued_certificates ON CONFLICT DO NOTHING;
         INSERT INTO certificates TABLE saved_certificates",
    )
    .await
    .unwrap();

    app.run_ca_command("reapply-crl published.crl").await.unwrap();

    let crl = app.fetch_crl(&issuer).await;
    assert_eq!(crl.decode_entries().unwrap(), published_crl.decode_entries().unwrap());
    assert!(crl.number() > published_crl.number());
    assert_eq!(app.count_rows("certificates WHERE encrypted_key IS NOT NULL").await, 0);
    let statuses = find_revocation_statuses(&mut app.state.database.get().await.unwrap(), &serials)
        .await
        .unwrap();
    assert_eq!(
        statuses
            .values()
            .filter(|status| matches!(status, RevocationStatus::Revoked { .. }))
            .count(),
        2
    );
}

#[tokio::test]
async fn signs_and_verifies_after_the_master_key_is_rotated() {
    let app = TestApp::start().await;
    let user = app.create_user("Budi").await;
    let old_signature = sign_digest(&app.state, &user).await.unwrap();
    let new_master_key = "ab".repeat(32);

    let mut command = app.build_server_command("rotate-master-key");
    read_output(command.env("NEW_MASTER_KEY", &new_master_key).output().await.unwrap()).unwrap();

    let mut config = app.state.config.clone();
    config.database.master_key = new_master_key.parse().unwrap();
    let state = AppState::open(config, app.state.dependencies.clone()).await.unwrap();
    assert_valid(&state, &old_signature).await;
    assert_valid(&state, &sign_digest(&state, &user).await.unwrap()).await;
}
