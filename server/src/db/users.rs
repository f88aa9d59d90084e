use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use super::contacts::clear_unlock_attempts;
use crate::domain::pin::PinAttempts;
use crate::domain::user::KycStatus;
use crate::localization::Locale;
use crate::schema::{contacts, users};

/// A user without the signature image, which is large and rarely needed.
#[derive(Clone, Queryable, Selectable)]
#[diesel(table_name = users)]
pub struct User {
    pub id: Uuid,
    pub personal_account_id: Uuid,
    pub name: String,
    pub national_id_masked: String,
    pub national_id_hash: Vec<u8>,
    /// `None` once the user is deleted.
    pub date_of_birth: Option<NaiveDate>,
    pub unverified_contact: Option<String>,
    pub locale: Locale,
    pub kyc_status: KycStatus,
    pub is_staff: bool,
    pub pin_hash: Option<String>,
    pub failed_pin_count: i32,
    pub signing_locked_until: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl User {
    /// Returns the PIN counter that the user's unlocked sessions share.
    pub fn get_pin_attempts(&self) -> PinAttempts {
        PinAttempts { failed_count: self.failed_pin_count, locked_until: self.signing_locked_until }
    }
}

/// What a person states about themself, and the identity check compares with their card.
#[derive(Insertable, AsChangeset)]
#[diesel(table_name = users)]
pub struct IdentityColumns {
    pub name: String,
    pub national_id_masked: String,
    pub national_id_hash: Vec<u8>,
    pub date_of_birth: NaiveDate,
}

#[derive(Insertable)]
#[diesel(table_name = users)]
pub struct NewUser {
    pub id: Uuid,
    pub personal_account_id: Uuid,
    #[diesel(embed)]
    pub identity: IdentityColumns,
    pub unverified_contact: Option<String>,
    pub locale: Locale,
    pub created_at: DateTime<Utc>,
}

pub async fn insert_user(connection: &mut Connection, user: &NewUser) -> QueryResult<User> {
    diesel::insert_into(users::table)
        .values(user)
        .returning(User::as_returning())
        .get_result(connection)
        .await
}

pub async fn get_user(mut connection: &Connection, id: Uuid) -> QueryResult<User> {
    users::table.find(id).select(User::as_select()).first(&mut connection).await
}

/// Returns the user, and holds the row against other changes until the transaction ends.
pub async fn lock_user(connection: &mut Connection, id: Uuid) -> QueryResult<User> {
    users::table.find(id).select(User::as_select()).for_no_key_update().first(connection).await
}

/// Returns the user who has verified `contact`.
pub async fn find_user_by_contact(
    connection: &mut Connection,
    contact: &str,
) -> QueryResult<Option<User>> {
    contacts::table
        .find(contact)
        .inner_join(users::table)
        .select(User::as_select())
        .first(connection)
        .await
        .optional()
}

pub async fn list_staff_ids(connection: &mut Connection) -> QueryResult<Vec<Uuid>> {
    users::table.filter(users::is_staff).select(users::id).load(connection).await
}

pub async fn update_identity(
    connection: &mut Connection,
    id: Uuid,
    identity: &IdentityColumns,
) -> QueryResult<()> {
    diesel::update(users::table.find(id)).set(identity).execute(connection).await.map(drop)
}

pub async fn update_locale(
    connection: &mut Connection,
    id: Uuid,
    locale: Locale,
) -> QueryResult<()> {
    diesel::update(users::table.find(id))
        .set(users::locale.eq(locale))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn update_kyc_status(
    connection: &mut Connection,
    id: Uuid,
    status: KycStatus,
) -> QueryResult<()> {
    diesel::update(users::table.find(id))
        .set(users::kyc_status.eq(status))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn update_staff_role(
    connection: &mut Connection,
    id: Uuid,
    is_staff: bool,
) -> QueryResult<()> {
    diesel::update(users::table.find(id))
        .set(users::is_staff.eq(is_staff))
        .execute(connection)
        .await
        .map(drop)
}

/// Clears the user's unverified contact if it is `contact`.
pub async fn clear_unverified_contact(
    connection: &mut Connection,
    id: Uuid,
    contact: &str,
) -> QueryResult<()> {
    diesel::update(users::table.find(id).filter(users::unverified_contact.eq(contact)))
        .set(users::unverified_contact.eq(None::<String>))
        .execute(connection)
        .await
        .map(drop)
}

/// Stores a new PIN hash and clears every lockout.
pub async fn update_pin_hash(
    connection: &mut Connection,
    id: Uuid,
    pin_hash: &str,
) -> QueryResult<()> {
    diesel::update(users::table.find(id))
        .set(users::pin_hash.eq(pin_hash))
        .execute(connection)
        .await?;
    update_pin_attempts(connection, id, PinAttempts::default()).await?;
    clear_unlock_attempts(connection, id).await
}

pub async fn update_pin_attempts(
    connection: &mut Connection,
    id: Uuid,
    attempts: PinAttempts,
) -> QueryResult<()> {
    diesel::update(users::table.find(id))
        .set((
            users::failed_pin_count.eq(attempts.failed_count),
            users::signing_locked_until.eq(attempts.locked_until),
        ))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn find_signature_image(
    mut connection: &Connection,
    id: Uuid,
) -> QueryResult<Option<serde_json::Value>> {
    users::table.find(id).select(users::signature_image).first(&mut connection).await
}

pub async fn update_signature_image(
    connection: &mut Connection,
    id: Uuid,
    image: &serde_json::Value,
) -> QueryResult<()> {
    diesel::update(users::table.find(id))
        .set(users::signature_image.eq(image))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn list_names(
    connection: &mut Connection,
    ids: &[Uuid],
) -> QueryResult<Vec<(Uuid, String)>> {
    users::table
        .filter(users::id.eq_any(ids))
        .select((users::id, users::name))
        .load(connection)
        .await
}
