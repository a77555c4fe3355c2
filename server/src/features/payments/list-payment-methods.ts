import { type Page, wholeList } from '@grocer/core/page';
import type { PaymentMethod } from '@grocer/core/payments/api';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq, not } from 'drizzle-orm';
import type { MemberContext, Services } from '../../context';
import { type PaymentMethodRow, paymentMethods } from '../../db/tables/payment-methods';
import { isMethodAvailable } from '../cards/gateway-health';

export async function listPaymentMethods(ctx: MemberContext): Promise<Page<PaymentMethod>> {
  const methods = await ctx.db
    .select()
    .from(paymentMethods)
    .where(
      and(
        eq(paymentMethods.storeId, ctx.store.id),
        not(paymentMethods.archived),
        isStaff(ctx.role) ? undefined : paymentMethods.enabled,
      ),
    )
    .orderBy(paymentMethods.id);
  return wholeList(methods.map((method) => presentPaymentMethod(ctx, method)));
}

export function presentPaymentMethod(services: Services, method: PaymentMethodRow): PaymentMethod {
  return { ...method, available: isMethodAvailable(services, method) };
}
