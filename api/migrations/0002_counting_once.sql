CREATE TABLE "orphaned_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seen_pauses" (
	"user_id" uuid NOT NULL,
	"timer_id" uuid NOT NULL,
	"focus_ms" bigint NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "seen_pauses_user_id_timer_id_pk" PRIMARY KEY("user_id","timer_id")
);
--> statement-breakpoint
CREATE TABLE "take_overs" (
	"user_id" uuid NOT NULL,
	"timer_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"uncounted_reason" text,
	"countable_min" integer,
	CONSTRAINT "take_overs_user_id_timer_id_pk" PRIMARY KEY("user_id","timer_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "countable_min" integer;--> statement-breakpoint
ALTER TABLE "seen_pauses" ADD CONSTRAINT "seen_pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "take_overs" ADD CONSTRAINT "take_overs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- When these pauses arrived was not kept, so their own times stand in.
INSERT INTO seen_pauses (user_id, timer_id, focus_ms, seen_at)
SELECT user_id, id,
       round(extract(epoch FROM paused_at - started_at) * 1000) - (
           SELECT coalesce(sum((pause ->> 'to')::numeric - (pause ->> 'from')::numeric), 0)
           FROM jsonb_array_elements(pauses) pause),
       paused_at
FROM active_timers
WHERE paused_at IS NOT NULL;
--> statement-breakpoint
-- Sessions that still wait for their own device's record.
INSERT INTO take_overs (user_id, timer_id, subject_id, started_at, ended_at, uncounted_reason)
SELECT user_id, id, subject_id, started_at, coalesce(taken_over_at, ended_at),
       nullif(uncounted_reason, 'too_short')
FROM sessions
WHERE interim_edits IS NOT NULL;
