import { billingSettings } from '@grocer/core/billing/settings';
import type { ReactElement } from 'react';
import { useMemberStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Card, Section } from '../../ui/Card';
import { NumberField } from '../../ui/form/NumberField';
import { ChipsField } from '../../ui/form/SelectField';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { TextField } from '../../ui/form/TextField';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { Text } from '../../ui/Text';
import { useUpdateBillingSettings } from './queries';

const TAX_MODES = [
  { value: true, label: 'Include tax' },
  { value: false, label: 'Have tax added' },
];

export function BillingSettingsScreen(): ReactElement {
  const go = useGo();
  const updateSettings = useUpdateBillingSettings();
  const form = useSettingsForm({
    schema: billingSettings,
    saved: useMemberStore().billing,
    save: (settings) => updateSettings(settings).then(go.back),
  });

  return (
    <SettingsScreen title="Tax and receipts" form={form}>
      <Text muted>Changes apply to new orders.</Text>
      <Section title="Tax">
        <Card gap="lg">
          <ChipsField form={form} name="pricesIncludeTax" label="Your prices and fees" options={TAX_MODES} />
          <NumberField
            form={form}
            name="defaultTaxRate"
            label="Usual tax rate"
            unit="%"
            hint="For every product that has no rate of its own."
          />
          <NumberField form={form} name="feeTaxRate" label="Tax rate on delivery" unit="%" />
        </Card>
      </Section>
      <Section title="Goods sold by weight">
        <Card>
          <NumberField
            form={form}
            name="weightMargin"
            label="Charge for extra weight up to"
            unit="%"
            hint="Checkout shows the most that an order can cost. Any weight beyond that is free."
          />
        </Card>
      </Section>
      <Section title="Receipts">
        <Card>
          <TextField
            form={form}
            name="sellerDetails"
            label="Business details"
            hint="Your legal name, address and tax number, for the top of each receipt."
            multiline
          />
        </Card>
      </Section>
    </SettingsScreen>
  );
}
