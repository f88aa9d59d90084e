//! The newest OTP for each purpose and subject.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::Connection;
use crate::domain::otp::OtpPurpose;
use crate::schema::otps;

#[derive(Queryable, Insertable, AsChangeset)]
#[diesel(table_name = otps, primary_key(purpose, subject))]
pub struct Otp {
    pub purpose: OtpPurpose,
    pub subject: String,
    pub code_hash: Vec<u8>,
    pub failed_attempt_count: i32,
    pub sent_at: DateTime<Utc>,
}

/// Stores `otp` unless the previous one was sent after `resend_cutoff`. Returns whether it did.
pub async fn replace_otp(
    connection: &mut Connection,
    otp: &Otp,
    resend_cutoff: DateTime<Utc>,
) -> QueryResult<bool> {
    let upsert = diesel::insert_into(otps::table)
        .values(otp)
        .on_conflict((otps::purpose, otps::subject))
        .do_update()
        .set(otp);
    let guarded_upsert =
        diesel::query_dsl::methods::FilterDsl::filter(upsert, otps::sent_at.le(resend_cutoff));
    Ok(guarded_upsert.execute(connection).await? == 1)
}

/// Returns the OTP, and holds its row until the transaction ends.
pub async fn lock_otp(
    connection: &mut Connection,
    purpose: OtpPurpose,
    subject: &str,
) -> QueryResult<Option<Otp>> {
    otps::table.find((purpose, subject)).for_update().first(connection).await.optional()
}

pub async fn increment_failed_attempts(connection: &mut Connection, otp: &Otp) -> QueryResult<()> {
    diesel::update(otps::table.find((otp.purpose, &otp.subject)))
        .set(otps::failed_attempt_count.eq(otps::failed_attempt_count + 1))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn delete_otp(connection: &mut Connection, otp: &Otp) -> QueryResult<()> {
    diesel::delete(otps::table.find((otp.purpose, &otp.subject)))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn delete_otps_sent_before(
    connection: &mut Connection,
    cutoff: DateTime<Utc>,
) -> QueryResult<()> {
    diesel::delete(otps::table.filter(otps::sent_at.lt(cutoff))).execute(connection).await.map(drop)
}
