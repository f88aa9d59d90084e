//! Bounds on the size of a PDF and on the work that reading it may cause.

const MEBIBYTE: usize = 1024 * 1024;

pub const MAX_UPLOAD_SIZE_BYTES: usize = 20 * MEBIBYTE;
pub const MAX_UPLOAD_PAGE_COUNT: usize = 100;
/// Leaves room under `MAX_SIGNATURE_COUNT` for the added signatures and the document timestamp.
pub const MAX_UPLOAD_SIGNATURE_COUNT: usize = MAX_SIGNATURE_COUNT - MAX_ADDED_SIGNATURE_COUNT - 1;
/// Normalization unpacks object streams. The result must leave room under `MAX_VERIFY_SIZE_BYTES`
/// for `MAX_ADDED_SIGNATURE_COUNT` of the largest stamps.
pub const MAX_NORMALIZED_SIZE_BYTES: usize = 24 * MEBIBYTE;

/// The signatures that may be added to an upload, the document timestamp aside.
pub const MAX_ADDED_SIGNATURE_COUNT: usize = 50;
/// One update for the fields, and two for each signature and for the document timestamp.
pub(crate) const MAX_ADDED_UPDATE_COUNT: usize = 1 + 2 * (MAX_ADDED_SIGNATURE_COUNT + 1);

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

/// The limits that differ between an upload and a file to verify.
pub(crate) struct FileLimits {
    pub max_page_count: usize,
    pub max_signature_count: usize,
}

pub(crate) const UPLOAD_LIMITS: FileLimits = FileLimits {
    max_page_count: MAX_UPLOAD_PAGE_COUNT,
    max_signature_count: MAX_UPLOAD_SIGNATURE_COUNT,
};
pub(crate) const VERIFY_LIMITS: FileLimits =
    FileLimits { max_page_count: MAX_VERIFY_PAGE_COUNT, max_signature_count: MAX_SIGNATURE_COUNT };

/// The limit that a PDF exceeded.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Limit {
    PageCount,
    SignatureCount,
    NestingDepth,
    FilledWidgetCount,
    ObjectCount,
    XrefSectionCount,
    ValueCount,
    DecompressedBytes,
    ScannedBytes,
    ComparisonCount,
}
