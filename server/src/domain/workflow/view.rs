//! Who sees which workflow run of a document, and how it is labelled for them.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    DisplayStatus, DocumentRefusal, ListCategory, RecipientRole, RecipientRow, RecipientState,
    RunRow, RunState, Workflow,
};

/// What a user's identity check and newest certificate permit.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum IdentityStatus {
    Unverified,
    CertificateActive,
    CertificateExpired,
    CertificateRevoked,
}

/// A signed-in user in their active account.
#[derive(Clone, Debug)]
pub struct Actor {
    pub user_id: Uuid,
    pub name: String,
    pub identity_status: IdentityStatus,
    pub account_id: Uuid,
    /// `None` in the personal account.
    pub organisation_name: Option<String>,
    pub is_account_owner: bool,
    pub has_other_accounts: bool,
}

/// The one workflow run of a document that a viewer sees.
#[derive(Clone, Debug)]
pub struct View<'a> {
    pub workflow: &'a Workflow,
    pub run: &'a RunRow,
    pub is_sender: bool,
    /// The viewer's own steps in `run`, in order.
    pub own_steps: Vec<&'a RecipientRow>,
}

impl<'a> View<'a> {
    /// Resolves what `actor` sees: the sender the newest run, an owner of the sending account the
    /// newest sent run, and a recipient the newest sent run that includes them.
    ///
    /// # Errors
    /// `NotFound` when the active account does not hold the document for `actor`.
    pub fn resolve(workflow: &'a Workflow, actor: &Actor) -> Result<Self, DocumentRefusal> {
        Self::find(workflow, Some(actor.user_id), actor.account_id, actor.is_account_owner)
            .ok_or(DocumentRefusal::NotFound)
    }

    /// As [`Self::resolve`]. A `user_id` of `None` is a viewer who is no party to the document.
    pub(super) fn find(
        workflow: &'a Workflow,
        user_id: Option<Uuid>,
        account_id: Uuid,
        is_account_owner: bool,
    ) -> Option<Self> {
        let is_sending_account = workflow.document.account_id == account_id;
        let is_sender = is_sending_account && user_id == Some(workflow.document.sender_id);
        workflow.runs.iter().rev().find_map(|run| {
            let own_steps: Vec<_> = workflow
                .list_steps(run.id)
                .filter(|step| step.user_id == user_id && step.account_id == Some(account_id))
                .collect();
            let is_party = !own_steps.is_empty() || (is_sending_account && is_account_owner);
            let is_visible = is_sender || (is_party && run.state != RunState::Draft);
            is_visible.then_some(Self { workflow, run, is_sender, own_steps })
        })
    }

    pub fn list_steps(&self) -> impl Iterator<Item = &'a RecipientRow> + use<'a> {
        self.workflow.list_steps(self.run.id)
    }

    /// Returns the number of steps that are signed or approved, and the number of all steps.
    pub fn count_progress(&self) -> (i32, i32) {
        self.list_steps().fold((0, 0), |(completed_count, total_count), step| {
            (completed_count + i32::from(step.state.is_completed()), total_count + 1)
        })
    }

    /// Returns the newest sent run up to the viewed one: for a returned draft, the returned run.
    pub fn find_sent_run(&self) -> Option<&'a RunRow> {
        let mut runs = self.workflow.runs.iter().rev();
        runs.find(|run| run.run_number <= self.run.run_number && run.state != RunState::Draft)
    }

    /// Returns the step whose return ended the viewed run, or else the run before it.
    pub fn find_returning_step(&self) -> Option<&'a RecipientRow> {
        let mut runs = self.workflow.runs.iter().rev();
        let run = runs
            .find(|run| run.run_number <= self.run.run_number && run.state == RunState::Returned)?;
        self.workflow.list_steps(run.id).find(|step| step.state == RecipientState::Returned)
    }

    /// An earlier run stops at its end, so it does not reveal when the sender works on a later one.
    pub fn get_update_time(&self) -> DateTime<Utc> {
        let is_earlier_run = self.run.id != self.workflow.get_newest_run().id;
        self.run.ended_at.filter(|_| is_earlier_run).unwrap_or(self.workflow.document.updated_at)
    }

    pub fn get_display_status(&self) -> DisplayStatus {
        let has_turn = |role| self.own_steps.iter().any(|step| step.role == role && step.can_act());
        match self.run.state {
            RunState::Draft if self.run.run_number == 1 => DisplayStatus::Draft,
            RunState::Draft | RunState::Returned => DisplayStatus::Returned,
            RunState::InProgress if has_turn(RecipientRole::Signer) => {
                DisplayStatus::YourTurnToSign
            }
            RunState::InProgress if has_turn(RecipientRole::Reviewer) => {
                DisplayStatus::YourTurnToReview
            }
            RunState::InProgress => DisplayStatus::Waiting,
            RunState::Completed => DisplayStatus::Completed,
            RunState::Declined => DisplayStatus::Declined,
            RunState::Cancelled => DisplayStatus::Cancelled,
            RunState::Expired => DisplayStatus::Expired,
        }
    }

    pub fn get_list_category(&self) -> ListCategory {
        match self.run.state {
            RunState::Draft if self.run.run_number == 1 => ListCategory::Drafts,
            RunState::Draft => ListCategory::ReturnedDrafts,
            RunState::InProgress if self.own_steps.iter().any(|step| step.can_act()) => {
                ListCategory::NeedAction
            }
            RunState::InProgress => ListCategory::Waiting,
            RunState::Completed => ListCategory::Completed,
            RunState::Declined | RunState::Cancelled | RunState::Expired | RunState::Returned => {
                ListCategory::Declined
            }
        }
    }
}
