//! The real checker, through `POST /kyc`, on the sample images.

use std::io::Cursor;
use std::path::{Path, PathBuf};
use std::sync::{Arc, LazyLock};

use absah_dev::users::TEST_PIN;
use absah_kyc::Thresholds;
use absah_server::services::kyc::ModelKycChecker;
use image::codecs::jpeg::JpegEncoder;
use image::imageops::{self, FilterType};
use image::{DynamicImage, ImageEncoder, ImageFormat};
use serde_json::{Value, json};

use crate::support::kyc::{PROMPTS, TestCapture, encode_blank_image};
use crate::support::{TestApp, TestUser};

const CARD_NAME: &str = "Agus Rizky Percobaan";
const CARD_NATIONAL_ID: &str = "0053024607867850";
const CARD_FILE: &str = "cards/person_a_ocra_flat.jpg";
const NEUTRAL_FILE: &str = "person_a/neutral.jpg";
const OTHER_PERSON_FILE: &str = "lisa/lisa1.jpg";
/// A big-endian TIFF header and one entry: orientation 6, "rotate 90 degrees clockwise".
const ROTATION_EXIF: &[u8] = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

static CHECKER: LazyLock<Arc<ModelKycChecker>> = LazyLock::new(|| {
    let model_directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("../node_modules");
    Arc::new(ModelKycChecker::load(&model_directory, Thresholds::default()).unwrap())
});

fn read_sample(relative_path: &str) -> Vec<u8> {
    let directory =
        std::env::var_os("ABSAH_REFERENCE_DIRECTORY").expect("ABSAH_REFERENCE_DIRECTORY is set");
    std::fs::read(PathBuf::from(directory).join("identity-samples").join(relative_path)).unwrap()
}

fn decode_sample(relative_path: &str) -> DynamicImage {
    image::load_from_memory(&read_sample(relative_path)).unwrap()
}

fn build_genuine_capture() -> TestCapture {
    let files = [
        ("card", CARD_FILE),
        ("neutral", NEUTRAL_FILE),
        ("neutral", "person_a/neutral_2.jpg"),
        ("blink", "person_a/eyes_closed.jpg"),
        ("blink", "person_a/eyes_closed_2.jpg"),
        ("turn_left", "person_a/turned_left.jpg"),
        ("turn_left", "person_a/turned_left_2.jpg"),
        ("turn_right", "person_a/turned_right.jpg"),
        ("turn_right", "person_a/turned_right_2.jpg"),
    ];
    TestCapture(files.map(|(name, file)| (name, read_sample(file))).into())
}

