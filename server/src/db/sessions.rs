use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use super::users::User;
use crate::schema::{sessions, users};

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = sessions)]
pub struct Session {
    pub id: Uuid,
    /// `None` until the person registers.
    pub user_id: Option<Uuid>,
    /// The contact that the session signed in with.
    pub contact: String,
    /// Whether the server still awaits the PIN.
    pub is_locked: bool,
    pub device_name: Option<String>,
    pub biometric_secret_hash: Option<Vec<u8>>,
    pub created_at: DateTime<Utc>,
    pub last_seen_at: DateTime<Utc>,
}

pub async fn insert_session(connection: &mut Connection, session: &Session) -> QueryResult<()> {
    diesel::insert_into(sessions::table).values(session).execute(connection).await.map(drop)
}

pub async fn find_session(
    connection: &mut Connection,
    id: Uuid,
) -> QueryResult<Option<(Session, Option<User>)>> {
    sessions::table
        .find(id)
        .left_join(users::table)
        .select((Session::as_select(), Option::<User>::as_select()))
        .first(connection)
        .await
        .optional()
}

/// Returns the user's sessions, most recently used first.
pub async fn list_sessions(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<Session>> {
    sessions::table
        .filter(sessions::user_id.eq(user_id))
        .order(sessions::last_seen_at.desc())
        .load(connection)
        .await
}

pub async fn update_last_seen(
    connection: &mut Connection,
    id: Uuid,
    now: DateTime<Utc>,
) -> QueryResult<()> {
    diesel::update(sessions::table.find(id))
        .set(sessions::last_seen_at.eq(now))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn update_user_id(
    connection: &mut Connection,
    id: Uuid,
    user_id: Uuid,
) -> QueryResult<()> {
    diesel::update(sessions::table.find(id))
        .set(sessions::user_id.eq(user_id))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn unlock_session(connection: &mut Connection, id: Uuid) -> QueryResult<()> {
    diesel::update(sessions::table.find(id))
        .set(sessions::is_locked.eq(false))
        .execute(connection)
        .await
        .map(drop)
}

/// Makes every session of the user except `kept_id` ask for the PIN again.
pub async fn lock_other_sessions(
    connection: &mut Connection,
    user_id: Uuid,
    kept_id: Uuid,
) -> QueryResult<()> {
    diesel::update(
        sessions::table.filter(sessions::user_id.eq(user_id)).filter(sessions::id.ne(kept_id)),
    )
    .set(sessions::is_locked.eq(true))
    .execute(connection)
    .await
    .map(drop)
}

pub async fn update_biometric_secret_hash(
    connection: &mut Connection,
    id: Uuid,
    hash: Option<Vec<u8>>,
) -> QueryResult<()> {
    diesel::update(sessions::table.find(id))
        .set(sessions::biometric_secret_hash.eq(hash))
        .execute(connection)
        .await
        .map(drop)
}

/// Turns biometric confirmation off on all of the user's devices.
pub async fn clear_biometric_secrets(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<()> {
    diesel::update(sessions::table.filter(sessions::user_id.eq(user_id)))
        .set(sessions::biometric_secret_hash.eq(None::<Vec<u8>>))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn delete_session(connection: &mut Connection, id: Uuid) -> QueryResult<()> {
    diesel::delete(sessions::table.find(id)).execute(connection).await.map(drop)
}

pub async fn delete_other_sessions(
    connection: &mut Connection,
    user_id: Uuid,
    kept_id: Uuid,
) -> QueryResult<()> {
    diesel::delete(
        sessions::table.filter(sessions::user_id.eq(user_id)).filter(sessions::id.ne(kept_id)),
    )
    .execute(connection)
    .await
    .map(drop)
}

pub async fn delete_sessions_idle_since(
    connection: &mut Connection,
    cutoff: DateTime<Utc>,
) -> QueryResult<()> {
    diesel::delete(sessions::table.filter(sessions::last_seen_at.lt(cutoff)))
        .execute(connection)
        .await
        .map(drop)
}

/// Ends the user's sessions that signed in with `contact`, except `kept_id`, which moves to
/// `next_contact`.
pub async fn detach_contact(
    connection: &mut Connection,
    user_id: Uuid,
    contact: &str,
    kept_id: Uuid,
    next_contact: &str,
) -> QueryResult<()> {
    let affected =
        sessions::table.filter(sessions::user_id.eq(user_id)).filter(sessions::contact.eq(contact));
    diesel::update(affected.filter(sessions::id.eq(kept_id)))
        .set(sessions::contact.eq(next_contact))
        .execute(connection)
        .await?;
    diesel::delete(affected).execute(connection).await.map(drop)
}
