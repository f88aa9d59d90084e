//! Loading of a possibly damaged file, and saving it in the plainest form.

use std::collections::HashSet;

use lopdf::xref::XrefType;
use lopdf::{Document, LoadOptions, Object, ObjectId};

use super::node::Node;
use crate::reader::scan_object_headers;
use crate::writer::compress_stream;
use crate::{Error, MAX_DECOMPRESSED_BYTES, Result};

/// Loads `bytes`, and rebuilds the cross-reference data when that recovers missing objects.
///
/// # Errors
/// `Encrypted`; `Malformed` when the file is signed or the content of a page is missing.
pub fn load_document(bytes: &[u8]) -> Result<Document> {
    let load = |force_reconstruct| {
        let max_decompressed_size = Some(MAX_DECOMPRESSED_BYTES);
        let options =
            LoadOptions { force_reconstruct, max_decompressed_size, ..Default::default() };
        Document::load_mem_with_options(bytes, options)
    };
    let mut document = load(false)?;
    if document.was_encrypted() || document.trailer.has(b"Encrypt") {
        return Err(Error::Encrypted);
    }
    // lopdf silently omits an object whose offset is wrong.
    let missing_count = find_missing_ids(&mut document).len();
    if missing_count > 0
        && let Ok(mut rebuilt) = load(true)
        && rebuilt.get_pages().len() >= document.get_pages().len()
        && find_missing_ids(&mut rebuilt).len() < missing_count
    {
        document = rebuilt;
    }
    if document.objects.keys().any(|&id| is_signed_field(Node::from_id(&document, id))) {
        return Err(Error::malformed("a signed file cannot be rewritten"));
    }
    for (page_number, page_id) in document.get_pages() {
        if !document.get_page_contents(page_id).into_iter().all(|id| document.has_object(id)) {
            return Err(Error::malformed(format!("content of page {page_number} is missing")));
        }
    }
    // lopdf derives this from `/Size`, which may leave no number for a new object.
    document.max_id = document.objects.keys().next_back().map_or(0, |&(number, _)| number);
    // Otherwise a new object could take the number of a missing one.
    remove_dangling_references(&mut document);
    Ok(document)
}

/// Saves the objects that are in use, renumbered, with one cross-reference table.
pub fn save_document(mut document: Document) -> Result<Vec<u8>> {
    let trailer = document.trailer.as_hashmap_mut();
    trailer.retain(|key, _| matches!(key.as_slice(), b"Root" | b"Info" | b"ID"));
    // A dangling reference would point to some other object after renumbering.
    remove_dangling_references(&mut document);
    document.prune_objects();
    document.renumber_objects();
    compress_ambiguous_streams(&mut document);
    document.reference_table.cross_reference_type = XrefType::CrossReferenceTable;
    let mut bytes = Vec::new();
    document.save_to(&mut bytes).map_err(lopdf::Error::from)?;
    Ok(bytes)
}

/// A repairing viewer would take object syntax in a stream, such as an attached PDF, for objects.
fn compress_ambiguous_streams(document: &mut Document) {
    for stream in document.objects.values_mut().filter_map(|object| object.as_stream_mut().ok()) {
        if scan_object_headers(&stream.content, 0).next().is_some() {
            compress_stream(stream);
        }
    }
}

fn is_signed_field(node: Node) -> bool {
    node.get("V").get("ByteRange").to_option().is_some()
}

/// Returns the ids that are referenced from the trailer, directly or not, and have no object.
fn find_missing_ids(document: &mut Document) -> HashSet<ObjectId> {
    let referenced_ids = document.traverse_objects(|_| {});
    referenced_ids.into_iter().filter(|&id| !document.has_object(id)).collect()
}

fn remove_dangling_references(document: &mut Document) {
    let missing_ids = find_missing_ids(document);
    document.traverse_objects(|object| {
        if object.as_reference().is_ok_and(|id| missing_ids.contains(&id)) {
            *object = Object::Null;
        }
    });
}
