import { moneyFormatter } from '@grocer/core/money';
import { describeDeal } from '@grocer/core/offers/deal';
import type { DiscountCode } from '@grocer/core/offers/discount-code';
import type { Offer } from '@grocer/core/offers/offer';
import type { MemberContext } from '../../context';
import type { Tx } from '../../db/transact';
import { recordAuditEvent } from '../audit/record-audit-event';

export async function auditDeal(
  tx: Tx,
  ctx: MemberContext,
  subject: Offer | DiscountCode,
  action: 'created' | 'changed' | 'deleted',
): Promise<void> {
  const name = 'code' in subject ? `the code ${subject.code}` : `the offer "${subject.name}"`;
  const terms = describeDeal(subject.deal, moneyFormatter(ctx.store.currency, 'en'));
  await recordAuditEvent(tx, ctx, { type: 'offer', action, description: `${name} (${terms})` });
}
