use crate::{
    face::FaceEmbedding,
    report::{Outcome, Reason, Scores},
    thresholds::Thresholds,
};

/// What the live face is compared with.
#[derive(Clone, Copy)]
pub enum FaceReference {
    CardPortrait,
    EnrolledFace,
}

/// Compares `live_face` with `reference_face`, and adds the distance to `scores`. Embeddings of
/// different matchers are left to a person.
pub fn judge_face_match(
    live_face: &FaceEmbedding,
    reference_face: &FaceEmbedding,
    reference: FaceReference,
    thresholds: &Thresholds,
    scores: &mut Scores,
) -> Outcome {
    let (score_name, uncertain_reason, mismatch_reason) = match reference {
        FaceReference::CardPortrait => {
            ("card_portrait_distance", Reason::CardPortraitUncertain, Reason::CardPortraitMismatch)
        }
        FaceReference::EnrolledFace => {
            ("enrolled_face_distance", Reason::EnrolledFaceUncertain, Reason::EnrolledFaceMismatch)
        }
    };
    let Some(distance) = live_face.compute_distance(reference_face) else {
        return Outcome::Uncertain(uncertain_reason);
    };
    scores.insert(score_name.to_owned(), distance);
    if distance <= thresholds.max_match_distance {
        Outcome::Passed
    } else if distance <= thresholds.max_review_distance {
        Outcome::Uncertain(uncertain_reason)
    } else {
        Outcome::Rejected(mismatch_reason)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn judge_portrait(matcher_id: &str, distance: f32) -> Outcome {
        let live_face = FaceEmbedding { matcher_id: "current".to_owned(), values: vec![0.0] };
        let portrait = FaceEmbedding { matcher_id: matcher_id.to_owned(), values: vec![distance] };
        let (reference, thresholds) = (FaceReference::CardPortrait, Thresholds::default());
        judge_face_match(&live_face, &portrait, reference, &thresholds, &mut Scores::new())
    }

    #[test]
    fn close_face_passes() {
        assert_eq!(judge_portrait("current", 0.44), Outcome::Passed);
    }

    #[test]
    fn distance_between_the_thresholds_is_uncertain() {
        let outcome = judge_portrait("current", 0.46);

        assert_eq!(outcome, Outcome::Uncertain(Reason::CardPortraitUncertain));
    }

    #[test]
    fn distant_face_is_rejected() {
        let outcome = judge_portrait("current", 0.56);

        assert_eq!(outcome, Outcome::Rejected(Reason::CardPortraitMismatch));
    }

    #[test]
    fn embedding_of_another_matcher_never_passes() {
        let outcome = judge_portrait("previous", 0.0);

        assert_eq!(outcome, Outcome::Uncertain(Reason::CardPortraitUncertain));
    }

    #[test]
    fn nan_distance_is_rejected() {
        let outcome = judge_portrait("current", f32::NAN);

        assert_eq!(outcome, Outcome::Rejected(Reason::CardPortraitMismatch));
    }
}
