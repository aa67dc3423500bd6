ALTER TABLE "suppliers" ADD COLUMN "offers" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "suppliers" ADD COLUMN "cheapest_offers" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "suppliers" ADD COLUMN "listing_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "suppliers" ADD COLUMN "typical_minutes" integer;--> statement-breakpoint
-- A search reads every candidate's terms, and would have to decompress them first.
ALTER TABLE "suppliers" SET (toast_tuple_target = 8160);--> statement-breakpoint
UPDATE "suppliers" SET "typical_minutes" = "track_records"."typical_minutes" FROM "track_records"
WHERE "track_records"."supplier_id" = "suppliers"."id" AND "track_records"."orders" >= 10;
