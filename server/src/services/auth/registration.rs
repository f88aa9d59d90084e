//! Turns a session with a verified contact into a user with a Personal account.

use chrono::NaiveDate;
use diesel_async::AsyncConnection;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuthRefusal;
use crate::db::accounts::{self, Account};
use crate::db::sessions::{self, Session};
use crate::db::users::{self, IdentityColumns, NewUser, User};
use crate::domain::account::{AccountRole, AccountType};
use crate::domain::contact::{Channel, get_channel, normalize_email, normalize_phone};
use crate::domain::user::{
    check_date_of_birth, mask_national_id, normalize_name, normalize_national_id,
};
use crate::error::{AppResult, FieldContext};
use crate::localization::Locale;
use crate::services::AppState;
use crate::services::contacts::attach_contact;

pub const NATIONAL_ID_KEY_PURPOSE: &str = "national id";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentityInput {
    pub name: String,
    pub national_id: String,
    #[serde(rename = "dob")]
    pub date_of_birth: NaiveDate,
}

#[derive(Deserialize, ToSchema)]
#[schema(as = Registration)]
pub struct RegistrationInput {
    #[serde(flatten)]
    pub identity: IdentityInput,
    pub email: String,
    pub phone: String,
}

/// Returns the keyed hash that stands in for the 16 digits, which are never stored.
pub fn hash_national_id(state: &AppState, national_id: &str) -> Vec<u8> {
    state.keyring.compute_keyed_hash(NATIONAL_ID_KEY_PURPOSE, national_id)
}

pub fn normalize_identity(state: &AppState, input: &IdentityInput) -> AppResult<IdentityColumns> {
    let name = normalize_name(&input.name).for_field("name")?;
    let national_id = normalize_national_id(&input.national_id).for_field("nationalId")?;
    Ok(IdentityColumns {
        name,
        national_id_masked: mask_national_id(&national_id),
        national_id_hash: hash_national_id(state, &national_id),
        date_of_birth: check_date_of_birth(input.date_of_birth, state.now().date_naive())
            .for_field("dob")?,
    })
}

pub async fn register_user(
    state: &AppState,
    session: &Session,
    locale: Locale,
    input: &RegistrationInput,
) -> AppResult<User> {
    if session.user_id.is_some() {
        return Err(AuthRefusal::AlreadyRegistered.into());
    }
    let now = state.now();
    let account = Account {
        id: Uuid::new_v4(),
        account_type: AccountType::Personal,
        name: String::new(),
        created_at: now,
    };
    let new_user = NewUser {
        id: Uuid::new_v4(),
        personal_account_id: account.id,
        identity: normalize_identity(state, &input.identity)?,
        unverified_contact: Some(pick_unverified_contact(&session.contact, input)?),
        locale,
        created_at: now,
    };
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            accounts::insert_account(connection, &account).await?;
            let user = users::insert_user(connection, &new_user).await?;
            accounts::insert_member(connection, account.id, user.id, AccountRole::Owner, now)
                .await?;
            attach_contact(connection, state, user.id, &session.contact).await?;
            sessions::update_user_id(connection, session.id, user.id).await?;
            Ok(user)
        })
        .await
}

/// Returns the form's other contact, after checking that the form holds `verified_contact`.
fn pick_unverified_contact(verified_contact: &str, input: &RegistrationInput) -> AppResult<String> {
    let email = normalize_email(&input.email).for_field("email")?;
    let phone = normalize_phone(&input.phone).for_field("phone")?;
    let (field, stated_contact, other_contact) = match get_channel(verified_contact) {
        Channel::Email => ("email", email, phone),
        Channel::Sms => ("phone", phone, email),
    };
    if stated_contact != verified_contact {
        return Err(AuthRefusal::SessionContactMissing { contact: verified_contact.to_owned() })
            .for_field(field);
    }
    Ok(other_contact)
}
