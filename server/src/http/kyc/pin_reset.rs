//! Forgot PIN.

use actix_web::web::Json;
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::AppResult;
use crate::http::State;
use crate::http::auth::PinBody;
use crate::http::extractors::PossiblyLocked;
use crate::services::kyc::{self, PinReset};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_pin_reset)
        .service(start_pin_reset)
        .service(confirm_pin_reset_code)
        .service(complete_pin_reset);
}

#[derive(Deserialize, ToSchema)]
struct PinResetCodeBody {
    code: String,
}

#[utoipa::path(tag = "auth", responses((status = 200, description = "OK", body = PinReset)))]
#[get("/auth/pin-reset")]
async fn get_pin_reset(state: State, caller: PossiblyLocked) -> AppResult<Json<PinReset>> {
    kyc::get_pin_reset(&state, &caller.0).await.map(Json)
}

/// Starts a reset for this session, or resends its code.
#[utoipa::path(tag = "auth", responses((status = 200, description = "Started", body = PinReset)))]
#[post("/auth/pin-reset")]
async fn start_pin_reset(state: State, caller: PossiblyLocked) -> AppResult<Json<PinReset>> {
    kyc::start_pin_reset(&state, &caller.0).await?;
    kyc::get_pin_reset(&state, &caller.0).await.map(Json)
}

#[utoipa::path(tag = "auth", responses((status = 200, description = "Confirmed", body = PinReset)))]
#[post("/auth/pin-reset/code")]
async fn confirm_pin_reset_code(
    state: State,
    caller: PossiblyLocked,
    body: Json<PinResetCodeBody>,
) -> AppResult<Json<PinReset>> {
    kyc::confirm_pin_reset_code(&state, &caller.0, &body.code).await?;
    kyc::get_pin_reset(&state, &caller.0).await.map(Json)
}

/// Sets the new PIN, unlocks this session and ends all others.
#[utoipa::path(tag = "auth", responses((status = 204, description = "Reset")))]
#[post("/auth/pin-reset/complete")]
async fn complete_pin_reset(
    state: State,
    caller: PossiblyLocked,
    body: Json<PinBody>,
) -> AppResult<HttpResponse> {
    kyc::complete_pin_reset(&state, &caller.0, &body.pin).await?;
    Ok(HttpResponse::NoContent().finish())
}
