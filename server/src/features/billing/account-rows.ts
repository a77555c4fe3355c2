import type { Percent } from '@grocer/core/billing/settings';
import type { Money } from '@grocer/core/money';
import { LEDGER_EFFECTS } from '@grocer/core/payments/ledger';
import { and, desc, eq, isNull, notInArray, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/connect';
import { ledgerEntries } from '../../db/tables/payments';
import { receipts } from '../../db/tables/receipts';
import { walletEntries } from '../../db/tables/wallets';

/** `from` and `to` are inclusive dates in `timeZone`. */
export interface AccountPeriod {
  storeId: string;
  timeZone: string;
  from: string;
  to: string;
}

/** A row has either `gross`, which is what was billed, or `money`, which is what moved. Both are signed. */
export interface AccountRow {
  date: string;
  method: string;
  entry: string;
  taxRate?: Percent;
  tax?: Money;
  gross?: Money;
  money?: Money;
}

const DATE_ALIAS = sql`local_date`;

export async function listReceiptRows(db: Db, period: AccountPeriod): Promise<AccountRow[]> {
  const taxRate = sql`rate."taxRate"`;
  const groups = await db
    .select({
      date: selectLocalDate(receipts.issuedAt, period),
      method: receipts.paymentLabel,
      kind: receipts.kind,
      taxRate: sql`${taxRate}`.mapWith(Number),
      tax: sql`sum(rate.tax)`.mapWith(Number),
      gross: sql`sum(rate.total)`.mapWith(Number),
    })
    .from(receipts)
    .crossJoin(
      sql`jsonb_to_recordset(${receipts.taxTotals}) as rate ("taxRate" numeric, tax bigint, total bigint)`,
    )
    .where(and(eq(receipts.storeId, period.storeId), isInPeriod(receipts.issuedAt, period)))
    .groupBy(DATE_ALIAS, receipts.paymentLabel, receipts.kind, taxRate)
    .orderBy(desc(receipts.kind), taxRate);
  return groups.map(({ kind, ...row }) =>
    kind === 'receipt'
      ? { ...row, entry: 'Sales' }
      : { ...row, entry: 'Credit notes', tax: -row.tax, gross: -row.gross },
  );
}

export async function listLedgerRows(db: Db, period: AccountPeriod): Promise<AccountRow[]> {
  const groups = await db
    .select({
      date: selectLocalDate(ledgerEntries.at, period),
      method: ledgerEntries.paymentLabel,
      kind: ledgerEntries.kind,
      amount: sql`sum(${ledgerEntries.amount})`.mapWith(Number),
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.storeId, period.storeId),
        isInPeriod(ledgerEntries.at, period),
        notInArray(ledgerEntries.kind, ['held', 'released']),
      ),
    )
    .groupBy(DATE_ALIAS, ledgerEntries.paymentLabel, ledgerEntries.kind)
    .orderBy(ledgerEntries.kind);
  return groups.map(({ date, method, kind, amount }) => {
    const { column, sign } = LEDGER_EFFECTS[kind];
    const suffix = sign < 0 ? ' that failed' : '';
    return column === 'paid'
      ? { date, method, entry: `Payments${suffix}`, money: sign * amount }
      : { date, method, entry: `Repayments${suffix}`, money: -sign * amount };
  });
}

/** Top-ups and withdrawals are money held for customers, not sales, so they carry no tax. */
export async function listWalletRows(db: Db, period: AccountPeriod): Promise<AccountRow[]> {
  const isByCard = sql<boolean>`${walletEntries.createdBy} is null`;
  const groups = await db
    .select({
      date: selectLocalDate(walletEntries.at, period),
      kind: walletEntries.kind,
      isByCard,
      amount: sql`sum(${walletEntries.amount})`.mapWith(Number),
    })
    .from(walletEntries)
    .where(
      and(
        eq(walletEntries.storeId, period.storeId),
        isInPeriod(walletEntries.at, period),
        isNull(walletEntries.orderId),
      ),
    )
    .groupBy(DATE_ALIAS, walletEntries.kind, isByCard)
    .orderBy(walletEntries.kind);
  return groups.map((group) => ({
    date: group.date,
    method: group.isByCard ? 'Card' : 'Other',
    entry: group.kind === 'topup' ? 'Wallet top-ups' : 'Wallet withdrawals',
    gross: group.amount,
    money: group.amount,
  }));
}

function selectLocalDate(column: AnyPgColumn, { timeZone }: AccountPeriod): SQL.Aliased<string> {
  return sql<string>`(${column} at time zone ${timeZone})::date`.as('local_date');
}

export function isInPeriod(column: AnyPgColumn, { from, to, timeZone }: AccountPeriod): SQL {
  return sql`${column} >= ${from}::date::timestamp at time zone ${timeZone}
    and ${column} < (${to}::date + 1)::timestamp at time zone ${timeZone}`;
}
