//! What follows when a contact is verified: at registration, in the profile or in a recovery.

use uuid::Uuid;

use super::AppState;
use super::auth::AuthRefusal;
use super::documents::link_contact_to_user;
use crate::db::{Connection, contacts, users};
use crate::error::AppResult;

/// Records that an OTP has confirmed `contact` for the user. Call it inside a transaction.
pub async fn attach_contact(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    contact: &str,
) -> AppResult<()> {
    if !contacts::insert_contact(connection, user_id, contact, state.now()).await? {
        return Err(AuthRefusal::ContactInUse.into());
    }
    link_contact_to_user(connection, state, contact).await?;
    Ok(users::clear_unverified_contact(connection, user_id, contact).await?)
}
