//! Tells every server process, through `NOTIFY`, which users should refetch what.

use diesel::QueryResult;
use diesel::sql_types::Text;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Connection;

pub const LIVE_CHANNEL: &str = "absah_live";
/// Keeps a payload under PostgreSQL's limit of 8,000 bytes.
const MAX_USERS_PER_NOTIFICATION: usize = 150;

diesel::define_sql_function!(fn pg_notify(channel: Text, payload: Text));

/// What changed. It carries identifiers only; the app refetches under the usual access rules.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    #[serde(rename_all = "camelCase")]
    Document {
        document_id: Uuid,
    },
    Profile,
    Accounts,
    Support,
    Staff,
    /// Events may have been missed, so everything is stale.
    Resync,
}

#[derive(Serialize, Deserialize)]
pub struct LiveNotification {
    pub user_ids: Vec<Uuid>,
    pub event: LiveEvent,
}

/// Sends `event` to the open sockets of `user_ids` when the transaction commits.
pub async fn publish_live_event(
    mut connection: &Connection,
    user_ids: &[Uuid],
    event: LiveEvent,
) -> QueryResult<()> {
    for chunk in user_ids.chunks(MAX_USERS_PER_NOTIFICATION) {
        let notification = LiveNotification { user_ids: chunk.to_vec(), event: event.clone() };
        let payload = serde_json::to_string(&notification)
            .map_err(|error| diesel::result::Error::SerializationError(error.into()))?;
        diesel::select(pg_notify(LIVE_CHANNEL, payload)).execute(&mut connection).await?;
    }
    Ok(())
}
