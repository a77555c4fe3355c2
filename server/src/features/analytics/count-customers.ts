import type { PeriodTotals } from '@grocer/core/analytics/api';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { customerRollups, firstDeliveries } from '../../db/tables/analytics';
import { isInBranches, type ReportScope } from './report-scope';
import { isInPeriods } from './rollup-periods';

type CustomerCounts = Pick<PeriodTotals, 'customerCount' | 'repeatCustomerCount' | 'newCustomerCount'>;

export async function countCustomers(db: Db, scope: ReportScope): Promise<CustomerCounts> {
  const { rows } = await db.execute<CustomerCounts>(sql`
    with customer as (
      select customer_id, sum(order_count) as order_count
      from ${customerRollups}
      where ${isInBranches(customerRollups, scope)} and ${isInPeriods(customerRollups, scope)}
      group by customer_id
    )
    select count(*)::int as "customerCount",
      count(*) filter (where order_count >= 2)::int as "repeatCustomerCount",
      count(*) filter (where first_delivery.date >= ${scope.from})::int as "newCustomerCount"
    from customer join ${firstDeliveries} first_delivery using (customer_id)
    where first_delivery.store_id = ${scope.storeId}`);
  return one(rows);
}
