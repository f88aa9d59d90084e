//! Encrypted, create-only files in a directory or an S3-compatible bucket.

mod encryption;
mod file_store;
mod spool;

pub use file_store::{FileStore, StoredFile, open_object_store};
pub use spool::{Spool, SpoolBudget};
