CREATE TYPE "public"."practice_area" AS ENUM('Administrative', 'Arbitration', 'Civil', 'Constitutional', 'Consumer', 'Corporate', 'Criminal', 'Environment', 'Family', 'Insolvency', 'Intellectual property', 'Labour', 'Property', 'Tax', 'Technology');--> statement-breakpoint
CREATE TYPE "public"."upload_purpose" AS ENUM('document', 'post_image', 'post_video', 'avatar', 'certificate');--> statement-breakpoint
CREATE TYPE "public"."firm_membership_status" AS ENUM('invited', 'requested', 'active');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('sent', 'viewed', 'shortlisted', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."job_level" AS ENUM('intern', 'associate', 'senior', 'counsel', 'partner', 'other');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'file', 'post', 'quote', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."moderation_action" AS ENUM('suspend', 'restore', 'revoke_badge');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('solicitation', 'confidentiality', 'harassment', 'impersonation', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('member', 'post', 'comment', 'question', 'answer', 'message', 'firm', 'job');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('message', 'connection_requested', 'connection_accepted', 'member_followed', 'post_liked', 'post_commented', 'question_answered', 'answer_accepted', 'firm_invitation', 'firm_join_request', 'firm_joined', 'application_received', 'application_viewed', 'application_shortlisted', 'application_rejected', 'application_withdrawn', 'verification_approved', 'verification_rejected', 'badge_revoked', 'report_actioned', 'report_dismissed', 'content_removed');--> statement-breakpoint
CREATE TYPE "public"."counter_kind" AS ENUM('posts', 'applications');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'pro');--> statement-breakpoint
CREATE TYPE "public"."post_kind" AS ENUM('post', 'reel', 'story');--> statement-breakpoint
CREATE TYPE "public"."reputation_event_kind" AS ENUM('question_upvoted', 'answer_upvoted', 'answer_downvoted', 'answer_accepted');--> statement-breakpoint
CREATE TYPE "public"."request_policy" AS ENUM('everyone', 'verified', 'nobody');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('advocate', 'partner', 'in_house', 'student', 'other');--> statement-breakpoint
CREATE TYPE "public"."visibility" AS ENUM('public', 'connections');--> statement-breakpoint
CREATE TYPE "public"."verification_status" AS ENUM('pending', 'approved', 'rejected', 'cancelled', 'revoked');--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_id" uuid,
	"access_token_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"refresh_expires_at" timestamp (3) with time zone NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "token_pairs_access_token_hash_unique" UNIQUE("access_token_hash"),
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"user_id" uuid NOT NULL,
	"paragraph_id" uuid NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookmarks_paragraph_id_user_id_pk" PRIMARY KEY("paragraph_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "outgoing_citations" (
	"citation_key" text NOT NULL,
	"citing_judgment_id" uuid NOT NULL,
	"paragraph_position" integer NOT NULL,
	CONSTRAINT "outgoing_citations_citation_key_citing_judgment_id_pk" PRIMARY KEY("citation_key","citing_judgment_id")
);
--> statement-breakpoint
CREATE TABLE "orphaned_blobs" (
	"key" uuid PRIMARY KEY NOT NULL,
	"deletable_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_renames" (
	"upload_id" uuid NOT NULL,
	"renamed_at" timestamp (3) with time zone NOT NULL,
	"previous_name" text NOT NULL,
	CONSTRAINT "upload_renames_upload_id_renamed_at_pk" PRIMARY KEY("upload_id","renamed_at")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" "upload_purpose" NOT NULL,
	"name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"duration_ms" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "firm_follows" (
	"follower_id" uuid NOT NULL,
	"firm_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "firm_follows_follower_id_firm_id_pk" PRIMARY KEY("follower_id","firm_id")
);
--> statement-breakpoint
CREATE TABLE "firm_members" (
	"firm_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "firm_membership_status" NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "firm_members_firm_id_user_id_pk" PRIMARY KEY("firm_id","user_id"),
	CONSTRAINT "firm_members_admin_is_active" CHECK (not is_admin or status = 'active')
);
--> statement-breakpoint
CREATE TABLE "firms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_by" uuid,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"logo_upload_id" uuid,
	"location" text DEFAULT '' NOT NULL,
	"about" text DEFAULT '' NOT NULL,
	"practice_areas" "practice_area"[] DEFAULT '{}' NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', translate(name || ' ' || slug || ' ' || location, '/.-<>@', '      '))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "firms_slug_unique" UNIQUE("slug"),
	CONSTRAINT "firms_created_by_client_id_unique" UNIQUE("created_by","client_id"),
	CONSTRAINT "firms_id_name_unique" UNIQUE("id","name")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"applicant_id" uuid NOT NULL,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"note" text NOT NULL,
	"cv_upload_id" uuid,
	"status" "application_status" DEFAULT 'sent' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applications_job_id_applicant_id_unique" UNIQUE("job_id","applicant_id"),
	CONSTRAINT "applications_withdrawn_is_empty" CHECK (status <> 'withdrawn' or (cv_upload_id is null and note = ''))
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"firm_id" uuid,
	"firm_name" text,
	"owner_id" uuid,
	"poster_id" uuid,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"level" "job_level" NOT NULL,
	"location" text NOT NULL,
	"is_remote" boolean DEFAULT false NOT NULL,
	"practice_areas" "practice_area"[] DEFAULT '{}' NOT NULL,
	"description" text NOT NULL,
	"pay" text,
	"status" "job_status" DEFAULT 'open' NOT NULL,
	"closes_on" date,
	"closes_at" timestamp (3) with time zone,
	"search_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', translate(title || ' ' || coalesce(firm_name, '') || ' ' || location || ' ' || description, '/.-<>@', '      '))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "jobs_poster_id_client_id_unique" UNIQUE("poster_id","client_id"),
	CONSTRAINT "jobs_one_owner" CHECK (num_nonnulls(firm_id, owner_id) = 1),
	CONSTRAINT "jobs_closing_date_has_time" CHECK ((closes_on is null) = (closes_at is null))
);
--> statement-breakpoint
CREATE TABLE "judgment_citation_keys" (
	"key" text NOT NULL,
	"judgment_id" uuid NOT NULL,
	CONSTRAINT "judgment_citation_keys_key_judgment_id_pk" PRIMARY KEY("key","judgment_id")
);
--> statement-breakpoint
CREATE TABLE "search_document_terms" (
	"document_id" integer PRIMARY KEY NOT NULL,
	"term_ids" integer[] NOT NULL,
	"content_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "search_documents_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"judgment_id" uuid NOT NULL,
	"party_words" text[] NOT NULL,
	"word_count" integer NOT NULL,
	CONSTRAINT "search_documents_judgment_id_unique" UNIQUE("judgment_id")
);
--> statement-breakpoint
CREATE TABLE "search_party_spellings" (
	"deletion_variant" text NOT NULL,
	"word" text NOT NULL,
	CONSTRAINT "search_party_spellings_deletion_variant_word_pk" PRIMARY KEY("deletion_variant","word")
);
--> statement-breakpoint
CREATE TABLE "search_passages" (
	"document_id" integer NOT NULL,
	"passage_index" integer NOT NULL,
	"paragraph_id" uuid,
	"start_offset" integer NOT NULL,
	"end_offset" integer NOT NULL,
	"words" "tsvector" NOT NULL,
	CONSTRAINT "search_passages_document_id_passage_index_pk" PRIMARY KEY("document_id","passage_index")
);
--> statement-breakpoint
CREATE TABLE "search_phrase_filters" (
	"document_id" integer PRIMARY KEY NOT NULL,
	"bits" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_postings" (
	"term_id" integer NOT NULL,
	"document_id" integer NOT NULL,
	"weight" real NOT NULL,
	"positions" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "search_terms_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"term" text NOT NULL,
	"document_count" integer NOT NULL,
	CONSTRAINT "search_terms_term_unique" UNIQUE("term")
);
--> statement-breakpoint
CREATE TABLE "judgment_sources" (
	"judgment_id" uuid PRIMARY KEY NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "judgments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text,
	"title" text NOT NULL,
	"court" text NOT NULL,
	"decided_on" date NOT NULL,
	"citation" text,
	"practice_areas" "practice_area"[] DEFAULT '{}' NOT NULL,
	"is_free" boolean DEFAULT false NOT NULL,
	"is_landmark" boolean DEFAULT false NOT NULL,
	"text_hash" text NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "judgments_externalId_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "paragraphs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"judgment_id" uuid NOT NULL,
	"position" integer,
	"kind" text DEFAULT 'body' NOT NULL,
	"label" text,
	"is_label_generated" boolean DEFAULT false NOT NULL,
	"is_continuation" boolean DEFAULT false NOT NULL,
	"opinion_index" integer DEFAULT 0 NOT NULL,
	"opinion_title" text,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mentions" (
	"post_id" uuid,
	"question_id" uuid,
	"answer_id" uuid,
	"source_id" uuid GENERATED ALWAYS AS (coalesce(post_id, question_id, answer_id)) STORED NOT NULL,
	"citation_key" text,
	"quoted_judgment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mentions_source_id_citation_key_unique" UNIQUE NULLS NOT DISTINCT("source_id","citation_key"),
	CONSTRAINT "mentions_one_source" CHECK (num_nonnulls(post_id, question_id, answer_id) = 1),
	CONSTRAINT "mentions_one_target" CHECK (num_nonnulls(citation_key, quoted_judgment_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"revision" integer NOT NULL,
	"kind" "message_kind" NOT NULL,
	"text" text NOT NULL,
	"upload_id" uuid,
	"post_id" uuid,
	"quoted_paragraph_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_sender_id_client_id_unique" UNIQUE("sender_id","client_id"),
	CONSTRAINT "messages_thread_id_sequence_unique" UNIQUE("thread_id","sequence"),
	CONSTRAINT "messages_thread_id_revision_unique" UNIQUE("thread_id","revision"),
	CONSTRAINT "messages_single_reference" CHECK (num_nonnulls(upload_id, post_id, quoted_paragraph_id) <= 1)
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"peer_id" uuid,
	"peer_key" uuid GENERATED ALWAYS AS (coalesce(peer_id, thread_id)) STORED NOT NULL,
	"revision" integer NOT NULL,
	"received_sequence" integer NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id"),
	CONSTRAINT "thread_members_user_id_peer_key_unique" UNIQUE("user_id","peer_key")
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"staff_id" uuid,
	"action" "moderation_action" NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"author_id" uuid,
	"post_id" uuid,
	"comment_id" uuid,
	"question_id" uuid,
	"answer_id" uuid,
	"message_id" uuid,
	"firm_id" uuid,
	"job_id" uuid,
	"target_id" uuid GENERATED ALWAYS AS (case target_type when 'member' then author_id else coalesce(post_id, comment_id, question_id, answer_id, message_id, firm_id, job_id) end) STORED,
	"reported_text" text NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"reviewer_id" uuid,
	"decision_reason" text,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "muted_notification_kinds" (
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	CONSTRAINT "muted_notification_kinds_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" "notification_kind" NOT NULL,
	"post_id" uuid,
	"comment_id" uuid,
	"question_id" uuid,
	"answer_id" uuid,
	"firm_id" uuid,
	"job_id" uuid,
	"application_id" uuid,
	"detail" text,
	"deduplication_key" text,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_deduplication_unique" UNIQUE("recipient_id","deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "storage_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"document_bytes" bigint DEFAULT 0 NOT NULL,
	"media_bytes" bigint DEFAULT 0 NOT NULL,
	"file_bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" "plan" NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"kind" "counter_kind" NOT NULL,
	"used_count" integer NOT NULL,
	"starts_on" date NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "usage_counters_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comments_author_id_client_id_unique" UNIQUE("author_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "post_media" (
	"post_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"upload_id" uuid NOT NULL,
	CONSTRAINT "post_media_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"firm_id" uuid,
	"client_id" uuid NOT NULL,
	"kind" "post_kind" DEFAULT 'post' NOT NULL,
	"text" text NOT NULL,
	"visibility" "visibility" NOT NULL,
	"tags" "practice_area"[] DEFAULT '{}' NOT NULL,
	"quoted_paragraph_id" uuid,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_author_id_client_id_unique" UNIQUE("author_id","client_id"),
	CONSTRAINT "posts_only_stories_expire" CHECK ((kind = 'story') = (expires_at is not null)),
	CONSTRAINT "posts_firm_update_is_public_post" CHECK (firm_id is null or (kind = 'post' and visibility = 'public'))
);
--> statement-breakpoint
CREATE TABLE "story_views" (
	"post_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	CONSTRAINT "story_views_post_id_viewer_id_pk" PRIMARY KEY("post_id","viewer_id")
);
--> statement-breakpoint
CREATE TABLE "experiences" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"organization" text NOT NULL,
	"position" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "experiences_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "experiences_date_order" CHECK (end_date >= start_date)
);
--> statement-breakpoint
CREATE TABLE "member_search_terms" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_photos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"upload_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"institution" text NOT NULL,
	"year" smallint NOT NULL,
	CONSTRAINT "qualifications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text NOT NULL,
	"quoted_paragraph_id" uuid,
	"score" integer DEFAULT 0 NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answers_client_id_unique" UNIQUE("question_id","author_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"tags" "practice_area"[] DEFAULT '{}' NOT NULL,
	"quoted_paragraph_id" uuid,
	"score" integer DEFAULT 0 NOT NULL,
	"answer_count" integer DEFAULT 0 NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('public.english_all_words', title), 'A') || to_tsvector('public.english_all_words', body)) STORED,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "questions_author_id_client_id_unique" UNIQUE("author_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"answer_id" uuid,
	"value" smallint NOT NULL,
	"points" smallint NOT NULL,
	"month" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "votes_one_per_target" UNIQUE NULLS NOT DISTINCT("question_id","user_id","answer_id"),
	CONSTRAINT "votes_value" CHECK (value in (-1, 1))
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_members" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "connection_requests" (
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "connection_requests_sender_id_recipient_id_pk" PRIMARY KEY("sender_id","recipient_id"),
	CONSTRAINT "connection_requests_distinct_members" CHECK (sender_id <> recipient_id)
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"user_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "connections_user_id_peer_id_pk" PRIMARY KEY("user_id","peer_id"),
	CONSTRAINT "connections_distinct_members" CHECK (user_id <> peer_id)
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_distinct_members" CHECK (follower_id <> followee_id)
);
--> statement-breakpoint
CREATE TABLE "relationship_counts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"connection_count" integer DEFAULT 0 NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_cooldowns" (
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "request_cooldowns_sender_id_recipient_id_pk" PRIMARY KEY("sender_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "reputation_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "reputation_event_kind" NOT NULL,
	"points" integer NOT NULL,
	"question_id" uuid NOT NULL,
	"answer_id" uuid,
	"vote_id" uuid,
	"month" text NOT NULL,
	"tags" "practice_area"[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reputation_totals" (
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"area" text NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "reputation_totals_user_id_period_area_pk" PRIMARY KEY("user_id","period","area")
);
--> statement-breakpoint
CREATE TABLE "storage_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"parent_id" uuid,
	"upload_id" uuid,
	"name" text NOT NULL,
	"sort_key" text NOT NULL,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"is_favourite" boolean DEFAULT false NOT NULL,
	"child_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "summaries" (
	"judgment_id" uuid PRIMARY KEY NOT NULL,
	"text_hash" text NOT NULL,
	"summary_model" text NOT NULL,
	"summary" jsonb
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"role" "member_role" DEFAULT 'other' NOT NULL,
	"jurisdiction" text DEFAULT '' NOT NULL,
	"practice_areas" "practice_area"[] DEFAULT '{}' NOT NULL,
	"headline" text DEFAULT '' NOT NULL,
	"is_verified" boolean DEFAULT false NOT NULL,
	"is_staff" boolean DEFAULT false NOT NULL,
	"reputation" integer DEFAULT 0 NOT NULL,
	"profile_visibility" "visibility" DEFAULT 'public' NOT NULL,
	"request_policy" "request_policy" DEFAULT 'everyone' NOT NULL,
	"is_connection_list_visible" boolean DEFAULT true NOT NULL,
	"time_zone" text DEFAULT 'Asia/Kolkata' NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone NOT NULL,
	"onboarded_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"is_active" boolean GENERATED ALWAYS AS (onboarded_at is not null and suspended_at is null and deleted_at is null) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verification_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"bar_number" text NOT NULL,
	"issuing_body" text NOT NULL,
	"credential_key" text GENERATED ALWAYS AS (public.build_credential_key(issuing_body, bar_number)) STORED NOT NULL,
	"certificate_upload_id" uuid,
	"status" "verification_status" DEFAULT 'pending' NOT NULL,
	"is_latest" boolean DEFAULT true NOT NULL,
	"reason" text,
	"reviewer_id" uuid,
	"decided_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_paragraph_id_paragraphs_id_fk" FOREIGN KEY ("paragraph_id") REFERENCES "public"."paragraphs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outgoing_citations" ADD CONSTRAINT "outgoing_citations_citing_judgment_id_judgments_id_fk" FOREIGN KEY ("citing_judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_renames" ADD CONSTRAINT "upload_renames_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firm_follows" ADD CONSTRAINT "firm_follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firm_follows" ADD CONSTRAINT "firm_follows_firm_id_firms_id_fk" FOREIGN KEY ("firm_id") REFERENCES "public"."firms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firm_members" ADD CONSTRAINT "firm_members_firm_id_firms_id_fk" FOREIGN KEY ("firm_id") REFERENCES "public"."firms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firm_members" ADD CONSTRAINT "firm_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firms" ADD CONSTRAINT "firms_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firms" ADD CONSTRAINT "firms_logo_upload_id_uploads_id_fk" FOREIGN KEY ("logo_upload_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_applicant_id_users_id_fk" FOREIGN KEY ("applicant_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_cv_upload_id_uploads_id_fk" FOREIGN KEY ("cv_upload_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_firm_id_firms_id_fk" FOREIGN KEY ("firm_id") REFERENCES "public"."firms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_poster_id_users_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_firm_id_firm_name_firms_id_name_fk" FOREIGN KEY ("firm_id","firm_name") REFERENCES "public"."firms"("id","name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "judgment_citation_keys" ADD CONSTRAINT "judgment_citation_keys_judgment_id_judgments_id_fk" FOREIGN KEY ("judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_document_terms" ADD CONSTRAINT "search_document_terms_document_id_search_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."search_documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_judgment_id_judgments_id_fk" FOREIGN KEY ("judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_passages" ADD CONSTRAINT "search_passages_document_id_search_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."search_documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_passages" ADD CONSTRAINT "search_passages_paragraph_id_paragraphs_id_fk" FOREIGN KEY ("paragraph_id") REFERENCES "public"."paragraphs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_phrase_filters" ADD CONSTRAINT "search_phrase_filters_document_id_search_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."search_documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "judgment_sources" ADD CONSTRAINT "judgment_sources_judgment_id_judgments_id_fk" FOREIGN KEY ("judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paragraphs" ADD CONSTRAINT "paragraphs_judgment_id_judgments_id_fk" FOREIGN KEY ("judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_quoted_judgment_id_judgments_id_fk" FOREIGN KEY ("quoted_judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_quoted_paragraph_id_paragraphs_id_fk" FOREIGN KEY ("quoted_paragraph_id") REFERENCES "public"."paragraphs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_member_fk" FOREIGN KEY ("thread_id","sender_id") REFERENCES "public"."thread_members"("thread_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_firm_id_firms_id_fk" FOREIGN KEY ("firm_id") REFERENCES "public"."firms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_kinds" ADD CONSTRAINT "muted_notification_kinds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_firm_id_firms_id_fk" FOREIGN KEY ("firm_id") REFERENCES "public"."firms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_usage" ADD CONSTRAINT "storage_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_media" ADD CONSTRAINT "post_media_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_media" ADD CONSTRAINT "post_media_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_firm_id_firms_id_fk" FOREIGN KEY ("firm_id") REFERENCES "public"."firms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_quoted_paragraph_id_paragraphs_id_fk" FOREIGN KEY ("quoted_paragraph_id") REFERENCES "public"."paragraphs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiences" ADD CONSTRAINT "experiences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_search_terms" ADD CONSTRAINT "member_search_terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_photos" ADD CONSTRAINT "profile_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_photos" ADD CONSTRAINT "profile_photos_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_quoted_paragraph_id_paragraphs_id_fk" FOREIGN KEY ("quoted_paragraph_id") REFERENCES "public"."paragraphs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_quoted_paragraph_id_paragraphs_id_fk" FOREIGN KEY ("quoted_paragraph_id") REFERENCES "public"."paragraphs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connection_requests" ADD CONSTRAINT "connection_requests_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connection_requests" ADD CONSTRAINT "connection_requests_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relationship_counts" ADD CONSTRAINT "relationship_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_cooldowns" ADD CONSTRAINT "request_cooldowns_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_cooldowns" ADD CONSTRAINT "request_cooldowns_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reputation_events" ADD CONSTRAINT "reputation_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reputation_events" ADD CONSTRAINT "reputation_events_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reputation_events" ADD CONSTRAINT "reputation_events_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reputation_events" ADD CONSTRAINT "reputation_events_vote_id_votes_id_fk" FOREIGN KEY ("vote_id") REFERENCES "public"."votes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reputation_totals" ADD CONSTRAINT "reputation_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_entries" ADD CONSTRAINT "storage_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_entries" ADD CONSTRAINT "storage_entries_parent_id_storage_entries_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."storage_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_entries" ADD CONSTRAINT "storage_entries_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "summaries" ADD CONSTRAINT "summaries_judgment_id_judgments_id_fk" FOREIGN KEY ("judgment_id") REFERENCES "public"."judgments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_certificate_upload_id_uploads_id_fk" FOREIGN KEY ("certificate_upload_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_session_id_index" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "bookmarks_user_id_created_at_paragraph_id_index" ON "bookmarks" USING btree ("user_id","created_at","paragraph_id");--> statement-breakpoint
CREATE INDEX "outgoing_citations_citing_judgment_id_index" ON "outgoing_citations" USING btree ("citing_judgment_id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "firm_follows_firm_id_created_at_follower_id_index" ON "firm_follows" USING btree ("firm_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "firm_members_user_id_created_at_firm_id_index" ON "firm_members" USING btree ("user_id","created_at","firm_id");--> statement-breakpoint
CREATE INDEX "firm_members_firm_id_status_created_at_user_id_index" ON "firm_members" USING btree ("firm_id","status","created_at","user_id");--> statement-breakpoint
CREATE INDEX "firm_members_admin_index" ON "firm_members" USING btree ("firm_id","user_id") WHERE is_admin;--> statement-breakpoint
CREATE INDEX "firms_logo_upload_id_index" ON "firms" USING btree ("logo_upload_id");--> statement-breakpoint
CREATE INDEX "firms_follower_count_id_index" ON "firms" USING btree ("follower_count","id");--> statement-breakpoint
CREATE INDEX "firms_search_vector_index" ON "firms" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "applications_job_id_created_at_id_index" ON "applications" USING btree ("job_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_applicant_id_created_at_id_index" ON "applications" USING btree ("applicant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_cv_upload_id_index" ON "applications" USING btree ("cv_upload_id");--> statement-breakpoint
CREATE INDEX "jobs_firm_id_created_at_id_index" ON "jobs" USING btree ("firm_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_owner_id_created_at_id_index" ON "jobs" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_status_created_at_id_index" ON "jobs" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_status_level_created_at_id_index" ON "jobs" USING btree ("status","level","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_search_vector_index" ON "jobs" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "jobs_location_trigram_index" ON "jobs" USING gin (location gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "judgment_citation_keys_judgment_id_index" ON "judgment_citation_keys" USING btree ("judgment_id");--> statement-breakpoint
CREATE INDEX "search_documents_party_words_index" ON "search_documents" USING gin ("party_words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "search_passages_paragraph_id_index" ON "search_passages" USING btree ("paragraph_id");--> statement-breakpoint
CREATE INDEX "search_postings_covering_index" ON "search_postings" USING btree ("term_id","document_id","weight");--> statement-breakpoint
CREATE INDEX "judgments_decided_on_id_index" ON "judgments" USING btree ("decided_on","id");--> statement-breakpoint
CREATE INDEX "judgments_court_decided_on_id_index" ON "judgments" USING btree ("court","decided_on","id");--> statement-breakpoint
CREATE INDEX "judgments_landmark_index" ON "judgments" USING btree ("decided_on","id") WHERE "judgments"."is_landmark";--> statement-breakpoint
CREATE INDEX "judgments_free_index" ON "judgments" USING btree ("decided_on","id") WHERE "judgments"."is_free";--> statement-breakpoint
CREATE INDEX "judgments_withdrawn_index" ON "judgments" USING btree ("id") WHERE "judgments"."withdrawn_at" is not null;--> statement-breakpoint
CREATE INDEX "paragraphs_judgment_id_position_index" ON "paragraphs" USING btree ("judgment_id","position");--> statement-breakpoint
CREATE INDEX "mentions_citation_key_created_at_source_id_index" ON "mentions" USING btree ("citation_key","created_at","source_id") WHERE "mentions"."citation_key" is not null;--> statement-breakpoint
CREATE INDEX "mentions_quoted_judgment_id_created_at_source_id_index" ON "mentions" USING btree ("quoted_judgment_id","created_at","source_id") WHERE "mentions"."quoted_judgment_id" is not null;--> statement-breakpoint
CREATE INDEX "mentions_post_id_index" ON "mentions" USING btree ("post_id") WHERE "mentions"."post_id" is not null;--> statement-breakpoint
CREATE INDEX "mentions_question_id_index" ON "mentions" USING btree ("question_id") WHERE "mentions"."question_id" is not null;--> statement-breakpoint
CREATE INDEX "mentions_answer_id_index" ON "mentions" USING btree ("answer_id") WHERE "mentions"."answer_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_thread_id_sender_id_sequence_index" ON "messages" USING btree ("thread_id","sender_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_upload_id_index" ON "messages" USING btree ("upload_id") WHERE upload_id is not null;--> statement-breakpoint
CREATE INDEX "messages_post_id_index" ON "messages" USING btree ("post_id") WHERE post_id is not null;--> statement-breakpoint
CREATE INDEX "messages_quoted_paragraph_id_index" ON "messages" USING btree ("quoted_paragraph_id") WHERE quoted_paragraph_id is not null;--> statement-breakpoint
CREATE INDEX "thread_members_peer_id_index" ON "thread_members" USING btree ("peer_id");--> statement-breakpoint
CREATE INDEX "thread_members_user_id_last_message_at_peer_key_index" ON "thread_members" USING btree ("user_id","last_message_at","peer_key");--> statement-breakpoint
CREATE INDEX "thread_members_unread_index" ON "thread_members" USING btree ("user_id") WHERE read_sequence < received_sequence;--> statement-breakpoint
CREATE INDEX "moderation_actions_member_id_created_at_index" ON "moderation_actions" USING btree ("member_id","created_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_staff_id_index" ON "moderation_actions" USING btree ("staff_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_index" ON "reports" USING btree ("target_id","reporter_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_reviewer_id_index" ON "reports" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "reports_post_id_index" ON "reports" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "reports_comment_id_index" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "reports_question_id_index" ON "reports" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "reports_answer_id_index" ON "reports" USING btree ("answer_id");--> statement-breakpoint
CREATE INDEX "reports_message_id_index" ON "reports" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "reports_firm_id_index" ON "reports" USING btree ("firm_id");--> statement-breakpoint
CREATE INDEX "reports_job_id_index" ON "reports" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "notifications_recipient_id_created_at_id_index" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("recipient_id") WHERE not is_read;--> statement-breakpoint
CREATE INDEX "notifications_actor_id_recipient_id_index" ON "notifications" USING btree ("actor_id","recipient_id");--> statement-breakpoint
CREATE INDEX "notifications_post_id_index" ON "notifications" USING btree ("post_id") WHERE "notifications"."post_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_comment_id_index" ON "notifications" USING btree ("comment_id") WHERE "notifications"."comment_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_question_id_index" ON "notifications" USING btree ("question_id") WHERE "notifications"."question_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_answer_id_index" ON "notifications" USING btree ("answer_id") WHERE "notifications"."answer_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_firm_id_index" ON "notifications" USING btree ("firm_id") WHERE "notifications"."firm_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_job_id_index" ON "notifications" USING btree ("job_id") WHERE "notifications"."job_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_application_id_index" ON "notifications" USING btree ("application_id") WHERE "notifications"."application_id" is not null;--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_post_id_author_id_index" ON "comments" USING btree ("post_id","author_id");--> statement-breakpoint
CREATE INDEX "post_likes_user_id_index" ON "post_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "post_media_upload_id_index" ON "post_media" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "posts_member_timeline_index" ON "posts" USING btree ("author_id","created_at","id","visibility") WHERE kind <> 'story' and firm_id is null;--> statement-breakpoint
CREATE INDEX "posts_firm_timeline_index" ON "posts" USING btree ("firm_id","created_at","id") WHERE firm_id is not null;--> statement-breakpoint
CREATE INDEX "posts_reel_timeline_index" ON "posts" USING btree ("author_id","created_at","id","visibility") WHERE kind = 'reel';--> statement-breakpoint
CREATE INDEX "posts_story_author_index" ON "posts" USING btree ("author_id","expires_at") WHERE kind = 'story';--> statement-breakpoint
CREATE INDEX "posts_story_expiry_index" ON "posts" USING btree ("expires_at") WHERE kind = 'story';--> statement-breakpoint
CREATE INDEX "posts_quoted_paragraph_id_index" ON "posts" USING btree ("quoted_paragraph_id") WHERE quoted_paragraph_id is not null;--> statement-breakpoint
CREATE INDEX "story_views_viewer_id_index" ON "story_views" USING btree ("viewer_id");--> statement-breakpoint
CREATE INDEX "member_search_terms_terms_index" ON "member_search_terms" USING gin ("terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "profile_photos_upload_id_index" ON "profile_photos" USING btree ("upload_id");--> statement-breakpoint
CREATE UNIQUE INDEX "answers_one_accepted_index" ON "answers" USING btree ("question_id") WHERE accepted_at is not null;--> statement-breakpoint
CREATE INDEX "answers_author_id_created_at_id_index" ON "answers" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "answers_quoted_paragraph_id_index" ON "answers" USING btree ("quoted_paragraph_id") WHERE quoted_paragraph_id is not null;--> statement-breakpoint
CREATE INDEX "questions_created_at_id_index" ON "questions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "questions_author_id_created_at_id_index" ON "questions" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_unanswered_index" ON "questions" USING btree ("created_at","id") WHERE answer_count = 0;--> statement-breakpoint
CREATE INDEX "questions_quoted_paragraph_id_index" ON "questions" USING btree ("quoted_paragraph_id") WHERE quoted_paragraph_id is not null;--> statement-breakpoint
CREATE INDEX "questions_search_vector_index" ON "questions" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "votes_user_id_index" ON "votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "votes_answer_id_index" ON "votes" USING btree ("answer_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connection_requests_pair_unique" ON "connection_requests" USING btree (least(sender_id, recipient_id),greatest(sender_id, recipient_id));--> statement-breakpoint
CREATE INDEX "connection_requests_recipient_id_created_at_sender_id_index" ON "connection_requests" USING btree ("recipient_id","created_at","sender_id");--> statement-breakpoint
CREATE INDEX "connection_requests_sender_id_created_at_recipient_id_index" ON "connection_requests" USING btree ("sender_id","created_at","recipient_id");--> statement-breakpoint
CREATE INDEX "connections_peer_id_created_at_user_id_index" ON "connections" USING btree ("peer_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_created_at_follower_id_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_follower_id_created_at_followee_id_index" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "request_cooldowns_recipient_id_index" ON "request_cooldowns" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "reputation_events_user_id_created_at_id_index" ON "reputation_events" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reputation_events_question_id_index" ON "reputation_events" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "reputation_events_answer_id_index" ON "reputation_events" USING btree ("answer_id");--> statement-breakpoint
CREATE INDEX "reputation_events_vote_id_index" ON "reputation_events" USING btree ("vote_id");--> statement-breakpoint
CREATE INDEX "reputation_totals_period_area_points_user_id_index" ON "reputation_totals" USING btree ("period","area","points","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "storage_entries_owner_id_client_id_index" ON "storage_entries" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "storage_entries_upload_id_index" ON "storage_entries" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "storage_entries_parent_id_index" ON "storage_entries" USING btree ("parent_id");--> statement-breakpoint
CREATE UNIQUE INDEX "storage_entries_name_index" ON "storage_entries" USING btree (coalesce(parent_id, owner_id),lower(name));--> statement-breakpoint
CREATE INDEX "storage_entries_listing_index" ON "storage_entries" USING btree (coalesce(parent_id, owner_id),"sort_key","id");--> statement-breakpoint
CREATE INDEX "storage_entries_recent_index" ON "storage_entries" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "storage_entries_favourites_index" ON "storage_entries" USING btree ("owner_id","sort_key","id") WHERE is_favourite;--> statement-breakpoint
CREATE INDEX "users_inactive_index" ON "users" USING btree ("id") WHERE not is_active;--> statement-breakpoint
CREATE INDEX "users_created_at_index" ON "users" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "users_suspended_index" ON "users" USING btree ("suspended_at","id") WHERE not is_active;--> statement-breakpoint
CREATE UNIQUE INDEX "verification_requests_approved_credential_unique" ON "verification_requests" USING btree ("credential_key") WHERE status = 'approved';--> statement-breakpoint
CREATE UNIQUE INDEX "verification_requests_latest_unique" ON "verification_requests" USING btree ("user_id") WHERE is_latest;--> statement-breakpoint
CREATE INDEX "verification_requests_status_created_at_id_index" ON "verification_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "verification_requests_decided_at_id_index" ON "verification_requests" USING btree ("decided_at","id");--> statement-breakpoint
CREATE INDEX "verification_requests_user_id_index" ON "verification_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verification_requests_certificate_upload_id_index" ON "verification_requests" USING btree ("certificate_upload_id");--> statement-breakpoint
CREATE INDEX "verification_requests_reviewer_id_index" ON "verification_requests" USING btree ("reviewer_id");