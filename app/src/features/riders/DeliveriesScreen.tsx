import type { Deliveries } from '@grocer/core/riders/api';
import { plural } from '@grocer/core/words';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useMemberStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { useIsTablet } from '../../ui/theme';
import { DeliverButton } from '../orders/DeliverButton';
import { EndRunButton } from './EndRunButton';
import { groupStops } from './group-stops';
import { useDeliveries } from './queries';
import { SharingBanner } from './SharingBanner';
import { StartRunButton } from './StartRunButton';
import { StopCard } from './StopCard';
import { StopList } from './StopList';
import { StopScreen } from './StopScreen';
import { StopsMap } from './StopsMap';
import { useSeenReceipts } from './use-seen-receipts';

export function DeliveriesScreen({ selected }: { selected?: string }): ReactElement {
  const query = useDeliveries();
  const deliveries = query.data;
  const selectedStop = deliveries?.stops.find(({ order }) => order.id === selected) ?? deliveries?.stops[0];
  useSeenReceipts(deliveries?.stops);

  if (!deliveries || !selectedStop) {
    return (
      <Screen title="Deliveries">
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon={Bike}
              title="Nothing to deliver"
              detail="Orders appear here as soon as the shop gives them to you."
            />
          )}
        </Loaded>
      </Screen>
    );
  }
  const selectedId = selectedStop.order.id;
  return (
    <SplitView
      list={<DeliveriesPane deliveries={deliveries} selectedId={selectedId} />}
      detail={<StopScreen key={selectedId} orderId={selectedId} />}
    />
  );
}

function DeliveriesPane({
  deliveries: { run, stops },
  selectedId,
}: {
  deliveries: Deliveries;
  selectedId: string;
}): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const { carried, ready, unpacked } = groupStops(stops, useMemberStore());
  const runStops = run ? carried : [...carried, ...ready];
  // A tablet shows the next stop in its second pane instead.
  const nextStop = run && !isTablet ? carried[0] : undefined;
  const listProps = {
    selectedId: isTablet ? selectedId : undefined,
    onOpen: (orderId: string) =>
      isTablet ? go.setParams({ selected: orderId }) : go.to('Stop', { orderId }),
  };

  return (
    <Screen
      title="Deliveries"
      subtitle={
        run
          ? `On a run · ${plural(carried.length, 'stop')} left`
          : `${runStops.length} of ${plural(stops.length, 'order')} ready to go`
      }
      footer={
        run ? (
          nextStop && <DeliverButton key={nextStop.order.id} order={nextStop.order} large />
        ) : (
          <StartRunButton label="Start run" readyStops={ready} disabled={runStops.length === 0} />
        )
      }
    >
      {run && <SharingBanner isOnThisDevice={run.isOnThisDevice} />}
      {nextStop && <StopCard stop={nextStop} title="Next stop" />}
      {runStops.length > 0 && <StopsMap stops={runStops} />}
      <StopList {...listProps} title={run ? 'On this run' : 'Ready to go'} stops={runStops} numbered />
      {run && ready.length > 0 && (
        <>
          <StopList {...listProps} title="Waiting at the shop" stops={ready} />
          <StartRunButton label="Add to this run" kind="secondary" readyStops={ready} />
        </>
      )}
      <StopList {...listProps} title="Not packed yet" stops={unpacked} />
      {run && <EndRunButton stopCount={carried.length} />}
    </Screen>
  );
}
