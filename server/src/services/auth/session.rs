//! Sessions and their bearer tokens. A token only names a row, so deleting the row ends it at once.

use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::AuthRefusal;
use crate::db::Connection;
use crate::db::sessions::{self, Session};
use crate::db::users::User;
use crate::domain::user::KycStatus;
use crate::error::{AppError, AppResult};
use crate::services::AppState;

pub const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// `last_seen_at` is written at most this often, so that most requests write nothing.
const LAST_SEEN_RESOLUTION: TimeDelta = TimeDelta::minutes(5);
const TOKEN_KEY_PURPOSE: &str = "bearer token";

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

pub struct AuthenticatedSession {
    pub session: Session,
    /// `None` until the person registers.
    pub user: Option<User>,
}

/// Starts a session for the verified `contact`, and returns its bearer token.
pub async fn create_session(
    connection: &mut Connection,
    state: &AppState,
    contact: &str,
    user: Option<&User>,
    device_name: Option<String>,
) -> AppResult<String> {
    let now = state.now();
    let session = Session {
        id: Uuid::new_v4(),
        user_id: user.map(|user| user.id),
        contact: contact.to_owned(),
        // Phone numbers are recycled, so an OTP alone opens only an account that has neither a
        // PIN nor an identity check.
        is_locked: user
            .is_some_and(|user| user.pin_hash.is_some() || user.kyc_status != KycStatus::None),
        device_name,
        biometric_secret_hash: None,
        created_at: now,
        last_seen_at: now,
    };
    sessions::insert_session(connection, &session).await?;
    EncodingKey::from_secret(&state.keyring.derive_stable_key(TOKEN_KEY_PURPOSE))
        .and_then(|key| {
            jsonwebtoken::encode(&Header::new(Algorithm::HS256), &Claims { sid: session.id }, &key)
        })
        .map_err(AppError::internal)
}

/// Returns the session that `token` names, or refuses with `unauthenticated`.
pub async fn authenticate_token(state: &AppState, token: &str) -> AppResult<AuthenticatedSession> {
    let session_id = decode_session_id(state, token).map_err(|_| AuthRefusal::Unauthenticated)?;
    let now = state.now();
    let connection = &mut *state.database.get().await?;
    let (session, user) = sessions::find_session(connection, session_id)
        .await?
        .filter(|(session, _)| now - session.last_seen_at < SESSION_IDLE_TIMEOUT)
        .ok_or(AuthRefusal::Unauthenticated)?;
    if now - session.last_seen_at > LAST_SEEN_RESOLUTION {
        sessions::update_last_seen(connection, session.id, now).await?;
    }
    Ok(AuthenticatedSession { session, user })
}

fn decode_session_id(state: &AppState, token: &str) -> jsonwebtoken::errors::Result<Uuid> {
    let key = DecodingKey::from_secret(&state.keyring.derive_stable_key(TOKEN_KEY_PURPOSE))?;
    // The session row decides when a token expires.
    let mut validation = Validation::new(Algorithm::HS256);
    validation.required_spec_claims.clear();
    Ok(jsonwebtoken::decode::<Claims>(token, &key, &validation)?.claims.sid)
}

/// Refuses if the session was locked or ended after its request began. The caller holds the user's
/// row lock.
pub async fn require_unlocked_session(
    connection: &mut Connection,
    session_id: Uuid,
) -> AppResult<()> {
    match sessions::find_session(connection, session_id).await? {
        None => Err(AuthRefusal::Unauthenticated.into()),
        Some((session, _)) if session.is_locked => Err(AuthRefusal::SessionLocked.into()),
        Some(_) => Ok(()),
    }
}

pub async fn end_session(state: &AppState, session_id: Uuid) -> AppResult<()> {
    Ok(sessions::delete_session(&mut *state.database.get().await?, session_id).await?)
}
