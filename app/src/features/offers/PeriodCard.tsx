import { getPeriodStatus, type Period, type PeriodStatus } from '@grocer/core/offers/period';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Format, useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface PeriodCardProps {
  title: string;
  dealLabel: string;
  detail: string;
  period: Period;
  isUsedUp?: boolean;
  onPress: () => void;
}

const STATUS_BADGES: Record<PeriodStatus, { label: string; tone: Tone }> = {
  scheduled: { label: 'Scheduled', tone: 'blue' },
  running: { label: 'Running', tone: 'green' },
  ended: { label: 'Ended', tone: 'neutral' },
};

/** An offer or a discount code in its list. */
export function PeriodCard({
  title,
  dealLabel,
  detail,
  period,
  isUsedUp,
  onPress,
}: PeriodCardProps): ReactElement {
  const format = useFormat();
  const status = getPeriodStatus(period, format.today());
  return (
    <Card pad="none" style={styles.card}>
      <Touchable opensSheet onPress={onPress} style={styles.content}>
        <Row justify="space-between">
          <Text size="title">{dealLabel}</Text>
          {isUsedUp && status === 'running' ? (
            <Badge tone="amber" label="Used up" />
          ) : (
            <Badge {...STATUS_BADGES[status]} />
          )}
        </Row>
        <Text bold>{title}</Text>
        <Text size="small" muted>
          {detail}
        </Text>
        <Text size="small" muted>
          {formatPeriod(period, format)}
        </Text>
      </Touchable>
    </Card>
  );
}

function formatPeriod({ startDate, endDate }: Period, { day }: Format): string {
  if (startDate === endDate) return `${day(startDate)} only`;
  return `${day(startDate)} – ${endDate === null ? 'no end date' : day(endDate)}`;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.xs, padding: space.lg },
});
