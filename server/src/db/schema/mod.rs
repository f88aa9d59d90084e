//! Diesel's view of the tables, one file per area. A test compares it with the migrated database.

mod authority;
mod core;

pub use self::authority::*;
pub use self::core::*;

diesel::allow_tables_to_appear_in_same_query!(
    account_members,
    accounts,
    contacts,
    files,
    membership_invitations,
    sessions,
    signing_challenges,
    signing_grants,
    support_messages,
    users,
);
