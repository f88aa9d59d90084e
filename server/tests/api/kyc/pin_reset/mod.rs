//! Forgot PIN.

mod unverified_user;
mod verified_user;

use serde_json::{Value, json};

use super::run_check;
use crate::support::{TestApp, TestClient, TestResponse, TestUser};

const PHONE: &str = "+6281234567890";
const NEW_PIN: &str = "802461";

/// A reset that has been started on a new, locked session of `user`.
struct Reset {
    app: TestApp,
    user: TestUser,
    client: TestClient,
}

impl Reset {
    async fn start(app: TestApp, user: TestUser) -> Self {
        let client = app.sign_in(&user.email).await;
        client.post("/auth/pin-reset", json!({})).await.expect_ok();
        Self { app, user, client }
    }

    async fn start_verified(second_contact: Option<&str>) -> Self {
        let app = TestApp::start().await;
        let phone = second_contact.map(str::to_owned);
        let user = app.create_user_with("Budi Santoso", |user| user.phone = phone).await;
        Self::start(app, user).await
    }

    /// Starts a verified user's reset, and passes its liveness check and its code.
    async fn start_confirmed() -> Self {
        let reset = Self::start_verified(Some(PHONE)).await;
        reset.run_liveness_check().await;
        reset.confirm_code_from(PHONE).await.expect_ok();
        reset
    }

    /// Returns the `PinReset` afterwards.
    async fn run_liveness_check(&self) -> Value {
        run_check(&self.app, &self.client, "pin_reset").await;
        self.client.get("/auth/pin-reset").await.expect_ok()
    }

    async fn confirm_code_from(&self, contact: &str) -> TestResponse {
        let code = self.app.read_otp(contact).await;
        self.client.post("/auth/pin-reset/code", json!({"code": code})).await
    }

    /// Completes an unverified user's reset with the code at their e-mail address.
    async fn complete_by_code(app: TestApp, user: TestUser) -> Self {
        let reset = Self::start(app, user).await;
        reset.confirm_code_from(&reset.user.email).await.expect_ok();
        reset.complete().await.expect_ok();
        reset
    }

    async fn complete(&self) -> TestResponse {
        submit_new_pin(&self.client, NEW_PIN).await
    }

    async fn assert_cannot_complete(&self) {
        self.complete().await.expect_refusal(409, "pin_reset_step_not_reached");
    }
}

async fn submit_new_pin(client: &TestClient, pin: &str) -> TestResponse {
    client.post("/auth/pin-reset/complete", json!({"pin": pin})).await
}
