//! Queries for identity checks and PIN resets. Callers change a user's rows only while they hold
//! that user's row lock.

pub mod challenges;
pub mod checks;
pub mod enrolled_faces;
pub mod images;
pub mod pin_resets;
