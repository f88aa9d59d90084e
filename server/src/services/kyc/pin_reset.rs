//! Forgot PIN. Every function works on a locked session.

use diesel_async::AsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::reset_code::{build_code_subject, describe_delivery, find_code_contact, send_code};
use super::retention::withdraw_checks;
use super::status::explain_check;
use crate::db::documents::delete_audit_origins;
use crate::db::kyc::checks::{Check, find_check};
use crate::db::kyc::pin_resets::{
    PinResetRow, delete_pin_reset, find_pin_reset, replace_pin_reset,
};
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::users::{User, get_user, lock_user};
use crate::db::{Connection, contacts, sessions, users};
use crate::domain::kyc::{
    KycPurpose, KycRefusal, LivenessProgress, PinResetProgress, PinResetStep, ServerReason,
};
use crate::domain::otp::OtpPurpose;
use crate::domain::user::KycStatus;
use crate::error::{AppResult, FieldContext};
use crate::localization::Text;
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::accounts::{leave_organisations, lock_memberships};
use crate::services::auth::{Caller, OtpDelivery, consume_otp, hash_new_pin};
use crate::services::documents::unlink_steps;
use crate::services::notices::{notify_all_contacts, notify_contact};

#[derive(Serialize, ToSchema)]
pub struct PinReset {
    pub step: PinResetStep,
    /// Why the liveness check is with staff, or must be repeated.
    #[schema(required)]
    pub reason: Option<String>,
    /// Present at the step `code`, with the contact masked.
    #[schema(required)]
    pub delivery: Option<OtpDelivery>,
}

pub(super) struct ResetState {
    pub step: PinResetStep,
    /// The newest liveness check of a reset that has not expired.
    pub check: Option<Check>,
}

pub(super) async fn load_reset_state(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    session_id: Uuid,
) -> AppResult<ResetState> {
    let Some(reset) = find_pin_reset(connection, session_id).await? else {
        return Ok(ResetState { step: PinResetStep::NotStarted, check: None });
    };
    let check = match reset.check_id {
        Some(check_id) => find_check(connection, check_id).await?,
        None => None,
    };
    let progress = PinResetProgress {
        started_at: reset.started_at,
        is_user_verified: user.kyc_status == KycStatus::Verified,
        liveness: check.as_ref().map(|check| LivenessProgress {
            status: check.status,
            status_changed_at: check.status_changed_at,
            is_decided_by_staff: check.reviewer_id.is_some(),
        }),
        is_code_confirmed: reset.is_code_confirmed,
    };
    let step = progress.compute_step(state.now());
    Ok(ResetState { step, check: check.filter(|_| step != PinResetStep::NotStarted) })
}

pub async fn get_pin_reset(state: &AppState, caller: &Caller) -> AppResult<PinReset> {
    let connection = &mut *state.database.get().await?;
    let user = get_user(connection, caller.user.id).await?;
    let ResetState { step, check } =
        load_reset_state(connection, state, &user, caller.session.id).await?;
    let delivery = match find_code_contact(connection, state, &user, &caller.session).await? {
        Some(contact) if step == PinResetStep::Code => {
            Some(describe_delivery(connection, state, caller.session.id, &contact).await?)
        }
        _ => None,
    };
    let explanation = check.as_ref().and_then(explain_check);
    let reason = explanation.map(|reason| reason.text.localize(caller.client.locale));
    Ok(PinReset { step, reason, delivery })
}

/// Starts a reset unless one is under way, and sends a code if that is its current step.
pub async fn start_pin_reset(state: &AppState, caller: &Caller) -> AppResult<()> {
    let session_id = caller.session.id;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let user = lock_user(connection, caller.user.id).await?;
            if load_reset_state(connection, state, &user, session_id).await?.step
                == PinResetStep::NotStarted
            {
                replace_pin_reset(connection, &PinResetRow::new(session_id, None, state.now()))
                    .await?;
            }
            match find_awaited_contact(connection, state, &user, caller).await? {
                Some(contact) => {
                    send_code(connection, state, caller.client, session_id, &contact).await
                }
                None => Ok(()),
            }
        })
        .await
}

