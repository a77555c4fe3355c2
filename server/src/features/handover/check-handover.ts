import { AGE_CHECK_MISSING, getRequiredProof, type HandoverChecks } from '@grocer/core/orders/handover';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { refusedItems } from '../../db/tables/doorstep';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { getDeliveryPin } from './delivery-pin';
import { findPhotoTime } from './proof-photos';

/** Refuses a handover without its age check or proof. Returns what was checked, as a note for the timeline. */
export async function checkHandover(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  checks: HandoverChecks,
): Promise<string> {
  const notes = [await checkAge(tx, order, checks), await checkProof(tx, ctx, order, checks)];
  return notes.filter((note) => note !== undefined).join(', ');
}

async function checkAge(tx: Tx, order: OrderRow, { ageCheck }: HandoverChecks): Promise<string | undefined> {
  if (order.minimumAge === null) return undefined;
  if (ageCheck === undefined) throw new Refusal('invalid_input', AGE_CHECK_MISSING, 'ageCheck');
  if (ageCheck === 'passed') return `age checked (${order.minimumAge}+)`;

  const refusedItemCount = await tx.$count(
    refusedItems,
    and(eq(refusedItems.storeId, order.storeId), eq(refusedItems.orderId, order.id)),
  );
  if (refusedItemCount === 0) {
    throw new Refusal('wrong_state', 'Take the age-restricted items off the order first.', 'ageCheck');
  }
  return 'age-restricted items held back';
}

/** Staff may deliver without proof, as when a customer has lost their PIN. A rider may not. */
async function checkProof(
  tx: Tx,
  { store, role, settings }: MemberContext,
  order: OrderRow,
  { pin }: HandoverChecks,
): Promise<string | undefined> {
  switch (getRequiredProof(order, store)) {
    case 'none':
      return undefined;
    case 'photo':
      if (await findPhotoTime(tx, order)) return 'photo taken';
      if (isStaff(role)) return 'without a photo';
      throw new Refusal('invalid_input', 'Take a photo of the delivery first.', 'photo');
    case 'pin':
      if (pin === getDeliveryPin(settings.secret, order.id)) return 'PIN checked';
      if (pin !== undefined) throw new Refusal('invalid_input', "That PIN isn't right.", 'pin');
      if (isStaff(role)) return 'without the PIN';
      throw new Refusal('invalid_input', 'Ask the customer for their PIN.', 'pin');
  }
}
