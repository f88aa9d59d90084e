//! Stand-ins, seed data and test logins for development and tests.
