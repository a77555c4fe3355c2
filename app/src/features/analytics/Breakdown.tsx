import { getPercentage } from '@grocer/core/analytics/percentages';
import { sum } from '@grocer/core/decimal';
import { formatNumber } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';

interface BreakdownProps {
  segments: { label: string; count: number; color: string }[];
  note: string;
}

/** A stacked bar of `segments`, with a legend that gives each count and percentage. */
export function Breakdown({ segments, note }: BreakdownProps): ReactElement {
  const styles = useStyles();
  const totalCount = sum(segments.map(({ count }) => count));
  return (
    <Card>
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ count }) => count > 0)
          .map(({ label, count, color }) => (
            <View key={label} style={{ flexGrow: count, backgroundColor: color }} />
          ))}
      </View>
      <Stack gap="sm">
        {segments.map(({ label, count, color }) => (
          <Row key={label} accessible>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text style={styles.label}>{label}</Text>
            <Text bold figures>
              {formatNumber(count)}
            </Text>
            <Text
              size="small"
              muted
              figures
              align="right"
              style={styles.percentage}
            >{`${getPercentage(count, totalCount)}%`}</Text>
          </Row>
        ))}
      </Stack>
      <Text size="small" muted>
        {note}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: space.md,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: theme.sunken,
  },
  swatch: { width: space.md, height: space.md, borderRadius: radius.control },
  label: { flexGrow: 1 },
  percentage: { minWidth: size.target },
}));
