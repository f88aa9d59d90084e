//! The strict reader: syntax, revisions, trees and limits.

use std::io::Write;

use absah_pades::reader::{Reader, XrefKind};
use absah_pades::{Error, Limit, MAX_DECOMPRESSED_BYTES, MAX_XREF_SECTION_COUNT, Result};
use flate2::Compression;
use flate2::write::ZlibEncoder;
use lopdf::{Object, StringFormat, dictionary};

use crate::support::raw_revision::{
    RawRevision, create_compressed_file, create_page_revision, find_last, format_page,
};

/// Parses `syntax` as the body of an indirect object.
pub fn parse_object(syntax: impl AsRef<[u8]>) -> Result<Object> {
    let file = RawRevision::default().with_object(1, syntax).create_file();
    Ok(Reader::open(&file)?.latest_view().get_object((1, 0))?.clone())
}

/// Reads all that `inspect_upload` reads of an unsigned file.
fn read_file(file: &[u8]) -> Result<()> {
    let reader = Reader::open(file)?;
    reader.latest_view().list_pages()?;
    reader.latest_view().list_fields()?;
    reader.check_objects()
}

#[track_caller]
fn assert_malformed<T: std::fmt::Debug>(result: Result<T>) {
    assert!(matches!(result, Err(Error::Malformed(_))), "{result:?}");
}

#[track_caller]
fn assert_exceeds<T>(result: Result<T>, expected: Limit) {
    let error = result.err();
    assert!(matches!(error, Some(Error::LimitExceeded(limit)) if limit == expected), "{error:?}");
}

#[test]
fn parses_escapes_in_literal_strings() {
    let object = parse_object("(a(b)\\)\\n\\101\\7x\\\r\nc\r\n\\q)").unwrap();

    assert_eq!(object.as_str().unwrap(), b"a(b))\nA\x07xc\nq");
}

#[test]
fn pads_a_hexadecimal_string_of_odd_length() {
    assert_eq!(
        parse_object("<4 1\n5>").unwrap(),
        Object::String(b"AP".to_vec(), StringFormat::Hexadecimal)
    );
}

#[test]
fn distinguishes_references_from_numbers() {
    let expected =
        vec![1.into(), Object::Reference((2, 0)), 3.into(), Object::Real(-0.5), Object::Real(4.0)];

    assert_eq!(parse_object("[1 2 0 R +3 % comment\n-.5 4.]").unwrap(), Object::Array(expected));
}

#[test]
fn keeps_the_last_of_two_equal_keys() {
    assert_eq!(
        parse_object("<</A 1/#41 2>>").unwrap(),
        Object::Dictionary(dictionary! { "A" => 2 })
    );
}

#[test]
fn rejects_malformed_syntax() {
    for syntax in ["(open", "<4g>", "[1", "<< /A >>", "<< 1 2 >>", "1e5", "nan", "--1", "1 2"] {
        assert_malformed(parse_object(syntax));
    }
}

#[test]
fn shows_an_object_as_of_each_revision() {
    let file = RawRevision::default().with_object(1, "1").create_file();
    let file = RawRevision::default().with_object(1, "2").append_to(&file);
    let file = RawRevision::default().with_free_entry(1).append_to(&file);

    let reader = Reader::open(&file).unwrap();

    let values = [0, 1, 2].map(|index| reader.view_at(index).get_object((1, 0)).unwrap().clone());
    assert_eq!(values, [1.into(), 2.into(), Object::Null]);
}

#[test]
fn ignores_an_object_that_no_entry_lists() {
    let file = RawRevision::default()
        .with_object(1, "1")
        .with_unlisted_bytes("1 0 obj 2 endobj\n")
        .create_file();

    assert_eq!(
        Reader::open(&file).unwrap().latest_view().get_object((1, 0)).unwrap(),
        &Object::Integer(1)
    );
}

#[test]
fn reads_pages_from_an_object_stream() {
    let file = create_compressed_file();

    let reader = Reader::open(&file).unwrap();

    assert_eq!(reader.latest_revision().xref_kind, XrefKind::Stream);
    assert_eq!(reader.latest_view().list_pages().unwrap()[0].id, (3, 0));
}

#[test]
fn reads_objects_that_only_the_stream_of_a_hybrid_section_lists() {
    let compressed = create_compressed_file();
    let entries = format!("/Prev 0 /XRefStm {}", find_last(&compressed, "5 0 obj"));
    let file = RawRevision::default()
        .with_free_entry(3)
        .with_trailer_entries(&entries)
        .append_to(&compressed);

    let reader = Reader::open(&file).unwrap();

    assert_eq!(reader.latest_revision().xref_kind, XrefKind::Hybrid);
    assert_eq!(reader.latest_view().list_pages().unwrap().len(), 1);
}

#[test]
fn starts_new_object_numbers_above_a_size_that_is_too_small() {
    let file = create_page_revision().with_trailer_entries("/Size 2").create_file();

    assert_eq!(Reader::open(&file).unwrap().next_object_number(), 6);
}

