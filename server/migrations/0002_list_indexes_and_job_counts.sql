CREATE TABLE "job_counts" (
	"closes_on" date PRIMARY KEY NOT NULL,
	"job_count" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "courses_sort_index_index";--> statement-breakpoint
DROP INDEX "materials_sort_index_index";--> statement-breakpoint
CREATE INDEX "jobs_employment_index" ON "jobs" USING btree ("employment");--> statement-breakpoint
CREATE INDEX "jobs_shift_index" ON "jobs" USING btree ("shift");--> statement-breakpoint
CREATE INDEX "jobs_salary_krw_index" ON "jobs" USING btree ("salary_krw");--> statement-breakpoint
CREATE INDEX "jobs_search_index" ON "jobs" USING gin (((string_to_array(search_text, null) || split_bigrams(search_text)) collate "C")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "courses_org_id_sort_index_index" ON "courses" USING btree ("org_id","sort_index") WHERE not archived;--> statement-breakpoint
CREATE INDEX "courses_search_index" ON "courses" USING gin (((string_to_array(search_text, null) || split_bigrams(search_text)) collate "C")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "materials_org_id_sort_index_index" ON "materials" USING btree ("org_id","sort_index") WHERE not archived;--> statement-breakpoint
CREATE INDEX "materials_org_id_type_sort_index_index" ON "materials" USING btree ("org_id","type","sort_index") WHERE not archived;--> statement-breakpoint
CREATE INDEX "materials_search_index" ON "materials" USING gin (((string_to_array(search_text, null) || split_bigrams(search_text)) collate "C")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
INSERT INTO "job_counts" SELECT "closes_on", count(*) FROM "jobs" WHERE NOT "archived" GROUP BY "closes_on";
