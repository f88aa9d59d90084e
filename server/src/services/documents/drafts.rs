//! Creating and editing drafts.

use aws_lc_rs::digest::{SHA256, digest};
use bytes::Bytes;
use chrono::{DateTime, Utc};
use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::commit::{begin_transition, commit_and_load_detail, commit_transition, update_document};
use super::contacts::{find_contact_holders, normalize_recipient_contact};
use super::reading::read_document;
use super::{DocumentDetail, Requester};
use crate::db::Connection;
use crate::db::documents::{find_id_by_draft_id, lock_key};
use crate::db::files::insert_file;
use crate::domain::input::normalize_line;
use crate::domain::workflow::{
    Action, BaseFile, DocumentRefusal, FieldInput, FileLayout, RecipientInput, Sequence,
    Transition, View, check_recipient_count,
};
use crate::error::{AppResult, FieldContext};
use crate::services::AppState;
use crate::services::rate_limit::{HourlyLimit, enforce_hourly_limit};
use crate::storage::StoredFile;

/// In characters.
const MAX_TITLE_LENGTH: usize = 200;
/// Uploading needs no verified identity, and each file takes disk space.
const UPLOADS_PER_USER: HourlyLimit = HourlyLimit { name: "upload", max_request_count: 300 };

pub struct Upload {
    pub bytes: Bytes,
    /// The hexadecimal SHA-256 that the device computed before the upload.
    pub sha256: String,
}

/// Counts an upload by `user_id`. Call it before reading the file, so that a refusal is cheap.
pub async fn enforce_upload_limit(state: &AppState, user_id: Uuid) -> AppResult<()> {
    let mut connection = state.database.get().await?;
    enforce_hourly_limit(&mut connection, state, &UPLOADS_PER_USER, &user_id.to_string()).await
}

/// Creates a draft. Repeating a `draft_id` returns the draft that it created first.
pub async fn create_draft(
    state: &AppState,
    requester: &Requester,
    draft_id: Option<Uuid>,
    title: &str,
    upload: Upload,
) -> AppResult<DocumentDetail> {
    let title = normalize_line(title, MAX_TITLE_LENGTH).for_field("title")?;
    let (stored_file, base_file) = store_upload(state, upload).await?;
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let transition =
                match find_created_draft(connection, state, requester, draft_id).await? {
                    Some(transition) => transition,
                    None => {
                        insert_file(connection, &stored_file).await?;
                        let now = state.now();
                        Transition::create_draft(&requester.actor, draft_id, title, base_file, now)
                    }
                };
            commit_and_load_detail(connection, state, requester, transition).await
        })
        .await
}

/// Copies a document into a new draft. Repeating a `draft_id` returns the first copy.
pub async fn duplicate_document(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    draft_id: Option<Uuid>,
) -> AppResult<DocumentDetail> {
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let transition = match find_created_draft(connection, state, requester, draft_id)
                .await?
            {
                Some(transition) => transition,
                None => {
                    // The lock keeps the source's file from being deleted before the copy uses it.
                    let source = begin_transition(connection, state, document_id).await?;
                    Transition::duplicate(&source.workflow, &requester.actor, draft_id, source.now)?
                }
            };
            commit_and_load_detail(connection, state, requester, transition).await
        })
        .await
}

pub async fn rename_draft(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    title: &str,
) -> AppResult<DocumentDetail> {
    let title = normalize_line(title, MAX_TITLE_LENGTH).for_field("title")?;
    update_document(state, requester, document_id, |draft| draft.rename(&requester.actor, title))
        .await
}

pub async fn replace_file(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    upload: Upload,
) -> AppResult<DocumentDetail> {
    let actor = &requester.actor;
    // A refusal should not cost the inspection and storage of 20 MiB.
    let detail = read_document(state, actor, document_id).await?;
    View::resolve(&detail.workflow, actor)?.check_action(actor, Action::Edit, detail.now)?;
    let (stored_file, base_file) = store_upload(state, upload).await?;
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let mut transition = begin_transition(connection, state, document_id).await?;
            transition.replace_file(actor, base_file)?;
            if transition.get_run().file_id == stored_file.id {
                insert_file(connection, &stored_file).await?;
            }
            commit_and_load_detail(connection, state, requester, transition).await
        })
        .await
}

