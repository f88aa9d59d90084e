//! Extensions (RFC 5280 §4.2).

use std::collections::HashSet;

use super::{Name, PolicyExtensions};
use crate::asn1::oid::{self, Oid};
use crate::asn1::{
    DecodeError, ENCODED_TRUE, Element, Reader, encode_element, encode_octet_string, encode_oid,
    encode_sequence, tag,
};

/// Bits of the first byte of `KeyUsage`.
pub mod key_usage {
    pub const DIGITAL_SIGNATURE: u8 = 0x80;
    pub const NON_REPUDIATION: u8 = 0x40;
    pub const CERTIFICATE_SIGNING: u8 = 0x04;
    pub const CRL_SIGNING: u8 = 0x02;
}

const EMAIL_TAG: u8 = tag::context_primitive(1);
const DNS_TAG: u8 = tag::context_primitive(2);
const DIRECTORY_TAG: u8 = tag::context(4);
const URI_TAG: u8 = tag::context_primitive(6);

const UNKNOWN_CRITICAL_EXTENSION: DecodeError = DecodeError::InvalidValue("critical extension");

pub struct Extension<'a> {
    pub oid: Option<Oid>,
    pub is_critical: bool,
    /// The content of `extnValue`.
    pub value: &'a [u8],
}

impl<'a> Extension<'a> {
    /// Reads an optional `Extensions` sequence.
    pub fn parse_list(extensions: Option<Element<'a>>) -> Result<Vec<Self>, DecodeError> {
        let parse_extension = |element: Result<Element<'a>, DecodeError>| {
            let mut fields = element?.children();
            let (oid, is_critical) = (fields.read_oid()?, fields.read_flag()?);
            Ok(Self { oid, is_critical, value: fields.read(tag::OCTET_STRING)?.content })
        };
        extensions.into_iter().flat_map(Element::children).map(parse_extension).collect()
    }

    /// Fails if an optional `Extensions` sequence has a critical extension other than the `known`.
    pub fn check_critical(
        extensions: Option<Element<'a>>,
        known: &[Oid],
    ) -> Result<(), DecodeError> {
        let is_acceptable = |extension: &Self| {
            !extension.is_critical || extension.oid.is_some_and(|oid| known.contains(&oid))
        };
        let are_acceptable = Self::parse_list(extensions)?.iter().all(is_acceptable);
        are_acceptable.then_some(()).ok_or(UNKNOWN_CRITICAL_EXTENSION)
    }
}

pub fn encode_extension(oid: Oid, value: &[u8]) -> Vec<u8> {
    encode_sequence(&[&encode_oid(oid), &encode_octet_string(value)])
}

pub fn encode_critical_extension(oid: Oid, value: &[u8]) -> Vec<u8> {
    encode_sequence(&[&encode_oid(oid), ENCODED_TRUE, &encode_octet_string(value)])
}

pub fn encode_authority_key_extension(key_identifier: &[u8]) -> Vec<u8> {
    let key_identifier = encode_element(tag::context_primitive(0), &[key_identifier]);
    encode_extension(oid::AUTHORITY_KEY_IDENTIFIER, &encode_sequence(&[&key_identifier]))
}

pub fn encode_uri_name(uri: &str) -> Vec<u8> {
    encode_element(URI_TAG, &[uri.as_bytes()])
}

pub fn encode_directory_name(name: &Name) -> Vec<u8> {
    encode_element(DIRECTORY_TAG, &[name.encoding()])
}

#[derive(Debug, Clone, PartialEq)]
pub enum GeneralName {
    /// In lower case.
    Email(String),
    /// In lower case.
    Dns(String),
    Directory(Name),
    Other {
        tag: u8,
        content: Vec<u8>,
    },
}

impl GeneralName {
    fn parse(element: Element) -> Result<Self, DecodeError> {
        let decode_text = || String::from_utf8_lossy(element.content).to_ascii_lowercase();
        Ok(match element.tag {
            EMAIL_TAG => Self::Email(decode_text()),
            DNS_TAG => Self::Dns(decode_text()),
            DIRECTORY_TAG => Self::Directory(Name::parse(element.children().read(tag::SEQUENCE)?)?),
            tag => Self::Other { tag, content: element.content.into() },
        })
    }

    fn parse_list(names: Reader) -> Result<Vec<Self>, DecodeError> {
        names.map(|name| Self::parse(name?)).collect()
    }

    /// Reads the `fullName` of the optional `distributionPoint` field that `fields` starts with.
    pub fn read_distribution_point(fields: &mut Reader) -> Result<Vec<Self>, DecodeError> {
        match fields.read_explicit(0)? {
            Some(name) if name.tag == tag::context(0) => Self::parse_list(name.children()),
            Some(relative_name) => Ok(vec![Self::parse(relative_name)?]),
            None => Ok(Vec::new()),
        }
    }

    /// Reads the `base` of each optional `[number] GeneralSubtrees`.
    fn read_subtrees(fields: &mut Reader, number: u8) -> Result<Vec<Self>, DecodeError> {
        let subtrees = fields.read_optional(tag::context(number))?;
        let subtrees = subtrees.into_iter().flat_map(Element::children);
        subtrees.map(|subtree| Self::parse_subtree(subtree?)).collect()
    }

