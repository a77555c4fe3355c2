import { sql } from 'drizzle-orm';
import { orders } from '../../db/tables/orders';

/** The SQL form of `isAwaitingCardPayment`. Nobody is notified of such an order yet. */
export const isAwaitingCard = sql`(${orders.paymentKind} = 'card' and ${orders.paymentState} = 'pending')`;
