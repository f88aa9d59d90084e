//! Identity checks with the stand-in checker. The interop tests run the real one.

mod enrollment;
mod first_pin;
mod pin_reset;
mod recovery;
mod renewal;
mod retention;
mod staff_review;
mod submission;

use absah_dev::fakes::FakeOutcome;
use serde_json::{Value, json};

use crate::support::kyc::TestCapture;
use crate::support::{TestApp, TestClient, TestResponse, TestUser};

const NATIONAL_ID: &str = "3273014508900004";

async fn create_applicant(app: &TestApp) -> TestUser {
    app.create_user_with("Budi Santoso", |user| {
        user.is_verified = false;
        user.national_id = Some(NATIONAL_ID.to_owned());
    })
    .await
}

async fn run_check(app: &TestApp, client: &TestClient, purpose: &str) -> Value {
    TestCapture::create_blank().run_check(app, client, purpose).await
}

/// Runs an enrollment that the stand-in decides with `outcome`, and returns the `KycState`.
async fn enroll(app: &TestApp, user: &TestUser, outcome: FakeOutcome) -> Value {
    app.fakes.kyc_checker.set_next_outcome(user.id, outcome);
    run_check(app, user, "enrollment").await
}

/// Returns the path of the first case in the queue of `staff`.
async fn get_case_path(staff: &TestUser) -> String {
    let cases = staff.get("/staff/cases").await.expect_ok();
    format!("/staff/cases/{}", cases[0]["id"].as_str().expect("a case is waiting"))
}

async fn submit_decision(staff: &TestUser, case_path: &str, decision: &str) -> TestResponse {
    let body = json!({"decision": decision, "reason": "Compared with the card"});
    staff.post(&format!("{case_path}/decision"), body).await
}

async fn decide_first_case(staff: &TestUser, decision: &str) -> TestResponse {
    submit_decision(staff, &get_case_path(staff).await, decision).await
}

async fn has_message(app: &TestApp, contact: &str, text: &str) -> bool {
    app.list_messages(contact).await.iter().any(|message| message.body.contains(text))
}
