//! The support chat between a user and staff.

use std::collections::HashMap;

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::AppState;
use super::auth::Caller;
use super::notices::{build_app_notice, notify_contact, notify_user};
use super::rate_limit::{HourlyLimit, enforce_hourly_limit};
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::support_messages::{self, AuthoredMessage, Message};
use crate::db::{Connection, users};
use crate::domain::input::normalize_paragraphs;
use crate::error::{AppResult, CommonRefusal, FieldContext};
use crate::localization::{Locale, Text};

const MAX_MESSAGE_LENGTH: usize = 2000;
const MAX_LISTED_CONVERSATION_COUNT: i64 = 200;
const MESSAGES_PER_USER: HourlyLimit =
    HourlyLimit { name: "support message", max_request_count: 60 };

/// Which conversation the caller acts in, and on which side.
#[derive(Clone, Copy)]
pub struct Participation {
    pub user_id: Uuid,
    pub is_staff: bool,
}

pub struct Conversation {
    pub user_name: String,
    pub last_message: AuthoredMessage,
    pub unread_count: i64,
}

pub async fn list_messages(state: &AppState, user_id: Uuid) -> AppResult<Vec<AuthoredMessage>> {
    Ok(support_messages::list_messages(&mut *state.database.get().await?, user_id).await?)
}

pub async fn list_conversations(state: &AppState) -> AppResult<Vec<Conversation>> {
    let connection = &mut *state.database.get().await?;
    let last_messages =
        support_messages::list_last_messages(connection, MAX_LISTED_CONVERSATION_COUNT).await?;
    let user_ids: Vec<Uuid> = last_messages.iter().map(|last| last.message.user_id).collect();
    let mut names = HashMap::<_, _>::from_iter(users::list_names(connection, &user_ids).await?);
    let mut unread_counts = HashMap::<_, _>::from_iter(
        support_messages::count_unread_messages(connection, &user_ids, false).await?,
    );
    let conversations = last_messages.into_iter().map(|last_message| Conversation {
        user_name: names.remove(&last_message.message.user_id).unwrap_or_default(),
        unread_count: unread_counts.remove(&last_message.message.user_id).unwrap_or_default(),
        last_message,
    });
    Ok(conversations.collect())
}

/// Returns how many messages from the other side the participant has not read.
pub async fn count_unread_messages(
    connection: &mut Connection,
    participation: Participation,
) -> AppResult<i64> {
    let counts = support_messages::count_unread_messages(
        connection,
        &[participation.user_id],
        !participation.is_staff,
    )
    .await?;
    Ok(counts.first().map_or(0, |(_, count)| *count))
}

/// Stores a message. A retry with the same `message_id` returns the stored one.
pub async fn send_message(
    state: &AppState,
    caller: &Caller,
    participation: Participation,
    body: &str,
    message_id: Option<Uuid>,
) -> AppResult<AuthoredMessage> {
    let message = Message {
        id: message_id.unwrap_or_else(Uuid::new_v4),
        user_id: participation.user_id,
        author_id: caller.user.id,
        is_from_staff: participation.is_staff,
        body: normalize_paragraphs(body, MAX_MESSAGE_LENGTH).for_field("body")?,
        is_read: false,
        created_at: state.now(),
    };
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            if !participation.is_staff {
                enforce_hourly_limit(
                    connection,
                    state,
                    &MESSAGES_PER_USER,
                    &caller.user.id.to_string(),
                )
                .await?;
            } else if !support_messages::has_messages(connection, participation.user_id).await? {
                return Err(CommonRefusal::NotFound.into());
            }
            if support_messages::insert_message(connection, &message).await? {
                announce_message(connection, state, caller, &message).await?;
            }
            let stored = support_messages::get_message(connection, message.id).await?;
            if stored.author_id != caller.user.id {
                return Err(CommonRefusal::InvalidRequest).for_field("messageId");
            }
            Ok(AuthoredMessage { message: stored, author_name: caller.user.name.clone() })
        })
        .await
}

/// Mails the other side about the first message that it has not read, not about each one.
async fn announce_message(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    message: &Message,
) -> AppResult<()> {
    publish_change(connection, message.user_id).await?;
    let reader = Participation { user_id: message.user_id, is_staff: !message.is_from_staff };
    if count_unread_messages(connection, reader).await? > 1 {
        return Ok(());
    }
    let create_notice = |id| {
        build_app_notice(state, Text::new(id).with("name", &caller.user.name))
            .with_quote(&message.body)
    };
    if message.is_from_staff {
        notify_user(connection, state, message.user_id, &create_notice("notice-support-reply"))
            .await
    } else {
        let mailbox = state.config.support_email.as_ref();
        notify_contact(
            connection,
            state,
            mailbox,
            Locale::default(),
            &create_notice("notice-support-request"),
        )
        .await
    }
}

pub async fn mark_messages_read(state: &AppState, participation: Participation) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    if support_messages::mark_messages_read(
        connection,
        participation.user_id,
        !participation.is_staff,
    )
    .await?
        > 0
    {
        publish_change(connection, participation.user_id).await?;
    }
    Ok(())
}

async fn publish_change(connection: &mut Connection, user_id: Uuid) -> AppResult<()> {
    publish_live_event(connection, &[user_id], LiveEvent::Support).await?;
    let staff_ids = users::list_staff_ids(connection).await?;
    Ok(publish_live_event(connection, &staff_ids, LiveEvent::Staff).await?)
}
