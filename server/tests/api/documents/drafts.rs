use reqwest::Method;
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::documents::*;
use crate::support::{TestApp, TestResponse};

#[tokio::test]
async fn normalizes_the_contacts_of_recipients() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let recipients =
        [(" Dewi.L@Example.COM ".into(), "signer"), ("0812-3456-7890".into(), "reviewer")];

    let draft =
        siti.set_recipients(&siti.create_draft().await, "serial", &recipients).await.expect_ok();

    assert_eq!(
        pluck(&draft["recipients"], "contact"),
        json!(["dewi.l@example.com", "+6281234567890"])
    );
    assert_eq!(pluck(&draft["recipients"], "order"), json!([1, 2]));
}

#[tokio::test]
async fn names_a_contact_that_was_added_in_two_spellings() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let recipients = [("081234567890".into(), "signer"), ("+62 812 3456 7890".into(), "signer")];

    let response = siti.set_recipients(&siti.create_draft().await, "serial", &recipients).await;

    let refusal = response.expect_refusal(422, "duplicate_recipient");
    assert_eq!(refusal["message"], "+6281234567890 is already a recipient.");
}

#[tokio::test]
async fn points_to_the_recipient_whose_contact_is_invalid() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let recipients = [as_signer(&budi), ("021 5550123".into(), "signer")];

    let response = siti.set_recipients(&siti.create_draft().await, "serial", &recipients).await;

    let refusal = response.expect_refusal(422, "landline_not_supported");
    assert_eq!(refusal["details"]["field"], "recipients.1.contact");
}

#[tokio::test]
async fn refuses_a_phone_number_when_the_server_cannot_send_sms() {
    let app = TestApp::start_with(|_, dependencies| dependencies.sms_sender = None).await;
    let siti = app.create_user("Siti Rahmawati").await;
    let recipients = [("081234567890".into(), "signer")];

    let response = siti.set_recipients(&siti.create_draft().await, "serial", &recipients).await;

    response.expect_refusal(422, "sms_unavailable");
}

#[tokio::test]
async fn accepts_50_recipients_and_refuses_51() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let draft = siti.create_draft().await;
    let recipients: Vec<_> =
        (0..51).map(|index| (format!("p{index}@example.com"), "signer")).collect();

    siti.set_recipients(&draft, "serial", &recipients[..50]).await.expect_ok();
    siti.set_recipients(&draft, "serial", &recipients)
        .await
        .expect_refusal(422, "too_many_recipients");
}

#[tokio::test]
async fn keeps_only_the_fields_of_recipients_who_remain_signers() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let signers = [as_signer(&siti), as_signer(&budi), as_signer(&wayan)];
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &signers).await;

    let recipients = [as_signer(&wayan), as_reviewer(&budi)];
    let edited = siti.set_recipients(&draft, "parallel", &recipients).await.expect_ok();

    assert_eq!(edited["recipients"][0]["id"], draft.0["recipients"][2]["id"]);
    assert_eq!(edited["fields"], json!([draft.0["fields"][2]]));
    assert_eq!(siti.get_document(&draft).await, edited);
}

#[tokio::test]
async fn a_corrected_contact_keeps_its_fields() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;
    let recipient =
        json!({"contact": wayan.email, "role": "signer", "previousContact": budi.email});
    let body = json!({"sequence": "serial", "recipients": [recipient]});

    let edited = siti.put(&draft.build_path("/recipients"), body).await.expect_ok();

    assert_eq!(pluck(&edited["recipients"], "contact"), json!([wayan.email]));
    assert_eq!(edited["fields"], draft.0["fields"]);
}

#[tokio::test]
async fn a_contact_that_stays_passes_no_fields_to_a_correction() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;
    let recipients = json!([
        {"contact": wayan.email, "role": "signer", "previousContact": budi.email},
        {"contact": budi.email, "role": "signer"},
    ]);
    let body = json!({"sequence": "serial", "recipients": recipients});

    let edited = siti.put(&draft.build_path("/recipients"), body).await.expect_ok();

    assert_eq!(pluck(&edited["fields"], "recipientId"), json!([edited["recipients"][1]["id"]]));
}

#[tokio::test]
async fn returns_fields_exactly_as_placed() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;
    let mut field = json!({
        "recipientId": draft.0["recipients"][0]["id"], "type": "date", "page": 2,
        "x": 0.7, "y": 0.123_456_789, "w": 0.3, "h": 0.025,
    });

    siti.set_fields(&draft, &[field.clone()]).await.expect_ok();

    let fields = &siti.get_document(&draft).await["fields"];
    field["id"] = fields[0]["id"].clone();
    assert_eq!(*fields, json!([field]));
}

#[tokio::test]
async fn refuses_invalid_fields_and_keeps_the_stored_ones() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let recipients = [as_signer(&budi), as_reviewer(&wayan)];
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &recipients).await;

    for (key, value, code) in [
        ("page", json!(0), "field_outside_page"),
        ("page", json!(3), "field_outside_page"),
        ("x", json!(0.9), "field_outside_page"),
        ("y", json!(-0.1), "field_outside_page"),
        ("h", json!(0.001), "field_too_small"),
        ("recipientId", draft.0["recipients"][1]["id"].clone(), "field_without_signer"),
        ("recipientId", draft.0["id"].clone(), "field_without_signer"),
    ] {
        let mut field = create_field(&draft.0["recipients"][0], 1);
        field[key] = value;
        siti.set_fields(&draft, &[field]).await.expect_refusal(422, code);
    }

    assert_eq!(siti.get_document(&draft).await["fields"], draft.0["fields"]);
}

