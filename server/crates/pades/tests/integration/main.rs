//! Tests of the public API on generated files. They need no outside tool.

#![allow(clippy::unwrap_used)]

#[path = "../support/mod.rs"]
mod support;

mod audit_certificate;
mod inspection;
mod normalization;
mod reader;
mod reader_properties;
mod signing;
mod signing_failures;
mod signing_limits;
mod validation;
