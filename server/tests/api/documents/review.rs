//! Approving, returning, declining and cancelling.

use serde_json::json;

use super::{Parties, create_parties};
use crate::support::documents::*;

/// Returns a document that Budi has signed and Wayan has then returned.
async fn create_returned_document(parties: &Parties) -> TestDocument {
    let Parties { app, siti, budi, wayan } = parties;
    let document = siti.send_document("serial", &[as_signer(budi), as_reviewer(wayan)]).await;
    app.sign(budi, &document).await;
    wayan.return_document(&document).await.expect_ok();
    document
}

#[tokio::test]
async fn a_final_approval_completes_the_document_with_a_timestamp() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_reviewer(&wayan)]).await;
    app.sign(&budi, &document).await;

    let approved = wayan.approve(&document).await.expect_ok();

    let verification = siti.verify_download(&document, "signed-file").await;
    assert_eq!(approved["state"], "completed");
    assert_eq!(verification["verdict"], "valid");
    assert_eq!(pluck(&verification["signatures"], "type"), json!(["signature", "timestamp"]));
}

#[tokio::test]
async fn a_recipient_acts_only_in_their_role() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;

    let document = siti.send_document("parallel", &[as_signer(&budi), as_reviewer(&wayan)]).await;

    budi.approve(&document).await.expect_refusal(403, "action_not_allowed");
    wayan.request_signing_challenge(&[&document]).await.expect_refusal(403, "action_not_allowed");
}

#[tokio::test]
async fn a_return_needs_a_note_of_ten_characters() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_reviewer(&wayan), as_signer(&budi)]).await;

    for note in [json!(null), json!("          "), json!("  Too short  ")] {
        let response = wayan
            .post_action(&document, "review", json!({"decision": "return", "note": note}))
            .await;

        response.expect_refusal(422, "note_too_short");
    }
}

#[tokio::test]
async fn the_sender_gets_a_returned_document_as_a_draft_with_the_note() {
    let parties = create_parties().await;

    let document = create_returned_document(&parties).await;

    let draft = parties.siti.get_document(&document).await;
    assert_eq!(draft["state"], "draft");
    assert_eq!(draft["returnNote"]["note"], RETURN_NOTE);
    assert_eq!(draft["returnNote"]["reviewerName"], "Wayan Sudiarta");
    assert_eq!(pluck(&draft["recipients"], "state"), json!(["waiting", "waiting"]));
    assert_eq!(draft["fields"][0]["recipientId"], draft["recipients"][0]["id"]);
    assert_eq!(parties.siti.list_statuses("drafts").await, json!(["returned"]));
}

#[tokio::test]
async fn a_returned_draft_also_needs_the_senders_action() {
    let parties = create_parties().await;
    parties.siti.create_draft().await;

    create_returned_document(&parties).await;

    let list = parties.siti.list_documents("filter=need_action").await;
    assert_eq!(pluck(&list["items"], "displayStatus"), json!(["returned"]));
    assert_eq!([&list["filterCounts"]["needAction"], &list["filterCounts"]["drafts"]], [1, 2]);
    let accounts = parties.siti.get("/accounts").await.expect_ok();
    assert_eq!(accounts["accounts"][0]["waitingDocumentCount"], 1);
}

#[tokio::test]
async fn a_return_is_mailed_with_its_note_to_everyone_but_the_reviewer() {
    let parties = create_parties().await;

    create_returned_document(&parties).await;

    for party in [&parties.siti, &parties.budi] {
        let mail = &parties.app.list_messages(&party.email).await[0];
        assert!(mail.body.starts_with("Wayan Sudiarta returned “Lease 2027”"), "{}", mail.body);
        assert!(mail.body.contains(RETURN_NOTE));
    }
    assert_eq!(parties.app.list_document_subjects(&parties.wayan.email).await.len(), 1);
}

#[tokio::test]
async fn recipients_keep_the_returned_run_and_see_no_later_edit() {
    let parties = create_parties().await;
    let Parties { siti, budi, .. } = &parties;
    let document = create_returned_document(&parties).await;
    let view_before = budi.get_document(&document).await;

    siti.patch(&document.build_path(""), json!({"title": "Second attempt"})).await.expect_ok();
    siti.replace_file(&document, &create_blank_pdf(5)).await.expect_ok();

    assert_eq!(budi.get_document(&document).await, view_before);
    assert_eq!(view_before["allowedActions"]["edit"], json!(null));
    assert_eq!(budi.list_statuses("declined").await, json!(["returned"]));
    assert_eq!(budi.download(&document, "file").await, create_blank_pdf(2));
}

