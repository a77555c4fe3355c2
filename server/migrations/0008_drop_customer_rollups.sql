DROP TABLE "customer_rollups" CASCADE;--> statement-breakpoint
DROP TABLE "first_deliveries" CASCADE;