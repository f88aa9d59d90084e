//! Validating the signatures and timestamps of any provider, without network access.

mod context;
mod name_constraints;
mod path;
#[cfg(test)]
mod path_tests;
mod revocation;
mod signature;

pub use context::{TrustStore, ValidationContext};
pub use signature::{CmsSignature, SignatureFormat, SignatureReport, TimestampReport};
