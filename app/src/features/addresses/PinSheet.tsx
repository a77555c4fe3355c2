import type { Point } from '@grocer/core/addresses/point';
import { shapeCorners } from '@grocer/core/delivery/zone-shape';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, use, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { StoreContext } from '../../data/current-store';
import { showNotice } from '../../data/toast';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/Button';
import { type MapMarker, MapView } from '../../ui/map/MapView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useStoreZones } from './queries';

interface PinSheetProps {
  initialPoint: Point | undefined;
  onConfirm: (point: Point) => void;
  onClose: () => void;
}

export function PinSheet({ initialPoint, onConfirm, onClose }: PinSheetProps): ReactElement {
  const { location } = usePorts();
  const { height } = useWindowDimensions();
  const branches = use(StoreContext)?.store.branches ?? [];
  const storeZones = useStoreZones();
  const zones = useMemo(
    () =>
      (storeZones ?? []).filter(({ active }) => active).map(({ id, polygon }) => ({ id, shape: polygon })),
    [storeZones],
  );
  const [pin, setPin] = useState(initialPoint);
  const [center, setCenter] = useState(initialPoint);

  const markers = branches.map(({ id, name, lat, lng }): MapMarker => ({
    id,
    label: name,
    lat,
    lng,
    icon: Store,
    tone: 'neutral',
  }));
  if (pin) markers.push({ ...pin, id: 'pin', label: 'Your pin', hideLabel: true, onDrag: setPin });

  async function pinCurrentPosition(): Promise<void> {
    const position = await location.getPosition();
    if (!position) return showNotice("We couldn't get your location. Tap the map instead.");
    setPin(position);
    setCenter(position);
  }

  function confirmPin(): void {
    if (pin) onConfirm({ lat: pin.lat, lng: pin.lng });
    onClose();
  }

  return (
    <Sheet
      title="Drop a pin"
      onClose={onClose}
      footer={<Button label="Use this spot" disabled={!pin} onPress={confirmPin} />}
    >
      <Text muted>Zoom in and tap the map where the door is.</Text>
      <MapView
        label="Map for the pin"
        height={Math.round(height * 0.48)}
        zones={zones}
        markers={markers}
        fitKey={JSON.stringify(center)}
        fit={center ? [center] : [...branches, ...zones.flatMap(({ shape }) => shapeCorners(shape))]}
        onPress={setPin}
      />
      <Button label="Use my location" kind="secondary" icon={LocateFixed} onPress={pinCurrentPosition} />
    </Sheet>
  );
}
