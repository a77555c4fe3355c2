import type { DeliveryProof } from '@grocer/core/orders/handover';
import { storeSettings } from '@grocer/core/stores/store';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useMemberStore } from '../../data/current-store';
import { Card, Section } from '../../ui/Card';
import type { Option } from '../../ui/Chips';
import { ChipsField, SelectField } from '../../ui/form/SelectField';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { EmailField, TextField } from '../../ui/form/TextField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { Text } from '../../ui/Text';
import { getTimeZoneOptions } from '../stores/region';
import { useUpdateStore } from './queries';
import { StoreCodeCard } from './StoreCodeCard';
import { WorkflowSteps } from './WorkflowSteps';

const schema = storeSettings.pick({
  contactPhone: true,
  contactEmail: true,
  workflowSkipReady: true,
  deliveryProof: true,
  timeZone: true,
  units: true,
});

const PROOF_OPTIONS: Option<DeliveryProof>[] = [
  { value: 'none', label: 'None' },
  { value: 'photo', label: 'Photo' },
  { value: 'pin', label: "Customer's PIN" },
];

const DISTANCE_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];
const WEIGHT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];
const CLOCK_OPTIONS = [
  { value: '24h', label: '14:30' },
  { value: '12h', label: '2:30pm' },
];

export function StoreSettingsScreen(): ReactElement {
  const store = useMemberStore();
  const form = useSettingsForm({ schema, saved: store, save: useUpdateStore() });
  const workflowSkipReady = useWatch({ control: form.control, name: 'workflowSkipReady' });

  return (
    <SettingsScreen title="Store settings" form={form}>
      <StoreCodeCard />
      <Section title="Contact details">
        <Card gap="lg">
          <TextField form={form} name="contactPhone" label="Phone" inputMode="tel" autoComplete="tel" />
          <EmailField
            form={form}
            name="contactEmail"
            label="Email"
            hint="Customers see both, and reply to this email."
          />
        </Card>
      </Section>
      <Section title="Order steps">
        <Card>
          <ToggleField
            form={form}
            name="workflowSkipReady"
            label="Skip the Ready step"
            hint="For shops where orders leave as soon as they are packed. Orders already in Ready carry on as usual."
          />
          <WorkflowSteps workflow={{ workflowSkipReady }} />
        </Card>
      </Section>
      <Section title="At the door">
        <Card>
          <ChipsField
            form={form}
            name="deliveryProof"
            label="Proof of delivery"
            hint="Riders can't finish a delivery without it. Customers find their PIN on their order."
            options={PROOF_OPTIONS}
          />
        </Card>
      </Section>
      <Section title="Time and units">
        <Card gap="lg">
          <SelectField
            form={form}
            name="timeZone"
            label="Time zone"
            hint="Time slots and each day's figures follow it."
            options={getTimeZoneOptions(store.timeZone)}
          />
          <ChipsField form={form} name="units.clock" label="Show times as" options={CLOCK_OPTIONS} />
          <ChipsField form={form} name="units.distance" label="Distances" options={DISTANCE_OPTIONS} />
          <ChipsField
            form={form}
            name="units.weight"
            label="Weights"
            hint="For new products. Those you already have keep their unit."
            options={WEIGHT_OPTIONS}
          />
          <Text size="small" muted>
            Your prices are in {store.currency}. A store keeps the currency that it was created with.
          </Text>
        </Card>
      </Section>
    </SettingsScreen>
  );
}
