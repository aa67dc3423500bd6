ALTER TABLE "addresses" ADD COLUMN "receiver_name" text;--> statement-breakpoint
ALTER TABLE "addresses" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "awaits_start" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "arrived_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "setback_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "setback_reason" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "far_delivery" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "unread_by" jsonb;--> statement-breakpoint
CREATE INDEX "address_receiver_mentions_index" ON "addresses" USING gin (numbers_in("receiver_name"::text)) WITH (fastupdate=false) WHERE numbers_in("addresses"."receiver_name"::text) is not null;--> statement-breakpoint
CREATE INDEX "address_note_mentions_index" ON "addresses" USING gin (numbers_in("note"::text)) WITH (fastupdate=false) WHERE numbers_in("addresses"."note"::text) is not null;--> statement-breakpoint
CREATE INDEX "setback_reason_mentions_index" ON "orders" USING gin (numbers_in("setback_reason"::text)) WITH (fastupdate=false) WHERE numbers_in("orders"."setback_reason"::text) is not null;--> statement-breakpoint
CREATE INDEX "orders_far_delivery_index" ON "orders" USING btree ("closed_at") WHERE "orders"."far_delivery" = 'asked';