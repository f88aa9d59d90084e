//! CPU-bound work waits in the pool's bounded queue. A test server has one HTTP worker.

use std::sync::mpsc::{Sender, channel};

use absah_dev::users::TEST_PIN;
use futures_util::FutureExt;
use reqwest::Method;
use serde_json::json;

use crate::support::documents::*;
use crate::support::kyc::{TestCapture, request_kyc_challenge};
use crate::support::{TestApp, TestResponse, wait_until};

/// Fills every thread and the queue with tasks that end when their senders are dropped.
async fn fill_cpu_pool(app: &TestApp) -> Vec<Sender<()>> {
    app.wait_for_jobs().await;
    let mut senders = Vec::new();
    loop {
        let (sender, receiver) = channel();
        let pool = app.state.cpu_pool.clone();
        let mut task = async move { pool.run(move || receiver.recv()).await }.boxed();
        // Only a refused task is ready at its first poll.
        if task.as_mut().now_or_never().is_some() {
            return senders;
        }
        tokio::spawn(task);
        senders.push(sender);
    }
}

#[tokio::test]
async fn answers_503_to_every_request_with_cpu_bound_work() {
    let app = TestApp::start().await;
    let siti = app.create_user("Siti").await;
    let budi = app.create_user_with("Budi", |user| user.is_verified = false).await;
    let challenge = request_kyc_challenge(&budi, "enrollment").await.expect_ok();
    let draft = siti.prepare_draft(&siti.create_draft().await, "serial", &[as_signer(&siti)]).await;
    let document = siti.send_document("serial", &[as_signer(&siti)]).await;
    let otp = app.request_signing_otp(&siti, &[&document]).await;

    let _tasks = fill_cpu_pool(&app).await;

    for response in [
        siti.post("/auth/unlock", json!({"pin": TEST_PIN})).await,
        siti.put("/me/signature", json!({"type": "typed", "text": "Siti"})).await,
        siti.get("/me/export").await,
        siti.upload(DOCUMENT_TITLE, &create_blank_pdf(1)).await,
        siti.post_action(&draft, "send", json!({})).await,
        siti.sign_with_otp(&document, &otp).await,
        siti.get(&document.build_path("/audit-certificate")).await,
        TestCapture::create_blank().submit(&budi, &challenge).await,
        TestResponse::receive(siti.build_request(Method::POST, "/pki/timestamp")).await,
    ] {
        response.expect_refusal(503, "server_busy");
    }
}

#[tokio::test]
async fn keeps_answering_other_requests() {
    let app = TestApp::start().await;
    let siti = app.create_user("Siti").await;
    let draft = siti.create_draft().await;

    let _tasks = fill_cpu_pool(&app).await;

    for path in ["/ready", "/me", "/documents", &draft.build_path("/file")] {
        siti.get(path).await.expect_ok();
    }
}

#[tokio::test]
async fn does_not_count_a_pin_that_it_could_not_check() {
    let app = TestApp::start().await;
    let siti = app.create_user("Siti").await;
    let submit_wrong_pin = || siti.post("/auth/unlock", json!({"pin": "975318"}));
    let tasks = fill_cpu_pool(&app).await;
    submit_wrong_pin().await.expect_refusal(503, "server_busy");

    drop(tasks);

    wait_until("the queue has room", async || app.state.cpu_pool.run(|| ()).await.is_ok()).await;
    let refusal = submit_wrong_pin().await.expect_refusal(422, "wrong_pin");
    assert_eq!(refusal["details"]["remainingAttemptCount"], 4);
}
