//! The `/dev` routes, for the development app and the end-to-end tests.

use std::sync::Arc;

use absah_server::db::users::find_user_by_contact;
use absah_server::domain::contact::normalize_contact;
use absah_server::error::{AppResult, CommonRefusal};
use absah_server::http::{ExtraRoutes, State};
use absah_server::jobs::enqueue_due_jobs;
use actix_web::web::{Data, Json, Query};
use actix_web::{HttpResponse, get, post};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};

use crate::fakes::{FakeOutcome, Fakes, SentMessage};
use crate::seed::TEST_LOGINS;
use crate::users::{NewTestUser, TEST_PIN, TestSession, create_test_session, create_test_user};

const MAX_LISTED_MESSAGE_COUNT: usize = 50;

pub fn create_dev_routes(fakes: Fakes) -> ExtraRoutes {
    Arc::new(move |config| {
        config.app_data(Data::new(fakes.clone()));
        config.service(list_messages);
        config.service(list_test_logins);
        config.service(create_user);
        config.service(create_session);
        config.service(advance_clock);
        config.service(set_kyc_outcome);
    })
}

#[derive(Deserialize)]
struct MessageQuery {
    contact: Option<String>,
}

#[derive(Deserialize)]
struct SessionBody {
    contact: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockBody {
    advance_seconds: i32,
}

#[derive(Deserialize)]
struct KycOutcomeBody {
    contact: String,
    outcome: FakeOutcome,
}

#[derive(Serialize)]
struct TestLoginEntry {
    name: &'static str,
    contact: &'static str,
    pin: &'static str,
}

#[get("/dev/messages")]
async fn list_messages(
    fakes: Data<Fakes>,
    query: Query<MessageQuery>,
) -> AppResult<Json<Vec<SentMessage>>> {
    let contact = query.contact.as_deref().map(normalize_contact).transpose()?;
    let mut messages = fakes.messages.list_messages(contact.as_deref());
    messages.truncate(MAX_LISTED_MESSAGE_COUNT);
    Ok(Json(messages))
}

#[get("/dev/users")]
async fn list_test_logins() -> Json<Vec<TestLoginEntry>> {
    Json(
        TEST_LOGINS
            .iter()
            .map(|login| TestLoginEntry { name: login.name, contact: login.email, pin: TEST_PIN })
            .collect(),
    )
}

#[post("/dev/users")]
async fn create_user(state: State, body: Json<NewTestUser>) -> AppResult<Json<TestSession>> {
    create_test_user(&state, &body).await.map(Json)
}

#[post("/dev/sessions")]
async fn create_session(state: State, body: Json<SessionBody>) -> AppResult<Json<TestSession>> {
    create_test_session(&state, &body.contact).await.map(Json)
}

#[post("/dev/clock")]
async fn advance_clock(
    state: State,
    fakes: Data<Fakes>,
    body: Json<ClockBody>,
) -> AppResult<HttpResponse> {
    fakes.clock.advance(TimeDelta::seconds(body.advance_seconds.into()));
    enqueue_due_jobs(&state).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/dev/kyc-outcome")]
async fn set_kyc_outcome(
    state: State,
    fakes: Data<Fakes>,
    body: Json<KycOutcomeBody>,
) -> AppResult<HttpResponse> {
    let contact = normalize_contact(&body.contact)?;
    let user = find_user_by_contact(&mut *state.database.get().await?, &contact).await?;
    fakes.kyc_checker.set_next_outcome(user.ok_or(CommonRefusal::NotFound)?.id, body.outcome);
    Ok(HttpResponse::NoContent().finish())
}
