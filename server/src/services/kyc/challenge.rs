//! Records consent, and issues the single-use sequence of prompts.

use chrono::{DateTime, Utc};
use diesel_async::AsyncConnection;
use rand::seq::SliceRandom;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::faces::find_enrolled_face;
use super::history::CheckHistory;
use super::pin_reset::load_reset_state;
use super::reset_code::find_code_contact;
use crate::db::Connection;
use crate::db::kyc::challenges::{Challenge, replace_challenge};
use crate::db::users::{User, lock_user};
use crate::domain::kyc::{
    CHALLENGE_LIFETIME, CheckStatus, KycPrompt, KycPurpose, KycRefusal, PinResetStep,
};
use crate::domain::user::KycStatus;
use crate::error::{AppResult, FieldContext};
use crate::services::AppState;
use crate::services::auth::{Caller, require_unlocked_session};
use crate::services::certificates::find_newest_certificate;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KycChallenge {
    pub id: Uuid,
    /// `neutral`, then the others in random order.
    pub prompts: Vec<KycPrompt>,
    pub expires_at: DateTime<Utc>,
    pub purpose: KycPurpose,
    pub is_card_required: bool,
}

pub(super) fn get_default_purpose(user: &User) -> KycPurpose {
    if user.kyc_status == KycStatus::Verified {
        KycPurpose::Renewal
    } else {
        KycPurpose::Enrollment
    }
}

/// Replaces the session's previous challenge.
pub async fn create_challenge(
    state: &AppState,
    caller: &Caller,
    has_consented: bool,
    purpose: Option<KycPurpose>,
) -> AppResult<KycChallenge> {
    if !has_consented {
        return Err(KycRefusal::ConsentRequired).for_field("hasConsented");
    }
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let user = lock_user(connection, caller.user.id).await?;
            let purpose = purpose.unwrap_or(get_default_purpose(&user));
            let history = authorize_check(connection, state, caller, &user, purpose).await?;
            let challenge = Challenge {
                id: Uuid::new_v4(),
                session_id: caller.session.id,
                purpose,
                is_card_required: is_card_required(connection, state, caller, &history, purpose)
                    .await?,
                consented_at: state.now(),
            };
            replace_challenge(connection, &challenge).await?;
            Ok(KycChallenge {
                id: challenge.id,
                prompts: generate_prompts(),
                expires_at: challenge.consented_at + CHALLENGE_LIFETIME,
                purpose,
                is_card_required: challenge.is_card_required,
            })
        })
        .await
}

/// Refuses unless the caller may start a check for `purpose` now. `user` is the caller's locked row.
pub(super) async fn authorize_check<'a>(
    connection: &mut Connection,
    state: &AppState,
    caller: &'a Caller,
    user: &User,
    purpose: KycPurpose,
) -> AppResult<CheckHistory<'a>> {
    if purpose != KycPurpose::PinReset {
        require_unlocked_session(connection, caller.session.id).await?;
    }
    let history = CheckHistory::load(connection, caller).await?;
    history.require_attempt(purpose, state.now())?;
    let is_allowed = match purpose {
        KycPurpose::Enrollment | KycPurpose::Renewal => purpose == get_default_purpose(user),
        KycPurpose::PinReset => {
            load_reset_state(connection, state, user, caller.session.id).await?.step
                == PinResetStep::Liveness
        }
    };
    if !is_allowed {
        return Err(KycRefusal::KycPurposeNotAllowed.into());
    }
    if purpose == KycPurpose::Renewal {
        let certificate = find_newest_certificate(connection, user.id).await?;
        if certificate.is_some_and(|certificate| !certificate.is_renewable(state.now())) {
            return Err(KycRefusal::CertificateNotRenewable.into());
        }
    }
    Ok(history)
}

/// The enrollment's images are deleted, so staff need the card whenever a check may reach them:
/// without an enrolled face, after a rejection, and in a reset that has no contact for a code.
async fn is_card_required(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    history: &CheckHistory<'_>,
    purpose: KycPurpose,
) -> AppResult<bool> {
    let follows_rejection = history
        .find_newest_with_purpose(purpose)
        .is_some_and(|check| check.status == CheckStatus::Rejected);
    Ok(purpose == KycPurpose::Enrollment
        || follows_rejection
        || find_enrolled_face(connection, state, caller.user.id).await?.is_none()
        || (purpose == KycPurpose::PinReset
            && find_code_contact(connection, state, &caller.user, &caller.session)
                .await?
                .is_none()))
}

fn generate_prompts() -> Vec<KycPrompt> {
    let mut prompts = KycPrompt::ALL;
    prompts[1..].shuffle(&mut rand::rng());
    prompts.into()
}
