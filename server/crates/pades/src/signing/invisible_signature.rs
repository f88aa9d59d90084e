//! Signatures without a box: the document timestamp, and the platform's seal.

use chrono::{DateTime, Utc};
use lopdf::{Dictionary, dictionary};

use super::fields::{create_signature_field, register_widgets};
use super::security_store::extend_security_store;
use super::signature_value::{SignaturePlaceholder, create_cades_entries};
use super::transaction::Transaction;
use super::{HashedFile, Revision, Signer, SigningError};
use crate::reader::Reader;
use crate::writer::{ObjectStore, Update, generate_random_bytes};

/// Raises a completed `file` to PAdES level B-LTA: appends `timestamper`'s validation data, then a
/// document timestamp at `now` that covers every byte. The signers' certificates need not be valid
/// any more.
///
/// # Errors
/// Any error of `timestamper` or the reader.
pub fn add_document_timestamp(
    file: &mut HashedFile,
    now: DateTime<Utc>,
    timestamper: &dyn Signer,
) -> Result<Revision, SigningError> {
    let entries = dictionary! { "Type" => "DocTimeStamp", "SubFilter" => "ETSI.RFC3161" };
    add_invisible_signature(file, "Timestamp", entries, now, timestamper)
}

/// Appends `seal`'s validation data, then its signature at `now`, which covers every byte.
pub fn add_seal(
    file: &mut HashedFile,
    now: DateTime<Utc>,
    seal: &dyn Signer,
) -> Result<Revision, SigningError> {
    add_invisible_signature(file, "Seal", create_cades_entries(now), now, seal)
}

fn add_invisible_signature(
    file: &mut HashedFile,
    base_name: &str,
    entries: Dictionary,
    now: DateTime<Utc>,
    signer: &dyn Signer,
) -> Result<Revision, SigningError> {
    let mut transaction = Transaction::begin(file);
    extend_security_store(&mut transaction, signer.collect_validation_data(now)?)?;
    let (update, placeholder) =
        transaction.read_file(|reader| build_update(reader, base_name, entries, signer))?;
    placeholder.sign(update, &mut transaction, now)?;
    Ok(transaction.commit())
}

fn build_update<'s>(
    reader: &Reader,
    base_name: &str,
    entries: Dictionary,
    signer: &'s dyn Signer,
) -> crate::Result<(Update, SignaturePlaceholder<'s>)> {
    let view = reader.latest_view();
    let mut update = Update::new(reader)?;
    let placeholder = SignaturePlaceholder::reserve(&mut update, entries, signer);
    let page_id = view.list_first_pages(1)?[0].id;
    // Random, since listing the fields to find an unused name would parse every signature.
    let name = format!("{base_name}_{}", hex::encode(generate_random_bytes::<8>()));
    let mut field = create_signature_field(&name, page_id, [0.0; 4]);
    field.set("V", placeholder.id);
    let field_id = update.add_object(field.into());
    let form = view.get_form()?.cloned().unwrap_or_default();
    register_widgets(&mut update, view, form, &[(page_id, field_id)])?;
    Ok((update, placeholder))
}