#[test]
fn qualifies_field_names_and_inherits_their_type() {
    let file = create_page_revision()
        .with_object(1, "<< /Pages 2 0 R /AcroForm << /Fields [6 0 R 9 0 R] >> >>")
        .with_object(6, "<< /T (buyer) /FT /Tx /Kids [7 0 R 6 0 R] >>")
        .with_object(7, "<< /T <FEFF00E9> /Kids [8 0 R] >>")
        .with_object(8, "<< /Subtype /Widget /Rect [0 0 1 1] >>")
        .create_file();
    let reader = Reader::open(&file).unwrap();

    let fields = reader.latest_view().list_fields().unwrap();

    let [field] = &fields[..] else { panic!("{fields:?}") };
    assert_eq!((field.name.as_str(), field.field_type), ("buyer.é", Some(&b"Tx"[..])));
    assert_eq!(field.widget_ids, [(8, 0)]);
}

#[test]
fn rejects_an_entry_that_points_at_another_object() {
    assert_malformed(read_file(
        &create_page_revision().with_entry_at(5, "%PDF-1.7\n".len()).create_file(),
    ));
}

#[test]
fn rejects_an_entry_that_points_into_a_later_revision() {
    let length = create_page_revision().with_entry_at(6, 0).create_file().len();
    let file = create_page_revision().with_entry_at(6, length).create_file();

    let file = RawRevision::default().with_unlisted_bytes("6 0 obj null endobj\n").append_to(&file);

    assert_malformed(read_file(&file));
}

#[test]
fn rejects_a_wrong_stream_length() {
    let stream = "<< /Length 2 >>\nstream\nlonger\nendstream";

    assert_malformed(read_file(&create_page_revision().with_object(4, stream).create_file()));
}

#[test]
fn rejects_a_reference_with_another_generation() {
    assert_malformed(read_file(
        &create_page_revision().with_object(1, "<< /Pages 2 1 R >>").create_file(),
    ));
}

#[test]
fn rejects_a_cycle_of_cross_reference_sections() {
    let offset = find_last(&create_page_revision().create_file(), "xref\n0 1");

    assert_malformed(read_file(
        &create_page_revision().with_trailer_entries(&format!("/Prev {offset}")).create_file(),
    ));
}

#[test]
fn rejects_a_page_tree_that_repeats_a_node() {
    for kids in ["2 0 R", "3 0 R 3 0 R"] {
        let root = format!("<< /Type /Pages /Kids [{kids}] /Count 2 >>");

        assert_malformed(read_file(&create_page_revision().with_object(2, root).create_file()));
    }
}

#[test]
fn limits_nesting_depth() {
    assert_exceeds(parse_object("[".repeat(100_000)), Limit::NestingDepth);
}

#[test]
fn limits_a_cycle_of_references() {
    let revision =
        create_page_revision().with_object(3, format_page("/Rotate 6 0 R")).with_object(6, "6 0 R");

    assert_exceeds(read_file(&revision.create_file()), Limit::NestingDepth);
}

#[test]
fn limits_object_count_before_allocating() {
    let file = "%PDF-1.7\nxref\n0 4000000000\ntrailer << >>\nstartxref\n9\n%%EOF";

    assert_exceeds(Reader::open(file.as_bytes()), Limit::ObjectCount);
}

#[test]
fn limits_cross_reference_section_count() {
    let mut file = String::from("%PDF-1.7\n");
    let mut previous_offset = 0;
    for _ in 0..=MAX_XREF_SECTION_COUNT {
        let offset = file.len();
        file +=
            &format!("xref\ntrailer << /Prev {previous_offset} >>\nstartxref\n{offset}\n%%EOF\n");
        previous_offset = offset;
    }

    assert_exceeds(Reader::open(file.as_bytes()), Limit::XrefSectionCount);
}

#[test]
fn limits_decompressed_bytes() {
    let mut encoder = ZlibEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(&vec![0; MAX_DECOMPRESSED_BYTES + 1]).unwrap();
    let file = RawRevision::default()
        .with_stream(1, "/Filter /FlateDecode", encoder.finish().unwrap())
        .create_file();
    let reader = Reader::open(&file).unwrap();
    let view = reader.latest_view();

    let result = view.decode_stream(view.get_object((1, 0)).unwrap().as_stream().unwrap());

    assert_exceeds(result, Limit::DecompressedBytes);
}

#[test]
fn limits_bytes_that_are_scanned_repeatedly() {
    let malformed_string = format!("<x{}>", "0".repeat(1 << 20));
    let file = RawRevision::default().with_object(1, malformed_string).create_file();
    let reader = Reader::open(&file).unwrap();

    let last_result =
        (0..300).map(|_| reader.latest_view().get_object((1, 0))).reduce(|_, last| last);

    assert_exceeds(last_result.unwrap(), Limit::ScannedBytes);
}
