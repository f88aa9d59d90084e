//! The proportions of a stamp. The app's overlay follows the same rules.
//!
//! Lengths are points of the displayed box, with the origin at its bottom left.

const PADDING_RATIO: f64 = 0.06;
const MIN_CAPTIONED_SIZE: (f64, f64) = (90.0, 32.0);
const MIN_QR_CODE_SIDE: f64 = 32.0;
const MAX_QR_CODE_SIDE: f64 = 72.0;
const MAX_QR_CODE_WIDTH_RATIO: f64 = 0.3;
const CAPTION_HEIGHT_RATIO: f64 = 0.1;
pub const MIN_CAPTION_FONT_SIZE: f64 = 4.5;
const MAX_CAPTION_FONT_SIZE: f64 = 7.0;
const DATE_HEIGHT_RATIO: f64 = 0.6;
const MAX_DATE_FONT_SIZE: f64 = 12.0;

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Area {
    pub x: f64,
    pub y: f64,
    pub width: f64,
    pub height: f64,
}

#[derive(Debug, PartialEq)]
pub struct StampLayout {
    /// `None` when the box has no room for a code that a phone can scan.
    pub qr_code: Option<Area>,
    /// Holds the signature image above the caption.
    pub body: Area,
    /// `None` when the box has no room for a caption.
    pub caption_font_size: Option<f64>,
}

impl StampLayout {
    pub fn compute(width: f64, height: f64) -> Self {
        let padding = compute_padding(width, height);
        let inner_height = height - 2.0 * padding;
        let has_caption = width >= MIN_CAPTIONED_SIZE.0 && height >= MIN_CAPTIONED_SIZE.1;
        let side = inner_height.min(MAX_QR_CODE_WIDTH_RATIO * width).min(MAX_QR_CODE_SIDE);
        let qr_code = (has_caption && side >= MIN_QR_CODE_SIDE).then_some(Area {
            x: padding,
            y: (height - side) / 2.0,
            width: side,
            height: side,
        });
        let x = qr_code.map_or(padding, |area| area.width + 2.0 * padding);
        let font_size =
            (CAPTION_HEIGHT_RATIO * height).clamp(MIN_CAPTION_FONT_SIZE, MAX_CAPTION_FONT_SIZE);
        Self {
            qr_code,
            body: Area { x, y: padding, width: width - padding - x, height: inner_height },
            caption_font_size: has_caption.then_some(font_size),
        }
    }
}

/// Returns the font size at which a date of `text_width` ems fits a box.
pub fn compute_date_font_size(width: f64, height: f64, text_width: f64) -> f64 {
    let inner_width = width - 2.0 * compute_padding(width, height);
    (DATE_HEIGHT_RATIO * height).min(MAX_DATE_FONT_SIZE).min(inner_width / text_width)
}

fn compute_padding(width: f64, height: f64) -> f64 {
    PADDING_RATIO * width.min(height)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn shows_qr_code_and_caption_in_usual_box() {
        let layout = StampLayout::compute(200.0, 50.0);

        assert_eq!(layout.qr_code, Some(Area { x: 3.0, y: 3.0, width: 44.0, height: 44.0 }));
        assert_eq!(layout.body, Area { x: 50.0, y: 3.0, width: 147.0, height: 44.0 });
        assert_eq!(layout.caption_font_size, Some(5.0));
    }

    #[test]
    fn omits_qr_code_in_narrow_box() {
        let layout = StampLayout::compute(100.0, 50.0);

        assert_eq!((layout.qr_code, layout.caption_font_size), (None, Some(5.0)));
    }

    #[test]
    fn shows_only_signature_in_small_box() {
        let layout = StampLayout::compute(200.0, 30.0);

        assert_eq!((layout.qr_code, layout.caption_font_size), (None, None));
    }

    #[test]
    fn shrinks_date_to_box_width() {
        assert_eq!(compute_date_font_size(56.0, 50.0, 10.0), 5.0);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn areas_stay_inside_box_without_overlap(width in 0.1..2000.0, height in 0.1..2000.0) {
            let StampLayout { qr_code, body, .. } = StampLayout::compute(width, height);

            for area in qr_code.into_iter().chain([body]) {
                prop_assert!(area.x > 0.0 && area.width > 0.0 && area.x + area.width < width);
                prop_assert!(area.y > 0.0 && area.height > 0.0 && area.y + area.height < height);
            }
            prop_assert!(qr_code.is_none_or(|area| area.x + area.width < body.x));
        }
    }
}
