//! Checks that every viewer reads a revision the way that this reader does.

use std::collections::HashSet;

use lopdf::Object;

use super::lexer::is_whitespace;
use super::scan::{ObjectHeader, count_trailers, scan_object_headers};
use super::xref::{Location, XrefKind, convert_to_unsigned};
use super::{Definition, Reader, Revision};
use crate::{Error, Result};

/// One update, and the revision that it was appended to. The original file updates an empty one.
struct UpdateCheck<'r> {
    reader: &'r Reader<'r>,
    index: usize,
    revision: &'r Revision,
    previous: Option<&'r Revision>,
}

impl Reader<'_> {
    /// Checks that the update at `revision_index` is unambiguous.
    ///
    /// # Errors
    /// `Malformed` when a viewer that repairs files, or that resolves conflicting entries
    /// differently, could display objects other than those that `view_at` returns.
    pub(crate) fn check_update(&self, revision_index: usize) -> Result<()> {
        let update = UpdateCheck {
            reader: self,
            index: revision_index,
            revision: &self.revisions[revision_index],
            previous: self.revisions[..revision_index].last(),
        };
        update.check_conflicting_entries()?;
        let definitions = update.list_changed_definitions();
        update.check_size(&definitions)?;
        update.check_replaced_object_streams(&definitions)?;
        for definition in definitions {
            update.check_definition(definition)?;
        }
        update.check_unlisted_syntax()
    }
}

impl<'r> UpdateCheck<'r> {
    fn get_location(&self, number: u32, revision_index: usize) -> Location {
        let definition = self.reader.find_definition(number, revision_index);
        definition.map_or(Location::Free, |definition| definition.location)
    }

    fn get_previous_location(&self, number: u32) -> Location {
        self.index.checked_sub(1).map_or(Location::Free, |index| self.get_location(number, index))
    }

    /// Returns the offset of the second section of a linearized original (ISO 32000-2 §F.3.11).
    fn find_linearized_section(&self) -> Option<usize> {
        let offset = self.revision.trailer.get(b"Prev").ok().filter(|_| self.previous.is_none())?;
        convert_to_unsigned(offset).ok().filter(|&offset| offset != 0)
    }

