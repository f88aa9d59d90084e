//! Distinguished names.

use unicode_normalization::UnicodeNormalization;

use crate::PkiError;
use crate::asn1::oid::{self, Oid};
use crate::asn1::{
    DecodeError, Element, encode_element, encode_oid, encode_sequence, encode_sequence_of, tag,
};

/// The upper bound of `commonName`, `organizationName` and `serialNumber` (RFC 5280 appendix A.1).
const MAX_ATTRIBUTE_LENGTH: usize = 64;
const COUNTRY_CODE: &str = "ID";

/// A distinguished name. Equality ignores string types, case, repeated spaces and differences that
/// NFKC removes (RFC 5280 §7.1).
#[derive(Debug, Clone)]
pub struct Name {
    encoding: Vec<u8>,
    text_attributes: Vec<(Oid, String)>,
    /// One comparison key for each relative distinguished name.
    normalized_rdns: Vec<Vec<u8>>,
}

impl Name {
    /// Builds the name of a CA or one of its services.
    ///
    /// # Errors
    /// `InvalidArgument` if a value is blank, has a control character or exceeds 64 characters.
    pub fn for_service(organization: &str, common_name: &str) -> Result<Self, PkiError> {
        Self::from_rdns(vec![
            encode_rdn(oid::COUNTRY, tag::PRINTABLE_STRING, COUNTRY_CODE),
            encode_bounded_rdn(oid::ORGANIZATION, tag::UTF8_STRING, organization)?,
            encode_bounded_rdn(oid::COMMON_NAME, tag::UTF8_STRING, common_name)?,
        ])
    }

    /// Builds the name of a person. A `full_name` over 64 characters is shortened in `commonName`
    /// and stands whole in `name`. `identifier` is opaque: ASCII letters, digits and hyphens.
    pub fn for_person(full_name: &str, identifier: &str) -> Result<Self, PkiError> {
        if !identifier.bytes().all(|byte| byte.is_ascii_alphanumeric() || byte == b'-') {
            let message = format!("identifier `{identifier}` is not a PrintableString");
            return Err(PkiError::InvalidArgument(message));
        }
        let words =
            full_name.split(|character: char| character.is_whitespace() || character.is_control());
        let full_name = words.filter(|word| !word.is_empty()).collect::<Vec<_>>().join(" ");
        let common_name: String = full_name.chars().take(MAX_ATTRIBUTE_LENGTH).collect();

        let mut rdns = vec![
            encode_rdn(oid::COUNTRY, tag::PRINTABLE_STRING, COUNTRY_CODE),
            encode_bounded_rdn(oid::SERIAL_NUMBER, tag::PRINTABLE_STRING, identifier)?,
        ];
        if common_name != full_name {
            rdns.push(encode_rdn(oid::NAME, tag::UTF8_STRING, &full_name));
        }
        rdns.push(encode_bounded_rdn(oid::COMMON_NAME, tag::UTF8_STRING, common_name.trim_end())?);
        Self::from_rdns(rdns)
    }

    pub(crate) fn parse(element: Element) -> Result<Self, DecodeError> {
        let mut text_attributes = Vec::new();
        let mut normalized_rdns = Vec::new();
        for rdn in element.children() {
            let mut keys = Vec::new();
            for attribute in rdn?.children() {
                let mut fields = attribute?.children();
                let attribute_type = fields.read(tag::OBJECT_IDENTIFIER)?;
                let value = fields.read_any()?;
                let text = value.to_text();
                let normalized_value =
                    text.as_deref().map_or(value.encoding.into(), normalize_text);
                keys.push([attribute_type.encoding, &normalized_value].concat());
                text_attributes.extend(attribute_type.to_oid().zip(text));
            }
            keys.sort_unstable();
            normalized_rdns.push(keys.concat());
        }
        Ok(Self { encoding: element.encoding.into(), text_attributes, normalized_rdns })
    }

    /// The original encoding.
    pub(crate) fn encoding(&self) -> &[u8] {
        &self.encoding
    }

    /// Returns the value of the last, and so most specific, attribute of `attribute_type`.
    pub(crate) fn find_attribute(&self, attribute_type: Oid) -> Option<&str> {
        self.list_attributes(attribute_type).next_back()
    }

    pub(crate) fn list_attributes(
        &self,
        attribute_type: Oid,
    ) -> impl DoubleEndedIterator<Item = &str> {
        let attributes = self.text_attributes.iter().filter(move |(oid, _)| *oid == attribute_type);
        attributes.map(|(_, value)| value.as_str())
    }

    pub(crate) fn is_empty(&self) -> bool {
        self.normalized_rdns.is_empty()
    }

    /// Returns what a person would call the subject: `name` where it completes a shortened
    /// `commonName`, else the first of `commonName`, `name` and the organization.
    pub(crate) fn get_display_name(&self) -> Option<&str> {
        match (self.find_attribute(oid::COMMON_NAME), self.find_attribute(oid::NAME)) {
            (Some(common_name), Some(name)) if name.starts_with(common_name) => Some(name),
            (common_name, name) => common_name.or(name).or(self.find_attribute(oid::ORGANIZATION)),
        }
    }

    /// Whether this name is in the subtree that `base` names (RFC 5280 §4.2.1.10).
    pub(crate) fn is_within(&self, base: &Self) -> bool {
        self.normalized_rdns.starts_with(&base.normalized_rdns)
    }

    fn from_rdns(rdns: Vec<Vec<u8>>) -> Result<Self, PkiError> {
        Ok(Self::parse(Element::parse(&encode_sequence_of(rdns), tag::SEQUENCE)?)?)
    }
}

impl PartialEq for Name {
    fn eq(&self, other: &Self) -> bool {
        self.normalized_rdns == other.normalized_rdns
    }
}

fn normalize_text(text: &str) -> Vec<u8> {
    let text = text.nfkc().collect::<String>().to_lowercase();
    let normalized = text.split_whitespace().collect::<Vec<_>>().join(" ");
    encode_element(tag::UTF8_STRING, &[normalized.as_bytes()])
}

fn encode_rdn(attribute_type: Oid, string_tag: u8, value: &str) -> Vec<u8> {
    let value = encode_element(string_tag, &[value.as_bytes()]);
    encode_element(tag::SET, &[&encode_sequence(&[&encode_oid(attribute_type), &value])])
}

fn encode_bounded_rdn(
    attribute_type: Oid,
    string_tag: u8,
    value: &str,
) -> Result<Vec<u8>, PkiError> {
    let is_too_long = value.chars().count() > MAX_ATTRIBUTE_LENGTH;
    if value.trim().is_empty() || is_too_long || value.contains(char::is_control) {
        return Err(PkiError::InvalidArgument(format!(
            "name attribute {value:?} must have 1 to {MAX_ATTRIBUTE_LENGTH} printable characters"
        )));
    }
    Ok(encode_rdn(attribute_type, string_tag, value))
}
