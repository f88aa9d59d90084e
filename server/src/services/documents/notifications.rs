//! Turns a transition's notifications into mail or SMS in each addressee's language.

use anyhow::Context;
use futures_util::future::try_join_all;
use futures_util::try_join;

use crate::db::Connection;
use crate::db::contacts::list_contacts;
use crate::db::users::get_user;
use crate::domain::contact::{Channel, get_channel};
use crate::domain::user::KycStatus;
use crate::domain::workflow::{
    Addressee, DEFAULT_TIME_ZONE, DocumentRow, Notification, RunRow, Workflow, format_time,
};
use crate::error::AppResult;
use crate::localization::{Locale, Text};
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::notices::notify_contact;

pub(super) async fn send_notifications(
    connection: &Connection,
    state: &AppState,
    workflow: &Workflow,
    notifications: &[Notification],
) -> AppResult<()> {
    // Joined queries are pipelined, so the number of round trips does not grow with the addressees.
    let send = |notification| send_notification(connection, state, workflow, notification);
    try_join_all(notifications.iter().map(send)).await.map(drop)
}

async fn send_notification(
    connection: &Connection,
    state: &AppState,
    workflow: &Workflow,
    notification: &Notification,
) -> AppResult<()> {
    let (contact, locale, path, is_verified) = match &notification.addressee {
        Addressee::User { user_id, account_id } => {
            let (contacts, user) =
                try_join!(list_contacts(connection, *user_id), get_user(connection, *user_id))?;
            let Some(contact) = choose_contact(workflow, contacts) else { return Ok(()) };
            let path = format!("/app/documents/{}?accountId={account_id}", workflow.document.id);
            (contact, user.locale, path, user.kyc_status == KycStatus::Verified)
        }
        Addressee::Invitee { contact, invitation_token } => {
            // An invitee has chosen no language; the sender's is the best guess.
            let locale = get_user(connection, workflow.document.sender_id).await?.locale;
            (contact.clone(), locale, format!("/app/invitations/{invitation_token}"), false)
        }
    };
    let notice = create_notice(workflow, notification, locale, is_verified)?;
    let notice = notice.with_link(state.config.build_public_url(&path));
    notify_contact(connection, state, &contact, locale, &notice).await
}

/// Returns the sender's name, with their organisation's in parentheses when they act for one.
pub(super) fn format_sender(document: &DocumentRow) -> String {
    match &document.organisation_name {
        Some(organisation_name) => format!("{} ({organisation_name})", document.sender_name),
        None => document.sender_name.clone(),
    }
}

/// Prefers e-mail to SMS, and then the contact that the document was sent to. A deleted user has
/// no contact.
fn choose_contact(workflow: &Workflow, contacts: Vec<String>) -> Option<String> {
    contacts.into_iter().min_by_key(|contact| {
        let is_addressed = workflow.recipients.iter().any(|step| step.contact == *contact);
        (get_channel(contact) != Channel::Email, !is_addressed)
    })
}

/// An addressee who is not verified may not read the document, so their notice names no other
/// recipient and quotes no note.
fn create_notice(
    workflow: &Workflow,
    notification: &Notification,
    locale: Locale,
    is_verified: bool,
) -> anyhow::Result<Notice> {
    let document = &workflow.document;
    let run = workflow.find_run(notification.run_id).context("a notification names no run")?;
    let is_for_sender = matches!(notification.addressee,
        Addressee::User { user_id, .. } if user_id == document.sender_id);
    let type_name: &str = notification.notification_type.into();
    let mut text = Text::new(format!("notice-document-{type_name}"))
        .with("title", run.title.as_str())
        .with("sender", format_sender(document))
        .with("audience", if is_for_sender { "sender" } else { "recipient" })
        .with("remarks", format_remarks(run, &notification.addressee, locale));
    if let Some(step) = notification.step_id.and_then(|step_id| workflow.find_step(step_id)) {
        let person = if is_verified {
            step.name.as_ref().unwrap_or(&step.contact).clone()
        } else {
            Text::new("notice-unnamed-recipient").localize(locale)
        };
        text = text.with("role", step.role.as_str()).with("person", person);
    }
    Ok(match &notification.note {
        Some(note) if is_verified => Notice::new(text).with_quote(note),
        _ => Notice::new(text),
    })
}

/// Returns the sentences that follow a request to act, each after a space.
fn format_remarks(run: &RunRow, addressee: &Addressee, locale: Locale) -> String {
    let deadline_remark = run.deadline.map(|deadline| {
        let deadline = format_time(deadline, DEFAULT_TIME_ZONE, locale);
        Text::new("notice-remark-deadline").with("deadline", deadline)
    });
    let is_invitee = matches!(addressee, Addressee::Invitee { .. });
    let invitation_remark = is_invitee.then(|| Text::new("notice-remark-invitation"));
    let remarks = deadline_remark.into_iter().chain(invitation_remark);
    remarks.flat_map(|remark| [" ".to_owned(), remark.localize(locale)]).collect()
}
