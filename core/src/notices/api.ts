import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { text } from '../fields';
import { MEMBERS, STAFF } from '../team/roles';

/** A Web Push subscription, in the form that a browser serializes it. */
export const deviceToken = z.object({
  endpoint: text(2000).pipe(z.url()),
  // A 65-byte P-256 public key and a 16-byte secret (RFC 8291).
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
});
export type DeviceToken = z.output<typeof deviceToken>;

const pushStatus = z.object({
  /** The server's VAPID public key, or null if push is not configured. */
  publicKey: z.string().nullable(),
  /** Whether the caller's session has a device token for this store. */
  registered: z.boolean(),
});
export type PushStatus = z.output<typeof pushStatus>;

const unseenOrders = z.object({ count: z.int(), latestNumber: z.int().nullable() });
export type UnseenOrders = z.output<typeof unseenOrders>;

export const noticesApi = {
  countUnseenOrders: endpoint({
    summary: 'Count the new orders that no staff member has seen',
    method: 'GET',
    path: '/stores/:storeId/unseen-orders',
    access: STAFF,
    input: nothing,
    output: unseenOrders,
  }),
  markOrdersSeen: endpoint({
    summary: 'Mark the new orders up to an order number as seen',
    method: 'POST',
    path: '/stores/:storeId/unseen-orders/seen',
    access: STAFF,
    input: z.object({ latestNumber: z.int32().positive() }),
    output: unseenOrders,
  }),
  getPushStatus: endpoint({
    summary: 'Get whether this device receives push notices from the store',
    method: 'GET',
    path: '/stores/:storeId/device-token',
    access: MEMBERS,
    input: nothing,
    output: pushStatus,
  }),
  registerDevice: endpoint({
    summary: "Store this device's token until the session or the membership ends",
    method: 'PUT',
    path: '/stores/:storeId/device-token',
    access: MEMBERS,
    input: deviceToken,
    output: pushStatus,
  }),
  unregisterDevice: endpoint({
    summary: "Delete this device's token",
    method: 'DELETE',
    path: '/stores/:storeId/device-token',
    access: MEMBERS,
    input: nothing,
    output: pushStatus,
  }),
};
