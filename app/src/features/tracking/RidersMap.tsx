import type { Branch } from '@grocer/core/stores/api';
import type { ActiveRider } from '@grocer/core/tracking/api';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useNow } from '../../data/use-now';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { MapView } from '../../ui/map/MapView';
import { Skeleton } from '../../ui/Skeleton';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LocationBadge } from './LocationBadge';
import { getBranchMarker, getRiderMarkers, STALENESS_TICK_MS } from './markers';
import { useActiveRiders } from './queries';

const MAP_HEIGHT = 280;

/** The riders who are on a run for `branchId`, or for any branch. The map's code is loaded only when there is one. */
export function RidersMap({ branchId }: { branchId: string | undefined }): ReactElement {
  const branches = useStore().store.branches.filter(({ id }) => !branchId || id === branchId);
  return (
    <Loaded query={useActiveRiders(branchId)} skeleton={<Skeleton rows={1} />}>
      {({ items }) =>
        items.length > 0 ? (
          <ActiveRidersCard riders={items} branches={branches} />
        ) : (
          <Card pad="none">
            <ListRow
              title="No riders on the road"
              subtitle="A map appears here when a rider starts a run."
              leading={<IconTile icon={Bike} />}
            />
          </Card>
        )
      }
    </Loaded>
  );
}

function ActiveRidersCard({ riders, branches }: { riders: ActiveRider[]; branches: Branch[] }): ReactElement {
  const now = useNow(STALENESS_TICK_MS);
  const markers = [
    ...branches.map(getBranchMarker),
    ...riders.flatMap((rider) => getRiderMarkers(rider, now)),
  ];
  return (
    <Card pad="md">
      <MapView label="Riders map" height={MAP_HEIGHT} markers={markers} />
      <Stack pad="xs">
        {riders.map(({ riderId, name, location }) => (
          <Row key={riderId} justify="space-between">
            <Text>{name}</Text>
            <LocationBadge location={location} now={now} />
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
