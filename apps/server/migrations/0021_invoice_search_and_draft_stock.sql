DROP INDEX "orders_supplier_id_invoice_number_index";--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "draft_stock" integer;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_invoice_number_supplier_id_index" ON "orders" USING btree ("invoice_number","supplier_id") WHERE "orders"."invoice_number" is not null;