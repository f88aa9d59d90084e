//! PostgreSQL: the connection pool, migrations, and one module of queries per table group.

pub mod accounts;
pub mod certificates;
mod connect;
mod connection;
pub mod contacts;
pub mod data_keys;
pub mod documents;
pub mod files;
pub mod issued_certificates;
pub mod issuers;
pub mod job_queue;
pub mod kyc;
pub mod live_events;
pub mod membership_invitations;
mod migrations;
pub mod otps;
pub mod rate_limits;
pub mod sessions;
pub mod signing_challenges;
pub mod support_messages;
pub mod user_erasure;
pub mod users;

pub use connect::{connect, connect_sqlx};
pub use connection::{Connection, Database, PooledConnection};
pub use migrations::run_migrations;
