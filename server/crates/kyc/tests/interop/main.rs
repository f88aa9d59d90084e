//! The real models on the sample images, under the conditions that a phone's camera produces.
//! The server's interop tests cover the rejections.

mod samples;

use std::{io::Cursor, sync::LazyLock};

use absah_kyc::{CheckError, CheckReport, CheckRequest, IdentityChecker, Outcome, Reason};
use image::imageops::FilterType;
use image::{DynamicImage, ImageFormat, imageops};
use samples::{build_genuine_request, load_checker, read_sample};

const FLAT_CARD: &str = "cards/person_a_ocra_flat.jpg";
const SELFIE: &str = "person_a/neutral.jpg";
const OTHER_PERSON: &str = "lisa/lisa1.jpg";

static CHECKER: LazyLock<IdentityChecker> = LazyLock::new(load_checker);

fn transform_image(bytes: &[u8], transform: impl Fn(DynamicImage) -> DynamicImage) -> Vec<u8> {
    let image = transform(image::load_from_memory(bytes).expect("the sample must decode"));
    let mut output = Cursor::new(Vec::new());
    image.write_to(&mut output, ImageFormat::Jpeg).expect("the image must encode");
    output.into_inner()
}

fn decode_sample(relative_path: &str) -> DynamicImage {
    image::load_from_memory(&read_sample(relative_path)).expect("the sample must decode")
}

/// Returns the flat card with `portrait` over its own, and the sample `face_file` above the card.
fn build_card_below_face(portrait: Option<DynamicImage>, face_file: &str) -> Vec<u8> {
    transform_image(&read_sample(FLAT_CARD), |mut card| {
        if let Some(portrait) = &portrait {
            let portrait = portrait.resize_to_fill(270, 360, FilterType::Triangle);
            imageops::overlay(&mut card, &portrait, 1050, 400);
        }
        let mut photo = DynamicImage::new_rgb8(1600, 1600);
        imageops::overlay(&mut photo, &card, 0, 600);
        let face = decode_sample(face_file).resize(800, 800, FilterType::Triangle);
        imageops::overlay(&mut photo, &face, 400, 0);
        photo
    })
}

fn check_identity(request: &CheckRequest) -> CheckReport {
    CHECKER.check_identity(request).expect("the check must reach an outcome")
}

#[track_caller]
fn assert_outcome(request: &CheckRequest, expected: Outcome) {
    let report = check_identity(request);
    assert_eq!(report.outcome, expected, "{:#?}", report.scores);
}

#[test]
fn reads_skewed_card() {
    let card = read_sample("cards/person_a_ocra_skewed.jpg");

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

/// Its portrait lies at the match threshold, so it may pass or go to staff.
#[test]
fn blurred_card_is_not_rejected() {
    let card = read_sample("cards/person_a_ocra_blurred.jpg");

    let report = check_identity(&build_genuine_request(card));

    assert!(!matches!(report.outcome, Outcome::Rejected(_)), "{report:#?}");
}

#[test]
fn reads_card_with_glare() {
    let card = read_sample("cards/person_a_ocra_glare.jpg");

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

#[test]
fn reads_number_in_another_typeface() {
    let card = read_sample("cards/person_a_ocrb_flat.jpg");

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

#[test]
fn reads_sideways_card() {
    let card = transform_image(&read_sample(FLAT_CARD), |image| image.rotate90());

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

#[test]
fn reads_upside_down_card() {
    let card = transform_image(&read_sample(FLAT_CARD), |image| image.rotate180());

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

#[test]
fn reads_card_photographed_from_afar() {
    let card = transform_image(&read_sample(FLAT_CARD), |image| {
        let mut background = DynamicImage::new_rgb8(image.width() * 2, image.height() * 2);
        imageops::overlay(&mut background, &image, 700, 500);
        background
    });

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

#[test]
fn holding_the_card_of_another_person_is_a_mismatch() {
    let card = build_card_below_face(Some(decode_sample(OTHER_PERSON)), SELFIE);

    assert_outcome(&build_genuine_request(card), Outcome::Rejected(Reason::CardPortraitMismatch));
}

#[test]
fn face_beside_the_card_does_not_replace_a_covered_portrait() {
    let card = build_card_below_face(Some(DynamicImage::new_rgb8(1, 1)), SELFIE);

    assert_outcome(&build_genuine_request(card), Outcome::Rejected(Reason::CardPortraitMissing));
}

#[test]
fn bystander_in_the_card_photo_is_ignored() {
    let card = build_card_below_face(None, OTHER_PERSON);

    assert_outcome(&build_genuine_request(card), Outcome::Passed);
}

#[test]
fn finds_faces_that_fill_the_frame() {
    let mut request = build_genuine_request(read_sample(FLAT_CARD));
    for frame in &mut request.frames {
        frame.image = transform_image(&frame.image, |image| image.crop_imm(96, 76, 240, 280));
    }

    assert_outcome(&request, Outcome::Passed);
}

#[test]
fn selfie_in_place_of_the_card_is_unreadable() {
    let request = build_genuine_request(read_sample(SELFIE));

    assert_outcome(&request, Outcome::Rejected(Reason::CardUnreadable));
}

#[test]
fn truncated_frame_is_an_error_and_no_outcome() {
    let mut request = build_genuine_request(read_sample(FLAT_CARD));
    request.frames[0].image.truncate(100);

    assert!(matches!(CHECKER.check_identity(&request), Err(CheckError::Image(_))));
}

#[test]
fn liveness_alone_never_passes() {
    let request = CheckRequest { card: None, ..build_genuine_request(Vec::new()) };

    assert!(matches!(CHECKER.check_identity(&request), Err(CheckError::MissingReference)));
}
