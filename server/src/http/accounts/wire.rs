//! Accounts and members as the app receives them.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::membership_invitations::ReceivedInvitation;
use crate::domain::account::{AccountRole, AccountType};
use crate::services::accounts::{AccountOverview, MemberOverview};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    #[serde(rename = "type")]
    account_type: AccountType,
    name: String,
    role: AccountRole,
    member_count: i64,
    /// Documents in this account that await the caller's action.
    waiting_document_count: i64,
}

impl From<AccountOverview> for Account {
    fn from(account: AccountOverview) -> Self {
        Self {
            id: account.id,
            account_type: account.account_type,
            name: account.name,
            role: account.role,
            member_count: account.member_count,
            waiting_document_count: account.waiting_document_count,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipInvitation {
    id: Uuid,
    organisation_name: String,
    inviter_name: String,
    role: AccountRole,
}

impl From<ReceivedInvitation> for MembershipInvitation {
    fn from(invitation: ReceivedInvitation) -> Self {
        Self {
            id: invitation.id,
            organisation_name: invitation.organisation_name,
            inviter_name: invitation.inviter_name,
            role: invitation.role,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct AccountList {
    /// Personal first.
    pub accounts: Vec<Account>,
    pub invitations: Vec<MembershipInvitation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Member {
    user_id: Uuid,
    name: String,
    role: AccountRole,
    is_me: bool,
}

#[derive(Serialize, ToSchema)]
struct PendingMember {
    id: Uuid,
    contact: String,
    role: AccountRole,
}

#[derive(Serialize, ToSchema)]
pub struct MemberList {
    members: Vec<Member>,
    /// Empty unless the caller is an owner.
    invitations: Vec<PendingMember>,
}

impl MemberList {
    pub fn new(overview: MemberOverview, caller_id: Uuid) -> Self {
        let members = overview.members.into_iter().map(|member| Member {
            user_id: member.user_id,
            name: member.name,
            role: member.role,
            is_me: member.user_id == caller_id,
        });
        let invitations = overview.invitations.into_iter().map(|invitation| PendingMember {
            id: invitation.id,
            contact: invitation.contact,
            role: invitation.role,
        });
        Self { members: members.collect(), invitations: invitations.collect() }
    }
}
