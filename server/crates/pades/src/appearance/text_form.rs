//! Lines of text as form XObjects that need no installed font.

use std::collections::{BTreeMap, HashMap};
use std::sync::{Mutex, PoisonError};

use lopdf::{Dictionary, Object, ObjectId, Stream, dictionary};

use super::{Content, convert_to_array};
use crate::drawing::fonts::{OUTLINE_UNITS_PER_EM, Typeface};
use crate::drawing::text::{TextLine, iterate_printable_characters};
use crate::writer::{ObjectStore, compress_stream};

const BLANK_FONT_NAME: &str = "Blank";
/// The advance of the blank font's only glyph, in ems.
const BLANK_GLYPH_WIDTH: f64 = 0.5;

/// The path operators of each glyph that was drawn, by font address and glyph id. The embedded
/// fonts bound its size.
static GLYPH_PATHS: Mutex<BTreeMap<(usize, u32), Content>> = Mutex::new(BTreeMap::new());
/// The compressed line of each label that was drawn. The locales bound its size.
static LABEL_LINES: Mutex<BTreeMap<String, OutlinedLine>> = Mutex::new(BTreeMap::new());

/// A line that is painted in the current fill color.
#[derive(Clone, Copy)]
pub struct TextForm {
    id: ObjectId,
    /// The advance width, in ems.
    pub width: f64,
}

impl TextForm {
    /// Paints the line with its baseline starting at (`x`, `y`).
    pub fn draw(self, content: &mut Content, x: f64, y: f64, font_size: f64) {
        content.draw_form(self.id, [font_size, 0.0, 0.0, font_size, x, y]);
    }
}

/// A shaped line whose form XObject is not stored yet.
#[derive(Clone)]
struct OutlinedLine {
    form: Stream,
    /// The advance width, in ems.
    width: f64,
}

impl OutlinedLine {
    /// Outlines cannot be searched or read aloud, so a blank glyph is stretched over them and
    /// carries `text` as `/ActualText` (ISO 32000-2 §14.9.4).
    fn new(text: &str) -> Self {
        let line = TextLine::shape(text, Typeface::Sans);
        let em = f64::from(OUTLINE_UNITS_PER_EM);
        let width = line.get_width();
        let mut content = Content::default();
        fill_glyphs(&mut content, &line);
        if !content.is_empty() {
            let actual_text: String = iterate_printable_characters(text).collect();
            let properties = dictionary! { "ActualText" => lopdf::text_string(&actual_text) };
            content.append_operand(&"Span".into());
            content.append_operand(&properties.into());
            content.append(&[], "BDC BT");
            content.append_operand(&BLANK_FONT_NAME.into());
            content.append(&[1.0], "Tf");
            content.append(&[width * em / BLANK_GLYPH_WIDTH, 0.0, 0.0, -em, 0.0, 0.0], "Tm");
            content.append(&[], "( ) Tj ET EMC");
        }
        let bounding_box = [-em, -2.0 * em, (width + 1.0) * em, em];
        let form = content.into_form(bounding_box, [1.0 / em, 0.0, 0.0, -1.0 / em, 0.0, 0.0]);
        Self { form, width }
    }
}

/// Writes each distinct line to one object store once.
#[derive(Default)]
pub struct TextForms {
    forms: HashMap<String, TextForm>,
    blank_font_id: Option<ObjectId>,
}

impl TextForms {
    /// Returns the form of `text`, and adds it to `store` on first use.
    pub fn get_form(&mut self, store: &mut dyn ObjectStore, text: &str) -> TextForm {
        self.get_or_add_form(store, text, || OutlinedLine::new(text))
    }

    /// Like `get_form`, for one of the product's few fixed texts. The process keeps its form, which
    /// makes it worth compressing.
    pub fn get_label_form(&mut self, store: &mut dyn ObjectStore, label: &str) -> TextForm {
        self.get_or_add_form(store, label, || {
            let mut lines = LABEL_LINES.lock().unwrap_or_else(PoisonError::into_inner);
            let line = lines.entry(label.to_owned()).or_insert_with(|| {
                let mut line = OutlinedLine::new(label);
                compress_stream(&mut line.form);
                line
            });
            line.clone()
        })
    }

    fn get_or_add_form(
        &mut self,
        store: &mut dyn ObjectStore,
        text: &str,
        create_line: impl FnOnce() -> OutlinedLine,
    ) -> TextForm {
        if let Some(&form) = self.forms.get(text) {
            return form;
        }
        let OutlinedLine { mut form, width } = create_line();
        let font_id = *self.blank_font_id.get_or_insert_with(|| add_blank_font(store));
        form.dict
            .set("Resources", dictionary! { "Font" => dictionary! { BLANK_FONT_NAME => font_id } });
        let form = TextForm { id: store.add_object(form.into()), width };
        self.forms.insert(text.to_owned(), form);
        form
    }
}

fn fill_glyphs(content: &mut Content, line: &TextLine) {
    let mut glyph_paths = GLYPH_PATHS.lock().unwrap_or_else(PoisonError::into_inner);
    for (font, glyph_id, [x, y]) in line.list_glyph_origins() {
        let path = glyph_paths.entry((font.data.as_ptr().addr(), glyph_id)).or_insert_with(|| {
            let mut path = Content::default();
            path.append_path(&font.create_glyph_outline(glyph_id));
            path
        });
        if !path.is_empty() {
            content.append(&[], "q");
            content.append_integers([1, 0, 0, 1, x, y], "cm");
            content.append_content(path);
            content.append(&[], "f Q");
        }
    }
}

/// Adds a Type 3 font whose only glyph is a space.
fn add_blank_font(store: &mut dyn ObjectStore) -> ObjectId {
    let width = BLANK_GLYPH_WIDTH * 1000.0;
    let glyph = Stream::new(Dictionary::new(), format!("{width} 0 0 0 0 0 d1").into_bytes());
    let glyph_id = store.add_object(glyph.into());
    store.add_object(Object::Dictionary(dictionary! {
        "Type" => "Font",
        "Subtype" => "Type3",
        "FontBBox" => convert_to_array(&[0.0, -200.0, width, 800.0]),
        "FontMatrix" => convert_to_array(&[0.001, 0.0, 0.0, 0.001, 0.0, 0.0]),
        "CharProcs" => dictionary! { "space" => glyph_id },
        "Encoding" => dictionary! { "Differences" => vec![32.into(), "space".into()] },
        "FirstChar" => 32,
        "LastChar" => 32,
        "Widths" => convert_to_array(&[width]),
    }))
}
