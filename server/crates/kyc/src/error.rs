use std::path::PathBuf;

use crate::imaging::MAX_PIXEL_COUNT;

/// A model could not be loaded.
#[derive(Debug, thiserror::Error)]
pub enum ModelError {
    #[error("cannot read the model file {path}: {source}")]
    Read { path: PathBuf, source: std::io::Error },
    #[error("the model file {path} has SHA-256 {actual}, expected {expected}")]
    HashMismatch { path: PathBuf, actual: String, expected: &'static str },
    #[error("cannot convert a model to ONNX: {0}")]
    Conversion(String),
    #[error("cannot load a model: {0}")]
    Load(#[from] rten::LoadError),
}

/// An uploaded file is not an image that can be analyzed.
#[derive(Debug, thiserror::Error)]
pub enum ImageError {
    #[error("the image is not a readable JPEG or PNG: {0}")]
    Unreadable(#[from] image::ImageError),
    #[error("the image has {width}x{height} pixels, expected at most {MAX_PIXEL_COUNT} in total")]
    TooManyPixels { width: u32, height: u32 },
}

/// A loaded model failed to run.
#[derive(Debug, thiserror::Error)]
#[error("inference failed: {0}")]
pub struct InferenceError(pub String);

/// A check reached no outcome. None of these is a judgment on the person.
#[derive(Debug, thiserror::Error)]
pub enum CheckError {
    #[error("the request has neither a card nor an enrolled face to compare with")]
    MissingReference,
    #[error(transparent)]
    Image(#[from] ImageError),
    #[error(transparent)]
    Inference(#[from] InferenceError),
}
