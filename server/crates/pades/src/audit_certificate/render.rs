//! Conversion of laid-out pages into a PDF with embedded font subsets.

use std::collections::HashMap;

use krilla::color::rgb;
use krilla::geom::{PathBuilder, Point, Transform};
use krilla::metadata::Metadata;
use krilla::page::PageSettings;
use krilla::paint::{Fill, LineCap, LineJoin, Paint, Stroke};
use krilla::surface::Surface;
use krilla::text::{Font, GlyphId, KrillaGlyph};

use super::AuditCertificate;
use super::elements::{Element, Graphic, PAGE_HEIGHT, PAGE_WIDTH};
use super::pagination::PRODUCT_NAME;
use crate::drawing::path::{Path, Segment};
use crate::drawing::text::{TextLine, TextRun};
use crate::{Error, Result};

/// The fonts of one document, by the address of their data.
type FontCache = HashMap<*const u8, Font>;

pub fn render_pages(certificate: &AuditCertificate, pages: Vec<Vec<Element>>) -> Result<Vec<u8>> {
    let mut document = krilla::Document::new();
    document.set_metadata(
        Metadata::new()
            .title(format!("{}: {}", certificate.heading, certificate.document_title))
            .language(certificate.language.clone())
            .producer(PRODUCT_NAME.to_owned()),
    );
    let mut fonts = FontCache::new();
    for elements in pages {
        let settings = PageSettings::from_wh(PAGE_WIDTH as f32, PAGE_HEIGHT as f32);
        let mut page = document.start_page_with(settings.expect("the page size is positive"));
        let mut surface = page.surface();
        for Element { x, y, color: [red, green, blue], graphic } in elements {
            let paint = Paint::from(rgb::Color::new(red, green, blue));
            let origin = Point::from_xy(x as f32, y as f32);
            match graphic {
                Graphic::Text { line, font_size } => {
                    set_paint(&mut surface, paint, None);
                    draw_text(&mut surface, &mut fonts, &line, origin, font_size as f32);
                }
                Graphic::Shape { path, scale, stroke_width } => {
                    set_paint(&mut surface, paint, stroke_width);
                    draw_path(&mut surface, &path, origin, scale as f32);
                }
            }
        }
    }
    document.finish().map_err(|error| Error::InvalidInput(format!("audit certificate: {error:?}")))
}

fn set_paint(surface: &mut Surface, paint: Paint, stroke_width: Option<u32>) {
    surface.set_stroke(stroke_width.map(|width| Stroke {
        paint: paint.clone(),
        width: width as f32,
        line_cap: LineCap::Round,
        line_join: LineJoin::Round,
        ..Stroke::default()
    }));
    surface.set_fill(stroke_width.is_none().then(|| Fill { paint, ..Fill::default() }));
}

fn draw_text(
    surface: &mut Surface,
    fonts: &mut FontCache,
    line: &TextLine,
    mut origin: Point,
    font_size: f32,
) {
    for run in &line.runs {
        let data = run.font.data;
        let font = fonts
            .entry(data.as_ptr())
            .or_insert_with(|| Font::new(data.into(), 0).expect("embedded font data is valid"));
        surface.draw_glyphs(
            origin,
            &convert_glyphs(run),
            font.clone(),
            &run.text,
            font_size,
            false,
        );
        origin.x += run.get_width() * font_size;
    }
}

fn convert_glyphs(run: &TextRun) -> Vec<KrillaGlyph> {
    let clusters = run.glyphs.iter().map(|glyph| glyph.cluster);
    let glyphs = run.glyphs.iter().map(|glyph| {
        let next_cluster = clusters.clone().filter(|&cluster| cluster > glyph.cluster).min();
        KrillaGlyph {
            glyph_id: GlyphId::new(glyph.id),
            text_range: glyph.cluster..next_cluster.unwrap_or(run.text.len()),
            x_advance: glyph.advance,
            x_offset: glyph.x_offset,
            y_offset: glyph.y_offset,
            y_advance: 0.0,
            location: None,
        }
    });
    glyphs.collect()
}

fn draw_path(surface: &mut Surface, path: &Path, origin: Point, scale: f32) {
    let mut builder = PathBuilder::new();
    for segment in &path.segments {
        match *segment {
            Segment::Move([x, y]) => builder.move_to(x as f32, y as f32),
            Segment::Line([x, y]) => builder.line_to(x as f32, y as f32),
            Segment::Quadratic([[x1, y1], [x, y]]) => {
                builder.quad_to(x1 as f32, y1 as f32, x as f32, y as f32);
            }
            Segment::Close => builder.close(),
        }
    }
    if let Some(path) = builder.finish() {
        surface.push_transform(&Transform::from_row(scale, 0.0, 0.0, scale, origin.x, origin.y));
        surface.draw_path(&path);
        surface.pop();
    }
}
