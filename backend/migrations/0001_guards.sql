CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is refused on %: its rows are permanent', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER file_versions_are_immutable BEFORE UPDATE ON file_versions
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER archived_files_are_permanent BEFORE UPDATE OR DELETE ON files
  FOR EACH ROW WHEN (OLD.owner_kind IN ('document', 'transfer')) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER ended_approvals_are_permanent BEFORE UPDATE OR DELETE ON approvals
  FOR EACH ROW WHEN (OLD.state IN ('approved', 'rejected', 'withdrawn')) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER approval_decisions_are_permanent BEFORE UPDATE OR DELETE ON approval_steps
  FOR EACH ROW WHEN (OLD.state <> 'waiting') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Code points put Hangul names in their alphabetical order, whatever the database's locale.
ALTER TABLE communities ALTER COLUMN name TYPE text COLLATE "C";
--> statement-breakpoint
-- Code points put Hangul names in their alphabetical order, whatever the database's locale.
ALTER TABLE contacts ALTER COLUMN name TYPE text COLLATE "C";
--> statement-breakpoint
ALTER TABLE contact_groups ALTER COLUMN name TYPE text COLLATE "C";
--> statement-breakpoint
CREATE TRIGGER documents_are_permanent BEFORE DELETE OR TRUNCATE ON documents
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER documents_keep_their_identity
  BEFORE UPDATE OF id, org_id, doc_number, author_id, created_at, transfer_id, sender_name, sender_number ON documents
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER void_documents_stay_void BEFORE UPDATE OF voided_at, voided_by, void_reason ON documents
  FOR EACH ROW WHEN (OLD.voided_at IS NOT NULL) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER document_versions_are_permanent BEFORE UPDATE OR DELETE OR TRUNCATE ON document_versions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER document_attachments_are_permanent BEFORE UPDATE OR DELETE OR TRUNCATE ON document_attachments
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER share_activity_is_append_only BEFORE UPDATE OR DELETE ON share_activity
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Code points put Hangul in its alphabetical order, where the common en_US locale sorts it by length.
ALTER TABLE drive_items ALTER COLUMN name_key TYPE text COLLATE "C";
--> statement-breakpoint
-- A prepared list is planned for an average folder. Going by the true average, which is tiny, PostgreSQL would sort
-- a whole folder for one page of it, so it is told to expect large ones.
ALTER TABLE drive_items ALTER COLUMN parent_id SET (n_distinct = 20);
--> statement-breakpoint
ALTER TABLE share_activity ALTER COLUMN root_id SET (n_distinct = 20);
--> statement-breakpoint
-- Code points put Hangul names in their alphabetical order, whatever the database's locale.
ALTER TABLE members ALTER COLUMN name TYPE text COLLATE "C";
ALTER TABLE departments ALTER COLUMN name TYPE text COLLATE "C";
ALTER TABLE orgs ALTER COLUMN name TYPE text COLLATE "C";
--> statement-breakpoint
CREATE TRIGGER task_history_is_permanent BEFORE UPDATE OR DELETE ON task_comments
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Code points put Hangul names in their alphabetical order, whatever the database's locale.
ALTER TABLE transfer_recipients ALTER COLUMN name TYPE text COLLATE "C";
--> statement-breakpoint
CREATE TRIGGER sent_transfers_are_fixed
  BEFORE DELETE OR UPDATE OF document_id, version, from_org_id, from_org_name, sender_id, sender_name, title,
    doc_number, type, date, note, open_by, supersedes_id, reply_to_id, sent_at ON transfers
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER transfer_recipients_are_permanent
  BEFORE DELETE OR UPDATE OF transfer_id, org_id, email, name, sent_at ON transfer_recipients
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER receipts_and_recalls_are_final BEFORE UPDATE ON transfer_recipients
  FOR EACH ROW WHEN (OLD.read_at IS NOT NULL OR OLD.recalled_at IS NOT NULL) EXECUTE FUNCTION refuse_change();
