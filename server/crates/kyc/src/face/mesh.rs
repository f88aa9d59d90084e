//! MediaPipe's attention mesh. Its base landmarks do not follow closing eyelids, so a second
//! network refines each eye from a crop of the first one's feature map. The file joins the two with
//! custom operators, which this module performs itself.

use std::path::Path;

use image::RgbImage;
use rten_tensor::{Tensor, prelude::*};

use super::landmarks::FaceLandmarks;
use crate::{
    error::{InferenceError, ModelError},
    imaging::{PixelFormat, Point, Region, sample_region},
    inference::{
        ModelFile, Network, compute_sigmoid, convert_tflite_subgraph,
        onnx::{Attribute, GraphBuilder},
    },
};

pub const MESH_FILE: ModelFile = ModelFile {
    path: "@mediapipe/face_mesh/face_mesh_solution_packed_assets.data",
    sha256: "dbe5905c582c0462cdaea17e7e6ecea92edaa8cccc515c5e2e7291f2cbb5fb99",
};
/// The attention model is the first of the file's concatenated assets.
const MODEL_BYTE_COUNT: usize = 2_495_952;
const IMAGE_TENSOR: usize = 0;
const LANDMARK_TENSOR: usize = 186;
const PRESENCE_TENSOR: usize = 710;
const FEATURE_TENSOR: usize = 35;
const EYE_FEATURE_TENSORS: [usize; 2] = [200, 201];
const EYE_LANDMARK_TENSORS: [usize; 2] = [687, 693];

const INPUT_SIZE: usize = 192;
const PIXEL_FORMAT: PixelFormat =
    PixelFormat { order: PixelFormat::RGB, mean: [0.0; 3], deviation: [255.0; 3] };
/// A crop's size as a multiple of the face or eye that it contains.
const CROP_SCALE: f32 = 1.5;
const MIN_PRESENCE: f32 = 0.5;
const EYE_FEATURE_SIZE: usize = 16;
/// The eye network's coordinates run from 0 to this value across its crop.
const EYE_COORDINATE_RANGE: f32 = 64.0;

/// The mesh points that one eye's crop encloses, in the order of the eye network's output.
struct Eye {
    /// The corners, from the image's left to its right.
    corners: (usize, usize),
    eyelids: [usize; 16],
    surroundings: [usize; 55],
}

const EYES: [Eye; 2] = [
    Eye {
        corners: (FaceLandmarks::RIGHT_EYE_OUTER_CORNER, FaceLandmarks::RIGHT_EYE_INNER_CORNER),
        eyelids: [33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158, 157, 173],
        surroundings: [
            130, 25, 110, 24, 23, 22, 26, 112, 243, 247, 30, 29, 27, 28, 56, 190, 226, 31, 228,
            229, 230, 231, 232, 233, 244, 113, 225, 224, 223, 222, 221, 189, 35, 124, 46, 53, 52,
            65, 143, 111, 117, 118, 119, 120, 121, 128, 245, 156, 70, 63, 105, 66, 107, 55, 193,
        ],
    },
    Eye {
        corners: (FaceLandmarks::LEFT_EYE_INNER_CORNER, FaceLandmarks::LEFT_EYE_OUTER_CORNER),
        eyelids: [263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385, 384, 398],
        surroundings: [
            359, 255, 339, 254, 253, 252, 256, 341, 463, 467, 260, 259, 257, 258, 286, 414, 446,
            261, 448, 449, 450, 451, 452, 453, 464, 342, 445, 444, 443, 442, 441, 413, 265, 353,
            276, 283, 282, 295, 372, 340, 346, 347, 348, 349, 350, 357, 465, 383, 300, 293, 334,
            296, 336, 285, 417,
        ],
    },
];

/// One pass of the base network over a crop.
struct MeshEstimate {
    crop: Region,
    landmarks: FaceLandmarks,
    presence: f32,
    features: Tensor<f32>,
}

pub struct FaceMesh {
    base_network: Network,
    feature_sampler: Network,
    eye_network: Network,
}

impl FaceMesh {
    pub fn load(model_directory: &Path) -> Result<Self, ModelError> {
        let file = &MESH_FILE.read(model_directory)?[..MODEL_BYTE_COUNT];
        let base_outputs = [LANDMARK_TENSOR, PRESENCE_TENSOR, FEATURE_TENSOR];
        let base_model = convert_tflite_subgraph(file, &[IMAGE_TENSOR], &base_outputs)?;
        let eye_model = convert_tflite_subgraph(file, &EYE_FEATURE_TENSORS, &EYE_LANDMARK_TENSORS)?;
        Ok(Self {
            base_network: Network::load_onnx(base_model)?,
            feature_sampler: Network::load_onnx(build_sampler_model())?,
            eye_network: Network::load_onnx(eye_model)?,
        })
    }

