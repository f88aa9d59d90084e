//! X.509 certificates and the structures that they share with CRLs, OCSP and CMS.

mod algorithm;
mod certificate;
pub(crate) mod extensions;
mod name;
mod policy_extensions;
mod public_key;
mod serial;
mod signed_object;

pub(crate) use algorithm::{AlgorithmIdentifier, SignatureAlgorithm};
pub use certificate::Certificate;
pub use name::Name;
pub(crate) use policy_extensions::PolicyExtensions;
pub use public_key::Integrity;
pub(crate) use public_key::PublicKey;
pub use serial::SerialNumber;
pub(crate) use signed_object::{SignedObject, encode_signed_object, sign_object};
