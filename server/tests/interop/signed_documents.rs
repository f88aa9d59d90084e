//! Outside validators judge what two users sign through the HTTP API.

use std::path::Path;

use serde_json::Value;

use crate::authority_tools::run_tool;
use crate::support::documents::{TestDocument, as_signer, compute_sha256, pluck};
use crate::support::{TestApp, TestUser};

const PYHANKO_SCRIPT: &str =
    include_str!("../../crates/pades/tests/interop/validate_with_pyhanko.py");
const TITLE: &str = "Sewa <b>100%_)\\ Nguyễn";

fn read_corpus_file(name: &str) -> Vec<u8> {
    let directory = std::env::var("ABSAH_REFERENCE_DIRECTORY")
        .expect("ABSAH_REFERENCE_DIRECTORY must name the directory of reference files");
    std::fs::read(Path::new(&directory).join("corpus").join(name)).unwrap()
}

/// Has two users sign a PDF from Word, and writes it as `signed.pdf` in the data directory.
async fn complete_word_document(app: &TestApp) -> (TestUser, TestDocument) {
    let (siti, budi) =
        (app.create_user("Siti Nur’aini").await, app.create_user("Budi Santoso").await);
    let upload = read_corpus_file("unsigned/word-365-hybrid-xref.pdf");
    let draft = TestDocument(siti.upload(TITLE, &upload).await.expect_ok());
    let document = siti.send_draft(&draft, "serial", &[as_signer(&siti), as_signer(&budi)]).await;
    app.sign(&siti, &document).await;
    let document = TestDocument(app.sign(&budi, &document).await);
    app.write_file("signed.pdf", siti.download(&document, "signed-file").await);
    (siti, document)
}

#[tokio::test]
async fn pdfsig_finds_both_signatures_valid() {
    let app = TestApp::start().await;
    complete_word_document(&app).await;

    // pdfsig cannot verify the document timestamp, which some versions report as a failure.
    let (Ok(report) | Err(report)) = run_tool(&app, "pdfsig -no-ocsp -nocert signed.pdf").await;

    assert_eq!(report.matches("Signature is Valid.").count(), 2, "{report}");
}

#[tokio::test]
async fn pyhanko_finds_both_signatures_intact_trusted_and_unmodified() {
    let app = TestApp::start().await;
    complete_word_document(&app).await;
    app.write_file("root.pem", app.create_anonymous_client().get("/pki/root.pem").await.body);
    app.write_file("validate.py", PYHANKO_SCRIPT);

    let output = run_tool(&app, "python3 validate.py signing-time root.pem signed.pdf").await;

    let results: Value = serde_json::from_str(&output.unwrap()).unwrap();
    for key in ["isIntact", "isTrusted", "isWithinPermissions"] {
        assert_eq!(pluck(&results, key), Value::from([true; 2]), "{key}");
    }
    assert_eq!(pluck(&results, "suspiciousModification"), Value::from([(); 2]));
}

#[tokio::test]
async fn qpdf_has_no_warning_about_the_signed_file() {
    let app = TestApp::start().await;
    complete_word_document(&app).await;

    let result = run_tool(&app, "qpdf --check signed.pdf").await;

    result.unwrap();
}

#[tokio::test]
async fn the_audit_certificate_holds_the_parties_serials_hashes_and_events() {
    let app = TestApp::start().await;
    let (siti, document) = complete_word_document(&app).await;
    app.write_file("audit.pdf", siti.download(&document, "audit-certificate").await);

    let text = run_tool(&app, "pdftotext -raw audit.pdf -").await.unwrap();

    let remove_spaces = |text: &str| text.split_whitespace().collect::<String>();
    let get_serial =
        |index: usize| document.0["recipients"][index]["certificateSerial"].as_str().unwrap();
    for expected in [
        TITLE,
        "Siti Nur’aini sent the document",
        "Budi Santoso signed",
        "budi@example.com",
        "IP address: 127.0.0.1",
        "IP address: 127.0.0.0/24",
        get_serial(0),
        get_serial(1),
        document.0["sha256"].as_str().unwrap(),
        &compute_sha256(&read_corpus_file("unsigned/word-365-hybrid-xref.pdf")),
        &compute_sha256(&siti.download(&document, "signed-file").await),
    ] {
        assert!(
            remove_spaces(&text).contains(&remove_spaces(expected)),
            "{expected} is not in {text}"
        );
    }
}

#[tokio::test]
async fn refuses_files_that_cannot_be_signed_at_upload() {
    let app = TestApp::start().await;
    let sender = app.create_user("Siti Rahmawati").await;

    for (name, code) in [
        ("unsigned/encrypted-user-password-libreoffice.pdf", "pdf_password_protected"),
        ("unsigned/encrypted-owner-password-only-aes-128.pdf", "pdf_restricted"),
        ("signed/cryptolog-certified-p1.pdf", "pdf_certified"),
        ("signed/acrobat-sha1-digest-locked-p1.pdf", "pdf_locked"),
        ("signed/one-signed-byte-changed.pdf", "pdf_tampered"),
    ] {
        sender.upload(name, &read_corpus_file(name)).await.expect_refusal(422, code);
    }
}
