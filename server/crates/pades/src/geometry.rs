//! Conversion between fractions of the displayed page and PDF user space.

use serde::{Deserialize, Serialize};

pub const IDENTITY_MATRIX: [f64; 6] = [1.0, 0.0, 0.0, 1.0, 0.0, 0.0];
/// Tolerance for fractions that a client computed in floating point.
const FRACTION_TOLERANCE: f64 = 1e-6;

/// A rectangle on a page as it is displayed. `x`, `y`, `width` and `height` are fractions of the
/// displayed page size, with the origin at the top left.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct Placement {
    /// Starts at 1.
    pub page_number: u32,
    pub x: f64,
    pub y: f64,
    pub width: f64,
    pub height: f64,
}

impl Placement {
    /// Returns whether the rectangle has an area and lies inside the page. False for NaN.
    pub fn is_within_page(&self) -> bool {
        let is_valid_span = |start: f64, length: f64| {
            start >= -FRACTION_TOLERANCE
                && length > FRACTION_TOLERANCE
                && start + length <= 1.0 + FRACTION_TOLERANCE
        };
        is_valid_span(self.x, self.width) && is_valid_span(self.y, self.height)
    }
}

/// A clockwise `/Rotate` value (ISO 32000-2 §7.7.3.3).
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Rotation {
    None,
    Quarter,
    Half,
    ThreeQuarters,
}

impl Rotation {
    /// Reads any multiple of 90. Other values give no rotation, as they do in viewers.
    pub fn from_degrees(degrees: i64) -> Self {
        match degrees.rem_euclid(360) {
            90 => Self::Quarter,
            180 => Self::Half,
            270 => Self::ThreeQuarters,
            _ => Self::None,
        }
    }

    /// Returns 0, 90, 180 or 270.
    pub fn to_degrees(self) -> i64 {
        self as i64 * 90
    }

    /// Returns the form matrix that keeps an appearance upright under this rotation.
    pub fn get_upright_matrix(self) -> [f64; 6] {
        match self {
            Self::None => IDENTITY_MATRIX,
            Self::Quarter => [0.0, 1.0, -1.0, 0.0, 0.0, 0.0],
            Self::Half => [-1.0, 0.0, 0.0, -1.0, 0.0, 0.0],
            Self::ThreeQuarters => [0.0, -1.0, 1.0, 0.0, 0.0, 0.0],
        }
    }

    /// Returns `width` and `height` as they are seen after the rotation.
    pub fn rotate_size(self, width: f64, height: f64) -> (f64, f64) {
        match self {
            Self::None | Self::Half => (width, height),
            Self::Quarter | Self::ThreeQuarters => (height, width),
        }
    }
}

/// The visible region, rotation and scale of one page.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct PageGeometry {
    /// Left, bottom, right and top in user space.
    visible_box: [f64; 4],
    rotation: Rotation,
    user_unit: f64,
}

impl PageGeometry {
    /// Combines a page's attributes, after inheritance. Boxes may list their corners in any order.
    ///
    /// The visible region is the intersection of `crop_box` and `media_box` (ISO 32000-2
    /// §14.11.2.1), or `media_box` when that is empty. Returns `None` when `media_box` has no area
    /// or `user_unit` is not a positive number.
    pub fn new(
        media_box: [f64; 4],
        crop_box: Option<[f64; 4]>,
        rotate: i64,
        user_unit: f64,
    ) -> Option<Self> {
        let media_box = normalize_rectangle(media_box);
        if !has_area(media_box) || !user_unit.is_finite() || user_unit <= 0.0 {
            return None;
        }
        let visible_box = crop_box
            .map(|crop_box| intersect_rectangles(normalize_rectangle(crop_box), media_box))
            .filter(|&intersection| has_area(intersection))
            .unwrap_or(media_box);
        Some(Self { visible_box, rotation: Rotation::from_degrees(rotate), user_unit })
    }

    pub fn rotation(&self) -> Rotation {
        self.rotation
    }

    /// Returns the width and height of the displayed page, in points.
    pub fn get_displayed_size(&self) -> (f64, f64) {
        let [left, bottom, right, top] = self.visible_box;
        self.rotation.rotate_size((right - left) * self.user_unit, (top - bottom) * self.user_unit)
    }

    /// Returns `placement` as left, bottom, right and top in user space.
    pub fn convert_to_rectangle(&self, placement: &Placement) -> [f64; 4] {
        let (x1, y1) = self.convert_to_user_point(placement.x, placement.y);
        let (x2, y2) = self
            .convert_to_user_point(placement.x + placement.width, placement.y + placement.height);
        normalize_rectangle([x1, y1, x2, y2])
    }

    /// Returns the part of the user space `rectangle` that is visible, as a placement.
    pub fn convert_to_placement(&self, page_number: u32, rectangle: [f64; 4]) -> Placement {
        let (x1, y1) = self.convert_to_displayed_point(rectangle[0], rectangle[1]);
        let (x2, y2) = self.convert_to_displayed_point(rectangle[2], rectangle[3]);
        let [x, y, right, bottom] = normalize_rectangle([x1, y1, x2, y2]);
        Placement { page_number, x, y, width: right - x, height: bottom - y }
    }

    fn convert_to_user_point(&self, x: f64, y: f64) -> (f64, f64) {
        let (from_left, from_bottom) = match self.rotation {
            Rotation::None => (x, 1.0 - y),
            Rotation::Quarter => (y, x),
            Rotation::Half => (1.0 - x, y),
            Rotation::ThreeQuarters => (1.0 - y, 1.0 - x),
        };
        let [left, bottom, right, top] = self.visible_box;
        (left + from_left * (right - left), bottom + from_bottom * (top - bottom))
    }

