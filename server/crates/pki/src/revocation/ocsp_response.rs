//! Reading OCSP responses (RFC 6960 §4.2).

use chrono::{DateTime, Utc};

use super::ocsp_responder::STATUS_SUCCESSFUL;
use super::{CertificateId, RevocationReason, RevocationStatus, StatusStatement};
use crate::asn1::{DecodeError, Element, oid, tag};
use crate::x509::SignedObject;
use crate::x509::extensions::Extension;
use crate::{Certificate, DigestAlgorithm, Name};

/// A successful basic response. Nothing in it has been verified.
pub struct OcspResponse {
    pub signed_object: SignedObject,
    pub produced_at: DateTime<Utc>,
    pub certificates: Vec<Certificate>,
    responder_id: ResponderId,
    statements: Vec<(CertificateId, StatusStatement)>,
}

enum ResponderId {
    Name(Name),
    KeyDigest(Vec<u8>),
}

impl OcspResponse {
    /// Reads an `OCSPResponse`. Fails on a critical extension that is not understood.
    pub fn parse(element: Element) -> Result<Self, DecodeError> {
        let mut fields = element.children();
        let is_successful = fields.read(tag::ENUMERATED)?.content == [STATUS_SUCCESSFUL];
        let mut response_bytes = fields.read(tag::context(0))?.children().read_sequence()?;
        if !is_successful || response_bytes.read_oid()? != Some(oid::OCSP_BASIC) {
            return Err(DecodeError::InvalidValue("OCSP response type"));
        }
        let mut envelope = response_bytes.read(tag::OCTET_STRING)?.children().read_sequence()?;
        let signed_object = SignedObject::read(&mut envelope)?;
        let certificates = envelope.read_explicit(0)?.into_iter().flat_map(Element::children);
        let certificates =
            certificates.map(|element| Certificate::parse(element?)).collect::<Result<_, _>>()?;

        let mut fields = signed_object.read_content()?;
        let _version = fields.read_explicit(0)?;
        let responder_id = match fields.read_explicit(1)? {
            Some(name) => ResponderId::Name(Name::parse(name)?),
            None => {
                let key_digest =
                    fields.read(tag::context(2))?.children().read(tag::OCTET_STRING)?;
                ResponderId::KeyDigest(key_digest.content.into())
            }
        };
        let produced_at = fields.read_time()?;
        let statements = fields
            .read_sequence()?
            .map(|response| parse_single_response(response?))
            .collect::<Result<_, _>>()?;
        Extension::check_critical(fields.read_explicit(1)?, &[oid::OCSP_NONCE])?;
        Ok(Self { signed_object, produced_at, certificates, responder_id, statements })
    }

    pub fn names_responder(&self, certificate: &Certificate) -> bool {
        match &self.responder_id {
            ResponderId::Name(name) => name == certificate.subject(),
            ResponderId::KeyDigest(digest) => {
                DigestAlgorithm::Sha1.compute_digest(&certificate.public_key().key_bytes).as_ref()
                    == digest
            }
        }
    }

    pub fn find_statement(
        &self,
        certificate: &Certificate,
        issuer: &Certificate,
    ) -> Option<StatusStatement> {
        let is_match =
            |id: &CertificateId| id.serial() == certificate.serial() && id.names_issuer(issuer);
        self.statements.iter().find(|(id, _)| is_match(id)).map(|(_, statement)| *statement)
    }
}

fn parse_single_response(
    element: Element,
) -> Result<(CertificateId, StatusStatement), DecodeError> {
    let mut fields = element.children();
    let id = CertificateId::parse(fields.read(tag::SEQUENCE)?)?;
    let status = fields.read_any()?;
    let status = if status.tag == tag::context_primitive(0) {
        RevocationStatus::Good
    } else if status.tag == tag::context(1) {
        let mut revoked_info = status.children();
        let revoked_at = revoked_info.read_time()?;
        let reason = revoked_info.read_explicit(0)?;
        let reason = reason.map_or(RevocationReason::Unspecified, RevocationReason::from_element);
        RevocationStatus::Revoked { revoked_at, reason }
    } else {
        RevocationStatus::Unknown
    };
    let this_update = fields.read_time()?;
    let next_update = fields.read_explicit(0)?.map(Element::to_time).transpose()?;
    Extension::check_critical(fields.read_explicit(1)?, &[])?;
    Ok((id, StatusStatement { status, this_update, next_update }))
}
