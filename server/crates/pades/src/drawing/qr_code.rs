//! QR codes as vector paths.

use qrcode::canvas::{Canvas, MaskPattern};
use qrcode::{Color, EcLevel};

use super::path::{Path, Segment};
use crate::{Error, Result};

const ERROR_CORRECTION: EcLevel = EcLevel::M;
/// The light margin on each side, in modules.
const MARGIN: i32 = 2;

pub struct QrCode {
    /// The left, top and width of each horizontal run of dark modules.
    pub runs: Vec<[i32; 3]>,
    /// The side of the code with its margins, in modules.
    pub size: f64,
}

impl QrCode {
    /// Encodes `url`.
    ///
    /// # Errors
    /// `InvalidInput` when `url` exceeds the capacity of a QR code.
    pub fn encode(url: &str) -> Result<Self> {
        let (modules, width) = compute_modules(url)
            .map_err(|error| Error::InvalidInput(format!("url has no QR encoding: {error}")))?;
        let mut runs = Vec::new();
        for (row, top) in modules.chunks(width as usize).zip(MARGIN..) {
            let mut left = MARGIN;
            for run in row.chunk_by(PartialEq::eq) {
                let run_width = run.len() as i32;
                if run[0] == Color::Dark {
                    runs.push([left, top, run_width]);
                }
                left += run_width;
            }
        }
        Ok(Self { runs, size: f64::from(width + 2 * MARGIN) })
    }

    /// Returns the dark modules, one unit each, to be filled.
    pub fn to_path(&self) -> Path {
        let segments = self.runs.iter().flat_map(|&[left, top, width]| {
            [
                Segment::Move([left, top]),
                Segment::Line([left + width, top]),
                Segment::Line([left + width, top + 1]),
                Segment::Line([left, top + 1]),
            ]
        });
        Path { segments: segments.collect() }
    }
}

/// Returns the modules row by row, and their count per row.
///
/// The mask is fixed. Scoring all eight masks costs as much as an RSA signature, and guards only
/// against regular data, whereas a status URL ends in a random token.
fn compute_modules(url: &str) -> qrcode::QrResult<(Vec<Color>, i32)> {
    let bits = qrcode::bits::encode_auto(url.as_bytes(), ERROR_CORRECTION)?;
    let version = bits.version();
    let (data, correction) =
        qrcode::ec::construct_codewords(&bits.into_bytes(), version, ERROR_CORRECTION)?;
    let mut canvas = Canvas::new(version, ERROR_CORRECTION);
    canvas.draw_all_functional_patterns();
    canvas.draw_data(&data, &correction);
    canvas.apply_mask(MaskPattern::Checkerboard);
    Ok((canvas.into_colors(), version.width().into()))
}
