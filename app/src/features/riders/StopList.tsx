import type { Stop } from '@grocer/core/riders/api';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { RowGroup, Section } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { AgeCheckBadge } from '../doorstep/DoorstepBadges';
import { PickingBadge } from '../picking/PickingBadge';
import { ArrivalBadge } from '../tracking/ArrivalBadge';
import { StopNumber } from '../tracking/StopNumber';

interface StopListProps {
  title: string;
  stops: Stop[];
  numbered?: boolean;
  selectedId: string | undefined;
  onOpen: (orderId: string) => void;
}

export function StopList({ title, stops, numbered, selectedId, onOpen }: StopListProps): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  if (stops.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {stops.map(({ order, expectedAt }, index) => (
          <Touchable
            key={order.id}
            onPress={() => onOpen(order.id)}
            style={[styles.row, order.id === selectedId && styles.selected]}
          >
            {numbered && <StopNumber number={index + 1} tone="blue" />}
            <Stack fill gap="xs">
              <Text size="title">{order.address}</Text>
              <Text muted>
                #{order.number} · {format.slot(order)}
              </Text>
              <Row wrap gap="xs">
                <ArrivalBadge order={order} expectedAt={expectedAt} />
                <PickingBadge order={order} />
                <AgeCheckBadge order={order} />
                {order.paymentState === 'cod_due' && (
                  <Badge label={`Collect ${format.money(order.due)}`} tone="amber" />
                )}
              </Row>
            </Stack>
            <ChevronRight size={20} color={theme.muted} />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  selected: { backgroundColor: theme.accentTint },
}));
