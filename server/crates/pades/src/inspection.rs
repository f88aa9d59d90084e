//! Decides at upload whether a file can be signed, so that signing never has to refuse one.

use absah_pki::TrustStore;
use chrono::DateTime;
use serde::{Deserialize, Serialize};

use crate::normalize::{is_normalization_needed, normalize_pdf};
use crate::reader::{Page, Reader};
use crate::signing::check_extendable;
use crate::validation::{
    FieldSignature, Validation, Verdict, check_analyzable_when_signed, validate_file,
};
use crate::{
    Error, Limit, MAX_NORMALIZED_SIZE_BYTES, MAX_UPLOAD_PAGE_COUNT, MAX_UPLOAD_SIGNATURE_COUNT,
    MAX_UPLOAD_SIZE_BYTES, Placement, Refusal, Result, UPLOAD_LIMITS,
};

/// Bounds the size of the result: a signed file may have any number of filled widgets.
const MAX_FILLED_WIDGET_COUNT: usize = 5_000;

/// The size of a page as displayed, in points.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct PageSize {
    pub width: f64,
    pub height: f64,
}

/// One visible widget of a signature that the upload already holds.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct ExistingSignature {
    pub signer_name: Option<String>,
    pub placement: Placement,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct InspectedUpload {
    pub pages: Vec<PageSize>,
    pub existing_signatures: Vec<ExistingSignature>,
    /// The visible widgets of a signed file's fields that have a value, signatures included.
    pub filled_placements: Vec<Placement>,
    /// The file holds a signature or a document timestamp, visible or not.
    pub is_signed: bool,
    /// The base file, when it is not the upload itself. Too large to serialize with the rest.
    #[serde(skip)]
    pub normalized_bytes: Option<Vec<u8>>,
}

/// Inspects an upload, and normalizes it if it is unsigned and needs that.
///
/// Normalization uses a repairing parser that can abort or hang, so call this in a child process.
pub fn inspect_upload(bytes: &[u8]) -> std::result::Result<InspectedUpload, Refusal> {
    if bytes.len() > MAX_UPLOAD_SIZE_BYTES {
        return Err(Refusal::FileTooLarge { max_size_bytes: MAX_UPLOAD_SIZE_BYTES });
    }
    let refuse = |error| Refusal::from_error(&error, bytes, UPLOAD_LIMITS);
    let reader = Reader::open(bytes);
    // Trust and time do not decide whether a file can be countersigned.
    let (validation, signatures) =
        validate_file(bytes, &reader, &TrustStore::default(), DateTime::UNIX_EPOCH)
            .map_err(refuse)?;
    if validation.signatures.is_empty() {
        return inspect_unsigned_file(bytes, reader).map_err(refuse);
    }
    check_countersigning(&validation, &signatures)?;
    reader.and_then(|reader| inspect_signed_file(&reader, &validation, &signatures)).map_err(refuse)
}

fn check_countersigning(
    validation: &Validation,
    signatures: &[FieldSignature],
) -> std::result::Result<(), Refusal> {
    let breaks_when_extended = |signature: &FieldSignature| {
        signature.dictionary.byte_range.is_some_and(|range| range.exceeds_file)
    };
    if validation.get_verdict() == Verdict::Tampered {
        Err(Refusal::Tampered)
    } else if signatures.iter().any(|signature| signature.permissions.is_certified) {
        Err(Refusal::Certified)
    } else if signatures.iter().any(|signature| signature.permissions.restricts_new_fields()) {
        Err(Refusal::Locked)
    } else if validation.is_damaged_when_signed || signatures.iter().any(breaks_when_extended) {
        Err(Refusal::Damaged)
    } else {
        Ok(())
    }
}

