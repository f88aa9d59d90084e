-- In the order of the staff's inbox, which therefore reads only the conversations that it lists.
CREATE INDEX support_messages_inbox ON support_messages ((is_read OR is_from_staff), created_at DESC);

-- Every change to an organisation's document is announced to its owners.
CREATE INDEX account_members_role ON account_members (account_id, role);
