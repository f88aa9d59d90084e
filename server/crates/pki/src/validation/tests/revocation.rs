use std::sync::LazyLock;

use super::fixtures::*;
use crate::x509::encode_signed_object;

static SIGNER: LazyLock<Certificate> = LazyLock::new(|| create_certificate("Signer", "Root", &[]));

fn check_status(data: &ValidationData) -> RevocationStatus {
    let contents =
        create_signed_data(&SIGNER, oid::DATA, DOCUMENT, &[&encode_content_type(oid::DATA)]);
    verify_document(&contents, SignatureFormat::Detached, data).unwrap().revocation
}

/// Checks against a CRL that lists one other certificate. Each argument is an encoded extension.
fn check_with_crl(crl_extension: &[u8], entry_extension: &[u8]) -> RevocationStatus {
    let entry =
        encode_sequence(&[&encode_u64(1), &encode_time(NOW), &encode_sequence(&[entry_extension])]);
    let content = encode_sequence(&[
        &encode_u64(1),
        &encode_signature_algorithm(),
        ROOT.subject().encoding(),
        &encode_time(NOW),
        &encode_sequence(&[&entry]),
        &encode_explicit(0, &encode_sequence(&[crl_extension])),
    ]);
    let crls = vec![sign_object(&*KEY, &content).unwrap()];
    check_status(&ValidationData { crls, ..ValidationData::default() })
}

fn encode_distribution_point(name: &[u8]) -> Vec<u8> {
    let value = encode_sequence(&[&encode_explicit(0, &encode_explicit(0, name))]);
    encode_critical_extension(oid::ISSUING_DISTRIBUTION_POINT, &value)
}

/// A delegated responder's `good` response. Each field is an encoded extension.
#[derive(Default)]
struct OcspFixture {
    responder_extension: Vec<u8>,
    response_extension: Vec<u8>,
    single_extension: Vec<u8>,
}

impl OcspFixture {
    fn check_status(&self) -> RevocationStatus {
        let purposes =
            encode_extension(oid::EXTENDED_KEY_USAGE, &encode_purposes(&[oid::OCSP_SIGNING]));
        let responder = create_certificate("OCSP", "Root", &[&purposes, &self.responder_extension]);
        let single_response = encode_sequence(&[
            CertificateId::new(SIGNER.serial(), &ROOT).encoding(),
            &encode_element(tag::context_primitive(0), &[]),
            &encode_generalized_time(NOW),
            &encode_explicit(1, &encode_sequence(&[&self.single_extension])),
        ]);
        let content = encode_sequence(&[
            &encode_explicit(1, responder.subject().encoding()),
            &encode_generalized_time(NOW),
            &encode_sequence(&[&single_response]),
            &encode_explicit(1, &encode_sequence(&[&self.response_extension])),
        ]);
        let basic_response =
            encode_signed_object(&content, &KEY.sign_message(&content).unwrap(), &[]);
        let bytes =
            encode_sequence(&[&encode_oid(oid::OCSP_BASIC), &encode_octet_string(&basic_response)]);
        check_status(&ValidationData {
            certificates: vec![responder.der().into()],
            ocsp_responses: vec![encode_sequence(&[
                &encode_enumerated(0),
                &encode_explicit(0, &bytes),
            ])],
            crls: Vec::new(),
        })
    }
}

/// Each argument is an encoded extension.
fn is_request_accepted(request_extension: &[u8], single_extension: &[u8]) -> bool {
    let request = encode_sequence(&[
        CertificateId::new(SIGNER.serial(), &ROOT).encoding(),
        &encode_explicit(0, &encode_sequence(&[single_extension])),
    ]);
    let extensions = encode_explicit(2, &encode_sequence(&[request_extension]));
    let content = encode_sequence(&[&encode_sequence(&[&request]), &extensions]);
    OcspRequest::from_der(&encode_sequence(&[&content])).is_ok()
}

#[test]
fn crl_with_an_unknown_non_critical_entry_extension_proves_good() {
    let extension = encode_extension(UNKNOWN_OID, ENCODED_NULL);

    assert_eq!(check_with_crl(&[], &extension), RevocationStatus::Good);
}

#[test]
fn ignores_crl_with_an_unknown_critical_extension() {
    assert_eq!(
        check_with_crl(&encode_unknown_critical_extension(), &[]),
        RevocationStatus::Unknown
    );
}

#[test]
fn ignores_crl_with_an_unknown_critical_extension_in_any_entry() {
    assert_eq!(
        check_with_crl(&[], &encode_unknown_critical_extension()),
        RevocationStatus::Unknown
    );
}

#[test]
fn ignores_crl_of_another_distribution_point() {
    let extension = encode_distribution_point(&encode_uri_name("http://example.com/other.crl"));

    assert_eq!(check_with_crl(&extension, &[]), RevocationStatus::Unknown);
}

#[test]
fn crl_whose_distribution_point_is_the_issuer_proves_good() {
    let extension = encode_distribution_point(&encode_directory_name(ROOT.subject()));

    assert_eq!(check_with_crl(&extension, &[]), RevocationStatus::Good);
}

#[test]
fn response_of_a_delegated_responder_proves_good() {
    assert_eq!(OcspFixture::default().check_status(), RevocationStatus::Good);
}

#[test]
fn ignores_responder_with_an_unknown_critical_extension() {
    let fixture = OcspFixture {
        responder_extension: encode_unknown_critical_extension(),
        ..Default::default()
    };

    assert_eq!(fixture.check_status(), RevocationStatus::Unknown);
}

#[test]
fn ignores_responder_whose_key_usage_excludes_signatures() {
    let responder_extension =
        encode_critical_extension(oid::KEY_USAGE, &encode_named_bits(&[key_usage::CRL_SIGNING]));

    let status = OcspFixture { responder_extension, ..Default::default() }.check_status();

    assert_eq!(status, RevocationStatus::Unknown);
}

#[test]
fn ignores_response_with_an_unknown_critical_extension() {
    let fixture = OcspFixture {
        response_extension: encode_unknown_critical_extension(),
        ..Default::default()
    };

    assert_eq!(fixture.check_status(), RevocationStatus::Unknown);
}

#[test]
fn ignores_single_response_with_an_unknown_critical_extension() {
    let fixture =
        OcspFixture { single_extension: encode_unknown_critical_extension(), ..Default::default() };

    assert_eq!(fixture.check_status(), RevocationStatus::Unknown);
}

#[test]
fn accepts_request_nonce_of_1_to_128_bytes() {
    let results = [0, 1, 128, 129].map(|length| {
        let nonce = encode_octet_string(&vec![7; length]);
        is_request_accepted(&encode_extension(oid::OCSP_NONCE, &nonce), &[])
    });

    assert_eq!(results, [false, true, true, false]);
}

#[test]
fn accepts_request_nonce_without_an_octet_string() {
    assert!(is_request_accepted(&encode_extension(oid::OCSP_NONCE, &[7; 16]), &[]));
}

#[test]
fn rejects_request_with_an_unknown_critical_extension() {
    assert!(!is_request_accepted(&encode_unknown_critical_extension(), &[]));
}

#[test]
fn rejects_single_request_with_an_unknown_critical_extension() {
    assert!(!is_request_accepted(&[], &encode_unknown_critical_extension()));
}
