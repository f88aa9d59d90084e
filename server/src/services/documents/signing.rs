//! Signing a document with the caller's certificate.

use absah_pades::SignatureImage;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use diesel_async::AsyncConnection;
use futures_util::try_join;
use uuid::Uuid;

use super::commit::{begin_transition, commit_and_load_detail, commit_signed_transition};
use super::reading::{get_workflow, load_detail};
use super::{DocumentDetail, Requester};
use crate::domain::workflow::{
    Action, Actor, DocumentRefusal, Stamp, View, Workflow, format_date, format_time,
};
use crate::error::AppResult;
use crate::localization::{Locale, Text};
use crate::services::AppState;
use crate::services::auth::{
    AuthRefusal, Caller, MAX_DOCUMENTS_PER_CHALLENGE, SignableRun, check_signing_otp,
    consume_signing_grant,
};
use crate::services::certificates::{load_signer, lock_active_certificate};
use crate::services::profile::find_signature_image;

pub struct SignatureInput {
    /// The hexadecimal SHA-256 of the base file that the signer read.
    pub sha256: String,
    pub otp: String,
    /// The zone of the stamp's time and of the date fields.
    pub time_zone: Tz,
}

/// Returns the current run of each document, for a signing challenge to be bound to.
///
/// # Errors
/// The reason why `actor` cannot sign one of the documents now.
pub async fn list_signable_runs(
    state: &AppState,
    actor: &Actor,
    document_ids: &[Uuid],
) -> AppResult<Vec<SignableRun>> {
    if document_ids.len() > MAX_DOCUMENTS_PER_CHALLENGE {
        let max_document_count = MAX_DOCUMENTS_PER_CHALLENGE;
        return Err(AuthRefusal::TooManyDocuments { max_document_count }.into());
    }
    let connection = &mut *state.database.get().await?;
    let mut runs = Vec::new();
    for &document_id in document_ids {
        let workflow = get_workflow(connection, document_id).await?;
        let view = View::resolve(&workflow, actor)?;
        view.check_action(actor, Action::Sign, state.now())?;
        runs.push(SignableRun { document_id, run_id: view.run.id, title: view.run.title.clone() });
    }
    Ok(runs)
}

/// Appends the caller's signature to the newest revision. Repeating the request returns the
/// document unchanged, even after the OTP has expired.
pub async fn sign_document(
    state: &AppState,
    caller: &Caller,
    requester: &Requester,
    document_id: Uuid,
    input: &SignatureInput,
) -> AppResult<DocumentDetail> {
    let actor = &requester.actor;
    let otp_check = check_signing_otp(state, caller, document_id, &input.otp).await;
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let mut transition = begin_transition(connection, state, document_id).await?;
            let run_id = find_run_to_sign(&transition.workflow, actor, input, transition.now)?;
            let Some(run_id) = run_id else {
                return commit_and_load_detail(connection, state, requester, transition).await;
            };
            let (image, certificate) = try_join!(
                find_signature_image(connection, actor.user_id),
                lock_active_certificate(connection, state, actor.user_id),
            )?;
            let image = image.ok_or(DocumentRefusal::SignatureImageRequired)?;
            // Reported last, because a new code would not help with any other refusal.
            let grant = otp_check?;
            if grant.run_id != run_id {
                return Err(DocumentRefusal::DocumentChanged.into());
            }
            consume_signing_grant(connection, &grant).await?;
            let signer = load_signer(connection, state, &certificate).await?;
            // A certificate that was renewed a moment ago must not postdate the signature.
            transition.now = state.now();
            let stamp = create_stamp(image, transition.now, input.time_zone, requester.locale);
            transition.sign(actor, &stamp, &certificate.serial)?;
            let workflow =
                commit_signed_transition(connection, state, transition, requester.origin, signer)
                    .await?;
            load_detail(connection, state, actor, workflow).await
        })
        .await
}

/// Returns the id of the run that `actor` may sign, or `None` if they have already signed it.
fn find_run_to_sign(
    workflow: &Workflow,
    actor: &Actor,
    input: &SignatureInput,
    now: DateTime<Utc>,
) -> Result<Option<Uuid>, DocumentRefusal> {
    let view = View::resolve(workflow, actor)?;
    let is_repeated = view.is_repeated_signature();
    if !is_repeated {
        view.check_action(actor, Action::Sign, now)?;
    }
    if !view.run.file_sha256.eq_ignore_ascii_case(input.sha256.trim()) {
        return Err(DocumentRefusal::DocumentChanged);
    }
    Ok((!is_repeated).then_some(view.run.id))
}

fn create_stamp(image: SignatureImage, now: DateTime<Utc>, zone: Tz, locale: Locale) -> Stamp {
    Stamp {
        image,
        label_text: Text::new("stamp-label").localize(locale),
        time_text: format_time(now, zone, locale),
        date_text: format_date(now, zone, locale),
    }
}
