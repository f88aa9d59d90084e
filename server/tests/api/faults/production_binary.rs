//! What only the production process shows: its log, and its response to a signal.

use absah_dev::config::MASTER_KEY;
use absah_dev::users::TEST_PIN;
use absah_server::db::connect;
use diesel_async::SimpleAsyncConnection;
use reqwest::Method;
use serde_json::{Value, json};
use tokio::net::TcpStream;

use crate::support::documents::*;
use crate::support::{SmtpServer, TestApp, TestClient, TestResponse, find_free_port, wait_until};

const NATIONAL_ID: &str = "3273014508900004";
const WRONG_PIN: &str = "975318";

/// Skips other mail, and returns the code that starts the next OTP mail's subject.
async fn receive_otp(smtp: &mut SmtpServer) -> String {
    loop {
        let subject = smtp.receive_mail().await.get_subject();
        if let Some(code) = subject.split(' ').next().filter(|word| word.parse::<u32>().is_ok()) {
            return code.to_owned();
        }
    }
}

/// Registers a user, and returns the code, the token and the biometric secret.
async fn register_user(client: &TestClient, smtp: &mut SmtpServer) -> [String; 3] {
    let contact = "dewi@example.com";
    client.post("/auth/otp/request", json!({"contact": contact})).await.expect_ok();
    let code = receive_otp(smtp).await;
    let sign_in = client.post("/auth/otp/verify", json!({"contact": contact, "code": code})).await;
    let token = sign_in.expect_ok()["token"].as_str().unwrap().to_owned();
    let client = client.with_token(&token);
    let form = json!({
        "name": "Dewi", "nationalId": NATIONAL_ID, "dob": "1990-08-05",
        "email": contact, "phone": "081234567890",
    });
    client.post("/auth/register", form).await.expect_ok();
    client.put("/me/pin", json!({"pin": TEST_PIN})).await.expect_ok();
    client.post("/auth/unlock", json!({"pin": WRONG_PIN})).await.expect_refusal(422, "wrong_pin");
    // A parser's error message quotes the value of the wrong type.
    let mistyped_body = json!({"pin": TEST_PIN.parse::<u32>().unwrap()});
    client.post("/auth/unlock", mistyped_body).await.expect_refusal(422, "invalid_request");
    let enrollment = client.put("/me/biometrics", json!({"pin": TEST_PIN})).await.expect_ok();
    [code, token, enrollment["biometricSecret"].as_str().unwrap().to_owned()]
}

/// Removes the values whose random digits could equal a code by chance.
fn remove_random_values(log: &str) -> String {
    let remove_from_line = |line| {
        let mut event: Value = serde_json::from_str(line).unwrap();
        event["timestamp"].take();
        event["span"]["request_id"].take();
        event.to_string()
    };
    log.lines().map(remove_from_line).collect()
}

#[tokio::test]
async fn logs_no_token_code_pin_national_id_or_key() {
    let (app, smtp_port) = (TestApp::start().await, find_free_port());
    let mut smtp = SmtpServer::start(smtp_port).await;
    let siti = app.create_user("Siti").await;
    app.stop_server().await;
    let server = app.start_production_server(smtp_port).await;
    let (anonymous, client) =
        (TestClient::new(&server.base_url), siti.with_base_url(&server.base_url));

    let registration_secrets = register_user(&anonymous, &mut smtp).await;
    let document = client.send_document("serial", &[as_signer(&siti)]).await;
    client.request_signing_challenge(&[&document]).await.expect_ok();
    let otp = receive_otp(&mut smtp).await;
    app.execute_sql("ALTER TABLE revisions RENAME TO hidden_revisions").await.unwrap();
    client.sign_with_otp(&document, &otp).await.expect_refusal(500, "internal_error");
    app.execute_sql("ALTER TABLE hidden_revisions RENAME TO revisions").await.unwrap();
    client.sign_with_otp(&document, &otp).await.expect_ok();
    let status_token = app.query_text("SELECT status_token FROM workflow_runs").await.unwrap();
    anonymous.get(&format!("/status/{status_token}")).await.expect_ok();
    let link_token = app.query_text("SELECT invitation_token FROM recipients").await.unwrap();
    anonymous.get(&format!("/invitations/{link_token}")).await.expect_ok();
    anonymous.get(&format!("/app/invitations/{link_token}")).await;
    client.get(&format!("/documents?query={NATIONAL_ID}")).await.expect_ok();

    let log = remove_random_values(&server.read_log());
    assert!(log.contains("/status/{token}") && log.contains("request failed"), "{log}");
    let token = siti.token.as_ref().unwrap();
    let secrets = [TEST_PIN, WRONG_PIN, NATIONAL_ID, MASTER_KEY, "PRIVATE KEY"].into_iter();
    let issued_secrets =
        registration_secrets.iter().chain([token, &otp, &status_token, &link_token]);
    for secret in secrets.chain(issued_secrets.map(String::as_str)) {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}

#[tokio::test]
async fn logs_a_request_with_its_id_route_status_and_duration() {
    let app = TestApp::start().await;
    app.stop_server().await;
    let server = app.start_production_server(find_free_port()).await;

    let response = TestClient::new(&server.base_url).get("/ready").await;

    let (log, request_id) = (server.read_log(), response.headers["x-request-id"].to_str().unwrap());
    let line = log.lines().find(|line| line.contains(request_id)).unwrap();
    let event: Value = serde_json::from_str(line).unwrap();
    assert_eq!(
        (&event["span"]["route"], &event["fields"]["status"]),
        (&json!("/ready"), &json!(204))
    );
    assert!(event["fields"]["duration_ms"].is_u64(), "{line}");
}

#[tokio::test]
async fn finishes_a_running_request_after_sigterm() {
    let app = TestApp::start().await;
    let siti = app.create_user("Siti").await;
    let document = siti.send_document("serial", &[as_signer(&siti)]).await;
    let otp = app.request_signing_otp(&siti, &[&document]).await;
    app.stop_server().await;
    let mut server = app.start_production_server(find_free_port()).await;
    let client = siti.with_base_url(&server.base_url);
    // Another HTTP worker than the signature's uses the pool first, and is idle at shutdown.
    let warm_up = client.build_request(Method::GET, "/me").header("connection", "close");
    TestResponse::receive(warm_up).await.expect_ok();
    let mut lock_holder = connect(&app.database.url).await.unwrap();
    lock_holder.batch_execute("BEGIN; SELECT FROM documents FOR UPDATE").await.unwrap();

    let shut_down = async {
        let waiters =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until("the request waits", async || app.count_rows(waiters).await > 0).await;
        server.send_sigterm();
        let address = server.base_url.trim_start_matches("http://");
        wait_until("the port is closed", async || TcpStream::connect(address).await.is_err()).await;
        lock_holder.batch_execute("ROLLBACK").await.unwrap();
    };
    let (response, ()) = tokio::join!(client.sign_with_otp(&document, &otp), shut_down);

    assert_eq!(response.expect_ok()["state"], "completed");
    drop(client);
    assert!(server.child.wait().await.unwrap().success());
}
