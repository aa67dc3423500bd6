ALTER TABLE "addresses" ADD COLUMN "is_default" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "addresses_one_default_index" ON "addresses" USING btree ("user_id") WHERE "addresses"."is_default";--> statement-breakpoint
-- The address of each customer's latest order, or else their newest, which the app used to fall back on.
UPDATE "addresses" SET "is_default" = true WHERE "id" IN (
  SELECT DISTINCT ON (a."user_id") a."id"
  FROM "addresses" a
  LEFT JOIN "orders" o ON o."customer_id" = a."user_id" AND o."address_id" = a."id"
  ORDER BY a."user_id", o."placed_at" DESC NULLS LAST, a."sequence" DESC
);
