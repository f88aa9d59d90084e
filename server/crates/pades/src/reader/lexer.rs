//! The tokens of PDF syntax (ISO 32000-2 §7.2 and §7.3).

use std::sync::LazyLock;

use super::budget::Budget;
use crate::{Error, Result};

pub(crate) fn is_whitespace(byte: u8) -> bool {
    matches!(byte, b'\0' | b'\t' | b'\n' | b'\x0c' | b'\r' | b' ')
}

pub(crate) fn is_regular(byte: u8) -> bool {
    !is_whitespace(byte)
        && !matches!(byte, b'(' | b')' | b'<' | b'>' | b'[' | b']' | b'{' | b'}' | b'/' | b'%')
}

/// A table rather than comparisons, whose branches the digits of a signature make unpredictable.
static HEX_DIGIT_VALUES: LazyLock<[Option<u8>; 256]> = LazyLock::new(|| {
    std::array::from_fn(|byte| char::from(byte as u8).to_digit(16).map(|digit| digit as u8))
});

fn decode_hex_digit(byte: u8) -> Option<u8> {
    HEX_DIGIT_VALUES[usize::from(byte)]
}

/// Parses a token of decimal digits. Returns `None` for any other token and on overflow.
pub(crate) fn parse_unsigned<T: TryFrom<u64>>(token: &[u8]) -> Option<T> {
    if token.is_empty() {
        return None;
    }
    let number = token.iter().try_fold(0_u64, |number, &byte| {
        number.checked_mul(10)?.checked_add(char::from(byte).to_digit(10)?.into())
    });
    number?.try_into().ok()
}

/// Decodes `bytes` if they are one hexadecimal string, with its angle brackets, and nothing else.
pub(crate) fn parse_hex_string(bytes: &[u8]) -> Option<Vec<u8>> {
    let budget = Budget::default();
    let mut lexer = Lexer::new(bytes.strip_prefix(b"<")?, 0, &budget);
    lexer.read_hex_string().ok().filter(|_| lexer.remaining_bytes().is_empty())
}

/// A cursor that charges every byte that it passes to a budget.
pub(crate) struct Lexer<'a> {
    bytes: &'a [u8],
    pub position: usize,
    pub budget: &'a Budget,
}

impl<'a> Lexer<'a> {
    pub fn new(bytes: &'a [u8], position: usize, budget: &'a Budget) -> Self {
        Self { bytes, position, budget }
    }

    pub fn create_error(&self, expected: &str) -> Error {
        Error::malformed(format!("expected {expected} at offset {}", self.position))
    }

