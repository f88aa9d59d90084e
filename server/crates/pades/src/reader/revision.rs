//! The chain of incremental updates (ISO 32000-2 §7.5.6).

use lopdf::Dictionary;
use memchr::memmem;

use super::budget::Budget;
use super::lexer::{Lexer, is_whitespace};
use super::xref::{XrefEntry, XrefKind, XrefSection, convert_to_unsigned};
use crate::{Error, Limit, MAX_XREF_SECTION_COUNT, Result};

const STARTXREF_KEYWORD: &[u8] = b"startxref";

/// The original file or one incremental update. The file cut at `end` is a complete PDF.
#[derive(Debug)]
pub struct Revision {
    /// The revision's `startxref` value, and so the `/Prev` of the next update.
    pub xref_offset: usize,
    pub xref_kind: XrefKind,
    pub trailer: Dictionary,
    /// Offset of the first byte after `%%EOF`.
    pub end: usize,
    /// Offset of the cross-reference stream in `/XRefStm`.
    pub(crate) hybrid_stream_offset: Option<usize>,
    /// In ascending precedence.
    pub(crate) entries: Vec<XrefEntry>,
}

impl Revision {
    /// Returns the trailer's `/Size`.
    pub(crate) fn get_size(&self) -> Result<u32> {
        convert_to_unsigned(self.trailer.get(b"Size")?)
    }
}

/// `startxref`, an offset and `%%EOF`.
struct EndMarker {
    xref_offset: usize,
    end: usize,
}

/// Appends the revisions of `bytes` that follow those in `revisions`, oldest first.
///
/// A revision ends at the marker that names its newest section, so it reads the same whether or
/// not later revisions follow. The two sections of a linearized file share one marker.
pub(crate) fn read_new_revisions(
    bytes: &[u8],
    revisions: &mut Vec<Revision>,
    budget: &Budget,
) -> Result<()> {
    let mut entries = Vec::new();
    let mut sections_end = 0;
    for section in read_sections(bytes, revisions, budget)?.into_iter().rev() {
        if revisions.last().is_some_and(|previous| section.offset < previous.end) {
            return Err(Error::malformed(format!(
                "cross-reference section at offset {} lies inside an earlier revision",
                section.offset
            )));
        }
        let hybrid_stream_offset = section.get_offset(b"XRefStm")?;
        entries.extend(section.entries);
        sections_end = sections_end.max(section.end);
        let marker = find_next_marker(bytes, sections_end, budget)?;
        if marker.xref_offset == section.offset {
            revisions.push(Revision {
                xref_offset: section.offset,
                xref_kind: section.kind,
                trailer: section.trailer,
                end: marker.end,
                hybrid_stream_offset,
                entries: std::mem::take(&mut entries),
            });
        }
    }
    match revisions.last() {
        Some(last) if bytes[last.end..].iter().copied().all(is_whitespace) => Ok(()),
        _ => Err(Error::malformed("data follows the last revision")),
    }
}

/// Follows `/Prev` from the last `startxref`, up to the newest of `known_revisions`, and returns the
/// sections newest first.
fn read_sections(
    bytes: &[u8],
    known_revisions: &[Revision],
    budget: &Budget,
) -> Result<Vec<XrefSection>> {
    let marker_offset =
        memmem::rfind(bytes, STARTXREF_KEYWORD).ok_or_else(|| Error::malformed("no startxref"))?;
    let mut next_offset = Some(parse_marker(bytes, marker_offset, budget)?.xref_offset);
    let mut sections: Vec<XrefSection> = Vec::new();
    let known_offset = known_revisions.last().map(|revision| revision.xref_offset);
    while next_offset != known_offset {
        let offset = next_offset.ok_or_else(|| Error::malformed("/Prev skips a revision"))?;
        if known_revisions.len() + sections.len() == MAX_XREF_SECTION_COUNT {
            return Err(Error::LimitExceeded(Limit::XrefSectionCount));
        }
        if sections.iter().any(|section| section.offset == offset) {
            return Err(Error::malformed(format!("/Prev cycle at offset {offset}")));
        }
        let section = XrefSection::parse(bytes, offset, budget)?;
        if section.trailer.has(b"Encrypt") {
            return Err(Error::Encrypted);
        }
        // Some writers end the chain with `/Prev 0`.
        next_offset = section.get_offset(b"Prev")?.filter(|&offset| offset != 0);
        sections.push(section);
    }
    Ok(sections)
}

fn find_next_marker(bytes: &[u8], start: usize, budget: &Budget) -> Result<EndMarker> {
    let distance = memmem::find(&bytes[start..], STARTXREF_KEYWORD)
        .ok_or_else(|| Error::malformed(format!("no startxref after offset {start}")))?;
    budget.scanned_bytes.consume(distance)?;
    parse_marker(bytes, start + distance, budget)
}

fn parse_marker(bytes: &[u8], offset: usize, budget: &Budget) -> Result<EndMarker> {
    let mut lexer = Lexer::new(bytes, offset + STARTXREF_KEYWORD.len(), budget);
    let xref_offset = lexer.read_unsigned()?;
    lexer.read_while(is_whitespace)?;
    if !lexer.skip_prefix(b"%%EOF") {
        return Err(lexer.create_error("%%EOF"));
    }
    Ok(EndMarker { xref_offset, end: lexer.position })
}
