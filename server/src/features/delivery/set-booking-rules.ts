import type { BookingRules } from '@grocer/core/delivery/slot';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { stores } from '../../db/tables/stores';
import { changeDeliverySetup } from './change-delivery-setup';

export function setBookingRules(ctx: MemberContext, rules: BookingRules): Promise<BookingRules> {
  return changeDeliverySetup(ctx, async (tx) => {
    await tx.update(stores).set(rules).where(eq(stores.id, ctx.store.id));
    return rules;
  });
}
