use super::fixtures::*;

const GOLD: Oid = Oid::new_unwrap("1.3.6.1.4.1.32473.1.1");
const SILVER: Oid = Oid::new_unwrap("1.3.6.1.4.1.32473.1.2");

fn encode_policy(policy: Oid) -> Vec<u8> {
    let policies = encode_sequence(&[&encode_sequence(&[&encode_oid(policy)])]);
    encode_extension(oid::CERTIFICATE_POLICIES, &policies)
}

/// Encodes `policy`, and a `requireExplicitPolicy` of `skip_count`.
fn encode_required_policy(policy: Oid, skip_count: u8) -> Vec<u8> {
    let constraints =
        encode_sequence(&[&encode_element(tag::context_primitive(0), &[&[skip_count]])]);
    [encode_policy(policy), encode_critical_extension(oid::POLICY_CONSTRAINTS, &constraints)]
        .concat()
}

fn encode_mapping(issuer_policy: Oid, subject_policy: Oid) -> Vec<u8> {
    let mapping = encode_sequence(&[&encode_oid(issuer_policy), &encode_oid(subject_policy)]);
    encode_critical_extension(oid::POLICY_MAPPINGS, &encode_sequence(&[&mapping]))
}

#[test]
fn accepts_different_policies_when_none_is_required() {
    assert!(is_trusted_with(&encode_policy(SILVER), &encode_policy(GOLD)));
}

#[test]
fn accepts_the_required_policy() {
    assert!(is_trusted_with(&encode_policy(GOLD), &encode_required_policy(GOLD, 0)));
}

#[test]
fn rejects_another_policy_than_the_required_one() {
    assert!(!is_trusted_with(&encode_policy(SILVER), &encode_required_policy(GOLD, 0)));
}

#[test]
fn requirement_starts_after_the_skipped_certificates() {
    let results =
        [1, 2].map(|skip_count| is_trusted_with(&[], &encode_required_policy(GOLD, skip_count)));

    assert_eq!(results, [false, true]);
}

#[test]
fn any_policy_of_the_issuer_allows_every_policy() {
    assert!(is_trusted_with(&encode_policy(SILVER), &encode_required_policy(oid::ANY_POLICY, 0)));
}

#[test]
fn any_policy_of_the_signer_counts_unless_it_is_inhibited() {
    let inhibition = encode_critical_extension(oid::INHIBIT_ANY_POLICY, &encode_u64(0));

    let results = [Vec::new(), inhibition].map(|inhibition| {
        let issuer_extensions = [encode_required_policy(GOLD, 0), inhibition].concat();
        is_trusted_with(&encode_policy(oid::ANY_POLICY), &issuer_extensions)
    });

    assert_eq!(results, [true, false]);
}

#[test]
fn mapping_replaces_the_required_policy() {
    let issuer_extensions =
        [encode_required_policy(GOLD, 0), encode_mapping(GOLD, SILVER)].concat();

    let results =
        [SILVER, GOLD].map(|policy| is_trusted_with(&encode_policy(policy), &issuer_extensions));

    assert_eq!(results, [true, false]);
}

#[test]
fn rejects_mapping_to_any_policy() {
    assert!(!is_trusted_with(&[], &encode_mapping(GOLD, oid::ANY_POLICY)));
}
