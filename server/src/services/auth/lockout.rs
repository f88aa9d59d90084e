//! Counts wrong PINs. Unlocked sessions share the user's counter. A locked session may be a
//! stranger's, so it uses the counter of the contact that it signed in with.

use super::{AuthRefusal, Caller};
use crate::db::sessions::{self, Session};
use crate::db::users::{self, User};
use crate::db::{Connection, contacts};
use crate::domain::pin::PinAttempts;
use crate::error::AppResult;
use crate::localization::Text;
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::notices::notify_all_contacts;

/// Returns the remaining seconds of the lockout that applies to `session`, if there is one.
pub async fn find_lockout_seconds(
    state: &AppState,
    user: &User,
    session: &Session,
) -> AppResult<Option<i64>> {
    let attempts = load_pin_attempts(&mut *state.database.get().await?, user, session).await?;
    Ok(attempts.count_locked_seconds(state.now()))
}

/// Refuses with `pin_locked` during the lockout of the user's unlocked sessions.
pub(super) fn check_signing_lockout(state: &AppState, caller: &Caller) -> Result<(), AuthRefusal> {
    check_lockout(state, caller.user.get_pin_attempts())
}

pub(super) fn check_lockout(state: &AppState, attempts: PinAttempts) -> Result<(), AuthRefusal> {
    match attempts.count_locked_seconds(state.now()) {
        Some(retry_after_seconds) => Err(AuthRefusal::PinLocked { retry_after_seconds }),
        None => Ok(()),
    }
}

pub(super) async fn load_pin_attempts(
    connection: &mut Connection,
    user: &User,
    session: &Session,
) -> AppResult<PinAttempts> {
    if !session.is_locked {
        return Ok(user.get_pin_attempts());
    }
    let attempts = contacts::find_unlock_attempts(connection, &session.contact).await?;
    // Removing a contact ends the sessions that signed in with it.
    let attempts = attempts.ok_or(AuthRefusal::Unauthenticated)?;
    // Signing in again must not end the lockout of the unlocked sessions.
    let locked_until = attempts.locked_until.max(user.signing_locked_until);
    Ok(PinAttempts { locked_until, ..attempts })
}

pub(super) async fn store_pin_attempts(
    connection: &mut Connection,
    caller: &Caller,
    attempts: PinAttempts,
) -> AppResult<()> {
    if caller.session.is_locked {
        contacts::update_unlock_attempts(connection, &caller.session.contact, attempts).await?;
    } else {
        users::update_pin_attempts(connection, caller.user.id, attempts).await?;
    }
    Ok(())
}

/// Adds a failure to `attempts`, announces a lockout that it starts, and returns the refusal.
pub(super) async fn record_wrong_pin(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    attempts: PinAttempts,
) -> AppResult<AuthRefusal> {
    let now = state.now();
    let attempts = attempts.add_failure(now);
    store_pin_attempts(connection, caller, attempts).await?;
    let Some(duration) = attempts.locked_until.map(|locked_until| locked_until - now) else {
        let remaining_attempt_count = attempts.count_remaining_attempts();
        return Ok(AuthRefusal::WrongPin { remaining_attempt_count });
    };
    let text = if caller.session.is_locked {
        Text::new("notice-sign-in-locked")
    } else {
        sessions::clear_biometric_secrets(connection, caller.user.id).await?;
        Text::new("notice-signing-locked")
            .with("hours", duration.num_hours())
            .with("minutes", duration.num_minutes())
    };
    notify_all_contacts(connection, state, caller.user.id, &Notice::new(text)).await?;
    Ok(AuthRefusal::PinLocked { retry_after_seconds: duration.num_seconds() })
}
