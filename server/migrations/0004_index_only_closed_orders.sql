DROP INDEX "orders_by_contact_name";--> statement-breakpoint
CREATE INDEX "orders_closed_by_contact_name" ON "orders" USING gin ("contact_name" gin_trgm_ops) WHERE "orders"."status" in ('delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE INDEX "orders_closed_by_placement" ON "orders" USING btree ("store_id","created_at") WHERE "orders"."status" in ('delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE INDEX "orders_closed_by_picker" ON "orders" USING btree ("store_id","picker_id") WHERE "orders"."status" in ('delivered', 'cancelled', 'returned');