//! A user's own checks. A locked session can use these routes only for a PIN reset.

use actix_multipart::Multipart;
use actix_web::web::Json;
use actix_web::{get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::domain::kyc::{KycPrompt, KycPurpose, MAX_FRAME_COUNT_PER_PROMPT, MAX_IMAGE_SIZE_BYTES};
use crate::error::AppResult;
use crate::http::State;
use crate::http::extractors::PossiblyLocked;
use crate::http::multipart::{MultipartLimits, read_form};
use crate::services::kyc::{self, Capture, KycChallenge, KycState};

const CAPTURE_LIMITS: MultipartLimits = MultipartLimits {
    max_file_count: 1 + KycPrompt::ALL.len() * MAX_FRAME_COUNT_PER_PROMPT,
    max_file_bytes: MAX_IMAGE_SIZE_BYTES,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_kyc_challenge)
        .service(submit_kyc_capture)
        .service(get_kyc_status)
        .service(request_kyc_review);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct KycChallengeBody {
    has_consented: bool,
    /// Defaults to `enrollment`, or to `renewal` for a verified user.
    #[schema(nullable = false)]
    purpose: Option<KycPurpose>,
}

/// Each image is a JPEG or PNG. Each prompt takes one to three unmirrored frames.
#[derive(ToSchema)]
#[expect(dead_code, reason = "it only describes the form in OpenAPI")]
struct KycForm {
    #[schema(rename = "challengeId")]
    challenge_id: Uuid,
    #[schema(format = Binary, nullable = false)]
    card: Option<String>,
    #[schema(format = Binary)]
    neutral: Vec<String>,
    #[schema(format = Binary)]
    blink: Vec<String>,
    #[schema(format = Binary)]
    turn_left: Vec<String>,
    #[schema(format = Binary)]
    turn_right: Vec<String>,
}

/// Records consent to biometric processing, and returns a single-use sequence of prompts.
#[utoipa::path(tag = "identity", responses((status = 200, description = "Created", body = KycChallenge)))]
#[post("/kyc/challenges")]
async fn create_kyc_challenge(
    state: State,
    caller: PossiblyLocked,
    body: Json<KycChallengeBody>,
) -> AppResult<Json<KycChallenge>> {
    kyc::create_challenge(&state, &caller.0, body.has_consented, body.purpose).await.map(Json)
}

/// Queues the check of the images that answer a challenge.
#[utoipa::path(
    tag = "identity",
    request_body(content = KycForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "Queued", body = KycState)),
)]
#[post("/kyc")]
async fn submit_kyc_capture(
    state: State,
    caller: PossiblyLocked,
    multipart: Multipart,
) -> AppResult<Json<KycState>> {
    let form = read_form(multipart, &CAPTURE_LIMITS, &state.upload_budget).await?;
    let capture = Capture {
        challenge_id: form.get_value("challengeId")?,
        card: form.find_file("card"),
        frames: KycPrompt::ALL.map(|prompt| (prompt, form.list_files(prompt.as_str()))),
    };
    kyc::submit_capture(&state, &caller.0, capture).await?;
    kyc::get_kyc_state(&state, &caller.0).await.map(Json)
}

#[utoipa::path(tag = "identity", responses((status = 200, description = "OK", body = KycState)))]
#[get("/kyc/status")]
async fn get_kyc_status(state: State, caller: PossiblyLocked) -> AppResult<Json<KycState>> {
    kyc::get_kyc_state(&state, &caller.0).await.map(Json)
}

/// Asks for a person to look at the newest check.
#[utoipa::path(tag = "identity", responses((status = 200, description = "With staff", body = KycState)))]
#[post("/kyc/review-request")]
async fn request_kyc_review(state: State, caller: PossiblyLocked) -> AppResult<Json<KycState>> {
    kyc::request_review(&state, &caller.0).await?;
    kyc::get_kyc_state(&state, &caller.0).await.map(Json)
}
