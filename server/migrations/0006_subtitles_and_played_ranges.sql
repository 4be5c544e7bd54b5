CREATE TABLE "subtitle_cues" (
	"track_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "subtitle_cues_track_id_position_pk" PRIMARY KEY("track_id","position")
);
--> statement-breakpoint
CREATE TABLE "subtitle_tracks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"material_id" uuid NOT NULL,
	"language" text NOT NULL,
	"cues_hash" text NOT NULL,
	CONSTRAINT "subtitle_tracks_language_unique" UNIQUE("material_id","language")
);
--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD COLUMN "played_ranges" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "subtitle_cues" ADD CONSTRAINT "subtitle_cues_track_id_subtitle_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."subtitle_tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subtitle_tracks" ADD CONSTRAINT "subtitle_tracks_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Only the position in a video was stored, so the seconds before it count as played.
UPDATE "lesson_progress"
SET "played_ranges" = jsonb_build_array(jsonb_build_object('start', 0, 'end', least("position_sec", "materials"."length")))
FROM "materials"
WHERE "materials"."id" = "lesson_progress"."material_id" AND "materials"."type" = 'video' AND "position_sec" > 0;
