-- Fills a seeded development database for measuring the document list: 1,000,000 documents, of
-- which every hundredth is in the personal account of siti@example.com. Only the list rows are
-- complete, so the documents cannot be opened. Use a database that you will drop afterwards.
BEGIN;

CREATE TEMPORARY TABLE generated_documents ON COMMIT DROP AS
SELECT number, gen_random_uuid() AS id, users.id AS user_id, users.personal_account_id,
    now() - (1000000 - number) * interval '1 minute' AS updated_at
FROM generate_series(1, 1000000) AS number, users JOIN contacts ON contacts.user_id = users.id
WHERE contacts.value = 'siti@example.com';

-- Skips the foreign key checks, which would take most of the time.
SET LOCAL session_replication_role = replica;

INSERT INTO documents (
    id, account_id, sender_id, sender_name, audit_event_count, audit_head_hash, created_at, updated_at
)
SELECT id, personal_account_id, user_id, 'Siti Rahmawati', 0, '', updated_at, updated_at
FROM generated_documents;

-- Two viewers for each document, spread over 20,000 other accounts.
INSERT INTO list_entries
SELECT id, entry_index,
    CASE WHEN is_measured THEN personal_account_id ELSE other_id END,
    CASE WHEN is_measured THEN user_id ELSE other_id END,
    '{}',
    (ARRAY['need_action', 'waiting', 'drafts', 'declined', 'completed'])[least(number / 100 % 20, 4) + 1],
    'completed', 'Perjanjian ' || number, 'Siti Rahmawati', true, 2, 2, NULL, updated_at,
    'perjanjian ' || number || ' siti rahmawati budi@example.com budi santoso'
FROM generated_documents, generate_series(0, 1) AS entry_index,
    LATERAL (
        SELECT number % 100 = 0 AND entry_index = 0 AS is_measured,
            md5(((2 * number + entry_index) % 20000)::text)::uuid AS other_id
    ) AS viewer
ORDER BY number;

COMMIT;

VACUUM ANALYZE documents, list_entries;
