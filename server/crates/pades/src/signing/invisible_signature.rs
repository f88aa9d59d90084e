//! Signatures without a box: the document timestamp, and the platform's seal.

use chrono::{DateTime, Utc};
use lopdf::{Dictionary, dictionary};

use super::fields::{create_signature_field, register_widgets};
use super::security_store::SecurityStoreUpdate;
use super::signature_value::{SignaturePlaceholder, create_cades_entries};
use super::transaction::Transaction;
use super::{HashedFile, Revision, Signer, SigningError};
use crate::reader::{Reader, View};
use crate::writer::{ObjectStore, Update};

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
    let validation_data = signer.collect_validation_data(now)?;
    let store_update =
        SecurityStoreUpdate::build(&Reader::open(transaction.file)?, validation_data)?;
    store_update.append_to(&mut transaction)?;

    let reader = Reader::open(transaction.file)?;
    let view = reader.latest_view();
    let mut update = Update::new(&reader)?;
    let placeholder = SignaturePlaceholder::reserve(&mut update, entries, signer);
    let page_id = view.list_first_pages(1)?[0].id;
    let mut field = create_signature_field(&find_unused_name(view, base_name)?, page_id, [0.0; 4]);
    field.set("V", placeholder.id);
    let field_id = update.add_object(field.into());
    let form = view.get_form()?.cloned().unwrap_or_default();
    register_widgets(&mut update, view, form, &[(page_id, field_id)])?;
    drop(reader);
    placeholder.sign(update, &mut transaction, now)?;
    Ok(transaction.commit())
}

fn find_unused_name(view: View, base_name: &str) -> crate::Result<String> {
    let fields = view.list_fields()?;
    let mut names = (1..).map(|number| format!("{base_name}_{number}"));
    let name = names.find(|name| fields.iter().all(|field| &field.name != name));
    Ok(name.expect("a finite list of fields leaves a name unused"))
}
