//! What signing and verification need from the CA.

use std::collections::HashMap;

use absah_pki::{Certificate, DocumentSigner, RevocationStatus, TrustStore};
use uuid::Uuid;

use super::{CertificateRefusal, CertificateRow, CertificateState};
use crate::db::{Connection, certificates, issued_certificates};
use crate::error::AppResult;
use crate::services::AppState;

/// Holds the user's certificate against revocation until the transaction ends. Refuses with
/// `identity_not_verified`, `certificate_expired` or `certificate_revoked`.
pub async fn lock_active_certificate(
    connection: &Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<CertificateRow> {
    let certificate = certificates::lock_newest_certificate(connection, user_id).await?;
    let certificate = certificate.ok_or(CertificateRefusal::IdentityNotVerified)?;
    match certificate.get_state(state.now()) {
        CertificateState::Active => Ok(certificate),
        CertificateState::Expired => Err(CertificateRefusal::CertificateExpired.into()),
        CertificateState::Revoked => Err(CertificateRefusal::CertificateRevoked.into()),
    }
}

/// Decrypts the key of a `certificate` from [`lock_active_certificate`]. The signer attests that
/// the certificate is not revoked, so use it only within that transaction.
pub async fn load_signer(
    connection: &mut Connection,
    state: &AppState,
    certificate: &CertificateRow,
) -> AppResult<DocumentSigner> {
    let encrypted_key =
        certificate.encrypted_key.as_ref().ok_or(CertificateRefusal::CertificateExpired)?;
    let key = state.authority.decrypt_key(&certificate.id.to_string(), encrypted_key).await?;
    let hierarchy = state.authority.load_hierarchy(connection).await?;
    hierarchy.create_signer(
        certificate.issuer_generation,
        key,
        Certificate::from_der(&certificate.der)?,
    )
}

/// Returns the platform's signer, for audit certificates.
pub async fn load_seal(connection: &mut Connection, state: &AppState) -> AppResult<DocumentSigner> {
    Ok(state.authority.load_hierarchy(connection).await?.seal.clone())
}

/// Returns the roots of all this CA's issuers, past and present.
pub async fn load_trust_store(
    connection: &mut Connection,
    state: &AppState,
) -> AppResult<TrustStore> {
    Ok(state.authority.load_hierarchy(connection).await?.trust_store.clone())
}

/// Lists the certificates of this CA's issuers, past and present.
pub async fn list_issuer_certificates(
    connection: &mut Connection,
    state: &AppState,
) -> AppResult<Vec<Certificate>> {
    Ok(state.authority.load_hierarchy(connection).await?.list_issuer_certificates())
}

/// Returns the status of those hexadecimal `serials` that this CA has assigned.
pub async fn find_revocation_statuses(
    connection: &mut Connection,
    serials: &[String],
) -> AppResult<HashMap<String, RevocationStatus>> {
    let rows = issued_certificates::list_by_serials(connection, serials).await?;
    Ok(rows.into_iter().map(|row| (row.serial.clone(), row.get_status())).collect())
}
