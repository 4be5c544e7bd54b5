CREATE TABLE "assignees" (
	"assignment_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"renewed_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"completion_id" uuid,
	CONSTRAINT "assignees_account_id_assignment_id_pk" PRIMARY KEY("account_id","assignment_id")
);
--> statement-breakpoint
CREATE TABLE "course_completions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"title" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	"score" integer,
	CONSTRAINT "course_completions_unique" UNIQUE("account_id","course_id","started_at")
);
--> statement-breakpoint
CREATE TABLE "course_lessons" (
	"course_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "course_lessons_course_id_position_pk" PRIMARY KEY("course_id","position")
);
--> statement-breakpoint
CREATE TABLE "course_progress" (
	"account_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"last_studied_at" timestamp (3) with time zone,
	"lessons_completed_at" timestamp (3) with time zone,
	CONSTRAINT "course_progress_account_id_course_id_pk" PRIMARY KEY("account_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "earlier_lesson_completions" (
	"account_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "earlier_lesson_completions_pk" PRIMARY KEY("account_id","completed_at","material_id")
);
--> statement-breakpoint
DROP INDEX "lesson_progress_unfinished_index";--> statement-breakpoint
ALTER TABLE "assignments" ALTER COLUMN "account_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "group_name" text;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "group_name" text;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "counts_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "assigned_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "courses" ADD COLUMN "completion_check_pending" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD COLUMN "started_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD COLUMN "material_id" uuid;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD COLUMN "course_id" uuid;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD COLUMN "reported_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assignees" ADD CONSTRAINT "assignees_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignees" ADD CONSTRAINT "assignees_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignees" ADD CONSTRAINT "assignees_completion_id_course_completions_id_fk" FOREIGN KEY ("completion_id") REFERENCES "public"."course_completions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_completions" ADD CONSTRAINT "course_completions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_completions" ADD CONSTRAINT "course_completions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_lessons" ADD CONSTRAINT "course_lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_lessons" ADD CONSTRAINT "course_lessons_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_lesson_completions" ADD CONSTRAINT "earlier_lesson_completions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_lesson_completions" ADD CONSTRAINT "earlier_lesson_completions_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assignees_assignment_id_index" ON "assignees" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "assignees_completion_id_index" ON "assignees" USING btree ("completion_id");--> statement-breakpoint
CREATE INDEX "course_lessons_material_id_index" ON "course_lessons" USING btree ("material_id");--> statement-breakpoint
ALTER TABLE "study_sessions" ADD CONSTRAINT "study_sessions_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD CONSTRAINT "study_sessions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "lesson_progress_unfinished_index" ON "lesson_progress" USING btree ("account_id","updated_at") WHERE (completed_at is null or completed_at < started_at);--> statement-breakpoint
INSERT INTO course_lessons (course_id, material_id, position)
SELECT courses.id, lesson.id, lesson.ordinal - 1
FROM courses, unnest(lesson_ids) WITH ORDINALITY lesson (id, ordinal);--> statement-breakpoint
CREATE TEMPORARY TABLE course_standings AS
SELECT account_id, courses.id AS course_id, courses.title,
	min(completed_at) AS first_lesson_at, max(completed_at) AS last_lesson_at, max(updated_at) AS last_studied_at,
	count(completed_at) FILTER (WHERE material_id = any(active_lesson_ids)) = nullif(cardinality(active_lesson_ids), 0)
		OR count(completed_at) = cardinality(lesson_ids) AS has_all_lessons
FROM courses
JOIN course_lessons ON course_lessons.course_id = courses.id
JOIN lesson_progress USING (material_id)
JOIN accounts ON accounts.id = account_id
WHERE courses.org_id IS NULL OR courses.org_id = accounts.org_id
GROUP BY account_id, courses.id;--> statement-breakpoint
-- An attempt could start only at 100%, so it proves that the lessons of that time were completed.
INSERT INTO course_completions (account_id, course_id, title, started_at, completed_at, score)
SELECT DISTINCT ON (account_id, course_id)
	account_id, course_id, courses.title, least(first_lesson_at, started_at), submitted_at, score
FROM exam_attempts
LEFT JOIN course_standings USING (account_id, course_id)
JOIN courses ON courses.id = course_id
WHERE passed AND submitted_at IS NOT NULL
ORDER BY account_id, course_id, started_at;--> statement-breakpoint
INSERT INTO course_completions (account_id, course_id, title, started_at, completed_at)
SELECT account_id, course_id, course_standings.title, first_lesson_at, last_lesson_at
FROM course_standings
LEFT JOIN course_completions USING (account_id, course_id)
WHERE has_all_lessons AND course_completions.id IS NULL
	AND course_id NOT IN (SELECT course_id FROM exams WHERE NOT archived);--> statement-breakpoint
INSERT INTO course_progress (account_id, course_id, last_studied_at, lessons_completed_at)
SELECT account_id, course_id,
	CASE WHEN course_completions.id IS NULL THEN last_studied_at END,
	least(CASE WHEN has_all_lessons THEN last_lesson_at END, first_attempt_at)
FROM course_standings
FULL JOIN (
	SELECT account_id, course_id, min(started_at) AS first_attempt_at FROM exam_attempts GROUP BY account_id, course_id
) attempts USING (account_id, course_id)
LEFT JOIN course_completions USING (account_id, course_id);--> statement-breakpoint
DROP TABLE course_standings;--> statement-breakpoint
INSERT INTO assignees (assignment_id, account_id, completed_at, completion_id)
SELECT assignments.id, account_id, coalesce(course_completions.completed_at, lesson_progress.completed_at), course_completions.id
FROM assignments
LEFT JOIN course_completions USING (account_id, course_id)
LEFT JOIN lesson_progress USING (account_id, material_id);--> statement-breakpoint
DROP INDEX "courses_active_lesson_ids_index";--> statement-breakpoint
ALTER TABLE "courses" DROP COLUMN "lesson_ids";--> statement-breakpoint
ALTER TABLE "courses" DROP COLUMN "active_lesson_ids";
