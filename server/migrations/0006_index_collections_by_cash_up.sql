DROP INDEX "cash_collections_by_rider";--> statement-breakpoint
CREATE INDEX "cash_collections_by_cash_up" ON "cash_collections" USING btree ("store_id","cash_up_id","rider_id","collected_at");