//! What an upload is accepted as, or refused for.

use absah_pades::reader::Reader;
use absah_pades::validation::validate;
use absah_pades::{
    MAX_SIGNATURE_COUNT, MAX_UPLOAD_SIZE_BYTES, MAX_VERIFY_PAGE_COUNT, PageSize, Refusal,
    inspect_upload,
};
use absah_pki::TrustStore;
use lopdf::Document;

use crate::support::pdf::build_encrypted_pdf;
use crate::support::raw_revision::{
    RawRevision, create_blank_pages, create_page_revision, find_last, format_page,
};
use crate::validation::fixtures::*;

fn get_validation_refusal(file: &[u8]) -> Refusal {
    validate(file, &TrustStore::default(), get_signing_time()).unwrap_err()
}

#[test]
fn keeps_a_well_formed_file_as_it_is() {
    let upload = inspect_upload(&create_page_revision().create_file()).unwrap();

    assert_eq!((upload.normalized_bytes, upload.is_signed), (None, false));
}

#[test]
fn reports_the_displayed_page_size() {
    let page = format_page("/CropBox [100 100 400 700] /Rotate 90");

    let upload =
        inspect_upload(&create_page_revision().with_object(3, page).create_file()).unwrap();

    assert_eq!(upload.pages, [PageSize { width: 600.0, height: 300.0 }]);
}

#[test]
fn removes_an_object_that_only_a_repairing_viewer_would_show() {
    let unlisted = "4 0 obj\n<< /Length 12 >>\nstream\n(Pay Rp 900)\nendstream\nendobj\n";
    let file = create_page_revision().with_unlisted_bytes(unlisted).create_file();

    let normalized = inspect_upload(&file).unwrap().normalized_bytes.unwrap();

    let text = String::from_utf8_lossy(&normalized);
    assert_eq!((text.contains("Pay Rp 100"), text.contains("Pay Rp 900")), (true, false));
}

#[test]
fn compresses_an_attached_pdf_whose_objects_a_repairing_viewer_would_show() {
    let attachment = create_blank_pages(20);
    let file = create_page_revision()
        .with_object(3, format_page("/AF [<< /Type /Filespec /EF << /F 6 0 R >> >>]"))
        .with_stream(6, "/Type /EmbeddedFile", &attachment)
        .create_file();

    let normalized = inspect_upload(&file).unwrap().normalized_bytes.unwrap();

    let document = Document::load_mem(&normalized).unwrap();
    let mut streams = document.objects.values().filter_map(|object| object.as_stream().ok());
    let stream = streams.find(|stream| stream.dict.has_type(b"EmbeddedFile")).unwrap();
    assert_eq!(stream.decompressed_content().unwrap(), attachment);
}

#[test]
fn refuses_an_unlisted_object_that_normalization_cannot_remove() {
    let file = create_page_revision().with_object(5, "<< /Type /Font /Name (3 0 obj) >>");

    assert_eq!(inspect_upload(&file.create_file()).unwrap_err(), Refusal::Damaged);
}

#[test]
fn normalizes_an_unsigned_file_that_the_strict_reader_refuses() {
    let file = create_page_revision().create_file();
    let without_startxref = &file[..find_last(&file, "startxref")];

    for damaged in [
        &[b"\xef\xbb\xbf", &file[..]].concat(),
        &[&file[..], b"trailing"].concat(),
        without_startxref,
    ] {
        let normalized = inspect_upload(damaged).unwrap().normalized_bytes.unwrap();

        Reader::open(&normalized).unwrap().check_objects().unwrap();
    }
}

#[test]
fn refuses_files_that_are_not_pdfs() {
    for file in [&b""[..], b"\xff\xd8\xff\xe0\0\x10JFIF", b"PK\x03\x04word/document.xml"] {
        assert_eq!(inspect_upload(file), Err(Refusal::NotPdf));
    }
}

#[test]
fn refuses_a_header_without_a_document() {
    assert_eq!(inspect_upload(b"%PDF-1.7\nnothing else"), Err(Refusal::Damaged));
}

