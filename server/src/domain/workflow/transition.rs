//! A change to one document, with the audit records and notifications that it causes.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::{
    Action, Actor, AuditAction, AuditEvidence, AuditRecord, DocumentRefusal, RecipientRow,
    RecipientState, RunRow, RunState, Sequence, View, Workflow,
};

/// When automatic reminders are due, counted from the start of a recipient's turn.
const AUTOMATIC_REMINDER_DELAYS: [TimeDelta; 3] =
    [TimeDelta::days(3), TimeDelta::days(7), TimeDelta::days(14)];

#[derive(Clone, Copy, Debug, PartialEq, Eq, strum::IntoStaticStr)]
#[strum(serialize_all = "kebab-case")]
pub enum NotificationType {
    Turn,
    Reminder,
    Returned,
    Declined,
    Cancelled,
    Expired,
    Completed,
    StepBlocked,
    SenderChanged,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum Addressee {
    User {
        user_id: Uuid,
        account_id: Uuid,
    },
    /// A contact that no user has verified.
    Invitee {
        contact: String,
        invitation_token: String,
    },
}

#[derive(Clone, Debug)]
pub struct Notification {
    pub notification_type: NotificationType,
    pub addressee: Addressee,
    pub run_id: Uuid,
    /// The step that the notification is about: the addressee's own, or the one that ended or
    /// blocked the run.
    pub step_id: Option<Uuid>,
    pub note: Option<String>,
}

/// Applies workflow rules to a copy of a document's rows. Nothing is stored until a service
/// commits the transition, and a method that returns an error has changed nothing.
#[derive(Debug)]
pub struct Transition {
    pub workflow: Workflow,
    /// The rows as loaded; `None` for a new document.
    pub previous_workflow: Option<Workflow>,
    pub now: DateTime<Utc>,
    pub audit_records: Vec<AuditRecord>,
    pub notifications: Vec<Notification>,
}

impl Transition {
    /// Starts a transition at `now`. A run that is past its deadline expires first, so no action
    /// succeeds between the deadline and the job that enforces it.
    pub fn begin(workflow: Workflow, now: DateTime<Utc>) -> Self {
        let mut transition = Self::new(workflow.clone(), Some(workflow), now);
        if transition.get_run().is_overdue(now) {
            transition.end_run(RunState::Expired);
            transition.record_event(AuditAction::Expired, None);
            transition.notify_parties(NotificationType::Expired, None, None, None);
        }
        transition
    }

    pub(super) fn new(
        workflow: Workflow,
        previous_workflow: Option<Workflow>,
        now: DateTime<Utc>,
    ) -> Self {
        Self {
            workflow,
            previous_workflow,
            now,
            audit_records: Vec::new(),
            notifications: Vec::new(),
        }
    }

    pub fn has_changes(&self) -> bool {
        !self.audit_records.is_empty() || self.previous_workflow.as_ref() != Some(&self.workflow)
    }

    /// Returns the newest run, which is the only one that can be a draft or in progress.
    pub fn get_run(&self) -> &RunRow {
        self.workflow.get_newest_run()
    }

    pub(super) fn get_run_mut(&mut self) -> &mut RunRow {
        self.workflow.get_newest_run_mut()
    }

    pub(super) fn list_steps_mut(&mut self) -> impl Iterator<Item = &mut RecipientRow> {
        let run_id = self.get_run().id;
        self.workflow.recipients.iter_mut().filter(move |step| step.run_id == run_id)
    }

    pub(super) fn authorize(
        &self,
        actor: &Actor,
        action: Action,
    ) -> Result<View<'_>, DocumentRefusal> {
        let view = View::resolve(&self.workflow, actor)?;
        view.check_action(actor, action, self.now)?;
        Ok(view)
    }

    pub(super) fn mark_updated(&mut self) {
        self.workflow.document.updated_at = self.now;
    }

    /// Adds an audit record to the newest run, and returns it for the caller to fill in.
    pub(super) fn record_event(
        &mut self,
        action: AuditAction,
        actor: Option<&Actor>,
    ) -> &mut AuditRecord {
        // Neither is progress, so neither moves the document to the top of everyone's list.
        if !matches!(action, AuditAction::Opened | AuditAction::Moved) {
            self.mark_updated();
        }
        let record = AuditRecord {
            run_number: self.get_run().run_number,
            action,
            actor_id: actor.map(|actor| actor.user_id),
            actor_name: actor.map(|actor| actor.name.clone()),
            is_requested_by_actor: actor.is_some(),
            note: None,
            evidence: AuditEvidence::default(),
        };
        self.audit_records.push_mut(record)
    }

