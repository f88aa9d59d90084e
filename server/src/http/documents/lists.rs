//! The document list and the recent recipients.

use actix_web::get;
use actix_web::web::{Json, Query};
use chrono::{DateTime, Datelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::document::DocumentState;
use crate::db::documents::ListCursor;
use crate::domain::workflow::{DisplayStatus, DocumentFilter, ListEntryRow};
use crate::error::{AppResult, CommonRefusal, FieldContext};
use crate::http::State;
use crate::services::auth::Caller;
use crate::services::documents;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_documents).service(list_recent_recipients);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ListParameters {
    /// One of the caller's accounts; the default is that of `X-Account-Id`.
    #[param(nullable = false)]
    account_id: Option<Uuid>,
    /// Absent for all documents.
    #[param(nullable = false)]
    filter: Option<DocumentFilter>,
    /// Words to find in the title, the sender's name, or a recipient's name or contact.
    #[param(nullable = false)]
    query: Option<String>,
    /// The previous page's `nextCursor`.
    #[param(nullable = false)]
    cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DocumentSummary {
    id: Uuid,
    title: String,
    sender_name: String,
    is_sender: bool,
    state: DocumentState,
    display_status: DisplayStatus,
    completed_step_count: i32,
    total_step_count: i32,
    #[schema(required)]
    deadline: Option<DateTime<Utc>>,
    updated_at: DateTime<Utc>,
}

/// Of the whole account, whatever the query.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FilterCounts {
    need_action: i64,
    waiting: i64,
    completed: i64,
    drafts: i64,
    declined: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DocumentList {
    items: Vec<DocumentSummary>,
    #[schema(required)]
    next_cursor: Option<String>,
    filter_counts: FilterCounts,
}

#[derive(Serialize, ToSchema)]
struct RecentRecipient {
    contact: String,
    /// `null` until that person has opened one of the caller's documents.
    #[schema(required)]
    name: Option<String>,
}

/// Returns a page of an account's documents, most recently updated first.
#[utoipa::path(
    tag = "documents",
    params(ListParameters),
    responses((status = 200, description = "OK", body = DocumentList)),
)]
#[get("/documents")]
async fn list_documents(
    state: State,
    caller: Caller,
    parameters: Query<ListParameters>,
) -> AppResult<Json<DocumentList>> {
    let ListParameters { account_id, filter, query, cursor } = parameters.into_inner();
    let cursor = cursor.map(|text| parse_cursor(&text).ok_or(CommonRefusal::InvalidRequest));
    let cursor = cursor.transpose().for_field("cursor")?;
    let account_id = account_id.unwrap_or(caller.account_id);
    let query = query.unwrap_or_default();
    let page =
        documents::list_documents(&state, &caller.user, account_id, filter, &query, cursor).await?;
    let get_count = |filter| page.count_documents(filter);
    Ok(Json(DocumentList {
        filter_counts: FilterCounts {
            need_action: get_count(DocumentFilter::NeedAction),
            waiting: get_count(DocumentFilter::Waiting),
            completed: get_count(DocumentFilter::Completed),
            drafts: get_count(DocumentFilter::Drafts),
            declined: get_count(DocumentFilter::Declined),
        },
        next_cursor: page.next_cursor.map(format_cursor),
        items: page.entries.into_iter().map(render_summary).collect(),
    }))
}

/// Returns the contacts that the caller last sent to from the active account.
#[utoipa::path(tag = "documents", responses((status = 200, description = "OK", body = Vec<RecentRecipient>)))]
#[get("/recent-recipients")]
async fn list_recent_recipients(
    state: State,
    caller: Caller,
) -> AppResult<Json<Vec<RecentRecipient>>> {
    let rows = documents::list_recent_recipients(&state, caller.user.id, caller.account_id).await?;
    let recipients =
        rows.into_iter().map(|row| RecentRecipient { contact: row.contact, name: row.name });
    Ok(Json(recipients.collect()))
}

fn render_summary(entry: ListEntryRow) -> DocumentSummary {
    DocumentSummary {
        id: entry.document_id,
        title: entry.title,
        sender_name: entry.sender_name,
        is_sender: entry.is_sender,
        state: entry.display_status.into(),
        display_status: entry.display_status,
        completed_step_count: entry.completed_step_count,
        total_step_count: entry.total_step_count,
        deadline: entry.deadline,
        updated_at: entry.updated_at,
    }
}

fn format_cursor(cursor: ListCursor) -> String {
    format!("{}_{}", cursor.updated_at.timestamp_micros(), cursor.document_id)
}

fn parse_cursor(text: &str) -> Option<ListCursor> {
    let (microseconds, document_id) = text.split_once('_')?;
    // chrono accepts years before the first that PostgreSQL can store.
    let updated_at = DateTime::from_timestamp_micros(microseconds.parse().ok()?)
        .filter(|time| time.year() > 0)?;
    Some(ListCursor { updated_at, document_id: document_id.parse().ok()? })
}
