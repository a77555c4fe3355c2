import { money } from '@grocer/core/money';
import { deliveryPin, handoverChecks } from '@grocer/core/orders/handover';
import type { Order } from '@grocer/core/orders/order';
import { z } from 'zod';
import type { Form } from '../../../ui/form/use-form';

/** The server decides which checks are required, and names the field of one that is missing. */
export const handoverSchema = handoverChecks.extend({
  pin: z
    .string()
    .transform((pin) => pin || undefined)
    .pipe(deliveryPin.optional()),
  /** The local address of the photo that was uploaded. */
  photo: z.string().optional(),
  tendered: money,
  isChangeKept: z.boolean(),
});

export interface HandoverFieldProps {
  form: Form<z.input<typeof handoverSchema>>;
  order: Order;
}
