DROP TABLE recent_recipients, list_entries, audit_event_origins, audit_events, revisions, fields,
    recipients, workflow_runs, documents;
DROP FUNCTION reject_evidence_change, restrict_audit_event_deletion, restrict_document_deletion;
