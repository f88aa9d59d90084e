//! Creates ready-to-use users through the real services.

use absah_pades::SignatureImage;
use absah_server::db::sessions::unlock_session;
use absah_server::db::users::{
    find_user_by_contact, get_user, update_kyc_status, update_signature_image, update_staff_role,
};
use absah_server::domain::contact::{normalize_contact, normalize_email};
use absah_server::domain::user::KycStatus;
use absah_server::error::{AppError, AppResult, CommonRefusal};
use absah_server::localization::Locale;
use absah_server::services::AppState;
use absah_server::services::auth::{self, Caller, Client, IdentityInput, RegistrationInput};
use absah_server::services::certificates::issue_certificate;
use absah_server::services::contacts::attach_contact;
use absah_server::services::kyc::enroll_face;
use chrono::NaiveDate;
use diesel_async::AsyncConnection;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::fakes::FakeKycChecker;

pub const TEST_PIN: &str = "246813";
const DEVICE_NAME: &str = "Test login";
/// Registration needs a phone number. This one stays unverified, so users can share it.
const UNVERIFIED_PHONE: &str = "+6281200000000";
const DATE_OF_BIRTH: NaiveDate = NaiveDate::from_ymd_opt(1990, 8, 5).expect("the date is valid");

#[derive(Clone, Deserialize)]
#[serde(rename_all = "camelCase", default)]
pub struct NewTestUser {
    pub name: String,
    pub email: String,
    /// A second verified contact.
    pub phone: Option<String>,
    /// Random unless given.
    pub national_id: Option<String>,
    pub is_verified: bool,
    pub is_staff: bool,
    pub locale: Locale,
}

impl Default for NewTestUser {
    fn default() -> Self {
        Self {
            name: String::new(),
            email: String::new(),
            phone: None,
            national_id: None,
            is_verified: true,
            is_staff: false,
            locale: Locale::En,
        }
    }
}

/// An unlocked session.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TestSession {
    pub token: String,
    pub user_id: Uuid,
    pub account_id: Uuid,
}

impl TestSession {
    /// Returns the caller that services expect, acting for `self.account_id`.
    pub async fn load_caller(&self, state: &AppState) -> AppResult<Caller> {
        let session = auth::authenticate_token(state, &self.token).await?;
        auth::resolve_caller(state, session, Some(self.account_id), Client::default()).await
    }
}

/// Registers a user with the PIN [`TEST_PIN`] and a typed signature.
pub async fn create_test_user(state: &AppState, user: &NewTestUser) -> AppResult<TestSession> {
    let session = register_test_user(state, user).await?;
    auth::set_first_pin(state, &session.load_caller(state).await?, TEST_PIN).await?;

    let connection = &mut *state.database.get().await?;
    let image = SignatureImage::from_text(&user.name)
        .or_else(|_| SignatureImage::from_text("Absah"))
        .map_err(AppError::internal)?;
    update_signature_image(
        connection,
        session.user_id,
        &serde_json::to_value(image).map_err(AppError::internal)?,
    )
    .await?;
    update_staff_role(connection, session.user_id, user.is_staff).await?;
    if let Some(phone) = &user.phone {
        attach_contact(connection, state, session.user_id, &normalize_contact(phone)?).await?;
    }
    if user.is_verified {
        update_kyc_status(connection, session.user_id, KycStatus::Verified).await?;
        enroll_face(connection, state, session.user_id, &FakeKycChecker::create_face()).await?;
        let name = get_user(connection, session.user_id).await?.name;
        connection
            .transaction(async |connection| {
                issue_certificate(connection, state, session.user_id, &name).await
            })
            .await?;
    }
    Ok(session)
}

async fn register_test_user(state: &AppState, user: &NewTestUser) -> AppResult<TestSession> {
    let email = normalize_email(&user.email)?;
    let token = auth::create_session(
        &mut *state.database.get().await?,
        state,
        &email,
        None,
        Some(DEVICE_NAME.to_owned()),
    )
    .await?;
    let national_id = user
        .national_id
        .clone()
        .unwrap_or_else(|| format!("3273{:012}", Uuid::new_v4().as_u128() % 10_u128.pow(12)));
    let input = RegistrationInput {
        identity: IdentityInput {
            name: user.name.clone(),
            national_id,
            date_of_birth: DATE_OF_BIRTH,
        },
        email,
        phone: user.phone.clone().unwrap_or_else(|| UNVERIFIED_PHONE.to_owned()),
    };
    let session = auth::authenticate_token(state, &token).await?.session;
    let registered = auth::register_user(state, &session, user.locale, &input).await?;
    Ok(TestSession { token, user_id: registered.id, account_id: registered.personal_account_id })
}

/// Starts an unlocked session for the user who has `contact`, without an OTP or a PIN.
pub async fn create_test_session(state: &AppState, contact: &str) -> AppResult<TestSession> {
    let contact = normalize_contact(contact)?;
    let user = find_user_by_contact(&mut *state.database.get().await?, &contact)
        .await?
        .ok_or(CommonRefusal::NotFound)?;
    let token = auth::create_session(
        &mut *state.database.get().await?,
        state,
        &contact,
        Some(&user),
        Some(DEVICE_NAME.to_owned()),
    )
    .await?;
    let session = auth::authenticate_token(state, &token).await?.session;
    unlock_session(&mut *state.database.get().await?, session.id).await?;
    Ok(TestSession { token, user_id: user.id, account_id: user.personal_account_id })
}
