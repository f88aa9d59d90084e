//! Identifier octets (X.690 §8.1.2).

pub const BOOLEAN: u8 = 0x01;
pub const INTEGER: u8 = 0x02;
pub const BIT_STRING: u8 = 0x03;
pub const OCTET_STRING: u8 = 0x04;
pub const NULL: u8 = 0x05;
pub const OBJECT_IDENTIFIER: u8 = 0x06;
pub const ENUMERATED: u8 = 0x0a;
pub const UTF8_STRING: u8 = 0x0c;
pub const PRINTABLE_STRING: u8 = 0x13;
pub const TELETEX_STRING: u8 = 0x14;
pub const IA5_STRING: u8 = 0x16;
pub const UTC_TIME: u8 = 0x17;
pub const GENERALIZED_TIME: u8 = 0x18;
pub const BMP_STRING: u8 = 0x1e;
pub const SEQUENCE: u8 = 0x30;
pub const SET: u8 = 0x31;

/// The bit that marks a constructed encoding.
pub const CONSTRUCTED: u8 = 0x20;

/// The tag `[number]` of a primitive value.
pub const fn context_primitive(number: u8) -> u8 {
    0x80 | number
}

/// The tag `[number]` of a constructed or explicitly tagged value.
pub const fn context(number: u8) -> u8 {
    context_primitive(number) | CONSTRUCTED
}