/// Returns the contact whose code the reset awaits, or `None` at any other step.
async fn find_awaited_contact(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    caller: &Caller,
) -> AppResult<Option<String>> {
    if load_reset_state(connection, state, user, caller.session.id).await?.step
        != PinResetStep::Code
    {
        return Ok(None);
    }
    find_code_contact(connection, state, user, &caller.session).await
}

pub async fn confirm_pin_reset_code(
    state: &AppState,
    caller: &Caller,
    code: &str,
) -> AppResult<()> {
    let session_id = caller.session.id;
    let contact =
        find_awaited_contact(&mut *state.database.get().await?, state, &caller.user, caller)
            .await?;
    let contact = contact.ok_or(KycRefusal::PinResetStepNotReached)?;
    let subject = build_code_subject(session_id, &contact);
    consume_otp(state, OtpPurpose::PinReset, &subject, code).await.for_field("code")?;

    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let user = lock_user(connection, caller.user.id).await?;
            let is_still_awaited =
                find_awaited_contact(connection, state, &user, caller).await?.as_ref()
                    == Some(&contact);
            let reset = find_pin_reset(connection, session_id).await?.filter(|_| is_still_awaited);
            let reset = reset.ok_or(KycRefusal::PinResetStepNotReached)?;
            Ok(replace_pin_reset(connection, &PinResetRow { is_code_confirmed: true, ..reset })
                .await?)
        })
        .await
}

/// Sets the PIN, unlocks this session, ends all others, and tells every contact.
pub async fn complete_pin_reset(state: &AppState, caller: &Caller, pin: &str) -> AppResult<()> {
    let pin_hash = hash_new_pin(state, pin).await.for_field("pin")?;
    let session_id = caller.session.id;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let user = lock_user(connection, caller.user.id).await?;
            if load_reset_state(connection, state, &user, session_id).await?.step
                != PinResetStep::NewPin
            {
                return Err(KycRefusal::PinResetStepNotReached.into());
            }
            delete_pin_reset(connection, session_id).await?;
            // An OTP alone resets an unverified user's PIN. An enrollment from before must not
            // then verify whoever holds that contact now.
            let purposes = [KycPurpose::Enrollment, KycPurpose::PinReset];
            withdraw_checks(connection, state, user.id, &purposes, ServerReason::PinWasReset)
                .await?;

            if user.kyc_status != KycStatus::Verified {
                restrict_to_contact(connection, state, &user, &caller.session.contact).await?;
            }
            users::update_pin_hash(connection, user.id, &pin_hash).await?;
            sessions::clear_biometric_secrets(connection, user.id).await?;
            sessions::delete_other_sessions(connection, user.id, session_id).await?;
            sessions::unlock_session(connection, session_id).await?;
            publish_live_event(connection, &[user.id], LiveEvent::Profile).await?;
            notify_all_contacts(
                connection,
                state,
                user.id,
                &Notice::new(Text::new("pin-reset-completed")),
            )
            .await
        })
        .await
}

/// An unverified user's reset proves only `kept_contact`, which may be a stranger's by now. So
/// the user loses what others granted to the person: the other contacts with the documents sent to
/// them, organisations and the staff role. Verifying a contact again restores its documents.
/// Recorded IP addresses and coordinates are erased, because the data export would show them.
async fn restrict_to_contact(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    kept_contact: &str,
) -> AppResult<()> {
    let notice = Notice::new(Text::new("pin-reset-contact-removed"));
    for contact in contacts::list_contacts(connection, user.id).await? {
        if contact != kept_contact {
            notify_contact(connection, state, &contact, user.locale, &notice).await?;
            contacts::delete_contact(connection, user.id, &contact).await?;
        }
    }
    delete_audit_origins(connection, user.id).await?;
    lock_memberships(connection, user.id).await?;
    unlink_steps(connection, state, user.id, Some(kept_contact)).await?;
    leave_organisations(connection, state, user.id).await?;
    Ok(users::update_staff_role(connection, user.id, false).await?)
}
