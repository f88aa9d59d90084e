-- A search reads an account's texts from this index alone, where they are adjacent; in the table
-- each is on another page. An index row holds at most 2,704 bytes, so the few longer texts have
-- an index of their own, and are read from the table.
CREATE INDEX list_entries_short_search_index ON list_entries (account_id, updated_at, document_id)
    INCLUDE (user_id, excluded_owner_ids, filter, search_text)
    WHERE octet_length(search_text) <= 1500;
CREATE INDEX list_entries_long_search_index ON list_entries (account_id, updated_at, document_id)
    WHERE octet_length(search_text) > 1500;
