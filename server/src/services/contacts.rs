//! Adds and removes the contacts that sign a user in and receive their documents.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::AppState;
use super::auth::{AuthRefusal, Caller, OtpDelivery, OtpRequest, check_pin, consume_otp, send_otp};
use super::documents::link_contact_to_user;
use super::notices::notify_all_contacts;
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::{Connection, contacts, sessions, users};
use crate::domain::contact::{mask_contact, normalize_contact};
use crate::domain::otp::OtpPurpose;
use crate::error::{AppResult, CommonRefusal, FieldContext, define_refusals};
use crate::localization::Text;
use crate::messaging::Notice;

const MAX_CONTACT_COUNT: usize = 10;

define_refusals! {
    pub enum ContactRefusal {
        ContactAlreadyAdded => Conflict,
        TooManyContacts { max_contact_count: usize } => Conflict,
        LastContact => Conflict,
    }
}

/// Checks the PIN and sends a code to `contact`. Whether someone else has that contact is revealed
/// only to the person who enters the code.
pub async fn request_contact_otp(
    state: &AppState,
    caller: &Caller,
    contact: &str,
    pin: &str,
) -> AppResult<OtpDelivery> {
    let contact = normalize_contact(contact).for_field("contact")?;
    check_pin(state, caller, pin).await.for_field("pin")?;
    let connection = &mut *state.database.get().await?;
    let existing_contacts = contacts::list_contacts(connection, caller.user.id).await?;
    if existing_contacts.contains(&contact) {
        return Err(ContactRefusal::ContactAlreadyAdded).for_field("contact");
    }
    check_contact_count(&existing_contacts)?;
    let request = OtpRequest {
        purpose: OtpPurpose::AddContact,
        subject: &build_otp_subject(caller, &contact),
        contact: &contact,
        text: Text::new("notice-otp-add_contact").with("name", &caller.user.name),
        client: caller.client,
    };
    connection.transaction(async |connection| send_otp(connection, state, request).await).await
}

pub async fn verify_contact(
    state: &AppState,
    caller: &Caller,
    contact: &str,
    code: &str,
) -> AppResult<()> {
    let contact = normalize_contact(contact).for_field("contact")?;
    consume_otp(state, OtpPurpose::AddContact, &build_otp_subject(caller, &contact), code)
        .await
        .for_field("code")?;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            // Several codes can be open at once, so the count is checked again, under the lock.
            users::lock_user(connection, caller.user.id).await?;
            check_contact_count(&contacts::list_contacts(connection, caller.user.id).await?)?;
            announce_change(connection, state, caller, "notice-contact-added", &contact).await?;
            attach_contact(connection, state, caller.user.id, &contact).await
        })
        .await
}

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

/// Removes a contact, and signs out the other devices that signed in with it.
pub async fn remove_contact(
    state: &AppState,
    caller: &Caller,
    contact: &str,
    pin: &str,
) -> AppResult<()> {
    let contact = normalize_contact(contact).for_field("contact")?;
    check_pin(state, caller, pin).await.for_field("pin")?;
    let user_id = caller.user.id;
    let connection = &mut *state.database.get().await?;
    connection
        .transaction(async |connection| {
            if users::lock_user(connection, user_id).await?.unverified_contact.as_ref()
                == Some(&contact)
            {
                return Ok(users::clear_unverified_contact(connection, user_id, &contact).await?);
            }
            let existing_contacts = contacts::list_contacts(connection, user_id).await?;
            if !existing_contacts.contains(&contact) {
                return Err(CommonRefusal::NotFound.into());
            }
            let next_contact = existing_contacts
                .iter()
                .find(|&other| *other != contact)
                .ok_or(ContactRefusal::LastContact)?;
            announce_change(connection, state, caller, "notice-contact-removed", &contact).await?;
            sessions::detach_contact(
                connection,
                user_id,
                &contact,
                caller.session.id,
                next_contact,
            )
            .await?;
            Ok(contacts::delete_contact(connection, user_id, &contact).await?)
        })
        .await
}

fn check_contact_count(existing_contacts: &[String]) -> Result<(), ContactRefusal> {
    if existing_contacts.len() < MAX_CONTACT_COUNT {
        Ok(())
    } else {
        Err(ContactRefusal::TooManyContacts { max_contact_count: MAX_CONTACT_COUNT })
    }
}

fn build_otp_subject(caller: &Caller, contact: &str) -> String {
    format!("{} {contact}", caller.session.id)
}

/// Tells the contacts that the user has before the change.
async fn announce_change(
    connection: &mut Connection,
    state: &AppState,
    caller: &Caller,
    message_id: &str,
    contact: &str,
) -> AppResult<()> {
    let notice = Notice::new(Text::new(message_id).with("contact", mask_contact(contact)));
    notify_all_contacts(connection, state, caller.user.id, &notice).await?;
    Ok(publish_live_event(connection, &[caller.user.id], LiveEvent::Resync).await?)
}
