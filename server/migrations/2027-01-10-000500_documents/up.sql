CREATE TABLE documents (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    sender_id uuid NOT NULL REFERENCES users,
    sender_name text NOT NULL,
    -- NULL when account_id is a personal account.
    organisation_name text,
    -- The client's id of the request that created the document, which makes a retry idempotent.
    draft_id uuid,
    -- The length and head of the audit chain, which reveal the removal of its newest events.
    audit_event_count integer NOT NULL,
    audit_head_hash text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (sender_id, draft_id)
);

-- A draft is a run that has not been sent. A return ends a run and creates the next as a draft.
CREATE TABLE workflow_runs (
    id uuid PRIMARY KEY,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    run_number integer NOT NULL CHECK (run_number >= 1),
    state text NOT NULL CHECK (
        state IN ('draft', 'in_progress', 'completed', 'declined', 'cancelled', 'expired', 'returned')
    ),
    title text NOT NULL,
    sequence text NOT NULL CHECK (sequence IN ('serial', 'parallel')),
    file_id uuid NOT NULL REFERENCES files,
    file_size bigint NOT NULL,
    file_sha256 text NOT NULL,
    file_layout jsonb NOT NULL,
    status_token text NOT NULL UNIQUE,
    deadline timestamptz,
    sent_at timestamptz,
    ended_at timestamptz,
    reminded_at timestamptz,
    UNIQUE (document_id, run_number),
    CHECK ((state = 'draft') = (sent_at IS NULL))
);
CREATE UNIQUE INDEX workflow_runs_open_index ON workflow_runs (document_id)
    WHERE state IN ('draft', 'in_progress');
CREATE INDEX workflow_runs_deadline_index ON workflow_runs (deadline)
    WHERE state = 'in_progress' AND deadline IS NOT NULL;
CREATE INDEX workflow_runs_file_index ON workflow_runs (file_id);

CREATE TABLE recipients (
    id uuid PRIMARY KEY,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    run_id uuid NOT NULL REFERENCES workflow_runs ON DELETE CASCADE,
    step_number integer NOT NULL CHECK (step_number >= 1),
    contact text NOT NULL,
    role text NOT NULL CHECK (role IN ('signer', 'reviewer')),
    state text NOT NULL CHECK (
        state IN ('waiting', 'pending', 'signed', 'approved', 'returned', 'declined')
    ),
    user_id uuid REFERENCES users,
    account_id uuid REFERENCES accounts,
    -- Set when the person opens the document, so that it never reveals who is registered.
    name text,
    invitation_token text NOT NULL UNIQUE,
    is_blocked boolean NOT NULL,
    pending_since timestamptz,
    opened_at timestamptz,
    acted_at timestamptz,
    next_reminder_at timestamptz,
    note text,
    stamp jsonb,
    certificate_serial text,
    CHECK ((user_id IS NULL) = (account_id IS NULL))
);
CREATE INDEX recipients_document_index ON recipients (document_id);
CREATE INDEX recipients_run_index ON recipients (run_id);
CREATE INDEX recipients_user_index ON recipients (user_id, account_id);
CREATE INDEX recipients_unlinked_index ON recipients (contact) WHERE user_id IS NULL;
CREATE INDEX recipients_reminder_index ON recipients (next_reminder_at)
    WHERE next_reminder_at IS NOT NULL;

-- Positions are fractions of the page as displayed, from its top left corner.
CREATE TABLE fields (
    id uuid PRIMARY KEY,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    recipient_id uuid NOT NULL REFERENCES recipients ON DELETE CASCADE,
    field_index integer NOT NULL,
    field_type text NOT NULL CHECK (field_type IN ('signature', 'date')),
    page_number integer NOT NULL CHECK (page_number >= 1),
    x double precision NOT NULL,
    y double precision NOT NULL,
    width double precision NOT NULL,
    height double precision NOT NULL
);
CREATE INDEX fields_document_index ON fields (document_id);
CREATE INDEX fields_recipient_index ON fields (recipient_id);

-- The stored file of a revision holds only the bytes that it appends to the previous one.
CREATE TABLE revisions (
    run_id uuid NOT NULL REFERENCES workflow_runs,
    revision_number integer NOT NULL CHECK (revision_number >= 1),
    file_id uuid NOT NULL UNIQUE REFERENCES files,
    PRIMARY KEY (run_id, revision_number)
);

