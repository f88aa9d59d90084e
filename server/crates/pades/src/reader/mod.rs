//! A strict, lazy PDF reader.
//!
//! It never repairs: an object exists only where a cross-reference section says that it does.
//! Opening a file reads its cross-reference sections; objects are parsed on first use and cached.

mod budget;
mod fields;
mod lexer;
mod object_stream;
mod pages;
mod parser;
mod references;
mod revision;
mod scan;
mod text;
mod update;
mod view;
mod xref;

use std::cell::{Cell, OnceCell};
use std::collections::HashSet;

use lopdf::{Object, ObjectId};

use self::budget::Budget;
pub use self::fields::FormField;
pub(crate) use self::fields::READ_ONLY_FLAG;
use self::lexer::Lexer;
pub(crate) use self::lexer::{is_whitespace, parse_hex_string};
use self::object_stream::ObjectStream;
pub use self::pages::Page;
pub use self::revision::Revision;
pub(crate) use self::scan::{has_encrypt_key, scan_object_headers, scan_objects_with_key};
pub(crate) use self::text::{decode_text, parse_date};
pub use self::view::{View, get_entry};
use self::xref::Location;
pub use self::xref::XrefKind;
use crate::{Error, MAX_OBJECT_COUNT, MAX_XREF_SECTION_COUNT, Result};

const HEADER: &[u8] = b"%PDF-";
/// Viewers accept a header anywhere in this many leading bytes.
const HEADER_SEARCH_LENGTH: usize = 1024;

/// One cross-reference entry, with the values that have been parsed from it.
struct Definition {
    number: u32,
    revision_index: usize,
    location: Location,
    object: OnceCell<Box<Object>>,
    object_stream: OnceCell<Box<ObjectStream>>,
}

pub struct Reader<'a> {
    bytes: &'a [u8],
    /// Oldest first, and never empty.
    revisions: Vec<Revision>,
    /// Sorted by object number, then by ascending precedence.
    definitions: Vec<Definition>,
    object_stream_numbers: OnceCell<HashSet<u32>>,
    pub(crate) budget: Budget,
    is_decoding_object_stream: Cell<bool>,
}

/// What a reader has parsed. It stays valid while the file is only appended to.
#[derive(Default)]
pub(crate) struct ReaderCache {
    revisions: Vec<Revision>,
    definitions: Vec<Definition>,
}

impl<'a> Reader<'a> {
    /// Reads the revision chain of `bytes`.
    ///
    /// # Errors
    /// `NotPdf`, `Encrypted`, `LimitExceeded`, or `Malformed`. Bytes before the header are
    /// malformed, because viewers disagree on whether offsets count them.
    pub fn open(bytes: &'a [u8]) -> Result<Self> {
        Self::reopen(bytes, ReaderCache::default())
    }

    /// Like `open`, but reads only the revisions that were appended since `cache` was taken.
    pub(crate) fn reopen(bytes: &'a [u8], cache: ReaderCache) -> Result<Self> {
        match memchr::memmem::find(&bytes[..bytes.len().min(HEADER_SEARCH_LENGTH)], HEADER) {
            None => return Err(Error::NotPdf),
            Some(0) => {}
            Some(offset) => return Err(Error::malformed(format!("header at offset {offset}"))),
        }
        let ReaderCache { mut revisions, mut definitions } = cache;
        let budget = Budget::default();
        let cached_count = revisions.len();
        revision::read_new_revisions(bytes, &mut revisions, &budget)?;
        for (revision_index, revision) in revisions.iter().enumerate().skip(cached_count) {
            definitions.extend(revision.entries.iter().map(|entry| Definition {
                number: entry.number,
                revision_index,
                location: entry.location,
                object: OnceCell::new(),
                object_stream: OnceCell::new(),
            }));
        }
        definitions.sort_by_key(|definition| definition.number);
        Ok(Self {
            bytes,
            revisions,
            definitions,
            object_stream_numbers: OnceCell::new(),
            budget,
            is_decoding_object_stream: false.into(),
        })
    }

    pub(crate) fn into_cache(self) -> ReaderCache {
        ReaderCache { revisions: self.revisions, definitions: self.definitions }
    }

