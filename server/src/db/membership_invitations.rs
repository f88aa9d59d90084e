//! Open invitations to join an organisation.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::domain::account::AccountRole;
use crate::schema::{accounts, membership_invitations as invitations, users};

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = invitations)]
pub struct Invitation {
    pub id: Uuid,
    pub account_id: Uuid,
    pub contact: String,
    pub role: AccountRole,
    pub inviter_id: Uuid,
    pub created_at: DateTime<Utc>,
}

#[derive(Queryable)]
pub struct ReceivedInvitation {
    pub id: Uuid,
    pub organisation_name: String,
    pub inviter_name: String,
    pub role: AccountRole,
}

/// Returns `false`, and changes nothing, if the contact is already invited to that account.
pub async fn insert_invitation(
    connection: &mut Connection,
    invitation: &Invitation,
) -> QueryResult<bool> {
    let insert =
        diesel::insert_into(invitations::table).values(invitation).on_conflict_do_nothing();
    Ok(insert.execute(connection).await? == 1)
}

pub async fn list_sent_invitations(
    connection: &mut Connection,
    account_id: Uuid,
) -> QueryResult<Vec<Invitation>> {
    invitations::table
        .filter(invitations::account_id.eq(account_id))
        .order(invitations::created_at)
        .load(connection)
        .await
}

pub async fn list_received_invitations(
    connection: &mut Connection,
    contacts: &[String],
) -> QueryResult<Vec<ReceivedInvitation>> {
    invitations::table
        .inner_join(accounts::table)
        .inner_join(users::table)
        .filter(invitations::contact.eq_any(contacts))
        .order(invitations::created_at)
        .select((invitations::id, accounts::name, users::name, invitations::role))
        .load(connection)
        .await
}

/// Deletes and returns the invitation, if it is addressed to one of `contacts`.
pub async fn take_received_invitation(
    connection: &mut Connection,
    id: Uuid,
    contacts: &[String],
) -> QueryResult<Option<Invitation>> {
    diesel::delete(invitations::table.find(id).filter(invitations::contact.eq_any(contacts)))
        .get_result(connection)
        .await
        .optional()
}

/// Deletes and returns the invitation, if `account_id` sent it.
pub async fn take_sent_invitation(
    connection: &mut Connection,
    id: Uuid,
    account_id: Uuid,
) -> QueryResult<Option<Invitation>> {
    diesel::delete(invitations::table.find(id).filter(invitations::account_id.eq(account_id)))
        .get_result(connection)
        .await
        .optional()
}

/// Deletes the account's invitations that `user_id` sent or that `contacts` received, so that
/// none of them can restore access that the member has lost.
pub async fn delete_invitations_of_member(
    connection: &mut Connection,
    account_id: Uuid,
    user_id: Uuid,
    contacts: &[String],
) -> QueryResult<()> {
    let is_involved = invitations::inviter_id.eq(user_id).or(invitations::contact.eq_any(contacts));
    diesel::delete(
        invitations::table.filter(invitations::account_id.eq(account_id)).filter(is_involved),
    )
    .execute(connection)
    .await
    .map(drop)
}