    fn convert_to_displayed_point(&self, x: f64, y: f64) -> (f64, f64) {
        let [left, bottom, right, top] = self.visible_box;
        let from_left = ((x - left) / (right - left)).clamp(0.0, 1.0);
        let from_bottom = ((y - bottom) / (top - bottom)).clamp(0.0, 1.0);
        match self.rotation {
            Rotation::None => (from_left, 1.0 - from_bottom),
            Rotation::Quarter => (from_bottom, from_left),
            Rotation::Half => (1.0 - from_left, from_bottom),
            Rotation::ThreeQuarters => (1.0 - from_bottom, 1.0 - from_left),
        }
    }
}

/// Orders two opposite corners as minimum x, minimum y, maximum x and maximum y.
pub(crate) fn normalize_rectangle([x1, y1, x2, y2]: [f64; 4]) -> [f64; 4] {
    [x1.min(x2), y1.min(y2), x1.max(x2), y1.max(y2)]
}

/// Returns whether the normalized `rectangle` is finite, with a positive width and height.
pub(crate) fn has_area(rectangle: [f64; 4]) -> bool {
    let [left, bottom, right, top] = rectangle;
    rectangle.iter().all(|value| value.is_finite()) && right > left && top > bottom
}

fn intersect_rectangles(a: [f64; 4], b: [f64; 4]) -> [f64; 4] {
    [a[0].max(b[0]), a[1].max(b[1]), a[2].min(b[2]), a[3].min(b[3])]
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    const MEDIA_BOX: [f64; 4] = [0.0, 0.0, 400.0, 800.0];
    const TOP_LEFT: Placement =
        Placement { page_number: 1, x: 0.0, y: 0.0, width: 0.25, height: 0.125 };

    #[test]
    fn maps_top_left_corner_at_each_rotation() {
        let rectangles = [0, 90, 180, 270].map(|rotate| {
            PageGeometry::new(MEDIA_BOX, None, rotate, 1.0).unwrap().convert_to_rectangle(&TOP_LEFT)
        });

        assert_eq!(
            rectangles,
            [
                [0.0, 700.0, 100.0, 800.0],
                [0.0, 0.0, 50.0, 200.0],
                [300.0, 0.0, 400.0, 100.0],
                [350.0, 600.0, 400.0, 800.0]
            ]
        );
    }

    #[test]
    fn clips_crop_box_to_media_box() {
        let page = PageGeometry::new(MEDIA_BOX, Some([100.0, -50.0, 900.0, 500.0]), 0, 1.0);

        assert_eq!(page.unwrap().get_displayed_size(), (300.0, 500.0));
    }

    #[test]
    fn ignores_crop_box_outside_media_box() {
        let page = PageGeometry::new(MEDIA_BOX, Some([500.0, 0.0, 600.0, 100.0]), 0, 1.0);

        assert_eq!(page.unwrap().get_displayed_size(), (400.0, 800.0));
    }

    #[test]
    fn applies_user_unit_and_negative_rotation_to_size() {
        let page = PageGeometry::new(MEDIA_BOX, None, -90, 2.0);

        assert_eq!(page.unwrap().get_displayed_size(), (1600.0, 800.0));
    }

    #[test]
    fn rejects_media_box_without_area() {
        assert_eq!(PageGeometry::new([0.0, 0.0, 0.0, 800.0], None, 0, 1.0), None);
    }

    #[test]
    fn rejects_placements_that_leave_the_page() {
        let placements = [
            Placement { x: 0.8, ..TOP_LEFT },
            Placement { y: -0.1, ..TOP_LEFT },
            Placement { width: 0.0, ..TOP_LEFT },
            Placement { height: f64::NAN, ..TOP_LEFT },
        ];

        assert!(!placements.iter().any(Placement::is_within_page));
    }

    prop_compose! {
        fn generate_page()(
            left in -900.0..900.0, bottom in -900.0..900.0,
            width in 50.0..2000.0, height in 50.0..2000.0,
            margin in 0.0..20.0, quarter_count in -4..8_i64, user_unit in 0.5..10.0,
        ) -> PageGeometry {
            let media_box = [left + width, bottom, left, bottom + height];
            let crop_box = [left + margin, bottom + margin, left + width, bottom + height];
            PageGeometry::new(media_box, Some(crop_box), quarter_count * 90, user_unit).unwrap()
        }
    }

    prop_compose! {
        fn generate_placement()(
            x in 0.0..0.5, y in 0.0..0.5, width in 0.01..0.5, height in 0.01..0.5,
        ) -> Placement {
            Placement { page_number: 1, x, y, width, height }
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn placement_survives_round_trip(page in generate_page(), placement in generate_placement()) {
            let result = page.convert_to_placement(1, page.convert_to_rectangle(&placement));

            prop_assert!((result.x - placement.x).abs() < 1e-9);
            prop_assert!((result.y - placement.y).abs() < 1e-9);
            prop_assert!((result.width - placement.width).abs() < 1e-9);
            prop_assert!((result.height - placement.height).abs() < 1e-9);
        }

        #[test]
        fn upright_matrix_points_along_displayed_axes(page in generate_page()) {
            let [a, b, c, d, ..] = page.rotation().get_upright_matrix();
            let (x, y) = page.convert_to_user_point(0.5, 0.5);

            let rightward = page.convert_to_displayed_point(x + a, y + b);
            let upward = page.convert_to_displayed_point(x + c, y + d);

            prop_assert!(rightward.0 > 0.5 + 1e-6 && (rightward.1 - 0.5).abs() < 1e-9);
            prop_assert!(upward.1 < 0.5 - 1e-6 && (upward.0 - 0.5).abs() < 1e-9);
        }
    }
}
