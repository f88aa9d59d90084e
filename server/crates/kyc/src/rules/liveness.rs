use crate::{
    face::{FaceEmbedding, FacePose},
    report::{Outcome, Reason, Scores},
    request::Prompt,
    thresholds::Thresholds,
};

pub struct MeasuredFace {
    pub pose: FacePose,
    pub embedding: FaceEmbedding,
}

pub enum FrameContent {
    NoFace,
    OneFace(MeasuredFace),
    MultipleFaces,
}

pub struct MeasuredFrame {
    pub prompt: Prompt,
    pub content: FrameContent,
}

/// Checks that one person performed every prompt, and adds each frame's measurements to `scores`.
/// Also returns the neutral face, if there is one.
pub fn judge_liveness<'a>(
    frames: &'a [MeasuredFrame],
    thresholds: &Thresholds,
    scores: &mut Scores,
) -> (Outcome, Option<&'a MeasuredFace>) {
    let Some(neutral) = select_neutral_face(frames, thresholds) else {
        let not_facing_camera = Outcome::Rejected(Reason::NotFacingCamera);
        return (judge_face_counts(frames).combine(not_facing_camera), None);
    };
    scores.insert("neutral_yaw_degrees".to_owned(), neutral.pose.yaw_degrees);
    scores.insert("neutral_eye_aspect_ratio".to_owned(), neutral.pose.eye_aspect_ratio);

    let mut outcome = judge_face_counts(frames);
    for prompt in Prompt::MOVEMENTS {
        let changes: Vec<FaceChange> =
            list_faces(frames, prompt).map(|face| FaceChange::measure(neutral, face)).collect();
        record_changes(prompt, &changes, scores);
        outcome = outcome.combine(judge_prompt(prompt, &changes, thresholds));
    }
    (outcome, Some(neutral))
}

/// How a face differs from the neutral one.
struct FaceChange {
    distance: f32,
    eye_ratio: f32,
    face_ratio: f32,
    yaw_degrees: f32,
    nose_offset: f32,
}

impl FaceChange {
    fn measure(neutral: &MeasuredFace, face: &MeasuredFace) -> Self {
        Self {
            distance: face.embedding.compute_distance(&neutral.embedding).unwrap_or(f32::MAX),
            eye_ratio: face.pose.eye_aspect_ratio / neutral.pose.eye_aspect_ratio,
            face_ratio: face.pose.face_aspect_ratio / neutral.pose.face_aspect_ratio,
            yaw_degrees: face.pose.yaw_degrees - neutral.pose.yaw_degrees,
            nose_offset: face.pose.nose_offset - neutral.pose.nose_offset,
        }
    }

    fn is_blink(&self, thresholds: &Thresholds) -> bool {
        self.eye_ratio <= thresholds.max_blink_eye_ratio
            && self.face_ratio >= thresholds.min_blink_face_ratio
    }

    /// `direction` is 1 for the person's left, and -1 for their right.
    fn is_turn(&self, direction: f32, thresholds: &Thresholds) -> bool {
        direction * self.yaw_degrees >= thresholds.min_turn_yaw_degrees
            && direction * self.nose_offset >= thresholds.min_turn_nose_offset
    }
}

fn list_faces(frames: &[MeasuredFrame], prompt: Prompt) -> impl Iterator<Item = &MeasuredFace> {
    frames.iter().filter_map(move |frame| match &frame.content {
        FrameContent::OneFace(face) if frame.prompt == prompt => Some(face),
        _ => None,
    })
}

/// Prefers the widest eyes, since one of the neutral frames may catch a natural blink.
fn select_neutral_face<'a>(
    frames: &'a [MeasuredFrame],
    thresholds: &Thresholds,
) -> Option<&'a MeasuredFace> {
    list_faces(frames, Prompt::Neutral)
        .filter(|face| face.pose.yaw_degrees.abs() <= thresholds.max_neutral_yaw_degrees)
        .max_by(|first, second| {
            first.pose.eye_aspect_ratio.total_cmp(&second.pose.eye_aspect_ratio)
        })
}

fn judge_face_counts(frames: &[MeasuredFrame]) -> Outcome {
    let outcomes = frames.iter().map(|frame| match frame.content {
        FrameContent::NoFace => Outcome::Rejected(Reason::NoFace),
        FrameContent::OneFace(_) => Outcome::Passed,
        FrameContent::MultipleFaces => Outcome::Rejected(Reason::MultipleFaces),
    });
    outcomes.fold(Outcome::Passed, Outcome::combine)
}

/// A prompt passes when one frame both shows the movement and matches the neutral face.
fn judge_prompt(prompt: Prompt, changes: &[FaceChange], thresholds: &Thresholds) -> Outcome {
    type MovementRule = fn(&FaceChange, &Thresholds) -> bool;
    let (shows_movement, reason): (MovementRule, Reason) = match prompt {
        Prompt::Neutral => return Outcome::Passed,
        Prompt::Blink => (FaceChange::is_blink, Reason::BlinkNotDetected),
        Prompt::TurnLeft => {
            (|change, thresholds| change.is_turn(1.0, thresholds), Reason::TurnLeftNotDetected)
        }
        Prompt::TurnRight => {
            (|change, thresholds| change.is_turn(-1.0, thresholds), Reason::TurnRightNotDetected)
        }
    };
    let is_same_person = |change: &FaceChange| change.distance <= thresholds.max_frame_distance;
    if changes.iter().any(|change| is_same_person(change) && shows_movement(change, thresholds)) {
        Outcome::Passed
    } else if changes.iter().all(is_same_person) {
        Outcome::Rejected(reason)
    } else {
        Outcome::Rejected(Reason::DifferentPerson)
    }
}

