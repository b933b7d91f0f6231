CREATE TABLE "exams" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"start_time" text,
	"reading_min" integer,
	"working_min" integer,
	CONSTRAINT "exams_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "practice_papers" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"score" double precision,
	"out_of" integer,
	CONSTRAINT "practice_papers_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_papers" ADD CONSTRAINT "practice_papers_session" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Each date becomes a paper. Its id follows from the subject's, so that a device
-- with an unsent change to that date can name the same paper.
INSERT INTO "exams" ("user_id", "id", "subject_id", "name", "date")
SELECT "user_id",
	overlay(overlay(
		md5(decode(repeat('00', 16), 'hex') || convert_to("subject_id", 'UTF8'))
		placing '3' from 13) placing '8' from 17)::uuid,
	"subject_id", 'Exam', "exam_date"
FROM "user_subjects" WHERE "exam_date" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "user_subjects" DROP COLUMN "exam_date";