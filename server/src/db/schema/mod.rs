//! Diesel's view of the tables, one file per area. A test compares it with the migrated database.

mod authority;
mod core;
mod kyc;

pub use self::authority::*;
pub use self::core::*;
pub use self::kyc::*;

diesel::allow_tables_to_appear_in_same_query!(
    account_members,
    accounts,
    contacts,
    files,
    kyc_checks,
    kyc_images,
    membership_invitations,
    sessions,
    signing_challenges,
    signing_grants,
    support_messages,
    users,
);
