//! The PDF side of a transition: sending, signing and completing each append a revision.

use absah_pades::{self as pades, HashedFile, Revision, SignatureRequest, SignerFields};
use absah_pki::{DocumentSigner, TimestampAuthority};
use anyhow::Context;
use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::db::Connection;
use crate::db::documents::{insert_revision, list_revision_files};
use crate::domain::workflow::{
    AuditAction, AuditRecord, FieldRow, FieldType, RecipientRole, RunRow, Stamp, Transition,
    Workflow,
};
use crate::error::{AppError, AppResult};
use crate::services::AppState;
use crate::storage::StoredFile;

enum PdfUpdate {
    CreateFields(Vec<SignerFields>),
    Sign { step_id: Uuid, name: String, stamp: Stamp, signer: Box<DocumentSigner> },
    AddTimestamp(TimestampAuthority),
}

/// A revision that is not stored yet.
pub(super) struct NewRevision {
    run_id: Uuid,
    revision_number: i32,
    bytes: Vec<u8>,
}

/// Creates a revision for each audit record of `transition` that needs one, and writes the hash of
/// the resulting PDF into that record. A `signed` record needs `signer`.
pub(super) async fn create_revisions(
    connection: &mut Connection,
    state: &AppState,
    transition: &mut Transition,
    signer: Option<DocumentSigner>,
) -> AppResult<Vec<NewRevision>> {
    let Transition { workflow, audit_records, now, .. } = transition;
    let mut updates = Vec::new();
    let mut updated_records = Vec::new();
    for record in audit_records {
        updates.push(match record.action {
            AuditAction::Sent => PdfUpdate::CreateFields(list_signer_fields(workflow)),
            AuditAction::Signed => prepare_signature(workflow, record, signer.as_ref())?,
            AuditAction::Completed => PdfUpdate::AddTimestamp(
                load_timestamp_authority(connection, state, workflow, *now).await?,
            ),
            _ => continue,
        });
        updated_records.push(record);
    }
    if updates.is_empty() {
        return Ok(Vec::new());
    }
    let run = workflow.get_newest_run();
    let revision_files = list_revision_files(connection, run.id).await?;
    let mut file =
        state.files.read_concatenated(&describe_base_file(run)?, &revision_files).await?;
    let (status_url, now) = (build_status_url(state, run), *now);
    let apply_updates = move || -> anyhow::Result<Vec<Revision>> {
        updates.iter().map(|update| apply_update(&mut file, update, &status_url, now)).collect()
    };
    let revisions = state.cpu_pool.run(apply_updates).await??;
    let first_number = i32::try_from(revision_files.len() + 1).map_err(AppError::internal)?;
    let mut new_revisions = Vec::new();
    for ((revision, record), revision_number) in
        revisions.into_iter().zip(updated_records).zip(first_number..)
    {
        record.evidence.revision_sha256 = Some(hex::encode(revision.file_sha256));
        new_revisions.push(NewRevision { run_id: run.id, revision_number, bytes: revision.bytes });
    }
    Ok(new_revisions)
}

pub(super) async fn store_revisions(
    connection: &Connection,
    state: &AppState,
    revisions: Vec<NewRevision>,
) -> AppResult<()> {
    for NewRevision { run_id, revision_number, bytes } in revisions {
        let file = state.files.write(bytes.into()).await?;
        insert_revision(connection, run_id, revision_number, &file).await?;
    }
    Ok(())
}

pub(super) fn describe_base_file(run: &RunRow) -> AppResult<StoredFile> {
    let sha256 = hex::decode(&run.file_sha256).map_err(AppError::internal)?;
    Ok(StoredFile { id: run.file_id, size_bytes: run.file_size, sha256 })
}

/// Returns the address of the public status page of `run`.
pub fn build_status_url(state: &AppState, run: &RunRow) -> String {
    state.config.build_public_url(&format!("/status/{}", run.status_token))
}

async fn load_timestamp_authority(
    connection: &mut Connection,
    state: &AppState,
    workflow: &Workflow,
    now: DateTime<Utc>,
) -> AppResult<TimestampAuthority> {
    let run = workflow.get_newest_run();
    let sent_at = run.sent_at.context("a `completed` audit record belongs to a draft")?;
    let steps = workflow.list_steps(run.id);
    let serials: Vec<_> = steps.filter_map(|step| step.certificate_serial.clone()).collect();
    let hierarchy = state.authority.load_hierarchy(connection).await?;
    hierarchy.load_completion_authority(connection, sent_at, &serials, now).await
}

fn prepare_signature(
    workflow: &Workflow,
    record: &AuditRecord,
    signer: Option<&DocumentSigner>,
) -> anyhow::Result<PdfUpdate> {
    let step = record.evidence.recipient_id.and_then(|step_id| workflow.find_step(step_id));
    let (step_id, name, stamp) = step
        .and_then(|step| Some((step.id, step.name.clone()?, step.stamp.clone()?)))
        .context("a `signed` audit record names no signed step")?;
    let signer = Box::new(signer.context("a `signed` audit record has no signer")?.clone());
    Ok(PdfUpdate::Sign { step_id, name, stamp, signer })
}

fn list_signer_fields(workflow: &Workflow) -> Vec<SignerFields> {
    let steps = workflow.list_steps(workflow.get_newest_run().id);
    steps
        .filter(|step| step.role == RecipientRole::Signer)
        .map(|step| SignerFields {
            signer_id: step.id.to_string(),
            fields: workflow.list_step_fields(step.id).map(convert_field).collect(),
        })
        .collect()
}

fn convert_field(field: &FieldRow) -> pades::Field {
    pades::Field {
        field_type: match field.field_type {
            FieldType::Signature => pades::FieldType::Signature,
            FieldType::Date => pades::FieldType::Date,
        },
        placement: field.get_placement(),
    }
}

fn apply_update(
    file: &mut HashedFile,
    update: &PdfUpdate,
    status_url: &str,
    now: DateTime<Utc>,
) -> anyhow::Result<Revision> {
    match update {
        PdfUpdate::CreateFields(signers) => {
            pades::create_fields(file, signers).context("cannot create the fields")
        }
        PdfUpdate::Sign { step_id, name, stamp, signer } => {
            let stamp = pades::Stamp {
                image: &stamp.image,
                label: &stamp.label_text,
                signer_name: name,
                time_text: &stamp.time_text,
                date_text: &stamp.date_text,
                status_url,
            };
            let request =
                SignatureRequest { signer_id: &step_id.to_string(), signed_at: now, stamp };
            pades::sign_fields(file, &request, signer.as_ref())
                .with_context(|| format!("cannot sign the fields of recipient {step_id}"))
        }
        PdfUpdate::AddTimestamp(authority) => pades::add_document_timestamp(file, now, authority)
            .context("cannot add the document timestamp"),
    }
}
