use super::fixtures::*;
use crate::digest::compute_sha256;

fn verify_with_attributes(attributes: &[&[u8]]) -> Result<Integrity, ParseError> {
    let signer = create_certificate("Signer", "Root", &[]);
    let contents = create_signed_data(&signer, oid::DATA, DOCUMENT, attributes);
    let report = verify_document(&contents, SignatureFormat::Detached, &ValidationData::default())?;
    Ok(report.integrity)
}

fn create_timestamp_certificate(purposes: &[Oid]) -> Certificate {
    let extension = encode_critical_extension(oid::EXTENDED_KEY_USAGE, &encode_purposes(purposes));
    create_certificate("Timestamps", "Root", &[&extension])
}

fn encode_signing_certificate(certificate: &Certificate) -> Vec<u8> {
    let id = encode_sequence(&[&encode_octet_string(&compute_sha256(certificate.der()))]);
    encode_attribute(oid::SIGNING_CERTIFICATE_V2, &encode_sequence(&[&encode_sequence(&[&id])]))
}

fn is_token_trusted(authority: &Certificate, signing_certificate: &[u8]) -> bool {
    let digest = encode_octet_string(&compute_sha256(DOCUMENT));
    let info = encode_sequence(&[
        &encode_u64(1),
        &encode_oid(UNKNOWN_OID),
        &encode_sequence(&[&DigestAlgorithm::Sha256.encode(), &digest]),
        &encode_u64(1),
        &encode_generalized_time(NOW),
    ]);
    let attributes = [&*encode_content_type(oid::TST_INFO), signing_certificate];
    let token = create_signed_data(authority, oid::TST_INFO, &info, &attributes);
    let report =
        verify_document(&token, SignatureFormat::DocumentTimestamp, &ValidationData::default());
    report.unwrap().timestamp.unwrap().is_trusted
}

#[test]
fn accepts_the_content_type_of_the_content() {
    assert_eq!(verify_with_attributes(&[&encode_content_type(oid::DATA)]), Ok(Integrity::Intact));
}

#[test]
fn signature_is_broken_with_another_content_type() {
    assert_eq!(
        verify_with_attributes(&[&encode_content_type(oid::TST_INFO)]),
        Ok(Integrity::Broken)
    );
}

#[test]
fn rejects_signed_attributes_without_a_content_type() {
    assert!(matches!(verify_with_attributes(&[]), Err(ParseError::Malformed(_))));
}

#[test]
fn rejects_two_content_types() {
    let result = verify_with_attributes(&[
        &encode_content_type(oid::TST_INFO),
        &encode_content_type(oid::DATA),
    ]);

    assert!(matches!(result, Err(ParseError::Malformed(_))));
}

#[test]
fn signature_is_broken_if_it_names_another_certificate() {
    let result = verify_with_attributes(&[
        &encode_content_type(oid::DATA),
        &encode_signing_certificate(&ROOT),
    ]);

    assert_eq!(result, Ok(Integrity::Broken));
}

#[test]
fn trusts_token_only_if_it_names_its_certificate() {
    let authority = create_timestamp_certificate(&[oid::TIME_STAMPING]);

    let results = [encode_signing_certificate(&authority), Vec::new()]
        .map(|attribute| is_token_trusted(&authority, &attribute));

    assert_eq!(results, [true, false]);
}

#[test]
fn distrusts_token_of_a_key_with_another_purpose() {
    let authority = create_timestamp_certificate(&[oid::TIME_STAMPING, oid::CODE_SIGNING]);

    assert!(!is_token_trusted(&authority, &encode_signing_certificate(&authority)));
}

#[test]
fn distrusts_token_of_a_key_whose_purpose_is_not_critical() {
    let extension =
        encode_extension(oid::EXTENDED_KEY_USAGE, &encode_purposes(&[oid::TIME_STAMPING]));
    let authority = create_certificate("Timestamps", "Root", &[&extension]);

    assert!(!is_token_trusted(&authority, &encode_signing_certificate(&authority)));
}
