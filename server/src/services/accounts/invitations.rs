//! Nobody joins an organisation without accepting an invitation to one of their verified contacts.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::members::LockedOrganisation;
use super::overview::get_account_overview;
use super::{AccountOverview, AccountRefusal};
use crate::db::contacts::list_contacts;
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::membership_invitations::{self, Invitation};
use crate::db::users::find_user_by_contact;
use crate::db::{Connection, accounts};
use crate::domain::account::AccountRole;
use crate::domain::contact::normalize_contact;
use crate::error::{AppError, AppResult, CommonRefusal, FieldContext};
use crate::localization::Text;
use crate::services::AppState;
use crate::services::auth::{AuthRefusal, Caller};
use crate::services::notices::{build_app_notice, is_contact_reachable, notify_contact};
use crate::services::rate_limit::{HourlyLimit, enforce_hourly_limit};

const INVITATIONS_PER_USER: HourlyLimit =
    HourlyLimit { name: "membership invitation", max_request_count: 50 };

pub async fn invite_member(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
    contact: &str,
    role: AccountRole,
) -> AppResult<()> {
    let contact = normalize_contact(contact).for_field("contact")?;
    if !is_contact_reachable(state, &contact) {
        return Err(AuthRefusal::SmsUnavailable).for_field("contact");
    }
    let inviter_id = caller.user.id;
    let invitation = Invitation {
        id: Uuid::new_v4(),
        account_id,
        contact,
        role,
        inviter_id,
        created_at: state.now(),
    };
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let organisation =
                LockedOrganisation::load_as_owner(connection, account_id, inviter_id).await?;
            enforce_hourly_limit(connection, state, &INVITATIONS_PER_USER, &inviter_id.to_string())
                .await?;
            let invitee = find_user_by_contact(connection, &invitation.contact).await?;
            if let Some(invitee) = &invitee {
                // Another member is invited like anyone else: the member list shows no contacts,
                // and a refusal would reveal them.
                if invitee.id == inviter_id {
                    return Err(AccountRefusal::AlreadyMember).for_field("contact");
                }
                publish_live_event(connection, &[invitee.id], LiveEvent::Accounts).await?;
            }
            if !membership_invitations::insert_invitation(connection, &invitation).await? {
                return Err(AccountRefusal::AlreadyInvited).for_field("contact");
            }
            let text = Text::new("notice-membership-invitation")
                .with("inviterName", &caller.user.name)
                .with("organisationName", &organisation.account.name);
            let notice = build_app_notice(state, text);
            let locale = invitee.map_or(caller.user.locale, |invitee| invitee.locale);
            notify_contact(connection, state, &invitation.contact, locale, &notice).await?;
            organisation.publish_change(connection).await
        })
        .await
}

pub async fn withdraw_invitation(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
    invitation_id: Uuid,
) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let organisation =
                LockedOrganisation::load_as_owner(connection, account_id, caller.user.id).await?;
            let invitation =
                membership_invitations::take_sent_invitation(connection, invitation_id, account_id)
                    .await?
                    .ok_or(CommonRefusal::NotFound)?;
            if let Some(invitee) = find_user_by_contact(connection, &invitation.contact).await? {
                publish_live_event(connection, &[invitee.id], LiveEvent::Accounts).await?;
            }
            organisation.publish_change(connection).await
        })
        .await
}

pub async fn accept_invitation(
    state: &AppState,
    caller: &Caller,
    invitation_id: Uuid,
) -> AppResult<AccountOverview> {
    let account_id = state
        .database
        .get()
        .await?
        .transaction::<_, AppError, _>(async |connection| {
            let Invitation { account_id, role, .. } =
                close_invitation(connection, caller, invitation_id).await?;
            accounts::insert_member(connection, account_id, caller.user.id, role, state.now())
                .await?;
            Ok(account_id)
        })
        .await?;
    get_account_overview(state, caller, account_id).await
}

pub async fn refuse_invitation(
    state: &AppState,
    caller: &Caller,
    invitation_id: Uuid,
) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            close_invitation(connection, caller, invitation_id).await.map(drop)
        })
        .await
}

async fn close_invitation(
    connection: &mut Connection,
    caller: &Caller,
    invitation_id: Uuid,
) -> AppResult<Invitation> {
    let contacts = list_contacts(connection, caller.user.id).await?;
    let invitation =
        membership_invitations::take_received_invitation(connection, invitation_id, &contacts)
            .await?
            .ok_or(CommonRefusal::NotFound)?;
    let members = accounts::list_members(connection, invitation.account_id).await?;
    let user_ids: Vec<Uuid> =
        members.iter().map(|member| member.user_id).chain([caller.user.id]).collect();
    publish_live_event(connection, &user_ids, LiveEvent::Accounts).await?;
    Ok(invitation)
}
