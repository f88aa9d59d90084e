//! A BER reader over borrowed bytes. It allocates nothing that an input's length field sizes.

use std::borrow::Cow;

use super::{oid::Oid, tag};

/// How deep the segments of a constructed OCTET STRING may nest.
const MAX_SEGMENT_DEPTH: usize = 8;
const END_OF_CONTENTS: &[u8] = &[0, 0];

#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
pub enum DecodeError {
    #[error("input ends inside an element")]
    Truncated,
    #[error("expected tag {expected:#04x}, found {actual:#04x}")]
    UnexpectedTag { expected: u8, actual: u8 },
    #[error("invalid {0}")]
    InvalidValue(&'static str),
}

/// One tag-length-value element.
#[derive(Debug, Clone, Copy)]
pub struct Element<'a> {
    pub tag: u8,
    /// The original bytes of the whole element.
    pub encoding: &'a [u8],
    pub content: &'a [u8],
}

impl<'a> Element<'a> {
    /// Reads the element that `bytes` start with, which must have `expected_tag`. What follows it,
    /// such as the padding of a PDF signature, is ignored.
    pub fn parse(bytes: &'a [u8], expected_tag: u8) -> Result<Self, DecodeError> {
        Reader::new(bytes).read(expected_tag)
    }

    pub fn children(self) -> Reader<'a> {
        Reader::new(self.content)
    }

    /// Decodes an OBJECT IDENTIFIER. `None` is one that `Oid` cannot hold, such as
    /// `2.25.<uuid>`, and so one that this crate does not know.
    pub fn to_oid(self) -> Option<Oid> {
        Oid::from_bytes(self.content).ok()
    }

    pub fn to_bool(self) -> bool {
        self.content.iter().any(|&byte| byte != 0)
    }

    /// Returns the big-endian bytes of an INTEGER without its leading zero bytes.
    pub fn to_magnitude(self) -> &'a [u8] {
        super::strip_leading_zeros(self.content)
    }

    pub fn to_u64(self) -> Result<u64, DecodeError> {
        let magnitude = self.to_magnitude();
        let is_non_negative = self.content.first().is_some_and(|byte| byte & 0x80 == 0);
        if !is_non_negative || magnitude.len() > size_of::<u64>() {
            return Err(DecodeError::InvalidValue("unsigned 64-bit INTEGER"));
        }
        Ok(magnitude.iter().fold(0, |value, &byte| value << 8 | u64::from(byte)))
    }

    /// Returns the bytes of a BIT STRING after its count of unused bits.
    pub fn to_bit_string(self) -> Result<&'a [u8], DecodeError> {
        self.content.get(1..).ok_or(DecodeError::InvalidValue("BIT STRING"))
    }

    /// Returns the value of an OCTET STRING, joining the segments of a constructed one.
    pub fn to_octet_string(self) -> Result<Cow<'a, [u8]>, DecodeError> {
        if self.tag == tag::OCTET_STRING {
            return Ok(Cow::Borrowed(self.content));
        }
        let mut value = Vec::new();
        self.append_segments(&mut value, MAX_SEGMENT_DEPTH)?;
        Ok(Cow::Owned(value))
    }

    fn append_segments(self, value: &mut Vec<u8>, max_depth: usize) -> Result<(), DecodeError> {
        if self.tag == tag::OCTET_STRING {
            value.extend_from_slice(self.content);
            return Ok(());
        }
        if self.tag != tag::OCTET_STRING | tag::CONSTRUCTED || max_depth == 0 {
            return Err(DecodeError::InvalidValue("OCTET STRING"));
        }
        self.children().try_for_each(|segment| segment?.append_segments(value, max_depth - 1))
    }

    /// Decodes a character string, or returns `None` for any other type.
    pub fn to_text(self) -> Option<String> {
        match self.tag {
            tag::UTF8_STRING | tag::PRINTABLE_STRING | tag::IA5_STRING => {
                Some(String::from_utf8_lossy(self.content).into_owned())
            }
            // Issuers fill TeletexString with Latin-1 rather than T.61.
            tag::TELETEX_STRING => Some(self.content.iter().copied().map(char::from).collect()),
            tag::BMP_STRING => {
                let (pairs, _) = self.content.as_chunks();
                let units: Vec<u16> = pairs.iter().copied().map(u16::from_be_bytes).collect();
                Some(String::from_utf16_lossy(&units))
            }
            _ => None,
        }
    }
}

/// Reads consecutive elements. As an iterator it ends after the first error.
#[derive(Debug, Clone, Copy)]
pub struct Reader<'a> {
    remaining: &'a [u8],
}

