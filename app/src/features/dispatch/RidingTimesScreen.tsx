import { dispatchApi, type RidingTimes } from '@grocer/core/dispatch/api';
import { parseQuantity } from '@grocer/core/quantity';
import { KILOMETRES_PER_UNIT } from '@grocer/core/stores/units';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import { NumberField } from '../../ui/form/NumberField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useRidingTimes, useUpdateRidingTimes } from './queries';

const SPEED_UNITS = { km: 'km/h', mi: 'mph' };

export function RidingTimesScreen(): ReactElement {
  const query = useRidingTimes();
  if (query.data) return <RidingTimesForm saved={query.data} />;
  return (
    <Screen title="Riding times">
      <Loaded query={query} />
    </Screen>
  );
}

function RidingTimesForm({ saved }: { saved: RidingTimes & { hasRoadTimes: boolean } }): ReactElement {
  const { distance } = useStore().store.units;
  const form = useSettingsForm({
    schema: dispatchApi.updateRidingTimes.input,
    saved,
    save: useUpdateRidingTimes(),
  });

  return (
    <Screen
      title="Riding times"
      subtitle="Used to plan runs and to tell customers when to expect you"
      footer={<SubmitButton form={form} label="Save" />}
    >
      {saved.hasRoadTimes && (
        <Banner
          tone="green"
          title="Times follow the roads"
          detail="The riding speed is used only where no road time is available."
        />
      )}
      <Card gap="lg">
        <NumberField
          form={form}
          name="ridingSpeedKmh"
          label="Riding speed"
          unit={SPEED_UNITS[distance]}
          parse={(typed) => Math.round(parseQuantity(typed) * KILOMETRES_PER_UNIT[distance])}
          show={(speedKmh) => (speedKmh / KILOMETRES_PER_UNIT[distance]).toFixed(0)}
          hint="Measured in a straight line, so allow for corners and traffic. Lower it if riders arrive later than estimated."
        />
        <NumberField
          form={form}
          name="stopMinutes"
          label="Time at each door"
          unit="min"
          hint="Parking, handing over and taking cash."
        />
      </Card>
      <LeaveGuard form={form} />
    </Screen>
  );
}
