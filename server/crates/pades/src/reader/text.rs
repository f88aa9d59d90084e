//! Text strings and dates (ISO 32000-2 §7.9.2 and §7.9.4).

use chrono::{DateTime, FixedOffset, NaiveDate, Utc};
use lopdf::Object;

use super::lexer::parse_unsigned;

/// Decodes a text string. An invalid one is decoded lossily, so that it can still be displayed.
pub(crate) fn decode_text(bytes: &[u8]) -> String {
    lopdf::decode_text_string(&Object::string_literal(bytes))
        .unwrap_or_else(|_| String::from_utf8_lossy(bytes).into_owned())
}

/// Parses `D:YYYYMMDDHHmmSSOHH'mm`, in which everything after the year is optional.
pub(crate) fn parse_date(bytes: &[u8]) -> Option<DateTime<Utc>> {
    let text = decode_text(bytes).replace('\'', "");
    let text = text.trim_start_matches("D:");
    let (local, zone) = text.split_at(text.find(['+', '-', 'Z']).unwrap_or(text.len()));
    let get_component = |text: &str, start: usize, default: u32| {
        text.as_bytes().get(start..start + 2).map_or(Some(default), parse_unsigned)
    };
    let year = parse_unsigned(local.as_bytes().get(..4)?)?;
    let time =
        NaiveDate::from_ymd_opt(year, get_component(local, 4, 1)?, get_component(local, 6, 1)?)?
            .and_hms_opt(
                get_component(local, 8, 0)?,
                get_component(local, 10, 0)?,
                get_component(local, 12, 0)?,
            )?;
    let offset_seconds =
        (get_component(zone, 1, 0)? * 3600 + get_component(zone, 3, 0)? * 60) as i32;
    let sign = if zone.starts_with('-') { -1 } else { 1 };
    let offset = FixedOffset::east_opt(sign * offset_seconds)?;
    Some(time.and_local_timezone(offset).single()?.to_utc())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_date(text: &str) -> Option<String> {
        parse_date(text.as_bytes()).map(|time| time.to_rfc3339())
    }

    #[test]
    fn applies_time_zone_offset() {
        assert_eq!(format_date("D:20240905181907+07'00'").unwrap(), "2024-09-05T11:19:07+00:00");
        assert_eq!(format_date("D:20240905181907-03'30").unwrap(), "2024-09-05T21:49:07+00:00");
    }

    #[test]
    fn defaults_omitted_components() {
        assert_eq!(format_date("D:2024").unwrap(), "2024-01-01T00:00:00+00:00");
    }

    #[test]
    fn rejects_impossible_date() {
        assert_eq!(format_date("D:20241345"), None);
    }
}
