//! Connections, with one TLS policy for Diesel and for apalis's sqlx pool: the server's certificate
//! and host name are verified, unless the host is loopback or the URL says `sslmode=disable`.

use std::sync::LazyLock;
use std::time::Duration;

use anyhow::Context;
use diesel::ConnectionError;
use diesel_async::AsyncPgConnection;
use diesel_async::pooled_connection::deadpool::{Object, Pool};
use diesel_async::pooled_connection::{
    AsyncDieselConnectionManager, ManagerConfig, RecyclingMethod,
};
use futures_util::{FutureExt, TryFutureExt};
use sqlx::postgres::{PgConnectOptions, PgPool, PgPoolOptions, PgSslMode};
use tokio::runtime::Handle;
use tokio_postgres::config::SslMode;
use tokio_postgres_rustls::MakeRustlsConnect;
use url::Url;

use crate::error::{AppResult, CommonRefusal};

pub type Connection = AsyncPgConnection;
pub type PooledConnection = Object<Connection>;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const POOL_WAIT_TIMEOUT: Duration = Duration::from_secs(20);
/// One connection listens for new jobs; the others fetch and acknowledge them.
const SQLX_POOL_SIZE: u32 = 3;

static TLS_CONNECTOR: LazyLock<MakeRustlsConnect> = LazyLock::new(|| {
    let mut roots = rustls::RootCertStore::empty();
    roots.add_parsable_certificates(rustls_native_certs::load_native_certs().certs);
    let provider = rustls::crypto::aws_lc_rs::default_provider();
    let config = rustls::ClientConfig::builder_with_provider(provider.into())
        .with_safe_default_protocol_versions()
        .expect("aws-lc-rs supports the default protocol versions");
    MakeRustlsConnect::new(config.with_root_certificates(roots).with_no_client_auth())
});

fn is_tls_required(url: &Url) -> bool {
    match url.query_pairs().find(|(name, _)| name == "sslmode") {
        Some((_, mode)) => mode != "disable",
        None => !matches!(url.host_str(), None | Some("localhost" | "127.0.0.1" | "[::1]")),
    }
}

/// Opens one connection outside the pool.
pub async fn connect(url: &Url) -> anyhow::Result<Connection> {
    // tokio-postgres rejects `sslmode=verify-full`, although the connector does verify.
    let mut plain_url = url.clone();
    plain_url
        .query_pairs_mut()
        .clear()
        .extend_pairs(url.query_pairs().filter(|(name, _)| name != "sslmode"));
    let mut config: tokio_postgres::Config =
        plain_url.as_str().parse().context("DATABASE_URL is not a PostgreSQL address")?;
    config.connect_timeout(CONNECT_TIMEOUT);
    let describe_failure = || {
        format!(
            "cannot connect to PostgreSQL at {}:{}{}. Start PostgreSQL, or set DATABASE_URL to \
             postgres://USER:PASSWORD@HOST:PORT/DATABASE",
            url.host_str().unwrap_or_default(),
            url.port().unwrap_or(5432),
            url.path(),
        )
    };
    if is_tls_required(url) {
        let connecting = config.ssl_mode(SslMode::Require).connect(TLS_CONNECTOR.clone());
        let (client, driver) = connecting.await.with_context(describe_failure)?;
        Ok(Connection::try_from_client_and_connection(client, driver).await?)
    } else {
        let connecting = config.ssl_mode(SslMode::Disable).connect(tokio_postgres::NoTls);
        let (client, driver) = connecting.await.with_context(describe_failure)?;
        Ok(Connection::try_from_client_and_connection(client, driver).await?)
    }
}

/// Creates the pool that apalis uses. It connects on first use.
pub fn connect_sqlx(url: &Url) -> anyhow::Result<PgPool> {
    let ssl_mode = if is_tls_required(url) { PgSslMode::VerifyFull } else { PgSslMode::Disable };
    let options = url.as_str().parse::<PgConnectOptions>()?.ssl_mode(ssl_mode);
    Ok(PgPoolOptions::new()
        .max_connections(SQLX_POOL_SIZE)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(options))
}

#[derive(Clone)]
pub struct Database {
    pool: Pool<Connection>,
}

impl Database {
    pub fn new(url: &Url, pool_size: usize) -> anyhow::Result<Self> {
        let mut config = ManagerConfig::default();
        // A closed connection is detected without a round trip.
        config.recycling_method = RecyclingMethod::Fast;
        // A connection's driver runs on the runtime that opened it. An idle HTTP worker stops its
        // runtime at shutdown, while requests on other workers still use pooled connections.
        let (setup_url, runtime) = (url.clone(), Handle::current());
        config.custom_setup = Box::new(move |_| {
            let url = setup_url.clone();
            let connecting = runtime.spawn(async move { connect(&url).await });
            async move { connecting.await? }
                .map_err(|error: anyhow::Error| {
                    ConnectionError::BadConnection(format!("{error:#}"))
                })
                .boxed()
        });
        let manager = AsyncDieselConnectionManager::new_with_config(url.as_str(), config);
        Ok(Self { pool: Pool::builder(manager).max_size(pool_size).build()? })
    }

    /// Takes a pooled connection, or refuses with `server_busy`.
    ///
    /// Release it before asking for another: a task that holds two can exhaust the pool.
    pub async fn get(&self) -> AppResult<PooledConnection> {
        match tokio::time::timeout(POOL_WAIT_TIMEOUT, self.pool.get()).await {
            Ok(Ok(connection)) => return Ok(connection),
            Ok(Err(error)) => tracing::error!(%error, "PostgreSQL is unreachable"),
            Err(_) => tracing::error!("no pooled connection was free within {POOL_WAIT_TIMEOUT:?}"),
        }
        Err(CommonRefusal::ServerBusy.into())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn requires_tls_unless_loopback_or_disabled() {
        for (url, expected) in [
            ("postgres://absah@db.example/absah", true),
            ("postgres://absah@db.example/absah?sslmode=prefer", true),
            ("postgres://absah@db.example/absah?sslmode=disable", false),
            ("postgres://absah@127.0.0.1/absah", false),
            ("postgres://absah@localhost/absah?sslmode=verify-full", true),
        ] {
            assert_eq!(is_tls_required(&url.parse().unwrap()), expected, "{url}");
        }
    }
}
