import { dispatchApi, type RidingTimes } from '@grocer/core/dispatch/api';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import { NumberField } from '../../ui/form/NumberField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useRidingTimes, useUpdateRidingTimes } from './queries';

export function RidingTimesScreen(): ReactElement {
  const query = useRidingTimes();
  // The key resets the form when a fetched value replaces a cached one.
  if (query.data) return <RidingTimesForm key={JSON.stringify(query.data)} {...query.data} />;
  return (
    <Screen title="Riding times">
      <Loaded query={query} />
    </Screen>
  );
}

function RidingTimesForm({
  hasRoadTimes,
  ...defaults
}: RidingTimes & { hasRoadTimes: boolean }): ReactElement {
  const updateRidingTimes = useUpdateRidingTimes();
  const form = useForm({
    schema: dispatchApi.updateRidingTimes.input,
    defaults,
    async onSubmit(values) {
      form.reset(await updateRidingTimes(values));
      showDone('Riding times saved');
    },
  });

  return (
    <Screen
      title="Riding times"
      subtitle="Used to plan runs and to tell customers when to expect you"
      footer={<SubmitButton form={form} label="Save" />}
    >
      {hasRoadTimes && (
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
          unit="km/h"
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
