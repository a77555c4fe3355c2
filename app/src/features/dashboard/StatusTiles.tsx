import { sum } from '@grocer/core/decimal';
import { BOARD_STATUSES, getListedCount } from '@grocer/core/orders/board';
import { STATUS_LABELS } from '@grocer/core/orders/status';
import { formatNumber, plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { Card, Section } from '../../ui/Card';
import { Grid, useTileColumnCount } from '../../ui/Grid';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { STATUS_LOOKS } from '../orders/StatusBadge';
import type { OverviewProps } from './DashboardScreen';

export function StatusTiles({ overview: { todayByStatus, date }, branchId }: OverviewProps): ReactElement {
  const go = useGo();
  const columnCount = useTileColumnCount(3);
  const totalCount = sum(Object.values(todayByStatus));
  return (
    <Section
      title="Today's orders"
      action={
        <Text size="small" muted>
          {plural(totalCount, 'order')}
        </Text>
      }
    >
      <Grid columnCount={columnCount} gap="sm">
        {BOARD_STATUSES.map((status) => {
          const orderCount = getListedCount(todayByStatus, status);
          return (
            <Touchable
              key={status}
              style={styles.tile}
              onPress={() => go.toTab('Orders', { screen: status, date, branchId })}
            >
              <Card pad="md" gap="sm" style={styles.tile}>
                <Row wrap>
                  <IconTile {...STATUS_LOOKS[status]} size={32} />
                  <Text size="title" figures muted={orderCount === 0}>
                    {formatNumber(orderCount)}
                  </Text>
                </Row>
                <Text size="caption" muted>
                  {STATUS_LABELS[status]}
                </Text>
              </Card>
            </Touchable>
          );
        })}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
