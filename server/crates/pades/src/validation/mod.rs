//! Validation of any provider's signatures. It uses only the file and the trust store.

mod byte_range;
mod integrity;
mod modification;
mod permissions;
mod report;
mod signature;
mod verdict;

use std::collections::HashSet;

use absah_pki::{TrustStore, ValidationData};
use chrono::{DateTime, Utc};

use self::integrity::{read_validation_data, verify_signatures};
pub(crate) use self::modification::check_analyzable_when_signed;
pub use self::report::*;
pub(crate) use self::signature::FieldSignature;
use self::signature::{SignatureDictionary, find_signatures, scan_signatures};
pub use self::verdict::*;
use crate::reader::{Reader, View, has_encrypt_key};
use crate::signing::FIELD_NAME_PREFIX;
use crate::{Error, MAX_VERIFY_SIZE_BYTES, Refusal, Result, VERIFY_LIMITS};

/// Validates every signature and document timestamp in `bytes`, as of `now`.
///
/// # Errors
/// A `Refusal` when the file is not a PDF, is encrypted or exceeds a limit. A malformed file is
/// not an error: it gets a verdict.
pub fn validate(
    bytes: &[u8],
    trust_store: &TrustStore,
    now: DateTime<Utc>,
) -> std::result::Result<Validation, Refusal> {
    if bytes.len() > MAX_VERIFY_SIZE_BYTES {
        return Err(Refusal::FileTooLarge { max_size_bytes: MAX_VERIFY_SIZE_BYTES });
    }
    match validate_file(bytes, &Reader::open(bytes), trust_store, now) {
        Ok((validation, _)) => Ok(validation),
        Err(error) => Err(Refusal::from_error(&error, bytes, VERIFY_LIMITS)),
    }
}

/// Validates `bytes`, for which `Reader::open` returned `reader`.
///
/// The second result has the field signature behind each of `Validation::signatures`, and is empty
/// when the file's structure does not lead to them.
pub(crate) fn validate_file(
    bytes: &[u8],
    reader: &Result<Reader>,
    trust_store: &TrustStore,
    now: DateTime<Utc>,
) -> Result<(Validation, Vec<FieldSignature>)> {
    let structure = reader.as_ref().map_err(Error::clone).and_then(|reader| {
        reader.latest_view().list_pages()?;
        Ok((reader, find_signatures(reader)?))
    });
    let (signatures, diagnostic) = match structure {
        Ok((reader, signatures)) if !signatures.is_empty() => {
            return Ok((validate_structure(reader, &signatures, trust_store, now)?, signatures));
        }
        Ok(_) => {
            // A dictionary whose range no longer fits is debris from flattening a signed file.
            let mut signatures = scan_signatures(bytes, 0)?;
            signatures.retain(|signature| signature.byte_range.is_some());
            (signatures, "no form field leads to the signature".to_owned())
        }
        Err(Error::Malformed(_)) if reader.is_err() && has_encrypt_key(bytes) => {
            return Err(Error::Encrypted);
        }
        Err(Error::Malformed(message)) => (scan_signatures(bytes, 0)?, message),
        Err(error) => return Err(error),
    };
    Ok((validate_scanned_signatures(bytes, &signatures, diagnostic, trust_store, now)?, Vec::new()))
}

fn validate_structure(
    reader: &Reader,
    signatures: &[FieldSignature],
    trust_store: &TrustStore,
    now: DateTime<Utc>,
) -> Result<Validation> {
    let view = reader.latest_view();
    let dictionaries: Vec<_> = signatures.iter().map(|signature| &signature.dictionary).collect();
    let validation_data = read_validation_data(view)?;
    let mut results =
        verify_signatures(reader.bytes(), &dictionaries, trust_store, &validation_data, now)?;
    let history = modification::analyze_updates(reader, signatures)?;
    for (result, signature) in results.iter_mut().zip(signatures) {
        (result.modification_level, result.modified_field_names) =
            history.summarize_after(signature.revision_index);
    }
    Ok(Validation {
        signatures: results,
        empty_field_count: count_empty_fields(view, signatures),
        is_damaged_when_signed: history.is_damaged_when_signed,
        diagnostic: history.diagnostic,
        validated_at: now,
    })
}

/// Without a structure to analyze, nothing outside a signature's own range can be explained.
fn validate_scanned_signatures(
    bytes: &[u8],
    signatures: &[SignatureDictionary],
    diagnostic: String,
    trust_store: &TrustStore,
    now: DateTime<Utc>,
) -> Result<Validation> {
    let dictionaries: Vec<_> = signatures.iter().collect();
    let mut results =
        verify_signatures(bytes, &dictionaries, trust_store, &ValidationData::default(), now)?;
    let is_damaged_when_signed = signatures.iter().zip(&results).any(|(signature, result)| {
        signature.covers_whole_file(bytes) && result.integrity != Integrity::Broken
    });
    if !is_damaged_when_signed {
        for result in &mut results {
            result.modification_level = ModificationLevel::Disallowed;
        }
    }
    Ok(Validation {
        diagnostic: (!results.is_empty()).then_some(diagnostic),
        signatures: results,
        empty_field_count: 0,
        is_damaged_when_signed,
        validated_at: now,
    })
}

/// A timestamp does not sign a field, since anyone can obtain one.
fn count_empty_fields(view: View, signatures: &[FieldSignature]) -> usize {
    let signed_ids: HashSet<_> = signatures
        .iter()
        .filter(|signature| !signature.dictionary.is_timestamp())
        .flat_map(|signature| &signature.field_ids)
        .collect();
    // When the fields cannot be listed, modification analysis has already failed the file.
    let fields = view.list_fields().unwrap_or_default();
    fields
        .iter()
        .filter(|field| field.is_signature_field() && field.name.starts_with(FIELD_NAME_PREFIX))
        .filter(|field| !signed_ids.contains(&field.id))
        .count()
}
