//! Seeded mutations of the unsigned corpus. `PROPTEST_CASES` sets their number.

use std::sync::LazyLock;

use absah_pades::inspect_upload;
use absah_pades::validation::{Verdict, validate};
use absah_pki_testing::TestAuthority;
use lopdf::{Dictionary, Document, Object, dictionary};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;

use crate::corpus::read_corpus;
use crate::support::signing::{complete_file, get_signing_time, send_file, sign_as};

const MAX_FILE_SIZE_BYTES: usize = 400_000;
/// One of these marks the catalog, the form, a page tree node, an annotation, a field or an
/// appearance.
const NODE_KEYS: [&str; 7] = ["Pages", "Fields", "Kids", "Contents", "Rect", "FT", "BBox"];
/// The keys that normalization and signing read.
const KEYS: &str = "A AA AP AS AcroForm Annots BBox BC BG BS Border C CA Contents Count CropBox DA \
    DR DSS Extensions F FT Ff Fields Filter First IC InkList Kids L MK Matrix MaxLen MediaBox N \
    Names NeedAppearances Next OC Opt Outlines Pages Parent Q QuadPoints R Rect Resources Rotate \
    Subtype T Type UserUnit V Version Vertices W XObject";
const NAMES: &str = "Btn Ch Circle FileAttachment FreeText Highlight Ink Line Link Off Page Pages \
    Polygon Sig Square Stamp Tx Underline Widget";
const NUMBERS: &[f64] =
    &[0.0, -1.0, 1e-9, 0.5, 90.0, 600.0, 4096.0, 16_777_216.0, 9e18, -1e300, 1e308];
const TEXTS: &[&str] =
    &["", "Budi\n\n\nSantoso", "/Helv 0 Tf", "/F 0.000001 Tf 1 g", "1 0 obj", "陈"];

static DOCUMENTS: LazyLock<Vec<Document>> = LazyLock::new(|| {
    let files = read_corpus("unsigned").into_iter();
    let files = files.filter(|file| file.manifest["expected_upload_result"] == "accept");
    let files = files.filter(|file| file.bytes.len() <= MAX_FILE_SIZE_BYTES);
    files.filter_map(|file| Document::load_mem(&file.bytes).ok()).collect()
});

#[derive(Clone, Debug)]
struct Mutation {
    node_index: Index,
    key: &'static str,
    value: Object,
}

fn generate_value() -> impl Strategy<Value = Object> {
    let number = || select(NUMBERS).prop_map(Object::Real);
    let scalar = prop_oneof![
        Just(Object::Null),
        Just(Object::Boolean(true)),
        number(),
        select(NUMBERS).prop_map(|number| Object::Integer(number as i64)),
        select_word(NAMES).prop_map(Object::from),
        select(TEXTS).prop_map(lopdf::text_string),
        (1..100_u32).prop_map(|number| Object::Reference((number, 0))),
        vec(number(), 4).prop_map(Object::Array),
    ];
    scalar.prop_recursive(2, 8, 4, |child| {
        prop_oneof![
            vec(child.clone(), 0..9).prop_map(Object::Array),
            (select_word(KEYS), child).prop_map(|(key, value)| dictionary! { key => value }.into()),
        ]
    })
}

fn select_word(words: &'static str) -> impl Strategy<Value = &'static str> {
    select(words.split_whitespace().collect::<Vec<_>>())
}

fn generate_mutation() -> impl Strategy<Value = Mutation> {
    (any::<Index>(), select_word(KEYS), generate_value())
        .prop_map(|(node_index, key, value)| Mutation { node_index, key, value })
}

fn list_nodes(document: &mut Document) -> Vec<&mut Dictionary> {
    let dictionaries = document.objects.values_mut().filter_map(|object| match object {
        Object::Dictionary(dictionary) => Some(dictionary),
        Object::Stream(stream) => Some(&mut stream.dict),
        _ => None,
    });
    dictionaries.filter(|node| NODE_KEYS.iter().any(|key| node.has(key.as_bytes()))).collect()
}

fn mutate_document(mut document: Document, mutations: Vec<Mutation>) -> Vec<u8> {
    let mut nodes = list_nodes(&mut document);
    for Mutation { node_index, key, value } in mutations {
        node_index.get_mut(&mut nodes).set(key, value);
    }
    let mut bytes = Vec::new();
    document.save_to(&mut bytes).unwrap();
    bytes
}

fn sign_and_validate(base_file: Vec<u8>) -> Verdict {
    let mut file = send_file(base_file, &["a", "b"]);
    sign_as(&mut file, "a", "Budi");
    sign_as(&mut file, "b", "Siti");
    complete_file(&mut file, get_signing_time());
    let trust_store = TestAuthority::get_shared().trust_store();
    validate(&file, &trust_store, get_signing_time()).unwrap().get_verdict()
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Default::default()
    })]

    #[test]
    fn mutated_upload_is_refused_or_valid_once_signed(
        document_index: Index,
        mutations in vec(generate_mutation(), 1..30),
        byte_edits in vec(any::<(Index, u8)>(), 0..3),
    ) {
        let mut upload = mutate_document(document_index.get(&DOCUMENTS).clone(), mutations);
        for (index, byte) in byte_edits {
            *index.get_mut(&mut upload) = byte;
        }

        if let Ok(inspection) = inspect_upload(&upload) {
            let base_file = inspection.normalized_bytes.unwrap_or(upload);
            prop_assert_eq!(sign_and_validate(base_file), Verdict::Valid);
        }
    }
}
