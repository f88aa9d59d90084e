use std::collections::HashSet;

use absah_dev::fakes::FakeOutcome;
use chrono::TimeDelta;
use image::ImageFormat;
use serde_json::json;

use super::{create_applicant, enroll};
use crate::support::kyc::{PROMPTS, TestCapture, encode_blank_image, request_kyc_challenge};
use crate::support::{TestApp, TestResponse};

/// Submits, for a new user, a blank capture whose parts called `name` are `images`.
async fn submit_with_parts(name: &'static str, images: Vec<Vec<u8>>) -> TestResponse {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();
    TestCapture::create_blank().with_parts(name, images).submit(&user, &challenge).await
}

#[tokio::test]
async fn challenge_needs_consent() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    let response = user.post("/kyc/challenges", json!({"hasConsented": false})).await;

    response.expect_refusal(422, "consent_required");
}

#[tokio::test]
async fn challenges_start_neutral_and_vary_the_other_prompts() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let mut sequences = HashSet::new();

    for _ in 0..20 {
        let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();
        sequences
            .insert(serde_json::from_value::<Vec<String>>(challenge["prompts"].clone()).unwrap());
    }

    assert!(sequences.len() > 1);
    for mut sequence in sequences {
        sequence[1..].sort();
        assert_eq!(sequence, PROMPTS);
    }
}

#[tokio::test]
async fn locked_session_cannot_enroll() {
    let app = TestApp::start().await;
    let locked = app.sign_in(&create_applicant(&app).await.email).await;

    request_kyc_challenge(&locked, "enrollment").await.expect_refusal(403, "session_locked");
}

#[tokio::test]
async fn locked_session_sees_no_enrollment_details() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::Rejected).await;

    let state = app.sign_in(&user.email).await.get("/kyc/status").await.expect_ok();

    assert_eq!(state["checkStatus"], "none");
}

#[tokio::test]
async fn challenge_expires() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();
    app.advance_clock(TimeDelta::minutes(10));

    let response = TestCapture::create_blank().submit(&user, &challenge).await;

    response.expect_refusal(409, "kyc_challenge_expired");
}

#[tokio::test]
async fn challenge_belongs_to_its_session() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();
    let other_session = app.create_session(&user).await;

    let response = TestCapture::create_blank().submit(&other_session, &challenge).await;

    response.expect_refusal(409, "kyc_challenge_expired");
}

#[tokio::test]
async fn concurrent_repeats_of_an_upload_create_one_check() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();
    let capture = TestCapture::create_blank();

    let (first, second) =
        tokio::join!(capture.submit(&user, &challenge), capture.submit(&user, &challenge));

    assert_eq!((first.status, second.status), (200, 200));
    assert_eq!(app.count_rows("kyc_checks").await, 1);
}

#[tokio::test]
async fn challenge_from_before_the_last_attempt_gives_no_fourth() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let other_session = app.create_session(&user).await;
    let challenge = request_kyc_challenge(&other_session, "enrollment").await.expect_ok();
    for _ in 0..3 {
        enroll(&app, &user, FakeOutcome::Rejected).await;
    }

    let response = TestCapture::create_blank().submit(&other_session, &challenge).await;

    response.expect_refusal(429, "kyc_attempts_exhausted");
}

#[tokio::test]
async fn open_check_blocks_another() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::StaffReview).await;

    request_kyc_challenge(&user, "enrollment").await.expect_refusal(409, "kyc_check_in_progress");
}

#[tokio::test]
async fn refused_upload_uses_neither_the_challenge_nor_an_attempt() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();
    let incomplete = TestCapture::create_blank().with_parts("blink", []);
    incomplete.submit(&user, &challenge).await.expect_refusal(422, "kyc_capture_incomplete");

    let state = TestCapture::create_blank().submit(&user, &challenge).await.expect_ok();

    assert_eq!(state["remainingAttemptCount"], 2);
}

#[tokio::test]
async fn enrollment_needs_the_card() {
    let error =
        submit_with_parts("card", vec![]).await.expect_refusal(422, "kyc_capture_incomplete");

    assert_eq!(error["details"]["field"], "card");
}

#[tokio::test]
async fn prompt_takes_at_most_three_frames() {
    let frames = vec![encode_blank_image(ImageFormat::Jpeg, 8, 8); 4];

    submit_with_parts("blink", frames).await.expect_refusal(422, "kyc_capture_incomplete");
}

#[tokio::test]
async fn limits_captures_that_use_no_attempt_to_10_an_hour() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    enroll(&app, &user, FakeOutcome::ServerFault).await;
    app.execute_sql("UPDATE rate_limits SET request_count = 10").await.unwrap();
    let challenge = request_kyc_challenge(&user, "enrollment").await.expect_ok();

    let response = TestCapture::create_blank().submit(&user, &challenge).await;

    response.expect_refusal(429, "too_many_requests");
}

#[tokio::test]
async fn accepts_png() {
    let card = encode_blank_image(ImageFormat::Png, 8, 8);

    submit_with_parts("card", vec![card]).await.expect_ok();
}

#[tokio::test]
async fn refuses_a_file_that_is_not_an_image() {
    let response = submit_with_parts("card", vec![b"%PDF-1.7".to_vec()]).await;

    response.expect_refusal(422, "kyc_image_invalid");
}

#[tokio::test]
async fn refuses_an_image_over_the_pixel_limit() {
    let card = encode_blank_image(ImageFormat::Png, 4001, 4000);

    let response = submit_with_parts("card", vec![card]).await;

    response.expect_refusal(422, "kyc_image_too_many_pixels");
}

#[tokio::test]
async fn refuses_an_image_over_the_size_limit() {
    let response = submit_with_parts("card", vec![vec![0; 4 * 1024 * 1024 + 1]]).await;

    response.expect_refusal(413, "file_too_large");
}
