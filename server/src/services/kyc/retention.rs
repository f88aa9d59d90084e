//! Deletes images and embeddings when they are no longer needed, and exports what is kept.

use diesel_async::AsyncConnection;
use serde_json::{Value, json};
use uuid::Uuid;

use super::transitions::{discard_images, fail_check, lock_check};
use crate::db::Connection;
use crate::db::kyc::checks::{clear_confirmed_national_ids, list_checks, list_stale_check_ids};
use crate::db::kyc::enrolled_faces::{delete_enrolled_face, find_encrypted_face};
use crate::domain::kyc::{CHECK_TIMEOUT, CheckStatus, IMAGE_RETENTION, KycPurpose, ServerReason};
use crate::error::{AppError, AppResult};
use crate::services::AppState;

/// Fails the checks whose job never finished, and deletes the images that are past their retention.
pub async fn expire_checks(state: &AppState) -> AppResult<()> {
    let timeouts = [
        (CheckStatus::Pending, CHECK_TIMEOUT),
        (CheckStatus::Rejected, IMAGE_RETENTION),
        (CheckStatus::Verified, IMAGE_RETENTION),
    ];
    let connection = &mut *state.database.get().await?;
    for (status, timeout) in timeouts {
        for check_id in list_stale_check_ids(connection, status, state.now() - timeout).await? {
            connection
                .transaction::<_, AppError, _>(async |connection| {
                    let (_, mut check) = lock_check(connection, check_id).await?;
                    if check.status != status {
                        Ok(())
                    } else if status == CheckStatus::Pending {
                        fail_check(connection, state, check, ServerReason::CheckFailed).await
                    } else {
                        discard_images(connection, &mut check).await
                    }
                })
                .await?;
        }
    }
    Ok(())
}

/// Ends the user's open checks for `purposes`, and deletes the images of the closed ones, so that
/// none can be approved later. The caller holds the user's row lock.
pub(super) async fn withdraw_checks(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    purposes: &[KycPurpose],
    reason: ServerReason,
) -> AppResult<()> {
    let checks = list_checks(connection, user_id).await?;
    for mut check in checks.into_iter().filter(|check| purposes.contains(&check.purpose)) {
        if check.status.is_open() {
            fail_check(connection, state, check, reason).await?;
        } else if check.has_images {
            discard_images(connection, &mut check).await?;
        }
    }
    Ok(())
}

/// Deletes all of the user's images, embeddings and national ID hashes. Decisions, scores and
/// consent records stay, as the evidence behind issued certificates.
///
/// The caller holds the user's row lock.
pub async fn erase_identity_data(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<()> {
    let purposes = [KycPurpose::Enrollment, KycPurpose::Renewal, KycPurpose::PinReset];
    withdraw_checks(connection, state, user_id, &purposes, ServerReason::CheckFailed).await?;
    clear_confirmed_national_ids(connection, user_id).await?;
    Ok(delete_enrolled_face(connection, user_id).await?)
}

/// Returns the user's checks for their data export. It leaves out scores, which would help someone
/// tune a forgery, and anything about other people.
pub async fn export_identity_data(connection: &mut Connection, user_id: Uuid) -> AppResult<Value> {
    let checks = list_checks(connection, user_id).await?.into_iter().map(|check| {
        json!({
            "purpose": check.purpose,
            "status": check.status,
            "consentedAt": check.consented_at,
            "submittedAt": check.created_at,
            "reasonCode": check.reason_code,
            "reviewedAt": check.reviewed_at,
            "reviewReason": check.review_reason.filter(|_| check.status == CheckStatus::Rejected),
            "areImagesStored": check.has_images,
        })
    });
    let is_face_template_stored = find_encrypted_face(connection, user_id).await?.is_some();
    Ok(
        json!({"checks": checks.collect::<Vec<_>>(), "isFaceTemplateStored": is_face_template_stored}),
    )
}
