//! Signing: a challenge proves the first factor and sends an OTP, which then signs.

use actix_web::post;
use actix_web::web::{Json, Path};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::document::{Document, render_document};
use super::request::Location;
use crate::domain::workflow::DEFAULT_TIME_ZONE;
use crate::error::{AppResult, CommonRefusal, FieldContext};
use crate::http::State;
use crate::services::auth::{self, Caller, OtpDelivery, SigningProof};
use crate::services::documents::{self, Requester, SignatureInput};

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_signing_challenge).service(resend_signing_otp).service(sign_document);
}

/// Give either `pin` or `biometricSecret`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SigningChallengeBody {
    document_ids: Vec<Uuid>,
    pin: Option<String>,
    biometric_secret: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct SigningChallenge {
    id: Uuid,
    #[serde(flatten)]
    delivery: OtpDelivery,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignBody {
    /// Of the base file that the signer read, in hexadecimal.
    sha256: String,
    otp: String,
    /// An IANA name. When it is absent or unknown, the stamp shows the time in WIB.
    time_zone: Option<String>,
    #[serde(flatten)]
    location: Location,
}

/// Checks the PIN or the biometric secret, and sends one code that signs each document once.
#[utoipa::path(tag = "documents", responses((status = 200, description = "Sent", body = SigningChallenge)))]
#[post("/signing-challenges")]
async fn create_signing_challenge(
    state: State,
    caller: Caller,
    body: Json<SigningChallengeBody>,
) -> AppResult<Json<SigningChallenge>> {
    let SigningChallengeBody { document_ids, pin, biometric_secret } = body.into_inner();
    let proof = match (pin, biometric_secret) {
        (Some(pin), None) => SigningProof::Pin(pin),
        (None, Some(secret)) => SigningProof::BiometricSecret(secret),
        _ => return Err(CommonRefusal::InvalidRequest).for_field("pin"),
    };
    let actor = Requester::load(&state, &caller).await?.actor;
    let runs = documents::list_signable_runs(&state, &actor, &document_ids).await?;
    let (id, delivery) = auth::create_signing_challenge(&state, &caller, &proof, &runs).await?;
    Ok(Json(SigningChallenge { id, delivery }))
}

/// Sends a new code for a challenge.
#[utoipa::path(tag = "documents", responses((status = 200, description = "Sent", body = SigningChallenge)))]
#[post("/signing-challenges/{id}/resend")]
async fn resend_signing_otp(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<SigningChallenge>> {
    let delivery = auth::resend_signing_otp(&state, &caller, *id).await?;
    Ok(Json(SigningChallenge { id: *id, delivery }))
}

/// Signs every step of the caller whose turn it is. Repeating the request changes nothing.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[post("/documents/{id}/sign")]
async fn sign_document(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
    body: Json<SignBody>,
) -> AppResult<Json<Document>> {
    let SignBody { sha256, otp, time_zone, location } = body.into_inner();
    let requester = location.attach_to(Requester::load(&state, &caller).await?)?;
    let time_zone = time_zone.and_then(|name| name.parse().ok()).unwrap_or(DEFAULT_TIME_ZONE);
    let input = SignatureInput { sha256, otp, time_zone };
    let detail = documents::sign_document(&state, &caller, &requester, *id, &input).await?;
    render_document(&state, &requester, &detail)
}
