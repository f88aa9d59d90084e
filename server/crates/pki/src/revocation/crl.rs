//! Reading CRLs.

use chrono::{DateTime, Utc};

use super::{RevocationReason, RevocationStatus, StatusStatement};
use crate::asn1::{DecodeError, Element, Reader, oid, tag};
use crate::pem::decode_pem_or_der;
use crate::x509::extensions::{Extension, GeneralName, key_usage};
use crate::x509::{SignatureAlgorithm, SignedObject};
use crate::{Certificate, Name, PkiError, SerialNumber};

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct CrlEntry {
    pub serial: SerialNumber,
    pub revoked_at: DateTime<Utc>,
    pub reason: RevocationReason,
}

pub struct Crl {
    der: Vec<u8>,
    signed_object: SignedObject,
    issuer: Name,
    this_update: DateTime<Utc>,
    next_update: Option<DateTime<Utc>>,
    /// The encoded entries. A CRL can have thousands, so they are decoded on demand.
    encoded_entries: Vec<u8>,
    number: Option<u64>,
    scope: Scope,
}

/// Which of the issuer's certificates a CRL covers (RFC 5280 §5.2.5).
#[derive(Default)]
struct Scope {
    distribution_points: Vec<GeneralName>,
    has_only_end_entities: bool,
    has_only_authorities: bool,
    /// A delta, indirect or reason-partitioned CRL, or one with an unknown critical extension
    /// in itself or in any entry (RFC 5280 §5.2, §5.3).
    is_unsupported: bool,
}

impl Crl {
    pub fn from_der(der: &[u8]) -> Result<Self, PkiError> {
        Ok(Self::parse(Element::parse(der, tag::SEQUENCE)?)?)
    }

    /// Reads a file that holds one CRL, as DER or PEM.
    pub fn from_file_contents(bytes: &[u8]) -> Result<Self, PkiError> {
        match &decode_pem_or_der("X509 CRL", bytes)?[..] {
            [der] => Self::from_der(der),
            blocks => {
                Err(PkiError::Pem(format!("expected 1 X509 CRL block, found {}", blocks.len())))
            }
        }
    }

    pub(crate) fn parse(element: Element) -> Result<Self, DecodeError> {
        let signed_object = SignedObject::read(&mut element.children())?;
        let mut fields = signed_object.read_content()?;
        let _version = fields.read_optional(tag::INTEGER)?;
        let algorithm = SignatureAlgorithm::parse(fields.read(tag::SEQUENCE)?, None).ok();
        let issuer = Name::parse(fields.read(tag::SEQUENCE)?)?;
        let (this_update, next_update) = (fields.read_time()?, fields.read_optional_time()?);
        let entries = fields.read_optional(tag::SEQUENCE)?;
        let encoded_entries = entries.map_or(Vec::new(), |entries| entries.content.into());

        let (mut number, mut scope) = (None, Scope::default());
        scope.is_unsupported = check_entry_extensions(&encoded_entries).is_err();
        for extension in Extension::parse_list(fields.read_explicit(0)?)? {
            match extension.oid {
                Some(oid::CRL_NUMBER) => {
                    number = Element::parse(extension.value, tag::INTEGER)?.to_u64().ok();
                }
                Some(oid::ISSUING_DISTRIBUTION_POINT) => {
                    scope.apply_distribution_point(extension.value)?
                }
                _ => scope.is_unsupported |= extension.is_critical,
            }
        }
        let der = element.encoding.into();
        Ok(Self {
            der,
            signed_object: signed_object.with_signed_algorithm(algorithm),
            issuer,
            this_update,
            next_update,
            encoded_entries,
            number,
            scope,
        })
    }

    pub fn der(&self) -> &[u8] {
        &self.der
    }

    /// `None` if the CRL has no number, or one over 64 bits.
    pub fn number(&self) -> Option<u64> {
        self.number
    }

    pub fn this_update(&self) -> DateTime<Utc> {
        self.this_update
    }

    pub fn next_update(&self) -> Option<DateTime<Utc>> {
        self.next_update
    }

