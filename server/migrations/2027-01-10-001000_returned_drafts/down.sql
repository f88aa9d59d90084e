UPDATE list_entries SET category = 'drafts' WHERE category = 'returned_drafts';
ALTER INDEX list_entries_category_index RENAME TO list_entries_filter_index;
ALTER TABLE list_entries RENAME COLUMN category TO filter;
ALTER TABLE list_entries DROP CONSTRAINT list_entries_category_check, ADD CHECK (
    filter IN ('need_action', 'waiting', 'completed', 'drafts', 'declined')
);
