//! Tells a stamp from an overlay, for a field that is added after a signature. An overlay could
//! hide what earlier signers approved, so validation reports it as a modification.

use std::collections::HashMap;

use crate::Placement;

/// The widgets of one signature are not a stamp when they take more of a page than this.
const MAX_STAMP_PAGE_FRACTION: f64 = 0.25;
/// A widget that covers more of a filled field than this hides it.
const MAX_COVERED_FIELD_FRACTION: f64 = 0.5;
/// Exceeds the rounding of a `/Rect` that is written and read back, as a fraction of the page.
const ROUNDING_MARGIN: f64 = 1e-5;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Overlay {
    TooLarge,
    CoversFilledField,
}

/// Returns why validation would report a box at `placement` on a signed upload, whose filled
/// fields are at `filled_placements`.
pub fn find_overlay(placement: &Placement, filled_placements: &[Placement]) -> Option<Overlay> {
    let widened = [Placement {
        page_number: placement.page_number,
        x: placement.x - ROUNDING_MARGIN,
        y: placement.y - ROUNDING_MARGIN,
        width: placement.width + 2.0 * ROUNDING_MARGIN,
        height: placement.height + 2.0 * ROUNDING_MARGIN,
    }];
    if exceeds_stamp_area(&widened) {
        Some(Overlay::TooLarge)
    } else {
        covers_filled_field(&widened, filled_placements).then_some(Overlay::CoversFilledField)
    }
}

/// `placements` are the widgets of one signature.
pub(crate) fn exceeds_stamp_area<'a>(placements: impl IntoIterator<Item = &'a Placement>) -> bool {
    let mut areas_by_page: HashMap<u32, f64> = HashMap::new();
    for placement in placements {
        *areas_by_page.entry(placement.page_number).or_default() +=
            placement.width * placement.height;
    }
    areas_by_page.into_values().any(|area| area > MAX_STAMP_PAGE_FRACTION)
}

pub(crate) fn covers_filled_field(
    placements: &[Placement],
    filled_placements: &[Placement],
) -> bool {
    placements.iter().any(|placement| {
        (filled_placements.iter())
            .any(|filled| get_covered_fraction(filled, placement) > MAX_COVERED_FIELD_FRACTION)
    })
}

/// Returns the fraction of the area of `lower` that `upper` covers.
fn get_covered_fraction(lower: &Placement, upper: &Placement) -> f64 {
    if lower.page_number != upper.page_number {
        return 0.0;
    }
    let width = (lower.x + lower.width).min(upper.x + upper.width) - lower.x.max(upper.x);
    let height = (lower.y + lower.height).min(upper.y + upper.height) - lower.y.max(upper.y);
    width.max(0.0) * height.max(0.0) / (lower.width * lower.height)
}
