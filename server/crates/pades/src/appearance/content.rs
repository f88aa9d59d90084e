//! A builder of content streams (ISO 32000-2 §8).

use lopdf::{Dictionary, Object, ObjectId, Stream, dictionary};

use crate::drawing::color::Color;
use crate::drawing::path::{Path, Segment};
use crate::writer::serialize_object;

#[derive(Default)]
pub struct Content {
    bytes: Vec<u8>,
    resources: Dictionary,
}

impl Content {
    pub fn is_empty(&self) -> bool {
        self.bytes.is_empty()
    }

    /// Appends `operands`, then `operator`.
    pub fn append(&mut self, operands: &[f64], operator: &str) {
        for &operand in operands {
            self.append_operand(&convert_number(operand));
        }
        self.bytes.extend_from_slice(operator.as_bytes());
        self.bytes.push(b'\n');
    }

    /// Appends an operand for the next operator.
    pub fn append_operand(&mut self, operand: &Object) {
        serialize_object(&mut self.bytes, operand);
        self.bytes.push(b' ');
    }

    /// Lists object `id` among the resources of `category`, and appends its name as an operand.
    pub fn append_resource(&mut self, category: &str, id: ObjectId) {
        let name = format!("R{}", id.0);
        match self.resources.get_mut(category.as_bytes()) {
            Ok(Object::Dictionary(entries)) => entries.set(name.as_str(), id),
            _ => self.resources.set(category, dictionary! { name.as_str() => id }),
        }
        self.append_operand(&name.into());
    }

    pub fn set_fill_color(&mut self, color: Color) {
        self.append(&convert_color(color), "rg");
    }

    pub fn set_stroke_color(&mut self, color: Color) {
        self.append(&convert_color(color), "RG");
    }

    /// Paints the form XObject `id`, transformed by `matrix`.
    pub fn draw_form(&mut self, id: ObjectId, matrix: [f64; 6]) {
        self.append(&[], "q");
        self.append(&matrix, "cm");
        self.append_resource("XObject", id);
        self.append(&[], "Do Q");
    }

    /// Appends the construction operators of `path`, without painting it.
    pub fn append_path(&mut self, path: &Path) {
        let mut current_point = [0, 0];
        for segment in &path.segments {
            match *segment {
                Segment::Move(end) => self.append_integers(end, "m"),
                Segment::Line(end) => self.append_integers(end, "l"),
                Segment::Quadratic([control, end]) => {
                    // PDF has only cubic curves: each control point is 2/3 of the way to `control`.
                    let [[x1, y1], [x2, y2]] = [current_point, end].map(|point| {
                        [0, 1].map(|axis| (point[axis] + 2 * control[axis] + 1).div_euclid(3))
                    });
                    self.append_integers([x1, y1, x2, y2, end[0], end[1]], "c");
                }
                Segment::Close => self.append_integers([], "h"),
            }
            current_point = segment.get_points().last().copied().unwrap_or(current_point);
        }
    }

    /// Like `append`, and several times faster.
    pub fn append_integers<const N: usize>(&mut self, operands: [i32; N], operator: &str) {
        for operand in operands {
            self.bytes.extend_from_slice(itoa::Buffer::new().format(operand).as_bytes());
            self.bytes.push(b' ');
        }
        self.append(&[], operator);
    }

    /// Appends the operators of `other`, which must use no resources.
    pub fn append_content(&mut self, other: &Self) {
        self.bytes.extend_from_slice(&other.bytes);
    }

    /// Returns a form XObject that is clipped to `bounding_box`, then transformed by `matrix`.
    ///
    /// It is not compressed: deflating a stamp costs about as much as an RSA signature.
    pub fn into_form(self, bounding_box: [f64; 4], matrix: [f64; 6]) -> Stream {
        let dictionary = dictionary! {
            "Type" => "XObject",
            "Subtype" => "Form",
            "BBox" => convert_to_array(&bounding_box),
            "Matrix" => convert_to_array(&matrix),
            "Resources" => self.resources,
        };
        Stream::new(dictionary, self.bytes)
    }
}

/// Returns `numbers` as a PDF array.
pub fn convert_to_array(numbers: &[f64]) -> Object {
    Object::Array(numbers.iter().copied().map(convert_number).collect())
}

/// Rounds to six decimal places. An integer is shorter than a whole real, and faster to write.
fn convert_number(number: f64) -> Object {
    let rounded = (number * 1e6).round() / 1e6;
    let integer = rounded as i32;
    if f64::from(integer) == rounded { integer.into() } else { Object::Real(rounded) }
}

fn convert_color(color: Color) -> [f64; 3] {
    color.map(|component| f64::from(component) / 255.0)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn writes_quadratic_curve_as_cubic() {
        let mut content = Content::default();

        content.append_path(&"M0 0Q30 -60 90 0Z".parse().unwrap());

        assert_eq!(content.bytes, b"0 0 m\n20 -40 50 -40 90 0 c\nh\n");
    }

    #[test]
    fn writes_numbers_without_exponent_or_negative_zero() {
        let mut content = Content::default();

        content.append(&[-1e-9, 1.0 / 3.0, 0.000_002, 12.0], "re");

        assert_eq!(content.bytes, b"0 0.333333 0.000002 12 re\n");
    }
}
