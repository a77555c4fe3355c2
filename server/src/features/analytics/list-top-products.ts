import { TOP_PRODUCT_COUNT, type TopProduct } from '@grocer/core/analytics/api';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { productRollups } from '../../db/tables/analytics';
import { categories, products, productTypes } from '../../db/tables/catalog';
import type { ReportScope } from './report-scope';
import { splitIntoPeriods } from './rollup-periods';

type RankedProduct = TopProduct & { isRankCertain: boolean };

const INITIAL_DEPTH = 2 * TOP_PRODUCT_COUNT;
const DEPTH_MULTIPLIER = 4;

/**
 * Finds the exact top products without summing the whole catalog, by Fagin's threshold algorithm.
 * A bucket is one branch in one period, and the candidates are the `depth` best sellers of each bucket.
 * No other product can exceed the threshold, which is the sum of every bucket's amount at that depth.
 */
export async function listTopProducts(db: Db, scope: ReportScope): Promise<TopProduct[]> {
  for (let depth = INITIAL_DEPTH; ; depth *= DEPTH_MULTIPLIER) {
    const ranking = await rankCandidates(db, scope, depth);
    if (ranking.every(({ isRankCertain }) => isRankCertain)) return ranking;
  }
}

async function rankCandidates(db: Db, scope: ReportScope, depth: number): Promise<RankedProduct[]> {
  const buckets = splitIntoPeriods(scope).flatMap((period) =>
    scope.branches.map(({ id }) => ({ ...period, branch_id: id })),
  );
  // `limit 1` keeps each bucket a lookup by key. A join would read a candidate's whole history.
  const { rows } = await db.execute<RankedProduct>(sql`
    with bucket as (
      select * from json_to_recordset(${JSON.stringify(buckets)}) as bucket (period text, date date, branch_id uuid)
    ), best_seller as (
      select best.*
      from bucket,
      lateral (
        select product_id, amount, row_number() over (order by amount desc) as position
        from ${productRollups}
        where (store_id, period, date, branch_id) = (${scope.storeId}, bucket.period, bucket.date, bucket.branch_id)
        order by amount desc limit ${depth}
      ) best
    ), threshold as (
      select sum(amount) as amount from best_seller where position = ${depth}
    ), ranking as (
      select product_id, sum(sales.qty) as qty, sum(sales.amount) as amount
      from (select distinct product_id from best_seller) candidate, bucket,
      lateral (
        select qty, amount
        from ${productRollups}
        where (store_id, product_id, period, date, branch_id)
          = (${scope.storeId}, candidate.product_id, bucket.period, bucket.date, bucket.branch_id)
        limit 1
      ) sales
      group by product_id
      order by amount desc, product_id limit ${TOP_PRODUCT_COUNT}
    )
    select product.id as "productId", product.name, product.unit, product.images[1] as image, product.archived,
      type.sell_by_weight as "sellByWeight", category.icon as "categoryIcon",
      ranking.qty::float8, ranking.amount::float8,
      threshold.amount is null or ranking.amount > threshold.amount as "isRankCertain"
    from threshold, ranking
    join ${products} product on (product.store_id, product.id) = (${scope.storeId}, ranking.product_id)
    join ${productTypes} type on (type.store_id, type.id) = (product.store_id, product.type_id)
    left join ${categories} category on (category.store_id, category.id) = (product.store_id, product.category_id)
    order by ranking.amount desc, product.id`);
  return rows;
}
