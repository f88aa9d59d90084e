//! Flattening of forms and annotations that the corpus does not have, as Poppler shows the result.

use std::path::PathBuf;

use absah_pades::Placement;
use absah_pades::normalize::normalize_pdf;

use crate::rendering::{PageImage, Position, VISIBLE_DIFFERENCE, compute_bounds, is_inside};
use crate::support::pdf::{PagePdf, build_annotated_pdf, format_stream};
use crate::tools::{extract_text, write_output_file};

/// The `/Rect` of `build_annotated_pdf`.
const ANNOTATION: Placement = Placement {
    page_number: 1,
    x: 100.0 / 595.0,
    y: 142.0 / 842.0,
    width: 200.0 / 595.0,
    height: 100.0 / 842.0,
};

fn flatten_file(name: &str, file: &[u8]) -> PathBuf {
    write_output_file(&format!("flattened/{name}.pdf"), &normalize_pdf(file).unwrap())
}

fn flatten_field(name: &str, entries: &str) -> PathBuf {
    let entries = format!("/Subtype/Widget/T(a)/DA(/Helv 12 Tf 0 g){entries}");
    flatten_file(name, &build_annotated_pdf(&entries, &[]))
}

/// Returns the pixels in which the page at `path` differs from the page of `other_file`.
fn compare_with_file(path: PathBuf, other_file: &[u8]) -> Vec<Position> {
    let other_path = path.with_extension("other.pdf");
    std::fs::write(&other_path, other_file).unwrap();
    PageImage::render(&path, 1, 842)
        .find_differences(&PageImage::render(&other_path, 1, 842), VISIBLE_DIFFERENCE)
}

fn find_ink(path: PathBuf) -> Vec<Position> {
    compare_with_file(path, &PagePdf::default().build())
}

#[test]
fn draws_value_of_each_kind_of_field() {
    let cases = [
        ("/FT/Tx/V(Budi \\(Direktur\\))", "Budi (Direktur)"),
        ("/FT/Tx/V<FEFF004E0067007500791EC5006E>", "Nguyễn"),
        (
            "/FT/Tx/Ff 4096/V(Jalan Braga 1\\rBandung\\r\\nJawa Barat)",
            "Jalan Braga 1 Bandung Jawa Barat",
        ),
        ("/FT/Tx/Ff 8192/V(rahasia)", "*******"),
        ("/FT/Tx/Ff 16777216/MaxLen 8/V(3273)", "3 2 7 3"),
        ("/FT/Ch/Ff 131072/Opt[[(id)(Indonesia)]]/V(id)", "Indonesia"),
        ("/FT/Ch/Opt[(Satu)(Dua)(Tiga)]/V[(Satu)(Tiga)]", "Satu Tiga"),
        ("/FT/Btn/V/Yes", "✓"),
        ("/FT/Btn/V/Off", ""),
    ];
    for (index, (entries, expected_text)) in cases.into_iter().enumerate() {
        let path = flatten_field(&format!("value-{index}"), entries);

        assert_eq!(extract_text(&path), expected_text, "{entries}");
    }
}

#[test]
fn overlong_value_shrinks_to_stay_whole() {
    let value = "pasal perjanjian sewa ".repeat(40);
    for flags in [0, 4096] {
        let path =
            flatten_field(&format!("overlong-{flags}"), &format!("/FT/Tx/Ff {flags}/V({value})"));

        assert_eq!(extract_text(&path), value.trim_end());
    }
}

#[test]
fn overlong_paragraph_ends_inside_its_box() {
    let entries = format!("/FT/Tx/Ff 4096/V({})", "pasal perjanjian sewa ".repeat(40));

    let [left, top, right, bottom] =
        compute_bounds(&find_ink(flatten_field("paragraph", &entries)));

    // Text that the box had clipped would touch its edge.
    assert!([(left, top), (right, bottom)].iter().all(|corner| is_inside(
        corner,
        &ANNOTATION,
        -0.001
    )));
}

#[test]
fn value_uses_the_height_of_a_low_field() {
    let field = "<</Subtype/Widget/Rect[100 600 300 608]/FT/Tx/T(a)/V(Alice)/DA(/F 11 Tf)>>";
    let file =
        PagePdf { page_entries: "/Annots[5 0 R]", extra_objects: &[field], ..PagePdf::default() };

    let [_, top, _, bottom] = compute_bounds(&find_ink(flatten_file("low-field", &file.build())));

    assert!((bottom - top) * 842.0 > 4.5);
}

#[test]
fn replaces_blank_appearance_of_filled_field() {
    let appearance = format_stream("/BBox[0 0 200 100]", "/Tx BMC\nEMC");
    let file =
        build_annotated_pdf("/Subtype/Widget/FT/Tx/T(a)/V(Budi)/AP<</N 6 0 R>>", &[&appearance]);

    assert_eq!(extract_text(&flatten_file("blank-appearance", &file)), "Budi");
}

#[test]
fn hidden_field_stays_invisible() {
    let field = "<</Subtype/Widget/F 2/Rect[100 600 300 700]/FT/Tx/T(a)/V(Budi)>>";
    let file =
        PagePdf { page_entries: "/Annots[5 0 R]", extra_objects: &[field], ..PagePdf::default() };

    assert_eq!(find_ink(flatten_file("hidden", &file.build())), []);
}

#[test]
fn draws_markup_that_has_no_appearance() {
    let quadrilateral = "/QuadPoints[110 690 290 690 110 670 290 670]";
    let cases = [
        ("Square", ""),
        ("Circle", ""),
        ("Line", "/L[110 610 290 690]"),
        ("Polygon", "/Vertices[110 610 290 610 200 690]"),
        ("PolyLine", "/Vertices[110 610 290 610 200 690]"),
        ("Ink", "/InkList[[110 610 200 690 290 610]]"),
        ("Highlight", quadrilateral),
        ("Underline", quadrilateral),
        ("StrikeOut", quadrilateral),
        ("FreeText", "/Contents(Catatan)/DA(/Helv 12 Tf 0 g)"),
        ("Stamp", "/Name/Approved"),
        ("Text", ""),
    ];
    for (subtype, entries) in cases {
        let file = build_annotated_pdf(&format!("/Subtype/{subtype}/C[1 0 0]{entries}"), &[]);

        let ink = find_ink(flatten_file(subtype, &file));

        assert!(ink.len() > 100, "{subtype}");
        assert!(ink.iter().all(|pixel| is_inside(pixel, &ANNOTATION, 0.001)), "{subtype}");
    }
}

#[test]
fn stored_appearance_renders_as_before() {
    let triangle = "5 5 m 45 5 l 5 25 l f";
    let cases = [
        ("", "", "/Matrix[0 1 -1 0 7 9]", 4),
        ("", "2 0 0 2 0 0 cm q q 0.5 0 0 0.5 9 9 cm", "", 4),
        ("/Rotate 90", "", "", 4 | 16),
    ];
    for (index, (page_entries, content, form_entries, flags)) in cases.into_iter().enumerate() {
        let annotation =
            format!("<</Subtype/Stamp/F {flags}/Rect[100 300 300 400]/AP<</N 6 0 R>>>>");
        let appearance = format_stream(&format!("/BBox[5 5 45 25]{form_entries}"), triangle);
        let page_entries = &format!("{page_entries}/Annots[5 0 R]");
        let extra_objects = &[&*annotation, &appearance];
        let file = PagePdf { page_entries, content, extra_objects, ..PagePdf::default() }.build();

        let differences = compare_with_file(flatten_file(&format!("stored-{index}"), &file), &file);

        assert_eq!(differences.len(), 0, "case {index}");
    }
}
