import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { PublicContext } from '../../context';

interface SignInLimits {
  perEmailAndClient: RateLimit;
  perEmail: RateLimit;
}

export const GUESSES_PER_CODE = 5;

/**
 * Allows 20 guesses a day at an email address's short codes. Past it, the address gets long codes instead
 * of a refusal, which a stranger could use to lock its owner out.
 */
export const UNUSED_SHORT_CODES: RateLimit = { name: 'unused-short-codes', tries: 4, perMinutes: 24 * 60 };

export const CODE_LIMITS: SignInLimits = {
  perEmailAndClient: { name: 'client-codes', tries: 5, perMinutes: 15 },
  perEmail: { name: 'codes', tries: 50, perMinutes: 15 },
};

export const PASSWORD_LIMITS: SignInLimits = {
  perEmailAndClient: { name: 'client-passwords', tries: 10, perMinutes: 15 },
  perEmail: { name: 'passwords', tries: 30, perMinutes: 15 },
};

/** High enough for a whole shop, or a block of flats, behind one address. */
const SIGN_INS_PER_CLIENT: RateLimit = { name: 'sign-ins', tries: 200, perMinutes: 15 };

export async function limitSignIns(ctx: PublicContext, email: string, limits: SignInLimits): Promise<void> {
  await spendTry(ctx, SIGN_INS_PER_CLIENT, ctx.clientAddress);
  await spendTry(ctx, limits.perEmailAndClient, `${email} ${ctx.clientAddress}`);
  // Last, so that one client's refused attempts do not use up the limit that all clients share.
  await spendTry(ctx, limits.perEmail, email);
}
