CREATE TABLE "blocks" (
	"owner_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_owner_id_blocked_user_id_pk" PRIMARY KEY("owner_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_entries" (
	"counter_key" text NOT NULL,
	"item_key" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limit_entries_counter_key_item_key_pk" PRIMARY KEY("counter_key","item_key")
);
--> statement-breakpoint
CREATE TABLE "borrowings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"field_updated_at" jsonb,
	"friend_id" uuid,
	"direction" text,
	"kind" text,
	"amount_minor" bigint,
	"currency" text,
	"item_name" text,
	"note" text,
	"date" date,
	"due_date" date,
	"status" text,
	"shared_with_user_id" uuid,
	"shared_id" uuid,
	"is_incoming" boolean,
	"sync_state" text,
	"counterpart_id" uuid,
	"origin_id" uuid,
	"sharing_ended_at" timestamp(3) with time zone,
	"has_private_edits" boolean,
	CONSTRAINT "borrowings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "connects" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"field_updated_at" jsonb,
	"friend_id" uuid,
	"at" timestamp(3) with time zone,
	"local_date" date,
	"type" text,
	"mood" smallint,
	"note" text,
	CONSTRAINT "connects_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "friends" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"field_updated_at" jsonb,
	"name" text,
	"phone" text,
	"interval_days" smallint,
	"show_zodiac" boolean,
	"created_date" date,
	"is_reach_out_enabled" boolean,
	"due_date_override" date,
	"archived_at" timestamp(3) with time zone,
	"linked_birthday_lead_days" smallint,
	"phone_hash" text,
	"linked_user_id" uuid,
	"linked_birthday" date,
	CONSTRAINT "friends_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "gestures" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"from_user_id" uuid,
	"to_user_id" uuid,
	"friend_id" uuid,
	"kind" text,
	"sent_at" timestamp(3) with time zone,
	CONSTRAINT "gestures_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "inbox_notifications" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"kind" text,
	"from_user_id" uuid,
	"friend_id" uuid,
	"record_id" uuid,
	"title" text,
	"terms" jsonb,
	"previous_terms" jsonb,
	"created_at" timestamp(3) with time zone,
	CONSTRAINT "inbox_notifications_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "link_requests" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"from_user_id" uuid,
	"to_user_id" uuid,
	"from_friend_id" uuid,
	"from_display_name" text,
	"from_phone" text,
	"status" text,
	"created_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone,
	CONSTRAINT "link_requests_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "love_recs" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"field_updated_at" jsonb,
	"friend_id" uuid,
	"type" text,
	"about" text,
	"title" text,
	"category" text,
	"note" text,
	"direction" text,
	"status" text,
	"created_at" timestamp(3) with time zone,
	"shared_with_user_id" uuid,
	"shared_id" uuid,
	"is_incoming" boolean,
	"sync_state" text,
	"counterpart_id" uuid,
	"origin_id" uuid,
	"sharing_ended_at" timestamp(3) with time zone,
	"has_private_edits" boolean,
	CONSTRAINT "love_recs_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "special_dates" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"field_updated_at" jsonb,
	"friend_id" uuid,
	"kind" text,
	"label" text,
	"month" smallint,
	"day" smallint,
	"year" smallint,
	"lead_days" smallint,
	CONSTRAINT "special_dates_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"phone_hash" text NOT NULL,
	"display_name" text,
	"birthday" date,
	"share_birthday" boolean DEFAULT false NOT NULL,
	"is_discoverable" boolean DEFAULT true NOT NULL,
	"reminders_paused_until" date,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"cursor" bigint DEFAULT 1 NOT NULL,
	"last_cursor" bigint DEFAULT 1 NOT NULL,
	"friend_count" integer DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_phoneHash_unique" UNIQUE("phone_hash")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"phone_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "borrowings" ADD CONSTRAINT "borrowings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connects" ADD CONSTRAINT "connects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friends" ADD CONSTRAINT "friends_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gestures" ADD CONSTRAINT "gestures_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_notifications" ADD CONSTRAINT "inbox_notifications_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_requests" ADD CONSTRAINT "link_requests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "love_recs" ADD CONSTRAINT "love_recs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "special_dates" ADD CONSTRAINT "special_dates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "rate_limit_entries_expiry_index" ON "rate_limit_entries" USING btree ("counter_key","expires_at");--> statement-breakpoint
CREATE INDEX "borrowings_owner_id_cursor_index" ON "borrowings" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "connects_owner_id_cursor_index" ON "connects" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "friends_owner_id_cursor_index" ON "friends" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE UNIQUE INDEX "friends_linked_user_id_owner_id_index" ON "friends" USING btree ("linked_user_id","owner_id") WHERE "friends"."linked_user_id" is not null;--> statement-breakpoint
CREATE INDEX "gestures_owner_id_cursor_index" ON "gestures" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "gestures_from_user_id_sent_at_index" ON "gestures" USING btree ("from_user_id","sent_at");--> statement-breakpoint
CREATE INDEX "inbox_notifications_owner_id_cursor_index" ON "inbox_notifications" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "inbox_notifications_from_user_id_index" ON "inbox_notifications" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "link_requests_owner_id_cursor_index" ON "link_requests" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "link_requests_from_user_id_index" ON "link_requests" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "link_requests_to_user_id_index" ON "link_requests" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "love_recs_owner_id_cursor_index" ON "love_recs" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "special_dates_owner_id_cursor_index" ON "special_dates" USING btree ("owner_id","cursor");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token");