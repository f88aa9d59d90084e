//! Certificate serial numbers.

use std::fmt;
use std::str::FromStr;

use crate::PkiError;
use crate::asn1::{Element, encode_unsigned, strip_leading_zeros};
use crate::keys::generate_random_bytes;

/// A serial number. It is displayed and parsed as upper-case hexadecimal, as OpenSSL prints it.
#[derive(Debug, Clone, PartialEq, Eq, Hash)]
pub struct SerialNumber(Vec<u8>);

impl SerialNumber {
    /// Generates a positive 17-byte serial with 134 random bits.
    pub(crate) fn generate() -> Result<Self, PkiError> {
        let mut bytes = generate_random_bytes::<17>()?;
        bytes[0] = bytes[0] & 0x3f | 0x40;
        Ok(Self(bytes.into()))
    }

    pub(crate) fn from_element(integer: Element) -> Self {
        Self(integer.to_magnitude().into())
    }

    pub(crate) fn encode(&self) -> Vec<u8> {
        encode_unsigned(&self.0)
    }
}

impl fmt::Display for SerialNumber {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&hex::encode_upper(if self.0.is_empty() { &[0] } else { &*self.0 }))
    }
}

impl FromStr for SerialNumber {
    type Err = PkiError;

    /// Accepts either case, and colons or spaces between the digits.
    fn from_str(text: &str) -> Result<Self, PkiError> {
        match hex::decode(text.replace([':', ' '], "")) {
            Ok(bytes) if !bytes.is_empty() => Ok(Self(strip_leading_zeros(&bytes).into())),
            _ => Err(PkiError::InvalidArgument(format!("`{text}` is not a hexadecimal serial"))),
        }
    }
}
