//! Signatures and timestamps for documents, with the data that validates them in the long term.

mod document_signer;
mod timestamp_authority;
mod timestamp_request;
mod validation_data;

pub use document_signer::DocumentSigner;
pub use timestamp_authority::TimestampAuthority;
pub use validation_data::{AttestedCertificate, ValidationData, ValidationDataSource};
