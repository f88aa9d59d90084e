//! Which actions a viewer may take. The transitions enforce the same rules that the app displays.

use chrono::{DateTime, TimeDelta, Utc};

use super::{
    Actor, DocumentRefusal, IdentityStatus, RecipientRole, RecipientRow, RecipientState, RunState,
    View,
};
use crate::clock::count_seconds_until;

/// The shortest time between two reminders that the sender requests.
const MIN_REMINDER_INTERVAL: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Action {
    Read,
    Edit,
    Delete,
    Send,
    SetDeadline,
    Sign,
    Review,
    Decline,
    Cancel,
    Remind,
    CorrectContact,
    Duplicate,
    Move,
    DownloadSigned,
    DownloadAuditCertificate,
}

/// `None` when an action does not apply to the viewer; otherwise whether it is possible now.
pub type Availability = Option<Result<(), DocumentRefusal>>;

impl<'a> View<'a> {
    /// Returns whether `actor`, whose view this is, can take `action` at `now`.
    pub fn get_availability(
        &self,
        actor: &Actor,
        action: Action,
        now: DateTime<Utc>,
    ) -> Availability {
        let is_own_draft = self.is_sender && self.run.state == RunState::Draft;
        let is_own_request = self.is_sender && self.run.state == RunState::InProgress;
        let is_sending_owner =
            actor.is_account_owner && actor.account_id == self.workflow.document.account_id;
        let read_result = if self.is_sender { Ok(()) } else { check_identity(actor) };
        match action {
            Action::Read => Some(read_result),
            Action::Edit | Action::Delete => is_own_draft.then_some(Ok(())),
            Action::Send => is_own_draft.then(|| check_certificate(actor)),
            Action::SetDeadline => (is_own_draft || is_own_request).then_some(Ok(())),
            Action::Sign => self
                .get_step_availability(actor, Some(RecipientRole::Signer))
                .map(|result| result.and_then(|()| check_certificate(actor))),
            Action::Review => self.get_step_availability(actor, Some(RecipientRole::Reviewer)),
            Action::Decline => self.get_step_availability(actor, None),
            Action::Cancel | Action::CorrectContact => is_own_request.then_some(Ok(())),
            Action::Remind => (is_own_request && self.list_steps_to_remind().next().is_some())
                .then(|| self.check_reminder_interval(now)),
            Action::Duplicate => (self.is_sender || is_sending_owner).then_some(read_result),
            Action::Move => {
                (!self.is_sender && !self.own_steps.is_empty() && actor.has_other_accounts)
                    .then_some(Ok(()))
            }
            Action::DownloadSigned => self
                .list_steps()
                .any(|step| step.state == RecipientState::Signed)
                .then_some(read_result),
            Action::DownloadAuditCertificate => self.find_sent_run().map(|_| read_result),
        }
    }

    /// # Errors
    /// The reason why `action` is off, or why it does not apply to `actor`.
    pub fn check_action(
        &self,
        actor: &Actor,
        action: Action,
        now: DateTime<Utc>,
    ) -> Result<(), DocumentRefusal> {
        self.get_availability(actor, action, now)
            .unwrap_or_else(|| Err(self.explain_inapplicable_action(action)))
    }

    /// Returns whether the viewer may change the contact of `step`.
    pub fn can_correct_contact(&self, step: &RecipientRow) -> bool {
        self.is_sender && self.run.state == RunState::InProgress && step.state.is_open()
    }

    /// Lists the steps of other people that await action.
    pub(super) fn list_steps_to_remind(&self) -> impl Iterator<Item = &'a RecipientRow> + use<'a> {
        let sender_id = self.workflow.document.sender_id;
        self.list_steps().filter(move |step| step.can_act() && step.user_id != Some(sender_id))
    }

    /// Judges the viewer's first open step with `role`, or with any role when it is `None`.
    fn get_step_availability(&self, actor: &Actor, role: Option<RecipientRole>) -> Availability {
        if self.run.state != RunState::InProgress {
            return None;
        }
        let step = self
            .own_steps
            .iter()
            .filter(|step| step.state.is_open() && role.is_none_or(|role| role == step.role))
            .min_by_key(|step| !step.can_act())?;
        Some(check_identity(actor).and(match step.state {
            _ if step.is_blocked => Err(DocumentRefusal::StepBlocked),
            RecipientState::Pending => Ok(()),
            _ => Err(DocumentRefusal::NotYourTurn),
        }))
    }

    fn check_reminder_interval(&self, now: DateTime<Utc>) -> Result<(), DocumentRefusal> {
        let allowed_at = self.run.reminded_at.map(|time| time + MIN_REMINDER_INTERVAL);
        match allowed_at.and_then(|time| count_seconds_until(time, now)) {
            Some(retry_after_seconds) => {
                Err(DocumentRefusal::RemindedRecently { retry_after_seconds })
            }
            None => Ok(()),
        }
    }

    fn explain_inapplicable_action(&self, action: Action) -> DocumentRefusal {
        match (action, self.run.state) {
            (Action::Duplicate | Action::Move, _) => DocumentRefusal::ActionNotAllowed,
            (Action::Edit | Action::Delete | Action::Send, _) if self.is_sender => {
                DocumentRefusal::DocumentAlreadySent
            }
            (_, RunState::Draft) => DocumentRefusal::DocumentNotSent,
            (_, RunState::InProgress) => DocumentRefusal::ActionNotAllowed,
            _ => DocumentRefusal::DocumentClosed,
        }
    }
}

fn check_identity(actor: &Actor) -> Result<(), DocumentRefusal> {
    match actor.identity_status {
        IdentityStatus::Unverified => Err(DocumentRefusal::IdentityNotVerified),
        _ => Ok(()),
    }
}

fn check_certificate(actor: &Actor) -> Result<(), DocumentRefusal> {
    match actor.identity_status {
        IdentityStatus::Unverified => Err(DocumentRefusal::IdentityNotVerified),
        IdentityStatus::CertificateExpired => Err(DocumentRefusal::CertificateExpired),
        IdentityStatus::CertificateRevoked => Err(DocumentRefusal::CertificateRevoked),
        IdentityStatus::CertificateActive => Ok(()),
    }
}
