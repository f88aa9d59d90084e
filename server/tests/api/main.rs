//! Tests of the HTTP API, against real PostgreSQL.

#![allow(clippy::unwrap_used)]

#[path = "../support/mod.rs"]
mod support;

mod generated_files;
mod sign_in;
