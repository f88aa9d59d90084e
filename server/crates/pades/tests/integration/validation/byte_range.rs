//! The rules for `/ByteRange` and `/Contents`.

use absah_pades::validation::{Integrity, UnsupportedReason, Verdict};

use super::fixtures::*;
use crate::support::raw_revision::find_last;

/// Replaces the four numbers of the last `/ByteRange` in place.
fn edit_byte_range(mut file: Vec<u8>, edit: impl FnOnce(&mut [usize])) -> Vec<u8> {
    let start = find_last(&file, "/ByteRange [") + "/ByteRange [".len();
    let length = file[start..].iter().position(|&byte| byte == b']').unwrap();
    let text = &mut file[start..][..length];
    let mut values: Vec<_> =
        str::from_utf8(text).unwrap().split(' ').map(|value| value.parse().unwrap()).collect();
    edit(&mut values);
    let values: Vec<_> = values.iter().map(usize::to_string).collect();
    text.copy_from_slice(format!("{:length$}", values.join(" ")).as_bytes());
    file
}

#[test]
fn unchanged_signed_form_is_valid() {
    assert_eq!(get_verdict(&create_signed_form()), Verdict::Valid);
}

#[test]
fn range_that_leaves_the_file_or_the_gap_is_tampered() {
    for (index, value) in [(0, 1), (1, 5), (1, 9_999_999_999), (2, 0), (3, 0), (3, 9_999_999_999)] {
        let file = edit_byte_range(create_signed_form(), |values| values[index] = value);

        assert_eq!(get_verdict(&file), Verdict::Tampered, "value {index} = {value}");
    }
}

#[test]
fn signature_that_ends_before_its_revision_is_tampered() {
    let file = sign_form(create_form_revision().with_unsigned_suffix("%%EOF\n".len()), "");

    assert_eq!(get_verdict(&file), Verdict::Tampered);
}

#[test]
fn syntax_inside_the_gap_is_tampered() {
    let mut file = create_signed_form();
    let injected = b"> /Name (Someone else) /Padding <";
    let offset = find_last(&file, "00> >>") - 100;

    file[offset..][..injected.len()].copy_from_slice(injected);

    assert_eq!(get_verdict(&file), Verdict::Tampered);
}

#[test]
fn accepts_white_space_as_padding() {
    let mut file = create_signed_form();
    let offset = find_last(&file, "00> >>");

    file[offset..][..2].copy_from_slice(b" \n");

    assert_eq!(get_verdict(&file), Verdict::Valid);
}

#[test]
fn signature_without_a_byte_range_is_tampered() {
    let revision = create_form_revision()
        .with_object(13, "<< /SubFilter /adbe.pkcs7.detached /Contents <00> >>");

    assert_eq!(get_verdict(&revision.create_file()), Verdict::Tampered);
}

#[test]
fn field_that_reuses_an_earlier_signature_is_tampered() {
    let update = add_field(&format_widget("Sig", "Copy", "/Rect [300 80 420 160] /V 13 0 R"));

    assert_eq!(get_verdict(&update.append_to(&create_signed_form())), Verdict::Tampered);
}

#[test]
fn unknown_sub_filter_is_neither_intact_nor_broken() {
    let validation =
        validate_unrevoked(&sign_form(create_form_revision(), "/SubFilter /adbe.x509.rsa_sha1"));

    assert_eq!(validation.get_verdict(), Verdict::Unsupported(UnsupportedReason::Algorithm));
    assert_eq!(validation.signatures[0].integrity, Integrity::Unsupported);
}
