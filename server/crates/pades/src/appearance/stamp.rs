//! What a signer's boxes show once they have signed.

use lopdf::ObjectId;

use super::stamp_layout::{Area, MIN_CAPTION_FONT_SIZE, StampLayout, compute_date_font_size};
use super::{Content, TextForms};
use crate::drawing::color;
use crate::drawing::fonts::Typeface;
use crate::drawing::qr_code::QrCode;
use crate::drawing::text::{CAP_HEIGHT, TextLine};
use crate::geometry::IDENTITY_MATRIX;
use crate::writer::{ObjectStore, compress_stream};
use crate::{Result, SignatureImage};

/// The distance between caption baselines, in ems.
const LINE_HEIGHT: f64 = 1.25;
/// The distance from the bottom of a caption line to its baseline, in ems.
const BASELINE_HEIGHT: f64 = 0.25;
/// Several times a usual image. Compressing a larger one keeps a file within the size that can be
/// verified, whatever its signers draw.
const MAX_UNCOMPRESSED_IMAGE_SIZE_BYTES: usize = 128 * 1024;

/// The content of one signer's boxes. The texts are already localized.
#[derive(Debug, Clone, Copy)]
pub struct Stamp<'a> {
    pub image: &'a SignatureImage,
    /// The first caption line, such as "Ditandatangani secara elektronik". It is one of a few fixed
    /// texts, which are cached.
    pub label: &'a str,
    pub signer_name: &'a str,
    /// The signing time with its zone.
    pub time_text: &'a str,
    /// What a date box shows.
    pub date_text: &'a str,
    /// What the QR code opens.
    pub status_url: &'a str,
}

impl Stamp<'_> {
    /// Returns the name and the time as one line.
    pub(crate) fn format_attribution(&self) -> String {
        format!("{} · {}", self.signer_name, self.time_text)
    }
}

/// Paints the boxes of one stamp. The image, the QR code and each text line are stored once and
/// shared, so a further box adds only a few operators.
pub struct StampPainter<'a> {
    stamp: Stamp<'a>,
    text_forms: TextForms,
    image_id: Option<ObjectId>,
    qr_code_id: Option<ObjectId>,
}

impl<'a> StampPainter<'a> {
    pub fn new(stamp: Stamp<'a>) -> Self {
        Self { stamp, text_forms: TextForms::default(), image_id: None, qr_code_id: None }
    }

    /// Paints a signature box of `width` by `height` points.
    ///
    /// # Errors
    /// `InvalidInput` when `status_url` does not fit a QR code.
    pub fn paint_signature(
        &mut self,
        store: &mut dyn ObjectStore,
        width: f64,
        height: f64,
    ) -> Result<Content> {
        let layout = StampLayout::compute(width, height);
        let mut content = Content::default();
        if let Some(Area { x, y, width: side, .. }) = layout.qr_code {
            content.draw_form(self.get_qr_code_id(store)?, [side, 0.0, 0.0, side, x, y]);
        }
        let body = layout.body;
        let caption_height = layout
            .caption_font_size
            .map_or(0.0, |font_size| self.draw_caption(store, &mut content, body, font_size));

        let free_height = body.height - caption_height;
        let image_width = f64::from(self.stamp.image.width());
        let image_height = f64::from(self.stamp.image.height());
        let scale = f64::min(body.width / image_width, free_height / image_height);
        let indent = match layout.caption_font_size {
            Some(_) => 0.0,
            None => (body.width - image_width * scale) / 2.0,
        };
        let top = body.y + caption_height + f64::midpoint(free_height, image_height * scale);
        content
            .draw_form(self.get_image_id(store), [scale, 0.0, 0.0, -scale, body.x + indent, top]);
        Ok(content)
    }

    /// Paints a date box of `width` by `height` points.
    pub fn paint_date(&mut self, store: &mut dyn ObjectStore, width: f64, height: f64) -> Content {
        let text = self.text_forms.get_form(store, self.stamp.date_text);
        let font_size = compute_date_font_size(width, height, text.width);
        let x = (width - text.width * font_size) / 2.0;
        let mut content = Content::default();
        content.set_fill_color(color::FOREGROUND);
        text.draw(&mut content, x, (height - CAP_HEIGHT * font_size) / 2.0, font_size);
        content
    }

    /// Draws the caption at the bottom of `area`, and returns its height. A line that is too wide
    /// shrinks; it is never cut off.
    fn draw_caption(
        &mut self,
        store: &mut dyn ObjectStore,
        content: &mut Content,
        area: Area,
        font_size: f64,
    ) -> f64 {
        let attribution = self.stamp.format_attribution();
        let attribution_width = TextLine::shape(&attribution, Typeface::Sans).get_width();
        let texts = if attribution_width * MIN_CAPTION_FONT_SIZE <= area.width {
            vec![attribution.as_str()]
        } else {
            vec![self.stamp.signer_name, self.stamp.time_text]
        };
        let label = self.text_forms.get_label_form(store, self.stamp.label);
        let mut lines = vec![(label, color::FOREGROUND_MUTED)];
        lines.extend(
            texts.iter().map(|text| (self.text_forms.get_form(store, text), color::FOREGROUND)),
        );
        let mut height = 0.0;
        for (text, color) in lines.into_iter().rev() {
            let baseline = area.y + height + BASELINE_HEIGHT * font_size;
            content.set_fill_color(color);
            text.draw(content, area.x, baseline, font_size.min(area.width / text.width));
            height += LINE_HEIGHT * font_size;
        }
        height
    }

    /// The form uses the image's own coordinates, in which y points down.
    fn get_image_id(&mut self, store: &mut dyn ObjectStore) -> ObjectId {
        let image = self.stamp.image;
        *self.image_id.get_or_insert_with(|| {
            let mut content = Content::default();
            if let Some(stroke_width) = image.stroke_width() {
                content.set_stroke_color(color::SIGNATURE_INK);
                content.append(&[stroke_width.into()], "w 1 J 1 j");
                content.append_path(image.path());
                content.append(&[], "S");
            } else {
                content.set_fill_color(color::SIGNATURE_INK);
                content.append_path(image.path());
                content.append(&[], "f");
            }
            let bounding_box = [0.0, 0.0, image.width().into(), image.height().into()];
            let mut form = content.into_form(bounding_box, IDENTITY_MATRIX);
            if form.content.len() > MAX_UNCOMPRESSED_IMAGE_SIZE_BYTES {
                compress_stream(&mut form);
            }
            store.add_object(form.into())
        })
    }

    /// The form fills the unit square.
    fn get_qr_code_id(&mut self, store: &mut dyn ObjectStore) -> Result<ObjectId> {
        if let Some(id) = self.qr_code_id {
            return Ok(id);
        }
        let QrCode { runs, size } = QrCode::encode(self.stamp.status_url)?;
        let mut content = Content::default();
        content.set_fill_color(color::WHITE);
        content.append(&[0.0, 0.0, size, size], "re f");
        content.set_fill_color(color::FOREGROUND);
        for [left, top, width] in runs {
            content.append_integers([left, top, width, 1], "re");
        }
        content.append(&[], "f");
        let matrix = [1.0 / size, 0.0, 0.0, -1.0 / size, 0.0, 1.0];
        let form = content.into_form([0.0, 0.0, size, size], matrix);
        Ok(*self.qr_code_id.insert(store.add_object(form.into())))
    }
}
