CREATE TYPE "public"."approval_form_type" AS ENUM('expense', 'leave', 'general');--> statement-breakpoint
CREATE TYPE "public"."approval_state" AS ENUM('draft', 'pending', 'approved', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."approval_step_state" AS ENUM('waiting', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."community_membership_state" AS ENUM('invited', 'active');--> statement-breakpoint
CREATE TYPE "public"."post_kind" AS ENUM('board', 'advice');--> statement-breakpoint
CREATE TYPE "public"."mail_state" AS ENUM('queued', 'accepted', 'refused', 'dropped');--> statement-breakpoint
CREATE TYPE "public"."reading_outcome" AS ENUM('ready', 'none', 'locked', 'failed');--> statement-breakpoint
CREATE TYPE "public"."share_action" AS ENUM('upload', 'download', 'preview', 'new_version', 'new_folder', 'rename', 'move', 'delete', 'restore', 'invite', 'accept', 'rights', 'expiry', 'ask_for_time', 'remind', 'revoke', 'refused');--> statement-breakpoint
CREATE TYPE "public"."folder_area" AS ENUM('fileroom', 'webdrive');--> statement-breakpoint
CREATE TYPE "public"."drive_item_kind" AS ENUM('file', 'folder');--> statement-breakpoint
CREATE TYPE "public"."send_channel" AS ENUM('sms', 'fax');--> statement-breakpoint
CREATE TYPE "public"."send_error" AS ENUM('unknown_number', 'busy', 'no_answer', 'refused', 'unconfirmed', 'not_set_up');--> statement-breakpoint
CREATE TYPE "public"."send_job_state" AS ENUM('queued', 'sending', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."send_status" AS ENUM('pending', 'delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."file_owner_kind" AS ENUM('upload', 'folder', 'document', 'transfer', 'message', 'notice', 'approval', 'fax');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('message', 'notice', 'approval', 'task', 'workLog', 'schedule', 'drive', 'transfer', 'community', 'fax');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('ko', 'en');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('employee', 'manager', 'admin', 'external', 'consultant');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."org_kind" AS ENUM('company', 'association', 'union', 'consultancy');--> statement-breakpoint
CREATE TYPE "public"."event_recurrence" AS ENUM('weekly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."task_priority" AS ENUM('low', 'normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."task_state" AS ENUM('issued', 'accepted', 'in_progress', 'resolved', 'confirmed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('active', 'closed');--> statement-breakpoint
CREATE TYPE "public"."work_log_state" AS ENUM('draft', 'submitted', 'approved', 'rejected');--> statement-breakpoint
CREATE TABLE "approval_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"doc_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"approver_id" uuid NOT NULL,
	"state" "approval_step_state" DEFAULT 'waiting' NOT NULL,
	"comment" text,
	"turn_since" timestamp (3) with time zone,
	"acted_at" timestamp (3) with time zone,
	CONSTRAINT "approval_steps_docId_order_unique" UNIQUE("doc_id","order"),
	CONSTRAINT "approval_steps_acted_unless_waiting" CHECK (("approval_steps"."state" = 'waiting') = ("approval_steps"."acted_at" is null)),
	CONSTRAINT "approval_steps_rejection_has_reason" CHECK ("approval_steps"."state" <> 'rejected' or "approval_steps"."comment" is not null)
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"form_type" "approval_form_type" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"state" "approval_state" DEFAULT 'draft' NOT NULL,
	"current_step" integer DEFAULT 1 NOT NULL,
	"step_count" integer NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "approvals_submitted_unless_draft" CHECK (("approvals"."state" = 'draft') = ("approvals"."submitted_at" is null))
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "communities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"host_org_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"org_id" uuid,
	"email" text,
	"member_id" uuid,
	"state" "community_membership_state" NOT NULL,
	"is_adviser" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "community_memberships_orgId_communityId_unique" UNIQUE("org_id","community_id"),
	CONSTRAINT "community_memberships_email_communityId_unique" UNIQUE("email","community_id"),
	CONSTRAINT "community_memberships_org_or_address" CHECK (("community_memberships"."org_id" is null) <> ("community_memberships"."email" is null)),
	CONSTRAINT "community_memberships_adviser_is_org" CHECK (not "community_memberships"."is_adviser" or "community_memberships"."org_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" "post_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"is_open" boolean NOT NULL,
	"answered_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_board_is_open" CHECK ("posts"."kind" = 'advice' or "posts"."is_open")
);
--> statement-breakpoint
CREATE TABLE "post_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"by_consultant" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_groupings" (
	"group_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	CONSTRAINT "contact_groupings_group_id_contact_id_pk" PRIMARY KEY("group_id","contact_id")
);
--> statement-breakpoint
CREATE TABLE "contact_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "contact_groups_one_per_name" UNIQUE("org_id","name")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"company" text NOT NULL,
	"person" text NOT NULL,
	"name" text GENERATED ALWAYS AS (coalesce(nullif(company, ''), person)) STORED NOT NULL,
	"email" text NOT NULL,
	"mobile" text NOT NULL,
	"fax" text NOT NULL,
	"org_code" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"member_id" uuid NOT NULL,
	"endpoint" text NOT NULL,
	"key" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_member_id_endpoint_key_pk" PRIMARY KEY("member_id","endpoint","key")
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" text NOT NULL,
	"state" "mail_state" DEFAULT 'queued' NOT NULL,
	"error" text,
	"queued_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "worker_pools" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blob_readings" (
	"blob_id" uuid PRIMARY KEY NOT NULL,
	"outcome" "reading_outcome" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contents_index" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"serial" bigint NOT NULL,
	"date" date NOT NULL,
	"outcome" "reading_outcome",
	"is_void" boolean NOT NULL,
	"audience" uuid[] NOT NULL,
	"details" text NOT NULL,
	"type" text NOT NULL,
	"tags" text[] NOT NULL,
	"folded_tags" text NOT NULL,
	"blob_ids" uuid[] NOT NULL,
	"keys" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "details_index" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"serial" bigint NOT NULL,
	"date" date NOT NULL,
	"outcome" "reading_outcome",
	"is_void" boolean NOT NULL,
	"audience" uuid[] NOT NULL,
	"details" text NOT NULL,
	"type" text NOT NULL,
	"tags" text[] NOT NULL,
	"folded_tags" text NOT NULL,
	"blob_ids" uuid[] NOT NULL,
	"keys" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passages" (
	"blob_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"text" text NOT NULL,
	"run_on" text NOT NULL,
	"folded" text NOT NULL,
	CONSTRAINT "passages_blob_id_position_pk" PRIMARY KEY("blob_id","position")
);
--> statement-breakpoint
CREATE TABLE "document_attachments" (
	"document_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"position" integer NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "document_attachments_document_id_version_position_pk" PRIMARY KEY("document_id","version","position")
);
--> statement-breakpoint
CREATE TABLE "document_counters" (
	"org_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"last_issued" integer NOT NULL,
	CONSTRAINT "document_counters_org_id_year_pk" PRIMARY KEY("org_id","year")
);
--> statement-breakpoint
CREATE TABLE "document_types" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"names" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_versions" (
	"document_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"tags" text[] NOT NULL,
	"date" date NOT NULL,
	"file_id" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"restored_from" integer,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_versions_document_id_version_pk" PRIMARY KEY("document_id","version")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"serial" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "documents_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"doc_number" text NOT NULL,
	"latest_version" integer DEFAULT 1 NOT NULL,
	"author_id" uuid NOT NULL,
	"audience" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"was_sent" boolean DEFAULT false NOT NULL,
	"voided_at" timestamp (3) with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"transfer_id" uuid,
	"sender_name" text,
	"sender_number" text,
	CONSTRAINT "documents_void_has_reason" CHECK (num_nulls("documents"."voided_at", "documents"."voided_by", "documents"."void_reason") in (0, 3)),
	CONSTRAINT "documents_received_has_sender" CHECK (num_nulls("documents"."transfer_id", "documents"."sender_name", "documents"."sender_number") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "share_activity" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "share_activity_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"root_id" uuid NOT NULL,
	"share_id" uuid,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"actor_org_name" text,
	"action" "share_action" NOT NULL,
	"file_id" uuid,
	"file_name" text,
	"version" integer,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drive_grants" (
	"root_id" uuid NOT NULL,
	"member_id" uuid,
	"dept_id" uuid,
	CONSTRAINT "drive_grants_rootId_memberId_deptId_unique" UNIQUE NULLS NOT DISTINCT("root_id","member_id","dept_id"),
	CONSTRAINT "drive_grants_name_one" CHECK (num_nonnulls("drive_grants"."member_id", "drive_grants"."dept_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "drive_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "drive_item_kind" NOT NULL,
	"file_id" uuid,
	"root_id" uuid NOT NULL,
	"parent_id" uuid,
	"lineage" uuid[] NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"size" integer DEFAULT 0 NOT NULL,
	"share_id" uuid,
	"author_share_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"trashed_at" timestamp (3) with time zone,
	"trashed_by" uuid,
	"trashed_with" uuid,
	CONSTRAINT "drive_items_file_has_bytes" CHECK ("drive_items"."file_id" is not distinct from (case when "drive_items"."kind" = 'file' then "drive_items"."id" end))
);
--> statement-breakpoint
CREATE TABLE "share_reads" (
	"file_id" uuid NOT NULL,
	"action" "share_action" NOT NULL,
	"share_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "share_reads_file_id_action_share_id_version_pk" PRIMARY KEY("file_id","action","share_id","version")
);
--> statement-breakpoint
CREATE TABLE "drive_roots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"area" "folder_area" NOT NULL,
	"owner_id" uuid,
	"company_wide" boolean DEFAULT false NOT NULL,
	"partners_see_all" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "drive_roots_shared_has_owner" CHECK (("drive_roots"."area" = 'webdrive') = ("drive_roots"."owner_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"folder_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"partner_email" text NOT NULL,
	"partner_member_id" uuid,
	"can_upload" boolean NOT NULL,
	"expires_on" date,
	"expires_at" timestamp (3) with time zone,
	"note" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"mail_id" uuid,
	"reminded_at" timestamp (3) with time zone,
	"more_time_asked_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shares_one_per_address" UNIQUE("folder_id","partner_email")
);
--> statement-breakpoint
CREATE TABLE "drive_visits" (
	"member_id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "drive_visits_member_id_root_id_pk" PRIMARY KEY("member_id","root_id")
);
--> statement-breakpoint
CREATE TABLE "inbound_faxes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"provider_id" text NOT NULL,
	"from_number" text NOT NULL,
	"from_name" text,
	"pages" integer NOT NULL,
	"file_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inbound_faxes_once" UNIQUE("org_id","provider_id")
);
--> statement-breakpoint
CREATE TABLE "send_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"channel" "send_channel" NOT NULL,
	"from_number" text NOT NULL,
	"body" text,
	"file_id" uuid,
	"total" integer NOT NULL,
	"sent" integer DEFAULT 0 NOT NULL,
	"failed" integer DEFAULT 0 NOT NULL,
	"state" "send_job_state" DEFAULT 'queued' NOT NULL,
	"invalid" text[] NOT NULL,
	"duplicates" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "send_jobs_counts_fit" CHECK ("send_jobs"."sent" + "send_jobs"."failed" <= "send_jobs"."total")
);
--> statement-breakpoint
CREATE TABLE "send_results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"to" text NOT NULL,
	"name" text,
	"status" "send_status" DEFAULT 'pending' NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"provider_id" text,
	"error" "send_error",
	CONSTRAINT "send_results_jobId_position_unique" UNIQUE("job_id","position")
);
--> statement-breakpoint
CREATE TABLE "thumbnails" (
	"blob_id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea"
);
--> statement-breakpoint
CREATE TABLE "blobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"size" integer DEFAULT 0 NOT NULL,
	"mime" text DEFAULT '' NOT NULL,
	"sha256" text DEFAULT '' NOT NULL,
	"released_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "file_versions" (
	"file_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"blob_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "file_versions_file_id_version_pk" PRIMARY KEY("file_id","version")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_kind" "file_owner_kind" NOT NULL,
	"owner_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"blob_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_usage" (
	"account_id" uuid NOT NULL,
	"slot" integer DEFAULT 0 NOT NULL,
	"bytes" bigint NOT NULL,
	CONSTRAINT "storage_usage_account_id_slot_pk" PRIMARY KEY("account_id","slot")
);
--> statement-breakpoint
CREATE TABLE "message_receipts" (
	"message_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "message_receipts_message_id_recipient_id_pk" PRIMARY KEY("message_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"reply_to_id" uuid,
	"has_attachments" boolean DEFAULT false NOT NULL,
	"first_recipient_id" uuid NOT NULL,
	"read" integer DEFAULT 0 NOT NULL,
	"total" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_read_within_total" CHECK ("messages"."read" between 0 and "messages"."total")
);
--> statement-breakpoint
CREATE TABLE "notice_receipts" (
	"notice_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notice_receipts_notice_id_recipient_id_pk" PRIMARY KEY("notice_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"pinned" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "devices_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "muted_kinds" (
	"member_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	CONSTRAINT "muted_kinds_member_id_kind_pk" PRIMARY KEY("member_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"text" jsonb NOT NULL,
	"link" text NOT NULL,
	"once_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_memberId_onceKey_unique" UNIQUE("member_id","once_key")
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid,
	"lineage" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_invites" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"mail_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "member_invites_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid,
	"user_id" uuid,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"login_id" text,
	"dept_id" uuid,
	"role" "member_role" NOT NULL,
	"status" "member_status" NOT NULL,
	"handles_documents" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_external_has_no_org" CHECK (("members"."role" = 'external') = ("members"."org_id" is null)),
	CONSTRAINT "members_active_has_user" CHECK ("members"."status" <> 'active' or "members"."user_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "orgs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"biz_number" text NOT NULL,
	"kind" "org_kind" NOT NULL,
	"code" text NOT NULL,
	"time_zone" text DEFAULT 'Asia/Seoul' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orgs_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"language" "language" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "event_attendees" (
	"event_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "event_attendees_event_id_member_id_pk" PRIMARY KEY("event_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"community_id" uuid,
	"title" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"all_day" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"location" text,
	"shared" boolean NOT NULL,
	"recurrence" "event_recurrence",
	"repeat_until" date,
	CONSTRAINT "events_run_forward" CHECK ("events"."start" <= "events"."end")
);
--> statement-breakpoint
CREATE TABLE "task_assignees" (
	"task_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"state" "task_state" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "task_assignees_task_id_member_id_pk" PRIMARY KEY("task_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "task_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "task_comments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"task_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"state" "task_state",
	"text" text DEFAULT '' NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer_id" uuid NOT NULL,
	"community_id" uuid,
	"title" text NOT NULL,
	"detail" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"priority" "task_priority" NOT NULL,
	"state" "task_state" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"overdue_notified_at" timestamp (3) with time zone,
	CONSTRAINT "task_orders_copied_to_assignees" UNIQUE("id","state","created_at")
);
--> statement-breakpoint
CREATE TABLE "correspondents" (
	"from_org_id" uuid NOT NULL,
	"to_org_id" uuid NOT NULL,
	CONSTRAINT "correspondents_from_org_id_to_org_id_pk" PRIMARY KEY("from_org_id","to_org_id")
);
--> statement-breakpoint
CREATE TABLE "transfer_recipients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"transfer_id" uuid NOT NULL,
	"org_id" uuid,
	"email" text,
	"name" text NOT NULL,
	"member_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"mail_ids" uuid[] DEFAULT '{}' NOT NULL,
	"read_at" timestamp (3) with time zone,
	"read_by" uuid,
	"read_by_name" text,
	"recalled_at" timestamp (3) with time zone,
	"recalled_by_name" text,
	CONSTRAINT "transfer_recipients_org_or_address" CHECK (num_nulls("transfer_recipients"."org_id", "transfer_recipients"."email") = 1),
	CONSTRAINT "transfer_recipients_opened_or_recalled" CHECK (num_nulls("transfer_recipients"."read_at", "transfer_recipients"."recalled_at") > 0),
	CONSTRAINT "transfer_recipients_receipt_is_whole" CHECK (num_nulls("transfer_recipients"."read_at", "transfer_recipients"."read_by", "transfer_recipients"."read_by_name") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"document_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"from_org_id" uuid NOT NULL,
	"from_org_name" text NOT NULL,
	"sender_id" uuid NOT NULL,
	"sender_name" text NOT NULL,
	"title" text NOT NULL,
	"doc_number" text NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"open_by" date,
	"search_text" text NOT NULL,
	"supersedes_id" uuid,
	"reply_to_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"received" integer DEFAULT 0 NOT NULL,
	"total" integer DEFAULT 0 NOT NULL,
	"superseded_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"remind_at" timestamp (3) with time zone,
	CONSTRAINT "transfers_supersedesId_unique" UNIQUE("supersedes_id"),
	CONSTRAINT "transfers_counts" CHECK ("transfers"."received" between 0 and "transfers"."total")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"client" text NOT NULL,
	"status" "project_status" DEFAULT 'active' NOT NULL,
	CONSTRAINT "projects_one_per_name" UNIQUE("org_id","client","name")
);
--> statement-breakpoint
CREATE TABLE "work_log_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"log_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	"state" "work_log_state" NOT NULL,
	"position" integer NOT NULL,
	"client" text NOT NULL,
	"client_key" uuid NOT NULL,
	"project_id" uuid,
	"activity" text NOT NULL,
	"hours" numeric(4, 2) NOT NULL,
	"note" text,
	CONSTRAINT "work_log_entries_in_order" UNIQUE("log_id","position"),
	CONSTRAINT "work_log_entries_hours" CHECK ("work_log_entries"."hours" between 0.25 and 24)
);
--> statement-breakpoint
CREATE TABLE "work_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"state" "work_log_state" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"approver_id" uuid,
	"comment" text,
	"submitted_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "work_logs_one_per_day" UNIQUE("member_id","date"),
	CONSTRAINT "work_logs_copied_to_entries" UNIQUE("id","org_id","date","state"),
	CONSTRAINT "work_logs_not_own_approver" CHECK ("work_logs"."approver_id" <> "work_logs"."member_id"),
	CONSTRAINT "work_logs_sent_has_approver" CHECK ("work_logs"."state" = 'draft' or "work_logs"."approver_id" is not null)
);
--> statement-breakpoint
ALTER TABLE "approval_steps" ADD CONSTRAINT "approval_steps_doc_id_approvals_id_fk" FOREIGN KEY ("doc_id") REFERENCES "public"."approvals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_steps" ADD CONSTRAINT "approval_steps_approver_id_members_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_requester_id_members_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "communities" ADD CONSTRAINT "communities_host_org_id_orgs_id_fk" FOREIGN KEY ("host_org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_memberships" ADD CONSTRAINT "community_memberships_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_memberships" ADD CONSTRAINT "community_memberships_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_memberships" ADD CONSTRAINT "community_memberships_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_answered_by_members_id_fk" FOREIGN KEY ("answered_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_replies" ADD CONSTRAINT "post_replies_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_replies" ADD CONSTRAINT "post_replies_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_groupings" ADD CONSTRAINT "contact_groupings_group_id_contact_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."contact_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_groupings" ADD CONSTRAINT "contact_groupings_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_groups" ADD CONSTRAINT "contact_groups_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_groups" ADD CONSTRAINT "contact_groups_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blob_readings" ADD CONSTRAINT "blob_readings_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contents_index" ADD CONSTRAINT "contents_index_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "details_index" ADD CONSTRAINT "details_index_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passages" ADD CONSTRAINT "passages_blob_id_blob_readings_blob_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blob_readings"("blob_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_attachments" ADD CONSTRAINT "document_attachments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_attachments" ADD CONSTRAINT "document_attachments_version_fk" FOREIGN KEY ("document_id","version") REFERENCES "public"."document_versions"("document_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_counters" ADD CONSTRAINT "document_counters_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_types" ADD CONSTRAINT "document_types_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_voided_by_members_id_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_activity" ADD CONSTRAINT "share_activity_root_id_drive_roots_id_fk" FOREIGN KEY ("root_id") REFERENCES "public"."drive_roots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_activity" ADD CONSTRAINT "share_activity_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_activity" ADD CONSTRAINT "share_activity_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_grants" ADD CONSTRAINT "drive_grants_root_id_drive_roots_id_fk" FOREIGN KEY ("root_id") REFERENCES "public"."drive_roots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_grants" ADD CONSTRAINT "drive_grants_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_grants" ADD CONSTRAINT "drive_grants_dept_id_departments_id_fk" FOREIGN KEY ("dept_id") REFERENCES "public"."departments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_root_id_drive_roots_id_fk" FOREIGN KEY ("root_id") REFERENCES "public"."drive_roots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_parent_id_drive_items_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."drive_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_author_share_id_shares_id_fk" FOREIGN KEY ("author_share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_updated_by_members_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_items" ADD CONSTRAINT "drive_items_trashed_by_members_id_fk" FOREIGN KEY ("trashed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_reads" ADD CONSTRAINT "share_reads_file_id_drive_items_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."drive_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_reads" ADD CONSTRAINT "share_reads_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_roots" ADD CONSTRAINT "drive_roots_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_roots" ADD CONSTRAINT "drive_roots_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_folder_id_drive_roots_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."drive_roots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_partner_member_id_members_id_fk" FOREIGN KEY ("partner_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_invited_by_members_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_mail_id_mails_id_fk" FOREIGN KEY ("mail_id") REFERENCES "public"."mails"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_visits" ADD CONSTRAINT "drive_visits_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_visits" ADD CONSTRAINT "drive_visits_root_id_drive_roots_id_fk" FOREIGN KEY ("root_id") REFERENCES "public"."drive_roots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_faxes" ADD CONSTRAINT "inbound_faxes_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_faxes" ADD CONSTRAINT "inbound_faxes_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "send_jobs" ADD CONSTRAINT "send_jobs_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "send_jobs" ADD CONSTRAINT "send_jobs_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "send_jobs" ADD CONSTRAINT "send_jobs_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "send_results" ADD CONSTRAINT "send_results_job_id_send_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."send_jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thumbnails" ADD CONSTRAINT "thumbnails_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_versions" ADD CONSTRAINT "file_versions_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_versions" ADD CONSTRAINT "file_versions_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_versions" ADD CONSTRAINT "file_versions_uploaded_by_members_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_receipts" ADD CONSTRAINT "message_receipts_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_receipts" ADD CONSTRAINT "message_receipts_recipient_id_members_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_reply_to_id_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_first_recipient_id_members_id_fk" FOREIGN KEY ("first_recipient_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "notice_receipts_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "notice_receipts_recipient_id_members_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_kinds" ADD CONSTRAINT "muted_kinds_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_parent_id_departments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_invites" ADD CONSTRAINT "member_invites_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_invites" ADD CONSTRAINT "member_invites_mail_id_mails_id_fk" FOREIGN KEY ("mail_id") REFERENCES "public"."mails"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_dept_id_departments_id_fk" FOREIGN KEY ("dept_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_assignees" ADD CONSTRAINT "task_assignees_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_assignees" ADD CONSTRAINT "task_assignees_follow_order" FOREIGN KEY ("task_id","state","created_at") REFERENCES "public"."task_orders"("id","state","created_at") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "task_comments" ADD CONSTRAINT "task_comments_task_id_task_orders_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."task_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_comments" ADD CONSTRAINT "task_comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_orders" ADD CONSTRAINT "task_orders_issuer_id_members_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_orders" ADD CONSTRAINT "task_orders_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "correspondents" ADD CONSTRAINT "correspondents_from_org_id_orgs_id_fk" FOREIGN KEY ("from_org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "correspondents" ADD CONSTRAINT "correspondents_to_org_id_orgs_id_fk" FOREIGN KEY ("to_org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_recipients" ADD CONSTRAINT "transfer_recipients_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_recipients" ADD CONSTRAINT "transfer_recipients_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_recipients" ADD CONSTRAINT "transfer_recipients_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_recipients" ADD CONSTRAINT "transfer_recipients_read_by_members_id_fk" FOREIGN KEY ("read_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_org_id_orgs_id_fk" FOREIGN KEY ("from_org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_supersedes_id_transfers_id_fk" FOREIGN KEY ("supersedes_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_reply_to_id_transfers_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_version_fk" FOREIGN KEY ("document_id","version") REFERENCES "public"."document_versions"("document_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_log_entries" ADD CONSTRAINT "work_log_entries_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_log_entries" ADD CONSTRAINT "work_log_entries_follow_log" FOREIGN KEY ("log_id","org_id","date","state") REFERENCES "public"."work_logs"("id","org_id","date","state") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "work_logs" ADD CONSTRAINT "work_logs_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_logs" ADD CONSTRAINT "work_logs_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_logs" ADD CONSTRAINT "work_logs_approver_id_members_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "approval_steps_turns" ON "approval_steps" USING btree ("approver_id","turn_since","doc_id") WHERE "approval_steps"."turn_since" is not null;--> statement-breakpoint
CREATE INDEX "approval_steps_approver_id_acted_at_doc_id_index" ON "approval_steps" USING btree ("approver_id","acted_at","doc_id");--> statement-breakpoint
CREATE INDEX "approvals_requester_id_updated_at_id_index" ON "approvals" USING btree ("requester_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "approvals_ended" ON "approvals" USING btree ("requester_id","updated_at","id") WHERE "approvals"."state" in ('approved', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE INDEX "refresh_tokens_sign_in_id_index" ON "refresh_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "community_memberships_member_id_index" ON "community_memberships" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "community_memberships_community_id_created_at_id_index" ON "community_memberships" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_community_id_kind_created_at_id_index" ON "posts" USING btree ("community_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "post_replies_post_id_created_at_id_index" ON "post_replies" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "contact_groupings_contact_id_index" ON "contact_groupings" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "contacts_org_id_name_id_index" ON "contacts" USING btree ("org_id","name","id");--> statement-breakpoint
CREATE INDEX "contents_index_org_id_date_serial_index" ON "contents_index" USING btree ("org_id","date","serial");--> statement-breakpoint
CREATE INDEX "contents_index_keys_index" ON "contents_index" USING gin ("keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "details_index_org_id_date_serial_index" ON "details_index" USING btree ("org_id","date","serial");--> statement-breakpoint
CREATE INDEX "details_index_keys_index" ON "details_index" USING gin ("keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "document_attachments_file_id_index" ON "document_attachments" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "document_versions_file_id_index" ON "document_versions" USING btree ("file_id");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_one_per_number" ON "documents" USING btree ("org_id","doc_number");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_one_per_transfer" ON "documents" USING btree ("transfer_id","org_id") WHERE "documents"."transfer_id" is not null;--> statement-breakpoint
CREATE INDEX "share_activity_root_id_at_seq_index" ON "share_activity" USING btree ("root_id","at","seq");--> statement-breakpoint
CREATE INDEX "share_activity_root_id_actor_id_at_seq_index" ON "share_activity" USING btree ("root_id","actor_id","at","seq");--> statement-breakpoint
CREATE INDEX "share_activity_root_id_action_at_seq_index" ON "share_activity" USING btree ("root_id","action","at","seq");--> statement-breakpoint
CREATE INDEX "share_activity_file_id_at_seq_index" ON "share_activity" USING btree ("file_id","at","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "drive_items_one_name_per_audience" ON "drive_items" USING btree ("parent_id","name_key",coalesce("share_id", "root_id")) WHERE "drive_items"."trashed_at" is null;--> statement-breakpoint
CREATE INDEX "drive_items_by_name" ON "drive_items" USING btree ("parent_id","kind","name_key","id");--> statement-breakpoint
CREATE INDEX "drive_items_by_date" ON "drive_items" USING btree ("parent_id","kind","updated_at","id");--> statement-breakpoint
CREATE INDEX "drive_items_by_size" ON "drive_items" USING btree ("parent_id","kind","size","id");--> statement-breakpoint
CREATE INDEX "drive_items_root_id_kind_updated_at_index" ON "drive_items" USING btree ("root_id","kind","updated_at");--> statement-breakpoint
CREATE INDEX "drive_items_file_id_index" ON "drive_items" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "drive_items_lineage_index" ON "drive_items" USING gin ("lineage");--> statement-breakpoint
CREATE INDEX "drive_items_author_share_id_index" ON "drive_items" USING btree ("author_share_id") WHERE "drive_items"."author_share_id" is not null;--> statement-breakpoint
CREATE INDEX "drive_items_root_id_trashed_at_id_index" ON "drive_items" USING btree ("root_id","trashed_at","id") WHERE "drive_items"."trashed_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "drive_roots_one_file_room" ON "drive_roots" USING btree ("org_id") WHERE "drive_roots"."area" = 'fileroom';--> statement-breakpoint
CREATE INDEX "drive_roots_org_id_created_at_id_index" ON "drive_roots" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "drive_roots_owner_id_index" ON "drive_roots" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shares_partner_email_created_at_id_index" ON "shares" USING btree ("partner_email","created_at","id");--> statement-breakpoint
CREATE INDEX "shares_org_id_created_at_id_index" ON "shares" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shares_partner_member_id_index" ON "shares" USING btree ("partner_member_id");--> statement-breakpoint
CREATE INDEX "shares_expires_at_index" ON "shares" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "inbound_faxes_org_id_received_at_id_index" ON "inbound_faxes" USING btree ("org_id","received_at","id");--> statement-breakpoint
CREATE INDEX "inbound_faxes_file_id_index" ON "inbound_faxes" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "send_jobs_org_id_created_at_id_index" ON "send_jobs" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "send_jobs_sender_id_created_at_id_index" ON "send_jobs" USING btree ("sender_id","created_at","id");--> statement-breakpoint
CREATE INDEX "send_jobs_file_id_index" ON "send_jobs" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "send_results_provider_id_index" ON "send_results" USING btree ("provider_id") WHERE "send_results"."provider_id" is not null;--> statement-breakpoint
CREATE INDEX "send_results_claimed_at_index" ON "send_results" USING btree ("claimed_at") WHERE "send_results"."status" = 'pending' and "send_results"."claimed_at" is not null;--> statement-breakpoint
CREATE INDEX "blobs_sha256_index" ON "blobs" USING btree ("sha256");--> statement-breakpoint
CREATE INDEX "blobs_released_at_index" ON "blobs" USING btree ("released_at") WHERE "blobs"."released_at" is not null;--> statement-breakpoint
CREATE INDEX "file_versions_blob_id_index" ON "file_versions" USING btree ("blob_id");--> statement-breakpoint
CREATE INDEX "files_owner_kind_owner_id_index" ON "files" USING btree ("owner_kind","owner_id");--> statement-breakpoint
CREATE INDEX "files_blob_id_index" ON "files" USING btree ("blob_id");--> statement-breakpoint
CREATE INDEX "message_receipts_inbox" ON "message_receipts" USING btree ("recipient_id","sent_at","message_id");--> statement-breakpoint
CREATE INDEX "message_receipts_unread" ON "message_receipts" USING btree ("recipient_id") WHERE "message_receipts"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_sender_id_sent_at_id_index" ON "messages" USING btree ("sender_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "notice_receipts_recipient_id_index" ON "notice_receipts" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "notices_org_id_pinned_created_at_id_index" ON "notices" USING btree ("org_id","pinned","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_org_id_created_at_id_index" ON "notices" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "devices_sign_in_id_index" ON "devices" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "notifications_member_id_created_at_id_index" ON "notifications" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("member_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "departments_org_id_index" ON "departments" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_external_per_user" ON "members" USING btree ("user_id") WHERE "members"."org_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_per_address" ON "members" USING btree ("org_id","email") WHERE "members"."status" <> 'removed';--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_per_login_id" ON "members" USING btree ("org_id","login_id") WHERE "members"."status" <> 'removed';--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_dept_id_index" ON "members" USING btree ("dept_id");--> statement-breakpoint
CREATE INDEX "members_admins" ON "members" USING btree ("org_id") WHERE "members"."role" = 'admin';--> statement-breakpoint
CREATE INDEX "members_org_id_name_id_index" ON "members" USING btree ("org_id","name","id");--> statement-breakpoint
CREATE INDEX "events_org_id_recurrence_end_start_index" ON "events" USING btree ("org_id","recurrence","end","start");--> statement-breakpoint
CREATE INDEX "events_community_id_recurrence_end_start_index" ON "events" USING btree ("community_id","recurrence","end","start") WHERE "events"."community_id" is not null;--> statement-breakpoint
CREATE INDEX "task_assignees_member_id_created_at_task_id_index" ON "task_assignees" USING btree ("member_id","created_at","task_id");--> statement-breakpoint
CREATE INDEX "task_assignees_member_id_state_created_at_task_id_index" ON "task_assignees" USING btree ("member_id","state","created_at","task_id");--> statement-breakpoint
CREATE INDEX "task_comments_task_id_position_index" ON "task_comments" USING btree ("task_id","position");--> statement-breakpoint
CREATE INDEX "task_orders_issuer_id_created_at_id_index" ON "task_orders" USING btree ("issuer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "task_orders_issuer_id_state_created_at_id_index" ON "task_orders" USING btree ("issuer_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "task_orders_state_due_at_index" ON "task_orders" USING btree ("state","due_at") WHERE "task_orders"."overdue_notified_at" is null;--> statement-breakpoint
CREATE INDEX "correspondents_to_org_id_index" ON "correspondents" USING btree ("to_org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_recipients_one_per_org" ON "transfer_recipients" USING btree ("transfer_id","org_id") WHERE "transfer_recipients"."recalled_at" is null and "transfer_recipients"."org_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_recipients_one_per_address" ON "transfer_recipients" USING btree ("transfer_id","email") WHERE "transfer_recipients"."recalled_at" is null and "transfer_recipients"."email" is not null;--> statement-breakpoint
CREATE INDEX "transfer_recipients_transfer_id_name_id_index" ON "transfer_recipients" USING btree ("transfer_id","name","id");--> statement-breakpoint
CREATE INDEX "transfer_recipients_org_id_sent_at_transfer_id_index" ON "transfer_recipients" USING btree ("org_id","sent_at","transfer_id") WHERE "transfer_recipients"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "transfer_recipients_email_sent_at_transfer_id_index" ON "transfer_recipients" USING btree ("email","sent_at","transfer_id") WHERE "transfer_recipients"."email" is not null;--> statement-breakpoint
CREATE INDEX "transfer_recipients_unopened" ON "transfer_recipients" USING btree ("org_id","sent_at","transfer_id") WHERE "transfer_recipients"."org_id" is not null and "transfer_recipients"."read_at" is null and "transfer_recipients"."recalled_at" is null;--> statement-breakpoint
CREATE INDEX "transfers_from_org_id_sent_at_id_index" ON "transfers" USING btree ("from_org_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "transfers_not_received" ON "transfers" USING btree ("from_org_id","sent_at","id") WHERE "transfers"."received" < "transfers"."total" and "transfers"."superseded_at" is null;--> statement-breakpoint
CREATE INDEX "transfers_document_id_index" ON "transfers" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "transfers_reply_to_id_index" ON "transfers" USING btree ("reply_to_id");--> statement-breakpoint
CREATE INDEX "transfers_remind_at_index" ON "transfers" USING btree ("remind_at") WHERE "transfers"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "projects_org_id_name_id_index" ON "projects" USING btree ("org_id","name","id");--> statement-breakpoint
CREATE INDEX "work_log_entries_by_client" ON "work_log_entries" USING btree ("org_id","client_key","date","id") WHERE "work_log_entries"."state" = 'approved';--> statement-breakpoint
CREATE INDEX "work_log_entries_by_project" ON "work_log_entries" USING btree ("org_id","project_id","date","id") WHERE "work_log_entries"."state" = 'approved';--> statement-breakpoint
CREATE INDEX "work_logs_approver_id_date_id_index" ON "work_logs" USING btree ("approver_id","date","id");--> statement-breakpoint
CREATE INDEX "work_logs_waiting" ON "work_logs" USING btree ("approver_id","date","id") WHERE "work_logs"."state" = 'submitted';