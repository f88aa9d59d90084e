//! The upload result and the validation of every reference file.

use absah_pades::validation::{
    Integrity, ModificationLevel, SignatureValidation, Validation, Verdict, validate,
};
use absah_pades::{Refusal, inspect_upload};
use absah_pki::TrustStore;
use chrono::{DateTime, NaiveDateTime, Utc};
use serde_json::Value;

use crate::corpus::{CorpusFile, read_corpus};

impl CorpusFile {
    fn has_trait(&self, name: &str) -> bool {
        self.manifest["traits"].as_array().unwrap().contains(&name.into())
    }

    fn validate(&self) -> Validation {
        validate(&self.bytes, &TrustStore::default(), Utc::now()).unwrap()
    }

    /// Pairs each signature with its manifest entry.
    fn list_signatures(&self) -> Vec<(SignatureValidation, &Value)> {
        let actual = self.validate().signatures;
        let expected = self.manifest["signatures"].as_array().unwrap();
        assert_eq!(actual.len(), expected.len(), "{}", self.name);
        actual.into_iter().zip(expected).collect()
    }
}

/// Lists the signing times that either validator read. pdfsig prints 1970 when there is none,
/// and pyHanko omits the zone when the file does.
fn list_expected_times(expected: &Value) -> Vec<DateTime<Utc>> {
    let pdfsig_time = expected["pdfsig"]["signing_time_utc"]
        .as_str()
        .map(|text| NaiveDateTime::parse_from_str(text, "%b %d %Y %H:%M:%S").unwrap().and_utc());
    let pyhanko_times = ["signing_time", "signature_timestamp_time"]
        .into_iter()
        .filter_map(|key| expected["pyhanko"][key].as_str())
        .map(|text| text.parse().or_else(|_| format!("{text}Z").parse::<DateTime<Utc>>()).unwrap());
    pyhanko_times.chain(pdfsig_time).filter(|time| time.timestamp() > 0).collect()
}

#[test]
fn unsigned_files_get_the_manifests_upload_result() {
    for file in read_corpus("unsigned") {
        let expected = match file.manifest["expected_upload_result"].as_str().unwrap() {
            "accept" => Ok(file.manifest["page_count"].as_u64().unwrap() as usize),
            "reject-page-count" => Err(Refusal::TooManyPages { max_page_count: 100 }),
            "reject-encrypted" if file.has_trait("encrypted-owner-password-only") => {
                Err(Refusal::Restricted)
            }
            "reject-encrypted" => Err(Refusal::PasswordProtected),
            other => panic!("unknown expected_upload_result {other}"),
        };

        let actual = inspect_upload(&file.bytes).map(|upload| upload.pages.len());

        assert_eq!(actual, expected, "{}", file.name);
    }
}

#[test]
fn unsigned_files_validate_as_unsigned() {
    for file in read_corpus("unsigned").iter().filter(|file| file.manifest["encrypted"] == false) {
        assert_eq!(file.validate().get_verdict(), Verdict::Unsigned, "{}", file.name);
    }
}

#[test]
fn signed_files_are_kept_unless_certified_locked_or_tampered() {
    for file in read_corpus("signed") {
        let expected = if file.has_trait("signed-bytes-altered") {
            Err(Refusal::Tampered)
        } else if ["docmdp-p1", "docmdp-p2", "docmdp-p3"].iter().any(|name| file.has_trait(name)) {
            Err(Refusal::Certified)
        } else if file.has_trait("lock-p1") {
            Err(Refusal::Locked)
        } else {
            Ok((true, None))
        };

        let actual =
            inspect_upload(&file.bytes).map(|upload| (upload.is_signed, upload.normalized_bytes));

        assert_eq!(actual, expected, "{}", file.name);
    }
}

#[test]
fn signature_is_intact_when_either_validator_says_so() {
    for file in read_corpus("signed") {
        for (actual, expected) in file.list_signatures() {
            let is_intact =
                expected["pdfsig"]["intact"] == true || expected["pyhanko"]["intact"] == true;

            let expected = if is_intact { Integrity::Intact } else { Integrity::Broken };
            assert_eq!(actual.integrity, expected, "{}", file.name);
        }
    }
}

#[test]
fn signer_name_matches_the_certificate() {
    for file in read_corpus("signed") {
        for (actual, expected) in file.list_signatures() {
            let name = actual.signer.unwrap().name;

            assert_eq!(name.as_deref(), expected["signer_common_name"].as_str(), "{}", file.name);
        }
    }
}

#[test]
fn signing_time_matches_a_validator() {
    for file in read_corpus("signed") {
        for (actual, expected) in file.list_signatures() {
            let times: Vec<_> =
                list_expected_times(expected).iter().map(DateTime::timestamp).collect();

            let time = actual.signer.unwrap().signed_at.map(|time| time.timestamp());

            assert!(
                time.map_or(times.is_empty(), |time| times.contains(&time)),
                "{}: {time:?} {expected}",
                file.name
            );
        }
    }
}

#[test]
fn only_the_file_with_a_changed_byte_is_tampered() {
    for file in read_corpus("signed") {
        let validation = file.validate();

        let is_tampered = validation.get_verdict() == Verdict::Tampered;

        assert_eq!(
            is_tampered,
            file.has_trait("signed-bytes-altered"),
            "{}: {:?}",
            file.name,
            validation.diagnostic
        );
    }
}

#[test]
fn reports_exactly_the_edits_after_signing() {
    let expected = [
        ("eu-dss-annotation-added-after-signing.pdf", ModificationLevel::Annotations),
        // The manifest lists no edit, but the second timestamp draws a widget on the page.
        ("eu-dss-document-timestamps-only.pdf", ModificationLevel::Annotations),
        ("eu-dss-form-filled-after-signing.pdf", ModificationLevel::FormValues),
        // The manifest lists no edit, but four updates fill fields between the two signatures.
        ("itext-certified-p2-then-approval.pdf", ModificationLevel::FormValues),
    ];
    let files = read_corpus("signed");

    let mut edits: Vec<_> = (files.iter())
        .map(|file| (file.name.as_str(), file.validate().signatures[0].modification_level))
        .filter(|&(_, level)| level > ModificationLevel::Signatures)
        .collect();

    edits.sort();
    assert_eq!(edits, expected);
}
