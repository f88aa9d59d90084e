//! Locates the card's fields by content, so the photo needs no rectifying: the number is the line
//! with many digits, the name is the next value below it, and the portrait lies to its right.

use std::{f32::consts::PI, path::Path};

use image::RgbImage;
use rayon::prelude::*;

use super::{
    line_detector::LineDetector,
    line_recognizer::{Charset, LineRecognizer, RecognizedCharacter},
};
use crate::{
    error::{InferenceError, ModelError},
    imaging::{Point, Region},
};

/// The number is the card's largest text, so only this many of the largest lines are read.
const MAX_NUMBER_CANDIDATE_COUNT: usize = 10;
const MIN_NUMBER_DIGIT_COUNT: usize = 12;
/// The number's wide typeface is recognized best when it is compressed.
const NUMBER_WIDTH_FACTORS: [f32; 3] = [0.5, 0.6, 0.7];
/// The name and its continuation, each of which may have a label detected as a separate line.
const NAME_CANDIDATE_COUNT: usize = 4;
const MIN_VALUE_LETTER_COUNT: usize = 3;
const NAME_LABEL: &str = "Nama";
const YEAR_DIGIT_COUNT: usize = 4;
/// The portrait's offset from the number line's center, and the side of the area around it, in
/// widths of that line. They suit a line with or without its label.
const PORTRAIT_OFFSET: Point = Point::new(0.75, 0.3);
const PORTRAIT_AREA_SIDE: f32 = 0.8;

/// One attempt at reading the number.
#[derive(Clone, Debug)]
pub struct NumberReading {
    pub digits: String,
    /// The probability of the least certain digit.
    pub confidence: f32,
}

pub struct CardText {
    /// The square of the photo in which the card's layout puts the portrait.
    pub portrait_area: Region,
    pub number_readings: Vec<NumberReading>,
    /// The name's line, then that line joined with the next if it may be a continuation.
    pub name_readings: Vec<String>,
}

pub struct CardReader {
    detector: LineDetector,
    recognizer: LineRecognizer,
}

impl CardReader {
    pub fn load(model_directory: &Path) -> Result<Self, ModelError> {
        Ok(Self {
            detector: LineDetector::load(model_directory)?,
            recognizer: LineRecognizer::load(model_directory)?,
        })
    }

    /// Reads a card at any rotation. Returns `None` if no line looks like a national ID.
    /// `resolution` is the long side, in pixels, at which lines are detected.
    pub fn read_card(
        &self,
        image: &RgbImage,
        resolution: f32,
    ) -> Result<Option<CardText>, InferenceError> {
        let mut lines = self.detector.detect_lines(image, resolution)?;
        lines.sort_by(|first, second| second.area().total_cmp(&first.area()));
        let Some(number_line) = self.find_number_line(image, &lines)? else { return Ok(None) };

        let number_readings = NUMBER_WIDTH_FACTORS
            .par_iter()
            .map(|&factor| self.read_number(image, number_line, factor))
            .collect::<Result<_, _>>()?;
        let texts: Vec<String> = list_lines_below(number_line, &lines)
            .into_par_iter()
            .take(NAME_CANDIDATE_COUNT)
            .map(|line| self.read_text(image, line))
            .collect::<Result<_, _>>()?;
        let name_readings = extract_name_readings(&texts);
        let portrait_area = locate_portrait_area(number_line);
        Ok(Some(CardText { portrait_area, number_readings, name_readings }))
    }

    fn find_number_line(
        &self,
        image: &RgbImage,
        lines: &[Region],
    ) -> Result<Option<Region>, InferenceError> {
        for &line in lines.iter().take(MAX_NUMBER_CANDIDATE_COUNT) {
            let line = orient_by_layout(line, lines);
            let text = self.read_text(image, line)?;
            if text.chars().filter(char::is_ascii_digit).count() >= MIN_NUMBER_DIGIT_COUNT {
                return Ok(Some(line));
            }
        }
        Ok(None)
    }

    fn read_text(&self, image: &RgbImage, line: Region) -> Result<String, InferenceError> {
        let characters = self.recognizer.recognize_line(image, line, 1.0, Charset::Ascii)?;
        Ok(characters.iter().map(|character| character.value).collect())
    }

    fn read_number(
        &self,
        image: &RgbImage,
        line: Region,
        width_factor: f32,
    ) -> Result<NumberReading, InferenceError> {
        let characters =
            self.recognizer.recognize_line(image, line, width_factor, Charset::Digits)?;
        Ok(extract_number(&characters))
    }
}

