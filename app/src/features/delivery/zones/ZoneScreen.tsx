import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { useZones } from '../queries';
import { ZoneForm } from './ZoneForm';

/** Edits the zone `zoneId`, or without it creates one for `branchId`. */
export function ZoneScreen({ zoneId, branchId }: { zoneId?: string; branchId?: string }): ReactElement {
  const go = useGo();
  const query = useZones();
  const zone = query.data?.items.find(({ id }) => id === zoneId);

  if (query.data && (zone || !zoneId))
    return <ZoneForm zone={zone} defaultBranchId={branchId} storeZones={query.data.items} />;
  return (
    <Screen title="Zone">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={MapIcon}
            title="This zone is gone"
            detail="It may have been deleted."
            action={<Button label="See all zones" onPress={() => go.instead('DeliveryZones')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