    /// Locates the landmarks of a detected `face`. Returns `None` if it was a false detection.
    pub fn locate_landmarks(
        &self,
        image: &RgbImage,
        face: Region,
    ) -> Result<Option<FaceLandmarks>, InferenceError> {
        // The detector's box is coarse; the first estimate gives the second a well-centered crop.
        let coarse = self.estimate_mesh(image, face)?.landmarks;
        let face = Region::enclose_points(&coarse.points, coarse.compute_eye_axis().angle());
        let estimate = self.estimate_mesh(image, face.to_square())?;
        if estimate.presence < MIN_PRESENCE {
            return Ok(None);
        }
        self.refine_eyelids(estimate).map(Some)
    }

    fn estimate_mesh(
        &self,
        image: &RgbImage,
        face: Region,
    ) -> Result<MeshEstimate, InferenceError> {
        let crop = face.scale(CROP_SCALE);
        let input = sample_region(image, crop, (INPUT_SIZE, INPUT_SIZE), &PIXEL_FORMAT);
        let [coordinates, presence_logit, features] = self.base_network.run([input])?;
        let fractions: Vec<f32> =
            coordinates.iter().map(|value| value / INPUT_SIZE as f32).collect();
        let (points, depths) = fractions
            .as_chunks()
            .0
            .iter()
            .map(|&[x, y, z]| (crop.map_to_image(Point::new(x, y)), z * crop.width))
            .unzip();
        let presence = compute_sigmoid(presence_logit.to_vec()[0]);
        Ok(MeshEstimate { crop, landmarks: FaceLandmarks { points, depths }, presence, features })
    }

    fn refine_eyelids(&self, estimate: MeshEstimate) -> Result<FaceLandmarks, InferenceError> {
        let MeshEstimate { crop, mut landmarks, features, .. } = estimate;
        let eye_crops = EYES.each_ref().map(|eye| enclose_eye(&landmarks, eye));
        let mut eye_features = Vec::new();
        for eye_crop in eye_crops {
            let grid = build_sampling_grid(crop, eye_crop);
            let [sampled] = self.feature_sampler.run([features.clone(), grid])?;
            eye_features.push(sampled);
        }
        let outputs: [Tensor<f32>; 2] = self.eye_network.run(eye_features)?;
        for ((eye, eye_crop), output) in EYES.iter().zip(eye_crops).zip(outputs) {
            for (&index, &[x, y]) in eye.eyelids.iter().zip(output.to_vec().as_chunks().0) {
                let fraction = Point::new(x, y) * (1.0 / EYE_COORDINATE_RANGE);
                landmarks.points[index] = eye_crop.map_to_image(fraction);
            }
        }
        Ok(landmarks)
    }
}

fn enclose_eye(landmarks: &FaceLandmarks, eye: &Eye) -> Region {
    let indices = eye.eyelids.iter().chain(&eye.surroundings);
    let points: Vec<Point> = indices.map(|&index| landmarks.points[index]).collect();
    let angle = landmarks.compute_vector(eye.corners.0, eye.corners.1).angle();
    Region::enclose_points(&points, angle).scale(CROP_SCALE)
}

/// Returns where each cell of `eye_crop` lies within `face_crop`, from -1 to 1 on each axis.
fn build_sampling_grid(face_crop: Region, eye_crop: Region) -> Tensor<f32> {
    let to_fraction = |index: usize| (index as f32 + 0.5) / EYE_FEATURE_SIZE as f32;
    let mut coordinates = Vec::new();
    for row in 0..EYE_FEATURE_SIZE {
        for column in 0..EYE_FEATURE_SIZE {
            let point = eye_crop.map_to_image(Point::new(to_fraction(column), to_fraction(row)));
            let offset = (point - face_crop.center).rotate(-face_crop.angle);
            coordinates.extend([offset.x, offset.y].map(|value| 2.0 * value / face_crop.width));
        }
    }
    Tensor::from_data(&[1, EYE_FEATURE_SIZE, EYE_FEATURE_SIZE, 2], coordinates)
}

fn build_sampler_model() -> Vec<u8> {
    let mut builder = GraphBuilder::default();
    let inputs = [builder.add_input(), builder.add_input()];
    let attributes = vec![("align_corners", Attribute::Integer(0))];
    let output = builder.add_operator("GridSample", &inputs, attributes);
    builder.encode_model(&[output])
}
