//! MediaPipe's full-range BlazeFace detector.

use std::path::Path;

use image::RgbImage;
use rten_tensor::{Tensor, prelude::*};

use crate::{
    error::{InferenceError, ModelError},
    imaging::{PixelFormat, Point, Region, sample_region},
    inference::{ModelFile, Network, compute_sigmoid, convert_tflite_subgraph},
};

pub const DETECTOR_FILE: ModelFile = ModelFile {
    path: "@mediapipe/face_detection/face_detection_full_range.tflite",
    sha256: "99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3",
};
const IMAGE_TENSOR: usize = 0;
const REGRESSOR_TENSOR: usize = 363;
const LOGIT_TENSOR: usize = 360;

const INPUT_SIZE: usize = 192;
const PIXEL_FORMAT: PixelFormat =
    PixelFormat { order: PixelFormat::RGB, mean: [127.5; 3], deviation: [127.5; 3] };
/// Anchors form a square grid with this many on each side.
const ANCHOR_GRID_SIZE: usize = 48;
/// The first of the two regressor channels (x, y) that hold each quantity.
const CENTER_CHANNEL: usize = 0;
const SIZE_CHANNEL: usize = 2;
const RIGHT_EYE_CHANNEL: usize = 4;
const LEFT_EYE_CHANNEL: usize = 6;

const MIN_SCORE: f32 = 0.6;
/// Detections whose centers are closer than this fraction of a face's width are the same face.
const DUPLICATE_DISTANCE_FRACTION: f32 = 0.5;
const CLOSE_SELFIE_PADDING_FACTOR: f32 = 2.0;
/// A portrait's largest distance from the center of its area, as a fraction of the area's side. It
/// ends just inside the card's edge.
const MAX_PORTRAIT_OFFSET_FRACTION: f32 = 0.3;

struct Detection {
    score: f32,
    region: Region,
}

pub struct FaceDetector(Network);

impl FaceDetector {
    pub fn load(model_directory: &Path) -> Result<Self, ModelError> {
        let file = DETECTOR_FILE.read(model_directory)?;
        let model =
            convert_tflite_subgraph(&file, &[IMAGE_TENSOR], &[REGRESSOR_TENSOR, LOGIT_TENSOR])?;
        Ok(Self(Network::load_onnx(model)?))
    }

    /// Returns every face in an upright selfie.
    pub fn detect_selfie_faces(&self, image: &RgbImage) -> Result<Vec<Region>, InferenceError> {
        let window = Region::from_image(image).to_square();
        let faces = self.detect_faces(image, window)?;
        if !faces.is_empty() {
            return Ok(faces);
        }
        // The network misses a face that fills the frame.
        self.detect_faces(image, window.scale(CLOSE_SELFIE_PADDING_FACTOR))
    }

    /// Returns the face in the middle of the square `portrait_area`. Any other face in the photo
    /// could be that of a person who holds someone else's card.
    pub fn detect_portrait(
        &self,
        image: &RgbImage,
        portrait_area: Region,
    ) -> Result<Option<Region>, InferenceError> {
        let max_offset = MAX_PORTRAIT_OFFSET_FRACTION * portrait_area.width;
        let mut faces = self.detect_faces(image, portrait_area)?.into_iter();
        Ok(faces.find(|face| (face.center - portrait_area.center).length() <= max_offset))
    }

    /// Returns the distinct faces within the square `window`, the most confident first.
    fn detect_faces(
        &self,
        image: &RgbImage,
        window: Region,
    ) -> Result<Vec<Region>, InferenceError> {
        let input = sample_region(image, window, (INPUT_SIZE, INPUT_SIZE), &PIXEL_FORMAT);
        let [regressors, logits] = self.0.run([input])?;
        let mut detections = Vec::new();
        for (anchor_index, &logit) in logits.iter().enumerate() {
            let score = compute_sigmoid(logit);
            if score >= MIN_SCORE {
                let region = decode_anchor(&regressors, anchor_index, window);
                detections.push(Detection { score, region });
            }
        }
        Ok(suppress_duplicates(detections))
    }
}

fn decode_anchor(regressors: &Tensor<f32>, anchor_index: usize, window: Region) -> Region {
    let (row, column) = (anchor_index / ANCHOR_GRID_SIZE, anchor_index % ANCHOR_GRID_SIZE);
    let read_fraction = |channel: usize| {
        let [x, y] = [channel, channel + 1].map(|channel| regressors[[0, channel, row, column]]);
        Point::new(x, y) * (1.0 / INPUT_SIZE as f32)
    };
    let anchor =
        Point::new(column as f32 + 0.5, row as f32 + 0.5) * (1.0 / ANCHOR_GRID_SIZE as f32);
    let size = read_fraction(SIZE_CHANNEL) * window.width;
    let eye_axis = read_fraction(LEFT_EYE_CHANNEL) - read_fraction(RIGHT_EYE_CHANNEL);
    Region {
        center: window.map_to_image(anchor + read_fraction(CENTER_CHANNEL)),
        width: size.x,
        height: size.y,
        angle: window.angle + eye_axis.angle(),
    }
    .to_square()
}

fn suppress_duplicates(mut detections: Vec<Detection>) -> Vec<Region> {
    detections.sort_by(|first, second| second.score.total_cmp(&first.score));
    let mut faces: Vec<Region> = Vec::new();
    for Detection { region, .. } in detections {
        let is_duplicate = faces.iter().any(|face| {
            (face.center - region.center).length() <= DUPLICATE_DISTANCE_FRACTION * face.width
        });
        if !is_duplicate {
            faces.push(region);
        }
    }
    faces
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_detection(score: f32, x: f32) -> Detection {
        let region = Region { center: Point::new(x, 0.0), width: 100.0, height: 100.0, angle: 0.0 };
        Detection { score, region }
    }

    #[test]
    fn keeps_the_most_confident_detection_of_each_face() {
        let detections = vec![
            build_detection(0.7, 0.0),
            build_detection(0.9, 10.0),
            build_detection(0.8, 300.0),
        ];

        let faces = suppress_duplicates(detections);

        assert_eq!(faces.iter().map(|face| face.center.x).collect::<Vec<_>>(), [10.0, 300.0]);
    }
}
