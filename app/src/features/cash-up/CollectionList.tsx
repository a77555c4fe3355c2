import { type CashCollection, MAX_LISTED_COLLECTIONS } from '@grocer/core/cash-up/api';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatDifference } from './DifferenceBadge';

interface CollectionListProps {
  collections: CashCollection[];
  onOpenOrder?: (orderId: string) => void;
}

export function CollectionList({ collections, onOpenOrder }: CollectionListProps): ReactElement {
  const isTruncated = collections.length === MAX_LISTED_COLLECTIONS;
  return (
    <Section title={isTruncated ? `Latest ${MAX_LISTED_COLLECTIONS} cash orders` : 'Cash orders'}>
      <RowGroup>
        {collections.length === 0 && (
          <ListRow title="No cash orders" subtitle="Cash taken at the door is listed here." />
        )}
        {collections.map((collection) => (
          <CollectionRow
            key={collection.orderId}
            collection={collection}
            onPress={onOpenOrder && (() => onOpenOrder(collection.orderId))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface CollectionRowProps {
  collection: CashCollection;
  onPress: (() => void) | undefined;
}

function CollectionRow({ collection, onPress }: CollectionRowProps): ReactElement {
  const format = useFormat();
  const { orderNumber, collectedAt, due, amount, isUnsettled } = collection;
  const details = [format.moment(collectedAt)];
  if (amount !== due) details.push(`${format.money(due)} due, ${formatDifference(amount - due, format)}`);

  return (
    <ListRow
      title={`Order #${orderNumber}`}
      subtitle={details.join('\n')}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text bold figures>
            {format.money(amount)}
          </Text>
          {amount !== due &&
            (isUnsettled ? <Badge label="To settle" tone="red" /> : <Badge label="Settled" />)}
        </Stack>
      }
      onPress={onPress}
    />
  );
}
