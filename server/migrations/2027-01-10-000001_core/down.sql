DROP TABLE support_messages, signing_grants, signing_challenges, otps, sessions,
    membership_invitations, account_members, contacts, users, accounts, rate_limits, files,
    data_keys;
