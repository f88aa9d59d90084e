//! Keys, files, users, accounts, sessions and support.

diesel::table! {
    data_keys (version) {
        version -> Int4,
        wrapped_key -> Bytea,
    }
}

diesel::table! {
    files (id) {
        id -> Uuid,
        size_bytes -> Int8,
        sha256 -> Bytea,
    }
}

diesel::table! {
    rate_limits (key) {
        key -> Text,
        request_count -> Int4,
        resets_at -> Timestamptz,
    }
}

diesel::table! {
    accounts (id) {
        id -> Uuid,
        account_type -> Text,
        name -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        personal_account_id -> Uuid,
        name -> Text,
        national_id_masked -> Text,
        national_id_hash -> Bytea,
        date_of_birth -> Nullable<Date>,
        unverified_contact -> Nullable<Text>,
        locale -> Text,
        kyc_status -> Text,
        is_staff -> Bool,
        pin_hash -> Nullable<Text>,
        failed_pin_count -> Int4,
        signing_locked_until -> Nullable<Timestamptz>,
        signature_image -> Nullable<Jsonb>,
        created_at -> Timestamptz,
        deleted_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    contacts (value) {
        value -> Text,
        user_id -> Uuid,
        verified_at -> Timestamptz,
        failed_unlock_count -> Int4,
        unlock_locked_until -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    account_members (account_id, user_id) {
        account_id -> Uuid,
        user_id -> Uuid,
        role -> Text,
        joined_at -> Timestamptz,
    }
}

diesel::table! {
    membership_invitations (id) {
        id -> Uuid,
        account_id -> Uuid,
        contact -> Text,
        role -> Text,
        inviter_id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Nullable<Uuid>,
        contact -> Text,
        is_locked -> Bool,
        device_name -> Nullable<Text>,
        biometric_secret_hash -> Nullable<Bytea>,
        created_at -> Timestamptz,
        last_seen_at -> Timestamptz,
    }
}

diesel::table! {
    otps (purpose, subject) {
        purpose -> Text,
        subject -> Text,
        code_hash -> Bytea,
        failed_attempt_count -> Int4,
        sent_at -> Timestamptz,
    }
}

diesel::table! {
    signing_challenges (id) {
        id -> Uuid,
        session_id -> Uuid,
        title -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    signing_grants (challenge_id, document_id) {
        challenge_id -> Uuid,
        document_id -> Uuid,
        run_id -> Uuid,
        is_used -> Bool,
    }
}

diesel::table! {
    support_messages (id) {
        id -> Uuid,
        user_id -> Uuid,
        author_id -> Uuid,
        is_from_staff -> Bool,
        body -> Text,
        is_read -> Bool,
        created_at -> Timestamptz,
    }
}

diesel::joinable!(account_members -> accounts (account_id));
diesel::joinable!(account_members -> users (user_id));
diesel::joinable!(contacts -> users (user_id));
diesel::joinable!(membership_invitations -> accounts (account_id));
diesel::joinable!(membership_invitations -> users (inviter_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(signing_grants -> signing_challenges (challenge_id));
