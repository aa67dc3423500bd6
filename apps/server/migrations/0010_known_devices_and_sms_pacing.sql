CREATE TABLE "known_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_sms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"language" text NOT NULL,
	"waiting" jsonb NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_sms_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
ALTER TABLE "sms_codes" ADD COLUMN "asker" text DEFAULT 'strangers' NOT NULL;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "secret_id" text;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "known_devices_user_id_token_hash_index" ON "known_devices" USING btree ("user_id","token_hash");--> statement-breakpoint
CREATE INDEX "order_sms_next_at_index" ON "order_sms" USING btree ("next_at");--> statement-breakpoint
CREATE INDEX "orders_unconfirmed_claims_index" ON "orders" USING btree ("customer_id") WHERE ("orders"."payment_claimed_at" is not null and "orders"."payment_status" <> 'paid' and "orders"."claim_ruling" is null);--> statement-breakpoint
CREATE INDEX "orders_cancellations_index" ON "orders" USING btree ("customer_id","closed_at") WHERE "orders"."status" is not distinct from 'cancelled';