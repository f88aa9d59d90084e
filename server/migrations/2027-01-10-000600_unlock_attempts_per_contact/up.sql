-- Wrong PINs from locked sessions count for the contact that they signed in with, so the holder of
-- a recycled number cannot lock the owner out of signing in with another contact.
ALTER TABLE contacts
    ADD COLUMN failed_unlock_count integer NOT NULL DEFAULT 0,
    ADD COLUMN unlock_locked_until timestamptz;

UPDATE contacts
SET failed_unlock_count = users.failed_unlock_count, unlock_locked_until = users.unlock_locked_until
FROM users
WHERE users.id = contacts.user_id
    AND (users.failed_unlock_count > 0 OR users.unlock_locked_until IS NOT NULL);

ALTER TABLE users DROP COLUMN failed_unlock_count, DROP COLUMN unlock_locked_until;

-- Without a PIN, only the session that submitted the identity capture stays unlocked.
UPDATE sessions
SET is_locked = true
FROM users
WHERE users.id = sessions.user_id AND users.pin_hash IS NULL AND users.kyc_status <> 'none'
    AND sessions.id IS DISTINCT FROM (
        SELECT session_id FROM kyc_checks
        WHERE user_id = users.id AND purpose = 'enrollment'
        ORDER BY sequence_number DESC LIMIT 1
    );
