import type { deliveryApi, Slot } from '@grocer/core/delivery/api';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { MemberContext } from '../../context';
import { branchToShow } from '../stores/branches';
import { selectWeeklySlots } from './slot-storage';

export async function listSlots(
  { db, store }: MemberContext,
  { branchId }: Input<typeof deliveryApi.listSlots>,
): Promise<Page<Slot>> {
  const branch = await branchToShow(db, store.id, branchId);
  return wholeList(await selectWeeklySlots(db, branch));
}
