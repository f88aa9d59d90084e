use actix_web::post;
use actix_web::web::Json;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::wire::{Me, respond_with_profile};
use crate::error::AppResult;
use crate::http::State;
use crate::services::auth::{Caller, OtpDelivery};
use crate::services::contacts;

pub fn configure(config: &mut ServiceConfig) {
    config.service(request_contact_otp).service(verify_contact).service(remove_contact);
}

#[derive(Deserialize, ToSchema)]
struct ContactChangeBody {
    contact: String,
    pin: String,
}

#[derive(Deserialize, ToSchema)]
struct ContactVerificationBody {
    contact: String,
    code: String,
}

/// Sends a code to a contact that the user wants to add.
#[utoipa::path(tag = "profile", responses((status = 200, description = "Sent", body = OtpDelivery)))]
#[post("/me/contacts")]
async fn request_contact_otp(
    state: State,
    caller: Caller,
    body: Json<ContactChangeBody>,
) -> AppResult<Json<OtpDelivery>> {
    contacts::request_contact_otp(&state, &caller, &body.contact, &body.pin).await.map(Json)
}

#[utoipa::path(tag = "profile", responses((status = 200, description = "Added", body = Me)))]
#[post("/me/contacts/verify")]
async fn verify_contact(
    state: State,
    caller: Caller,
    body: Json<ContactVerificationBody>,
) -> AppResult<Json<Me>> {
    contacts::verify_contact(&state, &caller, &body.contact, &body.code).await?;
    respond_with_profile(&state, caller.session.id).await
}

#[utoipa::path(tag = "profile", responses((status = 200, description = "Removed", body = Me)))]
#[post("/me/contacts/remove")]
async fn remove_contact(
    state: State,
    caller: Caller,
    body: Json<ContactChangeBody>,
) -> AppResult<Json<Me>> {
    contacts::remove_contact(&state, &caller, &body.contact, &body.pin).await?;
    respond_with_profile(&state, caller.session.id).await
}
