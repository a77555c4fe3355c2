import { getExpiryStatus } from '@grocer/core/stock/expiry';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useNow } from '../../data/use-now';
import { Badge } from '../../ui/Badge';

/** Derives the status on the device, so that it changes at the store's midnight even on a cached list. */
export function ExpiryBadge({ useBy }: { useBy: string }): ReactElement {
  const format = useFormat();
  useNow();
  return getExpiryStatus(useBy, format.today()) === 'expired' ? (
    <Badge tone="red" label="Expired" />
  ) : (
    <Badge tone="amber" label={format.day(useBy)} />
  );
}
