use absah_pades::MAX_UPLOAD_SIZE_BYTES;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use uuid::Uuid;

use super::{Parties, create_parties};
use crate::support::documents::*;
use crate::support::pdf::{PagePdf, build_annotated_pdf, build_encrypted_pdf};
use crate::support::{TestApp, TestUser};

async fn create_sender() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let sender = app.create_user("Siti Rahmawati").await;
    (app, sender)
}

#[tokio::test]
async fn stores_an_ordinary_pdf_unchanged() {
    let (_app, sender) = create_sender().await;
    let pdf = create_blank_pdf(3);

    let draft = TestDocument(sender.upload("Lease", &pdf).await.expect_ok());

    assert_eq!(draft.0["state"], "draft");
    assert_eq!(draft.0["pageCount"], 3);
    assert_eq!(draft.0["sha256"], compute_sha256(&pdf));
    assert_eq!(sender.download(&draft, "file").await, pdf);
}

#[tokio::test]
async fn reports_page_sizes_as_displayed() {
    let (_app, sender) = create_sender().await;
    let pdf = PagePdf { page_entries: "/CropBox[-0 42 500 842]/Rotate 90", ..PagePdf::default() };

    let draft = sender.upload("Scan", &pdf.build()).await.expect_ok();

    assert_eq!(draft["pages"], json!([{"width": 800.0, "height": 500.0}]));
}

#[tokio::test]
async fn refuses_a_file_that_differs_from_its_hash() {
    let (_app, sender) = create_sender().await;
    let file = Part::bytes(create_blank_pdf(1)).file_name("lease.pdf");
    let form =
        Form::new().text("title", "Lease").text("sha256", compute_sha256(b"x")).part("file", file);

    let response = sender.post_form("/documents", form).await;

    response.expect_refusal(422, "hash_mismatch");
}

#[tokio::test]
async fn refuses_files_that_are_not_pdfs_and_stores_nothing() {
    let (app, sender) = create_sender().await;

    for bytes in [&b"\xFF\xD8\xFF\xE0\x00\x10JFIF"[..], b"PK\x03\x04word/document.xml", b""] {
        sender.upload("Renamed", bytes).await.expect_refusal(422, "not_a_pdf");
    }

    assert_eq!(app.count_rows("files").await, 0);
}

#[tokio::test]
async fn refuses_an_encrypted_file_with_the_reason() {
    let (_app, sender) = create_sender().await;

    for (user_password, code) in [("secret", "pdf_password_protected"), ("", "pdf_restricted")] {
        let response = sender.upload("Encrypted", &build_encrypted_pdf(user_password)).await;

        response.expect_refusal(422, code);
    }
}

#[tokio::test]
async fn accepts_100_pages_and_refuses_101() {
    let (_app, sender) = create_sender().await;

    sender.upload("Long", &create_blank_pdf(100)).await.expect_ok();
    sender.upload("Longer", &create_blank_pdf(101)).await.expect_refusal(422, "too_many_pages");
}

#[tokio::test]
async fn refuses_a_file_over_the_size_limit() {
    let (_app, sender) = create_sender().await;

    let response = sender.upload("Large", &vec![b' '; MAX_UPLOAD_SIZE_BYTES + 1]).await;

    response.expect_refusal(413, "file_too_large");
}

#[tokio::test]
async fn refuses_a_user_who_is_over_the_hourly_limit() {
    let (app, sender) = create_sender().await;
    sender.create_draft().await;
    app.execute_sql("UPDATE rate_limits SET request_count = 300").await.unwrap();

    sender.upload("Lease", &create_blank_pdf(1)).await.expect_refusal(429, "too_many_requests");
}

#[tokio::test]
async fn puts_a_title_on_one_line() {
    let (_app, sender) = create_sender().await;

    let draft = sender.upload(" <b>100%_)\\\r\nSewa 🏠 ", &create_blank_pdf(1)).await.expect_ok();

    assert_eq!(draft["title"], "<b>100%_)\\ Sewa 🏠");
}

#[tokio::test]
async fn refuses_a_blank_title() {
    let (_app, sender) = create_sender().await;

    let response = sender.upload("   ", &create_blank_pdf(1)).await;

    assert_eq!(response.expect_refusal(422, "text_required")["details"]["field"], "title");
}

#[tokio::test]
async fn concurrent_retries_with_one_draft_id_create_one_draft() {
    let (app, sender) = create_sender().await;
    let draft_id = Uuid::new_v4().to_string();
    let upload = || {
        let form = create_upload_form("Lease", &create_blank_pdf(1));
        sender.post_form("/documents", form.text("draftId", draft_id.clone()))
    };

    let (first, second) = tokio::join!(upload(), upload());

    assert_eq!(first.expect_ok(), second.expect_ok());
    assert_eq!((app.count_rows("documents").await, app.count_rows("files").await), (1, 1));
}