#[tokio::test]
async fn accepts_500_fields_and_refuses_501() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;
    let fields = vec![create_field(&draft.0["recipients"][0], 1); 501];

    siti.set_fields(&draft, &fields[..500]).await.expect_ok();
    siti.set_fields(&draft, &fields).await.expect_refusal(422, "too_many_fields");
}

#[tokio::test]
async fn replacing_the_file_keeps_the_fields_on_pages_that_remain() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;
    let signer = &draft.0["recipients"][0];
    siti.set_fields(&draft, &[create_field(signer, 1), create_field(signer, 2)]).await.expect_ok();

    let replaced = siti.replace_file(&draft, &create_blank_pdf(1)).await.expect_ok();

    assert_eq!(pluck(&replaced["fields"], "page"), json!([1]));
    assert_eq!(pluck(&replaced["auditEvents"], "action"), json!(["file_replaced", "created"]));
    assert_eq!(siti.download(&draft, "file").await, create_blank_pdf(1));
    assert_eq!(app.count_rows("files").await, 1);
}

#[tokio::test]
async fn renames_a_draft_in_the_list() {
    let Parties { app: _app, siti, .. } = create_parties().await;
    let draft = siti.create_draft().await;

    siti.patch(&draft.build_path(""), json!({"title": "Final lease"})).await.expect_ok();

    assert_eq!(
        pluck(&siti.list_documents("filter=drafts").await["items"], "title"),
        json!(["Final lease"])
    );
}

#[tokio::test]
async fn deleting_a_draft_leaves_nothing() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;

    siti.delete(&draft.build_path("")).await.expect_ok();

    for table in ["documents", "audit_events", "list_entries", "files"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn hides_a_draft_from_its_recipients() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;

    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;

    budi.get(&draft.build_path("")).await.expect_refusal(404, "not_found");
    assert_eq!(budi.list_documents("").await["items"], json!([]));
}

#[tokio::test]
async fn sending_needs_a_signer() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let draft =
        siti.prepare_draft(&siti.create_draft().await, "serial", &[as_reviewer(&budi)]).await;

    let response = siti.post_action(&draft, "send", json!({})).await;

    response.expect_refusal(422, "signer_required");
}

#[tokio::test]
async fn sending_names_the_signer_who_has_only_a_date_field() {
    let Parties { app: _app, siti, budi, wayan } = create_parties().await;
    let signers = [as_signer(&budi), as_signer(&wayan)];
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &signers).await;
    let mut fields = [0, 1].map(|index| create_field(&draft.0["recipients"][index], 1));
    fields[1]["type"] = json!("date");
    siti.set_fields(&draft, &fields).await.expect_ok();

    let response = siti.post_action(&draft, "send", json!({})).await;

    let refusal = response.expect_refusal(422, "signature_field_required");
    assert_eq!(refusal["details"]["recipientId"], draft.0["recipients"][1]["id"]);
}

#[tokio::test]
async fn sending_needs_a_verified_identity() {
    let Parties { app, budi, .. } = create_parties().await;
    let sender = app.create_user_with("Sukarni", |user| user.is_verified = false).await;
    let draft =
        sender.prepare_draft(&sender.create_draft().await, "serial", &[as_signer(&budi)]).await;

    let response = sender.post_action(&draft, "send", json!({})).await;

    assert_eq!(draft.0["allowedActions"]["send"]["reasonCode"], "identity_not_verified");
    response.expect_refusal(403, "identity_not_verified");
}

#[tokio::test]
async fn sends_without_a_request_body() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&budi)]).await;

    let response =
        TestResponse::receive(siti.build_request(Method::POST, &draft.build_path("/send"))).await;

    assert_eq!(response.expect_ok()["state"], "in_progress");
}

#[tokio::test]
async fn refuses_every_edit_after_sending() {
    let Parties { app: _app, siti, budi, .. } = create_parties().await;
    let document = siti.send_document("serial", &[as_signer(&budi)]).await;

    let responses = [
        siti.patch(&document.build_path(""), json!({"title": "Other"})).await,
        siti.replace_file(&document, &create_blank_pdf(1)).await,
        siti.set_recipients(&document, "serial", &[]).await,
        siti.set_fields(&document, &[]).await,
        siti.delete(&document.build_path("")).await,
    ];

    for response in responses {
        response.expect_refusal(409, "document_already_sent");
    }
}

#[tokio::test]
async fn duplicates_a_completed_document_as_a_draft_that_can_be_sent() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let original = siti.send_document("parallel", &[as_signer(&budi)]).await;
    app.sign(&budi, &original).await;

    let copy = TestDocument(siti.post_action(&original, "duplicate", json!({})).await.expect_ok());

    assert_eq!((&copy.0["state"], &copy.0["sequence"]), (&json!("draft"), &json!("parallel")));
    assert_eq!(pluck(&copy.0["recipients"], "state"), json!(["waiting"]));
    assert_eq!(pluck(&copy.0["auditEvents"], "action"), json!(["created"]));
    siti.post_action(&copy, "send", json!({})).await.expect_ok();
    assert_eq!(app.sign(&budi, &copy).await["state"], "completed");
}

#[tokio::test]
async fn keeps_a_duplicates_file_when_the_original_is_deleted() {
    let Parties { app, siti, .. } = create_parties().await;
    let original = siti.create_draft().await;
    let copy = TestDocument(siti.post_action(&original, "duplicate", json!({})).await.expect_ok());

    siti.delete(&original.build_path("")).await.expect_ok();

    app.wait_for_jobs().await;
    assert_eq!(siti.download(&copy, "file").await, create_blank_pdf(2));
}
