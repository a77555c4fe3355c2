import { KILOMETRES_PER_UNIT } from '@grocer/core/stores/units';
import type { ReactElement } from 'react';
import { useStore } from '../../../data/current-store';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** In the store's unit of distance. */
const RADII = [1, 2, 3, 5];

interface RadiusButtonsProps {
  branchName: string;
  onSelect: (radiusKm: number) => void;
}

export function RadiusButtons({ branchName, onSelect }: RadiusButtonsProps): ReactElement {
  const { distance } = useStore().store.units;
  return (
    <Stack gap="sm">
      <Text bold>{`How far from ${branchName} do you deliver?`}</Text>
      <Row wrap>
        {RADII.map((radius) => (
          <Button
            key={radius}
            label={`${radius} ${distance}`}
            kind="soft"
            onPress={() => onSelect(radius * KILOMETRES_PER_UNIT[distance])}
          />
        ))}
      </Row>
    </Stack>
  );
}