    /// Makes the steps whose turn has come pending, or completes the run when none is open.
    pub(super) fn advance_run(&mut self, actor: &Actor) {
        let run = self.get_run();
        let turn_count = if run.sequence == Sequence::Serial { 1 } else { usize::MAX };
        let open_steps = self.workflow.list_steps(run.id).filter(|step| step.state.is_open());
        let turn_steps: Vec<_> =
            open_steps.take(turn_count).map(|step| (step.id, step.state)).collect();
        if turn_steps.is_empty() {
            self.end_run(RunState::Completed);
            self.record_event(AuditAction::Completed, None);
            self.notify_parties(NotificationType::Completed, None, None, None);
        }
        for (step_id, state) in turn_steps {
            if state == RecipientState::Waiting {
                self.start_turn(step_id, actor);
            }
        }
    }

    pub(super) fn start_turn(&mut self, step_id: Uuid, actor: &Actor) {
        let now = self.now;
        let Some(step) = self.list_steps_mut().find(|step| step.id == step_id) else { return };
        step.state = RecipientState::Pending;
        step.pending_since = Some(now);
        if step.is_blocked {
            return;
        }
        step.next_reminder_at = compute_next_reminder_time(now, now);
        if step.user_id != Some(actor.user_id) {
            self.notify_step(NotificationType::Turn, step_id);
        }
    }

    pub(super) fn end_run(&mut self, state: RunState) {
        let now = self.now;
        let run = self.get_run_mut();
        run.state = state;
        run.ended_at = Some(now);
        for step in self.list_steps_mut().filter(|step| step.state.is_open()) {
            step.state = RecipientState::Waiting;
            step.next_reminder_at = None;
        }
    }

    /// Sends the automatic reminders that are due, and schedules the next ones, if any remain.
    pub fn send_automatic_reminders(&mut self) {
        let now = self.now;
        let mut due_step_ids = Vec::new();
        for step in self.list_steps_mut() {
            if step.next_reminder_at.is_some_and(|time| time <= now) {
                step.next_reminder_at =
                    step.pending_since.and_then(|time| compute_next_reminder_time(time, now));
                due_step_ids.push(step.id);
            }
        }
        for step_id in due_step_ids {
            self.notify_step(NotificationType::Reminder, step_id);
        }
    }

    pub(super) fn notify_step(&mut self, notification_type: NotificationType, step_id: Uuid) {
        if let Some(step) = self.workflow.find_step(step_id) {
            self.notify(notification_type, get_addressee(step), Some(step_id), None);
        }
    }

    pub(super) fn notify_sender(
        &mut self,
        notification_type: NotificationType,
        step_id: Option<Uuid>,
    ) {
        self.notify(notification_type, self.get_sender_addressee(), step_id, None);
    }

    /// Notifies the sender and every recipient whose turn has come, except the user `actor_id`.
    pub(super) fn notify_parties(
        &mut self,
        notification_type: NotificationType,
        actor_id: Option<Uuid>,
        step_id: Option<Uuid>,
        note: Option<&str>,
    ) {
        let steps = self.workflow.list_steps(self.get_run().id);
        let reached_steps = steps.filter(|step| step.pending_since.is_some() && !step.is_blocked);
        let mut addressees = vec![self.get_sender_addressee()];
        addressees.extend(reached_steps.map(get_addressee));
        for addressee in addressees {
            let is_actor =
                matches!(addressee, Addressee::User { user_id, .. } if Some(user_id) == actor_id);
            if !is_actor {
                self.notify(notification_type, addressee, step_id, note);
            }
        }
    }

    /// Adds a notification, unless the same person already gets one of that type.
    fn notify(
        &mut self,
        notification_type: NotificationType,
        addressee: Addressee,
        step_id: Option<Uuid>,
        note: Option<&str>,
    ) {
        let is_duplicate = self.notifications.iter().any(|notification| {
            notification.notification_type == notification_type
                && notification.addressee == addressee
        });
        if !is_duplicate {
            let run_id = self.get_run().id;
            let note = note.map(str::to_owned);
            self.notifications.push(Notification {
                notification_type,
                addressee,
                run_id,
                step_id,
                note,
            });
        }
    }

    fn get_sender_addressee(&self) -> Addressee {
        let document = &self.workflow.document;
        Addressee::User { user_id: document.sender_id, account_id: document.account_id }
    }
}

fn get_addressee(step: &RecipientRow) -> Addressee {
    match step.user_id.zip(step.account_id) {
        Some((user_id, account_id)) => Addressee::User { user_id, account_id },
        None => Addressee::Invitee {
            contact: step.contact.clone(),
            invitation_token: step.invitation_token.clone(),
        },
    }
}

fn compute_next_reminder_time(
    pending_since: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    AUTOMATIC_REMINDER_DELAYS.iter().map(|delay| pending_since + *delay).find(|time| *time > now)
}
