ALTER TABLE "users" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
-- The moderator's tools hold a student's row and mark her week. A post that read
-- the week before that must not be saved on what it read.
CREATE FUNCTION raise_account_version() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE users SET version = version + 1 WHERE id = NEW.user_id;
    RETURN NEW;
END $$;
--> statement-breakpoint
-- Before the insert, so that it also fires for a week that is already marked.
CREATE TRIGGER marking_raises_version BEFORE INSERT ON marked_weeks
FOR EACH ROW EXECUTE FUNCTION raise_account_version();
