import { getPercentChange } from '@grocer/core/analytics/percentages';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { AmountRow } from '../../ui/AmountRow';
import { Card, Divider, Section } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ChangeBadge } from '../analytics/ChangeBadge';
import type { OverviewProps } from './DashboardScreen';

export function RevenueCard({ overview, branchId }: OverviewProps): ReactElement {
  const go = useGo();
  const format = useFormat();
  const { date, revenue, lastWeekRevenue, openTotal } = overview;
  return (
    <Section title="Today's revenue">
      <Touchable onPress={() => go.toTab('Orders', { screen: 'delivered', date, branchId })}>
        <Card>
          <Row wrap justify="space-between">
            <Text size="display" figures>
              {format.money(revenue)}
            </Text>
            <ChangeBadge change={getPercentChange(revenue, lastWeekRevenue)} />
          </Row>
          <Divider />
          <Stack gap="sm">
            <AmountRow label={`This time last ${dayjs(date).format('dddd')}`} amount={lastWeekRevenue} />
            <AmountRow label="Still to deliver today" amount={openTotal} />
          </Stack>
        </Card>
      </Touchable>
    </Section>
  );
}
