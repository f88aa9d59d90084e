//! Use cases: one function, and one transaction, for each.

pub mod accounts;
pub mod auth;
pub mod authority;
pub mod certificates;
pub mod cleanup;
pub mod contacts;
pub mod documents;
pub mod download;
pub mod kyc;
pub mod live_hub;
pub mod notices;
pub mod privacy;
pub mod profile;
pub mod rate_limit;
mod state;
pub mod support;
pub mod verification;

pub use state::{AppState, Dependencies};
