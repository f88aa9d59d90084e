//! Creating and editing a draft, which is a workflow run that has not been sent.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, SubsecRound, Utc};
use uuid::Uuid;

use super::{
    Action, Actor, AuditAction, ContactHolders, DocumentRefusal, DocumentRow, FieldRow, FileLayout,
    RecipientRole, RecipientRow, RecipientState, RunRow, RunState, Sequence, Transition, View,
    Workflow,
};
use crate::random::generate_token;

/// Every recipient may be a signer.
const MAX_RECIPIENT_COUNT: usize = absah_pades::MAX_ADDED_SIGNATURE_COUNT;

/// A stored PDF that passed inspection.
#[derive(Clone, Debug)]
pub struct BaseFile {
    pub id: Uuid,
    pub size: i64,
    pub sha256: String,
    pub layout: FileLayout,
}

#[derive(Clone, Debug)]
pub struct RecipientInput {
    /// A normalized e-mail address or phone number.
    pub contact: String,
    pub role: RecipientRole,
    /// The stored contact that `contact` corrects.
    pub previous_contact: Option<String>,
}

impl Transition {
    /// Starts a new document of `actor`. `draft_id` is the client's idempotency key.
    pub fn create_draft(
        actor: &Actor,
        draft_id: Option<Uuid>,
        title: String,
        file: BaseFile,
        now: DateTime<Utc>,
    ) -> Self {
        let document = DocumentRow {
            id: Uuid::new_v4(),
            account_id: actor.account_id,
            sender_id: actor.user_id,
            sender_name: actor.name.clone(),
            organisation_name: actor.organisation_name.clone(),
            draft_id,
            audit_event_count: 0,
            audit_head_hash: String::new(),
            created_at: now,
            updated_at: now,
        };
        let runs = vec![create_run(document.id, 1, title, file)];
        let workflow = Workflow { document, runs, recipients: Vec::new(), fields: Vec::new() };
        let mut transition = Self::new(workflow, None, now);
        transition.record_file_event(AuditAction::Created, actor);
        transition
    }

    /// Starts a new document with the title, file, recipients and fields that `actor` sees in
    /// `source`.
    pub fn duplicate(
        source: &Workflow,
        actor: &Actor,
        draft_id: Option<Uuid>,
        now: DateTime<Utc>,
    ) -> Result<Self, DocumentRefusal> {
        let view = View::resolve(source, actor)?;
        view.check_action(actor, Action::Duplicate, now)?;
        let title = view.run.title.clone();
        let mut transition =
            Self::create_draft(actor, draft_id, title, get_base_file(view.run), now);
        transition.copy_steps(source, view.run);
        Ok(transition)
    }

    /// Appends a draft that repeats the newest run, which a reviewer has returned.
    pub(super) fn create_next_run(&mut self) {
        let source = self.workflow.clone();
        let run = source.get_newest_run();
        let mut next_run =
            create_run(run.document_id, run.run_number + 1, run.title.clone(), get_base_file(run));
        next_run.deadline = run.deadline;
        self.workflow.runs.push(next_run);
        self.copy_steps(&source, run);
    }

    pub fn rename(&mut self, actor: &Actor, title: String) -> Result<(), DocumentRefusal> {
        self.authorize(actor, Action::Edit)?;
        self.get_run_mut().title = title;
        self.mark_updated();
        Ok(())
    }

    /// Replaces the draft's PDF. Fields on pages that `file` lacks are removed.
    pub fn replace_file(&mut self, actor: &Actor, file: BaseFile) -> Result<(), DocumentRefusal> {
        let view = self.authorize(actor, Action::Edit)?;
        if view.run.file_sha256 == file.sha256 {
            return Ok(());
        }
        let page_count = file.layout.pages.len();
        self.remove_fields(|field| field.page_number as usize > page_count);
        let run = self.get_run_mut();
        run.file_id = file.id;
        run.file_size = file.size;
        run.file_sha256 = file.sha256;
        run.file_layout = file.layout;
        self.record_file_event(AuditAction::FileReplaced, actor);
        Ok(())
    }

    /// Replaces the draft's recipients. A contact that stays or is corrected keeps its id, and
    /// keeps its fields while it is a signer.
    pub fn set_recipients(
        &mut self,
        actor: &Actor,
        sequence: Sequence,
        inputs: &[RecipientInput],
        holders: &ContactHolders,
    ) -> Result<(), DocumentRefusal> {
        let view = self.authorize(actor, Action::Edit)?;
        check_recipient_count(inputs.len())?;
        let mut contacts = HashSet::new();
        if let Some(input) = inputs.iter().find(|input| !contacts.insert(&input.contact)) {
            return Err(DocumentRefusal::DuplicateRecipient { contact: input.contact.clone() });
        }
        let run_id = view.run.id;
        let mut steps = Vec::new();
        for (input, step_number) in inputs.iter().zip(1..) {
            let mut step = create_step(view.run, step_number, &input.contact, input.role);
            let find_step =
                |contact: &String| view.list_steps().find(|kept| kept.contact == *contact);
            // A step passes on only when its contact leaves the list, and only once.
            let corrected_contact =
                input.previous_contact.as_ref().filter(|contact| contacts.insert(contact));
            if let Some(kept) = find_step(&input.contact).or_else(|| find_step(corrected_contact?))
            {
                step.id = kept.id;
            }
            steps.push(step);
        }
        let is_signer = |step_id| {
            steps.iter().any(|step| step.id == step_id && step.role == RecipientRole::Signer)
        };
        self.remove_fields(|field| !is_signer(field.recipient_id));
        self.workflow.recipients.retain(|step| step.run_id != run_id);
        self.workflow.recipients.extend(steps);
        self.assign_holders(holders);
        self.get_run_mut().sequence = sequence;
        self.mark_updated();
        Ok(())
    }

