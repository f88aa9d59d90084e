//! Audit events, which are append-only, and their origins, which can be erased.

use chrono::{DateTime, Utc};
use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Jsonb;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::AuditAction;
use super::rows::impl_jsonb_sql;
use crate::db::Connection;
use crate::db::schema::{audit_event_origins, audit_events};

/// What an event refers to. Hashes are hexadecimal SHA-256.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Jsonb)]
pub struct AuditEvidence {
    pub recipient_id: Option<Uuid>,
    pub certificate_serial: Option<String>,
    /// Of the upload, when the base file is a normalized copy of it.
    pub uploaded_sha256: Option<String>,
    pub base_sha256: Option<String>,
    /// Of the whole PDF, after the revision that the event appended.
    pub revision_sha256: Option<String>,
}
impl_jsonb_sql!(AuditEvidence);

#[derive(Clone, Debug, Queryable, Insertable)]
#[diesel(table_name = audit_events, treat_none_as_default_value = false)]
pub struct AuditEventRow {
    pub id: Uuid,
    pub document_id: Uuid,
    pub event_number: i32,
    pub run_number: i32,
    pub action: AuditAction,
    pub actor_id: Option<Uuid>,
    pub actor_name: Option<String>,
    pub occurred_at: DateTime<Utc>,
    pub note: Option<String>,
    pub evidence: AuditEvidence,
    pub origin_hash: Option<String>,
    pub hash: String,
}

#[derive(Clone, Debug, Queryable, Insertable)]
#[diesel(table_name = audit_event_origins, treat_none_as_default_value = false)]
pub struct AuditOriginRow {
    pub event_id: Uuid,
    pub actor_id: Uuid,
    pub salt: String,
    pub ip_address: Option<String>,
    pub latitude: Option<f64>,
    pub longitude: Option<f64>,
}

#[derive(Clone, Debug, Queryable)]
pub struct AuditEntry {
    pub event: AuditEventRow,
    pub origin: Option<AuditOriginRow>,
}

pub async fn insert_audit_entries(
    connection: &mut Connection,
    entries: &[AuditEntry],
) -> QueryResult<()> {
    // Single-row inserts reuse a prepared statement; a transition has only a few events.
    for AuditEntry { event, origin } in entries {
        diesel::insert_into(audit_events::table).values(event).execute(connection).await?;
        if let Some(origin) = origin {
            let insert = diesel::insert_into(audit_event_origins::table).values(origin);
            insert.execute(connection).await?;
        }
    }
    Ok(())
}

/// Returns a document's events, oldest first.
pub async fn list_audit_entries(
    connection: &mut Connection,
    document_id: Uuid,
) -> QueryResult<Vec<AuditEntry>> {
    audit_events::table
        .left_join(audit_event_origins::table)
        .filter(audit_events::document_id.eq(document_id))
        .order(audit_events::event_number)
        .load(connection)
        .await
}

/// Erases the IP address and coordinates of every event of `actor_id`.
pub async fn delete_audit_origins(connection: &mut Connection, actor_id: Uuid) -> QueryResult<()> {
    let origins = audit_event_origins::table.filter(audit_event_origins::actor_id.eq(actor_id));
    diesel::delete(origins).execute(connection).await.map(drop)
}
