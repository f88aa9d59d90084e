//! Finds faces, locates their landmarks, and measures their pose and identity.

mod detector;
mod dlib;
mod landmarks;
mod matcher;
mod mesh;
mod pose;

pub(crate) use detector::{DETECTOR_FILE, FaceDetector};
pub use dlib::DlibFaceMatcher;
pub use landmarks::FaceLandmarks;
pub use matcher::{FaceEmbedding, FaceMatcher};
pub(crate) use mesh::{FaceMesh, MESH_FILE};
pub(crate) use pose::FacePose;
