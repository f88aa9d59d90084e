//! Recipients' contacts, and the users who hold them.

use uuid::Uuid;

use crate::db::Connection;
use crate::db::documents::list_contact_holders;
use crate::domain::contact::normalize_contact;
use crate::domain::workflow::{ContactHolder, ContactHolders};
use crate::error::AppResult;
use crate::services::AppState;
use crate::services::auth::AuthRefusal;
use crate::services::notices::is_contact_reachable;

/// Normalizes a typed contact. A phone number is refused when this server cannot send SMS.
pub(super) fn normalize_recipient_contact(state: &AppState, input: &str) -> AppResult<String> {
    let contact = normalize_contact(input)?;
    if is_contact_reachable(state, &contact) {
        Ok(contact)
    } else {
        Err(AuthRefusal::SmsUnavailable.into())
    }
}

/// Finds who holds `contacts`, and where each receives a document from `sending_account_id`.
pub(super) async fn find_contact_holders(
    connection: &mut Connection,
    contacts: &[&str],
    sending_account_id: Uuid,
) -> AppResult<ContactHolders> {
    let rows = list_contact_holders(connection, contacts, sending_account_id).await?;
    let holders = rows.into_iter().map(|row| {
        let account_id = if row.is_member { sending_account_id } else { row.personal_account_id };
        (row.contact, ContactHolder { user_id: row.user_id, account_id })
    });
    Ok(holders.collect())
}
