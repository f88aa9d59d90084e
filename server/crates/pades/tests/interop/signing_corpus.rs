//! Every accepted unsigned file, signed by three signers with several boxes each and completed.

use std::collections::BTreeSet;
use std::path::{Path, PathBuf};
use std::sync::LazyLock;

use absah_pades::validation::{Verdict, validate};
use absah_pades::{
    Field, FieldType, PageSize, Placement, SignatureImage, SignerFields, inspect_upload,
};
use absah_pki_testing::TestAuthority;
use chrono::{DateTime, TimeDelta, Utc};

use crate::corpus::read_corpus;
use crate::rendering::{PageImage, Position, VISIBLE_DIFFERENCE, compute_bounds, is_inside};
use crate::support::pdf::PagePdf;
use crate::support::signing::{
    add_fields, complete_file, create_request, get_signing_time, issue_signer, sign_request,
};
use crate::tools::{
    PyhankoMode, collect_syntax_errors, count_qpdf_warnings, count_valid_pdfsig_signatures,
    extract_text, validate_with_pyhanko, write_output_file,
};

const SIGNER_NAMES: [&str; 3] = ["Budi Santoso", "Siti Nur’aini", "Nguyễn Thị Ánh"];
/// The allowed error of a position, as a fraction of the page size.
const POSITION_TOLERANCE: f64 = 0.01;
const RENDERED_SIDE: u32 = 1000;

struct SignedFile {
    name: String,
    upload_path: PathBuf,
    base_path: PathBuf,
    signed_path: PathBuf,
    fields: Vec<Field>,
    /// For each page with a field: its number, and the pixels that signing changed.
    ink_by_page: Vec<(u32, Vec<Position>)>,
}

impl SignedFile {
    fn find_ink(&self, placement: &Placement) -> Vec<Position> {
        let (_, ink) =
            self.ink_by_page.iter().find(|page| page.0 == placement.page_number).unwrap();
        ink.iter()
            .copied()
            .filter(|pixel| is_inside(pixel, placement, 2.0 * POSITION_TOLERANCE))
            .collect()
    }

    fn list_placements(&self, field_type: FieldType) -> impl Iterator<Item = &Placement> {
        let fields = self.fields.iter().filter(move |field| field.field_type == field_type);
        fields.map(|field| &field.placement)
    }
}

static SIGNED_FILES: LazyLock<Vec<SignedFile>> = LazyLock::new(|| {
    let corpus = read_corpus("unsigned").into_iter();
    let accepted = corpus.filter(|file| file.manifest["expected_upload_result"] == "accept");
    let uploads = accepted.map(|file| (file.name, file.bytes)).chain([create_folio_upload()]);
    uploads.map(|(name, bytes)| sign_upload(name, bytes)).collect()
});

/// The corpus has no page that inherits its boxes and rotation.
fn create_folio_upload() -> (String, Vec<u8>) {
    let inherited_entries = "/MediaBox[-50 -80 562 856]/CropBox[-20 0 500 800]/Rotate 270";
    ("inherited-folio.pdf".to_owned(), PagePdf { inherited_entries, ..PagePdf::default() }.build())
}

/// A frame of 4.5 by 1 that is hatched in its top left quarter, so its ink shows both where the box
/// is and which way is up.
fn create_probe_image() -> SignatureImage {
    let mut strokes = vec![
        vec![[0.0, 0.0], [45.0, 0.0]],
        vec![[45.0, 0.0], [45.0, 10.0]],
        vec![[45.0, 10.0], [0.0, 10.0]],
        vec![[0.0, 10.0], [0.0, 0.0]],
    ];
    strokes.extend([1.0, 2.0, 3.0, 4.0].map(|y| vec![[0.0, y], [18.0, y]]));
    SignatureImage::from_strokes(&strokes).unwrap()
}

