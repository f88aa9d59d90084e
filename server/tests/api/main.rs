//! Tests of the HTTP API, against real PostgreSQL.

#![allow(clippy::unwrap_used)]

#[path = "../support/mod.rs"]
mod support;

mod authority_commands;
mod authority_repository;
mod authority_rotation;
mod certificates;
mod documents;
mod faults;
mod generated_files;
mod http_surface;
mod jobs;
mod kyc;
mod live_socket;
mod message_delivery;
mod module_order;
mod organisations;
mod pdf_process;
mod pin;
mod privacy;
mod profile;
mod registration;
mod sign_in;
mod storage;
mod support_chat;
mod verification;
