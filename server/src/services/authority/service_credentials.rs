//! The keys and certificates of the timestamp authority, the OCSP responders and the seal.

use absah_pki::{KeySize, KeySizes, Name};

use super::AuthorityStore;
use super::issuer::Issuer;
use crate::db::Connection;
use crate::db::issuers::{self, IssuerSettings, ServiceCredentialRow};
use crate::domain::certificate::CertificateProfile;
use crate::error::AppResult;

/// Each service, with what its common name adds to the CA's name.
const SERVICES: [(CertificateProfile, &str); 3] = [
    (CertificateProfile::TimestampAuthority, "Timestamps"),
    (CertificateProfile::OcspResponder, "OCSP"),
    (CertificateProfile::Seal, "Seal"),
];

/// Replaces every service certificate whose issuer can still issue, and deletes the old keys.
/// The old certificates are not revoked, so what they signed stays valid.
pub async fn rotate_service_credentials(
    connection: &mut Connection,
    store: &AuthorityStore,
) -> AppResult<()> {
    issuers::replace_revision(connection).await?;
    for credential in issuers::list_service_credentials(connection).await? {
        replace_service_credential(connection, store, &credential).await?;
    }
    Ok(())
}

/// Does nothing if the issuer of `credential` has expired. The caller has replaced the revision.
pub(super) async fn replace_service_credential(
    connection: &mut Connection,
    store: &AuthorityStore,
    credential: &ServiceCredentialRow,
) -> AppResult<()> {
    let issuer =
        Issuer::open(store, issuers::get_issuer(connection, credential.issuer_generation).await?)
            .await?;
    if !issuer.certificate().is_valid_at(store.now()) {
        return Ok(());
    }
    issue_service_credentials(connection, store, &issuer, KeySizes::PRODUCTION, |profile| {
        profile == credential.profile
    })
    .await
}

/// Issues and stores a credential for each service that `is_selected` accepts.
pub(super) async fn issue_service_credentials(
    connection: &mut Connection,
    store: &AuthorityStore,
    issuer: &Issuer,
    key_sizes: KeySizes,
    is_selected: impl Fn(CertificateProfile) -> bool,
) -> AppResult<()> {
    for (profile, suffix) in SERVICES {
        if !is_selected(profile) {
            continue;
        }
        let key_size = match profile {
            CertificateProfile::TimestampAuthority => key_sizes.timestamp_authority,
            _ => KeySize::Rsa2048,
        };
        let key = store.generate_key(key_size).await?;
        let certificate = issuer
            .certify_key(connection, store, profile, &create_name(&issuer.settings, suffix)?, &key)
            .await?;
        let serial = certificate.serial_hex();
        let encrypted_key = store.encrypt_key(&serial, &key)?;
        let der = certificate.der().to_vec();
        let row = ServiceCredentialRow {
            issuer_generation: issuer.generation,
            profile,
            serial,
            der,
            encrypted_key,
        };
        issuers::upsert_service_credential(connection, &row).await?;
    }
    Ok(())
}

/// Returns the name of the CA followed by `suffix`, which may be empty.
pub(super) fn create_name(settings: &IssuerSettings, suffix: &str) -> AppResult<Name> {
    Ok(Name::for_service(&settings.organization, format!("{} {suffix}", settings.name).trim_end())?)
}

/// Fails if the name of any service would be invalid.
pub(super) fn check_service_names(settings: &IssuerSettings) -> AppResult<()> {
    create_name(settings, "")?;
    SERVICES.iter().try_for_each(|(_, suffix)| create_name(settings, suffix).map(drop))
}
