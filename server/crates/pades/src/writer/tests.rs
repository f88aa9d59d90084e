use lopdf::xref::XrefType;
use lopdf::{Document, dictionary};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

fn create_file(xref_type: XrefType) -> Vec<u8> {
    let mut document = Document::with_version("1.7");
    let catalog_id = document.add_object(dictionary! { "Type" => "Catalog" });
    document.trailer.set("Root", catalog_id);
    document.trailer.set("ID", ["permanent", "first"].map(Object::string_literal).to_vec());
    document.reference_table.cross_reference_type = xref_type;
    let mut file = Vec::new();
    document.save_to(&mut file).unwrap();
    file
}

fn append_objects(file: &mut Vec<u8>, objects: &[Object]) -> Vec<ObjectId> {
    let mut update = Update::new(&Reader::open(file).unwrap()).unwrap();
    let ids = objects.iter().map(|object| update.add_object(object.clone())).collect();
    update.append_to(file);
    ids
}

fn read_trailer_after_update(xref_type: XrefType) -> (XrefKind, Dictionary) {
    let mut file = create_file(xref_type);
    append_objects(&mut file, &[true.into()]);
    let reader = Reader::open(&file).unwrap();
    (reader.latest_revision().xref_kind, reader.latest_revision().trailer.clone())
}

#[test]
fn keeps_the_kind_of_cross_reference_section() {
    assert_eq!(read_trailer_after_update(XrefType::CrossReferenceTable).0, XrefKind::Table);
    assert_eq!(read_trailer_after_update(XrefType::CrossReferenceStream).0, XrefKind::Stream);
}

#[test]
fn size_counts_both_cross_reference_streams() {
    let (_, trailer) = read_trailer_after_update(XrefType::CrossReferenceStream);

    // Object 0, the catalog, the first section, the new object and the second section.
    assert_eq!(trailer.get(b"Size").unwrap(), &Object::Integer(5));
}

#[test]
fn changes_only_the_second_half_of_the_identifier() {
    let (_, trailer) = read_trailer_after_update(XrefType::CrossReferenceTable);

    let halves = trailer.get(b"ID").unwrap().as_array().unwrap();
    assert_eq!(halves[0].as_str().unwrap(), b"permanent");
    assert_ne!(halves[1].as_str().unwrap(), b"first");
}

#[test]
fn starts_on_a_new_line_when_the_file_lacks_one() {
    let mut file = create_file(XrefType::CrossReferenceTable).trim_ascii_end().to_vec();
    let length = file.len();

    append_objects(&mut file, &[true.into()]);

    assert!(file[length..].starts_with(b"\n2 0 obj"));
}

#[test]
fn rewrites_indirect_catalog_entry_without_the_catalog() {
    let mut file = create_file(XrefType::CrossReferenceTable);
    let mut put_entry = || {
        let reader = Reader::open(&file).unwrap();
        let mut update = Update::new(&reader).unwrap();
        update.put_catalog_dictionary(reader.latest_view(), "DSS", Dictionary::new()).unwrap();
        drop(reader);
        update.append_to(&mut file);
        let reader = Reader::open(&file).unwrap();
        reader.latest_revision().entries.iter().map(|entry| entry.number).collect::<Vec<_>>()
    };

    let numbers = [put_entry(), put_entry()];

    // Every table lists object 0, the head of the free list.
    assert_eq!(numbers, [vec![0, 1, 2], vec![0, 2]]);
}

#[test]
fn reopened_reader_has_earlier_and_appended_objects() {
    let mut file = create_file(XrefType::CrossReferenceStream);
    let first_ids = append_objects(&mut file, &[1.into()]);
    let cache = Reader::open(&file).unwrap().into_cache();
    let second_ids = append_objects(&mut file, &[2.into()]);

    let reader = Reader::reopen(&file, cache).unwrap();

    let objects =
        [first_ids[0], second_ids[0]].map(|id| reader.latest_view().get_object(id).unwrap());
    assert_eq!((reader.revisions().len(), objects), (3, [&1.into(), &2.into()]));
}

fn generate_object() -> impl Strategy<Value = Object> {
    let bytes = || prop::collection::vec(any::<u8>(), 0..20);
    let name = || prop::collection::vec(1..=u8::MAX, 1..10);
    let scalar = prop_oneof![
        any::<bool>().prop_map(Object::Boolean),
        any::<i32>().prop_map(Object::from),
        any::<i32>().prop_map(|number| Object::Real(f64::from(number) / 1024.0)),
        name().prop_map(Object::Name),
        bytes().prop_map(Object::string_literal),
        bytes().prop_map(|bytes| Object::String(bytes, StringFormat::Hexadecimal)),
    ];
    scalar.prop_recursive(3, 20, 4, move |element| {
        prop_oneof![
            prop::collection::vec(element.clone(), 0..4).prop_map(Object::Array),
            prop::collection::vec((name(), element), 0..4)
                .prop_map(|entries| Object::Dictionary(entries.into_iter().collect())),
        ]
    })
}

fn generate_xref_type() -> impl Strategy<Value = XrefType> {
    prop_oneof![Just(XrefType::CrossReferenceTable), Just(XrefType::CrossReferenceStream)]
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn objects_of_every_update_read_back(
        xref_type in generate_xref_type(),
        updates in prop::collection::vec(prop::collection::vec(generate_object(), 1..5), 1..4),
    ) {
        let mut file = create_file(xref_type);

        let ids: Vec<_> = updates.iter().flat_map(|objects| append_objects(&mut file, objects)).collect();

        let reader = Reader::open(&file).unwrap();
        prop_assert_eq!(reader.revisions().len(), updates.len() + 1);
        for (&id, object) in ids.iter().zip(updates.iter().flatten()) {
            prop_assert_eq!(reader.latest_view().get_object(id).unwrap(), object);
        }
    }

    #[test]
    fn stream_data_reads_back(xref_type in generate_xref_type(), data: Vec<u8>) {
        let mut file = create_file(xref_type);

        let ids = append_objects(&mut file, &[Stream::new(Dictionary::new(), data.clone()).into()]);

        let reader = Reader::open(&file).unwrap();
        let stream = reader.latest_view().get_object(ids[0]).unwrap().as_stream().unwrap();
        prop_assert_eq!(reader.latest_view().get_stream_bytes(stream).unwrap(), data);
    }
}
