CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"suspended" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deleted_accounts_address_hash_unique" UNIQUE("address_hash")
);
--> statement-breakpoint
CREATE TABLE "held_blocks" (
	"deleted_account_id" uuid NOT NULL,
	"blocker_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "held_blocks_deleted_account_id_blocker_id_pk" PRIMARY KEY("deleted_account_id","blocker_id")
);
--> statement-breakpoint
CREATE TABLE "moderator_changes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderator_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid,
	"squad_id" uuid
);
--> statement-breakpoint
CREATE TABLE "server_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reported_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "carried_over" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "deleted_account_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "added_by" uuid;--> statement-breakpoint
ALTER TABLE "squads" ADD COLUMN "reset_name" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "nickname_looks" text[];--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "reset_nickname" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "held_blocks" ADD CONSTRAINT "held_blocks_deleted_account_id_deleted_accounts_id_fk" FOREIGN KEY ("deleted_account_id") REFERENCES "public"."deleted_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_blocks" ADD CONSTRAINT "held_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_changes" ADD CONSTRAINT "moderator_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_changes" ADD CONSTRAINT "moderator_changes_squad_id_squads_id_fk" FOREIGN KEY ("squad_id") REFERENCES "public"."squads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "held_blocks_blocker" ON "held_blocks" USING btree ("blocker_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_deleted_account_id_deleted_accounts_id_fk" FOREIGN KEY ("deleted_account_id") REFERENCES "public"."deleted_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_deleted_account" ON "reports" USING btree ("deleted_account_id");--> statement-breakpoint
CREATE INDEX "memberships_adder" ON "memberships" USING btree ("added_by");--> statement-breakpoint
CREATE INDEX "users_nickname_looks" ON "users" USING gin ("nickname_looks");--> statement-breakpoint
-- Someone who has come back is no longer someone who left.
DELETE FROM departures d USING memberships m
WHERE m.squad_id = d.squad_id AND m.user_id = d.user_id;
--> statement-breakpoint
-- A block now ends the adds that wait between its pair.
DELETE FROM memberships added USING memberships runs, blocks b
WHERE added.pending AND runs.squad_id = added.squad_id
  AND runs.role = 'admin' AND NOT runs.pending
  AND (b.blocker_id, b.blocked_id) IN (
    (added.user_id, runs.user_id), (runs.user_id, added.user_id));
--> statement-breakpoint
-- The moderator's tools. See docs/moderation.md.
CREATE OR REPLACE VIEW open_reports AS
SELECT r.id, r.at, r.reason, r.text,
       coalesce(r.reported_id, r.deleted_account_id) AS reported_id,
       coalesce(reported.nickname, 'Deleted account') AS reported,
       reporter.id AS reporter_id, reporter.nickname AS reporter
FROM reports r
LEFT JOIN users reported ON reported.id = r.reported_id
JOIN users reporter ON reporter.id = r.reporter_id
WHERE r.status = 'open'
ORDER BY r.id;
--> statement-breakpoint
CREATE FUNCTION reset_nickname(account_id uuid) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
    plain_name text;
BEGIN
    LOOP
        plain_name := 'Student ' || (1000000 + floor(random() * 9000000))::integer;
        EXIT WHEN NOT EXISTS (SELECT FROM users WHERE nickname_key = lower(plain_name));
    END LOOP;
    -- A second reset must not free the name that the first took away.
    UPDATE users SET nickname = plain_name,
        reset_nickname = CASE WHEN nickname ~ '^Student \d{7}$'
            THEN coalesce(reset_nickname, nickname) ELSE nickname END,
        nickname_key = lower(plain_name), nickname_looks = NULL
    WHERE id = account_id AND nickname IS NOT NULL;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'There is no account % with a nickname.', account_id;
    END IF;
    INSERT INTO moderator_changes (user_id) VALUES (account_id);
    RETURN plain_name;
END $$;
--> statement-breakpoint
CREATE FUNCTION reset_squad_name(named_squad_id uuid) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
    plain_name constant text := 'Study squad';
BEGIN
    UPDATE squads SET name = plain_name,
        reset_name = coalesce(nullif(name, plain_name), reset_name)
    WHERE id = named_squad_id;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'There is no squad %.', named_squad_id;
    END IF;
    INSERT INTO moderator_changes (squad_id) VALUES (named_squad_id);
    RETURN plain_name;
END $$;
--> statement-breakpoint
CREATE FUNCTION set_suspension(account_id uuid, wanted boolean) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE users SET suspended = wanted WHERE id = account_id;
    IF FOUND THEN
        INSERT INTO moderator_changes (user_id) VALUES (account_id);
    ELSE
        UPDATE deleted_accounts SET suspended = wanted WHERE id = account_id;
        IF NOT FOUND THEN
            RAISE EXCEPTION 'There is no account %.', account_id;
        END IF;
    END IF;
    RETURN CASE WHEN wanted THEN 'suspended' ELSE 'lifted' END;
END $$;
--> statement-breakpoint
CREATE FUNCTION suspend_account(account_id uuid) RETURNS text
LANGUAGE sql AS 'SELECT set_suspension(account_id, true)';
--> statement-breakpoint
CREATE FUNCTION lift_suspension(account_id uuid) RETURNS text
LANGUAGE sql AS 'SELECT set_suspension(account_id, false)';
