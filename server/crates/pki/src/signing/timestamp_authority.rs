//! The timestamp authority (RFC 3161).

use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use chrono::{DateTime, Utc};

use super::timestamp_request::TimestampRequest;
use super::{AttestedCertificate, ValidationData, ValidationDataSource};
use crate::asn1::oid::Oid;
use crate::asn1::{encode_generalized_time, encode_oid, encode_sequence, encode_u64};
use crate::cms::{Content, SignedDataBuilder, estimate_signed_data_size};
use crate::{Certificate, Credential, PkiError, SerialNumber};

const ACCURACY_SECONDS: u64 = 1;
const STATUS_GRANTED: u64 = 0;

/// Validation data, with the Unix time of its OCSP response.
type DatedValidationData = Option<(i64, ValidationData)>;

#[derive(Clone)]
pub struct TimestampAuthority {
    credential: Credential,
    policy: Oid,
    validation_data_source: ValidationDataSource,
    /// Tokens and OCSP responses count whole seconds, so all the signatures of one second share a
    /// response about this authority, and each saves an RSA operation.
    latest_validation_data: Arc<Mutex<DatedValidationData>>,
    attested_certificates: Vec<AttestedCertificate>,
}

impl TimestampAuthority {
    /// The caller guarantees that `credential` is not revoked while the authority is in use.
    /// `validation_data_source` belongs to the issuer of `credential`.
    pub fn new(
        credential: Credential,
        policy: Oid,
        validation_data_source: ValidationDataSource,
    ) -> Self {
        Self {
            credential,
            policy,
            validation_data_source,
            latest_validation_data: Arc::default(),
            attested_certificates: Vec::new(),
        }
    }

    /// Adds the status of `attested_certificates` to this authority's validation data.
    ///
    /// A document timestamp keeps an earlier signature or timestamp valid beyond its certificate's
    /// expiry if it covers a status of that certificate which is current at its own time.
    pub fn with_attested_certificates(
        self,
        attested_certificates: Vec<AttestedCertificate>,
    ) -> Self {
        Self { attested_certificates, ..self }
    }

    pub fn certificate(&self) -> &Certificate {
        self.credential.certificate()
    }

    /// An upper bound on the bytes that [`Self::create_token`] returns.
    pub fn max_token_size(&self) -> usize {
        estimate_signed_data_size(&self.credential)
    }

    /// Creates a token which states that data with the SHA-256 `digest` existed at `now`.
    pub fn create_token(&self, digest: &[u8; 32], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError> {
        self.sign_token(&TimestampRequest::for_sha256(digest), now)
    }

    /// Answers a DER `TimeStampReq` with a `TimeStampResp`, which is a rejection if the request is
    /// malformed or asks for something that is not offered.
    pub fn answer_request(&self, request: &[u8], now: DateTime<Utc>) -> Result<Vec<u8>, PkiError> {
        match TimestampRequest::parse(request, self.policy) {
            Ok(request) => {
                let status = encode_sequence(&[&encode_u64(STATUS_GRANTED)]);
                Ok(encode_sequence(&[&status, &self.sign_token(&request, now)?]))
            }
            Err(rejection) => Ok(rejection.encode_response()),
        }
    }

    /// Collects what validates a token, with an OCSP response dated `now`.
    pub fn collect_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError> {
        let mut data = self.collect_own_validation_data(now)?;
        for AttestedCertificate { serial, validation_data_source } in &self.attested_certificates {
            data.merge(validation_data_source.collect_status(serial, now)?);
        }
        Ok(data)
    }

    fn collect_own_validation_data(&self, now: DateTime<Utc>) -> Result<ValidationData, PkiError> {
        if let Some((unix_time, data)) = &*self.lock_latest_validation_data()
            && *unix_time == now.timestamp()
        {
            return Ok(data.clone());
        }
        let data = self.validation_data_source.collect_data(&self.credential, now)?;
        *self.lock_latest_validation_data() = Some((now.timestamp(), data.clone()));
        Ok(data)
    }

    fn sign_token(
        &self,
        request: &TimestampRequest,
        now: DateTime<Utc>,
    ) -> Result<Vec<u8>, PkiError> {
        self.credential.check_validity(now)?;
        let info = encode_sequence(&[
            &encode_u64(1),
            &encode_oid(self.policy),
            &request.encoded_imprint,
            &SerialNumber::generate()?.encode(),
            &encode_generalized_time(now),
            &encode_sequence(&[&encode_u64(ACCURACY_SECONDS)]),
            &request.encoded_nonce,
        ]);
        let builder = SignedDataBuilder::sign(&self.credential, Content::TimestampInfo(&info))?;
        Ok(builder.with_certificates(request.requires_certificates).encode())
    }

    fn lock_latest_validation_data(&self) -> MutexGuard<'_, DatedValidationData> {
        self.latest_validation_data.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
