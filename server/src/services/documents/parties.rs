//! What happens to documents when a contact, a membership or a user changes. Each function runs in
//! the transaction of that change.

use anyhow::Context;
use serde_json::{Value, json};
use uuid::Uuid;

use super::DocumentDetail;
use super::commit::{commit_transition, try_begin_transition};
use super::contacts::find_contact_holders;
use super::reading::load_detail;
use super::requester::load_actor;
use crate::db::Connection;
use crate::db::accounts::{Member, list_memberships, list_owners};
use crate::db::documents::{
    delete_audit_origins, delete_recent_recipients, find_workflow, list_ids_by_party,
    list_ids_by_recipient, list_ids_by_sender, list_ids_by_unlinked_contact,
    list_recent_recipients, lock_key,
};
use crate::db::users::get_user;
use crate::domain::workflow::{Actor, RequestOrigin, View};
use crate::error::AppResult;
use crate::services::AppState;

/// Gives the steps that were addressed to `contact` to the user who has just verified it.
pub async fn link_contact_to_user(
    connection: &mut Connection,
    state: &AppState,
    contact: &str,
) -> AppResult<()> {
    lock_key(connection, contact).await?;
    for document_id in list_ids_by_unlinked_contact(connection, contact).await? {
        let Some(mut transition) = try_begin_transition(connection, state, document_id).await?
        else {
            continue;
        };
        let account_id = transition.workflow.document.account_id;
        let holders = find_contact_holders(connection, &[contact], account_id).await?;
        let holder = holders.get(contact).context("the contact to link is not verified")?;
        transition.link_contact(contact, *holder);
        commit_transition(connection, state, transition, RequestOrigin::default()).await?;
    }
    Ok(())
}

/// Takes the steps of an unverified user, except those addressed to `kept_contact`, and leaves each
/// to whoever verifies its contact next.
pub async fn unlink_steps(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    kept_contact: Option<&str>,
) -> AppResult<()> {
    let memberships = list_memberships(connection, user_id).await?;
    let account_ids: Vec<Uuid> = memberships.iter().map(|(account, _)| account.id).collect();
    for document_id in list_ids_by_recipient(connection, user_id).await? {
        if let Some(mut transition) = try_begin_transition(connection, state, document_id).await? {
            transition.unlink_steps(user_id, &account_ids, kept_contact);
            commit_transition(connection, state, transition, RequestOrigin::default()).await?;
        }
    }
    Ok(())
}

/// Blocks the open steps that a former member holds in the organisation, and passes what they
/// sent to its longest-standing owner.
pub async fn handle_member_removed(
    connection: &mut Connection,
    state: &AppState,
    account_id: Uuid,
    user_id: Uuid,
) -> AppResult<()> {
    let owner = find_other_owner(connection, account_id, user_id).await?;
    for document_id in list_ids_by_party(connection, user_id, account_id).await? {
        let Some(mut transition) = try_begin_transition(connection, state, document_id).await?
        else {
            continue;
        };
        let document = &transition.workflow.document;
        let is_sender = document.sender_id == user_id && document.account_id == account_id;
        if let Some(owner) = owner.as_ref().filter(|_| is_sender) {
            transition.transfer_to_owner(owner.user_id, &owner.name);
        }
        transition.block_steps(user_id, account_id);
        commit_transition(connection, state, transition, RequestOrigin::default()).await?;
    }
    Ok(())
}

/// Removes a user who is being deleted from the workflow; call it while they have their
/// memberships. Their drafts, recent recipients, IP addresses and coordinates are erased. Sent
/// documents stay, because they are evidence for the other parties.
pub async fn erase_document_data(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<()> {
    for (account, _) in list_memberships(connection, user_id).await? {
        handle_member_removed(connection, state, account.id, user_id).await?;
    }
    // What no owner has taken over, including drafts in organisations that the user has left.
    for document_id in list_ids_by_sender(connection, user_id).await? {
        if let Some(mut transition) = try_begin_transition(connection, state, document_id).await? {
            transition.withdraw();
            commit_transition(connection, state, transition, RequestOrigin::default()).await?;
        }
    }
    delete_recent_recipients(connection, user_id).await?;
    Ok(delete_audit_origins(connection, user_id).await?)
}

/// Returns what the workflow holds about a user: the documents they sent or received, their own
/// steps and audit events, and their recent recipients.
pub async fn export_document_data(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<Value> {
    let mut documents = Vec::new();
    let mut recent_recipients = Vec::new();
    for actor in list_actors(connection, state, user_id).await? {
        for document_id in list_ids_by_party(connection, user_id, actor.account_id).await? {
            let workflow = find_workflow(connection, document_id).await?;
            // Being a recipient in someone's draft gives no view of it.
            if let Some(workflow) = workflow.filter(|rows| View::resolve(rows, &actor).is_ok()) {
                let detail = load_detail(connection, state, &actor, workflow).await?;
                documents.push(export_document(&detail)?);
            }
        }
        let rows =
            list_recent_recipients(connection, user_id, actor.account_id, None, i64::MAX).await?;
        recent_recipients
            .extend(rows.iter().map(|row| json!({ "contact": row.contact, "name": row.name })));
    }
    Ok(json!({ "documents": documents, "recentRecipients": recent_recipients }))
}

fn export_document(detail: &DocumentDetail) -> AppResult<Value> {
    let view = View::resolve(&detail.workflow, &detail.actor)?;
    let steps = view.own_steps.iter().map(|step| {
        json!({
            "contact": step.contact,
            "role": step.role,
            "state": step.state,
            "actedAt": step.acted_at,
            "certificateSerial": step.certificate_serial,
        })
    });
    let entries = detail.audit_entries.iter();
    let own_entries = entries.filter(|entry| entry.event.actor_id == Some(detail.actor.user_id));
    let events = own_entries.map(|entry| {
        let origin = entry.origin.as_ref();
        json!({
            "action": entry.event.action,
            "at": entry.event.occurred_at,
            "note": entry.event.note,
            "ip": origin.map(|origin| &origin.ip_address),
            "lat": origin.map(|origin| origin.latitude),
            "lng": origin.map(|origin| origin.longitude),
        })
    });
    Ok(json!({
        "id": detail.workflow.document.id,
        "accountId": detail.actor.account_id,
        "title": view.run.title,
        "senderName": detail.workflow.document.sender_name,
        "isSender": view.is_sender,
        "state": view.run.state,
        "sha256": view.run.file_sha256,
        "steps": steps.collect::<Vec<_>>(),
        "auditEvents": events.collect::<Vec<_>>(),
    }))
}

/// Describes the user in each of their accounts.
async fn list_actors(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<Vec<Actor>> {
    let user = get_user(connection, user_id).await?;
    let mut actors = Vec::new();
    for (account, _) in list_memberships(connection, user_id).await? {
        actors.push(load_actor(connection, state, &user, account.id).await?);
    }
    Ok(actors)
}

async fn find_other_owner(
    connection: &mut Connection,
    account_id: Uuid,
    user_id: Uuid,
) -> AppResult<Option<Member>> {
    let mut owners = list_owners(connection, account_id).await?.into_iter();
    Ok(owners.find(|owner| owner.user_id != user_id))
}
