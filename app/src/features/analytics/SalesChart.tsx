import type { Report } from '@grocer/core/analytics/api';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type CartesianChartTheme, LineChart } from 'react-native-chart-kit/v2';
import { useFormat } from '../../data/use-format';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { type Theme, useTheme } from '../../ui/theme';
import { fontFamily, textSizes } from '../../ui/tokens';

const CHART_HEIGHT = 260;
const MAX_DAYS_WITH_DOTS = 14;
/** The ".00" of "£500.00", but not the ",000" of "¥5,000". */
const ZERO_CENTS_PATTERN = /[.,]00(?!\d)/;

export function SalesChart({ report: { salesByDay, previousSalesByDay } }: { report: Report }): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const data = salesByDay.map(({ date, revenue }, index) => ({
    date,
    revenue,
    previousRevenue: previousSalesByDay[index]?.revenue,
  }));
  const bestDay = salesByDay.reduce((best, day) => (day.revenue > best.revenue ? day : best));
  const summary =
    bestDay.revenue > 0 ? `Best: ${format.day(bestDay.date)}, ${format.money(bestDay.revenue)}` : 'No sales';

  return (
    <Section
      title="Sales by day"
      action={
        <Text size="small" muted align="right">
          {summary}
        </Text>
      }
    >
      <Card pad="sm">
        <View
          style={{ height: CHART_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <LineChart
              data={data}
              xKey="date"
              series={[
                { yKey: 'revenue', label: 'These dates', color: theme.accent, area: true, strokeWidth: 2 },
                {
                  yKey: 'previousRevenue',
                  label: 'Period before',
                  color: theme.outline,
                  strokeWidth: 1.5,
                  strokeDasharray: [3, 4],
                },
              ]}
              width={width}
              height={CHART_HEIGHT}
              theme={getChartTheme(theme)}
              curve="monotone"
              showDots={data.length <= MAX_DAYS_WITH_DOTS}
              showHorizontalGridLines
              labelStrategy="skip"
              labelMinGap={24}
              formatXLabel={(date) => dayjs(date).format('D MMM')}
              formatYLabel={(amount) => format.money(amount).replace(ZERO_CENTS_PATTERN, '')}
              interaction="tap"
              tooltip
              crosshair
              legend={{ position: 'bottom' }}
              accessibilityLabel={`Chart of sales by day. ${summary}`}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

function getChartTheme({ surface, border, text, muted }: Theme): CartesianChartTheme {
  const { fontSize } = textSizes.caption;
  return {
    background: surface,
    plotBackground: surface,
    grid: border,
    axis: border,
    text,
    mutedText: muted,
    typography: { fontFamily, axisLabelSize: fontSize, legendLabelSize: fontSize },
    tooltip: { background: surface, border, text, mutedText: muted, fontSize, labelFontSize: fontSize },
  };
}