CREATE TABLE audit_events (
    id uuid PRIMARY KEY,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    event_number integer NOT NULL CHECK (event_number >= 1),
    run_number integer NOT NULL,
    action text NOT NULL CHECK (
        action IN (
            'created', 'file_replaced', 'sent', 'opened', 'signed', 'approved', 'returned',
            'declined', 'cancelled', 'expired', 'completed', 'reminded', 'contact_corrected',
            'moved', 'sender_changed'
        )
    ),
    actor_id uuid,
    actor_name text,
    occurred_at timestamptz NOT NULL,
    note text,
    evidence jsonb NOT NULL,
    -- The salted hash of the row in audit_event_origins, which stands for it in the chain.
    origin_hash text,
    hash text NOT NULL,
    UNIQUE (document_id, event_number)
);

-- Personal data that can be erased without breaking the chain. Deleting the row deletes the
-- salt, after which origin_hash no longer confirms a guessed address.
CREATE TABLE audit_event_origins (
    event_id uuid PRIMARY KEY REFERENCES audit_events ON DELETE CASCADE,
    actor_id uuid NOT NULL,
    salt text NOT NULL,
    ip_address text,
    latitude double precision,
    longitude double precision
);
CREATE INDEX audit_event_origins_actor_index ON audit_event_origins (actor_id);

CREATE FUNCTION reject_evidence_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed: the table is append-only', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'restrict_violation';
END $$;

-- An event is deleted only by the cascade from its document's row.
CREATE FUNCTION restrict_audit_event_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM documents WHERE id = OLD.document_id) THEN
        RAISE EXCEPTION 'DELETE on audit_events is not allowed: the table is append-only'
            USING ERRCODE = 'restrict_violation';
    END IF;
    RETURN OLD;
END $$;

CREATE FUNCTION restrict_document_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM audit_events WHERE document_id = OLD.id AND action = 'sent') THEN
        RAISE EXCEPTION 'document % was sent and cannot be deleted', OLD.id
            USING ERRCODE = 'restrict_violation';
    END IF;
    RETURN OLD;
END $$;

CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_evidence_change();
CREATE TRIGGER audit_events_restrict_deletion BEFORE DELETE ON audit_events
    FOR EACH ROW EXECUTE FUNCTION restrict_audit_event_deletion();
CREATE TRIGGER audit_event_origins_immutable BEFORE UPDATE ON audit_event_origins
    FOR EACH STATEMENT EXECUTE FUNCTION reject_evidence_change();
CREATE TRIGGER revisions_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON revisions
    FOR EACH STATEMENT EXECUTE FUNCTION reject_evidence_change();
CREATE TRIGGER documents_restrict_deletion BEFORE DELETE ON documents
    FOR EACH ROW EXECUTE FUNCTION restrict_document_deletion();

-- The lists, precomputed: one row for each viewer of a document, rewritten by the transaction
-- that changes it. The row whose user_id is NULL is for the organisation's owners. An owner for
-- whom two rows match is named in excluded_owner_ids of the one that they do not see, so a change
-- of role rewrites nothing.
CREATE TABLE list_entries (
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    entry_index integer NOT NULL,
    account_id uuid NOT NULL,
    user_id uuid,
    excluded_owner_ids uuid[] NOT NULL,
    filter text NOT NULL CHECK (
        filter IN ('need_action', 'waiting', 'completed', 'drafts', 'declined')
    ),
    display_status text NOT NULL CHECK (
        display_status IN (
            'draft', 'returned', 'your_turn_to_sign', 'your_turn_to_review', 'waiting',
            'completed', 'declined', 'cancelled', 'expired'
        )
    ),
    title text NOT NULL,
    sender_name text NOT NULL,
    is_sender boolean NOT NULL,
    completed_step_count integer NOT NULL,
    total_step_count integer NOT NULL,
    deadline timestamptz,
    updated_at timestamptz NOT NULL,
    search_text text NOT NULL,
    PRIMARY KEY (document_id, entry_index)
);
-- Serves the ids of a page, and the filter counts, as index-only scans.
CREATE INDEX list_entries_filter_index ON list_entries (account_id, filter, updated_at, document_id)
    INCLUDE (user_id, excluded_owner_ids);
-- An index-only scan reads the heap for pages changed since the last vacuum.
ALTER TABLE list_entries SET (
    autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01
);

CREATE TABLE recent_recipients (
    user_id uuid NOT NULL REFERENCES users,
    account_id uuid NOT NULL REFERENCES accounts,
    contact text NOT NULL,
    -- Set once that person has opened one of the user's documents. Their name is shown only while
    -- they still hold the contact, because phone numbers are recycled.
    holder_id uuid REFERENCES users,
    used_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, account_id, contact)
);
CREATE INDEX recent_recipients_holder_index ON recent_recipients (holder_id);
