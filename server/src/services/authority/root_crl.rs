//! The CRLs of the CAs above the issuing CAs, whose keys the server does not hold.

use std::sync::Arc;

use absah_pki::{
    Certificate, CertificateAuthority, Credential, Crl, CrlEntry, SerialNumber, SigningKey,
    SoftwareKey,
};
use anyhow::anyhow;
use chrono::TimeDelta;

use super::AuthorityStore;
use super::crls::{describe_certificate, find_stored_crl, get_stored_crl, sign_crl};
use super::issuer::{create_policy, parse_chain};
use super::revocation::apply_entries;
use crate::db::{Connection, issued_certificates, issuers};
use crate::domain::certificate::RevocationReason;
use crate::error::AppResult;

/// Signs a new CRL with `root_key`. It keeps the entries of the last one, and adds `revocation`,
/// which names the certificate of a retired issuing CA.
pub async fn issue_root_crl(
    connection: &mut Connection,
    store: &AuthorityStore,
    root_key: Arc<SoftwareKey>,
    validity: TimeDelta,
    revocation: Option<(SerialNumber, RevocationReason)>,
) -> AppResult<()> {
    issuers::replace_revision(connection).await?;
    let root = open_root(connection, store, root_key).await?;
    let root_certificate = root.credential().certificate();
    let mut entries = get_stored_crl(connection, root_certificate).await?.decode_entries()?;
    if let Some((serial, reason)) =
        revocation.filter(|(serial, _)| entries.iter().all(|entry| entry.serial != *serial))
    {
        let chains = list_chains(connection).await?;
        if !chains
            .iter()
            .any(|(_, chain)| *chain[0].serial() == serial && chain[1] == *root_certificate)
        {
            return Err(anyhow!("this root has no issuing CA with the serial {serial}").into());
        }
        entries.push(CrlEntry { serial, revoked_at: store.now(), reason: reason.into() });
    }
    let crl = sign_crl(connection, store, &root, entries, validity).await?;
    import_crl(connection, store, &crl).await
}

/// Stores a newer CRL of a CA above an issuing CA. If it revokes a retired issuing CA, everything
/// that this CA certified is revoked with the same time and reason.
pub async fn import_crl(
    connection: &mut Connection,
    store: &AuthorityStore,
    crl: &Crl,
) -> AppResult<()> {
    issuers::replace_revision(connection).await?;
    let mut is_stored = false;
    for (index, (generation, chain)) in list_chains(connection).await?.into_iter().enumerate() {
        let Some(link) =
            chain.windows(2).find(|link| crl.is_issued_by(&link[1]) && crl.covers(&link[0]))
        else {
            continue;
        };
        store_current_crl(connection, store, &link[1], crl).await?;
        is_stored = true;
        let Some(entry) = crl.find_entry(link[0].serial())? else {
            continue;
        };
        if index == 0 {
            let certificate = describe_certificate(&link[0]);
            return Err(anyhow!(
                "the CRL revokes {certificate}, which is in use: replace the issuing CA first"
            )
            .into());
        }
        revoke_subordinates(connection, store, generation, &entry).await?;
    }
    if !is_stored {
        return Err(anyhow!(
            "the CRL is not a complete CRL of a CA above an issuing CA of this database"
        )
        .into());
    }
    Ok(())
}

/// Finds the root certificate of `key` among the chains of the issuers.
pub(super) async fn open_root(
    connection: &mut Connection,
    store: &AuthorityStore,
    key: Arc<SoftwareKey>,
) -> AppResult<CertificateAuthority> {
    for issuer in issuers::list_active_issuers(connection).await? {
        if let Some(root) = parse_chain(&issuer)?
            .pop()
            .filter(|root| root.public_key_info() == key.public_key_info())
        {
            let policy = create_policy(store, &issuer.settings)?;
            return Ok(CertificateAuthority::new(Credential::new(key, root, &[])?, policy));
        }
    }
    Err(anyhow!("the root key does not belong to a root certificate of this database").into())
}

/// Stores `crl` unless it has expired or is older than the stored one, which could hide a revocation.
pub(super) async fn store_current_crl(
    connection: &mut Connection,
    store: &AuthorityStore,
    authority: &Certificate,
    crl: &Crl,
) -> AppResult<()> {
    if crl.next_update().is_none_or(|next_update| next_update <= store.now()) {
        return Err(anyhow!(
            "the CRL of {} has no nextUpdate in the future",
            describe_certificate(authority)
        )
        .into());
    }
    let get_order = |crl: &Crl| (crl.this_update(), crl.number());
    if find_stored_crl(connection, authority)
        .await?
        .is_some_and(|stored| get_order(&stored) > get_order(crl))
    {
        return Err(anyhow!(
            "a newer CRL of {} is already stored",
            describe_certificate(authority)
        )
        .into());
    }
    Ok(issuers::upsert_crl(connection, &authority.key_identifier(), crl.der()).await?)
}

/// Lists the generation and the chain of each issuer, the current one first.
async fn list_chains(connection: &mut Connection) -> AppResult<Vec<(i32, Vec<Certificate>)>> {
    let issuers = issuers::list_active_issuers(connection).await?;
    issuers.iter().map(|issuer| Ok((issuer.generation, parse_chain(issuer)?))).collect()
}

/// The OCSP responder is spared, because it has to keep answering that the others are revoked.
async fn revoke_subordinates(
    connection: &mut Connection,
    store: &AuthorityStore,
    generation: i32,
    issuer_entry: &CrlEntry,
) -> AppResult<()> {
    let mut entries = Vec::new();
    for serial in
        issued_certificates::list_unrevoked_signing_serials(connection, generation).await?
    {
        entries.push(CrlEntry { serial: serial.parse()?, ..issuer_entry.clone() });
    }
    apply_entries(connection, store, generation, &entries).await.map(drop)
}
