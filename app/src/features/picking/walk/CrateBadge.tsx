import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge';
import type { Tone } from '../../../ui/tokens';

const CRATE_TONES: Tone[] = ['neutral', 'blue', 'violet', 'teal'];

export function getCrateTone({ crateNumber }: Order): Tone {
  return CRATE_TONES[(crateNumber ?? 0) % CRATE_TONES.length] ?? 'neutral';
}

export function CrateBadge({ order }: { order: Order }): ReactElement {
  return <Badge label={`Crate ${order.crateNumber}`} tone={getCrateTone(order)} />;
}
