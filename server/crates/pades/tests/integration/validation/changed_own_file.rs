//! Each way of changing a file that this crate signed. No change may be `Valid`.

use absah_pades::reader::Reader;
use absah_pades::validation::{ModificationLevel, Verdict, validate};
use absah_pki_testing::TestAuthority;

use super::fixtures::*;
use crate::support::raw_revision::{RawRevision, find_last, format_page};

const FIRST_DATE: &str = "Absah_Budi_3_date";
const FIRST_SIGNATURE: &str = "Absah_Budi_1_signature";
const SECOND_DATE: &str = "Absah_Siti_3_date";
const SECOND_SIGNATURE: &str = "Absah_Siti_1_signature";

fn override_field(file: &[u8], name: &str, entries: &str) -> RawRevision {
    override_entries(file, find_field_number(file, name), entries)
}

#[test]
fn update_that_changes_nothing_is_valid() {
    let file = create_completed_file();

    assert_eq!(
        get_verdict(&override_field(&file, FIRST_DATE, "").append_to(&file)),
        Verdict::Valid
    );
}

#[test]
fn timestamp_that_is_detached_from_its_field_is_tampered() {
    let mut file = create_completed_file();
    let offset = find_last(&file, "/V ");

    file[offset + 1] = b'W';

    assert_eq!(get_verdict(&file), Verdict::Tampered);
}

#[test]
fn changed_byte_is_tampered() {
    let mut file = create_completed_file();
    let offset = find_last(&file, "100) Tj");

    file[offset] = b'9';

    assert_eq!(get_verdict(&file), Verdict::Tampered);
}

#[test]
fn inserted_byte_is_tampered() {
    let mut file = create_completed_file();

    file.insert(find_last(&file, "100) Tj"), b'9');

    assert_eq!(get_verdict(&file), Verdict::Tampered);
}

#[test]
fn replaced_page_content_is_tampered() {
    let update = RawRevision::default().with_stream(4, "", "BT /F1 12 Tf (Pay Rp 900) Tj ET");

    assert_eq!(get_verdict(&update.append_to(&create_completed_file())), Verdict::Tampered);
}

#[test]
fn added_page_is_tampered() {
    let file = create_completed_file();

    let update = override_entries(&file, 2, "/Kids [3 0 R 900 0 R] /Count 2")
        .with_object(900, format_page(""));

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn added_annotation_is_modified() {
    let file = create_completed_file();
    let update =
        override_entries(&file, 3, &format!("/Annots [{} 900 0 R]", format_annotations(&file)))
            .with_object(900, "<< /Subtype /FreeText /Rect [72 690 200 720] /Contents (Rp 900) >>");

    let validation = validate_unrevoked(&update.append_to(&file));

    assert_eq!(validation.get_verdict(), Verdict::Modified);
    assert_eq!(validation.signatures[0].modification_level, ModificationLevel::Annotations);
}

#[test]
fn rewritten_locked_date_is_tampered_and_named() {
    let file = create_completed_file();
    let update = override_field(&file, FIRST_DATE, "/V (1 January 2020)");

    let validation = validate_unrevoked(&update.append_to(&file));

    assert_eq!(validation.get_verdict(), Verdict::Tampered);
    assert_eq!(validation.signatures[0].modified_field_names, [FIRST_DATE]);
}

#[test]
fn replaced_appearance_of_a_signed_field_is_tampered() {
    let file = create_completed_file();

    for name in [FIRST_SIGNATURE, FIRST_DATE] {
        let update = override_field(&file, name, "/AP << /N 900 0 R >>").with_stream(
            900,
            "/BBox [0 0 9 9]",
            "0 0 9 9 re f",
        );

        assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered, "{name}");
    }
}

#[test]
fn moved_or_hidden_signature_is_tampered() {
    let file = create_completed_file();

    for entries in ["/Rect [0 0 50 50]", "/F 2"] {
        let update = override_field(&file, FIRST_SIGNATURE, entries);

        assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered, "{entries}");
    }
}

#[test]
fn cleared_signature_is_tampered() {
    let file = create_half_signed_file();

    let update = override_field(&file, FIRST_SIGNATURE, "/V null");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn renamed_or_freed_empty_field_is_tampered_rather_than_complete() {
    let file = create_half_signed_file();
    let number = find_field_number(&file, SECOND_SIGNATURE);

    for update in [
        override_entries(&file, number, "/T (Other)"),
        RawRevision::default().with_free_entry(number),
    ] {
        assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
    }
}

#[test]
fn date_filled_without_its_signature_is_modified() {
    let file = create_half_signed_file();

    let update = override_field(&file, SECOND_DATE, "/V (1 January 2020)");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Modified);
}

#[test]
fn timestamp_in_a_signers_field_does_not_complete_the_file() {
    let file = create_half_signed_file();
    let authority = TestAuthority::get_shared().timestamp_authority();
    let update = override_field(&file, SECOND_SIGNATURE, "/V 900 0 R").with_timestamp(
        900,
        authority,
        get_signing_time(),
    );

    let validation = validate_unrevoked(&update.append_to(&file));

    assert_eq!((validation.get_verdict(), validation.empty_field_count), (Verdict::Modified, 1));
}

#[test]
fn appended_bytes_are_tampered() {
    let file = create_completed_file();

    for suffix in ["\n", " ", "\0", "% comment\n", "4 0 obj null endobj\n", "%%EOF\n"] {
        assert_eq!(
            get_verdict(&[&file, suffix.as_bytes()].concat()),
            Verdict::Tampered,
            "{suffix:?}"
        );
    }
}

#[test]
fn repeated_end_marker_is_tampered() {
    let file = create_completed_file();

    let marker = &file[find_last(&file, "startxref")..];

    assert_eq!(get_verdict(&[&file, marker].concat()), Verdict::Tampered);
}

#[test]
fn prepended_bytes_are_tampered() {
    assert_eq!(get_verdict(&[b"\n", &create_completed_file()[..]].concat()), Verdict::Tampered);
}

#[test]
fn truncation_inside_a_revision_is_never_valid() {
    let file = create_completed_file();
    let trust_store = TestAuthority::get_shared().trust_store();
    let reader = Reader::open(&file).unwrap();
    let is_revision_end = |length| {
        reader
            .revisions()
            .iter()
            .any(|revision| (revision.end..=revision.end + 1).contains(&length))
    };

    for length in (0..file.len())
        .step_by(499)
        .chain([file.len() - 2])
        .filter(|&length| !is_revision_end(length))
    {
        let result = validate(&file[..length], &trust_store, get_signing_time());

        let verdict = result.map(|validation| validation.get_verdict());
        assert!(
            matches!(verdict, Err(_) | Ok(Verdict::Unsigned | Verdict::Tampered)),
            "{length}: {verdict:?}"
        );
    }
}

#[test]
fn truncation_of_the_last_byte_is_tampered() {
    let mut file = create_completed_file();

    file.pop();

    assert_eq!(get_verdict(&file), Verdict::Tampered);
}

#[test]
fn truncation_to_the_first_signature_is_incomplete() {
    let file = create_completed_file();
    let signed_length = Reader::open(&file).unwrap().revisions()[2].end + 1;

    assert_eq!(get_verdict(&file[..signed_length]), Verdict::Incomplete);
}
