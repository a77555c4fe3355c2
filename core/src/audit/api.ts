import { z } from 'zod';
import { endpoint } from '../endpoint';
import { calendarDate, id, instant } from '../fields';
import { pageOf, pageQuery } from '../page';
import { OWNERS } from '../team/roles';

export const AUDIT_CATEGORIES = ['prices', 'stock', 'refunds', 'wallets', 'people', 'settings'] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

const auditEntry = z.object({
  id: z.string(),
  category: z.enum(AUDIT_CATEGORIES),
  at: instant,
  userId: id,
  userName: z.string(),
  /** The rest of the sentence that begins with `userName`. */
  action: z.string(),
  /** The reason or note that was given, or an empty string. */
  note: z.string(),
  /** The number of products changed. Above 1, list them with the `at` filter. */
  productCount: z.int(),
  productId: id.nullable(),
  orderId: id.nullable(),
  /** The owner of the wallet that changed. */
  walletUserId: id.nullable(),
});
export type AuditEntry = z.output<typeof auditEntry>;

const auditFilters = z.object({
  category: z.enum(AUDIT_CATEGORIES).optional(),
  /** Who made the change. */
  userId: id.optional(),
  productId: id.optional(),
  /** The first and last date, inclusive, in the store's time zone. */
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  /** Only the changes made at this instant, with one entry for each product. */
  at: instant.regex(/^2/, 'Enter a time from the year 2000 on.').optional(),
});
export type AuditFilters = z.output<typeof auditFilters>;

export const auditApi = {
  list: endpoint({
    summary: 'List who changed prices, stock, refunds, wallets, roles and money settings, newest first',
    method: 'GET',
    path: '/stores/:storeId/audit-log',
    access: OWNERS,
    input: pageQuery
      .extend(auditFilters.shape)
      .refine(({ from, to }) => (from === undefined) === (to === undefined), {
        path: ['to'],
        error: 'Give both the first and the last day.',
      }),
    output: pageOf(auditEntry),
  }),
};
