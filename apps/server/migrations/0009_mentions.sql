CREATE FUNCTION numbers_in(typed text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
	digits text := regexp_replace(translate(typed, '०१२३४५६७८९０１２３４５６７８９', '01234567890123456789'), '[^0-9]+', '', 'g');
BEGIN
	IF length(digits) < 10 THEN RETURN NULL; END IF;
	RETURN array(SELECT substr(digits, place, 10) FROM generate_series(1, length(digits) - 9) place);
END $$;--> statement-breakpoint
CREATE TABLE "former_names" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_teams" (
	"user_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"left_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "former_teams_user_id_supplier_id_pk" PRIMARY KEY("user_id","supplier_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "named_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "former_names" ADD CONSTRAINT "former_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_teams" ADD CONSTRAINT "former_teams_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_teams" ADD CONSTRAINT "former_teams_supplier_id_suppliers_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."suppliers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_names_user_id_index" ON "former_names" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "address_line_mentions_index" ON "addresses" USING gin (numbers_in("line"::text)) WITH (fastupdate=false) WHERE numbers_in("addresses"."line"::text) is not null;--> statement-breakpoint
CREATE INDEX "address_landmark_mentions_index" ON "addresses" USING gin (numbers_in("landmark"::text)) WITH (fastupdate=false) WHERE numbers_in("addresses"."landmark"::text) is not null;--> statement-breakpoint
CREATE INDEX "audit_note_mentions_index" ON "audit_log" USING gin (numbers_in("note"::text)) WITH (fastupdate=false) WHERE numbers_in("audit_log"."note"::text) is not null;--> statement-breakpoint
CREATE INDEX "audit_details_mentions_index" ON "audit_log" USING gin (numbers_in("details"::text)) WITH (fastupdate=false) WHERE numbers_in("audit_log"."details"::text) is not null;--> statement-breakpoint
CREATE INDEX "message_mentions_index" ON "messages" USING gin (numbers_in("text"::text)) WITH (fastupdate=false) WHERE numbers_in("messages"."text"::text) is not null;--> statement-breakpoint
CREATE INDEX "cancel_reason_mentions_index" ON "orders" USING gin (numbers_in("cancel_reason"::text)) WITH (fastupdate=false) WHERE numbers_in("orders"."cancel_reason"::text) is not null;--> statement-breakpoint
CREATE INDEX "review_mentions_index" ON "ratings" USING gin (numbers_in("text"::text)) WITH (fastupdate=false) WHERE numbers_in("ratings"."text"::text) is not null;--> statement-breakpoint
CREATE INDEX "review_reply_mentions_index" ON "ratings" USING gin (numbers_in("reply"::text)) WITH (fastupdate=false) WHERE numbers_in("ratings"."reply"::text) is not null;--> statement-breakpoint
CREATE INDEX "moderation_reason_mentions_index" ON "ratings" USING gin (numbers_in("moderation_reason"::text)) WITH (fastupdate=false) WHERE numbers_in("ratings"."moderation_reason"::text) is not null;--> statement-breakpoint
CREATE INDEX "review_report_mentions_index" ON "review_reports" USING gin (numbers_in("reason"::text)) WITH (fastupdate=false) WHERE numbers_in("review_reports"."reason"::text) is not null;--> statement-breakpoint
CREATE INDEX "empties_terms_mentions_index" ON "suppliers" USING gin (numbers_in("empties_terms"::text)) WITH (fastupdate=false) WHERE numbers_in("suppliers"."empties_terms"::text) is not null;--> statement-breakpoint
CREATE INDEX "supplier_event_mentions_index" ON "supplier_events" USING gin (numbers_in("reason"::text)) WITH (fastupdate=false) WHERE numbers_in("supplier_events"."reason"::text) is not null;--> statement-breakpoint
-- Earlier releases kept no record of leaving, so it is read from the work that people left behind.
INSERT INTO former_teams (user_id, supplier_id, left_at)
SELECT work.user_id, work.supplier_id, max(work.at)
FROM (
	SELECT driver_id, supplier_id, placed_at FROM orders
	UNION ALL SELECT sender_id, supplier_id, at FROM messages JOIN orders ON orders.id = order_id WHERE party <> 'customer'
	UNION ALL SELECT code_entries.driver_id, supplier_id, at FROM code_entries JOIN orders ON orders.id = order_id
	UNION ALL SELECT replied_by, supplier_id, replied_at FROM ratings
) work (user_id, supplier_id, at)
JOIN users ON users.id = work.user_id AND users.supplier_id IS DISTINCT FROM work.supplier_id
GROUP BY 1, 2;
