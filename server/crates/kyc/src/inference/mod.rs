//! Reads model files, converts them to ONNX in memory, and runs them on rten.

mod flatbuffer;
mod model_file;
mod network;
pub mod onnx;
mod tflite;

pub use model_file::{ModelFile, collect_model_hashes};
pub use network::{Network, compute_sigmoid};
pub use tflite::convert_tflite_subgraph;
