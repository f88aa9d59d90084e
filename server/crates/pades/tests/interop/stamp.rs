use std::path::PathBuf;

use absah_pades::{FieldType, SignatureImage, SignerFields};

use crate::rendering::{PageImage, VISIBLE_DIFFERENCE, compute_bounds, is_inside};
use crate::support::pdf::PagePdf;
use crate::support::signing::{
    STATUS_URL, add_fields, create_field, create_request, issue_signer, sign_request,
};
use crate::tools::{extract_text, write_output_file};

const LONG_NAME: &str = "Raden Mas Haryo Bagus Wicaksono Suryaningrat Kusumawardhana Adipratama";
const NAMES: [&str; 7] = [
    "Sukarni",
    "Siti Nur'aini",
    "Siti Nur’aini",
    "Dr. Ir. H. Budi Santoso, S.T., M.M.",
    "Nguyễn Thị Ánh",
    LONG_NAME,
    "<b>Budi</b> 100% _a) \\ 😀",
];

/// Returns a blank page on which `name` has signed one box, at the fraction 0.1 of its height.
fn sign_blank_page(file_name: &str, name: &str) -> PathBuf {
    let mut file = PagePdf { content: "", ..PagePdf::default() }.build();
    let fields = vec![create_field(FieldType::Signature, 0.1)];
    add_fields(&mut file, &[SignerFields { signer_id: "a".into(), fields }]);
    let image = SignatureImage::from_text(name).unwrap();
    sign_request(&mut file, &create_request("a", name, &image), &issue_signer(name));
    write_output_file(&format!("stamp/{file_name}.pdf"), &file)
}

#[test]
fn shows_label_name_and_zoned_time() {
    for (index, name) in NAMES.iter().enumerate() {
        let text = extract_text(&sign_blank_page(&format!("name-{index}"), name));

        for expected in ["Ditandatangani secara elektronik", name, "10 Mar 2025 09:29 WIB"] {
            assert!(text.contains(expected), "{text:?} lacks {expected:?}");
        }
    }
}

#[test]
fn long_name_ends_inside_the_box() {
    let page = PageImage::render(&sign_blank_page("long-name", LONG_NAME), 1, 2000);

    let blank_page = PageImage { gray_levels: vec![u8::MAX; page.gray_levels.len()], ..page };
    let [left, top, right, bottom] =
        compute_bounds(&page.find_differences(&blank_page, VISIBLE_DIFFERENCE));
    let placement = create_field(FieldType::Signature, 0.1).placement;
    // Text that the box had clipped would touch its edge.
    assert!(
        [(left, top), (right, bottom)].iter().all(|corner| is_inside(corner, &placement, -0.002))
    );
}

#[test]
fn qr_code_opens_the_status_page() {
    let page = PageImage::render(&sign_blank_page("qr-code", "Budi Santoso"), 1, 2300);

    let mut image =
        rqrr::PreparedImage::prepare_from_greyscale(page.width, page.height / 4, |x, y| {
            page.gray_levels[y * page.width + x]
        });
    let urls: Vec<_> = image.detect_grids().iter().map(|grid| grid.decode().unwrap().1).collect();
    assert_eq!(urls, [STATUS_URL]);
}
