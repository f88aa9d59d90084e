//! Issuing and revoking a user's certificate.

use absah_pki::{KeySize, Name};
use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::{CertificateRefusal, CertificateRow, CertificateState, RevocationReason};
use crate::db::certificates::{self, NewCertificate};
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::{Connection, users};
use crate::domain::certificate::{CertificateProfile, compute_next_reminder};
use crate::error::{AppResult, FieldContext};
use crate::localization::Text;
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::auth::{Caller, check_pin};
use crate::services::authority::{open_current_issuer, revoke_certificate, revoke_serial};
use crate::services::notices::notify_all_contacts;

/// Issues a certificate in `name` on a new key, and revokes the user's active one as superseded.
/// Call it inside a transaction, once the user's identity is verified.
pub async fn issue_certificate(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    name: &str,
) -> AppResult<CertificateRow> {
    let store = &state.authority;
    let key = store.generate_key(KeySize::Rsa2048).await?;
    // Under the user's lock, concurrent calls leave one active certificate.
    users::lock_user(connection, user_id).await?;
    revoke_user_certificates(connection, state, user_id, RevocationReason::Superseded).await?;

    // The subject's identifier tells namesakes apart, stays the same on renewal, and reveals nothing.
    let identifier = state.keyring.compute_keyed_hash("certificate subject", &user_id.to_string());
    let subject = Name::for_person(name, &hex::encode_upper(&identifier[..16]))?;
    let issuer = open_current_issuer(connection, store).await?;
    let certificate =
        issuer.certify_key(connection, store, CertificateProfile::Signer, &subject, &key).await?;

    let (id, now) = (Uuid::new_v4(), state.now());
    let row = NewCertificate {
        id,
        user_id,
        serial: certificate.serial_hex(),
        issuer_name: certificate.issuer_name().unwrap_or_default(),
        issued_at: now,
        expires_at: certificate.not_after(),
        der: certificate.der().to_vec(),
        encrypted_key: store.encrypt_key(&id.to_string(), &key)?,
        next_reminder_at: compute_next_reminder(certificate.not_after(), now),
    };
    certificates::insert_certificate(connection, &row).await?;
    publish_live_event(connection, &[user_id], LiveEvent::Profile).await?;
    Ok(certificates::get_certificate(connection, id).await?)
}

/// Revokes the user's active certificate, if any, without a message. Call it inside a transaction.
pub async fn revoke_user_certificates(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    reason: RevocationReason,
) -> AppResult<()> {
    for certificate in certificates::list_certificates(connection, user_id).await? {
        if certificate.get_state(state.now()) == CertificateState::Active {
            revoke_serial(connection, &state.authority, &certificate.serial.parse()?, reason)
                .await?;
        }
    }
    Ok(())
}

/// Revokes the caller's newest certificate after checking their `pin`. The CRL and OCSP show it
/// when this returns.
pub async fn revoke_own_certificate(
    state: &AppState,
    caller: &Caller,
    pin: &str,
    reason: RevocationReason,
) -> AppResult<CertificateRow> {
    check_pin(state, caller, pin).await.for_field("pin")?;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            let certificate =
                certificates::find_newest_certificate(connection, caller.user.id).await?;
            let certificate = certificate.ok_or(CertificateRefusal::IdentityNotVerified)?;
            revoke_certificate(connection, &state.authority, &certificate.serial.parse()?, reason)
                .await?;
            Ok(certificates::get_certificate(connection, certificate.id).await?)
        })
        .await
}

pub async fn notify_certificate_revoked(state: &AppState, certificate_id: Uuid) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    let certificate = certificates::get_certificate(connection, certificate_id).await?;
    let notice =
        Notice::new(Text::new("notice-certificate-revoked").with("serial", certificate.serial));
    connection
        .transaction(async |connection| {
            notify_all_contacts(connection, state, certificate.user_id, &notice).await
        })
        .await
}