#[tokio::test]
async fn records_both_hashes_of_a_normalized_upload() {
    let (app, sender) = create_sender().await;
    let pdf = [&b"junk before the header\n"[..], &create_blank_pdf(1)].concat();

    let draft = TestDocument(sender.upload("Scan", &pdf).await.expect_ok());

    let base_sha256 = compute_sha256(&sender.download(&draft, "file").await);
    let query = "SELECT concat(evidence->>'uploaded_sha256', ' ', evidence->>'base_sha256') FROM audit_events";
    assert_eq!(draft.0["isNormalized"], true);
    assert_eq!(draft.0["sha256"], base_sha256);
    assert_eq!(
        app.query_text(query).await.unwrap(),
        format!("{} {base_sha256}", compute_sha256(&pdf))
    );
}

#[tokio::test]
async fn signs_an_upload_that_had_a_filled_form() {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let pdf = build_annotated_pdf("/Subtype/Widget/FT/Tx/T(name)/V(Budi)/DA(/Helv 12 Tf 0 g)", &[]);
    let draft = TestDocument(siti.upload("Form", &pdf).await.expect_ok());
    let document = siti.send_draft(&draft, "serial", &[as_signer(&budi)]).await;

    app.sign(&budi, &document).await;

    assert_eq!(siti.verify_download(&document, "signed-file").await["verdict"], "valid");
}

#[tokio::test]
async fn countersigning_keeps_a_signed_upload_as_a_valid_prefix() {
    let Parties { app, siti, budi, wayan } = create_parties().await;
    let original = siti.send_document("serial", &[as_signer(&budi)]).await;
    app.sign(&budi, &original).await;
    let signed_pdf = siti.download(&original, "signed-file").await;
    let draft = TestDocument(siti.upload("Countersign", &signed_pdf).await.expect_ok());
    let document = siti.prepare_draft(&draft, "serial", &[as_signer(&wayan)]).await;
    // On page 1, the field would cover the first signature, which sending refuses.
    siti.set_fields(&document, &[create_field(&document.0["recipients"][0], 2)]).await.expect_ok();
    siti.post_action(&document, "send", json!({})).await.expect_ok();

    app.sign(&wayan, &document).await;

    let verification = siti.verify_download(&document, "signed-file").await;
    assert_eq!(pluck(&draft.0["existingSignatures"], "signerName"), json!(["Budi Santoso"]));
    assert!(siti.download(&document, "signed-file").await.starts_with(&signed_pdf));
    assert_eq!(verification["verdict"], "valid");
    assert_eq!(
        pluck(&verification["signatures"], "type"),
        json!(["signature", "timestamp", "signature", "timestamp"]),
    );
}

/// Uploads a file that is signed on page 1, and places a signer's field over that signature.
async fn prepare_signed_upload() -> (TestApp, TestUser, TestDocument) {
    let Parties { app, siti, budi, .. } = create_parties().await;
    let original = siti.send_document("serial", &[as_signer(&budi)]).await;
    app.sign(&budi, &original).await;
    let signed_pdf = siti.download(&original, "signed-file").await;
    let draft = TestDocument(siti.upload("Countersign", &signed_pdf).await.expect_ok());
    let draft = siti.prepare_draft(&draft, "serial", &[as_signer(&budi)]).await;
    (app, siti, draft)
}

#[tokio::test]
async fn refuses_to_send_a_field_over_an_earlier_signature() {
    let (_app, siti, draft) = prepare_signed_upload().await;

    let response = siti.post_action(&draft, "send", json!({})).await;

    let refusal = response.expect_refusal(422, "field_covers_signed_content");
    assert_eq!(refusal["details"]["pageNumber"], 1);
}

#[tokio::test]
async fn refuses_to_send_a_field_over_a_quarter_of_a_signed_page() {
    let (_app, siti, draft) = prepare_signed_upload().await;
    let mut field = create_field(&draft.0["recipients"][0], 2);
    for (key, value) in [("x", 0.0), ("y", 0.0), ("w", 0.6), ("h", 0.5)] {
        field[key] = json!(value);
    }
    siti.set_fields(&draft, &[field]).await.expect_ok();

    let response = siti.post_action(&draft, "send", json!({})).await;

    assert_eq!(response.expect_refusal(422, "field_too_large")["details"]["pageNumber"], 2);
}

#[tokio::test]
async fn allows_only_50_fields_on_a_signed_upload() {
    let (_app, siti, draft) = prepare_signed_upload().await;

    let response =
        siti.set_fields(&draft, &vec![create_field(&draft.0["recipients"][0], 1); 51]).await;

    assert_eq!(response.expect_refusal(422, "too_many_fields")["details"]["limit"], 50);
}

#[tokio::test]
async fn names_a_download_after_its_title_in_both_encodings() {
    let (_app, sender) = create_sender().await;
    let draft = sender.upload("../Sewa \"A\"\\B 🏠", &create_blank_pdf(1)).await.expect_ok();

    let response = sender.get(&TestDocument(draft).build_path("/file")).await;

    assert_eq!(response.headers["content-type"], "application/pdf");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"Sewa A B _.pdf\"; filename*=UTF-8''Sewa%20A%20B%20%F0%9F%8F%A0.pdf",
    );
}