fn locate_portrait_area(number_line: Region) -> Region {
    let Region { center, width, angle, .. } = number_line;
    let side = PORTRAIT_AREA_SIDE * width;
    Region {
        center: center + (PORTRAIT_OFFSET * width).rotate(angle),
        width: side,
        height: side,
        angle,
    }
}

/// Returns how far `line` lies below `reference`, in the reference's own orientation.
fn compute_vertical_offset(reference: Region, line: &Region) -> f32 {
    (line.center - reference.center).rotate(-reference.angle).y
}

fn flip_line(line: Region) -> Region {
    Region { angle: line.angle + PI, ..line }
}

/// Orients `line` as if it were the number, which has the header above it and all fields below.
fn orient_by_layout(line: Region, lines: &[Region]) -> Region {
    let flipped = flip_line(line);
    let count_lines_below = |reference| list_lines_below(reference, lines).len();
    if count_lines_below(line) >= count_lines_below(flipped) { line } else { flipped }
}

/// Returns the lines below `reference`, the nearest first, each in the reference's orientation.
fn list_lines_below(reference: Region, lines: &[Region]) -> Vec<Region> {
    let mut lines: Vec<Region> = lines
        .iter()
        .filter(|line| compute_vertical_offset(reference, line) > reference.height / 2.0)
        .map(
            |&line| if (line.angle - reference.angle).cos() < 0.0 { flip_line(line) } else { line },
        )
        .collect();
    lines.sort_by(|first, second| {
        compute_vertical_offset(reference, first)
            .total_cmp(&compute_vertical_offset(reference, second))
    });
    lines
}

/// Takes the longest run of digits, which leaves out the label.
fn extract_number(characters: &[RecognizedCharacter]) -> NumberReading {
    let runs = characters.split(|character| !character.value.is_ascii_digit());
    let digits = runs.max_by_key(|run| run.len()).unwrap_or_default();
    NumberReading {
        digits: digits.iter().map(|digit| digit.value).collect(),
        confidence: digits.iter().map(|digit| digit.probability).reduce(f32::min).unwrap_or(0.0),
    }
}

/// `texts` are the lines below the number. Values are in capitals, and labels are not.
fn extract_name_readings(texts: &[String]) -> Vec<String> {
    let mut values = texts
        .iter()
        .map(|text| text.rsplit_once(':').map_or(text.as_str(), |(_, value)| value))
        .map(|value| value.trim().trim_start_matches(NAME_LABEL).trim())
        .filter(|value| {
            let capital_count = value.chars().filter(char::is_ascii_uppercase).count();
            let lowercase_count = value.chars().filter(char::is_ascii_lowercase).count();
            capital_count >= MIN_VALUE_LETTER_COUNT && capital_count > lowercase_count
        })
        // The field after the name holds the date of birth.
        .take_while(|value| value.chars().filter(char::is_ascii_digit).count() < YEAR_DIGIT_COUNT);
    match (values.next(), values.next()) {
        (Some(first), Some(second)) => vec![first.to_owned(), format!("{first} {second}")],
        (first, _) => first.into_iter().map(str::to_owned).collect(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_line(y: f32) -> Region {
        Region { center: Point::new(0.0, y), width: 200.0, height: 10.0, angle: 0.0 }
    }

    fn extract_names(texts: &[&str]) -> Vec<String> {
        extract_name_readings(&texts.iter().map(|&text| text.to_owned()).collect::<Vec<_>>())
    }

    #[test]
    fn number_line_is_flipped_when_most_lines_lie_above_it() {
        let lines = [20.0, 0.0, -20.0, -40.0, -60.0].map(build_line);

        assert_eq!(orient_by_layout(lines[1], &lines).angle, PI);
    }

    #[test]
    fn number_excludes_the_label_and_has_its_weakest_digit_confidence() {
        let characters = [(':', 0.1), ('1', 0.2), (':', 0.3), ('3', 0.9), ('2', 0.7)]
            .map(|(value, probability)| RecognizedCharacter { value, probability });

        let reading = extract_number(&characters);

        assert_eq!((reading.digits.as_str(), reading.confidence), ("32", 0.7));
    }

    #[test]
    fn name_excludes_labels_and_the_birth_field() {
        let names = extract_names(&["Nama", ": BUDI", "Tempat/Tgl Lahir", ": BOGOR, 05-08-1990"]);

        assert_eq!(names, ["BUDI"]);
    }

    #[test]
    fn wrapped_name_is_also_read_joined() {
        let names = extract_names(&["Nama : RADEN AYU", "KARTINI"]);

        assert_eq!(names, ["RADEN AYU", "RADEN AYU KARTINI"]);
    }
}
