-- One row. Every change to the CA's certificates, keys or root CRLs replaces the revision, which
-- tells each server process that its cache is stale. Updating it also serializes those changes.
CREATE TABLE authority_revision (
    revision uuid PRIMARY KEY
);
INSERT INTO authority_revision VALUES (gen_random_uuid());

-- The issuing CAs. The last one activated issues; the others still publish revocation data.
CREATE TABLE issuers (
    generation integer PRIMARY KEY,
    name text NOT NULL,
    organization text NOT NULL,
    certificate_policies text[] NOT NULL,
    timestamp_policy text NOT NULL,
    encrypted_key bytea,
    pkcs11_key_label text,
    -- PEM, from the issuing certificate to the root. Null while a request awaits an external root.
    certificate_chain text,
    activated_at timestamptz,
    CHECK ((encrypted_key IS NULL) <> (pkcs11_key_label IS NULL)),
    CHECK ((certificate_chain IS NULL) = (activated_at IS NULL))
);

-- The newest CRL of each issuing CA and of each CA above one.
CREATE TABLE crls (
    issuer_key_id bytea PRIMARY KEY,
    der bytea NOT NULL
);

-- Every serial that an issuing CA has assigned, with its status. Rows are never deleted.
CREATE TABLE issued_certificates (
    serial text PRIMARY KEY,
    issuer_generation integer NOT NULL REFERENCES issuers,
    -- Null for a serial that is known only from a CRL reapplied after a restore.
    profile text CHECK (profile IN ('signer', 'timestamp_authority', 'ocsp_responder', 'seal')),
    revoked_at timestamptz,
    revocation_reason text CHECK (revocation_reason IN
        ('key_compromise', 'affiliation_changed', 'superseded', 'cessation_of_operation', 'unspecified')),
    CHECK ((revoked_at IS NULL) = (revocation_reason IS NULL))
);
CREATE INDEX issued_certificates_revoked ON issued_certificates (issuer_generation)
    WHERE revoked_at IS NOT NULL;

-- The service certificates in use. Replacing one deletes its key.
CREATE TABLE service_credentials (
    issuer_generation integer NOT NULL REFERENCES issuers,
    profile text NOT NULL CHECK (profile IN ('timestamp_authority', 'ocsp_responder', 'seal')),
    serial text NOT NULL UNIQUE REFERENCES issued_certificates,
    der bytea NOT NULL,
    encrypted_key bytea NOT NULL,
    PRIMARY KEY (issuer_generation, profile)
);

-- Users' certificates. The id is also the key's reference, to which its encryption is bound.
CREATE TABLE certificates (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    serial text NOT NULL UNIQUE REFERENCES issued_certificates,
    issuer_name text NOT NULL,
    issued_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    der bytea NOT NULL,
    -- Null once the certificate is revoked or has expired.
    encrypted_key bytea,
    next_reminder_at timestamptz
);
CREATE INDEX certificates_user ON certificates (user_id, issued_at);
CREATE INDEX certificates_key_expiry ON certificates (expires_at) WHERE encrypted_key IS NOT NULL;
CREATE INDEX certificates_reminder ON certificates (next_reminder_at)
    WHERE next_reminder_at IS NOT NULL;
