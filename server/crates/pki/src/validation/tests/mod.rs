//! Validation of certificates, revocation data and CMS values that this crate would refuse to create.

mod cms;
mod fixtures;
mod path;
mod policies;
mod revocation;