    pub fn remaining_bytes(&self) -> &'a [u8] {
        self.bytes.get(self.position..).unwrap_or_default()
    }

    pub fn peek_byte(&self) -> Option<u8> {
        self.bytes.get(self.position).copied()
    }

    /// Advances past `prefix` if the input continues with it.
    pub fn skip_prefix(&mut self, prefix: &[u8]) -> bool {
        let is_present = self.remaining_bytes().starts_with(prefix);
        if is_present {
            self.position += prefix.len();
        }
        is_present
    }

    pub fn read_while(&mut self, predicate: impl Fn(u8) -> bool) -> Result<&'a [u8]> {
        let remaining = self.remaining_bytes();
        let length = remaining.iter().position(|&byte| !predicate(byte)).unwrap_or(remaining.len());
        self.budget.scanned_bytes.consume(length)?;
        self.position += length;
        Ok(&remaining[..length])
    }

    /// Advances past white space and comments.
    #[inline]
    pub fn skip_whitespace(&mut self) -> Result<()> {
        match self.peek_byte() {
            Some(byte) if is_whitespace(byte) || byte == b'%' => self.skip_separators(),
            _ => Ok(()),
        }
    }

    fn skip_separators(&mut self) -> Result<()> {
        self.read_while(is_whitespace)?;
        while self.peek_byte() == Some(b'%') {
            self.read_while(|byte| byte != b'\r' && byte != b'\n')?;
            self.read_while(is_whitespace)?;
        }
        Ok(())
    }

    /// Reads the next run of regular characters, which is empty at a delimiter.
    pub fn read_token(&mut self) -> Result<&'a [u8]> {
        self.skip_whitespace()?;
        self.read_while(is_regular)
    }

    pub fn read_unsigned<T: TryFrom<u64>>(&mut self) -> Result<T> {
        parse_unsigned(self.read_token()?).ok_or_else(|| self.create_error("an unsigned integer"))
    }

    /// Advances past white space, and past `keyword` if it comes next.
    pub fn skip_keyword(&mut self, keyword: &str) -> Result<bool> {
        self.skip_whitespace()?;
        Ok(self.skip_prefix(keyword.as_bytes()))
    }

    pub fn expect_keyword(&mut self, keyword: &str) -> Result<()> {
        if self.skip_keyword(keyword)? { Ok(()) } else { Err(self.create_error(keyword)) }
    }

    /// Reads a name whose solidus has been consumed.
    pub fn read_name(&mut self) -> Result<Vec<u8>> {
        let mut remaining = self.read_while(is_regular)?;
        if !remaining.contains(&b'#') {
            return Ok(remaining.to_vec());
        }
        let mut name = Vec::with_capacity(remaining.len());
        while let [byte, rest @ ..] = remaining {
            if let [b'#', high, low, after_escape @ ..] = remaining
                && let (Some(high), Some(low)) = (decode_hex_digit(*high), decode_hex_digit(*low))
            {
                name.push(high << 4 | low);
                remaining = after_escape;
            } else {
                name.push(*byte);
                remaining = rest;
            }
        }
        Ok(name)
    }

    /// Reads a hexadecimal string whose `<` has been consumed.
    pub fn read_hex_string(&mut self) -> Result<Vec<u8>> {
        let length = memchr::memchr(b'>', self.remaining_bytes())
            .ok_or_else(|| self.create_error("the end of a hexadecimal string"))?;
        self.budget.scanned_bytes.consume(length)?;
        let digits = &self.remaining_bytes()[..length];
        let mut string = Vec::with_capacity(length.div_ceil(2));
        // Signature values, the only long strings, have no whitespace and end in this first pass.
        let values = &*HEX_DIGIT_VALUES;
        string.extend(digits.as_chunks().0.iter().map_while(|&[high, low]| {
            Some(values[usize::from(high)]? << 4 | values[usize::from(low)]?)
        }));
        let mut high_digit = None;
        for &byte in &digits[2 * string.len()..] {
            match (decode_hex_digit(byte), high_digit) {
                (Some(digit), None) => high_digit = Some(digit << 4),
                (Some(digit), Some(high)) => {
                    string.push(high | digit);
                    high_digit = None;
                }
                (None, _) if is_whitespace(byte) => {}
                (None, _) => return Err(self.create_error("only hexadecimal digits")),
            }
        }
        string.extend(high_digit);
        self.position += length + 1;
        Ok(string)
    }

    /// Reads a literal string whose `(` has been consumed.
    pub fn read_literal_string(&mut self) -> Result<Vec<u8>> {
        let mut string = Vec::new();
        let mut depth = 0_usize;
        loop {
            string.extend(self.read_while(|byte| !matches!(byte, b'(' | b')' | b'\\' | b'\r'))?);
            match self.read_string_byte()? {
                b'(' => {
                    depth += 1;
                    string.push(b'(');
                }
                b')' if depth == 0 => return Ok(string),
                b')' => {
                    depth -= 1;
                    string.push(b')');
                }
                b'\r' => {
                    self.skip_prefix(b"\n");
                    string.push(b'\n');
                }
                _ => string.extend(self.read_escape_sequence()?),
            }
        }
    }

    fn read_string_byte(&mut self) -> Result<u8> {
        let byte = self.peek_byte().ok_or_else(|| self.create_error("the end of a string"))?;
        self.budget.scanned_bytes.consume(1)?;
        self.position += 1;
        Ok(byte)
    }

    /// Reads what follows a backslash. A line continuation yields no byte.
    fn read_escape_sequence(&mut self) -> Result<Option<u8>> {
        Ok(match self.read_string_byte()? {
            b'n' => Some(b'\n'),
            b'r' => Some(b'\r'),
            b't' => Some(b'\t'),
            b'b' => Some(b'\x08'),
            b'f' => Some(b'\x0c'),
            b'\n' => None,
            b'\r' => {
                self.skip_prefix(b"\n");
                None
            }
            first_digit @ b'0'..=b'7' => {
                let mut value = first_digit - b'0';
                for _ in 0..2 {
                    let Some(digit @ b'0'..=b'7') = self.peek_byte() else { break };
                    value = value << 3 | (digit - b'0');
                    self.position += 1;
                }
                Some(value)
            }
            other => Some(other),
        })
    }
}
