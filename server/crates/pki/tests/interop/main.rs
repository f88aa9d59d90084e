//! Verifies CMS signatures that OpenSSL creates, in each algorithm and encoding that is read.

#![allow(clippy::unwrap_used)]

use std::fs;
use std::path::Path;
use std::process::Command;

use absah_pki::*;
use chrono::Utc;

const RSA: &str = "rsa:2048";
const DOCUMENT: &[u8] = b"document";

fn run_openssl(directory: &Path, arguments: &str) {
    let output = Command::new("openssl")
        .args(arguments.split_whitespace())
        .current_dir(directory)
        .output()
        .unwrap();
    assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
}

fn select_curve(curve: &str) -> String {
    format!("ec -pkeyopt ec_paramgen_curve:{curve}")
}

/// Signs `content` with a new self-signed certificate, and verifies the result for `document`.
fn sign_and_verify(
    key: &str,
    options: &str,
    content: &[u8],
    format: SignatureFormat,
    document: &[u8],
) -> SignatureReport {
    let directory = tempfile::tempdir().unwrap();
    let directory = directory.path();
    fs::write(directory.join("content"), content).unwrap();
    run_openssl(
        directory,
        &format!("req -x509 -newkey {key} -noenc -subj /CN=Signer -keyout key.pem -out signer.pem"),
    );
    run_openssl(
        directory,
        &format!(
            "cms -sign -binary -in content -signer signer.pem -inkey key.pem -outform DER -out signature {options}"
        ),
    );

    let signature =
        CmsSignature::parse(&fs::read(directory.join("signature")).unwrap(), format).unwrap();
    let digest = signature.document_digest_algorithm().compute_digest(document);
    let context =
        ValidationContext::new(&TrustStore::default(), &ValidationData::default(), Utc::now());
    signature.verify(digest.as_ref(), &context, None)
}

fn verify_detached(key: &str, options: &str) -> SignatureReport {
    sign_and_verify(key, options, DOCUMENT, SignatureFormat::Detached, DOCUMENT)
}

fn assert_intact(key: &str, options: &str) {
    assert_eq!(verify_detached(key, options).integrity, Integrity::Intact, "{key} {options}");
}

fn verify_pkcs7_sha1(document: &[u8]) -> Integrity {
    let digest = DigestAlgorithm::Sha1.compute_digest(DOCUMENT);
    sign_and_verify(RSA, "-nodetach -stream", digest.as_ref(), SignatureFormat::Pkcs7Sha1, document)
        .integrity
}

#[test]
fn verifies_rsa_with_each_digest() {
    for digest in ["sha1", "sha224", "sha256", "sha384", "sha512"] {
        assert_intact(RSA, &format!("-md {digest}"));
    }
}

#[test]
fn verifies_rsa_pss_with_each_salt_length() {
    for salt_length in ["0", "20", "digest", "max"] {
        assert_intact(
            RSA,
            &format!(
                "-md sha384 -keyopt rsa_padding_mode:pss -keyopt rsa_pss_saltlen:{salt_length}"
            ),
        );
    }
}

#[test]
fn verifies_ecdsa_on_each_curve() {
    for (curve, digest) in
        [("P-256", "sha256"), ("P-256", "sha512"), ("P-384", "sha384"), ("P-521", "sha512")]
    {
        assert_intact(&select_curve(curve), &format!("-md {digest}"));
    }
}

#[test]
fn verifies_signature_without_signed_attributes() {
    assert_intact(RSA, "-noattr");
}

#[test]
fn signature_without_signed_attributes_is_broken_for_another_document() {
    let report = sign_and_verify(RSA, "-noattr", DOCUMENT, SignatureFormat::Detached, b"other");

    assert_eq!(report.integrity, Integrity::Broken);
}

#[test]
fn finds_signer_by_key_identifier() {
    assert_intact(RSA, "-keyid");
}

#[test]
fn verifies_signing_certificate_attribute_with_a_named_digest() {
    assert_intact(RSA, "-cades -md sha512");
}

#[test]
fn verifies_pkcs7_sha1_in_indefinite_length_ber() {
    assert_eq!(verify_pkcs7_sha1(DOCUMENT), Integrity::Intact);
}

#[test]
fn pkcs7_sha1_is_broken_for_another_document() {
    assert_eq!(verify_pkcs7_sha1(b"other"), Integrity::Broken);
}

#[test]
fn reports_sha1_as_weak() {
    assert!(verify_detached(RSA, "-md sha1").uses_weak_algorithm);
}

#[test]
fn reports_rsa_1024_as_intact_and_weak() {
    let report = verify_detached("rsa:1024", "");

    assert_eq!((report.integrity, report.uses_weak_algorithm), (Integrity::Intact, true));
}

#[test]
fn brainpool_is_unsupported_rather_than_broken() {
    let report = verify_detached(&select_curve("brainpoolP256r1"), "");

    assert!(matches!(report.integrity, Integrity::Unsupported(_)), "{:?}", report.integrity);
}

#[test]
fn changed_document_is_broken_even_with_an_unsupported_key() {
    let key = select_curve("brainpoolP256r1");

    let report = sign_and_verify(&key, "", DOCUMENT, SignatureFormat::Detached, b"other");

    assert_eq!(report.integrity, Integrity::Broken);
}
