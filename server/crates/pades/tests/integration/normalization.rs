use absah_pades::normalize::{is_normalization_needed, normalize_pdf};
use absah_pades::reader::Reader;
use absah_pades::{Error, inspect_upload};

use crate::support::pdf::{PagePdf, build_annotated_pdf};
use crate::support::signing::{send_file, sign_as};

const SCRIPT: &str = "<</S/JavaScript/JS(app.alert(1))>>";
const PAGE_CONTENT: &str = "10 10 20 20 re f";

fn check_need(file: &[u8]) -> bool {
    is_normalization_needed(&Reader::open(file).unwrap()).unwrap()
}

/// Returns the result as text, after checking it with the strict reader.
fn normalize_to_text(file: &[u8]) -> String {
    let result = normalize_pdf(file).unwrap();
    Reader::open(&result).unwrap().check_objects().unwrap();
    String::from_utf8_lossy(&result).into_owned()
}

fn replace_text(file: &[u8], old_text: &str, new_text: &str) -> Vec<u8> {
    let text = str::from_utf8(file).unwrap();
    assert!(text.contains(old_text));
    text.replacen(old_text, new_text, 1).into_bytes()
}

fn list_files_with_scripts() -> Vec<Vec<u8>> {
    let build = |catalog_entries: &str, page_entries: &str, extra_objects: &[&str]| {
        PagePdf { catalog_entries, page_entries, extra_objects, ..PagePdf::default() }.build()
    };
    let outline_item = format!("<</Title(Two)/Parent 5 0 R/Next 6 0 R/A{SCRIPT}>>");
    let outline = ["<</First 6 0 R>>", "<</Title(One)/Parent 5 0 R/Next 7 0 R>>", &outline_item];
    vec![
        build(&format!("/OpenAction{SCRIPT}"), "", &[]),
        build(&format!("/AA<</WP{SCRIPT}>>"), "", &[]),
        build(&format!("/Names<</JavaScript<</Names[(a){SCRIPT}]>>>>"), "", &[]),
        build("/Outlines 5 0 R", "", &outline),
        build("", &format!("/AA<</O{SCRIPT}>>"), &[]),
        build("", &format!("/Annots[<</Subtype/Link/Rect[0 0 9 9]/A{SCRIPT}>>]"), &[]),
        build_annotated_pdf(&format!("/Subtype/Link/A<</S/URI/URI(a)/Next{SCRIPT}>>"), &[]),
        build_annotated_pdf(&format!("/Subtype/Widget/FT/Tx/T(a)/AA<</K{SCRIPT}>>"), &[]),
    ]
}

#[test]
fn passive_files_need_no_normalization() {
    for catalog_entries in ["", "/AcroForm<</Fields[]>>", "/OpenAction[3 0 R/Fit]"] {
        let file = PagePdf { catalog_entries, ..PagePdf::default() }.build();

        assert!(!check_need(&file), "{catalog_entries}");
    }
}

#[test]
fn link_needs_no_normalization() {
    assert!(!check_need(&build_annotated_pdf("/Subtype/Link/A<</S/URI/URI(a)>>", &[])));
}

#[test]
fn markup_annotation_needs_normalization() {
    assert!(check_need(&build_annotated_pdf("/Subtype/Square", &[])));
}

#[test]
fn detects_and_removes_xfa_usage_rights_and_redrawing() {
    for catalog_entries in [
        "/AcroForm<</Fields[]/XFA[]>>",
        "/AcroForm<</Fields[]/NeedAppearances true>>",
        "/Perms<</UR3<</ByteRange[0 1 2 3]/Contents<00>>>>>",
    ] {
        let file = PagePdf { catalog_entries, ..PagePdf::default() }.build();

        assert!(check_need(&file), "{catalog_entries}");
        assert!(!check_need(&normalize_pdf(&file).unwrap()), "{catalog_entries}");
    }
}

#[test]
fn detects_script_in_each_location() {
    for (index, file) in list_files_with_scripts().iter().enumerate() {
        assert!(check_need(file), "file {index}");
    }
}

