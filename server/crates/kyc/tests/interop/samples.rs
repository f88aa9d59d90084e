//! Builds requests from the sample images. The benchmark shares this file.

use std::path::{Path, PathBuf};

use absah_kyc::{CardClaim, CheckRequest, Frame, IdentityChecker, Prompt, Thresholds};

const GENUINE_FRAME_FILES: [(Prompt, &str); 10] = [
    (Prompt::Neutral, "neutral.jpg"),
    (Prompt::Neutral, "neutral_2.jpg"),
    (Prompt::Blink, "neutral.jpg"),
    (Prompt::Blink, "eyes_closed.jpg"),
    (Prompt::Blink, "eyes_closed_2.jpg"),
    (Prompt::TurnLeft, "neutral_2.jpg"),
    (Prompt::TurnLeft, "turned_left.jpg"),
    (Prompt::TurnLeft, "turned_left_2.jpg"),
    (Prompt::TurnRight, "turned_right.jpg"),
    (Prompt::TurnRight, "turned_right_2.jpg"),
];

pub fn load_checker() -> IdentityChecker {
    let model_directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../node_modules");
    IdentityChecker::load(&model_directory, Thresholds::default()).expect("run `npm ci` first")
}

pub fn read_sample(relative_path: &str) -> Vec<u8> {
    let directory = std::env::var_os("ABSAH_REFERENCE_DIRECTORY")
        .expect("ABSAH_REFERENCE_DIRECTORY must name the reference directory");
    let path = PathBuf::from(directory).join("identity-samples").join(relative_path);
    std::fs::read(&path).unwrap_or_else(|error| panic!("cannot read {path:?}: {error}"))
}

/// Returns 10 frames of the specimen cards' holder, with `card_image` and her registration.
pub fn build_genuine_request(card_image: Vec<u8>) -> CheckRequest {
    let frames = GENUINE_FRAME_FILES.map(|(prompt, file_name)| Frame {
        prompt,
        image: read_sample(&format!("person_a/{file_name}")),
    });
    let card = CardClaim {
        image: card_image,
        name: "Agus Rizky Percobaan".to_owned(),
        matches_national_id: Box::new(|digits| digits == "0053024607867850"),
    };
    CheckRequest { frames: frames.into(), card: Some(card), enrolled_face: None }
}
