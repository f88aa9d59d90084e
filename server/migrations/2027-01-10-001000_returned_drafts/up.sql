-- A returned draft is listed under two filters, so a row has a category, which filters select.
ALTER TABLE list_entries RENAME COLUMN filter TO category;
ALTER INDEX list_entries_filter_index RENAME TO list_entries_category_index;
ALTER TABLE list_entries DROP CONSTRAINT list_entries_filter_check, ADD CHECK (
    category IN ('need_action', 'waiting', 'completed', 'drafts', 'returned_drafts', 'declined')
);
UPDATE list_entries SET category = 'returned_drafts'
    WHERE category = 'drafts' AND display_status = 'returned';
