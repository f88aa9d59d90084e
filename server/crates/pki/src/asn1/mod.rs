//! ASN.1 (X.690): a BER reader that keeps the original bytes, and a DER writer.
//!
//! Signatures cover exact bytes, and real ones use indefinite lengths, unsorted sets and object
//! identifiers that typed DER libraries reject or re-encode. So values are read in place, and
//! written by nesting encodings that already exist.

pub(crate) mod oid;
mod reader;
pub(crate) mod tag;
#[cfg(test)]
mod tests;
mod time;
mod writer;

pub use reader::DecodeError;
pub(crate) use reader::{Element, Reader};
pub(crate) use time::{encode_generalized_time, encode_time};
pub(crate) use writer::*;
