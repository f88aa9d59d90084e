//! `absah-server ca`. Each command is one transaction, and running servers see its result at once.

mod arguments;
mod files;

use std::sync::Arc;

use absah_pki::KeySizes;
use anyhow::{anyhow, ensure};
pub use arguments::CaArguments;
use arguments::CaCommand;
use diesel_async::AsyncConnection;
use files::{read_certificates, read_crl, read_root_key, write_root_key};

use crate::clock::SystemClock;
use crate::cpu_pool::CpuPool;
use crate::db::data_keys::load_keyring;
use crate::db::{Connection, connect, run_migrations};
use crate::error::AppResult;
use crate::services::authority::{self, AuthorityStore, NewAuthority};

pub async fn run_ca_command(arguments: CaArguments) -> anyhow::Result<()> {
    let CaArguments { database, public_url, authority, command } = arguments;
    run_migrations(&database.database_url).await?;
    let mut connection = connect(&database.database_url).await?;
    let keyring = Arc::new(load_keyring(&mut connection, &database.master_key).await?);
    let store = AuthorityStore::open(
        &authority,
        &public_url,
        keyring,
        Arc::new(SystemClock),
        CpuPool::default(),
    )?;
    let result = connection
        .transaction(async |connection| execute_command(connection, &store, command).await)
        .await;
    println!("{}", result.map_err(|error| anyhow!("{error}"))?.trim_end());
    Ok(())
}

/// Returns what to print once the transaction has committed.
async fn execute_command(
    connection: &mut Connection,
    store: &AuthorityStore,
    command: CaCommand,
) -> AppResult<String> {
    Ok(match command {
        CaCommand::Create { settings, root_key, crl_validity } => {
            let new_authority = NewAuthority {
                settings: settings.into(),
                key_sizes: KeySizes::PRODUCTION,
                root_crl_validity: crl_validity.into(),
            };
            let key = authority::create_authority(connection, store, new_authority).await?;
            // Written before the commit, so that no CA exists whose root key was lost.
            write_root_key(&root_key, &key)?;
            format!("Created the CA. Move {} to offline storage.", root_key.path.display())
        }
        CaCommand::ExportCsr(settings) => {
            authority::export_certification_request(connection, store, settings.into()).await?
        }
        CaCommand::ImportCertificate { certificates, crls } => {
            let crls =
                crls.iter().map(|path| read_crl(path)).collect::<anyhow::Result<Vec<_>>>()?;
            authority::import_issuing_certificate(
                connection,
                store,
                &read_certificates(&certificates)?,
                &crls,
            )
            .await?;
            "Activated the issuing CA.".into()
        }
        CaCommand::IssueRootCrl { root_key, crl_validity, revoke, reason } => {
            let key = read_root_key(&root_key)?;
            authority::issue_root_crl(
                connection,
                store,
                key,
                crl_validity.into(),
                revoke.zip(reason),
            )
            .await?;
            "Published the root's CRL.".into()
        }
        CaCommand::ImportCrl { crl } => {
            authority::import_crl(connection, store, &read_crl(&crl)?).await?;
            "Published the CRL.".into()
        }
        CaCommand::RotateServices => {
            authority::rotate_service_credentials(connection, store).await?;
            "Replaced the service certificates.".into()
        }
        CaCommand::RotateIssuer(root_key) => {
            authority::rotate_issuer(connection, store, read_root_key(&root_key)?).await?;
            "Activated a new issuing CA.".into()
        }
        CaCommand::Revoke { serial, reason } => {
            authority::revoke_certificate(connection, store, &serial, reason).await?;
            format!("Certificate {serial} is revoked.")
        }
        CaCommand::ReapplyCrl { crl } => {
            let revoked_count = authority::reapply_crl(connection, store, &read_crl(&crl)?).await?;
            format!("Revocations restored: {revoked_count}.")
        }
        CaCommand::Status => format_status(&authority::list_expiries(connection, store).await?)?,
    })
}

fn format_status(expiries: &[authority::Expiry]) -> anyhow::Result<String> {
    let lines: String = expiries.iter().map(|expiry| format!("{expiry}\n")).collect();
    ensure!(
        expiries.iter().all(|expiry| expiry.required_action.is_none()),
        "the CA needs the operator:\n{lines}"
    );
    Ok(lines)
}
