//! Changes to who the parties of a document are, and in which account they hold it.

use std::collections::HashMap;

use uuid::Uuid;

use super::{
    Action, Actor, AuditAction, DocumentRefusal, DocumentRow, IdentityStatus, NotificationType,
    RecipientRow, RecipientState, RunState, Transition, View,
};
use crate::random::generate_token;

/// The user who has verified a contact, and the account in which they receive a document: the
/// sending organisation when they are a member, otherwise their personal account.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ContactHolder {
    pub user_id: Uuid,
    pub account_id: Uuid,
}

/// Holders by normalized contact. A contact that nobody has verified is absent.
pub type ContactHolders = HashMap<String, ContactHolder>;

impl View<'_> {
    /// Returns whether `actor` reads a run in progress for the first time. An unverified user
    /// cannot read the file, and their name is only a claim, so their visit is not an opening.
    pub fn is_first_opening(&self, actor: &Actor) -> bool {
        self.run.state == RunState::InProgress
            && actor.identity_status != IdentityStatus::Unverified
            && self.own_steps.iter().any(|step| step.opened_at.is_none())
    }
}

impl Transition {
    pub fn record_opening(&mut self, actor: &Actor) -> Result<(), DocumentRefusal> {
        if View::resolve(&self.workflow, actor)?.is_first_opening(actor) {
            self.mark_opened(actor);
            self.record_event(AuditAction::Opened, Some(actor));
        }
        Ok(())
    }

    /// Gives an open step to another contact. The same contact unblocks a blocked step.
    pub fn correct_contact(
        &mut self,
        actor: &Actor,
        step_id: Uuid,
        contact: &str,
        holder: Option<ContactHolder>,
    ) -> Result<(), DocumentRefusal> {
        let view = self.authorize(actor, Action::CorrectContact)?;
        let mut step = view
            .list_steps()
            .find(|step| step.id == step_id)
            .ok_or(DocumentRefusal::NotFound)?
            .clone();
        if !view.can_correct_contact(&step) {
            return Err(DocumentRefusal::RecipientAlreadyActed);
        }
        if step.contact == contact && !step.is_blocked {
            return Ok(());
        }
        if view.list_steps().any(|other| other.id != step_id && other.contact == contact) {
            return Err(DocumentRefusal::DuplicateRecipient { contact: contact.to_owned() });
        }
        let note = format!("{} → {contact}", step.contact);
        contact.clone_into(&mut step.contact);
        step.invitation_token = generate_token();
        (step.name, step.opened_at, step.is_blocked) = (None, None, false);
        set_holder(&mut step, holder.map(|holder| self.keep_account(holder, step_id)));
        let is_pending = step.state == RecipientState::Pending;
        if let Some(stored_step) = self.list_steps_mut().find(|step| step.id == step_id) {
            *stored_step = step;
        }
        let record = self.record_event(AuditAction::ContactCorrected, Some(actor));
        record.note = Some(note);
        record.evidence.recipient_id = Some(step_id);
        if is_pending {
            self.start_turn(step_id, actor);
        }
        Ok(())
    }

    /// Moves the steps of `actor` from their active account to `account_id`, which the caller has
    /// checked to be theirs.
    pub fn move_to_account(
        &mut self,
        actor: &Actor,
        account_id: Uuid,
    ) -> Result<(), DocumentRefusal> {
        let is_moved = View::find(&self.workflow, Some(actor.user_id), account_id, false)
            .is_some_and(|view| !view.is_sender)
            && (account_id == actor.account_id
                || !self.workflow.recipients.iter().any(|step| is_held_by(step, actor)));
        if is_moved {
            return Ok(());
        }
        let run_number = self.authorize(actor, Action::Move)?.run.run_number;
        for step in self.workflow.recipients.iter_mut().filter(|step| is_held_by(step, actor)) {
            step.account_id = Some(account_id);
        }
        self.record_event(AuditAction::Moved, Some(actor)).run_number = run_number;
        Ok(())
    }

    /// Gives the steps that were addressed to `contact` to the user who has just verified it.
    pub fn link_contact(&mut self, contact: &str, holder: ContactHolder) {
        for index in 0..self.workflow.recipients.len() {
            let step = &self.workflow.recipients[index];
            if step.contact == contact && step.user_id.is_none() {
                let holder = self.keep_account(holder, step.id);
                set_holder(&mut self.workflow.recipients[index], Some(holder));
            }
        }
    }

