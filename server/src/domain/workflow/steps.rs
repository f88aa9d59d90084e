//! Sending a run, and the actions that advance or end it. Repeating an action that succeeded
//! succeeds again and changes nothing.

use uuid::Uuid;

use super::fields::{check_field_count, check_overlay};
use super::{
    Action, Actor, AuditAction, ContactHolders, DocumentRefusal, FieldType, NotificationType,
    RecipientRole, RecipientRow, RecipientState, RunState, Stamp, Transition, View,
};

/// In characters, after trimming.
const MIN_RETURN_NOTE_LENGTH: usize = 10;

impl View<'_> {
    /// Returns whether the viewer has signed and has no turn to sign again.
    pub fn is_repeated_signature(&self) -> bool {
        self.is_repeated_step(RecipientRole::Signer, RecipientState::Signed)
    }

    fn is_repeated_step(&self, role: RecipientRole, state: RecipientState) -> bool {
        self.has_own_step(state) && self.find_turn(Some(role)).is_none()
    }

    fn has_own_step(&self, state: RecipientState) -> bool {
        self.own_steps.iter().any(|step| step.state == state)
    }

    fn find_turn(&self, role: Option<RecipientRole>) -> Option<Uuid> {
        let mut steps = self.own_steps.iter();
        let step = steps.find(|step| step.can_act() && role.is_none_or(|role| role == step.role));
        step.map(|step| step.id)
    }
}

impl Transition {
    /// Sends the draft. `holders` gives the users who hold the recipients' contacts now.
    pub fn send(&mut self, actor: &Actor, holders: &ContactHolders) -> Result<(), DocumentRefusal> {
        let view = View::resolve(&self.workflow, actor)?;
        if view.is_sender && view.run.state == RunState::InProgress {
            return Ok(());
        }
        view.check_action(actor, Action::Send, self.now)?;
        check_draft(&view)?;
        if view.run.deadline.is_some_and(|deadline| deadline <= self.now) {
            return Err(DocumentRefusal::DeadlineInPast);
        }
        let now = self.now;
        self.assign_holders(holders);
        self.workflow.document.sender_name.clone_from(&actor.name);
        self.workflow.document.organisation_name.clone_from(&actor.organisation_name);
        let run = self.get_run_mut();
        run.state = RunState::InProgress;
        run.sent_at = Some(now);
        self.mark_opened(actor);
        self.record_file_event(AuditAction::Sent, actor);
        self.advance_run(actor);
        Ok(())
    }

    /// Signs every signer step of `actor` whose turn it is, or becomes by signing.
    pub fn sign(
        &mut self,
        actor: &Actor,
        stamp: &Stamp,
        certificate_serial: &str,
    ) -> Result<(), DocumentRefusal> {
        if View::resolve(&self.workflow, actor)?.is_repeated_signature() {
            return Ok(());
        }
        self.authorize(actor, Action::Sign)?;
        while let Some(step_id) = self.find_turn(actor, Some(RecipientRole::Signer)) {
            self.finish_step(actor, step_id, RecipientState::Signed, |step| {
                step.stamp = Some(stamp.clone());
                step.certificate_serial = Some(certificate_serial.to_owned());
            });
            let evidence = &mut self.record_event(AuditAction::Signed, Some(actor)).evidence;
            evidence.recipient_id = Some(step_id);
            evidence.certificate_serial = Some(certificate_serial.to_owned());
            self.advance_run(actor);
        }
        Ok(())
    }

    /// Approves every reviewer step of `actor` whose turn it is, or becomes by approving.
    pub fn approve(&mut self, actor: &Actor, note: Option<&str>) -> Result<(), DocumentRefusal> {
        let view = View::resolve(&self.workflow, actor)?;
        if view.is_repeated_step(RecipientRole::Reviewer, RecipientState::Approved) {
            return Ok(());
        }
        view.check_action(actor, Action::Review, self.now)?;
        while let Some(step_id) = self.find_turn(actor, Some(RecipientRole::Reviewer)) {
            self.record_decision(actor, step_id, RecipientState::Approved, note);
            self.advance_run(actor);
        }
        Ok(())
    }

