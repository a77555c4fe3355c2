import type { Input } from '@grocer/core/endpoint';
import { MAX_MONEY } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import type { Wallet, walletApi } from '@grocer/core/wallet/api';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { changeWalletBalance } from './change-balance';

export function creditWallet(ctx: MemberContext, input: Input<typeof walletApi.credit>): Promise<Wallet> {
  return transact(ctx, async (tx) => {
    const balance = await changeWalletBalance(tx, ctx, { ...input, storeId: ctx.store.id, kind: 'topup' });
    if (balance > MAX_MONEY) throw new Refusal('limit_reached', "A wallet can't hold that much.", 'amount');
    return { balance };
  });
}

export function withdrawFromWallet(
  ctx: MemberContext,
  { userId, amount, note }: Input<typeof walletApi.withdraw>,
): Promise<Wallet> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => ({
    balance: await changeWalletBalance(tx, ctx, {
      storeId,
      userId,
      note,
      kind: 'withdrawal',
      amount: -amount,
    }),
  }));
}
