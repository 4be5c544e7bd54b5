ALTER TABLE "course_lessons" DROP CONSTRAINT "course_lessons_material_id_materials_id_fk";--> statement-breakpoint
ALTER TABLE "course_lessons" ADD COLUMN "archived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_archived_unique" UNIQUE("id","archived");--> statement-breakpoint
UPDATE course_lessons SET archived = true WHERE material_id IN (SELECT id FROM materials WHERE archived);--> statement-breakpoint
ALTER TABLE "course_lessons" ADD CONSTRAINT "course_lessons_material_fk" FOREIGN KEY ("material_id","archived") REFERENCES "public"."materials"("id","archived") ON DELETE no action ON UPDATE cascade;