    /// Ends the run, and gives the sender a draft of the next one.
    pub fn return_to_sender(&mut self, actor: &Actor, note: &str) -> Result<(), DocumentRefusal> {
        let view = View::resolve(&self.workflow, actor)?;
        let is_own_return =
            view.find_returning_step().is_some_and(|step| step.user_id == Some(actor.user_id));
        if is_own_return && matches!(view.run.state, RunState::Returned | RunState::Draft) {
            return Ok(());
        }
        view.check_action(actor, Action::Review, self.now)?;
        if note.chars().count() < MIN_RETURN_NOTE_LENGTH {
            return Err(DocumentRefusal::NoteTooShort { limit: MIN_RETURN_NOTE_LENGTH });
        }
        let step_id =
            view.find_turn(Some(RecipientRole::Reviewer)).ok_or(DocumentRefusal::NotYourTurn)?;
        self.record_decision(actor, step_id, RecipientState::Returned, Some(note));
        self.end_run(RunState::Returned);
        self.notify_parties(
            NotificationType::Returned,
            Some(actor.user_id),
            Some(step_id),
            Some(note),
        );
        self.create_next_run();
        Ok(())
    }

    pub fn decline(&mut self, actor: &Actor, reason: &str) -> Result<(), DocumentRefusal> {
        let view = View::resolve(&self.workflow, actor)?;
        if view.has_own_step(RecipientState::Declined) {
            return Ok(());
        }
        view.check_action(actor, Action::Decline, self.now)?;
        if reason.is_empty() {
            return Err(DocumentRefusal::ReasonRequired);
        }
        let step_id = view.find_turn(None).ok_or(DocumentRefusal::NotYourTurn)?;
        self.record_decision(actor, step_id, RecipientState::Declined, Some(reason));
        self.end_run(RunState::Declined);
        self.notify_parties(
            NotificationType::Declined,
            Some(actor.user_id),
            Some(step_id),
            Some(reason),
        );
        Ok(())
    }

    pub fn cancel(&mut self, actor: &Actor, reason: Option<&str>) -> Result<(), DocumentRefusal> {
        let view = View::resolve(&self.workflow, actor)?;
        if view.is_sender && view.run.state == RunState::Cancelled {
            return Ok(());
        }
        view.check_action(actor, Action::Cancel, self.now)?;
        self.end_run(RunState::Cancelled);
        self.record_event(AuditAction::Cancelled, Some(actor)).note = reason.map(str::to_owned);
        self.notify_parties(NotificationType::Cancelled, Some(actor.user_id), None, reason);
        Ok(())
    }

    /// Reminds everyone whose turn it is.
    pub fn remind(&mut self, actor: &Actor) -> Result<(), DocumentRefusal> {
        let view = self.authorize(actor, Action::Remind)?;
        let step_ids: Vec<Uuid> = view.list_steps_to_remind().map(|step| step.id).collect();
        for step_id in step_ids {
            self.notify_step(NotificationType::Reminder, step_id);
        }
        self.get_run_mut().reminded_at = Some(self.now);
        self.record_event(AuditAction::Reminded, Some(actor));
        Ok(())
    }

    fn find_turn(&self, actor: &Actor, role: Option<RecipientRole>) -> Option<Uuid> {
        View::resolve(&self.workflow, actor).ok()?.find_turn(role)
    }

    fn record_decision(
        &mut self,
        actor: &Actor,
        step_id: Uuid,
        state: RecipientState,
        note: Option<&str>,
    ) {
        let note = note.map(str::to_owned);
        self.finish_step(actor, step_id, state, |step| step.note.clone_from(&note));
        let action = match state {
            RecipientState::Returned => AuditAction::Returned,
            RecipientState::Declined => AuditAction::Declined,
            _ => AuditAction::Approved,
        };
        let record = self.record_event(action, Some(actor));
        record.note = note;
        record.evidence.recipient_id = Some(step_id);
    }

    fn finish_step(
        &mut self,
        actor: &Actor,
        step_id: Uuid,
        state: RecipientState,
        set_details: impl FnOnce(&mut RecipientRow),
    ) {
        let now = self.now;
        self.mark_opened(actor);
        if let Some(step) = self.list_steps_mut().find(|step| step.id == step_id) {
            step.state = state;
            step.acted_at = Some(now);
            step.next_reminder_at = None;
            set_details(step);
        }
    }
}

/// Checks that the draft has a signer, that every signer has a signature field, and that the fields
/// suit the file.
fn check_draft(view: &View) -> Result<(), DocumentRefusal> {
    let signers: Vec<_> =
        view.list_steps().filter(|step| step.role == RecipientRole::Signer).collect();
    if signers.is_empty() {
        return Err(DocumentRefusal::SignerRequired);
    }
    for signer in signers {
        let mut fields = view.workflow.list_step_fields(signer.id);
        if !fields.any(|field| field.field_type == FieldType::Signature) {
            return Err(DocumentRefusal::SignatureFieldRequired {
                recipient_id: signer.id,
                contact: signer.contact.clone(),
            });
        }
    }
    let list_fields = || view.workflow.list_run_fields(view.run.id);
    check_field_count(view.run, list_fields().count())?;
    list_fields().try_for_each(|field| check_overlay(view.run, field))
}
