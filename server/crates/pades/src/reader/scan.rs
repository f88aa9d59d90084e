//! Searches of raw bytes, which see what a repairing viewer would see.

use lopdf::Object;
use memchr::memmem;

use super::budget::Budget;
use super::lexer::{Lexer, is_regular, is_whitespace, parse_unsigned};
use super::parser::parse_indirect_object;
use crate::{Error, Result};

/// An occurrence of `number generation obj`.
#[derive(Clone, Copy, PartialEq)]
pub(crate) struct ObjectHeader {
    pub offset: usize,
    pub number: u32,
}

/// Removes the trailing bytes that match `predicate`.
fn trim_end(bytes: &[u8], predicate: impl Fn(u8) -> bool) -> &[u8] {
    &bytes[..bytes.iter().rposition(|&byte| !predicate(byte)).map_or(0, |index| index + 1)]
}

fn trim_whitespace(bytes: &[u8]) -> &[u8] {
    trim_end(bytes, is_whitespace)
}

fn trim_whitespace_and_comments(mut bytes: &[u8]) -> &[u8] {
    loop {
        let trimmed = trim_whitespace(bytes);
        if memchr::memchr2(b'\r', b'\n', &bytes[trimmed.len()..]).is_none() {
            return trimmed;
        }
        let line_start = memchr::memrchr2(b'\r', b'\n', trimmed).map_or(0, |index| index + 1);
        match memchr::memchr(b'%', &trimmed[line_start..]) {
            Some(column) => bytes = &trimmed[..line_start + column],
            None => return trimmed,
        }
    }
}

/// Parses the two integers that end `bytes`. `trim` removes what may follow each of them.
fn parse_header_backward(bytes: &[u8], trim: fn(&[u8]) -> &[u8]) -> Option<ObjectHeader> {
    let split_last_integer = |bytes| {
        let bytes = trim(bytes);
        let rest = trim_end(bytes, |byte| byte.is_ascii_digit());
        Some((rest, parse_unsigned::<u32>(&bytes[rest.len()..])?))
    };
    let (rest, _generation) = split_last_integer(bytes)?;
    let (rest, number) = split_last_integer(rest)?;
    Some(ObjectHeader { offset: rest.len(), number })
}

/// Finds every object header from `start` on, those in comments, strings and streams included.
/// Some viewers skip comments within a header and others do not, so it reports both readings.
pub(crate) fn scan_object_headers(
    bytes: &[u8],
    start: usize,
) -> impl Iterator<Item = ObjectHeader> {
    memmem::find_iter(&bytes[start..], b"obj").flat_map(move |distance| {
        let preceding = &bytes[..start + distance];
        let with_comments = parse_header_backward(preceding, trim_whitespace_and_comments);
        let plain = parse_header_backward(preceding, trim_whitespace);
        with_comments.filter(|&header| Some(header) != plain).into_iter().chain(plain)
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

/// Parses each well-formed object from `start` on whose source holds `key`, listed or not.
pub(crate) fn scan_objects_with_key(bytes: &[u8], start: usize, key: &[u8]) -> Result<Vec<Object>> {
    let mut key_offsets =
        memmem::find_iter(&bytes[start..], key).map(|distance| start + distance).peekable();
    if key_offsets.peek().is_none() {
        return Ok(Vec::new());
    }
    let budget = Budget::default();
    let header_offsets: Vec<_> =
        scan_object_headers(bytes, start).map(|header| header.offset).collect();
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
