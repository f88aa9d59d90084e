//! The job that runs the checker on a submitted capture, and acts on its report.

use absah_kyc::{CardClaim, CheckError, CheckReport, CheckRequest, Frame, Outcome};
use diesel_async::AsyncConnection;
use serde_json::json;
use uuid::Uuid;

use super::faces::{encrypt_face, find_enrolled_face};
use super::reset_code::{find_code_contact, send_first_code};
use super::transitions::{approve_check, fail_check, lock_check, refer_to_staff, reject_check};
use crate::db::Connection;
use crate::db::kyc::checks::{Check, find_check, find_national_id_holder};
use crate::db::kyc::images::list_images;
use crate::db::sessions::find_session;
use crate::db::users::{User, get_user};
use crate::domain::kyc::{CheckStatus, KycPurpose, ServerReason};
use crate::error::AppResult;
use crate::services::AppState;
use crate::services::auth::NATIONAL_ID_KEY_PURPOSE;

/// Does nothing unless the check is pending, so the job can run more than once.
pub async fn evaluate_check(state: &AppState, check_id: Uuid) -> AppResult<()> {
    let check = find_check(&mut *state.database.get().await?, check_id).await?;
    let Some(check) = check.filter(|check| check.status == CheckStatus::Pending) else {
        return Ok(());
    };
    let request = build_request(state, &check).await?;
    let has_enrolled_face = request.enrolled_face.is_some();
    let result = state.dependencies.kyc_checker.check_identity(check.user_id, request).await;

    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let (user, mut check) = lock_check(connection, check_id).await?;
            if check.status != CheckStatus::Pending {
                return Ok(());
            }
            let report = match &result {
                Ok(report) => report,
                Err(CheckError::Image(_)) => {
                    return fail_check(connection, state, check, ServerReason::ImageUnreadable)
                        .await;
                }
                Err(error) => {
                    tracing::error!(%check_id, %error, "the identity check failed");
                    return fail_check(connection, state, check, ServerReason::CheckFailed).await;
                }
            };
            store_report(state, &user, &mut check, report)?;
            match report.outcome {
                Outcome::Passed => {
                    conclude_passed_check(connection, state, &user, check, has_enrolled_face).await
                }
                Outcome::Uncertain(_) => refer_to_staff(connection, state, &user, check).await,
                Outcome::Rejected(_) => reject_check(connection, state, &user, check).await,
            }
        })
        .await
}

async fn build_request(state: &AppState, check: &Check) -> AppResult<CheckRequest> {
    let mut connection = state.database.get().await?;
    let user = get_user(&connection, check.user_id).await?;
    let images = list_images(&mut connection, check.id).await?;
    let enrolled_face = find_enrolled_face(&mut connection, state, user.id).await?;
    drop(connection);

    let mut request = CheckRequest { frames: Vec::new(), card: None, enrolled_face };
    for stored in images {
        let image = state.files.read(&stored.file).await?;
        match stored.prompt {
            Some(prompt) => request.frames.push(Frame { prompt: prompt.into(), image }),
            None => request.card = Some(build_card_claim(state, &user, image)),
        }
    }
    Ok(request)
}

fn build_card_claim(state: &AppState, user: &User, image: Vec<u8>) -> CardClaim {
    let (keyring, expected_hash) = (state.keyring.clone(), user.national_id_hash.clone());
    CardClaim {
        image,
        name: user.name.clone(),
        matches_national_id: Box::new(move |digits| {
            keyring.matches_keyed_hash(NATIONAL_ID_KEY_PURPOSE, digits, &expected_hash)
        }),
    }
}

fn store_report(
    state: &AppState,
    user: &User,
    check: &mut Check,
    report: &CheckReport,
) -> AppResult<()> {
    check.reason_code = match report.outcome {
        Outcome::Passed => None,
        Outcome::Uncertain(reason) | Outcome::Rejected(reason) => Some(reason.to_string()),
    };
    check.scores = Some(json!(report.scores));
    check.model_hashes = Some(json!(report.model_hashes));
    check.encrypted_face =
        report.face.as_ref().map(|face| encrypt_face(state, user.id, face)).transpose()?;
    check.confirmed_national_id_hash =
        report.is_national_id_confirmed.then(|| user.national_id_hash.clone());
    Ok(())
}

/// Images can be replayed, so a pass alone never hands over an identity that already exists.
async fn conclude_passed_check(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    mut check: Check,
    has_enrolled_face: bool,
) -> AppResult<()> {
    let referral_reason = match check.purpose {
        KycPurpose::Enrollment => {
            // Two concurrent enrollments can both see no holder. The unique index then fails one
            // job, whose retry sees the other.
            let holder_id = find_national_id_holder(connection, &user.national_id_hash).await?;
            holder_id.map(|_| ServerReason::AlreadyRegistered)
        }
        _ if !has_enrolled_face => Some(ServerReason::NoEnrolledFace),
        KycPurpose::Renewal => None,
        KycPurpose::PinReset => {
            let Some((session, _)) = find_session(connection, check.session_id).await? else {
                return fail_check(connection, state, check, ServerReason::CheckFailed).await;
            };
            match find_code_contact(connection, state, user, &session).await? {
                Some(contact) => {
                    send_first_code(connection, state, user, session.id, &contact).await?;
                    None
                }
                None => Some(ServerReason::NoSecondContact),
            }
        }
    };
    match referral_reason {
        None => approve_check(connection, state, user, check).await,
        Some(reason) => {
            check.reason_code = Some(reason.to_string());
            refer_to_staff(connection, state, user, check).await
        }
    }
}
