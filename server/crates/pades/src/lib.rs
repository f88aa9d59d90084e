//! PDF inspection, fields, incremental signing and validation.

pub mod drawing;
pub mod geometry;
mod signature_image;

pub use geometry::Placement;
pub use signature_image::{SignatureImage, SignatureImageError};
