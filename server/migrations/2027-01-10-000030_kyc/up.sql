-- A session has at most one unused challenge.
CREATE TABLE kyc_challenges (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('enrollment', 'renewal', 'pin_reset')),
    is_card_required boolean NOT NULL,
    consented_at timestamptz NOT NULL
);

CREATE TABLE kyc_checks (
    -- The id of the challenge that it answers, which makes a repeated upload recognizable.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    session_id uuid NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('enrollment', 'renewal', 'pin_reset')),
    status text NOT NULL
        CHECK (status IN ('pending', 'staff_review', 'verified', 'rejected', 'failed')),
    has_card boolean NOT NULL,
    has_images boolean NOT NULL,
    consented_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL,
    -- The automatic result, which a staff decision does not overwrite.
    reason_code text,
    scores jsonb,
    model_hashes jsonb,
    encrypted_face bytea,
    -- The user's national_id_hash at the time, if the card showed that number.
    confirmed_national_id_hash bytea,
    -- The verified user who already has the national ID, which makes this a recovery.
    existing_user_id uuid REFERENCES users,
    is_review_requested boolean NOT NULL,
    reviewer_id uuid REFERENCES users CHECK (reviewer_id <> user_id),
    review_reason text,
    reviewed_at timestamptz,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX kyc_checks_user ON kyc_checks (user_id, sequence_number);
CREATE INDEX kyc_checks_with_images ON kyc_checks (status, status_changed_at) WHERE has_images;

CREATE TABLE kyc_images (
    check_id uuid NOT NULL REFERENCES kyc_checks,
    image_index integer NOT NULL,
    -- NULL for the card.
    prompt text CHECK (prompt IN ('neutral', 'blink', 'turn_left', 'turn_right')),
    file_id uuid NOT NULL UNIQUE REFERENCES files,
    PRIMARY KEY (check_id, image_index)
);

CREATE TABLE enrolled_faces (
    user_id uuid PRIMARY KEY REFERENCES users,
    encrypted_face bytea NOT NULL
);

CREATE TABLE pin_resets (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    check_id uuid REFERENCES kyc_checks,
    is_code_confirmed boolean NOT NULL,
    started_at timestamptz NOT NULL
);
