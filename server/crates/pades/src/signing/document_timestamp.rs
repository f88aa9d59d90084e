//! The document timestamp that raises a completed file to PAdES level B-LTA.

use chrono::{DateTime, Utc};
use lopdf::dictionary;

use super::fields::{create_signature_field, register_widgets};
use super::security_store::SecurityStoreUpdate;
use super::signature_value::SignaturePlaceholder;
use super::transaction::Transaction;
use super::{Revision, Signer, SigningError};
use crate::appearance::ObjectStore;
use crate::reader::{Reader, View};
use crate::writer::Update;

/// Appends `timestamper`'s validation data, then an invisible document timestamp at `now` that
/// covers every byte of the result. The signers' certificates need not be valid any more.
///
/// # Errors
/// Any error of `timestamper` or the reader.
pub fn add_document_timestamp(
    file: &mut Vec<u8>,
    now: DateTime<Utc>,
    timestamper: &dyn Signer,
) -> Result<Revision, SigningError> {
    let mut transaction = Transaction::begin(file);
    let validation_data = timestamper.collect_validation_data(now)?;
    let store_update =
        SecurityStoreUpdate::build(&Reader::open(transaction.file)?, validation_data)?;
    store_update.append_to(&mut transaction)?;

    let reader = Reader::open(transaction.file)?;
    let view = reader.latest_view();
    let mut update = Update::new(&reader)?;
    let entries = dictionary! { "Type" => "DocTimeStamp", "SubFilter" => "ETSI.RFC3161" };
    let placeholder = SignaturePlaceholder::reserve(&mut update, entries, timestamper);
    let page_id = view.list_pages()?[0].id;
    let mut field = create_signature_field(&find_unused_name(view)?, page_id, [0.0; 4]);
    field.set("V", placeholder.id);
    let field_id = update.add_object(field.into());
    register_widgets(&mut update, view, &[(page_id, field_id)])?;
    drop(reader);
    placeholder.sign(update, &mut transaction, now)?;
    Ok(transaction.commit_with_digest())
}

fn find_unused_name(view: View) -> crate::Result<String> {
    let fields = view.list_fields()?;
    let mut names = (1..).map(|number| format!("Timestamp_{number}"));
    let name = names.find(|name| fields.iter().all(|field| &field.name != name));
    Ok(name.expect("a finite list of fields leaves a name unused"))
}
