import { z } from 'zod';
import { productSelection } from '../catalog/product-selection';
import { id, requiredText } from '../fields';
import { offerDeal } from './deal';
import { period } from './period';

export const offerFields = period.safeExtend({
  /** Names the saving in the cart and on the receipt. */
  name: requiredText(60, 'Give the offer a name.'),
  deal: offerDeal,
  selection: productSelection,
});
export type OfferFields = z.output<typeof offerFields>;

export const offer = z.object({ ...offerFields.shape, id });
export type Offer = z.output<typeof offer>;
