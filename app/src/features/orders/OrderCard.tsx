import type { ListedOrder } from '@grocer/core/orders/listed-order';
import { getStatusLabel, isOpen } from '@grocer/core/orders/status';
import { plural } from '@grocer/core/words';
import Bike from 'lucide-react-native/icons/bike';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { SplitRow } from '../../ui/SplitRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { FailedAttemptBadge } from '../doorstep/DoorstepBadges';
import { PaymentBadge } from '../payments/PaymentBadge';
import { PickingBadge } from '../picking/PickingBadge';
import { ArrivalBadge } from '../tracking/ArrivalBadge';
import { NextStepButton } from './NextStepButton';

interface OrderCardProps {
  order: ListedOrder;
  selected: boolean;
  onOpen: () => void;
}

export function OrderCard({ order, selected, onOpen }: OrderCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Card
      role="article"
      aria-label={`Order ${order.number}`}
      pad="none"
      gap="none"
      style={selected && styles.selected}
    >
      <Touchable onPress={onOpen} style={styles.summary}>
        <OrderSummary order={order} />
      </Touchable>
      {isOpen(order.status) && (
        <View style={styles.action}>
          <NextStepButton order={order} kind="soft" />
        </View>
      )}
    </Card>
  );
}

const OrderSummary = memo(function OrderSummary({ order }: { order: ListedOrder }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const branch = useStore().store.branches.find(({ id }) => id === order.branchId);
  return (
    <>
      <SplitRow
        trailing={
          <Text bold figures>
            {format.money(order.total)}
          </Text>
        }
      >
        <Text bold numberOfLines={1}>
          #{order.number} · {order.contactName}
        </Text>
      </SplitRow>
      <Text size="small" muted>
        {format.slot(order)} · {plural(order.itemCount, 'item')}
      </Text>
      <Text size="small" muted numberOfLines={1}>
        {order.cancelReason ?? order.address ?? branch?.name}
      </Text>
      <Row wrap gap="xs" style={styles.badges}>
        <FailedAttemptBadge order={order} />
        <ArrivalBadge order={order} />
        {order.fulfilment === 'collection' && <CollectionBadge order={order} />}
        {order.customerId === null && <Badge label="By phone" icon={Phone} />}
        <PaymentBadge order={order} />
        <PickingBadge order={order} />
        {order.riderName !== null && <Badge label={order.riderName} icon={Bike} />}
      </Row>
    </>
  );
});

/** The board's tabs are named for deliveries, so the badge names a status whose label differs. */
function CollectionBadge({ order }: { order: ListedOrder }): ReactElement {
  const hasOwnLabel = order.status === 'ready' || order.status === 'delivered';
  return <Badge label={hasOwnLabel ? getStatusLabel(order) : 'Collection'} icon={Store} />;
}

const useStyles = themedStyles((theme) => ({
  selected: { borderColor: theme.accent },
  summary: { gap: space.xs, padding: space.lg },
  badges: { paddingTop: space.xs },
  action: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
