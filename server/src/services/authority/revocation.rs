//! Revoking what an issuing CA has certified.

use absah_pki::{Crl, CrlEntry, SerialNumber};
use anyhow::{Context, anyhow};
use uuid::Uuid;

use super::AuthorityStore;
use super::crls::publish_crl;
use super::issuer::parse_chain;
use super::service_credentials::replace_service_credential;
use crate::db::issued_certificates::{self, IssuedCertificate};
use crate::db::job_queue::{Job, enqueue_job};
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::{Connection, certificates, issuers};
use crate::domain::certificate::RevocationReason;
use crate::error::AppResult;

/// Revokes any certificate of this CA and tells its holder. A service certificate that is in use
/// is replaced. Revoking twice changes nothing.
pub async fn revoke_certificate(
    connection: &mut Connection,
    store: &AuthorityStore,
    serial: &SerialNumber,
    reason: RevocationReason,
) -> AppResult<()> {
    let certificate_id = revoke_serial(connection, store, serial, reason).await?;
    notify_holder(connection, certificate_id).await
}

/// Like [`revoke_certificate`], without the message. Returns the id of the user's certificate
/// that this call revoked, if it did.
pub async fn revoke_serial(
    connection: &mut Connection,
    store: &AuthorityStore,
    serial: &SerialNumber,
    reason: RevocationReason,
) -> AppResult<Option<Uuid>> {
    let certificate = (issued_certificates::lock_serial(connection, &serial.to_string()).await?)
        .with_context(|| format!("no issuing CA has assigned the serial {serial}"))?;
    if certificate.revoked_at.is_some() {
        return Ok(None);
    }
    // Read after the lock, so that the time follows every signature made with the key.
    let entry = CrlEntry { serial: serial.clone(), revoked_at: store.now(), reason: reason.into() };
    let certificate_id = record_revocation(connection, store, &entry).await?;
    publish_crl(connection, store, certificate.issuer_generation).await?;
    Ok(certificate_id)
}

/// Restores the revocations that `crl`, published by an issuing CA, has and the database lacks.
/// Returns their number.
pub async fn reapply_crl(
    connection: &mut Connection,
    store: &AuthorityStore,
    crl: &Crl,
) -> AppResult<usize> {
    for issuer in issuers::list_active_issuers(connection).await? {
        if crl.is_issued_by(&parse_chain(&issuer)?[0]) {
            return apply_entries(connection, store, issuer.generation, &crl.decode_entries()?)
                .await;
        }
    }
    Err(anyhow!("the CRL is not signed by an issuing CA of this database").into())
}

/// Revokes the serials of `entries` that are not revoked yet, publishes the issuer's CRL, and
/// returns their number. A serial that the database lacks is added.
pub(super) async fn apply_entries(
    connection: &mut Connection,
    store: &AuthorityStore,
    issuer_generation: i32,
    entries: &[CrlEntry],
) -> AppResult<usize> {
    let mut revoked_count = 0;
    for entry in entries {
        let serial = entry.serial.to_string();
        match issued_certificates::lock_serial(connection, &serial).await? {
            Some(certificate) if certificate.revoked_at.is_some() => continue,
            Some(_) => {}
            None => {
                issued_certificates::insert_serial(
                    connection,
                    &IssuedCertificate::new(serial, issuer_generation, None),
                )
                .await?
            }
        }
        let certificate_id = record_revocation(connection, store, entry).await?;
        notify_holder(connection, certificate_id).await?;
        revoked_count += 1;
    }
    publish_crl(connection, store, issuer_generation).await?;
    Ok(revoked_count)
}

/// Stores the status and deletes the key. Returns the certificate's id if it is a user's.
async fn record_revocation(
    connection: &mut Connection,
    store: &AuthorityStore,
    entry: &CrlEntry,
) -> AppResult<Option<Uuid>> {
    let serial = entry.serial.to_string();
    issued_certificates::update_revocation(
        connection,
        &serial,
        entry.revoked_at,
        entry.reason.into(),
    )
    .await?;
    if let Some((certificate_id, user_id)) = certificates::delete_key(connection, &serial).await? {
        publish_live_event(connection, &[user_id], LiveEvent::Profile).await?;
        return Ok(Some(certificate_id));
    }
    issuers::replace_revision(connection).await?;
    let credentials = issuers::list_service_credentials(connection).await?;
    if let Some(credential) = credentials.iter().find(|credential| credential.serial == serial) {
        replace_service_credential(connection, store, credential).await?;
    }
    Ok(None)
}

async fn notify_holder(connection: &mut Connection, certificate_id: Option<Uuid>) -> AppResult<()> {
    if let Some(certificate_id) = certificate_id {
        enqueue_job(connection, &Job::NotifyCertificateRevoked { certificate_id }).await?;
    }
    Ok(())
}
