import type { Input } from '@grocer/core/endpoint';
import type { offersApi } from '@grocer/core/offers/api';
import type { CodeTerms } from '@grocer/core/offers/discount-code';
import { getPeriodStatus } from '@grocer/core/offers/period';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, lte } from 'drizzle-orm';
import { checkTriesLeft, type RateLimit, spendTry } from '../../access/rate-limit';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { type DiscountCodeRow, discountCodes, discountCodeUses } from '../../db/tables/offers';

const GUESSES_PER_USER: RateLimit = { name: 'discount-code-user', tries: 10, perMinutes: 15 };
const GUESSES_PER_CLIENT: RateLimit = { name: 'discount-code-client', tries: 200, perMinutes: 15 };

export async function checkCode(
  ctx: MemberContext,
  { discountCode, isPhoneOrder }: Input<typeof offersApi.checkCode>,
): Promise<CodeTerms> {
  await limitCodeGuesses(ctx, discountCode);
  const code = await getRunningCode(ctx.db, ctx, discountCode);
  await checkUseLimits(ctx.db, code, isPhoneOrder ? null : ctx.userId);
  return code;
}

/**
 * Counts an unknown code as a guess. Past the limit it refuses every code, so that the response reveals nothing.
 * It takes connections from the pool, so call it before the transaction opens.
 */
export async function limitCodeGuesses(ctx: MemberContext, enteredCode: string): Promise<void> {
  await checkTriesLeft(ctx, GUESSES_PER_USER, ctx.userId);
  await checkTriesLeft(ctx, GUESSES_PER_CLIENT, ctx.clientAddress);
  // Counting first would refuse concurrent uses of a real code. The concurrency limit bounds concurrent guesses.
  if (await findStartedCode(ctx.db, ctx, enteredCode)) return;
  await spendTry(ctx, GUESSES_PER_USER, ctx.userId);
  await spendTry(ctx, GUESSES_PER_CLIENT, ctx.clientAddress);
}

export async function getRunningCode(
  db: Db,
  ctx: MemberContext,
  enteredCode: string,
): Promise<DiscountCodeRow> {
  const code = await findStartedCode(db, ctx, enteredCode);
  if (!code) throw createCodeRefusal("We don't know that code. Check it and try again.");
  if (getPeriodStatus(code, getStoreDate(ctx)) === 'ended') throw createCodeRefusal('That code has expired.');
  return code;
}

/** Refuses if one more use would pass a limit. The result is final only while the code's row is locked. */
export async function checkUseLimits(
  db: Db,
  code: DiscountCodeRow,
  customerId: string | null,
): Promise<void> {
  if (code.useCount >= (code.maxUses ?? Infinity)) throw createCodeRefusal('That code has been used up.');
  if (code.maxUsesPerCustomer === null) return;
  if (customerId === null) throw createCodeRefusal('That code is only for customers with an account.');

  const customerUseCount = await db.$count(
    discountCodeUses,
    and(
      eq(discountCodeUses.storeId, code.storeId),
      eq(discountCodeUses.codeId, code.id),
      eq(discountCodeUses.customerId, customerId),
    ),
  );
  if (customerUseCount >= code.maxUsesPerCustomer) throw createCodeRefusal("You've already used that code.");
}

export function createCodeRefusal(message: string): Refusal {
  return new Refusal('code_unavailable', message, 'discountCode');
}

/** A code whose `startDate` is in the future is not found, so that it stays secret until then. */
async function findStartedCode(
  db: Db,
  ctx: MemberContext,
  enteredCode: string,
): Promise<DiscountCodeRow | undefined> {
  const [code] = await db
    .select()
    .from(discountCodes)
    .where(
      and(
        eq(discountCodes.storeId, ctx.store.id),
        eq(discountCodes.code, enteredCode),
        lte(discountCodes.startDate, getStoreDate(ctx)),
      ),
    );
  return code;
}
