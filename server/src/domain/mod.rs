//! Rules as pure functions over plain values: no database, clock or network.

pub mod account;
pub mod certificate;
pub mod contact;
pub mod input;
pub mod kyc;
pub mod otp;
pub mod pin;
pub mod user;
pub mod workflow;
