//! Absah's API server and certification authority.
