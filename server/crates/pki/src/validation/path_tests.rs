//! Path validation on certificates that this crate's own CA would refuse to issue.

use std::sync::LazyLock;

use chrono::{DateTime, TimeDelta};

use super::path::{CertificationPath, KeyPurpose};
use crate::asn1::oid::{self, Oid};
use crate::asn1::*;
use crate::keys::encode_signature_algorithm;
use crate::x509::extensions::{encode_critical_extension, encode_directory_name, key_usage};
use crate::x509::sign_object;
use crate::*;

static KEY: LazyLock<SoftwareKey> =
    LazyLock::new(|| SoftwareKey::generate(KeySize::Rsa2048).unwrap());

fn create_name(common_name: &str) -> Name {
    Name::for_service("Example", common_name).unwrap()
}

fn create_certificate(subject: &str, issuer: &str, extensions: &[&[u8]]) -> Certificate {
    let start = DateTime::UNIX_EPOCH;
    let content = encode_sequence(&[
        &encode_explicit(0, &encode_u64(2)),
        &SerialNumber::generate().unwrap().encode(),
        &encode_signature_algorithm(),
        create_name(issuer).encoding(),
        &encode_sequence(&[&encode_time(start), &encode_time(start + TimeDelta::days(1))]),
        create_name(subject).encoding(),
        KEY.public_key_info(),
        &encode_explicit(3, &encode_sequence(extensions)),
    ]);
    Certificate::from_der(&sign_object(&*KEY, &content).unwrap()).unwrap()
}

fn encode_ca_extension(max_path_length: u64) -> Vec<u8> {
    let value = encode_sequence(&[ENCODED_TRUE, &encode_u64(max_path_length)]);
    encode_critical_extension(oid::BASIC_CONSTRAINTS, &value)
}

/// `subtree_number` is 0 to permit `base`, and 1 to exclude it.
fn encode_name_constraint(subtree_number: u8, base: &[u8]) -> Vec<u8> {
    let subtrees = encode_explicit(subtree_number, &encode_sequence(&[base]));
    encode_critical_extension(oid::NAME_CONSTRAINTS, &encode_sequence(&[&subtrees]))
}

fn encode_email(address: &str) -> Vec<u8> {
    encode_element(tag::context_primitive(1), &[address.as_bytes()])
}

fn encode_alternative_name(name: &[u8]) -> Vec<u8> {
    encode_critical_extension(oid::SUBJECT_ALT_NAME, &encode_sequence(&[name]))
}

/// Validates `end_entity` under an anchor named "Root" that allows one CA below it.
fn is_trusted(end_entity: &Certificate, intermediates: &[Certificate]) -> bool {
    let anchors = vec![create_certificate("Root", "Root", &[&encode_ca_extension(1)])];
    let trust_store = TrustStore { anchors, ..TrustStore::default() };
    let now = DateTime::UNIX_EPOCH;
    let context = ValidationContext::new(&trust_store, &ValidationData::default(), now);
    context.add_certificates(intermediates);
    CertificationPath::build(&context, end_entity, KeyPurpose::DocumentSigning, now).is_trusted
}

/// Validates "Signer" under the CA "Issuer", each with one more extension.
fn is_trusted_with(signer_extension: &[u8], issuer_extension: &[u8]) -> bool {
    let issuer = create_certificate("Issuer", "Root", &[&encode_ca_extension(0), issuer_extension]);
    is_trusted(&create_certificate("Signer", "Issuer", &[signer_extension]), &[issuer])
}

#[test]
fn trusts_path_through_an_intermediate() {
    assert!(is_trusted_with(&[], &[]));
}

#[test]
fn rejects_issuer_that_is_not_a_ca() {
    let issuer = create_certificate("Issuer", "Root", &[]);

    assert!(!is_trusted(&create_certificate("Signer", "Issuer", &[]), &[issuer]));
}

#[test]
fn rejects_issuer_without_certificate_signing_usage() {
    let usage =
        encode_critical_extension(oid::KEY_USAGE, &encode_named_bits(&[key_usage::CRL_SIGNING]));

    assert!(!is_trusted_with(&[], &usage));
}

#[test]
fn rejects_path_over_the_length_constraint() {
    let intermediates = [
        create_certificate("Upper", "Root", &[&encode_ca_extension(5)]),
        create_certificate("Lower", "Upper", &[&encode_ca_extension(5)]),
    ];

    assert!(!is_trusted(&create_certificate("Signer", "Lower", &[]), &intermediates));
}

#[test]
fn rejects_unknown_critical_extension() {
    let extension = encode_critical_extension(Oid::new_unwrap("1.3.6.1.4.1.32473.9"), ENCODED_NULL);

    assert!(!is_trusted_with(&extension, &[]));
}

#[test]
fn accepts_critical_certificate_policies() {
    let extension = encode_critical_extension(oid::CERTIFICATE_POLICIES, &encode_sequence(&[]));

    assert!(is_trusted_with(&extension, &[]));
}

#[test]
fn rejects_certificate_for_tls_servers_only() {
    let purposes = encode_sequence(&[&encode_oid(oid::SERVER_AUTH)]);

    assert!(!is_trusted_with(&encode_critical_extension(oid::EXTENDED_KEY_USAGE, &purposes), &[]));
}

#[test]
fn accepts_subject_in_a_permitted_subtree_whatever_its_case() {
    let constraint = encode_name_constraint(0, &encode_directory_name(&create_name("SIGNER")));

    assert!(is_trusted_with(&[], &constraint));
}

#[test]
fn rejects_subject_outside_the_permitted_subtrees() {
    let constraint = encode_name_constraint(0, &encode_directory_name(&create_name("Other")));

    assert!(!is_trusted_with(&[], &constraint));
}

#[test]
fn rejects_email_in_an_excluded_subtree() {
    let name = encode_alternative_name(&encode_email("budi@mail.example.com"));

    assert!(!is_trusted_with(&name, &encode_name_constraint(1, &encode_email(".example.com"))));
}

#[test]
fn dns_constraint_matches_whole_labels_only() {
    let encode_dns = |name: &str| encode_element(tag::context_primitive(2), &[name.as_bytes()]);
    let constraint = encode_name_constraint(0, &encode_dns("example.com"));

    let results = ["a.example.com", "badexample.com"]
        .map(|name| is_trusted_with(&encode_alternative_name(&encode_dns(name)), &constraint));

    assert_eq!(results, [true, false]);
}

#[test]
fn backtracks_from_a_cross_certificate_that_leads_nowhere() {
    let intermediates = [
        create_certificate("Issuer", "Unknown", &[&encode_ca_extension(0)]),
        create_certificate("Issuer", "Root", &[&encode_ca_extension(0)]),
    ];

    assert!(is_trusted(&create_certificate("Signer", "Issuer", &[]), &intermediates));
}

#[test]
fn search_ends_among_certificates_that_all_sign_each_other() {
    let intermediates: Vec<_> = (0..40)
        .map(|_| create_certificate("Issuer", "Issuer", &[&encode_ca_extension(9)]))
        .collect();

    assert!(!is_trusted(&create_certificate("Signer", "Issuer", &[]), &intermediates));
}
