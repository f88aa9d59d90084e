//! The signed-in user behind a request.

use std::net::IpAddr;

use uuid::Uuid;

use super::{AuthRefusal, AuthenticatedSession};
use crate::db::accounts::find_role;
use crate::db::sessions::Session;
use crate::db::users::User;
use crate::domain::account::AccountRole;
use crate::error::AppResult;
use crate::localization::Locale;
use crate::services::AppState;

/// What is known about any request, signed in or not.
#[derive(Debug, Clone, Copy, Default)]
pub struct Client {
    pub ip_address: Option<IpAddr>,
    pub locale: Locale,
}

/// A registered user acting for one of their accounts.
#[derive(Clone)]
pub struct Caller {
    pub user: User,
    pub session: Session,
    pub account_id: Uuid,
    pub account_role: AccountRole,
    pub client: Client,
}

/// Checks that the session has a user who belongs to `account_id` (Personal when `None`).
/// The session may still be locked.
pub async fn resolve_caller(
    state: &AppState,
    authenticated: AuthenticatedSession,
    account_id: Option<Uuid>,
    client: Client,
) -> AppResult<Caller> {
    let AuthenticatedSession { session, user } = authenticated;
    let user = user.ok_or(AuthRefusal::RegistrationRequired)?;
    let account_id = account_id.unwrap_or(user.personal_account_id);
    let account_role = if account_id == user.personal_account_id {
        AccountRole::Owner
    } else {
        let connection = &mut *state.database.get().await?;
        find_role(connection, account_id, user.id).await?.ok_or(AuthRefusal::AccountAccessDenied)?
    };
    Ok(Caller { user, session, account_id, account_role, client })
}
