import type { Point } from '@grocer/core/addresses/point';
import type { Zone } from '@grocer/core/delivery/zone';
import { shapeContains } from '@grocer/core/delivery/zone-shape';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useStore } from '../../../data/current-store';
import { useFormat } from '../../../data/use-format';
import { useGo } from '../../../navigation/use-go';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { RowGroup, Section } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import type { Tone } from '../../../ui/tokens';
import { useZones } from '../queries';
import { ZoneMapLayout } from './ZoneMapLayout';

const ZONE_TONES: Tone[] = ['green', 'blue', 'amber', 'violet', 'teal'];
/** With more zones than this, their captions would cover the map. */
const MAX_CAPTIONED_ZONES = 8;

export function ZonesScreen(): ReactElement {
  const go = useGo();
  const query = useZones();
  const hasZones = Boolean(query.data?.items.length);
  const drawButton = <Button label="Draw a zone" icon={Plus} writes onPress={() => go.to('NewZone')} />;

  return (
    <Screen
      title="Delivery zones"
      width="full"
      scroll={!hasZones}
      actions={
        <Button label="Import" kind="secondary" icon={FileUp} writes onPress={() => go.to('ImportZones')} />
      }
      addButton={hasZones && drawButton}
    >
      <Loaded query={query}>
        {({ items }) =>
          hasZones ? (
            <ZoneOverview zones={items} />
          ) : (
            <EmptyState
              icon={MapIcon}
              title="Where do you deliver?"
              detail="Draw the area on the map and set its fee. Customers inside it can then order."
              action={drawButton}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function ZoneOverview({ zones }: { zones: Zone[] }): ReactElement {
  const go = useGo();
  const { branches } = useStore().store;
  const mapZones = useMemo(
    () =>
      zones.map((zone, index) => ({
        ...zone,
        shape: zone.polygon,
        tone: zone.active ? ZONE_TONES[index % ZONE_TONES.length] : ('neutral' as const),
        label: zones.length <= MAX_CAPTIONED_ZONES ? zone.name : undefined,
      })),
    [zones],
  );

  function openZoneAt(point: Point): void {
    const zone = zones.findLast(({ polygon }) => shapeContains(polygon, point));
    if (zone) go.to('EditZone', { zoneId: zone.id });
  }

  return (
    <ZoneMapLayout map={{ label: 'Map of zones', zones: mapZones, onPress: openZoneAt }}>
      {branches.map((branch) => {
        const branchZones = mapZones.filter(({ branchId }) => branchId === branch.id);
        return (
          <Section key={branch.id} title={branch.name}>
            <RowGroup>
              {branchZones.map((zone) => (
                <ZoneRow key={zone.id} zone={zone} tone={zone.tone} />
              ))}
              {branchZones.length === 0 && (
                <ListRow
                  title="No zones"
                  subtitle="This branch doesn't deliver yet."
                  onPress={() => go.to('NewZone', { branchId: branch.id })}
                />
              )}
            </RowGroup>
          </Section>
        );
      })}
    </ZoneMapLayout>
  );
}

function ZoneRow({ zone, tone }: { zone: Zone; tone: Tone | undefined }): ReactElement {
  const go = useGo();
  const { money } = useFormat();
  const { fee, minOrder, freeAbove } = zone;
  const terms = [
    fee > 0 ? `${money(fee)} fee` : 'Free delivery',
    minOrder > 0 && `${money(minOrder)} minimum`,
    fee > 0 && freeAbove !== null && `free from ${money(freeAbove)}`,
  ];
  return (
    <ListRow
      title={zone.name}
      subtitle={terms.filter(Boolean).join(', ')}
      leading={<IconTile icon={Pentagon} tone={tone} />}
      trailing={zone.active ? undefined : <Badge label="Paused" />}
      onPress={() => go.to('EditZone', { zoneId: zone.id })}
    />
  );
}
