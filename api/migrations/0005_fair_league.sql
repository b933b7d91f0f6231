CREATE TABLE "past_rivals" (
	"user_id" uuid NOT NULL,
	"week_key" text NOT NULL,
	"rival_id" uuid NOT NULL,
	"seen" boolean NOT NULL,
	CONSTRAINT "past_rivals_user_id_week_key_rival_id_pk" PRIMARY KEY("user_id","week_key","rival_id")
);
--> statement-breakpoint
CREATE TABLE "voided_time" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"week_key" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	CONSTRAINT "voided_time_user_id_session_id_started_at_pk" PRIMARY KEY("user_id","session_id","started_at")
);
--> statement-breakpoint
CREATE TABLE "seen_starts" (
	"user_id" uuid NOT NULL,
	"timer_id" uuid NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "seen_starts_user_id_timer_id_pk" PRIMARY KEY("user_id","timer_id")
);
--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "longest_day_min" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "ruling" text;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "off_boards" text;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "listed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "settled_minutes" integer;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD COLUMN "departed_minutes" integer[];--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "voided_time" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "arrived_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "timer_seen_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "past_rivals" ADD CONSTRAINT "past_rivals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_rivals" ADD CONSTRAINT "past_rivals_rival_id_users_id_fk" FOREIGN KEY ("rival_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voided_time" ADD CONSTRAINT "voided_time_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_starts" ADD CONSTRAINT "seen_starts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "past_rivals_rival" ON "past_rivals" USING btree ("rival_id");--> statement-breakpoint
UPDATE weekly_scores SET listed = false
FROM users WHERE users.id = user_id AND NOT users.share_leaderboards;
--> statement-breakpoint
-- Overlaps are not taken out here, so a recount decides who leaves the boards.
UPDATE weekly_scores seat SET longest_day_min = least(longest.minutes, seat.minutes)
FROM (
    SELECT user_id, week_key, max(minutes) AS minutes
    FROM (
        SELECT user_id, week_key, sum(least(duration_min, 360)) AS minutes
        FROM sessions WHERE uncounted_reason IS NULL
        GROUP BY user_id, week_key, local_date) days
    GROUP BY user_id, week_key) longest
WHERE (longest.user_id, longest.week_key) = (seat.user_id, seat.week_key);
--> statement-breakpoint
-- Only a week that has ended in no time zone, since a finished one keeps its score.
INSERT INTO marked_weeks (user_id, week_key)
SELECT user_id, week_key FROM weekly_scores
WHERE longest_day_min > 18 * 60
  AND week_key >= to_char(now() AT TIME ZONE 'UTC' + interval '14 hours', 'IYYY-"W"IW')
ON CONFLICT DO NOTHING;
--> statement-breakpoint
-- A block used to hide only the blocked person, who went on seeing the blocker.
INSERT INTO past_rivals (user_id, week_key, rival_id, seen)
SELECT own.user_id, own.week_key, rival.user_id, true
FROM blocks b
JOIN weekly_scores own ON own.user_id = b.blocked_id
JOIN weekly_scores rival ON rival.user_id = b.blocker_id
    AND (rival.week_key, rival.segment, rival.division) = (own.week_key, own.segment, own.division)
WHERE (own.week_key < (SELECT max(week_key) FROM seat_counters)
       OR own.week_key < to_char(now(), 'IYYY-"W"IW'))
  AND NOT EXISTS (
    SELECT FROM blocks back
    WHERE back.blocker_id = b.blocked_id AND back.blocked_id = b.blocker_id);
--> statement-breakpoint
-- When these starts arrived was not kept, so their own times stand in.
INSERT INTO seen_starts (user_id, timer_id, seen_at)
SELECT user_id, id, started_at FROM active_timers
UNION ALL
SELECT user_id, timer_id, started_at FROM take_overs
ON CONFLICT DO NOTHING;
--> statement-breakpoint
-- The moderator's tools for the league. See docs/moderation.md.
CREATE FUNCTION focus_stretches(started timestamptz, ended timestamptz, pauses jsonb)
RETURNS TABLE (started_at timestamptz, ended_at timestamptz)
LANGUAGE sql STABLE AS $$
    SELECT * FROM (
        SELECT CASE WHEN n = 0 THEN started
                    ELSE to_timestamp((pauses -> (n - 1) ->> 'to')::numeric / 1000) END AS began,
               coalesce(to_timestamp((pauses -> n ->> 'from')::numeric / 1000), ended) AS stopped
        FROM generate_series(0, jsonb_array_length(pauses)) n) stretch
    WHERE stopped > began
$$;
--> statement-breakpoint
INSERT INTO voided_time (user_id, session_id, week_key, started_at, ended_at)
SELECT s.user_id, s.id, s.week_key, stretch.started_at, stretch.ended_at
FROM sessions s, focus_stretches(s.started_at, s.ended_at, s.pauses) stretch
WHERE s.uncounted_reason = 'voided' AND s.source = 'timed';
--> statement-breakpoint
CREATE OR REPLACE FUNCTION void_session(owner_id uuid, session_id uuid) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
    voided sessions;
