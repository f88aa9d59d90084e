//! Reads the number and the name on an Indonesian ID card (KTP) with PaddleOCR.

mod line_detector;
mod line_recognizer;
mod reader;

pub use line_detector::LINE_DETECTOR_FILE;
pub use line_recognizer::{ALPHABET_FILE, LINE_RECOGNIZER_FILE};
pub use reader::{CardReader, CardText, NumberReading};
