//! CMS `SignedData` (RFC 5652) and timestamp tokens (RFC 3161).

mod attributes;
mod builder;
mod signed_data;
mod timestamp_token;

pub(crate) use builder::{Content, SignedDataBuilder, estimate_signed_data_size};
pub(crate) use signed_data::SignedData;
pub(crate) use timestamp_token::{MessageImprint, TimestampToken};
