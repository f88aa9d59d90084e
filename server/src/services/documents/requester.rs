//! The user behind a request, with what the workflow rules need to know about them.

use futures_util::try_join;
use uuid::Uuid;

use crate::db::Connection;
use crate::db::accounts::list_memberships;
use crate::db::users::User;
use crate::domain::account::{AccountRole, AccountType};
use crate::domain::user::KycStatus;
use crate::domain::workflow::{Actor, IdentityStatus, RequestOrigin};
use crate::error::AppResult;
use crate::localization::Locale;
use crate::services::AppState;
use crate::services::auth::{AuthRefusal, Caller};
use crate::services::certificates::{CertificateState, find_newest_certificate};

#[derive(Clone, Debug)]
pub struct Requester {
    pub actor: Actor,
    pub origin: RequestOrigin,
    pub locale: Locale,
}

impl Requester {
    pub async fn load(state: &AppState, caller: &Caller) -> AppResult<Self> {
        let connection = &mut *state.database.get().await?;
        let actor = load_actor(connection, state, &caller.user, caller.account_id).await?;
        let origin = RequestOrigin { ip_address: caller.client.ip_address, coordinates: None };
        Ok(Self { actor, origin, locale: caller.client.locale })
    }
}

/// Describes `user` acting in `account_id`.
///
/// # Errors
/// `account_access_denied` when the user is not a member of the account.
pub(super) async fn load_actor(
    connection: &mut Connection,
    state: &AppState,
    user: &User,
    account_id: Uuid,
) -> AppResult<Actor> {
    let (memberships, certificate) = try_join!(
        list_memberships(connection, user.id),
        find_newest_certificate(connection, user.id)
    )?;
    let (account, role) = memberships
        .iter()
        .find(|(account, _)| account.id == account_id)
        .ok_or(AuthRefusal::AccountAccessDenied)?;
    let certificate_state = certificate
        .filter(|_| user.kyc_status == KycStatus::Verified)
        .map(|certificate| certificate.get_state(state.now()));
    Ok(Actor {
        user_id: user.id,
        name: user.name.clone(),
        identity_status: match certificate_state {
            None => IdentityStatus::Unverified,
            Some(CertificateState::Active) => IdentityStatus::CertificateActive,
            Some(CertificateState::Expired) => IdentityStatus::CertificateExpired,
            Some(CertificateState::Revoked) => IdentityStatus::CertificateRevoked,
        },
        account_id,
        organisation_name: (account.account_type == AccountType::Organisation)
            .then(|| account.name.clone()),
        is_account_owner: *role == AccountRole::Owner,
        has_other_accounts: memberships.len() > 1,
    })
}
