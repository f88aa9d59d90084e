//! One log line per request. It names the route's pattern, never the path or the query, because
//! those can hold tokens and search terms.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::{Error, HttpMessage};
use tracing::Span;
use tracing_actix_web::{RequestId, RootSpanBuilder};

pub struct RequestSpan;

struct StartTime(Instant);

impl RootSpanBuilder for RequestSpan {
    fn on_request_start(request: &ServiceRequest) -> Span {
        request.extensions_mut().insert(StartTime(Instant::now()));
        let request_id = request.extensions().get::<RequestId>().map(RequestId::to_string);
        tracing::error_span!("request", request_id, method = %request.method(), route = request.match_pattern())
    }

    fn on_request_end<B: MessageBody>(span: Span, outcome: &Result<ServiceResponse<B>, Error>) {
        match outcome {
            Ok(response) => {
                let extensions = response.request().extensions();
                // The JSON formatter writes a u128 as a string.
                let duration_ms =
                    extensions.get::<StartTime>().map(|start| start.0.elapsed().as_millis() as u64);
                tracing::info!(parent: &span, status = response.status().as_u16(), duration_ms, "answered");
            }
            Err(error) => tracing::error!(parent: &span, %error, "middleware failed"),
        }
    }
}
