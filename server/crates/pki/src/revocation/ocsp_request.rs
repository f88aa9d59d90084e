//! Reading OCSP requests (RFC 6960 §4.1).

use crate::asn1::{DecodeError, Element, Reader, encode_octet_string, encode_sequence, oid, tag};
use crate::x509::extensions::Extension;
use crate::{Certificate, DigestAlgorithm, PkiError, SerialNumber};

const MAX_CERTIFICATE_COUNT: usize = 20;
/// RFC 9654 §2.1.
const MAX_NONCE_SIZE: usize = 128;

/// `CertID`: a certificate named by its issuer and serial.
#[derive(Debug, Clone)]
pub struct CertificateId {
    encoding: Vec<u8>,
    /// `None` if it is not supported, and the identifier then matches no issuer.
    digest_algorithm: Option<DigestAlgorithm>,
    issuer_name_digest: Vec<u8>,
    issuer_key_digest: Vec<u8>,
    serial: SerialNumber,
}

impl CertificateId {
    /// Uses SHA-1, which every client can match (RFC 5019 §2.1.1); it only identifies the issuer.
    pub fn new(serial: &SerialNumber, issuer: &Certificate) -> Self {
        let (issuer_name_digest, issuer_key_digest) = digest_issuer(DigestAlgorithm::Sha1, issuer);
        let encoding = encode_sequence(&[
            &DigestAlgorithm::Sha1.encode_with_null_parameters(),
            &encode_octet_string(&issuer_name_digest),
            &encode_octet_string(&issuer_key_digest),
            &serial.encode(),
        ]);
        let digest_algorithm = Some(DigestAlgorithm::Sha1);
        Self {
            encoding,
            digest_algorithm,
            issuer_name_digest,
            issuer_key_digest,
            serial: serial.clone(),
        }
    }

    pub(super) fn parse(element: Element) -> Result<Self, DecodeError> {
        let mut fields = element.children();
        Ok(Self {
            encoding: element.encoding.into(),
            digest_algorithm: DigestAlgorithm::parse(fields.read(tag::SEQUENCE)?).ok(),
            issuer_name_digest: fields.read(tag::OCTET_STRING)?.content.into(),
            issuer_key_digest: fields.read(tag::OCTET_STRING)?.content.into(),
            serial: SerialNumber::from_element(fields.read(tag::INTEGER)?),
        })
    }

    pub fn serial(&self) -> &SerialNumber {
        &self.serial
    }

    pub fn names_issuer(&self, issuer: &Certificate) -> bool {
        self.digest_algorithm.is_some_and(|algorithm| {
            let (name_digest, key_digest) = digest_issuer(algorithm, issuer);
            name_digest == self.issuer_name_digest && key_digest == self.issuer_key_digest
        })
    }

    pub(crate) fn encoding(&self) -> &[u8] {
        &self.encoding
    }
}

/// Returns the digests of the name and of the key of `issuer`.
fn digest_issuer(algorithm: DigestAlgorithm, issuer: &Certificate) -> (Vec<u8>, Vec<u8>) {
    let compute_digest = |bytes| algorithm.compute_digest(bytes).as_ref().to_vec();
    (compute_digest(issuer.subject().encoding()), compute_digest(&issuer.public_key().key_bytes))
}

#[derive(Debug)]
pub struct OcspRequest {
    /// From 1 to 20.
    pub certificate_ids: Vec<CertificateId>,
    /// The value of the nonce extension, which the response repeats.
    pub nonce: Option<Vec<u8>>,
}

impl OcspRequest {
    /// Reads a request. Its signature, if any, is ignored, because every client is served.
    pub fn from_der(der: &[u8]) -> Result<Self, PkiError> {
        let mut fields = Reader::new(der).read_sequence()?.read_sequence()?;
        let _version = fields.read_explicit(0)?;
        let _requestor_name = fields.read_explicit(1)?;
        let certificate_ids = fields
            .read_sequence()?
            .map(|request| parse_single_request(request?))
            .collect::<Result<Vec<_>, _>>()?;
        if !(1..=MAX_CERTIFICATE_COUNT).contains(&certificate_ids.len()) {
            return Err(DecodeError::InvalidValue("number of certificates").into());
        }

        let extensions = fields.read_explicit(2)?;
        Extension::check_critical(extensions, &[oid::OCSP_NONCE])?;
        let nonce = Extension::parse_list(extensions)?
            .into_iter()
            .find(|extension| extension.oid == Some(oid::OCSP_NONCE))
            .map(|extension| extension.value);
        if nonce.is_some_and(|nonce| !(1..=MAX_NONCE_SIZE).contains(&measure_nonce(nonce))) {
            return Err(DecodeError::InvalidValue("nonce length").into());
        }
        Ok(Self { certificate_ids, nonce: nonce.map(Into::into) })
    }
}

fn parse_single_request(request: Element) -> Result<CertificateId, DecodeError> {
    let mut fields = request.children();
    let id = CertificateId::parse(fields.read(tag::SEQUENCE)?)?;
    Extension::check_critical(fields.read_explicit(0)?, &[])?;
    Ok(id)
}

/// Returns the length of the nonce in an extension's `value`. Clients that follow RFC 2560, which
/// gave the nonce no type, send it without an OCTET STRING around it.
fn measure_nonce(value: &[u8]) -> usize {
    match Element::parse(value, tag::OCTET_STRING) {
        Ok(nonce) if nonce.encoding == value => nonce.content.len(),
        _ => value.len(),
    }
}
