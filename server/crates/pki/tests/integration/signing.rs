use absah_pki::*;
use absah_pki_testing::{MINIMUM_KEY_SIZES, TestAuthority};
use chrono::TimeDelta;

use crate::fixtures::*;

#[test]
fn signature_validates_after_its_certificate_has_expired() {
    let report = SignedFixture::create().verify();

    assert_eq!(report.integrity, Integrity::Intact);
    assert_eq!(report.trusted_time, Some(get_signing_time()));
    assert_eq!(report.revocation, RevocationStatus::Good);
    assert!(report.is_trusted && report.has_validation_data && !report.uses_weak_algorithm);
}

#[test]
fn padding_after_the_signature_is_ignored() {
    let mut fixture = SignedFixture::create();
    fixture.signature.extend([0; 500]);

    assert_eq!(fixture.verify().integrity, Integrity::Intact);
}

#[test]
fn signature_is_broken_for_another_document() {
    let mut fixture = SignedFixture::create();
    flip_last_bit(&mut fixture.document_digest);

    assert_eq!(fixture.verify().integrity, Integrity::Broken);
}

#[test]
fn signature_is_broken_when_its_signed_digest_is_replaced() {
    let mut fixture = SignedFixture::create();
    let offset = fixture.signature.windows(32).position(|bytes| bytes == DOCUMENT_DIGEST).unwrap();
    flip_last_bit(&mut fixture.signature[offset..offset + 32]);
    flip_last_bit(&mut fixture.document_digest);

    assert_eq!(fixture.verify().integrity, Integrity::Broken);
}

#[test]
fn damaged_timestamp_gives_no_trusted_time() {
    let mut fixture = SignedFixture::create();
    flip_last_bit(&mut fixture.signature);

    let report = fixture.verify();

    assert_eq!(
        (report.integrity, report.timestamp, report.trusted_time),
        (Integrity::Intact, None, None)
    );
}

#[test]
fn document_timestamp_replaces_a_missing_signature_timestamp() {
    let mut fixture = SignedFixture::create();
    flip_last_bit(&mut fixture.signature);
    fixture.existence_time = Some(get_signing_time() + TimeDelta::hours(1));

    let report = fixture.verify();

    assert_eq!(
        (report.trusted_time, report.revocation),
        (fixture.existence_time, RevocationStatus::Good)
    );
}

#[test]
fn root_in_the_file_is_not_an_anchor() {
    let mut fixture = SignedFixture::create();
    fixture.trust_store = TrustStore::default();

    let report = fixture.verify();

    assert_eq!(
        (report.integrity, report.is_trusted, report.trusted_time),
        (Integrity::Intact, false, None)
    );
}

#[test]
fn ca_with_the_same_names_and_other_keys_is_not_trusted() {
    let other_authority = TestAuthority::generate(MINIMUM_KEY_SIZES);

    let report =
        SignedFixture::sign(&other_authority.issue_signer("Budi", get_signing_time())).verify();

    assert!(!report.is_trusted);
}

#[test]
fn ocsp_responder_cannot_sign_documents() {
    let authority = get_authority();
    let subject = Name::for_service("Example", "Responder").unwrap();
    let credential = authority.issue_credential(
        authority.issuer(),
        Profile::OcspResponder,
        &subject,
        get_signing_time(),
    );

    assert!(!SignedFixture::sign(&authority.create_signer(credential)).verify().is_trusted);
}

#[test]
fn refuses_to_sign_with_an_expired_certificate() {
    let signer = get_authority().issue_signer("Budi", get_signing_time());

    let result = signer.sign_digest(&DOCUMENT_DIGEST, get_signing_time() + TimeDelta::days(366));

    assert!(matches!(result, Err(PkiError::InvalidArgument(_))));
}

#[test]
fn reserved_size_exceeds_the_signature_by_under_a_kilobyte() {
    let signer = get_authority().issue_signer(&"Budi ".repeat(20), get_signing_time());

    let size = signer.sign_digest(&DOCUMENT_DIGEST, get_signing_time()).unwrap().len();

    assert!((size..size + 1024).contains(&signer.max_signature_size()), "size is {size}");
}

#[test]
fn trust_store_round_trips_through_json() {
    let json = serde_json::to_string(&get_authority().trust_store()).unwrap();

    let trust_store: TrustStore = serde_json::from_str(&json).unwrap();

    assert_eq!(trust_store.anchors, get_authority().trust_store().anchors);
}
