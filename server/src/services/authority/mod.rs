//! The certification authority: its keys, what it publishes, and its operator's commands.
//!
//! Functions that take a connection expect it to be in the caller's transaction.

mod completion;
mod crls;
mod hierarchy;
mod issuer;
mod maintenance;
mod repository;
mod revocation;
mod root_crl;
mod service_credentials;
mod setup;
mod store;

pub use hierarchy::Hierarchy;
pub use issuer::open_current_issuer;
pub use maintenance::{Expiry, list_expiries, renew_authority_data, report_expiries};
pub use repository::{
    answer_ocsp_request, answer_timestamp_request, get_authority_certificate, get_crl,
    get_root_certificate,
};
pub(super) use revocation::revoke_serial;
pub use revocation::{reapply_crl, revoke_certificate};
pub use root_crl::{import_crl, issue_root_crl};
pub use service_credentials::rotate_service_credentials;
pub use setup::{
    NewAuthority, create_authority, export_certification_request, import_issuing_certificate,
    rotate_issuer,
};
pub use store::AuthorityStore;

use crate::error::AppError;

impl From<absah_pki::PkiError> for AppError {
    fn from(error: absah_pki::PkiError) -> Self {
        Self::internal(error)
    }
}
