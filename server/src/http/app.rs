//! Assembles the routes and the middleware.

use std::sync::Arc;

use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, Error, web};
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::AppExt;

use super::State;
use super::error_response::render_errors;
use super::request_log::RequestSpan;
use super::routes::configure_api;
use super::web_export::serve_web_export;

/// A drawn signature is the largest JSON body.
const MAX_JSON_BODY_BYTES: usize = 1024 * 1024;
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// Routes that an entry point adds to the API.
pub type ExtraRoutes = Arc<dyn Fn(&mut web::ServiceConfig) + Send + Sync>;

pub fn create_app(
    state: State,
    extra_routes: ExtraRoutes,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = Error,
        InitError = (),
    >,
> {
    let cors = create_cors(&state.config.allowed_origins);
    App::new()
        .into_utoipa_app()
        .configure(configure_api)
        .into_app()
        .configure(|config| extra_routes(config))
        .default_service(web::to(serve_web_export))
        .app_data(web::JsonConfig::default().limit(MAX_JSON_BODY_BYTES))
        .app_data(state)
        .wrap(from_fn(render_errors))
        .wrap(create_default_headers())
        .wrap(cors)
        .wrap(TracingLogger::<RequestSpan>::new())
}

/// Headers for every response that does not set its own.
fn create_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::CONTENT_SECURITY_POLICY, "default-src 'none'; frame-ancestors 'none'"))
        .add((header::REFERRER_POLICY, "no-referrer"))
        .add((header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn create_cors(allowed_origins: &[String]) -> Cors {
    let allowed_origins = allowed_origins.to_vec();
    Cors::default()
        .allowed_origin_fn(move |origin, _| {
            allowed_origins.iter().any(|allowed| allowed == "*" || origin == allowed)
        })
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(CORS_MAX_AGE_SECONDS)
}
