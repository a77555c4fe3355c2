import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { pageOf, pageQuery } from '../page';
import { MEMBERS, OWNERS, STAFF } from '../team/roles';
import { codeTerms, discountCode, discountCodeFields, enteredCode } from './discount-code';
import { offer, offerFields } from './offer';

export const offersApi = {
  listRunning: endpoint({
    summary: "List today's offers, and say whether any discount code is running",
    method: 'GET',
    path: '/stores/:storeId/shop/offers',
    access: 'public',
    input: nothing,
    output: z.object({ offers: z.array(offer), acceptsCodes: z.boolean() }),
  }),
  list: endpoint({
    summary: 'List sale prices and multibuys, newest first',
    method: 'GET',
    path: '/stores/:storeId/offers',
    access: STAFF,
    input: pageQuery,
    output: pageOf(offer),
  }),
  create: endpoint({
    summary: 'Create a sale price or a multibuy',
    method: 'POST',
    path: '/stores/:storeId/offers',
    access: STAFF,
    idempotent: true,
    input: offerFields,
    output: offer,
  }),
  update: endpoint({
    summary: 'Replace an offer. Orders already placed keep their savings',
    method: 'PUT',
    path: '/stores/:storeId/offers/:offerId',
    access: STAFF,
    input: offerFields,
    output: offer,
  }),
  delete: endpoint({
    summary: 'Delete an offer',
    method: 'DELETE',
    path: '/stores/:storeId/offers/:offerId',
    access: STAFF,
    input: nothing,
    output: nothing,
  }),
  listCodes: endpoint({
    summary: 'List discount codes, newest first',
    method: 'GET',
    path: '/stores/:storeId/discount-codes',
    access: OWNERS,
    input: pageQuery,
    output: pageOf(discountCode),
  }),
  createCode: endpoint({
    summary: 'Create a discount code',
    method: 'POST',
    path: '/stores/:storeId/discount-codes',
    access: OWNERS,
    idempotent: true,
    input: discountCodeFields,
    output: discountCode,
  }),
  updateCode: endpoint({
    summary: "Replace a discount code's terms. Its uses so far still count",
    method: 'PUT',
    path: '/stores/:storeId/discount-codes/:codeId',
    access: OWNERS,
    input: discountCodeFields,
    output: discountCode,
  }),
  deleteCode: endpoint({
    summary: 'Delete a discount code',
    method: 'DELETE',
    path: '/stores/:storeId/discount-codes/:codeId',
    access: OWNERS,
    input: nothing,
    output: nothing,
  }),
  checkCode: endpoint({
    summary: 'Get the terms of a discount code that the caller can use. Unknown codes are rate-limited',
    method: 'POST',
    path: '/stores/:storeId/discount-code-check',
    access: MEMBERS,
    input: z.object({
      discountCode: enteredCode,
      /** Checks the code for a caller with no account. */
      isPhoneOrder: z.boolean().optional(),
    }),
    output: codeTerms,
  }),
};
