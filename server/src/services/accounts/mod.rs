//! A user's accounts, and the members of organisations.

mod invitations;
mod members;
mod overview;

pub use invitations::{accept_invitation, invite_member, refuse_invitation, withdraw_invitation};
pub use members::{
    MemberOverview, change_role, leave_organisations, list_members, lock_memberships,
    prepare_departure, remove_member,
};
pub use overview::{
    AccountOverview, create_organisation, list_accounts, list_invitations, rename_organisation,
};

use crate::error::define_refusals;

define_refusals! {
    pub enum AccountRefusal {
        OwnerRequired => Forbidden,
        LastOwner { organisation_name: String } => Conflict,
        AlreadyInvited => Conflict,
        AlreadyMember => Conflict,
    }
}
