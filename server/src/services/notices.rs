//! Queues mail and SMS in the caller's transaction, and delivers them from a job.

use anyhow::Context;
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use uuid::Uuid;

use super::AppState;
use crate::db::Connection;
use crate::db::contacts::list_contacts;
use crate::db::job_queue::{Job, enqueue_job};
use crate::db::users::get_user;
use crate::domain::contact::{Channel, get_channel};
use crate::error::{AppError, AppResult};
use crate::localization::{Locale, Text};
use crate::messaging::{Notice, OutgoingMessage};

const ENCRYPTION_CONTEXT: &str = "outgoing message";

/// Returns whether this server can send to the normalized `contact`: SMS needs a gateway.
pub fn is_contact_reachable(state: &AppState, contact: &str) -> bool {
    get_channel(contact) == Channel::Email || state.dependencies.sms_sender.is_some()
}

/// Returns a notice whose link opens the app. A phone opens only links under `/app/` in the app.
pub fn build_app_notice(state: &AppState, text: Text) -> Notice {
    Notice::new(text).with_link(state.config.build_public_url("/app/"))
}

/// Queues `notice` for the normalized `contact`.
pub async fn notify_contact(
    connection: &Connection,
    state: &AppState,
    contact: &str,
    locale: Locale,
    notice: &Notice,
) -> AppResult<()> {
    let message = match get_channel(contact) {
        Channel::Email => {
            OutgoingMessage::Mail(notice.render_mail(contact, locale).map_err(AppError::internal)?)
        }
        Channel::Sms => OutgoingMessage::Sms(notice.render_sms(contact, locale)),
    };
    // A message may hold an OTP, so the queue stores every one encrypted.
    let plaintext = serde_json::to_vec(&message).map_err(AppError::internal)?;
    let encrypted_message =
        BASE64_STANDARD.encode(state.keyring.encrypt(ENCRYPTION_CONTEXT, &plaintext));
    Ok(enqueue_job(connection, &Job::SendMessage { encrypted_message }).await?)
}

/// Queues `notice` in the user's language: by mail, or by SMS if they have no verified address.
pub async fn notify_user(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    notice: &Notice,
) -> AppResult<()> {
    let locale = get_user(connection, user_id).await?.locale;
    let contacts = list_contacts(connection, user_id).await?;
    let email = contacts.iter().find(|contact| get_channel(contact) == Channel::Email);
    match email.or(contacts.first()) {
        Some(contact) => notify_contact(connection, state, contact, locale, notice).await,
        None => Ok(()),
    }
}

/// Queues a security `notice` for every verified contact of the user.
pub async fn notify_all_contacts(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    notice: &Notice,
) -> AppResult<()> {
    let locale = get_user(connection, user_id).await?.locale;
    for contact in list_contacts(connection, user_id).await? {
        notify_contact(connection, state, &contact, locale, notice).await?;
    }
    Ok(())
}

pub async fn deliver_message(state: &AppState, encrypted_message: &str) -> anyhow::Result<()> {
    let plaintext =
        state.keyring.decrypt(ENCRYPTION_CONTEXT, &BASE64_STANDARD.decode(encrypted_message)?)?;
    match serde_json::from_slice(&plaintext)? {
        OutgoingMessage::Mail(mail) => state.dependencies.mail_sender.send_mail(&mail).await,
        OutgoingMessage::Sms(sms) => {
            let sender =
                state.dependencies.sms_sender.as_ref().context("SMS_GATEWAY_URL is not set")?;
            sender.send_sms(&sms).await
        }
    }
}
