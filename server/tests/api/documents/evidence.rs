//! The audit trail, its protection in PostgreSQL, and the audit certificate.

use std::process::Output;

use absah_server::services::documents::{erase_document_data, export_document_data};
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::TestApp;
use crate::support::documents::*;

/// Returns a completed document that Budi signed with coordinates.
async fn create_completed_document(parties: &Parties) -> TestDocument {
    let Parties { app, siti, budi, .. } = parties;
    let document = siti.send_document("serial", &[as_signer(budi)]).await;
    budi.get_document(&document).await;
    let otp = app.request_signing_otp(budi, &[&document]).await;
    let body = json!({"sha256": document.0["sha256"], "otp": otp, "lat": -6.9147, "lng": 107.6098});
    TestDocument(budi.post_action(&document, "sign", body).await.expect_ok())
}

async fn run_audit_check(app: &TestApp) -> Output {
    let mut command = tokio::process::Command::new(env!("CARGO_BIN_EXE_absah-server"));
    command
        .arg("verify-audit")
        .env("DATABASE_URL", app.database.url.as_str())
        .output()
        .await
        .unwrap()
}

#[tokio::test]
async fn records_each_event_with_its_actor() {
    let parties = create_parties().await;

    let document = create_completed_document(&parties).await;

    let (events, siti, budi) = (&document.0["auditEvents"], "Siti Rahmawati", "Budi Santoso");
    assert_eq!(
        pluck(events, "action"),
        json!(["completed", "signed", "opened", "sent", "created"])
    );
    assert_eq!(pluck(events, "actorName"), json!([null, budi, budi, siti, siti]));
}

#[tokio::test]
async fn shows_a_party_their_own_ip_address_and_coordinates() {
    let parties = create_parties().await;

    let document = create_completed_document(&parties).await;

    let event = &document.0["auditEvents"][1];
    assert_eq!(
        json!([event["ip"], event["lat"], event["lng"]]),
        json!(["127.0.0.1", -6.9147, 107.6098])
    );
}

#[tokio::test]
async fn shows_other_parties_only_the_network() {
    let parties = create_parties().await;

    let document = create_completed_document(&parties).await;

    let event = &parties.siti.get_document(&document).await["auditEvents"][1];
    assert_eq!(
        json!([event["ip"], event["lat"], event["lng"]]),
        json!(["127.0.0.0/24", null, null])
    );
}

#[tokio::test]
async fn the_completion_event_holds_the_hash_of_the_signed_file() {
    let parties = create_parties().await;

    let document = create_completed_document(&parties).await;

    let query = "SELECT evidence->>'revision_sha256' FROM audit_events WHERE action = 'completed'";
    let signed_file = parties.siti.download(&document, "signed-file").await;
    assert_eq!(parties.app.query_text(query).await, Some(compute_sha256(&signed_file)));
}

#[tokio::test]
async fn refuses_impossible_or_partial_coordinates() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    for body in [json!({"lat": 91, "lng": 0}), json!({"lat": 1}), json!({"lat": "north"})] {
        siti.post_action(&document, "cancel", body).await.expect_refusal(422, "invalid_request");
    }
}

#[tokio::test]
async fn postgresql_refuses_to_change_or_delete_evidence() {
    let parties = create_parties().await;
    create_completed_document(&parties).await;

    for statement in [
        "UPDATE audit_events SET actor_name = 'Someone else'",
        "DELETE FROM audit_events WHERE action = 'signed'",
        "TRUNCATE audit_events CASCADE",
        "UPDATE audit_event_origins SET ip_address = '192.0.2.1'",
        "DELETE FROM revisions",
        "DELETE FROM documents",
    ] {
        let error = parties.app.execute_sql(statement).await.unwrap_err().to_string();

        assert!(error.contains("append-only") || error.contains("cannot be deleted"), "{error}");
    }
}

