//! Verified contacts.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::domain::pin::PinAttempts;
use crate::schema::contacts;

/// Returns `false`, and changes nothing, if some user already has `contact`.
pub async fn insert_contact(
    connection: &mut Connection,
    user_id: Uuid,
    contact: &str,
    now: DateTime<Utc>,
) -> QueryResult<bool> {
    let row_count = diesel::insert_into(contacts::table)
        .values((
            contacts::value.eq(contact),
            contacts::user_id.eq(user_id),
            contacts::verified_at.eq(now),
        ))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    Ok(row_count == 1)
}

/// Returns the user's verified contacts, oldest first.
pub async fn list_contacts(mut connection: &Connection, user_id: Uuid) -> QueryResult<Vec<String>> {
    contacts::table
        .filter(contacts::user_id.eq(user_id))
        .order((contacts::verified_at, contacts::value))
        .select(contacts::value)
        .load(&mut connection)
        .await
}

pub async fn delete_contact(
    connection: &mut Connection,
    user_id: Uuid,
    contact: &str,
) -> QueryResult<()> {
    diesel::delete(contacts::table.find(contact).filter(contacts::user_id.eq(user_id)))
        .execute(connection)
        .await
        .map(drop)
}

/// Returns the PIN counter of the locked sessions that signed in with `contact`.
pub async fn find_unlock_attempts(
    connection: &mut Connection,
    contact: &str,
) -> QueryResult<Option<PinAttempts>> {
    let columns = (contacts::failed_unlock_count, contacts::unlock_locked_until);
    let row = contacts::table.find(contact).select(columns).first(connection).await.optional()?;
    Ok(row.map(|(failed_count, locked_until)| PinAttempts { failed_count, locked_until }))
}

pub async fn update_unlock_attempts(
    connection: &mut Connection,
    contact: &str,
    attempts: PinAttempts,
) -> QueryResult<()> {
    diesel::update(contacts::table.find(contact))
        .set((
            contacts::failed_unlock_count.eq(attempts.failed_count),
            contacts::unlock_locked_until.eq(attempts.locked_until),
        ))
        .execute(connection)
        .await
        .map(drop)
}

pub(super) async fn clear_unlock_attempts(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<()> {
    diesel::update(contacts::table.filter(contacts::user_id.eq(user_id)))
        .set((
            contacts::failed_unlock_count.eq(0),
            contacts::unlock_locked_until.eq(None::<DateTime<Utc>>),
        ))
        .execute(connection)
        .await
        .map(drop)
}
