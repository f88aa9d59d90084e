//! PDF inspection, fields, incremental signing and validation.

mod appearance;
mod audit_certificate;
mod drawing;
mod error;
pub mod geometry;
mod inspection;
mod limits;
pub mod normalize;
mod overlay;
pub mod reader;
mod refusal;
mod signature_image;
mod signing;
pub mod validation;
mod writer;

pub use appearance::Stamp;
pub use audit_certificate::{
    AuditCertificate, AuditEntry, AuditParty, LabeledValue, create_audit_certificate,
};
pub use error::{Error, Result};
pub use geometry::Placement;
pub use inspection::{ExistingSignature, InspectedUpload, PageSize, inspect_upload};
pub use limits::*;
pub use overlay::{Overlay, find_overlay};
pub use refusal::Refusal;
pub use signature_image::{SignatureImage, SignatureImageError};
pub use signing::{
    FIELD_NAME_PREFIX, Field, FieldType, HashedFile, Revision, SignatureRequest, Signer,
    SignerFields, SigningError, add_document_timestamp, create_fields, sign_fields,
};
