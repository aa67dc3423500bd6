CREATE TABLE "former_numbers" (
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_phone_unique";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "former_numbers" ADD CONSTRAINT "former_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_numbers_user_id_index" ON "former_numbers" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_phone_index" ON "users" USING btree ("phone") WHERE "users"."phone" <> '';--> statement-breakpoint
-- A sign-in lasts 90 days from its last use. Someone who signed out is dated by their last order.
UPDATE users SET last_seen_at = greatest(
	created_at,
	(SELECT max(expires_at) - interval '90 days' FROM sessions WHERE user_id = users.id),
	(SELECT placed_at FROM orders WHERE customer_id = users.id ORDER BY number DESC LIMIT 1),
	(SELECT started_at FROM orders WHERE driver_id = users.id ORDER BY number DESC LIMIT 1)
);--> statement-breakpoint
-- Only an owner's erasure leaves a suspended supplier with no care number and no owner.
INSERT INTO supplier_events (supplier_id, kind, at)
SELECT id, 'owner_erased', (SELECT max(at) FROM supplier_events WHERE supplier_id = suppliers.id)
FROM suppliers
WHERE status = 'suspended' AND care_phone IS NULL
	AND NOT EXISTS (SELECT FROM users WHERE supplier_id = suppliers.id AND is_owner);--> statement-breakpoint
UPDATE suppliers SET status = 'draft'
WHERE status = 'suspended'
	AND id IN (SELECT supplier_id FROM supplier_events WHERE kind = 'owner_erased')
	AND id NOT IN (SELECT supplier_id FROM supplier_events WHERE kind = 'approved');
