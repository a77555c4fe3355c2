import type { RiderDeliveries } from '@grocer/core/analytics/api';
import { getPercentage } from '@grocer/core/analytics/percentages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Section } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export function RiderBreakdown({ riders }: { riders: RiderDeliveries[] }): ReactElement | null {
  const styles = useStyles();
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
                {deliveryCount.toLocaleString('en')}
              </Text>
            </Row>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${getPercentage(deliveryCount, maxCount)}%` }]} />
            </View>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  name: { flexGrow: 1 },
  track: { borderRadius: radius.control, backgroundColor: theme.sunken },
  bar: { height: space.sm, borderRadius: radius.control, backgroundColor: theme.tones.teal.ink },
}));
