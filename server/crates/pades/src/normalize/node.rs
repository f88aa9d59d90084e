//! Tolerant access to a loaded document, in which a missing or mistyped entry reads as null.

use lopdf::{Dictionary, Document, Object, ObjectId};

use crate::MAX_NESTING_DEPTH;
use crate::geometry::normalize_rectangle;

/// A resolved object.
#[derive(Clone, Copy)]
pub struct Node<'d> {
    document: &'d Document,
    /// The object number, when the object is indirect.
    pub id: Option<ObjectId>,
    pub object: &'d Object,
}

impl<'d> Node<'d> {
    pub fn resolve(document: &'d Document, object: &'d Object) -> Self {
        let (id, object) = document.dereference(object).unwrap_or((None, &Object::Null));
        Self { document, id, object }
    }

    pub fn from_id(document: &'d Document, id: ObjectId) -> Self {
        Self { document, id: Some(id), object: document.get_object(id).unwrap_or(&Object::Null) }
    }

    pub fn get_catalog(document: &'d Document) -> Self {
        Self::resolve(document, document.trailer.get(b"Root").unwrap_or(&Object::Null))
    }

    /// Returns the entry `key` of a dictionary or stream.
    pub fn get(self, key: impl AsRef<[u8]>) -> Self {
        let entry = self.as_dictionary().and_then(|dictionary| dictionary.get(key.as_ref()).ok());
        Self::resolve(self.document, entry.unwrap_or(&Object::Null))
    }

    /// Returns the entry `key` of this node, or of its nearest `/Parent` that has it.
    pub fn get_inherited(self, key: &str) -> Self {
        let ancestors = std::iter::successors(Some(self), |node| node.get("Parent").to_option());
        let mut entries = ancestors.take(MAX_NESTING_DEPTH).map(|node| node.get(key));
        entries.find_map(Self::to_option).unwrap_or(self.get(key))
    }

    /// Returns `None` for null.
    pub fn to_option(self) -> Option<Self> {
        (!self.object.is_null()).then_some(self)
    }

    /// Returns a reference to an indirect object, or a copy of a direct one.
    pub fn to_object(self) -> Object {
        self.id.map_or_else(|| self.object.clone(), Object::Reference)
    }

    /// Returns the elements of an array, or any other object that is not null as the only element.
    pub fn list_elements(self) -> Vec<Self> {
        match self.object {
            Object::Array(elements) => {
                elements.iter().map(|element| Self::resolve(self.document, element)).collect()
            }
            _ => self.to_option().into_iter().collect(),
        }
    }

    pub fn list_numbers(self) -> Vec<f64> {
        self.list_elements().into_iter().filter_map(Self::as_number).collect()
    }

    pub fn as_dictionary(self) -> Option<&'d Dictionary> {
        match self.object {
            Object::Dictionary(dictionary) => Some(dictionary),
            Object::Stream(stream) => Some(&stream.dict),
            _ => None,
        }
    }

    pub fn as_name(self) -> Option<&'d [u8]> {
        self.object.as_name().ok()
    }

    pub fn as_number(self) -> Option<f64> {
        self.object.as_float_f64().ok().filter(|number| number.is_finite())
    }

    /// Returns 0 for anything but a number.
    pub fn to_integer(self) -> i64 {
        self.as_number().unwrap_or(0.0) as i64
    }

    /// Returns left, bottom, right and top.
    pub fn as_rectangle(self) -> Option<[f64; 4]> {
        self.list_numbers().try_into().ok().map(normalize_rectangle)
    }

    /// Decodes a text string or a text stream (ISO 32000-2 §7.9.3).
    pub fn as_text(self) -> Option<String> {
        match self.object {
            Object::String(bytes, _) => Some(crate::reader::decode_text(bytes)),
            Object::Stream(_) => Some(crate::reader::decode_text(&self.decode_stream()?)),
            _ => None,
        }
    }

    pub fn decode_stream(self) -> Option<Vec<u8>> {
        let stream = self.object.as_stream().ok()?;
        stream.get_plain_content_with_limit(crate::MAX_DECOMPRESSED_BYTES).ok()
    }
}
