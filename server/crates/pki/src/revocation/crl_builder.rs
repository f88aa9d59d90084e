//! Issuing CRLs.

use chrono::{DateTime, Utc};

use super::{Crl, CrlEntry};
use crate::asn1::{
    encode_explicit, encode_generalized_time, encode_sequence, encode_sequence_of, encode_time,
    encode_u64, oid,
};
use crate::keys::encode_signature_algorithm;
use crate::x509::extensions::{encode_authority_key_extension, encode_extension};
use crate::x509::sign_object;
use crate::{CertificateAuthority, PkiError};

const VERSION_2: u64 = 1;

impl CertificateAuthority {
    /// Signs a complete CRL. `number` must exceed that of every earlier CRL of this CA, and
    /// `entries` must include expired certificates, as the CRL declares.
    pub fn create_crl(
        &self,
        number: u64,
        entries: &[CrlEntry],
        this_update: DateTime<Utc>,
        next_update: DateTime<Utc>,
    ) -> Result<Crl, PkiError> {
        let issuer = self.credential().certificate();
        // RFC 5280 §5.1.2.6: an empty list is absent.
        let entries =
            (!entries.is_empty()).then(|| encode_sequence_of(entries.iter().map(encode_entry)));
        let retention_start = encode_generalized_time(issuer.not_before());
        let extensions = encode_sequence(&[
            &encode_authority_key_extension(&issuer.key_identifier()),
            &encode_extension(oid::CRL_NUMBER, &encode_u64(number)),
            &encode_extension(oid::EXPIRED_CERTIFICATES_ON_CRL, &retention_start),
        ]);
        let content = encode_sequence(&[
            &encode_u64(VERSION_2),
            &encode_signature_algorithm(),
            issuer.subject().encoding(),
            &encode_time(this_update),
            &encode_time(next_update),
            &entries.unwrap_or_default(),
            &encode_explicit(0, &extensions),
        ]);
        let crl = Crl::from_der(&sign_object(self.credential().key(), &content)?)?;
        self.check_signature(crl.signed_object())?;
        Ok(crl)
    }
}

fn encode_entry(entry: &CrlEntry) -> Vec<u8> {
    let extensions = entry
        .reason
        .encode()
        .map(|reason| encode_sequence(&[&encode_extension(oid::CRL_REASON, &reason)]));
    encode_sequence(&[
        &entry.serial.encode(),
        &encode_time(entry.revoked_at),
        &extensions.unwrap_or_default(),
    ])
}
