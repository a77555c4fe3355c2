import type { CashUp } from '@grocer/core/cash-up/api';
import Bike from 'lucide-react-native/icons/bike';
import Coins from 'lucide-react-native/icons/coins';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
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
import { CounterCashScreen } from './CounterCashScreen';
import { DifferenceBadge } from './DifferenceBadge';
import { useCashUps, useCounterCash, useRiderCashList } from './queries';
import { RiderCashScreen } from './RiderCashScreen';

/** What a tablet shows beside the list. */
export interface CashUpSelection {
  riderId?: string;
  cashUpId?: string;
  branchId?: string;
}

const NO_SELECTION = { riderId: undefined, cashUpId: undefined, branchId: undefined };

export function CashUpsScreen(selection: CashUpSelection): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const openRider = (riderId: string): void =>
    isTablet ? go.setParams({ ...NO_SELECTION, riderId }) : go.to('RiderCash', { riderId });
  const openCashUp = (cashUpId: string): void =>
    isTablet ? go.setParams({ ...NO_SELECTION, cashUpId }) : go.to('CashUp', { cashUpId });
  const openCounter = (branchId: string): void =>
    isTablet ? go.setParams({ ...NO_SELECTION, branchId }) : go.to('CounterCash', { branchId });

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
                <CounterList selectedId={selection.branchId} onOpen={openCounter} />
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

function DetailPane({ riderId, cashUpId, branchId }: CashUpSelection): ReactElement {
  if (riderId) return <RiderCashScreen key={riderId} riderId={riderId} />;
  if (cashUpId) return <CashUpScreen key={cashUpId} cashUpId={cashUpId} />;
  if (branchId) return <CounterCashScreen key={branchId} branchId={branchId} />;
  return (
    <EmptyState
      icon={Coins}
      title="Choose a rider or a counter"
      detail="The cash that each took appears here."
    />
  );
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

function CounterList(props: SelectableProps): ReactElement {
  const { branches } = useStore().store;
  return (
    <Section title="Cash at the counter today">
      <RowGroup>
        {branches.map(({ id, name }) => (
          <CounterRow key={id} branchId={id} branchName={name} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CounterRow({
  branchId,
  branchName,
  selectedId,
  onOpen,
}: SelectableProps & Record<'branchId' | 'branchName', string>): ReactElement {
  const format = useFormat();
  const today = format.today();
  const cash = useCounterCash(branchId, { from: today, to: today }).data;
  return (
    <ListRow
      title={branchName}
      leading={<IconTile icon={Store} />}
      trailing={
        cash && (
          <Text bold figures muted={cash.entries.length === 0}>
            {format.money(cash.takenIn - cash.paidOut)}
          </Text>
        )
      }
      selected={branchId === selectedId}
      onPress={() => onOpen(branchId)}
    />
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
