use actix_web::web::Json;
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::AppResult;
use crate::http::State;
use crate::http::auth::PinBody;
use crate::http::download_response::create_download_response;
use crate::services::auth::Caller;
use crate::services::privacy;

pub fn configure(config: &mut ServiceConfig) {
    config.service(export_user_data).service(delete_user);
}

/// Returns the caller's personal data as an indented JSON file.
#[utoipa::path(tag = "profile", responses((status = 200, description = "The file", body = Object)))]
#[get("/me/export")]
async fn export_user_data(state: State, caller: Caller) -> AppResult<HttpResponse> {
    let export = privacy::export_user_data(&state, &caller).await?;
    Ok(create_download_response(export, "application/json"))
}

/// Revokes the caller's certificate, erases their personal data and ends all their sessions.
#[utoipa::path(tag = "profile", responses((status = 204, description = "Deleted")))]
#[post("/me/delete")]
async fn delete_user(state: State, caller: Caller, body: Json<PinBody>) -> AppResult<HttpResponse> {
    privacy::delete_user(&state, &caller, &body.pin).await?;
    Ok(HttpResponse::NoContent().finish())
}
