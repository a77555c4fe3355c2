import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const RADII_KM = [1, 2, 3, 5];

interface RadiusButtonsProps {
  branchName: string;
  onSelect: (radiusKm: number) => void;
}

export function RadiusButtons({ branchName, onSelect }: RadiusButtonsProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text bold>{`How far from ${branchName} do you deliver?`}</Text>
      <Row wrap>
        {RADII_KM.map((radiusKm) => (
          <Button key={radiusKm} label={`${radiusKm} km`} kind="soft" onPress={() => onSelect(radiusKm)} />
        ))}
      </Row>
    </Stack>
  );
}
