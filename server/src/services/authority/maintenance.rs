//! Periodic renewal of what the server can renew, and warnings about what only the operator can.

use std::fmt;

use absah_pki::Certificate;
use chrono::{DateTime, SecondsFormat, TimeDelta, Utc};
use diesel_async::AsyncConnection;

use super::AuthorityStore;
use super::crls::{describe_certificate, get_stored_crl, publish_crl};
use super::issuer::{get_current_issuer, parse_chain};
use super::service_credentials::replace_service_credential;
use crate::db::Connection;
use crate::db::issuers::{self, ServiceCredentialRow};
use crate::error::AppResult;
use crate::localization::{Locale, Text};
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::notices::notify_contact;

const CRL_RENEWAL_AGE: TimeDelta = TimeDelta::hours(12);
const SERVICE_RENEWAL_LEAD_TIME: TimeDelta = TimeDelta::days(90);
/// Shorter than the renewal lead time, so it only shows that renewal keeps failing.
const SERVICE_WARNING_LEAD_TIME: TimeDelta = TimeDelta::days(60);
const ISSUER_CRL_WARNING_LEAD_TIME: TimeDelta = TimeDelta::days(2);
/// A certificate cannot outlive its issuer, so signers' are shortened in the issuer's last year.
const ISSUER_WARNING_LEAD_TIME: TimeDelta = TimeDelta::days(365 + 90);
/// A root CRL is reported in the last 1/n of its validity, which its issuer may have made short.
const ROOT_CRL_WARNING_DIVISOR: i32 = 4;

/// A certificate or CRL that the service depends on.
#[derive(Debug, PartialEq)]
pub struct Expiry {
    description: String,
    expires_at: DateTime<Utc>,
    /// What the operator must do, once the expiry is near.
    pub required_action: Option<&'static str>,
}

impl fmt::Display for Expiry {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let expires_at = self.expires_at.to_rfc3339_opts(SecondsFormat::Secs, true);
        write!(formatter, "{} expires at {expires_at}", self.description)?;
        self.required_action.map_or(Ok(()), |action| write!(formatter, ": {action}"))
    }
}

/// Reissues the CRLs that are 12 hours old, and the service certificates that expire soon.
pub async fn renew_authority_data(state: &AppState) -> AppResult<()> {
    let (store, now) = (&state.authority, state.now());
    let connection = &mut *state.database.get().await?;
    for issuer in issuers::list_active_issuers(connection).await? {
        let certificate = parse_chain(&issuer)?.remove(0);
        let crl_age = now - get_stored_crl(connection, &certificate).await?.this_update();
        if certificate.is_valid_at(now) && crl_age >= CRL_RENEWAL_AGE {
            connection
                .transaction(async |connection| {
                    publish_crl(connection, store, issuer.generation).await
                })
                .await?;
        }
    }
    if list_renewable_credentials(connection, now).await?.is_empty() {
        return Ok(());
    }
    connection
        .transaction(async |connection| {
            issuers::replace_revision(connection).await?;
            // Listed again under the lock, in case another process has just renewed them.
            for credential in list_renewable_credentials(connection, now).await? {
                replace_service_credential(connection, store, &credential).await?;
            }
            Ok(())
        })
        .await
}

/// Logs, and mails to the support mailbox, each expiry that needs the operator.
pub async fn report_expiries(state: &AppState) -> AppResult<()> {
    // After downtime, this job can run before the renewal job. A failed renewal is what it reports.
    if let Err(error) = renew_authority_data(state).await {
        tracing::error!("cannot renew the CRLs and service certificates: {error}");
    }
    let connection = &mut *state.database.get().await?;
    let mailbox = state.config.support_email.to_string();
    for expiry in list_expiries(connection, &state.authority).await? {
        if expiry.required_action.is_some() {
            tracing::warn!("{expiry}");
            let notice =
                Notice::new(Text::new("notice-authority-expiry")).with_quote(&expiry.to_string());
            notify_contact(connection, state, &mailbox, Locale::En, &notice).await?;
        }
    }
    Ok(())
}

/// Lists the current issuer's certificate, and the CRLs and service certificates of every issuer
/// that has not expired.
pub async fn list_expiries(
    connection: &mut Connection,
    store: &AuthorityStore,
) -> AppResult<Vec<Expiry>> {
    let now = store.now();
    let create_expiry =
        |description, expires_at: DateTime<Utc>, lead_time: TimeDelta, action| Expiry {
            description,
            expires_at,
            required_action: (expires_at - lead_time <= now).then_some(action),
        };
    let current_generation = get_current_issuer(connection).await?.generation;
    let credentials = issuers::list_service_credentials(connection).await?;
    let mut expiries = Vec::new();
    for issuer in issuers::list_active_issuers(connection).await? {
        let chain = parse_chain(&issuer)?;
        let issuer_expiry = chain[0].not_after();
        let description = format!("issuing CA {}", describe_certificate(&chain[0]));
        if issuer.generation == current_generation {
            let action = "run `ca rotate-issuer` or `ca export-csr`";
            expiries.push(create_expiry(
                description,
                issuer_expiry,
                ISSUER_WARNING_LEAD_TIME,
                action,
            ));
        } else if issuer_expiry < now {
            continue;
        }

        for (index, authority) in chain.iter().enumerate() {
            let crl = get_stored_crl(connection, authority).await?;
            let next_update = crl.next_update().unwrap_or(crl.this_update());
            let (lead_time, action) = match index {
                0 => (
                    ISSUER_CRL_WARNING_LEAD_TIME,
                    "its renewal is overdue; check that a server runs and can use the issuing key",
                ),
                _ => (
                    (next_update - crl.this_update()) / ROOT_CRL_WARNING_DIVISOR,
                    "run `ca issue-root-crl` or `ca import-crl`",
                ),
            };
            let expiry = create_expiry(
                format!("CRL of {}", describe_certificate(authority)),
                next_update,
                lead_time,
                action,
            );
            if !expiries.contains(&expiry) {
                expiries.push(expiry);
            }
        }

        for credential in
            credentials.iter().filter(|row| row.issuer_generation == issuer.generation)
        {
            let certificate = Certificate::from_der(&credential.der)?;
            let description =
                format!("{} {}", credential.profile, describe_certificate(&certificate));
            let mut expiry = create_expiry(
                description,
                certificate.not_after(),
                SERVICE_WARNING_LEAD_TIME,
                "run `ca rotate-services`",
            );
            // A new certificate of the same issuer would expire no later.
            expiry.required_action.take_if(|_| certificate.not_after() == issuer_expiry);
            expiries.push(expiry);
        }
    }
    Ok(expiries)
}

/// Lists the service credentials that expire soon and whose issuer could certify for longer.
async fn list_renewable_credentials(
    connection: &mut Connection,
    now: DateTime<Utc>,
) -> AppResult<Vec<ServiceCredentialRow>> {
    let mut renewable = Vec::new();
    for credential in issuers::list_service_credentials(connection).await? {
        let expires_at = Certificate::from_der(&credential.der)?.not_after();
        if expires_at - SERVICE_RENEWAL_LEAD_TIME > now {
            continue;
        }
        let issuer = issuers::get_issuer(connection, credential.issuer_generation).await?;
        if expires_at.max(now) < parse_chain(&issuer)?[0].not_after() {
            renewable.push(credential);
        }
    }
    Ok(renewable)
}
