//! What the account switcher shows.

use std::collections::HashMap;

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::members::LockedOrganisation;
use crate::db::accounts::{self, Account};
use crate::db::contacts::list_contacts;
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::membership_invitations::{ReceivedInvitation, list_received_invitations};
use crate::domain::account::{AccountRole, AccountType};
use crate::domain::input::normalize_line;
use crate::error::{AppError, AppResult, CommonRefusal, FieldContext};
use crate::services::AppState;
use crate::services::auth::Caller;
use crate::services::documents::count_waiting_documents;
use crate::services::rate_limit::{HourlyLimit, enforce_hourly_limit};

const MAX_ORGANISATION_NAME_LENGTH: usize = 100;
const ORGANISATIONS_PER_USER: HourlyLimit =
    HourlyLimit { name: "organisation", max_request_count: 10 };

pub struct AccountOverview {
    pub id: Uuid,
    pub account_type: AccountType,
    pub name: String,
    pub role: AccountRole,
    pub member_count: i64,
    pub waiting_document_count: i64,
}

/// Returns the caller's accounts, Personal first.
pub async fn list_accounts(state: &AppState, caller: &Caller) -> AppResult<Vec<AccountOverview>> {
    let connection = &mut *state.database.get().await?;
    let memberships = accounts::list_memberships(connection, caller.user.id).await?;
    let account_ids: Vec<Uuid> = memberships.iter().map(|(account, _)| account.id).collect();
    let member_counts =
        HashMap::<_, _>::from_iter(accounts::count_members(connection, &account_ids).await?);
    let waiting_counts = count_waiting_documents(connection, caller.user.id).await?;
    let overviews = memberships.into_iter().map(|(account, role)| AccountOverview {
        id: account.id,
        account_type: account.account_type,
        name: match account.account_type {
            AccountType::Personal => caller.user.name.clone(),
            AccountType::Organisation => account.name,
        },
        role,
        member_count: member_counts.get(&account.id).copied().unwrap_or_default(),
        waiting_document_count: waiting_counts.get(&account.id).copied().unwrap_or_default(),
    });
    Ok(overviews.collect())
}

pub(super) async fn get_account_overview(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
) -> AppResult<AccountOverview> {
    let accounts = list_accounts(state, caller).await?;
    Ok(accounts
        .into_iter()
        .find(|account| account.id == account_id)
        .ok_or(CommonRefusal::NotFound)?)
}

/// Returns the open invitations to any of the caller's verified contacts.
pub async fn list_invitations(
    state: &AppState,
    caller: &Caller,
) -> AppResult<Vec<ReceivedInvitation>> {
    let connection = &mut *state.database.get().await?;
    let contacts = list_contacts(connection, caller.user.id).await?;
    Ok(list_received_invitations(connection, &contacts).await?)
}

pub async fn create_organisation(
    state: &AppState,
    caller: &Caller,
    name: &str,
) -> AppResult<AccountOverview> {
    let user_id = caller.user.id;
    let account = Account {
        id: Uuid::new_v4(),
        account_type: AccountType::Organisation,
        name: normalize_line(name, MAX_ORGANISATION_NAME_LENGTH).for_field("name")?,
        created_at: state.now(),
    };
    state
        .database
        .get()
        .await?
        .transaction::<_, AppError, _>(async |connection| {
            enforce_hourly_limit(connection, state, &ORGANISATIONS_PER_USER, &user_id.to_string())
                .await?;
            accounts::insert_account(connection, &account).await?;
            accounts::insert_member(
                connection,
                account.id,
                user_id,
                AccountRole::Owner,
                account.created_at,
            )
            .await?;
            Ok(publish_live_event(connection, &[user_id], LiveEvent::Accounts).await?)
        })
        .await?;
    get_account_overview(state, caller, account.id).await
}

/// Documents that are already sent keep the name under which they were sent.
pub async fn rename_organisation(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
    name: &str,
) -> AppResult<AccountOverview> {
    let name = normalize_line(name, MAX_ORGANISATION_NAME_LENGTH).for_field("name")?;
    state
        .database
        .get()
        .await?
        .transaction(async |connection| {
            let organisation =
                LockedOrganisation::load_as_owner(connection, account_id, caller.user.id).await?;
            accounts::update_name(connection, account_id, &name).await?;
            organisation.publish_change(connection).await
        })
        .await?;
    get_account_overview(state, caller, account_id).await
}
