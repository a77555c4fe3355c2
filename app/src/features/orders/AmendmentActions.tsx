import { canAddItems, isAmendable } from '@grocer/core/amendments/amendment-rules';
import type { Order } from '@grocer/core/orders/order';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/current-store';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { ChangeSlotSheet } from './ChangeSlotSheet';

/** Renders nothing once picking has started. */
export function AmendmentActions({ order }: { order: Order }): ReactElement | null {
  const go = useGo();
  const { role } = useStore();
  const openOrderSheet = useOpenOrderSheet();

  if (!isAmendable(order, role)) return null;
  return (
    <Row wrap>
      {canAddItems(order, role) && (
        <View style={styles.action}>
          <Button
            label="Add items"
            kind="secondary"
            icon={Plus}
            writes
            onPress={() => go.to('AddItems', { orderId: order.id })}
          />
        </View>
      )}
      <View style={styles.action}>
        <Button
          label="Change time"
          kind="secondary"
          icon={CalendarClock}
          writes
          opensSheet
          onPress={() => openOrderSheet(ChangeSlotSheet, order)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