    /// Undoes [`Self::link_contact`] for the steps of `user_id`, except those addressed to
    /// `kept_contact`. `account_ids` are the user's accounts: a step in one that they have left
    /// stays there, or linking it again would give them back its document.
    pub fn unlink_steps(
        &mut self,
        user_id: Uuid,
        account_ids: &[Uuid],
        kept_contact: Option<&str>,
    ) {
        for step in &mut self.workflow.recipients {
            let is_held = step.user_id == Some(user_id)
                && step.account_id.is_some_and(|account_id| account_ids.contains(&account_id));
            if is_held && Some(step.contact.as_str()) != kept_contact {
                set_holder(step, None);
            }
        }
    }

    /// Blocks the open steps that `user_id` holds in `account_id`, to which they have lost
    /// access, and tells the sender, who can correct the contact or cancel.
    pub fn block_steps(&mut self, user_id: Uuid, account_id: Uuid) {
        if self.get_run().state != RunState::InProgress {
            return;
        }
        let mut blocked_step_id = None;
        for step in self.list_steps_mut() {
            let is_held = step.user_id == Some(user_id) && step.account_id == Some(account_id);
            if is_held && step.state.is_open() && !step.is_blocked {
                step.is_blocked = true;
                step.next_reminder_at = None;
                blocked_step_id = Some(step.id);
            }
        }
        if blocked_step_id.is_some() && user_id != self.workflow.document.sender_id {
            self.mark_updated();
            self.notify_sender(NotificationType::StepBlocked, blocked_step_id);
        }
    }

    /// Makes an owner of the sending organisation the sender. A document that was never sent
    /// stays with its author.
    pub fn transfer_to_owner(&mut self, owner_id: Uuid, owner_name: &str) {
        if self.workflow.runs.iter().all(|run| run.state == RunState::Draft) {
            return;
        }
        let previous_updated_at = self.workflow.document.updated_at;
        let account_id = self.workflow.document.account_id;
        self.workflow.document.sender_id = owner_id;
        owner_name.clone_into(&mut self.workflow.document.sender_name);
        self.workflow.document.draft_id = None;
        // A sender holds their own steps in the sending account.
        for step in &mut self.workflow.recipients {
            if step.user_id == Some(owner_id) {
                step.account_id = Some(account_id);
            }
        }
        let record = self.record_event(AuditAction::SenderChanged, None);
        (record.actor_id, record.actor_name) = (Some(owner_id), Some(owner_name.to_owned()));
        if self.get_run().state == RunState::InProgress {
            self.notify_sender(NotificationType::SenderChanged, None);
        } else {
            self.workflow.document.updated_at = previous_updated_at;
        }
    }

    /// Ends what a sender leaves open when their user is deleted and no owner has taken over: a
    /// draft is removed, and a run in progress is cancelled.
    pub fn withdraw(&mut self) {
        match self.get_run().state {
            RunState::Draft => self.remove_draft(),
            RunState::InProgress => {
                let DocumentRow { sender_id, sender_name, .. } = self.workflow.document.clone();
                self.end_run(RunState::Cancelled);
                let record = self.record_event(AuditAction::Cancelled, None);
                (record.actor_id, record.actor_name) = (Some(sender_id), Some(sender_name));
                self.notify_parties(NotificationType::Cancelled, Some(sender_id), None, None);
            }
            _ => {}
        }
    }

    /// Sets the holder of every step of the newest run from its contact.
    pub(super) fn assign_holders(&mut self, holders: &ContactHolders) {
        for step in self.list_steps_mut() {
            set_holder(step, holders.get(&step.contact).copied());
        }
    }

    pub(super) fn mark_opened(&mut self, actor: &Actor) {
        let now = self.now;
        for step in self.list_steps_mut().filter(|step| is_held_by(step, actor)) {
            step.name = Some(actor.name.clone());
            step.opened_at.get_or_insert(now);
        }
    }

    /// Keeps one person's steps together: returns `holder` with the account of another step that
    /// they hold in the run of `step_id`, if there is one.
    fn keep_account(&self, holder: ContactHolder, step_id: Uuid) -> ContactHolder {
        let run_id = self.workflow.find_step(step_id).map(|step| step.run_id);
        let other_step = self.workflow.recipients.iter().find(|step| {
            let is_same_person = step.user_id == Some(holder.user_id) && step.id != step_id;
            is_same_person
                && Some(step.run_id) == run_id
                && step.state.is_open()
                && !step.is_blocked
        });
        let account_id = other_step.and_then(|step| step.account_id);
        ContactHolder { account_id: account_id.unwrap_or(holder.account_id), ..holder }
    }
}

fn is_held_by(step: &RecipientRow, actor: &Actor) -> bool {
    step.user_id == Some(actor.user_id) && step.account_id == Some(actor.account_id)
}

fn set_holder(step: &mut RecipientRow, holder: Option<ContactHolder>) {
    step.user_id = holder.map(|holder| holder.user_id);
    step.account_id = holder.map(|holder| holder.account_id);
}
