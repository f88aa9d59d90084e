//! An issuing CA with its key loaded.

use std::sync::Arc;

use absah_pki::{
    Certificate, CertificateAuthority, Credential, IssuancePolicy, Lifetimes, Name, Oid, SigningKey,
};
use anyhow::{Context, anyhow};

use super::AuthorityStore;
use crate::db::Connection;
use crate::db::issued_certificates::{IssuedCertificate, insert_serial};
use crate::db::issuers::{IssuerRow, IssuerSettings, list_active_issuers};
use crate::domain::certificate::CertificateProfile;
use crate::error::AppResult;

pub(super) const NO_AUTHORITY_MESSAGE: &str = "the database has no certification authority: run `absah-server ca create`, or `ca export-csr` and `ca import-certificate`";

pub struct Issuer {
    pub(super) generation: i32,
    pub(super) settings: IssuerSettings,
    pub(super) authority: CertificateAuthority,
}

impl Issuer {
    pub(super) async fn open(store: &AuthorityStore, row: IssuerRow) -> AppResult<Self> {
        let mut chain = parse_chain(&row)?;
        let credential =
            Credential::new(open_issuer_key(store, &row).await?, chain.remove(0), &chain)?;
        let authority = CertificateAuthority::new(credential, create_policy(store, &row.settings)?);
        Ok(Self { generation: row.generation, settings: row.settings, authority })
    }

    pub(super) fn certificate(&self) -> &Certificate {
        self.authority.credential().certificate()
    }

    /// Certifies `key`. The certificate is checked against `profile`, and its serial recorded,
    /// before it is signed.
    pub async fn certify_key(
        &self,
        connection: &mut Connection,
        store: &AuthorityStore,
        profile: CertificateProfile,
        subject: &Name,
        key: &dyn SigningKey,
    ) -> AppResult<Certificate> {
        let unsigned = self.authority.prepare_certificate(
            profile.into(),
            subject,
            key.public_key_info(),
            store.now(),
        )?;
        let record =
            IssuedCertificate::new(unsigned.serial().to_string(), self.generation, Some(profile));
        insert_serial(connection, &record).await?;
        let authority = self.authority.clone();
        Ok(store.cpu_pool.run(move || authority.sign_certificate(unsigned)).await??)
    }
}

/// Opens the issuer of new certificates. Fails if there is none, or its key is unavailable.
pub async fn open_current_issuer(
    connection: &mut Connection,
    store: &AuthorityStore,
) -> AppResult<Issuer> {
    Issuer::open(store, get_current_issuer(connection).await?).await
}

pub(super) async fn get_current_issuer(connection: &mut Connection) -> AppResult<IssuerRow> {
    Ok(list_active_issuers(connection).await?.into_iter().next().context(NO_AUTHORITY_MESSAGE)?)
}

pub(super) async fn open_issuer_key(
    store: &AuthorityStore,
    row: &IssuerRow,
) -> AppResult<Arc<dyn SigningKey>> {
    let generation = row.generation;
    if let Some(encrypted_key) = &row.encrypted_key {
        return Ok(store.decrypt_key(&format_key_reference(generation), encrypted_key).await?);
    }
    let (token, label) = store.token.clone().zip(row.pkcs11_key_label.clone()).with_context(|| {
        format!("the key of issuer generation {generation} is in a PKCS#11 token: set PKCS11_MODULE, PKCS11_TOKEN_LABEL and PKCS11_PIN")
    })?;
    Ok(Arc::new(store.cpu_pool.run(move || token.find_key(&label)).await??))
}

pub(super) fn format_key_reference(generation: i32) -> String {
    format!("issuer {generation}")
}

/// Returns the certificates of an active issuer, from its own to the root.
pub(super) fn parse_chain(row: &IssuerRow) -> AppResult<Vec<Certificate>> {
    let pem = row
        .certificate_chain
        .as_ref()
        .with_context(|| format!("issuer generation {} has no certificate", row.generation))?;
    Ok(Certificate::from_pem_bundle(pem)?)
}

pub(super) fn parse_policy(policy: &str) -> AppResult<Oid> {
    Ok(Oid::new(policy)
        .map_err(|error| anyhow!("policy `{policy}` is not a usable object identifier: {error}"))?)
}

pub(super) fn create_policy(
    store: &AuthorityStore,
    settings: &IssuerSettings,
) -> AppResult<IssuancePolicy> {
    Ok(IssuancePolicy {
        repository_url: store.repository_url.clone(),
        certificate_policies: settings
            .certificate_policies
            .iter()
            .map(|policy| parse_policy(policy))
            .collect::<AppResult<_>>()?,
        lifetimes: Lifetimes::default(),
    })
}
