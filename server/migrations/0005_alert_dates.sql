DROP TABLE "job_counts" CASCADE;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "dates" jsonb;--> statement-breakpoint
UPDATE "alerts"
SET "dates" = jsonb_build_object('type', 'leave', 'start', "leave_requests"."start", 'end', "leave_requests"."end")
FROM "leave_requests"
WHERE "alerts"."target_route" = '/leave-requests/' || "leave_requests"."id";
