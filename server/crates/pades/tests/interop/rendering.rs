//! Pages as pdftoppm displays them.

use std::path::Path;
use std::process::Command;

use absah_pades::Placement;

use crate::tools::read_output;

/// A smaller difference in gray level is anti-aliasing.
pub const VISIBLE_DIFFERENCE: u8 = 48;

/// A position as fractions of the displayed page.
pub type Position = (f64, f64);

pub struct PageImage {
    pub width: usize,
    pub height: usize,
    pub gray_levels: Vec<u8>,
}

impl PageImage {
    /// Renders a page with `longer_side` pixels on its longer side.
    pub fn render(path: &Path, page_number: u32, longer_side: u32) -> Self {
        let arguments =
            format!("-gray -cropbox -f {page_number} -l {page_number} -scale-to {longer_side}");
        let output = read_output(Command::new("pdftoppm").args(arguments.split(' ')).arg(path));
        // PGM: "P5", the width, the height and the maximum level, then one byte per pixel.
        let parts: Vec<_> = output.splitn(5, u8::is_ascii_whitespace).collect();
        let [width, height] =
            [1, 2].map(|index| str::from_utf8(parts[index]).unwrap().parse().unwrap());
        Self { width, height, gray_levels: parts[4].to_vec() }
    }

    /// Returns the centers of the pixels whose gray level is at least `min_difference` from `other`.
    pub fn find_differences(&self, other: &Self, min_difference: u8) -> Vec<Position> {
        assert_eq!((self.width, self.height), (other.width, other.height));
        let locate_pixel = |index: usize| {
            let (column, row) = ((index % self.width) as f64, (index / self.width) as f64);
            ((column + 0.5) / self.width as f64, (row + 0.5) / self.height as f64)
        };
        std::iter::zip(&self.gray_levels, &other.gray_levels)
            .enumerate()
            .filter(|(_, (a, b))| a.abs_diff(**b) >= min_difference)
            .map(|(index, _)| locate_pixel(index))
            .collect()
    }
}

/// Returns whether `position` is in `placement`, enlarged by the fraction `margin` of the page.
pub fn is_inside(&(x, y): &Position, placement: &Placement, margin: f64) -> bool {
    (placement.x - margin..=placement.x + placement.width + margin).contains(&x)
        && (placement.y - margin..=placement.y + placement.height + margin).contains(&y)
}

/// Returns the left, top, right and bottom of `positions`, which must not be empty.
pub fn compute_bounds(positions: &[Position]) -> [f64; 4] {
    let bounds = positions.iter().map(|&(x, y)| [x, y, x, y]);
    bounds
        .reduce(|a, b| [a[0].min(b[0]), a[1].min(b[1]), a[2].max(b[2]), a[3].max(b[3])])
        .expect("the area has ink")
}
