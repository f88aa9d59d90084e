//! Builders of arbitrary certificates. All have the same key, and are valid at [`NOW`].

use std::sync::LazyLock;

use chrono::{DateTime, TimeDelta, Utc};

pub(super) use crate::asn1::oid::{self, Oid};
pub(super) use crate::asn1::*;
pub(super) use crate::keys::encode_signature_algorithm;
use crate::validation::path::{CertificationPath, KeyPurpose};
pub(super) use crate::x509::extensions::*;
pub(super) use crate::x509::sign_object;
pub(super) use crate::*;

pub const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;
pub const UNKNOWN_OID: Oid = Oid::new_unwrap("1.3.6.1.4.1.32473.9");

pub static KEY: LazyLock<SoftwareKey> =
    LazyLock::new(|| SoftwareKey::generate(KeySize::Rsa2048).unwrap());
/// An anchor that allows one CA below it.
pub static ROOT: LazyLock<Certificate> =
    LazyLock::new(|| create_certificate("Root", "Root", &[&encode_ca_extension(1)]));

/// The encoded fields of a `TBSCertificate`, which a test changes before calling `sign`.
pub struct CertificateFields {
    pub version: Vec<u8>,
    pub serial: Vec<u8>,
    pub algorithm: Vec<u8>,
    pub issuer: Vec<u8>,
    pub subject: Vec<u8>,
    pub public_key_info: Vec<u8>,
    pub extensions: Vec<u8>,
}

impl CertificateFields {
    pub fn new(subject: &str, issuer: &str, extensions: &[&[u8]]) -> Self {
        Self {
            version: encode_explicit(0, &encode_u64(2)),
            serial: SerialNumber::generate().unwrap().encode(),
            algorithm: encode_signature_algorithm(),
            issuer: create_name(issuer).encoding().into(),
            subject: create_name(subject).encoding().into(),
            public_key_info: KEY.public_key_info().into(),
            extensions: encode_explicit(3, &encode_sequence(extensions)),
        }
    }

    pub fn sign(self) -> Certificate {
        let content = encode_sequence(&[
            &self.version,
            &self.serial,
            &self.algorithm,
            &self.issuer,
            &encode_sequence(&[&encode_time(NOW), &encode_time(NOW + TimeDelta::days(1))]),
            &self.subject,
            &self.public_key_info,
            &self.extensions,
        ]);
        Certificate::from_der(&sign_object(&*KEY, &content).unwrap()).unwrap()
    }
}

pub fn create_name(common_name: &str) -> Name {
    Name::for_service("Example", common_name).unwrap()
}

pub fn create_certificate(subject: &str, issuer: &str, extensions: &[&[u8]]) -> Certificate {
    CertificateFields::new(subject, issuer, extensions).sign()
}

/// Creates the CA "Issuer" under [`ROOT`], with `extension` besides its basic constraints.
pub fn create_issuer(extension: &[u8]) -> Certificate {
    create_certificate("Issuer", "Root", &[&encode_ca_extension(0), extension])
}

pub fn encode_ca_extension(max_path_length: u64) -> Vec<u8> {
    let value = encode_sequence(&[ENCODED_TRUE, &encode_u64(max_path_length)]);
    encode_critical_extension(oid::BASIC_CONSTRAINTS, &value)
}

pub fn encode_purposes(purposes: &[Oid]) -> Vec<u8> {
    encode_sequence_of(purposes.iter().copied().map(encode_oid))
}

pub fn encode_unknown_critical_extension() -> Vec<u8> {
    encode_critical_extension(UNKNOWN_OID, ENCODED_NULL)
}

pub fn create_trust_store(anchor: &Certificate) -> TrustStore {
    TrustStore { anchors: vec![anchor.clone()], ..TrustStore::default() }
}

pub fn is_trusted_by(
    trust_store: &TrustStore,
    end_entity: &Certificate,
    intermediates: &[Certificate],
) -> bool {
    let context = ValidationContext::new(trust_store, &ValidationData::default(), NOW);
    context.add_certificates(intermediates);
    CertificationPath::build(&context, end_entity, KeyPurpose::DocumentSigning, NOW).is_trusted
}

/// Validates `end_entity` under [`ROOT`].
pub fn is_trusted(end_entity: &Certificate, intermediates: &[Certificate]) -> bool {
    is_trusted_by(&create_trust_store(&ROOT), end_entity, intermediates)
}

/// Validates "Signer" under the CA "Issuer", each with the given encoded extensions.
pub fn is_trusted_with(signer_extensions: &[u8], issuer_extensions: &[u8]) -> bool {
    let signer = create_certificate("Signer", "Issuer", &[signer_extensions]);
    is_trusted(&signer, &[create_issuer(issuer_extensions)])
}

pub const DOCUMENT: &[u8] = b"document";

pub fn encode_attribute(attribute_type: Oid, value: &[u8]) -> Vec<u8> {
    encode_sequence(&[&encode_oid(attribute_type), &encode_element(tag::SET, &[value])])
}

/// Encodes a `SignedData` by `signer` that encapsulates `content`. It has a message-digest
/// attribute and the encoded `attributes`.
pub fn create_signed_data(
    signer: &Certificate,
    content_type: Oid,
    content: &[u8],
    attributes: &[&[u8]],
) -> Vec<u8> {
    let digest = encode_octet_string(&digest::compute_sha256(content));
    let attributes =
        [&*encode_attribute(oid::MESSAGE_DIGEST, &digest), &attributes.concat()].concat();
    let signature = KEY.sign_message(&encode_element(tag::SET, &[&attributes])).unwrap();
    let signer_info = encode_sequence(&[
        &encode_u64(1),
        &encode_sequence(&[signer.issuer().encoding(), &signer.serial().encode()]),
        &DigestAlgorithm::Sha256.encode(),
        &encode_explicit(0, &attributes),
        &encode_signature_algorithm(),
        &encode_octet_string(&signature),
    ]);
    let signed_data = encode_sequence(&[
        &encode_u64(3),
        &encode_element(tag::SET, &[&DigestAlgorithm::Sha256.encode()]),
        &encode_sequence(&[
            &encode_oid(content_type),
            &encode_explicit(0, &encode_octet_string(content)),
        ]),
        &encode_explicit(0, signer.der()),
        &encode_element(tag::SET, &[&signer_info]),
    ]);
    encode_sequence(&[&encode_oid(oid::SIGNED_DATA), &encode_explicit(0, &signed_data)])
}

pub fn encode_content_type(content_type: Oid) -> Vec<u8> {
    encode_attribute(oid::CONTENT_TYPE, &encode_oid(content_type))
}

/// Validates a CMS value over [`DOCUMENT`] under [`ROOT`].
pub fn verify_document(
    contents: &[u8],
    format: SignatureFormat,
    data: &ValidationData,
) -> Result<SignatureReport, ParseError> {
    let context = ValidationContext::new(&create_trust_store(&ROOT), data, NOW);
    let signature = CmsSignature::parse(contents, format)?;
    Ok(signature.verify(&digest::compute_sha256(DOCUMENT), &context, None))
}
