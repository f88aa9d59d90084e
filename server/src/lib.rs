//! Absah's API server and certification authority.
//!
//! Requests enter through `http`, `jobs` or `cli` and call one function of `services`, which
//! applies the rules of `domain` and reads and writes through `db`, `storage` and `messaging`.

#[cfg(all(target_os = "linux", target_env = "gnu"))]
mod allocator;
pub mod cli;
pub mod clock;
pub mod config;
pub mod cpu_pool;
pub mod db;
pub mod domain;
pub mod error;
pub mod http;
pub mod jobs;
mod jsonb;
pub mod keyring;
pub mod localization;
pub mod logging;
mod loopback;
pub mod messaging;
pub mod pdf_process;
pub mod random;
pub mod schema;
pub mod server;
pub mod services;
pub mod storage;
mod text_enum;
