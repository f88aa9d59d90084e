//! Fixed-window request counters, shared by all server processes.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::case_when;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::Connection;
use crate::schema::rate_limits::dsl::{key, rate_limits, request_count, resets_at};

/// Adds `increment` under `counter_key`. Returns the count in the window, and the window's end.
pub async fn increment_counter(
    connection: &mut Connection,
    counter_key: &str,
    increment: i32,
    window: TimeDelta,
    now: DateTime<Utc>,
) -> QueryResult<(i32, DateTime<Utc>)> {
    let is_window_open = resets_at.gt(now);
    diesel::insert_into(rate_limits)
        .values((key.eq(counter_key), request_count.eq(increment), resets_at.eq(now + window)))
        .on_conflict(key)
        .do_update()
        .set((
            request_count
                .eq(case_when(is_window_open, request_count + increment).otherwise(increment)),
            resets_at.eq(case_when(is_window_open, resets_at).otherwise(now + window)),
        ))
        .returning((request_count, resets_at))
        .get_result(connection)
        .await
}

pub async fn delete_expired_counters(
    connection: &mut Connection,
    now: DateTime<Utc>,
) -> QueryResult<()> {
    diesel::delete(rate_limits.filter(resets_at.lt(now))).execute(connection).await.map(drop)
}
