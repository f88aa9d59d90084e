//! DER encoding. Each function returns a complete element; an empty part stands for an absent
//! optional field.

use std::borrow::Borrow;

use super::{oid::Oid, tag};

pub const ENCODED_NULL: &[u8] = &[tag::NULL, 0];
pub const ENCODED_TRUE: &[u8] = &[tag::BOOLEAN, 1, 0xff];

/// Encodes an element whose content is the concatenation of `parts`.
pub fn encode_element(tag: u8, parts: &[&[u8]]) -> Vec<u8> {
    let length: usize = parts.iter().map(|part| part.len()).sum();
    let mut encoding = Vec::with_capacity(length + 6);
    encoding.push(tag);
    if length < 0x80 {
        encoding.push(length as u8);
    } else {
        let length_octets = length.to_be_bytes();
        let length_octets = strip_leading_zeros(&length_octets);
        encoding.push(0x80 | length_octets.len() as u8);
        encoding.extend_from_slice(length_octets);
    }
    for part in parts {
        encoding.extend_from_slice(part);
    }
    encoding
}

pub fn encode_sequence(fields: &[&[u8]]) -> Vec<u8> {
    encode_element(tag::SEQUENCE, fields)
}

pub fn encode_sequence_of(items: impl IntoIterator<Item = Vec<u8>>) -> Vec<u8> {
    encode_sequence(&[&items.into_iter().collect::<Vec<_>>().concat()])
}

/// Encodes a SET OF under `tag`, in the order that X.690 §11.6 requires.
pub fn encode_set_of<T: Borrow<[u8]> + Ord>(tag: u8, mut items: Vec<T>) -> Vec<u8> {
    items.sort_unstable();
    encode_element(tag, &[&items.concat()])
}

pub fn encode_explicit(number: u8, inner: &[u8]) -> Vec<u8> {
    encode_element(tag::context(number), &[inner])
}

pub fn encode_oid(oid: Oid) -> Vec<u8> {
    encode_element(tag::OBJECT_IDENTIFIER, &[oid.as_bytes()])
}

pub fn encode_octet_string(value: &[u8]) -> Vec<u8> {
    encode_element(tag::OCTET_STRING, &[value])
}

/// Encodes a BIT STRING of whole bytes.
pub fn encode_bit_string(value: &[u8]) -> Vec<u8> {
    encode_element(tag::BIT_STRING, &[&[0], value])
}

/// Encodes a named bit list, in which bit 0 is the most significant bit of `bits[0]`. Trailing
/// zero bits are dropped (X.690 §11.2.2).
pub fn encode_named_bits(bits: &[u8]) -> Vec<u8> {
    let length = bits.iter().rposition(|&byte| byte != 0).map_or(0, |index| index + 1);
    let unused_bit_count = bits[..length].last().map_or(0, |byte| byte.trailing_zeros() as u8);
    encode_element(tag::BIT_STRING, &[&[unused_bit_count], &bits[..length]])
}

/// Encodes the non-negative INTEGER whose big-endian bytes are `magnitude`.
pub fn encode_unsigned(magnitude: &[u8]) -> Vec<u8> {
    let magnitude = strip_leading_zeros(magnitude);
    let needs_sign_byte = magnitude.first().is_none_or(|byte| byte & 0x80 != 0);
    encode_element(tag::INTEGER, &[if needs_sign_byte { &[0] } else { &[] }, magnitude])
}

pub fn encode_u64(value: u64) -> Vec<u8> {
    encode_unsigned(&value.to_be_bytes())
}

/// Encodes an ENUMERATED `value` below 128.
pub fn encode_enumerated(value: u8) -> Vec<u8> {
    encode_element(tag::ENUMERATED, &[&[value]])
}

pub fn strip_leading_zeros(bytes: &[u8]) -> &[u8] {
    &bytes[bytes.iter().take_while(|&&byte| byte == 0).count()..]
}
