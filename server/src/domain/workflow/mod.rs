//! The rules of the send, sign and track workflow, as pure functions over a document's rows.

mod actions;
mod audit;
mod drafts;
mod enums;
mod fields;
mod listing;
mod participants;
mod refusal;
mod rows;
mod steps;
mod time_text;
mod transition;
mod view;

#[cfg(test)]
mod property_tests;

pub use actions::{Action, Availability};
pub use audit::{AuditRecord, ChainError, RequestOrigin, append_audit_events, verify_audit_chain};
pub use drafts::{BaseFile, RecipientInput, check_recipient_count};
pub use enums::*;
pub use fields::FieldInput;
pub use listing::{ListScope, compute_list_entries, normalize_search_text};
pub use participants::{ContactHolder, ContactHolders};
pub use refusal::DocumentRefusal;
pub use rows::*;
pub use time_text::{DEFAULT_TIME_ZONE, format_date, format_time};
pub use transition::{Addressee, Notification, NotificationType, Transition};
pub use view::{Actor, IdentityStatus, View};
