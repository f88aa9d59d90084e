//! Stand-ins, seed data and test logins for development and tests.

pub mod authority;
pub mod config;
pub mod database;
pub mod fakes;
pub mod routes;
pub mod seed;
pub mod users;
