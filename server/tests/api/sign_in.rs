use absah_dev::users::TEST_PIN;
use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "budi@example.com";

async fn request_code(app: &TestApp, contact: &str) -> TestResponse {
    app.create_anonymous_client().post("/auth/otp/request", json!({"contact": contact})).await
}

async fn submit_code(app: &TestApp, code: &str) -> TestResponse {
    app.create_anonymous_client()
        .post("/auth/otp/verify", json!({"contact": EMAIL, "code": code}))
        .await
}

async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.expect_ok();
    app.read_otp(EMAIL).await
}

fn pick_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

#[tokio::test]
async fn signs_in_a_new_contact_with_a_pasted_code() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let response = submit_code(&app, &format!("{} {}", &code[..3], &code[3..])).await;

    assert_eq!(response.expect_ok()["isNew"], true);
}

#[tokio::test]
async fn sends_the_code_by_sms_to_the_normalized_number() {
    let app = TestApp::start().await;

    let delivery = request_code(&app, "0812-3456-7890").await.expect_ok();

    assert_eq!(delivery["channel"], "sms");
    assert!(app.list_messages("+6281234567890").await[0].otp.is_some());
}

#[tokio::test]
async fn refuses_phone_sign_in_without_an_sms_gateway() {
    let app = TestApp::start_with(|_, dependencies| dependencies.sms_sender = None).await;

    request_code(&app, "081234567890").await.expect_refusal(422, "sms_unavailable");
}

#[tokio::test]
async fn answers_alike_for_registered_and_unknown_contacts() {
    let app = TestApp::start().await;
    app.create_user("Budi").await;

    let registered = request_code(&app, EMAIL).await.text();
    let unknown = request_code(&app, "dewi@example.com").await.text();

    assert_eq!(registered.replace("budi", "dewi"), unknown);
}

#[tokio::test]
async fn refuses_a_resend_within_60_seconds() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    request_code(&app, EMAIL).await.expect_refusal(429, "resend_too_soon");
}

#[tokio::test]
async fn resends_after_60_seconds() {
    let app = TestApp::start().await;
    receive_code(&app).await;
    app.advance_clock(TimeDelta::seconds(60));

    let code = receive_code(&app).await;

    submit_code(&app, &code).await.expect_ok();
}

#[tokio::test]
async fn caps_codes_per_contact_per_hour() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        request_code(&app, EMAIL).await.expect_ok();
        app.advance_clock(TimeDelta::seconds(60));
    }

    request_code(&app, EMAIL).await.expect_refusal(429, "too_many_requests");
}

#[tokio::test]
async fn counts_the_addresses_of_one_ipv6_network_together() {
    let app = TestApp::start_with(|config, _| {
        config.trusted_proxies = vec!["127.0.0.1/32".parse().unwrap()];
    })
    .await;
    let request_code = |address: &str, contact: &str| {
        let request =
            app.create_anonymous_client().build_request(Method::POST, "/auth/otp/request");
        let request = request.header("x-forwarded-for", address).json(&json!({"contact": contact}));
        TestResponse::receive(request)
    };
    request_code("2001:db8::1", "siti@example.com").await.expect_ok();
    app.execute_sql("UPDATE rate_limits SET request_count = 200").await.unwrap();

    let response = request_code("2001:db8::2", "dewi@example.com").await;

    response.expect_refusal(429, "too_many_requests");
}

#[tokio::test]
async fn refuses_a_code_after_5_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    app.advance_clock(TimeDelta::minutes(5));

    submit_code(&app, &code).await.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn accepts_a_code_only_once() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    submit_code(&app, &code).await.expect_ok();

    submit_code(&app, &code).await.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn counts_five_of_fifty_concurrent_wrong_codes_and_then_refuses_the_right_one() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..50).map(|_| submit_code(&app, pick_wrong_code(&code)))).await;

    assert_eq!(
        responses.iter().filter(|response| response.json()["code"] == "wrong_code").count(),
        5
    );
    submit_code(&app, &code).await.expect_refusal(422, "code_expired");
}

#[tokio::test]
async fn stores_no_readable_code_in_the_job_queue() {
    let app = TestApp::start().await;

    let code = receive_code(&app).await;

    let filter = format!("apalis.jobs WHERE encode(job, 'escape') ~ '{code} |{EMAIL}'");
    assert_eq!(app.count_rows(&filter).await, 0);
}

#[tokio::test]
async fn locks_the_new_session_of_a_returning_user() {
    let app = TestApp::start().await;
    app.create_user("Budi").await;

    let client = app.sign_in(EMAIL).await;

    assert_eq!(client.get("/auth/session").await.expect_ok()["status"], "locked");
}

#[tokio::test]
async fn unlocks_a_session_with_the_pin() {
    let app = TestApp::start().await;
    app.create_user("Budi").await;
    let client = app.sign_in(EMAIL).await;

    client.post("/auth/unlock", json!({"pin": TEST_PIN})).await.expect_ok();

    assert_eq!(client.get("/auth/session").await.expect_ok()["status"], "active");
}

#[tokio::test]
async fn refuses_the_token_after_sign_out() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    budi.post("/auth/sign-out", json!({})).await.expect_ok();

    budi.get("/auth/session").await.expect_refusal(401, "unauthenticated");
}

#[tokio::test]
async fn ends_a_session_after_90_idle_days() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;

    app.advance_clock(TimeDelta::days(90));

    budi.get("/auth/session").await.expect_refusal(401, "unauthenticated");
}

#[tokio::test]
async fn refuses_a_token_with_a_changed_signature() {
    let app = TestApp::start().await;
    let budi = app.create_user("Budi").await;
    let (unsigned_token, _) = budi.token.as_ref().unwrap().rsplit_once('.').unwrap();

    let client = budi.with_token(&format!("{unsigned_token}.{}", "A".repeat(43)));

    client.get("/auth/session").await.expect_refusal(401, "unauthenticated");
}
