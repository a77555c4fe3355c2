import type { AuditCategory } from '@grocer/core/audit/api';
import { ROLE_LABELS } from '@grocer/core/team/roles';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { PAGE_LIMIT } from '../../../db/paging';
import { type AuditEvent, auditEvents } from '../../../db/tables/audit';
import { users } from '../../../db/tables/auth';
import { type AuditRecord, type AuditScope, type AuditSource, buildKey, matchScope } from '../audit-source';

const CATEGORIES_BY_TYPE: Record<AuditEvent['type'], AuditCategory> = {
  offer: 'prices',
  member_invited: 'people',
  member_joined: 'people',
  member_left: 'people',
  role_changed: 'people',
  member_removed: 'people',
  customer_blocked: 'people',
  customer_unblocked: 'people',
  open_order_refunded: 'refunds',
  refund_limit_changed: 'settings',
  card_account: 'settings',
  store_closed: 'settings',
};

const members = alias(users, 'members');

export const eventSource: AuditSource = { categories: Object.values(CATEGORIES_BY_TYPE), listRecords };

async function listRecords(scope: AuditScope): Promise<AuditRecord[]> {
  const { category } = scope.filters;
  const key = buildKey('event', [auditEvents.id]);
  const rows = await scope.db
    .select({
      key,
      at: auditEvents.at,
      userId: users.id,
      userName: users.name,
      event: auditEvents.event,
      memberName: members.name,
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.userId))
    .leftJoin(members, eq(members.id, sql`(${auditEvents.event} ->> 'memberId')::uuid`))
    .where(and(matchScope(scope, auditEvents, key), category && matchCategory(category)))
    .orderBy(desc(auditEvents.at), desc(key))
    .limit(PAGE_LIMIT);
  return rows.map(({ event, memberName, ...row }) => ({
    ...row,
    category: CATEGORIES_BY_TYPE[event.type],
    action: describeEvent(event, memberName, scope),
    ...(event.type === 'open_order_refunded' && { orderId: event.orderId, note: event.reason }),
  }));
}

function matchCategory(category: AuditCategory): SQL {
  const types = Object.entries(CATEGORIES_BY_TYPE)
    .filter(([, typeCategory]) => typeCategory === category)
    .map(([type]) => type);
  return inArray(sql`${auditEvents.event} ->> 'type'`, types);
}

function describeEvent(event: AuditEvent, memberName: string | null, { formatMoney }: AuditScope): string {
  switch (event.type) {
    case 'offer':
      return `${event.action} ${event.description}.`;
    case 'member_invited':
      return `invited ${event.email ?? 'someone'} to the team as ${ROLE_LABELS[event.role]}.`;
    case 'member_joined':
      return `joined the team as ${ROLE_LABELS[event.role]}.`;
    case 'member_left':
      return `(${ROLE_LABELS[event.role]}) left the team.`;
    case 'role_changed':
      return `changed ${memberName}'s role from ${ROLE_LABELS[event.oldRole]} to ${ROLE_LABELS[event.newRole]}.`;
    case 'member_removed':
      return `removed ${memberName} from the team.`;
    case 'customer_blocked':
      return `blocked the customer ${memberName}.`;
    case 'customer_unblocked':
      return `unblocked the customer ${memberName}.`;
    case 'open_order_refunded':
      return `refunded ${formatMoney(event.amount)} on order #${event.orderNumber}.`;
    case 'refund_limit_changed':
      return event.limit === null
        ? 'removed the refund limit for staff.'
        : `limited refunds by staff to ${formatMoney(event.limit)} an order.`;
    case 'store_closed':
      return 'closed the store for good.';
    case 'card_account':
      return `${event.action} the account that takes card payments.`;
  }
}
