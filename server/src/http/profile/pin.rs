use actix_web::web::Json;
use actix_web::{HttpResponse, delete, post, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::wire::{Me, respond_with_profile};
use crate::error::AppResult;
use crate::http::State;
use crate::http::auth::PinBody;
use crate::services::auth::{self, Caller};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(set_first_pin)
        .service(change_pin)
        .service(enroll_biometrics)
        .service(disable_biometrics);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PinChangeBody {
    current_pin: String,
    new_pin: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BiometricEnrollment {
    biometric_secret: String,
}

#[utoipa::path(tag = "profile", responses((status = 200, description = "Saved", body = Me)))]
#[put("/me/pin")]
async fn set_first_pin(state: State, caller: Caller, body: Json<PinBody>) -> AppResult<Json<Me>> {
    auth::set_first_pin(&state, &caller, &body.pin).await?;
    respond_with_profile(&state, caller.session.id).await
}

/// Changes the PIN, turns biometrics off and locks the user's other sessions.
#[utoipa::path(tag = "profile", responses((status = 200, description = "Changed", body = Me)))]
#[post("/me/pin/change")]
async fn change_pin(
    state: State,
    caller: Caller,
    body: Json<PinChangeBody>,
) -> AppResult<Json<Me>> {
    auth::change_pin(&state, &caller, &body.current_pin, &body.new_pin).await?;
    respond_with_profile(&state, caller.session.id).await
}

/// Returns a secret that this session may send in place of the PIN when signing.
#[utoipa::path(tag = "profile", responses((status = 200, description = "Enrolled", body = BiometricEnrollment)))]
#[put("/me/biometrics")]
async fn enroll_biometrics(
    state: State,
    caller: Caller,
    body: Json<PinBody>,
) -> AppResult<Json<BiometricEnrollment>> {
    let biometric_secret = auth::enroll_biometrics(&state, &caller, &body.pin).await?;
    Ok(Json(BiometricEnrollment { biometric_secret }))
}

#[utoipa::path(tag = "profile", responses((status = 204, description = "Turned off")))]
#[delete("/me/biometrics")]
async fn disable_biometrics(state: State, caller: Caller) -> AppResult<HttpResponse> {
    auth::disable_biometrics(&state, &caller).await?;
    Ok(HttpResponse::NoContent().finish())
}
