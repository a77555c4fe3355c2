CREATE SCHEMA "order_numbers";
--> statement-breakpoint
CREATE TABLE "customer_deliveries" (
	"store_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"dates" date[] NOT NULL,
	CONSTRAINT "customer_deliveries_store_id_customer_id_branch_id_pk" PRIMARY KEY("store_id","customer_id","branch_id")
);
--> statement-breakpoint
CREATE TABLE "fulfilment_rollups" (
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"branch_id" uuid NOT NULL,
	"rider_id" uuid,
	"delivery_count" integer NOT NULL,
	"on_time_count" integer NOT NULL,
	"line_count" integer NOT NULL,
	"full_line_count" integer NOT NULL,
	CONSTRAINT "fulfilment_rollups_key" UNIQUE NULLS NOT DISTINCT("store_id","date","branch_id","rider_id")
);
--> statement-breakpoint
CREATE TABLE "placement_rollups" (
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"hour" integer NOT NULL,
	"branch_id" uuid NOT NULL,
	"status" text NOT NULL,
	"order_count" integer NOT NULL,
	CONSTRAINT "placement_rollups_pk" PRIMARY KEY("store_id","date","hour","branch_id","status")
);
--> statement-breakpoint
CREATE TABLE "product_rollups" (
	"store_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"period" text NOT NULL,
	"date" date NOT NULL,
	"branch_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "product_rollups_pk" PRIMARY KEY("store_id","product_id","period","date","branch_id")
);
--> statement-breakpoint
CREATE TABLE "rollup_queue" (
	"store_id" uuid NOT NULL,
	"id" bigserial NOT NULL,
	"order_id" uuid NOT NULL,
	"is_closing" boolean NOT NULL,
	"revenue_delta" bigint NOT NULL,
	"refunded_delta" bigint NOT NULL,
	CONSTRAINT "rollup_queue_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "rollup_states" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales_rollups" (
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"branch_id" uuid NOT NULL,
	"order_count" integer NOT NULL,
	"revenue" bigint NOT NULL,
	"refunded" bigint NOT NULL,
	CONSTRAINT "sales_rollups_store_id_date_branch_id_pk" PRIMARY KEY("store_id","date","branch_id")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"event" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audit_events_store_id_at_id_pk" PRIMARY KEY("store_id","at","id")
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"store_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"old_price" bigint NOT NULL,
	"new_price" bigint NOT NULL,
	"source" text NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_changes_store_id_product_id_id_pk" PRIMARY KEY("store_id","product_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "product_barcodes" (
	"store_id" uuid NOT NULL,
	"code" text NOT NULL,
	"product_id" uuid NOT NULL,
	CONSTRAINT "product_barcodes_store_id_code_pk" PRIMARY KEY("store_id","code")
);
--> statement-breakpoint
CREATE TABLE "card_charges" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"order_id" uuid,
	"is_increase" boolean DEFAULT false NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"description" text NOT NULL,
	"return_to" text DEFAULT 'web' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"capture_amount" bigint DEFAULT 0 NOT NULL,
	"cancel_requested" boolean DEFAULT false NOT NULL,
	"gateway_charge_id" text,
	"gateway_payment_id" text,
	"disputes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"wallet_shortfall" bigint DEFAULT 0 NOT NULL,
	"payment_url" text,
	"pay_by" timestamp (3) with time zone NOT NULL,
	"hold_expires_at" timestamp (3) with time zone,
	"next_sync_at" timestamp (3) with time zone,
	CONSTRAINT "card_charges_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "card_charges_status" CHECK ("card_charges"."status" in ('pending', 'held', 'captured', 'cancelled')),
	CONSTRAINT "card_charges_capture_amount" CHECK ("card_charges"."capture_amount" between 0 and "card_charges"."amount")
);
--> statement-breakpoint
CREATE TABLE "card_refunds" (
	"store_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"external_id" text,
	"amount" bigint NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_refunds_store_id_charge_id_id_pk" PRIMARY KEY("store_id","charge_id","id"),
	CONSTRAINT "card_refunds_status" CHECK ("card_refunds"."status" in ('requested', 'pending', 'succeeded', 'failed')),
	CONSTRAINT "card_refunds_amount" CHECK ("card_refunds"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "gateway_accounts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"is_live" boolean NOT NULL,
	"webhook_id" text NOT NULL,
	"encrypted_credentials" text,
	"connected_at" timestamp (3) with time zone NOT NULL,
	"disconnected_at" timestamp (3) with time zone,
	"reconciled_at" timestamp (3) with time zone,
	CONSTRAINT "gateway_accounts_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_collections" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"due" bigint NOT NULL,
	"amount" bigint NOT NULL,
	"collected_at" timestamp (3) with time zone NOT NULL,
	"cash_up_id" uuid,
	CONSTRAINT "cash_collections_store_id_order_id_pk" PRIMARY KEY("store_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "cash_ups" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"float" bigint NOT NULL,
	"collected" bigint NOT NULL,
	"counted" bigint NOT NULL,
	"note" text NOT NULL,
	"counted_by_id" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cash_ups_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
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
CREATE TABLE "rider_floats" (
	"store_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "rider_floats_store_id_rider_id_pk" PRIMARY KEY("store_id","rider_id"),
	CONSTRAINT "rider_floats_amount" CHECK ("rider_floats"."amount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "bundle_items" (
	"store_id" uuid NOT NULL,
	"bundle_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	CONSTRAINT "bundle_items_store_id_bundle_id_product_id_pk" PRIMARY KEY("store_id","bundle_id","product_id"),
	CONSTRAINT "bundle_items_qty" CHECK ("bundle_items"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"icon" text DEFAULT 'basket' NOT NULL,
	"sort" integer NOT NULL,
	"writer" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "categories_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "product_types" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"base_kind" text NOT NULL,
	"sell_by_weight" boolean DEFAULT false NOT NULL,
	"sort" integer DEFAULT 0 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "product_types_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "product_types_kind" CHECK ("product_types"."base_kind" in ('grocery', 'produce', 'essential', 'packaged', 'bundle'))
);
--> statement-breakpoint
CREATE TABLE "products" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type_id" uuid NOT NULL,
	"category_id" uuid,
	"name" text NOT NULL,
	"sku" text NOT NULL,
	"price" bigint NOT NULL,
	"tax_rate" numeric(6, 3),
	"unit" text NOT NULL,
	"step" numeric(15, 3) DEFAULT 0.25 NOT NULL,
	"low_stock" numeric(15, 3) DEFAULT 0 NOT NULL,
	"images" text[] DEFAULT '{}' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"brand" text DEFAULT '' NOT NULL,
	"pack_size" jsonb,
	"allergens" text[] DEFAULT '{}' NOT NULL,
	"cost" bigint,
	"shelf" text DEFAULT '' NOT NULL,
	"barcodes" text[] DEFAULT '{}' NOT NULL,
	"sort_name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"writer" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "products_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "products_price" CHECK ("products"."price" > 0)
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid,
	"start_date" date NOT NULL,
	"start_time" text,
	"end_date" date NOT NULL,
	"end_time" text,
	"reason" text NOT NULL,
	CONSTRAINT "closures_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "closures_dates" CHECK ("closures"."start_date" <= "closures"."end_date")
);
--> statement-breakpoint
CREATE TABLE "slot_bookings" (
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot_id" uuid NOT NULL,
	"booked" integer NOT NULL,
	"date_capacity" integer,
	CONSTRAINT "slot_bookings_store_id_date_slot_id_pk" PRIMARY KEY("store_id","date","slot_id"),
	CONSTRAINT "slot_bookings_booked" CHECK ("slot_bookings"."booked" >= 0)
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"capacity" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "slots_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "slots_shape" CHECK ("slots"."weekday" between 0 and 6 and "slots"."start" < "slots"."end" and "slots"."capacity" > 0)
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"polygon" jsonb NOT NULL,
	"polygon_hash" text NOT NULL,
	"vertex_count" integer NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL,
	"fee" bigint NOT NULL,
	"min_order" bigint NOT NULL,
	"free_above" bigint,
	"active" boolean DEFAULT true NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "zones_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "zones_amounts" CHECK ("zones"."fee" >= 0 and "zones"."min_order" >= 0)
);
--> statement-breakpoint
CREATE TABLE "proof_photos" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "proof_photos_store_id_order_id_pk" PRIMARY KEY("store_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "refused_items" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"reason" text NOT NULL,
	"refused_at" timestamp (3) with time zone NOT NULL,
	"outcome" text,
	CONSTRAINT "refused_items_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "refused_items_qty" CHECK ("refused_items"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "images" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"small" "bytea" NOT NULL,
	"large" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "images_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "catalog_imports" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"state" text NOT NULL,
	"settings" jsonb NOT NULL,
	"layout" jsonb NOT NULL,
	"counts" jsonb NOT NULL,
	"sample_changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fetch_images" boolean DEFAULT false NOT NULL,
	"pending_image_count" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "catalog_imports_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "catalog_imports_state" CHECK ("catalog_imports"."state" in ('needs_input', 'ready', 'running', 'done', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"store_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"batch_index" integer NOT NULL,
	"gzipped_rows" "bytea" NOT NULL,
	CONSTRAINT "import_batches_store_id_import_id_batch_index_pk" PRIMARY KEY("store_id","import_id","batch_index")
);
--> statement-breakpoint
CREATE TABLE "import_files" (
	"store_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"gzipped_bytes" "bytea" NOT NULL,
	CONSTRAINT "import_files_store_id_import_id_pk" PRIMARY KEY("store_id","import_id")
);
--> statement-breakpoint
CREATE TABLE "import_problems" (
	"store_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"row" integer NOT NULL,
	"id" uuid NOT NULL,
	"is_skipped" boolean NOT NULL,
	"reason" text NOT NULL,
	"message" text NOT NULL,
	"cells" jsonb NOT NULL,
	CONSTRAINT "import_problems_store_id_import_id_row_id_pk" PRIMARY KEY("store_id","import_id","row","id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"endpoint" text NOT NULL,
	"keys" jsonb NOT NULL,
	CONSTRAINT "device_tokens_store_id_user_id_session_id_pk" PRIMARY KEY("store_id","user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "seen_orders" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	CONSTRAINT "seen_orders_store_id_order_id_pk" PRIMARY KEY("store_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "discount_code_uses" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"code_id" uuid NOT NULL,
	"customer_id" uuid,
	CONSTRAINT "discount_code_uses_store_id_order_id_pk" PRIMARY KEY("store_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "discount_codes" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"deal" jsonb NOT NULL,
	"min_subtotal" bigint,
	"max_uses" integer,
	"max_uses_per_customer" integer,
	"use_count" integer DEFAULT 0 NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "discount_codes_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "discount_codes_code" UNIQUE("store_id","code"),
	CONSTRAINT "discount_codes_use_count" CHECK ("discount_codes"."use_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"deal" jsonb NOT NULL,
	"selection" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "offers_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"rider_id" uuid,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"notified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "order_events_store_id_order_id_id_pk" PRIMARY KEY("store_id","order_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"sell_by_weight" boolean NOT NULL,
	"image" text,
	"category_icon" text,
	"price" bigint NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"supplied_qty" numeric(15, 3) NOT NULL,
	"picked_qty" numeric(15, 3),
	"is_short" boolean DEFAULT false NOT NULL,
	"write_offs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reduction_reason" text,
	"allow_substitute" boolean DEFAULT true NOT NULL,
	"picker_note" text DEFAULT '' NOT NULL,
	"substitute_for_id" uuid,
	"new_allergens" text[] DEFAULT '{}' NOT NULL,
	"billed_qty" numeric(15, 3) NOT NULL,
	"amount" bigint NOT NULL,
	"max_amount" bigint NOT NULL,
	"discounts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"savings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"tax_rate" numeric(6, 3) NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"estimated_total" bigint NOT NULL,
	"components" jsonb NOT NULL,
	CONSTRAINT "order_items_store_id_order_id_id_pk" PRIMARY KEY("store_id","order_id","id"),
	CONSTRAINT "order_items_qty" CHECK ("order_items"."qty" > 0 and "order_items"."supplied_qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"fulfilment" text DEFAULT 'delivery' NOT NULL,
	"branch_id" uuid NOT NULL,
	"zone_id" uuid,
	"customer_id" uuid,
	"rider_id" uuid,
	"rider_name" text,
	"picker_id" uuid,
	"picker_name" text,
	"crate_number" integer,
	"bag_count" integer,
	"subtotal" bigint NOT NULL,
	"savings" jsonb NOT NULL,
	"discount_code" text,
	"fee" bigint NOT NULL,
	"surcharges" jsonb NOT NULL,
	"fee_tax_rate" numeric(6, 3) NOT NULL,
	"prices_include_tax" boolean NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"estimated_total" bigint NOT NULL,
	"max_total" bigint NOT NULL,
	"held" bigint DEFAULT 0 NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"repaid" bigint DEFAULT 0 NOT NULL,
	"charged_back" bigint DEFAULT 0 NOT NULL,
	"refunded" bigint DEFAULT 0 NOT NULL,
	"written_off" bigint DEFAULT 0 NOT NULL,
	"pending_refunds" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"due" bigint NOT NULL,
	"to_repay" bigint DEFAULT 0 NOT NULL,
	"receipt_number" integer,
	"payment_method_id" uuid NOT NULL,
	"payment_kind" text NOT NULL,
	"payment_label" text NOT NULL,
	"payment_state" text NOT NULL,
	"slot_id" uuid NOT NULL,
	"slot_date" date NOT NULL,
	"slot_start" text NOT NULL,
	"slot_end" text NOT NULL,
	"slot_starts_at" timestamp (3) with time zone NOT NULL,
	"slot_ends_at" timestamp (3) with time zone NOT NULL,
	"contact_name" text NOT NULL,
	"phone" text NOT NULL,
	"address" text,
	"door_note" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"minimum_age" integer,
	"failed_attempt_reason" text,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "orders_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "orders_number" UNIQUE("store_id","number"),
	CONSTRAINT "orders_status" CHECK ("orders"."status" in ('new', 'preparing', 'ready', 'out', 'delivered', 'cancelled', 'returned')),
	CONSTRAINT "orders_destination" CHECK (case "orders"."fulfilment"
        when 'delivery' then num_nulls("orders"."zone_id", "orders"."address", "orders"."lat", "orders"."lng") = 0
          or "orders"."status" in ('delivered', 'cancelled', 'returned')
        when 'collection' then num_nonnulls("orders"."zone_id", "orders"."address", "orders"."lat", "orders"."lng", "orders"."rider_id") = 0
        else false end),
	CONSTRAINT "orders_account" CHECK ("orders"."customer_id" is not null or "orders"."payment_kind" in ('cod', 'custom')),
	CONSTRAINT "orders_payment_state" CHECK ("orders"."payment_state" in ('pending', 'paid', 'cod_due', 'collected', 'refunded', 'failed')),
	CONSTRAINT "orders_total" CHECK ("orders"."total" = "orders"."subtotal" + "orders"."fee" + case when "orders"."prices_include_tax" then 0 else "orders"."tax" end),
	CONSTRAINT "orders_failed_attempt" CHECK ("orders"."failed_attempt_reason" is null or "orders"."status" = 'out' and "orders"."rider_id" is null),
	CONSTRAINT "orders_max_total" CHECK ("orders"."total" <= "orders"."max_total"),
	CONSTRAINT "orders_refunded" CHECK ("orders"."refunded" between 0 and "orders"."total")
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"enabled" boolean NOT NULL,
	"gateway_failing" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "payment_methods_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "payment_methods_kind" CHECK ("payment_methods"."kind" in ('card', 'cod', 'wallet', 'custom'))
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"payment_kind" text NOT NULL,
	"payment_label" text NOT NULL,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_store_id_order_id_id_pk" PRIMARY KEY("store_id","order_id","id"),
	CONSTRAINT "ledger_entries_kind" CHECK ("ledger_entries"."kind" in ('held', 'released', 'captured', 'collected', 'refunded', 'capture_failed', 'refund_failed', 'charged_back', 'chargeback_reversed')),
	CONSTRAINT "ledger_entries_amount" CHECK ("ledger_entries"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "scale_label_layouts" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"layout" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipt_counters" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"receipt_count" integer DEFAULT 0 NOT NULL,
	"credit_note_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"number" integer NOT NULL,
	"reason" text NOT NULL,
	"is_write_off" boolean DEFAULT false NOT NULL,
	"seller_details" text NOT NULL,
	"payment_label" text NOT NULL,
	"total" bigint NOT NULL,
	"tax_totals" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"issued_by" uuid,
	"notified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "receipts_store_id_order_id_id_pk" PRIMARY KEY("store_id","order_id","id"),
	CONSTRAINT "receipts_number" UNIQUE("store_id","kind","number"),
	CONSTRAINT "receipts_kind" CHECK ("receipts"."kind" in ('receipt', 'credit_note'))
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"conditions" jsonb NOT NULL,
	"effect" jsonb NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "rules_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"store_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"location" jsonb,
	"past_doors" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "runs_store_id_rider_id_pk" PRIMARY KEY("store_id","rider_id")
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"sequence" integer,
	"seen_at" timestamp (3) with time zone,
	CONSTRAINT "stops_store_id_order_id_pk" PRIMARY KEY("store_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "search_misses" (
	"store_id" uuid NOT NULL,
	"query" text NOT NULL,
	"search_count" integer NOT NULL,
	"last_searched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "search_misses_store_id_query_pk" PRIMARY KEY("store_id","query")
);
--> statement-breakpoint
CREATE TABLE "search_synonyms" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"groups" jsonb NOT NULL,
	"writer" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"load_limit" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "shifts_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "shifts_load_limit" CHECK ("shifts"."load_limit" > 0)
);
--> statement-breakpoint
CREATE TABLE "carts" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"items" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "carts_store_id_user_id_pk" PRIMARY KEY("store_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_store_id_user_id_product_id_pk" PRIMARY KEY("store_id","user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "saved_addresses" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"door_note" text DEFAULT '' NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_addresses_store_id_user_id_id_pk" PRIMARY KEY("store_id","user_id","id"),
	CONSTRAINT "saved_addresses_address" UNIQUE("store_id","user_id","address")
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"store_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"stock" numeric(15, 3) NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "stock_levels_store_id_branch_id_product_id_pk" PRIMARY KEY("store_id","branch_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "stock_lots" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"use_by" date NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	CONSTRAINT "stock_lots_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "stock_lots_product_date" UNIQUE("store_id","branch_id","product_id","use_by"),
	CONSTRAINT "stock_lots_qty" CHECK ("stock_lots"."qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"store_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"delta" numeric(15, 3) NOT NULL,
	"stock_after" numeric(15, 3) NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"order_id" uuid,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"cost" bigint,
	CONSTRAINT "stock_moves_store_id_branch_id_product_id_version_pk" PRIMARY KEY("store_id","branch_id","product_id","version"),
	CONSTRAINT "stock_moves_reason" CHECK ("stock_moves"."reason" in ('sale', 'restock', 'waste', 'correction', 'cancel', 'count', 'transfer'))
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"open" boolean DEFAULT true NOT NULL,
	"offers_collection" boolean DEFAULT false NOT NULL,
	CONSTRAINT "branches_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "store_policies" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"terms" text DEFAULT '' NOT NULL,
	"privacy_notice" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"units" jsonb DEFAULT '{"distance":"km","weight":"kg","clock":"24h"}'::jsonb NOT NULL,
	"logo_url" text,
	"primary_color" text NOT NULL,
	"layout" jsonb NOT NULL,
	"billing" jsonb DEFAULT '{"pricesIncludeTax":true,"defaultTaxRate":0,"feeTaxRate":0,"weightMargin":15,"sellerDetails":""}'::jsonb NOT NULL,
	"billing_confirmed" boolean DEFAULT false NOT NULL,
	"pricing_revision" uuid,
	"catalog_revision" integer DEFAULT 0 NOT NULL,
	"staff_refund_limit" bigint,
	"workflow_skip_ready" boolean DEFAULT false NOT NULL,
	"delivery_proof" text DEFAULT 'none' NOT NULL,
	"cut_off_minutes" integer DEFAULT 30 NOT NULL,
	"booking_days_ahead" integer DEFAULT 7 NOT NULL,
	"riding_speed_kmh" integer DEFAULT 15 NOT NULL,
	"stop_minutes" integer DEFAULT 4 NOT NULL,
	"contact_phone" text DEFAULT '' NOT NULL,
	"contact_email" text DEFAULT '' NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stores_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"caller_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_caller_id_key_pk" PRIMARY KEY("caller_id","key")
);
--> statement-breakpoint
CREATE TABLE "live_events" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "live_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"writer" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"events" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "live_events_writer_id_pk" PRIMARY KEY("writer","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "invitations_storeId_email_unique" UNIQUE("store_id","email")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"blocked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "memberships_store_id_user_id_pk" PRIMARY KEY("store_id","user_id"),
	CONSTRAINT "memberships_role" CHECK ("memberships"."role" in ('owner', 'staff', 'rider', 'customer')),
	CONSTRAINT "memberships_blocked" CHECK (not ("memberships"."blocked" and "memberships"."active"))
);
--> statement-breakpoint
CREATE TABLE "till_keys" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "till_keys_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "till_keys_secret" UNIQUE("store_id","secret_hash")
);
--> statement-breakpoint
CREATE TABLE "wallet_entries" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"order_id" uuid,
	"note" text NOT NULL,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_entries_store_id_user_id_id_pk" PRIMARY KEY("store_id","user_id","id"),
	CONSTRAINT "wallet_entries_kind" CHECK ("wallet_entries"."kind" in ('topup', 'spend', 'refund', 'withdrawal', 'reversal', 'shortfall'))
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"balance" bigint NOT NULL,
	CONSTRAINT "wallets_store_id_user_id_pk" PRIMARY KEY("store_id","user_id"),
	CONSTRAINT "wallets_balance" CHECK ("wallets"."balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "rollup_states" ADD CONSTRAINT "rollup_states_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_barcodes" ADD CONSTRAINT "product_barcodes_product" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_charges" ADD CONSTRAINT "card_charges_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_charges" ADD CONSTRAINT "card_charges_member" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_charges" ADD CONSTRAINT "card_charges_account" FOREIGN KEY ("store_id","account_id") REFERENCES "public"."gateway_accounts"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_refunds" ADD CONSTRAINT "card_refunds_charge" FOREIGN KEY ("store_id","charge_id") REFERENCES "public"."card_charges"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gateway_accounts" ADD CONSTRAINT "gateway_accounts_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_cash_up" FOREIGN KEY ("store_id","cash_up_id") REFERENCES "public"."cash_ups"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_ups" ADD CONSTRAINT "cash_ups_rider" FOREIGN KEY ("store_id","rider_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_cash_entries" ADD CONSTRAINT "counter_cash_entries_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_cash_entries" ADD CONSTRAINT "counter_cash_entries_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rider_floats" ADD CONSTRAINT "rider_floats_rider" FOREIGN KEY ("store_id","rider_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bundle_items" ADD CONSTRAINT "bundle_items_bundle" FOREIGN KEY ("store_id","bundle_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bundle_items" ADD CONSTRAINT "bundle_items_product" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_types" ADD CONSTRAINT "product_types_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_type" FOREIGN KEY ("store_id","type_id") REFERENCES "public"."product_types"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category" FOREIGN KEY ("store_id","category_id") REFERENCES "public"."categories"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_bookings" ADD CONSTRAINT "slot_bookings_slot" FOREIGN KEY ("store_id","slot_id") REFERENCES "public"."slots"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proof_photos" ADD CONSTRAINT "proof_photos_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_items" ADD CONSTRAINT "refused_items_item" FOREIGN KEY ("store_id","order_id","item_id") REFERENCES "public"."order_items"("store_id","order_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_imports" ADD CONSTRAINT "catalog_imports_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_import" FOREIGN KEY ("store_id","import_id") REFERENCES "public"."catalog_imports"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_import" FOREIGN KEY ("store_id","import_id") REFERENCES "public"."catalog_imports"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_problems" ADD CONSTRAINT "import_problems_import" FOREIGN KEY ("store_id","import_id") REFERENCES "public"."catalog_imports"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_membership" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_code_uses" ADD CONSTRAINT "discount_code_uses_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_code_uses" ADD CONSTRAINT "discount_code_uses_code" FOREIGN KEY ("store_id","code_id") REFERENCES "public"."discount_codes"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_codes" ADD CONSTRAINT "discount_codes_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_product" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_zone" FOREIGN KEY ("store_id","zone_id") REFERENCES "public"."zones"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_slot" FOREIGN KEY ("store_id","slot_id") REFERENCES "public"."slots"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_rider" FOREIGN KEY ("store_id","rider_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_picker" FOREIGN KEY ("store_id","picker_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_payment_method" FOREIGN KEY ("store_id","payment_method_id") REFERENCES "public"."payment_methods"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scale_label_layouts" ADD CONSTRAINT "scale_label_layouts_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_counters" ADD CONSTRAINT "receipt_counters_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_rider" FOREIGN KEY ("store_id","rider_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_order" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_misses" ADD CONSTRAINT "search_misses_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_synonyms" ADD CONSTRAINT "search_synonyms_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_rider" FOREIGN KEY ("store_id","rider_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carts" ADD CONSTRAINT "carts_member" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_member" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_product" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_addresses" ADD CONSTRAINT "saved_addresses_member" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_product" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_lots" ADD CONSTRAINT "stock_lots_level" FOREIGN KEY ("store_id","branch_id","product_id") REFERENCES "public"."stock_levels"("store_id","branch_id","product_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_policies" ADD CONSTRAINT "store_policies_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "till_keys" ADD CONSTRAINT "till_keys_branch" FOREIGN KEY ("store_id","branch_id") REFERENCES "public"."branches"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_entries" ADD CONSTRAINT "wallet_entries_wallet" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."wallets"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_member" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."memberships"("store_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "product_rollups_by_amount" ON "product_rollups" USING btree ("store_id","period","date","branch_id","amount");--> statement-breakpoint
CREATE INDEX "audit_events_by_email" ON "audit_events" USING btree (("event" ->> 'email'));--> statement-breakpoint
CREATE INDEX "price_changes_by_time" ON "price_changes" USING btree ("store_id","at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_challenges_email_index" ON "sign_in_challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_to_erase" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null and "users"."erased_at" is null;--> statement-breakpoint
CREATE INDEX "product_barcodes_store_id_product_id_index" ON "product_barcodes" USING btree ("store_id","product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "card_charges_one_per_order" ON "card_charges" USING btree ("store_id","order_id") WHERE "card_charges"."is_current";--> statement-breakpoint
CREATE INDEX "card_charges_by_account" ON "card_charges" USING btree ("store_id","account_id","id");--> statement-breakpoint
CREATE INDEX "card_charges_by_payment" ON "card_charges" USING btree ("store_id","gateway_payment_id") WHERE "card_charges"."gateway_payment_id" is not null;--> statement-breakpoint
CREATE INDEX "card_charges_to_sync" ON "card_charges" USING btree ("next_sync_at") WHERE "card_charges"."next_sync_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "gateway_accounts_one_connected" ON "gateway_accounts" USING btree ("store_id") WHERE "gateway_accounts"."disconnected_at" is null;--> statement-breakpoint
CREATE INDEX "gateway_accounts_to_erase" ON "gateway_accounts" USING btree ("disconnected_at") WHERE "gateway_accounts"."encrypted_credentials" is not null;--> statement-breakpoint
CREATE INDEX "cash_collections_by_cash_up" ON "cash_collections" USING btree ("store_id","cash_up_id","rider_id","collected_at");--> statement-breakpoint
CREATE INDEX "bundle_items_store_id_product_id_index" ON "bundle_items" USING btree ("store_id","product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "categories_name" ON "categories" USING btree ("store_id",lower("name"));--> statement-breakpoint
CREATE INDEX "categories_by_writer" ON "categories" USING btree ("store_id","writer");--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku" ON "products" USING btree ("store_id",lower("sku")) WHERE not "products"."archived";--> statement-breakpoint
CREATE INDEX "products_by_name" ON "products" USING btree ("store_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_by_category" ON "products" USING btree ("store_id","category_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_by_type" ON "products" USING btree ("store_id","type_id");--> statement-breakpoint
CREATE INDEX "products_by_price" ON "products" USING btree ("store_id","price","id");--> statement-breakpoint
CREATE INDEX "products_by_writer" ON "products" USING btree ("store_id","writer");--> statement-breakpoint
CREATE INDEX "closures_by_end_date" ON "closures" USING btree ("store_id","end_date");--> statement-breakpoint
CREATE UNIQUE INDEX "slots_times" ON "slots" USING btree ("store_id","branch_id","weekday","start","end") WHERE not "slots"."archived";--> statement-breakpoint
CREATE INDEX "proof_photos_by_time" ON "proof_photos" USING btree ("taken_at");--> statement-breakpoint
CREATE INDEX "refused_items_by_order" ON "refused_items" USING btree ("store_id","order_id");--> statement-breakpoint
CREATE INDEX "refused_items_pending" ON "refused_items" USING btree ("store_id","branch_id") WHERE "refused_items"."outcome" is null;--> statement-breakpoint
CREATE INDEX "images_by_expiry" ON "images" USING btree ("expires_at") WHERE "images"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "catalog_imports_by_age" ON "catalog_imports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "device_tokens_endpoint_index" ON "device_tokens" USING hash ("endpoint");--> statement-breakpoint
CREATE INDEX "discount_code_uses_by_customer" ON "discount_code_uses" USING btree ("store_id","code_id","customer_id");--> statement-breakpoint
CREATE INDEX "offers_by_end" ON "offers" USING btree ("store_id","end_date");--> statement-breakpoint
CREATE INDEX "order_events_unnotified" ON "order_events" USING btree ("id") WHERE not "order_events"."notified";--> statement-breakpoint
CREATE INDEX "order_events_by_rider" ON "order_events" USING btree ("store_id","rider_id") WHERE "order_events"."rider_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "order_items_substitute" ON "order_items" USING btree ("store_id","order_id","substitute_for_id") WHERE "order_items"."substitute_for_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("store_id","status","number");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("store_id","customer_id","number");--> statement-breakpoint
CREATE INDEX "orders_by_rider" ON "orders" USING btree ("store_id","rider_id","number") WHERE "orders"."rider_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_crate" ON "orders" USING btree ("store_id","picker_id","crate_number") WHERE "orders"."status" = 'preparing' and "orders"."crate_number" is not null;--> statement-breakpoint
CREATE INDEX "orders_closed_by_contact_name" ON "orders" USING gin ("contact_name" gin_trgm_ops) WHERE "orders"."status" in ('delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE INDEX "orders_closed_by_placement" ON "orders" USING btree ("store_id","created_at") WHERE "orders"."status" in ('delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE INDEX "orders_closed_by_picker" ON "orders" USING btree ("store_id","picker_id") WHERE "orders"."status" in ('delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE INDEX "orders_by_day" ON "orders" USING btree ("store_id","slot_date");--> statement-breakpoint
CREATE INDEX "orders_by_delivery" ON "orders" USING btree ("store_id","delivered_at") WHERE "orders"."delivered_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_unsettled" ON "orders" USING btree ("store_id","number") WHERE ("orders"."to_repay" > 0 and "orders"."payment_kind" <> 'wallet' or "orders"."due" > 0 and "orders"."status" = 'delivered');--> statement-breakpoint
CREATE UNIQUE INDEX "payment_methods_label" ON "payment_methods" USING btree ("store_id",lower("label")) WHERE not "payment_methods"."archived";--> statement-breakpoint
CREATE INDEX "payment_methods_failing" ON "payment_methods" USING btree ("store_id") WHERE "payment_methods"."gateway_failing";--> statement-breakpoint
CREATE INDEX "ledger_entries_by_time" ON "ledger_entries" USING btree ("store_id","at");--> statement-breakpoint
CREATE INDEX "ledger_entries_repayments" ON "ledger_entries" USING btree ("store_id","at") WHERE ("ledger_entries"."kind" = 'refunded' and "ledger_entries"."payment_kind" in ('cod', 'custom'));--> statement-breakpoint
CREATE INDEX "receipts_by_time" ON "receipts" USING btree ("store_id","issued_at");--> statement-breakpoint
CREATE INDEX "receipts_credit_notes" ON "receipts" USING btree ("store_id","issued_at") WHERE "receipts"."kind" = 'credit_note';--> statement-breakpoint
CREATE INDEX "receipts_unnotified" ON "receipts" USING btree ("id") WHERE not "receipts"."notified";--> statement-breakpoint
CREATE INDEX "runs_by_session" ON "runs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "stops_by_rider" ON "stops" USING btree ("store_id","rider_id");--> statement-breakpoint
CREATE INDEX "search_misses_last_searched_at_index" ON "search_misses" USING btree ("last_searched_at");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_open" ON "shifts" USING btree ("store_id","rider_id") WHERE "shifts"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "shifts_by_rider" ON "shifts" USING btree ("store_id","rider_id","started_at");--> statement-breakpoint
CREATE INDEX "favourites_by_product" ON "favourites" USING btree ("store_id","product_id");--> statement-breakpoint
CREATE INDEX "stock_lots_by_date" ON "stock_lots" USING btree ("store_id","branch_id","use_by","id");--> statement-breakpoint
CREATE INDEX "stock_moves_waste" ON "stock_moves" USING btree ("store_id","at") WHERE "stock_moves"."reason" = 'waste';--> statement-breakpoint
CREATE INDEX "stock_moves_manual" ON "stock_moves" USING btree ("store_id","at") WHERE ("stock_moves"."user_id" is not null and "stock_moves"."reason" not in ('sale', 'cancel'));--> statement-breakpoint
CREATE INDEX "stock_moves_return_notes" ON "stock_moves" USING btree ("store_id","order_id") WHERE ("stock_moves"."note" <> '' and "stock_moves"."order_id" is not null and "stock_moves"."reason" in ('cancel', 'waste'));--> statement-breakpoint
CREATE UNIQUE INDEX "branches_name" ON "branches" USING btree ("store_id",lower("name"));--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_index" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_store_id_role_index" ON "memberships" USING btree ("store_id","role");--> statement-breakpoint
CREATE INDEX "wallet_entries_by_time" ON "wallet_entries" USING btree ("store_id","at");--> statement-breakpoint
CREATE INDEX "wallet_entries_manual" ON "wallet_entries" USING btree ("store_id","at") WHERE ("wallet_entries"."kind" in ('topup', 'withdrawal') and "wallet_entries"."created_by" is not null);