impl<'a> Reader<'a> {
    pub fn new(bytes: &'a [u8]) -> Self {
        Self { remaining: bytes }
    }

    pub fn read_any(&mut self) -> Result<Element<'a>, DecodeError> {
        let header = parse_header(self.remaining)?;
        let body = &self.remaining[header.size..];
        let (content_length, trailer_size) = match header.content_length {
            Some(length) => (length, 0),
            None => (measure_indefinite_content(body)?, END_OF_CONTENTS.len()),
        };
        let (encoding, remaining) =
            self.remaining.split_at(header.size + content_length + trailer_size);
        self.remaining = remaining;
        Ok(Element { tag: header.tag, encoding, content: &body[..content_length] })
    }

    pub fn read(&mut self, expected: u8) -> Result<Element<'a>, DecodeError> {
        let element = self.read_any()?;
        if element.tag != expected {
            return Err(DecodeError::UnexpectedTag { expected, actual: element.tag });
        }
        Ok(element)
    }

    /// Reads the next element only if it has the tag `expected`.
    pub fn read_optional(&mut self, expected: u8) -> Result<Option<Element<'a>>, DecodeError> {
        (self.remaining.first() == Some(&expected)).then(|| self.read_any()).transpose()
    }

    /// Reads an optional `[number] EXPLICIT` element and returns the element inside it.
    pub fn read_explicit(&mut self, number: u8) -> Result<Option<Element<'a>>, DecodeError> {
        self.read_optional(tag::context(number))?
            .map(|outer| outer.children().read_any())
            .transpose()
    }

    /// Reads a SEQUENCE and returns a reader of its fields.
    pub fn read_sequence(&mut self) -> Result<Reader<'a>, DecodeError> {
        Ok(self.read(tag::SEQUENCE)?.children())
    }

    /// Reads an OBJECT IDENTIFIER; see [`Element::to_oid`].
    pub fn read_oid(&mut self) -> Result<Option<Oid>, DecodeError> {
        Ok(self.read(tag::OBJECT_IDENTIFIER)?.to_oid())
    }

    /// Reads a `BOOLEAN DEFAULT FALSE`.
    pub fn read_flag(&mut self) -> Result<bool, DecodeError> {
        Ok(self.read_optional(tag::BOOLEAN)?.is_some_and(Element::to_bool))
    }
}

impl<'a> Iterator for Reader<'a> {
    type Item = Result<Element<'a>, DecodeError>;

    fn next(&mut self) -> Option<Self::Item> {
        (!self.remaining.is_empty()).then(|| self.read_any().inspect_err(|_| self.remaining = &[]))
    }
}

struct Header {
    tag: u8,
    /// The number of identifier and length octets.
    size: usize,
    /// `None` for the indefinite form. A definite length is known to fit in the input.
    content_length: Option<usize>,
}

fn parse_header(bytes: &[u8]) -> Result<Header, DecodeError> {
    let mut octets = bytes.iter().copied();
    let mut read_octet = || octets.next().ok_or(DecodeError::Truncated);

    let tag = read_octet()?;
    // X.690 §8.1.2.4. No structure read here has a tag number over 30, so it is only skipped.
    if tag & 0x1f == 0x1f {
        while read_octet()? & 0x80 != 0 {}
    }
    let content_length = match read_octet()? {
        short_form @ 0..0x80 => Some(usize::from(short_form)),
        0x80 if tag & tag::CONSTRUCTED != 0 => None,
        long_form @ 0x81..=0x84 => {
            let mut length = 0;
            for _ in 0..long_form & 0x7f {
                length = length << 8 | usize::from(read_octet()?);
            }
            Some(length)
        }
        _ => return Err(DecodeError::InvalidValue("length")),
    };
    if content_length.is_some_and(|length| length > octets.len()) {
        return Err(DecodeError::Truncated);
    }
    Ok(Header { tag, size: bytes.len() - octets.len(), content_length })
}

/// Returns the offset of the end-of-contents marker that closes `body`. A counter takes the place
/// of recursion, so no nesting depth can overflow the stack.
fn measure_indefinite_content(body: &[u8]) -> Result<usize, DecodeError> {
    let mut offset = 0;
    let mut depth = 0_usize;
    loop {
        if body[offset..].starts_with(END_OF_CONTENTS) {
            if depth == 0 {
                return Ok(offset);
            }
            depth -= 1;
        }
        let header = parse_header(&body[offset..])?;
        offset += header.size;
        match header.content_length {
            Some(length) => offset += length,
            None => depth += 1,
        }
    }
}
