//! Sign-in, the session's state, unlocking and sign-out.

use actix_web::web::Json;
use actix_web::{HttpResponse, get, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::State;
use super::extractors::PossiblyLocked;
use crate::error::AppResult;
use crate::services::auth::{self, AuthenticatedSession, Client, OtpDelivery, SignIn};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(request_otp)
        .service(verify_otp)
        .service(get_session)
        .service(unlock_session)
        .service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct OtpRequestBody {
    contact: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OtpVerificationBody {
    contact: String,
    code: String,
    /// Shown in the list of signed-in devices.
    device_name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct PinBody {
    pub pin: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SessionStatus {
    Registration,
    Locked,
    Active,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionInfo {
    status: SessionStatus,
    contact: String,
    /// A locked session of a user without a PIN is unlocked only by `/auth/pin-reset`.
    has_pin: bool,
    #[schema(required)]
    pin_locked_for_seconds: Option<i64>,
}

/// Sends a sign-in code to an e-mail address or a mobile number.
#[utoipa::path(tag = "auth", security(()), responses((status = 200, description = "Sent", body = OtpDelivery)))]
#[post("/auth/otp/request")]
async fn request_otp(
    state: State,
    client: Client,
    body: Json<OtpRequestBody>,
) -> AppResult<Json<OtpDelivery>> {
    auth::request_sign_in_otp(&state, client, &body.contact).await.map(Json)
}

/// Exchanges a code for a token. A returning user's session stays locked until `/auth/unlock`.
#[utoipa::path(tag = "auth", security(()), responses((status = 200, description = "Signed in", body = SignIn)))]
#[post("/auth/otp/verify")]
async fn verify_otp(state: State, body: Json<OtpVerificationBody>) -> AppResult<Json<SignIn>> {
    auth::verify_sign_in_otp(&state, &body.contact, &body.code, body.device_name.as_deref())
        .await
        .map(Json)
}

#[utoipa::path(tag = "auth", responses((status = 200, description = "OK", body = SessionInfo)))]
#[get("/auth/session")]
async fn get_session(
    state: State,
    authenticated: AuthenticatedSession,
) -> AppResult<Json<SessionInfo>> {
    let AuthenticatedSession { session, user } = authenticated;
    let status = match user {
        None => SessionStatus::Registration,
        Some(_) if session.is_locked => SessionStatus::Locked,
        Some(_) => SessionStatus::Active,
    };
    let pin_locked_for_seconds = match &user {
        Some(user) => auth::find_lockout_seconds(&state, user, &session).await?,
        None => None,
    };
    let has_pin = user.is_some_and(|user| user.pin_hash.is_some());
    Ok(Json(SessionInfo { status, contact: session.contact, has_pin, pin_locked_for_seconds }))
}

/// Checks the PIN, and unlocks the session if it is locked.
#[utoipa::path(tag = "auth", responses((status = 204, description = "Unlocked")))]
#[post("/auth/unlock")]
async fn unlock_session(
    state: State,
    caller: PossiblyLocked,
    body: Json<PinBody>,
) -> AppResult<HttpResponse> {
    auth::unlock_session(&state, &caller.0, &body.pin).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "auth", responses((status = 204, description = "Signed out")))]
#[post("/auth/sign-out")]
async fn sign_out(state: State, authenticated: AuthenticatedSession) -> AppResult<HttpResponse> {
    auth::end_session(&state, authenticated.session.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
