//! What the caller may do with a document, with the reason for each action that is off.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::workflow::{Action, Actor, View};
use crate::error::RefusedRequest;
use crate::localization::Locale;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActionAvailability {
    is_allowed: bool,
    /// The error code that the action would be refused with.
    #[schema(required)]
    reason_code: Option<String>,
    /// Text for the user.
    #[schema(required)]
    reason: Option<String>,
}

/// An action is `null` when it does not apply to the caller.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllowedActions {
    #[schema(required)]
    read: Option<ActionAvailability>,
    #[schema(required)]
    edit: Option<ActionAvailability>,
    #[schema(required)]
    delete: Option<ActionAvailability>,
    #[schema(required)]
    send: Option<ActionAvailability>,
    #[schema(required)]
    set_deadline: Option<ActionAvailability>,
    #[schema(required)]
    sign: Option<ActionAvailability>,
    #[schema(required)]
    approve: Option<ActionAvailability>,
    #[schema(required)]
    #[serde(rename = "return")]
    return_to_sender: Option<ActionAvailability>,
    #[schema(required)]
    decline: Option<ActionAvailability>,
    #[schema(required)]
    cancel: Option<ActionAvailability>,
    #[schema(required)]
    remind: Option<ActionAvailability>,
    #[schema(required)]
    duplicate: Option<ActionAvailability>,
    #[schema(required)]
    #[serde(rename = "move")]
    move_to_account: Option<ActionAvailability>,
    #[schema(required)]
    download_signed: Option<ActionAvailability>,
    #[schema(required)]
    download_audit_certificate: Option<ActionAvailability>,
}

impl AllowedActions {
    pub fn new(view: &View, actor: &Actor, now: DateTime<Utc>, locale: Locale) -> Self {
        let describe = |action| {
            let refusal = view.get_availability(actor, action, now)?.err();
            let refused = refusal.as_ref().map(RefusedRequest::new);
            Some(ActionAvailability {
                is_allowed: refused.is_none(),
                reason: refused.as_ref().map(|refused| refused.localize(locale)),
                reason_code: refused.map(|refused| refused.code),
            })
        };
        Self {
            read: describe(Action::Read),
            edit: describe(Action::Edit),
            delete: describe(Action::Delete),
            send: describe(Action::Send),
            set_deadline: describe(Action::SetDeadline),
            sign: describe(Action::Sign),
            approve: describe(Action::Review),
            return_to_sender: describe(Action::Review),
            decline: describe(Action::Decline),
            cancel: describe(Action::Cancel),
            remind: describe(Action::Remind),
            duplicate: describe(Action::Duplicate),
            move_to_account: describe(Action::Move),
            download_signed: describe(Action::DownloadSigned),
            download_audit_certificate: describe(Action::DownloadAuditCertificate),
        }
    }
}
