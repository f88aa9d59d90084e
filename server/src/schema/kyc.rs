//! Identity checks, enrolled faces and PIN resets.

diesel::table! {
    kyc_challenges (id) {
        id -> Uuid,
        session_id -> Uuid,
        purpose -> Text,
        is_card_required -> Bool,
        consented_at -> Timestamptz,
    }
}

diesel::table! {
    kyc_checks (id) {
        id -> Uuid,
        user_id -> Uuid,
        session_id -> Uuid,
        purpose -> Text,
        status -> Text,
        has_card -> Bool,
        has_images -> Bool,
        consented_at -> Timestamptz,
        created_at -> Timestamptz,
        status_changed_at -> Timestamptz,
        reason_code -> Nullable<Text>,
        scores -> Nullable<Jsonb>,
        model_hashes -> Nullable<Jsonb>,
        encrypted_face -> Nullable<Bytea>,
        confirmed_national_id_hash -> Nullable<Bytea>,
        existing_user_id -> Nullable<Uuid>,
        is_review_requested -> Bool,
        reviewer_id -> Nullable<Uuid>,
        review_reason -> Nullable<Text>,
        reviewed_at -> Nullable<Timestamptz>,
        sequence_number -> Int8,
    }
}

diesel::table! {
    kyc_images (check_id, image_index) {
        check_id -> Uuid,
        image_index -> Int4,
        prompt -> Nullable<Text>,
        file_id -> Uuid,
    }
}

diesel::table! {
    enrolled_faces (user_id) {
        user_id -> Uuid,
        encrypted_face -> Bytea,
    }
}

diesel::table! {
    pin_resets (session_id) {
        session_id -> Uuid,
        check_id -> Nullable<Uuid>,
        is_code_confirmed -> Bool,
        started_at -> Timestamptz,
    }
}
