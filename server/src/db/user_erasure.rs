//! Erases a user's personal data from the core tables.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::domain::user::KycStatus;
use crate::schema::{
    account_members, contacts, membership_invitations, sessions, support_messages, users,
};

/// Leaves only the user's id, which other people's documents refer to.
pub async fn erase_user(
    connection: &mut Connection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> QueryResult<()> {
    let user_contacts = contacts::table.filter(contacts::user_id.eq(user_id));
    let is_involved = membership_invitations::inviter_id
        .eq(user_id)
        .or(membership_invitations::contact.eq_any(user_contacts.select(contacts::value)));
    diesel::delete(membership_invitations::table.filter(is_involved)).execute(connection).await?;
    diesel::delete(user_contacts).execute(connection).await?;
    diesel::delete(sessions::table.filter(sessions::user_id.eq(user_id)))
        .execute(connection)
        .await?;
    diesel::delete(account_members::table.filter(account_members::user_id.eq(user_id)))
        .execute(connection)
        .await?;
    diesel::delete(support_messages::table.filter(support_messages::user_id.eq(user_id)))
        .execute(connection)
        .await?;
    diesel::update(users::table.find(user_id))
        .set((
            users::name.eq(""),
            users::national_id_masked.eq(""),
            users::national_id_hash.eq(Vec::<u8>::new()),
            users::date_of_birth.eq(None::<NaiveDate>),
            users::unverified_contact.eq(None::<String>),
            users::kyc_status.eq(KycStatus::None),
            users::is_staff.eq(false),
            users::pin_hash.eq(None::<String>),
            users::signature_image.eq(None::<serde_json::Value>),
            users::deleted_at.eq(now),
        ))
        .execute(connection)
        .await
        .map(drop)
}
