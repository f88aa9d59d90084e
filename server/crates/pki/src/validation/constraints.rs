//! What the CAs of a path allow below them (RFC 5280 §6.1.4). Signatures and dates play no part.

use super::name_constraints::satisfies_name_constraints;
use super::policy_constraints::satisfies_policy_constraints;
use crate::Certificate;
use crate::x509::extensions::key_usage::CERTIFICATE_SIGNING;

/// Whether every CA of `path`, which runs from an end entity to an anchor, allows what is below it.
pub fn satisfies_constraints(path: &[Certificate]) -> bool {
    let anchor_index = path.len() - 1;
    let below_anchor = &path[..anchor_index];
    below_anchor.iter().all(|certificate| !certificate.extensions().has_unprocessed_extension)
        && (1..path.len())
            .all(|index| allows_subordinates(&path[index], &path[..index], index == anchor_index))
        && satisfies_policy_constraints(below_anchor)
}

/// Whether the basic constraints, key usage and name constraints of `issuer` allow `subordinates`,
/// which run from the end entity upwards.
pub fn allows_subordinates(
    issuer: &Certificate,
    subordinates: &[Certificate],
    is_anchor: bool,
) -> bool {
    let extensions = issuer.extensions();
    // A version 1 root has no extensions, and is a CA because the operator installed it.
    let is_ca = extensions.is_ca || is_anchor && issuer.is_version_1();
    let intermediates =
        subordinates[1..].iter().filter(|certificate| !certificate.is_self_issued());
    is_ca
        && extensions.allows_key_usage(CERTIFICATE_SIGNING)
        && extensions
            .max_path_length
            .is_none_or(|limit| intermediates.clone().count() as u64 <= limit)
        && intermediates
            .chain(&subordinates[..1])
            .all(|certificate| satisfies_name_constraints(certificate, issuer))
}
