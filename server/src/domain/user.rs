//! What a person states at registration.

use chrono::{Datelike, NaiveDate};

use super::input::{InputRefusal, extract_digits, normalize_line};
use crate::text_enum::define_text_enum;

const MAX_NAME_LENGTH: usize = 120;
const NATIONAL_ID_LENGTH: usize = 16;
const MIN_BIRTH_YEAR: i32 = 1900;

define_text_enum! {
    pub enum KycStatus {
        None,
        Pending,
        Verified,
        Rejected,
    }
}

pub fn normalize_name(input: &str) -> Result<String, InputRefusal> {
    let name = normalize_line(input, MAX_NAME_LENGTH)?;
    if name.chars().any(char::is_alphabetic) { Ok(name) } else { Err(InputRefusal::InvalidName) }
}

/// Returns the 16 digits. The embedded birth date and region are not checked, because the
/// registry keeps a number valid when either changes.
pub fn normalize_national_id(input: &str) -> Result<String, InputRefusal> {
    extract_digits(input, NATIONAL_ID_LENGTH).ok_or(InputRefusal::InvalidNationalId)
}

/// Hides the middle eight digits of a normalized national ID, which hold the birth date.
pub fn mask_national_id(national_id: &str) -> String {
    format!("{} •••• •••• {}", &national_id[..4], &national_id[12..])
}

pub fn check_date_of_birth(
    date_of_birth: NaiveDate,
    today: NaiveDate,
) -> Result<NaiveDate, InputRefusal> {
    if date_of_birth.year() >= MIN_BIRTH_YEAR && date_of_birth < today {
        Ok(date_of_birth)
    } else {
        Err(InputRefusal::InvalidDateOfBirth)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_real_names_unchanged() {
        let long_name = "Raden Ajeng Kartini ".repeat(3) + "Adhiningrat";
        for name in [
            "Sukarni",
            "Siti Nur'aini",
            "Siti Nur’aini",
            "Dr. Ir. H. Budi Santoso, S.T., M.M.",
            "Nguyễn Thị Ánh",
            &long_name,
        ] {
            assert_eq!(normalize_name(name).as_deref(), Ok(name));
        }
    }

    #[test]
    fn refuses_a_name_without_letters() {
        assert_eq!(normalize_name("1234"), Err(InputRefusal::InvalidName));
    }

    #[test]
    fn drops_separators_from_a_national_id() {
        for input in ["9273 0145 0890 0004", "92.73.01.450890.0004"] {
            assert_eq!(normalize_national_id(input).as_deref(), Ok("9273014508900004"));
        }
    }

    #[test]
    fn refuses_a_national_id_of_15_or_17_digits() {
        for input in ["327301450890000", "32730145089000041"] {
            assert_eq!(normalize_national_id(input), Err(InputRefusal::InvalidNationalId));
        }
    }

    #[test]
    fn masks_the_birth_date_in_a_national_id() {
        assert_eq!(mask_national_id("3273014508900004"), "3273 •••• •••• 0004");
    }

    #[test]
    fn refuses_a_date_of_birth_in_the_future() {
        let today = NaiveDate::from_ymd_opt(2027, 1, 10).unwrap();

        let result = check_date_of_birth(today.succ_opt().unwrap(), today);

        assert_eq!(result, Err(InputRefusal::InvalidDateOfBirth));
    }
}
