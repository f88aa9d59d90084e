//! Replacing and revoking an issuing CA, and the root's CRL.

use std::sync::Arc;

use absah_pades::reader::Reader;
use absah_pki::{SerialNumber, SoftwareKey};
use absah_pki_testing::MINIMUM_KEY_SIZES;
use absah_server::db::connect;
use absah_server::db::issuers::IssuerSettings;
use absah_server::domain::certificate::RevocationReason;
use absah_server::error::AppResult;
use absah_server::services::AppState;
use absah_server::services::authority::{self, NewAuthority};
use chrono::TimeDelta;
use diesel_async::AsyncConnection;

use crate::support::TestApp;
use crate::support::authority::{
    assert_error_contains, assert_valid, revoke_own_certificate, sign_digest, verify_signature,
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

fn count_ocsp_responses(file: &[u8]) -> usize {
    let reader = Reader::open(file).unwrap();
    let view = reader.latest_view();
    let store = view.get_dictionary(view.get_catalog().unwrap(), b"DSS").unwrap().unwrap();
    view.get_array(store, b"OCSPs").unwrap().len()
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
async fn late_completion_attests_the_signers_and_a_replaced_timestamp_authority() {
    let (app, root_key) = start_with_root_key().await;
    let (budi, siti) = (app.create_user("Budi").await, app.create_user("Siti").await);
    let document = budi.send_document("serial", &[as_signer(&budi), as_signer(&siti)]).await;
    app.sign(&budi, &document).await;
    rotate_issuer(&app.state, &root_key).await;
    app.advance_clock(TimeDelta::hours(2));

    app.sign(&siti, &document).await;

    // Each signature has its signer's and its authority's. Completion adds Budi's and the first
    // authority's; its response about Siti equals the one that the file has.
    assert_eq!(count_ocsp_responses(&budi.download(&document, "signed-file").await), 6);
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
