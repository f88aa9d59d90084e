//! The connection pool.

use std::time::Duration;

use diesel::ConnectionError;
use diesel_async::AsyncPgConnection;
use diesel_async::pooled_connection::deadpool::{Object, Pool};
use diesel_async::pooled_connection::{
    AsyncDieselConnectionManager, ManagerConfig, RecyclingMethod,
};
use futures_util::{FutureExt, TryFutureExt};
use tokio::runtime::Handle;
use url::Url;

use super::connect;
use crate::error::{AppResult, CommonRefusal};

pub type Connection = AsyncPgConnection;
pub type PooledConnection = Object<Connection>;

const POOL_WAIT_TIMEOUT: Duration = Duration::from_secs(20);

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
