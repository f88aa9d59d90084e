//! The actions on a sent document other than signing.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::commit::{begin_transition, commit_and_load_detail, update_document};
use super::contacts::{find_contact_holders, normalize_recipient_contact};
use super::requester::load_actor;
use super::{DocumentDetail, Requester};
use crate::db::accounts::find_role;
use crate::db::documents::lock_key;
use crate::db::users::get_user;
use crate::domain::input::{InputRefusal, normalize_paragraphs};
use crate::domain::workflow::{Actor, Transition};
use crate::error::{AppError, AppResult, FieldContext};
use crate::services::AppState;
use crate::services::auth::AuthRefusal;
use crate::services::rate_limit::{HourlyLimit, enforce_hourly_limit, enforce_hourly_total};

/// The longest note or reason, in characters.
const MAX_NOTE_LENGTH: usize = 1000;
/// Each recipient gets mail or SMS with the sender's text, at a contact of the sender's choice.
const RECIPIENTS_PER_USER: HourlyLimit = HourlyLimit { name: "recipient", max_request_count: 1000 };
/// Each correction sends a message to a contact of the sender's choice.
const CORRECTIONS_PER_USER: HourlyLimit =
    HourlyLimit { name: "contact correction", max_request_count: 60 };

pub async fn send_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<DocumentDetail> {
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let mut transition = begin_transition(connection, state, document_id).await?;
            // A member who was removed while this request waited for the lock must not send.
            let Actor { account_id, user_id, .. } = requester.actor;
            find_role(connection, account_id, user_id)
                .await?
                .ok_or(AuthRefusal::AccountAccessDenied)?;
            let steps = transition.workflow.list_steps(transition.get_run().id);
            let contacts: Vec<&str> = steps.map(|step| step.contact.as_str()).collect();
            let holders = find_contact_holders(connection, &contacts, account_id).await?;
            let recipient_count = i32::try_from(contacts.len()).map_err(AppError::internal)?;
            transition.send(&requester.actor, &holders)?;
            if transition.has_changes() {
                let (limit, subject) = (&RECIPIENTS_PER_USER, user_id.to_string());
                enforce_hourly_total(connection, state, limit, &subject, recipient_count).await?;
            }
            commit_and_load_detail(connection, state, requester, transition).await
        })
        .await
}

pub async fn approve_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    note: &str,
) -> AppResult<DocumentDetail> {
    let note = normalize_note(note).for_field("note")?;
    let rule = |transition: &mut Transition| transition.approve(&requester.actor, note.as_deref());
    update_document(state, requester, document_id, rule).await
}

pub async fn return_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    note: &str,
) -> AppResult<DocumentDetail> {
    let note = normalize_note(note).for_field("note")?.unwrap_or_default();
    let rule = |transition: &mut Transition| transition.return_to_sender(&requester.actor, &note);
    update_document(state, requester, document_id, rule).await
}

pub async fn decline_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    reason: &str,
) -> AppResult<DocumentDetail> {
    let reason = normalize_note(reason).for_field("reason")?.unwrap_or_default();
    let rule = |transition: &mut Transition| transition.decline(&requester.actor, &reason);
    update_document(state, requester, document_id, rule).await
}

pub async fn cancel_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    reason: &str,
) -> AppResult<DocumentDetail> {
    let reason = normalize_note(reason).for_field("reason")?;
    let rule = |transition: &mut Transition| transition.cancel(&requester.actor, reason.as_deref());
    update_document(state, requester, document_id, rule).await
}

pub async fn remind_recipients(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<DocumentDetail> {
    update_document(state, requester, document_id, |transition| transition.remind(&requester.actor))
        .await
}

pub async fn correct_contact(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    recipient_id: Uuid,
    contact: &str,
) -> AppResult<DocumentDetail> {
    let contact = normalize_recipient_contact(state, contact).for_field("contact")?;
    let actor = &requester.actor;
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            enforce_hourly_limit(
                connection,
                state,
                &CORRECTIONS_PER_USER,
                &actor.user_id.to_string(),
            )
            .await?;
            // Someone who verifies this contact right now is either found here or links the step.
            lock_key(connection, &contact).await?;
            let mut transition = begin_transition(connection, state, document_id).await?;
            let holders = find_contact_holders(connection, &[&contact], actor.account_id).await?;
            let holder = holders.get(&contact).copied();
            transition.correct_contact(actor, recipient_id, &contact, holder)?;
            commit_and_load_detail(connection, state, requester, transition).await
        })
        .await
}

/// Moves a received document to another account of the caller, and returns it as seen there.
pub async fn move_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    account_id: Uuid,
) -> AppResult<DocumentDetail> {
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let mut transition = begin_transition(connection, state, document_id).await?;
            let user = get_user(connection, requester.actor.user_id).await?;
            let actor = load_actor(connection, state, &user, account_id).await?;
            transition.move_to_account(&requester.actor, account_id)?;
            let moved_requester = Requester { actor, ..*requester };
            commit_and_load_detail(connection, state, &moved_requester, transition).await
        })
        .await
}

/// Returns `None` for text that is blank.
fn normalize_note(text: &str) -> Result<Option<String>, InputRefusal> {
    match normalize_paragraphs(text, MAX_NOTE_LENGTH) {
        Err(InputRefusal::TextRequired) => Ok(None),
        result => result.map(Some),
    }
}