/// Replaces the recipients. The contacts of `inputs` are as typed, and are normalized here.
pub async fn set_recipients(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    sequence: Sequence,
    mut inputs: Vec<RecipientInput>,
) -> AppResult<DocumentDetail> {
    check_recipient_count(inputs.len())?;
    for (index, input) in inputs.iter_mut().enumerate() {
        input.contact = normalize_recipient_contact(state, &input.contact)
            .for_field(&format!("recipients.{index}.contact"))?;
    }
    let contacts: Vec<&str> = inputs.iter().map(|input| input.contact.as_str()).collect();
    let actor = &requester.actor;
    let holders = {
        let mut connection = state.database.get().await?;
        find_contact_holders(&mut connection, &contacts, actor.account_id).await?
    };
    let rule = |draft: &mut Transition| draft.set_recipients(actor, sequence, &inputs, &holders);
    update_document(state, requester, document_id, rule).await
}

pub async fn set_fields(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    inputs: &[FieldInput],
) -> AppResult<DocumentDetail> {
    update_document(state, requester, document_id, |draft| {
        draft.set_fields(&requester.actor, inputs)
    })
    .await
}

pub async fn set_deadline(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
    deadline: Option<DateTime<Utc>>,
) -> AppResult<DocumentDetail> {
    let rule = |transition: &mut Transition| transition.set_deadline(&requester.actor, deadline);
    update_document(state, requester, document_id, rule).await
}

pub async fn delete_draft(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<()> {
    let mut connection = state.database.get().await?;
    connection
        .transaction(async |connection| {
            let mut transition = begin_transition(connection, state, document_id).await?;
            transition.delete_draft(&requester.actor)?;
            commit_transition(connection, state, transition, requester.origin).await.map(drop)
        })
        .await
}

/// Begins a transition on the document that an earlier request with `draft_id` created, if any.
async fn find_created_draft(
    connection: &mut Connection,
    state: &AppState,
    requester: &Requester,
    draft_id: Option<Uuid>,
) -> AppResult<Option<Transition>> {
    let Some(draft_id) = draft_id else { return Ok(None) };
    lock_key(connection, &draft_id.to_string()).await?;
    match find_id_by_draft_id(connection, requester.actor.user_id, draft_id).await? {
        Some(document_id) => Ok(Some(begin_transition(connection, state, document_id).await?)),
        None => Ok(None),
    }
}

/// Checks an upload against its hash, inspects it, and stores it or its normalized copy.
async fn store_upload(state: &AppState, upload: Upload) -> AppResult<(StoredFile, BaseFile)> {
    let bytes = upload.bytes.clone();
    let uploaded_sha256 = state.cpu_pool.run(move || hex::encode(digest(&SHA256, &bytes))).await?;
    if !uploaded_sha256.eq_ignore_ascii_case(upload.sha256.trim()) {
        return Err(DocumentRefusal::HashMismatch.into());
    }
    let inspection = state.pdf_processor.inspect_upload(upload.bytes.clone()).await?;
    let layout = FileLayout {
        pages: inspection.pages,
        existing_signatures: inspection.existing_signatures,
        filled_placements: inspection.filled_placements,
        is_signed: inspection.is_signed,
        uploaded_sha256: inspection.normalized_bytes.is_some().then_some(uploaded_sha256),
    };
    let bytes = inspection.normalized_bytes.map_or(upload.bytes, Bytes::from);
    let file = state.files.write(bytes).await?;
    let base_file =
        BaseFile { id: file.id, size: file.size_bytes, sha256: hex::encode(&file.sha256), layout };
    Ok((file, base_file))
}
