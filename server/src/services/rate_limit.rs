//! Hourly limits on what one user, contact or network address may request.

use std::net::IpAddr;

use chrono::TimeDelta;
use ipnet::Ipv6Net;

use super::AppState;
use crate::clock::count_seconds_until;
use crate::db::Connection;
use crate::db::rate_limits::increment_counter;
use crate::error::{AppResult, CommonRefusal};

/// One subscriber controls every address of a /64 network (RFC 6177).
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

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
    enforce_hourly_total(connection, state, limit, subject, 1).await
}

/// Like [`enforce_hourly_limit`], for a request that counts as `increment` requests.
pub async fn enforce_hourly_total(
    connection: &mut Connection,
    state: &AppState,
    limit: &HourlyLimit,
    subject: &str,
    increment: i32,
) -> AppResult<()> {
    let now = state.now();
    let key = format!("{} {subject}", limit.name);
    let (request_count, resets_at) =
        increment_counter(connection, &key, increment, TimeDelta::hours(1), now).await?;
    if request_count > limit.max_request_count {
        let retry_after_seconds = count_seconds_until(resets_at, now).unwrap_or(1);
        return Err(CommonRefusal::TooManyRequests { retry_after_seconds }.into());
    }
    Ok(())
}

/// Like [`enforce_hourly_limit`], for a client's `address`. A job has none, and is not limited.
pub async fn enforce_address_limit(
    connection: &mut Connection,
    state: &AppState,
    limit: &HourlyLimit,
    address: Option<IpAddr>,
) -> AppResult<()> {
    let subject = match address.map(|address| address.to_canonical()) {
        None => return Ok(()),
        Some(IpAddr::V4(address)) => address.to_string(),
        Some(IpAddr::V6(address)) => {
            Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH).trunc().to_string()
        }
    };
    enforce_hourly_limit(connection, state, limit, &subject).await
}
