//! Rows and queries of documents, their workflow runs, audit events and lists.

mod audit;
mod enums;
mod lists;
mod lookups;
mod recent_recipients;
mod revisions;
mod rows;
mod workflow;

pub use audit::*;
pub use enums::*;
pub use lists::*;
pub use lookups::*;
pub use recent_recipients::*;
pub use revisions::*;
pub use rows::*;
pub use workflow::*;
