use absah_pki::*;
use chrono::TimeDelta;

use crate::fixtures::*;

fn verify_token(digest: &[u8], trust_store: &TrustStore, data: &ValidationData) -> SignatureReport {
    let token = get_authority()
        .timestamp_authority()
        .create_token(&DOCUMENT_DIGEST, get_signing_time())
        .unwrap();
    let context = ValidationContext::new(trust_store, data, get_signing_time());
    CmsSignature::parse(&token, SignatureFormat::DocumentTimestamp)
        .unwrap()
        .verify(digest, &context, None)
}

fn is_token_trusted_after_revocation(reason: RevocationReason) -> bool {
    let authority = get_authority();
    let revoked_at = get_signing_time() + TimeDelta::days(1);
    let status = RevocationStatus::Revoked { revoked_at, reason };
    let response = authority.create_ocsp_response(
        authority.timestamp_authority().certificate(),
        status,
        revoked_at,
    );
    let data = ValidationData { ocsp_responses: vec![response], ..ValidationData::default() };
    verify_token(&DOCUMENT_DIGEST, &authority.trust_store(), &data).timestamp.unwrap().is_trusted
}

fn answer_request(request_hex: &str) -> String {
    let request = hex::decode(request_hex).unwrap();
    hex::encode(
        get_authority().timestamp_authority().answer_request(&request, get_signing_time()).unwrap(),
    )
}

#[test]
fn token_gives_a_trusted_time() {
    let report =
        verify_token(&DOCUMENT_DIGEST, &get_authority().trust_store(), &ValidationData::default());

    assert_eq!(
        report.timestamp,
        Some(TimestampReport { time: get_signing_time(), is_trusted: true })
    );
}

#[test]
fn token_is_broken_for_another_document() {
    let report = verify_token(&[8; 32], &get_authority().trust_store(), &ValidationData::default());

    assert_eq!((report.integrity, report.timestamp), (Integrity::Broken, None));
}

#[test]
fn token_of_a_compromised_authority_is_not_trusted() {
    let compromised_serials =
        vec![get_authority().timestamp_authority().certificate().serial_hex()];
    let trust_store = TrustStore { compromised_serials, ..get_authority().trust_store() };

    let report = verify_token(&DOCUMENT_DIGEST, &trust_store, &ValidationData::default());

    assert_eq!(report.trusted_time, None);
}

#[test]
fn token_survives_a_later_revocation_as_superseded() {
    assert!(is_token_trusted_after_revocation(RevocationReason::Superseded));
}

#[test]
fn token_does_not_survive_a_later_key_compromise() {
    assert!(!is_token_trusted_after_revocation(RevocationReason::KeyCompromise));
}

#[test]
fn document_signature_is_not_a_token() {
    let result =
        CmsSignature::parse(&SignedFixture::create().signature, SignatureFormat::DocumentTimestamp);

    assert!(matches!(result, Err(ParseError::Malformed(_))));
}

#[test]
fn validation_data_is_dated_no_earlier_than_the_second_it_is_collected_in() {
    let timestamp_authority = get_authority().timestamp_authority();
    timestamp_authority.collect_validation_data(get_signing_time()).unwrap();

    let data = timestamp_authority
        .collect_validation_data(get_signing_time() + TimeDelta::seconds(1))
        .unwrap();

    assert!(String::from_utf8_lossy(&data.ocsp_responses[0]).contains("20270110090001Z"));
}

#[test]
fn rejects_sha1_request_with_bad_alg() {
    let response =
        answer_request(&format!("30260201013021300906052b0e03021a05000414{}", "00".repeat(20)));

    assert_eq!(response, "3009300702010203020780");
}

#[test]
fn rejects_malformed_request_with_bad_data_format() {
    assert_eq!(answer_request("ffff"), "3009300702010203020204");
}
