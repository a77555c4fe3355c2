import { sql } from 'drizzle-orm';
import { getLocalTime } from '../../calendar';
import {
  customerDeliveries,
  fulfilmentRollups,
  placementRollups,
  productRollups,
  type rollupQueue,
  salesRollups,
} from '../../db/tables/analytics';
import { orderItems, type OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';

export type RollupChange = Omit<typeof rollupQueue.$inferSelect, 'storeId' | 'id'> &
  Pick<
    OrderRow,
    | 'status'
    | 'branchId'
    | 'fulfilment'
    | 'customerId'
    | 'riderId'
    | 'createdAt'
    | 'slotEndsAt'
    | 'deliveredAt'
  >;

/** Adds `changes` to every rollup. An order's lines are read once, when it closes. */
export async function applyRollupChanges(
  tx: Tx,
  { storeId, timeZone }: { storeId: string; timeZone: string },
  changes: RollupChange[],
): Promise<void> {
  const records = changes.map(({ createdAt, deliveredAt, slotEndsAt, fulfilment, ...change }) => {
    const { date: placedDate, hour: placedHour } = getLocalTime(createdAt, timeZone);
    const deliveredDate = deliveredAt && getLocalTime(deliveredAt, timeZone).date;
    const isDelivery = fulfilment === 'delivery';
    const isOnTime = isDelivery && deliveredAt !== null && deliveredAt <= slotEndsAt;
    return { ...change, storeId, placedDate, placedHour, deliveredDate, isDelivery, isOnTime };
  });

  await tx.execute(sql`
    with change as (
      select * from json_to_recordset(${JSON.stringify(records)}) as record (
        "storeId" uuid, "orderId" uuid, "branchId" uuid, "customerId" uuid, status text, "isClosing" boolean,
        "revenueDelta" bigint, "refundedDelta" bigint, "placedDate" date, "placedHour" int, "deliveredDate" date,
        "riderId" uuid, "isDelivery" boolean, "isOnTime" boolean)
    ), delivery as (
      select * from change where "isClosing" and status = 'delivered'
    ), delivery_period as (
      select delivery.*, period, date_trunc(period, "deliveredDate"::timestamp)::date as start
      from delivery, (values ('day'), ('month')) as periods (period)
    ), placements as (
      insert into ${placementRollups} as existing (store_id, date, hour, branch_id, status, order_count)
      select "storeId", "placedDate", "placedHour", "branchId", status, count(*)
      from change where "isClosing" group by 1, 2, 3, 4, 5
      on conflict (store_id, date, hour, branch_id, status) do update
      set order_count = existing.order_count + excluded.order_count
    ), sales as (
      insert into ${salesRollups} as existing (store_id, date, branch_id, order_count, revenue, refunded)
      select "storeId", "deliveredDate", "branchId",
        count(*) filter (where "isClosing"), sum("revenueDelta"), sum("refundedDelta")
      from change where status = 'delivered' group by 1, 2, 3
      on conflict (store_id, date, branch_id) do update
      set order_count = existing.order_count + excluded.order_count,
        revenue = existing.revenue + excluded.revenue, refunded = existing.refunded + excluded.refunded
    ), fulfilment as (
      insert into ${fulfilmentRollups} as existing
        (store_id, date, branch_id, rider_id, delivery_count, on_time_count, line_count, full_line_count)
      select "storeId", "deliveredDate", "branchId", "riderId",
        count(*) filter (where "isDelivery"), count(*) filter (where "isOnTime"), sum(line_count), sum(full_line_count)
      from delivery, lateral (
        select count(*) as line_count,
          count(*) filter (where supplied_qty > 0 and not is_short and reduction_reason is null) as full_line_count
        from ${orderItems} where (store_id, order_id) = ("storeId", "orderId") and substitute_for_id is null) lines
      group by 1, 2, 3, 4
      on conflict (store_id, date, branch_id, rider_id) do update
      set delivery_count = existing.delivery_count + excluded.delivery_count,
        on_time_count = existing.on_time_count + excluded.on_time_count,
        line_count = existing.line_count + excluded.line_count,
        full_line_count = existing.full_line_count + excluded.full_line_count
    ), product_sales as (
      insert into ${productRollups} as existing (store_id, product_id, period, date, branch_id, qty, amount)
      select "storeId", item.product_id, period, start, "branchId", sum(item.supplied_qty),
        sum(round(item.total * item.supplied_qty / greatest(item.billed_qty, item.supplied_qty)))
      from delivery_period join ${orderItems} item on (item.store_id, item.order_id) = ("storeId", "orderId")
      where item.supplied_qty > 0 group by 1, 2, 3, 4, 5
      on conflict (store_id, product_id, period, date, branch_id) do update
      set qty = existing.qty + excluded.qty, amount = existing.amount + excluded.amount
    )
    insert into ${customerDeliveries} as existing (store_id, customer_id, branch_id, dates)
    select "storeId", "customerId", "branchId", array_agg("deliveredDate" order by "deliveredDate")
    from delivery where "customerId" is not null group by 1, 2, 3
    on conflict (store_id, customer_id, branch_id) do update
    set dates = array(select unnest(existing.dates || excluded.dates) order by 1)`);
}
