//! The enums that documents store.

use crate::text_enum::define_text_enum;

define_text_enum! {
    pub enum RunState {
        Draft,
        InProgress,
        Completed,
        Declined,
        Cancelled,
        Expired,
        Returned,
    }
}

define_text_enum! {
    pub enum Sequence {
        Serial,
        Parallel,
    }
}

define_text_enum! {
    pub enum RecipientRole {
        Signer,
        Reviewer,
    }
}

define_text_enum! {
    pub enum RecipientState {
        Waiting,
        Pending,
        Signed,
        Approved,
        Returned,
        Declined,
    }
}

impl RecipientState {
    /// Returns whether the recipient has yet to act.
    pub fn is_open(self) -> bool {
        matches!(self, Self::Waiting | Self::Pending)
    }

    /// Returns whether the step counts as progress.
    pub fn is_completed(self) -> bool {
        matches!(self, Self::Signed | Self::Approved)
    }
}

define_text_enum! {
    pub enum FieldType {
        Signature,
        Date,
    }
}

define_text_enum! {
    pub enum DocumentFilter {
        NeedAction,
        Waiting,
        Completed,
        Drafts,
        Declined,
    }
}

impl DocumentFilter {
    /// A returned draft waits for its sender, so two filters list it.
    pub fn list_categories(self) -> &'static [ListCategory] {
        match self {
            Self::NeedAction => &[ListCategory::NeedAction, ListCategory::ReturnedDrafts],
            Self::Waiting => &[ListCategory::Waiting],
            Self::Completed => &[ListCategory::Completed],
            Self::Drafts => &[ListCategory::Drafts, ListCategory::ReturnedDrafts],
            Self::Declined => &[ListCategory::Declined],
        }
    }
}

define_text_enum! {
    /// What decides the filters that list a document, for one viewer.
    pub enum ListCategory {
        NeedAction,
        Waiting,
        Completed,
        Drafts,
        ReturnedDrafts,
        Declined,
    }
}

define_text_enum! {
    /// The status chip of a document, for one viewer.
    pub enum DisplayStatus {
        Draft,
        Returned,
        YourTurnToSign,
        YourTurnToReview,
        Waiting,
        Completed,
        Declined,
        Cancelled,
        Expired,
    }
}

define_text_enum! {
    pub enum AuditAction {
        Created,
        FileReplaced,
        Sent,
        Opened,
        Signed,
        Approved,
        Returned,
        Declined,
        Cancelled,
        Expired,
        Completed,
        Reminded,
        ContactCorrected,
        Moved,
        SenderChanged,
    }
}
