//! The fonts that are embedded in the binary.
//!
//! The product's typefaces come from the npm packages that the app uses, so both sides draw the
//! same shapes. `npm ci` must therefore run before this crate is compiled.

use std::sync::LazyLock;

use skrifa::charmap::Charmap;
use skrifa::instance::{LocationRef, Size};
use skrifa::{FontRef, MetadataProvider, OutlineGlyphCollection};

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
    pub outlines: OutlineGlyphCollection<'static>,
    pub units_per_em: f32,
    character_map: Charmap<'static>,
}

impl Font {
    fn parse(data: &'static [u8]) -> Self {
        let font = FontRef::new(data).expect("embedded font data is valid TrueType");
        Self {
            data,
            shaping_font: harfrust::Font::new(data, 0).expect("embedded font has index 0"),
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
}
