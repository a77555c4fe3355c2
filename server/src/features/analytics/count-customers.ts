import type { PeriodTotals } from '@grocer/core/analytics/api';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { customerDeliveries } from '../../db/tables/analytics';
import { isInBranches, type ReportScope } from './report-scope';

type CustomerCounts = Pick<PeriodTotals, 'customerCount' | 'repeatCustomerCount' | 'newCustomerCount'>;

export async function countCustomers(db: Db, scope: ReportScope): Promise<CustomerCounts> {
  // `width_bucket` counts the elements of a sorted array that are at most its first argument.
  const orderCountInRange = sql`width_bucket(${scope.to}::date, dates) - width_bucket(${scope.from}::date - 1, dates)`;
  const { rows } = await db.execute<CustomerCounts>(sql`
    with customer as (
      select min(dates[1]) as first_date,
        sum(${orderCountInRange}) filter (where ${isInBranches(customerDeliveries, scope)}) as order_count
      from ${customerDeliveries} where store_id = ${scope.storeId} group by customer_id
    )
    select count(*)::int as "customerCount",
      count(*) filter (where order_count >= 2)::int as "repeatCustomerCount",
      count(*) filter (where first_date >= ${scope.from})::int as "newCustomerCount"
    from customer where order_count > 0`);
  return one(rows);
}
