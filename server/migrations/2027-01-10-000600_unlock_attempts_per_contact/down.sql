ALTER TABLE users
    ADD COLUMN failed_unlock_count integer NOT NULL DEFAULT 0,
    ADD COLUMN unlock_locked_until timestamptz;
ALTER TABLE contacts DROP COLUMN failed_unlock_count, DROP COLUMN unlock_locked_until;
