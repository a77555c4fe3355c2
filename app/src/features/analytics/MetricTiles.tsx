import type { PeriodTotals, Report } from '@grocer/core/analytics/api';
import { getPercentage, getPercentChange } from '@grocer/core/analytics/percentages';
import { formatNumber } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { formatRange } from '../../ui/form/DateRangePicker';
import { Grid, useTileColumnCount } from '../../ui/Grid';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { ChangeBadge, type ChangeBadgeProps } from './ChangeBadge';

type CountKey = Extract<keyof PeriodTotals, `${string}Count`>;

interface MetricTileProps extends ChangeBadgeProps {
  label: string;
  value: string;
  note?: string | undefined;
}

export function MetricTiles({ report: { current, previous } }: { report: Report }): ReactElement {
  const format = useFormat();
  const columnCount = useTileColumnCount(useIsTablet() ? 4 : 2);

  function getMoneyProps(
    key: 'revenue' | 'averageBasket' | 'refunded' | 'wasteCost',
  ): Pick<MetricTileProps, 'value' | 'change'> {
    return { value: format.money(current[key]), change: getPercentChange(current[key], previous[key]) };
  }

  function getRateProps(partKey: CountKey, totalKey: CountKey): Omit<MetricTileProps, 'label'> {
    if (current[totalKey] === 0) return { value: '–', change: null };
    const rate = getPercentage(current[partKey], current[totalKey]);
    const previousRate = getPercentage(previous[partKey], previous[totalKey]);
    return {
      value: `${rate}%`,
      change: previous[totalKey] > 0 ? rate - previousRate : null,
      isInPoints: true,
    };
  }

  return (
    <Stack gap="sm">
      <Text size="small" muted>{`Compared with ${formatRange(previous)}`}</Text>
      <Grid columnCount={columnCount} gap="sm">
        <MetricTile label="Revenue" {...getMoneyProps('revenue')} />
        <MetricTile
          label="Orders delivered"
          value={formatNumber(current.deliveredCount)}
          change={getPercentChange(current.deliveredCount, previous.deliveredCount)}
        />
        <MetricTile label="Average basket" {...getMoneyProps('averageBasket')} />
        <MetricTile label="Repeat customers" {...getRateProps('repeatCustomerCount', 'customerCount')} />
        <MetricTile label="Delivered on time" {...getRateProps('onTimeCount', 'deliveryCount')} />
        <MetricTile label="Supplied in full" {...getRateProps('fullLineCount', 'lineCount')} />
        <MetricTile label="Refunds" {...getMoneyProps('refunded')} isLowerBetter />
        <MetricTile
          label="Waste at cost"
          {...getMoneyProps('wasteCost')}
          note={current.uncostedWasteCount > 0 ? 'Leaves out products with no cost price' : undefined}
          isLowerBetter
        />
      </Grid>
    </Stack>
  );
}

function MetricTile({ label, value, note, ...changeProps }: MetricTileProps): ReactElement {
  return (
    <Card role="group" aria-label={label} pad="md" gap="xs" align="flex-start" style={styles.tile}>
      <Text size="small" muted>
        {label}
      </Text>
      <Figure size="title" value={value} />
      <ChangeBadge {...changeProps} />
      {note && (
        <Text size="caption" muted>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
