//! Certification requests (RFC 2986).

use crate::asn1::{encode_explicit, encode_sequence, encode_u64};
use crate::pem::encode_pem;
use crate::x509::sign_object;
use crate::{Name, PkiError, SigningKey};

/// Creates the PEM request with which an external root certifies `key`.
pub fn create_certification_request(
    key: &dyn SigningKey,
    subject: &Name,
) -> Result<String, PkiError> {
    let (version, attributes) = (encode_u64(0), encode_explicit(0, &[]));
    let content =
        encode_sequence(&[&version, subject.encoding(), key.public_key_info(), &attributes]);
    Ok(encode_pem("CERTIFICATE REQUEST", &sign_object(key, &content)?))
}
