import type { Product } from '@grocer/core/catalog/product';
import { formatQuantity } from '@grocer/core/quantity';
import type { StockMove } from '@grocer/core/stock/api';
import { MOVE_REASON_LABELS } from '@grocer/core/stock/move-reasons';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatDelta } from './format-delta';
import { MOVE_REASON_ICONS } from './move-reason-icons';

export function StockMoveRow({ move, product }: { move: StockMove; product: Product }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const { reason, orderId, orderNumber, cost } = move;
  const title = [MOVE_REASON_LABELS[reason], orderNumber && `#${orderNumber}`, cost && format.money(cost)];
  const details = [format.moment(move.at), move.userName, move.note];

  return (
    <ListRow
      title={title.filter(Boolean).join(' · ')}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile {...MOVE_REASON_ICONS[reason]} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text bold figures>
            {formatDelta(move.delta, product)}
          </Text>
          <Text size="small" muted figures>
            {formatQuantity(move.stockAfter, product)} left
          </Text>
        </Stack>
      }
      onPress={orderId === null ? undefined : () => go.to('Order', { orderId })}
    />
  );
}
