import type { Input } from '@grocer/core/endpoint';
import { MAX_MONEY } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import type { Wallet, walletApi } from '@grocer/core/wallet/api';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { recordCounterCash } from '../counter-cash/record-counter-cash';
import { branchToChange } from '../stores/branches';
import { changeWalletBalance } from './change-balance';

type Adjustment = Input<typeof walletApi.credit>;

export function creditWallet(ctx: MemberContext, input: Adjustment): Promise<Wallet> {
  return adjustWallet(ctx, 'topup', input);
}

export function withdrawFromWallet(ctx: MemberContext, input: Adjustment): Promise<Wallet> {
  return adjustWallet(ctx, 'withdrawal', { ...input, amount: -input.amount });
}

function adjustWallet(
  ctx: MemberContext,
  kind: 'topup' | 'withdrawal',
  { userId, amount, note, isCash, branchId }: Adjustment,
): Promise<Wallet> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const balance = await changeWalletBalance(tx, ctx, { storeId, userId, kind, amount, note });
    if (kind === 'topup' && balance > MAX_MONEY)
      throw new Refusal('limit_reached', "A wallet can't hold that much.", 'amount');
    if (isCash) {
      const branch = await branchToChange(tx, storeId, branchId);
      await recordCounterCash(tx, ctx, { branchId: branch.id, orderId: null, amount });
    }
    return { balance };
  });
}
