import type { Point } from '@grocer/core/addresses/point';
import { deliveryApi } from '@grocer/core/delivery/api';
import { createCircle, isSelfIntersecting, toPolygon } from '@grocer/core/delivery/outline';
import { type Zone, zoneFields } from '@grocer/core/delivery/zone';
import { shapeCorners, type ZoneShape } from '@grocer/core/delivery/zone-shape';
import type { Branch } from '@grocer/core/stores/api';
import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from '../../../data/current-store';
import { showDone } from '../../../data/toast';
import { useGo } from '../../../navigation/use-go';
import { ConfirmButton } from '../../../ui/Confirm';
import { LeaveGuard } from '../../../ui/form/LeaveGuard';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { ToggleField } from '../../../ui/form/ToggleField';
import { useDeletion } from '../../../ui/form/use-deletion';
import { useField } from '../../../ui/form/use-field';
import { useForm } from '../../../ui/form/use-form';
import type { MapZone } from '../../../ui/map/MapView';
import { Screen } from '../../../ui/Screen';
import { useDeliveryAction } from '../queries';
import { OutlineControls } from './OutlineControls';
import { RadiusButtons } from './RadiusButtons';
import { useOutlineEditor } from './use-outline-editor';
import { PanelFooter, ZoneMapLayout } from './ZoneMapLayout';
import { ZonePricingFields } from './ZonePricingFields';

const NEW_ZONE = { name: '', polygon: toPolygon([]), minOrder: 0, freeAbove: null, active: true };
/** About 2 km each way from the branch. */
const NEW_ZONE_VIEW_DEGREES = 0.02;

interface ZoneFormProps {
  zone: Zone | undefined;
  defaultBranchId: string | undefined;
  storeZones: Zone[];
}

export function ZoneForm({ zone, defaultBranchId, storeZones }: ZoneFormProps): ReactElement {
  const go = useGo();
  const { branches } = useStore().store;
  const createZone = useDeliveryAction(deliveryApi.createZone);
  const updateZone = useDeliveryAction(deliveryApi.updateZone);
  const deleteZone = useDeliveryAction(deliveryApi.deleteZone);
  const defaults = zone ?? { ...NEW_ZONE, branchId: defaultBranchId ?? branches[0]?.id };
  const form = useForm({
    schema: zoneFields,
    defaults,
    async onSubmit(fields) {
      await (zone ? updateZone({ ...fields, zoneId: zone.id }) : createZone(fields));
      showDone('Zone saved');
      go.back();
    },
  });
  const { value: polygon, onChange: setPolygon, error: polygonError } = useField(form, 'polygon');
  const editor = useOutlineEditor(defaults.polygon, setPolygon);

  const zones = useMemo(
    () => toMapZones(storeZones, zone?.id, polygon as ZoneShape),
    [storeZones, zone?.id, polygon],
  );
  const branchId = useWatch({ control: form.control, name: 'branchId' });
  const branch = branches.find(({ id }) => id === branchId);
  const [fittedShape, setFittedShape] = useState(zone?.polygon);
  const fit = fittedShape ? shapeCorners(fittedShape) : branch && getSurroundings(branch);

  function drawCircle(centre: Branch, radiusKm: number): void {
    const circle = createCircle(centre, radiusKm);
    editor.replaceOutline(circle);
    setFittedShape(circle);
    if (!form.getValues('name')) form.setValue('name', `Around ${centre.name}`, { shouldValidate: true });
  }

  const [deleteAndLeave, isDeleting] = useDeletion((zoneId: string) => deleteZone({ zoneId }).then(go.back));

  return (
    <Screen
      title={zone?.name ?? 'New zone'}
      width="full"
      scroll={false}
      footer={
        <PanelFooter>
          <SubmitButton form={form} label="Save zone" />
        </PanelFooter>
      }
    >
      <ZoneMapLayout
        map={{ label: 'Zone map', zones, handles: editor.handles, fit, onPress: editor.addVertex }}
      >
        {branch && editor.vertices?.length === 0 && (
          <RadiusButtons branchName={branch.name} onSelect={(radiusKm) => drawCircle(branch, radiusKm)} />
        )}
        <OutlineControls editor={editor} error={polygonError} />
        <TextField form={form} name="name" label="Name" placeholder="Town centre" />
        <ZonePricingFields form={form} />
        <ToggleField
          form={form}
          name="active"
          label="Taking orders"
          hint="Switch it off to pause this zone."
        />
        {zone && (
          <ConfirmButton
            label="Delete zone"
            question={`Delete ${zone.name}?`}
            consequence="Customers there can't order unless another zone covers them. Orders already placed stay as they are."
            onPress={() => deleteAndLeave(zone.id)}
          />
        )}
      </ZoneMapLayout>
      {!isDeleting && <LeaveGuard form={form} />}
    </Screen>
  );
}

/** The other zones in grey, under the outline being edited. */
function toMapZones(storeZones: Zone[], editedId: string | undefined, editedShape: ZoneShape): MapZone[] {
  const otherZones = storeZones
    .filter(({ id }) => id !== editedId)
    .map(({ id, polygon }): MapZone => ({ id, shape: polygon, tone: 'neutral' }));
  if (shapeCorners(editedShape).length === 0) return otherZones;
  return [
    ...otherZones,
    { id: 'edited', shape: editedShape, tone: isSelfIntersecting(editedShape) ? 'red' : undefined },
  ];
}

function getSurroundings({ lat, lng }: Point): Point[] {
  return [-NEW_ZONE_VIEW_DEGREES, NEW_ZONE_VIEW_DEGREES].map((offset) => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
}
