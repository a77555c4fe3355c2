import { z } from 'zod';
import { point } from '../addresses/point';
import { email, phoneNumber, requiredText, text } from '../fields';
import { imageUrl } from '../images/image-url';
import { DELIVERY_PROOFS } from '../orders/handover';
import { layout } from './layout';
import { storeUnits } from './units';

const MAX_POLICY_LENGTH = 30_000;

const timeZone = z.string('Choose a time zone.').max(64).refine(isTimeZone, 'Choose a time zone.');

export const brandColor = z
  .string()
  .toLowerCase()
  .regex(/^#[\da-f]{6}$/, 'Choose a colour.');

/** The currency is not a setting, because every stored amount is in its minor units. */
export const storeSettings = z.object({
  name: requiredText(80, 'Give your store a name.'),
  timeZone,
  units: storeUnits,
  logoUrl: imageUrl.nullable(),
  primaryColor: brandColor,
  layout,
  workflowSkipReady: z.boolean(),
  deliveryProof: z.enum(DELIVERY_PROOFS),
  contactPhone: allowEmpty(phoneNumber, 'Enter a phone number, or leave it empty.'),
  contactEmail: allowEmpty(email, 'Enter an email address, or leave it empty.'),
});

export const branchFields = point.extend({
  name: requiredText(80, 'Give the branch a name.'),
  address: requiredText(300, "Enter the branch's address."),
});

/** Plain text. An empty string means that the owner has not written that policy. */
export const policies = z.object({ terms: text(MAX_POLICY_LENGTH), privacyNotice: text(MAX_POLICY_LENGTH) });
export type Policies = z.output<typeof policies>;

function allowEmpty(schema: z.ZodType, message: string): z.ZodString {
  return text(254).refine((value) => value === '' || schema.safeParse(value).success, message);
}

function isTimeZone(name: string): boolean {
  try {
    // `Intl` also accepts a fixed offset, which would ignore daylight saving time.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}
