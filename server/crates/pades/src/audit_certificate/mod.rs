//! The audit certificate: a separate PDF that records who did what with a document, and when.

mod elements;
mod pagination;
mod render;
mod sections;

use chrono::{DateTime, Utc};

use crate::signing::add_seal;
use crate::{HashedFile, SignatureImage, Signer, SigningError};

/// The content of an audit certificate. Every text is already localized, and may be of any length.
#[derive(Debug, Clone, Default)]
pub struct AuditCertificate {
    /// The BCP 47 tag of the texts, such as `id`.
    pub language: String,
    pub heading: String,
    pub document_title: String,
    pub status: String,
    pub summary: Vec<LabeledValue>,
    /// Shown as a QR code.
    pub status_url: Option<String>,
    pub parties_heading: String,
    pub parties: Vec<AuditParty>,
    pub events_heading: String,
    pub events: Vec<AuditEntry>,
    /// One or two sentences for the foot of each page.
    pub seal_note: String,
}

#[derive(Debug, Clone)]
pub struct LabeledValue {
    pub label: String,
    pub value: String,
}

#[derive(Debug, Clone)]
pub struct AuditParty {
    pub name: String,
    /// The role and what the party did.
    pub status: String,
    pub details: Vec<LabeledValue>,
    pub signature_image: Option<SignatureImage>,
}

#[derive(Debug, Clone)]
pub struct AuditEntry {
    pub time: String,
    pub description: String,
    pub details: Vec<String>,
}

/// Lays `certificate` out on A4 pages, and signs the PDF with `seal` at PAdES level B-LT.
///
/// # Errors
/// `Error::InvalidInput` when `status_url` does not fit a QR code; any error of `seal`.
pub fn create_audit_certificate(
    certificate: &AuditCertificate,
    sealed_at: DateTime<Utc>,
    seal: &dyn Signer,
) -> Result<Vec<u8>, SigningError> {
    let pages = pagination::paginate_rows(certificate, sections::create_row_groups(certificate)?);
    let mut file = HashedFile::new(render::render_pages(certificate, pages)?);
    add_seal(&mut file, sealed_at, seal)?;
    Ok(file.into_bytes())
}
