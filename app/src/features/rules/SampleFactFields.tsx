import { addDays, listDates } from '@grocer/core/date-range';
import type { OrderFacts } from '@grocer/core/rules/match-condition';
import type { Condition } from '@grocer/core/rules/rule';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { usePorts } from '../../ports/ports';
import { Chips, type ChoiceProps } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { Toggle } from '../../ui/Toggle';
import type { RuleOptions } from './use-rule-options';

export type SampleFacts = OrderFacts & { slot: NonNullable<OrderFacts['slot']> };

interface SampleFactFieldsProps {
  conditions: Condition[];
  facts: SampleFacts;
  options: RuleOptions;
  onChange: (changes: Partial<SampleFacts>) => void;
}

const ID_FACTS = [
  { kind: 'branch', fact: 'branchId', label: 'Branch' },
  { kind: 'zone', fact: 'zoneId', label: 'Zone' },
  { kind: 'payment_method', fact: 'paymentMethodId', label: 'Payment' },
] as const;

/** A control for each fact that `conditions` depend on. */
export function SampleFactFields({
  conditions,
  facts,
  options,
  onChange,
}: SampleFactFieldsProps): ReactElement {
  const { DateTimeInput } = usePorts();
  const today = useFormat().today();
  const kinds = new Set(conditions.map(({ kind }) => kind));
  const week = listDates({ from: today, to: addDays(today, 6) });
  const { slot } = facts;

  return (
    <>
      {ID_FACTS.filter(({ kind }) => kinds.has(kind)).map(({ kind, fact, label }) => (
        <FactChips
          key={kind}
          label={label}
          options={options.idOptions[kind]}
          value={facts[fact] ?? undefined}
          onChange={(id) => onChange({ [fact]: id })}
        />
      ))}
      {kinds.has('day') && (
        <FactChips
          label="Day"
          options={week.map((date) => ({ value: date, label: dayjs(date).format('ddd') }))}
          value={slot.date}
          onChange={(date) => onChange({ slot: { ...slot, date } })}
        />
      )}
      {kinds.has('time') && (
        <Field label="Slot starts at">
          <DateTimeInput
            mode="time"
            invalid={false}
            label="Slot starts at"
            value={slot.start}
            onChange={(start) => start && onChange({ slot: { ...slot, start } })}
          />
        </Field>
      )}
      {kinds.has('first_order') && (
        <Toggle
          label="First order"
          value={facts.isFirstOrder ?? false}
          onChange={(isFirstOrder) => onChange({ isFirstOrder })}
        />
      )}
    </>
  );
}

function FactChips(props: ChoiceProps<string>): ReactElement {
  return (
    <Field label={props.label}>
      <Chips {...props} />
    </Field>
  );
}
