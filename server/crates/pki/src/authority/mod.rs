//! Issuing certificates.

mod issuance;
mod policy;
mod profile;
mod request;

pub use issuance::{CertificateAuthority, UnsignedCertificate};
pub use policy::{IssuancePolicy, Lifetimes};
pub use profile::Profile;
pub use request::create_certification_request;
