//! Queries of documents, their workflow runs, audit events and lists.

mod audit;
mod lists;
mod lookups;
mod recent_recipients;
mod revisions;
mod workflow;

pub use audit::*;
pub use lists::*;
pub use lookups::*;
pub use recent_recipients::*;
pub use revisions::*;
pub use workflow::*;
