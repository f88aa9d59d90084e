use chrono::{DateTime, TimeZone, Utc};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

fn parse_hex(text: &str) -> Vec<u8> {
    hex::decode(text.replace(' ', "")).unwrap()
}

fn decode_time(time_tag: u8, text: &str) -> Result<DateTime<Utc>, DecodeError> {
    Reader::new(&encode_element(time_tag, &[text.as_bytes()])).read_time()
}

fn wrap_indefinite(element_tag: u8, content: &[u8]) -> Vec<u8> {
    [&[element_tag, 0x80], content, &[0, 0]].concat()
}

#[test]
fn indefinite_element_keeps_its_end_marker_and_drops_the_padding() {
    let bytes = parse_hex("30 80 02 01 00 00 00 00 00 00");

    let element = Element::parse(&bytes, tag::SEQUENCE).unwrap();

    assert_eq!((element.encoding, element.content), (&bytes[..7], &bytes[2..5]));
}

#[test]
fn deep_indefinite_nesting_does_not_overflow_the_stack() {
    let bytes = [[0x30, 0x80].repeat(200_000), [0, 0].repeat(200_000)].concat();

    let element = Element::parse(&bytes, tag::SEQUENCE).unwrap();

    assert_eq!(element.encoding.len(), bytes.len());
}

#[test]
fn rejects_length_beyond_the_input() {
    let result = Element::parse(&[0x04, 0x84, 0xff, 0xff, 0xff, 0xff, 1], tag::OCTET_STRING).err();

    assert_eq!(result, Some(DecodeError::Truncated));
}

#[test]
fn rejects_indefinite_length_of_a_primitive() {
    let result = Element::parse(&[0x04, 0x80, 0, 0], tag::OCTET_STRING).err();

    assert_eq!(result, Some(DecodeError::InvalidValue("length")));
}

#[test]
fn rejects_octet_string_segments_nested_too_deeply() {
    let bytes = (0..9).fold(encode_octet_string(b"a"), |inner, _| wrap_indefinite(0x24, &inner));

    let result = Element::parse(&bytes, 0x24).unwrap().to_octet_string();

    assert_eq!(result, Err(DecodeError::InvalidValue("OCTET STRING")));
}

#[test]
fn reads_time_with_fractional_seconds_and_an_offset() {
    let time = decode_time(tag::GENERALIZED_TIME, "20270110233000.125+0700");

    assert_eq!(time, Ok(Utc.with_ymd_and_hms(2027, 1, 10, 16, 30, 0).unwrap()));
}

#[test]
fn rejects_time_without_a_zone() {
    assert!(decode_time(tag::GENERALIZED_TIME, "20270110233000").is_err());
}

#[test]
fn time_from_2050_is_a_generalized_time() {
    let encode_year = |year| encode_time(Utc.with_ymd_and_hms(year, 1, 1, 0, 0, 0).unwrap())[0];

    assert_eq!([2049, 2050].map(encode_year), [tag::UTC_TIME, tag::GENERALIZED_TIME]);
}

#[test]
fn named_bits_drop_trailing_zeros() {
    assert_eq!(encode_named_bits(&[0x06, 0x00]), parse_hex("03 02 01 06"));
}

#[test]
fn decodes_bmp_string() {
    let bytes = parse_hex("1e 04 00 c1 1e c5");

    assert_eq!(Element::parse(&bytes, tag::BMP_STRING).unwrap().to_text().unwrap(), "Áễ");
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(5280),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn element_matches_an_independent_der_encoder(length in 0..70_000_usize) {
        use pkcs8::der::{Encode, asn1::OctetString};
        let content = vec![0xab; length];

        let encoding = encode_octet_string(&content);

        prop_assert_eq!(encoding, OctetString::new(content).unwrap().to_der().unwrap());
    }

    #[test]
    fn integer_matches_an_independent_der_encoder(value: u64, shift in 0..64_u32) {
        use pkcs8::der::Encode;

        prop_assert_eq!(encode_u64(value >> shift), u64::to_der(&(value >> shift)).unwrap());
    }

    #[test]
    fn integer_round_trips(value: u64, shift in 0..64_u32) {
        let encoding = encode_u64(value >> shift);

        prop_assert_eq!(Element::parse(&encoding, tag::INTEGER)?.to_u64()?, value >> shift);
    }

    #[test]
    fn time_round_trips(unix_time in -1_000_000_000..10_000_000_000_i64) {
        let time = DateTime::from_timestamp(unix_time, 0).unwrap();

        prop_assert_eq!(Reader::new(&encode_time(time)).read_time()?, time);
    }

    #[test]
    fn set_encoding_is_independent_of_item_order(values in vec(any::<u64>(), 0..10)) {
        let items: Vec<_> = values.into_iter().map(encode_u64).collect();
        let reversed_items = items.iter().rev().cloned().collect();

        prop_assert_eq!(encode_set_of(tag::SET, items), encode_set_of(tag::SET, reversed_items));
    }

    #[test]
    fn segmented_octet_string_reads_as_one_value(segments in vec(vec(0..3_u8, 0..200), 0..6)) {
        let encodings: Vec<_> = segments.iter().map(|bytes| encode_octet_string(bytes)).collect();
        let bytes = wrap_indefinite(0x24, &wrap_indefinite(0x24, &encodings.concat()));

        let value = Element::parse(&bytes, 0x24)?.to_octet_string()?;

        prop_assert_eq!(value, segments.concat());
    }

    #[test]
    fn every_truncation_is_rejected(content in vec(any::<u8>(), 0..300), cut: prop::sample::Index) {
        let bytes = wrap_indefinite(tag::SEQUENCE, &encode_octet_string(&content));

        let result = Element::parse(&bytes[..cut.index(bytes.len())], tag::SEQUENCE);

        prop_assert_eq!(result.err(), Some(DecodeError::Truncated));
    }

    #[test]
    fn elements_of_arbitrary_input_are_a_prefix_of_it(
        bytes in vec(prop_oneof![0..4_u8, Just(0x30), 0x80..0x85_u8, any::<u8>()], 0..64),
    ) {
        let encodings: Vec<_> = Reader::new(&bytes).flatten().map(|element| element.encoding).collect();

        prop_assert!(bytes.starts_with(&encodings.concat()));
    }
}
