//! Field names, which record whose box a field is and what it shows:
//! `Absah_<signer id>_<number>_signature` or `Absah_<signer id>_<number>_date`.

use super::FieldType;

/// Starts the name of every field that is created for a signer.
pub const FIELD_NAME_PREFIX: &str = "Absah_";

/// Returns whether `signer_id` can be part of a name. It must not hold the separator, or the
/// period that PDF reserves for the field hierarchy.
pub fn is_valid_signer_id(signer_id: &str) -> bool {
    !signer_id.is_empty()
        && signer_id.bytes().all(|byte| byte.is_ascii_alphanumeric() || byte == b'-')
}

pub fn format_field_name(signer_id: &str, number: usize, field_type: FieldType) -> String {
    let suffix = match field_type {
        FieldType::Signature => "signature",
        FieldType::Date => "date",
    };
    format!("{FIELD_NAME_PREFIX}{signer_id}_{number}_{suffix}")
}

/// Returns the signer id and the type that `name` records, or `None` for another product's field.
pub fn parse_field_name(name: &str) -> Option<(&str, FieldType)> {
    let (signer_id, rest) = name.strip_prefix(FIELD_NAME_PREFIX)?.split_once('_')?;
    match rest.split_once('_')? {
        (_, "signature") => Some((signer_id, FieldType::Signature)),
        (_, "date") => Some((signer_id, FieldType::Date)),
        _ => None,
    }
}
