//! Sends and checks OTPs. Each is stored hashed and is bound to a purpose and a subject.

use diesel_async::{AsyncConnection, SimpleAsyncConnection};
use serde::Serialize;
use utoipa::ToSchema;

use super::{AuthRefusal, Client};
use crate::clock::count_seconds_until;
use crate::db::Connection;
use crate::db::otps::{self, Otp};
use crate::domain::contact::{Channel, get_channel};
use crate::domain::otp::{
    MAX_OTP_ATTEMPT_COUNT, OTP_LIFETIME, OTP_RESEND_INTERVAL, OtpPurpose, normalize_otp,
};
use crate::error::{AppError, AppResult};
use crate::localization::Text;
use crate::messaging::Notice;
use crate::random::generate_otp;
use crate::services::AppState;
use crate::services::notices::{is_contact_reachable, notify_contact};
use crate::services::rate_limit::{HourlyLimit, enforce_address_limit, enforce_hourly_limit};

const OTPS_PER_CONTACT: HourlyLimit = HourlyLimit { name: "otp", max_request_count: 10 };
/// Indonesian mobile networks put many people behind one address.
const OTPS_PER_ADDRESS: HourlyLimit = HourlyLimit { name: "otp", max_request_count: 200 };
/// Counted apart, so that a stranger who requests sign-in codes cannot block signing.
const SIGNING_OTPS_PER_CONTACT: HourlyLimit =
    HourlyLimit { name: "signing otp", max_request_count: 120 };

pub struct OtpRequest<'a> {
    pub purpose: OtpPurpose,
    /// What the code confirms within its purpose, such as a contact or a challenge's id.
    pub subject: &'a str,
    pub contact: &'a str,
    /// The notice's message, which receives the variable `$code`.
    pub text: Text,
    pub client: Client,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OtpDelivery {
    pub contact: String,
    pub channel: Channel,
    pub expires_in_seconds: i64,
    pub resend_in_seconds: i64,
}

/// Replaces the subject's OTP and queues its message. Call it inside a transaction.
pub async fn send_otp(
    connection: &mut Connection,
    state: &AppState,
    request: OtpRequest<'_>,
) -> AppResult<OtpDelivery> {
    let OtpRequest { purpose, subject, contact, text, client } = request;
    if !is_contact_reachable(state, contact) {
        return Err(AuthRefusal::SmsUnavailable.into());
    }
    let now = state.now();
    let code = generate_otp();
    let otp = Otp {
        purpose,
        subject: subject.to_owned(),
        code_hash: state.keyring.compute_keyed_hash(&build_hash_purpose(purpose, subject), &code),
        failed_attempt_count: 0,
        sent_at: now,
    };
    if !otps::replace_otp(connection, &otp, now - OTP_RESEND_INTERVAL).await? {
        let previous_otp = otps::lock_otp(connection, purpose, subject).await?;
        let retry_after_seconds = previous_otp
            .and_then(|otp| count_seconds_until(otp.sent_at + OTP_RESEND_INTERVAL, now))
            .unwrap_or(1);
        return Err(AuthRefusal::ResendTooSoon { retry_after_seconds }.into());
    }
    enforce_otp_limits(connection, state, purpose, contact, client).await?;
    notify_contact(connection, state, contact, client.locale, &Notice::new(text).with_code(&code))
        .await?;
    Ok(OtpDelivery {
        contact: contact.to_owned(),
        channel: get_channel(contact),
        expires_in_seconds: OTP_LIFETIME.num_seconds(),
        resend_in_seconds: OTP_RESEND_INTERVAL.num_seconds(),
    })
}

async fn enforce_otp_limits(
    connection: &mut Connection,
    state: &AppState,
    purpose: OtpPurpose,
    contact: &str,
    client: Client,
) -> AppResult<()> {
    if purpose == OtpPurpose::Signing {
        return enforce_hourly_limit(connection, state, &SIGNING_OTPS_PER_CONTACT, contact).await;
    }
    enforce_address_limit(connection, state, &OTPS_PER_ADDRESS, client.ip_address).await?;
    enforce_hourly_limit(connection, state, &OTPS_PER_CONTACT, contact).await
}

/// Checks `code` and leaves it usable. Refuses with `wrong_code` or `code_expired`.
///
/// It commits on its own connection, so that no rollback can erase a failed attempt.
pub(super) async fn check_otp(
    state: &AppState,
    purpose: OtpPurpose,
    subject: &str,
    code: &str,
) -> AppResult<()> {
    attempt_otp(state, purpose, subject, code, false).await
}

/// Like [`check_otp`], but a correct code works only once.
pub async fn consume_otp(
    state: &AppState,
    purpose: OtpPurpose,
    subject: &str,
    code: &str,
) -> AppResult<()> {
    attempt_otp(state, purpose, subject, code, true).await
}

async fn attempt_otp(
    state: &AppState,
    purpose: OtpPurpose,
    subject: &str,
    code: &str,
    is_single_use: bool,
) -> AppResult<()> {
    let code = normalize_otp(code)?;
    let connection = &mut *state.database.get().await?;
    let refusal = connection
        .transaction::<_, AppError, _>(async |connection| {
            let usable_otp = otps::lock_otp(connection, purpose, subject).await?.filter(|otp| {
                otp.failed_attempt_count < MAX_OTP_ATTEMPT_COUNT
                    && state.now() < otp.sent_at + OTP_LIFETIME
            });
            let Some(otp) = usable_otp else {
                return Ok(Some(AuthRefusal::CodeExpired));
            };
            if !state.keyring.matches_keyed_hash(
                &build_hash_purpose(purpose, subject),
                &code,
                &otp.code_hash,
            ) {
                otps::increment_failed_attempts(connection, &otp).await?;
                let remaining_attempt_count = MAX_OTP_ATTEMPT_COUNT - otp.failed_attempt_count - 1;
                return Ok(Some(AuthRefusal::WrongCode { remaining_attempt_count }));
            }
            if is_single_use {
                otps::delete_otp(connection, &otp).await?;
            } else {
                // The transaction wrote only its row lock, so its commit need not wait for a flush.
                connection.batch_execute("SET LOCAL synchronous_commit = off").await?;
            }
            Ok(None)
        })
        .await?;
    refusal.map_or(Ok(()), |refusal| Err(refusal.into()))
}

fn build_hash_purpose(purpose: OtpPurpose, subject: &str) -> String {
    format!("otp {purpose} {subject}")
}
