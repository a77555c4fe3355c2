import { query } from '../support/site';

const ORDER_SUMS = `
  select o.*, ledger.*, documents.* from orders o,
  lateral (
    select
      coalesce(sum(case kind when 'held' then amount when 'released' then -amount end), 0) as ledger_held,
      coalesce(sum(case when kind in ('captured', 'collected') then amount when kind = 'capture_failed' then -amount end), 0) as ledger_paid,
      coalesce(sum(case kind when 'refunded' then amount when 'refund_failed' then -amount end), 0) as ledger_repaid
    from ledger_entries where store_id = o.store_id and order_id = o.id) ledger,
  lateral (
    select
      sum(total) filter (where kind = 'receipt') as receipt_total,
      coalesce(sum(total) filter (where kind = 'credit_note'), 0) as credited
    from receipts where store_id = o.store_id and order_id = o.id) documents
  where o.store_id = $1`;

const sumLedger = (paymentKind: string) => `(
  select coalesce(sum(case when kind in ('captured', 'refund_failed') then amount else -amount end), 0)
  from ledger_entries
  where store_id = o.store_id and order_id = o.id and payment_kind = '${paymentKind}'
    and kind not in ('held', 'released'))`;

/** Each query selects the rows of store `$1` that violate the invariant. */
const INVARIANTS = {
  'stock equals its movements': `
    select * from stock_levels l where store_id = $1 and stock <> (
      select sum(delta) from stock_moves m
      where (m.store_id, m.branch_id, m.product_id) = (l.store_id, l.branch_id, l.product_id))`,
  'a wallet equals its entries': `
    select * from wallets w where store_id = $1 and balance <> (
      select coalesce(sum(amount), 0) from wallet_entries where store_id = $1 and user_id = w.user_id)`,
  "an order's sums equal its ledger and credit notes": `
    select * from (${ORDER_SUMS}) o
    where (held, paid, repaid, refunded) <> (ledger_held, ledger_paid, ledger_repaid, credited)`,
  'paid less repaid plus still owed equals the bill less its credit notes': `
    select * from (${ORDER_SUMS}) o
    where least(ledger_held, total) + ledger_paid - ledger_repaid + due - to_repay
      <> coalesce(receipt_total, case when status in ('cancelled', 'returned') then 0 else total end) - credited`,
  'a closed order has no hold': `
    select * from orders where store_id = $1 and status in ('out', 'delivered', 'cancelled', 'returned') and held > 0`,
  "an order's wallet entries equal its ledger": `
    select * from orders o where store_id = $1 and ${sumLedger('wallet')} <> (
      select -coalesce(sum(amount), 0) from wallet_entries where store_id = $1 and order_id = o.id)`,
  "an order's ledger equals the gateway's": `
    select * from orders o
    join card_charges c on (c.store_id, c.order_id) = (o.store_id, o.id) and c.is_current
    join fake_gateway.charges g on g.id = c.id::text
    where o.store_id = $1 and (
      (o.held > 0) <> (g.charge->>'status' = 'held')
      or ${sumLedger('card')} <> (g.charge->>'capturedAmount')::bigint - (
        select coalesce(sum(amount), 0)
        from jsonb_to_recordset(g.charge->'refunds') as refund (amount bigint, status text)
        where status <> 'failed'))`,
  'a replaced or unused charge holds no money': `
    select * from card_charges c join fake_gateway.charges g on g.id = c.id::text
    where c.store_id = $1 and not c.is_current and g.charge->>'status' in ('held', 'captured')`,
  'receipt numbers have no gaps': `
    select kind from receipts where store_id = $1 group by kind having max(number) <> count(*)`,
};

export async function findViolations(storeId: string) {
  const results = await Promise.all(
    Object.entries(INVARIANTS).map(async ([invariant, sql]) => ({
      invariant,
      rows: await query(sql, storeId),
    })),
  );
  return results.filter(({ rows }) => rows.length > 0);
}
