//! Searches of raw bytes, which see what a repairing viewer would see.

use lopdf::Object;
use memchr::memmem;

use super::budget::Budget;
use super::lexer::{Lexer, is_regular, is_whitespace, parse_unsigned};
use super::parser::parse_indirect_object;
use crate::{Error, Result};

/// An occurrence of `number generation obj`.
pub(crate) struct ObjectHeader {
    pub offset: usize,
    pub number: u32,
}

/// Removes the trailing bytes that match `predicate`.
fn trim_end(bytes: &[u8], predicate: impl Fn(u8) -> bool) -> &[u8] {
    &bytes[..bytes.iter().rposition(|&byte| !predicate(byte)).map_or(0, |index| index + 1)]
}

/// Splits off the integer that ends `bytes`, ignoring white space after it.
fn split_last_integer(bytes: &[u8]) -> Option<(&[u8], u32)> {
    let bytes = trim_end(bytes, is_whitespace);
    let rest = trim_end(bytes, |byte| byte.is_ascii_digit());
    Some((rest, parse_unsigned(&bytes[rest.len()..])?))
}

/// Finds every object header from `start` on, those in comments, strings and streams included.
pub(crate) fn scan_object_headers(
    bytes: &[u8],
    start: usize,
) -> impl Iterator<Item = ObjectHeader> {
    memmem::find_iter(&bytes[start..], b"obj").filter_map(move |distance| {
        let (rest, _generation) = split_last_integer(&bytes[..start + distance])?;
        let (rest, number) = split_last_integer(rest)?;
        Some(ObjectHeader { offset: rest.len(), number })
    })
}

/// Counts the occurrences of `trailer <<`.
pub(crate) fn count_trailers(bytes: &[u8]) -> usize {
    const KEYWORD: &[u8] = b"trailer";
    let is_followed_by_dictionary = |offset: &usize| {
        let next_byte = bytes[offset + KEYWORD.len()..].iter().find(|&&byte| !is_whitespace(byte));
        matches!(next_byte, Some(b'<' | b'%'))
    };
    memmem::find_iter(bytes, KEYWORD).filter(is_followed_by_dictionary).count()
}

/// Returns whether `/Encrypt` occurs as a whole name, for a file whose trailer cannot be read.
pub(crate) fn has_encrypt_key(bytes: &[u8]) -> bool {
    const KEY: &[u8] = b"/Encrypt";
    memmem::find_iter(bytes, KEY)
        .any(|offset| bytes.get(offset + KEY.len()).is_some_and(|&byte| !is_regular(byte)))
}

/// Parses each well-formed object whose source holds `key`, without any cross-reference section.
pub(crate) fn scan_objects_with_key(bytes: &[u8], key: &[u8]) -> Result<Vec<Object>> {
    let mut key_offsets = memmem::find_iter(bytes, key).peekable();
    if key_offsets.peek().is_none() {
        return Ok(Vec::new());
    }
    let budget = Budget::default();
    let header_offsets: Vec<_> =
        scan_object_headers(bytes, 0).map(|header| header.offset).collect();
    let mut object_offsets: Vec<_> = key_offsets
        .filter_map(|key_offset| {
            header_offsets[..header_offsets.partition_point(|&offset| offset < key_offset)].last()
        })
        .collect();
    object_offsets.dedup();
    let mut objects = Vec::new();
    for &offset in object_offsets {
        match parse_indirect_object(&mut Lexer::new(bytes, offset, &budget)) {
            Ok((_, object)) => objects.push(object),
            Err(Error::Malformed(_)) => {}
            Err(error) => return Err(error),
        }
    }
    Ok(objects)
}
