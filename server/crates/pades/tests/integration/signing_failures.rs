use absah_pades::validation::Verdict;
use absah_pades::{
    Error, Field, FieldType, HashedFile, Placement, SignatureImage, Signer, SignerFields,
    SigningError, create_fields, sign_fields,
};
use absah_pki::{DocumentSigner, PkiError, ValidationData};
use chrono::{DateTime, Months, Utc};

use crate::support::pdf::PagePdf;
use crate::support::signing::{
    create_field, create_request, create_signer_fields, issue_signer, send_file, sign_as,
};
use crate::validation::fixtures::get_verdict;

enum Fault {
    SignsOtherDigest,
    ReservesTooLittle,
    LacksValidationData,
    HasExpiredCertificate,
}

struct FaultySigner(DocumentSigner, Fault);

impl Signer for FaultySigner {
    fn get_max_signature_size(&self) -> usize {
        match self.1 {
            Fault::ReservesTooLittle => 100,
            _ => self.0.max_signature_size(),
        }
    }

    fn sign_digest(&self, digest: &[u8; 32], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError> {
        match self.1 {
            Fault::SignsOtherDigest => self.0.sign_digest(&[0; 32], now),
            Fault::HasExpiredCertificate => self.0.sign_digest(digest, now + Months::new(24)),
            _ => self.0.sign_digest(digest, now),
        }
    }

    fn collect_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError> {
        match self.1 {
            Fault::LacksValidationData => Err(PkiError::InvalidArgument("no responder".into())),
            _ => self.0.collect_validation_data(now),
        }
    }
}

/// Returns the error of signing `file`, after checking that the attempt left it unchanged.
fn expect_signing_error(bytes: Vec<u8>, signer_id: &str, signer: &dyn Signer) -> SigningError {
    let mut file = HashedFile::new(bytes.clone());
    let sha256 = file.get_sha256();
    let image = SignatureImage::from_text("Budi").unwrap();
    let result = sign_fields(&mut file, &create_request(signer_id, "Budi", &image), signer);
    assert!(file.as_bytes() == bytes, "a failed signature changed the file");
    assert_eq!(file.get_sha256(), sha256);
    result.unwrap_err()
}

fn sign_with_fault(fault: Fault) -> SigningError {
    let file = send_file(PagePdf::default().build(), &["a"]);
    expect_signing_error(file, "a", &FaultySigner(issue_signer("Budi"), fault))
}

fn assert_invalid_signers(signers: &[SignerFields]) {
    let result = create_fields(&mut HashedFile::new(PagePdf::default().build()), signers);
    assert!(matches!(result, Err(SigningError::Pdf(Error::InvalidInput(_)))), "{signers:?}");
}

#[test]
fn rejects_signature_over_another_digest() {
    assert!(matches!(sign_with_fault(Fault::SignsOtherDigest), SigningError::CheckFailed(_)));
}

#[test]
fn rejects_signature_larger_than_reserved() {
    let error = sign_with_fault(Fault::ReservesTooLittle);

    assert!(matches!(error, SigningError::SignatureTooLarge { reserved_size: 100, .. }));
}

#[test]
fn removes_signature_when_validation_data_fails() {
    assert!(matches!(sign_with_fault(Fault::LacksValidationData), SigningError::Signer(_)));
}

#[test]
fn signs_after_a_failed_attempt() {
    let mut file = HashedFile::new(send_file(PagePdf::default().build(), &["a"]));
    let image = SignatureImage::from_text("Budi").unwrap();
    let request = create_request("a", "Budi", &image);
    let faulty_signer = FaultySigner(issue_signer("Budi"), Fault::LacksValidationData);
    sign_fields(&mut file, &request, &faulty_signer).unwrap_err();

    sign_fields(&mut file, &request, &issue_signer("Budi")).unwrap();

    assert_eq!(get_verdict(file.as_bytes()), Verdict::Valid);
}

#[test]
fn rejects_update_that_validation_would_report_as_tampering() {
    let file = send_file(PagePdf::default().build(), &["a"]);

    // The certificate is stored as it is, and a repairing viewer would take its name for an object.
    let error = expect_signing_error(file, "a", &issue_signer("Budi 3 0 obj"));

    assert!(matches!(error, SigningError::Pdf(Error::Malformed(_))));
}

#[test]
fn reports_error_of_signer() {
    assert!(matches!(sign_with_fault(Fault::HasExpiredCertificate), SigningError::Signer(_)));
}

#[test]
fn rejects_second_signature_of_one_signer() {
    let mut file = send_file(PagePdf::default().build(), &["a"]);
    sign_as(&mut file, "a", "Budi");

    let error = expect_signing_error(file, "a", &issue_signer("Budi"));

    assert!(matches!(error, SigningError::NoEmptyField(_)));
}

#[test]
fn rejects_unknown_signer() {
    let file = send_file(PagePdf::default().build(), &["a"]);

    let error = expect_signing_error(file, "b", &issue_signer("Budi"));

    assert!(matches!(error, SigningError::NoEmptyField(_)));
}

#[test]
fn rejects_signer_without_signature_box() {
    let fields = vec![create_field(FieldType::Date, 0.1)];

    assert_invalid_signers(&[SignerFields { signer_id: "a".into(), fields }]);
}

#[test]
fn rejects_repeated_signer_id() {
    assert_invalid_signers(&[create_signer_fields("a"), create_signer_fields("a")]);
}

#[test]
fn rejects_signer_id_that_is_no_field_name() {
    for signer_id in ["", "a.b", "a_b"] {
        assert_invalid_signers(&[create_signer_fields(signer_id)]);
    }
}

#[test]
fn rejects_box_outside_the_pages() {
    let field = create_field(FieldType::Signature, 0.1);
    for placement in [
        Placement { page_number: 0, ..field.placement },
        Placement { page_number: 2, ..field.placement },
        Placement { y: 0.95, ..field.placement },
    ] {
        let fields = vec![Field { placement, ..field }];

        assert_invalid_signers(&[SignerFields { signer_id: "a".into(), fields }]);
    }
}