/// Returns the genuine capture, with each named part replaced by one sample file.
fn replace_parts(files: &[(&'static str, &str)]) -> TestCapture {
    files.iter().fold(build_genuine_capture(), |capture, (name, file)| {
        capture.with_parts(name, [read_sample(file)])
    })
}

/// Stores the image as a phone's camera does: 12 megapixels, sideways, with an EXIF orientation.
fn convert_to_phone_photo(bytes: &[u8]) -> Vec<u8> {
    let upright = image::load_from_memory(bytes).unwrap();
    let mut canvas = DynamicImage::new_rgb8(3000, 4000);
    imageops::overlay(&mut canvas, &upright.resize(3000, 4000, FilterType::Triangle), 0, 500);
    let mut output = Vec::new();
    let mut encoder = JpegEncoder::new(&mut output);
    encoder.set_exif_metadata(ROTATION_EXIF.to_vec()).unwrap();
    canvas.rotate270().write_with_encoder(encoder).unwrap();
    output
}

async fn start_with_applicant(name: &str, national_id: &str) -> (TestApp, TestUser) {
    let app =
        TestApp::start_with(|_, dependencies| dependencies.kyc_checker = CHECKER.clone()).await;
    let user = app
        .create_user_with(name, |user| {
            user.is_verified = false;
            user.national_id = Some(national_id.to_owned());
        })
        .await;
    (app, user)
}

async fn enroll_as(name: &str, national_id: &str, capture: TestCapture) -> Value {
    let (app, user) = start_with_applicant(name, national_id).await;
    capture.run_check(&app, &user, "enrollment").await
}

async fn enroll(capture: TestCapture) -> Value {
    enroll_as(CARD_NAME, CARD_NATIONAL_ID, capture).await
}

/// Returns a user who enrolled with the genuine capture, and whose certificate needs renewal.
async fn start_with_renewable_user() -> (TestApp, TestUser) {
    let (app, user) = start_with_applicant(CARD_NAME, CARD_NATIONAL_ID).await;
    build_genuine_capture().run_check(&app, &user, "enrollment").await;
    let body = json!({"pin": TEST_PIN, "reason": "superseded"});
    user.post("/certificate/revoke", body).await.expect_ok();
    (app, user)
}

#[track_caller]
fn assert_rejected(state: &Value, reason_code: &str) {
    assert_eq!([&state["checkStatus"], &state["reasonCode"]], ["rejected", reason_code]);
}

#[tokio::test]
async fn genuine_capture_is_verified_and_records_the_model_hashes() {
    let (app, user) = start_with_applicant(CARD_NAME, CARD_NATIONAL_ID).await;

    let state = build_genuine_capture().run_check(&app, &user, "enrollment").await;

    assert_eq!(state["kycStatus"], "verified", "{state}");
    assert_eq!(app.count_rows("kyc_checks, jsonb_object_keys(model_hashes)").await, 7);
}

#[tokio::test]
async fn phone_photos_with_exif_rotation_are_verified() {
    let mut capture = build_genuine_capture();
    capture.0.dedup_by_key(|(name, _)| *name);
    for (_, image) in &mut capture.0 {
        *image = convert_to_phone_photo(image);
    }

    let state = enroll(capture).await;

    assert_eq!(state["kycStatus"], "verified", "{state}");
}

#[tokio::test]
async fn repeated_still_is_rejected() {
    let capture = replace_parts(&PROMPTS.map(|prompt| (prompt, NEUTRAL_FILE)));

    assert_rejected(&enroll(capture).await, "blink_not_detected");
}

#[tokio::test]
async fn rotated_still_is_no_turn() {
    let stills =
        ["person_a/still_rotated_cw.jpg", "person_a/still_rotated_ccw.jpg"].map(read_sample);

    let left = enroll(build_genuine_capture().with_parts("turn_left", stills.clone())).await;
    let right = enroll(build_genuine_capture().with_parts("turn_right", stills)).await;

    assert_rejected(&left, "turn_left_not_detected");
    assert_rejected(&right, "turn_right_not_detected");
}

#[tokio::test]
async fn reversed_turns_are_rejected() {
    let capture = replace_parts(&[
        ("turn_left", "person_a/turned_right.jpg"),
        ("turn_right", "person_a/turned_left.jpg"),
    ]);

    assert_rejected(&enroll(capture).await, "turn_left_not_detected");
}

#[tokio::test]
async fn prompt_answered_by_another_person_is_rejected() {
    let capture = replace_parts(&[("turn_left", OTHER_PERSON_FILE)]);

    assert_rejected(&enroll(capture).await, "different_person");
}

#[tokio::test]
async fn card_with_the_portrait_of_another_person_is_rejected() {
    let mut card = decode_sample(CARD_FILE);
    let portrait = decode_sample(OTHER_PERSON_FILE).resize_to_fill(270, 360, FilterType::Triangle);
    imageops::overlay(&mut card, &portrait, 1050, 400);
    let mut output = Cursor::new(Vec::new());
    card.write_to(&mut output, ImageFormat::Jpeg).unwrap();

    let state = enroll(build_genuine_capture().with_parts("card", [output.into_inner()])).await;

    assert_rejected(&state, "card_portrait_mismatch");
}

#[tokio::test]
async fn two_faces_are_rejected() {
    let capture = replace_parts(&[("neutral", "other/two_faces.jpg")]);

    assert_rejected(&enroll(capture).await, "multiple_faces");
}

#[tokio::test]
async fn no_face_is_rejected() {
    let capture = replace_parts(&[("neutral", "other/no_face.jpg")]);

    assert_rejected(&enroll(capture).await, "no_face");
}

#[tokio::test]
async fn number_that_differs_in_one_digit_is_rejected() {
    let state = enroll_as(CARD_NAME, "0053024607867851", build_genuine_capture()).await;

    assert_rejected(&state, "national_id_mismatch");
}

#[tokio::test]
async fn different_name_is_rejected() {
    let state = enroll_as("Agus Rizky Pratama", CARD_NATIONAL_ID, build_genuine_capture()).await;

    assert_rejected(&state, "name_mismatch");
}

#[tokio::test]
async fn image_with_damaged_pixel_data_uses_no_attempt() {
    let mut frame = encode_blank_image(ImageFormat::Png, 512, 512);
    frame.truncate(frame.len() / 2);

    let state = enroll(build_genuine_capture().with_parts("blink", [frame])).await;

    assert_rejected(&state, "image_unreadable");
    assert_eq!(state["remainingAttemptCount"], 3);
}

#[tokio::test]
async fn renewal_matches_the_enrolled_face() {
    let (app, user) = start_with_renewable_user().await;
    let capture = replace_parts(&[("neutral", NEUTRAL_FILE)]);

    let state = capture.run_check(&app, &user, "renewal").await;

    assert_eq!([&state["purpose"], &state["checkStatus"]], ["renewal", "verified"]);
}

#[tokio::test]
async fn renewal_by_another_person_is_rejected() {
    let (app, user) = start_with_renewable_user().await;
    let capture = replace_parts(&PROMPTS.map(|prompt| (prompt, OTHER_PERSON_FILE)));

    let state = capture.run_check(&app, &user, "renewal").await;

    assert_eq!(state["checkStatus"], "rejected");
    let mismatches = "kyc_checks WHERE (scores->'enrolled_face_distance')::real > 0.55";
    assert_eq!(app.count_rows(mismatches).await, 1);
}
