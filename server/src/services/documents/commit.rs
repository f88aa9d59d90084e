//! Every change to a document goes through here: lock its row, apply a rule, store the result.

use absah_pki::DocumentSigner;
use diesel_async::AsyncConnection;
use futures_util::try_join;
use uuid::Uuid;

use super::notifications::send_notifications;
use super::reading::load_detail;
use super::revisions::{create_revisions, store_revisions};
use super::{DocumentDetail, Requester};
use crate::db::Connection;
use crate::db::accounts::list_owners;
use crate::db::documents::{
    delete_unconfirmed_recent_recipient, insert_audit_entries, lock_workflow, replace_list_entries,
    save_workflow, update_recent_recipient_holder, upsert_recent_recipients,
};
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::domain::workflow::{
    AuditAction, AuditEntry, DocumentRefusal, RequestOrigin, RunState, Transition, Workflow,
    append_audit_events, compute_list_entries,
};
use crate::error::AppResult;
use crate::services::AppState;

/// Applies `rule` to a document in a transaction of its own, and returns the caller's new view.
pub(super) async fn update_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    rule: impl FnOnce(&mut Transition) -> Result<(), DocumentRefusal> + Send,
) -> AppResult<DocumentDetail> {
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let mut transition = begin_transition(connection, state, document_id).await?;
            rule(&mut transition)?;
            commit_and_load_detail(connection, state, requester, transition).await
        })
        .await
}

/// Locks the document until the transaction ends. The time is read afterwards, so that events are
/// dated in the order of their chain.
pub(super) async fn begin_transition(
    connection: &mut Connection,
    state: &AppState,
    document_id: Uuid,
) -> AppResult<Transition> {
    let transition = try_begin_transition(connection, state, document_id).await?;
    Ok(transition.ok_or(DocumentRefusal::NotFound)?)
}

/// As [`begin_transition`], for an id from an earlier query, whose draft may be deleted by now.
pub(super) async fn try_begin_transition(
    connection: &mut Connection,
    state: &AppState,
    document_id: Uuid,
) -> AppResult<Option<Transition>> {
    let workflow = lock_workflow(connection, document_id).await?;
    Ok(workflow.map(|workflow| Transition::begin(workflow, state.now())))
}

pub(super) async fn commit_and_load_detail(
    connection: &mut Connection,
    state: &AppState,
    requester: &Requester,
    transition: Transition,
) -> AppResult<DocumentDetail> {
    let workflow = commit_transition(connection, state, transition, requester.origin).await?;
    load_detail(connection, state, &requester.actor, workflow).await
}

/// Stores what `transition` changed: rows, PDF revisions, audit events, lists, notifications and
/// live events. All of it takes effect when the surrounding transaction commits.
pub(super) async fn commit_transition(
    connection: &mut Connection,
    state: &AppState,
    transition: Transition,
    origin: RequestOrigin,
) -> AppResult<Workflow> {
    store_transition(connection, state, transition, origin, None).await
}

/// As [`commit_transition`], for a transition in which the holder of `signer` signs.
pub(super) async fn commit_signed_transition(
    connection: &mut Connection,
    state: &AppState,
    transition: Transition,
    origin: RequestOrigin,
    signer: DocumentSigner,
) -> AppResult<Workflow> {
    store_transition(connection, state, transition, origin, Some(signer)).await
}

async fn store_transition(
    connection: &mut Connection,
    state: &AppState,
    mut transition: Transition,
    origin: RequestOrigin,
    signer: Option<DocumentSigner>,
) -> AppResult<Workflow> {
    if !transition.has_changes() {
        return Ok(transition.workflow);
    }
    let revisions = create_revisions(connection, state, &mut transition, signer).await?;
    update_recent_recipients(connection, &transition).await?;
    let Transition { mut workflow, previous_workflow, now, audit_records, notifications } =
        transition;
    let audit_entries = append_audit_events(&mut workflow.document, audit_records, origin, now);
    // The rows are written while the files are synced.
    try_join!(
        store_revisions(connection, state, revisions),
        store_rows(connection, previous_workflow.as_ref(), &workflow, &audit_entries),
    )?;
    send_notifications(connection, state, &workflow, &notifications).await?;
    Ok(workflow)
}

async fn store_rows(
    connection: &Connection,
    previous_workflow: Option<&Workflow>,
    workflow: &Workflow,
    audit_entries: &[AuditEntry],
) -> AppResult<()> {
    save_workflow(connection, previous_workflow, workflow).await?;
    if !workflow.runs.is_empty() {
        let list_entries = compute_list_entries(workflow);
        try_join!(
            insert_audit_entries(connection, audit_entries),
            replace_list_entries(connection, workflow.document.id, &list_entries),
        )?;
    }
    publish_change(connection, previous_workflow, workflow).await
}

/// Remembers the contacts of a run that is sent, and who opens it under each.
async fn update_recent_recipients(
    connection: &mut Connection,
    transition: &Transition,
) -> AppResult<()> {
    let Transition { workflow, previous_workflow, audit_records, now, .. } = transition;
    let document = &workflow.document;
    let is_addressed = audit_records
        .iter()
        .any(|record| matches!(record.action, AuditAction::Sent | AuditAction::ContactCorrected));
    if is_addressed {
        let steps = workflow.list_steps(transition.get_run().id);
        let other_steps = steps.filter(|step| step.user_id != Some(document.sender_id));
        let contacts: Vec<&str> = other_steps.map(|step| step.contact.as_str()).collect();
        upsert_recent_recipients(connection, document, &contacts, *now).await?;
    }
    for step in &workflow.recipients {
        let previous_step = previous_workflow.as_ref().and_then(|rows| rows.find_step(step.id));
        let Some(previous_step) = previous_step else { continue };
        if previous_step.contact != step.contact {
            delete_unconfirmed_recent_recipient(connection, document, &previous_step.contact)
                .await?;
        } else if let (None, Some(_), Some(holder_id)) =
            (previous_step.opened_at, step.opened_at, step.user_id)
        {
            update_recent_recipient_holder(connection, document, &step.contact, holder_id).await?;
        }
    }
    Ok(())
}

/// Tells everyone who can see the change, or could see the document before it, to refetch.
async fn publish_change(
    connection: &Connection,
    previous_workflow: Option<&Workflow>,
    workflow: &Workflow,
) -> AppResult<()> {
    let document = &workflow.document;
    let mut user_ids = vec![document.sender_id];
    for rows in previous_workflow.into_iter().chain([workflow]) {
        for run in rows.runs.iter().filter(|run| run.state != RunState::Draft) {
            user_ids.extend(rows.list_steps(run.id).filter_map(|step| step.user_id));
        }
    }
    let is_sent = workflow.runs.iter().any(|run| run.state != RunState::Draft);
    if is_sent && document.organisation_name.is_some() {
        let owners = list_owners(connection, document.account_id).await?;
        user_ids.extend(owners.iter().map(|owner| owner.user_id));
    }
    user_ids.sort_unstable();
    user_ids.dedup();
    let event = LiveEvent::Document { document_id: document.id };
    Ok(publish_live_event(connection, &user_ids, event).await?)
}