BEGIN
    -- The same lock as the API takes, so that no edit undoes this one.
    PERFORM 1 FROM users WHERE id = owner_id FOR NO KEY UPDATE;
    SELECT * INTO voided FROM sessions WHERE user_id = owner_id AND id = session_id;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'User % has no session %.', owner_id, session_id;
    END IF;
    UPDATE sessions SET uncounted_reason = 'voided'
    WHERE user_id = owner_id AND id = voided.id;
    -- One that never counted may lie over real study, or in the future.
    IF voided.uncounted_reason IS NOT NULL THEN
        RETURN 'voided';
    END IF;

    INSERT INTO voided_time (user_id, session_id, week_key, started_at, ended_at)
    SELECT owner_id, voided.id, voided.week_key, stretch.started_at, stretch.ended_at
    FROM focus_stretches(voided.started_at, voided.ended_at, voided.pauses) stretch;
    -- A copy that was posted beforehand must not inherit the time.
    WITH overlapping AS (
        UPDATE sessions s SET voided_time = (
            SELECT jsonb_agg(jsonb_build_object(
                'from', round(extract(epoch FROM v.started_at) * 1000),
                'to', round(extract(epoch FROM v.ended_at) * 1000)))
            FROM voided_time v
            WHERE v.user_id = owner_id
              AND v.started_at < s.ended_at AND v.ended_at > s.started_at)
        WHERE s.user_id = owner_id AND s.uncounted_reason IS NULL
          AND s.week_key >= voided.week_key
          AND s.started_at < voided.ended_at AND s.ended_at > voided.started_at
        RETURNING s.week_key)
    INSERT INTO marked_weeks (user_id, week_key)
    SELECT owner_id, voided.week_key UNION SELECT owner_id, week_key FROM overlapping
    ON CONFLICT DO NOTHING;
    RETURN 'voided';
END $$;
--> statement-breakpoint
CREATE FUNCTION rule_on_week(student_id uuid, week text, verdict text) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM 1 FROM users WHERE id = student_id FOR NO KEY UPDATE;
    UPDATE weekly_scores SET ruling = verdict
    WHERE user_id = student_id AND week_key = week;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'User % has no score in week %.', student_id, week;
    END IF;
    INSERT INTO marked_weeks (user_id, week_key)
    VALUES (student_id, week) ON CONFLICT DO NOTHING;
    RETURN verdict || ' the boards';
END $$;
--> statement-breakpoint
CREATE FUNCTION take_off_boards(student_id uuid, week text) RETURNS text
LANGUAGE sql AS $$ SELECT rule_on_week(student_id, week, 'off') $$;
--> statement-breakpoint
CREATE FUNCTION put_back_on_boards(student_id uuid, week text) RETURNS text
LANGUAGE sql AS $$ SELECT rule_on_week(student_id, week, 'on') $$;
--> statement-breakpoint
CREATE VIEW session_evidence AS
SELECT s.user_id, s.week_key, s.id, s.started_at, s.ended_at, s.duration_min,
       s.arrived_at, s.timer_seen_at,
       CASE WHEN s.arrived_at IS NULL THEN NULL
            WHEN s.timer_seen_at IS NULL THEN s.duration_min
            ELSE before.timer_min END AS unseen_min,
       before.account_min AS before_account_min
FROM sessions s
JOIN users u ON u.id = s.user_id,
LATERAL (
    SELECT floor(coalesce(sum(greatest(0, extract(epoch FROM
               least(f.ended_at, s.timer_seen_at) - f.started_at))), 0) / 60)::int AS timer_min,
           floor(coalesce(sum(greatest(0, extract(epoch FROM
               least(f.ended_at, u.created_at) - f.started_at))), 0) / 60)::int AS account_min
    FROM focus_stretches(s.started_at, s.ended_at, s.pauses) f) before
WHERE s.uncounted_reason IS NULL;
--> statement-breakpoint
CREATE VIEW week_evidence AS
SELECT seat.user_id, u.nickname, seat.week_key, seat.minutes, seat.longest_day_min,
       timed.unseen_min, timed.before_account_min, voided.voided_min,
       seat.off_boards, seat.ruling
FROM weekly_scores seat
JOIN users u ON u.id = seat.user_id,
LATERAL (
    SELECT coalesce(sum(unseen_min), 0)::int AS unseen_min,
           coalesce(sum(before_account_min), 0)::int AS before_account_min
    FROM session_evidence e
    WHERE e.user_id = seat.user_id AND e.week_key = seat.week_key) timed,
LATERAL (
    SELECT floor(coalesce(extract(epoch FROM sum(ended_at - started_at)), 0) / 60)::int AS voided_min
    FROM voided_time v
    WHERE v.user_id = seat.user_id AND v.week_key = seat.week_key) voided;
--> statement-breakpoint
CREATE VIEW unusual_students AS
SELECT * FROM week_evidence
WHERE week_key = (SELECT max(week_key) FROM seat_counters)
  AND (longest_day_min > 12 * 60 OR unseen_min > 12 * 60 OR before_account_min > 0
       OR voided_min > 0 OR ruling IS NOT NULL)
ORDER BY minutes DESC, user_id;
