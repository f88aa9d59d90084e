//! Verified contacts.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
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
pub async fn list_contacts(connection: &mut Connection, user_id: Uuid) -> QueryResult<Vec<String>> {
    contacts::table
        .filter(contacts::user_id.eq(user_id))
        .order((contacts::verified_at, contacts::value))
        .select(contacts::value)
        .load(connection)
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
