//! Encrypted, create-only files in a directory or an S3-compatible bucket.

mod encryption;
mod file_store;
mod file_stream;
mod spool;

pub use file_store::{FileStore, StoredFile, open_object_store};
pub use file_stream::FileStream;
pub use spool::{Spool, SpoolBudget};
