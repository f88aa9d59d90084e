use anyhow::anyhow;
use apalis_postgres::PostgresStorage;
use diesel_async::SimpleAsyncConnection;
use diesel_async::async_connection_wrapper::AsyncConnectionWrapper;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use url::Url;

use super::{Connection, connect, connect_sqlx};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!("migrations");

/// Applies apalis's migrations and then ours. Processes that start together take turns.
pub async fn run_migrations(url: &Url) -> anyhow::Result<()> {
    let mut connection = connect(url).await?;
    // PostgreSQL releases the lock when this connection closes.
    connection.batch_execute("SELECT pg_advisory_lock(hashtext('absah migrations'))").await?;

    let sqlx_pool = connect_sqlx(url)?;
    PostgresStorage::setup(&sqlx_pool).await?;
    sqlx_pool.close().await;

    tokio::task::spawn_blocking(move || {
        AsyncConnectionWrapper::<Connection>::from(connection)
            .run_pending_migrations(MIGRATIONS)
            .map(drop)
            .map_err(|error| anyhow!("a migration failed: {error}"))
    })
    .await?
}
