#![allow(clippy::unwrap_used)]

mod fixtures;
mod issuance;
mod mutation;
mod revocation;
mod signing;
mod timestamping;
