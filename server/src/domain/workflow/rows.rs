//! The rows of one document: its runs, steps and fields, its audit events and its list entries.

use absah_pades::{ExistingSignature, PageSize, Placement, SignatureImage};
use chrono::{DateTime, Utc};
use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Jsonb;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    AuditAction, DisplayStatus, FieldType, ListCategory, RecipientRole, RecipientState, RunState,
    Sequence,
};
use crate::jsonb::impl_jsonb_sql;
use crate::schema::{
    audit_event_origins, audit_events, documents, fields, list_entries, recipients, workflow_runs,
};

/// What inspecting an upload found.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Jsonb)]
pub struct FileLayout {
    pub pages: Vec<PageSize>,
    pub existing_signatures: Vec<ExistingSignature>,
    /// Where a signed upload shows field values and signatures.
    #[serde(default)]
    pub filled_placements: Vec<Placement>,
    pub is_signed: bool,
    /// The hash of the upload, when the base file is a normalized copy of it.
    pub uploaded_sha256: Option<String>,
}
impl_jsonb_sql!(FileLayout);

/// What a signer's fields show, kept so that the app can draw the same over the base file.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Jsonb)]
pub struct Stamp {
    pub image: SignatureImage,
    pub label_text: String,
    pub time_text: String,
    pub date_text: String,
}
impl_jsonb_sql!(Stamp);

#[derive(Clone, Debug, PartialEq, Queryable, Insertable, AsChangeset)]
#[diesel(table_name = documents, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct DocumentRow {
    pub id: Uuid,
    pub account_id: Uuid,
    pub sender_id: Uuid,
    pub sender_name: String,
    pub organisation_name: Option<String>,
    pub draft_id: Option<Uuid>,
    pub audit_event_count: i32,
    pub audit_head_hash: String,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Queryable, Insertable, AsChangeset)]
#[diesel(table_name = workflow_runs, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct RunRow {
    pub id: Uuid,
    pub document_id: Uuid,
    pub run_number: i32,
    pub state: RunState,
    pub title: String,
    pub sequence: Sequence,
    pub file_id: Uuid,
    pub file_size: i64,
    pub file_sha256: String,
    pub file_layout: FileLayout,
    pub status_token: String,
    pub deadline: Option<DateTime<Utc>>,
    pub sent_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    pub reminded_at: Option<DateTime<Utc>>,
}

impl RunRow {
    pub fn is_overdue(&self, now: DateTime<Utc>) -> bool {
        self.state == RunState::InProgress && self.deadline.is_some_and(|deadline| deadline <= now)
    }
}

/// One step of a run. A person who was added under two contacts has two.
#[derive(Clone, Debug, PartialEq, Queryable, Insertable, AsChangeset)]
#[diesel(table_name = recipients, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct RecipientRow {
    pub id: Uuid,
    pub document_id: Uuid,
    pub run_id: Uuid,
    pub step_number: i32,
    pub contact: String,
    pub role: RecipientRole,
    pub state: RecipientState,
    pub user_id: Option<Uuid>,
    pub account_id: Option<Uuid>,
    pub name: Option<String>,
    pub invitation_token: String,
    pub is_blocked: bool,
    pub pending_since: Option<DateTime<Utc>>,
    pub opened_at: Option<DateTime<Utc>>,
    pub acted_at: Option<DateTime<Utc>>,
    pub next_reminder_at: Option<DateTime<Utc>>,
    pub note: Option<String>,
    pub stamp: Option<Stamp>,
    pub certificate_serial: Option<String>,
}

impl RecipientRow {
    pub fn can_act(&self) -> bool {
        self.state == RecipientState::Pending && !self.is_blocked
    }
}

#[derive(Clone, Debug, PartialEq, Queryable, Insertable, AsChangeset)]
#[diesel(table_name = fields)]
pub struct FieldRow {
    pub id: Uuid,
    pub document_id: Uuid,
    pub recipient_id: Uuid,
    pub field_index: i32,
    pub field_type: FieldType,
    pub page_number: i32,
    pub x: f64,
    pub y: f64,
    pub width: f64,
    pub height: f64,
}

/// A document with all of its runs, oldest first, and their steps and fields, each in order.
#[derive(Clone, Debug, PartialEq)]
pub struct Workflow {
    pub document: DocumentRow,
    pub runs: Vec<RunRow>,
    pub recipients: Vec<RecipientRow>,
    pub fields: Vec<FieldRow>,
}

impl Workflow {
    pub fn get_newest_run(&self) -> &RunRow {
        self.runs.last().expect("a stored document has at least one run")
    }

    pub fn get_newest_run_mut(&mut self) -> &mut RunRow {
        self.runs.last_mut().expect("a stored document has at least one run")
    }

    pub fn find_run(&self, run_id: Uuid) -> Option<&RunRow> {
        self.runs.iter().find(|run| run.id == run_id)
    }

    pub fn find_step(&self, step_id: Uuid) -> Option<&RecipientRow> {
        self.recipients.iter().find(|step| step.id == step_id)
    }

    pub fn list_steps(&self, run_id: Uuid) -> impl Iterator<Item = &RecipientRow> {
        self.recipients.iter().filter(move |step| step.run_id == run_id)
    }

    pub fn list_step_fields(&self, step_id: Uuid) -> impl Iterator<Item = &FieldRow> {
        self.fields.iter().filter(move |field| field.recipient_id == step_id)
    }

    pub fn list_run_fields(&self, run_id: Uuid) -> impl Iterator<Item = &FieldRow> {
        let step_ids: Vec<Uuid> = self.list_steps(run_id).map(|step| step.id).collect();
        self.fields.iter().filter(move |field| step_ids.contains(&field.recipient_id))
    }
}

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

/// A document as one viewer's list shows it.
#[derive(Clone, Debug, PartialEq, Queryable, Insertable)]
#[diesel(table_name = list_entries, treat_none_as_default_value = false)]
pub struct ListEntryRow {
    pub document_id: Uuid,
    pub entry_index: i32,
    pub account_id: Uuid,
    /// `None` in the row for the organisation's owners.
    pub user_id: Option<Uuid>,
    /// Users who do not see this row while they are owners, because they see another.
    pub excluded_owner_ids: Vec<Uuid>,
    pub category: ListCategory,
    pub display_status: DisplayStatus,
    pub title: String,
    pub sender_name: String,
    pub is_sender: bool,
    pub completed_step_count: i32,
    pub total_step_count: i32,
    pub deadline: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
    pub search_text: String,
}

impl FieldRow {
    pub fn get_placement(&self) -> Placement {
        let Self { x, y, width, height, .. } = *self;
        Placement { page_number: self.page_number.cast_unsigned(), x, y, width, height }
    }
}
