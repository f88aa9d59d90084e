//! Cryptographic verification of all signatures of one file.

use absah_pki::{CmsSignature, ParseError, TrustStore, ValidationContext, ValidationData};
use chrono::{DateTime, Utc};
use lopdf::{Dictionary, Object};

use super::byte_range::RangeHasher;
use super::report::{
    Integrity, ModificationLevel, SignatureType, SignatureValidation, SignerEvidence,
};
use super::signature::SignatureDictionary;
use crate::reader::View;
use crate::{Error, Limit, MAX_SCANNED_BYTES, Result};

/// Verifies each of `signatures`, which come oldest first. The results have no modifications yet.
pub(crate) fn verify_signatures(
    bytes: &[u8],
    signatures: &[&SignatureDictionary],
    trust_store: &TrustStore,
    validation_data: &ValidationData,
    now: DateTime<Utc>,
) -> Result<Vec<SignatureValidation>> {
    let ranges = signatures.iter().filter_map(|signature| signature.byte_range);
    if ranges.map(|range| range.get_tail_length()).sum::<usize>() > MAX_SCANNED_BYTES {
        return Err(Error::LimitExceeded(Limit::ScannedBytes));
    }
    let parsed: Vec<_> = signatures.iter().map(|signature| parse_contents(signature)).collect();

    let mut hasher = RangeHasher::new(bytes);
    let mut digests = vec![None; signatures.len()];
    let mut indices: Vec<_> = (0..signatures.len()).collect();
    indices.sort_by_key(|&index| signatures[index].byte_range);
    for index in indices {
        if let (Some(range), Ok(cms)) = (signatures[index].byte_range, &parsed[index]) {
            digests[index] = Some(hasher.compute_digest(range, cms.document_digest_algorithm()));
        }
    }

    // Newest first, because a document timestamp proves when all earlier signatures existed.
    let context = ValidationContext::new(trust_store, validation_data, now);
    let mut existence_time = None;
    let mut results = Vec::new();
    for ((signature, cms), digest) in signatures.iter().zip(parsed).zip(digests).rev() {
        let (integrity, signer) = match cms {
            Ok(cms) => {
                // Without a valid range nothing can match, but the signer is still reported.
                let digest = digest.as_ref().map_or(&[][..], |digest| digest.as_ref());
                let report = cms.verify(digest, &context, existence_time);
                (
                    convert_integrity(&report.integrity),
                    Some(SignerEvidence::new(report, signature.claimed_time)),
                )
            }
            Err(integrity) => (integrity, None),
        };
        let integrity = if signature.byte_range.is_some() { integrity } else { Integrity::Broken };
        if signature.is_timestamp() && integrity == Integrity::Intact {
            let time = signer.as_ref().and_then(|signer| signer.trusted_time);
            existence_time = existence_time.into_iter().chain(time).min();
        }
        results.push(SignatureValidation {
            signature_type: if signature.is_timestamp() {
                SignatureType::Timestamp
            } else {
                SignatureType::Signature
            },
            integrity,
            modification_level: ModificationLevel::None,
            modified_field_names: Vec::new(),
            signer,
        });
    }
    results.reverse();
    Ok(results)
}

fn parse_contents(signature: &SignatureDictionary) -> std::result::Result<CmsSignature, Integrity> {
    let format = signature.format.ok_or(Integrity::Unsupported)?;
    CmsSignature::parse(&signature.contents, format).map_err(|error| match error {
        ParseError::Malformed(_) => Integrity::Broken,
        ParseError::Unsupported(_) => Integrity::Unsupported,
    })
}

fn convert_integrity(integrity: &absah_pki::Integrity) -> Integrity {
    match integrity {
        absah_pki::Integrity::Intact => Integrity::Intact,
        absah_pki::Integrity::Broken => Integrity::Broken,
        absah_pki::Integrity::Unsupported(_) => Integrity::Unsupported,
    }
}

/// Reads the document security store (ISO 32000-2 §12.8.4.3). A malformed one counts as empty.
pub(crate) fn read_validation_data(view: View) -> Result<ValidationData> {
    let read_store = || {
        let Some(store) = view.get_dictionary(view.get_catalog()?, b"DSS")? else {
            return Ok(ValidationData::default());
        };
        Ok(ValidationData {
            certificates: decode_streams(view, store, b"Certs")?,
            ocsp_responses: decode_streams(view, store, b"OCSPs")?,
            crls: decode_streams(view, store, b"CRLs")?,
        })
    };
    match read_store() {
        Err(Error::Malformed(_)) => Ok(ValidationData::default()),
        result => result,
    }
}

fn decode_streams<'r>(view: View<'r>, store: &'r Dictionary, key: &[u8]) -> Result<Vec<Vec<u8>>> {
    let mut streams = Vec::new();
    for element in view.get_array(store, key)? {
        if let Object::Stream(stream) = view.resolve(element)? {
            streams.push(view.decode_stream(stream)?);
        }
    }
    Ok(streams)
}
