//! The signature dictionary, with its `/ByteRange` and `/Contents` (ISO 32000-2 §12.8.1).

use std::ops::Range;

use absah_pki::{CmsSignature, Integrity, SignatureFormat};
use chrono::{DateTime, Utc};
use lopdf::{Dictionary, Object, ObjectId, dictionary};

use super::transaction::Transaction;
use super::{Signer, SigningError};
use crate::reader::Reader;
use crate::writer::{Update, serialize_object};

const BYTE_RANGE_KEY: &[u8] = b"<</ByteRange";
/// Room for `[0 a b c]` with three numbers of ten digits.
const BYTE_RANGE_LENGTH: usize = 36;
const CONTENTS_KEY: &[u8] = b"/Contents";

/// Returns the entries that every PAdES signature dictionary has (ETSI EN 319 142-1 §6.3).
pub fn create_cades_entries(signed_at: DateTime<Utc>) -> Dictionary {
    dictionary! {
        "Type" => "Sig",
        "SubFilter" => "ETSI.CAdES.detached",
        "M" => Object::string_literal(signed_at.format("D:%Y%m%d%H%M%SZ").to_string()),
    }
}

/// A signature dictionary whose `/ByteRange` and `/Contents` are not filled in yet.
pub struct SignaturePlaceholder<'a> {
    pub id: ObjectId,
    signer: &'a dyn Signer,
    /// The offset of the `/ByteRange` value in the file.
    byte_range_offset: usize,
    /// The `/Contents` string in the file, with its angle brackets.
    contents: Range<usize>,
}

impl<'a> SignaturePlaceholder<'a> {
    /// Adds a signature dictionary with `entries` to `update`, with room for `signer`'s result.
    pub fn reserve(update: &mut Update, entries: Dictionary, signer: &'a dyn Signer) -> Self {
        let id = update.allocate_id();
        let digit_count = 2 * signer.get_max_signature_size();
        let body_offset = update.put_serialized_object(id, |bytes| {
            bytes.extend_from_slice(BYTE_RANGE_KEY);
            bytes.extend_from_slice(&[b' '; BYTE_RANGE_LENGTH]);
            bytes.extend_from_slice(CONTENTS_KEY);
            bytes.push(b'<');
            bytes.resize(bytes.len() + digit_count, b'0');
            bytes.extend_from_slice(b">/Filter/Adobe.PPKLite");
            for (key, value) in entries {
                serialize_object(bytes, &Object::Name(key));
                bytes.push(b' ');
                serialize_object(bytes, &value);
            }
            bytes.extend_from_slice(b">>");
        });
        let byte_range_offset = body_offset + BYTE_RANGE_KEY.len();
        let contents_offset = byte_range_offset + BYTE_RANGE_LENGTH + CONTENTS_KEY.len();
        let contents = contents_offset..contents_offset + digit_count + 2;
        Self { id, signer, byte_range_offset, contents }
    }

    /// Appends `update`, which holds this placeholder, and signs the whole file at `now`. Then
    /// reads the update back, and verifies the signature.
    pub fn sign(
        self,
        update: Update,
        transaction: &mut Transaction,
        now: DateTime<Utc>,
    ) -> Result<(), SigningError> {
        update.append_to(transaction.file);
        let Range { start, end } = self.contents;
        let byte_range = format!("[0 {start} {end} {}]", transaction.file.len() - end);
        transaction.file[self.byte_range_offset..][..byte_range.len()]
            .copy_from_slice(byte_range.as_bytes());

        let digest = transaction.compute_digest(start..end);
        let signature = self.signer.sign_digest(&digest, now)?;
        let digits = &mut transaction.file[start + 1..end - 1];
        let (size, reserved_size) = (signature.len(), digits.len() / 2);
        if size > reserved_size {
            return Err(SigningError::SignatureTooLarge { size, reserved_size });
        }
        hex::encode_to_slice(&signature, &mut digits[..2 * size])
            .expect("the output has two digits per byte");

        transaction.check_last_update()?;
        transaction.read_file(|reader| self.check_signature(reader, &digest))
    }

    /// Checks that the dictionary, as the reader parses it, signs `digest`.
    fn check_signature(&self, reader: &Reader, digest: &[u8; 32]) -> Result<(), SigningError> {
        let view = reader.latest_view();
        let dictionary = view.get_object_dictionary(self.id)?;
        let Range { start, end } = self.contents;
        let byte_range = [0, start, end, reader.bytes().len() - end];
        if view.get_array(dictionary, b"ByteRange")? != byte_range.map(|n| (n as i64).into()) {
            return Err(SigningError::CheckFailed(format!("/ByteRange is not {byte_range:?}")));
        }
        let format = match view.get_name(dictionary, b"Type")? {
            Some(b"DocTimeStamp") => SignatureFormat::DocumentTimestamp,
            _ => SignatureFormat::Detached,
        };
        let signature = CmsSignature::parse(dictionary.get(b"Contents")?.as_str()?, format)
            .map_err(|error| SigningError::CheckFailed(error.to_string()))?;
        match signature.verify_integrity(digest) {
            Integrity::Intact => Ok(()),
            integrity => Err(SigningError::CheckFailed(format!("integrity is {integrity:?}"))),
        }
    }
}
