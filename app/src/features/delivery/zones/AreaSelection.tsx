import { findZoneToReplace, type ZoneArea } from '@grocer/core/delivery/zone';
import type { ZoneShape } from '@grocer/core/delivery/zone-shape';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Card, Section } from '../../../ui/Card';
import { Toggle } from '../../../ui/Toggle';
import { useZones } from '../queries';

interface AreaSelectionProps {
  areas: ZoneArea[];
  branchId: string | undefined;
  value: ZoneArea[];
  onChange: (selectedAreas: ZoneArea[]) => void;
}

export function AreaSelection({ areas, branchId, value, onChange }: AreaSelectionProps): ReactElement {
  const existingZones = useZones().data?.items ?? [];
  const isAllSelected = value.length === areas.length;

  function setSelected(changedArea: ZoneArea, isSelected: boolean): void {
    onChange(areas.filter((area) => (area === changedArea ? isSelected : value.includes(area))));
  }

  return (
    <Section
      title={`${plural(areas.length, 'area')} in the file`}
      action={
        <Button
          label={isAllSelected ? 'Choose none' : 'Choose all'}
          kind="plain"
          onPress={() => onChange(isAllSelected ? [] : areas)}
        />
      }
    >
      <Card gap="sm">
        {areas.map((area) => (
          <Toggle
            key={area.name}
            label={area.name}
            hint={
              findZoneToReplace(existingZones, branchId, area.name)
                ? "Replaces your zone's outline, and keeps its fee"
                : describeShape(area.polygon)
            }
            value={value.includes(area)}
            onChange={(isSelected) => setSelected(area, isSelected)}
          />
        ))}
      </Card>
    </Section>
  );
}

/** "3 parts, 2 holes". Empty for a plain outline. */
function describeShape(shape: ZoneShape): string {
  const parts = shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
  const holeCount = parts.flat().length - parts.length;
  return [parts.length > 1 && plural(parts.length, 'part'), holeCount > 0 && plural(holeCount, 'hole')]
    .filter(Boolean)
    .join(', ');
}
