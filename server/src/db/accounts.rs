//! Accounts and their members.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::domain::account::{AccountRole, AccountType};
use crate::schema::{account_members, accounts, users};

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = accounts)]
pub struct Account {
    pub id: Uuid,
    pub account_type: AccountType,
    /// Empty for a Personal account, which goes by its user's name.
    pub name: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Queryable)]
pub struct Member {
    pub user_id: Uuid,
    pub name: String,
    pub role: AccountRole,
}

pub async fn insert_account(connection: &mut Connection, account: &Account) -> QueryResult<()> {
    diesel::insert_into(accounts::table).values(account).execute(connection).await.map(drop)
}

pub async fn update_name(connection: &mut Connection, id: Uuid, name: &str) -> QueryResult<()> {
    let update = diesel::update(accounts::table.find(id)).set(accounts::name.eq(name));
    update.execute(connection).await.map(drop)
}

/// Returns the account, and serializes changes to its members until the transaction ends.
pub async fn lock_account(connection: &mut Connection, id: Uuid) -> QueryResult<Option<Account>> {
    accounts::table.find(id).for_no_key_update().first(connection).await.optional()
}

/// Returns the user's accounts in the order of joining, so Personal is first.
pub async fn list_memberships(
    mut connection: &Connection,
    user_id: Uuid,
) -> QueryResult<Vec<(Account, AccountRole)>> {
    account_members::table
        .inner_join(accounts::table)
        .filter(account_members::user_id.eq(user_id))
        .order(account_members::joined_at)
        .select((Account::as_select(), account_members::role))
        .load(&mut connection)
        .await
}

/// Returns the user's role, or `None` if they are not a member.
pub async fn find_role(
    connection: &mut Connection,
    account_id: Uuid,
    user_id: Uuid,
) -> QueryResult<Option<AccountRole>> {
    account_members::table
        .find((account_id, user_id))
        .select(account_members::role)
        .first(connection)
        .await
        .optional()
}

/// Returns the members in the order of joining.
pub async fn list_members(
    mut connection: &Connection,
    account_id: Uuid,
) -> QueryResult<Vec<Member>> {
    account_members::table
        .inner_join(users::table)
        .filter(account_members::account_id.eq(account_id))
        .order(account_members::joined_at)
        .select((users::id, users::name, account_members::role))
        .load(&mut connection)
        .await
}

/// Returns the owners, the longest-standing first.
pub async fn list_owners(
    mut connection: &Connection,
    account_id: Uuid,
) -> QueryResult<Vec<Member>> {
    account_members::table
        .inner_join(users::table)
        .filter(account_members::account_id.eq(account_id))
        .filter(account_members::role.eq(AccountRole::Owner))
        .order(account_members::joined_at)
        .select((users::id, users::name, account_members::role))
        .load(&mut connection)
        .await
}

/// Adds a member. An existing member keeps their role.
pub async fn insert_member(
    connection: &mut Connection,
    account_id: Uuid,
    user_id: Uuid,
    role: AccountRole,
    now: DateTime<Utc>,
) -> QueryResult<()> {
    diesel::insert_into(account_members::table)
        .values((
            account_members::account_id.eq(account_id),
            account_members::user_id.eq(user_id),
            account_members::role.eq(role),
            account_members::joined_at.eq(now),
        ))
        .on_conflict_do_nothing()
        .execute(connection)
        .await
        .map(drop)
}

pub async fn update_role(
    connection: &mut Connection,
    account_id: Uuid,
    user_id: Uuid,
    role: AccountRole,
) -> QueryResult<()> {
    diesel::update(account_members::table.find((account_id, user_id)))
        .set(account_members::role.eq(role))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn delete_member(
    connection: &mut Connection,
    account_id: Uuid,
    user_id: Uuid,
) -> QueryResult<()> {
    diesel::delete(account_members::table.find((account_id, user_id)))
        .execute(connection)
        .await
        .map(drop)
}

/// Returns `(account_id, member_count)` for each of `account_ids`.
pub async fn count_members(
    connection: &mut Connection,
    account_ids: &[Uuid],
) -> QueryResult<Vec<(Uuid, i64)>> {
    account_members::table
        .filter(account_members::account_id.eq_any(account_ids))
        .group_by(account_members::account_id)
        .select((account_members::account_id, diesel::dsl::count_star()))
        .load(connection)
        .await
}
