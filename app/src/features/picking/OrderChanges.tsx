import type { Money } from '@grocer/core/money';
import type { Order, OrderItem } from '@grocer/core/orders/order';
import { pickingApi } from '@grocer/core/picking/api';
import { formatItem, type ItemChange, listItemChanges } from '@grocer/core/picking/item-changes';
import { isDeclinable } from '@grocer/core/picking/substitutes';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { AmountRow } from '../../ui/AmountRow';
import { RowGroup, Section } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ProductPicture } from '../catalog/ProductPicture';
import { AllergenWarning } from './AllergenWarning';
import { usePickingAction } from './queries';

/** Explains the difference between the estimate and the total, item by item. */
export function OrderChanges({ order }: { order: Order }): ReactElement | null {
  const changes = listItemChanges(order.items);
  if (changes.length === 0 || order.status === 'cancelled') return null;
  return (
    <Section title="What changed">
      <RowGroup>
        {changes.map((change) => (
          <ChangeGroup key={change.item.id} order={order} change={change} />
        ))}
        <Stack pad="lg" gap="sm">
          <AmountRow label="At checkout" amount={order.estimatedTotal} />
          <AmountRow label="After these changes" amount={order.total} total />
        </Stack>
      </RowGroup>
    </Section>
  );
}

function ChangeGroup({ order, change }: { order: Order; change: ItemChange }): ReactElement {
  const declineSubstitute = usePickingAction(pickingApi.declineSubstitute);
  const { item, substitute } = change;
  const isSubstituted = substitute !== undefined && substitute.suppliedQty > 0;
  return (
    <Stack pad="lg" role="group" aria-label={item.name}>
      <ChangeRow
        item={item}
        title={item.name}
        description={change.description}
        totalDelta={change.totalDelta}
      />
      {substitute && (
        <ChangeRow
          item={substitute}
          title={formatItem(substitute.qty, substitute)}
          description={substitute.reductionReason ?? 'Substitute'}
          totalDelta={substitute.total}
        />
      )}
      {isSubstituted && <AllergenWarning newAllergens={substitute.newAllergens} replacedName={item.name} />}
      {isSubstituted && isDeclinable(order.status) && (
        <ConfirmButton
          label="Decline substitute"
          kind="secondary"
          question={`Decline ${substitute.name}?`}
          consequence="It comes off the order and the bill, and nothing is sent in its place."
          onPress={() => declineSubstitute({ orderId: order.id, substituteId: substitute.id })}
        />
      )}
    </Stack>
  );
}

interface ChangeRowProps {
  item: OrderItem;
  title: string;
  description: string;
  totalDelta: Money;
}

function ChangeRow({ item, title, description, totalDelta }: ChangeRowProps): ReactElement {
  const format = useFormat();
  return (
    <Row gap="md">
      <ProductPicture image={item.image} categoryIcon={item.categoryIcon} />
      <Stack fill gap="none">
        <Text>{title}</Text>
        <Text size="small" muted>
          {description}
        </Text>
      </Stack>
      {totalDelta !== 0 && (
        <Text figures>{`${totalDelta > 0 ? '+' : '−'}${format.money(Math.abs(totalDelta))}`}</Text>
      )}
    </Row>
  );
}
