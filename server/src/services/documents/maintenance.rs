//! Work that no user requests: deadlines, automatic reminders and the check of the audit chains.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::commit::{commit_transition, try_begin_transition};
use crate::db::Connection;
use crate::db::documents::{find_workflow, list_audit_entries, list_due_ids, list_ids_after};
use crate::domain::workflow::{ChainError, RequestOrigin, verify_audit_chain};
use crate::error::AppResult;
use crate::services::AppState;

const VERIFICATION_BATCH_SIZE: i64 = 1000;

#[derive(Debug, Default)]
pub struct AuditReport {
    pub document_count: u64,
    pub broken_chains: Vec<(Uuid, ChainError)>,
}

/// Expires the runs that are past their deadline, and sends the reminders that are due. A document
/// that fails does not hold up the others; the last failure is returned.
pub async fn process_due_documents(state: &AppState) -> AppResult<()> {
    let mut connection = state.database.get().await?;
    let mut result = Ok(());
    for document_id in list_due_ids(&mut connection, state.now()).await? {
        if let Err(error) = process_due_document(&mut connection, state, document_id).await {
            tracing::error!(%document_id, %error, "cannot process a due document");
            result = Err(error);
        }
    }
    result
}

async fn process_due_document(
    connection: &mut Connection,
    state: &AppState,
    document_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            if let Some(mut transition) =
                try_begin_transition(connection, state, document_id).await?
            {
                transition.send_automatic_reminders();
                commit_transition(connection, state, transition, RequestOrigin::default()).await?;
            }
            Ok(())
        })
        .await
}

/// Recomputes the audit chain of every document. It takes no locks, so the server can keep running.
pub async fn verify_audit_chains(connection: &mut Connection) -> AppResult<AuditReport> {
    let mut report = AuditReport::default();
    let mut previous_id = Uuid::nil();
    loop {
        let ids = list_ids_after(connection, previous_id, VERIFICATION_BATCH_SIZE).await?;
        let Some(&last_id) = ids.last() else { return Ok(report) };
        previous_id = last_id;
        let mut snapshot = connection.build_transaction().read_only().repeatable_read();
        snapshot.run(async |connection| verify_batch(connection, &ids, &mut report).await).await?;
    }
}

async fn verify_batch(
    connection: &mut Connection,
    document_ids: &[Uuid],
    report: &mut AuditReport,
) -> AppResult<()> {
    for &document_id in document_ids {
        let Some(workflow) = find_workflow(connection, document_id).await? else { continue };
        let entries = list_audit_entries(connection, document_id).await?;
        report.document_count += 1;
        if let Err(error) = verify_audit_chain(&workflow.document, &entries) {
            report.broken_chains.push((document_id, error));
        }
    }
    Ok(())
}
