import type { BusyHour } from '@grocer/core/analytics/api';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Card, Section } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { formatWeekday, WEEKDAYS } from '../delivery/slots/weekdays';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const LABELLED_HOURS = [0, 6, 12, 18];
const MIN_OPACITY = 0.15;

/** A heat map of the orders placed in each hour of the week. */
export function BusyHours({ hours }: { hours: BusyHour[] }): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  if (hours.length === 0) return null;
  const peak = hours.reduce((busiest, candidate) =>
    candidate.orderCount > busiest.orderCount ? candidate : busiest,
  );
  const peakHours = format.timeRange({ start: toTimeOfDay(peak.hour), end: toTimeOfDay(peak.hour + 1) });
  const peakTime = `${formatWeekday(peak.weekday)}s, ${peakHours}`;

  function renderCell(weekday: number, hour: number): ReactElement {
    const orderCount = hours.find((cell) => cell.weekday === weekday && cell.hour === hour)?.orderCount ?? 0;
    const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * orderCount) / peak.orderCount;
    return <View key={hour} style={[styles.cell, orderCount > 0 && [styles.filledCell, { opacity }]]} />;
  }

  return (
    <Section
      title="Busy hours"
      action={
        <Text size="small" muted>
          When orders are placed
        </Text>
      }
    >
      <Card>
        <Row accessible role="img" aria-label="Chart of orders by weekday and hour" align="stretch">
          <Stack gap="xs">
            {WEEKDAYS.map((weekday) => (
              <Text key={weekday} size="caption" muted>
                {formatWeekday(weekday, 'ddd')}
              </Text>
            ))}
            <Text size="caption"> </Text>
          </Stack>
          <Stack fill gap="xs">
            {WEEKDAYS.map((weekday) => (
              <View key={weekday} style={styles.cells}>
                {HOURS.map((hour) => renderCell(weekday, hour))}
              </View>
            ))}
            <Row gap="none">
              {LABELLED_HOURS.map((hour) => (
                <Text key={hour} size="caption" muted style={styles.hourLabel}>
                  {format.timeOfDay(toTimeOfDay(hour))}
                </Text>
              ))}
            </Row>
          </Stack>
        </Row>
        <Text size="small" muted>{`Busiest on ${peakTime}, with ${plural(peak.orderCount, 'order')}.`}</Text>
      </Card>
    </Section>
  );
}

function toTimeOfDay(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const useStyles = themedStyles((theme) => ({
  cells: { flexGrow: 1, flexDirection: 'row', gap: 2 },
  cell: { flex: 1, borderRadius: space.xs / 2, backgroundColor: theme.sunken },
  filledCell: { backgroundColor: theme.accent },
  hourLabel: { flex: 1 },
}));
