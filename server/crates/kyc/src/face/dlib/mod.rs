//! dlib's face recognition ResNet, from its TensorFlow.js weights.

mod resnet;
mod weights;

use std::path::Path;

use image::RgbImage;
use rten_tensor::prelude::*;

use super::{landmarks::FaceLandmarks, matcher::FaceMatcher};
use crate::{
    error::{InferenceError, ModelError},
    imaging::{PixelFormat, Point, Region, sample_region},
    inference::{ModelFile, Network, collect_model_hashes},
    report::ModelHashes,
};

const MANIFEST_FILE: ModelFile = ModelFile {
    path: "@vladmandic/face-api/model/face_recognition_model-weights_manifest.json",
    sha256: "cbaffa501b0b9275a12b63357a6843e7e30c054e1c9151e1a5f879b26e32986b",
};
const WEIGHT_FILE: ModelFile = ModelFile {
    path: "@vladmandic/face-api/model/face_recognition_model.bin",
    sha256: "b413e420d6840b2775fba32008db6f3cddb07d485967fb42cfcf379c16a8c589",
};

const INPUT_SIZE: usize = 150;
const PIXEL_FORMAT: PixelFormat = PixelFormat {
    order: PixelFormat::RGB,
    mean: [122.782, 117.001, 104.298],
    deviation: [256.0; 3],
};
/// Where dlib's five-point alignment puts each landmark, as fractions of the face box.
const ALIGNMENT_TEMPLATE: [(usize, Point); 5] = [
    (FaceLandmarks::RIGHT_EYE_OUTER_CORNER, Point::new(0.1206, 0.2137)),
    (FaceLandmarks::RIGHT_EYE_INNER_CORNER, Point::new(0.3341, 0.2291)),
    (FaceLandmarks::LEFT_EYE_INNER_CORNER, Point::new(0.6461, 0.2290)),
    (FaceLandmarks::LEFT_EYE_OUTER_CORNER, Point::new(0.8596, 0.2135)),
    (FaceLandmarks::NOSE_BASE, Point::new(0.4901, 0.6278)),
];
/// The network was trained with a quarter of the face box as padding on each side.
const CROP_SCALE: f32 = 1.5;

/// The default matcher, with 128 values in each embedding.
pub struct DlibFaceMatcher(Network);

impl DlibFaceMatcher {
    /// Loads the weights from `model_directory`. Fails if a file is missing or has another hash.
    pub fn load(model_directory: &Path) -> Result<Self, ModelError> {
        let weights = weights::Weights::parse(
            &MANIFEST_FILE.read(model_directory)?,
            &WEIGHT_FILE.read(model_directory)?,
        )?;
        Ok(Self(Network::load_onnx(resnet::build_resnet_model(&weights)?)?))
    }
}

impl FaceMatcher for DlibFaceMatcher {
    fn id(&self) -> &str {
        "dlib-resnet-v1"
    }

    fn get_model_hashes(&self) -> ModelHashes {
        collect_model_hashes(&[MANIFEST_FILE, WEIGHT_FILE])
    }

    fn compute_embedding(
        &self,
        image: &RgbImage,
        landmarks: &FaceLandmarks,
    ) -> Result<Vec<f32>, InferenceError> {
        let template = ALIGNMENT_TEMPLATE.map(|(_, point)| point);
        let points = ALIGNMENT_TEMPLATE.map(|(index, _)| landmarks.points[index]);
        let crop = Region::fit_template(&template, &points).scale(CROP_SCALE);
        let input = sample_region(image, crop, (INPUT_SIZE, INPUT_SIZE), &PIXEL_FORMAT);
        let [embedding] = self.0.run([input])?;
        Ok(embedding.to_vec())
    }
}
