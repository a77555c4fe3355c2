import type { Condition, RuleFields } from '@grocer/core/rules/rule';
import type { ReactElement } from 'react';
import { TimeField } from '../../ui/form/DateTimeField';
import { FieldRow } from '../../ui/form/FieldRow';
import { MultiChipsField } from '../../ui/form/MultiChipsField';
import { MoneyField } from '../../ui/form/NumberField';
import { ChipsField } from '../../ui/form/SelectField';
import type { Form } from '../../ui/form/use-form';
import { formatWeekday, WEEKDAYS } from '../delivery/slots/weekdays';
import { ProductSelectionField } from '../offers/ProductSelectionField';
import type { RuleOptions } from './use-rule-options';

interface ConditionFieldsProps {
  form: Form<RuleFields>;
  index: number;
  kind: Condition['kind'];
  options: RuleOptions;
}

const WEEKDAY_OPTIONS = WEEKDAYS.map((weekday) => ({ value: weekday, label: formatWeekday(weekday, 'ddd') }));
const COMPARISON_OPTIONS = [
  { value: 'under', label: 'is under' },
  { value: 'at_least', label: 'is at least' },
];

export function ConditionFields({ form, index, kind, options }: ConditionFieldsProps): ReactElement | null {
  const path = `conditions.${index}` as const;
  switch (kind) {
    case 'branch':
    case 'zone':
    case 'payment_method':
      return (
        <MultiChipsField form={form} name={`${path}.ids`} label="Any of" options={options.idOptions[kind]} />
      );
    case 'day':
      return (
        <MultiChipsField form={form} name={`${path}.weekdays`} label="Any of" options={WEEKDAY_OPTIONS} />
      );
    case 'time':
      return (
        <FieldRow>
          <TimeField form={form} name={`${path}.from`} label="From" />
          <TimeField form={form} name={`${path}.to`} label="Until" />
        </FieldRow>
      );
    case 'subtotal':
      return (
        <>
          <ChipsField
            form={form}
            name={`${path}.comparison`}
            label="After savings"
            options={COMPARISON_OPTIONS}
          />
          <MoneyField form={form} name={`${path}.amount`} label="Amount" />
        </>
      );
    case 'products':
      return <ProductSelectionField form={form} name={`${path}.selection`} label="Any of" />;
    case 'first_order':
      return null;
  }
}
