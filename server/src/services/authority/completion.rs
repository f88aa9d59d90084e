//! The timestamp authority for the completion of a document.

use absah_pki::{AttestedCertificate, TimestampAuthority};
use chrono::{DateTime, TimeDelta, Utc};

use super::Hierarchy;
use crate::db::Connection;
use crate::db::issued_certificates::{list_by_serials, list_timestamp_authorities};
use crate::error::AppResult;

/// Well within the validity of an OCSP response.
const MAX_CURRENT_STATUS_AGE: TimeDelta = TimeDelta::hours(1);
/// More than the time by which a certificate's `notBefore` precedes its issuance.
const MAX_BACKDATING: TimeDelta = TimeDelta::hours(1);

impl Hierarchy {
    /// Returns the authority that completes, at `now`, a document that was sent at `sent_at`.
    ///
    /// Unless the statuses in the document are still current, it also attests those certificates
    /// that are not revoked among `signer_serials` and the timestamp authorities that it replaced.
    pub async fn load_completion_authority(
        &self,
        connection: &mut Connection,
        sent_at: DateTime<Utc>,
        signer_serials: &[String],
        now: DateTime<Utc>,
    ) -> AppResult<TimestampAuthority> {
        let authority = self.timestamp_authority.clone();
        if now - sent_at <= MAX_CURRENT_STATUS_AGE {
            return Ok(authority);
        }
        let mut rows = list_by_serials(connection, signer_serials).await?;
        if authority.certificate().not_before() + MAX_BACKDATING >= sent_at {
            rows.extend(list_timestamp_authorities(connection).await?);
        }
        let own_serial = authority.certificate().serial_hex();
        let mut certificates = Vec::new();
        for row in rows.iter().filter(|row| row.revoked_at.is_none() && row.serial != own_serial) {
            let mut issuers = self.issuers.iter();
            if let Some(issuer) = issuers.find(|issuer| issuer.generation == row.issuer_generation)
                && issuer.responder.certificate().is_valid_at(now)
            {
                certificates.push(AttestedCertificate {
                    serial: row.serial.parse()?,
                    validation_data_source: issuer.validation_data_source.clone(),
                });
            }
        }
        Ok(authority.with_attested_certificates(certificates))
    }
}
