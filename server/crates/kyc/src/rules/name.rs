use unicode_normalization::UnicodeNormalization;

use crate::{
    report::{Outcome, Reason, Scores},
    thresholds::Thresholds,
};

/// A name earns one allowed edit for each this many letters: "Ani" and "Adi" are different people.
const LETTER_COUNT_PER_EDIT: usize = 7;

/// Only listed titles and degrees are ignored. The registered name goes into the certificate, so
/// ignoring arbitrary text would let it carry a second name that the card does not confirm.
const TITLES: [&str; 12] =
    ["APT", "DR", "DRA", "DRG", "DRH", "DRS", "H", "HJ", "IR", "KH", "NS", "PROF"];
const DEGREES: [&str; 44] = [
    "AMD", "BA", "BSC", "LC", "LLM", "MA", "MAG", "MBA", "MENG", "MH", "MHUM", "MKES", "MKN",
    "MKOM", "MM", "MPD", "MSC", "MSI", "MT", "PHD", "SAG", "SAK", "SE", "SFARM", "SH", "SHUM",
    "SIKOM", "SIP", "SKED", "SKEP", "SKM", "SKOM", "SM", "SP", "SPD", "SPDI", "SPSI", "SPT", "SS",
    "SSI", "SSN", "SSOS", "SST", "ST",
];

/// Passes when one of the card's `readings` is within a few edits of `registered_name`, ignoring
/// case, diacritics, spaces, punctuation, titles and degrees.
pub fn judge_name(
    readings: &[String],
    registered_name: &str,
    thresholds: &Thresholds,
    scores: &mut Scores,
) -> Outcome {
    let expected = extract_letters(&remove_titles(registered_name));
    let edit_counts = readings.iter().flat_map(|reading| {
        // OCR can lose the punctuation that marks a title, so the whole texts are compared too.
        [
            strsim::levenshtein(&expected, &extract_letters(&remove_titles(reading))),
            strsim::levenshtein(&extract_letters(registered_name), &extract_letters(reading)),
        ]
    });
    let Some(edit_count) = edit_counts.min() else {
        return Outcome::Rejected(Reason::NameUnreadable);
    };
    scores.insert("name_edit_count".to_owned(), edit_count as f32);
    let allowed_edit_count =
        (expected.chars().count() / LETTER_COUNT_PER_EDIT).min(thresholds.max_name_edit_count);
    if edit_count <= allowed_edit_count {
        Outcome::Passed
    } else {
        Outcome::Rejected(Reason::NameMismatch)
    }
}

/// Returns the letters and digits of `text`, in capitals and without diacritics.
fn extract_letters(text: &str) -> String {
    text.nfkd()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_uppercase)
        .collect()
}

/// Removes leading titles and trailing degrees, but never the last remaining word.
fn remove_titles(name: &str) -> String {
    let is_listed = |word: &str, list: &[&str]| list.contains(&extract_letters(word).as_str());

    let mut words: Vec<&str> = name.split([' ', ',']).filter(|word| !word.is_empty()).collect();
    while words.len() > 1 && words.last().is_some_and(|word| is_listed(word, &DEGREES)) {
        words.pop();
    }
    // A title's period may be all that separates it from the name: "H.BUDI".
    let mut parts: Vec<&str> =
        words.iter().flat_map(|word| word.split('.')).filter(|part| !part.is_empty()).collect();
    while parts.len() > 1 && is_listed(parts[0], &TITLES) {
        parts.remove(0);
    }
    parts.join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    const MISMATCH: Outcome = Outcome::Rejected(Reason::NameMismatch);

    fn judge(card_name: &str, registered_name: &str) -> Outcome {
        let readings = [card_name.to_owned()];
        judge_name(&readings, registered_name, &Thresholds::default(), &mut Scores::new())
    }

    #[test]
    fn ignores_case_spaces_and_apostrophes() {
        assert_eq!(judge("SITINUR'AINI", "Siti Nur’aini"), Outcome::Passed);
    }

    #[test]
    fn ignores_diacritics() {
        assert_eq!(judge("NGUYEN THI ANH", "Nguyễn Thị Ánh"), Outcome::Passed);
    }

    #[test]
    fn ignores_registered_titles_and_degrees() {
        assert_eq!(judge("BUDI SANTOSO", "Dr. Ir. H. Budi Santoso, S.T., M.M."), Outcome::Passed);
    }

    #[test]
    fn ignores_titles_and_degrees_on_the_card() {
        assert_eq!(judge("HJ.SUKARNI,S.PD", "Sukarni"), Outcome::Passed);
    }

    #[test]
    fn long_name_tolerates_two_edits() {
        assert_eq!(judge("AGUS R1ZKY PERC0BAAN", "Agus Rizky Percobaan"), Outcome::Passed);
    }

    #[test]
    fn long_name_does_not_tolerate_three_edits() {
        assert_eq!(judge("AGU5 R1ZKY PERC0BAAN", "Agus Rizky Percobaan"), MISMATCH);
    }

    #[test]
    fn short_name_must_match_exactly() {
        assert_eq!(judge("ANI", "Adi"), MISMATCH);
    }

    #[test]
    fn second_name_after_a_comma_is_not_a_degree() {
        assert_eq!(judge("BUDI SANTOSO", "Budi Santoso, Dewi Lestari"), MISMATCH);
    }

    #[test]
    fn text_in_another_script_is_not_ignored() {
        assert_eq!(judge("BUDI SANTOSO", "Budi Santoso Иванов"), MISMATCH);
    }

    #[test]
    fn card_without_a_name_is_unreadable() {
        let outcome = judge_name(&[], "Sukarni", &Thresholds::default(), &mut Scores::new());

        assert_eq!(outcome, Outcome::Rejected(Reason::NameUnreadable));
    }
}
