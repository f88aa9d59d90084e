//! Support conversations: one per user.

use chrono::{DateTime, Utc};
use diesel::dsl::{count_star, exists, not};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::schema::{support_messages as messages, users};

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = messages)]
pub struct Message {
    pub id: Uuid,
    /// The user whose conversation this is.
    pub user_id: Uuid,
    pub author_id: Uuid,
    pub is_from_staff: bool,
    pub body: String,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Queryable)]
pub struct AuthoredMessage {
    pub message: Message,
    pub author_name: String,
}

/// Returns `false`, and changes nothing, if a message with that id is stored.
pub async fn insert_message(connection: &mut Connection, message: &Message) -> QueryResult<bool> {
    let insert = diesel::insert_into(messages::table).values(message).on_conflict_do_nothing();
    Ok(insert.execute(connection).await? == 1)
}

pub async fn get_message(connection: &mut Connection, id: Uuid) -> QueryResult<Message> {
    messages::table.find(id).first(connection).await
}

pub async fn has_messages(connection: &mut Connection, user_id: Uuid) -> QueryResult<bool> {
    let conversation = messages::table.filter(messages::user_id.eq(user_id));
    diesel::select(exists(conversation)).get_result(connection).await
}

/// Returns the conversation, oldest first.
pub async fn list_messages(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<AuthoredMessage>> {
    messages::table
        .inner_join(users::table.on(users::id.eq(messages::author_id)))
        .filter(messages::user_id.eq(user_id))
        .order(messages::created_at)
        .select((Message::as_select(), users::name))
        .load(connection)
        .await
}

/// Returns the last message of the `limit` conversations that most need an answer: those with
/// unread messages, then the most recent.
pub async fn list_last_messages(
    connection: &mut Connection,
    limit: i64,
) -> QueryResult<Vec<AuthoredMessage>> {
    let other = diesel::alias!(crate::schema::support_messages as other);
    let (other_id, other_time) = other.fields((messages::id, messages::created_at));
    let wins_tie = other_time.eq(messages::created_at).and(other_id.gt(messages::id));
    let later_messages = other
        .filter(other.field(messages::user_id).eq(messages::user_id))
        .filter(other_time.gt(messages::created_at).or(wins_tie))
        .select(other_id);
    messages::table
        .inner_join(users::table.on(users::id.eq(messages::author_id)))
        .filter(not(exists(later_messages)))
        .order((messages::is_read.or(messages::is_from_staff), messages::created_at.desc()))
        .limit(limit)
        .select((Message::as_select(), users::name))
        .load(connection)
        .await
}

/// Returns `(user_id, count)` for those of `user_ids` with unread messages from the given side.
pub async fn count_unread_messages(
    connection: &mut Connection,
    user_ids: &[Uuid],
    is_from_staff: bool,
) -> QueryResult<Vec<(Uuid, i64)>> {
    messages::table
        .filter(messages::user_id.eq_any(user_ids))
        .filter(messages::is_from_staff.eq(is_from_staff))
        .filter(messages::is_read.eq(false))
        .group_by(messages::user_id)
        .select((messages::user_id, count_star()))
        .load(connection)
        .await
}

/// Marks the messages from the given side as read. Returns how many were unread.
pub async fn mark_messages_read(
    connection: &mut Connection,
    user_id: Uuid,
    is_from_staff: bool,
) -> QueryResult<usize> {
    diesel::update(messages::table)
        .filter(messages::user_id.eq(user_id))
        .filter(messages::is_from_staff.eq(is_from_staff))
        .filter(messages::is_read.eq(false))
        .set(messages::is_read.eq(true))
        .execute(connection)
        .await
}
