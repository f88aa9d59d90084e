use chrono::TimeDelta;

use super::AppState;
use crate::clock::count_seconds_until;
use crate::db::Connection;
use crate::db::rate_limits::increment_counter;
use crate::error::{AppResult, CommonRefusal};

pub struct HourlyLimit {
    pub name: &'static str,
    pub max_request_count: i32,
}

/// Counts one request by `subject`, and refuses with `too_many_requests` once it is over `limit`.
pub async fn enforce_hourly_limit(
    connection: &mut Connection,
    state: &AppState,
    limit: &HourlyLimit,
    subject: &str,
) -> AppResult<()> {
    let now = state.now();
    let key = format!("{} {subject}", limit.name);
    let (request_count, resets_at) =
        increment_counter(connection, &key, TimeDelta::hours(1), now).await?;
    if request_count > limit.max_request_count {
        let retry_after_seconds = count_seconds_until(resets_at, now).unwrap_or(1);
        return Err(CommonRefusal::TooManyRequests { retry_after_seconds }.into());
    }
    Ok(())
}
