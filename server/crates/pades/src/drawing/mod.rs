//! Colors, vector paths, fonts, text layout and QR codes, independent of any PDF object.

pub mod color;
pub mod fonts;
pub mod path;
pub mod qr_code;
pub mod text;
