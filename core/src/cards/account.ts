import { z } from 'zod';
import { instant } from '../fields';

/** How long a disconnected account's key is kept, for its open holds and for refunds. */
export const KEY_RETENTION_DAYS = 30;

/** The resources that a restricted key needs, as Stripe's dashboard names them. */
export const STRIPE_PERMISSIONS = [
  'Charges and Refunds',
  'Payment Intents',
  'Checkout Sessions',
  'Webhook Endpoints',
  'Disputes',
] as const;
export type StripePermission = (typeof STRIPE_PERMISSIONS)[number];

export function getRequiredAccess(permission: StripePermission): 'Read' | 'Write' {
  return permission === 'Disputes' ? 'Read' : 'Write';
}

const MISSING_KEY_MESSAGE = 'Paste the key from Stripe.';

export const gatewayApiKey = z
  .string(MISSING_KEY_MESSAGE)
  .trim()
  .min(1, MISSING_KEY_MESSAGE)
  .refine((key) => !key.startsWith('pk_'), "That's the publishable key. Paste the one that starts with rk_.")
  .regex(
    /^[rs]k_(live|test)_\w{8,247}$/,
    "That isn't a whole Stripe key. It starts with rk_live_ or rk_test_.",
  );

const gatewayAccount = z.object({ isLive: z.boolean(), connectedAt: instant });
export type GatewayAccount = z.output<typeof gatewayAccount>;

export const gatewayStatus = z.object({
  /** The account that takes new charges. */
  account: gatewayAccount.nullable(),
  /** The number of pending and held charges on accounts that were disconnected or replaced. */
  previousAccountChargeCount: z.int(),
});
export type GatewayStatus = z.output<typeof gatewayStatus>;
