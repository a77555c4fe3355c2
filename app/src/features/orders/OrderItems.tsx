import type { Order, OrderItem } from '@grocer/core/orders/order';
import { formatQuantity } from '@grocer/core/quantity';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ProductPicture } from '../catalog/ProductPicture';
import { OrderTotals } from '../payments/OrderTotals';

export function OrderItems({ order }: { order: Order }): ReactElement {
  return (
    <Section title="Items">
      <RowGroup>
        {order.items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        <Stack pad="lg">
          <OrderTotals totals={order} />
        </Stack>
      </RowGroup>
    </Section>
  );
}

function ItemRow({ item }: { item: OrderItem }): ReactElement {
  const format = useFormat();
  const contents = item.components
    .map((part) => `\n${formatQuantity(part.qty, part)} × ${part.name}`)
    .join('');
  const suppliedText =
    item.suppliedQty > 0
      ? `${formatQuantity(item.suppliedQty, item)} × ${format.money(item.price)}`
      : 'Not supplied';
  return (
    <ListRow
      title={item.name}
      subtitle={`${suppliedText}${describeOrigin(item)}${contents}`}
      leading={<ProductPicture image={item.image} categoryIcon={item.categoryIcon} />}
      trailing={<Text figures>{format.money(item.amount)}</Text>}
    />
  );
}

function describeOrigin(item: OrderItem): string {
  if (item.substituteForId !== null) return ' · substitute';
  return item.suppliedQty === item.qty ? '' : ` · ordered ${formatQuantity(item.qty, item)}`;
}
