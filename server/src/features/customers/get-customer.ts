import type { Customer, customersApi } from '@grocer/core/customers/api';
import type { Input } from '@grocer/core/endpoint';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { found } from '../../db/rows';
import type { StoreRow } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';
import { selectCustomers } from './select-customers';

export async function getCustomer(
  { db, store }: { db: Db; store: StoreRow },
  { userId }: Input<typeof customersApi.get>,
): Promise<Customer> {
  return found(await selectCustomers(db, store.id, eq(memberships.userId, userId)), 'customer');
}
