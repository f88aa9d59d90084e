//! The test harness: a real server on a loopback port, on its own copy of a migrated database.

// Each test binary uses a different part of the harness.
#![allow(dead_code, unused_imports)]

mod app;
pub mod authority;
mod client;
mod database;
pub mod documents;
pub mod kyc;
mod live_socket;
pub mod openapi;
mod organisation;
#[path = "../../crates/pades/tests/support/pdf.rs"]
pub mod pdf;
#[path = "../../crates/pades/tests/support/signing.rs"]
pub mod pdf_signing;
mod server_process;
mod smtp_server;

pub use app::{TestApp, wait_until};
pub use client::{TestClient, TestResponse, TestUser};
pub use database::TestDatabase;
pub use live_socket::LiveSocket;
pub use organisation::{create_organisation, invite_member};
pub use server_process::ServerProcess;
pub use smtp_server::{STALLING_ADDRESS, SmtpServer, find_free_port};
