//! Finds the signatures of a file.

use std::collections::HashSet;

use absah_pki::SignatureFormat;
use chrono::{DateTime, Utc};
use lopdf::{Dictionary, Object, ObjectId};

use super::byte_range::ByteRange;
use super::permissions::Permissions;
use crate::reader::{FormField, Reader, View, get_entry, parse_date, scan_objects_with_key};
use crate::{Error, Limit, MAX_SIGNATURE_COUNT, Result};

/// What a signature dictionary says (ISO 32000-2 §12.8.1).
pub(crate) struct SignatureDictionary {
    /// `None` for a `/SubFilter` that is not supported.
    pub format: Option<SignatureFormat>,
    pub contents: Vec<u8>,
    /// `None` when `/ByteRange` is missing or breaks a rule.
    pub byte_range: Option<ByteRange>,
    /// `/M`.
    pub claimed_time: Option<DateTime<Utc>>,
}

/// A signature that is the value of form fields.
pub(crate) struct FieldSignature {
    pub dictionary: SignatureDictionary,
    /// The first revision that holds the signature.
    pub revision_index: usize,
    /// More than one when a signer shows one signature in several places.
    pub field_ids: Vec<ObjectId>,
    pub permissions: Permissions,
}

impl SignatureDictionary {
    /// `resolve` follows references. An entry of the wrong type counts as absent.
    fn read<'r>(
        dictionary: &'r Dictionary,
        bytes: &[u8],
        resolve: impl Fn(&'r Object) -> &'r Object,
    ) -> Self {
        let get = |key: &[u8]| resolve(get_entry(dictionary, key));
        let format = match get(b"SubFilter").as_name() {
            Ok(b"ETSI.CAdES.detached" | b"adbe.pkcs7.detached") => Some(SignatureFormat::Detached),
            Ok(b"adbe.pkcs7.sha1") => Some(SignatureFormat::Pkcs7Sha1),
            Ok(b"ETSI.RFC3161") => Some(SignatureFormat::DocumentTimestamp),
            _ => None,
        };
        let contents = get(b"Contents").as_str().unwrap_or_default();
        let range_values: Option<Vec<usize>> =
            get(b"ByteRange").as_array().ok().and_then(|array| {
                array.iter().map(|value| resolve(value).as_i64().ok()?.try_into().ok()).collect()
            });
        Self {
            format,
            contents: contents.to_vec(),
            byte_range: range_values.and_then(|values| ByteRange::parse(&values, contents, bytes)),
            claimed_time: get(b"M").as_str().ok().and_then(parse_date),
        }
    }

    pub fn is_timestamp(&self) -> bool {
        matches!(self.format, Some(SignatureFormat::DocumentTimestamp))
    }

    pub fn covers_whole_file(&self, bytes: &[u8]) -> bool {
        self.byte_range.is_some_and(|range| range.end == bytes.len())
    }
}

/// Lists signatures, oldest first. It searches every revision, so that it also finds a signature
/// that a later update removed.
pub(crate) fn find_signatures(reader: &Reader) -> Result<Vec<FieldSignature>> {
    let mut signatures: Vec<FieldSignature> = Vec::new();
    let mut signed_field_ids = HashSet::new();
    for revision_index in 0..reader.revisions().len() {
        let view = reader.view_at(revision_index);
        let fields = match view.list_fields() {
            // Before the first signature this is harmless; after it, modification analysis fails.
            Err(Error::Malformed(_)) => continue,
            result => result?,
        };
        let first_new_index = signatures.len();
        for field in &fields {
            let Some(value) = field.get_signature() else { continue };
            if !signed_field_ids.insert(field.id) {
                continue;
            }
            let signature = read_field_signature(view, field, value)?;
            let same_signature = signatures[first_new_index..].iter_mut().find(|other| {
                other.dictionary.byte_range == signature.dictionary.byte_range
                    && other.dictionary.is_timestamp() == signature.dictionary.is_timestamp()
            });
            match same_signature {
                Some(other) => {
                    other.field_ids.push(field.id);
                    other.permissions.merge(&signature.permissions);
                }
                None => signatures.push(signature),
            }
            check_signature_count(signatures.len())?;
        }
    }
    Ok(signatures)
}

fn read_field_signature<'r>(
    view: View<'r>,
    field: &FormField<'r>,
    value: &'r Dictionary,
) -> Result<FieldSignature> {
    let bytes = view.reader().bytes();
    let mut dictionary = SignatureDictionary::read(value, bytes, |object| {
        view.resolve(object).unwrap_or(&Object::Null)
    });
    view.reader().budget.scanned_bytes.consume(dictionary.contents.len())?;
    // This also refuses a dictionary that a later update wraps around an earlier signature's range.
    dictionary.byte_range =
        dictionary.byte_range.filter(|range| range.ends_with_revision(view.revision(), bytes));
    Ok(FieldSignature {
        dictionary,
        revision_index: view.revision_index(),
        field_ids: vec![field.id],
        permissions: Permissions::read(view, field.dictionary, value)?,
    })
}

/// Lists the signature dictionaries from offset `start` on, without reading cross-reference sections.
pub(crate) fn scan_signatures(bytes: &[u8], start: usize) -> Result<Vec<SignatureDictionary>> {
    let mut signatures = Vec::new();
    for object in scan_objects_with_key(bytes, start, b"/ByteRange")? {
        let Object::Dictionary(dictionary) = &object else { continue };
        let dictionary = get_entry(dictionary, b"V").as_dict().unwrap_or(dictionary);
        if dictionary.has(b"ByteRange") && !is_usage_rights_signature(dictionary) {
            signatures.push(SignatureDictionary::read(dictionary, bytes, |object| object));
            check_signature_count(signatures.len())?;
        }
    }
    Ok(signatures)
}

/// Returns whether the update `view` holds a signature dictionary that was made to cover it.
pub(crate) fn is_update_signed(view: View) -> Result<bool> {
    let reader = view.reader();
    let start = reader.revisions()[view.revision_index() - 1].end;
    // The range may include an end-of-line marker after `%%EOF`.
    let bytes = &reader.bytes()[..reader.bytes().len().min(view.revision().end + 2)];
    let mut ranges =
        scan_signatures(bytes, start)?.into_iter().filter_map(|signature| signature.byte_range);
    Ok(ranges.any(|range| range.ends_with_revision(view.revision(), bytes)))
}

/// Such a signature enables viewer features, and is nobody's approval (§12.8.2.3).
fn is_usage_rights_signature(dictionary: &Dictionary) -> bool {
    let references = get_entry(dictionary, b"Reference").as_array().into_iter().flatten();
    references.filter_map(|reference| reference.as_dict().ok()).any(|reference| {
        matches!(get_entry(reference, b"TransformMethod").as_name(), Ok(b"UR" | b"UR3"))
    })
}

fn check_signature_count(count: usize) -> Result<()> {
    if count > MAX_SIGNATURE_COUNT {
        return Err(Error::LimitExceeded(Limit::SignatureCount));
    }
    Ok(())
}
