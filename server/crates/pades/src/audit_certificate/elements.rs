//! What a page is made of. Lengths are points, and y points down.

use std::f64::consts::TAU;

use crate::drawing::color::{self, Color};
use crate::drawing::fonts::Typeface;
use crate::drawing::path::{Path, Segment};
use crate::drawing::text::{CAP_HEIGHT, TextLine, wrap_text};

pub const PAGE_WIDTH: f64 = 595.28;
pub const PAGE_HEIGHT: f64 = 841.89;
pub const LEFT_EDGE: f64 = 48.0;
pub const RIGHT_EDGE: f64 = PAGE_WIDTH - LEFT_EDGE;
/// Shapes are built at this many path units per point, since path coordinates are integers.
const SHAPE_RESOLUTION: f64 = 100.0;

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub typeface: Typeface,
    pub font_size: f64,
    pub line_height: f64,
    pub color: Color,
}

impl TextStyle {
    pub const TITLE: Self = Self::new(Typeface::SansBold, 20.0, 26.0, color::FOREGROUND);
    pub const HEADING: Self = Self::new(Typeface::SansBold, 13.0, 18.0, color::FOREGROUND);
    pub const STRONG: Self = Self::new(Typeface::SansBold, 9.5, 14.0, color::FOREGROUND);
    pub const BODY: Self = Self::new(Typeface::Sans, 8.5, 14.0, color::FOREGROUND);
    pub const MUTED: Self = Self::BODY.with_color(color::FOREGROUND_MUTED);
    pub const FOOTNOTE: Self = Self::new(Typeface::Sans, 7.5, 11.0, color::FOREGROUND_MUTED);

    const fn new(typeface: Typeface, font_size: f64, line_height: f64, color: Color) -> Self {
        Self { typeface, font_size, line_height, color }
    }

    pub const fn with_color(self, color: Color) -> Self {
        Self { color, ..self }
    }

    pub fn measure_width(self, text: &str) -> f64 {
        TextLine::shape(text, self.typeface).get_width() * self.font_size
    }

    pub fn wrap_text(self, text: &str, width: f64) -> Vec<String> {
        wrap_text(text, self.typeface, width / self.font_size)
    }
}

pub enum Graphic {
    /// The element's origin is the start of the baseline.
    Text { line: TextLine, font_size: f64 },
    /// `scale` converts path units to points. Without `stroke_width`, in path units, it is filled.
    Shape { path: Path, scale: f64, stroke_width: Option<u32> },
}

pub struct Element {
    pub x: f64,
    pub y: f64,
    pub color: Color,
    pub graphic: Graphic,
}

impl Element {
    /// Returns one line of `text`, centered vertically in the line box that starts at `top`.
    pub fn create_text(text: &str, x: f64, top: f64, style: TextStyle) -> Self {
        let TextStyle { typeface, font_size, line_height, color } = style;
        let y = top + f64::midpoint(line_height, CAP_HEIGHT * font_size);
        Self {
            x,
            y,
            color,
            graphic: Graphic::Text { line: TextLine::shape(text, typeface), font_size },
        }
    }

    /// `bounds` holds x, y, width and height.
    pub fn create_rectangle(bounds: [f64; 4], corner_radius: f64, color: Color) -> Self {
        let [x, y, width, height] = bounds;
        let [width, height, radius] = [width, height, corner_radius].map(convert_to_path_units);
        let segments = vec![
            Segment::Move([radius, 0]),
            Segment::Line([width - radius, 0]),
            Segment::Quadratic([[width, 0], [width, radius]]),
            Segment::Line([width, height - radius]),
            Segment::Quadratic([[width, height], [width - radius, height]]),
            Segment::Line([radius, height]),
            Segment::Quadratic([[0, height], [0, height - radius]]),
            Segment::Line([0, radius]),
            Segment::Quadratic([[0, 0], [radius, 0]]),
        ];
        Self::create_shape(x, y, color, segments, None)
    }

    /// Returns a hairline across the text column.
    pub fn create_divider(y: f64) -> Self {
        Self::create_rectangle([LEFT_EDGE, y, RIGHT_EDGE - LEFT_EDGE, 0.6], 0.0, color::BORDER)
    }

    /// Returns the product's mark, a scalloped seal with a check mark, around (`x`, `y`).
    pub fn create_logo(x: f64, y: f64, radius: f64, [seal, check]: [Color; 2]) -> [Self; 2] {
        const LOBE_COUNT: f64 = 8.0;
        const POINT_COUNT: u32 = 128;
        let outline = (0..POINT_COUNT).map(|index| {
            let angle = TAU * f64::from(index) / f64::from(POINT_COUNT);
            let distance = 0.92 + 0.08 * (LOBE_COUNT * angle).cos();
            [distance * angle.cos(), distance * angle.sin()]
        });
        let check_mark = vec![[-0.36, 0.07], [-0.14, 0.29], [0.36, -0.21]];
        let connect_points = |points: Vec<[f64; 2]>| {
            let mut points =
                points.iter().map(|point| point.map(|n| convert_to_path_units(n * radius)));
            points.next().map(Segment::Move).into_iter().chain(points.map(Segment::Line)).collect()
        };
        let check_width = convert_to_path_units(0.16 * radius).unsigned_abs();
        [
            Self::create_shape(x, y, seal, connect_points(outline.collect()), None),
            Self::create_shape(x, y, check, connect_points(check_mark), Some(check_width)),
        ]
    }

    fn create_shape(
        x: f64,
        y: f64,
        color: Color,
        segments: Vec<Segment>,
        stroke_width: Option<u32>,
    ) -> Self {
        let scale = 1.0 / SHAPE_RESOLUTION;
        Self {
            x,
            y,
            color,
            graphic: Graphic::Shape { path: Path { segments }, scale, stroke_width },
        }
    }
}

fn convert_to_path_units(length: f64) -> i32 {
    (length * SHAPE_RESOLUTION).round() as i32
}

/// A strip across the page, which a page break never splits. Its elements count y from its top.
pub struct Row {
    pub height: f64,
    pub elements: Vec<Element>,
}

impl Row {
    pub fn create_spacer(height: f64) -> Self {
        Self { height, elements: Vec::new() }
    }
}

pub fn compute_total_height(rows: &[Row]) -> f64 {
    rows.iter().map(|row| row.height).sum()
}