fn record_changes(prompt: Prompt, changes: &[FaceChange], scores: &mut Scores) {
    for (frame_number, change) in (1..).zip(changes) {
        let movement_scores = if prompt == Prompt::Blink {
            [("eye_ratio", change.eye_ratio), ("face_ratio", change.face_ratio)]
        } else {
            [("yaw_degrees", change.yaw_degrees), ("nose_offset", change.nose_offset)]
        };
        for (name, value) in movement_scores.into_iter().chain([("distance", change.distance)]) {
            scores.insert(format!("{prompt}_{frame_number}_{name}"), value);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const FRONTAL: FacePose = FacePose {
        eye_aspect_ratio: 0.33,
        face_aspect_ratio: 0.8,
        yaw_degrees: 0.0,
        nose_offset: 0.0,
    };
    const EYES_CLOSED: FacePose = FacePose { eye_aspect_ratio: 0.05, ..FRONTAL };
    const TURNED_LEFT: FacePose = FacePose { yaw_degrees: 25.0, nose_offset: 0.25, ..FRONTAL };
    const TURNED_RIGHT: FacePose = FacePose { yaw_degrees: -25.0, nose_offset: -0.25, ..FRONTAL };
    const OWNER: f32 = 0.0;
    const OTHER_PERSON: f32 = 0.7;

    fn build_face(pose: FacePose, person: f32) -> FrameContent {
        let embedding = FaceEmbedding { matcher_id: "test".to_owned(), values: vec![person] };
        FrameContent::OneFace(MeasuredFace { pose, embedding })
    }

    /// Judges a genuine capture in which the frames of `prompt` are replaced by `contents`.
    fn judge_with(prompt: Prompt, contents: impl IntoIterator<Item = FrameContent>) -> Outcome {
        let genuine = [
            (Prompt::Neutral, FRONTAL),
            (Prompt::Blink, EYES_CLOSED),
            (Prompt::TurnLeft, TURNED_LEFT),
            (Prompt::TurnRight, TURNED_RIGHT),
        ];
        let frames: Vec<MeasuredFrame> = genuine
            .into_iter()
            .filter(|(genuine_prompt, _)| *genuine_prompt != prompt)
            .map(|(prompt, pose)| MeasuredFrame { prompt, content: build_face(pose, OWNER) })
            .chain(contents.into_iter().map(|content| MeasuredFrame { prompt, content }))
            .collect();
        judge_liveness(&frames, &Thresholds::default(), &mut Scores::new()).0
    }

    #[test]
    fn one_good_frame_passes_a_prompt() {
        let frames = [build_face(FRONTAL, OWNER), build_face(EYES_CLOSED, OWNER)];

        assert_eq!(judge_with(Prompt::Blink, frames), Outcome::Passed);
    }

    #[test]
    fn natural_blink_in_one_neutral_frame_is_harmless() {
        let frames = [build_face(FRONTAL, OWNER), build_face(EYES_CLOSED, OWNER)];

        assert_eq!(judge_with(Prompt::Neutral, frames), Outcome::Passed);
    }

    #[test]
    fn open_eyes_are_no_blink() {
        let outcome = judge_with(Prompt::Blink, [build_face(FRONTAL, OWNER)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::BlinkNotDetected));
    }

    #[test]
    fn tilted_print_is_no_blink() {
        let pose = FacePose { eye_aspect_ratio: 0.16, face_aspect_ratio: 0.4, ..FRONTAL };

        let outcome = judge_with(Prompt::Blink, [build_face(pose, OWNER)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::BlinkNotDetected));
    }

    #[test]
    fn yaw_without_nose_movement_is_no_turn() {
        let pose = FacePose { nose_offset: 0.0, ..TURNED_LEFT };

        let outcome = judge_with(Prompt::TurnLeft, [build_face(pose, OWNER)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::TurnLeftNotDetected));
    }

    #[test]
    fn turn_in_the_other_direction_is_rejected() {
        let outcome = judge_with(Prompt::TurnRight, [build_face(TURNED_LEFT, OWNER)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::TurnRightNotDetected));
    }

    #[test]
    fn movement_and_identity_must_come_from_the_same_frame() {
        let frames = [build_face(FRONTAL, OWNER), build_face(EYES_CLOSED, OTHER_PERSON)];

        assert_eq!(judge_with(Prompt::Blink, frames), Outcome::Rejected(Reason::DifferentPerson));
    }

    #[test]
    fn prompt_without_frames_is_rejected() {
        assert_eq!(judge_with(Prompt::Blink, []), Outcome::Rejected(Reason::BlinkNotDetected));
    }

    #[test]
    fn turned_neutral_frame_is_rejected() {
        let outcome = judge_with(Prompt::Neutral, [build_face(TURNED_LEFT, OWNER)]);

        assert_eq!(outcome, Outcome::Rejected(Reason::NotFacingCamera));
    }

    #[test]
    fn second_face_in_any_frame_is_rejected() {
        let frames = [build_face(EYES_CLOSED, OWNER), FrameContent::MultipleFaces];

        assert_eq!(judge_with(Prompt::Blink, frames), Outcome::Rejected(Reason::MultipleFaces));
    }

    #[test]
    fn empty_neutral_frame_is_reported_as_no_face() {
        let outcome = judge_with(Prompt::Neutral, [FrameContent::NoFace]);

        assert_eq!(outcome, Outcome::Rejected(Reason::NoFace));
    }
}
