import { type Page, wholeList } from '@grocer/core/page';
import type { PaymentMethod } from '@grocer/core/payments/api';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { paymentMethods } from '../../db/tables/payment-methods';

export async function listPaymentMethods({ db, store, role }: MemberContext): Promise<Page<PaymentMethod>> {
  return wholeList(
    await db
      .select()
      .from(paymentMethods)
      .where(and(eq(paymentMethods.storeId, store.id), isStaff(role) ? undefined : paymentMethods.enabled))
      .orderBy(paymentMethods.id),
  );
}
