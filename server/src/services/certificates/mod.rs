//! Users' certificates: issuing, using, revoking and expiring them.

mod expiry;
mod lifecycle;
mod refusal;
mod signing;

pub use expiry::process_expiring_certificates;
pub use lifecycle::{
    issue_certificate, notify_certificate_revoked, revoke_own_certificate, revoke_user_certificates,
};
pub use refusal::CertificateRefusal;
pub use signing::{
    find_revocation_statuses, list_issuer_certificates, load_seal, load_signer, load_trust_store,
    lock_active_certificate,
};

pub use crate::db::certificates::{CertificateRow, find_newest_certificate};
pub use crate::domain::certificate::{CertificateState, RevocationReason};
