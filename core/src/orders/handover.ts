import { z } from 'zod';
import type { OrderSummary } from './order';

export const DELIVERY_PROOFS = ['none', 'photo', 'pin'] as const;
export type DeliveryProof = (typeof DELIVERY_PROOFS)[number];

export const PIN_LENGTH = 4;

export const deliveryPin = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `Enter the customer's ${PIN_LENGTH}-digit PIN.`);

export const AGE_CHECK_MISSING = 'Check their age before you hand the order over.';

/** `withheld` means that the age was not proved, and that the restricted items were recorded as refused. */
const ageCheckOutcome = z.enum(['passed', 'withheld'], AGE_CHECK_MISSING);

export const handoverChecks = z.object({ pin: deliveryPin.optional(), ageCheck: ageCheckOutcome.optional() });
export type HandoverChecks = z.output<typeof handoverChecks>;

export function getRequiredProof(
  { fulfilment, customerId }: Pick<OrderSummary, 'fulfilment' | 'customerId'>,
  { deliveryProof }: { deliveryProof: DeliveryProof },
): DeliveryProof {
  if (fulfilment === 'collection') return 'none';
  // A customer without an account has nowhere to read a PIN.
  return deliveryProof === 'pin' && customerId === null ? 'photo' : deliveryProof;
}
