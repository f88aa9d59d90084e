//! Queries that find documents by something other than their id. Lists of ids are sorted, so that
//! transactions that lock several documents do so in one order.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::domain::workflow::RunState;
use crate::schema::{account_members, contacts, documents, recipients, users, workflow_runs};

/// A user who has verified a contact.
#[derive(Queryable)]
pub struct ContactHolderRow {
    pub contact: String,
    pub user_id: Uuid,
    pub personal_account_id: Uuid,
    pub is_member: bool,
}

/// Returns the holders of `values`, and whether each is a member of `account_id`.
pub async fn list_contact_holders(
    connection: &mut Connection,
    values: &[&str],
    account_id: Uuid,
) -> QueryResult<Vec<ContactHolderRow>> {
    let membership = account_members::table
        .filter(account_members::account_id.eq(account_id))
        .filter(account_members::user_id.eq(users::id));
    contacts::table
        .inner_join(users::table)
        .filter(contacts::value.eq_any(values))
        .select((
            contacts::value,
            users::id,
            users::personal_account_id,
            diesel::dsl::exists(membership),
        ))
        .load(connection)
        .await
}

/// Serializes the transactions that lock the same `key`, which need not name an existing row.
pub async fn lock_key(connection: &mut Connection, key: &str) -> QueryResult<()> {
    diesel::sql_query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))")
        .bind::<diesel::sql_types::Text, _>(key)
        .execute(connection)
        .await
        .map(drop)
}

pub async fn find_id_by_draft_id(
    connection: &mut Connection,
    sender_id: Uuid,
    draft_id: Uuid,
) -> QueryResult<Option<Uuid>> {
    documents::table
        .filter(documents::sender_id.eq(sender_id).and(documents::draft_id.eq(draft_id)))
        .select(documents::id)
        .first(connection)
        .await
        .optional()
}

pub async fn find_id_by_status_token(
    connection: &mut Connection,
    token: &str,
) -> QueryResult<Option<Uuid>> {
    if !is_token(token) {
        return Ok(None);
    }
    workflow_runs::table
        .filter(workflow_runs::status_token.eq(token))
        .select(workflow_runs::document_id)
        .first(connection)
        .await
        .optional()
}

pub async fn find_id_by_invitation_token(
    connection: &mut Connection,
    token: &str,
) -> QueryResult<Option<Uuid>> {
    if !is_token(token) {
        return Ok(None);
    }
    recipients::table
        .filter(recipients::invitation_token.eq(token))
        .select(recipients::document_id)
        .first(connection)
        .await
        .optional()
}

/// Keeps text that PostgreSQL would reject, such as NUL, out of a lookup.
fn is_token(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_hexdigit())
}

/// Lists the documents with a step for `contact` that no user holds.
pub async fn list_ids_by_unlinked_contact(
    connection: &mut Connection,
    contact: &str,
) -> QueryResult<Vec<Uuid>> {
    recipients::table
        .filter(recipients::contact.eq(contact).and(recipients::user_id.is_null()))
        .select(recipients::document_id)
        .distinct()
        .order(recipients::document_id)
        .load(connection)
        .await
}

/// Lists the documents that the user sent or received in `account_id`.
pub async fn list_ids_by_party(
    connection: &mut Connection,
    user_id: Uuid,
    account_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    let sent_ids = documents::table
        .filter(documents::sender_id.eq(user_id).and(documents::account_id.eq(account_id)))
        .select(documents::id);
    let received_ids = recipients::table
        .filter(recipients::user_id.eq(user_id).and(recipients::account_id.eq(account_id)))
        .select(recipients::document_id);
    let mut ids: Vec<Uuid> = sent_ids.union(received_ids).load(connection).await?;
    ids.sort_unstable();
    Ok(ids)
}

/// Lists the documents in which the user holds a step, in any account.
pub async fn list_ids_by_recipient(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    recipients::table
        .filter(recipients::user_id.eq(user_id))
        .select(recipients::document_id)
        .distinct()
        .order(recipients::document_id)
        .load(connection)
        .await
}

/// Lists the documents that the user is the sender of, in any account.
pub async fn list_ids_by_sender(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    documents::table
        .filter(documents::sender_id.eq(user_id))
        .select(documents::id)
        .order(documents::id)
        .load(connection)
        .await
}

/// Lists the documents whose deadline or next automatic reminder has come.
pub async fn list_due_ids(
    connection: &mut Connection,
    now: DateTime<Utc>,
) -> QueryResult<Vec<Uuid>> {
    let overdue_ids = workflow_runs::table
        .filter(workflow_runs::state.eq(RunState::InProgress).and(workflow_runs::deadline.le(now)))
        .select(workflow_runs::document_id);
    let reminder_ids = recipients::table
        .filter(recipients::next_reminder_at.le(now))
        .select(recipients::document_id);
    overdue_ids.union(reminder_ids).load(connection).await
}

/// Lists up to `row_limit` ids that follow `previous_id`.
pub async fn list_ids_after(
    connection: &mut Connection,
    previous_id: Uuid,
    row_limit: i64,
) -> QueryResult<Vec<Uuid>> {
    documents::table
        .filter(documents::id.gt(previous_id))
        .order(documents::id)
        .limit(row_limit)
        .select(documents::id)
        .load(connection)
        .await
}
