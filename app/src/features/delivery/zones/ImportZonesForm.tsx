import { deliveryApi } from '@grocer/core/delivery/api';
import { type ZoneFilePreview, zonePricing } from '@grocer/core/delivery/zone';
import { shapeCorners } from '@grocer/core/delivery/zone-shape';
import { plural } from '@grocer/core/words';
import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { showDone } from '../../../data/toast';
import { useBranchOptions } from '../../../data/use-branch-options';
import { useGo } from '../../../navigation/use-go';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { LeaveGuard } from '../../../ui/form/LeaveGuard';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useForm } from '../../../ui/form/use-form';
import type { MapZone } from '../../../ui/map/MapView';
import { Screen } from '../../../ui/Screen';
import { useDeliveryAction } from '../queries';
import { AreaSelection } from './AreaSelection';
import { PanelFooter, ZoneMapLayout } from './ZoneMapLayout';
import { ZonePricingFields } from './ZonePricingFields';

interface ImportZonesFormProps {
  fileName: string;
  preview: ZoneFilePreview;
  onDiscard: () => void;
}

export function ImportZonesForm({ fileName, preview, onDiscard }: ImportZonesFormProps): ReactElement {
  const { areas, skipped } = preview;
  const go = useGo();
  const importZones = useDeliveryAction(deliveryApi.importZones);
  const [selectedAreas, setSelectedAreas] = useState(areas);
  const zoneCountText = plural(selectedAreas.length, 'zone');

  const form = useForm({
    schema: zonePricing,
    defaults: { branchId: useBranchOptions().defaultBranchId, minOrder: 0, freeAbove: null },
    async onSubmit(pricing) {
      await importZones({ ...pricing, areas: selectedAreas });
      showDone(`${zoneCountText} imported`);
      go.back();
    },
  });
  const branchId = useWatch({ control: form.control, name: 'branchId' });

  const fit = useMemo(() => areas.flatMap(({ polygon }) => shapeCorners(polygon)), [areas]);
  const zones = useMemo(
    () =>
      areas.map((area): MapZone => ({
        id: area.name,
        shape: area.polygon,
        tone: selectedAreas.includes(area) ? undefined : 'neutral',
      })),
    [areas, selectedAreas],
  );

  return (
    <Screen
      title="Import zones"
      subtitle={fileName}
      width="full"
      scroll={false}
      actions={<Button label="Change file" kind="plain" onPress={onDiscard} />}
      footer={
        <PanelFooter>
          <SubmitButton form={form} label={`Import ${zoneCountText}`} disabled={selectedAreas.length === 0} />
        </PanelFooter>
      }
    >
      <ZoneMapLayout map={{ label: 'Map of the areas in the file', zones, fit }}>
        {skipped.length > 0 && (
          <Banner
            title={`${plural(skipped.length, 'item')} can't be imported`}
            detail={skipped.map(({ name, reason }) => `${name}: ${reason}`).join('\n')}
          />
        )}
        {areas.length > 0 && (
          <>
            <ZonePricingFields form={form} />
            <AreaSelection
              areas={areas}
              branchId={branchId}
              value={selectedAreas}
              onChange={setSelectedAreas}
            />
          </>
        )}
      </ZoneMapLayout>
      <LeaveGuard form={form} />
    </Screen>
  );
}
