//! Updates that change form fields and annotations, with and without DocMDP and FieldMDP.

use absah_pades::validation::{ModificationLevel, Verdict};

use super::fixtures::*;
use crate::support::raw_revision::RawRevision;

const COMMENT: &str = "<< /Subtype /Text /Rect [0 0 20 20] /Contents (Comment) >>";

fn fill_remark(file: &[u8]) -> Vec<u8> {
    override_entries(file, 11, "/V (Paid)").append_to(file)
}

fn add_comment() -> RawRevision {
    RawRevision::default().with_object(7, "[10 0 R 11 0 R 12 0 R 30 0 R]").with_object(30, COMMENT)
}

fn create_commented_form() -> Vec<u8> {
    let revision = create_form_revision().with_object(7, "[10 0 R 11 0 R 12 0 R 30 0 R]");
    sign_form(revision.with_object(30, COMMENT), "")
}

#[test]
fn filled_field_is_modified_and_named() {
    let validation = validate_unrevoked(&fill_remark(&create_signed_form()));

    assert_eq!(validation.get_verdict(), Verdict::Modified);
    assert_eq!(validation.signatures[0].modification_level, ModificationLevel::FormValues);
    assert_eq!(validation.signatures[0].modified_field_names, ["Remark"]);
}

#[test]
fn appearance_that_changes_without_its_value_is_modified() {
    let file = create_signed_form();

    let update = override_entries(&file, 10, "/AP << /N 30 0 R >>").with_stream(30, "", "");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Modified);
}

#[test]
fn forcing_regenerated_appearances_modifies_filled_fields() {
    let file = create_signed_form();

    let validation =
        validate_unrevoked(&override_entries(&file, 6, "/NeedAppearances true").append_to(&file));

    assert_eq!(validation.signatures[0].modified_field_names, ["Amount"]);
}

#[test]
fn accepts_default_resources_that_no_stored_appearance_uses() {
    let file = create_signed_form();

    let update = override_entries(&file, 6, "/DR << /Font << /Helv 5 0 R >> >>");

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Valid);
}

#[test]
fn accepts_a_field_that_becomes_read_only() {
    let file = create_signed_form();

    assert_eq!(get_verdict(&override_entries(&file, 10, "/Ff 1").append_to(&file)), Verdict::Valid);
}

#[test]
fn rejects_a_change_to_more_than_a_fields_value() {
    let file = create_signed_form();

    for entries in ["/Rect [0 0 600 800]", "/Ff 8192", "/AA << >>", "/FT /Btn", "/Kids []"] {
        assert_eq!(
            get_verdict(&override_entries(&file, 10, entries).append_to(&file)),
            Verdict::Tampered,
            "{entries}"
        );
    }
}

#[test]
fn rejects_a_widget_that_is_taken_off_its_page() {
    let update = RawRevision::default().with_object(7, "[11 0 R 12 0 R]");

    assert_eq!(get_verdict(&update.append_to(&create_signed_form())), Verdict::Tampered);
}

#[test]
fn added_text_field_is_modified() {
    let update = add_field(&format_widget("Tx", "Cover", "/Rect [72 690 200 720] /V (Rp 900)"));

    assert_eq!(get_verdict(&update.append_to(&create_signed_form())), Verdict::Modified);
}

#[test]
fn rejects_an_added_field_with_the_name_of_an_existing_one() {
    let update = add_field(&format_widget("Tx", "Amount", "/Rect [0 0 0 0] /V (900)"));

    assert_eq!(get_verdict(&update.append_to(&create_signed_form())), Verdict::Tampered);
}

#[test]
fn changed_or_removed_annotation_is_modified() {
    let file = create_commented_form();
    let updates = [
        override_entries(&file, 30, "/Contents (Other)"),
        RawRevision::default().with_object(7, "[10 0 R 11 0 R 12 0 R]"),
        RawRevision::default().with_free_entry(30),
    ];

    for (index, update) in updates.into_iter().enumerate() {
        assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Modified, "update {index}");
    }
}

#[test]
fn annotation_may_bring_named_icons_but_no_scripts() {
    let file = create_signed_form();
    let get_verdict_with_names = |names: &str| {
        let catalog =
            format!("<< /Type /Catalog /Pages 2 0 R /AcroForm 6 0 R /Names << {names} >> >>");
        get_verdict(&add_comment().with_object(1, catalog).append_to(&file))
    };

    assert_eq!(get_verdict_with_names("/AP << >>"), Verdict::Modified);
    assert_eq!(get_verdict_with_names("/JavaScript << >>"), Verdict::Tampered);
}

#[test]
fn field_mdp_decides_which_fields_may_be_filled() {
    let cases = [
        ("/Action /All", Verdict::Tampered),
        ("/Action /Include /Fields [(Remark)]", Verdict::Tampered),
        ("/Action /Include /Fields [(Amount)]", Verdict::Modified),
        ("/Action /Exclude /Fields [(Remark)]", Verdict::Modified),
        ("/Action /Exclude /Fields [(Amount)]", Verdict::Tampered),
    ];

    for (parameters, expected) in cases {
        let file = sign_form(create_form_revision(), &format_field_mdp(parameters));

        assert_eq!(get_verdict(&fill_remark(&file)), expected, "{parameters}");
    }
}

#[test]
fn doc_mdp_allows_form_values_from_level_2() {
    let verdicts = [1, 2, 3].map(|level| {
        get_verdict(&fill_remark(&sign_form(create_form_revision(), &format_doc_mdp(level))))
    });

    assert_eq!(verdicts, [Verdict::Tampered, Verdict::Modified, Verdict::Modified]);
}

#[test]
fn doc_mdp_allows_annotations_from_level_3() {
    let verdicts = [1, 2, 3].map(|level| {
        get_verdict(
            &add_comment().append_to(&sign_form(create_form_revision(), &format_doc_mdp(level))),
        )
    });

    assert_eq!(verdicts, [Verdict::Tampered, Verdict::Tampered, Verdict::Modified]);
}
