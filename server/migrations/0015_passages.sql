-- Returns every run of up to three characters that has 3 to 6 bytes: three Latin letters, or one or two CJK characters.
-- The search index of "passages" stores its results, so it must never change.
-- The high cost keeps the planner from calling it for each row of a table scan.
CREATE FUNCTION split_passage_ngrams(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT COST 1000
RETURN ARRAY(
	SELECT ngram
	FROM (
		SELECT
			unnest(string_to_array(input, NULL)) AS "first",
			unnest(string_to_array(substr(input, 2), NULL)) AS "second",
			unnest(string_to_array(substr(input, 3), NULL)) AS "third"
	) characters,
	LATERAL (VALUES ("first"), ("first" || "second"), ("first" || "second" || "third")) runs (ngram)
	WHERE octet_length(ngram) BETWEEN 3 AND 6
);--> statement-breakpoint
CREATE TABLE "passages" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "passages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"material_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"org_id" uuid,
	"type" text NOT NULL,
	"sort_index" integer NOT NULL,
	"position" integer NOT NULL,
	"card_id" uuid,
	"language" text,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "passages_material_id_ordinal_pk" PRIMARY KEY("material_id","ordinal")
);
--> statement-breakpoint
ALTER TABLE "materials" ADD COLUMN "needs_indexing" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "passages" ADD CONSTRAINT "passages_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passages_org_id_sort_index_ordinal_index" ON "passages" USING btree ("org_id","sort_index","ordinal");--> statement-breakpoint
CREATE INDEX "passages_org_id_type_sort_index_ordinal_index" ON "passages" USING btree ("org_id","type","sort_index","ordinal");--> statement-breakpoint
CREATE INDEX "passages_search_index" ON "passages" USING gin ((split_passage_ngrams(search_text) collate "C"));--> statement-breakpoint
CREATE INDEX "cards_material_id_position_index" ON "cards" USING btree ("material_id","position") WHERE not archived;--> statement-breakpoint
CREATE INDEX "materials_restricted_index" ON "materials" USING btree ("id") WHERE (archived or requires_verified);--> statement-breakpoint
-- ANALYZE would split 30,000 sampled passages for statistics that no query uses.
ALTER INDEX "passages_search_index" ALTER COLUMN 1 SET STATISTICS 0;
