//! The contacts that a user has sent documents to, in each account.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::upsert::excluded;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::DocumentRow;
use crate::db::Connection;
use crate::db::schema::recent_recipients;

#[derive(Clone, Debug, Queryable, Selectable)]
#[diesel(table_name = recent_recipients)]
pub struct RecentRecipientRow {
    pub contact: String,
    pub name: Option<String>,
}

/// Records that the sender of `document` used `contacts`, which must be distinct.
pub async fn upsert_recent_recipients(
    connection: &mut Connection,
    document: &DocumentRow,
    contacts: &[&str],
    now: DateTime<Utc>,
) -> QueryResult<()> {
    // One lock order for all transactions, so that concurrent sends cannot deadlock.
    let mut contacts = contacts.to_vec();
    contacts.sort_unstable();
    let create_row = |contact| {
        (
            recent_recipients::user_id.eq(document.sender_id),
            recent_recipients::account_id.eq(document.account_id),
            recent_recipients::contact.eq(contact),
            recent_recipients::used_at.eq(now),
        )
    };
    diesel::insert_into(recent_recipients::table)
        .values(contacts.into_iter().map(create_row).collect::<Vec<_>>())
        .on_conflict(recent_recipients::table.primary_key())
        .do_update()
        .set(recent_recipients::used_at.eq(excluded(recent_recipients::used_at)))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn update_recent_recipient_name(
    connection: &mut Connection,
    document: &DocumentRow,
    contact: &str,
    name: &str,
) -> QueryResult<()> {
    let row = recent_recipients::table.find((document.sender_id, document.account_id, contact));
    diesel::update(row.filter(recent_recipients::name.is_distinct_from(name)))
        .set(recent_recipients::name.eq(name))
        .execute(connection)
        .await
        .map(drop)
}

/// Returns the `row_limit` most recently used contacts.
pub async fn list_recent_recipients(
    connection: &mut Connection,
    user_id: Uuid,
    account_id: Uuid,
    row_limit: i64,
) -> QueryResult<Vec<RecentRecipientRow>> {
    recent_recipients::table
        .filter(recent_recipients::user_id.eq(user_id))
        .filter(recent_recipients::account_id.eq(account_id))
        .order((recent_recipients::used_at.desc(), recent_recipients::contact))
        .limit(row_limit)
        .select(RecentRecipientRow::as_select())
        .load(connection)
        .await
}

/// Returns those of `contacts` that the user has sent to before.
pub async fn find_recent_recipients(
    connection: &mut Connection,
    user_id: Uuid,
    account_id: Uuid,
    contacts: &[&str],
) -> QueryResult<Vec<RecentRecipientRow>> {
    recent_recipients::table
        .filter(recent_recipients::user_id.eq(user_id))
        .filter(recent_recipients::account_id.eq(account_id))
        .filter(recent_recipients::contact.eq_any(contacts))
        .select(RecentRecipientRow::as_select())
        .load(connection)
        .await
}

/// Forgets a mistyped contact. One whose holder has opened a document is real, and stays.
pub async fn delete_unnamed_recent_recipient(
    connection: &mut Connection,
    document: &DocumentRow,
    contact: &str,
) -> QueryResult<()> {
    let row = recent_recipients::table.find((document.sender_id, document.account_id, contact));
    diesel::delete(row.filter(recent_recipients::name.is_null()))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn delete_recent_recipients(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<()> {
    let rows = recent_recipients::table.filter(recent_recipients::user_id.eq(user_id));
    diesel::delete(rows).execute(connection).await.map(drop)
}
