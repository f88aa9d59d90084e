//! Incremental updates (ISO 32000-2 §7.5.6). Earlier bytes of a file are never changed.

#[cfg(test)]
mod tests;
mod xref;

use lopdf::{Dictionary, Object, ObjectId, Stream, StringFormat};

use crate::Result;
use crate::reader::{Reader, View, XrefKind, get_entry};

/// Trailer entries that describe one cross-reference section, not the document.
const SECTION_KEYS: [&str; 10] =
    ["Prev", "XRefStm", "Size", "Type", "W", "Index", "Length", "Filter", "DecodeParms", "DL"];

/// A destination for new indirect objects.
pub trait ObjectStore {
    fn add_object(&mut self, object: Object) -> ObjectId;
}

/// New and replaced objects that will be appended to one file.
pub struct Update {
    /// The length of the file before this update.
    start_offset: usize,
    bytes: Vec<u8>,
    /// Each written object, with its offset in the file.
    entries: Vec<(ObjectId, usize)>,
    next_object_number: u32,
    xref_kind: XrefKind,
    trailer: Dictionary,
    /// The changed catalog, which is written last.
    catalog: Option<(ObjectId, Dictionary)>,
}

impl Update {
    /// Starts an update of the file that `reader` has open.
    pub fn new(reader: &Reader) -> Result<Self> {
        let revision = reader.latest_revision();
        let mut trailer = revision.trailer.clone();
        for key in SECTION_KEYS {
            trailer.remove(key.as_bytes());
        }
        trailer.set("Prev", revision.xref_offset as i64);
        trailer.set("ID", create_file_identifier(reader.latest_view())?);
        let is_terminated = matches!(reader.bytes().last(), Some(b'\n'));
        Ok(Self {
            start_offset: reader.bytes().len(),
            bytes: if is_terminated { Vec::new() } else { b"\n".to_vec() },
            entries: Vec::new(),
            next_object_number: reader.next_object_number(),
            xref_kind: revision.xref_kind,
            trailer,
            catalog: None,
        })
    }

    /// Returns an unused object number, which the caller must then write.
    pub fn allocate_id(&mut self) -> ObjectId {
        self.next_object_number += 1;
        (self.next_object_number - 1, 0)
    }

    /// Writes `object` as the new value of `id`. Each `id` may be written once.
    pub fn put_object(&mut self, id: ObjectId, object: impl Into<Object>) {
        self.put_serialized_object(id, |bytes| serialize_object(bytes, &object.into()));
    }

    /// Writes the value of `id` by calling `write_body`, and returns the body's offset in the file.
    pub fn put_serialized_object(
        &mut self,
        id: ObjectId,
        write_body: impl FnOnce(&mut Vec<u8>),
    ) -> usize {
        self.entries.push((id, self.get_end_offset()));
        self.bytes.extend_from_slice(format!("{} {} obj\n", id.0, id.1).as_bytes());
        let body_offset = self.get_end_offset();
        write_body(&mut self.bytes);
        self.bytes.extend_from_slice(b"\nendobj\n");
        body_offset
    }

    /// Sets the entry `key` of the catalog. An indirect dictionary is rewritten alone, so that the
    /// update holds no unchanged object.
    pub fn set_catalog_entry(&mut self, view: View, key: &str, value: Object) -> Result<()> {
        let (catalog_id, catalog) = (view.get_catalog_id()?, view.get_catalog()?);
        match *get_entry(catalog, key.as_bytes()) {
            Object::Reference(id) if view.get_object(id)?.as_dict().is_ok() => {
                self.put_object(id, value);
            }
            _ => {
                self.catalog.get_or_insert_with(|| (catalog_id, catalog.clone())).1.set(key, value)
            }
        }
        Ok(())
    }

    /// Like `set_catalog_entry`. A new dictionary is indirect, so that later updates can replace it
    /// without the catalog.
    pub fn put_catalog_dictionary(
        &mut self,
        view: View,
        key: &str,
        value: Dictionary,
    ) -> Result<()> {
        let value = match view.get(view.get_catalog()?, key.as_bytes())? {
            Object::Dictionary(_) => value.into(),
            _ => self.add_object(value.into()).into(),
        };
        self.set_catalog_entry(view, key, value)
    }

    /// Appends the objects and their cross-reference section to `file`, which must be the file that
    /// the update was started from.
    pub fn append_to(mut self, file: &mut Vec<u8>) {
        if let Some((id, catalog)) = self.catalog.take() {
            self.put_object(id, catalog);
        }
        let xref_offset = self.get_end_offset();
        // Acrobat reports damage when an update's kind of section differs from the file's.
        match self.xref_kind {
            XrefKind::Stream => self.write_xref_stream(),
            XrefKind::Table | XrefKind::Hybrid => self.write_xref_table(),
        }
        file.extend_from_slice(&self.bytes);
        file.extend_from_slice(format!("startxref\n{xref_offset}\n%%EOF\n").as_bytes());
    }

    fn get_end_offset(&self) -> usize {
        self.start_offset + self.bytes.len()
    }
}

impl ObjectStore for Update {
    fn add_object(&mut self, object: Object) -> ObjectId {
        let id = self.allocate_id();
        self.put_object(id, object);
        id
    }
}

/// Sets the array under `key` of `dictionary` to its elements in `view`, followed by `ids`. The
/// result is a direct array, because other dictionaries may share an indirect one.
pub fn extend_array(
    view: View,
    dictionary: &mut Dictionary,
    key: &str,
    ids: &[ObjectId],
) -> Result<()> {
    let mut elements = view.get_array(dictionary, key.as_bytes())?.to_vec();
    elements.extend(ids.iter().copied().map(Object::Reference));
    dictionary.set(key, elements);
    Ok(())
}

pub fn serialize_object(bytes: &mut Vec<u8>, object: &Object) {
    lopdf::Writer::write_object(bytes, object).expect("writing to a Vec does not fail");
}

/// Deflates `stream` if it has no filter, and if that makes it smaller.
pub fn compress_stream(stream: &mut Stream) {
    stream.compress().expect("writing to a Vec does not fail");
}

/// Asks the operating system. AWS-LC's generator takes about 80 ms to seed, which each
/// short-lived process that inspects an upload would pay.
pub fn generate_random_bytes<const N: usize>() -> [u8; N] {
    let mut bytes = [0; N];
    getrandom::fill(&mut bytes).expect("the system random generator is available");
    bytes
}

/// Keeps the permanent half of `/ID`, and replaces the half that names the revision (§14.4).
fn create_file_identifier(view: View) -> Result<Vec<Object>> {
    let revision_id =
        Object::String(generate_random_bytes::<16>().into(), StringFormat::Hexadecimal);
    let permanent_id = match view.get(view.trailer(), b"ID")? {
        Object::Array(halves) if !halves.is_empty() => halves[0].clone(),
        _ => revision_id.clone(),
    };
    Ok(vec![permanent_id, revision_id])
}
