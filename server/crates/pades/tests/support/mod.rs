//! Fixtures that the integration and interop tests share.

#![allow(dead_code, reason = "each test binary uses a different part")]

pub mod audit;
pub mod pdf;
pub mod raw_revision;
pub mod signing;
