//! Dates and times as stamps, mail and the status page show them.

use chrono::{DateTime, Datelike, Utc};
use chrono_tz::{OffsetName, Tz};

use crate::localization::{Locale, Text};

/// Western Indonesian Time, for text whose reader's zone is unknown.
pub const DEFAULT_TIME_ZONE: Tz = Tz::Asia__Jakarta;

/// Returns the date in `zone`, such as "10 Januari 2027".
pub fn format_date(time: DateTime<Utc>, zone: Tz, locale: Locale) -> String {
    let time = time.with_timezone(&zone);
    let month = Text::new("month-name").with("month", time.month()).localize(locale);
    format!("{} {month} {}", time.day(), time.year())
}

/// Returns the time in `zone` with its label, such as "10 Jan 2027 09:29 WIB". A zone outside
/// Indonesia is labelled with its UTC offset, because abbreviations elsewhere are ambiguous.
pub fn format_time(time: DateTime<Utc>, zone: Tz, locale: Locale) -> String {
    let time = time.with_timezone(&zone);
    let month = Text::new("month-name").with("month", time.month()).localize(locale);
    let label = match time.offset().abbreviation() {
        Some(name @ ("WIB" | "WITA" | "WIT" | "UTC")) => name.to_owned(),
        _ => time.format("UTC%:z").to_string(),
    };
    format!("{} {month:.3} {} {label}", time.day(), time.format("%Y %H:%M"))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_late_evening() -> DateTime<Utc> {
        "2027-08-31T16:30:00Z".parse().unwrap()
    }

    #[test]
    fn labels_each_indonesian_zone() {
        let format = |zone| format_time(get_late_evening(), zone, Locale::Id);

        assert_eq!(format(Tz::Asia__Jakarta), "31 Agu 2027 23:30 WIB");
        assert_eq!(format(Tz::Asia__Makassar), "1 Sep 2027 00:30 WITA");
        assert_eq!(format(Tz::Asia__Jayapura), "1 Sep 2027 01:30 WIT");
    }

    #[test]
    fn labels_a_foreign_zone_with_its_offset() {
        let text = format_time(get_late_evening(), Tz::Asia__Kolkata, Locale::En);

        assert_eq!(text, "31 Aug 2027 22:00 UTC+05:30");
    }

    #[test]
    fn takes_the_date_from_the_zone() {
        let format = |zone| format_date(get_late_evening(), zone, Locale::Id);

        assert_eq!(format(Tz::Asia__Jakarta), "31 Agustus 2027");
        assert_eq!(format(Tz::Asia__Makassar), "1 September 2027");
    }
}
