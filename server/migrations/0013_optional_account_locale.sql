ALTER TABLE "accounts" ALTER COLUMN "locale" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "accounts" ALTER COLUMN "locale" DROP NOT NULL;--> statement-breakpoint
-- The app saves no language while the password is temporary, so these rows hold only the former default.
UPDATE "accounts" SET "locale" = NULL WHERE "must_change_password" AND "type" <> 'member' AND "locale" = 'ko';
