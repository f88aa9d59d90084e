use strum::Display;

use crate::face::FaceEmbedding;

/// What the person is asked to do. Left and right are the person's own, in an unmirrored frame.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Display)]
#[strum(serialize_all = "snake_case")]
pub enum Prompt {
    Neutral,
    Blink,
    TurnLeft,
    TurnRight,
}

impl Prompt {
    /// The prompts that every check requires after the neutral frame.
    pub const MOVEMENTS: [Self; 3] = [Self::Blink, Self::TurnLeft, Self::TurnRight];
}

/// A JPEG or PNG selfie, taken while `prompt` was shown.
pub struct Frame {
    pub prompt: Prompt,
    pub image: Vec<u8>,
}

/// Tells whether a string of digits is the registered national ID. A caller that stores only a
/// keyed hash of the number compares hashes.
pub type NationalIdMatcher = Box<dyn Fn(&str) -> bool + Send + Sync>;

/// A JPEG or PNG photo of an ID card, with the registration that it must confirm.
pub struct CardClaim {
    pub image: Vec<u8>,
    pub name: String,
    pub matches_national_id: NationalIdMatcher,
}

/// The input of one check. The live face must match every reference that is present: the card's
/// portrait, the enrolled face, or both.
pub struct CheckRequest {
    pub frames: Vec<Frame>,
    pub card: Option<CardClaim>,
    pub enrolled_face: Option<FaceEmbedding>,
}
