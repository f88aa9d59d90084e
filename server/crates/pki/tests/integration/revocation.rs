use absah_pki::*;
use chrono::{DateTime, TimeDelta, Utc};

use crate::fixtures::*;

const REASON: RevocationReason = RevocationReason::KeyCompromise;

fn get_revocation_time() -> DateTime<Utc> {
    get_signing_time() - TimeDelta::minutes(1)
}

fn get_revoked_status() -> RevocationStatus {
    RevocationStatus::Revoked { revoked_at: get_revocation_time(), reason: REASON }
}

fn create_entry(certificate: &Certificate) -> CrlEntry {
    CrlEntry {
        serial: certificate.serial().clone(),
        revoked_at: get_revocation_time(),
        reason: REASON,
    }
}

fn create_crl(authority: &CertificateAuthority, entries: &[CrlEntry]) -> Crl {
    authority
        .create_crl(42, entries, get_signing_time(), get_signing_time() + TimeDelta::days(1))
        .unwrap()
}

fn verify_with_ocsp_response(status: RevocationStatus, time: DateTime<Utc>) -> SignatureReport {
    let mut fixture = SignedFixture::create();
    let response = get_authority().create_ocsp_response(&fixture.certificate, status, time);
    fixture.validation_data.ocsp_responses = vec![response];
    fixture.verify()
}

#[test]
fn status_is_unknown_without_validation_data() {
    let mut fixture = SignedFixture::create();
    fixture.validation_data = ValidationData::default();

    let report = fixture.verify();

    assert_eq!((report.revocation, report.has_validation_data), (RevocationStatus::Unknown, false));
}

#[test]
fn status_is_unknown_without_the_crl_of_the_root() {
    let mut fixture = SignedFixture::create();
    fixture.validation_data.crls.clear();

    assert_eq!(fixture.verify().revocation, RevocationStatus::Unknown);
}

#[test]
fn reports_revocation_from_an_ocsp_response() {
    let report = verify_with_ocsp_response(get_revoked_status(), get_signing_time());

    assert_eq!(report.revocation, get_revoked_status());
}

#[test]
fn unknown_ocsp_status_is_not_good() {
    let report = verify_with_ocsp_response(RevocationStatus::Unknown, get_signing_time());

    assert_eq!(report.revocation, RevocationStatus::Unknown);
}

#[test]
fn response_that_expired_before_signing_proves_nothing() {
    let report =
        verify_with_ocsp_response(RevocationStatus::Good, get_signing_time() - TimeDelta::days(2));

    assert_eq!(report.revocation, RevocationStatus::Unknown);
}

#[test]
fn response_from_after_the_certificate_expired_proves_nothing() {
    let report = verify_with_ocsp_response(
        RevocationStatus::Good,
        get_signing_time() + TimeDelta::days(400),
    );

    assert_eq!(report.revocation, RevocationStatus::Unknown);
}

#[test]
fn ignores_response_signed_by_an_ordinary_certificate() {
    let (authority, now) = (get_authority(), get_signing_time());
    let subject = Name::for_person("Siti", "id").unwrap();
    let credential = authority.issue_credential(authority.issuer(), Profile::Signer, &subject, now);
    let mut fixture = SignedFixture::create();
    let id = CertificateId::new(
        fixture.certificate.serial(),
        authority.issuer().credential().certificate(),
    );
    let response = OcspResponder::new(credential).unwrap().create_response(
        &[(id, RevocationStatus::Good)],
        None,
        now,
    );
    fixture.validation_data.ocsp_responses = vec![response.unwrap()];

    assert_eq!(fixture.verify().revocation, RevocationStatus::Unknown);
}

#[test]
fn crl_without_the_serial_proves_good() {
    let mut fixture = SignedFixture::create();
    fixture.validation_data.ocsp_responses.clear();
    fixture.validation_data.crls.push(create_crl(get_authority().issuer(), &[]).der().into());

    assert_eq!(fixture.verify().revocation, RevocationStatus::Good);
}

#[test]
fn revocation_in_a_crl_overrides_a_good_response() {
    let mut fixture = SignedFixture::create();
    let crl = create_crl(get_authority().issuer(), &[create_entry(&fixture.certificate)]);
    fixture.validation_data.crls.push(crl.der().into());

    assert_eq!(fixture.verify().revocation, get_revoked_status());
}

#[test]
fn ignores_crl_with_a_wrong_signature() {
    let mut fixture = SignedFixture::create();
    let mut crl =
        create_crl(get_authority().issuer(), &[create_entry(&fixture.certificate)]).der().to_vec();
    flip_last_bit(&mut crl);
    fixture.validation_data.crls.push(crl);

    assert_eq!(fixture.verify().revocation, RevocationStatus::Good);
}

#[test]
fn revocation_of_the_issuing_ca_applies_to_its_signers() {
    let mut fixture = SignedFixture::create();
    let entry = create_entry(get_authority().issuer().credential().certificate());
    fixture.validation_data.crls = vec![create_crl(get_authority().root(), &[entry]).der().into()];

    assert_eq!(fixture.verify().revocation, get_revoked_status());
}

#[test]
fn crl_round_trips_its_number_and_entries() {
    let entry = create_entry(get_authority().root_certificate());
    let entries = [CrlEntry { reason: RevocationReason::Unspecified, ..entry.clone() }, entry];

    let crl =
        Crl::from_file_contents(create_crl(get_authority().issuer(), &entries).der()).unwrap();

    assert_eq!((crl.number(), crl.decode_entries().unwrap()), (Some(42), entries.to_vec()));
}

#[test]
fn rejects_ocsp_request_without_certificates() {
    assert!(OcspRequest::from_der(&[0x30, 4, 0x30, 2, 0x30, 0]).is_err());
}
