//! The caller's own profile and devices.

use absah_pades::{SignatureImage, SignatureImageError};
use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::AppState;
use super::auth::{AuthRefusal, Caller, IdentityInput, SESSION_IDLE_TIMEOUT, normalize_identity};
use super::certificates::{CertificateRow, find_newest_certificate};
use super::support::{Participation, count_unread_messages};
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::sessions::{self, Session};
use crate::db::users::{self, User};
use crate::db::{Connection, contacts};
use crate::domain::input::clean_line;
use crate::domain::user::KycStatus;
use crate::error::{AppError, AppResult, CommonRefusal, define_refusals};
use crate::localization::Locale;

define_refusals! {
    pub enum ProfileRefusal {
        RegistrationLocked => Conflict,
        SignatureEmpty => Invalid,
        SignatureTooComplex => Invalid,
        SignatureCharacterUnsupported { character: char } => Invalid,
    }
}

pub struct Profile {
    pub user: User,
    pub session: Session,
    pub verified_contacts: Vec<String>,
    pub signature_image: Option<SignatureImage>,
    pub certificate: Option<CertificateRow>,
    pub unread_support_message_count: i64,
}

/// Reads the profile afresh, so that it shows the request's own changes.
pub async fn load_profile(state: &AppState, session_id: Uuid) -> AppResult<Profile> {
    let connection = &mut *state.database.get().await?;
    let Some((session, Some(user))) = sessions::find_session(connection, session_id).await? else {
        return Err(AuthRefusal::Unauthenticated.into());
    };
    let participation = Participation { user_id: user.id, is_staff: false };
    Ok(Profile {
        verified_contacts: contacts::list_contacts(connection, user.id).await?,
        signature_image: find_signature_image(connection, user.id).await?,
        certificate: find_newest_certificate(connection, user.id).await?,
        unread_support_message_count: count_unread_messages(connection, participation).await?,
        user,
        session,
    })
}

pub async fn find_signature_image(
    connection: &Connection,
    user_id: Uuid,
) -> AppResult<Option<SignatureImage>> {
    let value = users::find_signature_image(connection, user_id).await?;
    value.map(serde_json::from_value).transpose().map_err(AppError::internal)
}

pub async fn change_locale(state: &AppState, caller: &Caller, locale: Locale) -> AppResult<()> {
    Ok(users::update_locale(&mut *state.database.get().await?, caller.user.id, locale).await?)
}

/// Replaces the stated identity, unless a check is using it or has confirmed it.
pub async fn correct_registration(
    state: &AppState,
    caller: &Caller,
    input: &IdentityInput,
) -> AppResult<()> {
    let identity = normalize_identity(state, input)?;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            match users::lock_user(connection, caller.user.id).await?.kyc_status {
                KycStatus::None | KycStatus::Rejected => {
                    Ok(users::update_identity(connection, caller.user.id, &identity).await?)
                }
                KycStatus::Pending | KycStatus::Verified => {
                    Err(ProfileRefusal::RegistrationLocked.into())
                }
            }
        })
        .await
}

#[derive(serde::Deserialize, utoipa::ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum SignatureInput {
    /// Each stroke is a list of `[x, y]` points, at any scale, with y pointing down.
    Drawn {
        strokes: Vec<Vec<[f64; 2]>>,
    },
    Typed {
        text: String,
    },
}

pub async fn save_signature(
    state: &AppState,
    caller: &Caller,
    input: SignatureInput,
) -> AppResult<()> {
    let create_image = move || match input {
        SignatureInput::Drawn { strokes } => SignatureImage::from_strokes(&strokes),
        SignatureInput::Typed { text } => SignatureImage::from_text(&clean_line(&text)),
    };
    let image = state.cpu_pool.run(create_image).await?.map_err(convert_signature_error)?;
    let value = serde_json::to_value(image).map_err(AppError::internal)?;
    let connection = &mut *state.database.get().await?;
    users::update_signature_image(connection, caller.user.id, &value).await?;
    Ok(publish_live_event(connection, &[caller.user.id], LiveEvent::Profile).await?)
}

fn convert_signature_error(error: SignatureImageError) -> AppError {
    match error {
        SignatureImageError::Empty | SignatureImageError::TooSmall => {
            ProfileRefusal::SignatureEmpty.into()
        }
        SignatureImageError::TooManyPoints | SignatureImageError::TextTooLong => {
            ProfileRefusal::SignatureTooComplex.into()
        }
        SignatureImageError::UnsupportedCharacter(character) => {
            ProfileRefusal::SignatureCharacterUnsupported { character }.into()
        }
        SignatureImageError::InvalidCoordinate => CommonRefusal::InvalidRequest.into(),
    }
}

pub async fn list_device_sessions(state: &AppState, caller: &Caller) -> AppResult<Vec<Session>> {
    let mut sessions =
        sessions::list_sessions(&mut *state.database.get().await?, caller.user.id).await?;
    sessions.retain(|session| state.now() - session.last_seen_at < SESSION_IDLE_TIMEOUT);
    Ok(sessions)
}

pub async fn end_device_session(
    state: &AppState,
    caller: &Caller,
    session_id: Uuid,
) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    sessions::find_session(connection, session_id)
        .await?
        .filter(|(session, _)| session.user_id == Some(caller.user.id))
        .ok_or(CommonRefusal::NotFound)?;
    sessions::delete_session(connection, session_id).await?;
    // The device refetches its profile, is answered 401, and erases what it has cached.
    Ok(publish_live_event(connection, &[caller.user.id], LiveEvent::Profile).await?)
}
