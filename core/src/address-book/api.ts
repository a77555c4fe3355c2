import { z } from 'zod';
import { place } from '../addresses/point';
import { deliveryAddress } from '../checkout/order-details';
import { endpoint, nothing } from '../endpoint';
import { id } from '../fields';
import { pageOf } from '../page';
import { MEMBERS } from '../team/roles';

export const MAX_SAVED_ADDRESSES = 20;

const savedAddress = place.extend({ id, doorNote: z.string() });
export type SavedAddress = z.output<typeof savedAddress>;

export const addressBookApi = {
  list: endpoint({
    summary: "List the caller's saved addresses. The first is the current delivery address",
    method: 'GET',
    path: '/stores/:storeId/saved-addresses',
    access: MEMBERS,
    input: nothing,
    output: pageOf(savedAddress),
  }),
  setCurrent: endpoint({
    summary: "Make an address the caller's current one, saving it if it is new",
    method: 'POST',
    path: '/stores/:storeId/saved-addresses',
    access: MEMBERS,
    input: deliveryAddress,
    output: savedAddress,
  }),
  update: endpoint({
    summary: 'Change a saved address or its door note',
    method: 'PUT',
    path: '/stores/:storeId/saved-addresses/:addressId',
    access: MEMBERS,
    input: deliveryAddress,
    output: savedAddress,
  }),
  delete: endpoint({
    summary: 'Delete a saved address',
    method: 'DELETE',
    path: '/stores/:storeId/saved-addresses/:addressId',
    access: MEMBERS,
    input: nothing,
    output: savedAddress,
  }),
};
