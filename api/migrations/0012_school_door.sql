CREATE TABLE "squad_adds" (
	"user_id" uuid NOT NULL,
	"adder_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"squad_name" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deleted_accounts" DROP CONSTRAINT "deleted_accounts_address_hash_unique";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "long_code_hash" text;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "nickname" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "nicknames" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "squad_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "alerted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "admin_order" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "hides_name" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "squads" ADD COLUMN "named_by" uuid;--> statement-breakpoint
ALTER TABLE "squad_adds" ADD CONSTRAINT "squad_adds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squad_adds" ADD CONSTRAINT "squad_adds_adder_id_users_id_fk" FOREIGN KEY ("adder_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "squad_adds_user" ON "squad_adds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "squad_adds_adder" ON "squad_adds" USING btree ("adder_id");--> statement-breakpoint
ALTER TABLE "squads" ADD CONSTRAINT "squads_named_by_users_id_fk" FOREIGN KEY ("named_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_mailbox" ON "users" USING btree (regexp_replace("email", '[+][^@]*@', '@'));--> statement-breakpoint
CREATE INDEX "deleted_accounts_address" ON "deleted_accounts" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "reports_unalerted" ON "reports" USING btree ("id") WHERE not "reports"."alerted";--> statement-breakpoint
CREATE INDEX "squads_namer" ON "squads" USING btree ("named_by");--> statement-breakpoint
UPDATE blocks SET nickname = users.nickname
FROM users WHERE users.id = blocks.blocked_id AND NOT blocks.carried_over;
--> statement-breakpoint
-- Who renamed a squad was not kept, nor when each admin was made. The founder
-- stands in for the first, and the order of joining for the second.
UPDATE squads SET named_by = created_by;
--> statement-breakpoint
UPDATE memberships SET admin_order = ranked.place
FROM (
    SELECT squad_id, user_id, row_number() OVER (
        PARTITION BY squad_id ORDER BY user_id IS DISTINCT FROM created_by, join_order) AS place
    FROM memberships JOIN squads ON squads.id = squad_id
    WHERE role = 'admin') ranked
WHERE (ranked.squad_id, ranked.user_id) = (memberships.squad_id, memberships.user_id);
--> statement-breakpoint
-- So that a squad whose only admin is already suspended gets another.
INSERT INTO moderator_changes (user_id) SELECT id FROM users WHERE suspended;
--> statement-breakpoint
-- The moderator's tools. See docs/moderation.md.
CREATE OR REPLACE VIEW open_reports AS
SELECT r.id, r.at, r.reason, r.text,
       coalesce(r.reported_id, r.deleted_account_id) AS reported_id,
       coalesce(reported.nickname, 'Deleted account') AS reported,
       reporter.id AS reporter_id, reporter.nickname AS reporter,
       r.nicknames, r.squad_names
FROM reports r
LEFT JOIN users reported ON reported.id = r.reported_id
JOIN users reporter ON reporter.id = r.reporter_id
WHERE r.status = 'open'
ORDER BY r.id;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION set_suspension(account_id uuid, wanted boolean) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
    -- With every account at a + form of its address.
    WITH changed AS (
        UPDATE users SET suspended = wanted
        WHERE regexp_replace(email, '[+][^@]*@', '@') = (
            SELECT regexp_replace(email, '[+][^@]*@', '@') FROM users WHERE id = account_id)
        RETURNING id)
    INSERT INTO moderator_changes (user_id) SELECT id FROM changed;
    IF NOT FOUND THEN
        UPDATE deleted_accounts SET suspended = wanted
        WHERE address_hash = (SELECT address_hash FROM deleted_accounts WHERE id = account_id);
        IF NOT FOUND THEN
            RAISE EXCEPTION 'There is no account %.', account_id;
        END IF;
    END IF;
    RETURN CASE WHEN wanted THEN 'suspended' ELSE 'lifted' END;
END $$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION reset_nickname(account_id uuid) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
    plain_name text;
    taken_away text;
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
    WHERE id = account_id AND nickname IS NOT NULL
    RETURNING users.reset_nickname INTO taken_away;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'There is no account % with a nickname.', account_id;
    END IF;
    -- Students are still shown these copies of it.
    UPDATE blocks SET nickname = plain_name WHERE blocked_id = account_id AND nickname = taken_away;
    UPDATE squad_adds SET nickname = plain_name WHERE adder_id = account_id AND nickname = taken_away;
    INSERT INTO moderator_changes (user_id) VALUES (account_id);
    RETURN plain_name;
END $$;
