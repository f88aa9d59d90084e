use absah_pades::{
    MAX_SIGNATURE_COUNT, MAX_UPLOAD_PAGE_COUNT, MAX_UPLOAD_SIZE_BYTES, MAX_VERIFY_PAGE_COUNT,
    MAX_VERIFY_SIZE_BYTES,
};
use absah_server::services::download::MAX_DOWNLOAD_COUNT_PER_USER;
use reqwest::Method;

use super::CappedServer;
use super::bombs::create_pdf_decompression_bomb;
use crate::support::documents::*;
use crate::support::pdf_signing::{send_file, sign_as};
use crate::support::{TestResponse, TestUser};

async fn start_with_user() -> (CappedServer, TestUser) {
    let server = CappedServer::start().await;
    let siti = server.create_user("Siti", true).await;
    (server, siti)
}

async fn verify_file(server: &CappedServer, file: &[u8]) -> TestResponse {
    server.create_anonymous_client().post_form("/verify", create_upload_form("", file)).await
}

/// Uploads `file`, and returns the limit that the refusal of `field_count` fields names.
async fn exceed_field_limit(file: &[u8], field_count: usize) -> serde_json::Value {
    let (server, siti) = start_with_user().await;
    let draft = TestDocument(siti.upload(DOCUMENT_TITLE, file).await.expect_ok());
    let draft = siti.prepare_draft(&draft, "serial", &[as_signer(&siti)]).await;
    let fields = vec![create_field(&draft.0["recipients"][0], 1); field_count];
    let request = siti.set_fields(&draft, &fields);
    server.expect_refusal(request, 422, "too_many_fields").await["limit"].take()
}

#[tokio::test]
async fn refuses_an_upload_over_the_size_limit() {
    let (server, siti) = start_with_user().await;
    let file = vec![0; MAX_UPLOAD_SIZE_BYTES + 1];

    let details = server.expect_refusal(siti.upload("Scan", &file), 413, "file_too_large").await;

    assert_eq!(details["maxMegabytes"], 20);
}

#[tokio::test]
async fn refuses_an_upload_over_the_page_limit() {
    let (server, siti) = start_with_user().await;
    let file = create_blank_pdf(MAX_UPLOAD_PAGE_COUNT + 1);

    let details = server.expect_refusal(siti.upload("Scan", &file), 422, "too_many_pages").await;

    assert_eq!(details["maxPageCount"], 100);
}

#[tokio::test]
async fn refuses_a_decompression_bomb_as_an_upload() {
    let (server, siti) = start_with_user().await;

    let file = create_pdf_decompression_bomb();

    server.expect_refusal(siti.upload("Scan", &file), 422, "pdf_too_complex").await;
}

#[tokio::test]
async fn refuses_a_file_to_verify_over_the_size_limit() {
    let server = CappedServer::start().await;
    let file = vec![0; MAX_VERIFY_SIZE_BYTES + 1];

    let details = server.expect_refusal(verify_file(&server, &file), 413, "file_too_large").await;

    assert_eq!(details["maxMegabytes"], 40);
}

#[tokio::test]
async fn refuses_a_file_to_verify_over_the_page_limit() {
    let server = CappedServer::start().await;
    let file = create_blank_pdf(MAX_VERIFY_PAGE_COUNT + 1);

    let details = server.expect_refusal(verify_file(&server, &file), 422, "too_many_pages").await;

    assert_eq!(details["maxPageCount"], 2000);
}

#[tokio::test]
async fn refuses_a_file_to_verify_over_the_signature_limit() {
    let server = CappedServer::start().await;
    let signature = "9 0 obj << /ByteRange [0 1 2 3] /Contents <00> >> endobj\n";
    let file = format!("%PDF-1.7\n{}", signature.repeat(MAX_SIGNATURE_COUNT + 1));

    let request = verify_file(&server, file.as_bytes());
    let details = server.expect_refusal(request, 422, "too_many_signatures").await;

    assert_eq!(details["maxSignatureCount"], 200);
}

#[tokio::test]
async fn refuses_a_decompression_bomb_as_a_file_to_verify() {
    let server = CappedServer::start().await;

    let file = create_pdf_decompression_bomb();

    server.expect_refusal(verify_file(&server, &file), 422, "pdf_too_complex").await;
}

#[tokio::test]
async fn refuses_51_recipients() {
    let (server, siti) = start_with_user().await;
    let draft = siti.create_draft().await;
    let recipients: Vec<_> =
        (0..51).map(|index| (format!("signer{index}@example.com"), "signer")).collect();

    let request = siti.set_recipients(&draft, "serial", &recipients);
    let details = server.expect_refusal(request, 422, "too_many_recipients").await;

    assert_eq!(details["limit"], 50);
}

#[tokio::test]
async fn refuses_501_fields() {
    assert_eq!(exceed_field_limit(&create_blank_pdf(1), 501).await, 500);
}

#[tokio::test]
async fn refuses_51_fields_on_a_signed_upload() {
    let mut file = send_file(create_blank_pdf(1), &["budi"]);
    sign_as(&mut file, "budi", "Budi");

    assert_eq!(exceed_field_limit(&file, 51).await, 50);
}

#[tokio::test]
async fn refuses_a_signing_challenge_for_51_documents() {
    let (server, siti) = start_with_user().await;
    let document = siti.send_document("serial", &[as_signer(&siti)]).await;

    let documents = [&document; 51];
    let request = siti.request_signing_challenge(&documents);
    let details = server.expect_refusal(request, 422, "too_many_documents").await;

    assert_eq!(details["maxDocumentCount"], 50);
}

#[tokio::test]
async fn serves_a_download_while_others_of_over_twice_the_cap_are_unread() {
    let (server, siti) = start_with_user().await;
    let readers = [server.create_user("Budi", true).await, server.create_user("Dewi", true).await];
    let draft = siti.upload("Scan", &create_padded_pdf(1, 19_000_000)).await.expect_ok();
    let recipients = readers.each_ref().map(as_signer);
    let document = siti.send_draft(&TestDocument(draft), "parallel", &recipients).await;
    let mut unread_responses = Vec::new();
    for reader in readers.iter().cycle().take(readers.len() * MAX_DOWNLOAD_COUNT_PER_USER) {
        let request = reader.build_request(Method::GET, &document.build_path("/file"));
        unread_responses.push(request.send().await.unwrap().error_for_status().unwrap());
    }

    let file = siti.download(&document, "file").await;

    assert_eq!(compute_sha256(&file), document.0["sha256"]);
}
