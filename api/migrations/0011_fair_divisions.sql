CREATE TABLE "divisions" (
	"week_key" text NOT NULL,
	"segment" text NOT NULL,
	"division" integer NOT NULL,
	"band" integer DEFAULT 0 NOT NULL,
	"taken" integer DEFAULT 0 NOT NULL,
	"closes_at" timestamp with time zone,
	CONSTRAINT "divisions_week_key_segment_division_pk" PRIMARY KEY("week_key","segment","division")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "weeks_off_boards" text[];--> statement-breakpoint
ALTER TABLE "seat_counters" ADD COLUMN "bands" integer[] DEFAULT '{0}' NOT NULL;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "recap_seen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "deleted_accounts" ADD COLUMN "voided_time" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "deleted_accounts" ADD COLUMN "weeks_off_boards" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- Each division so far is in its week's one band. A zone that this database
-- does not know is taken as the last in which Monday noon comes.
WITH zones AS MATERIALIZED (SELECT name FROM pg_timezone_names)
INSERT INTO divisions (week_key, segment, division, taken, closes_at)
SELECT seat.week_key, seat.segment, seat.division,
       greatest(count(*), least(30, max(counter.taken) - 30 * seat.division)),
       max((to_date(seat.week_key, 'IYYY-"W"IW') + 7 + time '12:00')
           AT TIME ZONE coalesce(zones.name, '<-12>12'))
FROM weekly_scores seat
LEFT JOIN seat_counters counter USING (week_key, segment)
JOIN users ON users.id = seat.user_id
LEFT JOIN zones ON lower(zones.name) = lower(users.timezone)
GROUP BY seat.week_key, seat.segment, seat.division;
