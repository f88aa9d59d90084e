//! The support chat, from the user's side and from the staff inbox.

use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, get, post};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::State;
use super::extractors::Staff;
use crate::db::support_messages::AuthoredMessage;
use crate::error::AppResult;
use crate::services::AppState;
use crate::services::auth::Caller;
use crate::services::support::{self, Participation};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_support_messages)
        .service(send_support_message)
        .service(mark_support_messages_read)
        .service(list_conversations)
        .service(list_conversation_messages)
        .service(send_staff_reply)
        .service(mark_conversation_read);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SupportMessageBody {
    body: String,
    /// Chosen by the app, so that a retry stores one message.
    message_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SupportMessage {
    id: Uuid,
    body: String,
    is_from_staff: bool,
    author_name: String,
    created_at: DateTime<Utc>,
}

impl From<AuthoredMessage> for SupportMessage {
    fn from(AuthoredMessage { message, author_name }: AuthoredMessage) -> Self {
        Self {
            id: message.id,
            body: message.body,
            is_from_staff: message.is_from_staff,
            author_name,
            created_at: message.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SupportConversation {
    user_id: Uuid,
    user_name: String,
    last_message: SupportMessage,
    unread_count: i64,
}

async fn respond_with_messages(
    state: &AppState,
    user_id: Uuid,
) -> AppResult<Json<Vec<SupportMessage>>> {
    Ok(Json(support::list_messages(state, user_id).await?.into_iter().map(Into::into).collect()))
}

/// Returns the caller's conversation, oldest first.
#[utoipa::path(tag = "support", responses((status = 200, description = "OK", body = Vec<SupportMessage>)))]
#[get("/support/messages")]
async fn list_support_messages(
    state: State,
    caller: Caller,
) -> AppResult<Json<Vec<SupportMessage>>> {
    respond_with_messages(&state, caller.user.id).await
}

#[utoipa::path(tag = "support", responses((status = 200, description = "Sent", body = SupportMessage)))]
#[post("/support/messages")]
async fn send_support_message(
    state: State,
    caller: Caller,
    body: Json<SupportMessageBody>,
) -> AppResult<Json<SupportMessage>> {
    let participation = Participation { user_id: caller.user.id, is_staff: false };
    Ok(Json(
        support::send_message(&state, &caller, participation, &body.body, body.message_id)
            .await?
            .into(),
    ))
}

#[utoipa::path(tag = "support", responses((status = 204, description = "Marked")))]
#[post("/support/messages/read")]
async fn mark_support_messages_read(state: State, caller: Caller) -> AppResult<HttpResponse> {
    support::mark_messages_read(&state, Participation { user_id: caller.user.id, is_staff: false })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the conversations with unread messages first, then the most recent.
#[utoipa::path(tag = "staff", responses((status = 200, description = "OK", body = Vec<SupportConversation>)))]
#[get("/staff/conversations")]
async fn list_conversations(
    state: State,
    _staff: Staff,
) -> AppResult<Json<Vec<SupportConversation>>> {
    let conversations =
        support::list_conversations(&state).await?.into_iter().map(|conversation| {
            SupportConversation {
                user_id: conversation.last_message.message.user_id,
                user_name: conversation.user_name,
                last_message: conversation.last_message.into(),
                unread_count: conversation.unread_count,
            }
        });
    Ok(Json(conversations.collect()))
}

#[utoipa::path(tag = "staff", responses((status = 200, description = "OK", body = Vec<SupportMessage>)))]
#[get("/staff/conversations/{userId}/messages")]
async fn list_conversation_messages(
    state: State,
    _staff: Staff,
    user_id: Path<Uuid>,
) -> AppResult<Json<Vec<SupportMessage>>> {
    respond_with_messages(&state, *user_id).await
}

#[utoipa::path(tag = "staff", responses((status = 200, description = "Sent", body = SupportMessage)))]
#[post("/staff/conversations/{userId}/messages")]
async fn send_staff_reply(
    state: State,
    staff: Staff,
    user_id: Path<Uuid>,
    body: Json<SupportMessageBody>,
) -> AppResult<Json<SupportMessage>> {
    let participation = Participation { user_id: *user_id, is_staff: true };
    Ok(Json(
        support::send_message(&state, &staff.0, participation, &body.body, body.message_id)
            .await?
            .into(),
    ))
}

#[utoipa::path(tag = "staff", responses((status = 204, description = "Marked")))]
#[post("/staff/conversations/{userId}/read")]
async fn mark_conversation_read(
    state: State,
    _staff: Staff,
    user_id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    support::mark_messages_read(&state, Participation { user_id: *user_id, is_staff: true })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
