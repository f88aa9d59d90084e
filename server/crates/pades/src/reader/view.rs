use lopdf::{Dictionary, Object, ObjectId, Stream};

use super::parser::slice_stream_data;
use super::text::decode_text;
use super::{Reader, Revision};
use crate::geometry::normalize_rectangle;
use crate::{Error, Limit, MAX_NESTING_DEPTH, Result};

/// The document as of one revision.
///
/// The getters that take a dictionary and a key resolve references. They return `None` for an
/// absent or null entry, and `Error::Malformed` for an entry of another type.
#[derive(Clone, Copy)]
pub struct View<'r> {
    reader: &'r Reader<'r>,
    revision_index: usize,
}

impl<'r> View<'r> {
    pub(super) fn new(reader: &'r Reader<'r>, revision_index: usize) -> Self {
        Self { reader, revision_index }
    }

    pub fn reader(self) -> &'r Reader<'r> {
        self.reader
    }

    pub fn revision_index(self) -> usize {
        self.revision_index
    }

    pub fn revision(self) -> &'r Revision {
        &self.reader.revisions[self.revision_index]
    }

    pub fn trailer(self) -> &'r Dictionary {
        &self.revision().trailer
    }

    /// Returns `Object::Null` for a free or undefined object. A stream's `content` is empty: read
    /// it with `get_stream_bytes` or `decode_stream`.
    pub fn get_object(self, id: ObjectId) -> Result<&'r Object> {
        self.reader.get_object(id, self.revision_index)
    }

    pub fn get_object_dictionary(self, id: ObjectId) -> Result<&'r Dictionary> {
        self.get_object(id)?
            .as_dict()
            .map_err(|_| Error::malformed(format!("object {} is not a dictionary", id.0)))
    }

    /// Follows references until it reaches a direct object.
    pub fn resolve(self, mut object: &'r Object) -> Result<&'r Object> {
        for _ in 0..MAX_NESTING_DEPTH {
            match object {
                Object::Reference(id) => object = self.get_object(*id)?,
                _ => return Ok(object),
            }
        }
        Err(Error::LimitExceeded(Limit::NestingDepth))
    }

    /// Returns the resolved entry, or `Object::Null` when it is absent.
    pub fn get(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<&'r Object> {
        self.resolve(get_entry(dictionary, key))
    }

    fn get_as<T>(
        self,
        dictionary: &'r Dictionary,
        key: &[u8],
        convert: impl FnOnce(&'r Object) -> lopdf::Result<T>,
    ) -> Result<Option<T>> {
        match self.get(dictionary, key)? {
            Object::Null => Ok(None),
            object => convert(object)
                .map(Some)
                .map_err(|error| Error::malformed(format!("/{}: {error}", key.escape_ascii()))),
        }
    }

    pub fn get_dictionary(
        self,
        dictionary: &'r Dictionary,
        key: &[u8],
    ) -> Result<Option<&'r Dictionary>> {
        self.get_as(dictionary, key, Object::as_dict)
    }

    /// Returns an empty slice when the entry is absent. The elements are not resolved.
    pub fn get_array(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<&'r [Object]> {
        Ok(self.get_as(dictionary, key, Object::as_array)?.map_or(&[], Vec::as_slice))
    }

    pub fn get_name(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<Option<&'r [u8]>> {
        self.get_as(dictionary, key, Object::as_name)
    }

    pub fn get_integer(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<Option<i64>> {
        self.get_as(dictionary, key, Object::as_i64)
    }

    pub fn get_number(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<Option<f64>> {
        self.get_as(dictionary, key, Object::as_float_f64)
    }

    pub fn get_text(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<Option<String>> {
        Ok(self.get_as(dictionary, key, Object::as_str)?.map(decode_text))
    }

    /// Returns `[left, bottom, right, top]`, whichever two corners the file gives.
    pub fn get_rectangle(self, dictionary: &'r Dictionary, key: &[u8]) -> Result<Option<[f64; 4]>> {
        let get_coordinate = |object| Ok::<_, Error>(self.resolve(object)?.as_float_f64()?);
        match self.get_array(dictionary, key)? {
            [] => Ok(None),
            [x1, y1, x2, y2] => {
                let (x1, y1) = (get_coordinate(x1)?, get_coordinate(y1)?);
                let (x2, y2) = (get_coordinate(x2)?, get_coordinate(y2)?);
                Ok(Some(normalize_rectangle([x1, y1, x2, y2])))
            }
            _ => Err(Error::malformed(format!("/{} is not a rectangle", key.escape_ascii()))),
        }
    }

    pub fn get_catalog_id(self) -> Result<ObjectId> {
        Ok(self.trailer().get(b"Root")?.as_reference()?)
    }

    pub fn get_catalog(self) -> Result<&'r Dictionary> {
        self.get_object_dictionary(self.get_catalog_id()?)
    }

    /// Returns the interactive form dictionary, `/AcroForm`.
    pub fn get_form(self) -> Result<Option<&'r Dictionary>> {
        self.get_dictionary(self.get_catalog()?, b"AcroForm")
    }

    /// Returns the data of `stream` as stored, with its filters not applied.
    pub fn get_stream_bytes(self, stream: &Stream) -> Result<&'r [u8]> {
        let length = self.get(&stream.dict, b"Length")?;
        let bytes = &self.reader.bytes[..self.revision().end];
        slice_stream_data(bytes, stream, length, &self.reader.budget)
    }

    /// Returns the data of `stream` with its filters applied, within the decompression budget.
    pub fn decode_stream(self, stream: &Stream) -> Result<Vec<u8>> {
        let mut filters = Dictionary::new();
        for key in [b"Filter".as_slice(), b"DecodeParms"] {
            match self.get(&stream.dict, key)? {
                Object::Null => {}
                value => filters.set(key, value.clone()),
            }
        }
        let encoded = Stream::new(filters, self.get_stream_bytes(stream)?.to_vec());
        self.reader.budget.decode_stream(&encoded)
    }
}

/// Returns the unresolved entry, or `Object::Null` when it is absent (ISO 32000-2 §7.3.7).
pub fn get_entry<'a>(dictionary: &'a Dictionary, key: &[u8]) -> &'a Object {
    dictionary.as_hashmap().get(key).unwrap_or(&Object::Null)
}
