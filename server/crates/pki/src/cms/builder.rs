//! Creating `SignedData` with one signer, as CAdES (ETSI EN 319 122-1) profiles it.

use crate::asn1::oid::{self, Oid};
use crate::asn1::{
    encode_element, encode_explicit, encode_octet_string, encode_oid, encode_sequence,
    encode_set_of, encode_u64, tag,
};
use crate::digest::compute_sha256;
use crate::keys::encode_signature_algorithm;
use crate::x509::extensions::encode_directory_name;
use crate::{Certificate, Credential, DigestAlgorithm, PkiError};

/// An upper bound on the bytes of a `SignedData` that are not certificates, names or the
/// signature: headers, identifiers, digests, two serials and a `TSTInfo` without a nonce.
const MAX_OVERHEAD_SIZE: usize = 640;

#[derive(Clone, Copy)]
pub enum Content<'a> {
    /// Data that the CMS does not hold, given by its SHA-256 digest.
    Detached(&'a [u8; 32]),
    /// An encoded `TSTInfo`.
    TimestampInfo(&'a [u8]),
}

/// A signature that has been computed and can still take unsigned attributes.
pub struct SignedDataBuilder<'a> {
    credential: &'a Credential,
    content: Content<'a>,
    signed_attributes: Vec<u8>,
    signature: Vec<u8>,
    unsigned_attributes: Vec<u8>,
    has_certificates: bool,
}

impl<'a> SignedDataBuilder<'a> {
    /// Signs `content`. There is no signing-time attribute, which PAdES forbids.
    pub fn sign(credential: &'a Credential, content: Content<'a>) -> Result<Self, PkiError> {
        let (content_type, digest) = match content {
            Content::Detached(digest) => (oid::DATA, *digest),
            Content::TimestampInfo(info) => (oid::TST_INFO, compute_sha256(info)),
        };
        let signing_certificate = encode_signing_certificate(credential.certificate());
        let attributes = vec![
            encode_attribute(oid::CONTENT_TYPE, &encode_oid(content_type)),
            encode_attribute(oid::MESSAGE_DIGEST, &encode_octet_string(&digest)),
            encode_attribute(oid::SIGNING_CERTIFICATE_V2, &signing_certificate),
        ];
        // RFC 5652 §5.4: the attributes are signed as a SET, and stored under the tag [0].
        let mut signed_attributes = encode_set_of(tag::SET, attributes);
        let signature = credential.key().sign_message(&signed_attributes)?;
        signed_attributes[0] = tag::context(0);
        Ok(Self {
            credential,
            content,
            signed_attributes,
            signature,
            unsigned_attributes: Vec::new(),
            has_certificates: true,
        })
    }

    pub fn signature(&self) -> &[u8] {
        &self.signature
    }

    pub fn with_signature_timestamp(self, token: &[u8]) -> Self {
        let attribute = encode_attribute(oid::SIGNATURE_TIMESTAMP, token);
        Self { unsigned_attributes: encode_element(tag::context(1), &[&attribute]), ..self }
    }

    pub fn with_certificates(self, has_certificates: bool) -> Self {
        Self { has_certificates, ..self }
    }

    /// Encodes the `ContentInfo`.
    pub fn encode(&self) -> Vec<u8> {
        // RFC 5652 §5.1: the version is 3 for content other than id-data.
        let (version, content_info) = match self.content {
            Content::Detached(_) => (1, encode_sequence(&[&encode_oid(oid::DATA)])),
            Content::TimestampInfo(info) => {
                (3, encode_content_info(oid::TST_INFO, &encode_octet_string(info)))
            }
        };
        let certificates = self.has_certificates.then(|| {
            let certificates = list_embedded_certificates(self.credential).map(Certificate::der);
            encode_set_of(tag::context(0), certificates.collect())
        });
        let signed_data = encode_sequence(&[
            &encode_u64(version),
            &encode_element(tag::SET, &[&DigestAlgorithm::Sha256.encode()]),
            &content_info,
            &certificates.unwrap_or_default(),
            &encode_element(tag::SET, &[&self.encode_signer_info()]),
        ]);
        encode_content_info(oid::SIGNED_DATA, &signed_data)
    }

    fn encode_signer_info(&self) -> Vec<u8> {
        let certificate = self.credential.certificate();
        encode_sequence(&[
            &encode_u64(1),
            &encode_sequence(&[certificate.issuer().encoding(), &certificate.serial().encode()]),
            &DigestAlgorithm::Sha256.encode(),
            &self.signed_attributes,
            &encode_signature_algorithm(),
            &encode_octet_string(&self.signature),
            &self.unsigned_attributes,
        ])
    }
}

/// Returns an upper bound on the bytes of a `SignedData` by `credential`, without its unsigned
/// attributes.
pub fn estimate_signed_data_size(credential: &Credential) -> usize {
    let certificate = credential.certificate();
    let certificates_size: usize =
        list_embedded_certificates(credential).map(|certificate| certificate.der().len()).sum();
    // The encoded public key is longer than its modulus, and so than a signature.
    let signature_size = certificate.public_key().key_bytes.len();
    certificates_size
        + 2 * certificate.issuer().encoding().len()
        + signature_size
        + MAX_OVERHEAD_SIZE
}

/// Lists the chain without its root, which a verifier must already have to trust it.
fn list_embedded_certificates(credential: &Credential) -> impl Iterator<Item = &Certificate> {
    let issuers = credential.chain()[1..].iter().filter(|issuer| !issuer.is_self_issued());
    [credential.certificate()].into_iter().chain(issuers)
}

fn encode_content_info(content_type: Oid, content: &[u8]) -> Vec<u8> {
    encode_sequence(&[&encode_oid(content_type), &encode_explicit(0, content)])
}

fn encode_attribute(attribute_type: Oid, value: &[u8]) -> Vec<u8> {
    encode_sequence(&[&encode_oid(attribute_type), &encode_element(tag::SET, &[value])])
}

/// Encodes `SigningCertificateV2` (RFC 5035 §3) with its default digest, SHA-256.
fn encode_signing_certificate(certificate: &Certificate) -> Vec<u8> {
    let issuer_names = encode_sequence(&[&encode_directory_name(certificate.issuer())]);
    let certificate_id = encode_sequence(&[
        &encode_octet_string(&compute_sha256(certificate.der())),
        &encode_sequence(&[&issuer_names, &certificate.serial().encode()]),
    ]);
    encode_sequence(&[&encode_sequence(&[&certificate_id])])
}
