import type { auditApi, AuditEntry, AuditFilters } from '@grocer/core/audit/api';
import type { Input } from '@grocer/core/endpoint';
import { text } from '@grocer/core/fields';
import { moneyFormatter } from '@grocer/core/money';
import type { Page } from '@grocer/core/page';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { AuditRecord, AuditScope, AuditSource } from './audit-source';
import { eventSource } from './sources/events';
import { priceSource } from './sources/prices';
import { refundSource, repaymentSource } from './sources/refunds';
import { stockSource } from './sources/stock';
import { walletSource } from './sources/wallets';

const SOURCES = [priceSource, stockSource, refundSource, repaymentSource, walletSource, eventSource];
const ENTRY_DEFAULTS = { note: '', productCount: 0, productId: null, orderId: null, walletUserId: null };

const sortKey = z.object({ at: z.iso.datetime().startsWith('2').pipe(z.coerce.date()), key: text(200) });

export async function listAuditLog(
  { db, store }: MemberContext,
  { cursor, ...filters }: Input<typeof auditApi.list>,
): Promise<Page<AuditEntry>> {
  const scope: AuditScope = {
    db,
    store,
    filters,
    lastRecord: readCursor(cursor, sortKey),
    formatMoney: moneyFormatter(store.currency, 'en'),
  };
  const recordLists = await Promise.all(
    SOURCES.filter((source) => canMatch(source, filters)).map((source) => source.listRecords(scope)),
  );
  const entries = recordLists.flat().sort(compareNewestFirst).map(toEntry);
  return toPage(entries, ({ at, key }) => ({ at, key }));
}

function canMatch(source: AuditSource, { category, productId }: AuditFilters): boolean {
  if (productId && !source.supportsProductFilter) return false;
  return !category || source.categories.includes(category);
}

function compareNewestFirst(a: AuditRecord, b: AuditRecord): number {
  return b.at.getTime() - a.at.getTime() || (b.key > a.key ? 1 : -1);
}

function toEntry(record: AuditRecord): AuditEntry & { key: string } {
  const at = record.at.toISOString();
  return { ...ENTRY_DEFAULTS, ...record, at, id: `${at}:${record.key}` };
}
