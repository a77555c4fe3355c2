import type { SetupProgress } from '@grocer/core/dashboard/api';
import { type Page, wholeList } from '@grocer/core/page';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { products } from '../../db/tables/catalog';
import { slots, zones } from '../../db/tables/delivery';
import { orders } from '../../db/tables/orders';
import { paymentMethods } from '../../db/tables/payment-methods';
import { stockLevels } from '../../db/tables/stock';
import { branches } from '../../db/tables/stores';

/** An order needs stock, a zone and a slot at the same open branch, so each branch is evaluated separately. */
export async function getSetupProgress({ db, store }: MemberContext): Promise<Page<SetupProgress>> {
  const isAtBranch = sql`(store_id, branch_id) = (${store.id}, branch.id)`;
  const { rows } = await db.execute<SetupProgress>(sql`
    select branch.id as "branchId", branch.name as "branchName", branch.open as "isOpen",
      branch.offers_collection as "offersCollection",
      exists (select from ${stockLevels} join ${products} product using (store_id)
        where ${isAtBranch} and product_id = product.id and stock > 0 and active and not archived
      ) as "hasProductInStock",
      exists (select from ${zones} where ${isAtBranch} and active and not archived) as "hasZone",
      exists (select from ${slots} where ${isAtBranch} and not archived) as "hasSlot",
      exists (select from ${products} where store_id = ${store.id} and not archived) as "hasProduct",
      exists (select from ${paymentMethods} where store_id = ${store.id} and enabled) as "hasPaymentMethod",
      ${store.billingConfirmed}::boolean as "billingConfirmed",
      exists (select from ${orders} where store_id = ${store.id}) as "hasOrder"
    from ${branches} branch
    where store_id = ${store.id}
    order by id`);
  return wholeList(rows.toSorted((a, b) => countCompletedSteps(b) - countCompletedSteps(a)));
}

function countCompletedSteps(branch: SetupProgress): number {
  const canFulfil = branch.hasZone || branch.offersCollection;
  return [branch.isOpen, branch.hasProductInStock, canFulfil, branch.hasSlot].filter(Boolean).length;
}
