//! The HTTP API. A handler parses the request, calls one service and shapes the response.

mod accounts;
mod app;
mod auth;
pub mod certificates;
mod documents;
mod download_response;
mod error_response;
mod error_statuses;
pub mod extractors;
mod health;
mod kyc;
mod live;
pub mod multipart;
mod openapi;
mod pki;
pub mod profile;
mod request_log;
mod routes;
mod support;
mod verification;
mod web_export;

pub use app::{ExtraRoutes, create_app};
pub use openapi::render_openapi;

/// The shared state, as handlers extract it.
pub type State = actix_web::web::Data<crate::services::AppState>;