    pub fn decode_entries(&self) -> Result<Vec<CrlEntry>, PkiError> {
        Reader::new(&self.encoded_entries).map(|entry| Ok(parse_entry(entry?)?)).collect()
    }

    pub fn find_entry(&self, serial: &SerialNumber) -> Result<Option<CrlEntry>, PkiError> {
        for entry in Reader::new(&self.encoded_entries) {
            let entry = entry?;
            if SerialNumber::from_element(entry.children().read(tag::INTEGER)?) == *serial {
                return Ok(Some(parse_entry(entry)?));
            }
        }
        Ok(None)
    }

    /// Whether `issuer` has this CRL's issuer name and its key verifies the signature.
    pub fn is_issued_by(&self, issuer: &Certificate) -> bool {
        self.names_issuer(issuer) && self.signed_object.is_signed_by(issuer)
    }

    /// Whether the CRL is complete for `certificate`. The signature is not verified.
    pub fn covers(&self, certificate: &Certificate) -> bool {
        let (scope, extensions) = (&self.scope, certificate.extensions());
        let is_other_type =
            if extensions.is_ca { scope.has_only_end_entities } else { scope.has_only_authorities };
        // RFC 5280 §6.3.3: the name of its issuer is a distribution point of every certificate.
        let names_certificate = |name: &GeneralName| {
            extensions.crl_distribution_points.contains(name)
                || matches!(name, GeneralName::Directory(name) if name == certificate.issuer())
        };
        let is_named_partition = scope.distribution_points.is_empty()
            || scope.distribution_points.iter().any(names_certificate);
        self.issuer == *certificate.issuer()
            && !scope.is_unsupported
            && !is_other_type
            && is_named_partition
    }

    pub(crate) fn names_issuer(&self, issuer: &Certificate) -> bool {
        self.issuer == *issuer.subject()
            && issuer.extensions().allows_key_usage(key_usage::CRL_SIGNING)
    }

    pub(crate) fn signed_object(&self) -> &SignedObject {
        &self.signed_object
    }

    pub(crate) fn find_statement(
        &self,
        serial: &SerialNumber,
    ) -> Result<StatusStatement, PkiError> {
        let status = match self.find_entry(serial)? {
            Some(CrlEntry { revoked_at, reason, .. }) => {
                RevocationStatus::Revoked { revoked_at, reason }
            }
            None => RevocationStatus::Good,
        };
        Ok(StatusStatement { status, this_update: self.this_update, next_update: self.next_update })
    }
}

impl Scope {
    fn apply_distribution_point(&mut self, value: &[u8]) -> Result<(), DecodeError> {
        let mut fields = Reader::new(value).read_sequence()?;
        self.distribution_points = GeneralName::read_distribution_point(&mut fields)?;
        let mut read_flag = |number| {
            let flag = fields.read_optional(tag::context_primitive(number))?;
            Ok::<_, DecodeError>(flag.is_some_and(Element::to_bool))
        };
        self.has_only_end_entities = read_flag(1)?;
        self.has_only_authorities = read_flag(2)?;
        self.is_unsupported |= fields.next().is_some();
        Ok(())
    }
}

fn check_entry_extensions(encoded_entries: &[u8]) -> Result<(), DecodeError> {
    Reader::new(encoded_entries).try_for_each(|entry| {
        let mut fields = entry?.children();
        let (_serial, _revoked_at) = (fields.read_any()?, fields.read_any()?);
        Extension::check_critical(fields.read_optional(tag::SEQUENCE)?, &[oid::CRL_REASON])
    })
}

fn parse_entry(entry: Element) -> Result<CrlEntry, DecodeError> {
    let mut fields = entry.children();
    let serial = SerialNumber::from_element(fields.read(tag::INTEGER)?);
    let revoked_at = fields.read_time()?;
    let extensions = Extension::parse_list(fields.read_optional(tag::SEQUENCE)?)?;
    let reason = match extensions.iter().find(|extension| extension.oid == Some(oid::CRL_REASON)) {
        Some(extension) => {
            RevocationReason::from_element(Element::parse(extension.value, tag::ENUMERATED)?)
        }
        None => RevocationReason::Unspecified,
    };
    Ok(CrlEntry { serial, revoked_at, reason })
}
