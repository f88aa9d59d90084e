//! Sending a document, and the actions on a sent one other than signing.

use actix_web::web::{Json, Path};
use actix_web::{patch, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::document::{Document, render_document};
use super::request::{Location, OptionalJson};
use crate::error::AppResult;
use crate::http::State;
use crate::services::documents::{self, Requester};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(send_document)
        .service(review_document)
        .service(decline_document)
        .service(cancel_document)
        .service(remind_recipients)
        .service(move_document)
        .service(correct_contact);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ReviewDecision {
    Approve,
    Return,
}

#[derive(Deserialize, ToSchema)]
struct ReviewBody {
    decision: ReviewDecision,
    /// A return needs 10 characters or more.
    note: Option<String>,
    #[serde(flatten)]
    location: Location,
}

#[derive(Deserialize, ToSchema)]
struct DeclineBody {
    reason: String,
    #[serde(flatten)]
    location: Location,
}

#[derive(Default, Deserialize, ToSchema)]
struct CancelBody {
    reason: Option<String>,
    #[serde(flatten)]
    location: Location,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MoveBody {
    account_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
struct RecipientContactBody {
    contact: String,
}

/// Sends a draft to its recipients.
#[utoipa::path(
    tag = "documents",
    request_body = Option<Location>,
    responses((status = 200, description = "OK", body = Document)),
)]
#[post("/documents/{id}/send")]
async fn send_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: OptionalJson<Location>,
) -> AppResult<Json<Document>> {
    let requester = body.0.attach_to(requester)?;
    let detail = documents::send_document(&state, &requester, *id).await?;
    render_document(&state, &requester, &detail)
}

/// Approves a document, or returns it to the sender as a draft.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[post("/documents/{id}/review")]
async fn review_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<ReviewBody>,
) -> AppResult<Json<Document>> {
    let requester = body.location.attach_to(requester)?;
    let note = body.note.as_deref().unwrap_or_default();
    let detail = match body.decision {
        ReviewDecision::Approve => documents::approve_document(&state, &requester, *id, note).await,
        ReviewDecision::Return => documents::return_document(&state, &requester, *id, note).await,
    }?;
    render_document(&state, &requester, &detail)
}

/// Declines a document, which ends it for everyone.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[post("/documents/{id}/decline")]
async fn decline_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<DeclineBody>,
) -> AppResult<Json<Document>> {
    let requester = body.location.attach_to(requester)?;
    let detail = documents::decline_document(&state, &requester, *id, &body.reason).await?;
    render_document(&state, &requester, &detail)
}

/// Cancels a document in progress.
#[utoipa::path(
    tag = "documents",
    request_body = Option<CancelBody>,
    responses((status = 200, description = "OK", body = Document)),
)]
#[post("/documents/{id}/cancel")]
async fn cancel_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: OptionalJson<CancelBody>,
) -> AppResult<Json<Document>> {
    let CancelBody { reason, location } = body.0;
    let requester = location.attach_to(requester)?;
    let reason = reason.unwrap_or_default();
    let detail = documents::cancel_document(&state, &requester, *id, &reason).await?;
    render_document(&state, &requester, &detail)
}

/// Reminds everyone whose turn it is, once in 24 hours at most.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[post("/documents/{id}/remind")]
async fn remind_recipients(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
) -> AppResult<Json<Document>> {
    let detail = documents::remind_recipients(&state, &requester, *id).await?;
    render_document(&state, &requester, &detail)
}

/// Moves a received document to another of the caller's accounts.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[post("/documents/{id}/move")]
async fn move_document(
    state: State,
    requester: Requester,
    id: Path<Uuid>,
    body: Json<MoveBody>,
) -> AppResult<Json<Document>> {
    let detail = documents::move_document(&state, &requester, *id, body.account_id).await?;
    render_document(&state, &requester, &detail)
}

/// Corrects the contact of a recipient who has not acted.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Document)))]
#[patch("/documents/{id}/recipients/{recipientId}")]
async fn correct_contact(
    state: State,
    requester: Requester,
    path: Path<(Uuid, Uuid)>,
    body: Json<RecipientContactBody>,
) -> AppResult<Json<Document>> {
    let (id, recipient_id) = *path;
    let detail =
        documents::correct_contact(&state, &requester, id, recipient_id, &body.contact).await?;
    render_document(&state, &requester, &detail)
}
