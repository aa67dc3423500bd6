CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject" text,
	"fact" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_identity" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_pulses" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_series" (
	"number" integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "deletion_requests_unlogged_user_id_index";--> statement-breakpoint
DROP INDEX "ratings_moderation_reasons_index";--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD COLUMN "series" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_counters" DROP CONSTRAINT "invoice_counters_supplier_id_year_pk";--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD CONSTRAINT "invoice_counters_supplier_id_year_series_pk" PRIMARY KEY("supplier_id","year","series");--> statement-breakpoint
CREATE INDEX "journal_entries_at_index" ON "journal_entries" USING btree ("at");--> statement-breakpoint
ALTER TABLE "deletion_requests" DROP COLUMN "unlogged_user_id";--> statement-breakpoint
-- Taken from the oldest data, so that a backup from before this migration gets the same identity.
INSERT INTO journal_identity (id) SELECT md5(coalesce(
	(SELECT id FROM suppliers ORDER BY sequence LIMIT 1),
	(SELECT id FROM users ORDER BY created_at, id LIMIT 1),
	gen_random_uuid()
)::text)::uuid;
