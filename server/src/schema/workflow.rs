use super::files;

diesel::table! {
    documents (id) {
        id -> Uuid,
        account_id -> Uuid,
        sender_id -> Uuid,
        sender_name -> Text,
        organisation_name -> Nullable<Text>,
        draft_id -> Nullable<Uuid>,
        audit_event_count -> Int4,
        audit_head_hash -> Text,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    workflow_runs (id) {
        id -> Uuid,
        document_id -> Uuid,
        run_number -> Int4,
        state -> Text,
        title -> Text,
        sequence -> Text,
        file_id -> Uuid,
        file_size -> Int8,
        file_sha256 -> Text,
        file_layout -> Jsonb,
        status_token -> Text,
        deadline -> Nullable<Timestamptz>,
        sent_at -> Nullable<Timestamptz>,
        ended_at -> Nullable<Timestamptz>,
        reminded_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    recipients (id) {
        id -> Uuid,
        document_id -> Uuid,
        run_id -> Uuid,
        step_number -> Int4,
        contact -> Text,
        role -> Text,
        state -> Text,
        user_id -> Nullable<Uuid>,
        account_id -> Nullable<Uuid>,
        name -> Nullable<Text>,
        invitation_token -> Text,
        is_blocked -> Bool,
        pending_since -> Nullable<Timestamptz>,
        opened_at -> Nullable<Timestamptz>,
        acted_at -> Nullable<Timestamptz>,
        next_reminder_at -> Nullable<Timestamptz>,
        note -> Nullable<Text>,
        stamp -> Nullable<Jsonb>,
        certificate_serial -> Nullable<Text>,
    }
}

diesel::table! {
    fields (id) {
        id -> Uuid,
        document_id -> Uuid,
        recipient_id -> Uuid,
        field_index -> Int4,
        field_type -> Text,
        page_number -> Int4,
        x -> Float8,
        y -> Float8,
        width -> Float8,
        height -> Float8,
    }
}

diesel::table! {
    revisions (run_id, revision_number) {
        run_id -> Uuid,
        revision_number -> Int4,
        file_id -> Uuid,
    }
}

diesel::table! {
    audit_events (id) {
        id -> Uuid,
        document_id -> Uuid,
        event_number -> Int4,
        run_number -> Int4,
        action -> Text,
        actor_id -> Nullable<Uuid>,
        actor_name -> Nullable<Text>,
        occurred_at -> Timestamptz,
        note -> Nullable<Text>,
        evidence -> Jsonb,
        origin_hash -> Nullable<Text>,
        hash -> Text,
    }
}

diesel::table! {
    audit_event_origins (event_id) {
        event_id -> Uuid,
        actor_id -> Uuid,
        salt -> Text,
        ip_address -> Nullable<Text>,
        latitude -> Nullable<Float8>,
        longitude -> Nullable<Float8>,
    }
}

diesel::table! {
    list_entries (document_id, entry_index) {
        document_id -> Uuid,
        entry_index -> Int4,
        account_id -> Uuid,
        user_id -> Nullable<Uuid>,
        excluded_owner_ids -> Array<Uuid>,
        category -> Text,
        display_status -> Text,
        title -> Text,
        sender_name -> Text,
        is_sender -> Bool,
        completed_step_count -> Int4,
        total_step_count -> Int4,
        deadline -> Nullable<Timestamptz>,
        updated_at -> Timestamptz,
        search_text -> Text,
    }
}

diesel::table! {
    recent_recipients (user_id, account_id, contact) {
        user_id -> Uuid,
        account_id -> Uuid,
        contact -> Text,
        holder_id -> Nullable<Uuid>,
        used_at -> Timestamptz,
    }
}

diesel::joinable!(audit_event_origins -> audit_events (event_id));
diesel::joinable!(revisions -> files (file_id));
