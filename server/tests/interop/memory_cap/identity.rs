use absah_server::domain::kyc::MAX_IMAGE_SIZE_BYTES;
use image::ImageFormat;
use serde_json::{Value, json};

use super::CappedServer;
use super::bombs::{create_pixel_bomb, create_png_decompression_bomb};
use crate::support::kyc::{PROMPTS, TestCapture, encode_blank_image, request_kyc_challenge};
use crate::support::{TestResponse, TestUser, wait_until};

const CONTACT: &str = "dewi@example.com";

async fn start_with_applicant() -> (CappedServer, TestUser) {
    let server = CappedServer::start().await;
    let siti = server.create_user("Siti", false).await;
    (server, siti)
}

async fn submit_capture(user: &TestUser, capture: &TestCapture) -> TestResponse {
    capture.submit(user, &request_kyc_challenge(user, "enrollment").await.expect_ok()).await
}

/// Submits `capture`, and returns the code of the real checker's rejection.
async fn run_check(user: &TestUser, capture: &TestCapture) -> Value {
    submit_capture(user, capture).await.expect_ok();
    let get_state = async || user.get("/kyc/status").await.expect_ok();
    wait_until("the check ends", async || get_state().await["checkStatus"] != "pending").await;
    get_state().await["reasonCode"].take()
}

fn create_capture_with_card(card: Vec<u8>) -> TestCapture {
    TestCapture::create_blank().with_parts("card", [card])
}

async fn request_otp(server: &CappedServer) -> TestResponse {
    server.create_anonymous_client().post("/auth/otp/request", json!({"contact": CONTACT})).await
}

/// Requests a code, raises the counter of `subject` to `limit`, and lets the resend wait pass.
async fn reach_otp_limit(server: &CappedServer, subject: &str, limit: i32) {
    request_otp(server).await.expect_ok();
    let statements = format!(
        "UPDATE rate_limits SET request_count = {limit} WHERE key = 'otp {subject}';
         UPDATE otps SET sent_at = sent_at - interval '1 minute'"
    );
    server.app.execute_sql(&statements).await.unwrap();
}

#[tokio::test]
async fn refuses_an_image_over_the_size_limit() {
    let (server, siti) = start_with_applicant().await;
    let capture = create_capture_with_card(vec![0; MAX_IMAGE_SIZE_BYTES + 1]);

    let details =
        server.expect_refusal(submit_capture(&siti, &capture), 413, "file_too_large").await;

    assert_eq!(details["maxMegabytes"], 4);
}

#[tokio::test]
async fn refuses_a_pixel_bomb() {
    let (server, siti) = start_with_applicant().await;
    let capture = create_capture_with_card(create_pixel_bomb());

    let request = submit_capture(&siti, &capture);
    let details = server.expect_refusal(request, 422, "kyc_image_too_many_pixels").await;

    assert_eq!(details["maxMegapixels"], 16);
}

#[tokio::test]
async fn ignores_a_colour_profile_that_is_a_decompression_bomb() {
    let (_server, siti) = start_with_applicant().await;
    let capture = create_capture_with_card(create_png_decompression_bomb());

    assert_eq!(run_check(&siti, &capture).await, "no_face");
}

#[tokio::test]
async fn checks_a_capture_with_the_most_pixels_allowed() {
    let (_server, siti) = start_with_applicant().await;
    let image = encode_blank_image(ImageFormat::Png, 4000, 4000);
    let mut capture = create_capture_with_card(image.clone());
    for prompt in PROMPTS {
        capture = capture.with_parts(prompt, vec![image.clone(); 3]);
    }

    assert_eq!(run_check(&siti, &capture).await, "no_face");
}

#[tokio::test]
async fn refuses_17_frames() {
    let (server, siti) = start_with_applicant().await;
    let frames = vec![encode_blank_image(ImageFormat::Jpeg, 8, 8); 14];

    let capture = TestCapture::create_blank().with_parts("blink", frames);

    server.expect_refusal(submit_capture(&siti, &capture), 422, "kyc_capture_incomplete").await;
}

#[tokio::test]
async fn refuses_a_fourth_attempt() {
    let (server, siti) = start_with_applicant().await;

    for _ in 0..3 {
        run_check(&siti, &TestCapture::create_blank()).await;
    }

    let request = request_kyc_challenge(&siti, "enrollment");
    server.expect_refusal(request, 429, "kyc_attempts_exhausted").await;
}

#[tokio::test]
async fn refuses_to_resend_a_code_at_once() {
    let server = CappedServer::start().await;

    request_otp(&server).await.expect_ok();

    server.expect_refusal(request_otp(&server), 429, "resend_too_soon").await;
}

#[tokio::test]
async fn refuses_a_code_over_the_hourly_limit_of_its_contact() {
    let server = CappedServer::start().await;

    reach_otp_limit(&server, CONTACT, 10).await;

    server.expect_refusal(request_otp(&server), 429, "too_many_requests").await;
}

#[tokio::test]
async fn refuses_a_code_over_the_hourly_limit_of_its_address() {
    let server = CappedServer::start().await;

    reach_otp_limit(&server, "127.0.0.1", 200).await;

    server.expect_refusal(request_otp(&server), 429, "too_many_requests").await;
}
