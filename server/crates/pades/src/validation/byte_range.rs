//! The bytes that a signature covers (ISO 32000-2 §12.8.1), and their digests.

use std::collections::HashMap;

use absah_pki::DigestAlgorithm;
use aws_lc_rs::digest::{Context, Digest};

use crate::reader::{Revision, is_whitespace, parse_hex_string};

/// A `/ByteRange` that covers the file from byte 0 to `end`, except for its `/Contents` string.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(crate) struct ByteRange {
    /// Offset of the `<` of `/Contents`.
    gap_start: usize,
    gap_end: usize,
    pub end: usize,
    /// HexaPDF declares one byte more than the file has. The digest covers the bytes that exist,
    /// so the signature verifies, but only until anything is appended.
    pub exceeds_file: bool,
}

impl ByteRange {
    /// Returns `None` unless `values` are two ranges from byte 0, and the gap between them in
    /// `bytes` is exactly `contents` as a hexadecimal string.
    pub fn parse(values: &[usize], contents: &[u8], bytes: &[u8]) -> Option<Self> {
        let &[0, gap_start, gap_end, length] = values else { return None };
        let declared_end = gap_end.checked_add(length).filter(|&end| end <= bytes.len() + 1)?;
        (parse_hex_string(bytes.get(gap_start..gap_end)?)? == contents).then_some(Self {
            gap_start,
            gap_end,
            end: declared_end.min(bytes.len()),
            exceeds_file: declared_end > bytes.len(),
        })
    }

    /// Returns whether the range ends at the `%%EOF` of `revision`, or in white space after it.
    pub fn ends_with_revision(&self, revision: &Revision, bytes: &[u8]) -> bool {
        bytes
            .get(revision.end..self.end)
            .is_some_and(|tail| tail.iter().copied().all(is_whitespace))
    }

    /// The number of covered bytes after the gap, which no other signature's digest shares.
    pub fn get_tail_length(&self) -> usize {
        self.end - self.gap_end
    }
}

/// Digests byte ranges, and hashes the prefix that they share only once for each algorithm.
pub(crate) struct RangeHasher<'a> {
    bytes: &'a [u8],
    /// For each algorithm, a context and the number of leading bytes that it has absorbed.
    prefixes: HashMap<DigestAlgorithm, (Context, usize)>,
}

impl<'a> RangeHasher<'a> {
    pub fn new(bytes: &'a [u8]) -> Self {
        Self { bytes, prefixes: HashMap::new() }
    }

    /// Calls must come in ascending order of `range`.
    pub fn compute_digest(&mut self, range: ByteRange, algorithm: DigestAlgorithm) -> Digest {
        let (prefix, length) =
            self.prefixes.entry(algorithm).or_insert_with(|| (algorithm.create_context(), 0));
        prefix.update(&self.bytes[*length..range.gap_start]);
        *length = range.gap_start;
        let mut context = prefix.clone();
        context.update(&self.bytes[range.gap_end..range.end]);
        context.finish()
    }
}
