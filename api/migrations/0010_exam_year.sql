CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "tombstones_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "logged_papers" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"name" text NOT NULL,
	"paper" text,
	"date" date NOT NULL,
	"minutes" integer,
	"score" double precision,
	"out_of" integer,
	CONSTRAINT "logged_papers_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "kind" text DEFAULT 'final' NOT NULL;--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "sat" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "score" double precision;--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "out_of" integer;--> statement-breakpoint
ALTER TABLE "practice_papers" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "practice_papers" ADD COLUMN "paper" text;--> statement-breakpoint
ALTER TABLE "user_subjects" ADD COLUMN "moved_to" text;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logged_papers" ADD CONSTRAINT "logged_papers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Each stored paper takes the kind that its name suggests, as it does on a device.
UPDATE "exams" SET "kind" = CASE
	WHEN "name" ~* '\mtrial|mock|prelim|practice|half.?yearly|mid.?year' THEN 'trial'
	WHEN "name" ~* 'exam|paper|final|external|calculator|\y(hsc|vce|qce|wace|sace|tce)\y'
		AND "name" !~* '\y(sac|test|quiz|task|internal|assignment)' THEN 'final'
	ELSE 'assessment' END;
