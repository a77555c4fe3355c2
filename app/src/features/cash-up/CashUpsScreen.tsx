import type { CashUp } from '@grocer/core/cash-up/api';
import Bike from 'lucide-react-native/icons/bike';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { SplitView } from '../../ui/SplitView';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { CashUpScreen } from './CashUpScreen';
import { DifferenceBadge } from './DifferenceBadge';
import { useCashUps, useRiderCashList } from './queries';
import { RiderCashScreen } from './RiderCashScreen';

/** What a tablet shows beside the list. */
export interface CashUpSelection {
  riderId?: string;
  cashUpId?: string;
}

export function CashUpsScreen(selection: CashUpSelection): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const openRider = (riderId: string): void =>
    isTablet ? go.setParams({ riderId, cashUpId: undefined }) : go.to('RiderCash', { riderId });
  const openCashUp = (cashUpId: string): void =>
    isTablet ? go.setParams({ riderId: undefined, cashUpId }) : go.to('CashUp', { cashUpId });

  return (
    <SplitView
      list={
        <Screen title="Cash-up" scroll={false}>
          <PagedList
            grouped
            query={useCashUps()}
            header={
              <Stack gap="xl">
                <RiderList selectedId={selection.riderId} onOpen={openRider} />
                <Text bold role="heading" aria-level={2}>
                  Past counts
                </Text>
              </Stack>
            }
            renderItem={(cashUp) => (
              <CashUpRow cashUp={cashUp} selectedId={selection.cashUpId} onOpen={openCashUp} />
            )}
            empty={
              <RowGroup>
                <ListRow
                  title="No counts yet"
                  subtitle="When a shift ends, choose the rider and count their cash."
                />
              </RowGroup>
            }
          />
        </Screen>
      }
      detail={<DetailPane {...selection} />}
    />
  );
}

function DetailPane({ riderId, cashUpId }: CashUpSelection): ReactElement {
  if (riderId) return <RiderCashScreen key={riderId} riderId={riderId} />;
  if (cashUpId) return <CashUpScreen key={cashUpId} cashUpId={cashUpId} />;
  return <EmptyState icon={Coins} title="Choose a rider" detail="Their float and cash orders appear here." />;
}

interface SelectableProps {
  selectedId: string | undefined;
  onOpen: (id: string) => void;
}

function RiderList({ selectedId, onOpen }: SelectableProps): ReactElement {
  const format = useFormat();
  return (
    <Section title="Cash with riders">
      <Loaded query={useRiderCashList()} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <ListRow
                title="No riders yet"
                subtitle="Anyone who rides or takes cash at a door appears here."
              />
            )}
            {items.map(({ riderId, riderName, isOnShift, expected }) => (
              <ListRow
                key={riderId}
                title={riderName}
                subtitle={isOnShift ? 'On shift' : 'Not on shift'}
                leading={<IconTile icon={Bike} tone={isOnShift ? 'teal' : 'neutral'} />}
                trailing={
                  <Text bold figures muted={expected === 0}>
                    {format.money(expected)}
                  </Text>
                }
                selected={riderId === selectedId}
                onPress={() => onOpen(riderId)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

function CashUpRow({ cashUp, selectedId, onOpen }: SelectableProps & { cashUp: CashUp }): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      title={cashUp.riderName}
      subtitle={format.moment(cashUp.countedAt)}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text bold figures>
            {format.money(cashUp.counted)}
          </Text>
          <DifferenceBadge difference={cashUp.difference} />
        </Stack>
      }
      selected={cashUp.id === selectedId}
      onPress={() => onOpen(cashUp.id)}
    />
  );
}
