//! A document as one caller sees it.

use actix_web::web::Json;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::allowed_actions::AllowedActions;
use crate::domain::workflow::{
    Action, AuditAction, AuditEntry, DisplayStatus, FieldRow, FieldType, RecipientRole,
    RecipientRow, RecipientState, Sequence, View,
};
use crate::error::AppResult;
use crate::http::profile::SignatureImage;
use crate::services::AppState;
use crate::services::documents::{DocumentDetail, Requester, build_status_url};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DocumentState {
    Draft,
    InProgress,
    Completed,
    Declined,
    Cancelled,
}

impl From<DisplayStatus> for DocumentState {
    fn from(status: DisplayStatus) -> Self {
        match status {
            DisplayStatus::Draft | DisplayStatus::Returned => Self::Draft,
            DisplayStatus::YourTurnToSign
            | DisplayStatus::YourTurnToReview
            | DisplayStatus::Waiting => Self::InProgress,
            DisplayStatus::Completed => Self::Completed,
            DisplayStatus::Declined => Self::Declined,
            DisplayStatus::Cancelled | DisplayStatus::Expired => Self::Cancelled,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Recipient {
    id: Uuid,
    contact: String,
    /// `null` until that person has opened this document, or an earlier one from the caller.
    #[schema(required)]
    name: Option<String>,
    is_me: bool,
    role: RecipientRole,
    /// From 1.
    order: i32,
    state: RecipientState,
    #[schema(required)]
    pending_since: Option<DateTime<Utc>>,
    #[schema(required)]
    opened_at: Option<DateTime<Utc>>,
    #[schema(required)]
    acted_at: Option<DateTime<Utc>>,
    #[schema(required)]
    note: Option<String>,
    /// The person has lost access, and the step waits for the sender to correct its contact.
    is_blocked: bool,
    can_correct_contact: bool,
    #[schema(required)]
    signature_image: Option<SignatureImage>,
    #[schema(required)]
    signed_label_text: Option<String>,
    #[schema(required)]
    signed_time_text: Option<String>,
    #[schema(required)]
    signed_date_text: Option<String>,
    #[schema(required)]
    certificate_serial: Option<String>,
}

/// Position and size are fractions of the page as displayed, from its top left corner.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Field {
    id: Uuid,
    recipient_id: Uuid,
    #[serde(rename = "type")]
    field_type: FieldType,
    /// From 1.
    page: i32,
    x: f64,
    y: f64,
    #[serde(rename = "w")]
    width: f64,
    #[serde(rename = "h")]
    height: f64,
}

/// In points, as displayed.
#[derive(Serialize, ToSchema)]
struct PageSize {
    width: f64,
    height: f64,
}

/// A visible signature that the upload already had, placed like a field.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExistingSignature {
    #[schema(required)]
    signer_name: Option<String>,
    page: u32,
    x: f64,
    y: f64,
    #[serde(rename = "w")]
    width: f64,
    #[serde(rename = "h")]
    height: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditEvent {
    id: Uuid,
    action: AuditAction,
    #[schema(required)]
    actor_name: Option<String>,
    is_me: bool,
    #[serde(rename = "at")]
    occurred_at: DateTime<Utc>,
    #[schema(required)]
    #[serde(rename = "ip")]
    ip_address: Option<String>,
    #[schema(required)]
    #[serde(rename = "lat")]
    latitude: Option<f64>,
    #[schema(required)]
    #[serde(rename = "lng")]
    longitude: Option<f64>,
    #[schema(required)]
    note: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReturnNote {
    reviewer_name: String,
    note: String,
    #[serde(rename = "at")]
    returned_at: DateTime<Utc>,
}

/// A caller who may not read the file gets no pages, fields, events or other recipients.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    id: Uuid,
    /// The caller's account that holds the document.
    account_id: Uuid,
    owner_id: Uuid,
    title: String,
    sender_name: String,
    is_sender: bool,
    state: DocumentState,
    display_status: DisplayStatus,
    sequence: Sequence,
    /// Of the base file, in hexadecimal.
    sha256: String,
    size_bytes: i64,
    page_count: usize,
    pages: Vec<PageSize>,
    existing_signatures: Vec<ExistingSignature>,
    /// The base file is a normalized copy of the upload.
    is_normalized: bool,
    recipients: Vec<Recipient>,
    fields: Vec<Field>,
    /// Newest first.
    audit_events: Vec<AuditEvent>,
    allowed_actions: AllowedActions,
    completed_step_count: i32,
    total_step_count: i32,
    #[schema(required)]
    deadline: Option<DateTime<Utc>>,
    #[schema(required)]
    return_note: Option<ReturnNote>,
    #[schema(required)]
    status_url: Option<String>,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
}

pub fn render_document(
    state: &AppState,
    requester: &Requester,
    detail: &DocumentDetail,
) -> AppResult<Json<Document>> {
    let DocumentDetail { workflow, actor, now, .. } = detail;
    let view = View::resolve(workflow, actor)?;
    let (run, layout) = (view.run, &view.run.file_layout);
    let (completed_step_count, total_step_count) = view.count_progress();
    let mut document = Document {
        id: workflow.document.id,
        account_id: actor.account_id,
        owner_id: workflow.document.sender_id,
        title: run.title.clone(),
        sender_name: workflow.document.sender_name.clone(),
        is_sender: view.is_sender,
        state: view.get_display_status().into(),
        display_status: view.get_display_status(),
        sequence: run.sequence,
        sha256: run.file_sha256.clone(),
        size_bytes: run.file_size,
        page_count: layout.pages.len(),
        pages: Vec::new(),
        existing_signatures: Vec::new(),
        is_normalized: layout.uploaded_sha256.is_some(),
        recipients: view.list_steps().map(|step| render_recipient(detail, &view, step)).collect(),
        fields: Vec::new(),
        audit_events: Vec::new(),
        allowed_actions: AllowedActions::new(&view, actor, *now, requester.locale),
        completed_step_count,
        total_step_count,
        deadline: run.deadline,
        return_note: None,
        status_url: None,
        created_at: workflow.document.created_at,
        updated_at: view.get_update_time(),
    };
    if view.check_action(actor, Action::Read, *now).is_err() {
        document.recipients.retain(|recipient| recipient.is_me);
        return Ok(Json(document));
    }
    let pages = layout.pages.iter();
    let entries = detail.audit_entries.iter().rev();
    Ok(Json(Document {
        pages: pages.map(|page| PageSize { width: page.width, height: page.height }).collect(),
        existing_signatures: layout.existing_signatures.iter().map(render_signature).collect(),
        fields: workflow.list_run_fields(run.id).map(render_field).collect(),
        audit_events: entries.map(|entry| render_event(entry, actor.user_id)).collect(),
        return_note: view.find_returning_step().and_then(render_return_note),
        status_url: run.sent_at.map(|_| build_status_url(state, run)),
        ..document
    }))
}

fn render_recipient(detail: &DocumentDetail, view: &View, step: &RecipientRow) -> Recipient {
    let is_me = step.user_id == Some(detail.actor.user_id);
    let known_name =
        if is_me { Some(&detail.actor.name) } else { detail.known_names.get(&step.contact) };
    let stamp = step.stamp.as_ref();
    Recipient {
        id: step.id,
        contact: step.contact.clone(),
        name: step.name.as_ref().or(known_name).cloned(),
        is_me,
        role: step.role,
        order: step.step_number,
        state: step.state,
        pending_since: step.pending_since,
        opened_at: step.opened_at,
        acted_at: step.acted_at,
        note: step.note.clone(),
        is_blocked: step.is_blocked,
        can_correct_contact: view.can_correct_contact(step),
        signature_image: stamp.map(|stamp| SignatureImage::from(&stamp.image)),
        signed_label_text: stamp.map(|stamp| stamp.label_text.clone()),
        signed_time_text: stamp.map(|stamp| stamp.time_text.clone()),
        signed_date_text: stamp.map(|stamp| stamp.date_text.clone()),
        certificate_serial: step.certificate_serial.clone(),
    }
}

fn render_field(field: &FieldRow) -> Field {
    let FieldRow { id, recipient_id, field_type, page_number, x, y, width, height, .. } = *field;
    Field { id, recipient_id, field_type, page: page_number, x, y, width, height }
}

fn render_signature(signature: &absah_pades::ExistingSignature) -> ExistingSignature {
    let absah_pades::Placement { page_number, x, y, width, height } = signature.placement;
    let signer_name = signature.signer_name.clone();
    ExistingSignature { signer_name, page: page_number, x, y, width, height }
}

fn render_event(AuditEntry { event, origin }: &AuditEntry, user_id: Uuid) -> AuditEvent {
    let origin = origin.as_ref();
    AuditEvent {
        id: event.id,
        action: event.action,
        actor_name: event.actor_name.clone(),
        is_me: event.actor_id == Some(user_id),
        occurred_at: event.occurred_at,
        ip_address: origin.and_then(|origin| origin.ip_address.clone()),
        latitude: origin.and_then(|origin| origin.latitude),
        longitude: origin.and_then(|origin| origin.longitude),
        note: event.note.clone(),
    }
}

fn render_return_note(step: &RecipientRow) -> Option<ReturnNote> {
    Some(ReturnNote {
        reviewer_name: step.name.clone()?,
        note: step.note.clone()?,
        returned_at: step.acted_at?,
    })
}
