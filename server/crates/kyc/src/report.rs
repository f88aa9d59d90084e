use std::collections::BTreeMap;

use strum::{Display, EnumIter};

use crate::face::FaceEmbedding;

/// The measurements behind an outcome, by name. Operators calibrate thresholds on them.
pub type Scores = BTreeMap<String, f32>;

/// The hexadecimal SHA-256 of each model file, by its path in the model directory.
pub type ModelHashes = BTreeMap<String, String>;

/// Why a check did not pass.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Display, EnumIter)]
#[strum(serialize_all = "snake_case")]
pub enum Reason {
    NoFace,
    MultipleFaces,
    NotFacingCamera,
    DifferentPerson,
    BlinkNotDetected,
    TurnLeftNotDetected,
    TurnRightNotDetected,
    CardUnreadable,
    CardPortraitMissing,
    CardPortraitMismatch,
    CardPortraitUncertain,
    NationalIdUnreadable,
    NationalIdMismatch,
    NameUnreadable,
    NameMismatch,
    EnrolledFaceMismatch,
    EnrolledFaceUncertain,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Outcome {
    Passed,
    /// A person must decide.
    Uncertain(Reason),
    Rejected(Reason),
}

impl Outcome {
    /// Returns the more severe outcome, and `self` when both are equally severe.
    pub(crate) fn combine(self, other: Self) -> Self {
        match (self, other) {
            (Self::Passed, _) | (Self::Uncertain(_), Self::Rejected(_)) => other,
            _ => self,
        }
    }
}

#[derive(Clone, Debug)]
pub struct CheckReport {
    pub outcome: Outcome,
    pub scores: Scores,
    /// The face in the neutral frame, if there was one.
    pub face: Option<FaceEmbedding>,
    /// Whether the card's number was read and equals the registered one.
    pub is_national_id_confirmed: bool,
    pub model_hashes: ModelHashes,
}

#[cfg(test)]
mod tests {
    use super::{Outcome::*, Reason::*};

    #[test]
    fn rejection_outranks_uncertainty() {
        let outcome = Uncertain(CardPortraitUncertain).combine(Rejected(NameMismatch));

        assert_eq!(outcome, Rejected(NameMismatch));
    }

    #[test]
    fn later_pass_does_not_clear_uncertainty() {
        let outcome = Uncertain(CardPortraitUncertain).combine(Passed);

        assert_eq!(outcome, Uncertain(CardPortraitUncertain));
    }

    #[test]
    fn first_rejection_gives_the_reason() {
        assert_eq!(Rejected(NoFace).combine(Rejected(NameMismatch)), Rejected(NoFace));
    }
}
