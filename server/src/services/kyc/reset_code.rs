//! The OTP of a PIN reset.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use crate::clock::count_seconds_until;
use crate::db::Connection;
use crate::db::contacts::list_contacts;
use crate::db::otps::lock_otp;
use crate::db::sessions::Session;
use crate::db::users::User;
use crate::domain::contact::{get_channel, mask_contact};
use crate::domain::otp::{OTP_LIFETIME, OTP_RESEND_INTERVAL, OtpPurpose};
use crate::domain::user::KycStatus;
use crate::error::{AppError, AppResult};
use crate::localization::Text;
use crate::services::AppState;
use crate::services::auth::{Client, OtpDelivery, OtpRequest, send_otp};
use crate::services::notices::is_contact_reachable;

/// Returns where the code goes. For a verified user it is a contact other than the session's,
/// because a stranger with a recycled phone number controls that one.
pub(super) async fn find_code_contact(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    session: &Session,
) -> AppResult<Option<String>> {
    if user.kyc_status != KycStatus::Verified {
        return Ok(Some(session.contact.clone()));
    }
    let contacts = list_contacts(connection, user.id).await?;
    Ok(contacts
        .into_iter()
        .find(|contact| *contact != session.contact && is_contact_reachable(state, contact)))
}

/// Binds a code to both the session and the contact that received it.
pub(super) fn build_code_subject(session_id: Uuid, contact: &str) -> String {
    format!("{session_id} {contact}")
}

pub(super) async fn send_code(
    connection: &mut Connection,
    state: &AppState,
    client: Client,
    session_id: Uuid,
    contact: &str,
) -> AppResult<()> {
    let subject = &build_code_subject(session_id, contact);
    let text = Text::new("pin-reset-code");
    let request = OtpRequest { purpose: OtpPurpose::PinReset, subject, contact, text, client };
    send_otp(connection, state, request).await.map(drop)
}

/// Sends the code after a passed check. A rate limit must not undo that check: the user can resend.
pub(super) async fn send_first_code(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    session_id: Uuid,
    contact: &str,
) -> AppResult<()> {
    let client = Client { ip_address: None, locale: user.locale };
    let result = connection
        .transaction(async |connection| {
            send_code(connection, state, client, session_id, contact).await
        })
        .await;
    match result {
        Err(AppError::Refused(_)) => Ok(()),
        result => result,
    }
}

/// Describes the newest code. Both countdowns are zero if no code is usable.
pub(super) async fn describe_delivery(
    connection: &mut Connection,
    state: &AppState,
    session_id: Uuid,
    contact: &str,
) -> AppResult<OtpDelivery> {
    let otp = lock_otp(connection, OtpPurpose::PinReset, &build_code_subject(session_id, contact))
        .await?;
    let [expires_in_seconds, resend_in_seconds] =
        [OTP_LIFETIME, OTP_RESEND_INTERVAL].map(|duration| {
            otp.as_ref()
                .and_then(|otp| count_seconds_until(otp.sent_at + duration, state.now()))
                .unwrap_or(0)
        });
    Ok(OtpDelivery {
        contact: mask_contact(contact),
        channel: get_channel(contact),
        expires_in_seconds,
        resend_in_seconds,
    })
}
