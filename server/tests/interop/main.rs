//! Tests in which outside programs judge the running server. They fail if a program is missing.

#![allow(clippy::unwrap_used)]

#[path = "../support/mod.rs"]
mod support;

mod authority_external_root;
mod authority_openssl;
mod authority_pkilint;
mod authority_softhsm;
mod authority_tools;
mod backup;
mod identity_check;
mod killed_servers;
mod memory_cap;
mod openapi_conformance;
mod signed_documents;
mod tls;