    /// Sets or clears the deadline of a draft or of a run in progress.
    pub fn set_deadline(
        &mut self,
        actor: &Actor,
        deadline: Option<DateTime<Utc>>,
    ) -> Result<(), DocumentRefusal> {
        self.authorize(actor, Action::SetDeadline)?;
        if deadline.is_some_and(|deadline| deadline <= self.now) {
            return Err(DocumentRefusal::DeadlineInPast);
        }
        // PostgreSQL keeps microseconds, and the response must equal a later read.
        self.get_run_mut().deadline = deadline.map(|deadline| deadline.trunc_subsecs(6));
        self.mark_updated();
        Ok(())
    }

    /// Removes the draft. Returned runs before it stay as evidence; without any, no run remains
    /// and the commit deletes the document.
    pub fn delete_draft(&mut self, actor: &Actor) -> Result<(), DocumentRefusal> {
        self.authorize(actor, Action::Delete)?;
        self.remove_draft();
        Ok(())
    }

    pub(super) fn remove_draft(&mut self) {
        let run_id = self.get_run().id;
        self.remove_fields(|_| true);
        self.workflow.recipients.retain(|step| step.run_id != run_id);
        self.workflow.runs.pop();
    }

    /// Copies the sequence, recipients and fields of `source_run` into the newest run.
    fn copy_steps(&mut self, source: &Workflow, source_run: &RunRow) {
        self.get_run_mut().sequence = source_run.sequence;
        let mut step_ids = HashMap::new();
        for original in source.list_steps(source_run.id) {
            let mut step =
                create_step(self.get_run(), original.step_number, &original.contact, original.role);
            (step.user_id, step.account_id) = (original.user_id, original.account_id);
            step_ids.insert(original.id, step.id);
            self.workflow.recipients.push(step);
        }
        let document_id = self.workflow.document.id;
        self.workflow.fields.extend(source.fields.iter().filter_map(|field| {
            let recipient_id = *step_ids.get(&field.recipient_id)?;
            Some(FieldRow { id: Uuid::new_v4(), document_id, recipient_id, ..field.clone() })
        }));
    }

    pub(super) fn record_file_event(&mut self, action: AuditAction, actor: &Actor) {
        let run = self.get_run();
        let hashes = (Some(run.file_sha256.clone()), run.file_layout.uploaded_sha256.clone());
        let evidence = &mut self.record_event(action, Some(actor)).evidence;
        (evidence.base_sha256, evidence.uploaded_sha256) = hashes;
    }
}

pub fn check_recipient_count(recipient_count: usize) -> Result<(), DocumentRefusal> {
    let limit = MAX_RECIPIENT_COUNT;
    if recipient_count > limit { Err(DocumentRefusal::TooManyRecipients { limit }) } else { Ok(()) }
}

fn get_base_file(run: &RunRow) -> BaseFile {
    BaseFile {
        id: run.file_id,
        size: run.file_size,
        sha256: run.file_sha256.clone(),
        layout: run.file_layout.clone(),
    }
}

fn create_run(document_id: Uuid, run_number: i32, title: String, file: BaseFile) -> RunRow {
    RunRow {
        id: Uuid::new_v4(),
        document_id,
        run_number,
        state: RunState::Draft,
        title,
        sequence: Sequence::Serial,
        file_id: file.id,
        file_size: file.size,
        file_sha256: file.sha256,
        file_layout: file.layout,
        status_token: generate_token(),
        deadline: None,
        sent_at: None,
        ended_at: None,
        reminded_at: None,
    }
}

fn create_step(run: &RunRow, step_number: i32, contact: &str, role: RecipientRole) -> RecipientRow {
    RecipientRow {
        id: Uuid::new_v4(),
        document_id: run.document_id,
        run_id: run.id,
        step_number,
        contact: contact.to_owned(),
        role,
        state: RecipientState::Waiting,
        user_id: None,
        account_id: None,
        name: None,
        invitation_token: generate_token(),
        is_blocked: false,
        pending_since: None,
        opened_at: None,
        acted_at: None,
        next_reminder_at: None,
        note: None,
        stamp: None,
        certificate_serial: None,
    }
}
