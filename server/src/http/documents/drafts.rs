//! Creating, reading, editing and deleting a document.

use absah_pades::{MAX_UPLOAD_SIZE_BYTES, Placement};
use actix_multipart::Multipart;
use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post, put};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::document::{Document, render_document};
use super::request::OptionalJson;
use crate::domain::workflow::{FieldInput, FieldType, RecipientInput, RecipientRole, Sequence};
use crate::error::AppResult;
use crate::http::State;
use crate::http::multipart::{FormParts, MultipartLimits, read_form};
use crate::services::documents::{self, Requester, Upload};

const UPLOAD_LIMITS: MultipartLimits =
    MultipartLimits { max_file_count: 1, max_file_bytes: MAX_UPLOAD_SIZE_BYTES };

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_document)
        .service(get_document)
        .service(rename_document)
        .service(delete_document)
        .service(replace_file)
        .service(set_recipients)
        .service(set_fields)
        .service(set_deadline)
        .service(duplicate_document);
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "describes a multipart body for OpenAPI")]
struct NewDocumentForm {
    #[schema(format = Binary)]
    file: String,
    title: String,
    /// Of `file`, in hexadecimal.
    sha256: String,
    /// Chosen by the client, so that a retry creates one draft.
    #[schema(nullable = false)]
    draft_id: Option<Uuid>,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes a multipart body for OpenAPI")]
struct DocumentFileForm {
    #[schema(format = Binary)]
    file: String,
    /// Of `file`, in hexadecimal.
    sha256: String,
}

#[derive(Deserialize, ToSchema)]
struct TitleBody {
    title: String,
}

#[derive(Deserialize, ToSchema)]
struct RecipientsBody {
    sequence: Sequence,
    /// In order.
    recipients: Vec<NewRecipient>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewRecipient {
    contact: String,
    role: RecipientRole,
    /// A recipient's `contact` that this one corrects, and whose fields it takes over.
    #[schema(nullable = false)]
    previous_contact: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct FieldsBody {
    fields: Vec<NewField>,
}

/// Position and size are fractions of the page as displayed, from its top left corner.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewField {
    recipient_id: Uuid,
    #[serde(rename = "type")]
    field_type: FieldType,
    /// From 1.
    page: u32,
    x: f64,
    y: f64,
    #[serde(rename = "w")]
    width: f64,
    #[serde(rename = "h")]
    height: f64,
}

#[derive(Deserialize, ToSchema)]
struct DeadlineBody {
    #[schema(required)]
    deadline: Option<DateTime<Utc>>,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DuplicateBody {
    /// Chosen by the client, so that a retry creates one draft.
    draft_id: Option<Uuid>,
}

async fn read_upload_form(
    state: &State,
    requester: &Requester,
    multipart: Multipart,
) -> AppResult<FormParts> {
    documents::enforce_upload_limit(state, requester.actor.user_id).await?;
    read_form(multipart, &UPLOAD_LIMITS, &state.upload_budget).await
}

fn read_upload(form: &FormParts) -> AppResult<Upload> {
    Ok(Upload { bytes: form.get_file("file")?, sha256: form.get_value("sha256")? })
}

/// Uploads a PDF as a new draft.
#[utoipa::path(
    tag = "documents",
    request_body(content = NewDocumentForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "The draft", body = Document)),
)]
#[post("/documents")]
async fn create_document(
    state: State,
    requester: Requester,
    multipart: Multipart,
) -> AppResult<Json<Document>> {
    let form = read_upload_form(&state, &requester, multipart).await?;
    let (draft_id, title) = (form.find_value("draftId")?, form.get_value::<String>("title")?);
    let upload = read_upload(&form)?;
    let detail = documents::create_draft(&state, &requester, draft_id, &title, upload).await?;
    render_document(&state, &requester, &detail)
}

/// Returns a document, and records a recipient's first opening of it.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[get("/documents/{id}")]
async fn get_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
) -> AppResult<Json<Document>> {
    let detail = documents::open_document(&state, &requester, *id).await?;
    render_document(&state, &requester, &detail)
}

/// Renames a draft.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[patch("/documents/{id}")]
async fn rename_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<TitleBody>,
) -> AppResult<Json<Document>> {
    let detail = documents::rename_draft(&state, &requester, *id, &body.title).await?;
    render_document(&state, &requester, &detail)
}

/// Deletes a draft. A run that a reviewer returned earlier stays, as evidence.
#[utoipa::path(tag = "documents", responses((status = 204, description = "Deleted")))]
#[delete("/documents/{id}")]
async fn delete_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    documents::delete_draft(&state, &requester, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Replaces a draft's PDF. Fields on pages that still exist stay.
#[utoipa::path(
    tag = "documents",
    request_body(content = DocumentFileForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "OK", body = Document)),
)]
#[put("/documents/{id}/file")]
async fn replace_file(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    multipart: Multipart,
) -> AppResult<Json<Document>> {
    let upload = read_upload(&read_upload_form(&state, &requester, multipart).await?)?;
    let detail = documents::replace_file(&state, &requester, *id, upload).await?;
    render_document(&state, &requester, &detail)
}

/// Replaces a draft's recipients. A contact that stays keeps its id and its fields.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[put("/documents/{id}/recipients")]
async fn set_recipients(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<RecipientsBody>,
) -> AppResult<Json<Document>> {
    let RecipientsBody { sequence, recipients } = body.into_inner();
    let inputs = recipients
        .into_iter()
        .map(|NewRecipient { contact, role, previous_contact }| RecipientInput {
            contact,
            role,
            previous_contact,
        })
        .collect();
    let detail = documents::set_recipients(&state, &requester, *id, sequence, inputs).await?;
    render_document(&state, &requester, &detail)
}

/// Replaces a draft's fields.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[put("/documents/{id}/fields")]
async fn set_fields(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<FieldsBody>,
) -> AppResult<Json<Document>> {
    let convert = |&NewField { recipient_id, field_type, page, x, y, width, height }| FieldInput {
        recipient_id,
        field_type,
        placement: Placement { page_number: page, x, y, width, height },
    };
    let inputs: Vec<FieldInput> = body.fields.iter().map(convert).collect();
    let detail = documents::set_fields(&state, &requester, *id, &inputs).await?;
    render_document(&state, &requester, &detail)
}

/// Sets or clears the deadline of a draft or of a document in progress.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[put("/documents/{id}/deadline")]
async fn set_deadline(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<DeadlineBody>,
) -> AppResult<Json<Document>> {
    let detail = documents::set_deadline(&state, &requester, *id, body.deadline).await?;
    render_document(&state, &requester, &detail)
}

/// Copies a document's title, PDF, recipients and fields into a new draft.
#[utoipa::path(
    tag = "documents",
    request_body = Option<DuplicateBody>,
    responses((status = 200, description = "The draft", body = Document)),
)]
#[post("/documents/{id}/duplicate")]
async fn duplicate_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: OptionalJson<DuplicateBody>,
) -> AppResult<Json<Document>> {
    let detail = documents::duplicate_document(&state, &requester, *id, body.0.draft_id).await?;
    render_document(&state, &requester, &detail)
}
