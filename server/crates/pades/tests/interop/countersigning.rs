//! Files that other providers signed, countersigned with a signature box and a date box.

use std::path::{Path, PathBuf};
use std::sync::LazyLock;

use absah_pades::validation::{ModificationLevel, validate};
use absah_pades::{FIELD_NAME_PREFIX, Field, FieldType, Placement, SignerFields, inspect_upload};
use absah_pki_testing::TestAuthority;

use crate::corpus::{CorpusFile, read_corpus};
use crate::support::signing::{add_fields, complete_file, get_signing_time, sign_as};
use crate::tools::{
    PyhankoMode, PyhankoResult, count_qpdf_warnings, count_valid_pdfsig_signatures,
    validate_with_pyhanko, write_output_file,
};

struct CountersignedFile {
    upload: CorpusFile,
    bytes: Vec<u8>,
    path: PathBuf,
}

static FILES: LazyLock<Vec<CountersignedFile>> = LazyLock::new(|| {
    let accepted =
        read_corpus("signed").into_iter().filter(|file| inspect_upload(&file.bytes).is_ok());
    let files: Vec<_> = accepted.map(countersign_upload).collect();
    assert_eq!(files.len(), 15);
    files
});

fn countersign_upload(upload: CorpusFile) -> CountersignedFile {
    let mut bytes = upload.bytes.clone();
    // In the bottom margin, because a box over a filled field is reported as a modification.
    let fields = [(FieldType::Signature, 0.1), (FieldType::Date, 0.55)]
        .map(|(field_type, x)| Field {
            field_type,
            placement: Placement { page_number: 1, x, y: 0.93, width: 0.4, height: 0.06 },
        })
        .to_vec();
    add_fields(&mut bytes, &[SignerFields { signer_id: "a".into(), fields }]);
    sign_as(&mut bytes, "a", "Budi Santoso");
    complete_file(&mut bytes, get_signing_time());
    let path = write_output_file(&format!("countersigned/{}", upload.name), &bytes);
    CountersignedFile { upload, bytes, path }
}

fn run_pyhanko(get_path: fn(&CountersignedFile) -> &Path) -> Vec<Vec<PyhankoResult>> {
    validate_with_pyhanko(&FILES.iter().map(get_path).collect::<Vec<_>>(), PyhankoMode::SigningTime)
}

static PYHANKO_RESULTS: LazyLock<Vec<Vec<PyhankoResult>>> =
    LazyLock::new(|| run_pyhanko(|file| &file.path));

#[test]
fn upload_remains_a_prefix() {
    for file in FILES.iter() {
        assert!(file.bytes.starts_with(&file.upload.bytes), "{}", file.upload.name);
    }
}

#[test]
fn pdfsig_finds_earlier_and_new_signatures_valid() {
    for file in FILES.iter() {
        let expected_count = count_valid_pdfsig_signatures(&file.upload.path) + 2;

        assert_eq!(
            count_valid_pdfsig_signatures(&file.path),
            expected_count,
            "{}",
            file.upload.name
        );
    }
}

#[test]
fn pyhanko_passes_the_new_signatures() {
    for (file, results) in FILES.iter().zip(PYHANKO_RESULTS.iter()) {
        let own_results =
            results.iter().filter(|result| result.field_name.starts_with(FIELD_NAME_PREFIX));

        let passed_count = own_results.filter(|result| result.is_passed()).count();
        assert_eq!(passed_count, 2, "{}: {results:#?}", file.upload.name);
    }
}

#[test]
fn pyhanko_judges_earlier_signatures_as_before() {
    let earlier_results = run_pyhanko(|file| &file.upload.path);

    for ((file, before), after) in FILES.iter().zip(earlier_results).zip(PYHANKO_RESULTS.iter()) {
        for (before, after) in before.iter().zip(after) {
            let message = after.suspicious_modification.as_deref();
            let is_new_suspicion = before.suspicious_modification.is_none()
                && message.is_some_and(|message| !is_about_upload(message, &file.upload));
            assert_eq!(before.is_intact, after.is_intact, "{}", file.upload.name);
            assert!(!is_new_suspicion, "{}: {after:#?}", file.upload.name);
        }
    }
}

/// iText writes a comment before `startxref`. pyHanko objects to those bytes of the upload as soon
/// as any update follows them.
fn is_about_upload(message: &str, upload: &CorpusFile) -> bool {
    let end_offset = message
        .split_once(" do not belong to any object")
        .and_then(|(start, _)| start.rsplit(' ').next()?.parse().ok());
    end_offset.is_some_and(|offset: usize| offset <= upload.bytes.len())
}

#[test]
fn own_validator_finds_only_signatures_added() {
    let trust_store = TestAuthority::get_shared().trust_store();
    for file in FILES.iter() {
        let [before, after] = [&file.upload.bytes, &file.bytes]
            .map(|bytes| validate(bytes, &trust_store, get_signing_time()).unwrap().signatures);

        for (before, after) in before.iter().zip(after) {
            let expected_level = before.modification_level.max(ModificationLevel::Signatures);
            let actual = (after.integrity, after.modification_level);
            assert_eq!(actual, (before.integrity, expected_level), "{}", file.upload.name);
        }
    }
}

#[test]
fn qpdf_finds_no_fault_that_the_upload_lacks() {
    for file in FILES.iter() {
        let upload_count = count_qpdf_warnings(&file.upload.path);

        assert!(count_qpdf_warnings(&file.path) <= upload_count, "{}", file.upload.name);
    }
}
