//! The status of every serial that the CA has assigned.

use absah_pki::RevocationStatus;
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::Connection;
use crate::domain::certificate::{CertificateProfile, RevocationReason};
use crate::schema::issued_certificates::{self, dsl};

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = issued_certificates)]
pub struct IssuedCertificate {
    pub serial: String,
    pub issuer_generation: i32,
    pub profile: Option<CertificateProfile>,
    pub revoked_at: Option<DateTime<Utc>>,
    pub revocation_reason: Option<RevocationReason>,
}

impl IssuedCertificate {
    pub fn new(
        serial: String,
        issuer_generation: i32,
        profile: Option<CertificateProfile>,
    ) -> Self {
        Self { serial, issuer_generation, profile, revoked_at: None, revocation_reason: None }
    }

    pub fn get_status(&self) -> RevocationStatus {
        match self.revoked_at.zip(self.revocation_reason) {
            Some((revoked_at, reason)) => {
                RevocationStatus::Revoked { revoked_at, reason: reason.into() }
            }
            None => RevocationStatus::Good,
        }
    }
}

pub async fn insert_serial(
    connection: &mut Connection,
    certificate: &IssuedCertificate,
) -> QueryResult<()> {
    diesel::insert_into(dsl::issued_certificates)
        .values(certificate)
        .execute(connection)
        .await
        .map(drop)
}

/// Locks a serial, after waiting for signatures that are being made with its key.
pub async fn lock_serial(
    connection: &mut Connection,
    serial: &str,
) -> QueryResult<Option<IssuedCertificate>> {
    let certificate = dsl::issued_certificates.find(serial).select(IssuedCertificate::as_select());
    certificate.for_no_key_update().first(connection).await.optional()
}

pub async fn update_revocation(
    connection: &mut Connection,
    serial: &str,
    revoked_at: DateTime<Utc>,
    reason: RevocationReason,
) -> QueryResult<()> {
    diesel::update(dsl::issued_certificates.find(serial))
        .set((dsl::revoked_at.eq(revoked_at), dsl::revocation_reason.eq(reason)))
        .execute(connection)
        .await
        .map(drop)
}

/// Returns the rows of those `serials` that the CA has assigned.
pub async fn list_by_serials(
    connection: &mut Connection,
    serials: &[String],
) -> QueryResult<Vec<IssuedCertificate>> {
    let certificates = dsl::issued_certificates.filter(dsl::serial.eq_any(serials));
    certificates.select(IssuedCertificate::as_select()).load(connection).await
}

pub async fn list_revoked(
    connection: &mut Connection,
    issuer_generation: i32,
) -> QueryResult<Vec<IssuedCertificate>> {
    dsl::issued_certificates
        .filter(dsl::issuer_generation.eq(issuer_generation).and(dsl::revoked_at.is_not_null()))
        .order(dsl::serial)
        .select(IssuedCertificate::as_select())
        .load(connection)
        .await
}

/// Lists what an issuer has certified and not revoked, apart from its OCSP responders.
pub async fn list_unrevoked_signing_serials(
    connection: &mut Connection,
    issuer_generation: i32,
) -> QueryResult<Vec<String>> {
    dsl::issued_certificates
        .filter(dsl::issuer_generation.eq(issuer_generation).and(dsl::revoked_at.is_null()))
        .filter(dsl::profile.ne(CertificateProfile::OcspResponder))
        .select(dsl::serial)
        .load(connection)
        .await
}

pub async fn list_timestamp_authorities(
    connection: &mut Connection,
) -> QueryResult<Vec<IssuedCertificate>> {
    dsl::issued_certificates
        .filter(dsl::profile.eq(CertificateProfile::TimestampAuthority))
        .select(IssuedCertificate::as_select())
        .load(connection)
        .await
}

/// Lists the timestamp and OCSP certificates that were revoked for a reason that does not rule
/// out a compromise of their key.
pub async fn list_compromised_service_serials(
    connection: &mut Connection,
) -> QueryResult<Vec<String>> {
    let profiles = [CertificateProfile::TimestampAuthority, CertificateProfile::OcspResponder];
    let reasons = [RevocationReason::KeyCompromise, RevocationReason::Unspecified];
    dsl::issued_certificates
        .filter(dsl::revoked_at.is_not_null())
        .filter(dsl::profile.eq_any(profiles).and(dsl::revocation_reason.eq_any(reasons)))
        .select(dsl::serial)
        .load(connection)
        .await
}
