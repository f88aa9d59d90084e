use std::fmt;

use image::RgbImage;
use serde::{Deserialize, Serialize};

use super::landmarks::FaceLandmarks;
use crate::{error::InferenceError, report::ModelHashes};

/// Maps a face to a vector, so that faces of one person lie close together. Another matcher needs
/// its own distances in [`crate::Thresholds`].
pub trait FaceMatcher: Send + Sync {
    /// Names the vector space. It must change whenever the weights or the alignment do.
    fn id(&self) -> &str;

    fn get_model_hashes(&self) -> ModelHashes;

    fn compute_embedding(
        &self,
        image: &RgbImage,
        landmarks: &FaceLandmarks,
    ) -> Result<Vec<f32>, InferenceError>;
}

/// A biometric template. Store it only encrypted.
#[derive(Clone, PartialEq, Serialize, Deserialize)]
pub struct FaceEmbedding {
    pub matcher_id: String,
    pub values: Vec<f32>,
}

impl FaceEmbedding {
    /// Returns the Euclidean distance, or `None` if different matchers made the two embeddings.
    pub fn compute_distance(&self, other: &Self) -> Option<f32> {
        let is_comparable =
            self.matcher_id == other.matcher_id && self.values.len() == other.values.len();
        let differences = self.values.iter().zip(&other.values).map(|(left, right)| left - right);
        is_comparable.then(|| differences.map(|difference| difference.powi(2)).sum::<f32>().sqrt())
    }
}

/// Keeps the template out of logs.
impl fmt::Debug for FaceEmbedding {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter
            .debug_struct("FaceEmbedding")
            .field("matcher_id", &self.matcher_id)
            .finish_non_exhaustive()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_embedding(matcher_id: &str, values: [f32; 2]) -> FaceEmbedding {
        FaceEmbedding { matcher_id: matcher_id.to_owned(), values: values.to_vec() }
    }

    #[test]
    fn distance_is_euclidean() {
        let origin = build_embedding("first", [0.0, 0.0]);

        assert_eq!(origin.compute_distance(&build_embedding("first", [3.0, 4.0])), Some(5.0));
    }

    #[test]
    fn embeddings_of_different_matchers_have_no_distance() {
        let origin = build_embedding("first", [0.0, 0.0]);

        assert_eq!(origin.compute_distance(&build_embedding("second", [0.0, 0.0])), None);
    }
}
