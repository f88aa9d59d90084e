//! Creating the CA and its later issuing CAs, under an own root or an external one.

use std::sync::Arc;

use absah_pki::{
    Certificate, CertificateAuthority, Crl, KeySize, KeySizes, Name, Profile, SoftwareKey,
    create_certification_request,
};
use anyhow::{Context, anyhow};
use chrono::TimeDelta;
use uuid::Uuid;

use super::AuthorityStore;
use super::crls::{describe_certificate, get_stored_crl, publish_crl, sign_crl};
use super::issuer::{
    Issuer, create_policy, format_key_reference, get_current_issuer, open_issuer_key, parse_policy,
};
use super::root_crl::{open_root, store_current_crl};
use super::service_credentials::{check_service_names, create_name, issue_service_credentials};
use crate::db::Connection;
use crate::db::issuers::{self, IssuerRow, IssuerSettings};
use crate::error::AppResult;

pub struct NewAuthority {
    pub settings: IssuerSettings,
    pub key_sizes: KeySizes,
    pub root_crl_validity: TimeDelta,
}

/// Creates a root with its CRL, an issuing CA and the services. Returns the root's key, which is
/// stored nowhere. Fails if the database has a CA.
pub async fn create_authority(
    connection: &mut Connection,
    store: &AuthorityStore,
    authority: NewAuthority,
) -> AppResult<Arc<SoftwareKey>> {
    let NewAuthority { settings, key_sizes, root_crl_validity } = authority;
    issuers::replace_revision(connection).await?;
    if !issuers::list_active_issuers(connection).await?.is_empty() {
        return Err(anyhow!("the database already has a certification authority").into());
    }
    check_settings(store, &settings)?;
    let root_key = Arc::new(store.generate_key(key_sizes.authority).await?);
    let (root_name, policy) = (create_name(&settings, "Root")?, create_policy(store, &settings)?);
    let root =
        CertificateAuthority::create_root(root_key.clone(), &root_name, policy, store.now())?;
    let root_crl = sign_crl(connection, store, &root, Vec::new(), root_crl_validity).await?;
    store_current_crl(connection, store, root.credential().certificate(), &root_crl).await?;
    create_issuer(connection, store, &root, settings, key_sizes).await?;
    Ok(root_key)
}

/// Replaces the issuing CA with a new one under the root that `root_key` belongs to.
pub async fn rotate_issuer(
    connection: &mut Connection,
    store: &AuthorityStore,
    root_key: Arc<SoftwareKey>,
) -> AppResult<()> {
    issuers::replace_revision(connection).await?;
    let settings = get_current_issuer(connection).await?.settings;
    let root = open_root(connection, store, root_key).await?;
    create_issuer(connection, store, &root, settings, KeySizes::PRODUCTION).await
}

/// Returns the PEM request for a new issuing CA. Until its certificate is imported, every call
/// uses the same key, so that a request already sent stays usable.
pub async fn export_certification_request(
    connection: &mut Connection,
    store: &AuthorityStore,
    settings: IssuerSettings,
) -> AppResult<String> {
    issuers::replace_revision(connection).await?;
    check_settings(store, &settings)?;
    let issuer = match issuers::find_pending_issuer(connection).await? {
        Some(pending) => IssuerRow { settings, ..pending },
        None => {
            generate_issuer(connection, store, settings, KeySizes::PRODUCTION.authority).await?
        }
    };
    issuers::upsert_issuer(connection, &issuer).await?;
    let key = open_issuer_key(store, &issuer).await?;
    Ok(create_certification_request(key.as_ref(), &create_issuer_name(&issuer)?)?)
}

/// Activates the requested issuing CA. `certificates` hold its certificate and those above it, in
/// any order, and `crls` a current CRL of each CA above it.
pub async fn import_issuing_certificate(
    connection: &mut Connection,
    store: &AuthorityStore,
    certificates: &[Certificate],
    crls: &[Crl],
) -> AppResult<()> {
    issuers::replace_revision(connection).await?;
    let issuer = issuers::find_pending_issuer(connection)
        .await?
        .context("no request is pending: run `ca export-csr` first")?;
    let chain =
        build_chain(open_issuer_key(store, &issuer).await?.public_key_info(), certificates)?;
    Profile::IssuingCa.check_certificate(&chain[0], &chain[1])?;
    for (certificate, authority) in chain.iter().zip(&chain[1..]) {
        let crl = crls.iter().find(|crl| crl.is_issued_by(authority) && crl.covers(certificate));
        let crl = crl.with_context(|| {
            format!("no given CRL covers {}", describe_certificate(certificate))
        })?;
        store_current_crl(connection, store, authority, crl).await?;
    }
    activate_issuer(connection, store, issuer, &chain, KeySizes::PRODUCTION).await
}

