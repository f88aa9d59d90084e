//! Roles and departures. An organisation with members always keeps an owner.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::AccountRefusal;
use crate::db::Connection;
use crate::db::accounts::{self, Account, Member};
use crate::db::contacts::list_contacts;
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::membership_invitations::{self, Invitation};
use crate::domain::account::{AccountRole, AccountType};
use crate::error::{AppResult, CommonRefusal};
use crate::services::AppState;
use crate::services::auth::Caller;
use crate::services::documents::handle_member_removed;

pub struct MemberOverview {
    pub members: Vec<Member>,
    /// Empty unless the caller is an owner.
    pub invitations: Vec<Invitation>,
}

/// An organisation whose members cannot change until the transaction ends.
pub(super) struct LockedOrganisation {
    pub account: Account,
    pub members: Vec<Member>,
}

impl LockedOrganisation {
    /// Refuses with `not_found` unless `account_id` is an organisation of `user_id`.
    pub async fn load(
        connection: &mut Connection,
        account_id: Uuid,
        user_id: Uuid,
    ) -> AppResult<Self> {
        let account = accounts::lock_account(connection, account_id)
            .await?
            .filter(|account| account.account_type == AccountType::Organisation)
            .ok_or(CommonRefusal::NotFound)?;
        let organisation =
            Self { account, members: accounts::list_members(connection, account_id).await? };
        organisation.get_role(user_id)?;
        Ok(organisation)
    }

    /// Like [`Self::load`], and refuses with `owner_required` if `user_id` is only a member.
    pub async fn load_as_owner(
        connection: &mut Connection,
        account_id: Uuid,
        user_id: Uuid,
    ) -> AppResult<Self> {
        let organisation = Self::load(connection, account_id, user_id).await?;
        organisation.require_owner(user_id)?;
        Ok(organisation)
    }

    fn get_role(&self, user_id: Uuid) -> Result<AccountRole, CommonRefusal> {
        let member = self.members.iter().find(|member| member.user_id == user_id);
        member.map(|member| member.role).ok_or(CommonRefusal::NotFound)
    }

    pub fn require_owner(&self, user_id: Uuid) -> AppResult<()> {
        match self.get_role(user_id)? {
            AccountRole::Owner => Ok(()),
            AccountRole::Member => Err(AccountRefusal::OwnerRequired.into()),
        }
    }

    fn require_owner_other_than(&self, user_id: Uuid) -> Result<(), AccountRefusal> {
        if self
            .members
            .iter()
            .any(|member| member.role == AccountRole::Owner && member.user_id != user_id)
        {
            Ok(())
        } else {
            Err(AccountRefusal::LastOwner { organisation_name: self.account.name.clone() })
        }
    }

    async fn remove_member(
        &self,
        connection: &mut Connection,
        state: &AppState,
        user_id: Uuid,
    ) -> AppResult<()> {
        let account_id = self.account.id;
        let contacts = list_contacts(connection, user_id).await?;
        membership_invitations::delete_invitations_of_member(
            connection, account_id, user_id, &contacts,
        )
        .await?;
        accounts::delete_member(connection, account_id, user_id).await?;
        handle_member_removed(connection, state, account_id, user_id).await?;
        self.publish_change(connection).await
    }

    pub async fn publish_change(&self, connection: &mut Connection) -> AppResult<()> {
        let user_ids: Vec<Uuid> = self.members.iter().map(|member| member.user_id).collect();
        Ok(publish_live_event(connection, &user_ids, LiveEvent::Accounts).await?)
    }
}

pub async fn list_members(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
) -> AppResult<MemberOverview> {
    let connection = &mut *state.database.get().await?;
    let role = accounts::find_role(connection, account_id, caller.user.id)
        .await?
        .ok_or(CommonRefusal::NotFound)?;
    let invitations = match role {
        AccountRole::Owner => {
            membership_invitations::list_sent_invitations(connection, account_id).await?
        }
        AccountRole::Member => Vec::new(),
    };
    Ok(MemberOverview {
        members: accounts::list_members(connection, account_id).await?,
        invitations,
    })
}

pub async fn change_role(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
    user_id: Uuid,
    role: AccountRole,
) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let organisation =
                LockedOrganisation::load_as_owner(connection, account_id, caller.user.id).await?;
            organisation.get_role(user_id)?;
            if role == AccountRole::Member {
                organisation.require_owner_other_than(user_id)?;
                // An open invitation of a former owner could make an associate an owner.
                membership_invitations::delete_invitations_of_member(
                    connection,
                    account_id,
                    user_id,
                    &[],
                )
                .await?;
            }
            accounts::update_role(connection, account_id, user_id, role).await?;
            organisation.publish_change(connection).await
        })
        .await
}

/// An owner removes anyone; a member only themself.
pub async fn remove_member(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
    user_id: Uuid,
) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let organisation =
                LockedOrganisation::load(connection, account_id, caller.user.id).await?;
            if user_id != caller.user.id {
                organisation.require_owner(caller.user.id)?;
                organisation.get_role(user_id)?;
            }
            organisation.require_owner_other_than(user_id)?;
            organisation.remove_member(connection, state, user_id).await
        })
        .await
}

/// Removes the user from each organisation that has another owner, in the caller's transaction.
pub async fn leave_organisations(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<()> {
    for organisation in lock_organisations(connection, user_id).await? {
        if organisation.require_owner_other_than(user_id).is_ok() {
            organisation.remove_member(connection, state, user_id).await?;
        }
    }
    Ok(())
}

/// Locks the user's organisations before their account is deleted, in the caller's transaction.
/// Refuses with `last_owner` if other members would be left without an owner.
pub async fn prepare_departure(connection: &mut Connection, user_id: Uuid) -> AppResult<()> {
    for organisation in lock_organisations(connection, user_id).await? {
        if organisation.members.len() > 1 {
            organisation.require_owner_other_than(user_id)?;
            organisation.publish_change(connection).await?;
        }
    }
    Ok(())
}

/// Locks the user's organisations until the transaction ends. A transaction that changes both
/// memberships and documents takes these locks first, as a member's removal does.
pub async fn lock_memberships(connection: &mut Connection, user_id: Uuid) -> AppResult<()> {
    lock_organisations(connection, user_id).await.map(drop)
}

async fn lock_organisations(
    connection: &mut Connection,
    user_id: Uuid,
) -> AppResult<Vec<LockedOrganisation>> {
    let mut organisations = Vec::new();
    for (account, _) in accounts::list_memberships(connection, user_id).await? {
        if account.account_type == AccountType::Organisation {
            organisations.push(LockedOrganisation::load(connection, account.id, user_id).await?);
        }
    }
    Ok(organisations)
}