/// Spreads boxes of 4 by 1, too low for a caption, over the first pages and the last one.
fn create_probe_fields(signer_index: usize, pages: &[PageSize]) -> Vec<Field> {
    let columns = [
        (FieldType::Signature, 0.05, signer_index),
        (FieldType::Signature, 0.37, signer_index + 3),
        (FieldType::Date, 0.69, pages.len() - 1),
    ];
    let create_field = |(field_type, x, page_index): (FieldType, f64, usize)| {
        let page_index = page_index % pages.len();
        let page = pages[page_index];
        let width = f64::min(0.25 * page.width, 120.0).min(0.8 * page.height);
        let placement = Placement {
            page_number: page_index as u32 + 1,
            x,
            y: 0.1 + 0.27 * signer_index as f64,
            width: width / page.width,
            height: width / 4.0 / page.height,
        };
        Field { field_type, placement }
    };
    columns.map(create_field).into()
}

fn sign_upload(name: String, upload: Vec<u8>) -> SignedFile {
    let upload_path = write_output_file(&format!("upload/{name}"), &upload);
    let inspection = inspect_upload(&upload).unwrap_or_else(|refusal| panic!("{name}: {refusal}"));
    let mut file = inspection.normalized_bytes.unwrap_or(upload);
    let base_path = write_output_file(&format!("base/{name}"), &file);
    let signers = [0, 1, 2].map(|index| SignerFields {
        signer_id: format!("signer-{index}"),
        fields: create_probe_fields(index, &inspection.pages),
    });
    add_fields(&mut file, &signers);
    let image = create_probe_image();
    for ((signer, signer_name), hour_count) in signers.iter().zip(SIGNER_NAMES).zip(0..) {
        let mut request = create_request(&signer.signer_id, signer_name, &image);
        request.signed_at += TimeDelta::hours(30 * hour_count);
        sign_request(&mut file, &request, &issue_signer(signer_name));
    }
    complete_file(&mut file, get_completion_time());
    let signed_path = write_output_file(&format!("signed/{name}"), &file);

    let fields: Vec<Field> = signers.into_iter().flat_map(|signer| signer.fields).collect();
    let page_numbers: BTreeSet<u32> =
        fields.iter().map(|field| field.placement.page_number).collect();
    // On a dark page, ink changes the gray level only slightly.
    let find_ink = |number| (number, compare_pages([&base_path, &signed_path], number, 1));
    let ink_by_page = page_numbers.into_iter().map(find_ink).collect();
    SignedFile { name, upload_path, base_path, signed_path, fields, ink_by_page }
}

fn get_completion_time() -> DateTime<Utc> {
    get_signing_time() + TimeDelta::hours(60)
}

fn compare_pages(paths: [&Path; 2], page_number: u32, min_difference: u8) -> Vec<Position> {
    let [first, second] = paths.map(|path| PageImage::render(path, page_number, RENDERED_SIDE));
    first.find_differences(&second, min_difference)
}

fn assert_pyhanko_passes(mode: PyhankoMode) {
    let paths: Vec<&Path> = SIGNED_FILES.iter().map(|file| &*file.signed_path).collect();

    let results = validate_with_pyhanko(&paths, mode);

    for (file, results) in SIGNED_FILES.iter().zip(results) {
        let passed = results.iter().filter(|result| result.is_passed());
        assert_eq!(passed.count(), 3, "{}: {results:#?}", file.name);
    }
}

#[test]
fn pyhanko_passes_every_signature_with_revocation_data_required() {
    assert_pyhanko_passes(PyhankoMode::SigningTime);
}

#[test]
fn pyhanko_passes_every_signature_after_the_signer_certificates_expire() {
    let now = Utc::now();
    let authority = TestAuthority::get_shared().timestamp_authority();
    assert!(issue_signer("Budi").certificate().not_after() < now);

    assert_pyhanko_passes(PyhankoMode::LongTerm(authority.collect_validation_data(now).unwrap()));
}

#[test]
fn pdfsig_finds_every_signature_valid() {
    for file in SIGNED_FILES.iter() {
        assert_eq!(count_valid_pdfsig_signatures(&file.signed_path), 3, "{}", file.name);
    }
}

