ALTER TABLE "orders" ADD COLUMN "written_off" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "is_write_off" boolean DEFAULT false NOT NULL;