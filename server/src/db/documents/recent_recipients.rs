//! The contacts that a user has sent documents to, in each account.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::upsert::excluded;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::domain::workflow::DocumentRow;
use crate::schema::{contacts, recent_recipients, users};

#[derive(Clone, Debug, Queryable)]
pub struct RecentRecipientRow {
    pub contact: String,
    /// Of the user who opened a document under this contact, while they still hold it.
    pub name: Option<String>,
}

/// Records that the sender of `document` used the contacts `values`, which must be distinct.
pub async fn upsert_recent_recipients(
    connection: &mut Connection,
    document: &DocumentRow,
    values: &[&str],
    now: DateTime<Utc>,
) -> QueryResult<()> {
    // One lock order for all transactions, so that concurrent sends cannot deadlock.
    let mut values = values.to_vec();
    values.sort_unstable();
    let create_row = |contact| {
        (
            recent_recipients::user_id.eq(document.sender_id),
            recent_recipients::account_id.eq(document.account_id),
            recent_recipients::contact.eq(contact),
            recent_recipients::used_at.eq(now),
        )
    };
    diesel::insert_into(recent_recipients::table)
        .values(values.into_iter().map(create_row).collect::<Vec<_>>())
        .on_conflict(recent_recipients::table.primary_key())
        .do_update()
        .set(recent_recipients::used_at.eq(excluded(recent_recipients::used_at)))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn update_recent_recipient_holder(
    connection: &mut Connection,
    document: &DocumentRow,
    contact: &str,
    holder_id: Uuid,
) -> QueryResult<()> {
    let row = recent_recipients::table.find((document.sender_id, document.account_id, contact));
    diesel::update(row.filter(recent_recipients::holder_id.is_distinct_from(holder_id)))
        .set(recent_recipients::holder_id.eq(holder_id))
        .execute(connection)
        .await
        .map(drop)
}

/// Returns up to `row_limit` contacts, most recently used first, and only `values` when given.
pub async fn list_recent_recipients(
    mut connection: &Connection,
    user_id: Uuid,
    account_id: Uuid,
    values: Option<&[&str]>,
    row_limit: i64,
) -> QueryResult<Vec<RecentRecipientRow>> {
    let holder_name = contacts::table
        .inner_join(users::table)
        .filter(contacts::value.eq(recent_recipients::contact))
        .filter(contacts::user_id.nullable().eq(recent_recipients::holder_id))
        .select(users::name)
        .single_value();
    let mut rows = recent_recipients::table
        .filter(recent_recipients::user_id.eq(user_id))
        .filter(recent_recipients::account_id.eq(account_id))
        .select((recent_recipients::contact, holder_name))
        .into_boxed();
    if let Some(values) = values {
        rows = rows.filter(recent_recipients::contact.eq_any(values));
    }
    rows.order((recent_recipients::used_at.desc(), recent_recipients::contact))
        .limit(row_limit)
        .load(&mut connection)
        .await
}

/// Forgets a mistyped contact. One whose holder has opened a document is real, and stays.
pub async fn delete_unconfirmed_recent_recipient(
    connection: &mut Connection,
    document: &DocumentRow,
    contact: &str,
) -> QueryResult<()> {
    let row = recent_recipients::table.find((document.sender_id, document.account_id, contact));
    diesel::delete(row.filter(recent_recipients::holder_id.is_null()))
        .execute(connection)
        .await
        .map(drop)
}

/// Deletes the user's own recent recipients, and the user from those of others.
pub async fn delete_recent_recipients(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<()> {
    let rows = recent_recipients::table.filter(
        recent_recipients::user_id.eq(user_id).or(recent_recipients::holder_id.eq(user_id)),
    );
    diesel::delete(rows).execute(connection).await.map(drop)
}
