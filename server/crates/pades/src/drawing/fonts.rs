//! The fonts that are embedded in the binary.
//!
//! The product's typefaces come from the npm packages that the app uses, so both sides draw the
//! same shapes. `npm ci` must therefore run before this crate is compiled.

use std::sync::LazyLock;

use harfrust::{Direction, Script, ShapePlan};
use skrifa::charmap::Charmap;
use skrifa::instance::{LocationRef, Size};
use skrifa::outline::OutlinePen;
use skrifa::{FontRef, GlyphId, MetadataProvider, OutlineGlyphCollection};

use super::path::{Path, Point, Segment};

/// The size of one em in the coordinates of an outline.
pub const OUTLINE_UNITS_PER_EM: f32 = 1000.0;

macro_rules! include_app_font {
    ($path:literal) => {
        include_bytes!(concat!("../../../../../node_modules/@expo-google-fonts/", $path))
    };
}

static SANS_MEDIUM: LazyLock<Font> = LazyLock::new(|| {
    Font::parse(include_app_font!("plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf"))
});
static SANS_BOLD: LazyLock<Font> = LazyLock::new(|| {
    Font::parse(include_app_font!("plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf"))
});
static SCRIPT: LazyLock<Font> = LazyLock::new(|| {
    Font::parse(include_app_font!("dancing-script/600SemiBold/DancingScript_600SemiBold.ttf"))
});
static FALLBACK: LazyLock<Font> = LazyLock::new(|| Font::parse(dejavu::sans::regular()));

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Typeface {
    Sans,
    SansBold,
    Script,
}

impl Typeface {
    /// Returns the first font of this typeface that has a glyph for `character`.
    pub fn find_font(self, character: char) -> Option<&'static Font> {
        let primary_font = match self {
            Self::Sans => &SANS_MEDIUM,
            Self::SansBold => &SANS_BOLD,
            Self::Script => &SCRIPT,
        };
        [primary_font, &FALLBACK]
            .into_iter()
            .map(|font| &**font)
            .find(|font| font.has_glyph(character))
    }
}

/// A parsed TrueType font.
pub struct Font {
    pub data: &'static [u8],
    pub shaping_font: harfrust::Font,
    /// For left-to-right Latin text. Building a plan takes longer than shaping a line with it.
    pub latin_plan: ShapePlan,
    pub units_per_em: f32,
    outlines: OutlineGlyphCollection<'static>,
    character_map: Charmap<'static>,
}

impl Font {
    fn parse(data: &'static [u8]) -> Self {
        let font = FontRef::new(data).expect("embedded font data is valid TrueType");
        let shaping_font = harfrust::Font::new(data, 0).expect("embedded font has index 0");
        Self {
            data,
            latin_plan: ShapePlan::new(
                &shaping_font,
                Direction::LeftToRight,
                Some(Script::LATIN),
                None,
                &[],
            ),
            shaping_font,
            outlines: font.outline_glyphs(),
            units_per_em: font
                .metrics(Size::unscaled(), LocationRef::default())
                .units_per_em
                .into(),
            character_map: font.charmap(),
        }
    }

    pub fn has_glyph(&self, character: char) -> bool {
        self.character_map.map(character).is_some()
    }

    /// Returns the outline of a glyph at `OUTLINE_UNITS_PER_EM`, with its origin at (0, 0).
    pub fn create_glyph_outline(&self, glyph_id: u32) -> Path {
        let mut path = Path::default();
        if let Some(outline) = self.outlines.get(GlyphId::new(glyph_id)) {
            outline
                .draw(Size::new(OUTLINE_UNITS_PER_EM), &mut path)
                .expect("embedded fonts have valid outlines");
        }
        path
    }
}

/// In a font, y points up.
fn convert_point(x: f32, y: f32) -> Point {
    [x.round() as i32, -y.round() as i32]
}

impl OutlinePen for Path {
    fn move_to(&mut self, x: f32, y: f32) {
        self.segments.push(Segment::Move(convert_point(x, y)));
    }

    fn line_to(&mut self, x: f32, y: f32) {
        self.segments.push(Segment::Line(convert_point(x, y)));
    }

    fn quad_to(&mut self, control_x: f32, control_y: f32, x: f32, y: f32) {
        let points = [convert_point(control_x, control_y), convert_point(x, y)];
        self.segments.push(Segment::Quadratic(points));
    }

    fn curve_to(&mut self, _: f32, _: f32, _: f32, _: f32, _: f32, _: f32) {
        unreachable!("the embedded fonts are TrueType, whose curves are quadratic");
    }

    fn close(&mut self) {
        self.segments.push(Segment::Close);
    }
}
