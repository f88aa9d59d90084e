//! A file that is validated years after its completion, under production lifetimes.

use std::path::{Path, PathBuf};
use std::sync::LazyLock;

use absah_pades::{SignatureImage, SignatureRequest, add_document_timestamp};
use absah_pki::{
    AttestedCertificate, CertificateAuthority, Credential, DocumentSigner, IssuancePolicy,
    Lifetimes, Name, OcspResponder, Profile, TimestampAuthority, ValidationData,
    ValidationDataSource,
};
use absah_pki_testing::{TEST_POLICY, TestAuthority};
use chrono::{DateTime, Months, TimeDelta, Utc};

use crate::support::pdf::PagePdf;
use crate::support::signing::{create_request, send_file, sign_request, update_file};
use crate::tools::{PyhankoMode, PyhankoResult, validate_with_pyhanko, write_output_file};

const ROOT_CRL_LIFETIME: TimeDelta = TimeDelta::days(365);

static SIGNING_TIME: LazyLock<DateTime<Utc>> = LazyLock::new(|| Utc::now() - Months::new(4 * 12));
/// The timestamp authority of the completion, whose certificate is still valid.
static LAST_TIMESTAMP_CREDENTIAL: LazyLock<Credential> =
    LazyLock::new(|| issue_credential(Profile::TimestampAuthority, "TSA", *SIGNING_TIME));

fn issue_credential(profile: Profile, common_name: &str, now: DateTime<Utc>) -> Credential {
    issue_credential_with_lifetimes(profile, common_name, now, Lifetimes::default())
}

fn issue_credential_with_lifetimes(
    profile: Profile,
    common_name: &str,
    now: DateTime<Utc>,
    lifetimes: Lifetimes,
) -> Credential {
    let authority = TestAuthority::get_shared();
    let policy = IssuancePolicy {
        repository_url: "http://absah.example.com/pki".into(),
        certificate_policies: [TEST_POLICY].into(),
        lifetimes,
    };
    let issuer = CertificateAuthority::new(authority.issuer().credential().clone(), policy);
    let subject = match profile {
        Profile::Signer => Name::for_person(common_name, "test-signer"),
        _ => Name::for_service("Absah Tests", common_name),
    };
    authority.issue_credential(&issuer, profile, &subject.unwrap(), now)
}

/// Returns the OCSP responder and the root's CRL that a server has at `now`.
fn create_data_source(now: DateTime<Utc>) -> ValidationDataSource {
    let responder = issue_credential(Profile::OcspResponder, &format!("OCSP {now}"), now);
    let root = TestAuthority::get_shared().root();
    let root_crl = root.create_crl(1, &[], now, now + ROOT_CRL_LIFETIME).unwrap();
    ValidationDataSource::new(OcspResponder::new(responder).unwrap(), vec![root_crl.der().into()])
}

fn create_last_timestamp_authority(now: DateTime<Utc>) -> TimestampAuthority {
    TimestampAuthority::new(LAST_TIMESTAMP_CREDENTIAL.clone(), TEST_POLICY, create_data_source(now))
}

/// The signer's certificate, the OCSP responders' and the root's CRL have all expired since.
/// `timestamp_credential` makes the signature timestamp.
fn write_completed_file(name: &str, timestamp_credential: Credential) -> PathBuf {
    let (signed_at, completed_at) = (*SIGNING_TIME, *SIGNING_TIME + TimeDelta::days(20));
    let source = create_data_source(signed_at);
    let signer_credential = issue_credential(Profile::Signer, "Budi", signed_at);
    let attested_certificates =
        [&signer_credential, &timestamp_credential].map(|credential| AttestedCertificate {
            serial: credential.certificate().serial().clone(),
            validation_data_source: create_data_source(completed_at),
        });
    let signer = DocumentSigner::new(
        signer_credential,
        source.clone(),
        TimestampAuthority::new(timestamp_credential, TEST_POLICY, source),
    );
    let image = SignatureImage::from_text("Budi").unwrap();
    let request = SignatureRequest { signed_at, ..create_request("a", "Budi", &image) };
    let mut file = send_file(PagePdf::default().build(), &["a"]);
    sign_request(&mut file, &request, &signer);
    let authority = create_last_timestamp_authority(completed_at)
        .with_attested_certificates(attested_certificates.into());
    update_file(&mut file, |file| add_document_timestamp(file, completed_at, &authority)).unwrap();
    write_output_file(name, &file)
}

fn validate_with_current_status(path: &Path) -> PyhankoResult {
    let now = Utc::now();
    let current_data = create_last_timestamp_authority(now).collect_validation_data(now).unwrap();
    validate_with_pyhanko(&[path], PyhankoMode::LongTerm(current_data)).remove(0).remove(0)
}

#[test]
fn pyhanko_needs_only_the_current_status_of_the_timestamp_authority() {
    let path = write_completed_file("long-term/current.pdf", LAST_TIMESTAMP_CREDENTIAL.clone());

    let result = validate_with_current_status(&path);

    assert!(result.is_passed(), "{result:#?}");
}

#[test]
fn document_timestamp_outlasts_an_earlier_timestamp_authority() {
    let lifetimes = Lifetimes { timestamp_authority: Months::new(12), ..Lifetimes::default() };
    let credential = issue_credential_with_lifetimes(
        Profile::TimestampAuthority,
        "Earlier TSA",
        *SIGNING_TIME,
        lifetimes,
    );
    let path = write_completed_file("long-term/expired.pdf", credential);

    let result = validate_with_current_status(&path);

    assert!(result.is_passed(), "{result:#?}");
}

#[test]
fn pyhanko_does_not_take_the_embedded_status_as_current() {
    let path = write_completed_file("long-term/stale.pdf", LAST_TIMESTAMP_CREDENTIAL.clone());

    let results = validate_with_pyhanko(&[&path], PyhankoMode::LongTerm(ValidationData::default()));

    assert!(!results[0][0].is_trusted, "{results:#?}");
}
