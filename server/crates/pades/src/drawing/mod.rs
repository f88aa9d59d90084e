//! Vector paths, fonts and text layout, independent of any PDF object.

pub mod fonts;
pub mod path;
pub mod text;
