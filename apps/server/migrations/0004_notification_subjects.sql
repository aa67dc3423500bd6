ALTER TABLE "notifications" ADD COLUMN "subject_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "role" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "team_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "from_user_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "from_supplier_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "facts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "notifications_order_id_index" ON "notifications" USING btree ("order_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_from_user_id_index" ON "notifications" USING btree ("from_user_id") WHERE "notifications"."from_user_id" is not null;--> statement-breakpoint
UPDATE "notifications" n SET "role" = 'customer', "from_supplier_id" = o."supplier_id"
FROM "orders" o WHERE o."id" = n."order_id" AND o."customer_id" = n."user_id";--> statement-breakpoint
-- The rest went to a team. One that its reader's present role does not explain keeps no role, and leads nowhere.
UPDATE "notifications" n SET "role" = u."role", "team_id" = u."supplier_id"
FROM "users" u WHERE u."id" = n."user_id" AND n."role" IS NULL AND (
  (n."order_id" IS NULL AND u."role" = 'supplier_staff') OR EXISTS (
    SELECT FROM "orders" o WHERE o."id" = n."order_id" AND o."supplier_id" = u."supplier_id"
      AND (u."role" = 'supplier_staff' OR o."driver_id" = u."id")));
