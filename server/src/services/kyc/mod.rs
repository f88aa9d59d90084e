//! Identity checks, their review by staff, and what depends on them: renewal, recovery and
//! resetting a forgotten PIN.
//!
//! A check goes from `challenge` through `submission` to the job in `evaluation`, and perhaps on
//! to `review`. Every change of its status is one of the `transitions`.

mod challenge;
mod checker;
mod evaluation;
mod faces;
mod history;
mod pin_reset;
mod recovery;
mod reset_code;
mod retention;
mod review;
mod status;
mod submission;
mod transitions;

pub use challenge::{KycChallenge, create_challenge};
pub use checker::{KycChecker, ModelKycChecker};
pub use evaluation::evaluate_check;
pub use faces::enroll_face;
pub use pin_reset::{
    PinReset, complete_pin_reset, confirm_pin_reset_code, get_pin_reset, start_pin_reset,
};
pub use retention::{erase_identity_data, expire_checks, export_identity_data};
pub use review::{
    StaffCase, StaffCaseSummary, StaffDecision, decide_case, get_case, list_cases, read_case_image,
};
pub use status::{KycState, get_kyc_state, request_review};
pub use submission::{Capture, submit_capture};
