//! Diesel's view of the tables, one file per area. A test compares it with the migrated database.

mod authority;
mod core;
mod kyc;
mod workflow;

pub use self::authority::*;
pub use self::core::*;
pub use self::kyc::*;
pub use self::workflow::*;

diesel::allow_tables_to_appear_in_same_query!(
    account_members,
    accounts,
    audit_event_origins,
    audit_events,
    contacts,
    files,
    kyc_checks,
    kyc_images,
    membership_invitations,
    recent_recipients,
    revisions,
    sessions,
    signing_challenges,
    signing_grants,
    support_messages,
    users,
);
