//! Log output. `RUST_LOG` overrides the default filter.

use tracing_subscriber::EnvFilter;

fn create_filter() -> EnvFilter {
    EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,absah_server=info,absah_dev=info"))
}

/// Writes one JSON object per event to standard error, with the request's id and route.
pub fn init_json_logging() {
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(create_filter())
        .with_writer(std::io::stderr)
        .init();
}

/// Writes one human-readable line per event to standard error.
pub fn init_text_logging() {
    tracing_subscriber::fmt().with_env_filter(create_filter()).with_writer(std::io::stderr).init();
}
