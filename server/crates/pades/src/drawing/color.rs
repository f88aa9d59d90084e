//! The product's colors for light surfaces, as 8-bit RGB.

pub type Color = [u8; 3];

pub const WHITE: Color = [0xFF, 0xFF, 0xFF];
pub const FOREGROUND: Color = [0x14, 0x23, 0x3C];
pub const FOREGROUND_MUTED: Color = [0x58, 0x67, 0x80];
pub const SIGNATURE_INK: Color = [0x12, 0x32, 0x7A];
