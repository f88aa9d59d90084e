//! Whatever is accepted as an upload can be verified once it is signed.

use absah_pades::validation::Verdict;
use absah_pades::{
    Field, FieldType, MAX_ADDED_SIGNATURE_COUNT, MAX_NORMALIZED_SIZE_BYTES, MAX_SIGNATURE_COUNT,
    MAX_UPLOAD_SIGNATURE_COUNT, MAX_VERIFY_SIZE_BYTES, MAX_XREF_SECTION_COUNT, Overlay, Placement,
    Refusal, SignatureImage, SignerFields, find_overlay, inspect_upload,
};

use crate::support::pdf::PagePdf;
use crate::support::raw_revision::{RawRevision, create_page_revision, format_page};
use crate::support::signing::{
    add_fields, complete_file, create_field, create_request, send_file, sign_as, sign_request,
};
use crate::validation::fixtures::*;

/// Adds one signature for each of `placements` to the signed `file`.
fn countersign_file(mut file: Vec<u8>, signer_id: &str, placements: &[Placement]) -> Vec<u8> {
    let create_field = |&placement| Field { field_type: FieldType::Signature, placement };
    let fields = placements.iter().map(create_field).collect();
    add_fields(&mut file, &[SignerFields { signer_id: signer_id.into(), fields }]);
    sign_as(&mut file, signer_id, "Budi");
    file
}

fn create_file_with_signatures(signature_count: usize) -> Vec<u8> {
    let placement = create_field(FieldType::Signature, 0.3).placement;
    countersign_file(create_signed_form(), "earlier", &vec![placement; signature_count - 1])
}

#[test]
fn upload_with_the_most_signatures_is_valid_once_completed() {
    let upload = create_file_with_signatures(MAX_UPLOAD_SIGNATURE_COUNT);
    inspect_upload(&upload).unwrap();
    let placement = create_field(FieldType::Signature, 0.5).placement;

    let mut file = countersign_file(upload, "a", &[placement; MAX_ADDED_SIGNATURE_COUNT]);
    complete_file(&mut file, get_signing_time());

    let validation = validate_unrevoked(&file);
    assert_eq!(validation.signatures.len(), MAX_SIGNATURE_COUNT);
    assert_eq!(validation.get_verdict(), Verdict::Valid);
}

#[test]
fn refuses_upload_without_room_for_the_added_signatures() {
    let upload = create_file_with_signatures(MAX_UPLOAD_SIGNATURE_COUNT + 1);

    assert_eq!(
        inspect_upload(&upload),
        Err(Refusal::TooManySignatures { max_signature_count: MAX_UPLOAD_SIGNATURE_COUNT })
    );
}

#[test]
fn refuses_signed_upload_without_room_for_more_revisions() {
    let append_revision = |file: Vec<u8>, _| RawRevision::default().append_to(&file);

    let upload = (0..MAX_XREF_SECTION_COUNT / 2).fold(create_signed_form(), append_revision);

    assert_eq!(inspect_upload(&upload), Err(Refusal::TooComplex));
}

#[test]
fn refuses_signed_upload_without_unused_object_numbers() {
    let revision = create_form_revision().with_trailer_entries(&format!("/Size {}", u32::MAX));

    assert_eq!(inspect_upload(&sign_form(revision, "")), Err(Refusal::TooComplex));
}

#[test]
fn refuses_upload_whose_updates_would_exhaust_the_comparison_budget() {
    let page_entries = format!("/Annots[{}]", "5 0 R ".repeat(40_000));
    let link = "<</Subtype/Link/Rect[0 0 9 9]/Border[0 0 0]/Dest[3 0 R/Fit]>>";

    let upload =
        PagePdf { page_entries: &page_entries, extra_objects: &[link], ..PagePdf::default() };

    assert_eq!(inspect_upload(&upload.build()), Err(Refusal::TooComplex));
}