fn inspect_signed_file(
    reader: &Reader,
    validation: &Validation,
    signatures: &[FieldSignature],
) -> Result<InspectedUpload> {
    let view = reader.latest_view();
    let pages = view.list_pages()?;
    let page_sizes = list_page_sizes(&pages)?;
    check_signed_file(reader, signatures.len())?;
    let fields = view.list_fields()?;
    let filled_placements = view.list_filled_placements(&pages, &fields)?;
    if filled_placements.len() > MAX_FILLED_WIDGET_COUNT {
        return Err(Error::LimitExceeded(Limit::FilledWidgetCount));
    }
    let mut existing_signatures = Vec::new();
    for (signature, result) in signatures.iter().zip(&validation.signatures) {
        let signer_name = result.signer.as_ref().and_then(|signer| signer.name.clone());
        for field in fields.iter().filter(|field| signature.field_ids.contains(&field.id)) {
            let placements =
                view.list_widget_placements(&pages, |id| field.widget_ids.contains(&id))?;
            existing_signatures.extend(placements.into_iter().map(|placement| ExistingSignature {
                signer_name: signer_name.clone(),
                placement,
            }));
        }
    }
    Ok(InspectedUpload {
        pages: page_sizes,
        existing_signatures,
        filled_placements,
        is_signed: true,
        normalized_bytes: None,
    })
}

/// Refuses what normalization would correct in an unsigned file.
fn check_signed_file(reader: &Reader, signature_count: usize) -> Result<()> {
    if signature_count > MAX_UPLOAD_SIGNATURE_COUNT {
        Err(Error::LimitExceeded(Limit::SignatureCount))
    } else if reader.is_near_limits() {
        Err(Error::LimitExceeded(Limit::ObjectCount))
    } else if reader.latest_view().has_reference_to_unused_number()? {
        Err(Error::malformed("a reference names an object number that signing would use"))
    } else {
        check_signable(reader)
    }
}

/// Checks that the strict reader can read all that signing and the validation of its result will.
fn check_signable(reader: &Reader) -> Result<()> {
    check_extendable(reader)?;
    check_analyzable_when_signed(reader.latest_view())
}

fn inspect_unsigned_file(bytes: &[u8], reader: Result<Reader>) -> Result<InspectedUpload> {
    let unchanged_pages = reader.and_then(|reader| {
        // Normalizing a file with too many pages would be wasted work.
        list_page_sizes(&reader.latest_view().list_pages()?)?;
        if is_normalization_needed(&reader)? {
            Ok(None)
        } else {
            check_unsigned_file(&reader).map(Some)
        }
    });
    let (pages, normalized_bytes) = match unchanged_pages {
        Ok(Some(pages)) => (pages, None),
        Ok(None) | Err(Error::Malformed(_)) => {
            let normalized_bytes = normalize_pdf(bytes)?;
            if normalized_bytes.len() > MAX_NORMALIZED_SIZE_BYTES {
                return Err(Error::LimitExceeded(Limit::DecompressedBytes));
            }
            let pages = check_unsigned_file(&Reader::open(&normalized_bytes)?)?;
            (pages, Some(normalized_bytes))
        }
        Err(error) => return Err(error),
    };
    Ok(InspectedUpload {
        pages,
        existing_signatures: Vec::new(),
        filled_placements: Vec::new(),
        is_signed: false,
        normalized_bytes,
    })
}

/// Checks a file that is to be the base file, and lists its pages.
fn check_unsigned_file(reader: &Reader) -> Result<Vec<PageSize>> {
    let page_sizes = list_page_sizes(&reader.latest_view().list_pages()?)?;
    reader.check_objects()?;
    check_signable(reader)?;
    Ok(page_sizes)
}

fn list_page_sizes(pages: &[Page]) -> Result<Vec<PageSize>> {
    if pages.len() > MAX_UPLOAD_PAGE_COUNT {
        return Err(Error::LimitExceeded(Limit::PageCount));
    }
    let sizes = pages.iter().map(|page| page.geometry.get_displayed_size());
    Ok(sizes.map(|(width, height)| PageSize { width, height }).collect())
}
