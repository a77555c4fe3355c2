import type { RuleFields } from '@grocer/core/rules/rule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../ui/Card';
import { MultiChipsField } from '../../ui/form/MultiChipsField';
import { MoneyField, NumberField } from '../../ui/form/NumberField';
import { ChipsField, SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import type { Form } from '../../ui/form/use-form';
import { EFFECT_OPTIONS } from './clause-options';
import type { RuleOptions } from './use-rule-options';

const KIND_OPTIONS = Object.entries(EFFECT_OPTIONS).map(([value, { label }]) => ({ value, label }));
const SCOPE_OPTIONS = [
  { value: 'each', label: 'Each product' },
  { value: 'total', label: 'All together' },
];

export function EffectSection({
  form,
  options,
}: {
  form: Form<RuleFields>;
  options: RuleOptions;
}): ReactElement {
  const kind = useWatch({ control: form.control, name: 'effect.kind' });
  return (
    <Section title="Then">
      <Card gap="lg">
        <SelectField form={form} name="effect.kind" label="What happens" options={KIND_OPTIONS} />
        {kind === 'add_fee' && (
          <>
            <TextField form={form} name="effect.name" label="Name of the fee" placeholder="Small order fee" />
            <MoneyField
              form={form}
              name="effect.amount"
              label="Fee"
              hint="It is taxed like the delivery fee."
            />
          </>
        )}
        {kind === 'limit_quantity' && (
          <>
            <NumberField
              form={form}
              name="effect.maxQty"
              label="Most in one order"
              hint="It limits the products named under When, or every product if none are."
            />
            <ChipsField form={form} name="effect.scope" label="Counted for" options={SCOPE_OPTIONS} />
          </>
        )}
        {kind === 'hide_payment_method' && (
          <MultiChipsField
            form={form}
            name="effect.ids"
            label="Hide"
            options={options.idOptions.payment_method}
          />
        )}
        {kind === 'age_check' && (
          <NumberField
            form={form}
            name="effect.minimumAge"
            label="Minimum age"
            unit="years"
            hint="Whoever hands the order over is asked to check."
          />
        )}
        {kind === 'refuse' && (
          <TextField
            form={form}
            name="effect.message"
            label="Message to the customer"
            placeholder="We can't deliver frozen food that far."
            multiline
          />
        )}
      </Card>
    </Section>
  );
}
