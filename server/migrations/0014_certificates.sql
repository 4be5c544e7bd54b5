CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"completion_id" uuid,
	"booking_id" uuid,
	"number" text NOT NULL,
	"holder_name" text NOT NULL,
	"title" text NOT NULL,
	"issuer" text DEFAULT 'Sonbit' NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"duration_sec" integer,
	"score" integer,
	"on_resume" boolean DEFAULT false NOT NULL,
	CONSTRAINT "certificates_completion_unique" UNIQUE("completion_id"),
	CONSTRAINT "certificates_booking_unique" UNIQUE("booking_id"),
	CONSTRAINT "certificates_number_unique" UNIQUE("number")
);
--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "certificates_account_id_earned_at_id_index" ON "certificates" USING btree ("account_id","earned_at","id");--> statement-breakpoint
-- The first byte of a random UUID is uniformly distributed.
CREATE FUNCTION generate_certificate_number() RETURNS text VOLATILE LANGUAGE sql AS $$
	SELECT string_agg(
		substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(uuid_send(gen_random_uuid()), 0) % 32 + 1, 1)
			|| CASE WHEN ordinal IN (4, 8) THEN '-' ELSE '' END,
		'' ORDER BY ordinal)
	FROM generate_series(1, 12) ordinal
$$;--> statement-breakpoint
INSERT INTO certificates (account_id, kind, completion_id, number, holder_name, title, issuer, earned_at, issued_at, score)
SELECT account_id, 'course', course_completions.id, generate_certificate_number(), display_name, course_completions.title,
	coalesce(organizations.name, 'Sonbit'), completed_at, completed_at, score
FROM course_completions
JOIN accounts ON accounts.id = account_id
JOIN courses ON courses.id = course_id
LEFT JOIN organizations ON organizations.id = courses.org_id;--> statement-breakpoint
INSERT INTO certificates (account_id, kind, booking_id, number, holder_name, title, earned_at, issued_at, duration_sec)
SELECT account_id, 'session', bookings.id, generate_certificate_number(), display_name, programs.title,
	starts_at, ends_at, CASE WHEN ends_at - starts_at < interval '24 hours' THEN extract(epoch FROM ends_at - starts_at) END
FROM bookings
JOIN accounts ON accounts.id = account_id
JOIN programs ON programs.id = bookings.program_id
JOIN program_sessions ON program_sessions.id = session_id
WHERE status = 'attended';--> statement-breakpoint
DROP FUNCTION generate_certificate_number;--> statement-breakpoint
UPDATE applications SET resume = resume || '{"certificates": []}';
