import type { Download, Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import type { pickingApi } from '@grocer/core/picking/api';
import { getShortageRows } from '@grocer/core/picking/item-changes';
import { formatQuantity } from '@grocer/core/quantity';
import type { StoreUnits } from '@grocer/core/stores/units';
import type { MemberContext } from '../../context';
import { formatSlot } from '../delivery/format-slot';
import { getOrder } from '../orders/get-order';
import { type DocumentSection, printDocument } from '../receipts/print-document';

type Rows = DocumentSection['rows'];

export async function printPackingSlip(
  ctx: MemberContext,
  input: Input<typeof pickingApi.printPackingSlip>,
): Promise<Download> {
  const order = await getOrder(ctx, input);
  const packedRows = order.items
    .filter((item) => item.suppliedQty > 0)
    .map((item) => ({ label: item.name, value: formatQuantity(item.suppliedQty, item) }));

  return printDocument({
    heading: ctx.store.name,
    details: ctx.store.contactPhone,
    title: `Packing slip for order #${order.number}`,
    sections: [
      { name: 'Details', rows: getDetailRows(order, ctx.store.units) },
      ...getTitledSection('In your bags', packedRows),
      ...getTitledSection('Shortages', getShortageRows(order.items)),
    ],
  });
}

function getDetailRows(order: Order, units: StoreUnits): Rows {
  return [
    { label: 'Customer', value: order.contactName ?? '' },
    { label: 'Address', value: order.address ?? '' },
    { label: 'Door note', value: order.doorNote ?? '' },
    { label: 'Slot', value: formatSlot(order, units) },
    { label: 'Bags', value: String(order.bagCount ?? ''), bold: true },
  ].filter(({ value }) => value !== '');
}

/** Returns no section if there are no `rows`. */
function getTitledSection(name: string, rows: Rows): DocumentSection[] {
  return rows.length === 0 ? [] : [{ name, rows: [{ label: name, value: '', bold: true }, ...rows] }];
}
