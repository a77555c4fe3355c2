import type { AuditEntry } from '@grocer/core/audit/api';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { type Go, useGo } from '../../navigation/use-go';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { CATEGORY_STYLES } from './category-styles';

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const { icon, tone } = CATEGORY_STYLES[entry.category];
  return (
    <ListRow
      title={`${entry.userName} ${entry.action}`}
      subtitle={[format.moment(entry.at), entry.note].filter(Boolean).join(' · ')}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={getPressHandler(entry, go)}
    />
  );
}

function getPressHandler(entry: AuditEntry, go: Go): (() => void) | undefined {
  const { category, at, userId, productCount, productId, orderId, walletUserId } = entry;
  if (productCount > 1) return () => go.to('AuditBatch', { actorId: userId, at });
  if (productId) return () => go.to(category === 'stock' ? 'ProductStock' : 'EditProduct', { productId });
  if (orderId) return () => go.to('Order', { orderId });
  if (walletUserId) return () => go.to('MemberWallet', { userId: walletUserId });
  return undefined;
}
