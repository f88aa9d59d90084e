//! Policy processing (RFC 5280 §6.1) for a verifier that accepts any policy.
//!
//! Such a verifier only asks whether the `valid_policy_tree` is empty, so the tree is reduced to the
//! union of the `expected_policy_set` of its deepest nodes.

use std::collections::HashSet;

use crate::Certificate;
use crate::asn1::oid::{self, Oid};
use crate::x509::PolicyExtensions;

static ANY_POLICY: Oid = oid::ANY_POLICY;

/// Whether `path` has a common policy wherever a certificate requires one. It runs from the end
/// entity to the certificate below the anchor.
pub fn satisfies_policy_constraints(path: &[Certificate]) -> bool {
    let Some((end_entity, authorities)) = path.split_first() else { return true };
    let mut state = PolicyState {
        expected_policies: HashSet::from([ANY_POLICY.as_bytes()]),
        explicit_policy: u64::MAX,
        policy_mapping: u64::MAX,
        inhibit_any_policy: u64::MAX,
    };
    for authority in authorities.iter().rev() {
        let (policies, is_self_issued) =
            (&authority.extensions().policies, authority.is_self_issued());
        if maps_any_policy(policies) {
            return false;
        }
        state.apply_policies(policies, is_self_issued);
        state.apply_mappings(policies);
        state.apply_constraints(policies, is_self_issued);
    }
    let policies = &end_entity.extensions().policies;
    state.apply_policies(policies, false);
    // §6.1.5. An empty tree stays empty and the counter only falls, so this covers §6.1.3 (f) too.
    let requires_policy = state.explicit_policy <= 1 || policies.require_explicit_policy == Some(0);
    !requires_policy || !state.expected_policies.is_empty()
}

/// §6.1.4 (a).
fn maps_any_policy(policies: &PolicyExtensions) -> bool {
    policies.mappings.iter().any(|mapping| {
        mapping.issuer_policy == ANY_POLICY.as_bytes()
            || mapping.subject_policy == ANY_POLICY.as_bytes()
    })
}

/// The counters are the state variables of §6.1.2.
struct PolicyState<'a> {
    expected_policies: HashSet<&'a [u8]>,
    explicit_policy: u64,
    policy_mapping: u64,
    inhibit_any_policy: u64,
}

impl<'a> PolicyState<'a> {
    fn expects(&self, policy: &[u8]) -> bool {
        self.expected_policies.contains(policy)
            || self.expected_policies.contains(ANY_POLICY.as_bytes())
    }

    /// §6.1.3 (d) and (e).
    fn apply_policies(&mut self, policies: &'a PolicyExtensions, is_self_issued_ca: bool) {
        let mut valid_policies = HashSet::new();
        let mut asserts_any_policy = false;
        for policy in &policies.identifiers {
            if policy == ANY_POLICY.as_bytes() {
                asserts_any_policy = true;
            } else if self.expects(policy) {
                valid_policies.insert(policy.as_slice());
            }
        }
        if asserts_any_policy && (self.inhibit_any_policy > 0 || is_self_issued_ca) {
            valid_policies.extend(&self.expected_policies);
        }
        self.expected_policies = valid_policies;
    }

    /// §6.1.4 (b).
    fn apply_mappings(&mut self, policies: &'a PolicyExtensions) {
        let subject_policies: Vec<&[u8]> = (policies.mappings.iter())
            .filter(|mapping| self.policy_mapping > 0 && self.expects(&mapping.issuer_policy))
            .map(|mapping| mapping.subject_policy.as_slice())
            .collect();
        for mapping in &policies.mappings {
            self.expected_policies.remove(mapping.issuer_policy.as_slice());
        }
        self.expected_policies.extend(subject_policies);
    }

    /// §6.1.4 (h) to (j).
    fn apply_constraints(&mut self, policies: &PolicyExtensions, is_self_issued: bool) {
        for (counter, limit) in [
            (&mut self.explicit_policy, policies.require_explicit_policy),
            (&mut self.policy_mapping, policies.inhibit_policy_mapping),
            (&mut self.inhibit_any_policy, policies.inhibit_any_policy),
        ] {
            if !is_self_issued {
                *counter = counter.saturating_sub(1);
            }
            *counter = limit.unwrap_or(u64::MAX).min(*counter);
        }
    }
}
