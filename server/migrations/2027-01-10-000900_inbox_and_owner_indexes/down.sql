DROP INDEX support_messages_inbox, account_members_role;
