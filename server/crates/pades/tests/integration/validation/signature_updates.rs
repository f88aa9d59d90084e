//! Updates that add signature fields, signatures and timestamps.

use absah_pades::validation::Verdict;

use super::fixtures::*;
use crate::support::raw_revision::{RawRevision, format_page};

const STAMP: &str = "/Rect [300 80 420 160] /AP << /N 8 0 R >>";
const INVISIBLE: &str = "/Rect [0 0 0 0]";

fn get_verdict_after(update: RawRevision) -> Verdict {
    get_verdict(&update.append_to(&create_signed_form()))
}

fn format_lock(name: &str) -> String {
    format!("{STAMP} /Lock << /Action /Include /Fields [({name})] >>")
}

#[test]
fn accepts_a_second_signers_new_stamp() {
    assert_eq!(get_verdict_after(add_second_signature(STAMP)), Verdict::Valid);
}

#[test]
fn accepts_an_invisible_timestamp() {
    assert_eq!(get_verdict_after(add_timestamp(INVISIBLE)), Verdict::Valid);
}

#[test]
fn accepts_an_empty_signature_field_that_draws_nothing() {
    let update =
        add_field(&format_widget("Sig", "Next", "/Rect [300 80 420 160] /AP << /N 30 0 R >>"))
            .with_stream(30, "", "% DSBlank\nq Q");

    assert_eq!(get_verdict_after(update), Verdict::Valid);
}

#[test]
fn empty_signature_field_that_draws_is_modified() {
    for entries in
        [STAMP, "/Rect [72 690 200 720] /MK << /BG [1] >>", "/Rect [72 690 200 720] /V (Rp 900)"]
    {
        assert_eq!(
            get_verdict_after(add_field(&format_widget("Sig", "Cover", entries))),
            Verdict::Modified,
            "{entries}"
        );
    }
}

#[test]
fn empty_signature_field_that_stops_drawing_is_modified() {
    let revision = create_form_revision().with_object(11, format_widget("Sig", "Cover", STAMP));
    let file = sign_form(revision, "");

    assert_eq!(
        get_verdict(&override_entries(&file, 11, "/AP null").append_to(&file)),
        Verdict::Modified
    );
}

#[test]
fn widget_that_poses_as_a_text_field_is_modified() {
    let update = add_field("<< /FT /Sig /T (Cover) /Kids [30 0 R] >>")
        .with_object(30, "<< /Subtype /Widget /Parent 10 0 R /Rect [72 690 200 720] >>");

    assert_eq!(get_verdict_after(update), Verdict::Modified);
}

#[test]
fn signature_field_with_an_action_is_modified() {
    let update = add_second_signature(&format!("{INVISIBLE} /AA << /PO << /S /JavaScript >> >>"));

    assert_eq!(get_verdict_after(update), Verdict::Modified);
}

#[test]
fn visible_timestamp_is_modified() {
    assert_eq!(get_verdict_after(add_timestamp(STAMP)), Verdict::Modified);
}

#[test]
fn stamp_that_covers_the_page_is_modified() {
    assert_eq!(
        get_verdict_after(add_second_signature("/Rect [0 200 600 550] /AP << /N 8 0 R >>")),
        Verdict::Modified
    );
}

#[test]
fn small_widgets_that_tile_the_page_are_modified() {
    let format_tile =
        |rectangle| format!("<< /Subtype /Widget /Parent 20 0 R /Rect [{rectangle}] >>");

    let update = add_field("<< /FT /Sig /T (Tiles) /V 21 0 R /Kids [30 0 R 31 0 R] >>")
        .with_object(30, format_tile("0 200 300 500"))
        .with_object(31, format_tile("300 200 600 500"))
        .with_object(3, format_page("/Annots [10 0 R 11 0 R 12 0 R 30 0 R 31 0 R]"))
        .with_signature(21, "", issue_signer("Dewi"), get_signing_time());

    assert_eq!(get_verdict_after(update), Verdict::Modified);
}

#[test]
fn accepts_a_signature_field_with_a_separate_widget() {
    let update = add_field("<< /FT /Sig /T (Second) /V 21 0 R /Kids [30 0 R] >>")
        .with_object(30, format!("<< /Subtype /Widget /Parent 20 0 R {STAMP} >>"))
        .with_object(3, format_page("/Annots [10 0 R 11 0 R 12 0 R 30 0 R]"))
        .with_signature(21, "", issue_signer("Dewi"), get_signing_time());

    assert_eq!(get_verdict_after(update), Verdict::Valid);
}

#[test]
fn stamp_over_a_filled_field_is_modified() {
    assert_eq!(
        get_verdict_after(add_second_signature("/Rect [400 600 500 620] /AP << /N 8 0 R >>")),
        Verdict::Modified
    );
}

#[test]
fn page_sized_field_that_is_signed_in_a_later_update_is_modified() {
    let file = add_field(&format_widget("Sig", "Cover", "/Rect [0 0 600 800]"))
        .append_to(&create_signed_form());

    let update = override_entries(&file, 20, "/V 21 0 R /AP << /N 8 0 R >>").with_signature(
        21,
        "",
        issue_signer("Dewi"),
        get_signing_time(),
    );

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Modified);
}

#[test]
fn accepts_a_value_that_its_signer_fills_and_locks() {
    let remark = format_widget("Tx", "Remark", "/Rect [400 560 500 580] /V (Paid)");

    assert_eq!(
        get_verdict_after(add_second_signature(&format_lock("Remark")).with_object(11, remark)),
        Verdict::Valid
    );
}

#[test]
fn value_that_a_later_signer_overwrites_is_modified() {
    let amount =
        format_widget("Tx", "Amount", "/Rect [400 600 500 620] /V (900) /AP << /N 8 0 R >>");

    assert_eq!(
        get_verdict_after(add_second_signature(&format_lock("Amount")).with_object(10, amount)),
        Verdict::Modified
    );
}

#[test]
fn value_that_only_a_timestamp_locks_is_modified() {
    let remark = format_widget("Tx", "Remark", "/Rect [400 560 500 580] /V (Paid)");
    let entries = format!("{} {INVISIBLE}", format_lock("Remark"));

    assert_eq!(
        get_verdict_after(add_timestamp(&entries).with_object(11, remark)),
        Verdict::Modified
    );
}

#[test]
fn later_signature_does_not_excuse_changed_content() {
    assert_eq!(
        get_verdict_after(add_second_signature(STAMP).with_stream(4, "", "")),
        Verdict::Tampered
    );
}

#[test]
fn doc_mdp_level_1_allows_a_timestamp_but_no_signature() {
    let file = sign_form(create_form_revision(), &format_doc_mdp(1));

    assert_eq!(get_verdict(&add_timestamp(INVISIBLE).append_to(&file)), Verdict::Valid);
    assert_eq!(get_verdict(&add_second_signature(INVISIBLE).append_to(&file)), Verdict::Tampered);
}

#[test]
fn doc_mdp_level_1_allows_no_visible_empty_signature_field() {
    let file = sign_form(create_form_revision(), &format_doc_mdp(1));

    let update = add_field(&format_widget("Sig", "Next", "/Rect [300 80 420 160]"));

    assert_eq!(get_verdict(&update.append_to(&file)), Verdict::Tampered);
}

#[test]
fn access_level_of_a_field_lock_may_be_a_real_number() {
    let file = sign_form(create_form_revision(), &format_field_mdp("/Action /All /P 1.0"));

    assert_eq!(get_verdict(&file), Verdict::Valid);
    assert_eq!(get_verdict(&add_second_signature(INVISIBLE).append_to(&file)), Verdict::Tampered);
}
