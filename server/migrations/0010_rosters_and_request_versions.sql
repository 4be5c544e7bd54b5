CREATE TABLE "superseded_qualification_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "item_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "work_week" jsonb;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "rostered" boolean;--> statement-breakpoint
ALTER TABLE "organizations" ADD COLUMN "rostered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "qualifications" ADD COLUMN "request_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD COLUMN "half_day_part" text;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD COLUMN "working_dates" jsonb;--> statement-breakpoint
ALTER TABLE "conduct_records" ADD COLUMN "alert_id" uuid;--> statement-breakpoint
ALTER TABLE "feedback" ADD COLUMN "alert_id" uuid;--> statement-breakpoint
ALTER TABLE "missions" ADD COLUMN "alert_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "alert_id" uuid;--> statement-breakpoint
ALTER TABLE "superseded_qualification_requests" ADD CONSTRAINT "superseded_qualification_requests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "superseded_qualification_requests_account_id_index" ON "superseded_qualification_requests" USING btree ("account_id");--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_request_id_unique" UNIQUE("request_id");--> statement-breakpoint
UPDATE "qualifications" SET "request_id" = "id";--> statement-breakpoint
UPDATE "conduct_records" SET "alert_id" = "id";--> statement-breakpoint
DELETE FROM "alerts" WHERE "id" IN (SELECT "id" FROM "conduct_records" WHERE "archived");--> statement-breakpoint
UPDATE "missions" SET "alert_id" = "id";--> statement-breakpoint
DELETE FROM "alerts" WHERE "id" IN (SELECT "id" FROM "missions" WHERE "archived");--> statement-breakpoint
UPDATE "feedback" SET "alert_id" = "id";--> statement-breakpoint
DELETE FROM "alerts" WHERE "id" IN (SELECT "id" FROM "feedback" WHERE "archived");--> statement-breakpoint
UPDATE "reports" SET "alert_id" = "id";--> statement-breakpoint
DELETE FROM "alerts" WHERE "id" IN (SELECT "id" FROM "reports" WHERE "archived");--> statement-breakpoint
UPDATE "applications"
SET "resume" = jsonb_set("resume", '{qualifications}', (
	SELECT jsonb_agg(
		CASE "entry" ->> 'verifyStatus' WHEN 'rejected' THEN "entry" || '{"verifyStatus": "unverified"}' ELSE "entry" END
		ORDER BY "ordinal"
	)
	FROM jsonb_array_elements("resume" -> 'qualifications') WITH ORDINALITY AS "entries" ("entry", "ordinal")
))
WHERE "resume" -> 'qualifications' @> '[{"verifyStatus": "rejected"}]';
