use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::schema::pin_resets;

/// A reset belongs to the session that started it, and ends with that session.
#[derive(Clone, Queryable, Insertable, AsChangeset)]
#[diesel(table_name = pin_resets, primary_key(session_id), treat_none_as_null = true)]
pub struct PinResetRow {
    pub session_id: Uuid,
    pub check_id: Option<Uuid>,
    pub is_code_confirmed: bool,
    pub started_at: DateTime<Utc>,
}

impl PinResetRow {
    pub fn new(session_id: Uuid, check_id: Option<Uuid>, started_at: DateTime<Utc>) -> Self {
        Self { session_id, check_id, is_code_confirmed: false, started_at }
    }
}

pub async fn replace_pin_reset(
    connection: &mut Connection,
    reset: &PinResetRow,
) -> QueryResult<()> {
    diesel::insert_into(pin_resets::table)
        .values(reset)
        .on_conflict(pin_resets::session_id)
        .do_update()
        .set(reset)
        .execute(connection)
        .await
        .map(drop)
}

pub async fn find_pin_reset(
    connection: &mut Connection,
    session_id: Uuid,
) -> QueryResult<Option<PinResetRow>> {
    pin_resets::table.find(session_id).first(connection).await.optional()
}

pub async fn delete_pin_reset(connection: &mut Connection, session_id: Uuid) -> QueryResult<()> {
    diesel::delete(pin_resets::table.find(session_id)).execute(connection).await.map(drop)
}
