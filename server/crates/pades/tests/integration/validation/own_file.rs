//! Files as this crate signs them.

use absah_pades::validation::{Integrity, ModificationLevel, SignatureType, Verdict, validate};
use absah_pki::TrustStore;
use chrono::TimeDelta;

use super::fixtures::*;
use crate::support::raw_revision::create_page_revision;
use crate::support::signing::send_file;

#[test]
fn completed_file_is_valid_from_its_embedded_data_alone() {
    let validation = validate_at(&create_completed_file(), get_signing_time());

    assert_eq!(validation.get_verdict(), Verdict::Valid, "{validation:#?}");
}

#[test]
fn completed_file_stays_valid_after_its_certificates_expire() {
    let now = get_signing_time() + TimeDelta::days(3 * 365);

    assert_eq!(validate_at(&create_completed_file(), now).get_verdict(), Verdict::Valid);
}

#[test]
fn reports_signers_in_signing_order() {
    let validation = validate_unrevoked(&create_completed_file());

    let signers: Vec<_> = (validation.signatures.iter())
        .filter(|signature| signature.signature_type == SignatureType::Signature)
        .map(|signature| signature.signer.as_ref().unwrap())
        .map(|signer| (signer.name.as_deref().unwrap(), signer.signed_at.unwrap()))
        .collect();
    assert_eq!(signers, [("Budi", get_signing_time()), ("Siti", get_signing_time())]);
}

#[test]
fn does_not_report_a_later_signers_date_as_a_modification() {
    let first = &validate_unrevoked(&create_completed_file()).signatures[0];

    assert_eq!(first.modification_level, ModificationLevel::Signatures);
    assert!(first.modified_field_names.is_empty());
}

#[test]
fn file_with_an_empty_signature_field_is_incomplete() {
    let validation = validate_unrevoked(&create_half_signed_file());

    assert_eq!((validation.get_verdict(), validation.empty_field_count), (Verdict::Incomplete, 1));
}

#[test]
fn sent_file_is_unsigned() {
    assert_eq!(
        get_verdict(&send_file(create_page_revision().create_file(), &["Budi"])),
        Verdict::Unsigned
    );
}

#[test]
fn file_from_an_unknown_issuer_is_untrusted_but_intact() {
    let file = create_completed_file();

    let validation = validate(&file, &TrustStore::default(), get_signing_time()).unwrap();

    assert_eq!(validation.get_verdict(), Verdict::Untrusted);
    assert!(validation.signatures.iter().all(|signature| signature.integrity == Integrity::Intact));
}

#[test]
fn countersigned_file_of_another_provider_is_valid() {
    let validation = validate_unrevoked(&run_workflow(create_signed_form()));

    assert_eq!(validation.get_verdict(), Verdict::Valid, "{validation:#?}");
}
