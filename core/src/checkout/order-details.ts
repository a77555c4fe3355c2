import { z } from 'zod';
import { point } from '../addresses/point';
import { calendarDate, id, phoneNumber, requiredText, text } from '../fields';

export const COLLECTION_TERMS = { fee: 0, minOrder: 0, freeAbove: null };

export const deliveryAddress = point.extend({
  address: requiredText(300, 'Enter the delivery address.'),
  doorNote: text(500).optional(),
});

export const slotChoice = z.object({ slotId: id, slotDate: calendarDate });

/** The fields that delivery and collection share. */
export const commonOrderDetails = slotChoice.extend({
  contactName: requiredText(80, 'Enter a name.'),
  phone: phoneNumber,
  paymentMethodId: id,
});

/** An order needs either `collectionBranchId`, or `address`, `lat` and `lng`. */
export const orderDetails = commonOrderDetails.extend({
  ...deliveryAddress.partial().shape,
  collectionBranchId: id.optional(),
});
export type OrderDetails = z.output<typeof orderDetails>;
