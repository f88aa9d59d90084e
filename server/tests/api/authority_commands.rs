//! The operator's commands, while a server runs on the same database.

use std::sync::Arc;

use absah_pki::{RevocationStatus, SerialNumber, SoftwareKey};
use absah_pki_testing::{MINIMUM_KEY_SIZES, TestAuthority};
use absah_server::db::connect;
use absah_server::db::issuers::IssuerSettings;
use absah_server::domain::certificate::RevocationReason;
use absah_server::error::AppResult;
use absah_server::services::AppState;
use absah_server::services::authority::{self, NewAuthority};
use absah_server::services::certificates::{find_revocation_statuses, load_timestamp_authority};
use chrono::TimeDelta;
use diesel_async::AsyncConnection;

use crate::support::TestApp;
use crate::support::authority::{
    CA_SETTINGS, assert_valid, read_output, revoke_own_certificate, sign_digest, verify_signature,
};
use crate::support::documents::as_signer;

const ROOT_CRL_VALIDITY: TimeDelta = TimeDelta::days(365);

/// Starts a server on a CA whose root key the test holds.
async fn start_with_root_key() -> (TestApp, Arc<SoftwareKey>) {
    let app = TestApp::start_without_authority().await;
    let settings = IssuerSettings {
        name: "Example".into(),
        organization: "Example".into(),
        certificate_policies: Vec::new(),
        timestamp_policy: "1.3.6.1.4.1.32473.2".into(),
    };
    let new_authority = NewAuthority {
        settings,
        key_sizes: MINIMUM_KEY_SIZES,
        root_crl_validity: ROOT_CRL_VALIDITY,
    };
    let mut connection = connect(&app.database.url).await.unwrap();
    let create = async |connection: &mut _| {
        authority::create_authority(connection, &app.state.authority, new_authority).await
    };
    let root_key = connection.transaction(create).await.unwrap();
    (app, root_key)
}

async fn rotate_issuer(state: &AppState, root_key: &Arc<SoftwareKey>) {
    let rotate = async |connection: &mut _| {
        authority::rotate_issuer(connection, &state.authority, root_key.clone()).await
    };
    let connection = &mut *state.database.get().await.unwrap();
    connection.transaction(rotate).await.unwrap();
}

async fn issue_root_crl(
    state: &AppState,
    root_key: &Arc<SoftwareKey>,
    compromised_serial: Option<&SerialNumber>,
) -> AppResult<()> {
    let revocation =
        compromised_serial.map(|serial| (serial.clone(), RevocationReason::KeyCompromise));
    let issue = async |connection: &mut _| {
        authority::issue_root_crl(
            connection,
            &state.authority,
            root_key.clone(),
            ROOT_CRL_VALIDITY,
            revocation,
        )
        .await
    };
    let connection = &mut *state.database.get().await?;
    connection.transaction(issue).await
}

async fn get_timestamp_serial(state: &AppState) -> String {
    let connection = &mut *state.database.get().await.unwrap();
    load_timestamp_authority(connection, state).await.unwrap().certificate().serial_hex()
}

#[track_caller]
fn assert_error_contains(result: Result<String, String>, expected: &str) {
    assert!(result.as_ref().is_err_and(|message| message.contains(expected)), "{result:?}");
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
async fn certificates_of_a_retired_issuer_still_sign_verify_and_can_be_revoked() {
    let (app, root_key) = start_with_root_key().await;
    let (user, old_issuer) = (app.create_user("Budi").await, app.get_issuer_certificate().await);
    let old_signature = sign_digest(&app.state, &user).await.unwrap();

    rotate_issuer(&app.state, &root_key).await;

    assert_eq!(
        app.get_certificate(&app.create_user("Siti").await).await.issuer_name().unwrap(),
        "Example G2"
    );
    assert_valid(&app.state, &old_signature).await;
    assert_valid(&app.state, &sign_digest(&app.state, &user).await.unwrap()).await;
    revoke_own_certificate(&user).await.expect_ok();
    assert!(app.is_on_crl(&app.get_certificate(&user).await, &old_issuer).await);
}

#[tokio::test]
async fn document_signed_across_an_issuer_rotation_is_valid() {
    let (app, root_key) = start_with_root_key().await;
    let (budi, siti) = (app.create_user("Budi").await, app.create_user("Siti").await);
    let document = budi.send_document("serial", &[as_signer(&budi), as_signer(&siti)]).await;
    app.sign(&budi, &document).await;

    rotate_issuer(&app.state, &root_key).await;
    app.sign(&siti, &document).await;

    assert_eq!(budi.verify_download(&document, "signed-file").await["verdict"], "valid");
}

#[tokio::test]
async fn revoking_a_compromised_issuer_revokes_its_signers_and_ends_trust_in_it() {
    let (app, root_key) = start_with_root_key().await;
    let (user, old_issuer) = (app.create_user("Budi").await, app.get_issuer_certificate().await);
    let old_signature = sign_digest(&app.state, &user).await.unwrap();
    rotate_issuer(&app.state, &root_key).await;

    issue_root_crl(&app.state, &root_key, Some(old_issuer.serial())).await.unwrap();

    assert!(app.is_on_crl(&old_issuer, &app.fetch_root_certificate().await).await);
    assert!(app.is_on_crl(&app.get_certificate(&user).await, &old_issuer).await);
    assert!(!verify_signature(&app.state, &old_signature).await.is_trusted);
}

#[tokio::test]
async fn refuses_to_revoke_the_issuer_in_use() {
    let (app, root_key) = start_with_root_key().await;

    let result =
        issue_root_crl(&app.state, &root_key, Some(app.get_issuer_certificate().await.serial()))
            .await;

    assert!(result.unwrap_err().to_string().contains("replace the issuing CA first"));
}

#[tokio::test]
async fn import_crl_refuses_an_older_crl() {
    let (app, root_key) = start_with_root_key().await;
    app.write_file("old.crl", app.fetch_crl(&app.fetch_root_certificate().await).await.der());
    issue_root_crl(&app.state, &root_key, None).await.unwrap();

    assert_error_contains(app.run_ca_command("import-crl old.crl").await, "a newer CRL");
}

#[tokio::test]
async fn commands_refuse_the_crl_of_another_ca() {
    let app = TestApp::start().await;
    let now = app.state.now();
    app.write_file(
        "other.crl",
        TestAuthority::get_shared()
            .root()
            .create_crl(1, &[], now, now + ROOT_CRL_VALIDITY)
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