fn check_settings(store: &AuthorityStore, settings: &IssuerSettings) -> AppResult<()> {
    create_policy(store, settings)?;
    parse_policy(&settings.timestamp_policy)?;
    check_service_names(settings)
}

/// Each generation has its own name, so that a CRL or a certificate names exactly one issuer.
fn create_issuer_name(issuer: &IssuerRow) -> AppResult<Name> {
    match issuer.generation {
        1 => create_name(&issuer.settings, ""),
        generation => create_name(&issuer.settings, &format!("G{generation}")),
    }
}

/// Generates the key of the next issuer: in the PKCS#11 token if there is one.
async fn generate_issuer(
    connection: &mut Connection,
    store: &AuthorityStore,
    settings: IssuerSettings,
    key_size: KeySize,
) -> AppResult<IssuerRow> {
    let generation = issuers::get_next_generation(connection).await?;
    let (encrypted_key, pkcs11_key_label) = match &store.token {
        Some(token) => {
            // A failed command leaves its key in the token, so the generation alone is not unique.
            let label = format!("absah-issuer-{generation}-{}", Uuid::new_v4().simple());
            token.generate_key(&label, key_size)?;
            (None, Some(label))
        }
        None => {
            let key = store.generate_key(key_size).await?;
            (Some(store.encrypt_key(&format_key_reference(generation), &key)?), None)
        }
    };
    Ok(IssuerRow {
        generation,
        settings,
        encrypted_key,
        pkcs11_key_label,
        certificate_chain: None,
        activated_at: None,
    })
}

async fn create_issuer(
    connection: &mut Connection,
    store: &AuthorityStore,
    root: &CertificateAuthority,
    settings: IssuerSettings,
    key_sizes: KeySizes,
) -> AppResult<()> {
    let issuer = generate_issuer(connection, store, settings, key_sizes.authority).await?;
    let key = open_issuer_key(store, &issuer).await?;
    let unsigned = root.prepare_certificate(
        Profile::IssuingCa,
        &create_issuer_name(&issuer)?,
        key.public_key_info(),
        store.now(),
    )?;
    let chain = [root.sign_certificate(unsigned)?, root.credential().certificate().clone()];
    activate_issuer(connection, store, issuer, &chain, key_sizes).await
}

/// Makes `issuer` the current one, with new services and its first CRL.
async fn activate_issuer(
    connection: &mut Connection,
    store: &AuthorityStore,
    issuer: IssuerRow,
    chain: &[Certificate],
    key_sizes: KeySizes,
) -> AppResult<()> {
    for (certificate, authority) in chain.iter().zip(&chain[1..]) {
        let is_revoked = get_stored_crl(connection, authority)
            .await?
            .find_entry(certificate.serial())?
            .is_some();
        if is_revoked || !certificate.is_valid_at(store.now()) {
            return Err(anyhow!(
                "{} is revoked or outside its validity period",
                describe_certificate(certificate)
            )
            .into());
        }
    }
    let certificate_chain = Some(chain.iter().map(Certificate::to_pem).collect());
    let row = IssuerRow { certificate_chain, activated_at: Some(store.now()), ..issuer };
    issuers::upsert_issuer(connection, &row).await?;
    let issuer = Issuer::open(store, row).await?;
    issue_service_credentials(connection, store, &issuer, key_sizes, |_| true).await?;
    issuers::delete_retired_credentials(connection, issuer.generation).await?;
    publish_crl(connection, store, issuer.generation).await
}

/// Orders `certificates` from the one for `public_key_info` to a self-signed root above it.
fn build_chain(
    public_key_info: &[u8],
    certificates: &[Certificate],
) -> AppResult<Vec<Certificate>> {
    let first =
        certificates.iter().find(|certificate| certificate.public_key_info() == public_key_info);
    let mut last = first.context("no given certificate is for the key of the pending request")?;
    let mut chain = vec![last.clone()];
    while chain.len() == 1 || !last.is_issued_by(last) {
        last = (certificates
            .iter()
            .find(|candidate| !chain.contains(candidate) && last.is_issued_by(candidate)))
        .with_context(|| {
            format!(
                "the issuer of {} is not among the given certificates",
                describe_certificate(last)
            )
        })?;
        chain.push(last.clone());
    }
    Ok(chain)
}
