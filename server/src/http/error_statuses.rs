//! The error statuses of each OpenAPI operation. The test client fails on any other.

use serde_json::Value;

use crate::error::RefusalStatus::{self, *};

/// These need neither PostgreSQL nor a queue, so they are never busy.
const STATELESS_OPERATION_IDS: [&str; 2] = ["check_health", "get_service_info"];

/// Returns the statuses with which `operation` can refuse.
pub fn list_refusal_statuses(operation: &Value) -> Vec<RefusalStatus> {
    let operation_id = operation["operationId"].as_str().unwrap_or_default();
    let has_parameter = |location: &str| {
        let mut parameters = operation["parameters"].as_array().into_iter().flatten();
        parameters.any(|parameter| parameter["in"] == location)
    };
    // Only a public operation overrides the document's security requirement.
    let needs_token = operation.get("security").is_none();
    let body_types = &operation["requestBody"]["content"];
    let implied_statuses = [
        (Unauthenticated, needs_token),
        (Forbidden, needs_token),
        (NotFound, has_parameter("path")),
        (TimedOut, body_types.get("multipart/form-data").is_some()),
        (TooLarge, body_types.is_object()),
        (Invalid, body_types.is_object() || has_parameter("query")),
        (Unavailable, !STATELESS_OPERATION_IDS.contains(&operation_id)),
    ];
    let mut statuses = list_own_statuses(operation_id).to_vec();
    for (status, is_implied) in implied_statuses {
        statuses.extend(is_implied.then_some(status));
    }
    statuses
}

/// Returns the statuses that an operation's token, parameters and body do not imply.
fn list_own_statuses(operation_id: &str) -> &'static [RefusalStatus] {
    match operation_id {
        "cancel_document"
        | "change_member_role"
        | "complete_pin_reset"
        | "confirm_pin_reset_code"
        | "correct_registration"
        | "decide_case"
        | "decline_document"
        | "delete_document"
        | "get_case"
        | "get_case_image"
        | "register_user"
        | "remove_member"
        | "rename_document"
        | "request_kyc_review"
        | "review_document"
        | "set_deadline"
        | "set_fields"
        | "set_first_pin"
        | "set_recipients"
        | "verify_contact" => &[Conflict],

        "create_document"
        | "create_organisation"
        | "export_user_data"
        | "get_base_file"
        | "get_ocsp_response"
        | "post_ocsp_request"
        | "post_timestamp_request"
        | "request_otp"
        | "send_support_message"
        | "verify_document" => &[TooManyRequests],

        "correct_contact"
        | "create_kyc_challenge"
        | "get_audit_certificate"
        | "get_signed_file"
        | "invite_member"
        | "remind_recipients"
        | "replace_file"
        | "send_document"
        | "submit_kyc_capture" => &[Conflict, TooManyRequests],

        // These check the PIN, or its lockout.
        "delete_user" | "enroll_biometrics" | "remove_contact" | "revoke_certificate"
        | "sign_document" | "unlock_session" => &[Conflict, Locked],
        "change_pin" | "request_contact_otp" => &[Conflict, Locked, TooManyRequests],
        "create_signing_challenge" => &[NotFound, Conflict, Locked, TooManyRequests],
        "resend_signing_otp" => &[Invalid, Locked, TooManyRequests],

        "start_pin_reset" => &[Invalid, TooManyRequests],
        "open_live_socket" => &[Unauthenticated, Forbidden, Invalid],
        _ => &[],
    }
}

pub fn describe_status(status: RefusalStatus) -> &'static str {
    match status {
        Unauthenticated => "The token is missing, or its session has ended",
        Forbidden => "The session is locked, or the caller lacks a role, identity or certificate",
        NotFound => "It does not exist, or is outside the caller's reach",
        TimedOut => "The upload took too long to arrive",
        Conflict => "The current state does not allow it",
        TooLarge => "The body or a file is over its limit",
        Invalid => "The input is invalid; `details.field` may name the field",
        Locked => "Wrong PINs have caused a lockout; see `Retry-After`",
        TooManyRequests => "A rate limit is reached; see `Retry-After`, if present",
        Unavailable => "A queue is full, or PostgreSQL is unreachable",
    }
}
