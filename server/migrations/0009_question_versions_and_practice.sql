CREATE TABLE "question_versions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "question_versions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"question_id" uuid NOT NULL,
	"text" text NOT NULL,
	"options" jsonb NOT NULL,
	"image_file_id" uuid,
	"answer_indexes" jsonb NOT NULL,
	"explanation" text DEFAULT '' NOT NULL,
	"corrected_keys" jsonb DEFAULT '[]'::jsonb NOT NULL
);--> statement-breakpoint
CREATE TABLE "practice_answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"answer" jsonb NOT NULL,
	"correct" boolean NOT NULL,
	"is_latest" boolean DEFAULT true NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "practice_topics" (
	"course_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text,
	"question_count" integer NOT NULL,
	CONSTRAINT "practice_topics_course_id_position_pk" PRIMARY KEY("course_id","position")
);--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"key" text NOT NULL,
	"position" integer NOT NULL,
	"text" text NOT NULL,
	"options" jsonb NOT NULL,
	"image_file_id" uuid,
	"answer_indexes" jsonb NOT NULL,
	"explanation" text DEFAULT '' NOT NULL,
	"topic" text,
	"lesson_id" uuid,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "questions_key_unique" UNIQUE("course_id","purpose","key")
);--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "question_version_ids" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "draw_count" integer;--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "question_count" integer GENERATED ALWAYS AS (least(draw_count, cardinality(question_version_ids))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "exams" ADD COLUMN "hide_answers_until_passed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "exam_attempts" ADD COLUMN "question_version_ids" integer[];--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_image_file_id_files_id_fk" FOREIGN KEY ("image_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_answers" ADD CONSTRAINT "practice_answers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_answers" ADD CONSTRAINT "practice_answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_topics" ADD CONSTRAINT "practice_topics_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_image_file_id_files_id_fk" FOREIGN KEY ("image_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_lesson_id_materials_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "exam_attempts_exam_id_index" ON "exam_attempts" USING btree ("exam_id");--> statement-breakpoint
CREATE INDEX "question_versions_question_id_index" ON "question_versions" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "question_versions_image_file_id_index" ON "question_versions" USING btree ("image_file_id");--> statement-breakpoint
CREATE UNIQUE INDEX "practice_answers_latest_unique" ON "practice_answers" USING btree ("question_id","account_id") WHERE is_latest;--> statement-breakpoint
CREATE INDEX "practice_answers_account_id_is_latest_correct_answered_at_index" ON "practice_answers" USING btree ("account_id","is_latest","correct","answered_at");--> statement-breakpoint
CREATE INDEX "questions_course_id_purpose_position_index" ON "questions" USING btree ("course_id","purpose","position") WHERE not archived;--> statement-breakpoint
CREATE INDEX "questions_course_id_purpose_topic_position_index" ON "questions" USING btree ("course_id","purpose","topic","position") WHERE not archived;--> statement-breakpoint
CREATE INDEX "questions_image_file_id_index" ON "questions" USING btree ("image_file_id");--> statement-breakpoint
INSERT INTO questions (id, course_id, purpose, key, position, text, options, answer_indexes, explanation, archived)
SELECT question.id, exams.course_id, 'exam', key, position, text, options, jsonb_build_array(answer_index), explanation, question.archived
FROM exam_questions question JOIN exams ON exams.id = question.exam_id;--> statement-breakpoint
-- One version for each question as it stands, and one for each different copy of it in an attempt.
INSERT INTO question_versions (question_id, text, options, answer_indexes, explanation)
SELECT id, text, options, answer_indexes, explanation FROM questions
UNION
SELECT (asked->>'id')::uuid, asked->>'text', asked->'options', jsonb_build_array(asked->'answerIndex'), asked->>'explanation'
FROM exam_attempts, jsonb_array_elements(exam_attempts.questions) asked;--> statement-breakpoint
UPDATE exams SET question_version_ids = ARRAY(
	SELECT version.id
	FROM questions JOIN question_versions version USING (text, options, answer_indexes, explanation)
	WHERE version.question_id = questions.id AND questions.course_id = exams.course_id AND NOT questions.archived
	ORDER BY questions.position
);--> statement-breakpoint
UPDATE exam_attempts SET question_version_ids = ARRAY(
	SELECT (
		SELECT id FROM question_versions
		WHERE (question_id, text, options, answer_indexes->0, explanation)
			= ((asked->>'id')::uuid, asked->>'text', asked->'options', asked->'answerIndex', asked->>'explanation')
	)
	FROM jsonb_array_elements(exam_attempts.questions) WITH ORDINALITY element (asked, position)
	ORDER BY position
);--> statement-breakpoint
ALTER TABLE "exam_attempts" ALTER COLUMN "question_version_ids" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "exam_attempts" DROP COLUMN "questions";--> statement-breakpoint
DROP TABLE "exam_questions";
