//! Signing and storing CRLs.

use absah_pki::{Certificate, CertificateAuthority, Crl, CrlEntry, RevocationStatus};
use anyhow::Context;
use chrono::TimeDelta;

use super::AuthorityStore;
use super::issuer::Issuer;
use crate::db::{Connection, issued_certificates, issuers};
use crate::error::AppResult;

const ISSUER_CRL_VALIDITY: TimeDelta = TimeDelta::days(3);

/// Signs and stores the CRL of an issuing CA, with every certificate that it ever revoked.
pub(super) async fn publish_crl(
    connection: &mut Connection,
    store: &AuthorityStore,
    generation: i32,
) -> AppResult<()> {
    // The entries are read under the lock, so a later CRL never lacks an earlier one's entry.
    let issuer = Issuer::open(store, issuers::lock_issuer(connection, generation).await?).await?;
    let mut entries = Vec::new();
    for certificate in issued_certificates::list_revoked(connection, generation).await? {
        if let RevocationStatus::Revoked { revoked_at, reason } = certificate.get_status() {
            entries.push(CrlEntry { serial: certificate.serial.parse()?, revoked_at, reason });
        }
    }
    let crl = sign_crl(connection, store, &issuer.authority, entries, ISSUER_CRL_VALIDITY).await?;
    Ok(issuers::upsert_crl(connection, &issuer.certificate().key_identifier(), crl.der()).await?)
}

pub(super) async fn sign_crl(
    connection: &mut Connection,
    store: &AuthorityStore,
    authority: &CertificateAuthority,
    entries: Vec<CrlEntry>,
    validity: TimeDelta,
) -> AppResult<Crl> {
    let now = store.now();
    let previous_crl = find_stored_crl(connection, authority.credential().certificate()).await?;
    // Counting from the clock keeps the numbers rising even after the database is restored.
    let next_number = previous_crl.and_then(|crl| crl.number()).map_or(0, |number| number + 1);
    let number = next_number.max(now.timestamp_millis().unsigned_abs());
    let authority = authority.clone();
    Ok(store
        .cpu_pool
        .run(move || authority.create_crl(number, &entries, now, now + validity))
        .await??)
}

pub(super) async fn find_stored_crl(
    connection: &mut Connection,
    authority: &Certificate,
) -> AppResult<Option<Crl>> {
    let der = issuers::find_crl(connection, &authority.key_identifier()).await?;
    Ok(der.as_deref().map(Crl::from_der).transpose()?)
}

pub(super) async fn get_stored_crl(
    connection: &mut Connection,
    authority: &Certificate,
) -> AppResult<Crl> {
    let crl = find_stored_crl(connection, authority).await?;
    Ok(crl.with_context(|| format!("the CRL of {} is missing", describe_certificate(authority)))?)
}

pub(super) fn describe_certificate(certificate: &Certificate) -> String {
    format!(
        "\"{}\" (serial {})",
        certificate.subject_name().unwrap_or_default(),
        certificate.serial()
    )
}
