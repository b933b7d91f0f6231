CREATE TABLE "take_over_taps" (
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"timer_id" uuid NOT NULL,
	"sitting_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"running_since" timestamp with time zone NOT NULL,
	"ends_only" uuid,
	CONSTRAINT "take_over_taps_user_id_at_timer_id_pk" PRIMARY KEY("user_id","at","timer_id")
);--> statement-breakpoint
ALTER TABLE "active_timers" ADD COLUMN "sitting_id" uuid;--> statement-breakpoint
ALTER TABLE "active_timers" ADD COLUMN "sitting_started_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "active_timers" ADD COLUMN "progress" jsonb;--> statement-breakpoint
ALTER TABLE "active_timers" ADD COLUMN "save_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "seen_pauses" ADD COLUMN "week_key" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "sitting_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "sitting_started_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "round" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_id" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "uncut" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "kept_whole" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "closed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "saved_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "interim_removals" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "daily_goal_min" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "length_min" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "break_min" integer;--> statement-breakpoint
ALTER TABLE "take_over_taps" ADD CONSTRAINT "take_over_taps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "active_timers_due" ON "active_timers" USING btree ("save_at") WHERE "active_timers"."save_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_sitting" ON "sessions" USING btree ("user_id","sitting_id") WHERE "sessions"."sitting_id" is not null;--> statement-breakpoint
CREATE TEMPORARY VIEW user_zones AS
SELECT u.id AS user_id, coalesce(z.name, 'UTC') AS zone
FROM users u LEFT JOIN pg_timezone_names z ON lower(z.name) = lower(u.timezone);--> statement-breakpoint
UPDATE seen_pauses p SET week_key = to_char(p.seen_at AT TIME ZONE z.zone, 'IYYY-"W"IW')
FROM user_zones z WHERE z.user_id = p.user_id;--> statement-breakpoint
ALTER TABLE "seen_pauses" ALTER COLUMN "week_key" SET NOT NULL;--> statement-breakpoint
-- A Take over that waits for its device's record becomes a tap that ends that timer alone.
INSERT INTO take_over_taps (user_id, at, timer_id, sitting_id, device_id, started_at, running_since, ends_only)
SELECT user_id, ended_at, gen_random_uuid(), gen_random_uuid(), '', ended_at, ended_at, timer_id
FROM take_overs;--> statement-breakpoint
-- One that left no whole minute had a tombstone, and now has an empty interim session.
DELETE FROM deleted_sessions d USING take_overs t
WHERE d.user_id = t.user_id AND d.id = t.timer_id;--> statement-breakpoint
INSERT INTO sessions (user_id, id, subject_id, started_at, ended_at, pauses, paused_ms, duration_min,
    source, uncounted_reason, local_date, week_key, timezone, taken_over_at, interim_edits)
SELECT t.user_id, t.timer_id, t.subject_id, t.started_at, t.started_at, '[]', 0, 0,
    'timed', 'too_short', (t.started_at AT TIME ZONE z.zone)::date,
    to_char(t.started_at AT TIME ZONE z.zone, 'IYYY-"W"IW'), u.timezone, t.ended_at, '{}'
FROM take_overs t JOIN users u ON u.id = t.user_id JOIN user_zones z ON z.user_id = t.user_id
ON CONFLICT DO NOTHING;--> statement-breakpoint
-- A corrected end becomes the time that it took out.
UPDATE sessions s SET
    saved_until = CASE WHEN t.uncounted_reason IS NULL AND t.countable_min IS NULL THEN t.ended_at END,
    interim_edits = array_remove(s.interim_edits, 'endedAt'),
    interim_removals = CASE WHEN 'endedAt' = ANY (s.interim_edits)
        THEN jsonb_build_array(jsonb_build_object(
            'from', round(extract(epoch FROM s.ended_at) * 1000),
            'to', round(extract(epoch FROM t.ended_at) * 1000)))
        ELSE '[]' END
FROM take_overs t
WHERE s.user_id = t.user_id AND s.id = t.timer_id AND s.interim_edits IS NOT NULL;--> statement-breakpoint
DROP TABLE "take_overs";--> statement-breakpoint
-- The server saves a paused timer only if its week was still open when the server was last used.
UPDATE active_timers t SET save_at = t.paused_at + interval '30 minutes'
FROM user_zones z, (SELECT greatest(
    (SELECT max(last_used_at) FROM tokens),
    (SELECT max(arrived_at) FROM sessions),
    (SELECT max(seen_at) FROM seen_starts),
    (SELECT max(seen_at) FROM seen_pauses)) AS at) last_use
WHERE z.user_id = t.user_id AND t.paused_at IS NOT NULL
    AND date_trunc('week', t.started_at AT TIME ZONE z.zone)
        = date_trunc('week', last_use.at AT TIME ZONE z.zone);--> statement-breakpoint
DROP VIEW user_zones;
