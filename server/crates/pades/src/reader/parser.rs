//! Objects from tokens (ISO 32000-2 §7.3).

use lopdf::{Dictionary, Object, ObjectId, Stream, StringFormat};

use super::budget::Budget;
use super::lexer::{Lexer, is_whitespace, parse_unsigned};
use crate::{Error, Limit, MAX_NESTING_DEPTH, Result};

/// Parses the direct object at the lexer's position.
pub(crate) fn parse_object(lexer: &mut Lexer) -> Result<Object> {
    parse_nested_object(lexer, 0)
}

/// Parses `number generation obj`.
pub(crate) fn parse_object_header(lexer: &mut Lexer) -> Result<ObjectId> {
    let id = (lexer.read_unsigned()?, lexer.read_unsigned()?);
    lexer.expect_keyword("obj")?;
    Ok(id)
}

/// Parses an indirect object. A stream's data is not read: `start_position` locates it.
pub(crate) fn parse_indirect_object(lexer: &mut Lexer) -> Result<(ObjectId, Object)> {
    let id = parse_object_header(lexer)?;
    if lexer.skip_keyword("endobj")? {
        return Ok((id, Object::Null));
    }
    match parse_object(lexer)? {
        Object::Dictionary(dictionary) if lexer.skip_keyword("stream")? => {
            lexer.read_while(|byte| byte == b' ')?;
            lexer.skip_prefix(b"\r");
            lexer.skip_prefix(b"\n");
            Ok((id, Object::Stream(Stream::with_position(dictionary, lexer.position))))
        }
        object => {
            lexer.expect_keyword("endobj")?;
            Ok((id, object))
        }
    }
}

/// Returns the `length` bytes of data of `stream`, which `endstream` must follow.
pub(crate) fn slice_stream_data<'a>(
    bytes: &'a [u8],
    stream: &Stream,
    length: &Object,
    budget: &Budget,
) -> Result<&'a [u8]> {
    let start = stream.start_position.unwrap_or_default();
    let data = usize::try_from(length.as_i64()?)
        .ok()
        .and_then(|length| bytes.get(start..)?.get(..length))
        .ok_or_else(|| Error::malformed(format!("stream at offset {start} exceeds the file")))?;
    let mut lexer = Lexer::new(bytes, start + data.len(), budget);
    lexer.read_while(is_whitespace)?;
    if !lexer.skip_prefix(b"endstream") {
        return Err(lexer.create_error("endstream"));
    }
    Ok(data)
}

fn parse_nested_object(lexer: &mut Lexer, depth: usize) -> Result<Object> {
    if depth > MAX_NESTING_DEPTH {
        return Err(Error::LimitExceeded(Limit::NestingDepth));
    }
    lexer.budget.values.consume(1)?;
    lexer.skip_whitespace()?;
    if lexer.skip_prefix(b"/") {
        Ok(Object::Name(lexer.read_name()?))
    } else if lexer.skip_prefix(b"<<") {
        parse_dictionary_entries(lexer, depth)
    } else if lexer.skip_prefix(b"[") {
        parse_array_elements(lexer, depth)
    } else if lexer.skip_prefix(b"(") {
        Ok(Object::String(lexer.read_literal_string()?, StringFormat::Literal))
    } else if lexer.skip_prefix(b"<") {
        Ok(Object::String(lexer.read_hex_string()?, StringFormat::Hexadecimal))
    } else {
        parse_token_object(lexer)
    }
}

/// The last of several entries with one key wins, as in Poppler, PDFium and pdf.js.
fn parse_dictionary_entries(lexer: &mut Lexer, depth: usize) -> Result<Object> {
    let mut dictionary = Dictionary::new();
    while !lexer.skip_keyword(">>")? {
        lexer.expect_keyword("/")?;
        let key = lexer.read_name()?;
        dictionary.set(key, parse_nested_object(lexer, depth + 1)?);
    }
    Ok(Object::Dictionary(dictionary))
}

fn parse_array_elements(lexer: &mut Lexer, depth: usize) -> Result<Object> {
    let mut elements = Vec::new();
    while !lexer.skip_keyword("]")? {
        elements.push(parse_nested_object(lexer, depth + 1)?);
    }
    Ok(Object::Array(elements))
}

fn parse_token_object(lexer: &mut Lexer) -> Result<Object> {
    let token = lexer.read_token()?;
    if let Some(number) = parse_unsigned(token)
        && let Some(generation) = parse_reference_suffix(lexer)?
    {
        return Ok(Object::Reference((number, generation)));
    }
    match token {
        b"true" => Ok(Object::Boolean(true)),
        b"false" => Ok(Object::Boolean(false)),
        b"null" => Ok(Object::Null),
        _ => parse_number(token).ok_or_else(|| lexer.create_error("an object")),
    }
}

/// Consumes `generation R` if that comes next, and nothing otherwise.
fn parse_reference_suffix(lexer: &mut Lexer) -> Result<Option<u16>> {
    let start = lexer.position;
    if let Some(generation) = parse_unsigned(lexer.read_token()?)
        && lexer.read_token()? == b"R"
    {
        return Ok(Some(generation));
    }
    lexer.position = start;
    Ok(None)
}

fn parse_number(token: &[u8]) -> Option<Object> {
    // Rust's float syntax also has exponents, `inf` and `nan`, which PDF lacks.
    if !token.iter().all(|byte| matches!(byte, b'0'..=b'9' | b'+' | b'-' | b'.')) {
        return None;
    }
    let text = str::from_utf8(token).ok()?;
    match text.parse() {
        Ok(integer) => Some(Object::Integer(integer)),
        Err(_) => text.parse().ok().filter(|real: &f64| real.is_finite()).map(Object::Real),
    }
}
