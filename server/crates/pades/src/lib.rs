//! PDF inspection, fields, incremental signing and validation.

pub mod drawing;
mod error;
pub mod geometry;
mod limits;
pub mod reader;
mod signature_image;

pub use error::{Error, Result};
pub use geometry::Placement;
pub use limits::*;
pub use signature_image::{SignatureImage, SignatureImageError};
