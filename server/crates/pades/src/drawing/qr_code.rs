//! QR codes as vector paths.

use qrcode::canvas::{Canvas, MaskPattern};
use qrcode::{Color, EcLevel};

use super::path::{Path, Segment};
use crate::{Error, Result};

const ERROR_CORRECTION: EcLevel = EcLevel::M;
/// The light margin on each side, in modules.
const MARGIN: i32 = 2;

pub struct QrCode {
    /// The dark modules, one unit each, to be filled.
    pub path: Path,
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
        let mut path = Path::default();
        for (row, top) in modules.chunks(width as usize).zip(MARGIN..) {
            let mut left = MARGIN;
            for run in row.chunk_by(PartialEq::eq) {
                let right = left + run.len() as i32;
                if run[0] == Color::Dark {
                    path.segments.extend([
                        Segment::Move([left, top]),
                        Segment::Line([right, top]),
                        Segment::Line([right, top + 1]),
                        Segment::Line([left, top + 1]),
                    ]);
                }
                left = right;
            }
        }
        Ok(Self { path, size: f64::from(width + 2 * MARGIN) })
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
