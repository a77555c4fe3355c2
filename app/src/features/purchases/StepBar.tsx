import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import type { Order, OrderSummary } from '@grocer/core/orders/order';
import { getNextStatus, type OrderStatus } from '@grocer/core/orders/status';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useMemberStore } from '../../data/current-store';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { STATUS_LOOKS } from '../orders/StatusBadge';

interface Step {
  status: OrderStatus;
  label: string;
}

const FIRST_STEPS: Step[] = [
  { status: 'new', label: 'Placed' },
  { status: 'preparing', label: 'Preparing' },
];

const STEPS: Record<Fulfilment, Step[]> = {
  delivery: [
    ...FIRST_STEPS,
    { status: 'ready', label: 'Ready' },
    { status: 'out', label: 'On its way' },
    { status: 'delivered', label: 'Arrived' },
  ],
  collection: [
    ...FIRST_STEPS,
    { status: 'ready', label: 'Ready' },
    { status: 'delivered', label: 'Collected' },
  ],
};

/** Above this font scale, five labels do not fit across a phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface StepBarProps {
  order: OrderSummary & Pick<Order, 'failedAttemptReason'>;
  showLabels?: boolean;
}

export function StepBar({
  order: { status, fulfilment, failedAttemptReason },
  showLabels,
}: StepBarProps): ReactElement | null {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const statusAfterPreparing = getNextStatus({ status: 'preparing', fulfilment }, useMemberStore());
  const hasReadyStep = statusAfterPreparing === 'ready' || status === 'ready';
  const steps = STEPS[fulfilment].filter((step) => hasReadyStep || step.status !== 'ready');
  const currentIndex = steps.findIndex((step) => step.status === status);
  const { ink } = theme.tones[STATUS_LOOKS[status].tone];

  if (currentIndex === -1 || failedAttemptReason !== null) return null;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Order progress"
      aria-valuemin={1}
      aria-valuemax={steps.length}
      aria-valuenow={currentIndex + 1}
      aria-valuetext={steps[currentIndex]?.label}
      gap="xs"
      align="flex-start"
    >
      {steps.map((step, index) => (
        <Stack key={step.status} gap="sm" style={styles.step}>
          <View style={[styles.segment, { backgroundColor: index <= currentIndex ? ink : theme.sunken }]} />
          {showLabels && fontScale <= MAX_LABEL_FONT_SCALE && (
            <Text size="caption" align="center" bold={index === currentIndex} muted={index !== currentIndex}>
              {step.label}
            </Text>
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1 },
  segment: { height: 6, borderRadius: space.xs },
});