    /// Omits entries that only restate a location, as a copied `/XRefStm` does.
    fn list_changed_definitions(&self) -> Vec<&'r Definition> {
        self.revision
            .entries
            .iter()
            .filter_map(|entry| self.reader.find_definition(entry.number, self.index))
            .filter(|definition| {
                definition.location != self.get_previous_location(definition.number)
            })
            .collect()
    }

    /// Viewers disagree on which of two entries for one object wins.
    fn check_conflicting_entries(&self) -> Result<()> {
        for entry in &self.revision.entries {
            if entry.location != self.get_location(entry.number, self.index)
                && entry.location != self.get_previous_location(entry.number)
            {
                return Err(Error::malformed(format!("object {} has two entries", entry.number)));
            }
        }
        Ok(())
    }

    /// Some viewers ignore objects whose number is not below `/Size` (ISO 32000-2 §7.5.5).
    fn check_size(&self, definitions: &[&Definition]) -> Result<()> {
        let size = self.revision.get_size()?;
        let previous_size = self.previous.map_or(Ok(0), Revision::get_size)?;
        let is_hidden = |number| match self.get_location(number, self.index) {
            Location::Free => false,
            Location::Uncompressed { offset, .. } => offset != self.revision.xref_offset,
            Location::Compressed { .. } => true,
        };
        let older_numbers = self.reader.definitions.iter().rev().map(|older| older.number);
        let mut excluded_numbers = older_numbers
            .take_while(|&number| number >= size)
            .filter(|&number| size < previous_size && number < previous_size)
            .chain(definitions.iter().map(|new| new.number).filter(|&number| number >= size));
        match excluded_numbers.find(|&number| is_hidden(number)) {
            Some(number) => Err(Error::malformed(format!("/Size {size} excludes object {number}"))),
            None => Ok(()),
        }
    }

    /// Replacing an object stream would change its members without an entry for any of them.
    fn check_replaced_object_streams(&self, definitions: &[&Definition]) -> Result<()> {
        let replaced_numbers: HashSet<u32> = definitions
            .iter()
            .map(|definition| definition.number)
            .filter(|&number| self.get_previous_location(number) != Location::Free)
            .filter(|&number| self.reader.is_object_stream_number(number))
            .collect();
        if replaced_numbers.is_empty() {
            return Ok(());
        }
        self.reader.budget.comparisons.consume(self.reader.definitions.len())?;
        for definition in &self.reader.definitions {
            if let Location::Compressed { stream_number, .. } = definition.location
                && definition.revision_index < self.index
                && replaced_numbers.contains(&stream_number)
                && definition.location == self.get_location(definition.number, self.index)
            {
                return Err(Error::malformed(format!(
                    "object stream {stream_number} was replaced"
                )));
            }
        }
        Ok(())
    }

    fn check_definition(&self, definition: &'r Definition) -> Result<()> {
        let number = definition.number;
        let Object::Stream(stream) = self.reader.get_defined_object(definition)? else {
            return Ok(());
        };
        let view = self.reader.view_at(self.index);
        view.get_stream_bytes(stream)?;
        match (view.get_name(&stream.dict, b"Type")?, definition.location) {
            (Some(b"ObjStm"), _) => self.check_object_stream_members(number),
            (Some(b"XRef"), Location::Uncompressed { offset, .. })
                if !self.is_section_offset(offset) =>
            {
                Err(Error::malformed(format!(
                    "cross-reference stream {number} is not in the chain"
                )))
            }
            _ => Ok(()),
        }
    }

    fn check_object_stream_members(&self, number: u32) -> Result<()> {
        for member in self.reader.get_object_stream(number, self.index)?.list_member_numbers() {
            if !matches!(
                self.get_location(member, self.index),
                Location::Compressed { stream_number, .. } if stream_number == number
            ) {
                return Err(Error::malformed(format!("object {member} is not listed")));
            }
        }
        Ok(())
    }

    /// A repairing viewer takes the last object with each number, listed or not, and any trailer.
    fn check_unlisted_syntax(&self) -> Result<()> {
        let bytes = &self.reader.bytes[..self.revision.end];
        let start = self.previous.map_or(0, |previous| previous.end);
        if let Some(header) =
            scan_object_headers(bytes, start).find(|header| !self.is_listed(header))
        {
            return Err(Error::malformed(format!("object {} is not listed", header.number)));
        }
        let section_count = 1 + usize::from(self.find_linearized_section().is_some());
        let expected_count =
            if self.revision.xref_kind == XrefKind::Stream { 0 } else { section_count };
        if count_trailers(&bytes[start..]) > expected_count {
            return Err(Error::malformed("update has a trailer that is not in the chain"));
        }
        Ok(())
    }

    /// An earlier copy of a listed object counts as listed, because no viewer prefers it.
    fn is_listed(&self, header: &ObjectHeader) -> bool {
        match self.get_location(header.number, self.index) {
            Location::Uncompressed { offset, .. } => {
                offset > header.offset || self.is_same_position(offset, header.offset)
            }
            // A cross-reference stream need not list itself.
            Location::Free => self.is_section_offset(header.offset),
            Location::Compressed { .. } => false,
        }
    }

    fn is_section_offset(&self, offset: usize) -> bool {
        [
            Some(self.revision.xref_offset),
            self.revision.hybrid_stream_offset,
            self.find_linearized_section(),
        ]
        .into_iter()
        .flatten()
        .any(|section_offset| self.is_same_position(section_offset, offset))
    }

    /// Writers may give the offset of the white space before an object.
    fn is_same_position(&self, listed_offset: usize, offset: usize) -> bool {
        let gap = self.reader.bytes.get(listed_offset..offset);
        gap.is_some_and(|gap| gap.iter().copied().all(is_whitespace))
    }
}
