//! Documents: drafts, the send, sign and track workflow, and its evidence.

mod audit_certificate;
mod commit;
mod contacts;
mod downloads;
mod drafts;
mod lists;
mod maintenance;
mod notifications;
mod parties;
mod reading;
mod requester;
mod revisions;
mod signing;
mod steps;

pub use audit_certificate::download_audit_certificate;
pub use downloads::{download_base_file, download_signed_file};
pub use drafts::*;
pub use lists::*;
pub use maintenance::*;
pub use parties::*;
pub use reading::*;
pub use requester::Requester;
pub use revisions::build_status_url;
pub use signing::*;
pub use steps::*;
