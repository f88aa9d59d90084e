//! The development CA. Its root key is discarded, so its root CRL lasts as long as the issuing CA.

use absah_pki::KeySizes;
use absah_server::db::issuers::{IssuerSettings, list_active_issuers};
use absah_server::error::AppResult;
use absah_server::services::AppState;
use absah_server::services::authority::{NewAuthority, create_authority};
use chrono::TimeDelta;
use diesel_async::AsyncConnection;

const AUTHORITY_NAME: &str = "Absah Development CA";
/// Under the enterprise number that RFC 5612 reserves for documentation.
const POLICY_ARC: &str = "1.3.6.1.4.1.32473";
const ROOT_CRL_VALIDITY: TimeDelta = TimeDelta::days(10 * 366);

pub async fn create_authority_if_missing(state: &AppState, key_sizes: KeySizes) -> AppResult<()> {
    let connection = &mut *state.database.get().await?;
    if !list_active_issuers(connection).await?.is_empty() {
        return Ok(());
    }
    let settings = IssuerSettings {
        name: AUTHORITY_NAME.to_owned(),
        organization: "Absah Development".to_owned(),
        certificate_policies: vec![format!("{POLICY_ARC}.1")],
        timestamp_policy: format!("{POLICY_ARC}.2"),
    };
    let authority = NewAuthority { settings, key_sizes, root_crl_validity: ROOT_CRL_VALIDITY };
    connection
        .transaction(async |connection| {
            create_authority(connection, &state.authority, authority).await.map(drop)
        })
        .await
}
