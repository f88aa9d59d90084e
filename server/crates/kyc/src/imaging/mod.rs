//! Decoding, plane geometry, and the resampling of image regions into tensors.

mod decoding;
mod geometry;
mod sampling;

pub(crate) use decoding::decode_image;
pub use decoding::{MAX_PIXEL_COUNT, inspect_image};
pub use geometry::Point;
pub(crate) use geometry::Region;
pub(crate) use sampling::{PixelFormat, sample_region};
