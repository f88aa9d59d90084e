//! The document security store, `/DSS` (ETSI EN 319 142-1 §5.4.2).

use absah_pki::ValidationData;
use lopdf::{Dictionary, Object, Stream, dictionary};

use super::transaction::Transaction;
use crate::Result;
use crate::reader::{Reader, View};
use crate::writer::{ObjectStore, Update, extend_array};

/// Appends an update with the items of `data` that the file's store lacks, if there are any.
pub fn extend_security_store(transaction: &mut Transaction, data: ValidationData) -> Result<()> {
    if let Some(update) = transaction.read_file(|reader| build_store_update(reader, data))? {
        update.append_to(transaction.file);
        transaction.check_last_update()?;
    }
    Ok(())
}

pub fn build_store_update(reader: &Reader, data: ValidationData) -> Result<Option<Update>> {
    let view = reader.latest_view();
    let existing_store = view.get_dictionary(view.get_catalog()?, b"DSS")?;
    let mut store = existing_store.cloned().unwrap_or_else(|| dictionary! { "Type" => "DSS" });
    let mut update = Update::new(reader)?;
    let mut is_changed = false;
    for (key, items) in
        [("Certs", data.certificates), ("OCSPs", data.ocsp_responses), ("CRLs", data.crls)]
    {
        let new_items = remove_stored_items(view, &store, key, items)?;
        let streams = new_items.into_iter().map(|item| Stream::new(Dictionary::new(), item));
        let ids: Vec<_> = streams.map(|stream| update.add_object(stream.into())).collect();
        if !ids.is_empty() {
            extend_array(view, &mut store, key, &ids)?;
            is_changed = true;
        }
    }
    if !is_changed {
        return Ok(None);
    }
    update.put_catalog_dictionary(view, "DSS", store)?;
    Ok(Some(update))
}

/// Compares the bytes as stored. An item that another product compressed is therefore added again,
/// which is harmless and avoids decoding foreign streams.
fn remove_stored_items(
    view: View,
    store: &Dictionary,
    key: &str,
    mut items: Vec<Vec<u8>>,
) -> Result<Vec<Vec<u8>>> {
    for element in view.get_array(store, key.as_bytes())? {
        if let Object::Stream(stream) = view.resolve(element)? {
            let stored_item = view.get_stream_bytes(stream)?;
            items.retain(|item| item != stored_item);
        }
    }
    Ok(items)
}
