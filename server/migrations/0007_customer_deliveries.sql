CREATE TABLE "customer_deliveries" (
	"store_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"dates" date[] NOT NULL,
	CONSTRAINT "customer_deliveries_store_id_customer_id_branch_id_pk" PRIMARY KEY("store_id","customer_id","branch_id")
);
--> statement-breakpoint
INSERT INTO "customer_deliveries"
SELECT "store_id", "customer_id", "branch_id", array_agg("date" ORDER BY "date")
FROM "customer_rollups", generate_series(1, "order_count") WHERE "period" = 'day' GROUP BY 1, 2, 3;
