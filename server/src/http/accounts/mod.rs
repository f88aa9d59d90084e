//! Accounts, members and membership invitations.

mod wire;

use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;
use wire::{Account, AccountList, MemberList};

use super::State;
use crate::domain::account::AccountRole;
use crate::error::AppResult;
use crate::services::auth::Caller;
use crate::services::{AppState, accounts};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_accounts)
        .service(create_organisation)
        .service(rename_organisation)
        .service(list_members)
        .service(change_member_role)
        .service(remove_member)
        .service(invite_member)
        .service(withdraw_membership_invitation)
        .service(accept_membership_invitation)
        .service(refuse_membership_invitation);
}

#[derive(Deserialize, ToSchema)]
struct OrganisationBody {
    name: String,
}

#[derive(Deserialize, ToSchema)]
struct MemberRoleBody {
    role: AccountRole,
}

#[derive(Deserialize, ToSchema)]
struct MemberInvitationBody {
    contact: String,
    role: AccountRole,
}

async fn respond_with_members(
    state: &AppState,
    caller: &Caller,
    account_id: Uuid,
) -> AppResult<Json<MemberList>> {
    let overview = accounts::list_members(state, caller, account_id).await?;
    Ok(Json(MemberList::new(overview, caller.user.id)))
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "OK", body = AccountList)))]
#[get("/accounts")]
async fn list_accounts(state: State, caller: Caller) -> AppResult<Json<AccountList>> {
    let overviews = accounts::list_accounts(&state, &caller).await?;
    let invitations = accounts::list_invitations(&state, &caller).await?;
    Ok(Json(AccountList {
        accounts: overviews.into_iter().map(Into::into).collect(),
        invitations: invitations.into_iter().map(Into::into).collect(),
    }))
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "Created", body = Account)))]
#[post("/accounts")]
async fn create_organisation(
    state: State,
    caller: Caller,
    body: Json<OrganisationBody>,
) -> AppResult<Json<Account>> {
    Ok(Json(accounts::create_organisation(&state, &caller, &body.name).await?.into()))
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "Renamed", body = Account)))]
#[patch("/accounts/{id}")]
async fn rename_organisation(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
    body: Json<OrganisationBody>,
) -> AppResult<Json<Account>> {
    Ok(Json(accounts::rename_organisation(&state, &caller, *id, &body.name).await?.into()))
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "OK", body = MemberList)))]
#[get("/accounts/{id}/members")]
async fn list_members(state: State, caller: Caller, id: Path<Uuid>) -> AppResult<Json<MemberList>> {
    respond_with_members(&state, &caller, *id).await
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "Changed", body = MemberList)))]
#[patch("/accounts/{id}/members/{userId}")]
async fn change_member_role(
    state: State,
    caller: Caller,
    path: Path<(Uuid, Uuid)>,
    body: Json<MemberRoleBody>,
) -> AppResult<Json<MemberList>> {
    let (account_id, user_id) = *path;
    accounts::change_role(&state, &caller, account_id, user_id, body.role).await?;
    respond_with_members(&state, &caller, account_id).await
}

/// Removes a member. With the caller's own id, the caller leaves.
#[utoipa::path(tag = "accounts", responses((status = 204, description = "Removed")))]
#[delete("/accounts/{id}/members/{userId}")]
async fn remove_member(
    state: State,
    caller: Caller,
    path: Path<(Uuid, Uuid)>,
) -> AppResult<HttpResponse> {
    let (account_id, user_id) = *path;
    accounts::remove_member(&state, &caller, account_id, user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "Invited", body = MemberList)))]
#[post("/accounts/{id}/invitations")]
async fn invite_member(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
    body: Json<MemberInvitationBody>,
) -> AppResult<Json<MemberList>> {
    accounts::invite_member(&state, &caller, *id, &body.contact, body.role).await?;
    respond_with_members(&state, &caller, *id).await
}

#[utoipa::path(tag = "accounts", responses((status = 204, description = "Withdrawn")))]
#[delete("/accounts/{id}/invitations/{invitationId}")]
async fn withdraw_membership_invitation(
    state: State,
    caller: Caller,
    path: Path<(Uuid, Uuid)>,
) -> AppResult<HttpResponse> {
    let (account_id, invitation_id) = *path;
    accounts::withdraw_invitation(&state, &caller, account_id, invitation_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "accounts", responses((status = 200, description = "Joined", body = Account)))]
#[post("/membership-invitations/{id}/accept")]
async fn accept_membership_invitation(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<Account>> {
    Ok(Json(accounts::accept_invitation(&state, &caller, *id).await?.into()))
}

#[utoipa::path(tag = "accounts", responses((status = 204, description = "Refused")))]
#[post("/membership-invitations/{id}/refuse")]
async fn refuse_membership_invitation(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    accounts::refuse_invitation(&state, &caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
