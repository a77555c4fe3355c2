ALTER TABLE "stores" ADD COLUMN "units" jsonb DEFAULT '{"distance":"km","weight":"kg","clock":"24h"}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "billing_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- Stores that already take orders are not asked to confirm their tax settings.
UPDATE "stores" SET "billing_confirmed" = true WHERE EXISTS (SELECT FROM "orders" WHERE "store_id" = "stores"."id");
