//! Accepts the images that answer a challenge, and queues their check.

use absah_kyc::{ImageError, MAX_PIXEL_COUNT, inspect_image};
use bytes::Bytes;
use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::challenge::authorize_check;
use super::transitions::publish_status;
use crate::db::Connection;
use crate::db::job_queue::{Job, enqueue_job};
use crate::db::kyc::challenges::{Challenge, delete_challenge, find_challenge};
use crate::db::kyc::checks::{Check, find_check, insert_check};
use crate::db::kyc::images::{CheckImage, insert_images};
use crate::db::kyc::pin_resets::{PinResetRow, replace_pin_reset};
use crate::db::sessions::lock_other_sessions;
use crate::db::users::lock_user;
use crate::domain::kyc::{
    CHALLENGE_LIFETIME, CheckStatus, KycPrompt, KycPurpose, KycRefusal, MAX_FRAME_COUNT_PER_PROMPT,
};
use crate::error::{AppError, AppResult, FieldContext};
use crate::services::AppState;
use crate::services::auth::Caller;
use crate::services::rate_limit::{HourlyLimit, enforce_hourly_limit};

const CARD_FIELD: &str = "card";
const PIXELS_PER_MEGAPIXEL: u64 = 1_000_000;
/// Bounds the captures that use no attempt, such as those with a damaged image.
const CAPTURES_PER_USER: HourlyLimit = HourlyLimit { name: "kyc capture", max_request_count: 10 };

pub struct Capture {
    pub challenge_id: Uuid,
    pub card: Option<Bytes>,
    /// The frames of each prompt in [`KycPrompt::ALL`].
    pub frames: [(KycPrompt, Vec<Bytes>); 4],
}

/// Stores the images encrypted and queues their check. A refusal leaves the challenge usable, and
/// repeating a submission that succeeded changes nothing.
pub async fn submit_capture(state: &AppState, caller: &Caller, capture: Capture) -> AppResult<()> {
    let challenge_id = capture.challenge_id;
    // Checked before the files are written, and again under the lock that makes it final.
    let challenge =
        authorize_submission(&mut *state.database.get().await?, state, caller, challenge_id)
            .await?;
    let Some(challenge) = challenge else { return Ok(()) };
    let validate = move || validate_capture(capture, challenge.is_card_required);
    let mut images = Vec::new();
    for (prompt, content) in state.cpu_pool.run(validate).await?? {
        images.push(CheckImage { prompt, file: state.files.write(content).await? });
    }

    let connection = &mut *state.database.get().await?;
    let is_recorded = connection
        .transaction::<_, AppError, _>(async |connection| {
            let Some(challenge) =
                authorize_submission(connection, state, caller, challenge_id).await?
            else {
                return Ok(false);
            };
            record_check(connection, state, caller, &challenge, &images).await?;
            Ok(true)
        })
        .await;
    if matches!(is_recorded, Ok(false) | Err(AppError::Refused(_))) {
        for image in &images {
            state.files.delete(image.file.id).await?;
        }
    }
    is_recorded.map(drop)
}

/// Returns the challenge, or `None` if the caller has already answered it.
async fn authorize_submission(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    challenge_id: Uuid,
) -> AppResult<Option<Challenge>> {
    let user = lock_user(connection, caller.user.id).await?;
    if find_check(connection, challenge_id)
        .await?
        .is_some_and(|check| check.session_id == caller.session.id)
    {
        return Ok(None);
    }
    let challenge = find_challenge(connection, challenge_id, caller.session.id)
        .await?
        .filter(|challenge| state.now() < challenge.consented_at + CHALLENGE_LIFETIME)
        .ok_or(KycRefusal::KycChallengeExpired)?;
    authorize_check(connection, state, caller, &user, challenge.purpose).await?;
    Ok(Some(challenge))
}

/// Returns the card, if it is required, then the frames. The card has no prompt.
fn validate_capture(
    capture: Capture,
    is_card_required: bool,
) -> AppResult<Vec<(Option<KycPrompt>, Bytes)>> {
    let mut images = Vec::new();
    if is_card_required {
        images.push((
            None,
            capture.card.ok_or(KycRefusal::KycCaptureIncomplete).for_field(CARD_FIELD)?,
        ));
    }
    for (prompt, frames) in capture.frames {
        if !(1..=MAX_FRAME_COUNT_PER_PROMPT).contains(&frames.len()) {
            return Err(KycRefusal::KycCaptureIncomplete).for_field(prompt.as_str());
        }
        images.extend(frames.into_iter().map(|frame| (Some(prompt), frame)));
    }
    for (prompt, content) in &images {
        inspect_image(content)
            .map_err(convert_image_error)
            .for_field(prompt.map_or(CARD_FIELD, KycPrompt::as_str))?;
    }
    Ok(images)
}

fn convert_image_error(error: ImageError) -> KycRefusal {
    match error {
        ImageError::Unreadable(_) => KycRefusal::KycImageInvalid,
        ImageError::TooManyPixels { .. } => KycRefusal::KycImageTooManyPixels {
            max_megapixels: MAX_PIXEL_COUNT / PIXELS_PER_MEGAPIXEL,
        },
    }
}

async fn record_check(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    challenge: &Challenge,
    images: &[CheckImage],
) -> AppResult<()> {
    enforce_hourly_limit(connection, state, &CAPTURES_PER_USER, &caller.user.id.to_string())
        .await?;
    let now = state.now();
    let check = Check {
        id: challenge.id,
        user_id: caller.user.id,
        session_id: caller.session.id,
        purpose: challenge.purpose,
        status: CheckStatus::Pending,
        has_card: challenge.is_card_required,
        has_images: true,
        consented_at: challenge.consented_at,
        created_at: now,
        status_changed_at: now,
        reason_code: None,
        scores: None,
        model_hashes: None,
        encrypted_face: None,
        confirmed_national_id_hash: None,
        existing_user_id: None,
        is_review_requested: false,
        reviewer_id: None,
        review_reason: None,
        reviewed_at: None,
    };
    delete_challenge(connection, check.session_id).await?;
    insert_check(connection, &check).await?;
    insert_images(connection, check.id, images).await?;
    if check.purpose == KycPurpose::PinReset {
        replace_pin_reset(connection, &PinResetRow::new(check.session_id, Some(check.id), now))
            .await?;
    }
    if check.purpose == KycPurpose::Enrollment && caller.user.pin_hash.is_none() {
        // Whoever sets the first PIN signs as the person in these images.
        lock_other_sessions(connection, check.user_id, check.session_id).await?;
    }
    enqueue_job(connection, &Job::EvaluateKycCheck { check_id: check.id }).await?;
    publish_status(connection, &check).await
}