    pub fn bytes(&self) -> &'a [u8] {
        self.bytes
    }

    /// Returns the three bytes after `%PDF-`, such as `1.7`.
    pub(crate) fn get_header_version(&self) -> &'a [u8] {
        self.bytes[HEADER.len()..].get(..3).unwrap_or_default()
    }

    /// All revisions, oldest first.
    pub fn revisions(&self) -> &[Revision] {
        &self.revisions
    }

    pub fn latest_revision(&self) -> &Revision {
        &self.revisions[self.revisions.len() - 1]
    }

    pub fn latest_view(&self) -> View<'_> {
        self.view_at(self.revisions.len() - 1)
    }

    /// The document as of `revision_index`, which must be an index of `revisions()`.
    pub fn view_at(&self, revision_index: usize) -> View<'_> {
        View::new(self, revision_index)
    }

    /// The lowest object number that an update can use without reusing any.
    pub fn next_object_number(&self) -> u32 {
        let size = self.latest_revision().get_size().unwrap_or(1);
        self.definitions.last().map_or(size, |highest| size.max(highest.number + 1))
    }

    /// Returns whether the sections and objects that signing adds could take the file over a limit.
    pub(crate) fn is_near_limits(&self) -> bool {
        self.revisions.len() > MAX_XREF_SECTION_COUNT / 2
            || self.definitions.len().max(self.next_object_number() as usize) > MAX_OBJECT_COUNT / 2
    }

    /// Checks that every entry in use leads to a well-formed object, and that the file holds no
    /// other object or trailer, which a viewer that repairs files could show instead.
    pub fn check_objects(&self) -> Result<()> {
        (0..self.revisions.len()).try_for_each(|revision_index| self.check_update(revision_index))
    }

    /// Returns whether a revision after `revision_index` has an entry for object `number`.
    pub(crate) fn is_redefined_after(&self, number: u32, revision_index: usize) -> bool {
        self.find_definition(number, self.revisions.len() - 1)
            .is_some_and(|definition| definition.revision_index > revision_index)
    }

    /// Returns whether any revision has a member of an object stream with `number`.
    fn is_object_stream_number(&self, number: u32) -> bool {
        let list_numbers = || {
            let numbers =
                self.definitions.iter().filter_map(|definition| match definition.location {
                    Location::Compressed { stream_number, .. } => Some(stream_number),
                    _ => None,
                });
            numbers.collect()
        };
        self.object_stream_numbers.get_or_init(list_numbers).contains(&number)
    }

    /// Finds the entry that defines object `number` as of `revision_index`.
    fn find_definition(&self, number: u32, revision_index: usize) -> Option<&Definition> {
        let end = self.definitions.partition_point(|definition| {
            (definition.number, definition.revision_index) <= (number, revision_index)
        });
        self.definitions[..end].last().filter(|definition| definition.number == number)
    }

    fn get_object(&self, (number, generation): ObjectId, revision_index: usize) -> Result<&Object> {
        let Some(definition) = self.find_definition(number, revision_index) else {
            return Ok(&Object::Null);
        };
        let defined_generation = match definition.location {
            // Quartz marks deleted objects as in use at offset 0.
            Location::Free | Location::Uncompressed { offset: 0, .. } => return Ok(&Object::Null),
            Location::Uncompressed { generation, .. } => generation,
            Location::Compressed { .. } => 0,
        };
        // Some viewers read such a reference as null and others ignore the generation.
        if generation != defined_generation {
            return Err(Error::malformed(format!("object {number} lacks generation {generation}")));
        }
        self.get_defined_object(definition)
    }

    fn get_defined_object<'r>(&self, definition: &'r Definition) -> Result<&'r Object> {
        if let Some(object) = definition.object.get() {
            return Ok(object);
        }
        let object = self.parse_definition(definition)?;
        Ok(definition.object.get_or_init(|| Box::new(object)))
    }

    fn parse_definition(&self, definition: &Definition) -> Result<Object> {
        let Definition { number, revision_index, .. } = *definition;
        match definition.location {
            Location::Free => Ok(Object::Null),
            Location::Uncompressed { offset, generation } => {
                // An entry must not reach into bytes that were appended after its revision.
                let bytes = &self.bytes[..self.revisions[revision_index].end];
                let mut lexer = Lexer::new(bytes, offset, &self.budget);
                match parser::parse_indirect_object(&mut lexer)? {
                    (id, object) if id == (number, generation) && offset != 0 => Ok(object),
                    _ => Err(Error::malformed(format!("object {number} is not at {offset}"))),
                }
            }
            Location::Compressed { stream_number, index } => self
                .get_object_stream(stream_number, revision_index)?
                .parse_member(number, index, &self.budget),
        }
    }

    fn get_object_stream(&self, number: u32, revision_index: usize) -> Result<&ObjectStream> {
        let definition = self
            .find_definition(number, revision_index)
            .ok_or_else(|| Error::malformed(format!("object stream {number} is missing")))?;
        if let Some(object_stream) = definition.object_stream.get() {
            return Ok(object_stream);
        }
        // §7.5.7 keeps what is needed to decode an object stream out of object streams.
        if self.is_decoding_object_stream.replace(true) {
            return Err(Error::malformed(format!("object stream {number} is needed recursively")));
        }
        let view = self.view_at(definition.revision_index);
        let decoded = view
            .get_object((number, 0))
            .and_then(|object| ObjectStream::decode(view, object.as_stream()?));
        self.is_decoding_object_stream.set(false);
        let object_stream = decoded?;
        Ok(definition.object_stream.get_or_init(|| Box::new(object_stream)))
    }
}
