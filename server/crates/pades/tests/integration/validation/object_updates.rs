//! Updates that change objects, or that viewers could read in different ways.

use absah_pades::validation::{UnsupportedReason, Verdict};

use super::fixtures::*;
use crate::support::raw_revision::{
    OBJECT_STREAM_NUMBER, RawRevision, create_compressed_file, create_page_revision, find_last,
    format_page,
};

const OTHER_CONTENT: &str = "4 0 obj << /Length 0 >> stream\n\nendstream endobj\n";

fn get_verdict_after(update: RawRevision) -> Verdict {
    get_verdict(&update.append_to(&create_signed_form()))
}

#[test]
fn accepts_changed_metadata() {
    let file = create_signed_form();

    let update = override_entries(&file, 1, "/Metadata 30 0 R /Version /2.0")
        .with_stream(30, "/Type /Metadata", "<x:xmpmeta>an object</x:xmpmeta>")
        .with_object(31, "<< /Producer (Other) >>")
        .with_trailer_entries("/Info 31 0 R");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Valid);
}

#[test]
fn accepts_objects_that_are_rewritten_with_equal_values() {
    let update = RawRevision::default()
        .with_object(3, format_page("/Annots [10 0 R 11 0 R 12 0 R] /Contents 30 0 R"))
        .with_stream(30, "", "BT /F1 12 Tf 72 700 Td (Pay Rp 100) Tj ET")
        .with_object(5, "<</BaseFont/Helv#65tica/Subtype/Type1/Type/Font/Encoding null>>");

    assert_eq!(get_verdict_after(update), Verdict::Valid);
}

#[test]
fn accepts_an_inherited_attribute_that_is_copied_into_the_page() {
    let page = format_page("/Annots 7 0 R /MediaBox [0.0 0.0 600.0 800.0]");

    assert_eq!(get_verdict_after(RawRevision::default().with_object(3, page)), Verdict::Valid);
}

#[test]
fn rejects_changed_page_attributes() {
    for entries in ["/CropBox [0 0 600 650]", "/Rotate 180", "/UserUnit 2", "/AA << >>"] {
        let page = format_page(&format!("/Annots 7 0 R {entries}"));

        assert_eq!(
            get_verdict_after(RawRevision::default().with_object(3, page)),
            Verdict::Tampered,
            "{entries}"
        );
    }
}

#[test]
fn rejects_changed_catalog_entries() {
    let file = create_signed_form();

    for entries in [
        "/OpenAction << /S /JavaScript >>",
        "/OCProperties << >>",
        "/Names << /JavaScript << >> >>",
        "/StructTreeRoot << >>",
    ] {
        let update = override_entries(&file, 1, entries);

        assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered, "{entries}");
    }
}

#[test]
fn rejects_a_replaced_font() {
    let update = RawRevision::default().with_object(5, "<< /Type /Font /BaseFont /Symbol >>");

    assert_eq!(get_verdict_after(update), Verdict::Tampered);
}

#[test]
fn rejects_a_freed_content_stream() {
    assert_eq!(get_verdict_after(RawRevision::default().with_free_entry(4)), Verdict::Tampered);
}

