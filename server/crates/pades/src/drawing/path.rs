//! Vector paths with integer coordinates, stored as SVG path data.

use std::fmt::{self, Display, Formatter};
use std::str::FromStr;

use serde::{Deserialize, Serialize};

pub type Point = [i32; 2];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Segment {
    Move(Point),
    Line(Point),
    /// A control point and an end point.
    Quadratic([Point; 2]),
    Close,
}

impl Segment {
    pub fn get_points(&self) -> &[Point] {
        match self {
            Self::Move(point) | Self::Line(point) => std::slice::from_ref(point),
            Self::Quadratic(points) => points,
            Self::Close => &[],
        }
    }
}

/// A path whose y axis points down. `Display` and `FromStr` use SVG path data.
#[derive(Debug, Clone, Default, PartialEq, Eq, Serialize, Deserialize)]
#[serde(into = "String", try_from = "String")]
pub struct Path {
    pub segments: Vec<Segment>,
}

impl Path {
    /// Returns the minimum and maximum corner of all points, control points included, or `None`
    /// for an empty path.
    pub fn compute_bounds(&self) -> Option<(Point, Point)> {
        let points = self.segments.iter().flat_map(Segment::get_points);
        points.map(|&point| (point, point)).reduce(|(min, max), ([x, y], _)| {
            ([min[0].min(x), min[1].min(y)], [max[0].max(x), max[1].max(y)])
        })
    }

    /// Adds `offset` to every point.
    pub fn translate(&mut self, offset: Point) {
        let translate_point = |[x, y]: Point| [x + offset[0], y + offset[1]];
        for segment in &mut self.segments {
            match segment {
                Segment::Move(point) | Segment::Line(point) => *point = translate_point(*point),
                Segment::Quadratic(points) => *points = points.map(translate_point),
                Segment::Close => {}
            }
        }
    }
}

impl Display for Path {
    fn fmt(&self, formatter: &mut Formatter<'_>) -> fmt::Result {
        self.segments.iter().try_for_each(|segment| match segment {
            Segment::Move([x, y]) => write!(formatter, "M{x} {y}"),
            Segment::Line([x, y]) => write!(formatter, "L{x} {y}"),
            Segment::Quadratic([[x1, y1], [x, y]]) => write!(formatter, "Q{x1} {y1} {x} {y}"),
            Segment::Close => write!(formatter, "Z"),
        })
    }
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("path data must consist of M, L, Q and Z commands with integer coordinates")]
pub struct PathSyntaxError;

impl FromStr for Path {
    type Err = PathSyntaxError;

    fn from_str(data: &str) -> Result<Self, Self::Err> {
        let is_command = |character: char| character.is_ascii_uppercase();
        let mut operand_lists = data.split(is_command);
        if operand_lists.next() != Some("") {
            return Err(PathSyntaxError);
        }
        let segments = data.matches(is_command).zip(operand_lists).map(parse_segment);
        Ok(Self { segments: segments.collect::<Result<_, _>>()? })
    }
}

fn parse_segment((command, operands): (&str, &str)) -> Result<Segment, PathSyntaxError> {
    let operands: Result<Vec<i32>, _> = operands.split_whitespace().map(str::parse).collect();
    match (command, operands.as_deref()) {
        ("M", Ok(&[x, y])) => Ok(Segment::Move([x, y])),
        ("L", Ok(&[x, y])) => Ok(Segment::Line([x, y])),
        ("Q", Ok(&[x1, y1, x, y])) => Ok(Segment::Quadratic([[x1, y1], [x, y]])),
        ("Z", Ok([])) => Ok(Segment::Close),
        _ => Err(PathSyntaxError),
    }
}

impl From<Path> for String {
    fn from(path: Path) -> Self {
        path.to_string()
    }
}

impl TryFrom<String> for Path {
    type Error = PathSyntaxError;

    fn try_from(data: String) -> Result<Self, Self::Error> {
        data.parse()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_what_it_displays() {
        let data = "M1 -2L3 4Q5 6 7 8Z";

        assert_eq!(data.parse::<Path>().unwrap().to_string(), data);
    }

    #[test]
    fn rejects_other_svg_syntax() {
        for data in ["M1", "M1.5 2", "C1 2 3 4 5 6", "m1 2", "<M1 2"] {
            assert_eq!(data.parse::<Path>(), Err(PathSyntaxError), "{data}");
        }
    }
}
