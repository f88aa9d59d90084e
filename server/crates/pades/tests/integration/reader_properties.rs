//! Seeded property tests of the reader and the validator.

use std::sync::LazyLock;

use absah_pades::reader::Reader;
use absah_pades::validation::{Verdict, validate};
use absah_pki_testing::TestAuthority;
use lopdf::{Object, StringFormat, Writer};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;

use crate::reader::parse_object;
use crate::support::raw_revision::{RawRevision, create_compressed_file, find_last};
use crate::validation::fixtures::{create_completed_file, get_signing_time};

static COMPLETED_FILE: LazyLock<Vec<u8>> = LazyLock::new(create_completed_file);

const TOKENS: &[&str] = &[
    "<<",
    ">>",
    "[",
    "]",
    "(",
    ")",
    "<",
    ">",
    "/",
    "/A",
    "#",
    "\\",
    "%",
    "\n",
    " ",
    "0",
    "1 0 R",
    "-",
    ".",
    "99999999999999999999",
    "null",
    "stream",
    "endobj",
];

fn generate_object() -> impl Strategy<Value = Object> {
    let bytes = || vec(any::<u8>(), 0..12);
    let format = select(vec![StringFormat::Literal, StringFormat::Hexadecimal]);
    let scalar = prop_oneof![
        Just(Object::Null),
        any::<bool>().prop_map(Object::Boolean),
        any::<i64>().prop_map(Object::Integer),
        any::<i32>().prop_map(|value| Object::Real(f64::from(value) + 0.25)),
        bytes().prop_map(Object::Name),
        (bytes(), format).prop_map(|(string, format)| Object::String(string, format)),
        any::<(u32, u16)>().prop_map(Object::Reference),
    ];
    scalar.prop_recursive(4, 32, 6, move |child| {
        prop_oneof![
            vec(child.clone(), 0..6).prop_map(Object::Array),
            vec((bytes(), child), 0..6)
                .prop_map(|entries| Object::Dictionary(entries.into_iter().collect())),
        ]
    })
}

fn get_verdict(file: &[u8]) -> Option<Verdict> {
    let result = validate(file, &TestAuthority::get_shared().trust_store(), get_signing_time());
    result.ok().map(|validation| validation.get_verdict())
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Default::default()
    })]

    #[test]
    fn parses_what_lopdf_writes(object in generate_object()) {
        let mut syntax = Vec::new();
        Writer::write_object(&mut syntax, &object).unwrap();

        prop_assert_eq!(parse_object(syntax).unwrap(), object);
    }

    #[test]
    fn update_of_arbitrary_tokens_over_the_page_is_never_valid(tokens in vec(select(TOKENS), 0..24)) {
        let update = RawRevision::default().with_object(3, tokens.concat());

        prop_assert_ne!(get_verdict(&update.append_to(&COMPLETED_FILE)), Some(Verdict::Valid));
    }

    #[test]
    fn corrupted_streams_yield_at_most_the_original_page(edits in vec(any::<(Index, u8)>(), 1..4)) {
        let mut file = create_compressed_file();
        for (index, byte) in edits {
            *index.get_mut(&mut file) = byte;
        }

        let page_count = Reader::open(&file).and_then(|reader| Ok(reader.latest_view().list_pages()?.len()));

        prop_assert!(matches!(page_count, Err(_) | Ok(1)));
    }

    #[test]
    fn changing_any_signed_byte_is_never_valid(index: Index, mask in 1..=255_u8) {
        let mut file = COMPLETED_FILE.clone();
        // The document timestamp covers all but its own `/Contents` string.
        let gap_start = find_last(&file, "/Contents<") + "/Contents".len();
        let gap_length = file[gap_start..].iter().position(|&byte| byte == b'>').unwrap() + 1;
        let signed_index = index.index(file.len() - gap_length);
        let offset = if signed_index < gap_start { signed_index } else { signed_index + gap_length };

        file[offset] ^= mask;

        prop_assert_ne!(get_verdict(&file), Some(Verdict::Valid));
    }
}
