//! Bounds on the size of a PDF and on the work that reading it may cause.

const MEBIBYTE: usize = 1024 * 1024;

pub const MAX_UPLOAD_SIZE_BYTES: usize = 20 * MEBIBYTE;
pub const MAX_UPLOAD_PAGE_COUNT: usize = 100;
/// Normalization unpacks object streams. The result must leave room for signatures.
pub const MAX_NORMALIZED_SIZE_BYTES: usize = 30 * MEBIBYTE;

/// Twice the upload limit, so that the largest upload still fits once it is signed.
pub const MAX_VERIFY_SIZE_BYTES: usize = 40 * MEBIBYTE;
pub const MAX_VERIFY_PAGE_COUNT: usize = 2_000;
pub const MAX_SIGNATURE_COUNT: usize = 200;

/// Nesting of arrays and dictionaries, and depth of the page and field trees.
pub const MAX_NESTING_DEPTH: usize = 64;
/// Cross-reference entries, summed over all revisions.
pub const MAX_OBJECT_COUNT: usize = 1_000_000;
pub const MAX_XREF_SECTION_COUNT: usize = 1_000;
/// Parsed values, direct ones included, summed over the life of one reader.
pub const MAX_VALUE_COUNT: usize = 8_000_000;
/// Output of stream filters, summed over the life of one reader.
pub const MAX_DECOMPRESSED_BYTES: usize = 128 * MEBIBYTE;
/// Parser input, summed over the life of one reader. Cross-reference entries may overlap, so the
/// file size alone does not bound it.
pub const MAX_SCANNED_BYTES: usize = 256 * MEBIBYTE;

/// Pairs of values that modification analysis compares, summed over all revisions.
pub const MAX_COMPARISON_COUNT: usize = 50_000_000;

/// The limit that a PDF exceeded.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Limit {
    PageCount,
    SignatureCount,
    NestingDepth,
    ObjectCount,
    XrefSectionCount,
    ValueCount,
    DecompressedBytes,
    ScannedBytes,
    ComparisonCount,
}
