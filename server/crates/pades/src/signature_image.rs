//! A person's handwritten or typed signature, as one vector path that the app and the PDF share.

use serde::{Deserialize, Serialize};

use crate::drawing::fonts::Typeface;
use crate::drawing::path::{Path, Point, Segment};
use crate::drawing::text::{TextLine, find_unsupported_character, iterate_printable_characters};

const MAX_POINT_COUNT: usize = 10_000;
const MAX_CHARACTER_COUNT: usize = 100;
/// The length to which the longer side of a drawn signature is scaled.
const DRAWN_EXTENT: f64 = 1000.0;
/// Points nearer than this to their predecessor are touch jitter, in scaled units.
const MIN_POINT_DISTANCE: f64 = 3.0;
/// The size of a typical signature area, in stroke widths. Fitted into such an area, wide and tall
/// signatures get the same line weight.
const AREA_IN_STROKE_WIDTHS: (f64, f64) = (110.0, 36.0);

#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
pub enum SignatureImageError {
    #[error("the signature has no strokes or visible characters")]
    Empty,
    #[error("all points of the signature coincide")]
    TooSmall,
    #[error("strokes hold more than {MAX_POINT_COUNT} points")]
    TooManyPoints,
    #[error("a stroke coordinate is not finite, or the extent of the strokes overflows")]
    InvalidCoordinate,
    #[error(
        "text has more than {MAX_CHARACTER_COUNT} characters or {MAX_POINT_COUNT} outline points"
    )]
    TextTooLong,
    #[error("no font has a glyph for {0:?}")]
    UnsupportedCharacter(char),
}

/// A path inside the box from (0, 0) to (`width`, `height`), with y pointing down.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SignatureImage {
    path: Path,
    width: u32,
    height: u32,
    stroke_width: Option<u32>,
}

impl SignatureImage {
    /// Smooths `strokes` and crops them to their ink. Each stroke lists `[x, y]` points at any
    /// scale, with y pointing down.
    ///
    /// # Errors
    /// `Empty`, `TooSmall`, `TooManyPoints` or `InvalidCoordinate`.
    pub fn from_strokes(strokes: &[Vec<[f64; 2]>]) -> Result<Self, SignatureImageError> {
        let points = strokes.iter().flatten();
        match points.clone().count() {
            0 => return Err(SignatureImageError::Empty),
            count if count > MAX_POINT_COUNT => return Err(SignatureImageError::TooManyPoints),
            _ => {}
        }
        let [(left, width), (top, height)] = [0, 1].map(|axis| {
            let values = points.clone().map(|point| point[axis]);
            let start = values.clone().fold(f64::INFINITY, f64::min);
            (start, values.fold(f64::NEG_INFINITY, f64::max) - start)
        });
        if !points.flatten().chain([&width, &height]).all(|value| value.is_finite()) {
            return Err(SignatureImageError::InvalidCoordinate);
        }
        let scale = DRAWN_EXTENT / width.max(height);
        if !scale.is_finite() {
            return Err(SignatureImageError::TooSmall);
        }

        let mut path = Path::default();
        for stroke in strokes {
            let scaled_points = stroke.iter().map(|[x, y]| [(x - left) * scale, (y - top) * scale]);
            append_smoothed_stroke(&mut path, scaled_points.collect());
        }
        let stroke_width =
            scale * f64::max(width / AREA_IN_STROKE_WIDTHS.0, height / AREA_IN_STROKE_WIDTHS.1);
        Self::crop_path(path, Some(stroke_width.round() as u32))
    }

    /// Outlines `text` in the script typeface. Runs of whitespace become one space.
    ///
    /// # Errors
    /// `Empty`, `TextTooLong` or `UnsupportedCharacter`.
    pub fn from_text(text: &str) -> Result<Self, SignatureImageError> {
        let text: String = iterate_printable_characters(text).collect();
        let text = text.split_whitespace().collect::<Vec<_>>().join(" ");
        if text.chars().count() > MAX_CHARACTER_COUNT {
            return Err(SignatureImageError::TextTooLong);
        }
        if let Some(character) = find_unsupported_character(&text, Typeface::Script) {
            return Err(SignatureImageError::UnsupportedCharacter(character));
        }
        let path = TextLine::shape(&text, Typeface::Script).create_outline();
        // A symbol of the fallback font can have the points of many letters.
        if path.segments.len() > MAX_POINT_COUNT {
            return Err(SignatureImageError::TextTooLong);
        }
        Self::crop_path(path, None)
    }

    fn crop_path(mut path: Path, stroke_width: Option<u32>) -> Result<Self, SignatureImageError> {
        let (min, max) = path.compute_bounds().ok_or(SignatureImageError::Empty)?;
        let margin = stroke_width.unwrap_or(0) / 2 + 1;
        path.translate(min.map(|value| margin.cast_signed() - value));
        let [width, height] = [0, 1].map(|axis| max[axis].abs_diff(min[axis]) + 2 * margin);
        Ok(Self { path, width, height, stroke_width })
    }

    /// Returns SVG path data for the view box `0 0 width height`.
    pub fn to_svg_path(&self) -> String {
        self.path.to_string()
    }

    pub(crate) fn path(&self) -> &Path {
        &self.path
    }

    pub fn width(&self) -> u32 {
        self.width
    }

    pub fn height(&self) -> u32 {
        self.height
    }

