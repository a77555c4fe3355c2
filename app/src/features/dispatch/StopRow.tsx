import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import { STATUS_LABELS } from '@grocer/core/orders/status';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { FailedAttemptBadge } from '../doorstep/DoorstepBadges';
import { ArrivalBadge } from '../tracking/ArrivalBadge';
import { UnseenBadge } from '../tracking/UnseenBadge';

interface StopRowProps {
  order: DispatchOrder;
  expectedAt?: string | null;
  isUnseen?: boolean;
  leading?: ReactNode;
  /** Buttons at the end of the row, outside its own press target. */
  actions?: ReactNode;
  onPress: () => void;
}

export function StopRow({
  order,
  expectedAt,
  isUnseen,
  leading,
  actions,
  onPress,
}: StopRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Row gap="none" role="article" aria-label={`Order ${order.number}`} style={styles.row}>
      <Touchable accessibilityHint="Choose its rider" opensSheet onPress={onPress} style={styles.summary}>
        {leading}
        <Stack fill gap="xs">
          <Text numberOfLines={2}>{order.address}</Text>
          <Text size="small" muted>
            #{order.number} · {STATUS_LABELS[order.status]}
          </Text>
          <Row wrap gap="xs">
            <FailedAttemptBadge order={order} />
            <ArrivalBadge order={order} expectedAt={expectedAt} />
            {isUnseen && <UnseenBadge />}
          </Row>
        </Stack>
        {!actions && <ArrowRightLeft size={18} color={theme.muted} />}
      </Touchable>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
