//! The product's colors for light surfaces, as 8-bit RGB.

pub type Color = [u8; 3];

pub const WHITE: Color = [0xFF, 0xFF, 0xFF];
pub const FOREGROUND: Color = [0x14, 0x23, 0x3C];
pub const FOREGROUND_MUTED: Color = [0x58, 0x67, 0x80];
pub const BORDER: Color = [0xDD, 0xE3, 0xEC];
pub const ACCENT: Color = [0x0B, 0x5F, 0xB0];
pub const ACCENT_SUBTLE: Color = [0xE6, 0xF0, 0xFA];
pub const SIGNATURE_INK: Color = [0x12, 0x32, 0x7A];
