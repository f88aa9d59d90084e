//! Runs the HTTP server with its background tasks. Both binaries and the tests start it here.

use std::net::TcpListener;
use std::sync::Arc;
use std::thread::available_parallelism;

use actix_web::HttpServer;
use anyhow::Context;
use tokio::signal::unix::{SignalKind, signal};

use crate::config::Config;
use crate::db::connect_sqlx;
use crate::http::{ExtraRoutes, State, create_app};
use crate::jobs::{run_scheduler, run_worker};
use crate::services::AppState;
use crate::services::live_hub::run_live_listener;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 30;

pub fn bind_listener(config: &Config) -> anyhow::Result<TcpListener> {
    TcpListener::bind((config.bind_address, config.port)).with_context(|| {
        format!("cannot listen on {}:{}; set PORT to a free port", config.bind_address, config.port)
    })
}

/// Cancels `state.shutdown` on SIGINT or SIGTERM.
pub fn shut_down_on_signal(state: &AppState) -> anyhow::Result<()> {
    let mut interrupts = signal(SignalKind::interrupt())?;
    let mut terminations = signal(SignalKind::terminate())?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupts.recv() => {}
            _ = terminations.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}

/// Serves until `state.shutdown` is cancelled, then lets running requests and jobs finish.
pub async fn run_server(
    state: Arc<AppState>,
    listener: TcpListener,
    extra_routes: ExtraRoutes,
) -> anyhow::Result<()> {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    crate::allocator::release_large_buffers_on_free();
    let address = listener.local_addr()?;
    let job_pool = connect_sqlx(&state.config.database.database_url)?;
    let worker = tokio::spawn(run_worker(state.clone(), job_pool));
    let scheduler = tokio::spawn(run_scheduler(state.clone()));
    let live_listener = tokio::spawn(run_live_listener(state.clone()));

    let shutdown = state.shutdown.clone();
    let worker_count = state.config.http_worker_count.map_or_else(available_parallelism, Ok)?;
    let server =
        HttpServer::new(move || create_app(State::from(state.clone()), extra_routes.clone()))
            .workers(worker_count.get())
            .shutdown_signal(shutdown.cancelled_owned())
            .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
            .tcp_nodelay(true)
            .listen(listener)?
            .run();
    tracing::info!("listening on http://{address}");
    server.await?;

    scheduler.abort();
    live_listener.abort();
    Ok(worker.await?)
}
