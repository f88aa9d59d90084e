//! Appearances for markup annotations that have none (ISO 32000-2 §12.5.6).

use std::f64::consts::TAU;

use lopdf::{Stream, dictionary};

use super::node::Node;
use super::text_block::{Canvas, TextStyle, inset_area};
use crate::Result;
use crate::appearance::Content;
use crate::geometry::IDENTITY_MATRIX;

const MARKER_YELLOW: [f64; 3] = [1.0, 0.9, 0.4];
const ELLIPSE_SEGMENT_COUNT: u32 = 96;

/// Paints `annotation`, whose `/Rect` is `rectangle`. Returns `None` for a type that shows nothing
/// on the page, such as a pop-up window.
pub fn paint_markup(
    mut canvas: Canvas,
    annotation: Node,
    rectangle: [f64; 4],
) -> Result<Option<Stream>> {
    let subtype = annotation.get("Subtype").as_name().unwrap_or_default();
    set_transparency(&mut canvas, annotation, subtype);
    let color = annotation.get("C").list_numbers();
    let border_width = get_border_width(annotation);
    canvas.content.append(&[border_width], "w 1 J 1 j");
    canvas.set_stroke_color(&color);
    let is_filled = canvas.set_fill_color(&annotation.get("IC").list_numbers());
    let close_operator = match (is_filled, border_width > 0.0) {
        (true, true) => "b",
        (true, false) => "f",
        (false, true) => "s",
        (false, false) => "n",
    };
    let shape = inset_area(rectangle, border_width / 2.0);
    let style = TextStyle::parse(annotation.get("DA"), annotation.get("Q"));
    let content = &mut canvas.content;
    match subtype {
        b"Square" => draw_polyline(content, &list_corners(shape), close_operator),
        b"Circle" => draw_polyline(content, &approximate_ellipse(shape), close_operator),
        b"Polygon" => {
            draw_polyline(content, &annotation.get("Vertices").list_numbers(), close_operator)
        }
        b"PolyLine" => draw_polyline(content, &annotation.get("Vertices").list_numbers(), "S"),
        b"Line" => draw_polyline(content, &annotation.get("L").list_numbers(), "S"),
        b"Ink" => {
            for stroke in annotation.get("InkList").list_elements() {
                draw_polyline(content, &stroke.list_numbers(), "S");
            }
        }
        b"Underline" | b"Squiggly" => draw_text_lines(content, annotation, 0.07),
        b"StrikeOut" => draw_text_lines(content, annotation, 0.5),
        b"Highlight" => {
            set_marker_color(&mut canvas, &color);
            for [x1, y1, x2, y2, x3, y3, x4, y4] in list_quadrilaterals(annotation) {
                draw_polyline(&mut canvas.content, &[x1, y1, x2, y2, x4, y4, x3, y3], "f");
            }
        }
        b"Text" | b"FileAttachment" => {
            set_marker_color(&mut canvas, &color);
            draw_polyline(&mut canvas.content, &list_corners(shape), "b");
        }
        b"FreeText" => {
            if canvas.set_fill_color(&color) {
                draw_polyline(&mut canvas.content, &list_corners(rectangle), "f");
            }
            let text = annotation.get("Contents").as_text().unwrap_or_default();
            canvas.draw_paragraphs(&text, inset_area(rectangle, 2.0 * border_width), &style)?;
        }
        b"Stamp" => {
            draw_polyline(content, &list_corners(shape), "s");
            let name =
                String::from_utf8_lossy(annotation.get("Name").as_name().unwrap_or(b"Draft"));
            canvas.draw_line(&name, inset_area(rectangle, 4.0 * border_width), &style.center())?;
        }
        _ => return Ok(None),
    }
    Ok(Some(canvas.content.into_form(rectangle, IDENTITY_MATRIX)))
}

/// Returns the width from `/BS`, else from `/Border`, else 1 (§12.5.4).
pub fn get_border_width(annotation: Node) -> f64 {
    let legacy_width = annotation.get("Border").list_numbers().get(2).copied();
    annotation.get("BS").get("W").as_number().or(legacy_width).unwrap_or(1.0).max(0.0)
}

fn set_transparency(canvas: &mut Canvas, annotation: Node, subtype: &[u8]) {
    let opacity = annotation.get("CA").as_number().unwrap_or(1.0);
    let blend_mode = if subtype == b"Highlight" { "Multiply" } else { "Normal" };
    let state = dictionary! { "CA" => opacity, "ca" => opacity, "BM" => blend_mode };
    canvas.content.append_resource("ExtGState", canvas.store.add_object(state.into()));
    canvas.content.append(&[], "gs");
}

fn set_marker_color(canvas: &mut Canvas, color: &[f64]) {
    if !canvas.set_fill_color(color) {
        canvas.set_fill_color(&MARKER_YELLOW);
    }
}

/// Draws a line along each marked run of text, at `height_ratio` of its height.
fn draw_text_lines(content: &mut Content, annotation: Node, height_ratio: f64) {
    let interpolate = |bottom: f64, top: f64| bottom + height_ratio * (top - bottom);
    content.append(&[1.0], "w");
    for [x1, y1, x2, y2, x3, y3, x4, y4] in list_quadrilaterals(annotation) {
        let ends = [(x3, x1), (y3, y1), (x4, x2), (y4, y2)];
        draw_polyline(content, &ends.map(|(bottom, top)| interpolate(bottom, top)), "S");
    }
}

/// Corners are in the order that viewers use: top left, top right, bottom left, bottom right.
fn list_quadrilaterals(annotation: Node) -> Vec<[f64; 8]> {
    annotation.get("QuadPoints").list_numbers().as_chunks().0.to_vec()
}

/// `coordinates` alternates x and y.
fn draw_polyline(content: &mut Content, coordinates: &[f64], paint_operator: &str) {
    let [first_point, other_points @ ..] = coordinates.as_chunks::<2>().0 else { return };
    content.append(first_point, "m");
    for point in other_points {
        content.append(point, "l");
    }
    content.append(&[], paint_operator);
}

fn list_corners([left, bottom, right, top]: [f64; 4]) -> [f64; 8] {
    [left, bottom, right, bottom, right, top, left, top]
}

fn approximate_ellipse([left, bottom, right, top]: [f64; 4]) -> Vec<f64> {
    let compute_point = |index: u32| {
        let (sine, cosine) = (TAU * f64::from(index) / f64::from(ELLIPSE_SEGMENT_COUNT)).sin_cos();
        [left + (right - left) * (1.0 + cosine) / 2.0, bottom + (top - bottom) * (1.0 + sine) / 2.0]
    };
    (0..ELLIPSE_SEGMENT_COUNT).flat_map(compute_point).collect()
}
