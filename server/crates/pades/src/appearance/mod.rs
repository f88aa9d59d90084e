//! Form XObjects: the content of stamps, date boxes and flattened annotations.

mod content;
mod stamp;
mod stamp_layout;
mod text_form;

pub use self::content::{Content, convert_to_array};
pub use self::stamp::{Stamp, StampPainter};
pub use self::text_form::TextForms;
