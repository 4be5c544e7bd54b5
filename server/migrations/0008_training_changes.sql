ALTER TABLE "bookings" ADD COLUMN "status_before_call_off" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "previous_time" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "previous_venue" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "final_venue" jsonb;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "program_notices" ADD COLUMN "updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "program_notices" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "program_sessions" ADD COLUMN "venue_name" text;--> statement-breakpoint
ALTER TABLE "program_sessions" ADD COLUMN "venue_address" text;--> statement-breakpoint
ALTER TABLE "program_sessions" ADD COLUMN "called_off" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "programs" ADD COLUMN "cover_file_id" uuid;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_cover_file_id_files_id_fk" FOREIGN KEY ("cover_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_session_id_index" ON "bookings" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "programs_cover_file_id_index" ON "programs" USING btree ("cover_file_id");