#[test]
fn removes_script_from_each_location() {
    for (index, file) in list_files_with_scripts().iter().enumerate() {
        assert!(!normalize_to_text(file).contains("app.alert"), "file {index}");
    }
}

#[test]
fn keeps_link() {
    let file = build_annotated_pdf("/Subtype/Link/A<</S/URI/URI(https://example.com/)>>", &[]);

    assert!(normalize_to_text(&file).contains("/URI(https://example.com/)"));
}

#[test]
fn keeps_file_attachment() {
    let file = build_annotated_pdf("/Subtype/FileAttachment/FS(lampiran.txt)", &[]);

    assert!(normalize_to_text(&file).contains("lampiran.txt"));
}

#[test]
fn repairs_damaged_structure() {
    let file = PagePdf::default().build();
    let damaged_files = [
        [b"\xEF\xBB\xBFjunk\n".as_slice(), &file].concat(),
        [&file, b"trailing bytes".as_slice()].concat(),
        replace_text(&file, "startxref", "         "),
        replace_text(&file, "1 0 obj", "% shifts every offset\n1 0 obj"),
        replace_text(&file, "4 0 obj", "% shifts the last object\n4 0 obj"),
    ];
    for (index, damaged_file) in damaged_files.iter().enumerate() {
        assert!(normalize_to_text(damaged_file).contains(PAGE_CONTENT), "file {index}");
    }
}

#[test]
fn recovers_object_whose_offset_is_wrong() {
    let file = PagePdf::default().build();
    let offset = str::from_utf8(&file).unwrap().find("4 0 obj").unwrap();
    let damaged_file =
        replace_text(&file, &format!("{offset:010}"), &format!("{:010}", offset + 20));

    assert!(normalize_to_text(&damaged_file).contains(PAGE_CONTENT));
}

#[test]
fn upload_with_unusable_structure_can_be_signed() {
    let annotated_file = build_annotated_pdf("/Subtype/Square", &[]);
    let uploads = [
        replace_text(&PagePdf::default().build(), "/Size 5", "/Size 4294967295"),
        replace_text(&annotated_file, "/Size 6", "/Size 4294967295"),
        PagePdf { catalog_entries: "/DSS 7", ..PagePdf::default() }.build(),
        PagePdf { catalog_entries: "/AcroForm 7", ..PagePdf::default() }.build(),
        PagePdf { page_entries: "/Annots 7", ..PagePdf::default() }.build(),
    ];
    for upload in uploads {
        let base = inspect_upload(&upload).unwrap().normalized_bytes.unwrap_or(upload);
        let mut file = send_file(base, &["a"]);

        let revision = sign_as(&mut file, "a", "Budi");

        assert!(revision.bytes.ends_with(b"%%EOF\n"));
    }
}

#[test]
fn dangling_reference_does_not_reach_a_new_object() {
    let file = PagePdf {
        page_entries: "/Thumb 6 0 R/Annots[5 0 R]",
        extra_objects: &["<</Subtype/Square/Rect[0 0 9 9]>>"],
        ..PagePdf::default()
    };

    assert!(normalize_to_text(&file.build()).contains("/Thumb null"));
}

#[test]
fn refuses_file_whose_page_content_is_missing() {
    let file = replace_text(&PagePdf::default().build(), "/Contents 4 0 R", "/Contents 9 0 R");

    assert!(matches!(normalize_pdf(&file), Err(Error::Malformed(_))));
}

#[test]
fn refuses_to_rewrite_signed_file() {
    let mut file = send_file(PagePdf::default().build(), &["a"]);
    sign_as(&mut file, "a", "Budi");

    assert!(matches!(normalize_pdf(&file), Err(Error::Malformed(_))));
}

#[test]
fn refuses_form_value_that_no_font_can_draw() {
    let file = build_annotated_pdf("/Subtype/Widget/FT/Tx/T(a)/V<FEFF9648>", &[]);

    assert!(matches!(normalize_pdf(&file), Err(Error::Malformed(_))));
}
