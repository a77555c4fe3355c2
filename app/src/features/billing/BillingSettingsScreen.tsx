import { billingSettings } from '@grocer/core/billing/settings';
import type { ReactElement } from 'react';
import { useMemberStore } from '../../data/current-store';
import { showDone } from '../../data/toast';
import { useGo } from '../../navigation/use-go';
import { Card, Section } from '../../ui/Card';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import { NumberField } from '../../ui/form/NumberField';
import { ChipsField } from '../../ui/form/SelectField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { useUpdateBillingSettings } from './queries';

const TAX_MODES = [
  { value: true, label: 'Include tax' },
  { value: false, label: 'Have tax added' },
];

export function BillingSettingsScreen(): ReactElement {
  const go = useGo();
  const updateSettings = useUpdateBillingSettings();
  const form = useForm({
    schema: billingSettings,
    defaults: useMemberStore().billing,
    async onSubmit(settings) {
      await updateSettings(settings);
      showDone('Saved. This applies to new orders.');
      go.back();
    },
  });

  return (
    <Screen title="Tax and receipts" footer={<SubmitButton form={form} label="Save" />}>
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
      <LeaveGuard form={form} />
    </Screen>
  );
}