#[test]
fn rejects_an_object_that_was_referenced_but_undefined_when_signed() {
    let page = format_page("/Annots 7 0 R /Contents [4 0 R 30 0 R]");
    let file = sign_form(create_form_revision().with_object(3, page), "");

    let update = RawRevision::default().with_stream(30, "", "0 0 600 800 re f");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn rejects_an_entry_that_activates_an_object_hidden_in_the_signed_bytes() {
    let file = sign_form(create_form_revision().with_unlisted_bytes(OTHER_CONTENT), "");

    let update = RawRevision::default().with_entry_at(4, find_last(&file, OTHER_CONTENT));

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn rejects_validation_data_that_overwrites_page_content() {
    let file = create_signed_form();

    let update = override_entries(&file, 1, "/DSS << /Certs [4 0 R] >>").with_stream(4, "", "");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn rejects_metadata_that_a_page_draws_through_an_aliased_catalog() {
    let page = format_page("/Annots 7 0 R /Resources << /XObject 1 0 R >>");
    let file = sign_form(
        create_form_revision().with_object(3, page).with_stream(4, "", "/Metadata Do"),
        "",
    );

    let update = override_entries(&file, 1, "/Metadata 8 0 R");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn rejects_a_changed_font_that_an_annotation_shares_with_a_later_page() {
    let revision = create_form_revision()
        .with_object(2, "<< /Type /Pages /Kids [30 0 R 3 0 R] /Count 2 >>")
        .with_object(30, "<< /Type /Page /Parent 2 0 R /Annots [<< /AP << /N 5 0 R >> >>] >>");

    let update = RawRevision::default().with_object(5, "<< /Type /Font /BaseFont /Symbol >>");

    assert_eq!(get_verdict(&update.append_to(&sign_form(revision, ""))), Verdict::Tampered);
}

#[test]
fn rejects_a_change_that_follows_a_harmless_update() {
    let file = RawRevision::default().with_object(30, "null").append_to(&create_signed_form());

    let update = RawRevision::default().with_stream(4, "", "");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn rejects_a_change_that_a_later_update_reverts() {
    let file = create_signed_form();
    let original_offset = find_last(&file, "\n4 0 obj") + 1;
    let changed = RawRevision::default().with_stream(4, "", "").append_to(&file);

    let reverted = RawRevision::default().with_entry_at(4, original_offset).append_to(&changed);

    assert_eq!(get_verdict(&reverted), Verdict::Tampered);
}

#[test]
fn rejects_an_object_that_no_entry_lists() {
    let updates = [
        RawRevision::default().with_unlisted_bytes(OTHER_CONTENT),
        RawRevision::default().with_stream(30, "", OTHER_CONTENT),
        RawRevision::default().with_unlisted_bytes("4 0 % comment\nobj null endobj\n"),
    ];

    for (index, update) in updates.into_iter().enumerate() {
        assert_eq!(get_verdict_after(update), Verdict::Tampered, "update {index}");
    }
}

#[test]
fn rejects_an_object_stream_member_that_no_entry_lists() {
    let update = RawRevision::default().with_stream(30, "/Type /ObjStm /N 1 /First 4", "5 0 null");

    assert_eq!(get_verdict_after(update), Verdict::Tampered);
}

#[test]
fn rejects_a_second_trailer() {
    let update = RawRevision::default().with_unlisted_bytes("trailer << /Root 30 0 R >>\n");

    assert_eq!(get_verdict_after(update), Verdict::Tampered);
}

#[test]
fn rejects_two_entries_for_one_object() {
    let file = create_signed_form();

    let update = RawRevision::default()
        .with_free_entry(4)
        .with_entry_at(4, find_last(&file, "\n4 0 obj") + 1);

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn rejects_a_size_that_hides_objects() {
    assert_eq!(
        get_verdict_after(RawRevision::default().with_trailer_entries("/Size 4")),
        Verdict::Tampered
    );
}

#[test]
fn rejects_an_entry_with_a_wrong_offset() {
    assert_eq!(get_verdict_after(RawRevision::default().with_entry_at(30, 20)), Verdict::Tampered);
}

#[test]
fn rejects_an_update_that_cuts_the_signed_revision_out_of_the_chain() {
    let update = create_page_revision().with_trailer_entries("/Prev 0");

    assert_eq!(get_verdict_after(update), Verdict::Tampered);
}

#[test]
fn rejects_a_replaced_object_stream() {
    let file = run_workflow(create_compressed_file());
    assert_eq!(get_verdict(&file), Verdict::Valid);

    let update = RawRevision::default().with_free_entry(OBJECT_STREAM_NUMBER);

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn file_that_was_damaged_when_signed_is_unsupported() {
    let file = sign_form(create_form_revision().with_object(2, "<< /Kids [3 0 R] /Count 7 >>"), "");

    assert_eq!(get_verdict(&file), Verdict::Unsupported(UnsupportedReason::DamagedWhenSigned));
}

#[test]
fn update_after_an_unreadable_signed_object_is_unsupported() {
    let file = sign_form(create_form_revision().with_object(5, "<< /Unterminated"), "");

    let updated = RawRevision::default().with_object(30, "null").append_to(&file);

    assert_eq!(get_verdict(&updated), Verdict::Unsupported(UnsupportedReason::DamagedWhenSigned));
}
