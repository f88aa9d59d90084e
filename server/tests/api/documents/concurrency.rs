use futures_util::future::join_all;
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::TestApp;
use crate::support::documents::*;

const COMPLETION_SUBJECT: &str = "“Lease 2027” is complete";

#[tokio::test]
async fn twenty_parallel_signers_give_twenty_valid_signatures_and_one_completion() {
    let app = TestApp::start().await;
    let sender = app.create_user("Siti Rahmawati").await;
    let mut signers = Vec::new();
    for number in 1..=20 {
        signers.push(app.create_user(&format!("Signer{number}")).await);
    }
    let recipients: Vec<_> = signers.iter().map(as_signer).collect();
    let document = sender.send_document("parallel", &recipients).await;
    let mut otps = Vec::new();
    for signer in &signers {
        otps.push(app.request_signing_otp(signer, &[&document]).await);
    }

    let requests =
        signers.iter().zip(&otps).map(|(signer, otp)| signer.sign_with_otp(&document, otp));
    let responses = join_all(requests).await;

    let completed =
        responses.iter().filter(|response| response.expect_ok()["state"] == "completed");
    assert_eq!(completed.count(), 1);
    let verification = sender.verify_download(&document, "signed-file").await;
    let mut expected_types = vec!["signature"; 20];
    expected_types.push("timestamp");
    assert_eq!(verification["verdict"], "valid");
    assert_eq!(pluck(&verification["signatures"], "type"), json!(expected_types));
    assert_eq!(app.count_rows("audit_events WHERE action = 'completed'").await, 1);
    for party in signers.iter().chain([&sender]) {
        let subjects = app.list_document_subjects(&party.email).await;
        assert_eq!(subjects.iter().filter(|subject| *subject == COMPLETION_SUBJECT).count(), 1);
    }
}

#[tokio::test]
async fn signing_five_times_at_once_gives_one_signature() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;

    let responses = join_all((0..5).map(|_| budi.sign_with_otp(&document, &otp))).await;

    let expected = budi.get_document(&document).await;
    assert!(responses.iter().all(|response| response.expect_ok() == expected));
    let verification = siti.verify_download(&document, "signed-file").await;
    assert_eq!(pluck(&verification["signatures"], "signerName"), json!(["Budi Santoso"]));
    assert_eq!(app.list_document_subjects(&wayan.email).await.len(), 1);
}

#[tokio::test]
async fn fifty_wrong_codes_at_once_count_as_five_and_end_the_otp() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;
    let otp = app.request_signing_otp(&budi, &[&document]).await;
    let wrong_otp = if otp == "000000" { "000001" } else { "000000" };

    let responses = join_all((0..50).map(|_| budi.sign_with_otp(&document, wrong_otp))).await;

    let checked = responses.iter().filter(|response| response.json()["code"] == "wrong_code");
    assert_eq!(checked.count(), 5);
    budi.sign_with_otp(&document, &otp).await.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn sending_twice_at_once_sends_once() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;

    let responses = join_all((0..2).map(|_| siti.post_action(&draft, "send", json!({})))).await;

    assert_eq!(responses[0].expect_ok(), responses[1].expect_ok());
    assert_eq!(app.count_rows("revisions").await, 1);
    assert_eq!(app.list_document_subjects(&budi.email).await.len(), 1);
}

/// Races the last signature against `action` of the sender or the signer, and checks that exactly
/// one of them took effect, in the state, the audit trail and the PDF.
async fn race_last_signature(action: &str, ended_state: &str) {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let rival = if action == "cancel" { &siti } else { &budi };
    // Signing makes more queries before it locks the document, so a rival that starts at the same
    // moment nearly always wins. Requests in front of the rival vary the order.
    for preceding_request_count in 0..5 {
        let document = siti.send_document("serial", &[as_signer(&budi)]).await;
        let otp = app.request_signing_otp(&budi, &[&document]).await;
        let end_document = async {
            for _ in 0..preceding_request_count {
                siti.list_documents("").await;
            }
            rival.post_action(&document, action, json!({"reason": "Changed my mind"})).await
        };

        let (signing, ending) = tokio::join!(budi.sign_with_otp(&document, &otp), end_document);

        let (loser, state, event_count, signature_count) = match signing.status {
            200 => (ending, "completed", 4, 2),
            _ => (signing, ended_state, 3, 0),
        };
        loser.expect_refusal(409, "document_closed");
        let result = siti.get_document(&document).await;
        let signatures = &siti.verify_download(&document, "signed-file").await["signatures"];
        assert_eq!(result["state"], state);
        assert_eq!(result["auditEvents"].as_array().unwrap().len(), event_count);
        assert_eq!(signatures.as_array().unwrap().len(), signature_count);
    }
}

#[tokio::test]
async fn cancelling_during_the_last_signature_has_one_outcome() {
    race_last_signature("cancel", "cancelled").await;
}

#[tokio::test]
async fn declining_during_the_last_signature_has_one_outcome() {
    race_last_signature("decline", "declined").await;
}

#[tokio::test]
async fn two_reviewers_who_return_at_once_create_one_draft() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let recipients = [as_signer(&siti), as_reviewer(&budi), as_reviewer(&wayan)];
    let document = siti.send_document("parallel", &recipients).await;

    let (first, second) =
        tokio::join!(budi.return_document(&document), wayan.return_document(&document));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
    assert_eq!(app.count_rows("workflow_runs").await, 2);
}

#[tokio::test]
async fn opening_twice_at_once_records_one_event() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    tokio::join!(budi.get_document(&document), budi.download(&document, "file"));

    assert_eq!(app.count_rows("audit_events WHERE action = 'opened'").await, 1);
}
