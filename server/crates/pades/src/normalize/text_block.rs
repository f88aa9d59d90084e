//! Variable text (ISO 32000-2 §12.7.4.3), for appearances that a file leaves to the viewer.

use lopdf::Object;
use lopdf::content::Content as ParsedContent;

use super::node::Node;
use crate::appearance::{Content, TextForms};
use crate::drawing::fonts::Typeface;
use crate::drawing::text::{CAP_HEIGHT, find_unsupported_character, wrap_text};
use crate::writer::ObjectStore;
use crate::{Error, Result};

/// The size of multi-line text whose `/DA` asks for automatic sizing.
const DEFAULT_FONT_SIZE: f64 = 12.0;
/// The distance between baselines, in ems.
const LINE_HEIGHT: f64 = 1.2;
/// How far letters reach below the baseline, in ems.
const DESCENDER_DEPTH: f64 = 0.22;
/// The factor by which text that overflows its box shrinks at each attempt.
const SHRINK_FACTOR: f64 = 0.9;

/// The parts of `/DA` and `/Q` that apply to outlines.
pub struct TextStyle {
    /// `None` asks for automatic sizing.
    font_size: Option<f64>,
    /// One, three or four components.
    color: Vec<f64>,
    /// The share of the free width that lies left of a line.
    alignment: f64,
}

impl TextStyle {
    pub fn parse(default_appearance: Node, quadding: Node) -> Self {
        let alignment = quadding.to_integer().clamp(0, 2) as f64 / 2.0;
        let mut style = Self { font_size: None, color: vec![0.0], alignment };
        let content = ParsedContent::decode(default_appearance.object.as_str().unwrap_or_default());
        for operation in content.map(|content| content.operations).unwrap_or_default() {
            let mut numbers = operation.operands.iter().flat_map(Object::as_float_f64);
            match operation.operator.as_str() {
                "Tf" => style.font_size = numbers.find(|size| size.is_finite() && *size > 0.0),
                "g" | "rg" | "k" => style.color = numbers.collect(),
                _ => {}
            }
        }
        style
    }

    pub fn center(self) -> Self {
        Self { alignment: 0.5, ..self }
    }
}

/// A content stream that can hold text. Text shrinks until it fits its box, so no value is cut off.
pub struct Canvas<'a> {
    pub content: Content,
    pub store: &'a mut dyn ObjectStore,
    text_forms: &'a mut TextForms,
}

impl<'a> Canvas<'a> {
    pub fn new(store: &'a mut dyn ObjectStore, text_forms: &'a mut TextForms) -> Self {
        Self { content: Content::default(), store, text_forms }
    }

    /// Sets the fill color from gray, RGB or CMYK `components`. Returns false for any other count,
    /// which means transparent.
    pub fn set_fill_color(&mut self, components: &[f64]) -> bool {
        self.set_color(components, ["g", "rg", "k"])
    }

    /// Like `set_fill_color`, for strokes.
    pub fn set_stroke_color(&mut self, components: &[f64]) -> bool {
        self.set_color(components, ["G", "RG", "K"])
    }

    fn set_color(&mut self, components: &[f64], [gray, rgb, cmyk]: [&str; 3]) -> bool {
        match components.len() {
            1 => self.content.append(components, gray),
            3 => self.content.append(components, rgb),
            4 => self.content.append(components, cmyk),
            _ => return false,
        }
        true
    }

    /// Draws `text` on one line, vertically centered in `area`.
    pub fn draw_line(&mut self, text: &str, area: [f64; 4], style: &TextStyle) -> Result<()> {
        if text.is_empty() {
            return Ok(());
        }
        check_characters(text)?;
        let [left, bottom, right, top] = area;
        let form = self.text_forms.get_form(self.store, text);
        let max_font_size = f64::min(top - bottom, (right - left) / form.width);
        let automatic_size = (top - bottom) / LINE_HEIGHT;
        let font_size = style.font_size.unwrap_or(automatic_size).min(max_font_size);
        let x = left + style.alignment * (right - left - form.width * font_size);
        let centered_baseline = (bottom + top - CAP_HEIGHT * font_size) / 2.0;
        let y = centered_baseline.max(bottom + DESCENDER_DEPTH * font_size);
        self.set_fill_color(&style.color);
        form.draw(&mut self.content, x, y, font_size);
        Ok(())
    }

    /// Draws `text` wrapped, from the top of `area`, which must not be empty.
    pub fn draw_paragraphs(&mut self, text: &str, area: [f64; 4], style: &TextStyle) -> Result<()> {
        let [left, bottom, right, mut top] = area;
        let mut font_size = style.font_size.unwrap_or(DEFAULT_FONT_SIZE).min(top - bottom);
        let lines = loop {
            let lines = wrap_text(text, Typeface::Sans, (right - left) / font_size);
            if lines.len() as f64 * LINE_HEIGHT * font_size <= top - bottom {
                break lines;
            }
            font_size *= SHRINK_FACTOR;
        };
        let style = TextStyle { font_size: Some(font_size), color: style.color.clone(), ..*style };
        for line in lines {
            let line_bottom = top - LINE_HEIGHT * font_size;
            self.draw_line(&line, [left, line_bottom, right, top], &style)?;
            top = line_bottom;
        }
        Ok(())
    }
}

/// A replacement character would change a value that people are about to sign.
fn check_characters(text: &str) -> Result<()> {
    match find_unsupported_character(text, Typeface::Sans) {
        Some(character) => {
            Err(Error::malformed(format!("annotation has no appearance for {character:?}")))
        }
        None => Ok(()),
    }
}

/// Returns `area` shrunk by `margin` on each side, but to no less than half of its size.
pub fn inset_area([left, bottom, right, top]: [f64; 4], margin: f64) -> [f64; 4] {
    let margin = margin.min(f64::min(right - left, top - bottom) / 4.0);
    [left + margin, bottom + margin, right - margin, top - margin]
}
