//! Gives an account back to someone who lost every contact and registered again.

use uuid::Uuid;

use super::faces::{enroll_face, read_check_face};
use super::retention::erase_identity_data;
use super::transitions::discard_images;
use crate::db::kyc::checks::Check;
use crate::db::live_events::{LiveEvent, publish_live_event};
use crate::db::user_erasure::erase_user;
use crate::db::users::User;
use crate::db::{Connection, accounts, contacts, sessions, users};
use crate::domain::account::{AccountRole, AccountType};
use crate::domain::kyc::CheckStatus;
use crate::error::AppResult;
use crate::localization::Text;
use crate::messaging::Notice;
use crate::services::AppState;
use crate::services::accounts::lock_memberships;
use crate::services::contacts::attach_contact;
use crate::services::documents::{erase_document_data, unlink_steps};
use crate::services::notices::{build_app_notice, notify_all_contacts};

/// Moves the contacts, organisations, PIN and face of `new_user` to the existing user, and erases
/// `new_user`. `check` is the enrollment of `new_user` that staff approved.
pub(super) async fn recover_user(
    connection: &mut Connection,
    state: &AppState,
    new_user: &User,
    existing_user_id: Uuid,
    check: Check,
) -> AppResult<()> {
    users::lock_user(connection, existing_user_id).await?;
    revoke_previous_access(connection, state, existing_user_id).await?;
    if let Some(face) = read_check_face(state, &check)? {
        enroll_face(connection, state, existing_user_id, &face).await?;
    }
    if let Some(pin_hash) = &new_user.pin_hash {
        users::update_pin_hash(connection, existing_user_id, pin_hash).await?;
    }

    // The check becomes part of the existing user's history; the new user is never verified.
    let mut check = Check {
        user_id: existing_user_id,
        status: CheckStatus::Verified,
        status_changed_at: state.now(),
        ..check
    };
    discard_images(connection, &mut check).await?;
    let new_contacts = contacts::list_contacts(connection, new_user.id).await?;
    lock_memberships(connection, new_user.id).await?;
    // Documents that were sent to the new contacts follow them to the existing user.
    unlink_steps(connection, state, new_user.id, None).await?;
    copy_memberships(connection, state, new_user.id, existing_user_id).await?;
    erase_document_data(connection, state, new_user.id).await?;
    erase_identity_data(connection, state, new_user.id).await?;
    erase_user(connection, new_user.id, state.now()).await?;
    for contact in &new_contacts {
        attach_contact(connection, state, existing_user_id, contact).await?;
    }

    let staff_ids = users::list_staff_ids(connection).await?;
    publish_live_event(connection, &staff_ids, LiveEvent::Staff).await?;
    let notice = build_app_notice(state, Text::new("kyc-recovery-approved"));
    notify_all_contacts(connection, state, existing_user_id, &notice).await
}

async fn copy_memberships(
    connection: &mut Connection,
    state: &AppState,
    source_user_id: Uuid,
    target_user_id: Uuid,
) -> AppResult<()> {
    for (account, role) in accounts::list_memberships(connection, source_user_id).await? {
        if account.account_type == AccountType::Organisation {
            accounts::insert_member(connection, account.id, target_user_id, role, state.now())
                .await?;
            // The target may already be a plain member, and the organisation must keep an owner.
            if role == AccountRole::Owner {
                accounts::update_role(connection, account.id, target_user_id, role).await?;
            }
        }
    }
    Ok(())
}

/// The lost contacts and devices may now be a stranger's. Only an operator grants the staff role,
/// so a recovery does not hand it over.
async fn revoke_previous_access(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<()> {
    let notice = Notice::new(Text::new("kyc-recovery-contact-removed"));
    notify_all_contacts(connection, state, user_id, &notice).await?;
    for contact in contacts::list_contacts(connection, user_id).await? {
        contacts::delete_contact(connection, user_id, &contact).await?;
    }
    for session in sessions::list_sessions(connection, user_id).await? {
        sessions::delete_session(connection, session.id).await?;
    }
    Ok(users::update_staff_role(connection, user_id, false).await?)
}
