use std::sync::Arc;

use absah_pki::*;
use chrono::{Months, TimeDelta};

use crate::fixtures::*;

/// A key whose signatures have a flipped bit, as a failing HSM's could.
struct FaultyKey(SoftwareKey);

impl SigningKey for FaultyKey {
    fn public_key_info(&self) -> &[u8] {
        self.0.public_key_info()
    }

    fn sign_message(&self, message: &[u8]) -> Result<Vec<u8>, PkiError> {
        let mut signature = self.0.sign_message(message)?;
        flip_last_bit(&mut signature);
        Ok(signature)
    }
}

fn issue_certificate(name: &str) -> Certificate {
    get_authority().issue_signer(name, get_signing_time()).certificate().clone()
}

fn prepare_certificate(
    profile: Profile,
    time: chrono::DateTime<chrono::Utc>,
) -> Result<UnsignedCertificate, PkiError> {
    let subject = Name::for_service("Example", "Subject").unwrap();
    let public_key_info = get_authority().root_certificate().public_key_info();
    get_authority().issuer().prepare_certificate(profile, &subject, public_key_info, time)
}

#[test]
fn keeps_names_as_people_write_them() {
    let long_name = "Raden Ayu Kusumawardhani Prameswari Notonegoro Hadiningrat Purwaningsih";
    let names = [
        "Sukarni",
        "Siti Nur’aini",
        "Dr. Ir. H. Budi Santoso, S.T., M.M.",
        "Nguyễn Thị Ánh",
        "A,CN=B+O=C",
        long_name,
    ];

    let subject_names = names.map(|name| issue_certificate(name).subject_name().unwrap());

    assert_eq!(subject_names, names);
}

#[test]
fn replaces_control_characters_in_a_name() {
    assert_eq!(issue_certificate("Budi\n\0Santoso ").subject_name().unwrap(), "Budi Santoso");
}

#[test]
fn rejects_blank_name() {
    assert!(matches!(Name::for_person(" \n", "id"), Err(PkiError::InvalidArgument(_))));
}

#[test]
fn rejects_service_name_over_64_characters() {
    assert!(matches!(
        Name::for_service("Example", &"a".repeat(65)),
        Err(PkiError::InvalidArgument(_))
    ));
}

#[test]
fn signer_certificate_lasts_one_year() {
    assert_eq!(issue_certificate("Budi").not_after(), get_signing_time() + Months::new(12));
}

#[test]
fn certificate_does_not_outlive_its_issuer() {
    let issuer_expiry = get_authority().issuer().credential().certificate().not_after();

    let signer = get_authority().issue_signer("Budi", issuer_expiry - TimeDelta::days(1));

    assert_eq!(signer.certificate().not_after(), issuer_expiry);
}

#[test]
fn serial_has_17_bytes() {
    assert_eq!(issue_certificate("Budi").serial_hex().len(), 34);
}

#[test]
fn serial_is_parsed_in_the_form_that_openssl_prints() {
    assert_eq!("00:4f:0a".parse::<SerialNumber>().unwrap().to_string(), "4F0A");
}

#[test]
fn issuing_ca_refuses_to_certify_another_ca() {
    let result = prepare_certificate(Profile::IssuingCa, get_signing_time());

    assert!(
        matches!(result, Err(PkiError::ProfileViolation(rule)) if rule.contains("pathLenConstraint"))
    );
}

#[test]
fn expired_ca_refuses_to_issue() {
    let result = prepare_certificate(Profile::Signer, get_signing_time() + Months::new(30 * 12));

    assert!(matches!(result, Err(PkiError::InvalidArgument(_))));
}

#[test]
fn signer_certificate_fails_the_timestamp_profile() {
    let issuer = get_authority().issuer().credential().certificate();

    let result = Profile::TimestampAuthority.check_certificate(&issue_certificate("Budi"), issuer);

    assert!(
        matches!(result, Err(PkiError::ProfileViolation(rule)) if rule.contains("extKeyUsage"))
    );
}

#[test]
fn credential_rejects_the_certificate_of_another_key() {
    let key = Arc::new(SoftwareKey::generate(KeySize::Rsa2048).unwrap());

    assert!(Credential::new(key, issue_certificate("Budi"), &[]).is_err());
}

#[test]
fn reads_pem_bundle_with_text_between_the_blocks() {
    let certificates = [issue_certificate("Budi"), issue_certificate("Siti")];
    let bundle = format!(
        "# First\n{}\nsubject=Siti\n{}",
        certificates[0].to_pem(),
        certificates[1].to_pem()
    );

    assert_eq!(Certificate::from_pem_bundle(&bundle).unwrap(), certificates);
}

#[test]
fn encrypted_key_opens_only_with_its_passphrase() {
    let key = SoftwareKey::generate(KeySize::Rsa2048).unwrap();

    let pem = key.to_encrypted_pem("correct passphrase").unwrap();

    let imported = SoftwareKey::from_encrypted_pem(&pem, "correct passphrase").unwrap();
    assert_eq!(imported.public_key_info(), key.public_key_info());
    assert!(SoftwareKey::from_encrypted_pem(&pem, "wrong passphrase").is_err());
}

#[test]
fn withholds_a_crl_with_a_faulty_signature() {
    let key = Arc::new(FaultyKey(SoftwareKey::generate(KeySize::Rsa2048).unwrap()));
    let policy = IssuancePolicy {
        repository_url: "http://absah.example.com/pki".into(),
        certificate_policies: [].into(),
        lifetimes: Lifetimes::default(),
    };
    let (name, now) = (Name::for_service("Example", "Root").unwrap(), get_signing_time());
    let root = CertificateAuthority::create_root(key, &name, policy, now).unwrap();

    let result = root.create_crl(1, &[], now, now + TimeDelta::days(1));

    assert!(matches!(result, Err(PkiError::Crypto(_))));
}
