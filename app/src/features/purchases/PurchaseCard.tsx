import type { ListedOrder } from '@grocer/core/orders/listed-order';
import { isOpen } from '@grocer/core/orders/status';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { SplitRow } from '../../ui/SplitRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProductPicture } from '../catalog/ProductPicture';
import { STATUS_LOOKS } from '../orders/StatusBadge';
import { getHeadline } from './headline';
import { OrderAgainButton } from './OrderAgainButton';
import { StepBar } from './StepBar';

const THUMBNAIL_WIDTH = 36;

interface PurchaseCardProps {
  order: ListedOrder;
  isSelected?: boolean;
  onOpen: () => void;
}

export function PurchaseCard({ order, isSelected, onOpen }: PurchaseCardProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();

  return (
    <Card
      role="article"
      aria-label={`Order ${order.number}`}
      pad="none"
      gap="none"
      style={isSelected && styles.selected}
    >
      <Touchable onPress={onOpen} style={styles.summary}>
        <Row gap="md">
          <IconTile {...STATUS_LOOKS[order.status]} />
          <SplitRow
            fill
            trailing={
              <Stack gap="none" align="flex-end">
                <Text bold figures>
                  {format.money(order.total)}
                </Text>
                <Text size="small" muted>
                  {plural(order.itemCount, 'item')}
                </Text>
              </Stack>
            }
          >
            <Text bold>{getHeadline(order)}</Text>
            <Text size="small" muted>
              {format.slot(order)}
            </Text>
          </SplitRow>
        </Row>
        {isOpen(order.status) && <StepBar order={order} />}
      </Touchable>
      {!isOpen(order.status) && (
        <Row style={styles.footer}>
          <Row fill wrap gap="xs" style={styles.thumbnails}>
            {order.thumbnails.map(({ id, image, categoryIcon }) => (
              <ProductPicture key={id} image={image} categoryIcon={categoryIcon} width={THUMBNAIL_WIDTH} />
            ))}
          </Row>
          <OrderAgainButton order={order} kind="soft" />
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  selected: { borderColor: theme.accent },
  summary: { gap: space.md, padding: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  // Thumbnails that do not fit wrap to a second line, which is clipped.
  thumbnails: { height: THUMBNAIL_WIDTH, overflow: 'hidden' },
}));
