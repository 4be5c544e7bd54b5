ALTER TABLE "review_items" DROP CONSTRAINT "review_items_source_unique";--> statement-breakpoint
ALTER TABLE "review_items" DROP COLUMN "question";--> statement-breakpoint
-- A card or a note has one item, so only a marked page or second keeps its position.
UPDATE "review_items" SET "position" = NULL WHERE "position" IS NOT NULL AND "source_id" IS DISTINCT FROM "material_id";--> statement-breakpoint
ALTER TABLE "review_items" ADD CONSTRAINT "review_items_source_unique" UNIQUE NULLS NOT DISTINCT("account_id","source_type","source_id","position");