use image::RgbImage;
use rten_tensor::Tensor;

use super::geometry::{Point, Region};

const CHANNEL_COUNT: usize = 3;
/// The most samples along each axis of one output pixel.
const MAX_SUPERSAMPLING_FACTOR: f32 = 4.0;

/// How a network expects its pixels: channel `c` is `(rgb[order[c]] - mean[c]) / deviation[c]`.
pub struct PixelFormat {
    pub order: [usize; CHANNEL_COUNT],
    pub mean: [f32; CHANNEL_COUNT],
    pub deviation: [f32; CHANNEL_COUNT],
}

impl PixelFormat {
    pub const RGB: [usize; CHANNEL_COUNT] = [0, 1, 2];
    pub const BGR: [usize; CHANNEL_COUNT] = [2, 1, 0];
}

/// Resamples `region` to an NCHW tensor of `width` by `height` pixels. Pixels outside the image
/// are black. A reduction averages several samples for each pixel, to prevent aliasing.
pub fn sample_region(
    image: &RgbImage,
    region: Region,
    (width, height): (usize, usize),
    format: &PixelFormat,
) -> Tensor<f32> {
    let factor =
        (region.height / height as f32).round().clamp(1.0, MAX_SUPERSAMPLING_FACTOR) as usize;
    let column_step = Point::new(region.width / (width * factor) as f32, 0.0).rotate(region.angle);
    let row_step = Point::new(0.0, region.height / (height * factor) as f32).rotate(region.angle);
    let origin = region.map_to_image(Point::default()) + (column_step + row_step) * 0.5;

    let mut sums = vec![[0.0; CHANNEL_COUNT]; width * height];
    for row in 0..height * factor {
        let row_origin = origin + row_step * row as f32;
        for (pixel_index, sum) in sums[row / factor * width..][..width].iter_mut().enumerate() {
            for column in pixel_index * factor..(pixel_index + 1) * factor {
                add_bilinear_sample(sum, image, row_origin + column_step * column as f32);
            }
        }
    }

    let sample_count = (factor * factor) as f32;
    let mut values = Vec::with_capacity(CHANNEL_COUNT * sums.len());
    for channel in 0..CHANNEL_COUNT {
        values.extend(sums.iter().map(|sum| {
            (sum[format.order[channel]] / sample_count - format.mean[channel])
                / format.deviation[channel]
        }));
    }
    Tensor::from_data(&[1, CHANNEL_COUNT, height, width], values)
}

fn add_bilinear_sample(sum: &mut [f32; CHANNEL_COUNT], image: &RgbImage, point: Point) {
    let (width, height) = (image.width() as usize, image.height() as usize);
    if !((0.0..width as f32).contains(&point.x) && (0.0..height as f32).contains(&point.y)) {
        return;
    }
    // A pixel's value lies at its center.
    let (x, y) = ((point.x - 0.5).max(0.0), (point.y - 0.5).max(0.0));
    let (left, top) = (x as usize, y as usize);
    let (right, bottom) = ((left + 1).min(width - 1), (top + 1).min(height - 1));
    let (right_weight, bottom_weight) = (x - left as f32, y - top as f32);
    for (row, row_weight) in [(top, 1.0 - bottom_weight), (bottom, bottom_weight)] {
        for (column, column_weight) in [(left, 1.0 - right_weight), (right, right_weight)] {
            let pixel = &image.as_raw()[(row * width + column) * CHANNEL_COUNT..][..CHANNEL_COUNT];
            for channel in 0..CHANNEL_COUNT {
                sum[channel] += f32::from(pixel[channel]) * row_weight * column_weight;
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use image::Rgb;
    use rten_tensor::prelude::*;

    use super::*;

    const RAW: PixelFormat =
        PixelFormat { order: PixelFormat::RGB, mean: [0.0; 3], deviation: [1.0; 3] };

    #[test]
    fn reorders_and_normalizes_channels() {
        let image = RgbImage::from_pixel(1, 1, Rgb([10, 20, 30]));
        let format = PixelFormat { order: PixelFormat::BGR, mean: [10.0; 3], deviation: [2.0; 3] };

        let tensor = sample_region(&image, Region::from_image(&image), (1, 1), &format);

        assert_eq!(tensor.to_vec(), [10.0, 5.0, 0.0]);
    }

    #[test]
    fn reduction_averages_all_pixels() {
        let image = RgbImage::from_fn(4, 4, |x, _| Rgb([if x == 0 { 200 } else { 0 }; 3]));

        let tensor = sample_region(&image, Region::from_image(&image), (1, 1), &RAW);

        assert_eq!(tensor.to_vec(), [50.0; 3]);
    }

    #[test]
    fn pixels_outside_the_image_are_black() {
        let image = RgbImage::from_pixel(1, 1, Rgb([90; 3]));
        let region = Region { width: 3.0, ..Region::from_image(&image) };

        let tensor = sample_region(&image, region, (3, 1), &RAW);

        assert_eq!(tensor.to_vec()[..3], [0.0, 90.0, 0.0]);
    }
}
