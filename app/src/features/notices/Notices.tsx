import { formatNotice } from '@grocer/core/notices/notice';
import { isStaff } from '@grocer/core/team/roles';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useStore } from '../../data/current-store';
import { useLiveMessages } from '../../data/live';
import { showNotice } from '../../data/toast';
import { useGo } from '../../navigation/use-go';
import { NewOrderAlert } from './NewOrderAlert';
import { consumePendingLink } from './pending-link';

export function Notices(): ReactElement | null {
  const go = useGo();
  const { store, role } = useStore();

  useLiveMessages((message) => {
    if (!('orderId' in message)) return;
    const link = { storeId: store.id, orderId: message.orderId };
    showNotice(formatNotice(message), { label: 'View', onPress: () => go.to('OrderLink', link) });
  });

  const openPendingLink = useEffectEvent(() => {
    const link = consumePendingLink();
    if (link) go.to('OrderLink', link);
  });
  useEffect(() => openPendingLink(), []);

  return isStaff(role) ? <NewOrderAlert /> : null;
}
