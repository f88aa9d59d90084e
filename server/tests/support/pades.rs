//! The fixtures of the `absah-pades` crate.

#[path = "../../crates/pades/tests/support/pdf.rs"]
pub mod pdf;
#[path = "../../crates/pades/tests/support/signing.rs"]
pub mod signing;
