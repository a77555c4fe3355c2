import type { Order } from '@grocer/core/orders/order';
import { getNextStatus } from '@grocer/core/orders/status';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMemberStore } from '../../data/current-store';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
import { Button, type ButtonProps } from '../../ui/Button';
import { createLazyComponent } from '../../ui/lazy-component';
import { Row, Stack } from '../../ui/Stack';

const FailAttemptSheet = createLazyComponent(
  'FailAttemptSheet',
  async () => (await import('./FailAttemptSheet')).FailAttemptSheet,
);
const RefuseItemsSheet = createLazyComponent(
  'RefuseItemsSheet',
  async () => (await import('./RefuseItemsSheet')).RefuseItemsSheet,
);

/** Records a refused item or a failed attempt. Renders nothing unless the order's next step is its handover. */
export function ProblemButtons({
  order,
  large,
}: { order: Order } & Pick<ButtonProps, 'large'>): ReactElement | null {
  const store = useMemberStore();
  const openOrderSheet = useOpenOrderSheet();
  if (getNextStatus(order, store) !== 'delivered' || order.failedAttemptReason !== null) return null;

  const buttonProps = { kind: 'secondary', writes: true, opensSheet: true, large } as const;
  return (
    <Row wrap>
      <Stack style={styles.action}>
        <Button
          {...buttonProps}
          label="Item refused"
          onPress={() => openOrderSheet(RefuseItemsSheet, order)}
        />
      </Stack>
      {order.status === 'out' && (
        <Stack style={styles.action}>
          <Button
            {...buttonProps}
            label="Can't deliver"
            onPress={() => openOrderSheet(FailAttemptSheet, order)}
          />
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
