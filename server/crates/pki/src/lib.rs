//! Keys, X.509, CRL, OCSP, RFC 3161 and CMS.
//!
//! This is the only crate that handles private keys. It does no I/O apart from PKCS#11 calls, and
//! takes the current time as an argument.
//!
//! - [`CertificateAuthority`] issues certificates and CRLs, and [`OcspResponder`] answers for it.
//! - [`DocumentSigner`] and [`TimestampAuthority`] create the CMS values of PAdES signatures.
//! - [`CmsSignature`] validates such values from any provider, in a [`ValidationContext`].

mod asn1;
mod authority;
mod cms;
mod digest;
mod error;
mod keys;
mod pem;
mod revocation;
mod signing;
mod validation;
mod x509;

pub use asn1::DecodeError;
pub use asn1::oid::Oid;
pub use authority::{
    CertificateAuthority, IssuancePolicy, Lifetimes, Profile, UnsignedCertificate,
    create_certification_request,
};
pub use digest::DigestAlgorithm;
pub use error::{ParseError, PkiError};
pub use keys::{Credential, KeySize, KeySizes, Pkcs11Key, Pkcs11Token, SigningKey, SoftwareKey};
pub use revocation::{
    CertificateId, Crl, CrlEntry, OcspFailure, OcspRequest, OcspResponder, RevocationReason,
    RevocationStatus,
};
pub use signing::{
    AttestedCertificate, DocumentSigner, TimestampAuthority, ValidationData, ValidationDataSource,
};
pub use validation::{
    CmsSignature, SignatureFormat, SignatureReport, TimestampReport, TrustStore, ValidationContext,
};
pub use x509::{Certificate, Integrity, Name, SerialNumber};
