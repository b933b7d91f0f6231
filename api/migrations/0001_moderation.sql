-- The moderator's tools. See docs/moderation.md.
CREATE VIEW open_reports AS
SELECT r.id, r.at, r.reason, r.text,
       reported.id AS reported_id, reported.nickname AS reported,
       reporter.id AS reporter_id, reporter.nickname AS reporter
FROM reports r
JOIN users reported ON reported.id = r.reported_id
JOIN users reporter ON reporter.id = r.reporter_id
WHERE r.status = 'open'
ORDER BY r.id;
--> statement-breakpoint
CREATE FUNCTION mark_reviewed(report_id integer) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE reports SET status = 'reviewed' WHERE id = report_id;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'There is no report %.', report_id;
    END IF;
    RETURN 'reviewed';
END $$;
--> statement-breakpoint
CREATE FUNCTION void_session(owner_id uuid, session_id uuid) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
    voided_week text;
BEGIN
    -- The same lock as the API takes, so that no edit undoes this one.
    PERFORM 1 FROM users WHERE id = owner_id FOR NO KEY UPDATE;
    UPDATE sessions SET uncounted_reason = 'voided'
    WHERE user_id = owner_id AND id = session_id
    RETURNING week_key INTO voided_week;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'User % has no session %.', owner_id, session_id;
    END IF;
    INSERT INTO marked_weeks (user_id, week_key)
    VALUES (owner_id, voided_week) ON CONFLICT DO NOTHING;
    RETURN 'voided';
END $$;
