//! Validating the signatures and timestamps of any provider, without network access.

mod constraints;
mod context;
mod name_constraints;
mod path;
mod policy_constraints;
mod revocation;
mod signature;
#[cfg(test)]
mod tests;

pub(crate) use constraints::satisfies_constraints;
pub use context::{TrustStore, ValidationContext};
pub use signature::{CmsSignature, SignatureFormat, SignatureReport, TimestampReport};
