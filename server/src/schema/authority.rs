//! The certification authority and its certificates.

diesel::table! {
    authority_revision (revision) {
        revision -> Uuid,
    }
}

diesel::table! {
    issuers (generation) {
        generation -> Int4,
        name -> Text,
        organization -> Text,
        certificate_policies -> Array<Text>,
        timestamp_policy -> Text,
        encrypted_key -> Nullable<Bytea>,
        pkcs11_key_label -> Nullable<Text>,
        certificate_chain -> Nullable<Text>,
        activated_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    crls (issuer_key_id) {
        issuer_key_id -> Bytea,
        der -> Bytea,
    }
}

diesel::table! {
    issued_certificates (serial) {
        serial -> Text,
        issuer_generation -> Int4,
        profile -> Nullable<Text>,
        revoked_at -> Nullable<Timestamptz>,
        revocation_reason -> Nullable<Text>,
    }
}

diesel::table! {
    service_credentials (issuer_generation, profile) {
        issuer_generation -> Int4,
        profile -> Text,
        serial -> Text,
        der -> Bytea,
        encrypted_key -> Bytea,
    }
}

diesel::table! {
    certificates (id) {
        id -> Uuid,
        user_id -> Uuid,
        serial -> Text,
        issuer_name -> Text,
        issued_at -> Timestamptz,
        expires_at -> Timestamptz,
        der -> Bytea,
        encrypted_key -> Nullable<Bytea>,
        next_reminder_at -> Nullable<Timestamptz>,
    }
}

diesel::joinable!(certificates -> issued_certificates (serial));
diesel::allow_tables_to_appear_in_same_query!(certificates, issued_certificates);
