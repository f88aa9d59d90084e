//! Tests against outside validators and the reference files in `ABSAH_REFERENCE_DIRECTORY`.

#![allow(clippy::unwrap_used)]

#[path = "../support/mod.rs"]
mod support;

mod audit_certificate;
mod corpus;
mod countersigning;
mod flattening;
mod long_term;
mod mutations;
mod reference_files;
mod rendering;
mod signing_corpus;
mod stamp;
mod tools;
