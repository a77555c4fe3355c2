import type { RiderDeliveries } from '@grocer/core/analytics/api';
import { getPercentage } from '@grocer/core/analytics/percentages';
import { formatNumber } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function RiderBreakdown({ riders }: { riders: RiderDeliveries[] }): ReactElement | null {
  if (riders.length === 0) return null;

  const maxCount = Math.max(...riders.map(({ deliveryCount }) => deliveryCount));
  return (
    <Section title="Deliveries per rider">
      <Card gap="lg">
        {riders.map(({ riderId, name, deliveryCount, onTimeCount }) => (
          <Stack key={riderId} gap="xs" accessible>
            <Row gap="md">
              <Text style={styles.name}>{name}</Text>
              <Text
                size="small"
                muted
                figures
              >{`${getPercentage(onTimeCount, deliveryCount)}% on time`}</Text>
              <Text bold figures>
                {formatNumber(deliveryCount)}
              </Text>
            </Row>
            <ProgressBar fraction={deliveryCount / maxCount} tone="teal" />
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
