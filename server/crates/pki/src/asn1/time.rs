//! UTCTime and GeneralizedTime.

use chrono::{DateTime, Datelike, NaiveDate, TimeDelta, Timelike, Utc};

use super::{DecodeError, Element, Reader, encode_element, tag};

/// Encodes `time` in whole seconds.
pub fn encode_generalized_time(time: DateTime<Utc>) -> Vec<u8> {
    encode_element(tag::GENERALIZED_TIME, &[format_time(time).as_bytes()])
}

/// Encodes the `Time` of a certificate or CRL (RFC 5280 §4.1.2.5).
pub fn encode_time(time: DateTime<Utc>) -> Vec<u8> {
    if (1950..2050).contains(&time.year()) {
        encode_element(tag::UTC_TIME, &[&format_time(time).as_bytes()[2..]])
    } else {
        encode_generalized_time(time)
    }
}

fn format_time(time: DateTime<Utc>) -> String {
    let (year, month, day) = (time.year(), time.month(), time.day());
    let (hour, minute, second) = (time.hour(), time.minute(), time.second());
    format!("{year:04}{month:02}{day:02}{hour:02}{minute:02}{second:02}Z")
}

impl Element<'_> {
    /// Decodes either time type. Fractional seconds are dropped.
    pub fn to_time(self) -> Result<DateTime<Utc>, DecodeError> {
        parse_time(self.tag, self.content).ok_or(DecodeError::InvalidValue("time"))
    }
}

impl Reader<'_> {
    pub fn read_time(&mut self) -> Result<DateTime<Utc>, DecodeError> {
        self.read_any()?.to_time()
    }

    pub fn read_optional_time(&mut self) -> Result<Option<DateTime<Utc>>, DecodeError> {
        let element = match self.read_optional(tag::UTC_TIME)? {
            Some(element) => Some(element),
            None => self.read_optional(tag::GENERALIZED_TIME)?,
        };
        element.map(Element::to_time).transpose()
    }
}

fn parse_time(time_tag: u8, mut text: &[u8]) -> Option<DateTime<Utc>> {
    let text = &mut text;
    let year = match time_tag {
        tag::UTC_TIME => {
            read_digits(text, 2).map(|year| year + if year < 50 { 2000 } else { 1900 })
        }
        tag::GENERALIZED_TIME => read_digits(text, 4),
        _ => None,
    }?;
    let date = NaiveDate::from_ymd_opt(year as i32, read_digits(text, 2)?, read_digits(text, 2)?)?;
    let (hour, minute) = (read_digits(text, 2)?, read_digits(text, 2)?);
    let local_time = date.and_hms_opt(hour, minute, read_digits(text, 2).unwrap_or(0))?;
    if let [b'.' | b',', fraction @ ..] = *text {
        *text = &fraction[fraction.iter().take_while(|byte| byte.is_ascii_digit()).count()..];
    }
    Some(local_time.and_utc() - parse_utc_offset(text)?)
}

fn parse_utc_offset(text: &[u8]) -> Option<TimeDelta> {
    match text {
        b"Z" => Some(TimeDelta::zero()),
        [sign @ (b'+' | b'-'), digits @ ..] if digits.len() == 4 => {
            let value = i64::from(read_digits(&mut &*digits, 4)?);
            let offset = TimeDelta::minutes(value / 100 * 60 + value % 100);
            Some(if *sign == b'+' { offset } else { -offset })
        }
        _ => None,
    }
}

/// Consumes `count` decimal digits, or nothing if `text` does not start with that many.
fn read_digits(text: &mut &[u8], count: usize) -> Option<u32> {
    let (digits, remaining) = text.split_at_checked(count)?;
    let value = digits
        .iter()
        .try_fold(0, |value, &digit| Some(value * 10 + char::from(digit).to_digit(10)?))?;
    *text = remaining;
    Some(value)
}