    /// Refuses a `minimum` other than 0 and any `maximum`, which RFC 5280 §4.2.1.10 does not use.
    fn parse_subtree(subtree: Element) -> Result<Self, DecodeError> {
        let mut fields = subtree.children();
        let base = Self::parse(fields.read_any()?)?;
        let minimum = fields.read_optional(tag::context_primitive(0))?;
        if minimum.map_or(Ok(0), Element::to_u64)? != 0 || fields.next().is_some() {
            return Err(DecodeError::InvalidValue("GeneralSubtree bounds"));
        }
        Ok(base)
    }
}

/// The extensions of a certificate that validation depends on.
#[derive(Debug, Default)]
pub struct CertificateExtensions {
    pub is_ca: bool,
    pub max_path_length: Option<u64>,
    pub key_usage: Option<u8>,
    /// An entry is `None` for a purpose that `Oid` cannot hold.
    pub extended_key_usages: Option<Vec<Option<Oid>>>,
    pub is_extended_key_usage_critical: bool,
    pub subject_key_identifier: Option<Vec<u8>>,
    pub authority_key_identifier: Option<Vec<u8>>,
    pub alternative_names: Vec<GeneralName>,
    pub permitted_subtrees: Vec<GeneralName>,
    pub excluded_subtrees: Vec<GeneralName>,
    pub crl_distribution_points: Vec<GeneralName>,
    pub policies: PolicyExtensions,
    pub has_no_check: bool,
    /// Set when an extension is repeated, a critical one is unknown, or one of the above is
    /// malformed. The certificate still names a signer, but no trusted path contains it.
    pub has_unprocessed_extension: bool,
}

impl CertificateExtensions {
    pub fn parse(extensions: Option<Element>) -> Result<Self, DecodeError> {
        let mut parsed = Self::default();
        let mut seen_oids = HashSet::new();
        for extension in Extension::parse_list(extensions)? {
            let is_repeated = extension.oid.is_some_and(|oid| !seen_oids.insert(oid));
            parsed.has_unprocessed_extension |=
                is_repeated || parsed.apply_extension(&extension).is_err();
        }
        Ok(parsed)
    }

    /// Whether the key may be used for any of the `usages` bits.
    pub fn allows_key_usage(&self, usages: u8) -> bool {
        self.key_usage.is_none_or(|bits| bits & usages != 0)
    }

    pub fn has_extended_key_usage(&self, purpose: Oid) -> bool {
        self.extended_key_usages.as_ref().is_some_and(|purposes| purposes.contains(&Some(purpose)))
    }

    fn apply_extension(&mut self, extension: &Extension) -> Result<(), DecodeError> {
        let mut value = Reader::new(extension.value);
        match extension.oid {
            Some(oid::BASIC_CONSTRAINTS) => {
                let mut fields = value.read_sequence()?;
                self.is_ca = fields.read_flag()?;
                self.max_path_length =
                    fields.read_optional(tag::INTEGER)?.map(Element::to_u64).transpose()?;
            }
            Some(oid::KEY_USAGE) => {
                let bits = value.read(tag::BIT_STRING)?.to_bit_string()?;
                self.key_usage = Some(bits.first().copied().unwrap_or(0));
            }
            Some(oid::EXTENDED_KEY_USAGE) => {
                let purposes = value.read_sequence()?.map(|purpose| purpose.map(Element::to_oid));
                self.extended_key_usages = Some(purposes.collect::<Result<_, _>>()?);
                self.is_extended_key_usage_critical = extension.is_critical;
            }
            Some(oid::SUBJECT_KEY_IDENTIFIER) => {
                self.subject_key_identifier = Some(value.read(tag::OCTET_STRING)?.content.into());
            }
            Some(oid::AUTHORITY_KEY_IDENTIFIER) => {
                let identifier = value.read_sequence()?.read_optional(tag::context_primitive(0))?;
                self.authority_key_identifier = identifier.map(|element| element.content.into());
            }
            Some(oid::SUBJECT_ALT_NAME) => {
                self.alternative_names = GeneralName::parse_list(value.read_sequence()?)?;
            }
            Some(oid::NAME_CONSTRAINTS) => {
                let mut fields = value.read_sequence()?;
                self.permitted_subtrees = GeneralName::read_subtrees(&mut fields, 0)?;
                self.excluded_subtrees = GeneralName::read_subtrees(&mut fields, 1)?;
            }
            Some(oid::CRL_DISTRIBUTION_POINTS) => {
                for point in value.read_sequence()? {
                    let names = GeneralName::read_distribution_point(&mut point?.children())?;
                    self.crl_distribution_points.extend(names);
                }
            }
            Some(oid::OCSP_NO_CHECK) => self.has_no_check = true,
            Some(oid::CERTIFICATE_POLICIES) => {
                self.policies.read_identifiers(value.read_sequence()?)?
            }
            Some(oid::POLICY_MAPPINGS) => self.policies.read_mappings(value.read_sequence()?)?,
            Some(oid::POLICY_CONSTRAINTS) => {
                self.policies.read_constraints(value.read_sequence()?)?
            }
            Some(oid::INHIBIT_ANY_POLICY) => {
                self.policies.inhibit_any_policy = Some(value.read(tag::INTEGER)?.to_u64()?);
            }
            // They state the legal status of the certificate, and restrict no path.
            Some(oid::QC_STATEMENTS) => {}
            _ if extension.is_critical => return Err(UNKNOWN_CRITICAL_EXTENSION),
            _ => {}
        }
        Ok(())
    }
}
