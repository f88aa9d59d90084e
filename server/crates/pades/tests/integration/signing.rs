use absah_pades::reader::Reader;
use absah_pades::validation::Verdict;
use absah_pades::{FieldType, HashedFile, SignerFields, add_document_timestamp, create_fields};
use absah_pki_testing::TestAuthority;
use aws_lc_rs::digest::{SHA256, digest};
use chrono::Months;
use lopdf::{Dictionary, Object};

use crate::support::pdf::{PagePdf, build_pdf};
use crate::support::signing::{
    add_fields, complete_file, create_field, create_signer_fields, get_signing_time, send_file,
    sign_as,
};
use crate::validation::fixtures::{create_signed_form, validate_at};

fn send_blank_page(signer_ids: &[&str]) -> Vec<u8> {
    send_file(PagePdf::default().build(), signer_ids)
}

/// Returns `name:type` for each field whose name has `prefix`.
fn describe_fields(file: &[u8], prefix: &str) -> Vec<String> {
    let reader = Reader::open(file).unwrap();
    let fields = reader.latest_view().list_fields().unwrap();
    let fields = fields.iter().filter(|field| field.name.starts_with(prefix));
    fields
        .map(|field| format!("{}:{}", field.name, field.field_type.unwrap().escape_ascii()))
        .collect()
}

fn count_store_items(file: &[u8], key: &str) -> usize {
    let reader = Reader::open(file).unwrap();
    let view = reader.latest_view();
    let store = view.get_dictionary(view.get_catalog().unwrap(), b"DSS").unwrap().unwrap();
    view.get_array(store, key.as_bytes()).unwrap().len()
}

/// Sends a page whose header has `version`, and returns the resulting catalog.
fn send_and_read_catalog(version: &str, catalog_entries: &str) -> Dictionary {
    let mut file = PagePdf { catalog_entries, ..PagePdf::default() }.build();
    file["%PDF-".len()..][..3].copy_from_slice(version.as_bytes());
    let file = send_file(file, &["a"]);
    Reader::open(&file).unwrap().latest_view().get_catalog().unwrap().clone()
}

#[test]
fn older_file_is_raised_to_the_base_version_of_the_extension() {
    let catalog = send_and_read_catalog("1.4", "");

    assert_eq!(catalog.get(b"Version").unwrap(), &Object::from("1.7"));
}

#[test]
fn signed_upload_keeps_its_version() {
    let mut upload = create_signed_form();
    upload["%PDF-".len()..][..3].copy_from_slice(b"1.4");

    let file = send_file(upload, &["a"]);

    assert!(!Reader::open(&file).unwrap().latest_view().get_catalog().unwrap().has(b"Version"));
}

#[test]
fn extension_is_declared_beside_the_files_own() {
    let catalog = send_and_read_catalog("1.7", "/Extensions<</ADBE<</ExtensionLevel 3>>>>");

    let extensions = catalog.get(b"Extensions").unwrap().as_dict().unwrap();
    assert!(extensions.has(b"ADBE") && extensions.has(b"ESIC"), "{extensions:?}");
}

#[test]
fn pdf_2_needs_no_extension() {
    for (version, catalog_entries) in [("2.0", ""), ("1.4", "/Version/2.0")] {
        assert!(!send_and_read_catalog(version, catalog_entries).has(b"Extensions"), "{version}");
    }
}

#[test]
fn form_has_the_font_that_its_text_fields_name() {
    let file = send_blank_page(&["a"]);

    let reader = Reader::open(&file).unwrap();
    let view = reader.latest_view();
    let appearance = view.get_text(view.list_fields().unwrap()[1].dictionary, b"DA").unwrap();
    let resources = view.get_dictionary(view.get_form().unwrap().unwrap(), b"DR").unwrap();
    let fonts = view.get_dictionary(resources.unwrap(), b"Font").unwrap().unwrap();
    assert!(appearance.unwrap().starts_with("/Helv ") && fonts.has(b"Helv"));
}

#[test]
fn first_signature_box_is_the_only_signature_field() {
    let mut file = PagePdf::default().build();
    let fields = [FieldType::Date, FieldType::Signature, FieldType::Signature]
        .map(|field_type| create_field(field_type, 0.1));

    add_fields(&mut file, &[SignerFields { signer_id: "a".into(), fields: fields.into() }]);

    assert_eq!(
        describe_fields(&file, "Absah_"),
        ["Absah_a_1_date:Tx", "Absah_a_2_signature:Sig", "Absah_a_3_signature:Tx"]
    );
}

#[test]
fn signature_field_locks_the_signers_other_fields() {
    let file = send_blank_page(&["a", "b"]);

    let reader = Reader::open(&file).unwrap();
    let view = reader.latest_view();
    let lock = view.get_dictionary(view.list_fields().unwrap()[0].dictionary, b"Lock").unwrap();
    assert_eq!(
        view.get_array(lock.unwrap(), b"Fields").unwrap(),
        ["Absah_a_2_signature", "Absah_a_3_date"].map(Object::string_literal)
    );
}

#[test]
fn every_box_on_a_signed_upload_is_a_signature_field() {
    let mut upload = send_blank_page(&["a"]);
    sign_as(&mut upload, "a", "Budi");

    let file = send_file(upload, &["b"]);

    assert_eq!(
        describe_fields(&file, "Absah_b"),
        ["Absah_b_1_signature:Sig", "Absah_b_2_signature:Sig", "Absah_b_3_date:Sig"]
    );
}

