//! Contacts: lower-case e-mail addresses and E.164 mobile numbers.

use phonenumber::{Mode, Type, country, metadata};

use super::input::{InputRefusal, clean_line};
use crate::text_enum::define_text_enum;

/// RFC 5321 §4.5.3.1.3, less the angle brackets.
const MAX_CONTACT_LENGTH: usize = 254;

define_text_enum! {
    pub enum Channel {
        Email,
        Sms,
    }
}

/// Returns how a message reaches the normalized `contact`.
pub fn get_channel(contact: &str) -> Channel {
    if contact.contains('@') { Channel::Email } else { Channel::Sms }
}

/// Accepts an e-mail address or a phone number. A number without a country code is Indonesian.
pub fn normalize_contact(input: &str) -> Result<String, InputRefusal> {
    if input.contains('@') {
        normalize_email(input)
    } else if input.chars().any(char::is_alphabetic) || !input.chars().any(char::is_numeric) {
        Err(InputRefusal::InvalidContact)
    } else {
        normalize_phone(input)
    }
}

pub fn normalize_email(input: &str) -> Result<String, InputRefusal> {
    let email = clean_line(input).to_lowercase();
    let address: lettre::Address = email.parse().map_err(|_| InputRefusal::InvalidEmail)?;
    let has_public_domain = matches!(url::Host::parse(address.domain()), Ok(url::Host::Domain(_)))
        && address.domain().trim_matches('.').contains('.');
    if has_public_domain && email.len() <= MAX_CONTACT_LENGTH {
        Ok(email)
    } else {
        Err(InputRefusal::InvalidEmail)
    }
}

pub fn normalize_phone(input: &str) -> Result<String, InputRefusal> {
    let mut compact = clean_line(input);
    compact.retain(|character| {
        !matches!(character, ' ' | '.' | '(' | ')' | '-' | '\u{2010}'..='\u{2015}')
    });
    let digits = compact.strip_prefix('+').unwrap_or(&compact);
    if compact.len() > MAX_CONTACT_LENGTH || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(InputRefusal::InvalidPhone);
    }
    // Every Indonesian mobile number starts with 8, so a leading 62 is the country code.
    let international = match digits.strip_prefix("62") {
        Some(national) => format!("+62{}", national.trim_start_matches('0')),
        None => compact,
    };
    let number = phonenumber::parse(Some(country::Id::ID), international)
        .ok()
        .filter(phonenumber::is_valid)
        .ok_or(InputRefusal::InvalidPhone)?;
    match number.number_type(&metadata::DATABASE) {
        Type::Mobile | Type::FixedLineOrMobile => Ok(number.format().mode(Mode::E164).to_string()),
        Type::FixedLine => Err(InputRefusal::LandlineNotSupported),
        _ => Err(InputRefusal::InvalidPhone),
    }
}

/// Hides most of the normalized `contact`: `b•••@example.com`, `+62•••7890`.
pub fn mask_contact(contact: &str) -> String {
    match contact.rsplit_once('@') {
        Some((name, domain)) => format!("{}•••@{domain}", name.chars().take(1).collect::<String>()),
        None => format!("{}•••{}", &contact[..3], &contact[contact.len() - 4..]),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_every_spelling_of_an_indonesian_number() {
        for input in [
            "081234567890",
            "0812-3456-7890",
            "0812 3456 7890",
            "81234567890",
            "6281234567890",
            "+62 0812 3456 7890",
            "(+62) 812 3456 7890",
            "0812\u{00A0}3456\u{202F}7890",
            "\u{202A}+62 812\u{2011}3456\u{2011}7890\u{202C}",
        ] {
            assert_eq!(normalize_contact(input).as_deref(), Ok("+6281234567890"), "{input:?}");
        }
    }

    #[test]
    fn accepts_mobile_numbers_of_9_to_12_digits() {
        for input in ["+62811234567", "+628123456789", "+6281234567890", "+62895123456789"] {
            assert_eq!(normalize_contact(input).as_deref(), Ok(input));
        }
    }

    #[test]
    fn accepts_a_foreign_mobile_number() {
        assert_eq!(normalize_contact("+65 8123 4567").as_deref(), Ok("+6581234567"));
    }

    #[test]
    fn refuses_a_landline() {
        assert_eq!(normalize_contact("021 5550123"), Err(InputRefusal::LandlineNotSupported));
    }

    #[test]
    fn trims_and_lowers_an_email_address() {
        let contact = normalize_contact(" Budi.Santoso@Example.COM ");

        assert_eq!(contact.as_deref(), Ok("budi.santoso@example.com"));
    }

    #[test]
    fn refuses_malformed_email_addresses() {
        for input in [
            "budi@",
            "budi@gmail",
            "budi santoso@example.com",
            "budi@[127.0.0.1]",
            "a@b.c\r\nBcc: x",
        ] {
            assert_eq!(normalize_contact(input), Err(InputRefusal::InvalidEmail), "{input:?}");
        }
    }

    #[test]
    fn refuses_a_name() {
        assert_eq!(normalize_contact("Budi"), Err(InputRefusal::InvalidContact));
    }

    #[test]
    fn masks_both_kinds_of_contact() {
        assert_eq!(mask_contact("budi@example.com"), "b•••@example.com");
        assert_eq!(mask_contact("+6281234567890"), "+62•••7890");
    }
}
