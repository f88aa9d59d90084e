//! Signature algorithm identifiers.

use std::fmt;

use crate::asn1::oid::{self, Oid};
use crate::asn1::{DecodeError, Element, Reader, tag};
use crate::{DigestAlgorithm, ParseError};

/// RFC 4055 §3.1.
const DEFAULT_PSS_SALT_LENGTH: u64 = 20;

pub struct AlgorithmIdentifier<'a> {
    pub oid: Option<Oid>,
    pub parameters: Option<Element<'a>>,
}

impl<'a> AlgorithmIdentifier<'a> {
    pub fn parse(element: Element<'a>) -> Result<Self, DecodeError> {
        let mut fields = element.children();
        Ok(Self { oid: fields.read_oid()?, parameters: fields.next().transpose()? })
    }

    /// Returns the digest that a combined identifier, such as sha256WithRSAEncryption, names.
    pub fn get_implied_digest(&self) -> Option<DigestAlgorithm> {
        match self.oid? {
            oid::SHA1_WITH_RSA | oid::ECDSA_WITH_SHA1 => Some(DigestAlgorithm::Sha1),
            oid::SHA224_WITH_RSA | oid::ECDSA_WITH_SHA224 => Some(DigestAlgorithm::Sha224),
            oid::SHA256_WITH_RSA | oid::ECDSA_WITH_SHA256 => Some(DigestAlgorithm::Sha256),
            oid::SHA384_WITH_RSA | oid::ECDSA_WITH_SHA384 => Some(DigestAlgorithm::Sha384),
            oid::SHA512_WITH_RSA | oid::ECDSA_WITH_SHA512 => Some(DigestAlgorithm::Sha512),
            _ => None,
        }
    }
}

impl fmt::Display for AlgorithmIdentifier<'_> {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match self.oid {
            Some(oid) => oid.fmt(formatter),
            None => formatter.write_str("with an unreadable identifier"),
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum SignatureScheme {
    RsaPkcs1,
    RsaPss { salt_length: u16 },
    Ecdsa,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct SignatureAlgorithm {
    pub scheme: SignatureScheme,
    pub digest: DigestAlgorithm,
}

impl SignatureAlgorithm {
    /// Reads an `AlgorithmIdentifier`. `cms_digest` is the digest algorithm of a CMS `SignerInfo`,
    /// which applies whatever digest the identifier names (RFC 5652 §5.4).
    pub fn parse(
        element: Element,
        cms_digest: Option<DigestAlgorithm>,
    ) -> Result<Self, ParseError> {
        let identifier = AlgorithmIdentifier::parse(element)?;
        let unsupported = || ParseError::Unsupported(format!("signature algorithm {identifier}"));
        let scheme = match identifier.oid.ok_or_else(unsupported)? {
            oid::RSASSA_PSS => return parse_pss_parameters(identifier.parameters),
            oid::RSA_ENCRYPTION
            | oid::SHA1_WITH_RSA
            | oid::SHA224_WITH_RSA
            | oid::SHA256_WITH_RSA
            | oid::SHA384_WITH_RSA
            | oid::SHA512_WITH_RSA => SignatureScheme::RsaPkcs1,
            oid::EC_PUBLIC_KEY
            | oid::ECDSA_WITH_SHA1
            | oid::ECDSA_WITH_SHA224
            | oid::ECDSA_WITH_SHA256
            | oid::ECDSA_WITH_SHA384
            | oid::ECDSA_WITH_SHA512 => SignatureScheme::Ecdsa,
            _ => return Err(unsupported()),
        };
        let digest = cms_digest.or(identifier.get_implied_digest()).ok_or_else(unsupported)?;
        Ok(Self { scheme, digest })
    }
}

/// Reads `RSASSA-PSS-params` (RFC 4055 §3.1).
fn parse_pss_parameters(parameters: Option<Element>) -> Result<SignatureAlgorithm, ParseError> {
    let parse_digest = |element: Option<Element>| {
        element.map_or(Ok(DigestAlgorithm::Sha1), DigestAlgorithm::parse)
    };
    let mut fields = parameters.map_or(Reader::new(&[]), Element::children);
    let digest = parse_digest(fields.read_explicit(0)?)?;
    let mask_function = fields.read_explicit(1)?.map(AlgorithmIdentifier::parse).transpose()?;
    let is_mgf1 = mask_function.as_ref().is_none_or(|function| function.oid == Some(oid::MGF1));
    if !is_mgf1 || parse_digest(mask_function.and_then(|function| function.parameters))? != digest {
        return Err(ParseError::Unsupported("RSASSA-PSS mask generation function".into()));
    }
    let salt_length = match fields.read_optional(tag::context(2))? {
        Some(field) => field.children().read(tag::INTEGER)?.to_u64()?,
        None => DEFAULT_PSS_SALT_LENGTH,
    };
    let salt_length =
        u16::try_from(salt_length).map_err(|_| DecodeError::InvalidValue("PSS salt length"))?;
    Ok(SignatureAlgorithm { scheme: SignatureScheme::RsaPss { salt_length }, digest })
}
