DROP INDEX "orders_open_index";--> statement-breakpoint
DROP INDEX "orders_open_by_customer_index";--> statement-breakpoint
CREATE INDEX "orders_open_of_customer_index" ON "orders" USING btree ("customer_id","number") WHERE "orders"."closed_at" is null and "orders"."customer_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_open_of_supplier_index" ON "orders" USING btree ("supplier_id","number") WHERE "orders"."closed_at" is null and "orders"."supplier_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_open_of_driver_index" ON "orders" USING btree ("driver_id","number") WHERE "orders"."closed_at" is null and "orders"."driver_id" is not null;