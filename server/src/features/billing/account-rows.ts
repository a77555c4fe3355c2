import type { Percent } from '@grocer/core/billing/settings';
import type { DateRange } from '@grocer/core/date-range';
import type { Money } from '@grocer/core/money';
import { LEDGER_EFFECTS } from '@grocer/core/payments/ledger';
import type { WalletEntry } from '@grocer/core/wallet/api';
import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';
import { orderBy, sortBy } from 'es-toolkit';
import { isWithinDates, selectLocalDate } from '../../calendar';
import type { Db } from '../../db/connect';
import { ledgerEntries } from '../../db/tables/payments';
import { receipts } from '../../db/tables/receipts';
import { walletEntries } from '../../db/tables/wallets';

export interface AccountPeriod extends DateRange {
  storeId: string;
  timeZone: string;
}

/** `gross` is what was billed, and `money` is what moved. Both are signed. */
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

const WALLET_ENTRY_NAMES: Record<WalletEntry['kind'], string> = {
  topup: 'Wallet top-ups',
  withdrawal: 'Wallet withdrawals',
  reversal: 'Wallet top-ups reversed',
  shortfall: 'Wallet shortfalls',
  spend: 'Payments',
  refund: 'Repayments',
};

export async function listReceiptRows(db: Db, period: AccountPeriod): Promise<AccountRow[]> {
  const taxRate = sql`rate."taxRate"`;
  const groups = await db
    .select({
      date: selectLocalDate(receipts.issuedAt, period, period.timeZone).as('local_date'),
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
    .where(
      and(eq(receipts.storeId, period.storeId), isWithinDates(receipts.issuedAt, period, period.timeZone)),
    )
    .groupBy(DATE_ALIAS, receipts.paymentLabel, receipts.kind, taxRate);
  return orderBy(groups, ['kind', 'taxRate'], ['desc', 'asc']).map(({ kind, ...row }) =>
    kind === 'receipt'
      ? { ...row, entry: 'Sales' }
      : { ...row, entry: 'Credit notes', tax: -row.tax, gross: -row.gross },
  );
}

export async function listLedgerRows(db: Db, period: AccountPeriod): Promise<AccountRow[]> {
  const groups = await db
    .select({
      date: selectLocalDate(ledgerEntries.at, period, period.timeZone).as('local_date'),
      method: ledgerEntries.paymentLabel,
      kind: ledgerEntries.kind,
      amount: sql`sum(${ledgerEntries.amount})`.mapWith(Number),
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.storeId, period.storeId),
        isWithinDates(ledgerEntries.at, period, period.timeZone),
        notInArray(ledgerEntries.kind, ['held', 'released']),
      ),
    )
    .groupBy(DATE_ALIAS, ledgerEntries.paymentLabel, ledgerEntries.kind);
  return sortBy(groups, ['kind']).map(({ date, method, kind, amount }) => {
    const { column, sign } = LEDGER_EFFECTS[kind];
    if (column === 'chargedBack') {
      const money = -sign * amount;
      return { date, method, entry: sign > 0 ? 'Chargebacks' : 'Chargebacks reversed', gross: money, money };
    }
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
      date: selectLocalDate(walletEntries.at, period, period.timeZone).as('local_date'),
      kind: walletEntries.kind,
      isByCard,
      amount: sql`sum(${walletEntries.amount})`.mapWith(Number),
    })
    .from(walletEntries)
    .where(
      and(
        eq(walletEntries.storeId, period.storeId),
        isWithinDates(walletEntries.at, period, period.timeZone),
        isNull(walletEntries.orderId),
      ),
    )
    .groupBy(DATE_ALIAS, walletEntries.kind, isByCard);
  return sortBy(groups, ['kind']).map((group) => ({
    date: group.date,
    method: group.isByCard ? 'Card' : 'Other',
    entry: WALLET_ENTRY_NAMES[group.kind],
    gross: group.amount,
    ...(group.kind !== 'shortfall' && { money: group.amount }),
  }));
}