#[test]
fn refuses_a_file_over_the_size_limit() {
    let refusal = inspect_upload(&vec![0; MAX_UPLOAD_SIZE_BYTES + 1]).unwrap_err();

    assert_eq!(refusal, Refusal::FileTooLarge { max_size_bytes: MAX_UPLOAD_SIZE_BYTES });
}

#[test]
fn accepts_100_pages_and_refuses_101() {
    assert_eq!(inspect_upload(&create_blank_pages(100)).unwrap().pages.len(), 100);
    assert_eq!(
        inspect_upload(&create_blank_pages(101)),
        Err(Refusal::TooManyPages { max_page_count: 100 })
    );
}

#[test]
fn refuses_a_user_password() {
    assert_eq!(inspect_upload(&build_encrypted_pdf("secret")), Err(Refusal::PasswordProtected));
}

#[test]
fn refuses_an_owner_password_as_restricted() {
    assert_eq!(inspect_upload(&build_encrypted_pdf("")), Err(Refusal::Restricted));
}

#[test]
fn refuses_a_damaged_encrypted_file_rather_than_repairing_it() {
    let file = [b"\n", &build_encrypted_pdf("")[..]].concat();

    assert_eq!(inspect_upload(&file), Err(Refusal::Restricted));
}

#[test]
fn never_rewrites_a_signed_file() {
    let upload = inspect_upload(&create_signed_form()).unwrap();

    assert_eq!((upload.normalized_bytes, upload.is_signed), (None, true));
}

#[test]
fn locates_an_existing_signature() {
    let upload = inspect_upload(&create_signed_form()).unwrap();

    let [signature] = &upload.existing_signatures[..] else { panic!("{upload:?}") };
    let placement = signature.placement;
    let percentages = [placement.x, placement.y, placement.width, placement.height]
        .map(|fraction| (fraction * 100.0).round());
    assert_eq!(signature.signer_name.as_deref(), Some("Agus"));
    assert_eq!((placement.page_number, percentages), (1, [10.0, 80.0, 20.0, 10.0]));
}

#[test]
fn accepts_a_completed_file_of_its_own() {
    assert_eq!(inspect_upload(&create_completed_file()).unwrap().existing_signatures.len(), 2);
}

#[test]
fn refuses_a_certified_file() {
    assert_eq!(
        inspect_upload(&sign_form(create_form_revision(), &format_doc_mdp(3))),
        Err(Refusal::Certified)
    );
}

#[test]
fn refuses_a_locked_file() {
    let file = sign_form(create_form_revision(), &format_field_mdp("/Action /All"));

    assert_eq!(inspect_upload(&file), Err(Refusal::Locked));
}

#[test]
fn refuses_a_tampered_file() {
    let file = RawRevision::default().with_stream(4, "", "").append_to(&create_signed_form());

    assert_eq!(inspect_upload(&file), Err(Refusal::Tampered));
}

#[test]
fn refuses_a_signed_file_that_does_not_parse_rather_than_repairing_it() {
    assert_eq!(
        inspect_upload(&[&create_signed_form()[..], b"trailing"].concat()),
        Err(Refusal::Tampered)
    );
}

#[test]
fn refuses_a_signed_file_that_could_not_be_validated_after_countersigning() {
    let file = sign_form(create_form_revision().with_object(5, "<< /Unterminated"), "");

    assert_eq!(inspect_upload(&file), Err(Refusal::Damaged));
}

#[test]
fn validation_refuses_too_many_pages() {
    let file = create_blank_pages(MAX_VERIFY_PAGE_COUNT as u32 + 1);

    assert_eq!(
        get_validation_refusal(&file),
        Refusal::TooManyPages { max_page_count: MAX_VERIFY_PAGE_COUNT }
    );
}

#[test]
fn validation_refuses_too_many_signatures() {
    let signature = "9 0 obj << /ByteRange [0 1 2 3] /Contents <00> >> endobj\n";

    let file = format!("%PDF-1.7\n{}", signature.repeat(MAX_SIGNATURE_COUNT + 1));

    assert_eq!(
        get_validation_refusal(file.as_bytes()),
        Refusal::TooManySignatures { max_signature_count: MAX_SIGNATURE_COUNT }
    );
}
