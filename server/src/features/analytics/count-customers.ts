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
    with activity as (
      select customer_id, order_count, false as is_new
      from ${customerRollups}
      where ${isInBranches(customerRollups, scope)} and ${isInPeriods(customerRollups, scope)}
      union all
      select customer_id, 0, true from ${firstDeliveries} where store_id = ${scope.storeId} and date >= ${scope.from}
    ), customer as (
      select sum(order_count) as order_count, bool_or(is_new) as is_new from activity group by customer_id
    )
    select count(*)::int as "customerCount",
      count(*) filter (where order_count >= 2)::int as "repeatCustomerCount",
      count(*) filter (where is_new)::int as "newCustomerCount"
    from customer where order_count > 0`);
  return one(rows);
}
