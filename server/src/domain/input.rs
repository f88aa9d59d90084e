//! Cleans text as people type and paste it.

use unicode_normalization::UnicodeNormalization;

use crate::error::define_refusals;

define_refusals! {
    pub enum InputRefusal {
        TextRequired => Invalid,
        TextTooLong { max_length: usize } => Invalid,
        InvalidContact => Invalid,
        InvalidEmail => Invalid,
        InvalidPhone => Invalid,
        LandlineNotSupported => Invalid,
        InvalidName => Invalid,
        InvalidNationalId => Invalid,
        InvalidDateOfBirth => Invalid,
        InvalidPin => Invalid,
        TrivialPin => Invalid,
        InvalidCode => Invalid,
    }
}

/// Direction marks, zero-width spaces and the byte order mark, which arrive with pasted text.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{00AD}' | '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}' | '\u{2066}'..='\u{2069}' | '\u{FEFF}'
    )
}

/// Returns `text` in NFC on one line: each run of white space or control characters is one space.
pub fn clean_line(text: &str) -> String {
    let visible: String = text.nfc().filter(|&character| !is_invisible(character)).collect();
    visible
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Like [`clean_line`], for text that must have 1 to `max_length` characters.
pub fn normalize_line(text: &str, max_length: usize) -> Result<String, InputRefusal> {
    check_length(clean_line(text), max_length)
}

/// Like [`normalize_line`], but keeps the line breaks inside the text.
pub fn normalize_paragraphs(text: &str, max_length: usize) -> Result<String, InputRefusal> {
    let lines: Vec<String> = text.lines().map(clean_line).collect();
    check_length(lines.join("\n").trim().to_owned(), max_length)
}

fn check_length(text: String, max_length: usize) -> Result<String, InputRefusal> {
    match text.chars().count() {
        0 => Err(InputRefusal::TextRequired),
        length if length > max_length => Err(InputRefusal::TextTooLong { max_length }),
        _ => Ok(text),
    }
}

/// Drops spaces, dots and hyphens. Returns `None` unless exactly `digit_count` digits remain.
pub fn extract_digits(text: &str, digit_count: usize) -> Option<String> {
    let digits = clean_line(text).replace([' ', '.', '-'], "");
    (digits.len() == digit_count && digits.bytes().all(|byte| byte.is_ascii_digit()))
        .then_some(digits)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn puts_text_with_breaks_and_nul_on_one_line() {
        assert_eq!(clean_line(" Sewa\r\nRuko\u{0}\u{00A0}2027\u{200E} "), "Sewa Ruko 2027");
    }

    #[test]
    fn keeps_markup_and_emoji_as_text() {
        assert_eq!(clean_line("<b>100%_) \\ 👩‍💼"), "<b>100%_) \\ 👩‍💼");
    }

    #[test]
    fn keeps_inner_line_breaks_of_paragraphs() {
        assert_eq!(normalize_paragraphs("\nOne \r\n\r\nTwo\n", 100).unwrap(), "One\n\nTwo");
    }

    #[test]
    fn refuses_text_of_only_spaces() {
        assert_eq!(normalize_paragraphs("          ", 100), Err(InputRefusal::TextRequired));
    }

    #[test]
    fn counts_length_in_characters() {
        assert!(normalize_line("ễễễ", 3).is_ok());
        assert_eq!(normalize_line("ễễễễ", 3), Err(InputRefusal::TextTooLong { max_length: 3 }));
    }
}