#[test]
fn widgets_stay_on_one_page_when_pages_share_an_annotation_array() {
    let page = "<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Annots 5 0 R>>";
    let pages = "<</Type/Pages/Count 2/Kids[3 0 R 4 0 R]>>";
    let mut file = build_pdf(&["<</Type/Catalog/Pages 2 0 R>>", pages, page, page, "[]"]);

    add_fields(&mut file, &[create_signer_fields("a")]);

    let reader = Reader::open(&file).unwrap();
    let view = reader.latest_view();
    let pages = view.list_pages().unwrap();
    let counts = pages.iter().map(|page| view.get_array(page.dictionary, b"Annots").unwrap().len());
    assert_eq!(counts.collect::<Vec<_>>(), [3, 0]);
}

#[test]
fn revision_holds_exactly_the_appended_bytes() {
    let sent_file = send_blank_page(&["a"]);
    let mut file = sent_file.clone();

    let revision = sign_as(&mut file, "a", "Budi");

    assert_eq!(file, [sent_file, revision.bytes].concat());
}

#[test]
fn each_revision_reports_the_digest_of_the_whole_file() {
    let mut file = HashedFile::new(PagePdf::default().build());
    let authority = TestAuthority::get_shared().timestamp_authority();

    let first = create_fields(&mut file, &[create_signer_fields("a")]).unwrap();
    let second = add_document_timestamp(&mut file, get_signing_time(), authority).unwrap();

    let bytes = file.as_bytes();
    let first_length = bytes.len() - second.bytes.len();
    assert_eq!(first.file_sha256, digest(&SHA256, &bytes[..first_length]).as_ref());
    assert_eq!(second.file_sha256, digest(&SHA256, bytes).as_ref());
    assert_eq!(file.get_sha256(), second.file_sha256);
}

#[test]
fn signing_fills_only_that_signers_fields() {
    let mut file = send_blank_page(&["a", "a-2"]);

    sign_as(&mut file, "a", "Budi");

    let reader = Reader::open(&file).unwrap();
    let fields = reader.latest_view().list_fields().unwrap();
    let has_value: Vec<_> = fields.iter().map(|field| !field.value.is_null()).collect();
    assert_eq!(has_value, [true, true, true, false, false, false]);
}

#[test]
fn signers_may_sign_in_any_order() {
    let mut file = send_blank_page(&["a", "b", "c"]);

    for signer_id in ["c", "a", "b"] {
        sign_as(&mut file, signer_id, "Budi");
    }

    assert_eq!(validate_at(&file, get_signing_time()).get_verdict(), Verdict::Valid);
}

#[test]
fn countersigned_file_is_valid() {
    let mut file = send_blank_page(&["a"]);
    sign_as(&mut file, "a", "Budi");
    complete_file(&mut file, get_signing_time());
    let fields = vec![create_field(FieldType::Signature, 0.5), create_field(FieldType::Date, 0.6)];
    add_fields(&mut file, &[SignerFields { signer_id: "b".into(), fields }]);

    sign_as(&mut file, "b", "Siti");
    complete_file(&mut file, get_signing_time());

    let validation = validate_at(&file, get_signing_time());
    assert_eq!((validation.get_verdict(), validation.signatures.len()), (Verdict::Valid, 5));
}

#[test]
fn completes_after_a_signers_certificate_has_expired() {
    let mut file = send_blank_page(&["a"]);
    sign_as(&mut file, "a", "Budi");
    let later = get_signing_time() + Months::new(18);

    complete_file(&mut file, later);

    assert_eq!(validate_at(&file, later).get_verdict(), Verdict::Valid);
}

#[test]
fn security_store_holds_shared_certificates_once() {
    let mut file = send_blank_page(&["a", "b"]);
    sign_as(&mut file, "a", "Budi");
    let certificate_count = count_store_items(&file, "Certs");

    sign_as(&mut file, "b", "Siti");

    assert_eq!(count_store_items(&file, "Certs"), certificate_count + 1);
    assert_eq!(count_store_items(&file, "CRLs"), 1);
}

#[test]
fn twentieth_signer_appends_no_more_than_the_first() {
    let signer_ids: Vec<String> = (1..=20).map(|number| format!("signer-{number}")).collect();
    let mut file = send_blank_page(&signer_ids.iter().map(String::as_str).collect::<Vec<_>>());

    let sizes: Vec<_> =
        signer_ids.iter().map(|id| sign_as(&mut file, id, "Budi").bytes.len()).collect();

    assert!(sizes[19] <= sizes[0], "{sizes:?}");
}

#[test]
fn further_boxes_share_the_drawing_of_the_first() {
    let measure_revision = |box_count| {
        let mut file = PagePdf::default().build();
        let fields = vec![create_field(FieldType::Signature, 0.1); box_count];
        add_fields(&mut file, &[SignerFields { signer_id: "a".into(), fields }]);
        sign_as(&mut file, "a", "Budi Santoso").bytes.len()
    };

    let size_per_box = (measure_revision(31) - measure_revision(1)) / 30;

    assert!(size_per_box < 1200, "{size_per_box} bytes per box");
}
