use super::fixtures::*;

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
    assert!(!is_trusted_with(&encode_unknown_critical_extension(), &[]));
}

#[test]
fn accepts_critical_certificate_policies() {
    let extension = encode_critical_extension(oid::CERTIFICATE_POLICIES, &encode_sequence(&[]));

    assert!(is_trusted_with(&extension, &[]));
}

#[test]
fn rejects_certificate_for_tls_servers_only() {
    let purposes = encode_purposes(&[oid::SERVER_AUTH]);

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

#[test]
fn rejects_repeated_extension() {
    assert!(!is_trusted_with(&[], &encode_ca_extension(5)));
}

#[test]
fn rejects_certificate_whose_content_names_another_algorithm() {
    let algorithm = encode_sequence(&[&encode_oid(oid::SHA512_WITH_RSA), ENCODED_NULL]);

    let signer = CertificateFields { algorithm, ..CertificateFields::new("Signer", "Root", &[]) };

    assert!(!is_trusted(&signer.sign(), &[]));
}

#[test]
fn end_entity_anchor_cannot_issue() {
    let constraints = encode_critical_extension(oid::BASIC_CONSTRAINTS, &encode_sequence(&[]));
    let trust_store = create_trust_store(&create_certificate("Budi", "Budi", &[&constraints]));

    assert!(!is_trusted_by(&trust_store, &create_certificate("Signer", "Budi", &[]), &[]));
}

#[test]
fn version_1_anchor_can_issue() {
    let fields = CertificateFields::new("Old Root", "Old Root", &[]);
    let anchor = CertificateFields { version: Vec::new(), extensions: Vec::new(), ..fields }.sign();

    let signer = create_certificate("Signer", "Old Root", &[]);

    assert!(is_trusted_by(&create_trust_store(&anchor), &signer, &[]));
}

#[test]
fn chains_names_that_differ_in_unicode_normalization() {
    let issuer = create_certificate("Andr\u{e9}", "Root", &[&encode_ca_extension(0)]);

    assert!(is_trusted(&create_certificate("Signer", "Andre\u{301}", &[]), &[issuer]));
}

#[test]
fn email_constraint_applies_to_every_address_in_the_subject() {
    let encode_rdn = |address: &str| {
        let value = encode_element(tag::IA5_STRING, &[address.as_bytes()]);
        encode_element(tag::SET, &[&encode_sequence(&[&encode_oid(oid::EMAIL_ADDRESS), &value])])
    };
    let subject = encode_sequence_of(["budi@other.example", "budi@example.com"].map(encode_rdn));
    let issuer = create_issuer(&encode_name_constraint(0, &encode_email("example.com")));

    let signer = CertificateFields { subject, ..CertificateFields::new("Signer", "Issuer", &[]) };

    assert!(!is_trusted(&signer.sign(), &[issuer]));
}

#[test]
fn directory_constraint_skips_an_empty_subject() {
    let name = encode_alternative_name(&encode_email("budi@example.com"));
    let fields = CertificateFields::new("Signer", "Issuer", &[&name]);
    let constraint = encode_name_constraint(0, &encode_directory_name(&create_name("Other")));

    let signer = CertificateFields { subject: encode_sequence(&[]), ..fields }.sign();

    assert!(is_trusted(&signer, &[create_issuer(&constraint)]));
}

#[test]
fn rejects_name_constraint_with_a_maximum() {
    let maximum = encode_element(tag::context_primitive(1), &[&[0]]);
    let subtree = [encode_directory_name(&create_name("Signer")), maximum].concat();

    assert!(!is_trusted_with(&[], &encode_name_constraint(0, &subtree)));
}

#[test]
fn rejects_another_certificate_of_a_compromised_ca_key() {
    let public_key_info =
        SoftwareKey::generate(KeySize::Rsa2048).unwrap().public_key_info().to_vec();
    let [compromised, reissued] = ["Old", "New"].map(|name| {
        let public_key_info = public_key_info.clone();
        CertificateFields { public_key_info, ..CertificateFields::new(name, "Root", &[]) }.sign()
    });

    let trust_store =
        TrustStore { compromised_authorities: vec![compromised], ..create_trust_store(&ROOT) };

    assert!(!is_trusted_by(&trust_store, &reissued, &[]));
}

#[test]
fn trusts_certificate_that_shares_only_its_serial_with_a_compromised_ca() {
    let signer = create_certificate("Signer", "Root", &[]);
    let compromised = CertificateFields {
        serial: signer.serial().encode(),
        public_key_info: SoftwareKey::generate(KeySize::Rsa2048).unwrap().public_key_info().into(),
        ..CertificateFields::new("Issuer", "Other Root", &[])
    };

    let trust_store = TrustStore {
        compromised_authorities: vec![compromised.sign()],
        ..create_trust_store(&ROOT)
    };

    assert!(is_trusted_by(&trust_store, &signer, &[]));
}
