//! The server-checked PIN, and the per-device biometric secret that can stand in for it.

use anyhow::anyhow;
use argon2::{Algorithm, Argon2, Params, PasswordHasher, PasswordVerifier, Version};
use diesel_async::AsyncConnection;

use super::lockout::{
    check_lockout, check_signing_lockout, load_pin_attempts, record_wrong_pin, store_pin_attempts,
};
use super::{AuthRefusal, Caller, require_unlocked_session};
use crate::db::{sessions, users};
use crate::domain::pin::{PinAttempts, normalize_new_pin, normalize_pin};
use crate::error::{AppError, AppResult, FieldContext};
use crate::localization::Text;
use crate::messaging::Notice;
use crate::random::generate_token;
use crate::services::AppState;
use crate::services::notices::notify_all_contacts;
use crate::services::rate_limit::{HourlyLimit, enforce_hourly_limit};

const PIN_KEY_PURPOSE: &str = "pin";
const BIOMETRIC_KEY_PURPOSE: &str = "biometric secret";
/// Each change sends a message to every contact.
const PIN_CHANGES_PER_USER: HourlyLimit = HourlyLimit { name: "pin change", max_request_count: 5 };

/// Six digits are quickly enumerated, so the hash also depends on a key that the database lacks.
fn create_hasher(secret: &[u8]) -> Argon2<'_> {
    Argon2::new_with_secret(secret, Algorithm::Argon2id, Version::V0x13, Params::default())
        .expect("a 32-byte secret is within Argon2's limit")
}

/// Returns the PHC string of `pin`. Refuses with `invalid_pin` or `trivial_pin`.
pub async fn hash_new_pin(state: &AppState, pin: &str) -> AppResult<String> {
    let pin = normalize_new_pin(pin)?;
    let secret = state.keyring.derive_stable_key(PIN_KEY_PURPOSE);
    let hash =
        state.cpu_pool.run(move || create_hasher(&secret).hash_password(pin.as_bytes())).await?;
    Ok(hash.map_err(|error| anyhow!("cannot hash the PIN: {error}"))?.to_string())
}

async fn matches_pin_hash(state: &AppState, pin: String, pin_hash: String) -> AppResult<bool> {
    let secret = state.keyring.derive_stable_key(PIN_KEY_PURPOSE);
    state
        .cpu_pool
        .run(move || {
            create_hasher(&secret).verify_password(pin.as_bytes(), pin_hash.as_str()).is_ok()
        })
        .await
}

/// Checks the caller's PIN. Refuses with `wrong_pin`, `pin_locked` or `pin_not_set`.
///
/// It commits on its own connection, under the user's row lock, so that neither a rollback nor a
/// concurrent request can erase a failed attempt.
pub async fn check_pin(state: &AppState, caller: &Caller, pin: &str) -> AppResult<()> {
    let pin = normalize_pin(pin)?;
    let connection = &mut *state.database.get().await?;
    let refusal = connection
        .transaction::<_, AppError, _>(async |connection| {
            let user = users::lock_user(connection, caller.user.id).await?;
            let attempts = load_pin_attempts(connection, &user, &caller.session).await?;
            check_lockout(state, attempts)?;
            if !matches_pin_hash(state, pin, user.pin_hash.ok_or(AuthRefusal::PinNotSet)?).await? {
                return record_wrong_pin(connection, state, caller, attempts).await.map(Some);
            }
            if attempts != PinAttempts::default() {
                store_pin_attempts(connection, caller, PinAttempts::default()).await?;
            }
            Ok(None)
        })
        .await?;
    refusal.map_or(Ok(()), |refusal| Err(refusal.into()))
}

pub async fn unlock_session(state: &AppState, caller: &Caller, pin: &str) -> AppResult<()> {
    check_pin(state, caller, pin).await.for_field("pin")?;
    Ok(sessions::unlock_session(&mut *state.database.get().await?, caller.session.id).await?)
}

pub async fn set_first_pin(state: &AppState, caller: &Caller, pin: &str) -> AppResult<()> {
    let pin_hash = hash_new_pin(state, pin).await.for_field("pin")?;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            if users::lock_user(connection, caller.user.id).await?.pin_hash.is_some() {
                return Err(AuthRefusal::PinAlreadySet.into());
            }
            require_unlocked_session(connection, caller.session.id).await?;
            users::update_pin_hash(connection, caller.user.id, &pin_hash).await?;
            // Sessions from before there was a PIN were never asked for one.
            Ok(sessions::lock_other_sessions(connection, caller.user.id, caller.session.id).await?)
        })
        .await
}

/// Replaces the PIN, turns biometrics off, makes the user's other sessions ask for the new PIN,
/// and tells every contact.
pub async fn change_pin(
    state: &AppState,
    caller: &Caller,
    current_pin: &str,
    new_pin: &str,
) -> AppResult<()> {
    let pin_hash = hash_new_pin(state, new_pin).await.for_field("newPin")?;
    check_pin(state, caller, current_pin).await.for_field("currentPin")?;
    let user_id = caller.user.id;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            enforce_hourly_limit(connection, state, &PIN_CHANGES_PER_USER, &user_id.to_string())
                .await?;
            users::update_pin_hash(connection, user_id, &pin_hash).await?;
            sessions::clear_biometric_secrets(connection, user_id).await?;
            sessions::lock_other_sessions(connection, user_id, caller.session.id).await?;
            let notice = Notice::new(Text::new("notice-pin-changed"));
            notify_all_contacts(connection, state, user_id, &notice).await
        })
        .await
}

/// Returns a new secret, which the device keeps behind its biometric check.
pub async fn enroll_biometrics(state: &AppState, caller: &Caller, pin: &str) -> AppResult<String> {
    check_pin(state, caller, pin).await.for_field("pin")?;
    let secret = generate_token();
    let hash = state.keyring.compute_keyed_hash(BIOMETRIC_KEY_PURPOSE, &secret);
    sessions::update_biometric_secret_hash(
        &mut *state.database.get().await?,
        caller.session.id,
        Some(hash),
    )
    .await?;
    Ok(secret)
}

pub async fn disable_biometrics(state: &AppState, caller: &Caller) -> AppResult<()> {
    Ok(sessions::update_biometric_secret_hash(
        &mut *state.database.get().await?,
        caller.session.id,
        None,
    )
    .await?)
}

pub(super) fn check_biometric_secret(
    state: &AppState,
    caller: &Caller,
    secret: &str,
) -> Result<(), AuthRefusal> {
    check_signing_lockout(state, caller)?;
    match &caller.session.biometric_secret_hash {
        Some(hash) if state.keyring.matches_keyed_hash(BIOMETRIC_KEY_PURPOSE, secret, hash) => {
            Ok(())
        }
        _ => Err(AuthRefusal::BiometricSecretInvalid),
    }
}
