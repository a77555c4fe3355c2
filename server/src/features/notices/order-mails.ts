import { getTotalRows } from '@grocer/core/checkout/total-rows';
import { moneyFormatter } from '@grocer/core/money';
import type { OrderStatus } from '@grocer/core/orders/status';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import type { BranchRow, StoreRow } from '../../db/tables/stores';
import type { MailBlock, MailContent } from '../../mail/mail-content';
import { formatSlot } from '../delivery/format-slot';

interface OrderMailData {
  store: StoreRow;
  order: OrderRow;
  branch: BranchRow;
  items: OrderItemRow[];
  url: string;
  /** Null unless the rider will ask for it. */
  pin: string | null;
}

/** The status that an order reached, or a change of its slot or items. */
export type MailTopic = OrderStatus | 'amended';

export const ORDER_MAILS: Partial<Record<MailTopic, (data: OrderMailData) => MailContent>> = {
  new: getConfirmationContent,
  amended: getAmendmentContent,
  ready: getReadyToCollectContent,
  out: getDepartureContent,
  cancelled: getCancellationContent,
  returned: getCancellationContent,
};

function getConfirmationContent(data: OrderMailData): MailContent {
  const { order, url } = data;
  return {
    subject: `We have your order #${order.number}`,
    heading: 'Thank you for your order',
    blocks: [getDetailsTable(data), { type: 'button', label: 'View your order', url }, getBillTable(data)],
  };
}

function getAmendmentContent(data: OrderMailData): MailContent {
  return {
    ...getConfirmationContent(data),
    subject: `Order #${data.order.number} was updated`,
    heading: 'Here is your updated order',
  };
}

function getReadyToCollectContent(data: OrderMailData): MailContent {
  return {
    ...getConfirmationContent(data),
    subject: `Order #${data.order.number} is ready to collect`,
    heading: 'Your order is ready to collect',
  };
}

function getDepartureContent(data: OrderMailData): MailContent {
  const { order, url, pin } = data;
  const pinBlocks: MailBlock[] = pin
    ? [
        { type: 'paragraph', text: 'Tell the rider this PIN when you have your order.' },
        { type: 'code', code: pin },
      ]
    : [];
  return {
    subject: `Order #${order.number} is on its way`,
    heading: 'Your order is on its way',
    blocks: [
      ...pinBlocks,
      getDetailsTable(data),
      { type: 'button', label: 'Track your order', url },
      getBillTable(data),
    ],
  };
}

function getCancellationContent({ order, url }: OrderMailData): MailContent {
  const outcome = order.status === 'returned' ? 'went back to the shop' : 'was cancelled';
  return {
    subject: `Order #${order.number} ${outcome}`,
    heading: `Your order ${outcome}`,
    blocks: [
      { type: 'paragraph', text: `Reason: ${order.cancelReason}` },
      { type: 'paragraph', text: 'Anything you paid for it will be returned.' },
      { type: 'button', label: 'View your order', url },
    ],
  };
}

function getDetailsTable({ store, order, branch }: OrderMailData): MailBlock {
  return {
    type: 'table',
    rows: [
      { label: 'Order', value: `#${order.number}` },
      { label: 'When', value: formatSlot(order, store.units) },
      order.address === null
        ? { label: 'Collect from', value: `${branch.name}, ${branch.address}` }
        : { label: 'Where', value: order.address },
      { label: 'Payment', value: order.paymentLabel },
    ],
  };
}

function getBillTable({ store, order, items }: OrderMailData): MailBlock {
  const formatMoney = moneyFormatter(store.currency, 'en');
  const itemRows = items
    .filter((item) => item.suppliedQty > 0)
    .map(({ suppliedQty, unit, sellByWeight, name, amount }) => ({
      label: `${suppliedQty} ${sellByWeight ? unit : '×'} ${name}`,
      value: formatMoney(amount),
    }));
  const totalRows = getTotalRows(order).map(({ label, amount, ifZero, total }) => ({
    label,
    value: amount === 0 && ifZero ? ifZero : formatMoney(amount),
    bold: total,
  }));
  return {
    type: 'table',
    rows: [...itemRows, ...totalRows],
  };
}
