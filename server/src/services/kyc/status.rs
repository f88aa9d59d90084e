//! What a user sees of their newest check, and their request for a person to look again.

use chrono::{DateTime, Utc};
use diesel_async::AsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;

use super::challenge::get_default_purpose;
use super::history::CheckHistory;
use super::pin_reset::load_reset_state;
use super::transitions::refer_to_staff;
use crate::db::Connection;
use crate::db::kyc::checks::Check;
use crate::db::users::{User, get_user, lock_user};
use crate::domain::kyc::{CheckStatus, KycPurpose, KycRefusal, PinResetStep, ServerReason};
use crate::domain::user::KycStatus;
use crate::error::AppResult;
use crate::localization::Text;
use crate::services::AppState;
use crate::services::auth::Caller;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum KycCheckStatus {
    None,
    Pending,
    StaffReview,
    Verified,
    Rejected,
}

impl From<CheckStatus> for KycCheckStatus {
    fn from(status: CheckStatus) -> Self {
        match status {
            CheckStatus::Pending => Self::Pending,
            CheckStatus::StaffReview => Self::StaffReview,
            CheckStatus::Verified => Self::Verified,
            CheckStatus::Rejected | CheckStatus::Failed => Self::Rejected,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KycState {
    pub kyc_status: KycStatus,
    /// The newest check of any purpose.
    pub check_status: KycCheckStatus,
    #[schema(required)]
    pub purpose: Option<KycPurpose>,
    /// Text for the user.
    #[schema(required)]
    pub reason: Option<String>,
    #[schema(required)]
    pub reason_code: Option<String>,
    pub remaining_attempt_count: usize,
    #[schema(required)]
    pub next_attempt_at: Option<DateTime<Utc>>,
    pub can_request_review: bool,
}

pub(super) struct Explanation {
    pub code: String,
    pub text: Text,
}

/// Returns why the check is with staff, or did not pass.
pub(super) fn explain_check(check: &Check) -> Option<Explanation> {
    let code = match check.status {
        CheckStatus::Pending | CheckStatus::Verified => return None,
        CheckStatus::StaffReview if check.is_review_requested => {
            ServerReason::ReviewRequested.to_string()
        }
        CheckStatus::Rejected if check.reviewer_id.is_some() => {
            ServerReason::RejectedByStaff.to_string()
        }
        _ => check.reason_code.clone()?,
    };
    let text =
        Text::new(format!("kyc-reason-{code}")).with("reason", check.review_reason.as_deref());
    Some(Explanation { code, text })
}

pub async fn get_kyc_state(state: &AppState, caller: &Caller) -> AppResult<KycState> {
    let connection = &mut *state.database.get().await?;
    // One snapshot, so that the user's status and the check's agree while a job decides.
    connection
        .build_transaction()
        .repeatable_read()
        .run(async |connection| {
            let user = get_user(connection, caller.user.id).await?;
            let history = CheckHistory::load(connection, caller).await?;
            let check = history.find_newest();
            let purpose = check.map(|check| check.purpose);
            let attempts =
                history.count_attempts(purpose.unwrap_or(get_default_purpose(&user)), state.now());
            let explanation = check.and_then(explain_check);
            Ok(KycState {
                kyc_status: user.kyc_status,
                check_status: check.map_or(KycCheckStatus::None, |check| check.status.into()),
                purpose,
                reason: explanation
                    .as_ref()
                    .map(|reason| reason.text.localize(caller.client.locale)),
                reason_code: explanation.map(|reason| reason.code),
                remaining_attempt_count: attempts.remaining_count,
                next_attempt_at: attempts.next_attempt_at,
                can_request_review: match check {
                    Some(check) => is_reviewable(connection, state, &user, check).await?,
                    None => false,
                },
            })
        })
        .await
}

/// Sends the caller's newest check to staff. It uses no attempt, and can be repeated safely.
pub async fn request_review(state: &AppState, caller: &Caller) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let user = lock_user(connection, caller.user.id).await?;
            let history = CheckHistory::load(connection, caller).await?;
            let check = history.find_newest().ok_or(KycRefusal::KycReviewNotAvailable)?;
            if check.status == CheckStatus::StaffReview {
                return Ok(());
            }
            if !is_reviewable(connection, state, &user, check).await? {
                return Err(KycRefusal::KycReviewNotAvailable.into());
            }
            refer_to_staff(
                connection,
                state,
                &user,
                Check { is_review_requested: true, ..check.clone() },
            )
            .await
        })
        .await
}

/// Staff look once, and only where they have evidence: a card to compare the selfie with, or a
/// passed check whose user cannot receive the reset's code.
async fn is_reviewable(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    check: &Check,
) -> AppResult<bool> {
    if !check.has_images || check.reviewer_id.is_some() {
        return Ok(false);
    }
    let is_rejected_with_card = check.status == CheckStatus::Rejected && check.has_card;
    if check.purpose != KycPurpose::PinReset {
        return Ok(is_rejected_with_card);
    }
    let reset = load_reset_state(connection, state, user, check.session_id).await?;
    let is_current = reset.check.is_some_and(|current| current.id == check.id);
    Ok(is_current && (is_rejected_with_card || reset.step == PinResetStep::Code))
}
