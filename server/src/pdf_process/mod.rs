//! Parses untrusted PDFs in a child process, so that none can crash, hang or exhaust the server.

mod child;
mod processor;
mod protocol;
mod refusal;

pub use child::run_child;
pub use processor::{PdfProcessor, PdfProgram};
pub use refusal::PdfRefusal;

/// The hidden subcommand with which a binary calls [`run_child`].
pub const CHILD_SUBCOMMAND: &str = "process-pdf";
