//! Liveness, readiness and facts about this installation.

use actix_web::web::Json;
use actix_web::{HttpResponse, get};
use diesel_async::SimpleAsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::State;
use crate::error::{AppResult, CommonRefusal};

pub fn configure(config: &mut ServiceConfig) {
    config.service(check_health).service(check_readiness).service(get_service_info);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ServiceInfo {
    #[schema(required)]
    operator_name: Option<String>,
    support_email: String,
    /// Only what the operator has configured; the software itself has none.
    accreditations: Vec<String>,
    is_sms_available: bool,
    version: String,
}

/// Answers while the process runs.
#[utoipa::path(tag = "service", security(()), responses((status = 204, description = "Running")))]
#[get("/health")]
async fn check_health() -> HttpResponse {
    HttpResponse::NoContent().finish()
}

/// Answers 204 while PostgreSQL is reachable, and 503 otherwise.
#[utoipa::path(tag = "service", security(()), responses((status = 204, description = "Ready")))]
#[get("/ready")]
async fn check_readiness(state: State) -> AppResult<HttpResponse> {
    state
        .database
        .get()
        .await?
        .batch_execute("SELECT 1")
        .await
        .map_err(|_| CommonRefusal::ServerBusy)?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "service", security(()), responses((status = 200, description = "OK", body = ServiceInfo)))]
#[get("/service-info")]
async fn get_service_info(state: State) -> Json<ServiceInfo> {
    Json(ServiceInfo {
        operator_name: state.config.operator_name.clone(),
        support_email: state.config.support_email.to_string(),
        accreditations: state.config.accreditations.clone(),
        is_sms_available: state.dependencies.sms_sender.is_some(),
        version: env!("CARGO_PKG_VERSION").to_owned(),
    })
}
