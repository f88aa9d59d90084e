//! Gives every error, ours or Actix's, the body `{code, message, details?}` in the caller's language.

use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::StatusCode;
use actix_web::http::header::{self, HeaderName, HeaderValue};
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage, HttpResponse, ResponseError};
use serde::Serialize;
use serde_json::{Map, Value};
use tracing_actix_web::RequestId;
use utoipa::ToSchema;

use super::extractors::negotiate_locale;
use crate::error::{AppError, CommonRefusal, RefusedRequest};
use crate::localization::{Locale, Text};

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

#[derive(Serialize, ToSchema)]
pub struct ApiError {
    /// A stable snake_case value.
    code: String,
    /// The text for the user, in the language of `Accept-Language`.
    message: String,
    /// Depends on the code: `field`, `retryAfterSeconds`, `remainingAttemptCount` and limits.
    #[serde(skip_serializing_if = "Map::is_empty")]
    #[schema(value_type = std::collections::HashMap<String, Value>, required = false)]
    details: Map<String, Value>,
}

impl ResponseError for AppError {}

pub async fn render_errors(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<BoxBody>, Error> {
    let response = next.call(request).await?;
    let locale = negotiate_locale(response.request());
    let mut response = match response.response().error().map(|error| render_error(error, locale)) {
        Some(rendered) => response.into_response(rendered),
        None => response.map_into_boxed_body(),
    };
    let request_id = response.request().extensions().get::<RequestId>().map(RequestId::to_string);
    if let Some(request_id) = request_id {
        response.headers_mut().insert(REQUEST_ID_HEADER, HeaderValue::try_from(request_id)?);
    }
    Ok(response)
}

fn render_error(error: &Error, locale: Locale) -> HttpResponse {
    if let Some(AppError::Refused(refused)) = error.as_error() {
        return render_refusal(refused, locale);
    }
    let refusal = match error.as_response_error().status_code() {
        StatusCode::NOT_FOUND => CommonRefusal::NotFound,
        StatusCode::PAYLOAD_TOO_LARGE => CommonRefusal::RequestTooLarge,
        status if status.is_client_error() => CommonRefusal::InvalidRequest,
        _ => return render_internal_error(error, locale),
    };
    render_refusal(&RefusedRequest::new(&refusal), locale)
}

fn render_refusal(refused: &RefusedRequest, locale: Locale) -> HttpResponse {
    let status =
        StatusCode::from_u16(refused.status as u16).expect("a refusal's status is an HTTP status");
    let mut response = HttpResponse::build(status);
    if let Some(seconds) = refused.details.get("retryAfterSeconds") {
        response.insert_header((header::RETRY_AFTER, seconds.to_string()));
    }
    response.json(ApiError {
        code: refused.code.clone(),
        message: refused.localize(locale),
        details: refused.details.clone(),
    })
}

fn render_internal_error(error: &Error, locale: Locale) -> HttpResponse {
    tracing::error!("request failed: {error}");
    HttpResponse::InternalServerError().json(ApiError {
        code: "internal_error".to_owned(),
        message: Text::new("error-internal_error").localize(locale),
        details: Map::new(),
    })
}
