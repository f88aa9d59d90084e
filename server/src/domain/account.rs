//! Accounts and the roles of their members.

use crate::text_enum::define_text_enum;

define_text_enum! {
    pub enum AccountType {
        Personal,
        Organisation,
    }
}

define_text_enum! {
    pub enum AccountRole {
        Owner,
        Member,
    }
}
