import type { Input, Output } from '@grocer/core/endpoint';
import type { offersApi } from '@grocer/core/offers/api';
import type { DiscountCode, DiscountCodeFields } from '@grocer/core/offers/discount-code';
import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { discountCodes } from '../../db/tables/offers';
import { refuseDuplicate } from '../../db/violations';
import { changePricing } from '../stores/pricing-revision';
import { auditDeal } from './audit-deal';

const refuseDuplicateCode = refuseDuplicate('discount_codes_code', 'You already have this code.', 'code');

export function createCode(ctx: MemberContext, fields: DiscountCodeFields): Promise<DiscountCode> {
  return changePricing(ctx, async (tx) => {
    const insert = tx.insert(discountCodes).values({ ...fields, storeId: ctx.store.id });
    const code = one(await insert.returning().catch(refuseDuplicateCode));
    await auditDeal(tx, ctx, code, 'created');
    return code;
  });
}

export function updateCode(
  ctx: MemberContext,
  { codeId, ...fields }: Input<typeof offersApi.updateCode>,
): Promise<DiscountCode> {
  return changePricing(ctx, async (tx) => {
    const update = tx.update(discountCodes).set(fields).where(matchCode(ctx.store.id, codeId));
    const code = found(await update.returning().catch(refuseDuplicateCode), 'code');
    await auditDeal(tx, ctx, code, 'changed');
    return code;
  });
}

export function deleteCode(
  ctx: MemberContext,
  { codeId }: Input<typeof offersApi.deleteCode>,
): Promise<Output<typeof offersApi.deleteCode>> {
  return changePricing(ctx, async (tx) => {
    const code = found(
      await tx.delete(discountCodes).where(matchCode(ctx.store.id, codeId)).returning(),
      'code',
    );
    await auditDeal(tx, ctx, code, 'deleted');
    return {};
  });
}

export function matchCode(storeId: string, codeId: string): SQL | undefined {
  return and(eq(discountCodes.storeId, storeId), eq(discountCodes.id, codeId));
}
