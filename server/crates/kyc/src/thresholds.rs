use std::str::FromStr;

use serde::Deserialize;

/// The limits that the rules apply. Distances are Euclidean, between face embeddings, and their
/// defaults suit [`crate::DlibFaceMatcher`]. In JSON, an absent field keeps its default.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Thresholds {
    /// The neutral frame's largest absolute yaw.
    pub max_neutral_yaw_degrees: f32,
    /// The largest distance between a prompt's frame and the neutral frame.
    pub max_frame_distance: f32,
    /// A blink's largest eye aspect ratio, as a multiple of the neutral frame's.
    pub max_blink_eye_ratio: f32,
    /// A blink's smallest face aspect ratio, as a multiple of the neutral frame's. Tilting a print
    /// narrows its eyes, but shortens the whole face too.
    pub min_blink_face_ratio: f32,
    /// A turn's smallest change of yaw.
    pub min_turn_yaw_degrees: f32,
    /// A turn's smallest change of nose offset, which no movement of a flat print produces.
    pub min_turn_nose_offset: f32,
    /// The largest distance to the card's portrait or the enrolled face that passes. dlib's usual
    /// 0.60 falsely accepts many pairs of East Asian faces.
    pub max_match_distance: f32,
    /// The largest such distance that goes to staff instead of being rejected.
    pub max_review_distance: f32,
    /// The smallest confidence at which a different number is a mismatch instead of unreadable.
    pub min_mismatch_confidence: f32,
    /// The largest edit distance between the registered name and the card's.
    pub max_name_edit_count: usize,
}

impl Default for Thresholds {
    fn default() -> Self {
        Self {
            max_neutral_yaw_degrees: 18.0,
            max_frame_distance: 0.60,
            max_blink_eye_ratio: 0.6,
            min_blink_face_ratio: 0.8,
            min_turn_yaw_degrees: 18.0,
            min_turn_nose_offset: 0.15,
            max_match_distance: 0.45,
            max_review_distance: 0.55,
            min_mismatch_confidence: 0.8,
            max_name_edit_count: 2,
        }
    }
}

impl FromStr for Thresholds {
    type Err = serde_json::Error;

    fn from_str(json: &str) -> Result<Self, Self::Err> {
        serde_json::from_str(json)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn absent_fields_keep_their_defaults() {
        let thresholds: Thresholds = r#"{"max_match_distance": 0.4}"#.parse().unwrap();

        assert_eq!(thresholds, Thresholds { max_match_distance: 0.4, ..Thresholds::default() });
    }

    #[test]
    fn misspelled_field_is_refused() {
        assert!(r#"{"max_match_distanse": 0.4}"#.parse::<Thresholds>().is_err());
    }
}
