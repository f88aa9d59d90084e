//! Audit events, which are append-only, and their origins, which can be erased.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::domain::workflow::AuditEntry;
use crate::schema::{audit_event_origins, audit_events};

pub async fn insert_audit_entries(
    mut connection: &Connection,
    entries: &[AuditEntry],
) -> QueryResult<()> {
    // Single-row inserts reuse a prepared statement; a transition has only a few events.
    for AuditEntry { event, origin } in entries {
        diesel::insert_into(audit_events::table).values(event).execute(&mut connection).await?;
        if let Some(origin) = origin {
            let insert = diesel::insert_into(audit_event_origins::table).values(origin);
            insert.execute(&mut connection).await?;
        }
    }
    Ok(())
}

/// Returns a document's events, oldest first.
pub async fn list_audit_entries(
    mut connection: &Connection,
    document_id: Uuid,
) -> QueryResult<Vec<AuditEntry>> {
    audit_events::table
        .left_join(audit_event_origins::table)
        .filter(audit_events::document_id.eq(document_id))
        .order(audit_events::event_number)
        .load(&mut connection)
        .await
}

/// Erases the IP address and coordinates of every event of `actor_id`.
pub async fn delete_audit_origins(connection: &mut Connection, actor_id: Uuid) -> QueryResult<()> {
    let origins = audit_event_origins::table.filter(audit_event_origins::actor_id.eq(actor_id));
    diesel::delete(origins).execute(connection).await.map(drop)
}
