//! Signed files: this crate's own, and ones that imitate another provider.

use absah_pades::reader::Reader;
use absah_pades::validation::{Validation, Verdict, validate};
use absah_pki::RevocationStatus;
use absah_pki_testing::TestAuthority;
use chrono::{DateTime, Utc};
use lopdf::Dictionary;

use crate::support::raw_revision::{RawRevision, create_page_revision, format_page};
use crate::support::signing::{complete_file, send_file, sign_as};
pub use crate::support::signing::{get_signing_time, issue_signer};

pub fn validate_at(file: &[u8], now: DateTime<Utc>) -> Validation {
    validate(file, &TestAuthority::get_shared().trust_store(), now).unwrap()
}

/// Validates as the issuing server does when it has revoked nothing, so that only a change to the
/// file can keep the verdict from being `Valid`.
pub fn validate_unrevoked(file: &[u8]) -> Validation {
    let mut validation = validate_at(file, get_signing_time());
    for signer in validation.signatures.iter_mut().filter_map(|result| result.signer.as_mut()) {
        signer.revocation = RevocationStatus::Good;
    }
    validation
}

pub fn get_verdict(file: &[u8]) -> Verdict {
    validate_unrevoked(file).get_verdict()
}

/// Sends `file` to Budi and Siti, and has Budi sign.
fn sign_as_first(file: Vec<u8>) -> Vec<u8> {
    let mut file = send_file(file, &["Budi", "Siti"]);
    sign_as(&mut file, "Budi", "Budi");
    file
}

/// Sends `file` to Budi and Siti, has both sign, and adds the document timestamp.
pub fn run_workflow(file: Vec<u8>) -> Vec<u8> {
    let mut file = sign_as_first(file);
    sign_as(&mut file, "Siti", "Siti");
    complete_file(&mut file, get_signing_time());
    file
}

pub fn create_completed_file() -> Vec<u8> {
    run_workflow(create_page_revision().create_file())
}

pub fn create_half_signed_file() -> Vec<u8> {
    sign_as_first(create_page_revision().create_file())
}

pub fn find_field_number(file: &[u8], name: &str) -> u32 {
    let reader = Reader::open(file).unwrap();
    let fields = reader.latest_view().list_fields().unwrap();
    fields.iter().find(|field| field.name == name).unwrap().id.0
}

/// Starts an update that rewrites dictionary `number` of `file`, with `entries` overriding its own.
pub fn override_entries(file: &[u8], number: u32, entries: &str) -> RawRevision {
    let reader = Reader::open(file).unwrap();
    let dictionary: &Dictionary = reader.latest_view().get_object_dictionary((number, 0)).unwrap();
    let mut syntax = Vec::new();
    lopdf::Writer::write_object(&mut syntax, &dictionary.clone().into()).unwrap();
    let without_end = syntax.strip_suffix(b">>").unwrap();
    RawRevision::default()
        .with_object(number, [without_end, b" ", entries.as_bytes(), b" >>"].concat())
}

/// Returns the references in the page's `/Annots`, as PDF syntax.
pub fn format_annotations(file: &[u8]) -> String {
    let reader = Reader::open(file).unwrap();
    let view = reader.latest_view();
    let annotations =
        view.get_array(view.get_object_dictionary((3, 0)).unwrap(), b"Annots").unwrap();
    annotations
        .iter()
        .map(|element| format!("{} 0 R ", element.as_reference().unwrap().0))
        .collect()
}

pub fn format_widget(field_type: &str, name: &str, entries: &str) -> String {
    format!("<< /Type /Annot /Subtype /Widget /FT /{field_type} /T ({name}) /P 3 0 R {entries} >>")
}

/// `create_page_revision` with a form, object 6, that has these fields, all in the array 7:
/// `Amount` (10, filled), `Remark` (11, empty) and the signature field `First` (12, with value 13).
pub fn create_form_revision() -> RawRevision {
    create_page_revision()
        .with_object(1, "<< /Type /Catalog /Pages 2 0 R /AcroForm 6 0 R >>")
        .with_object(3, format_page("/Annots 7 0 R"))
        .with_object(6, "<< /Fields [10 0 R 11 0 R 12 0 R] /SigFlags 3 /DA (/Helv 0 Tf 0 g) >>")
        .with_object(7, "[10 0 R 11 0 R 12 0 R]")
        .with_stream(8, "/Subtype /Form /BBox [0 0 100 20]", "0 0 100 20 re f")
        .with_object(
            10,
            format_widget("Tx", "Amount", "/Rect [400 600 500 620] /V (100) /AP << /N 8 0 R >>"),
        )
        .with_object(11, format_widget("Tx", "Remark", "/Rect [400 560 500 580]"))
        .with_object(
            12,
            format_widget("Sig", "First", "/Rect [60 80 180 160] /V 13 0 R /AP << /N 8 0 R >>"),
        )
}

/// Signs the field `First`. `signature_entries` go into the signature dictionary.
pub fn sign_form(revision: RawRevision, signature_entries: &str) -> Vec<u8> {
    revision
        .with_signature(13, signature_entries, issue_signer("Agus"), get_signing_time())
        .create_file()
}

pub fn create_signed_form() -> Vec<u8> {
    sign_form(create_form_revision(), "")
}

/// Starts an update of a signed form that adds `field` as object 20, on the page and in the form.
pub fn add_field(field: &str) -> RawRevision {
    RawRevision::default()
        .with_object(
            6,
            "<< /Fields [10 0 R 11 0 R 12 0 R 20 0 R] /SigFlags 3 /DA (/Helv 0 Tf 0 g) >>",
        )
        .with_object(7, "[10 0 R 11 0 R 12 0 R 20 0 R]")
        .with_object(20, field)
}

/// Starts an update of a signed form with a second signer's new field. `entries` go into the field.
pub fn add_second_signature(entries: &str) -> RawRevision {
    add_field(&format_widget("Sig", "Second", &format!("/V 21 0 R {entries}"))).with_signature(
        21,
        "",
        issue_signer("Dewi"),
        get_signing_time(),
    )
}

/// Like `add_second_signature`, with a document timestamp.
pub fn add_timestamp(entries: &str) -> RawRevision {
    add_field(&format_widget("Sig", "Time", &format!("/V 21 0 R {entries}"))).with_timestamp(
        21,
        TestAuthority::get_shared().timestamp_authority(),
        get_signing_time(),
    )
}

pub fn format_doc_mdp(permission: u8) -> String {
    format!("/Reference [<< /TransformMethod /DocMDP /TransformParams << /P {permission} >> >>]")
}

pub fn format_field_mdp(parameters: &str) -> String {
    format!("/Reference [<< /TransformMethod /FieldMDP /TransformParams << {parameters} >> >>]")
}