#[test]
fn own_validator_finds_every_file_valid() {
    let trust_store = TestAuthority::get_shared().trust_store();
    for file in SIGNED_FILES.iter() {
        let bytes = std::fs::read(&file.signed_path).unwrap();

        let validation = validate(&bytes, &trust_store, get_completion_time()).unwrap();

        assert_eq!(validation.get_verdict(), Verdict::Valid, "{}: {validation:#?}", file.name);
    }
}

#[test]
fn qpdf_finds_no_fault_that_the_base_file_lacks() {
    for file in SIGNED_FILES.iter() {
        let [base_count, signed_count] =
            [&file.base_path, &file.signed_path].map(|path| count_qpdf_warnings(path));

        assert!(signed_count <= base_count, "{}", file.name);
    }
}

#[test]
fn poppler_reads_every_page_without_error() {
    for file in SIGNED_FILES.iter() {
        assert_eq!(collect_syntax_errors(&file.signed_path), "", "{}", file.name);
    }
}

#[test]
fn signature_fills_the_box_where_it_was_placed() {
    for file in SIGNED_FILES.iter() {
        for placement in file.list_placements(FieldType::Signature) {
            let bounds = compute_bounds(&file.find_ink(placement));

            let Placement { x, y, width, height, .. } = *placement;
            for (actual, expected) in bounds.into_iter().zip([x, y, x + width, y + height]) {
                let error = (actual - expected).abs();
                assert!(error < POSITION_TOLERANCE, "{}: {bounds:?} for {placement:?}", file.name);
            }
        }
    }
}

#[test]
fn signature_is_upright() {
    for file in SIGNED_FILES.iter() {
        for placement in file.list_placements(FieldType::Signature) {
            let mut quadrant_counts = [0; 4];
            for (x, y) in file.find_ink(placement) {
                let is_right = x > placement.x + placement.width / 2.0;
                let is_lower = y > placement.y + placement.height / 2.0;
                quadrant_counts[usize::from(is_right) + 2 * usize::from(is_lower)] += 1;
            }

            let [top_left, others @ ..] = quadrant_counts;
            let is_upright = others.iter().all(|count| top_left > count * 3 / 2);
            assert!(is_upright, "{}: {quadrant_counts:?} for {placement:?}", file.name);
        }
    }
}

#[test]
fn date_is_centered_in_its_box() {
    for file in SIGNED_FILES.iter() {
        for placement in file.list_placements(FieldType::Date) {
            let [left, top, right, bottom] = compute_bounds(&file.find_ink(placement));

            let x_error = f64::midpoint(left, right) - (placement.x + placement.width / 2.0);
            let y_error = f64::midpoint(top, bottom) - (placement.y + placement.height / 2.0);
            assert!(x_error.hypot(y_error) < POSITION_TOLERANCE, "{}: {placement:?}", file.name);
        }
    }
}

#[test]
fn signing_changes_no_pixel_outside_the_boxes() {
    for file in SIGNED_FILES.iter() {
        for (page_number, ink) in &file.ink_by_page {
            let placements = file.fields.iter().map(|field| &field.placement);
            let placements = placements.filter(|placement| placement.page_number == *page_number);

            let is_in_box =
                |pixel| placements.clone().any(|placement| is_inside(pixel, placement, 0.001));
            assert!(ink.iter().all(is_in_box), "{} page {page_number}", file.name);
        }
    }
}

#[test]
fn base_file_renders_like_the_upload() {
    const MAX_CHANGED_PIXEL_COUNT: usize = 400;
    for file in SIGNED_FILES.iter() {
        for &(page_number, _) in &file.ink_by_page {
            let count = compare_pages(
                [&file.upload_path, &file.base_path],
                page_number,
                VISIBLE_DIFFERENCE,
            )
            .len();

            assert!(count < MAX_CHANGED_PIXEL_COUNT, "{} page {page_number}: {count}", file.name);
        }
    }
}

#[test]
fn base_file_keeps_every_word_and_form_value_of_the_upload() {
    for file in SIGNED_FILES.iter() {
        let base_text = extract_text(&file.base_path).replace(' ', "");

        for word in extract_text(&file.upload_path).split(' ') {
            assert!(base_text.contains(word), "{} lacks {word:?}", file.name);
        }
    }
}