#[test]
fn refuses_signed_upload_whose_security_store_cannot_be_extended() {
    let catalog = "<< /Type /Catalog /Pages 2 0 R /AcroForm 6 0 R /DSS << /Certs 1 >> >>";

    let upload = sign_form(create_form_revision().with_object(1, catalog), "");

    assert_eq!(inspect_upload(&upload), Err(Refusal::Damaged));
}

/// `RawRevision` writes `/Size 1000`, and the second signer's update reaches this number.
const DANGLING_ENTRY: &str = "/Group 1035 0 R";

#[test]
fn unsigned_upload_that_refers_to_an_unused_object_number_is_valid_once_signed() {
    let upload = create_page_revision().with_object(3, format_page(DANGLING_ENTRY)).create_file();

    let base_file = inspect_upload(&upload).unwrap().normalized_bytes.unwrap();

    assert_eq!(get_verdict(&run_workflow(upload)), Verdict::Tampered);
    assert_eq!(get_verdict(&run_workflow(base_file)), Verdict::Valid);
}

#[test]
fn refuses_signed_upload_that_refers_to_an_unused_object_number() {
    let page = format_page(&format!("/Annots 7 0 R {DANGLING_ENTRY}"));

    let upload = sign_form(create_form_revision().with_object(3, page), "");

    assert_eq!(inspect_upload(&upload), Err(Refusal::Damaged));
}

#[test]
fn refuses_upload_whose_page_is_also_one_of_its_resources() {
    let font = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Page 3 0 R >>";

    let upload = create_page_revision().with_object(5, font).create_file();

    assert_eq!(inspect_upload(&upload), Err(Refusal::Damaged));
    assert_eq!(get_verdict(&run_workflow(upload)), Verdict::Tampered);
}

#[test]
fn largest_stamps_fit_beside_the_largest_base_file() {
    let scatter =
        |index: u32| [7919, 104_729].map(|prime| f64::from(index.pow(2) % prime * 37 % 997));
    let name: String = "Raden Ajeng Kartini Adhiningrat ".chars().cycle().take(120).collect();
    // Just too small to be compressed, and the most points that a drawing may have.
    for point_count in [5_000, 10_000] {
        let image =
            SignatureImage::from_strokes(&[(0..point_count).map(scatter).collect()]).unwrap();
        let mut file = send_file(PagePdf::default().build(), &["a"]);

        let revision =
            sign_request(&mut file, &create_request("a", &name, &image), &issue_signer(&name));

        let size = revision.bytes.len();
        let file_size = MAX_NORMALIZED_SIZE_BYTES + MAX_ADDED_SIGNATURE_COUNT * size;
        assert!(file_size < MAX_VERIFY_SIZE_BYTES, "{size} bytes for {point_count} points");
    }
}

#[test]
fn overlay_is_found_exactly_where_validation_reports_a_modification() {
    let filled_placements = inspect_upload(&create_signed_form()).unwrap().filled_placements;
    let create_placement = |x, y, width, height| Placement { page_number: 1, x, y, width, height };
    let cases = [
        (create_placement(0.0, 0.3, 0.6, 0.45), Some(Overlay::TooLarge)),
        (create_placement(0.0, 0.3, 0.6, 0.4), None),
        // The filled field `Amount`, the signature `First`, and the empty field `Remark`.
        (create_placement(0.6, 0.2, 0.3, 0.06), Some(Overlay::CoversFilledField)),
        (create_placement(0.1, 0.8, 0.12, 0.1), Some(Overlay::CoversFilledField)),
        (create_placement(0.1, 0.8, 0.08, 0.1), None),
        (create_placement(0.6, 0.27, 0.3, 0.06), None),
    ];
    for (placement, expected_overlay) in cases {
        let verdict = get_verdict(&countersign_file(create_signed_form(), "a", &[placement]));

        assert_eq!(find_overlay(&placement, &filled_placements), expected_overlay, "{placement:?}");
        assert_eq!(verdict == Verdict::Modified, expected_overlay.is_some(), "{placement:?}");
    }
}