#[tokio::test]
async fn the_audit_check_passes_on_intact_chains() {
    let parties = create_parties().await;
    create_completed_document(&parties).await;
    parties.siti.create_draft().await;

    let output = run_audit_check(&parties.app).await;

    assert!(output.status.success());
    assert_eq!(String::from_utf8(output.stdout).unwrap(), "All 2 audit chains are intact.\n");
}

#[tokio::test]
async fn the_audit_check_names_an_event_that_a_superuser_changed() {
    let parties = create_parties().await;
    let document = create_completed_document(&parties).await;
    let statements = "ALTER TABLE audit_events DISABLE TRIGGER audit_events_append_only;
        UPDATE audit_events SET occurred_at = occurred_at - interval '1 day' WHERE action = 'signed'";
    parties.app.execute_sql(statements).await.unwrap();

    let output = run_audit_check(&parties.app).await;

    assert!(!output.status.success());
    let expected = format!("Document {}: event 4 ", document.get_id());
    assert!(String::from_utf8(output.stdout).unwrap().starts_with(&expected));
}

#[tokio::test]
async fn the_audit_certificate_has_a_valid_seal() {
    let parties = create_parties().await;
    let document = create_completed_document(&parties).await;

    let verification = parties.budi.verify_download(&document, "audit-certificate").await;

    assert_eq!(verification["verdict"], "valid");
}

#[tokio::test]
async fn a_draft_has_no_signed_file_or_audit_certificate() {
    let Parties { app: _app, siti, .. } = create_parties().await;

    let draft = siti.create_draft().await;

    for suffix in ["/signed-file", "/audit-certificate"] {
        siti.get(&draft.build_path(suffix)).await.expect_refusal(409, "document_not_sent");
    }
}

async fn erase_budi(Parties { app, budi, .. }: &Parties) {
    let connection = &mut *app.state.database.get().await.unwrap();
    erase_document_data(connection, &app.state, budi.id).await.unwrap();
}

#[tokio::test]
async fn erasure_removes_a_users_origins_and_keeps_the_evidence_intact() {
    let parties = create_parties().await;
    let document = create_completed_document(&parties).await;

    erase_budi(&parties).await;

    let events = &parties.siti.get_document(&document).await["auditEvents"];
    assert_eq!(pluck(events, "ip"), json!([null, null, null, "127.0.0.1", "127.0.0.1"]));
    assert_eq!(parties.app.count_rows("audit_event_origins WHERE latitude IS NOT NULL").await, 0);
    assert!(run_audit_check(&parties.app).await.status.success());
    assert_eq!(parties.siti.verify_download(&document, "signed-file").await["verdict"], "valid");
}

#[tokio::test]
async fn erasure_deletes_drafts_cancels_requests_and_blocks_open_steps() {
    let parties = create_parties().await;
    let Parties { app, siti, budi, .. } = &parties;
    budi.create_draft().await;
    let sent = budi.send_document("serial", &[as_signer(siti)]).await;
    let received = siti.send_document("serial", &[as_signer(budi)]).await;

    erase_budi(&parties).await;

    assert_eq!(app.count_rows("documents").await, 2);
    assert_eq!(siti.get_document(&sent).await["state"], "cancelled");
    assert_eq!(siti.get_document(&received).await["recipients"][0]["isBlocked"], true);
}

#[tokio::test]
async fn the_export_holds_a_users_own_events_and_no_draft_of_another() {
    let parties = create_parties().await;
    let Parties { app, siti, budi, .. } = &parties;
    let document = create_completed_document(&parties).await;
    siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(budi)]).await;

    let connection = &mut *app.state.database.get().await.unwrap();
    let export = export_document_data(connection, &app.state, budi.id).await.unwrap();

    assert_eq!(pluck(&export["documents"], "id"), json!([document.get_id()]));
    assert_eq!(pluck(&export["documents"][0]["auditEvents"], "lat"), json!([null, -6.9147]));
}