#[tokio::test]
async fn the_next_run_starts_from_the_base_file_and_everyone_acts_again() {
    let parties = create_parties().await;
    let Parties { app, siti, budi, wayan } = &parties;
    let document = create_returned_document(&parties).await;
    siti.replace_file(&document, &create_blank_pdf(3)).await.expect_ok();

    let resent = TestDocument(siti.post_action(&document, "send", json!({})).await.expect_ok());

    assert_eq!(budi.get_document(&resent).await["returnNote"]["note"], RETURN_NOTE);
    assert_ne!(resent.0["statusUrl"], document.0["statusUrl"]);
    app.sign(budi, &resent).await;
    wayan.approve(&resent).await.expect_ok();
    let verification = siti.verify_download(&resent, "signed-file").await;
    assert_eq!(verification["verdict"], "valid");
    assert_eq!(pluck(&verification["signatures"], "type"), json!(["signature", "timestamp"]));
}

#[tokio::test]
async fn a_recipient_who_is_left_out_of_the_next_run_does_not_see_it() {
    let parties = create_parties().await;
    let Parties { siti, budi, wayan, .. } = &parties;
    let document = create_returned_document(&parties).await;

    siti.send_draft(&document, "serial", &[as_signer(wayan)]).await;

    let view = budi.get_document(&document).await;
    assert_eq!(view["displayStatus"], "returned");
    assert_eq!(view["auditEvents"][0]["action"], "returned");
}

#[tokio::test]
async fn deleting_a_returned_draft_keeps_the_returned_run_as_evidence() {
    let parties = create_parties().await;
    let Parties { siti, budi, .. } = &parties;
    let document = create_returned_document(&parties).await;

    siti.delete(&document.build_path("")).await.expect_ok();

    assert_eq!(siti.list_statuses("drafts").await, json!([]));
    assert_eq!(siti.list_statuses("declined").await, json!(["returned"]));
    let verification = budi.verify_download(&document, "signed-file").await;
    assert_eq!(pluck(&verification["signatures"], "isIntact"), json!([true]));
}

#[tokio::test]
async fn a_decline_ends_the_document_and_tells_the_sender_why() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("parallel", &[as_signer(&budi), as_signer(&wayan)]).await;

    let declined = budi
        .post_action(&document, "decline", json!({"reason": "<b>Too high</b>"}))
        .await
        .expect_ok();

    let mail = &app.list_messages(&siti.email).await[0];
    assert_eq!(declined["state"], "declined");
    assert_eq!(pluck(&declined["recipients"], "state"), json!(["declined", "waiting"]));
    assert!(mail.body.contains("<b>Too high</b>"));
    assert!(!mail.html.as_ref().unwrap().contains("<b>Too high"));
    wayan.request_signing_challenge(&[&document]).await.expect_refusal(409, "document_closed");
}

#[tokio::test]
async fn a_decline_needs_a_reason() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    let response = budi.post_action(&document, "decline", json!({"reason": " \n "})).await;

    response.expect_refusal(422, "reason_required");
}

#[tokio::test]
async fn a_cancellation_is_mailed_only_to_those_whose_turn_had_come() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi), as_signer(&wayan)]).await;

    siti.post_action(&document, "cancel", json!({})).await.expect_ok();

    let subjects = app.list_document_subjects(&budi.email).await;
    assert!(subjects.contains(&"Siti Rahmawati cancelled “Lease 2027”".to_owned()));
    assert!(app.list_document_subjects(&wayan.email).await.is_empty());
    assert_eq!(wayan.list_statuses("declined").await, json!(["cancelled"]));
}

#[tokio::test]
async fn only_a_document_in_progress_can_be_cancelled() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let (draft, completed) =
        (siti.create_draft().await, siti.send_document("serial", &[as_signer(&budi)]).await);
    app.sign(&budi, &completed).await;

    siti.post_action(&draft, "cancel", json!({})).await.expect_refusal(409, "document_not_sent");
    siti.post_action(&completed, "cancel", json!({})).await.expect_refusal(409, "document_closed");
}

#[tokio::test]
async fn repeating_a_decision_returns_the_same_result() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    for (user, action, body) in [
        (&wayan, "review", json!({"decision": "approve"})),
        (&wayan, "review", json!({"decision": "return", "note": RETURN_NOTE})),
        (&wayan, "decline", json!({"reason": "No"})),
        (&siti, "cancel", json!({})),
    ] {
        let document = siti.send_document("serial", &[as_reviewer(&wayan), as_signer(&budi)]).await;
        let first_result = user.post_action(&document, action, body.clone()).await.expect_ok();

        let second_result = user.post_action(&document, action, body).await.expect_ok();

        assert_eq!(second_result, first_result, "{action}");
    }
}

#[tokio::test]
async fn an_unverified_recipient_is_told_neither_who_returned_a_document_nor_why() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let sukarni = app.create_user_with("Sukarni", |user| user.is_verified = false).await;
    let invitee = "dewi@example.com";
    let recipients = [as_reviewer(&budi), as_signer(&sukarni), (invitee.to_owned(), "signer")];
    let document = siti.send_document("parallel", &recipients).await;
    app.wait_for_jobs().await;

    budi.return_document(&document).await.expect_ok();

    for contact in [&sukarni.email, invitee] {
        let body = &app.list_messages(contact).await[0].body;
        assert!(body.starts_with("Another recipient returned"), "{body}");
        assert!(!body.contains(RETURN_NOTE), "{body}");
    }
}
