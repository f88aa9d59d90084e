//! Every change of a check's status, with its effects. Each runs in the caller's transaction, on a
//! check from [`lock_check`].

use serde_json::json;
use uuid::Uuid;

use super::faces::{enroll_face, find_enrolled_face, read_check_face};
use super::status::explain_check;
use crate::db::Connection;
use crate::db::kyc::checks::{Check, find_check, find_national_id_holder, update_check};
use crate::db::kyc::images::delete_images;
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::users::{User, list_staff_ids, lock_user, update_kyc_status};
use crate::domain::kyc::{CheckStatus, KycPurpose, ServerReason};
use crate::domain::user::KycStatus;
use crate::error::{AppResult, CommonRefusal};
use crate::localization::Text;
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::certificates::issue_certificate;
use crate::services::notices::{build_app_notice, notify_all_contacts, notify_user};

const ENROLLED_FACE_SCORE: &str = "enrolled_face_distance";

/// Returns a check and its user, whose row lock guards all of that user's checks.
pub(super) async fn lock_check(
    connection: &mut Connection,
    check_id: Uuid,
) -> AppResult<(User, Check)> {
    let user_id = find_check(connection, check_id).await?.ok_or(CommonRefusal::NotFound)?.user_id;
    let user = lock_user(connection, user_id).await?;
    Ok((user, find_check(connection, check_id).await?.ok_or(CommonRefusal::NotFound)?))
}

/// Verifies the check, and issues a certificate unless it belongs to a PIN reset.
pub(super) async fn approve_check(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    mut check: Check,
) -> AppResult<()> {
    let is_decided_by_staff = check.reviewer_id.is_some();
    let is_pin_reset = check.purpose == KycPurpose::PinReset;
    if is_pin_reset && !is_decided_by_staff {
        // The images stay until the reset ends: a user who cannot receive the code needs staff.
        return change_status(connection, state, &mut check, CheckStatus::Verified).await;
    }
    // An automatic renewal keeps the enrolled face, so that repeated ones cannot make it drift.
    let is_compared_with_card =
        check.has_card && (is_decided_by_staff || check.purpose == KycPurpose::Enrollment);
    if let Some(face) = read_check_face(state, &check)?.filter(|_| is_compared_with_card) {
        enroll_face(connection, state, user.id, &face).await?;
    }
    discard_images(connection, &mut check).await?;
    change_status(connection, state, &mut check, CheckStatus::Verified).await?;
    if !is_pin_reset {
        issue_certificate(connection, state, user.id, &user.name).await?;
    }
    let notice = build_app_notice(state, Text::new(format!("kyc-approved-{}", check.purpose)));
    notify_all_contacts(connection, state, user.id, &notice).await
}

pub(super) async fn reject_check(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    mut check: Check,
) -> AppResult<()> {
    change_status(connection, state, &mut check, CheckStatus::Rejected).await?;
    let reason =
        explain_check(&check).map(|reason| reason.text.localize(user.locale)).unwrap_or_default();
    let notice = build_app_notice(state, Text::new("kyc-rejected").with("reason", reason));
    notify_user(connection, state, user.id, &notice).await
}

/// Ends the check without a decision on the person; see [`Check::uses_attempt`].
pub(super) async fn fail_check(
    connection: &mut Connection,
    state: &AppState,
    mut check: Check,
    reason: ServerReason,
) -> AppResult<()> {
    check.reason_code = Some(reason.to_string());
    discard_images(connection, &mut check).await?;
    change_status(connection, state, &mut check, CheckStatus::Failed).await
}

/// Puts the check in the staff queue: as a recovery, if another user holds its national ID.
pub(super) async fn refer_to_staff(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    mut check: Check,
) -> AppResult<()> {
    check.existing_user_id = find_existing_user(connection, user).await?;
    if let Some(existing_user_id) = check.existing_user_id {
        add_enrolled_face_score(connection, state, &mut check, existing_user_id).await?;
        let notice = Notice::new(Text::new("kyc-recovery-requested"));
        notify_all_contacts(connection, state, existing_user_id, &notice).await?;
    }
    change_status(connection, state, &mut check, CheckStatus::StaffReview).await?;

    let notice = build_app_notice(state, Text::new("kyc-case-waiting"));
    for staff_id in list_staff_ids(connection).await? {
        if !check.involves_user(staff_id) {
            notify_user(connection, state, staff_id, &notice).await?;
        }
    }
    Ok(())
}

/// Returns the other verified user who has the national ID of `user`.
pub(super) async fn find_existing_user(
    connection: &mut Connection,
    user: &User,
) -> AppResult<Option<Uuid>> {
    let holder_id = find_national_id_holder(connection, &user.national_id_hash).await?;
    Ok(holder_id.filter(|&id| id != user.id))
}

async fn add_enrolled_face_score(
    connection: &mut Connection,
    state: &AppState,
    check: &mut Check,
    existing_user_id: Uuid,
) -> AppResult<()> {
    let enrolled_face = find_enrolled_face(connection, state, existing_user_id).await?;
    let faces = read_check_face(state, check)?.zip(enrolled_face);
    if let Some(distance) = faces.and_then(|(live, enrolled)| live.compute_distance(&enrolled)) {
        check.scores.get_or_insert_default()[ENROLLED_FACE_SCORE] = json!(distance);
    }
    Ok(())
}

/// Deletes the check's images and its face embedding.
pub(super) async fn discard_images(
    connection: &mut Connection,
    check: &mut Check,
) -> AppResult<()> {
    delete_images(connection, check.id).await?;
    check.has_images = false;
    check.encrypted_face = None;
    Ok(update_check(connection, check).await?)
}

async fn change_status(
    connection: &mut Connection,
    state: &AppState,
    check: &mut Check,
    status: CheckStatus,
) -> AppResult<()> {
    if [check.status, status].contains(&CheckStatus::StaffReview) {
        let staff_ids = list_staff_ids(connection).await?;
        publish_live_event(connection, &staff_ids, LiveEvent::Staff).await?;
    }
    check.status = status;
    check.status_changed_at = state.now();
    update_check(connection, check).await?;
    publish_status(connection, check).await
}

/// Copies an enrollment's status to its user, and tells the user's devices.
pub(super) async fn publish_status(connection: &mut Connection, check: &Check) -> AppResult<()> {
    if check.purpose == KycPurpose::Enrollment {
        let kyc_status = match check.status {
            CheckStatus::Pending | CheckStatus::StaffReview => KycStatus::Pending,
            CheckStatus::Verified => KycStatus::Verified,
            CheckStatus::Rejected | CheckStatus::Failed => KycStatus::Rejected,
        };
        update_kyc_status(connection, check.user_id, kyc_status).await?;
    }
    Ok(publish_live_event(connection, &[check.user_id], LiveEvent::Profile).await?)
}
