//! Reading one document: as a party, through an invitation, or on its public status page.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::Requester;
use super::commit::update_document;
use super::notifications::format_sender;
use crate::db::Connection;
use crate::db::documents::{
    find_id_by_invitation_token, find_id_by_status_token, find_workflow, list_audit_entries,
    list_recent_recipients,
};
use crate::domain::workflow::{
    Actor, AuditEntry, DocumentRefusal, RecipientRow, RunRow, RunState, Transition, View, Workflow,
};
use crate::error::AppResult;
use crate::services::AppState;

/// A document with everything that one viewer's detail screen needs.
pub struct DocumentDetail {
    pub workflow: Workflow,
    pub actor: Actor,
    /// The events up to the end of the viewed run, oldest first.
    pub audit_entries: Vec<AuditEntry>,
    /// The names of recipients who have opened an earlier document of the viewer, by contact.
    pub known_names: HashMap<String, String>,
    pub now: DateTime<Utc>,
}

pub struct InvitationDetail {
    pub sender_name: String,
    pub step: RecipientRow,
}

pub struct RunStatus {
    pub run: RunRow,
    pub steps: Vec<RecipientRow>,
}

/// Returns a document, and records it when a recipient opens it for the first time.
pub async fn open_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<DocumentDetail> {
    let actor = &requester.actor;
    let detail = read_document(state, actor, document_id).await?;
    let view = View::resolve(&detail.workflow, actor)?;
    if view.is_first_opening(actor) || view.run.is_overdue(detail.now) {
        update_document(state, requester, document_id, |transition| {
            transition.record_opening(actor)
        })
        .await
    } else {
        Ok(detail)
    }
}

/// Reads a consistent snapshot of a document, without waiting for a transition in progress.
pub(super) async fn read_document(
    state: &AppState,
    actor: &Actor,
    document_id: Uuid,
) -> AppResult<DocumentDetail> {
    let mut connection = state.database.get().await?;
    let mut snapshot = connection.build_transaction().read_only().repeatable_read();
    snapshot
        .run(async |connection| {
            let workflow = get_workflow(connection, document_id).await?;
            load_detail(connection, state, actor, workflow).await
        })
        .await
}

pub(super) async fn get_workflow(
    connection: &mut Connection,
    document_id: Uuid,
) -> AppResult<Workflow> {
    let workflow = find_workflow(connection, document_id).await?;
    Ok(workflow.ok_or(DocumentRefusal::NotFound)?)
}

pub(super) async fn load_detail(
    connection: &mut Connection,
    state: &AppState,
    actor: &Actor,
    workflow: Workflow,
) -> AppResult<DocumentDetail> {
    let view = View::resolve(&workflow, actor)?;
    let mut audit_entries = list_audit_entries(connection, workflow.document.id).await?;
    audit_entries.retain(|entry| entry.event.run_number <= view.run.run_number);
    audit_entries.iter_mut().for_each(|entry| entry.redact_origin(actor.user_id));
    let unnamed_steps = view.list_steps().filter(|step| step.name.is_none());
    let contacts: Vec<&str> = unnamed_steps.map(|step| step.contact.as_str()).collect();
    let mut known_names = HashMap::new();
    if !contacts.is_empty() {
        let rows = list_recent_recipients(
            connection,
            actor.user_id,
            actor.account_id,
            Some(&contacts),
            i64::MAX,
        )
        .await?;
        known_names.extend(rows.into_iter().filter_map(|row| Some((row.contact, row.name?))));
    }
    let now = state.now();
    Ok(DocumentDetail { workflow, actor: actor.clone(), audit_entries, known_names, now })
}

/// Returns what an invitation link is for. The link itself grants no access to the document.
pub async fn get_invitation(state: &AppState, token: &str) -> AppResult<InvitationDetail> {
    let mut connection = state.database.get().await?;
    let document_id = find_id_by_invitation_token(&mut connection, token).await?;
    let document_id = document_id.ok_or(DocumentRefusal::NotFound)?;
    let Workflow { document, recipients, .. } = get_workflow(&mut connection, document_id).await?;
    let step = recipients.into_iter().find(|step| step.invitation_token == token);
    let step = step.ok_or(DocumentRefusal::NotFound)?;
    Ok(InvitationDetail { sender_name: format_sender(&document), step })
}

/// Returns the sent run that a stamp's QR code names, or `None`.
pub async fn find_run_status(state: &AppState, token: &str) -> AppResult<Option<RunStatus>> {
    let mut connection = state.database.get().await?;
    let Some(document_id) = find_id_by_status_token(&mut connection, token).await? else {
        return Ok(None);
    };
    let workflow = get_workflow(&mut connection, document_id).await?;
    // The transition is not committed: it only shows an overdue run as expired.
    let workflow = Transition::begin(workflow, state.now()).workflow;
    let mut sent_runs = workflow.runs.iter().filter(|run| run.state != RunState::Draft);
    Ok(sent_runs.find(|run| run.status_token == token).map(|run| RunStatus {
        run: run.clone(),
        steps: workflow.list_steps(run.id).cloned().collect(),
    }))
}
