CREATE TABLE data_keys (
    version integer PRIMARY KEY,
    wrapped_key bytea NOT NULL
);

CREATE TABLE files (
    id uuid PRIMARY KEY,
    size_bytes bigint NOT NULL,
    sha256 bytea NOT NULL
);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    account_type text NOT NULL CHECK (account_type IN ('personal', 'organisation')),
    name text NOT NULL,
    created_at timestamptz NOT NULL
);

-- A deleted user keeps an emptied row, because other people's documents refer to it.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    personal_account_id uuid NOT NULL UNIQUE REFERENCES accounts,
    name text NOT NULL,
    national_id_masked text NOT NULL,
    national_id_hash bytea NOT NULL,
    date_of_birth date,
    -- The second contact from registration. It grants nothing until an OTP confirms it.
    unverified_contact text,
    locale text NOT NULL CHECK (locale IN ('id', 'en')),
    kyc_status text NOT NULL DEFAULT 'none'
        CHECK (kyc_status IN ('none', 'pending', 'verified', 'rejected')),
    is_staff boolean NOT NULL DEFAULT false,
    pin_hash text,
    failed_pin_count integer NOT NULL DEFAULT 0,
    signing_locked_until timestamptz,
    -- Attempts from locked sessions count separately, so that a stranger cannot lock the owner out.
    failed_unlock_count integer NOT NULL DEFAULT 0,
    unlock_locked_until timestamptz,
    signature_image jsonb,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE UNIQUE INDEX users_verified_national_id ON users (national_id_hash)
    WHERE kyc_status = 'verified';
CREATE INDEX users_staff ON users (id) WHERE is_staff;

-- Verified contacts only.
CREATE TABLE contacts (
    value text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    verified_at timestamptz NOT NULL
);
CREATE INDEX contacts_user ON contacts (user_id);

CREATE TABLE account_members (
    account_id uuid NOT NULL REFERENCES accounts,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL CHECK (role IN ('owner', 'member')),
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, user_id)
);
CREATE INDEX account_members_user ON account_members (user_id);

CREATE TABLE membership_invitations (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    contact text NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'member')),
    inviter_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    UNIQUE (contact, account_id)
);
CREATE INDEX membership_invitations_account ON membership_invitations (account_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    -- NULL until the person registers.
    user_id uuid REFERENCES users,
    contact text NOT NULL,
    is_locked boolean NOT NULL,
    device_name text,
    biometric_secret_hash bytea,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE otps (
    purpose text NOT NULL CHECK (purpose IN ('sign_in', 'add_contact', 'signing', 'pin_reset')),
    subject text NOT NULL,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (purpose, subject)
);

CREATE TABLE signing_challenges (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    title text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX signing_challenges_session ON signing_challenges (session_id, created_at);

-- One permission to sign one workflow run of one document.
CREATE TABLE signing_grants (
    challenge_id uuid NOT NULL REFERENCES signing_challenges ON DELETE CASCADE,
    document_id uuid NOT NULL,
    run_id uuid NOT NULL,
    is_used boolean NOT NULL DEFAULT false,
    PRIMARY KEY (challenge_id, document_id)
);
CREATE INDEX signing_grants_document ON signing_grants (document_id);

CREATE TABLE support_messages (
    id uuid PRIMARY KEY,
    -- The user whose conversation this is.
    user_id uuid NOT NULL REFERENCES users,
    author_id uuid NOT NULL REFERENCES users,
    is_from_staff boolean NOT NULL,
    body text NOT NULL,
    is_read boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX support_messages_user ON support_messages (user_id, created_at);
