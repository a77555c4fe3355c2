import type { MemberContext } from '../../context';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';

export function publishAddressChange(tx: Tx, { store, userId }: MemberContext): void {
  publish(tx, { storeId: store.id, userIds: [userId] }, { type: 'changed', topic: 'address-book' });
}
