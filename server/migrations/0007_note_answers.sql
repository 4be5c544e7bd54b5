ALTER TABLE "applied_note_edits" ADD COLUMN "applied_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "answer" text;