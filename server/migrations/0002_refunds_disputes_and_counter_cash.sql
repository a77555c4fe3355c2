CREATE TABLE "counter_cash_entries" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"order_id" uuid,
	"amount" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "counter_cash_entries_store_id_at_id_pk" PRIMARY KEY("store_id","at","id")
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" DROP CONSTRAINT "ledger_entries_kind";--> statement-breakpoint
ALTER TABLE "wallet_entries" DROP CONSTRAINT "wallet_entries_kind";--> statement-breakpoint
ALTER TABLE "card_charges" ADD COLUMN "gateway_payment_id" text;--> statement-breakpoint
ALTER TABLE "card_charges" ADD COLUMN "disputes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "card_charges" ADD COLUMN "wallet_shortfall" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "card_refunds" ADD COLUMN "external_id" text;--> statement-breakpoint
ALTER TABLE "gateway_accounts" ADD COLUMN "reconciled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "charged_back" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "pending_refunds" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "counter_cash_entries" ADD CONSTRAINT "counter_cash_entries_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_cash_entries" ADD CONSTRAINT "counter_cash_entries_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "card_charges_by_payment" ON "card_charges" USING btree ("store_id","gateway_payment_id") WHERE "card_charges"."gateway_payment_id" is not null;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_kind" CHECK ("ledger_entries"."kind" in ('held', 'released', 'captured', 'collected', 'refunded', 'capture_failed', 'refund_failed', 'charged_back', 'chargeback_reversed'));--> statement-breakpoint
ALTER TABLE "wallet_entries" ADD CONSTRAINT "wallet_entries_kind" CHECK ("wallet_entries"."kind" in ('topup', 'spend', 'refund', 'withdrawal', 'reversal', 'shortfall'));