    /// Returns the line width of a drawn signature, whose caps and joins are round. `None` means
    /// that the path is filled by the nonzero rule.
    pub fn stroke_width(&self) -> Option<u32> {
        self.stroke_width
    }
}

/// Appends curves through the midpoints of consecutive `points`. A single point becomes a
/// zero-length line, which round caps paint as a dot.
fn append_smoothed_stroke(path: &mut Path, mut points: Vec<[f64; 2]>) {
    let (Some(&first), Some(&last)) = (points.first(), points.last()) else { return };
    points.dedup_by(|a, b| f64::hypot(a[0] - b[0], a[1] - b[1]) < MIN_POINT_DISTANCE);
    let round_point = |point: [f64; 2]| -> Point { point.map(|value| value.round() as i32) };
    path.segments.push(Segment::Move(round_point(first)));
    for pair in points[1..].windows(2) {
        let midpoint = [0, 1].map(|axis| f64::midpoint(pair[0][axis], pair[1][axis]));
        path.segments.push(Segment::Quadratic([round_point(pair[0]), round_point(midpoint)]));
    }
    path.segments.push(Segment::Line(round_point(last)));
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn create_zigzag(scale: f64, offset: f64) -> Vec<Vec<[f64; 2]>> {
        let points = [[0.0, 0.0], [10.0, 8.0], [20.0, 0.0], [40.0, 8.0]];
        vec![points.map(|point| point.map(|value| value * scale + offset)).to_vec()]
    }

    #[test]
    fn smooths_and_crops_strokes() {
        let image = SignatureImage::from_strokes(&create_zigzag(1.0, 0.0)).unwrap();

        assert_eq!(image.to_svg_path(), "M5 5Q255 205 380 105Q505 5 755 105L1005 205");
        assert_eq!((image.width(), image.height(), image.stroke_width()), (1010, 210, Some(9)));
    }

    #[test]
    fn ignores_scale_and_position_of_strokes() {
        let small_image = SignatureImage::from_strokes(&create_zigzag(0.01, 0.0));
        let large_image = SignatureImage::from_strokes(&create_zigzag(30.0, -500.0));

        assert_eq!(small_image, large_image);
    }

    #[test]
    fn keeps_dot_beside_other_strokes() {
        let strokes = [vec![[0.0, 0.0], [10.0, 0.0]], vec![], vec![[5.0, 1.0]]];

        let image = SignatureImage::from_strokes(&strokes).unwrap();

        assert!(image.to_svg_path().ends_with("M505 105L505 105"));
    }

    #[test]
    fn rejects_invalid_strokes() {
        let cases = [
            (vec![], SignatureImageError::Empty),
            (vec![[3.0, 4.0]; 2], SignatureImageError::TooSmall),
            (vec![[0.0, 0.0], [f64::NAN, 1.0]], SignatureImageError::InvalidCoordinate),
            (vec![[f64::MIN, 0.0], [f64::MAX, 1.0]], SignatureImageError::InvalidCoordinate),
            (vec![[0.0, 0.0]; MAX_POINT_COUNT + 1], SignatureImageError::TooManyPoints),
        ];
        for (stroke, expected_error) in cases {
            assert_eq!(SignatureImage::from_strokes(&[stroke]), Err(expected_error));
        }
    }

    #[test]
    fn outlines_typed_text_for_filling() {
        let image = SignatureImage::from_text("Nguyễn Thị Ánh").unwrap();

        assert_eq!(image.stroke_width(), None);
        assert!(image.width() > 3 * image.height());
    }

    #[test]
    fn accepts_letters_up_to_the_character_limit() {
        let text = "RadenAjengKartiniAdhiningrat".chars().cycle().take(MAX_CHARACTER_COUNT);

        assert!(SignatureImage::from_text(&text.collect::<String>()).is_ok());
    }

    #[test]
    fn collapses_whitespace_in_typed_text() {
        assert_eq!(
            SignatureImage::from_text(" Budi\u{a0}\n Santoso "),
            SignatureImage::from_text("Budi Santoso")
        );
    }

    #[test]
    fn rejects_invalid_text() {
        let cases = [
            (" \u{200e} ".to_owned(), SignatureImageError::Empty),
            ("a".repeat(MAX_CHARACTER_COUNT + 1), SignatureImageError::TextTooLong),
            ("❁".repeat(MAX_CHARACTER_COUNT), SignatureImageError::TextTooLong),
            ("Budi 陈".to_owned(), SignatureImageError::UnsupportedCharacter('陈')),
        ];
        for (text, expected_error) in cases {
            assert_eq!(SignatureImage::from_text(&text), Err(expected_error));
        }
    }

    #[test]
    fn survives_json_round_trip() {
        let image = SignatureImage::from_text("Sukarni").unwrap();

        let json = serde_json::to_string(&image).unwrap();

        assert_eq!(serde_json::from_str::<SignatureImage>(&json).unwrap(), image);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn drawn_ink_stays_inside_view_box(
            strokes in prop::collection::vec(prop::collection::vec([-1e6..1e6, -1e6..1e6], 2..30), 1..5),
        ) {
            let image = SignatureImage::from_strokes(&strokes).unwrap();

            let (min, max) = image.path.compute_bounds().unwrap();
            let radius = image.stroke_width().unwrap().div_ceil(2).cast_signed();
            prop_assert!(min[0] >= radius && min[1] >= radius);
            prop_assert!(max[0] + radius <= image.width().cast_signed());
            prop_assert!(max[1] + radius <= image.height().cast_signed());
        }
    }
}
